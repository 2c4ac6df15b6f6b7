pattern: ……，不然 / 要不然……
title: 'Or else: 不然 and 要不然'
unit: school-days
syllabusRows: [61]
words: [不然]
explanation: '不然 and 要不然 introduce what will happen, or would have happened, if things were otherwise. They are more spoken than 否则. They can also offer a second option: "or else we could".'
examples:
  - zh: 快起床，不然上课要迟到了。
    en: Get up, or you'll be late for class.
  - zh: 幸亏你提醒我，要不然我就忘了交作业。
    en: Lucky you reminded me, or I would have forgotten to hand in my homework.
mistake:
  wrong: 多穿点儿，不然你不会感冒。
  right: 多穿点儿，不然你会感冒。
  note: 不然 already means "if not", so state the bad result directly.
practice:
  - text: 你得{děi}认真复习，____很难通过考试。
    translation: You have to review carefully, or it will be hard to pass.
    answer: 不然
    distractors: [虽然, 既然]
    explanation: 不然 gives the consequence of not reviewing. 虽然 and 既然 open a first clause.
  - text: 他一定是病了，____怎么会不来上课呢？
    translation: He must be sick. Why else would he miss class?
    answer: 要不然
    distractors: [因而, 从而]
    explanation: 要不然 means "if that were not so". 因而 and 从而 state results.
