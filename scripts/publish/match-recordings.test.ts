import { matchRecordings } from './match-recordings';

function createWord(hanzi: string, pinyinNumbered: string, idSuffix = '') {
  return { id: `${hanzi}-${pinyinNumbered.replaceAll(' ', '')}${idSuffix}`, hanzi, pinyinNumbered };
}

const WORDS = [
  createWord('长', 'chang2'),
  createWord('长', 'zhang3'),
  createWord('的', 'de5'),
  createWord('目的', 'mu4 di4'),
  createWord('花', 'hua1', '-1'),
  createWord('花', 'hua1', '-2'),
  createWord('西', 'xi1'),
  createWord('东西', 'dong1 xi5'),
  createWord('不', 'bu4'),
  createWord('不错', 'bu2 cuo4'),
  { ...createWord('谁', 'shei2'), variant: { hanzi: '谁', pinyin: 'shuí', pinyinNumbered: 'shui2' } },
];

test.each([
  ['two words share the spelling', 'cmn-长.mp3'],
  ['the character has another reading in a longer word', 'cmn-的.mp3'],
  ['the word has a second reading', 'cmn-谁.mp3'],
])('leaves a file out when %s', (_, fileName) => {
  const matches = matchRecordings([fileName], WORDS, []);

  expect(matches).toEqual({ fileNames: new Map(), ambiguousFileNames: [fileName], unmatchedFileNames: [] });
});

test.each([
  ['every sense with the same reading', 'cmn-花.mp3', ['花-hua1-1', '花-hua1-2']],
  ['a character that loses its tone in a longer word', 'cmn-西.mp3', ['西-xi1']],
  ['a character that changes its tone', '不.mp3', ['不-bu4']],
  ['one reading by its word id', '长-zhang3.mp3', ['长-zhang3']],
  ['an exercise by its id', '1-L1-001.m4a', ['1-L1-001']],
])('matches %s', (_, fileName, expectedIds) => {
  expect([...matchRecordings([fileName], WORDS, ['1-L1-001']).fileNames.keys()]).toEqual(expectedIds);
});

test('reports a file that names no record', () => {
  expect(matchRecordings(['cmn-猫.mp3'], WORDS, []).unmatchedFileNames).toEqual(['cmn-猫.mp3']);
});
