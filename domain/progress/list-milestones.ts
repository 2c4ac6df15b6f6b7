import type { Content } from '@/domain/content/content';
import type { Level } from '@/domain/content/level';
import type { Learner } from '@/domain/learner/learner';

import {
  defineCheckpointMilestone,
  FIRST_SESSION_MILESTONE,
  MASTERY_MILESTONES,
  STREAK_MILESTONES,
  type MilestoneDefinition,
} from './milestone';

/** `achievedAt` is undefined while the milestone is still to earn. */
export type MilestoneStatus = MilestoneDefinition & { achievedAt: number | undefined };

export function listHabitMilestones(learner: Learner): MilestoneStatus[] {
  return addStatus([FIRST_SESSION_MILESTONE, ...STREAK_MILESTONES], learner);
}

export function listLevelMilestones(learner: Learner, content: Content, level: Level): MilestoneStatus[] {
  const checkpoints = content.getUnits(level).filter((unit) => unit.isCheckpoint);
  return addStatus(
    [
      ...MASTERY_MILESTONES.filter((milestone) => milestone.level === level),
      ...checkpoints.map(defineCheckpointMilestone),
    ],
    learner,
  );
}

function addStatus(definitions: MilestoneDefinition[], learner: Learner): MilestoneStatus[] {
  return definitions.map((definition) => ({
    ...definition,
    achievedAt: learner.milestones.get(definition.id)?.achievedAt,
  }));
}
