pattern: adjective + 得{de} + 不得了
title: 'Extremely: 不得了'
unit: ups-and-downs
syllabusRows: [25, 44]
words: [不得了]
explanation: After an adjective or a verb of feeling and 得, 不得了 means "extremely". On its own it says that a situation is serious, or sometimes that a person is amazing. It is read bùdéliǎo and does not combine with 很.
examples:
  - zh: 收到礼物，她高兴得{de}不得了。
    en: She was thrilled to get the present.
  - zh: 不得了了，厨房着火了！
    en: Oh no, the kitchen is on fire!
mistake:
  wrong: 我不得了紧张。
  right: 我紧张得{de}不得了。
  note: 不得了 follows the adjective and 得.
practice:
  - text: 找不到孩子，她急得{de}____。
    translation: She was frantic when she couldn't find her child.
    answer: 不得了
    distractors: [不得不, 来不及]
    explanation: 不得了 gives the degree. 不得不 means "have to" and 来不及 "too late".
  - text: 他对这只{zhī}小狗喜欢____不得了。
    translation: He is crazy about this puppy.
    answer: 得{de}
    distractors: ['地{de}', 着]
    explanation: 得 links the verb to its degree.
