pattern: 即使 / 就是……，也……
title: 'Even if: 即使 and 就是'
unit: science-and-gadgets
syllabusRows: [89, 90]
words: [即使, 就是]
explanation: 即使 imagines an extreme situation and says that the result would not change. 就是 does the same in speech. The second clause needs 也 after its subject and does not take 但是.
examples:
  - zh: 即使不上网，这本词典也能用。
    en: This dictionary works even if you are offline.
  - zh: 就是你送给我，我也不|要。
    en: I wouldn't want it even if you gave it to me.
mistake:
  wrong: 即使很贵，但是我要买。
  right: 即使很贵，我也要买。
  note: 即使 pairs with 也, not 但是.
practice:
  - text: 即使失败了，我们____不后悔。
    translation: Even if we fail, we won't regret it.
    answer: 也
    distractors: [才, 就]
    explanation: 即使 pairs with 也, not 才 or 就.
  - text: ____一晚上不睡，我也要把电脑修好。
    translation: I'll fix this computer even if it takes all night.
    answer: 就是
    distractors: [总是, 还是]
    explanation: 就是 with 也 means "even if". 总是 and 还是 do not introduce a supposition.
