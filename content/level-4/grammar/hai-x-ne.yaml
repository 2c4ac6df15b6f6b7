pattern: 还 + X + 呢
title: 'Some friend you are: 还……呢'
unit: love-and-friendship
syllabusRows: [45]
words: [还]
explanation: Put a title or description between 还 and 呢 to say that someone or something does not live up to it. The other clause gives the evidence, often with 连 or 都. The tone is teasing or scornful, so keep it for people you know well.
examples:
  - zh: 还好朋友呢，连我的生日都不记得！
    en: Some best friend you are. You don't even remember my birthday!
  - zh: 还大学生呢，这个字都不认识。
    en: Call yourself a college student? You don't even know this character.
mistake:
  wrong: 还老师吗，这么简单的题都不会！
  right: 还老师呢，这么简单的题都不会！
  note: The scornful frame ends with 呢, not 吗.
practice:
  - text: ____北京人呢，连长城都没去过{guo}！
    translation: Some Beijinger, never even been to the Great Wall!
    answer: 还{hái}
    distractors: [再, 又]
    explanation: 还 with 呢 questions the title. 再 and 又 mark repetition.
  - text: 还哥哥____，一点儿也不照顾妹妹！
    translation: Some big brother, not looking after your sister at all!
    answer: 呢
    distractors: [吗, 了]
    explanation: The frame closes with 呢.
