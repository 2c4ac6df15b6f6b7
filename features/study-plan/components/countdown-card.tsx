import { sumBy } from 'es-toolkit';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { HeroCard } from '@/components/ui/hero-card';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { PLAN_BADGES } from '@/constants/plan-badges';
import { formatLevel } from '@/domain/content/level';
import type { ActivePlanStatus } from '@/domain/study-plan/plan-status';
import type { StudyPlan } from '@/domain/study-plan/study-plan';
import { bindCounts } from '@/domain/text/bind-counts';
import { formatCount, formatNumber } from '@/domain/text/format';

import { formatPlanDate } from '../format-plan-date';

type CountdownCardProps = { plan: StudyPlan; status: ActivePlanStatus; newWordsPerDay: number; now: Date };

export function CountdownCard({ plan, status, newWordsPerDay, now }: CountdownCardProps) {
  const { path, wordCount } = status.workload;
  const totalCount = sumBy(path, (step) => step.unit.wordIds.length);
  const metCount = totalCount - wordCount;
  const learnedCount = plan.remainingWordCount - wordCount;
  return (
    <HeroCard>
      <Text variant="label" color="onHeroMuted" className="-mb-2">
        {`${formatLevel(plan.level)} · ${formatPlanDate(plan.examDate, now)}`}
      </Text>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 items-start gap-1.5">
          <Text role="heading" variant="display" color="onHero" maxFontSizeMultiplier={1.4}>
            {`${formatCount(status.daysLeft, 'day')} left`}
          </Text>
          <Badge {...PLAN_BADGES[status.kind]} />
        </View>
        <ProgressRing
          progress={metCount / Math.max(1, totalCount)}
          label={`${formatNumber(metCount)} of ${formatCount(totalCount, 'word')} met`}
          size={88}
          color="reward"
          trackColor="hill"
        >
          <Text variant="heading" color="onHero" allowFontScaling={false}>
            {formatNumber(metCount)}
          </Text>
          <Text variant="caption" color="onHeroMuted" allowFontScaling={false}>
            {`of ${formatNumber(totalCount)}`}
          </Text>
        </ProgressRing>
      </View>
      <Text variant="caption" color="onHero">
        {wordCount === 0 ? 'Every word met' : `${formatCount(newWordsPerDay, 'new word')} a day`}
        {learnedCount > 0 &&
          bindCounts(` · ${formatNumber(learnedCount)} met since ${formatPlanDate(plan.acceptedOn, now)}`)}
      </Text>
    </HeroCard>
  );
}
