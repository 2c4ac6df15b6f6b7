pattern: 把 + object + 一 + verb，……
title: Brisk actions with 把 and 一
unit: every-move-you-make
syllabusRows: [51]
words: [把]
explanation: 一 before a verb of one syllable shows a quick, decisive action. In a 把 sentence it replaces the usual result, and another clause normally tells what came next. The pattern is common in storytelling.
examples:
  - zh: 他把门一关，谁也不见。
    en: He shut the door and refused to see anyone.
  - zh: 孩子把书包一扔，就跑出去玩了。
    en: The child tossed down his schoolbag and ran out to play.
mistake:
  wrong: 她把手一挥了，转身走了。
  right: 她把手一挥，转身走了。
  note: The verb after 一 takes no 了.
practice:
  - text: 他把眼睛____，跳进了水里。
    translation: He shut his eyes and jumped into the water.
    answer: 一闭
    distractors: [闭一, 一个闭]
    explanation: 一 goes directly before the verb.
  - text: 她____电话一挂，就出门了。
    translation: She hung up the phone and went straight out.
    answer: 把
    distractors: [被, 从]
    explanation: She acts on the phone, so use 把.
