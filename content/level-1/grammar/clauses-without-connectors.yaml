pattern: clause 1，clause 2
title: Linking clauses without a connector
unit: from-morning-to-night
syllabusRows: [59]
words: []
explanation: "Chinese often sets two clauses side by side where English needs \"and\", \"so\" or \"if\". The order carries the logic: the earlier event, the reason or the condition normally comes first. When both clauses have the same subject, say it once."
examples:
  - zh: 今天没有课，我想在家看书。
    en: I have no class today, so I'd like to stay home and read.
  - zh: 你不去，我也不去。
    en: If you don't go, I won't go either.
mistake:
  wrong: 我七点起床，和我八点上班。
  right: 我七点起床，八点上班。
  note: A comma is enough. 和 does not link clauses.
practice:
  - text: 他很忙，____时间吃午饭。
    translation: He is busy, so he has no time for lunch.
    answer: 没有
    distractors: [和没有, 不有]
    explanation: The result follows the comma with no connector.
  - text: 我晚上六点吃饭，____。
    translation: I have dinner at six and go to bed at ten.
    answer: 十点睡觉
    distractors: [和十点睡觉, 睡觉在十点]
    explanation: The second clause needs no 和, and its time comes before the verb.
