import { Pressable, View } from 'react-native';

import { Text } from './text';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-control bg-surface-muted p-0.5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 grow items-center justify-center rounded-[14px] px-2 active:opacity-70 ${isSelected ? 'bg-primary' : 'bg-transparent'}`}
          >
            <Text variant="bodyBold" color={isSelected ? 'onPrimary' : 'textMuted'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
