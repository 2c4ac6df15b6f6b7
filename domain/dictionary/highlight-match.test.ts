import { getWord } from '@/dev/testing/fixtures';

import { findWordHighlights } from './highlight-match';
import { parseQuery } from './search-query';

test.each([
  ['学生', 'xue', ['xué']],
  ['你好', 'ni3h', ['nǐ h']],
  ['可爱', 'ai', ['ài']],
  ['一点儿', 'yidianer', ['yìdiǎnr']],
  ['学生', '學', ['学']],
  ['吃', 'Eating', ['eat']],
  ['不客气', 'youre wel', ["you're", 'wel']],
  ['天气', 'eat', []],
  ['天气', '.*(', []],
])('highlights in %s what %s matches', (hanzi, query, expectedParts) => {
  const word = getWord(hanzi);
  const texts = { hanzi: word.hanzi, pinyin: word.pinyin, glosses: word.glosses.join('; ') };

  const highlights = findWordHighlights(word, texts.glosses, parseQuery(query));

  const parts = (['hanzi', 'pinyin', 'glosses'] as const).flatMap((field) =>
    highlights[field].map(({ start, end }) => texts[field].slice(start, end)),
  );
  expect(parts).toEqual(expectedParts);
});
