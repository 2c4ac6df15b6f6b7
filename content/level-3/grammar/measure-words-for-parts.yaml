pattern: number + 层 / 节 / 段 / 句 / 所 / 班 + noun
title: Measure words for parts and series
unit: life-at-school
syllabusRows: [12]
words: [层, 节, 段, 句, 班]
explanation: 层 counts floors and layers, and 节 counts class periods. 段 is a stretch of road, time or text, and 句 is one sentence of speech. 所 counts schools and hospitals, and 班 counts scheduled buses, trains and flights.
examples:
  - zh: 这所学校的图书馆有五层。
    en: The library of this school has five floors.
  - zh: 上完最后一节课，我坐下一班车回家。
    en: After the last class, I'll take the next bus home.
  - zh: 这段课文里有两句话我不懂。
    en: There are two sentences in this passage that I don't understand.
mistake:
  wrong: 他说了一张话。
  right: 他说了一句话。
  note: Something said is counted with 句.
practice:
  - text: 今天上午我们有四____课。
    translation: We have four classes this morning.
    answer: 节
    distractors: [层, 所]
    explanation: Class periods take 节.
  - text: 我在北京住过{guo}一____时间。
    translation: I lived in Beijing for a while.
    answer: 段
    distractors: [句, 层]
    explanation: A stretch of time takes 段.
