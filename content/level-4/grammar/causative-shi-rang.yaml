pattern: cause + 使 / 让 + person + verb phrase
title: Making someone feel or do
unit: protecting-the-planet
syllabusRows: [62]
words: [使, 让]
explanation: 使 and 让 say that something causes a feeling or a change in someone. The subject is usually an event or a fact. 使 is more formal, and only 让 can also mean asking or allowing someone to act. Neither takes 了.
examples:
  - zh: 这次活动使我们认识到了环保的重要。
    en: This event made us realize the importance of protecting the environment.
  - zh: 这个消息让他非常高兴。
    en: The news made him very happy.
mistake:
  wrong: 这个故事使了我很感动。
  right: 这个故事使我很感动。
  note: 使 never takes 了.
practice:
  - text: 他的话____我想起了小时候。
    translation: His words made me think of my childhood.
    answer: 使
    distractors: [把, 被]
    explanation: 使 introduces the person affected. 把 and 被 do not express this kind of cause.
  - text: 孩子的成绩____她感到很满意。
    translation: Her child's grades make her feel very satisfied.
    answer: 让
    distractors: [做, 对]
    explanation: '"Make someone feel" is 让. 做 is only for making things.'
