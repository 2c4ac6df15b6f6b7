pattern: 竟然 / 正好 / 确实 / 只好 / 差点儿 + verb
title: Surprises, luck and near misses
unit: time-to-celebrate
syllabusRows: [13]
words: [竟然, 正好, 确实, 只好]
explanation: '竟然 marks a surprise, while 确实 confirms that something is indeed true. 正好 marks a lucky coincidence, and 只好 says that there is no other choice. 差点儿 or 差一点儿 means "almost": with an unwelcome event, both 差点儿迟到 and 差点儿没迟到 mean that it did not happen.'
examples:
  - zh: 我竟然忘了她的生日，只好第二天再送礼物。
    en: I actually forgot her birthday, so I had to give her the present the next day.
  - zh: 我差点儿迟到，还好门口正好有一辆出租车。
    en: I was almost late, but luckily there happened to be a taxi at the door.
mistake:
  wrong: 这件事太竟然了。
  right: 他竟然不知道这件事。
  note: 竟然 is an adverb and needs a verb after it. It cannot mean "surprising".
practice:
  - text: 电梯坏了，没办法，我们____走上去。
    translation: The elevator was broken, so we had no choice but to walk up.
    answer: 只好
    distractors: [千万, 难道]
    explanation: 没办法 calls for 只好. 千万 gives warnings and 难道 makes questions.
  - text: 真没想到，他____会说五种语言！
    translation: I had no idea that he could speak five languages!
    answer: 竟然
    distractors: [只好, 千万]
    explanation: 没想到 signals surprise, so use 竟然. 只好 is for forced choices and 千万 for warnings.
