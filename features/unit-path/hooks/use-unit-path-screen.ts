import { useNavigation } from '@react-navigation/native';

import { useRouteParams } from '@/components/layout/use-route-params';
import { LEVELS, type Level } from '@/domain/content/level';
import { buildPath, findCurrentStep, type PathStep } from '@/domain/unit-path/build-path';
import { getStepAction } from '@/domain/unit-path/next-action';
import { useContent } from '@/stores/hooks/use-content';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

export type UnitPathScreenState = ReturnType<typeof useUnitPathScreen>;

export function useUnitPathScreen() {
  const navigation = useNavigation();
  const { learnerStore, sessionActions } = useStores();
  const learner = useScreenLearner();
  const level = learner.settings.currentLevel;
  const path = buildPath(learner, useContent(), level);
  const unitSteps = path.filter((step) => !step.unit.isCheckpoint);
  const currentStep = findCurrentStep(path);
  const passedCheckpointId = useRouteParams<'UnitPath'>()?.passedCheckpointId;
  const unlockedSteps = path.filter(
    ({ status, prerequisite }) => status === 'available' && prerequisite && prerequisite.id === passedCheckpointId,
  );
  return {
    level,
    path,
    currentStep,
    unlockedSteps,
    /** The step that the list scrolls to. After testing out, the current step lies before the unlocked ones. */
    focusedStep: unlockedSteps[0] ?? currentStep,
    unitProgress: learner.unitProgress,
    unitCount: unitSteps.length,
    doneUnitCount: unitSteps.filter((step) => step.status === 'done').length,
    nextLevel: path.at(-1)?.status === 'done' ? LEVELS.find((candidate) => candidate > level) : undefined,
    openStep: (step: PathStep) => navigation.navigate('Unit', { unitId: step.unit.id }),
    startStep: (step: PathStep) => sessionActions.startSession(getStepAction(step).mode),
    openPrimer: () => navigation.navigate('Primer'),
    startLevel: (currentLevel: Level) => learnerStore.changeSettings({ currentLevel }),
  };
}
