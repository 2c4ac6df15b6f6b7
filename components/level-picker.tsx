import { Pressable, View } from 'react-native';

import { Emblem } from '@/components/ui/emblem';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatLevel, type Level } from '@/domain/content/level';
import { bindCounts } from '@/domain/text/bind-counts';

const LEVEL_DESCRIPTIONS: Record<Level, { emblem: string; description: string }> = {
  1: { emblem: '一', description: 'New to Chinese · 300 words' },
  2: { emblem: '二', description: 'Simple daily talk · 500 words' },
  3: { emblem: '三', description: 'Life, study and travel · 1,000 words' },
  4: { emblem: '四', description: 'A wide range of topics · 2,000 words' },
  5: { emblem: '五', description: 'News and work · 3,600 words' },
  6: { emblem: '六', description: 'Fluent and precise · 5,400 words' },
  7: { emblem: '高', description: '5,600 more words, with HSK 6 exam practice' },
};

type LevelPickerProps<Value extends Level> = {
  levels: readonly Value[];
  selectedLevel: Level | undefined;
  onSelect: (level: Value) => void;
};

export function LevelPicker<Value extends Level>({ levels, selectedLevel, onSelect }: LevelPickerProps<Value>) {
  return (
    <View role="radiogroup" aria-label="Level" className="gap-2">
      {levels.map((level) => {
        const { emblem, description } = LEVEL_DESCRIPTIONS[level];
        const isSelected = level === selectedLevel;
        return (
          <Pressable
            key={level}
            role="radio"
            aria-label={`${formatLevel(level)}, ${description}`}
            aria-checked={isSelected}
            onPress={() => onSelect(level)}
            className={`flex-row items-center gap-3 rounded-card border bg-surface p-3 active:opacity-75 ${isSelected ? 'border-primary' : 'border-border'}`}
          >
            <Emblem character={emblem} tone={isSelected ? 'primary' : 'neutral'} />
            <View className="flex-1">
              <Text variant="heading">{formatLevel(level)}</Text>
              <Text variant="caption" color="textMuted">
                {bindCounts(description)}
              </Text>
            </View>
            {isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
          </Pressable>
        );
      })}
    </View>
  );
}
