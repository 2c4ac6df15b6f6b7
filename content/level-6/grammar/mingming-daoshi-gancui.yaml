pattern: 明明 / 倒是 / 干脆 + verb
title: Plainly, actually and simply
unit: chatting-with-friends
syllabusRows: [12]
words: [明明, 倒是, 干脆]
explanation: 明明 states an obvious fact that conflicts with what someone says or does. 倒是 marks something contrary to expectation, or grants a point before a "but"; in a command it shows impatience. 干脆 proposes a simple, decisive way out.
examples:
  - zh: 你明明知道，为什么不告诉我？
    en: You obviously knew, so why didn't you tell me?
  - zh: 这地方倒是不错，就是太远，干脆别去了。
    en: The place is actually nice, but it's too far. Let's just not go.
mistake:
  wrong: 他的错误很明明。
  right: 他的错误很明显。
  note: 明明 is only an adverb. The adjective "obvious" is 明显.
practice:
  - text: 钥匙____就放在这儿，怎么不见了？
    translation: The key was right here. How can it be gone?
    answer: 明明
    distractors: [干脆, 未必]
    explanation: 明明 sets an obvious fact against what happened. 干脆 proposes and 未必 doubts.
  - text: 这台电脑修也修不好，____买台新的吧。
    translation: This computer can't be fixed. Let's just buy a new one.
    answer: 干脆
    distractors: [明明, 总算]
    explanation: 干脆 introduces a decisive suggestion. 明明 and 总算 describe facts.
