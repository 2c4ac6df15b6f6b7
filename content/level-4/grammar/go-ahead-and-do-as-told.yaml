pattern: 你 + X + 你的吧；让 / 叫你 + X + 你就 + X
title: Carry on, and do as you are told
unit: chores-and-repairs
syllabusRows: [46, 47]
words: [让, 叫]
explanation: 你忙你的吧 tells someone to carry on with what they are doing and pay no attention to others; any short verb can replace 忙. 让你 or 叫你 with a repeated verb tells someone to do as told without arguing. The first is usually friendly, while the second is impatient.
examples:
  - zh: 你看你的电视吧，我来洗碗。
    en: You go on watching TV. I'll do the dishes.
  - zh: 让你休息你就休息，别再打扫了。
    en: When I tell you to rest, rest. Stop cleaning.
mistake:
  wrong: 你吃你吧，不用等我。
  right: 你吃你的吧，不用等我。
  note: The second 你 needs 的.
practice:
  - text: 你忙____吧，我自己坐一会儿。
    translation: You get on with your work. I'll just sit for a while.
    answer: 你的
    distractors: [你, 的你]
    explanation: The pattern is 你, a verb, then 你的.
  - text: 叫你去你____去，别问那么多。
    translation: If you're told to go, go. Don't ask so many questions.
    answer: 就
    distractors: [才, 再]
    explanation: 就 links the order to the action. 才 and 再 would delay it.
