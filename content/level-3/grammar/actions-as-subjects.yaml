pattern: verb phrase / adjective / clause + comment
title: An action or a fact as the subject
unit: language-practice
syllabusRows: [54, 55]
words: []
explanation: A verb, an adjective or a phrase built on one can be the subject with no change of form. So can a whole small sentence, such as 你这样做. Put it first and the comment after it. Chinese has no empty "it" as in "it is useful to…".
examples:
  - zh: 多听多说很重要。
    en: It is important to listen and speak a lot.
  - zh: 太快不好，你讲慢一点儿。
    en: Too fast is no good. Speak more slowly.
  - zh: 你每天练习是对的。
    en: You are right to practice every day.
mistake:
  wrong: 它很有用查词典。
  right: 查词典很有用。
  note: The action itself is the subject. Do not translate "it".
practice:
  - text: ____不太容易。
    translation: It isn't easy to learn a foreign language well.
    answer: 学好外语
    distractors: [它学好是外语, 是学好外语]
    explanation: The verb phrase is the subject just as it is.
  - text: ____对大家都好。
    translation: It is good for everyone if you explain clearly.
    answer: 你讲清楚
    distractors: ["你清楚讲得{de}", "得{de}你讲清楚"]
    explanation: The small sentence 你讲清楚 is the subject.
