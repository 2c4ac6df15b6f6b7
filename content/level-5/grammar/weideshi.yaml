pattern: action，为{wèi}的是 + purpose
title: 'The aim being: 为的是'
unit: landing-a-job
syllabusRows: [67]
words: []
explanation: 为的是 gives the purpose after the action, and stresses it. It opens the second clause and is followed by a verb phrase or a clause. To put the purpose first, use 为了.
examples:
  - zh: 他提前一小时出门，为{wèi}的是面试不迟到。
    en: He left an hour early so as not to be late for the interview.
  - zh: 我来这家公司实习，为{wèi}的是积累经验。
    en: I'm interning at this company in order to gain experience.
mistake:
  wrong: 为的是找工作，他来到了上海。
  right: 为了找工作，他来到了上海。
  note: A purpose that comes first takes 为了.
practice:
  - text: 她反复修改简历，____给公司留下好印象。
    translation: She revised her résumé again and again in order to make a good impression.
    answer: 为{wèi}的是
    distractors: [由于, 可见]
    explanation: 为的是 introduces a purpose. 由于 gives a cause and 可见 a conclusion.
  - text: 父母这么辛苦，为{wèi}的____让孩子生活得{de}更好。
    translation: Parents work this hard so that their children can live better.
    answer: 是
    distractors: [了, 着]
    explanation: The fixed phrase is 为的是.
