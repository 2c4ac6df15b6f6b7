import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { StatRow } from '@/components/ui/stat-row';
import { Text } from '@/components/ui/text';
import type { LocalDate } from '@/domain/calendar/local-date';
import { formatLevel } from '@/domain/content/level';
import type { PlanProposal } from '@/domain/study-plan/propose-plan';
import { PLANNED_MOCK_COUNT } from '@/domain/study-plan/schedule-mocks';
import { formatCount, formatNumber } from '@/domain/text/format';

import { formatPlanDate } from '../format-plan-date';

const FEASIBILITY_BADGES = {
  comfortable: { label: 'Comfortable', tone: 'primary' },
  demanding: { label: 'Demanding', tone: 'reward' },
  unrealistic: { label: 'Not realistic', tone: 'danger' },
} as const;

type ProposalCardProps = { proposal: PlanProposal; now: Date; onChooseDate: (date: LocalDate) => void };

export function ProposalCard({ proposal, now, onChooseDate }: ProposalCardProps) {
  const { level, daysLeft, workload, feasibility, newWordsPerDay, minutesPerDay } = proposal;
  const dailyWordCount = Math.min(newWordsPerDay, workload.wordCount);
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text role="heading" variant="title">
          {`${formatCount(daysLeft, 'day')} to go`}
        </Text>
        <Badge {...FEASIBILITY_BADGES[feasibility.kind]} />
      </View>
      {feasibility.kind === 'unrealistic' ? (
        <>
          <Text>
            {`Even at ${newWordsPerDay} new words and ${formatCount(minutesPerDay, 'minute')} a day, you would meet only ${formatNumber(feasibility.reachableWordCount)} of the ${formatNumber(workload.wordCount)} words left in ${formatLevel(level)}.`}
          </Text>
          <Button
            label={`Try ${formatPlanDate(feasibility.suggestedDate, now)}`}
            onPress={() => onChooseDate(feasibility.suggestedDate)}
          />
          <Text variant="caption" color="textMuted">
            Or choose a lower level, or check off the words that you already know.
          </Text>
        </>
      ) : (
        <>
          <View className="rounded-control bg-surface-muted py-3">
            <StatRow
              stats={[
                { value: formatNumber(dailyWordCount), label: 'words a day' },
                { value: formatNumber(proposal.reviewsPerDay), label: 'reviews' },
                { value: formatNumber(minutesPerDay), label: 'minutes' },
              ]}
            />
          </View>
          <Text variant="caption" color="textMuted">
            Daily averages, reviews included. The first days are lighter, and a day after a missed one takes longer.
          </Text>
          <Divider />
          <Outcome
            icon="book-outline"
            text={
              workload.wordCount === 0
                ? `You have met every ${formatLevel(level)} word`
                : `${formatCount(workload.wordCount, 'word')} by ${formatPlanDate(feasibility.lastWordDate, now)}`
            }
          />
          <Outcome icon="extension-puzzle-outline" text={formatCount(workload.grammarCount, 'grammar pattern')} />
          <Outcome icon="flag-outline" text={formatCount(workload.checkpointCount, 'checkpoint')} />
          <Outcome
            icon="timer-outline"
            text={formatCount(Math.min(PLANNED_MOCK_COUNT, daysLeft), 'timed mock paper')}
          />
        </>
      )}
    </Card>
  );
}

function Outcome({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} color="primary" />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}
