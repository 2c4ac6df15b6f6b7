import { useState } from 'react';
import { View } from 'react-native';

import { ListeningCard } from '@/components/audio/listening-card';
import { ChineseText } from '@/components/chinese/chinese-text';
import { Card } from '@/components/ui/card';
import { createMatchingClip } from '@/domain/audio/audio-clip';
import type { MatchingExercise } from '@/domain/content/exercise';
import { getBlueprint } from '@/domain/exam/blueprint';
import { findUnansweredIndex, releaseOption, selectOption } from '@/domain/scoring/response';

import { createBlankFill } from './blank-fills';
import type { ExerciseProps } from './exercise-props';
import { MatchingExample, MatchingReview } from './matching-review';
import { OptionList } from './option-list';
import { PartialWordView } from './partial-word-view';
import { Passage } from './passage';
import { QuestionTabs } from './question-tabs';

/** Shows one question at a time above the shared options. Choosing an option moves to the next open question. */
export function MatchingView(props: ExerciseProps<MatchingExercise>) {
  const { exercise, response, onChange, isRevealed, showsPinyin, listening, firstQuestionNumber = 1 } = props;
  const { text, example, questions, options } = exercise.prompt;
  const [activeIndex, setActiveIndex] = useState(findUnansweredIndex(response, questions.length) ?? 0);
  if (isRevealed) {
    return <MatchingReview {...props} />;
  }

  function handleSelect(optionIndex: number): void {
    const nextResponse = selectOption(releaseOption(response, optionIndex), questions.length, activeIndex, optionIndex);
    onChange(nextResponse);
    setActiveIndex(findUnansweredIndex(nextResponse, questions.length) ?? activeIndex);
  }

  const question = questions[activeIndex];
  const clipIndex = exercise.audioUrl === undefined ? activeIndex : 0;
  const playCount = listening.playCounts[clipIndex] ?? 0;
  const blanks = questions.map((_question, index) => ({
    ...createBlankFill({
      selectedOption: options[response.selections[index] ?? -1],
      placeholder: `${firstQuestionNumber + index}`,
      isRevealed,
    }),
    isActive: index === activeIndex,
    onPress: () => setActiveIndex(index),
  }));

  return (
    <View className="gap-3">
      {text && <Passage text={text} showsPinyin={showsPinyin} isRevealed={false} blanks={blanks} />}
      <QuestionTabs
        count={questions.length}
        firstNumber={firstQuestionNumber}
        selections={response.selections}
        activeIndex={activeIndex}
        onSelect={setActiveIndex}
      />
      {question?.audio && (
        <ListeningCard
          key={clipIndex}
          clip={createMatchingClip(exercise, activeIndex)}
          title="Listen, then pick the match"
          remainingPlayCount={getBlueprint(exercise.level).audioPlayCount - playCount}
          isRevealed={false}
          shouldAutoPlay={playCount === 0 && !listening.isSkipped}
          onPlayed={() => listening.onPlayed(clipIndex)}
          onSkip={listening.onSkip}
          onFailedChange={(isFailed) => listening.onFailedChange?.(isFailed, clipIndex)}
        />
      )}
      {question?.text && (
        <Card className="min-h-24 justify-center">
          <ChineseText
            text={question.text}
            fontSize={22}
            showsPinyin={showsPinyin}
            blanks={blanks.slice(activeIndex)}
          />
        </Card>
      )}
      {question?.partialWord && <PartialWordView partialWord={question.partialWord} isRevealed={false} />}
      <OptionList
        options={options}
        showsPinyin={showsPinyin && !question?.partialWord}
        lockedIndex={example?.optionIndex}
        isDisabled={listening.isFailed}
        getState={(optionIndex) => (optionIndex === response.selections[activeIndex] ? 'selected' : 'idle')}
        getTag={(optionIndex) =>
          response.selections.includes(optionIndex)
            ? `Q${response.selections.indexOf(optionIndex) + firstQuestionNumber}`
            : undefined
        }
        onSelect={handleSelect}
      />
      <MatchingExample exercise={exercise} showsPinyin={showsPinyin} />
    </View>
  );
}
