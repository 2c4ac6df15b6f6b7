pattern: 较 / 相当 / 格外 / 极其 / 过于 + adjective
title: Fine shades of degree
unit: spot-the-difference
syllabusRows: [5]
words: [过于, 相当, 较, 可, 格外, 极其]
explanation: In rising strength, 较 is a written "fairly", 相当 is "quite" and 极其 is "extremely". 格外 means "more than usual", and 过于 criticizes an excess. In speech, 可 with a final 了 means "really". None of them combines with 很.
examples:
  - zh: 这两个方案相当接近，不过第二个过于复杂。
    en: The two plans are quite similar, but the second is overly complicated.
  - zh: 雨后的空气格外新鲜，出去走走可舒服了！
    en: The air is especially fresh after rain, and a walk feels really good!
mistake:
  wrong: 这个问题极其很重要。
  right: 这个问题极其重要。
  note: Use only one degree adverb.
practice:
  - text: 你不必____担心，问题不大。
    translation: You needn't worry too much. It's not a big problem.
    answer: 过于
    distractors: [较, 可]
    explanation: 过于 marks an excess to avoid. 较 and 可 cannot follow 不必.
  - text: 今天是中秋节，月亮显得____圆。
    translation: It's the Mid-Autumn Festival, and the moon looks especially round.
    answer: 格外
    distractors: [稍微, 至少]
    explanation: 格外 means "more than usual". 稍微 needs 一点儿, and 至少 needs an amount.
