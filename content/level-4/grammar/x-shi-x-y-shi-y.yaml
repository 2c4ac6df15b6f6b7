pattern: X 是 X，Y 是 Y
title: Keeping two things apart
unit: family-ties
syllabusRows: [42]
words: [是]
explanation: Repeat each of two words around 是 to insist that they are separate and should not be confused. The words are usually a natural pair, such as 你 and 我 or 过去 and 现在. A comment on why the difference matters often follows.
examples:
  - zh: 哥哥是哥哥，我是我，别总是拿我们比。
    en: My brother is my brother and I am me. Stop comparing us.
  - zh: 工作是工作，生活是生活，应该分开。
    en: Work is work and life is life. They should be kept apart.
mistake:
  wrong: 过去是现在，现在是过去，情况不一样了。
  right: 过去是过去，现在是现在，情况不一样了。
  note: Each half repeats its own word.
practice:
  - text: 他是他，你是____，你们的情况不一样。
    translation: He is he and you are you. Your situations are different.
    answer: 你
    distractors: [他, 我]
    explanation: The second half repeats its own subject, 你.
  - text: 说是说，做____做，这是两件不同的事。
    translation: Saying is one thing and doing is another.
    answer: 是
    distractors: [和, 在]
    explanation: Both halves use 是 between the repeated words.
