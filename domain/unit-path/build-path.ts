import type { Content } from '@/domain/content/content';
import type { Level } from '@/domain/content/level';
import type { Unit } from '@/domain/content/unit';
import type { Learner } from '@/domain/learner/learner';

import type { UnitStatus } from './unit-progress';

export type PathStep = {
  unit: Unit;
  status: UnitStatus;
  /** The words without a card, in teaching order. */
  remainingWordIds: string[];
  /** The grammar points that have not been practiced. */
  remainingGrammarIds: string[];
  /** The checkpoint before this step's group, which unlocks it. */
  prerequisite?: Unit;
};

export function buildPath(learner: Learner, content: Content, level: Level): PathStep[] {
  const steps: PathStep[] = [];
  let prerequisite: Unit | undefined;
  for (const unit of content.getUnits(level)) {
    const remainingWordIds = listRemainingWordIds(unit, learner, content);
    const remainingGrammarIds = unit.grammarIds.filter((id) => !isGrammarPracticed(learner, content, id));
    const isCompleted = !unit.isCheckpoint && remainingWordIds.length + remainingGrammarIds.length === 0;
    const openStatus = !prerequisite || isStoredAsDone(learner, prerequisite) ? 'available' : 'locked';
    const status = isCompleted || isStoredAsDone(learner, unit) ? 'done' : openStatus;
    steps.push({ unit, status, remainingWordIds, remainingGrammarIds, prerequisite });
    if (unit.isCheckpoint) {
      prerequisite = unit;
    }
  }
  return steps;
}

/** Returns the first step that is left to do, or undefined when the level is finished. */
export function findCurrentStep(path: PathStep[]): PathStep | undefined {
  return path.find((step) => step.status === 'available');
}

/** Returns the words without a card of the unlocked units, in path order. */
export function listNewWordIds(path: PathStep[]): string[] {
  return path.filter((step) => step.status !== 'locked').flatMap((step) => step.remainingWordIds);
}

/** Returns the share of the unit's words and grammar points that are learned, from 0 to 1. */
export function calculateStepProgress({ unit, remainingWordIds, remainingGrammarIds }: PathStep): number {
  const totalCount = unit.wordIds.length + unit.grammarIds.length;
  return totalCount === 0 ? 0 : 1 - (remainingWordIds.length + remainingGrammarIds.length) / totalCount;
}

export function formatUnitTitle(unit: Unit): string {
  return unit.isCheckpoint ? `Checkpoint ${unit.number}` : `Unit ${unit.number} · ${unit.title}`;
}

/** Returns the unit's words without a card. A removed word can never get one, so it is left out. */
export function listRemainingWordIds(unit: Unit, learner: Learner, content: Content): string[] {
  return unit.wordIds.filter((wordId) => !learner.cards.has(wordId) && content.findWordLevel(wordId) !== undefined);
}

export function isGrammarPracticed(learner: Learner, content: Content, grammarId: string): boolean {
  const exerciseIds = content.findGrammarPoint(grammarId)?.exerciseIds ?? [];
  return exerciseIds.every((exerciseId) => learner.exerciseResults.has(exerciseId));
}

function isStoredAsDone(learner: Learner, unit: Unit): boolean {
  return learner.unitProgress.get(unit.id)?.status === 'done';
}
