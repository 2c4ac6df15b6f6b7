pattern: 除 + noun + 外 / 以外 / 之外，……
title: 'Apart from: 除……外'
unit: measure-it
syllabusRows: [16]
words: [除]
explanation: 除 is the written form of 除了 and normally needs 外, 以外 or 之外 to close the phrase. With 都 or 均 in the main clause, the item is excluded. With 还 or 也, it is included and more is added.
examples:
  - zh: 除周一外，博物馆每天都开放。
    en: The museum is open every day except Monday.
  - zh: 除重量之外，我们还要测量长度。
    en: Besides the weight, we also need to measure the length.
mistake:
  wrong: 大家都通过了除他外。
  right: 除他外，大家都通过了。
  note: The 除 phrase comes before the main clause, unlike English "except".
practice:
  - text: ____小王外，其他人都到了。
    translation: Everyone has arrived except Xiao Wang.
    answer: 除
    distractors: [除非, 因]
    explanation: 除 pairs with 外. 除非 introduces a condition and 因 a cause.
  - text: 除英语外，她____会说两种外语。
    translation: Besides English, she speaks two other foreign languages.
    answer: 还
    distractors: [都, 再]
    explanation: 还 adds more. 都 would need a whole group to exclude English from, and 再 repeats an action.
