pattern: subject + 是 + judgment + 的
title: Stating a view with 是……的
unit: at-the-office
syllabusRows: [80]
words: [是, 的]
explanation: Put 是……的 around an adjective or a phrase with 会, 能 or 可以 to state your view firmly. This use has nothing to do with the past. A negative goes inside the frame, after 是.
examples:
  - zh: 这个问题是能解决的。
    en: This problem can be solved.
  - zh: 经理是不会同意的。
    en: The manager is not going to agree.
mistake:
  wrong: 这样做是的不对。
  right: 这样做是不对的。
  note: The judgment goes inside the frame, between 是 and 的.
practice:
  - text: 今天完成这些工作是不可能____。
    translation: It is impossible to finish this work today.
    answer: 的
    distractors: ["得{de}", "地{de}"]
    explanation: 是 pairs with 的 to state the view.
  - text: 我认为你的决定____对的。
    translation: I think that your decision is right.
    answer: 是
    distractors: [把, 被]
    explanation: 是……的 frames the judgment 对.
