pattern: 喂！ / verb phrase / adjective phrase
title: Sentences without a subject
unit: movies-and-music
syllabusRows: [27, 45]
words: [喂]
explanation: "A word or phrase can be a whole sentence. Remarks on the weather (下雨了), reactions (真好听) and set phrases need no subject, and Chinese has no empty \"it\". The interjection 喂 also stands alone: it is the \"hello\" that opens a phone call."
examples:
  - zh: 喂，是王老师吗？
    en: Hello, is that Ms. Wang?
  - zh: 真好看！
    en: How beautiful!
  - zh: 下雨了！
    en: It's raining!
mistake:
  wrong: 它下雨了。
  right: 下雨了。
  note: Weather needs no subject. 它 refers only to a real animal or thing.
practice:
  - text: ____，你好！请问李先生在吗？
    translation: Hello! Is Mr. Li there, please?
    answer: 喂
    distractors: [吗, 呢]
    explanation: 喂 opens a phone call. 吗 and 呢 only end sentences.
  - text: 看，____雪了！
    translation: Look, it's snowing!
    answer: 下
    distractors: [它下, 它是]
    explanation: The verb 下 needs no word for "it".
