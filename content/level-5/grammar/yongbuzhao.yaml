pattern: 用不着{zháo} + verb / noun
title: 'No need: 用不着'
unit: fix-it-yourself
syllabusRows: [26]
words: []
explanation: 用不着, with 着 read zháo, is a spoken way to say that an action is unnecessary or that a thing is not needed. The positive 用得着 means that something will be useful. As a question, 用得着……吗 suggests that someone is overreacting.
examples:
  - zh: 这点儿小问题，用不着{zháo}请人来修。
    en: There's no need to call someone in for such a small problem.
  - zh: 这些工具别扔，以后还用得{de}着{zháo}。
    en: Don't throw these tools away. They'll come in handy.
mistake:
  wrong: 你不用着担心。
  right: 你用不着{zháo}担心。
  note: 不 stands between 用 and 着.
practice:
  - text: 走路五分钟就到，____开车。
    translation: It's a five-minute walk, so there's no need to drive.
    answer: 用不着{zháo}
    distractors: ['用得{de}着{zháo}', '找不着{zháo}']
    explanation: 用不着 says that driving is unnecessary. 用得着 is the opposite, and 找不着 is "can't find".
  - text: 这么小的事，你用____着{zháo}生这么大的气吗？
    translation: Is there any need to get so angry over such a small thing?
    answer: 得{de}
    distractors: [了, '过{guo}']
    explanation: The positive form is 用得着. 了 and 过 cannot stand inside it.
