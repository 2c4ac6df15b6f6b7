pattern: subject + 有着 + abstract noun；place + verb + 有 + noun
title: Written uses of 有
unit: history-and-legend
syllabusRows: [49, 50]
words: [有]
explanation: 有着 is a formal "possess" for lasting, abstract things such as history, meaning or a relationship, and its object normally has a modifier. 有 after a verb such as 写, 印 or 挂 says that something is attached to a surface. The place comes first in that pattern.
examples:
  - zh: 这座城市有着悠久的历史。
    en: This city has a long history.
  - zh: 这张画上写有作者的名字。
    en: The artist's name is written on this painting.
mistake:
  wrong: 我有着两本词典。
  right: 我有两本词典。
  note: 有着 is not used for everyday possessions.
practice:
  - text: 这两种文化之间____密切的联系。
    translation: There are close ties between these two cultures.
    answer: 有着
    distractors: [在着, 是着]
    explanation: 有 can take 着. 在 and 是 cannot.
  - text: 每个盒子上都印____生产日期。
    translation: The production date is printed on every box.
    answer: 有
    distractors: [在, 到]
    explanation: 有 introduces what is on the surface. 在 and 到 would need a place after them.
