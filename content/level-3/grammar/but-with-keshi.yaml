pattern: 虽然……，可是……
title: "\"But\" with 可是 and 可"
unit: how-you-feel
syllabusRows: [30, 88]
words: [可是, 可, 虽然]
explanation: 可是 means "but" and is a little more conversational than 但是; 可 is its short form. It opens the second clause, before the subject. It can stand alone or answer 虽然, and it is kept even though English drops "but" after "although".
examples:
  - zh: 她虽然心里很难过，可是没有哭。
    en: Although she was sad, she didn't cry.
  - zh: 我想相信他，可他总是不说真话。
    en: I want to believe him, but he never tells the truth.
mistake:
  wrong: 虽然他很生气，而且什么都没说。
  right: 虽然他很生气，可是什么都没说。
  note: 虽然 needs a word of contrast, such as 可是.
practice:
  - text: 虽然有点儿害怕，____我还是想试试。
    translation: Although I'm a bit scared, I still want to try.
    answer: 可是
    distractors: [所以, 或者]
    explanation: 虽然 pairs with 可是.
  - text: 大家都很开心，____他一点儿也不高兴。
    translation: Everyone is cheerful, but he isn't happy at all.
    answer: 可
    distractors: [或, 越]
    explanation: 可 introduces the contrast.
