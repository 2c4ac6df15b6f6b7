import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { formatLevel, type Level } from '@/domain/content/level';

type LevelChipsProps<Option extends Level | undefined> = {
  /** An undefined option stands for all levels. */
  options: readonly Option[];
  selectedOption: Option;
  onSelect: (option: Option) => void;
};

/** One scrolling row that reaches the edges of the screen; it brings its own page margins. */
export function LevelChips<Option extends Level | undefined>(props: LevelChipsProps<Option>) {
  const { options, selectedOption, onSelect } = props;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
      <View aria-label="Level filter" className="flex-row gap-1.5 px-5">
        {options.map((option) => (
          <Chip
            key={option ?? 'all'}
            label={option ? formatLevel(option) : 'All'}
            accessibilityLabel={option ? formatLevel(option) : 'All levels'}
            isSelected={option === selectedOption}
            onPress={() => onSelect(option)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
