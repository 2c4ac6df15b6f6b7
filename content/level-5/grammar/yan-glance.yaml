pattern: 看 +（person）+ number + 眼
title: Counting glances with 眼
unit: head-to-toe
syllabusRows: [4]
words: [眼]
explanation: 眼 counts looks, so 看一眼 is "take a glance". A pronoun object goes before 一眼, while a thing usually goes after it. 一眼 with 就 before a verb means "at a glance".
examples:
  - zh: 医生看了他一眼，什么也没说。
    en: The doctor glanced at him and said nothing.
  - zh: 我一眼就认出了她。
    en: I recognized her at a glance.
mistake:
  wrong: 她看了一个眼手机。
  right: 她看了一眼手机。
  note: 眼 is itself the measure word, so leave out 个.
practice:
  - text: 出门前，他又看了一____镜子。
    translation: Before leaving, he took another look in the mirror.
    answer: 眼
    distractors: [声, 口]
    explanation: 眼 counts looks. 声 counts sounds and 口 counts mouthfuls.
  - text: 妈妈生气地{de}____。
    translation: Mom gave me an angry look.
    answer: 看了我一眼
    distractors: [一眼|看了我, 看我了一眼]
    explanation: The order is verb, 了, pronoun, 一眼.
