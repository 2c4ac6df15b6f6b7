pattern: subject + 不怎么样
title: "\"Not great\" with 不怎么样"
unit: describing-people
syllabusRows: [43]
words: []
explanation: 不怎么样 is a spoken way to say that something is not very good. It is a statement, not a question. It can describe the subject or follow a verb with 得, and it takes no 很 or 太.
examples:
  - zh: 他人很热情，可是做的菜不怎么样。
    en: He is very hospitable, but his cooking isn't great.
  - zh: 我唱歌|唱得{de}不怎么样。
    en: I'm not much of a singer.
mistake:
  wrong: 这个电影没怎么样，不好看。
  right: 这个电影不怎么样，不好看。
  note: A low opinion is 不怎么样, with 不.
practice:
  - text: 那家饭馆____，我不想再去了。
    translation: That restaurant isn't great. I don't want to go again.
    answer: 不怎么样
    distractors: [不怎么, 不什么]
    explanation: 不怎么样 stands alone as a verdict. 不怎么 would need an adjective.
  - text: 他的字写得{de}不____。
    translation: His handwriting isn't great.
    answer: 怎么样
    distractors: [什么样, 为什么]
    explanation: The fixed phrase is 不怎么样.
