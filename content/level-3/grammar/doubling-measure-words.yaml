pattern: 个个 / 张张 + 都; 一 + measure word + 一 + measure word
title: "\"Every one\" and \"one by one\""
unit: animals-and-the-outdoors
syllabusRows: [15, 34]
words: []
explanation: A doubled measure word means "every single one". It refers to a group already named, comes before the verb and usually takes 都. Doubling the number too, as in 一个一个, means "one at a time". That phrase goes before the verb, often with 地.
examples:
  - zh: 这些大熊猫个个都很可爱。
    en: Every one of these pandas is adorable.
  - zh: 他拍的照片张张{zhāngzhāng}都好看。
    en: Every photo that he takes is good.
  - zh: 别着急，一个一个地{de}上车。
    en: Don't rush. Get on one at a time.
mistake:
  wrong: 我喜欢张张照片。
  right: 这些照片我张张{zhāngzhāng}都喜欢。
  note: A doubled measure word comes before the verb, not in the object.
practice:
  - text: 我们班的学生____都喜欢动物。
    translation: Every student in our class likes animals.
    answer: 个个
    distractors: ['张张{zhāngzhāng}', 条条]
    explanation: Students take 个, so "every one" is 个个.
  - text: 她把照片____地{de}给我看。
    translation: She showed me the photos one by one.
    answer: 一张一张
    distractors: [一一张张, 张一张一]
    explanation: The number and measure word repeat as a pair.
