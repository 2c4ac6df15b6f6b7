import type { Edits, Learner } from '@/domain/learner/learner';

import { findStreakMilestones } from './find-new-milestones';
import { createMilestones, type CelebratedMilestone, type MilestoneDefinition } from './milestone';

/** Awards `newMilestones` for a screen that is about to show them, after those that are still uncelebrated. */
export function celebrateMilestones(
  { uncelebratedMilestones }: Learner,
  newMilestones: MilestoneDefinition[],
  now: Date,
): { milestones: CelebratedMilestone[]; edits: Edits } {
  return {
    milestones: [...uncelebratedMilestones, ...newMilestones],
    edits: { milestones: createMilestones(newMilestones, now), documents: { uncelebratedMilestones: [] } },
  };
}

/** Awards the streaks that a grade's XP completed. The open summary or report shows them, or else the next one. */
export function awardGradeMilestones(learner: Learner, now: Date): Edits {
  const newMilestones = findStreakMilestones(learner, learner.dailyStats.getAll(), now);
  if (newMilestones.length === 0) {
    return {};
  }
  return { milestones: createMilestones(newMilestones, now), documents: addCelebrations(learner, newMilestones) };
}

function addCelebrations(learner: Learner, newMilestones: CelebratedMilestone[]): Edits['documents'] {
  const { session, mockSitting, uncelebratedMilestones } = learner;
  if (session?.rewards) {
    const milestones = [...session.rewards.milestones, ...newMilestones];
    return { session: { ...session, rewards: { ...session.rewards, milestones } } };
  }
  if (mockSitting?.phase.kind === 'finished') {
    const milestones = [...mockSitting.phase.milestones, ...newMilestones];
    return { mockSitting: { ...mockSitting, phase: { kind: 'finished', milestones } } };
  }
  return { uncelebratedMilestones: [...uncelebratedMilestones, ...newMilestones] };
}
