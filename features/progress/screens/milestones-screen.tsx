import { format } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import { DetailPage } from '@/components/layout/detail-page';
import { LevelChips } from '@/components/level-chips';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { formatLevel, LEVELS, type Level } from '@/domain/content/level';
import { listHabitMilestones, listLevelMilestones, type MilestoneStatus } from '@/domain/progress/list-milestones';
import { measureMilestones, type MilestoneProgress } from '@/domain/progress/measure-milestones';
import { formatNumber } from '@/domain/text/format';
import { useContent } from '@/stores/hooks/use-content';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useNow } from '@/stores/hooks/use-now';

import { MilestoneSeal } from '../components/milestone-seal';

export function MilestonesScreen() {
  const learner = useScreenLearner();
  const content = useContent();
  const [selectedLevel, setSelectedLevel] = useState<Level>();
  const shownLevel = selectedLevel ?? learner.settings.currentLevel;
  const progressById = measureMilestones(learner, content, useNow());
  return (
    <DetailPage title="Milestones">
      <MilestoneList title="Habits" milestones={listHabitMilestones(learner)} progressById={progressById} />
      <View className="-mx-5">
        <LevelChips options={LEVELS} selectedOption={shownLevel} onSelect={setSelectedLevel} />
      </View>
      <MilestoneList
        title={formatLevel(shownLevel)}
        milestones={listLevelMilestones(learner, content, shownLevel)}
        progressById={progressById}
      />
    </DetailPage>
  );
}

type MilestoneListProps = {
  title: string;
  milestones: MilestoneStatus[];
  progressById: Map<string, MilestoneProgress>;
};

function MilestoneList({ title, milestones, progressById }: MilestoneListProps) {
  const earnedCount = milestones.filter(({ achievedAt }) => achievedAt !== undefined).length;
  return (
    <ListCard label={`${title} · ${earnedCount} of ${milestones.length} earned`}>
      {milestones.map((milestone) => (
        <MilestoneRow key={milestone.id} milestone={milestone} progress={progressById.get(milestone.id)} />
      ))}
    </ListCard>
  );
}

function MilestoneRow({ milestone, progress }: { milestone: MilestoneStatus; progress?: MilestoneProgress }) {
  const { title, requirement, achievedAt } = milestone;
  return (
    <ListRow
      title={title}
      subtitle={achievedAt === undefined ? requirement : `Earned ${format(achievedAt, 'd MMM yyyy')}`}
      leading={<MilestoneSeal milestone={milestone} />}
    >
      {achievedAt === undefined && progress && (
        <View className="flex-row items-center gap-3">
          <ProgressBar progress={progress.count / progress.targetCount} label={title} className="flex-1" />
          <Text variant="captionBold" color="textMuted" maxFontSizeMultiplier={1.5}>
            {`${formatNumber(progress.count)} / ${formatNumber(progress.targetCount)}`}
          </Text>
        </View>
      )}
    </ListRow>
  );
}
