pattern: adjective + 死了；adjective + 得{de} + 厉害
title: 'Terribly: 死了 and 得厉害'
unit: the-natural-world
syllabusRows: [51]
words: [死, 厉害]
explanation: Both follow an adjective or a verb of feeling to show an extreme degree. 死了 attaches directly and is an informal exaggeration. 得厉害 describes something severe, such as pain or a cough. Do not add 很 or 非常 to either.
examples:
  - zh: 走了一天，我累死了。
    en: I've been walking all day and I'm dead tired.
  - zh: 他头疼得{de}厉害，不能去上班。
    en: He has a terrible headache and can't go to work.
mistake:
  wrong: 我非常饿死了。
  right: 我饿死了。
  note: 死了 already gives the degree, so leave out 非常.
practice:
  - text: 孩子咳嗽得{de}____，快带他去医院吧。
    translation: The child has a bad cough. Take him to the hospital.
    answer: 厉害
    distractors: [死了, 极了]
    explanation: 厉害 follows 得. 死了 and 极了 attach directly to an adjective.
  - text: 快开空调吧，热____了！
    translation: Turn on the air conditioner. It's boiling!
    answer: 死
    distractors: [厉害, 非常]
    explanation: 死了 attaches directly. 厉害 needs 得, and 非常 goes before the adjective.
