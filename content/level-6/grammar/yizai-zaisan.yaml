pattern: 一再 / 再三 + verb
title: Again and again
unit: putting-it-formally
syllabusRows: [9]
words: [一再, 再三]
explanation: Both words mean "repeatedly" and describe what has already happened. 再三 is for earnest, deliberate acts such as asking, thanking or considering, and can follow some verbs, as in 考虑再三. 一再 also covers unwelcome events that nobody intends, such as delays.
examples:
  - zh: 对方一再推迟签合同的时间。
    en: The other side has put off signing the contract again and again.
  - zh: 经过再三考虑，我们接受了这个条件。
    en: After much consideration, we accepted the condition.
mistake:
  wrong: 请你明天一再来。
  right: 请你明天再来。
  note: One future repetition is 再. 一再 means many times over.
practice:
  - text: 他考虑____，还是拒绝了。
    translation: After thinking it over and over, he still refused.
    answer: 再三
    distractors: [一再, 再次]
    explanation: Only 再三 can follow the verb.
  - text: 同样的错误____出现，客户很不满意。
    translation: The same mistake keeps occurring, and the client is unhappy.
    answer: 一再
    distractors: [一同, 一旦]
    explanation: 一再 marks repetition. 一同 means "together" and 一旦 means "once".
