import { toLocalDate } from '@/domain/calendar/local-date';
import { applyEdits, mergeBatches, type Edits } from '@/domain/learner/learner';
import { addToTodayStat } from '@/domain/learner/today-stat';
import { celebrateMilestones } from '@/domain/progress/award-milestones';
import { findNewMilestones, findRecentMilestones } from '@/domain/progress/find-new-milestones';
import type { CelebratedMilestone } from '@/domain/progress/milestone';
import { buildPath } from '@/domain/unit-path/build-path';
import { recordAbandonedCheckpoint, recordCheckpoint } from '@/domain/unit-path/record-checkpoint';

import { isLastItemAnswered, type Session } from './session';
import type { BuildContext } from './session-items';
import { summarizeSession } from './summarize-session';

export function advanceSession(session: Session, context: BuildContext): Edits {
  return saveSession({ ...session, index: session.index + 1 }, context);
}

/** Stores `session`, and finishes it when no item is left. A session without answers earns nothing. */
export function saveSession(session: Session, context: BuildContext): Edits {
  const isJustFinished = session.index >= session.items.length && !session.rewards && session.outcomes.length > 0;
  return isJustFinished ? finishSession(session, context) : { documents: { session } };
}

/** Removes `session`, whose answers are already recorded. The milestones that this earns wait for the next summary. */
export function closeSession(session: Session, context: BuildContext): Edits {
  const edits = recordEarlyExit(session, context);
  const uncelebratedMilestones = listRewardedMilestones(edits);
  const documents = uncelebratedMilestones.length > 0 ? { session: null, uncelebratedMilestones } : { session: null };
  return mergeBatches(edits, { documents });
}

/** Like `closeSession`, but a session that earns milestones by it stays, with `rewards`, until they were shown. */
export function exitSession(session: Session, context: BuildContext): Edits {
  const edits = recordEarlyExit(session, context);
  return listRewardedMilestones(edits).length > 0 ? edits : mergeBatches(edits, { documents: { session: null } });
}

function listRewardedMilestones({ documents }: Edits): CelebratedMilestone[] {
  return documents?.session?.rewards?.milestones ?? [];
}

function recordEarlyExit(session: Session, context: BuildContext): Edits {
  if (session.rewards || session.outcomes.length === 0) {
    return {};
  }
  if (isLastItemAnswered(session)) {
    return finishSession(session, context);
  }
  const { learner, content, now } = context;
  const wordIds = session.items.slice(0, session.index + 1).flatMap((item) => ('wordId' in item ? item.wordId : []));
  const { milestones, edits } = celebrateMilestones(learner, findRecentMilestones(learner, wordIds, content, now), now);
  const modeEdits = session.mode.kind === 'checkpoint' ? recordAbandonedCheckpoint(learner, session.mode.unitId) : {};
  return mergeBatches(modeEdits, edits, {
    documents: { session: { ...session, rewards: { bonusXp: 0, milestones } } },
  });
}

function finishSession(session: Session, context: BuildContext): Edits {
  const { content, now } = context;
  const modeEdits = recordModeResult(session, context);
  const learner = applyEdits(context.learner, modeEdits, now);
  const { milestones, edits } = celebrateMilestones(learner, findNewMilestones(learner, content, now), now);
  const finishedUnits = buildPath(learner, content, learner.settings.currentLevel)
    .filter((step) => step.status === 'done' && !learner.unitProgress.has(step.unit.id))
    .map((step) => step.unit);
  const bonusXp = session.mode.kind === 'checkpoint' ? (modeEdits.dailyStats?.[0]?.xp ?? 0) : 0;
  return mergeBatches(modeEdits, edits, {
    unitProgress: finishedUnits.map(({ id }) => ({ id, status: 'done', bestScore: 0, sittingCount: 0 })),
    documents: { session: { ...session, rewards: { bonusXp, milestones } } },
  });
}

function recordModeResult(session: Session, { learner, now }: BuildContext): Edits {
  if (session.mode.kind === 'checkpoint') {
    return recordCheckpoint(learner, session.mode.unitId, summarizeSession(session, learner).correct, now);
  }
  // An episode that is resumed on a later day must not use up that day's new words and exam items.
  return session.episodeDate === toLocalDate(now)
    ? { dailyStats: [addToTodayStat(learner, { episodeCount: 1 }, now)] }
    : {};
}
