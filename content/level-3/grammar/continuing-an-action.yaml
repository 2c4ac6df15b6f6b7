pattern: verb + 下去 / 下来
title: Carrying on with 下去 and 下来
unit: staying-active
syllabusRows: [60]
words: [下去, 下来]
explanation: "下去 after a verb means to carry on from now into the future. 下来 looks back: the action has been kept up from the past until now, or to its end. The verb takes no object after either, so name the activity first."
examples:
  - zh: 锻炼对身体好，你一定要坚持下去。
    en: Exercise is good for you. You must keep it up.
  - zh: 每天跑步很累，但是我坚持下来了。
    en: Running every day was tiring, but I stuck with it.
mistake:
  wrong: 我要学下去网球。
  right: 网球我要学下去。
  note: Put the object first, since 下去 ends the phrase.
practice:
  - text: 你说得{de}很好，请说____。
    translation: You're doing well. Please go on.
    answer: 下去
    distractors: [上去, 回去]
    explanation: 说下去 means to go on speaking.
  - text: 这十年很不容易，他终于坚持____了。
    translation: These ten years were hard, but he made it through.
    answer: 下来
    distractors: [进去, 出去]
    explanation: 下来 shows that he kept going to the end.
