pattern: sentence + 了
title: New situations with 了
unit: under-the-weather
syllabusRows: [26, 63]
words: [了]
explanation: "了 at the end of a sentence says that things have changed: this is true now and was not before. It works with adjectives, verbs, ages and times. 不……了 means \"not anymore\", and 没有……了 means \"none left\"."
examples:
  - zh: 天气冷了，多穿一点儿。
    en: It has turned cold. Dress warmly.
  - zh: 下雨了，我不去了。
    en: It has started raining, so I'm not going after all.
mistake:
  wrong: 我不了去。
  right: 我不去了。
  note: This 了 goes at the end of the sentence.
practice:
  - text: 我的病好____，明天能去上班。
    translation: I'm well again and can go to work tomorrow.
    answer: 了
    distractors: [很, 个]
    explanation: 了 marks the change from sick to well.
  - text: 昨天还有牛奶，今天____。
    translation: There was still milk yesterday, but today there is none left.
    answer: 没有了
    distractors: [不有了, 没了有]
    explanation: 没有 with a final 了 means "none left".
