pattern: subject + 还 / 再 + verb
title: "\"As well\" and \"again\": 还 and 再"
unit: at-work
syllabusRows: [18, 19, 61]
words: [还, 再]
explanation: "还 adds one more thing about the same subject: \"and also\". It often begins the second of two clauses. 再 says that an action will be done again, or that there will be more of it, so it is not used for a repeat that has already happened. Both come after the subject and before the verb."
examples:
  - zh: 她会说汉语，还会写汉字。
    en: She can speak Chinese, and she can write characters as well.
  - zh: 他不在，请你下午再来。
    en: He isn't in. Please come again this afternoon.
mistake:
  wrong: 请你明天来再。
  right: 请你明天再来。
  note: Unlike "again", 再 goes before the verb.
practice:
  - text: 我昨天买了电脑，____买了手机。
    translation: Yesterday I bought a computer, and a phone as well.
    answer: 还{hái}
    distractors: [和, 很]
    explanation: 还 adds a second action. 和 cannot join clauses.
  - text: 这个包子真好吃，我想____吃一个。
    translation: This steamed bun is delicious. I'd like another.
    answer: 再
    distractors: [在, 很]
    explanation: 再 means doing more of something. 在 sounds the same but marks an action in progress.
