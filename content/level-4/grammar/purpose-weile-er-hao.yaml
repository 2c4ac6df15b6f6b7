pattern: 为了 + goal + 而 + verb；action，好 + goal
title: Purpose with 为了……而 and 好
unit: chasing-a-dream
syllabusRows: [39, 88]
words: [为了, 而, 好]
explanation: In writing, 为了 states a goal and 而 links it to the action taken, with the subject before 为了. In speech you can give the action first and then add the goal with 好, "so that". 好 follows the subject of the second clause and goes before its verb.
examples:
  - zh: 她为了自己的理想而努力学习。
    en: She studies hard for the sake of her dream.
  - zh: 你留个电话吧，我好联系你。
    en: Leave your number so that I can reach you.
mistake:
  wrong: 你早点儿来，好我们一起准备。
  right: 你早点儿来，我们好一起准备。
  note: 好 follows the subject of the purpose clause.
practice:
  - text: 不要为了工作____影响健康。
    translation: Don't harm your health for the sake of work.
    answer: 而
    distractors: [和, 与]
    explanation: 而 links the goal to the verb. 和 and 与 join nouns.
  - text: 今天早点儿睡，明天____早点儿出发。
    translation: Go to bed early tonight so that we can set off early tomorrow.
    answer: 好
    distractors: [很, 太]
    explanation: 好 introduces the purpose. 很 and 太 cannot modify an action.
