pattern: 假如 / 万一……，（就）……
title: Supposing and just in case
unit: making-a-plan
syllabusRows: [19, 59, 60]
words: [假如, 万一]
explanation: 假如 is a more formal 如果 and suits imaginary situations. 万一 introduces something unlikely and usually unwelcome, followed by a precaution or by 怎么办. 万一 can also be a noun, as in 不怕一万，就怕万一.
examples:
  - zh: 假如我是你，就不会放弃这个机会。
    en: If I were you, I wouldn't pass up this chance.
  - zh: 多带点儿现金吧，万一手机没电了呢？
    en: Take some extra cash. What if your phone dies?
mistake:
  wrong: 万一你有空，欢迎常来玩。
  right: 假如你有空{kòng}，欢迎常来玩。
  note: 万一 is for unlikely risks, not for ordinary, welcome conditions.
practice:
  - text: 带上伞吧，____下雨怎么办？
    translation: Take an umbrella. What if it rains?
    answer: 万一
    distractors: [哪怕, 既然]
    explanation: 万一 with 怎么办 raises a risk. 哪怕 needs 也, and 既然 needs a known fact.
  - text: ____时间能回到十年前，你想做什么？
    translation: If you could go back ten years, what would you do?
    answer: 假如
    distractors: [可见, 不然]
    explanation: 假如 opens an imaginary condition. 可见 concludes and 不然 means "otherwise".
