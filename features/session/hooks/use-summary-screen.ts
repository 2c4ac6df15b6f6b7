import { toLocalDate } from '@/domain/calendar/local-date';
import type { Content } from '@/domain/content/content';
import { formatLevel, LEVELS, type Level } from '@/domain/content/level';
import { planEpisode } from '@/domain/episode/plan-episode';
import { isGoalMet, sumStatsByDate } from '@/domain/learner/daily-stat';
import type { Learner } from '@/domain/learner/learner';
import { getTodayTotal } from '@/domain/learner/today-stat';
import type { Session, SessionMode } from '@/domain/session/session';
import { summarizeSession } from '@/domain/session/summarize-session';
import { calculateStreak } from '@/domain/streak/calculate-streak';
import { formatCount } from '@/domain/text/format';
import { buildPath, findCurrentStep } from '@/domain/unit-path/build-path';
import { CHECKPOINT_ITEM_COUNT, CHECKPOINT_PASS_COUNT } from '@/domain/unit-path/checkpoint';
import { getStepAction } from '@/domain/unit-path/next-action';
import { useContent } from '@/stores/hooks/use-content';
import { useLearner } from '@/stores/hooks/use-learner';
import { useNow } from '@/stores/hooks/use-now';
import { useStores } from '@/stores/stores';

type Headline = { emblem: string; isSealed: boolean; title: string; message: string };
type SummaryAction = { label: string; onPress: () => void };

const SESSION_TITLES: Partial<Record<SessionMode['kind'], string>> = {
  episode: 'Episode complete',
  lesson: 'Lesson complete',
};

export type SummaryScreenState = ReturnType<typeof useSummaryScreen>;

export function useSummaryScreen(session: Session) {
  const { learnerStore, sessionActions } = useStores();
  const learner = useLearner((current) => current);
  const content = useContent();
  const now = useNow();
  const summary = summarizeSession(session, learner);
  const isCheckpoint = session.mode.kind === 'checkpoint';
  const isPassed = isCheckpoint && summary.correct >= CHECKPOINT_PASS_COUNT;
  const nextLevel = isPassed ? findNextLevel(session.mode, content) : undefined;

  const actions: SummaryAction[] = [];
  if (nextLevel) {
    const startNextLevel = () => {
      learnerStore.changeSettings({ currentLevel: nextLevel });
      sessionActions.closeSession();
    };
    actions.push({ label: `Start ${formatLevel(nextLevel)}`, onPress: startNextLevel });
  }
  const followUp = session.mode.kind === 'episode' ? findEpisodeFollowUp(learner, content, now) : undefined;
  if (followUp) {
    actions.push({ label: followUp.label, onPress: () => sessionActions.startSession(followUp.mode) });
  }
  if (session.mode.kind === 'drill' || (isCheckpoint && !isPassed)) {
    const label = isCheckpoint ? 'Try the checkpoint again' : 'Another drill';
    actions.push({ label, onPress: () => sessionActions.startSession(session.mode) });
  }
  if (summary.correct < summary.items) {
    const mode: SessionMode = { kind: 'retry', wordIds: summary.missedWordIds, exerciseIds: summary.missedExerciseIds };
    actions.push({ label: 'Retry my mistakes', onPress: () => sessionActions.startSession(mode) });
  }

  return {
    headline: isCheckpoint
      ? describeCheckpoint(summary.correct, isPassed, session.rewards?.bonusXp ?? 0)
      : describeSession(session.mode, learner, now),
    summary,
    milestones: session.rewards?.milestones ?? [],
    actions,
    close: sessionActions.closeSession,
  };
}

function describeCheckpoint(correctCount: number, isPassed: boolean, bonusXp: number): Headline {
  const scoreText = `${correctCount} of ${CHECKPOINT_ITEM_COUNT} correct.`;
  if (isPassed) {
    const bonusText = bonusXp > 0 ? ` That earns ${bonusXp} bonus XP and opens the next part of your path.` : '';
    return { emblem: '过', isSealed: true, title: 'Checkpoint passed', message: scoreText + bonusText };
  }
  const message = `${scoreText} You need ${CHECKPOINT_PASS_COUNT}. The next try has other questions.`;
  return { emblem: '再', isSealed: false, title: 'Not yet', message };
}

function describeSession(mode: SessionMode, learner: Learner, now: Date): Headline {
  const today = getTodayTotal(learner, now);
  const streak = calculateStreak(sumStatsByDate(learner.dailyStats.getAll()), toLocalDate(now));
  const message = isGoalMet(today)
    ? `Daily goal met. Your streak is ${formatCount(streak.current, 'day')}.`
    : `${today.goalXp - today.xp} XP more to meet today's goal.`;
  return { emblem: '好', isSealed: true, title: SESSION_TITLES[mode.kind] ?? 'Practice complete', message };
}

/** Another round while reviews remain; otherwise the grammar or checkpoint whose words have all been met. */
function findEpisodeFollowUp(
  learner: Learner,
  content: Content,
  now: Date,
): { label: string; mode: SessionMode } | undefined {
  const path = buildPath(learner, content, learner.settings.currentLevel);
  const { dueCount } = planEpisode(learner, content, path, now);
  if (dueCount > 0) {
    return { label: `Another round (${dueCount} due)`, mode: { kind: 'episode' } };
  }
  const currentStep = findCurrentStep(path);
  return currentStep?.remainingWordIds.length === 0 ? getStepAction(currentStep) : undefined;
}

/** Returns the following level when `mode` is the last checkpoint of its own. */
function findNextLevel(mode: SessionMode, content: Content): Level | undefined {
  const checkpoint = mode.kind === 'checkpoint' ? content.findUnit(mode.unitId) : undefined;
  const isLast = checkpoint !== undefined && content.getUnits(checkpoint.level).at(-1) === checkpoint;
  return isLast ? LEVELS.find((level) => level > checkpoint.level) : undefined;
}
