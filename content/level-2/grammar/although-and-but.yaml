pattern: 虽然……，但是……
title: "\"Although\", \"but\" and \"in that case\""
unit: how-are-you-feeling
syllabusRows: [29, 69]
words: [虽然, 但是, 但, 那]
explanation: 虽然 admits a fact, and 但是, or the shorter 但, introduces what is true in spite of it. Unlike English, Chinese uses both in one sentence; you may drop 虽然, but keep 但是. Another linking word, 那, opens a reply and means "in that case".
examples:
  - zh: 虽然很累，但是我很高兴。
    en: Although I'm tired, I'm happy.
  - zh: 我想去，但没有时间。
    en: I'd like to go, but I have no time.
  - zh: 你不舒服？那我们明天再去吧。
    en: You don't feel well? Then let's go tomorrow.
mistake:
  wrong: 虽然他生病了，所以他去上班了。
  right: 虽然他生病了，但是他去上班了。
  note: 虽然 sets up a contrast, so it pairs with 但是.
practice:
  - text: 爷爷虽然八十岁了，____身体很好。
    translation: Although Grandpa is eighty, he is in good health.
    answer: 但是
    distractors: [所以, 因为]
    explanation: 虽然 pairs with 但是.
  - text: |-
      男：我头疼。
      女：____你早点儿休息吧。
    translation: |-
      Man: I have a headache.
      Woman: Then get an early night.
    answer: 那
    distractors: [虽然, 比]
    explanation: 那 draws a conclusion from what was just said.
