pattern: 不管 / 无论 + question form，都 / 也……
title: No matter what
unit: keeping-fit
syllabusRows: [84, 85]
words: [不管, 无论]
explanation: These say that the result is the same under every condition. The first clause must contain a question word, a choice with 还是, or a form like 去不去. The second needs 都 or 也. 不管 is more spoken and 无论 more formal.
examples:
  - zh: 不管多忙，她都坚持锻炼。
    en: No matter how busy she is, she keeps exercising.
  - zh: 无论是冬天还是夏天，他都去游泳。
    en: Whether it is winter or summer, he goes swimming.
mistake:
  wrong: 不管下雨，我都去跑步。
  right: 不管下不下雨，我都去跑步。
  note: 不管 needs more than one possibility, such as 下不下雨.
practice:
  - text: 无论遇到____困难，我们都不会放弃。
    translation: Whatever difficulties we meet, we won't give up.
    answer: 什么
    distractors: [一个, 这个]
    explanation: 无论 needs a question word. 一个 and 这个 name a single case.
  - text: ____你同意不同意，我都要去。
    translation: I'm going whether you agree or not.
    answer: 不管
    distractors: [尽管, 既然]
    explanation: 同意不同意 offers two possibilities, so use 不管. 尽管 and 既然 take facts.
