pattern: number + 斤 / 公斤 / 米 / 毛 / 刻
title: Weights, lengths and small change
unit: at-the-market
syllabusRows: [12]
words: [斤, 公斤, 米, 角, 毛, 刻, 种]
explanation: A unit is its own measure word, so it takes no 个. Markets weigh by the 斤, which is half a 公斤 (kilogram), and length is in 米 (meters). A tenth of a yuan is 毛 in speech and 角 in writing. 刻 is a quarter of an hour, and 种 counts kinds.
examples:
  - zh: 这种香蕉三块五毛一斤。
    en: This kind of banana is 3.50 yuan for half a kilo.
  - zh: 他身高一米八，有七十公斤。
    en: He is 1.8 meters tall and weighs seventy kilos.
  - zh: 超市八点一刻开门。
    en: The supermarket opens at a quarter past eight.
mistake:
  wrong: 我要两个斤苹果。
  right: 我要两斤苹果。
  note: 斤 is already a measure word, so drop 个.
practice:
  - text: 一公斤是两____。
    translation: One kilogram is two jin.
    answer: 斤
    distractors: [米, 角]
    explanation: A 斤 is half a kilogram.
  - text: 这个本子两块五____。
    translation: This notebook is 2.50 yuan.
    answer: 毛
    distractors: [刻, 米]
    explanation: 毛 is a tenth of a yuan.
