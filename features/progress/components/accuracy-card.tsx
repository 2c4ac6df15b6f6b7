import { format, parseISO } from 'date-fns';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { PracticeGrid } from '@/components/ui/practice-grid';
import { Text } from '@/components/ui/text';
import type { ProgressData } from '@/domain/progress/progress-data';

import { LineChart } from './line-chart';
import { TrendFigure } from './trend-figure';

export function AccuracyCard({ weeks }: Pick<ProgressData, 'weeks'>) {
  const points = weeks.map(({ weekIndex, monday, accuracy }) => ({
    position: weekIndex,
    share: accuracy,
    label: format(parseISO(monday), 'd MMM'),
  }));
  const latestPoint = points.at(-1);
  return (
    <Card label="Weekly accuracy">
      {latestPoint && (
        <TrendFigure shares={points.map(({ share }) => share)} caption={`Week of ${latestPoint.label}`} />
      )}
      {points.length >= 2 ? (
        <LineChart title="Accuracy by week" points={points} />
      ) : (
        <View className="items-center gap-1 py-2">
          <View aria-hidden className="mb-2">
            <PracticeGrid text="进" maxCellSize={64} />
          </View>
          <Text variant="bodyBold" className="text-center">
            Practice a few days to see a trend
          </Text>
          <Text variant="caption" color="textMuted" className="text-center">
            The line starts in your second week of practice.
          </Text>
        </View>
      )}
    </Card>
  );
}
