import { toNumberedPinyin } from './numbered-pinyin';

test.each([
  [['wǒ', 'shì', 'xuésheng', '。'], 'wo3 shi4 xue2 sheng5 .'],
  [['nǚháir', '？'], 'nv3 hai2 er5 ?'],
  [["Xī'ān", '25'], 'xi1 an1 25'],
])('converts %j', (words, expected) => {
  expect(toNumberedPinyin(words)).toBe(expected);
});
