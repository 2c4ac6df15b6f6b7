title: Learning a language
emblem: 词
words:
  - hanzi: 词汇
    pinyin: cíhuì
    pos: [noun]
    glosses: [vocabulary]
    examples:
      - zh: 多阅读能丰富你的词汇。
        en: Reading a lot enriches your vocabulary.
  - hanzi: 发音
    pinyin: fāyīn
    pos: [verb, noun]
    glosses: [pronunciation, to pronounce]
    examples:
      - zh: 你的汉语发音很标准。
        en: Your Chinese pronunciation is very accurate.
  - hanzi: 拼音
    pinyin: pīnyīn
    pos: [verb]
    glosses: [pinyin, to spell out sounds]
    examples:
      - zh: 这个字的拼音怎么写？
        en: How do you write the pinyin for this character?
  - hanzi: 读音
    pinyin: dúyīn
    pos: [noun]
    glosses: [pronunciation (of a character), reading]
    examples:
      - zh: 这个汉字有两个读音。
        en: This character has two readings.
  - hanzi: 字母
    pinyin: zìmǔ
    pos: [noun]
    glosses: [letter (of an alphabet)]
    measureWord: 个
    examples:
      - zh: 密码必须包含字母和数字。
        en: The password must contain letters and numbers.
  - hanzi: 用法
    pinyin: yòngfǎ
    pos: [noun]
    glosses: [usage]
    measureWord: 种
    examples:
      - zh: 这两{1}个词的用法有什么不同？
        en: How do these two words differ in usage?
  - hanzi: 表达
    pinyin: biǎodá
    pos: [verb]
    glosses: [to express, expression]
    examples:
      - zh: 我不知道该怎么表达我的感谢。
        en: I don't know how to express my gratitude.
  - hanzi: 重复
    pinyin: chóngfù
    pos: [verb]
    glosses: [to repeat]
    examples:
      - zh: 请把刚才的|话重复一遍。
        en: Please repeat what you just said.
  - hanzi: 反复
    pinyin: fǎnfù
    pos: [adverb, verb, noun]
    glosses: [repeatedly, to recur, relapse, again and again]
    examples:
      - zh: 这段录音我反复听了好几遍。
        en: I listened to this recording over and over.
  - hanzi: 念
    pinyin: niàn
    pos: [verb]
    glosses: [to read aloud, to study, to miss]
    examples:
      - zh: 请把这封信|念给我听。
        en: Please read this letter to me.
  - hanzi: 录音
    pinyin: lùyīn
    pos: [verb, noun]
    glosses: [audio recording, to record sound]
    measureWord: 段
    examples:
      - zh: 请听录音，然后回答问题。
        en: Listen to the recording, then answer the questions.
  - hanzi: 掌握
    pinyin: zhǎngwò
    pos: [verb]
    glosses: [to master, to have control of, to grasp]
    examples:
      - zh: 掌握一门外语需要|好几年。
        en: Mastering a foreign language takes years.
  - hanzi: 熟练
    pinyin: shúliàn
    pos: [adjective]
    glosses: [skilled, proficient, fluent]
    examples:
      - zh: 大卫用筷子已经很熟练了。
        en: David is already very skilled with chopsticks.
  - hanzi: 运用
    pinyin: yùnyòng
    pos: [verb]
    glosses: [to apply, to put to use, to use]
    examples:
      - zh: 学了新词，还要会灵活运用。
        en: After learning new words, you need to be able to use them flexibly.
  - hanzi: 初级
    pinyin: chūjí
    pos: [adjective]
    glosses: [elementary, beginner level]
    examples:
      - zh: 我刚学，先上初级班吧。
        en: I've just started, so I'll take the beginner class first.
  - hanzi: 中级
    pinyin: zhōngjí
    pos: [adjective]
    glosses: [intermediate]
    examples:
      - zh: 学完这本书，你就能上中级班了。
        en: Once you finish this book, you can join the intermediate class.
  - hanzi: 高级
    pinyin: gāojí
    pos: [adjective]
    glosses: [advanced, senior, high-grade]
    examples:
      - zh: 她是公司的高级工程师。
        en: She is a senior engineer at the company.
  - hanzi: 请教
    pinyin: qǐngjiào
    pos: [verb]
    glosses: [to ask for advice, to consult]
    examples:
      - zh: 我想向您请教一个问题。
        en: I'd like to ask your advice on something.
  - hanzi: 难度
    pinyin: nándù
    pos: [noun]
    glosses: [degree of difficulty, difficulty]
    examples:
      - zh: 今年考试的难度比去年大。
        en: This year's exam is harder than last year's.
  - hanzi: 记忆
    pinyin: jìyì
    pos: [verb, noun]
    glosses: [memory, to remember]
    measureWord: 段
    examples:
      - zh: 在我的记忆里，外婆总是笑着。
        en: In my memory, Grandma is always smiling.
  - hanzi: 如何
    pinyin: rúhé
    pos: [pronoun]
    glosses: [how (formal)]
    examples:
      - zh: 这本书教你如何管理时间。
        en: This book teaches you how to manage your time.
  - hanzi: 尽量
    pinyin: jǐnliàng
    pos: [adverb]
    glosses: [as far as possible]
    examples:
      - zh: 晚上尽量少喝咖啡。
        en: Drink as little coffee as you can in the evening.
  - hanzi: 行
    pinyin: háng
    pos: [noun, measure word]
    glosses: [line, row, trade]
    examples:
      - zh: 请读一下第三行{háng}。
        en: Please read the third line.
      - zh: 他干{gàn}这一|行{háng}已经十年了。
        en: He has been in this line of work for ten years.
  - hanzi: 记录
    pinyin: jìlù
    pos: [verb, noun]
    glosses: [to write down, record, notes, to take notes]
    examples:
      - zh: 她用日记|记录每天的生活。
        en: She records her daily life in a diary.
