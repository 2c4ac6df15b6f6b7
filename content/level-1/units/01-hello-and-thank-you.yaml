title: Hello and thank you
emblem: 好
words:
  - hanzi: 你好
    pinyin: nǐ hǎo
    pos: [phrase]
    glosses: [hello, hi]
    examples:
      - zh: 你好，我叫李明。
        en: Hello, my name is Li Ming.
  - hanzi: 谢谢
    pinyin: xièxie
    pos: [verb]
    glosses: [thank you, to thank]
    examples:
      - zh: 谢谢你的茶！
        en: Thank you for the tea!
  - hanzi: 不客气
    pinyin: bú kèqi
    pos: [phrase]
    glosses: [you're welcome, don't mention it]
    examples:
      - zh: 不客气，明天见！
        en: You're welcome. See you tomorrow!
  - hanzi: 再见
    pinyin: zàijiàn
    pos: [verb]
    glosses: [goodbye, bye, see you]
    examples:
      - zh: 老师，再见！
        en: Goodbye, teacher!
  - hanzi: 我
    pinyin: wǒ
    pos: [pronoun]
    glosses: [I, me]
    examples:
      - zh: 我是大卫。
        en: I am David.
  - hanzi: 你
    pinyin: nǐ
    pos: [pronoun]
    glosses: [you]
    examples:
      - zh: 你是安娜吗？
        en: Are you Anna?
  - hanzi: 好
    pinyin: hǎo
    pos: [adjective, adverb, verb]
    glosses: [good, well, OK, (marks completion after a verb), easy to, quite, so that]
    examples:
      - zh: 我很好，谢谢。
        en: I'm fine, thanks.
  - hanzi: 是
    pinyin: shì
    pos: [verb]
    glosses: [to be, yes]
    examples:
      - zh: 她是我的老师。
        en: She is my teacher.
  - hanzi: 吗
    pinyin: ma
    pos: [particle]
    glosses: [(yes-no question particle)]
    examples:
      - zh: 你是学生吗？
        en: Are you a student?
  - hanzi: 叫
    pinyin: jiào
    pos: [verb, preposition]
    glosses: [to be called, to call, to cry out, to tell someone to, to order (food or a taxi), by (spoken passive)]
    examples:
      - zh: 我叫王芳，你呢？
        en: My name is Wang Fang. What's yours?
  - hanzi: 什么
    pinyin: shénme
    pos: [pronoun]
    glosses: [what, anything]
    examples:
      - zh: 你想喝什么？
        en: What would you like to drink?
  - hanzi: 名字
    pinyin: míngzi
    pos: [noun]
    glosses: [name]
    measureWord: 个
    examples:
      - zh: 你叫什么名字？
        en: What is your name?
  - hanzi: 很
    pinyin: hěn
    pos: [adverb]
    glosses: [very, quite]
    examples:
      - zh: 我今天很高兴。
        en: I'm very happy today.
  - hanzi: 高兴
    pinyin: gāoxìng
    pos: [adjective]
    glosses: [glad, happy, pleased]
    examples:
      - zh: 很高兴认识你！
        en: Nice to meet you!
  - hanzi: 认识
    pinyin: rènshi
    pos: [verb]
    glosses: [to know (a person), to get to know, to recognize]
    examples:
      - zh: 你认识李明吗？
        en: Do you know Li Ming?
  - hanzi: 也
    pinyin: yě
    pos: [adverb]
    glosses: [also, too, either, even]
    examples:
      - zh: 我也是学生。
        en: I'm a student too.
  - hanzi: 呢
    pinyin: ne
    pos: [particle]
    glosses: [(particle for "what about...?"), (ongoing action particle), (adds emphasis to a statement)]
    examples:
      - zh: 我很好，你呢？
        en: I'm fine. And you?
  - hanzi: 您
    pinyin: nín
    pos: [pronoun]
    glosses: [you (polite)]
    examples:
      - zh: 老师，您好！
        en: Hello, teacher!
  - hanzi: 对不起
    pinyin: duìbuqǐ
    pos: [verb]
    glosses: [sorry, excuse me]
    examples:
      - zh: 对不起，我来晚了。
        en: Sorry I'm late.
  - hanzi: 没关系
    pinyin: méi guānxi
    pos: [phrase]
    glosses: [it doesn't matter, that's all right, never mind, no problem]
    examples:
      - zh: 没关系，你明天再来吧。
        en: That's all right. Come back tomorrow.
