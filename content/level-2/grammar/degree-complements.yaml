pattern: verb + 得 + adjective phrase
title: Saying how well with 得
unit: sports-and-hobbies
syllabusRows: [30, 52]
words: [得]
explanation: "To comment on how someone does something, follow the verb with 得 and an adjective phrase. 很 and 不 go with the adjective, not the verb. 得 must touch the verb, so move an object in front or say the verb twice: 他打球打得很好."
examples:
  - zh: 她跑得{de}很快。
    en: She runs fast.
  - zh: 我篮球打得{de}不太好。
    en: I don't play basketball very well.
mistake:
  wrong: 他说汉语得很好。
  right: 他汉语说得{de}很好。
  note: 得 must come straight after the verb, not the object.
practice:
  - text: 你画____真漂亮！
    translation: You draw beautifully!
    answer: 得{de}
    distractors: ["地{de}", 在]
    explanation: 得 links the verb to the comment on it.
  - text: 我游得{de}____，你等等我。
    translation: I don't swim fast. Wait for me.
    answer: 不快
    distractors: [没快, 快不]
    explanation: 不 goes before the adjective, after 得.
