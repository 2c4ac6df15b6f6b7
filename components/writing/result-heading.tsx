import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';

export const RESULT_FIGURE_SIZE = 88;

type ResultHeadingProps = { figure: ReactNode; title: string; message: string; badge?: ReactNode };

/** The top row of a result. Every state has the same layout, so little moves when the grade arrives. */
export function ResultHeading({ figure, title, message, badge }: ResultHeadingProps) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View className="flex-row items-center gap-4">
      {figure}
      <View className="flex-1 flex-row flex-wrap items-center gap-2">
        <View className="shrink grow gap-0.5">
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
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
