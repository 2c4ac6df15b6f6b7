pattern: subject + verb + object + verb + complement
title: Saying the verb twice
unit: animals-and-the-outdoors
syllabusRows: [81]
words: []
explanation: An object and a complement both want to follow the verb, so Chinese can say the verb twice. The first takes the object, and the second takes the result, the length of time or the 得 phrase. 了 and any negative go with the second.
examples:
  - zh: 我们爬山爬了三个小时。
    en: We climbed the mountain for three hours.
  - zh: 他骑马骑得{de}很好。
    en: He rides very well.
mistake:
  wrong: 她拍照得很好。
  right: 她拍照拍得{de}很好。
  note: 得 must follow a verb, so say 拍 again.
practice:
  - text: 孩子们看动物____累了。
    translation: The children got tired from looking at the animals.
    answer: 看
    distractors: ["得{de}", 着]
    explanation: The verb is repeated to take the result 累.
  - text: 爷爷养鸡____。
    translation: Grandpa has kept chickens for ten years.
    answer: 养了十年了
    distractors: [了养十年, 十年养着了]
    explanation: The second 养 takes 了 and the length of time.
