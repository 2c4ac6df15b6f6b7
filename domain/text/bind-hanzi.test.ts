import { bindHanzi } from './bind-hanzi';

test.each([
  ['a word', 'Use 已经 before the verb.', 'Use 已\u2060经 before the verb.'],
  ['a four-character idiom', '不知不觉 is an adverb.', '不\u2060知\u2060不\u2060觉 is an adverb.'],
  ['each of two words around punctuation', '虽然，但是', '虽\u2060然，但\u2060是'],
])('bindHanzi joins the characters of %s', (_description, text, expected) => {
  expect(bindHanzi(text)).toBe(expected);
});

test.each([
  ['a quotation of five characters', 'She says 我已经到了.'],
  ['single characters', '的, 得 and 地'],
])('bindHanzi leaves %s unchanged', (_description, text) => {
  expect(bindHanzi(text)).toBe(text);
});
