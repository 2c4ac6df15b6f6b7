import { range } from 'es-toolkit';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';

import { getOptionLetter } from './option-button';

type QuestionTabsProps = {
  count: number;
  firstNumber: number;
  selections: (number | null)[];
  activeIndex: number;
  onSelect: (index: number) => void;
};

/** The numbers of a set's questions, each with the letter chosen for it. */
export function QuestionTabs({ count, firstNumber, selections, activeIndex, onSelect }: QuestionTabsProps) {
  return (
    <View role="tablist" className="flex-row gap-1.5">
      {range(count).map((index) => {
        const selection = selections[index] ?? null;
        const number = firstNumber + index;
        const isActive = index === activeIndex;
        const idleClassName = selection === null ? 'bg-surface-muted' : 'bg-primary-soft';
        return (
          <Pressable
            key={index}
            role="tab"
            aria-label={`Question ${number}`}
            aria-valuetext={selection === null ? 'Not answered' : `Answered ${getOptionLetter(selection)}`}
            aria-selected={isActive}
            onPress={() => onSelect(index)}
            className={`min-h-11 flex-1 items-center justify-center rounded-xl active:opacity-70 ${isActive ? 'bg-primary' : idleClassName}`}
          >
            <Text variant="bodyBold" color={isActive ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.3}>
              {selection === null ? number : `${number} ${getOptionLetter(selection)}`}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
