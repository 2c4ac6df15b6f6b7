import { View } from 'react-native';

import type { ProgressScreenState } from '../hooks/use-progress-screen';
import { LinkCard } from './link-card';
import { MilestoneSeal } from './milestone-seal';

export function MilestonesCard({ previewMilestones, earnedMilestoneCount, openMilestones }: ProgressScreenState) {
  return (
    <LinkCard label="Milestones" linkLabel={`${earnedMilestoneCount} earned`} onPress={openMilestones}>
      <View className="flex-row justify-between pt-1">
        {previewMilestones.map((milestone) => (
          <View
            key={milestone.id}
            accessible
            aria-label={`${milestone.title}, ${milestone.achievedAt === undefined ? 'still to earn' : 'earned'}`}
          >
            <MilestoneSeal milestone={milestone} />
          </View>
        ))}
      </View>
    </LinkCard>
  );
}
