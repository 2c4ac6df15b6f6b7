pattern: 啊 / 嗯，+ sentence
title: Reacting with 啊 and 嗯
unit: sharing-opinions
syllabusRows: [23]
words: ['啊{ā}', 嗯]
explanation: An interjection stands alone at the start of a sentence. 啊 shows admiration or sudden understanding, and with a rising tone it shows disbelief. 嗯 with a falling tone agrees or shows that you are listening, and with a rising tone it asks "hm?".
examples:
  - zh: 啊{ā}，这里的景色太美了！
    en: Oh, the scenery here is so beautiful!
  - zh: 嗯，你说得{de}对，就这么办吧。
    en: Mm, you're right. Let's do that.
mistake:
  wrong: 你明天也来嗯？
  right: 你明天也来啊？
  note: 嗯 stands alone. Only 啊 can also be attached to the end of a sentence.
practice:
  - text: ____，好的，我知道了。
    translation: Mm, OK, got it.
    answer: 嗯
    distractors: [吗, 呢]
    explanation: 嗯 can stand alone to agree. 吗 and 呢 only end sentences.
  - text: ____，原来是你！
    translation: Oh, it's you!
    answer: 啊{ā}
    distractors: [吧, 的]
    explanation: 啊 shows sudden recognition. 吧 and 的 cannot open a sentence.
