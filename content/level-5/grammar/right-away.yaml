pattern: 立刻 / 连忙 / 急忙 / 尽快 / 即将 + verb
title: Right away and very soon
unit: at-the-office
syllabusRows: [6]
words: [立刻, 连忙, 急忙, 尽快, 即将]
explanation: 立刻 means "immediately" and works in both stories and commands. 连忙, a prompt reaction, and 急忙, an anxious rush, only describe what someone did. 尽快 asks for or promises something as soon as possible. 即将 announces that an event is about to happen.
examples:
  - zh: 会议即将开始，请大家尽快回到座位上。
    en: The meeting is about to begin. Please return to your seats as soon as possible.
  - zh: 看到客户进来，她连忙站了起来。
    en: Seeing the client come in, she promptly stood up.
mistake:
  wrong: 请你连忙给我回电话。
  right: 请你立刻给我回电话。
  note: 连忙 narrates and cannot be used in a request.
practice:
  - text: 这件事很急，请你____处理。
    translation: This is urgent. Please deal with it as soon as possible.
    answer: 尽快
    distractors: [连忙, 即将]
    explanation: 尽快 suits a request. 连忙 narrates and 即将 announces.
  - text: 新的一年____到来。
    translation: The new year is about to arrive.
    answer: 即将
    distractors: [急忙, 连忙]
    explanation: 即将 marks the near future. 急忙 and 连忙 need a person who hurries.
