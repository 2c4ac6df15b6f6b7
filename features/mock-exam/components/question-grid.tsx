import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';

const CELL_STYLES = {
  unanswered: { label: 'not answered', className: 'border-border bg-surface', color: 'text', icon: undefined },
  answered: { label: 'answered', className: 'border-primary bg-primary', color: 'onPrimary', icon: undefined },
  correct: { label: 'correct', className: 'border-transparent bg-success-soft', color: 'success', icon: 'checkmark' },
  wrong: { label: 'wrong', className: 'border-transparent bg-danger-soft', color: 'danger', icon: 'close' },
  unscored: {
    label: 'not scored',
    className: 'border-transparent bg-surface-muted',
    color: 'textMuted',
    icon: 'remove',
  },
} satisfies Record<string, { label: string; className: string; color: ColorName; icon: IconName | undefined }>;

export type QuestionCell = {
  number: number;
  itemIndex: number;
  status: keyof typeof CELL_STYLES;
  isFlagged?: boolean;
};

type QuestionGridProps = {
  /** Precedes the number in each cell's accessibility label. */
  labelPrefix: string;
  cells: QuestionCell[];
  onSelect: (itemIndex: number) => void;
};

export function QuestionGrid({ labelPrefix, cells, onSelect }: QuestionGridProps) {
  return (
    <View className="-m-0.5 flex-row flex-wrap">
      {cells.map(({ number, itemIndex, status, isFlagged }) => {
        const { label, className, color, icon } = CELL_STYLES[status];
        return (
          <View key={number} className="w-1/5 p-0.5 sm:w-[10%]">
            <Pressable
              role="button"
              aria-label={`${labelPrefix} ${number}, ${label}${isFlagged ? ', flagged' : ''}`}
              onPress={() => onSelect(itemIndex)}
              className={`min-h-11 flex-row items-center justify-center gap-0.5 rounded-xl border active:opacity-70 ${className}`}
            >
              <Text variant="captionBold" color={color} maxFontSizeMultiplier={1.5}>
                {number}
              </Text>
              {icon && <Icon name={icon} size={13} color={color} />}
              {isFlagged && (
                <View className="absolute right-0.5 top-0.5 h-4 w-4 items-center justify-center rounded-full bg-reward">
                  <Icon name="flag" size={10} color="onReward" />
                </View>
              )}
            </Pressable>
          </View>
        );
      })}
    </View>
  );
}
