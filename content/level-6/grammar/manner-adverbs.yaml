pattern: 不禁 / 赶忙 / 特地 / 特意 / 偷偷 + verb
title: How and why it was done
unit: catch-the-thief
syllabusRows: [10]
words: [不禁, 赶忙, 特地, 特意, 偷偷]
explanation: 不禁 marks a reaction that you cannot help, such as laughing or sighing. 特地 and 特意 both mean going out of your way for a purpose, without the blame of 故意. 偷偷 means "secretly". 赶忙 reports a hurried response and is not used in commands.
examples:
  - zh: 看到有人偷偷进了院子，她赶忙报了警。
    en: Seeing someone sneak into the yard, she hurried to call the police.
  - zh: 警察特地把钱包送到家里，老人不禁流下了眼泪。
    en: The police made a special trip to bring the wallet home, and the old man couldn't hold back his tears.
mistake:
  wrong: 谢谢你故意来看我。
  right: 谢谢你特意来看我。
  note: A kind, deliberate effort is 特意. 故意 implies a bad intention.
practice:
  - text: 这是我____为{wèi}你的生日做的蛋糕。
    translation: This is a cake that I made specially for your birthday.
    answer: 特地
    distractors: [不禁, 不时]
    explanation: 特地 shows a special effort. 不禁 is involuntary and 不时 means "every so often".
  - text: 听到这个笑话，大家____笑了起来。
    translation: On hearing the joke, everyone couldn't help laughing.
    answer: 不禁
    distractors: [不必, 不许]
    explanation: 不禁 marks an involuntary reaction. 不必 is "need not" and 不许 is "may not".
