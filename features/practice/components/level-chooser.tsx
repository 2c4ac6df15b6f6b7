import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { LevelPicker } from '@/components/level-picker';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { formatLevel, LEVELS, type Level } from '@/domain/content/level';

export function LevelChooser({ level, onChange }: { level: Level; onChange: (level: Level) => void }) {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(selectedLevel: Level): void {
    onChange(selectedLevel);
    setIsOpen(false);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Practice level: ${formatLevel(level)}`}
        onPress={() => setIsOpen(true)}
        className="min-h-11 justify-center active:opacity-70"
      >
        <View className="flex-row items-center gap-1 rounded-full bg-surface-muted py-2 pl-3.5 pr-3">
          <Text variant="captionBold">{formatLevel(level)}</Text>
          <Icon name="chevron-down" size={15} />
        </View>
      </Pressable>
      {isOpen && (
        <Sheet title="Practice level" onClose={() => setIsOpen(false)}>
          <Text color="textMuted">For drills and mocks only. Your daily episodes keep their level.</Text>
          <LevelPicker levels={LEVELS} selectedLevel={level} onSelect={handleSelect} />
        </Sheet>
      )}
    </>
  );
}
