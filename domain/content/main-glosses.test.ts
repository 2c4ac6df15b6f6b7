import { formatMainGlosses } from './main-glosses';

const WORD = { glosses: ['to open', 'to turn on', 'to drive', 'to bloom', 'to boil'] };

test('joins the first three glosses', () => {
  expect(formatMainGlosses(WORD)).toBe('to open; to turn on; to drive');
});

test.each([
  ['boil', 'to open; to turn on; to drive; to boil'],
  ['to', 'to open; to turn on; to drive'],
  ['close', 'to open; to turn on; to drive'],
])('appends a later gloss only if it is the first match of "%s"', (text, expectedText) => {
  expect(formatMainGlosses(WORD, (gloss) => gloss.includes(text))).toBe(expectedText);
});
