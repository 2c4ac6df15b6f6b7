pattern: （subject）+ 所 + verb + 的（+ noun）
title: 'That which: 所 + verb'
unit: putting-it-formally
syllabusRows: [18]
words: [所]
explanation: '所 goes before a transitive verb in a phrase with 的 and points to what the action affects: 我所知道的 is "what I know". It makes the phrase formal and can usually be dropped. It also appears in 有所, "to some extent", and in the written passive with 为{wéi} or 被.'
examples:
  - zh: 这正是我们所需要的数据。
    en: This is exactly the data that we need.
  - zh: 据我所知，实验结果有所改善。
    en: As far as I know, the results of the experiment have improved somewhat.
mistake:
  wrong: 所我了解的情况就是这些。
  right: 我所了解的情况就是这些。
  note: 所 goes after the subject, directly before the verb.
practice:
  - text: 他____提出的问题值得研究。
    translation: The question that he raised is worth studying.
    answer: 所
    distractors: [之, 者]
    explanation: 所 precedes the verb. 之 and 者 cannot.
  - text: 大家都被她的精神{jīngshén}____感动。
    translation: Everyone was moved by her spirit.
    answer: 所
    distractors: [之, '得{de}']
    explanation: 被 pairs with 所 in the written passive.
