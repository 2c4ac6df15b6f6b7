import { memoize, partition, sortBy, uniq, uniqBy } from 'es-toolkit';

import type { Content } from '@/domain/content/content';
import type { ExamSection, Exercise } from '@/domain/content/exercise';
import { getExamLevel, type ExamLevel, type Level } from '@/domain/content/level';
import type { Learner } from '@/domain/learner/learner';
import { shuffle } from '@/domain/random/random';
import { isExercisePlayable, type BuildContext } from '@/domain/session/session-items';

import { findBlueprintSection } from './blueprint-section';
import { EXTRA_WRITING_TYPES } from './exercise-types';

export const DRILL_QUESTION_COUNT = 10;

/** A composition takes about as long as this many objective questions. */
const COMPOSITION_WEIGHT = 5;

/** A text with more unmet words than this is put off while others are unseen. */
const MAX_READABLE_UNMET_SHARE = 0.3;

type DrillFilter = { level: ExamLevel; section: ExamSection; type?: string };

/**
 * Picks about 10 questions: those with a draft, the unseen, then the least recently answered. Among equals, the parts
 * of the exam and texts of met words come first.
 */
export function pickDrillExercises(filter: DrillFilter, context: BuildContext): Exercise[] {
  const { level, type } = filter;
  const { learner, content, random } = context;
  const candidates = listDrillCandidates(filter, learner, content);
  const getUnmetShare = createUnmetShareLookup(level, [], context);
  const rankedExercises = sortBy(shuffle(candidates, random), [
    ({ id }) => (learner.drafts[id]?.trim() ? 0 : 1),
    createAnswerTimeLookup(learner),
    (exercise) => Number(isExtraPractice(exercise)),
    (exercise) => Number(getUnmetShare(exercise) > MAX_READABLE_UNMET_SHARE),
  ]);
  if (type !== undefined) {
    return takeDrill(rankedExercises);
  }
  const [compositions, objectiveExercises] = partition(rankedExercises, isComposition);
  // A mixed drill has at most one composition, and ends with it.
  return sortBy(takeDrill([...compositions.slice(0, 1), ...objectiveExercises]), [
    (exercise) => Number(isComposition(exercise)),
  ]);
}

/**
 * Picks single questions from different sections of the level's exam, unseen first, with the largest share of met
 * words: those with a card, of a lower level or in `taughtWordIds`. Extra practice is only a fallback.
 */
export function pickSingleQuestions(
  { level, count, taughtWordIds }: { level: Level; count: number; taughtWordIds: string[] },
  context: BuildContext,
): Exercise[] {
  const { learner, content, canListen } = context;
  const getUnmetShare = createUnmetShareLookup(level, taughtWordIds, context);
  const candidates = listDrillPool(content, getExamLevel(level))
    .filter((exercise) => findBlueprintSection(exercise.level, exercise.section) !== undefined)
    .filter((exercise) => exercise.questionCount === 1 && !isComposition(exercise))
    .filter((exercise) => isExercisePlayable(exercise, canListen));
  const rankedExercises = sortBy(candidates, [
    createAnswerTimeLookup(learner),
    (exercise) => Number(isExtraPractice(exercise)),
    getUnmetShare,
  ]);
  const examExercises = rankedExercises.filter((exercise) => !isExtraPractice(exercise));
  return uniq([...uniqBy(examExercises, ({ section }) => section), ...rankedExercises]).slice(0, count);
}

/** A mock paper's exercises join the drill pool once they have been answered. */
export function listDrillCandidates(
  { level, section, type }: DrillFilter,
  learner: Learner,
  content: Content,
): Exercise[] {
  return content
    .getExercises(level)
    .filter(({ id, pool }) => pool === 'drill' || (pool === 'paper' && learner.exerciseResults.has(id)))
    .filter((exercise) => exercise.section === section && (type === undefined || exercise.type === type));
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
  return memoize(({ id }: Exercise) =>
    Math.max(learner.exerciseResults.get(id)?.answeredAt ?? 0, submissionTimes.get(id) ?? 0),
  );
}

function takeDrill(rankedExercises: Exercise[]): Exercise[] {
  const exercises: Exercise[] = [];
  let questionCount = 0;
  for (const exercise of rankedExercises) {
    if (questionCount >= DRILL_QUESTION_COUNT) {
      break;
    }
    exercises.push(exercise);
    questionCount += isComposition(exercise) ? COMPOSITION_WEIGHT : exercise.questionCount;
  }
  return exercises;
}

function createUnmetShareLookup(level: Level, taughtWordIds: string[], { learner, content }: BuildContext) {
  const isWordUnmet = memoize(
    (wordId: string) =>
      (content.findWordLevel(wordId) ?? level) >= level &&
      !learner.cards.has(wordId) &&
      !taughtWordIds.includes(wordId),
  );
  return memoize(
    ({ wordIds }: Exercise) => wordIds.filter((id) => isWordUnmet(id)).length / Math.max(1, wordIds.length),
  );
}

function isComposition(exercise: Exercise): boolean {
  return exercise.interaction === 'composition';
}

function isExtraPractice(exercise: Exercise): boolean {
  return EXTRA_WRITING_TYPES.some(({ id }) => id === exercise.type);
}
