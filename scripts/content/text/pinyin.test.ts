import { joinSyllables, splitSyllables, toNumberedSyllable } from './pinyin';

test.each([
  ['xíguàn', ['xí', 'guàn']],
  ['kěnéng', ['kě', 'néng']],
  ["Xī'ān", ['xī', 'ān']],
  ['yìdiǎnr', ['yì', 'diǎn', 'r']],
  ['bú kèqi', ['bú', 'kè', 'qi']],
])('splits %s into syllables', (pinyin, expected) => {
  expect(splitSyllables(pinyin)).toEqual(expected);
});

test.each(['haǒ', 'hao3', 'hǎó', 'xyz'])('rejects %s', (pinyin) => {
  expect(splitSyllables(pinyin)).toBeUndefined();
});

test('writes ü as v in a numbered syllable', () => {
  expect(toNumberedSyllable('lǜ')).toBe('lv4');
});

test('numbers the neutral tone 5', () => {
  expect(toNumberedSyllable('ma')).toBe('ma5');
});

test('puts an apostrophe before a syllable that starts with a vowel', () => {
  expect(joinSyllables(['nǚ', 'ér'])).toBe("nǚ'ér");
});
