pattern: 先……，再 / 然后……
title: "\"First… then…\""
unit: keeping-house
syllabusRows: [18, 30, 82]
words: [先, 然后, 再]
explanation: 先 marks the first step, and 再 or 然后 the next. 先 and 再 are adverbs and follow the subject, while 然后 opens its clause and can go before one. You can combine them as 然后再. For steps that are already over, use 然后.
examples:
  - zh: 我先扫地{dì}，再洗衣服。
    en: I'll sweep the floor first and then do the laundry.
  - zh: 你先洗澡，然后我们一起吃饭。
    en: Take a shower first, and then we'll eat together.
mistake:
  wrong: 我洗手先，再我吃饭。
  right: 我先洗手，再吃饭。
  note: 先 and 再 each go right before a verb.
practice:
  - text: 我们____打扫房间，然后去买菜。
    translation: We'll clean the room first and then buy groceries.
    answer: 先
    distractors: [前, 越]
    explanation: 先 marks the first step.
  - text: 你先关灯，____我们就出发。
    translation: Turn off the light first, and then we'll set off.
    answer: 然后
    distractors: [再, 又]
    explanation: Only 然后 can go before the subject 我们.
