import { createSitting } from '@/dev/testing/mock-fixtures';
import { createSelectionResponse } from '@/domain/scoring/response';

import { recordItemFailure, recordItemPlay, skipRemainingListening } from './mock-audio';
import { updateItem, type MockItem, type MockSitting } from './mock-sitting';

/** Returns a sitting whose first item has `fields`, after the failure of that item's clip 1. */
function failClip(fields: Partial<MockItem> = {}): MockSitting {
  const sitting = updateItem(createSitting(1, ['listening']), 0, () => ({ questionCount: 2, ...fields }));
  return updateItem(sitting, 0, (item) => recordItemFailure(item, 1));
}

function playClip(sitting: MockSitting, clipIndex: number): MockItem | undefined {
  return updateItem(sitting, 0, (item) => recordItemPlay(item, clipIndex)).items[0];
}

test.each([
  [{}, [0, 1], true],
  [{ 0: 1 }, [0, null], true],
  [{ 0: 1 }, [0, 1], false],
])('a failure with playCounts %j and selections %j sets isSkipped to %s', (playCounts, selections, expected) => {
  expect(failClip({ playCounts, response: createSelectionResponse(selections) }).items[0]?.isSkipped).toBe(expected);
});

test('scores an item again once its failed clip has played', () => {
  expect(playClip(failClip(), 1)).toMatchObject({ isSkipped: false, playCounts: { 1: 1 } });
});

test('keeps an item skipped when the play of another clip ends after the failure', () => {
  expect(playClip(failClip(), 0)?.isSkipped).toBe(true);
});

test('keeps an item skipped when its retry ends after "Can\'t listen now"', () => {
  expect(playClip(skipRemainingListening(failClip()), 1)?.isSkipped).toBe(true);
});
