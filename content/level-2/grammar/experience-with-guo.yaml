pattern: verb + 过
title: Experience with 过
unit: out-for-a-meal
syllabusRows: [31, 74]
words: [过]
explanation: 过 after a verb says that you have had the experience at some time. The negative is 没 plus the verb, and 过 stays. Ask with 吗 or a final 没有. Use 了 instead to report that one particular action was completed.
examples:
  - zh: 你喝过{guo}中国的绿茶吗？
    en: Have you ever had Chinese green tea?
  - zh: 我没去过{guo}那家饭馆。
    en: I have never been to that restaurant.
mistake:
  wrong: 我不吃过饺子。
  right: 我没吃过{guo}饺子。
  note: Experience is negated with 没.
practice:
  - text: 我没喝____奶茶，好喝吗？
    translation: I've never had milk tea. Is it good?
    answer: 过{guo}
    distractors: [了, "得{de}"]
    explanation: 过 stays after 没, but 了 does not.
  - text: 他____来过{guo}中国，这是第一次。
    translation: He has never been to China before. This is his first time.
    answer: 没
    distractors: [不, 别]
    explanation: 过 is negated with 没.
