pattern: 来得及 / 来不及（+ verb）
title: Having enough time
unit: catching-a-train
syllabusRows: [28]
words: [来得及, 来不及]
explanation: 来得及 says that there is still time to do something, and 来不及 says that there is not. Use them alone or before a verb. For something you did not get around to in the past, say 没来得及.
examples:
  - zh: 现在去火车站还来得及。
    en: There is still time to get to the station if we go now.
  - zh: 我起晚了，来不及吃早饭了。
    en: I got up late and have no time for breakfast.
mistake:
  wrong: 快走，要不来得及了！
  right: 快走，要来不及了！
  note: The negative is 来不及, with 不 in place of 得{de}.
practice:
  - text: 别着急，还有一个小时，完全____。
    translation: Don't worry. We have an hour, which is plenty of time.
    answer: 来得及
    distractors: [来不及, 受不了]
    explanation: 别着急 shows that there is time, so use 来得及.
  - text: 他走得{de}太急，我还没____说再见。
    translation: He left in such a hurry that I had no chance to say goodbye.
    answer: 来得及
    distractors: [来不及, 有的是]
    explanation: 没来得及 is the past negative. 来不及 is already negative and cannot follow 没.
