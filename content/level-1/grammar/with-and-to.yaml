pattern: subject + 和 / 对 + person + verb
title: "\"With\" and \"to\": 和 and 对"
unit: learning-chinese
syllabusRows: [22, 33]
words: [和, 对]
explanation: 和 can introduce the person that you do something with. 对 introduces the person that words or behavior are directed at, as in 对我说 and 对我很好. Either phrase goes before the verb or adjective.
examples:
  - zh: 我喜欢和同学说汉语。
    en: I like speaking Chinese with my classmates.
  - zh: 老师对我们很好。
    en: The teacher is very good to us.
mistake:
  wrong: 我想说话和你。
  right: 我想和你说话。
  note: 和 and the person come before the verb.
practice:
  - text: 妈妈____我说：“多喝水。”
    translation: Mom said to me, "Drink plenty of water."
    answer: 对
    distractors: [在, 是]
    explanation: 对 introduces the person who is spoken to.
  - text: 同学们都____。
    translation: My classmates are all very good to me.
    answer: 对我很好
    distractors: [很好对我, 对很好我]
    explanation: 对我 goes before 很好.
