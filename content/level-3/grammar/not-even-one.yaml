pattern: 一 + measure word + noun + 也 / 都 + 不 / 没 + verb
title: "\"Not a single one\""
unit: festivals-and-shows
syllabusRows: [47]
words: [也, 都]
explanation: To stress "none at all", move the object before the verb and give it the number 一. Then add 也 or 都 and the negative. Use 没 for what did not happen, and 不 for habits, wishes and states.
examples:
  - zh: 晚会上的人我一个也不认识。
    en: I don't know a single person at the party.
  - zh: 这个假期他一天都没休息。
    en: He didn't rest for a single day this vacation.
mistake:
  wrong: 我一个礼物没也收到。
  right: 我一个礼物也没收到。
  note: 也 comes before the negative.
practice:
  - text: 他今天一句话____没说。
    translation: He didn't say a single word today.
    answer: 也
    distractors: [很, 再]
    explanation: 也 goes between the 一 phrase and the negative.
  - text: 这些节目我一个都____看过{guo}。
    translation: I haven't seen a single one of these shows.
    answer: 没
    distractors: [不, 别]
    explanation: The pattern needs a negative, and 过 takes 没.
