import { useRef, useState } from 'react';

import { recordItemFailure, recordItemPlay, skipRemainingListening } from '@/domain/exam/mock-audio';
import {
  getRemainingMs,
  moveToItem,
  pauseSitting,
  updateItem,
  type MockItem,
  type MockSitting,
} from '@/domain/exam/mock-sitting';
import { checkCurrentItem, saveSitting, submitSection, type MockContext } from '@/domain/exam/mock-submission';
import type { Edits } from '@/domain/learner/learner';
import type { ItemResponse } from '@/domain/scoring/response';
import { useServices } from '@/services/services';
import { useContent } from '@/stores/hooks/use-content';
import { useStopwatch } from '@/stores/hooks/use-stopwatch';
import { useStores } from '@/stores/stores';

export type MockPlayerState = ReturnType<typeof useMockPlayer>;

export function useMockPlayer(sitting: MockSitting) {
  const { getNow, createId } = useServices();
  const { learnerStore, modalStore } = useStores();
  const content = useContent();
  const getElapsedMs = useStopwatch();
  const attributedMs = useRef(0);
  const [openSheet, setOpenSheet] = useState<'answers' | 'exit'>();
  const { itemIndex } = sitting;

  /** Past the deadline it submits the section instead of applying `rule`. */
  function applyRule(rule: (current: MockSitting, context: MockContext) => Edits): void {
    const { learner } = learnerStore.getState();
    const current = learner.mockSitting;
    if (current?.phase.kind !== 'running') {
      return;
    }
    const context = { learner, content, createId, now: getNow(), isSignedIn: learnerStore.accountId !== null };
    const intervalMs = getElapsedMs() - attributedMs.current;
    attributedMs.current += intervalMs;
    const timedSitting = updateItem(current, current.itemIndex, (item) => ({
      durationMs: item.durationMs + intervalMs,
    }));
    const isExpired = getRemainingMs(current, context.now) === 0;
    learnerStore.edit((isExpired ? submitSection : rule)(timedSitting, context));
  }

  function changeItem(getChanges: (item: MockItem) => Partial<MockItem>): void {
    applyRule((current) => saveSitting(updateItem(current, itemIndex, getChanges)));
  }

  /** A playback ends long after the render that started it, and after the pause when "Save and exit" stops it. */
  function recordPlay(clipIndex: number): void {
    const current = learnerStore.getState().learner.mockSitting;
    if (current) {
      learnerStore.edit(saveSitting(updateItem(current, itemIndex, (item) => recordItemPlay(item, clipIndex))));
    }
  }

  function showItem(targetIndex: number): void {
    applyRule((current) => saveSitting(moveToItem(current, targetIndex)));
    setOpenSheet(undefined);
  }

  function showNextItem(): void {
    if (sitting.items[itemIndex + 1]?.section === sitting.section) {
      showItem(itemIndex + 1);
    } else {
      setOpenSheet('answers');
    }
  }

  function skipItem(): void {
    changeItem(() => ({ isSkipped: true }));
    showNextItem();
  }

  function saveAndExit(): void {
    applyRule((current, { now }) => saveSitting(pauseSitting(current, now)));
    modalStore.close();
  }

  return {
    sitting,
    openSheet,
    setOpenSheet,
    showItem,
    showNextItem,
    skipItem,
    saveAndExit,
    recordPlay,
    changeResponse: (response: ItemResponse) => changeItem(() => ({ response, isSkipped: false })),
    recordAudioFailure: (clipIndex: number) => changeItem((item) => recordItemFailure(item, clipIndex)),
    toggleFlag: () => changeItem((item) => ({ isFlagged: !item.isFlagged })),
    checkItem: () => applyRule(checkCurrentItem),
    skipListening: () => applyRule((current) => saveSitting(skipRemainingListening(current))),
    submit: () => applyRule(submitSection),
  };
}
