pattern: A + 有 / 没有 + B（+ 这么 / 那么）+ adjective
title: Measuring up with 有 and 没有
unit: special-days
syllabusRows: [59, 63]
words: [有, 没（有）]
explanation: 有 can mean "to reach" an amount, as in 他有三十岁了. In a comparison, A 有 B says that A reaches the level of B, mostly in questions. The negative, with 没有, is the usual way to say "not as… as". 这么 or 那么 may go before the adjective.
examples:
  - zh: 这条鱼有一个孩子那么长{cháng}。
    en: This fish is as long as a child.
  - zh: 今年没有去年那么冷。
    en: This year isn't as cold as last year.
  - zh: 我们认识有十年了。
    en: We have known each other for a good ten years.
mistake:
  wrong: 我没有他很高。
  right: 我没有他那么高。
  note: Use 那么 or nothing before the adjective, never 很.
practice:
  - text: 弟弟____哥哥那么高。
    translation: The younger brother isn't as tall as the older one.
    answer: 没有
    distractors: [不有, 不很]
    explanation: "\"Not as… as\" uses 没有."
  - text: 你儿子已经____你这么高了！
    translation: Your son is already as tall as you!
    answer: 有
    distractors: [在, 从]
    explanation: 有 says that he has reached your height.
