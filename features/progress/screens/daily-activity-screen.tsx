import { format, parseISO } from 'date-fns';
import { View } from 'react-native';

import { DetailPage } from '@/components/layout/detail-page';
import { Card, ListCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { calculateAccuracy, isGoalMet, sumStatsByDate, type DailyStat } from '@/domain/learner/daily-stat';
import { buildRecentActivity, type DayActivity } from '@/domain/progress/recent-activity';
import { bindCounts } from '@/domain/text/bind-counts';
import { formatCount, formatNumber, formatPercent } from '@/domain/text/format';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useNow } from '@/stores/hooks/use-now';
import { useStores } from '@/stores/stores';

import { ActivitySummary } from '../components/activity-summary';

export function DailyActivityScreen() {
  const { startSession } = useStores().sessionActions;
  const activity = buildRecentActivity(sumStatsByDate(useScreenLearner().dailyStats.getAll()), useNow());
  return (
    <DetailPage title="Last 30 days">
      {activity.activeDayCount === 0 ? (
        <EmptyState
          character="日"
          title="No practice in the last 30 days"
          message="Each day you study shows up here with its XP, time and accuracy."
          action={{ label: "Start today's episode", onPress: () => startSession({ kind: 'episode' }) }}
        />
      ) : (
        <>
          <Card>
            <ActivitySummary activity={activity} barHeight={96} />
          </Card>
          <ListCard>
            {[...activity.days].reverse().map((day, index) => (
              <DayRow key={day.date} {...day} isToday={index === 0} />
            ))}
          </ListCard>
        </>
      )}
    </DetailPage>
  );
}

function DayRow({ date, stat, isToday }: DayActivity & { isToday: boolean }) {
  const hasMetGoal = isGoalMet(stat);
  return (
    <ListRow
      title={isToday ? 'Today' : format(parseISO(date), 'EEE d MMM')}
      titleColor={stat ? 'text' : 'textMuted'}
      value={stat ? `${formatNumber(stat.xp)} XP` : 'No practice'}
      subtitle={stat && bindCounts(describeDay(stat))}
      leading={
        <View
          accessible
          aria-label={hasMetGoal ? 'Goal met' : 'Goal not met'}
          className={`h-7 w-7 items-center justify-center rounded-full ${hasMetGoal ? 'bg-accent-soft' : 'bg-surface-muted'}`}
        >
          {hasMetGoal && <Icon name="flame" size={15} color="accent" />}
        </View>
      }
    />
  );
}

function describeDay(stat: DailyStat): string {
  const timeText = stat.minutes < 1 ? 'under 1 min' : `${Math.round(stat.minutes)} min`;
  return `${formatCount(stat.items, 'item')} · ${formatPercent(calculateAccuracy(stat))} correct · ${timeText}`;
}
