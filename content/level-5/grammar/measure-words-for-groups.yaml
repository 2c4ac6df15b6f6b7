pattern: number + 群 / 批 / 束 / 副 / 行{háng} / 届 / 集 / 周 + noun
title: Measure words for groups and series
unit: on-the-factory-floor
syllabusRows: [3]
words: [群, 批, 束, 副, 行, 届, 集, 周]
explanation: 群 is a crowd or herd, 批 is a batch of goods or people handled together, and 束 is a bunch of flowers. 副 is a pair or set, such as glasses or gloves, and 行, read háng, is a line of text or trees. In a series, 届 counts regular events and graduating classes, and 集 counts episodes. 周 counts laps around something.
examples:
  - zh: 这批产品将在第十届展览会上展出。
    en: This batch of products will be shown at the tenth exhibition.
  - zh: 一群学生送给老师一束花，卡片上还写着一行{háng}字。
    en: A group of students gave the teacher a bunch of flowers, with a line written on the card.
mistake:
  wrong: 我买了一双眼镜。
  right: 我买了一副眼镜。
  note: Glasses take 副, although English says "a pair".
practice:
  - text: 这部电视剧一共有四十____。
    translation: This TV series has forty episodes in all.
    answer: 集
    distractors: [届, 束]
    explanation: Episodes take 集. 届 counts regular events and 束 counts bunches.
  - text: 山上有一____羊在吃草。
    translation: A flock of sheep is grazing on the hill.
    answer: 群
    distractors: [副, 束]
    explanation: Animals together take 群. 副 is a set and 束 a bunch.
