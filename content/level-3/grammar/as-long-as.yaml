pattern: 只要 + condition，就 + result
title: "\"As long as\" with 只要……就……"
unit: exam-week
syllabusRows: [30, 92]
words: [只要, 就]
explanation: 只要 names a condition that is enough to bring the result, though there may be other ways. The result takes 就, after its subject. Compare 只有……才……, where nothing else will do.
examples:
  - zh: 只要你努力，就一定能考好。
    en: As long as you work hard, you are sure to do well.
  - zh: 只要看看笔记，这个题就不难。
    en: This question isn't hard as long as you look over your notes.
mistake:
  wrong: 只要你努力，就你能考好。
  right: 只要你努力，你就能考好。
  note: 就 follows the subject of the result.
practice:
  - text: 只要明白了方法，这些题____很容易。
    translation: As long as you understand the method, these questions are easy.
    answer: 就
    distractors: [才, 再]
    explanation: 只要 pairs with 就.
  - text: ____有时间，她就去图书馆复习。
    translation: Whenever she has time, she goes to the library to review.
    answer: 只要
    distractors: [只有, 只能]
    explanation: The result has 就, so the condition takes 只要.
