import { useNavigation } from '@react-navigation/native';

import { useEntryHistory } from '@/components/layout/use-entry-history';
import { buildPath } from '@/domain/unit-path/build-path';
import { listGroupUnits } from '@/domain/unit-path/checkpoint';
import { getStepAction } from '@/domain/unit-path/next-action';
import { useContent } from '@/stores/hooks/use-content';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

export type UnitScreenState = NonNullable<ReturnType<typeof useUnitScreen>>;

/** Returns undefined when a content update has removed the unit. */
export function useUnitScreen() {
  const navigation = useNavigation();
  const { entryId: unitId, goBack, openEntry: openUnit } = useEntryHistory('unitId');
  const { startSession } = useStores().sessionActions;
  const learner = useScreenLearner();
  const content = useContent();
  const unit = content.findUnit(unitId);
  const path = unit ? buildPath(learner, content, unit.level) : [];
  const step = path.find((candidate) => candidate.unit.id === unitId);
  if (!unit || !step) {
    return undefined;
  }
  const groupUnits = unit.isCheckpoint ? listGroupUnits(unit, content) : [];
  const startableStep =
    step.status === 'locked' ? path.find((other) => other.unit.isCheckpoint && other.status === 'available') : step;
  const laterSteps = unit.isCheckpoint && step.status === 'done' ? path.slice(path.indexOf(step) + 1) : [];
  return {
    step,
    /** The step itself, or for a locked one the checkpoint that is open now. */
    startableStep,
    /** For a passed checkpoint, the first later step that is open. */
    nextStep: laterSteps.find((other) => other.status === 'available'),
    bestScore: learner.unitProgress.get(unitId)?.bestScore,
    words: unit.wordIds.flatMap((wordId) => content.findWord(wordId) ?? []),
    grammarPoints: unit.grammarIds.flatMap((grammarId) => content.findGrammarPoint(grammarId) ?? []),
    groupSteps: path.filter((other) => groupUnits.includes(other.unit)),
    startStep: () => startableStep && startSession(getStepAction(startableStep).mode),
    goBack,
    openUnit,
    openWord: (wordId: string) => navigation.navigate('Word', { wordId }),
    openGrammar: (grammarId: string) => navigation.navigate('Grammar', { grammarId }),
  };
}
