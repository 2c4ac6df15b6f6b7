import { difference } from 'es-toolkit';
import { useState } from 'react';

import { LEVELS, type Level } from '@/domain/content/level';
import type { Word } from '@/domain/content/word';
import { CHECK_PAGE_SIZE, isGapLevel, listUncheckedWordIds, recordCheckedPage } from '@/domain/study-plan/known-words';
import { useServices } from '@/services/services';
import { useContent } from '@/stores/hooks/use-content';
import { useScreenLearner } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

export type CheckPage = { level: Level; isGapLevel: boolean; words: Word[]; remainingCount: number; progress: number };
export type KnownWordsScreenState = ReturnType<typeof useKnownWordsScreen>;

type Check = { level: Level; isOpen: boolean; knownCount: number; unknownWordIds: string[] };

export function useKnownWordsScreen() {
  const { getNow } = useServices();
  const { learnerStore } = useStores();
  const learner = useScreenLearner();
  const content = useContent();
  const [check, setCheck] = useState<Check>();
  const page = check?.isOpen ? buildPage(check) : undefined;

  function buildPage({ level, unknownWordIds }: Check): CheckPage | undefined {
    const wordIds = difference(listUncheckedWordIds(level, learner, content), unknownWordIds);
    const words = wordIds.slice(0, CHECK_PAGE_SIZE).flatMap((wordId) => content.findWord(wordId) ?? []);
    const progress = 1 - wordIds.length / content.getWordIds(level).length;
    return words.length > 0
      ? { level, isGapLevel: isGapLevel(level, learner), words, remainingCount: wordIds.length, progress }
      : undefined;
  }

  function submitPage(unknownWordIds: string[]): void {
    if (!check || !page) {
      return;
    }
    const knownWordIds = page.words.map((word) => word.id).filter((wordId) => !unknownWordIds.includes(wordId));
    learnerStore.edit(recordCheckedPage({ level: page.level, knownWordIds, unknownWordIds }, learner, getNow()));
    setCheck({
      ...check,
      knownCount: check.knownCount + knownWordIds.length,
      unknownWordIds: [...check.unknownWordIds, ...unknownWordIds],
    });
  }

  return {
    page,
    currentLevel: learner.settings.currentLevel,
    levels: LEVELS.map((level) => {
      const wordIds = content.getWordIds(level);
      return { level, wordCount: wordIds.length, cardCount: wordIds.filter((id) => learner.cards.has(id)).length };
    }),
    lastCheck: check && {
      knownCount: check.knownCount,
      unknownCount: check.unknownWordIds.length,
      isGapLevel: isGapLevel(check.level, learner),
    },
    startCheck: (level: Level) => setCheck({ level, isOpen: true, knownCount: 0, unknownWordIds: [] }),
    stopCheck: () => setCheck(check && { ...check, isOpen: false }),
    submitPage,
  };
}
