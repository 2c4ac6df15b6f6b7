import { z } from 'zod';

export const LEVELS = [1, 2, 3, 4, 5, 6, 7] as const;
export const EXAM_LEVELS = [1, 2, 3, 4, 5, 6] as const;

/** Level 7 is band 7–9. */
export const levelSchema = z.literal(LEVELS);
export const examLevelSchema = z.literal(EXAM_LEVELS);
export type Level = z.infer<typeof levelSchema>;
export type ExamLevel = z.infer<typeof examLevelSchema>;

/** Band 7–9 has no exam items of its own and uses those of level 6. */
export function getExamLevel(level: Level): ExamLevel {
  return level === 7 ? 6 : level;
}

export function formatLevel(level: Level): string {
  return level === 7 ? 'HSK 7–9' : `HSK ${level}`;
}
