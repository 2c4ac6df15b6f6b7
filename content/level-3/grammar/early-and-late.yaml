pattern: time / amount + 就 / 才 + verb
title: "Sooner or later than expected: 就 and 才"
unit: making-a-date
syllabusRows: [18, 22]
words: [才, 就]
explanation: After a time or amount, 就 says that something was early, quick or easy, and usually ends with 了. 才 says that it was late, slow or hard, and takes no final 了. Before an amount, 才 means "only", and before a verb it can mean "only just". In 才不……呢, it adds a firm denial.
examples:
  - zh: 我七点就到了，他八点才来。
    en: I was there as early as seven, but he didn't come until eight.
  - zh: 现在才六点，你怎么就要走？
    en: It's only six. Why are you leaving already?
  - zh: 那么远，我才不去呢！
    en: That far? I'm certainly not going!
mistake:
  wrong: 他很晚才来了。
  right: 他很晚才来。
  note: 才 for lateness takes no final 了.
practice:
  - text: 你怎么现在____来？电影都快结束了。
    translation: Why are you only here now? The movie is almost over.
    answer: 才
    distractors: [越, 更]
    explanation: 才 says that it is later than expected.
  - text: 她家很近，五分钟____到了。
    translation: She lives close by and got there in just five minutes.
    answer: 就
    distractors: [再, 越]
    explanation: 就 with 了 shows that it was quick.
