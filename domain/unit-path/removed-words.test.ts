import { content, createLearner, createRuleContext } from '@/dev/testing/fixtures';
import { createContent } from '@/domain/content/content';
import { buildSession } from '@/domain/session/build-session';
import { bundledContent } from '@/services/bundled-content';

import { buildPath, listNewWordIds } from './build-path';

/** The units still list the other words of level 1. */
const REMAINING_WORDS = content.getWords(1).slice(0, 12);
const reducedContent = createContent({
  ...bundledContent,
  loadWords: (level) => (level === 1 ? REMAINING_WORDS : []),
  loadWordIds: (level) => (level === 1 ? REMAINING_WORDS.map((word) => word.id) : []),
});

test('offers no removed word as a new word', () => {
  expect(listNewWordIds(buildPath(createLearner(), reducedContent, 1))).toHaveLength(12);
});

test('fills a checkpoint with 10 items from the remaining words', () => {
  const context = createRuleContext({ content: reducedContent });

  expect(buildSession('session', { kind: 'checkpoint', unitId: '1-checkpoint-1' }, context).items).toHaveLength(10);
});
