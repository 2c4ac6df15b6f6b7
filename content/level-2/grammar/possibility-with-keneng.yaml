pattern: subject + 可能 + verb / adjective
title: "\"May\" with 可能"
unit: how-are-you-feeling
syllabusRows: [4]
words: [可能]
explanation: 可能 says that something may be true or may happen. It goes before the verb or adjective, or before the subject. 可能不 means "may not", while 不可能 means "cannot possibly". It is never used for permission.
examples:
  - zh: 他头疼，可能生病了。
    en: He has a headache and may be sick.
  - zh: 我明天可能不去上班。
    en: I may not go to work tomorrow.
mistake:
  wrong: 他会来可能。
  right: 他可能会来。
  note: 可能 goes before the verb phrase.
practice:
  - text: 天阴了，下午____会下雨。
    translation: It has clouded over. It may rain this afternoon.
    answer: 可能
    distractors: [可以, 能]
    explanation: Only 可能 expresses a guess and can go before 会.
  - text: 他昨天出国了，今天____在家。
    translation: He went abroad yesterday, so he can't possibly be at home today.
    answer: 不可能
    distractors: [没可以, 别可能]
    explanation: 不可能 rules something out.
