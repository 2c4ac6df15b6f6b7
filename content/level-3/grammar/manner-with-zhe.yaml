pattern: verb 1 + 着 + verb 2
title: Doing one thing while in another
unit: around-town
syllabusRows: [72]
words: [着]
explanation: The first verb, with 着, gives the posture or manner in which the second is done. The second verb is the main action. If the first verb has an object, it follows 着.
examples:
  - zh: 公园不远，我们走着去吧。
    en: The park isn't far. Let's walk there.
  - zh: 他拿着地图找路。
    en: He is looking for the way with a map in his hand.
mistake:
  wrong: 他坐看书着。
  right: 他坐着看书。
  note: 着 follows the verb that gives the posture.
practice:
  - text: 车上人太多，我只能站{2}____看书。
    translation: The bus was so full that I had to read standing up.
    answer: 着
    distractors: ["得{de}", 的]
    explanation: 站着 gives the posture for the main action 看书.
  - text: 妈妈____去公园了。
    translation: Mom took the child to the park.
    answer: 带着孩子
    distractors: [带孩子着, 着带孩子]
    explanation: 着 follows the verb, and the object follows 着.
