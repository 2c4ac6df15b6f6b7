import { format } from 'date-fns';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { formatLevel } from '@/domain/content/level';
import { TARGET_SCORE } from '@/domain/exam/score-mock';

import type { ProgressScreenState } from '../hooks/use-progress-screen';
import { LineChart } from './line-chart';
import { TrendFigure } from './trend-figure';

export function ExamCard({ mockScores, openMockHistory, openReadiness }: ProgressScreenState) {
  const latestScore = mockScores.at(-1);
  const points = mockScores.map(({ finishedAt, share }, position) => ({
    position,
    share,
    label: format(finishedAt, 'd MMM'),
  }));
  return (
    <ListCard label="Mock scores">
      <View className="gap-2 pb-3 pt-2">
        {latestScore && (
          <TrendFigure
            shares={points.map(({ share }) => share)}
            caption={`Latest ${formatLevel(latestScore.level)} mock`}
          />
        )}
        {points.length >= 2 && <LineChart title="Mock scores" points={points} targetShare={TARGET_SCORE / 100} />}
        <Text variant="caption" color="textMuted">
          {describeScores(points.length)}
        </Text>
      </View>
      <ListRow
        title="Mock history"
        leading={<Emblem character="考" tone="accent" size={36} />}
        onPress={openMockHistory}
      />
      <ListRow title="Exam readiness" leading={<Emblem character="备" size={36} />} onPress={openReadiness} />
    </ListCard>
  );
}

function describeScores(scoreCount: number): string {
  if (scoreCount === 0) {
    return 'Take a timed mock in Practice, and your scores appear here.';
  }
  return scoreCount === 1
    ? `The target is ${TARGET_SCORE}%. Take another mock to see a trend.`
    : `The dashed line is the ${TARGET_SCORE}% target. Scores are estimates.`;
}
