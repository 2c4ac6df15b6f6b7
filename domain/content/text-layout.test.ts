import { layOutParagraphs } from './text-layout';

function listClusters(text: string): string[][] {
  return layOutParagraphs(text).map((clusters) => clusters.map((tokens) => tokens.map((token) => token.text).join('')));
}

test('keeps closing punctuation with the word before it', () => {
  expect(listClusters('好~hǎo|，|走~zǒu|。|”')).toEqual([['好，', '走。”']]);
});

test('keeps an opening quotation mark with the word after it', () => {
  expect(listClusters('说~shuō|“|好~hǎo')).toEqual([['说', '“好']]);
});

test('starts a paragraph at a line break', () => {
  expect(listClusters('一~yī|\n|二~èr')).toEqual([['一'], ['二']]);
});

test('numbers blanks across paragraphs', () => {
  const tokens = layOutParagraphs('____|\n|____').flat(2);

  expect(tokens.map((token) => token.blankIndex)).toEqual([0, 1]);
});

test('underlines only the marked span', () => {
  const tokens = layOutParagraphs('一~yī|<u>|二~èr|</u>|三~sān').flat(2);

  expect(tokens.map((token) => token.isUnderlined)).toEqual([false, true, false]);
});
