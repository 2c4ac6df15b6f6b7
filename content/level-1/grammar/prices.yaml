pattern: number + 块 / 元（+ 钱）
title: Talking about prices
unit: going-shopping
syllabusRows: [67]
words: [块, 元, 钱]
explanation: The unit of money is 块 in speech and 元 in writing, and 钱 after 块 is optional. A digit straight after 块 gives tenths, so 三块五 is 3.50 yuan. Ask a price with 多少钱; neither the question nor the answer needs a verb.
examples:
  - zh: 这个杯子多少钱？
    en: How much is this cup?
  - zh: 一个包子两块五。
    en: A steamed bun costs 2.50 yuan.
  - zh: 这件衣服一百二十元。
    en: This piece of clothing costs 120 yuan.
mistake:
  wrong: 这本书二十钱。
  right: 这本书二十块钱。
  note: The number needs the unit 块 before 钱.
practice:
  - text: 这些苹果十五____钱。
    translation: These apples cost fifteen yuan.
    answer: 块
    distractors: [个, 件]
    explanation: Money is counted in 块.
  - text: 请问，这个电脑____钱？
    translation: Excuse me, how much is this computer?
    answer: 多少
    distractors: [几, 怎么]
    explanation: A price is asked with 多少钱. 几 would need 块.
