pattern: 除非……，才……；除非……，否则 / 不然……
title: 'Only if and unless: 除非'
unit: joining-your-ideas
syllabusRows: [47, 48]
words: [除非]
explanation: '除非 names the one condition that can change an outcome. With 才, the second clause says what happens if it is met: "only if". With 否则 or 不然, it says what happens if it is not met: "unless".'
examples:
  - zh: 除非你亲自去请，他才会来。
    en: He will come only if you invite him in person.
  - zh: 除非下大雨，否则比赛不会取消。
    en: The match won't be canceled unless it pours.
mistake:
  wrong: 除非你道歉，我才不原谅你。
  right: 除非你道歉，否则我不原谅你。
  note: The result of not meeting the condition takes 否则.
practice:
  - text: 除非有特殊情况，____不能请假。
    translation: You can't take leave unless there are special circumstances.
    answer: 否则
    distractors: [所以, 而且]
    explanation: 否则 gives the outcome without the condition. 所以 and 而且 do not pair with 除非.
  - text: 除非大家都同意，我们____能改变计划。
    translation: We can change the plan only if everyone agrees.
    answer: 才
    distractors: [也, 却]
    explanation: 才 gives the outcome when the one condition is met.
