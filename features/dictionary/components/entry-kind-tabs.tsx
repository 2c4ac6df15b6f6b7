import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';

import type { EntryKind } from '../hooks/use-dictionary-screen';

const TABS: { kind: EntryKind; label: string }[] = [
  { kind: 'words', label: 'Words' },
  { kind: 'grammar', label: 'Grammar' },
];

export function EntryKindTabs({ kind, onChange }: { kind: EntryKind; onChange: (kind: EntryKind) => void }) {
  return (
    <View role="tablist" className="mx-5 flex-row gap-6 border-b border-border">
      {TABS.map((tab) => {
        const isSelected = tab.kind === kind;
        return (
          <Pressable
            key={tab.kind}
            role="tab"
            aria-label={tab.label}
            aria-selected={isSelected}
            onPress={() => onChange(tab.kind)}
            className={`-mb-px min-h-11 min-w-11 justify-center border-b-2 active:opacity-60 ${isSelected ? 'border-primary' : 'border-transparent'}`}
          >
            <Text variant="bodyBold" color={isSelected ? 'primary' : 'textMuted'} maxFontSizeMultiplier={1.5}>
              {tab.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
