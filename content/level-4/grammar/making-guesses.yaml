pattern: 也许 / 恐怕 / 说不定 + clause
title: Guessing with 也许, 恐怕 and 说不定
unit: whys-and-what-ifs
syllabusRows: [12, 30]
words: [也许, 恐怕]
explanation: 也许 is a neutral "perhaps", and 说不定 is a spoken "who knows, maybe". 恐怕 guesses at something unwelcome or softens a refusal, like "I'm afraid". All three can stand before or after the subject, and none can follow 很 or 不.
examples:
  - zh: 路上堵车，我恐怕要迟到了。
    en: Traffic is bad. I'm afraid I'm going to be late.
  - zh: 再找找吧，说不定钥匙就在包里。
    en: Look again. Maybe the key is right there in your bag.
mistake:
  wrong: 我很恐怕狗。
  right: 我很害怕狗。
  note: 恐怕 introduces a guess. To fear something is 害怕 or 怕.
practice:
  - text: 天这么黑，____要下雨了，带上伞吧。
    translation: It is so dark that I'm afraid it will rain. Take an umbrella.
    answer: 恐怕
    distractors: [害怕, 难道]
    explanation: 恐怕 introduces an unwelcome guess. 害怕 is the feeling of fear, and 难道 makes a question.
  - text: 你去问问他，____他知道。
    translation: Go and ask him. Maybe he knows.
    answer: 说不定
    distractors: [来不及, 有的是]
    explanation: 说不定 introduces a possibility. 来不及 is about time and 有的是 about quantity.
