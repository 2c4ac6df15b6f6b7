pattern: A + 比 + B + verb + 得 + adjective
title: Comparing how people do things
unit: sports-and-hobbies
syllabusRows: [64]
words: [比, 得]
explanation: To compare actions, combine 比 with a verb and 得. The 比 phrase can go before the verb or after 得, with the same meaning. Either way, the adjective comes last and takes no 很.
examples:
  - zh: 他比我跑得{de}快。
    en: He runs faster than I do.
  - zh: 姐姐画得{de}比我好。
    en: My sister draws better than I do.
mistake:
  wrong: 他跑得快比我。
  right: 他跑得{de}比我快。
  note: The 比 phrase must come before the adjective.
practice:
  - text: 妹妹游得{de}____。
    translation: My sister swims more slowly than I do.
    answer: 比我慢
    distractors: [慢比我, 比我很慢]
    explanation: 比我 comes before the plain adjective.
  - text: 大卫比我踢____好。
    translation: David plays soccer better than I do.
    answer: 得{de}
    distractors: ["地{de}", 在]
    explanation: 得 links the verb to the adjective.
