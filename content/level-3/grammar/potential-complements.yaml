pattern: verb + 得 / 不 + result / direction
title: Can or cannot manage
unit: animals-and-the-outdoors
syllabusRows: [33, 61]
words: [得, 不]
explanation: Put 得 between a verb and its result or direction to say that you can achieve it, and 不 to say that you cannot. The negative is the more common form, and the usual way to say that you fail despite trying. Ask with 吗 or with both forms. Compare 没听懂 (didn't understand) with 听不懂 (can't understand).
examples:
  - zh: 山太高了，我爬不上去。
    en: The mountain is too high for me to climb.
  - zh: 你看得{de}清楚树上的鸟吗？
    en: Can you see the bird in the tree clearly?
mistake:
  wrong: 他说得太快，我不听懂。
  right: 他说得{de}太快，我听不懂。
  note: 不 goes between the verb and the result.
practice:
  - text: 草太多了，这只{zhī}羊____。
    translation: There is too much grass for this sheep to finish.
    answer: 吃不完
    distractors: ["不吃得{de}完", 吃完不]
    explanation: 不 goes between 吃 and 完.
  - text: 别担心，有地图，我们找____到动物园。
    translation: Don't worry. With a map, we can find the zoo.
    answer: 得{de}
    distractors: ["地{de}", 着]
    explanation: 得 between the verb and the result means "can".
