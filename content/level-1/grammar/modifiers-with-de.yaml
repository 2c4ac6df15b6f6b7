pattern: owner / description + 的 + noun
title: Describing a noun with 的
unit: people-you-meet
syllabusRows: [24, 29, 39]
words: [的]
explanation: "Whatever describes a noun comes before it: an owner, another noun, an adjective or a quantity. Use 的 after an owner (我的书) and after a longer description (很大的房间). It is usually dropped for family and close relationships (我妈妈), after a one-syllable adjective (好朋友) and in set labels (中国菜). An ordinary count such as 三个人 takes no 的."
examples:
  - zh: 她是大卫的朋友。
    en: She is David's friend.
  - zh: 我们的汉语老师是一个很好的人。
    en: Our Chinese teacher is a very nice person.
mistake:
  wrong: 这是书的我。
  right: 这是我的书。
  note: The owner comes first and the thing owned comes last.
practice:
  - text: 安娜是____。
    translation: Anna is my student.
    answer: 我的学生
    distractors: [学生的我, 的我学生]
    explanation: The order is owner, 的, noun.
  - text: 这是一件很漂亮____衣服。
    translation: This is a lovely piece of clothing.
    answer: 的
    distractors: [是, 了]
    explanation: 很漂亮 is a longer description, so 的 joins it to 衣服.
