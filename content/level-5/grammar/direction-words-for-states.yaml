pattern: verb / adjective + 起来 / 下来 / 下去 / 过来 / 过去
title: Direction words for changes of state
unit: in-the-hospital
syllabusRows: [45]
words: [起来, 下来, 下去, 过来, 过去]
explanation: These complements can describe a change rather than a movement. 起来 marks a state that starts and grows, while 下来 marks settling into calm, darkness or a stop. 下去 means carrying on into the future. 过来 is a return to a normal state, such as waking, and 过去 is the loss of it, such as fainting.
examples:
  - zh: 病人晕了过去，半小时后才醒过来。
    en: The patient passed out and came to only half an hour later.
  - zh: 只要坚持下去，你的身体一定会好起来。
    en: As long as you keep it up, you are sure to get better.
mistake:
  wrong: 听到这个消息，他高兴了下来。
  right: 听到这个消息，他高兴了起来。
  note: A lively state that begins takes 起来.
practice:
  - text: 老师一进门，教室里就安静了____。
    translation: As soon as the teacher came in, the classroom quieted down.
    answer: 下来
    distractors: ['过去{1}', 出来]
    explanation: 下来 marks settling into calm. 过去 marks losing a normal state, and 出来 marks emerging.
  - text: 手术后两个小时，他终于醒了____。
    translation: Two hours after the operation, he finally came to.
    answer: 过来
    distractors: [下去, 下来]
    explanation: 过来 marks a return to consciousness. 下去 is continuing and 下来 is settling.
