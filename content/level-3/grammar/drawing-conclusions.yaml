pattern: evidence，看来 + conclusion
title: "\"It looks as if\" with 看来"
unit: four-seasons
syllabusRows: [37]
words: [看来]
explanation: 看来 introduces a conclusion that you draw from what you have just seen or heard. The evidence usually comes first, and 看来 opens the next clause. To describe how something looks, use 看起来 or 看上去.
examples:
  - zh: 天这么阴，看来要下雨了。
    en: It's so overcast. It looks as if it's going to rain.
  - zh: 花都开了，看来春天真的到了。
    en: The flowers are all out. It seems that spring is really here.
mistake:
  wrong: 天阴了，来看要下雨了。
  right: 天阴了，看来要下雨了。
  note: The word is 看来. 来看 means "come and look".
practice:
  - text: 大家都穿上大衣了，____外面很冷。
    translation: Everyone has put on a coat. It must be cold outside.
    answer: 看来
    distractors: [看见, 来自]
    explanation: 看来 introduces the conclusion.
  - text: 雪这么大，____我们今天不能出门了。
    translation: With this much snow, it looks as if we can't go out today.
    answer: 看来
    distractors: [起来, 出来]
    explanation: 看来 draws a conclusion from the snow.
