import { sortBy } from 'es-toolkit';

import type { Content } from '@/domain/content/content';
import type { ExamSection, Exercise } from '@/domain/content/exercise';
import { getExamLevel, type ExamLevel, type Level } from '@/domain/content/level';
import type { Learner } from '@/domain/learner/learner';
import { shuffle } from '@/domain/random/random';
import { isExercisePlayable, type BuildContext } from '@/domain/session/session-items';

import { findBlueprintSection } from './blueprint-section';

const DRILL_QUESTION_COUNT = 10;

/** A composition takes about as long as this many objective questions. */
const COMPOSITION_WEIGHT = 5;

export type DrillFilter = { level: ExamLevel; section: ExamSection; type?: string };

/** Picks about 10 questions from the drill pool: those with a draft, the unseen, then the least recently answered. */
export function pickDrillExercises(filter: DrillFilter, { learner, content, random }: BuildContext): Exercise[] {
  const candidates = listDrillPool(content, filter.level).filter(
    ({ section, type, interaction }) =>
      section === filter.section && (filter.type ? type === filter.type : interaction !== 'composition'),
  );
  const getLastAnswerTime = createAnswerTimeLookup(learner);
  const getDraftRank = ({ id }: Exercise) => (learner.drafts[id]?.trim() ? 0 : 1);
  const exercises: Exercise[] = [];
  let questionCount = 0;
  for (const exercise of sortBy(shuffle(candidates, random), [getDraftRank, getLastAnswerTime])) {
    if (questionCount >= DRILL_QUESTION_COUNT) {
      break;
    }
    exercises.push(exercise);
    questionCount += exercise.interaction === 'composition' ? COMPOSITION_WEIGHT : exercise.questionCount;
  }
  return exercises;
}

/**
 * Picks single questions from the sections of the level's exam, unseen first, with the largest share of met words: those
 * with a card, of a lower level or in `taughtWordIds`.
 */
export function pickSingleQuestions(
  { level, count, taughtWordIds }: { level: Level; count: number; taughtWordIds: string[] },
  { learner, content, canListen }: BuildContext,
): Exercise[] {
  const getLastAnswerTime = createAnswerTimeLookup(learner);
  const isWordMet = (wordId: string) =>
    learner.cards.has(wordId) || taughtWordIds.includes(wordId) || (content.findWordLevel(wordId) ?? level) < level;
  const rankedCandidates = listDrillPool(content, getExamLevel(level))
    .filter((exercise) => findBlueprintSection(exercise.level, exercise.section) !== undefined)
    .filter((exercise) => exercise.questionCount === 1 && exercise.interaction !== 'composition')
    .filter((exercise) => isExercisePlayable(exercise, canListen))
    .map((exercise) => ({
      exercise,
      answeredAt: getLastAnswerTime(exercise),
      unmetShare: 1 - exercise.wordIds.filter(isWordMet).length / Math.max(1, exercise.wordIds.length),
    }));
  return sortBy(rankedCandidates, ['answeredAt', 'unmetShare'])
    .slice(0, count)
    .map(({ exercise }) => exercise);
}

export function listDrillPool(content: Content, level: ExamLevel): Exercise[] {
  return content.getExercises(level).filter((exercise) => exercise.pool === 'drill');
}

/** The lookup returns 0 for an unseen exercise. An answer that awaits its grade has no result yet, but was seen. */
function createAnswerTimeLookup(learner: Learner): (exercise: Exercise) => number {
  const submissionTimes = new Map<string, number>();
  for (const { exerciseId, submittedAt } of learner.writingGrades.getAll()) {
    submissionTimes.set(exerciseId, Math.max(submittedAt, submissionTimes.get(exerciseId) ?? 0));
  }
  return ({ id }) => Math.max(learner.exerciseResults.get(id)?.answeredAt ?? 0, submissionTimes.get(id) ?? 0);
}
