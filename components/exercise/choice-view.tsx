import { useState } from 'react';
import { View } from 'react-native';

import { ListeningCard } from '@/components/audio/listening-card';
import { ChineseText } from '@/components/chinese/chinese-text';
import { SectionLabel } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { createChoiceClip } from '@/domain/audio/audio-clip';
import type { ChoiceExercise } from '@/domain/content/exercise';
import { getBlueprint } from '@/domain/exam/blueprint';
import { selectOption } from '@/domain/scoring/response';

import { createBlankFill } from './blank-fills';
import type { ExerciseProps } from './exercise-props';
import { getOptionState } from './option-button';
import { OptionList } from './option-list';
import { Passage } from './passage';
import { QuestionNotes } from './question-notes';

export function ChoiceView({
  exercise,
  response,
  onChange,
  isRevealed,
  showsPinyin,
  listening,
  firstQuestionNumber = 1,
}: ExerciseProps<ChoiceExercise>) {
  const { audio, text, questions } = exercise.prompt;
  const [isPassageOpen, setIsPassageOpen] = useState(false);
  const isSingle = questions.length === 1;
  const playCount = listening.playCounts[0] ?? 0;
  const blanks = questions.map(({ options }, index) =>
    createBlankFill({
      selectedOption: options[response.selections[index] ?? -1],
      correctOption: options[exercise.answer[index] ?? -1],
      placeholder: isSingle ? '\u00a0' : `${firstQuestionNumber + index}`,
      isRevealed,
    }),
  );
  const passage = text && <Passage text={text} showsPinyin={showsPinyin} isRevealed={isRevealed} blanks={blanks} />;

  return (
    <View className="gap-4">
      {audio && (
        <ListeningCard
          clip={createChoiceClip(exercise)}
          title={isSingle ? 'Listen, then choose' : 'Read the options, then play'}
          remainingPlayCount={getBlueprint(exercise.level).audioPlayCount - playCount}
          isRevealed={isRevealed}
          shouldAutoPlay={isSingle && playCount === 0 && !listening.isSkipped}
          onPlayed={() => listening.onPlayed(0)}
          onSkip={listening.onSkip}
          onFailedChange={listening.onFailedChange}
        />
      )}
      {passage}
      {questions.map((question, index) => (
        <View key={index} className="gap-2.5">
          {!isSingle && (
            <View className="min-h-6 flex-row items-center justify-between">
              <SectionLabel>{`Question ${firstQuestionNumber + index}`}</SectionLabel>
              {passage && index > 0 && !isRevealed && (
                <Chip label="Show text" icon="document-text-outline" onPress={() => setIsPassageOpen(true)} />
              )}
            </View>
          )}
          {question.text && (!audio || (isRevealed && !isSingle)) && (
            <ChineseText text={question.text} fontSize={20} showsPinyin={showsPinyin} canLookUp={isRevealed} />
          )}
          <OptionList
            options={question.options}
            showsPinyin={showsPinyin}
            isDisabled={listening.isFailed}
            getState={(optionIndex) =>
              getOptionState(
                optionIndex === response.selections[index],
                optionIndex === exercise.answer[index],
                isRevealed,
              )
            }
            onSelect={
              isRevealed
                ? undefined
                : (optionIndex) => onChange(selectOption(response, questions.length, index, optionIndex))
            }
          />
          {isRevealed && !isSingle && (
            <QuestionNotes translation={question.translation} explanation={question.explanation} />
          )}
        </View>
      ))}
      {isPassageOpen && (
        <Sheet title="Text" onClose={() => setIsPassageOpen(false)}>
          {passage}
        </Sheet>
      )}
    </View>
  );
}
