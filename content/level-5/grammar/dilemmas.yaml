pattern: X 也不是，Y 也不是；X 也 X 不得{de}，Y 也 Y 不得{de}
title: Stuck either way
unit: ups-and-downs
syllabusRows: [31, 32]
words: []
explanation: Both patterns describe a dilemma. With 也不是, neither of two opposite actions feels right, so the person is embarrassed or restless. With a repeated verb and 不得, neither action is allowed or safe, so the person is helpless.
examples:
  - zh: 听了这话，我走也不是，留也不是。
    en: After hearing that, I felt I could neither leave nor stay.
  - zh: 这孩子说也说不得{de}，骂也骂不得{de}，真没办法。
    en: You can't criticize this child and you can't scold him. It's hopeless.
mistake:
  wrong: 他急得坐不是也，站不是也。
  right: 他急得{de}坐也不是，站{2}也不是。
  note: 也 comes between the verb and 不是.
practice:
  - text: 大家都看着她，她哭也不是，笑也____。
    translation: With everyone watching, she didn't know whether to laugh or cry.
    answer: 不是
    distractors: ['不得{de}', 没有]
    explanation: The two halves match, so 不是 is repeated.
  - text: 这件事急也急不得{de}，慢也____。
    translation: This can't be rushed, and it can't be dragged out either.
    answer: 慢不得{de}
    distractors: ['不慢得{de}', '慢得{de}不']
    explanation: 不得 follows the repeated word.
