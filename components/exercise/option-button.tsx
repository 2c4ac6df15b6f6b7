import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useKeepInView } from '@/components/layout/use-keep-in-view';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const OPTION_STYLES = {
  idle: { frame: 'border-border bg-surface', marker: 'bg-surface-muted', markerColor: 'textMuted' },
  selected: { frame: 'border-primary bg-primary-soft', marker: 'bg-primary', markerColor: 'onPrimary' },
  correct: { frame: 'border-success bg-success-soft', marker: 'bg-success', markerColor: 'surface' },
  wrong: { frame: 'border-danger bg-danger-soft', marker: 'bg-danger', markerColor: 'surface' },
} as const;

const LAYOUT_CLASS_NAMES = {
  row: 'flex-row items-center gap-3 px-3.5 py-2',
  compact: 'flex-row items-center gap-1.5 p-2',
  tile: 'gap-1.5 p-1.5',
} as const;

export type OptionState = keyof typeof OPTION_STYLES;

/** The verdict panel must not cover a marked option, least of all the correct one. */
const VISIBILITY_PRIORITIES: Partial<Record<OptionState, number>> = { wrong: 1, correct: 2 };

export function getOptionState(isSelected: boolean, isCorrect: boolean, isRevealed: boolean): OptionState {
  if (isRevealed && isCorrect) {
    return 'correct';
  }
  if (!isSelected) {
    return 'idle';
  }
  return isRevealed ? 'wrong' : 'selected';
}

export function getOptionLetter(index: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}

type OptionButtonProps = {
  marker: string;
  label: string;
  state: OptionState;
  /** Undefined locks the option; its words can then be tapped. */
  onPress: (() => void) | undefined;
  children: ReactNode;
  isDisabled?: boolean;
  /** Says which question of a matching set uses the option. */
  tag?: string;
  /** Spoken after the label. */
  statusText?: string;
  /** A `compact` option is half a row wide. A `tile` has its marker below the content, for a picture in a grid. */
  layout?: keyof typeof LAYOUT_CLASS_NAMES;
};

export function OptionButton({
  marker,
  label,
  state,
  onPress,
  children,
  isDisabled,
  tag,
  statusText,
  layout = 'row',
}: OptionButtonProps) {
  // A review, whose options are marked from the start, is read from its top.
  const [initialState] = useState(state);
  const viewRef = useKeepInView(state === initialState ? undefined : VISIBILITY_PRIORITIES[state]);
  const status = (
    <>
      {tag && (
        <Text variant="captionBold" color="primary" maxFontSizeMultiplier={1.3}>
          {tag}
        </Text>
      )}
      {state === 'correct' && <Icon name="checkmark-circle" size={22} color="success" />}
      {state === 'wrong' && <Icon name="close-circle" size={22} color="danger" />}
    </>
  );
  const stateLabel = state === 'correct' || state === 'wrong' ? state : tag;
  return (
    <Pressable
      ref={viewRef}
      role="radio"
      aria-label={[label, stateLabel].filter(Boolean).join(', ')}
      aria-valuetext={statusText}
      aria-checked={state === 'selected' || state === 'wrong'}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-[58px] rounded-control border ${LAYOUT_CLASS_NAMES[layout]} ${OPTION_STYLES[state].frame} ${onPress ? 'active:opacity-75' : 'active:opacity-100'} ${isDisabled ? 'opacity-40' : ''}`}
    >
      {layout === 'tile' ? (
        <>
          {children}
          <View className="flex-row items-center justify-between pr-1">
            <OptionMarker text={marker} state={state} />
            {status}
          </View>
        </>
      ) : (
        <>
          <OptionMarker text={marker} state={state} />
          <View className="flex-1">{children}</View>
          <View className="min-w-[22px] items-end">{status}</View>
        </>
      )}
    </Pressable>
  );
}

function OptionMarker({ text, state }: { text: string; state: OptionState }) {
  return (
    <View
      className={`h-7 w-7 items-center justify-center rounded-full ${text === '' ? 'border border-text-muted' : OPTION_STYLES[state].marker}`}
    >
      <Text variant="captionBold" color={OPTION_STYLES[state].markerColor} allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}
