pattern: A、B + 以及 + C；A + 同 + B
title: Formal lists with 以及 and 同
unit: reading-the-notices
syllabusRows: [18]
words: [以及, 同]
explanation: 以及 adds the last item of a list, often a less important one or one of a different kind. It can join long phrases and can follow a comma. 同 joins two nouns or pronouns of equal rank, like 和, and is mostly written.
examples:
  - zh: 请填写姓名、电话以及家庭地址。
    en: Please fill in your name, phone number and home address.
  - zh: 我同他都是这个小区的居民。
    en: He and I are both residents of this complex.
mistake:
  wrong: 这个房间干净以及舒服。
  right: 这个房间干净而且舒服。
  note: 以及 joins items in a list, not adjectives that describe a subject.
practice:
  - text: 本店出售电脑、手机____其他电子产品。
    translation: This store sells computers, phones and other electronic products.
    answer: 以及
    distractors: [并且, 以来]
    explanation: 以及 adds the last noun. 并且 joins verbs, and 以来 is about time.
  - text: 老师____学生都参加了这次活动。
    translation: Teachers and students alike took part in the event.
    answer: 同
    distractors: [而, 并]
    explanation: 同 joins nouns. 而 and 并 do not.
