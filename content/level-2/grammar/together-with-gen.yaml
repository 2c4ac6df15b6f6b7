pattern: A + 跟 + B + 一起 + verb
title: "\"With\" and \"together\""
unit: special-days
syllabusRows: [15, 26, 28]
words: [跟, 一起]
explanation: 跟 introduces the person that you do something with, speak to or learn from. Add 一起 before the verb for "together". Like 和, it can also simply join two nouns. 不 and 想 go before 跟.
examples:
  - zh: 我想跟家人一起过年。
    en: I want to spend the New Year with my family.
  - zh: 我跟他都是八月的生日。
    en: He and I both have birthdays in August.
mistake:
  wrong: 我去商场跟朋友一起了。
  right: 我跟朋友一起去商场了。
  note: The 跟 phrase comes before the verb.
practice:
  - text: 你____我们一起去吧。
    translation: Come along with us.
    answer: 跟
    distractors: [从, 离]
    explanation: 跟 pairs with 一起.
  - text: 明天我们____吃饭吧。
    translation: Let's have a meal together tomorrow.
    answer: 一起
    distractors: [一些, 一点儿]
    explanation: 一起 goes before the verb and means "together".
