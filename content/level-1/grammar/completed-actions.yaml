pattern: verb + 了 + amount + object
title: Completed actions with 了
unit: school-days
syllabusRows: [25, 62]
words: [了]
explanation: "了 after a verb shows that the action is completed. The object usually has a number or other detail with it. This is not a past tense: habits and states in the past take no 了. For the negative, use 没 and drop 了."
examples:
  - zh: 我在书店买了三本书。
    en: I bought three books at the bookstore.
  - zh: 我们今天学了十个汉字。
    en: We learned ten characters today.
mistake:
  wrong: 我昨天没买了书。
  right: 我昨天没买书。
  note: 没 says that the action did not happen, so 了 must go.
practice:
  - text: 他早上吃____两个鸡蛋。
    translation: He ate two eggs this morning.
    answer: 了
    distractors: [吗, 呢]
    explanation: 了 follows the verb to mark it as completed.
  - text: 我昨天没____电视。
    translation: I didn't watch TV yesterday.
    answer: 看
    distractors: [看了, 了看]
    explanation: After 没, the verb takes no 了.
