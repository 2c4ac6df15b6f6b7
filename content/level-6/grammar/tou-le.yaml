pattern: adjective / verb + 透了
title: 'Thoroughly: 透了'
unit: science-and-the-stars
syllabusRows: [40]
words: [透]
explanation: 透了 after an adjective or a verb of feeling means "utterly", mostly for unpleasant things such as 糟, 烦 and 恨. It attaches directly, without 得{de} or 很. With words like 湿 and 熟, it keeps its literal sense of "all the way through".
examples:
  - zh: 实验又失败了，我的心情糟透了。
    en: The experiment failed again, and I feel utterly miserable.
  - zh: 他恨透了这种不诚实的行为。
    en: He thoroughly hates this kind of dishonest behavior.
mistake:
  wrong: 今天的天气糟糕得透了。
  right: 今天的天气糟糕透了。
  note: 透了 attaches directly, without 得{de}.
practice:
  - text: 没带伞，我的衣服都湿____了。
    translation: I had no umbrella, and my clothes are soaked through.
    answer: 透
    distractors: [到, 通]
    explanation: 湿透了 is "wet through". 到 is for reaching a point and 通 for clearing a passage.
  - text: 这件事真是____。
    translation: This is a real nuisance.
    answer: 麻烦透了
    distractors: [很麻烦透了, 透麻烦了]
    explanation: 透了 follows the adjective, which takes no 很.
