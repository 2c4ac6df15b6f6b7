pattern: 关于 + topic; 为 + person + verb
title: "\"About\" and \"for\": 关于 and 为"
unit: staying-in-touch
syllabusRows: [24]
words: [关于, 为]
explanation: 关于 introduces a topic. Its phrase either opens the sentence or describes a noun with 的; it does not follow the verb as "about" does. 为{wèi} introduces the person who benefits from an action, and goes before the verb.
examples:
  - zh: 我看到一条关于大熊猫的新闻。
    en: I saw a news story about pandas.
  - zh: 关于这件事，我会给你发邮件。
    en: I'll email you about this.
  - zh: 这个网站为{wèi}留学生服务。
    en: This website serves international students.
mistake:
  wrong: 我买了一本书关于中国。
  right: 我买了一本关于中国的书。
  note: The 关于 phrase goes before the noun, with 的.
practice:
  - text: 这是一个____中国历史的网站。
    translation: This is a website about Chinese history.
    answer: 关于
    distractors: [为了, 向]
    explanation: 关于 introduces the topic.
  - text: 谢谢你____我们做了这么多。
    translation: Thank you for doing so much for us.
    answer: 为{wèi}
    distractors: [关于, 从]
    explanation: 为 introduces the people who benefit.
