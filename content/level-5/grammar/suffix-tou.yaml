pattern: noun / verb / adjective + 头{tou}
title: The noun suffix 头
unit: finding-your-way
syllabusRows: [1]
words: ['头{tou}']
explanation: As a suffix, 头{tou} has a neutral tone and no longer means "head". It forms ordinary nouns such as 石头 and 木头, and spoken place words such as 里头, 外头 and 前头. After a verb it names what makes the action worthwhile, as in 看头{tou}, and after an adjective it makes an abstract noun, as in 苦头{tou}, "hardship".
examples:
  - zh: 这座桥是用石头和木头建的。
    en: This bridge is built of stone and wood.
  - zh: 外头太冷了，咱们到里头等吧。
    en: It's too cold outside. Let's wait inside.
mistake:
  wrong: 路上有一块大头石。
  right: 路上有一块大石头。
  note: The suffix 头{tou} comes after the root.
practice:
  - text: 这张桌子是用木____做的。
    translation: This table is made of wood.
    answer: 头{tou}
    distractors: [儿, 者]
    explanation: 木 takes the suffix 头. 儿 and 者 form no word with it.
  - text: 别站在门口，到____坐吧。
    translation: Don't stand at the door. Come and sit inside.
    answer: 里头
    distractors: [头里面, 里者]
    explanation: 里头 is a spoken 里面. The suffix follows the root, and 者 forms words for people.
