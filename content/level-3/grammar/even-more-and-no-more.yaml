pattern: A + 比 + B + 更 / 还 + adjective; A + 不比 + B + adjective
title: "\"Even more\" and \"no more than\""
unit: trying-it-on
syllabusRows: [73, 76]
words: [比, 更, 还]
explanation: Add 更 or 还 before the adjective when B already has the quality and A has even more; 还 adds surprise. 不比 denies that A is ahead, often to correct someone, and suggests that the two are about equal. For a plain "not as… as", use 没有.
examples:
  - zh: 这件衬衫比那件大衣还贵。
    en: This shirt costs even more than that coat.
  - zh: 便宜的鞋不比贵的差。
    en: The cheap shoes are no worse than the expensive ones.
mistake:
  wrong: 这条裙子比那条非常短。
  right: 这条裙子比那条更短。
  note: 更 and 还 can strengthen a comparison, but 非常 cannot.
practice:
  - text: 哥哥很高，弟弟比哥哥____高。
    translation: The older brother is tall, and the younger one is even taller.
    answer: 更
    distractors: [很, 非常]
    explanation: 更 can appear in a 比 sentence. 很 and 非常 cannot.
  - text: 我们一样高，他____比我高。
    translation: We are the same height. He is no taller than I am.
    answer: 不
    distractors: [别, 很]
    explanation: 不比 denies that he is ahead.
