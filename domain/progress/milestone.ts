import { z } from 'zod';

import { formatLevel, LEVELS, type Level } from '@/domain/content/level';
import type { Unit } from '@/domain/content/unit';

export const milestoneSchema = z.object({
  /** The milestone's key. */
  id: z.string(),
  achievedAt: z.number(),
});
type Milestone = z.infer<typeof milestoneSchema>;

/** What a summary or a report shows of a milestone that it celebrates. */
export const celebratedMilestoneSchema = z.object({ id: z.string(), emblem: z.string(), title: z.string() });
export type CelebratedMilestone = z.infer<typeof celebratedMilestoneSchema>;

export type MilestoneDefinition = { id: string; emblem: string; title: string; requirement: string };

export const FIRST_SESSION_MILESTONE: MilestoneDefinition = {
  id: 'first-session',
  emblem: '始',
  title: 'First session',
  requirement: 'Finish a study session',
};

export const STREAK_MILESTONES = [
  { id: 'streak-7', emblem: '七', title: '7-day streak', requirement: 'Meet your goal 7 days running', dayCount: 7 },
  {
    id: 'streak-30',
    emblem: '月',
    title: '30-day streak',
    requirement: 'Meet your goal 30 days running',
    dayCount: 30,
  },
];

export const MASTERY_MILESTONES = LEVELS.flatMap((level) => [
  defineMasteryMilestone(level, 50, '半'),
  defineMasteryMilestone(level, 100, '全'),
]);

export function createMilestones(definitions: MilestoneDefinition[], now: Date): Milestone[] {
  return definitions.map(({ id }) => ({ id, achievedAt: now.getTime() }));
}

export function defineCheckpointMilestone(checkpoint: Unit): MilestoneDefinition {
  return {
    id: checkpoint.id,
    emblem: '过',
    title: `${formatLevel(checkpoint.level)} checkpoint ${checkpoint.number}`,
    requirement: 'Pass it with 8 of 10',
  };
}

function defineMasteryMilestone(level: Level, percent: number, emblem: string) {
  return {
    id: `mastery-${level}-${percent}`,
    emblem,
    title: `${percent}% of ${formatLevel(level)} mastered`,
    requirement: `Master ${percent}% of the level's words`,
    level,
    percent,
  };
}
