pattern: 难道……吗？/ 谁 / 哪儿 / 怎么……？
title: Rhetorical questions
unit: whys-and-what-ifs
syllabusRows: [13, 53, 54]
words: [难道]
explanation: 'A rhetorical question makes a strong statement of the opposite: a negative question means yes, and a positive one means no. 难道, usually with 吗, expresses disbelief: "surely not?". Question words such as 谁, 哪儿 and 怎么 work the same way, but take neither 难道 nor 吗.'
examples:
  - zh: 这么大的事，难道你不知道吗？
    en: How can you not know about something this big?
  - zh: 他没告诉我，我怎么会知道？
    en: He didn't tell me, so how would I know?
mistake:
  wrong: 难道你去不去？
  right: 难道你不去吗？
  note: 难道 goes with a yes-no question, not with the 去不去 form.
practice:
  - text: 我说了三遍，____你还不明白吗？
    translation: I've said it three times. Do you really still not understand?
    answer: 难道
    distractors: [到底, 究竟]
    explanation: 难道 pairs with 吗. 到底 and 究竟 do not.
  - text: 我每天忙死了，____有时间去旅游呢？
    translation: I'm swamped every day. Where would I find time to travel?
    answer: 哪儿
    distractors: [难道, 多么]
    explanation: 哪儿有 means that there is none. 难道 does not go with 呢, and 多么 makes exclamations.
