import { isAcceptedAnswer } from './score-exercise';

test.each(['我想喝茶', ' 我 想 喝茶。 ', '我想喝茶.', '我想喝茶！\n', '\ufeff我想\u3000喝茶'])(
  'accepts %j for 我想喝茶。',
  (text) => {
    expect(isAcceptedAnswer(['我想喝茶。'], text)).toBe(true);
  },
);

test('accepts full-width digits', () => {
  expect(isAcceptedAnswer(['我8点起床。'], '我８点起床')).toBe(true);
});

test('refuses another word order', () => {
  expect(isAcceptedAnswer(['我想喝茶。'], '我喝茶想。')).toBe(false);
});
