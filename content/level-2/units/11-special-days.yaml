title: Special days
emblem: 乐
words:
  - hanzi: 生日
    pinyin: shēngrì
    pos: [noun]
    glosses: [birthday]
    examples:
      - zh: 你的生日是几月几号？
        en: When is your birthday?
  - hanzi: 快乐
    pinyin: kuàilè
    pos: [adjective]
    glosses: [happy, joyful]
    examples:
      - zh: 妈妈，生日快乐！
        en: Happy birthday, Mom!
  - hanzi: 送
    pinyin: sòng
    pos: [verb]
    glosses: [to give (as a gift), to see off, to deliver, to send]
    examples:
      - zh: 这块手表是妻子送我的。
        en: This watch was a gift from my wife.
  - hanzi: 花
    sense: 2
    pinyin: huā
    pos: [noun, adjective]
    glosses: [flower]
    examples:
      - zh: 他给女朋友买了很多花{2}。
        en: He bought lots of flowers for his girlfriend.
  - hanzi: 过年
    pinyin: guònián
    pos: [verb]
    glosses: [to celebrate Chinese New Year]
    examples:
      - zh: 你今年回家过年吗？
        en: Are you going home for New Year this year?
  - hanzi: 一起
    pinyin: yìqǐ
    pos: [adverb]
    glosses: [together]
    examples:
      - zh: 中午我们一起吃面条儿吧。
        en: Let's have noodles together at noon.
  - hanzi: 跟
    pinyin: gēn
    pos: [preposition, conjunction, noun, verb]
    glosses: [with, and, to follow, to (someone)]
    examples:
      - zh: 我想跟家人一起过{guò}生日。
        en: I want to spend my birthday with my family.
  - hanzi: 希望
    pinyin: xīwàng
    pos: [verb]
    glosses: [to hope, to wish, hope]
    examples:
      - zh: 希望你喜欢这本书。
        en: I hope you like this book.
  - hanzi: 告诉
    pinyin: gàosu
    pos: [verb]
    glosses: [to tell]
    examples:
      - zh: 别告诉她我们买了什么。
        en: Don't tell her what we bought.
  - hanzi: 笑
    pinyin: xiào
    pos: [verb]
    glosses: [to laugh, to smile]
    examples:
      - zh: 看见我们回来，奶奶笑了。
        en: Grandma smiled when she saw us come home.
  - hanzi: 地
    pinyin: de
    pos: [particle]
    glosses: [(particle linking a manner to a verb)]
    examples:
      - zh: 孩子们高兴地{de}跑了出去。
        en: The children ran out happily.
  - hanzi: 晴
    pinyin: qíng
    pos: [adjective]
    glosses: [sunny, clear]
    examples:
      - zh: 天晴了，我们出去玩吧。
        en: The sky has cleared. Let's go out and have fun.
  - hanzi: 阴
    pinyin: yīn
    pos: [adjective]
    glosses: [overcast, cloudy, gloomy]
    examples:
      - zh: 天阴了，可能要下雨。
        en: It has clouded over and might rain.
  - hanzi: 但
    pinyin: dàn
    pos: [conjunction, adverb]
    glosses: [but, yet]
    examples:
      - zh: 今天很冷，但大家都玩得{de}很高兴。
        en: It was cold today, but everyone had a great time.
  - hanzi: 鸟
    pinyin: niǎo
    pos: [noun]
    glosses: [bird]
    measureWord: 只
    examples:
      - zh: 你听，外面有鸟在叫。
        en: Listen, a bird is singing outside.
