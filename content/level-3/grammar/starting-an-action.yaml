pattern: verb / adjective + 起来; verb + 上
title: Starting with 起来 and 上
unit: staying-active
syllabusRows: [59]
words: [起来, 上]
explanation: "起来 after a verb or adjective shows that an action or state begins and builds up. An object goes between 起 and 来: 下起雨来. 上 shows that a new state has begun and taken hold, as in 爱上 and 喜欢上."
examples:
  - zh: 比赛刚开始，就下起雨来了。
    en: The match had just begun when it started to rain.
  - zh: 她最近喜欢上了网球。
    en: She has recently taken to tennis.
mistake:
  wrong: 大家唱起来歌了。
  right: 大家唱起歌来了。
  note: The object goes between 起 and 来.
practice:
  - text: 听了他的话，大家都笑了____。
    translation: At his words, everyone burst out laughing.
    answer: 起来
    distractors: [上去, 回来]
    explanation: 起来 marks the start of the laughter.
  - text: 看了那次比赛，他就爱____了足球。
    translation: After that match, he fell in love with soccer.
    answer: 上
    distractors: [下, 出]
    explanation: 爱上 means to begin to love.
