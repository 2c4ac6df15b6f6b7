pattern: subject + verb + 什么 / 谁 / 哪儿？
title: Asking who, what, which and where
unit: people-you-meet
syllabusRows: [8, 48]
words: [什么, 谁, 哪, 哪儿, 哪里, 哪些]
explanation: A question word stands exactly where its answer will stand, so nothing moves to the front. 谁 asks "who", 什么 "what", and 哪儿 or 哪里 "where". 哪 (which) usually takes a measure word, as in 哪个, and its plural is 哪些. Do not add 吗 to these questions.
examples:
  - zh: 他是谁？
    en: Who is he?
  - zh: 你是哪国人？
    en: Which country are you from?
  - zh: 你的朋友叫什么名字？
    en: What is your friend's name?
mistake:
  wrong: 什么你叫名字？
  right: 你叫什么名字？
  note: 什么 stays after the verb, where the name will go in the answer.
practice:
  - text: |-
      男：她是____？
      女：她是我朋友。
    translation: |-
      Man: Who is she?
      Woman: She is my friend.
    answer: 谁
    distractors: [哪, 怎么]
    explanation: The answer names a person, so the question uses 谁.
  - text: 你们的老师是____国人？
    translation: Which country is your teacher from?
    answer: 哪
    distractors: [谁, 哪儿]
    explanation: 哪 means "which" and goes before 国.
