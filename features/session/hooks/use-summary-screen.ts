import type { Content } from '@/domain/content/content';
import { formatLevel, LEVELS } from '@/domain/content/level';
import type { Unit } from '@/domain/content/unit';
import { planEpisode } from '@/domain/episode/plan-episode';
import type { Learner } from '@/domain/learner/learner';
import type { Session, SessionMode } from '@/domain/session/session';
import { summarizeSession } from '@/domain/session/summarize-session';
import { formatNumber } from '@/domain/text/format';
import { buildPath, findCurrentStep } from '@/domain/unit-path/build-path';
import { CHECKPOINT_PASS_COUNT, listUnlockedUnits } from '@/domain/unit-path/checkpoint';
import { getStepAction } from '@/domain/unit-path/next-action';
import { useContent } from '@/stores/hooks/use-content';
import { useLearner } from '@/stores/hooks/use-learner';
import { useNow } from '@/stores/hooks/use-now';
import { useStores } from '@/stores/stores';

import {
  describeFailedCheckpoint,
  describePassedCheckpoint,
  describeSession,
  type Headline,
} from '../describe-summary';

type SummaryAction = { label: string; onPress: () => void };
type FollowUp = { label: string; mode: SessionMode };
/** `actions` are in order of importance. */
type SummaryContent = { headline: Headline; actions: [SummaryAction, ...SummaryAction[]] };

export type SummaryScreenState = ReturnType<typeof useSummaryScreen>;

export function useSummaryScreen(session: Session) {
  const { learnerStore, sessionActions } = useStores();
  const learner = useLearner((current) => current);
  const content = useContent();
  const now = useNow();
  const { mode, rewards } = session;
  const summary = summarizeSession(session, learner);
  const doneAction = { label: 'Done', onPress: sessionActions.closeSession };

  function createStartAction(followUp: FollowUp): SummaryAction {
    return { label: followUp.label, onPress: () => sessionActions.startSession(followUp.mode) };
  }

  function createContinueAction(checkpoint: Unit): SummaryAction {
    const isLastStep = content.getUnits(checkpoint.level).at(-1)?.id === checkpoint.id;
    const nextLevel = isLastStep ? LEVELS.find((level) => level > checkpoint.level) : undefined;
    const openPath = () => sessionActions.closeSessionToPath(checkpoint.id);
    if (!nextLevel) {
      return { label: 'See your path', onPress: openPath };
    }
    const startNextLevel = () => {
      learnerStore.changeSettings({ currentLevel: nextLevel });
      openPath();
    };
    return { label: `Start ${formatLevel(nextLevel)}`, onPress: startNextLevel };
  }

  function buildContent(): SummaryContent {
    const checkpoint = mode.kind === 'checkpoint' ? content.findUnit(mode.unitId) : undefined;
    if (!checkpoint) {
      const followUpActions = listFollowUps(mode, learner, content, now).map(createStartAction);
      return { headline: describeSession(mode, learner, now), actions: [doneAction, ...followUpActions] };
    }
    if (summary.correct < CHECKPOINT_PASS_COUNT) {
      const retakeAction = createStartAction({ label: 'Take it again', mode });
      return { headline: describeFailedCheckpoint(summary.correct), actions: [doneAction, retakeAction] };
    }
    const unlockedUnits = listUnlockedUnits(checkpoint, content);
    return {
      headline: describePassedCheckpoint(summary.correct, rewards?.bonusXp ?? 0, unlockedUnits),
      actions: [createContinueAction(checkpoint), doneAction],
    };
  }

  const { headline, actions } = buildContent();
  const [primaryAction, ...otherActions] = actions;
  const retryMode: SessionMode = {
    kind: 'retry',
    wordIds: summary.missedWordIds,
    exerciseIds: summary.missedExerciseIds,
  };
  const retryActions =
    summary.correct < summary.items ? [createStartAction({ label: 'Retry my mistakes', mode: retryMode })] : [];
  return {
    headline,
    summary,
    milestones: rewards?.milestones ?? [],
    primaryAction,
    otherActions: [...otherActions, ...retryActions],
  };
}

/** After an episode: another round while reviews remain, else the grammar or checkpoint whose words were all met. */
function listFollowUps(mode: SessionMode, learner: Learner, content: Content, now: Date): FollowUp[] {
  if (mode.kind !== 'episode') {
    return mode.kind === 'drill' ? [{ label: 'Another drill', mode }] : [];
  }
  const path = buildPath(learner, content, learner.settings.currentLevel);
  const { dueCount } = planEpisode(learner, content, path, now);
  if (dueCount > 0) {
    return [{ label: `Review ${formatNumber(dueCount)} more`, mode }];
  }
  const currentStep = findCurrentStep(path);
  return currentStep?.remainingWordIds.length === 0 ? [getStepAction(currentStep)] : [];
}
