import { pickSingleQuestions } from '@/domain/exam/pick-exercises';
import type { SessionItem } from '@/domain/session/session';
import {
  buildNewWordItems,
  buildReviewItems,
  createExerciseItem,
  type BuildContext,
} from '@/domain/session/session-items';
import { buildPath } from '@/domain/unit-path/build-path';

import { planEpisode } from './plan-episode';

/** Builds due reviews, then new words, then exam items. */
export function buildEpisode(context: BuildContext): SessionItem[] {
  const { learner, content, now } = context;
  const level = learner.settings.currentLevel;
  const plan = planEpisode(learner, content, buildPath(learner, content, level), now);
  const exercises = pickSingleQuestions({ level, count: plan.examItemCount, taughtWordIds: plan.newWordIds }, context);
  return [
    ...buildReviewItems(plan.reviewWordIds, context),
    ...buildNewWordItems(plan.newWordIds, context),
    ...exercises.map((exercise) => createExerciseItem(exercise.id)),
  ];
}
