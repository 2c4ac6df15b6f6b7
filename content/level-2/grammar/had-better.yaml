pattern: subject + 还是 + verb + 吧
title: "\"Had better\" with 还是……吧"
unit: how-are-you-feeling
syllabusRows: [20, 42]
words: [还是]
explanation: Use 还是……吧 for the choice that seems best after some thought. It gives gentle advice or announces a decision, and the reason often comes first. In a plain statement, 还是 can also mean "still, in spite of that".
examples:
  - zh: 你不舒服，还是去医院看看吧。
    en: You aren't well. You'd better go and see a doctor.
  - zh: 我吃了药，头还是很疼。
    en: I took the medicine, but my head still hurts.
mistake:
  wrong: 太累了，我们打车还是吧。
  right: 太累了，我们还是打车吧。
  note: 还是 goes before the action that you recommend.
practice:
  - text: 外面太冷了，你____别出去了吧。
    translation: It's too cold outside. You'd better not go out.
    answer: 还是
    distractors: [但是, 虽然]
    explanation: 还是 with 吧 recommends the better choice.
  - text: 药店太远了，我们还是坐车去____。
    translation: The pharmacy is too far. We'd better take the bus.
    answer: 吧
    distractors: [着, "过{guo}"]
    explanation: 吧 closes the suggestion.
