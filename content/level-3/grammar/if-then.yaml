pattern: 如果……（的话），就……
title: "\"If\" with 如果 and 的话"
unit: making-a-date
syllabusRows: [30, 31, 89, 90]
words: [如果, 的话]
explanation: 如果 opens a condition, and 的话 closes one; use either or both. The condition comes first. The result usually has 就, which goes after its subject and before the verb.
examples:
  - zh: 如果你周末有时间，我们就见个面。
    en: If you are free this weekend, let's meet.
  - zh: 后天不行的话，就下个星期吧。
    en: If the day after tomorrow won't work, then next week.
mistake:
  wrong: 如果下雨，就我们不去了。
  right: 如果下雨，我们就不去了。
  note: 就 follows the subject.
practice:
  - text: ____你迟到了，我们就不等你了。
    translation: If you are late, we won't wait for you.
    answer: 如果
    distractors: [虽然, 不但]
    explanation: 如果 introduces the condition for the 就 clause.
  - text: 你想去____，就给我打电话。
    translation: If you want to go, give me a call.
    answer: 的话
    distractors: [如果, 什么的]
    explanation: 的话 goes at the end of the condition.
