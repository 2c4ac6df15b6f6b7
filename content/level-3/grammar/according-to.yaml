pattern: 根据 + basis，subject + verb
title: "\"According to\" with 根据"
unit: at-the-office
syllabusRows: [28]
words: [根据]
explanation: "根据 introduces the facts, rules or needs that a decision or judgment rests on. The phrase goes before the verb, often at the start of the sentence. It takes information, not a person: say 根据他的话, not 根据他."
examples:
  - zh: 根据经理的要求，会议下午两点开始。
    en: As the manager requires, the meeting starts at two.
  - zh: 你可以根据自己的需要选择休假时间。
    en: You can choose when to take leave according to your needs.
mistake:
  wrong: 根据经理，明天不开会。
  right: 根据经理的决定，明天不开会。
  note: 根据 needs the information, not just the person.
practice:
  - text: ____这张名单，一共有二十人参加。
    translation: According to this list, twenty people are taking part.
    answer: 根据
    distractors: [为了, 除了]
    explanation: The list is the basis of the statement.
  - text: 我们要根据____决定去不去。
    translation: We will decide whether to go depending on the weather.
    answer: 天气
    distractors: [终于, 或者]
    explanation: 根据 takes a noun that names the basis.
