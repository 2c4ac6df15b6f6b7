import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from '@/components/ui/text';

export const RESULT_FIGURE_SIZE = 88;

type ResultHeadingProps = { figure: ReactNode; title: string; message: string; badge?: ReactNode };

/** The top row of a result. Every state has the same layout, so little moves when the grade arrives. */
export function ResultHeading({ figure, title, message, badge }: ResultHeadingProps) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${message}`), [title, message]);
  return (
    <View className="flex-row items-center gap-4">
      {figure}
      <View className="flex-1 flex-row flex-wrap items-center gap-2">
        <View className="grow basis-32 gap-0.5">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        </View>
        {badge}
      </View>
    </View>
  );
}
