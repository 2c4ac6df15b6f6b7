import { millisecondsInMinute } from 'date-fns/constants';
import { sumBy } from 'es-toolkit';

import type { ExamSection } from '@/domain/content/exercise';
import type { ExamLevel } from '@/domain/content/level';

import { getBlueprint, type BlueprintSection } from './blueprint';

/** Returns undefined for level 1 writing, which the exam does not have. */
export function findBlueprintSection(level: ExamLevel, section: ExamSection): BlueprintSection | undefined {
  return getBlueprint(level).sections.find((candidate) => candidate.section === section);
}

export function getTimeLimitMs(level: ExamLevel, section: ExamSection): number {
  return (findBlueprintSection(level, section)?.timeLimitMinutes ?? 0) * millisecondsInMinute;
}

export function countSectionQuestions({ parts }: BlueprintSection): number {
  return sumBy(parts, (part) => part.itemCount);
}
