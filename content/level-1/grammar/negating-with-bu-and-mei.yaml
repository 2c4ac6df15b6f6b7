pattern: 不 / 没（有） + verb
title: Negating with 不 and 没
unit: eating-and-drinking
syllabusRows: [20]
words: [不, 没（有）]
explanation: 不 says that someone does not or will not do something, and it also negates adjectives and 是. 没 or 没有 says that an action did not happen or has not happened yet. Both go before the verb. Compare 我不吃 (I won't eat it) with 我没吃 (I didn't eat it).
examples:
  - zh: 我爸爸不喝牛奶。
    en: My dad doesn't drink milk.
  - zh: 我今天没吃早饭。
    en: I didn't have breakfast today.
mistake:
  wrong: 我明天没去学校。
  right: 我明天不去学校。
  note: A plan for tomorrow is negated with 不.
practice:
  - text: 这个菜____好吃。
    translation: This dish doesn't taste good.
    answer: 不
    distractors: [没, 没是]
    explanation: An adjective that describes something is negated with 不.
  - text: 十点了，他还____起床呢。
    translation: It's ten o'clock and he isn't up yet.
    answer: 没有
    distractors: [不是, 不有]
    explanation: Something that has not happened yet takes 没有.
