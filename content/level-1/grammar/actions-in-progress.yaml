pattern: （正）在 + verb（+ 呢）
title: Actions in progress
unit: at-work
syllabusRows: [17, 64, 65, 66]
words: [在, 正在, 呢]
explanation: Put 在 or 正在 before a verb to show that the action is going on; 正在 stresses "right at this moment". In speech you can add 呢 at the end, or use 呢 alone. For the negative, say 没 or 没在. An action in progress takes no 了 after the verb.
examples:
  - zh: 她正在打电话。
    en: She is on the phone right now.
  - zh: 你在做什么呢？
    en: What are you doing?
  - zh: 我吃饭呢。
    en: I'm eating.
mistake:
  wrong: 他正在看了电视。
  right: 他正在看电视。
  note: 正在 marks an unfinished action, so it cannot go with 了 after the verb.
practice:
  - text: 不要说话，妹妹____睡觉呢。
    translation: Don't talk. My sister is sleeping.
    answer: 正在
    distractors: [再, 有]
    explanation: 正在 and 呢 together mark an action in progress.
  - text: 爸爸现在很忙，他在工作____。
    translation: Dad is busy now. He is working.
    answer: 呢
    distractors: [很, 个]
    explanation: 呢 closes a statement about what is going on.
