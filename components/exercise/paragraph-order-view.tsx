import { View } from 'react-native';

import { ChineseText } from '@/components/chinese/chinese-text';
import { Text } from '@/components/ui/text';
import { getPlainText } from '@/domain/content/annotated-text';
import type { ParagraphOrderExercise } from '@/domain/content/exercise';
import { findUnansweredIndex, releaseOption, selectOption } from '@/domain/scoring/response';

import type { ExerciseProps } from './exercise-props';
import { OptionButton, type OptionState } from './option-button';

/** Tapping a paragraph gives it the first free position; tapping it again frees the position. */
export function ParagraphOrderView({
  exercise,
  response,
  onChange,
  isRevealed,
  showsPinyin,
}: ExerciseProps<ParagraphOrderExercise>) {
  const { paragraphs } = exercise.prompt;
  const displayOrder = isRevealed ? exercise.answer : paragraphs.map((_paragraph, index) => index);

  function toggleParagraph(paragraphIndex: number): void {
    const freePosition = findUnansweredIndex(response, paragraphs.length);
    if (freePosition === undefined || response.selections.includes(paragraphIndex)) {
      onChange(releaseOption(response, paragraphIndex));
    } else {
      onChange(selectOption(response, paragraphs.length, freePosition, paragraphIndex));
    }
  }

  function getState(position: number, displayIndex: number): OptionState {
    if (isRevealed) {
      return position === displayIndex ? 'correct' : 'wrong';
    }
    return position === -1 ? 'idle' : 'selected';
  }

  return (
    <View className="gap-2">
      <Text variant="caption" color="textMuted">
        {isRevealed
          ? 'The paragraphs in the right order, each with the number that you gave it.'
          : 'Tap the paragraphs in reading order. Tap one again to take its number back.'}
      </Text>
      {displayOrder.map((paragraphIndex, displayIndex) => {
        const paragraph = paragraphs[paragraphIndex] ?? '';
        const position = response.selections.indexOf(paragraphIndex);
        return (
          <OptionButton
            key={paragraphIndex}
            marker={position === -1 ? '' : `${position + 1}`}
            label={getPlainText(paragraph)}
            statusText={position === -1 ? undefined : `Position ${position + 1}`}
            state={getState(position, displayIndex)}
            onPress={isRevealed ? undefined : () => toggleParagraph(paragraphIndex)}
          >
            <ChineseText text={paragraph} fontSize={18} showsPinyin={showsPinyin} canLookUp={isRevealed} />
          </OptionButton>
        );
      })}
    </View>
  );
}
