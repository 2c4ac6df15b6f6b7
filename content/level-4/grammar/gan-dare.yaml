pattern: （不）敢 + verb
title: Daring with 敢
unit: personalities
syllabusRows: [1]
words: [敢]
explanation: 敢 goes before a verb and says that someone has the courage to do it. Negate it with 不敢, or with 没敢 for one past occasion, and ask with 敢不敢. Unlike 会 and 能, it says nothing about skill or ability.
examples:
  - zh: 她不敢一个人走夜路。
    en: She doesn't dare walk alone at night.
  - zh: 这么辣的菜，你敢不敢吃？
    en: Do you dare eat food this spicy?
mistake:
  wrong: 我怕水，敢不游泳。
  right: 我怕水，不敢游泳。
  note: 不 goes before 敢. 敢不游泳 would mean daring to refuse to swim.
practice:
  - text: 他很怕狗，看见狗就不____往前走了。
    translation: He is so afraid of dogs that he doesn't dare go on when he sees one.
    answer: 敢
    distractors: [应该, 必须]
    explanation: Fear takes away courage, so use 不敢. 不应该 is about duty, and 必须 cannot follow 不.
  - text: 老师太严格了，昨天我____问他。
    translation: The teacher is so strict that I didn't dare ask him yesterday.
    answer: 没敢
    distractors: [敢没, 别敢]
    explanation: 没敢 negates one past occasion. The negative comes first, and 别 is for commands.
