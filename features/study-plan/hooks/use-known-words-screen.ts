import { difference } from 'es-toolkit';
import { useState } from 'react';

import { LEVELS, type Level } from '@/domain/content/level';
import type { Unit } from '@/domain/content/unit';
import type { Word } from '@/domain/content/word';
import { isGapLevel, listUncheckedUnits, recordCheckedPage } from '@/domain/study-plan/known-words';
import { useServices } from '@/services/services';
import { useContent } from '@/stores/hooks/use-content';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

/** After this many known words in a row, about three units, the rest of the level can be accepted unseen. */
const MIN_CONSECUTIVE_KNOWN_COUNT = 50;
/** One edit is journaled as one storage value, which this keeps under 500 KB. Only band 7–9 has more words. */
const MAX_ACCEPTED_WORD_COUNT = 2_000;

export type CheckPage = {
  unit: Unit;
  words: Word[];
  isGapLevel: boolean;
  /** The words of this page and of all later ones. */
  remainingWordIds: string[];
  progress: number;
  canAcceptRemaining: boolean;
};
export type KnownWordsScreenState = ReturnType<typeof useKnownWordsScreen>;

type Check = {
  level: Level;
  isOpen: boolean;
  /** Submitted or skipped. */
  visitedUnitIds: string[];
  knownCount: number;
  unknownCount: number;
  consecutiveKnownCount: number;
};

const INITIAL_CHECK = { isOpen: true, visitedUnitIds: [], knownCount: 0, unknownCount: 0, consecutiveKnownCount: 0 };

export function useKnownWordsScreen() {
  const { getNow } = useServices();
  const { learnerStore } = useStores();
  const learner = useScreenLearner();
  const content = useContent();
  const [check, setCheck] = useState<Check>();
  const page = check?.isOpen ? buildPage(check) : undefined;

  function buildPage({ level, visitedUnitIds, consecutiveKnownCount }: Check): CheckPage | undefined {
    const units = listUncheckedUnits(level, learner, content).filter(({ unit }) => !visitedUnitIds.includes(unit.id));
    const [firstUnit] = units;
    const remainingWordIds = units.flatMap(({ wordIds }) => wordIds);
    return (
      firstUnit && {
        unit: firstUnit.unit,
        words: firstUnit.wordIds.flatMap((wordId) => content.findWord(wordId) ?? []),
        isGapLevel: isGapLevel(level, learner),
        remainingWordIds,
        progress: 1 - remainingWordIds.length / content.getWordIds(level).length,
        canAcceptRemaining:
          units.length > 1 &&
          remainingWordIds.length <= MAX_ACCEPTED_WORD_COUNT &&
          consecutiveKnownCount >= MIN_CONSECUTIVE_KNOWN_COUNT,
      }
    );
  }

  /** Saves the verdicts on `checkedWordIds` and moves to the next unit. With no word checked, it skips the unit. */
  function finishPage(checkedWordIds: string[], unknownWordIds: string[] = []): void {
    if (!check || !page) {
      return;
    }
    const knownWordIds = difference(checkedWordIds, unknownWordIds);
    const isAllKnown = knownWordIds.length > 0 && unknownWordIds.length === 0;
    learnerStore.edit(recordCheckedPage({ level: check.level, knownWordIds, unknownWordIds }, learner, getNow()));
    setCheck({
      ...check,
      visitedUnitIds: [...check.visitedUnitIds, page.unit.id],
      knownCount: check.knownCount + knownWordIds.length,
      unknownCount: check.unknownCount + unknownWordIds.length,
      consecutiveKnownCount: isAllKnown ? check.consecutiveKnownCount + knownWordIds.length : 0,
    });
  }

  return {
    page,
    currentLevel: learner.settings.currentLevel,
    levels: LEVELS.map((level) => {
      const wordIds = content.getWordIds(level);
      return { level, wordCount: wordIds.length, cardCount: wordIds.filter((id) => learner.cards.has(id)).length };
    }),
    lastCheck: check && { ...check, isGapLevel: isGapLevel(check.level, learner) },
    startCheck: (level: Level) => setCheck({ ...INITIAL_CHECK, level }),
    stopCheck: () => setCheck(check && { ...check, isOpen: false }),
    finishPage,
  };
}
