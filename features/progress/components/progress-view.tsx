import { TabPage } from '@/components/layout/tab-page';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { StatRow } from '@/components/ui/stat-row';
import { formatNumber } from '@/domain/text/format';

import type { ProgressScreenState } from '../hooks/use-progress-screen';
import { AccuracyCard } from './accuracy-card';
import { ActivitySummary } from './activity-summary';
import { ExamCard } from './exam-card';
import { LinkCard } from './link-card';
import { MasteryCard } from './mastery-card';
import { MilestonesCard } from './milestones-card';
import { SectionsCard } from './sections-card';

export function ProgressView(state: ProgressScreenState) {
  const { streak, totalXp } = state;
  return (
    <TabPage title="Progress" accessory={<Chip label="Share" icon="share-outline" onPress={state.openShare} />}>
      <Card className="py-3">
        <StatRow
          stats={[
            { value: formatNumber(streak.current), label: 'day streak' },
            { value: formatNumber(streak.longest), label: 'longest streak' },
            { value: formatNumber(totalXp), label: 'total XP' },
          ]}
        />
      </Card>
      <AccuracyCard {...state} />
      <LinkCard label="Last 30 days" linkLabel="Day by day" onPress={state.openDailyActivity}>
        <ActivitySummary activity={state.activity} barHeight={32} />
      </LinkCard>
      <SectionsCard {...state} />
      <MasteryCard {...state} />
      <ExamCard {...state} />
      <MilestonesCard {...state} />
    </TabPage>
  );
}
