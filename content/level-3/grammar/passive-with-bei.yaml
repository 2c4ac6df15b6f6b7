pattern: receiver + 被 + doer + verb + result
title: The passive with 被
unit: when-things-go-wrong
syllabusRows: [27, 70]
words: [被]
explanation: 被 starts from the person or thing affected and then names the doer. It is most common for unwelcome events. The verb needs something after it, such as a result or 了. 没 and adverbs such as 又 go before 被.
examples:
  - zh: 我的伞被别人拿走了。
    en: Someone took my umbrella.
  - zh: 蛋糕没被孩子们吃完。
    en: The cake wasn't finished off by the children.
mistake:
  wrong: 我的自行车被他没骑走。
  right: 我的自行车没被他骑走。
  note: 没 goes before 被.
practice:
  - text: 我的手机____弟弟玩坏了。
    translation: My phone was broken by my little brother.
    answer: 被
    distractors: [从, 向]
    explanation: The phone is affected and 弟弟 is the doer, so the word is 被.
  - text: 那条鱼被猫____。
    translation: That fish was eaten by the cat.
    answer: 吃了
    distractors: [吃, 了吃]
    explanation: The verb needs 了 or a result after it.
