pattern: 从 + angle / evidence + 来看，……
title: 'Judging from: 从……来看'
unit: food-for-thought
syllabusRows: [27]
words: [从]
explanation: 从 and 来看 enclose the evidence or point of view on which a judgment rests. The phrase opens the sentence, and the judgment follows. For a person's opinion, use 在 with 看来 instead.
examples:
  - zh: 从调查结果来看，大部分人支持这个方案。
    en: Judging from the survey results, most people support the plan.
  - zh: 从健康的角度来看，走路比开车好。
    en: From a health point of view, walking is better than driving.
mistake:
  wrong: 从来看结果，他是对的。
  right: 从结果来看，他是对的。
  note: The evidence goes between 从 and 来看.
practice:
  - text: ____目前的情况来看，问题不大。
    translation: Judging from the present situation, it is not a big problem.
    answer: 从
    distractors: [把, 被]
    explanation: 从 pairs with 来看. 把 and 被 do not.
  - text: 从他的表情____，他并不满意。
    translation: Judging from his expression, he is not satisfied.
    answer: 来看
    distractors: [以来, 起来]
    explanation: 来看 closes the frame. 以来 is about time, and 起来 follows a verb.
