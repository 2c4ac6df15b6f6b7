import { content } from '@/dev/testing/fixtures';
import { LEVELS } from '@/domain/content/level';

import { searchGrammar } from './search-grammar';
import { buildSearchIndex } from './search-words';

const grammarPoints = LEVELS.flatMap((level) => content.getGrammar(level));
const index = buildSearchIndex(LEVELS.flatMap((level) => content.getWords(level)));

test.each(['虽然', '雖然', 'suiran', 'although'])('finds the 虽然 pattern first for %s', (query) => {
  expect(searchGrammar(grammarPoints, index, query)[0]?.pattern).toContain('虽然');
});

test('finds a topic by the start of its name', () => {
  expect(searchGrammar(grammarPoints, index, 'compar')[0]?.title).toMatch(/compar/i);
});

test('finds nothing for punctuation', () => {
  expect(searchGrammar(grammarPoints, index, '.*(')).toEqual([]);
});
