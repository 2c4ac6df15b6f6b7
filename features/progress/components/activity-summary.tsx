import { View } from 'react-native';

import { StatRow } from '@/components/ui/stat-row';
import { isGoalMet, type DailyStat } from '@/domain/learner/daily-stat';
import type { RecentActivity } from '@/domain/progress/recent-activity';
import { formatNumber, formatPercent } from '@/domain/text/format';

const MIN_BAR_HEIGHT = 3;

/** The totals of the last 30 days, above one bar of XP for each day. */
export function ActivitySummary({ activity, barHeight }: { activity: RecentActivity; barHeight: number }) {
  const maxXp = Math.max(1, ...activity.days.map(({ stat }) => stat?.xp ?? 0));
  return (
    <>
      <View className="-mx-2">
        <StatRow
          stats={[
            {
              value: String(activity.activeDayCount),
              label: activity.activeDayCount === 1 ? 'day active' : 'days active',
            },
            { value: formatNumber(activity.minutes), label: activity.minutes === 1 ? 'minute' : 'minutes' },
            { value: formatNumber(activity.itemCount), label: activity.itemCount === 1 ? 'item' : 'items' },
            { value: formatPercent(activity.accuracy), label: 'accuracy' },
          ]}
        />
      </View>
      <View aria-hidden className="mt-1 flex-row items-end gap-[3px]">
        {activity.days.map(({ date, stat }) => (
          <View
            key={date}
            className={`flex-1 rounded-sm ${getBarClassName(stat)}`}
            style={{ height: Math.max(MIN_BAR_HEIGHT, (barHeight * (stat?.xp ?? 0)) / maxXp) }}
          />
        ))}
      </View>
    </>
  );
}

function getBarClassName(stat: DailyStat | undefined): string {
  if (!stat) {
    return 'bg-border';
  }
  return isGoalMet(stat) ? 'bg-primary' : 'bg-primary/40';
}
