pattern: 没 + A + 没 + B
title: 'Without this or that: 没 A 没 B'
unit: the-whole-family
syllabusRows: [23]
words: []
explanation: 'With two similar words, this frame stresses that something is wholly missing: 没完没了 is "endless". With opposites, it says that a proper distinction is ignored: 没大没小 is "disrespectful to elders" and 没日没夜 is "day and night". These are set phrases, and most express disapproval.'
examples:
  - zh: 跟爷爷说话不能没大没小的。
    en: You mustn't be cheeky when you talk to Grandpa.
  - zh: 为了这个家，父亲没日没夜地{de}工作。
    en: Father works day and night for this family.
mistake:
  wrong: 他说起话来不完不了。
  right: 他说起话来没完没了{liǎo}。
  note: The set phrase uses 没 in both halves.
practice:
  - text: 这雨下得{de}没完____了{liǎo}。
    translation: This rain just goes on and on.
    answer: 没
    distractors: [不, 无]
    explanation: 'The frame repeats 没: 没完没了.'
  - text: 怎么能这样跟奶奶说话？真是没大没____！
    translation: How can you talk to Grandma like that? Such disrespect!
    answer: 小
    distractors: [少, 多]
    explanation: The set phrase pairs 大 with its opposite, 小.
