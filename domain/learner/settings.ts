import { z } from 'zod';

import { levelSchema } from '@/domain/content/level';
import { studyPlanSchema } from '@/domain/study-plan/study-plan';

export const DAILY_GOALS_XP = [10, 20, 50] as const;
export const MAX_NEW_WORDS_PER_DAY = 60;
export const MAX_DISPLAY_NAME_LENGTH = 40;

export const settingsSchema = z.object({
  isOnboarded: z.boolean(),
  currentLevel: levelSchema,
  displayName: z.string(),
  theme: z.enum(['system', 'light', 'dark']),
  dailyGoalXp: z.literal(DAILY_GOALS_XP),
  autoAdvance: z.boolean(),
  newWordsPerDay: z.number().int().min(0).max(MAX_NEW_WORDS_PER_DAY),
  /** With `auto`, questions show pinyin at the levels whose exam does, and examples always show it. */
  pinyinDisplay: z.enum(['auto', 'always', 'never']),
  studyPlan: studyPlanSchema.nullable(),
  /** Minutes after local midnight, or null when the daily reminder is off. */
  reminderMinuteOfDay: z.number().int().min(0).max(1439).nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  isOnboarded: false,
  currentLevel: 1,
  displayName: '',
  theme: 'system',
  dailyGoalXp: 20,
  autoAdvance: false,
  newWordsPerDay: 5,
  pinyinDisplay: 'auto',
  studyPlan: null,
  reminderMinuteOfDay: null,
};

/** Removes the study plan and the pace that it set. */
export const NO_PLAN_SETTINGS: Partial<Settings> = { studyPlan: null, newWordsPerDay: DEFAULT_SETTINGS.newWordsPerDay };
