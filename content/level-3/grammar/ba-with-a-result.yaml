pattern: subject + 把 + object + verb + complement
title: Getting things done with 把
unit: keeping-house
syllabusRows: [69]
words: [把]
explanation: Use 把 to say what state an action leaves something in. The verb cannot stand alone. It takes a result such as 干净, a direction such as 出去, or 得 with a description. The object is something that both speakers can identify.
examples:
  - zh: 我把房间打扫干净了。
    en: I have cleaned the room.
  - zh: 请把这些旧报纸拿出去。
    en: Please take these old newspapers out.
  - zh: 她把衣服洗得{de}很干净。
    en: She washed the clothes really clean.
mistake:
  wrong: 我把衣服洗。
  right: 我把衣服洗干净了。
  note: After 把, the verb needs something that shows the outcome.
practice:
  - text: 你先把作业____，再看电视。
    translation: Finish your homework before you watch TV.
    answer: 写完
    distractors: [写, 完写]
    explanation: The verb needs its result, 完, after it.
  - text: 下雨了，快把衣服____。
    translation: It's raining. Bring the clothes in, quick.
    answer: 拿进来
    distractors: [进来拿, 拿]
    explanation: The direction 进来 follows the verb and shows where the clothes end up.
