import { View } from 'react-native';

import { ListeningCard } from '@/components/audio/listening-card';
import { ChineseText } from '@/components/chinese/chinese-text';
import { Card, SectionLabel } from '@/components/ui/card';
import { createMatchingClip } from '@/domain/audio/audio-clip';
import type { MatchingExercise, MatchingStimulus, Option } from '@/domain/content/exercise';

import { createBlankFill } from './blank-fills';
import type { ExerciseProps } from './exercise-props';
import { getOptionLetter, OptionButton } from './option-button';
import { describeOption, getOptionFontSize, OptionContent } from './option-list';
import { PartialWordView } from './partial-word-view';
import { Passage } from './passage';
import { QuestionNotes, Transcript } from './question-notes';

/** Every question of an answered set, with the learner's option, the right one and the explanation. */
export function MatchingReview({
  exercise,
  response,
  showsPinyin,
  listening,
  firstQuestionNumber = 1,
}: ExerciseProps<MatchingExercise>) {
  const { text, questions, options } = exercise.prompt;
  const blanks = exercise.answer.map((optionIndex) => createAnswerFill(options[optionIndex]));

  function renderOption(optionIndex: number, state: 'correct' | 'wrong') {
    const option = options[optionIndex];
    return (
      option && (
        <OptionButton
          marker={getOptionLetter(optionIndex)}
          label={describeOption(option)}
          state={state}
          onPress={undefined}
        >
          <View className={'picture' in option ? 'w-28' : ''}>
            <OptionContent option={option} fontSize={getOptionFontSize(options)} showsPinyin={showsPinyin} canLookUp />
          </View>
        </OptionButton>
      )
    );
  }

  return (
    <View className="gap-6">
      {text && <Passage text={text} showsPinyin={showsPinyin} isRevealed blanks={blanks} />}
      {questions.map((question, index) => {
        const correctIndex = exercise.answer[index] ?? -1;
        const selectedIndex = response.selections[index] ?? -1;
        return (
          <View key={index} className="gap-2">
            <SectionLabel>{`Question ${firstQuestionNumber + index}${selectedIndex === -1 ? ' · not answered' : ''}`}</SectionLabel>
            {question.audio && (
              <ListeningCard
                clip={createMatchingClip(exercise, index)}
                title="Listen again"
                isRevealed
                shouldAutoPlay={false}
                onSkip={listening.onSkip}
              />
            )}
            <SolvedStimulus stimulus={question} option={options[correctIndex]} showsPinyin={showsPinyin} />
            {selectedIndex !== correctIndex && renderOption(selectedIndex, 'wrong')}
            {renderOption(correctIndex, 'correct')}
            <QuestionNotes translation={question.translation} explanation={question.explanation} />
          </View>
        );
      })}
    </View>
  );
}

/** The worked example of a set, which uses up one option as it does on the paper. */
export function MatchingExample({ exercise, showsPinyin }: { exercise: MatchingExercise; showsPinyin: boolean }) {
  const { example, options } = exercise.prompt;
  if (!example) {
    return null;
  }
  return (
    <Card label={`Example · answer ${getOptionLetter(example.optionIndex)}`}>
      <View pointerEvents="none">
        <SolvedStimulus stimulus={example} option={options[example.optionIndex]} showsPinyin={showsPinyin} />
      </View>
    </Card>
  );
}

type SolvedStimulusProps = { stimulus: MatchingStimulus; option: Option | undefined; showsPinyin: boolean };

function SolvedStimulus({ stimulus: { audio, text, partialWord }, option, showsPinyin }: SolvedStimulusProps) {
  return (
    <>
      {audio && <Transcript lines={audio} showsPinyin={showsPinyin} />}
      {text && (
        <ChineseText
          text={text}
          fontSize={20}
          showsPinyin={showsPinyin}
          canLookUp
          blanks={[createAnswerFill(option)]}
        />
      )}
      {partialWord && <PartialWordView partialWord={partialWord} isRevealed />}
    </>
  );
}

function createAnswerFill(correctOption: Option | undefined) {
  return createBlankFill({ correctOption, isRevealed: true, placeholder: '' });
}
