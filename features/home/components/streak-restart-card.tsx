import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { Text } from '@/components/ui/text';
import type { DailyStat } from '@/domain/learner/daily-stat';
import { bindCounts } from '@/domain/text/bind-counts';
import { formatCount } from '@/domain/text/format';

/** Explains a streak that a missed day has reset. */
export function StreakRestartCard({ longestDayCount, today }: { longestDayCount: number; today: DailyStat }) {
  const remainingXpText = `${today.goalXp - today.xp}${today.xp > 0 ? ' more' : ''} XP`;
  return (
    <Card className="flex-row items-center gap-3">
      <Emblem character="再" tone="accent" />
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="heading">
          Welcome back
        </Text>
        <Text variant="caption" color="textMuted">
          {bindCounts(
            `Your streak ended, but your best of ${formatCount(longestDayCount, 'day')} stays. Earn ${remainingXpText} today to start a new one.`,
          )}
        </Text>
      </View>
    </Card>
  );
}
