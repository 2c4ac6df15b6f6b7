pattern: 往往 / 偶尔 / 老 / 重新 / 再次 + verb
title: How often, and once more
unit: whys-and-what-ifs
syllabusRows: [9]
words: [重新, 往往, 偶尔, 再次, 老]
explanation: 偶尔 means "occasionally", and the spoken 老 means "all the time", usually as a complaint. 往往 says what tends to happen under certain conditions, so it cannot express a wish or a plan as 常常 can. 再次 is a formal "once again", while 重新 means starting over from the beginning.
examples:
  - zh: 他周末往往在家休息，偶尔出去看电影。
    en: He tends to stay home on weekends and occasionally goes to a movie.
  - zh: 这个字你怎么老写错？重新写一遍吧。
    en: Why do you keep getting this character wrong? Write it over again.
mistake:
  wrong: 欢迎你以后往往来玩。
  right: 欢迎你以后常常来玩。
  note: 往往 describes an observed pattern, so an invitation needs 常常.
practice:
  - text: 电脑出问题了，请____打开一次。
    translation: The computer has a problem. Please turn it on again.
    answer: 重新
    distractors: [往往, 老]
    explanation: 重新 starts an action over. 往往 and 老 describe habits, not one action.
  - text: 我很少喝酒，只是____喝一点儿。
    translation: I rarely drink. I just have a little now and then.
    answer: 偶尔
    distractors: [往往, 老]
    explanation: 偶尔 agrees with 很少. 往往 and 老 would mean that it happens often.
