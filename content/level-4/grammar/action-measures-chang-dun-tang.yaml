pattern: verb + number + 场 / 顿 / 趟
title: Counting actions with 场, 顿 and 趟
unit: game-day
syllabusRows: [5]
words: [场, 顿, 趟]
explanation: These words count actions more exactly than 次. 趟 counts trips there and back, 顿 counts meals and scoldings, and 场 counts events that last a while, such as a game, an illness or a good cry. They follow the verb and its 了.
examples:
  - zh: 上个月我去了两趟上海。
    en: I made two trips to Shanghai last month.
  - zh: 我们踢了一场足球，然后好好|吃了一顿。
    en: We played a game of soccer and then had a good meal.
mistake:
  wrong: 我要一趟去银行。
  right: 我要去一趟银行。
  note: The count follows the verb.
practice:
  - text: 他又迟到了，被经理批评了一____。
    translation: He was late again and got a scolding from the manager.
    answer: 顿
    distractors: [趟, 台]
    explanation: 顿 counts scoldings. 趟 counts trips and 台 counts machines.
  - text: 家里没有盐了，我去一____超市。
    translation: We're out of salt. I'll make a trip to the supermarket.
    answer: 趟
    distractors: [顿, 场]
    explanation: A trip there and back is 一趟. 顿 is for meals and 场 for events.
