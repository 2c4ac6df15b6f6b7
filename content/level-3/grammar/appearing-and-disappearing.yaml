pattern: place + verb + complement + 了 + amount + noun
title: Arriving at and leaving a place
unit: finding-an-apartment
syllabusRows: [78, 79]
words: []
explanation: To report that someone or something new has appeared, start with the place and name the newcomer last. The verb usually takes a direction or result, such as 来 or 出. The same order with 走 reports that something has gone. The noun is one that the listener does not know yet, so it has a number, not a name.
examples:
  - zh: 楼上搬来了一位新邻居。
    en: A new neighbor has moved in upstairs.
  - zh: 我们小区搬走了两家|人。
    en: Two families have moved out of our neighborhood.
mistake:
  wrong: 前面一辆车来开了。
  right: 前面开来了一辆车。
  note: The direction follows the verb, and the thing that appears comes last.
practice:
  - text: 前面____一个人。
    translation: Someone came walking up ahead.
    answer: 走来了
    distractors: [来走了, 走了着]
    explanation: The verb takes its direction, and the newcomer comes last.
  - text: 门口开____了两辆车，现在只{zhǐ}有一辆了。
    translation: Two cars have driven away from the entrance, and now there is only one.
    answer: 走
    distractors: [住, 懂]
    explanation: 走 after the verb shows that something has gone.
