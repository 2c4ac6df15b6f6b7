pattern: verb + 来 / 去
title: "Toward or away: verb + 来 / 去"
unit: coming-and-going
syllabusRows: [49]
words: [来, 去]
explanation: Add 来 to a verb for movement toward the speaker, and 去 for movement away. So someone inside says 进来, while someone outside says 进去. A place goes between the verb and 来 or 去.
examples:
  - zh: 外面冷，快进来吧！
    en: It's cold outside. Come in!
  - zh: 他回房间去了。
    en: He has gone back to his room.
mistake:
  wrong: 他进去教室了。
  right: 他进教室去了。
  note: The place goes before 去.
practice:
  - text: 我已经在楼下了，你快下____吧。
    translation: I'm already downstairs. Come on down.
    answer: 来
    distractors: [去, 回]
    explanation: The movement is toward the speaker, so it takes 来.
  - text: 太晚了，我要____了。
    translation: It's late. I have to go home.
    answer: 回家去
    distractors: [去回家, 家去回]
    explanation: The place 家 goes between 回 and 去.
