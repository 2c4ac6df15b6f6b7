import { format } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import { DetailPage } from '@/components/layout/detail-page';
import { LevelChips } from '@/components/level-chips';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { formatLevel, LEVELS, type Level } from '@/domain/content/level';
import { listHabitMilestones, listLevelMilestones, type MilestoneStatus } from '@/domain/progress/list-milestones';
import { useContent } from '@/stores/hooks/use-content';
import { useScreenLearner } from '@/stores/hooks/use-learner';

import { MilestoneSeal } from '../components/milestone-seal';

export function MilestonesScreen() {
  const learner = useScreenLearner();
  const content = useContent();
  const [selectedLevel, setSelectedLevel] = useState<Level>();
  const shownLevel = selectedLevel ?? learner.settings.currentLevel;
  return (
    <DetailPage title="Milestones">
      <MilestoneList title="Habits" milestones={listHabitMilestones(learner)} />
      <View className="-mx-5">
        <LevelChips options={LEVELS} selectedOption={shownLevel} onSelect={setSelectedLevel} />
      </View>
      <MilestoneList title={formatLevel(shownLevel)} milestones={listLevelMilestones(learner, content, shownLevel)} />
    </DetailPage>
  );
}

function MilestoneList({ title, milestones }: { title: string; milestones: MilestoneStatus[] }) {
  const earnedCount = milestones.filter(({ achievedAt }) => achievedAt !== undefined).length;
  return (
    <ListCard label={`${title} · ${earnedCount} of ${milestones.length} earned`}>
      {milestones.map((milestone) => (
        <ListRow
          key={milestone.id}
          title={milestone.title}
          subtitle={
            milestone.achievedAt === undefined
              ? milestone.requirement
              : `Earned ${format(milestone.achievedAt, 'd MMM yyyy')}`
          }
          leading={<MilestoneSeal milestone={milestone} />}
        />
      ))}
    </ListCard>
  );
}
