title: Mastering Chinese
emblem: 词
words:
  - hanzi: 普通话
    pinyin: pǔtōnghuà
    pos: [noun]
    glosses: [Mandarin, standard Chinese]
    examples:
      - zh: 你的普通话说得{de}真好。
        en: You speak Mandarin really well.
  - hanzi: 流利
    pinyin: liúlì
    pos: [adjective]
    glosses: [fluent]
    examples:
      - zh: 安娜能说一口流利的汉语。
        en: Anna speaks fluent Chinese.
  - hanzi: 口语
    pinyin: kǒuyǔ
    pos: [noun]
    glosses: [spoken language, speaking]
    examples:
      - zh: 多跟中国人聊天儿能提高口语。
        en: Chatting more with Chinese people can improve your speaking.
  - hanzi: 听力
    pinyin: tīnglì
    pos: [noun]
    glosses: [listening comprehension, hearing]
    examples:
      - zh: 我的阅读还可以，听力比较差。
        en: My reading is all right, but my listening is rather weak.
  - hanzi: 语法
    pinyin: yǔfǎ
    pos: [noun]
    glosses: [grammar]
    examples:
      - zh: 汉语的语法其实不太难。
        en: Chinese grammar actually isn't very hard.
  - hanzi: 词语
    pinyin: cíyǔ
    pos: [noun]
    glosses: [words and expressions, vocabulary]
    measureWord: 个
    examples:
      - zh: 请用下面的词语写一段话。
        en: Please write a paragraph using the words below.
  - hanzi: 翻译
    pinyin: fānyì
    pos: [verb, noun]
    glosses: [to translate, translator, to interpret, interpreter, translation]
    examples:
      - zh: 请帮我翻译一下这个句子。
        en: Please translate this sentence for me.
      - zh: 她在一家公司当翻译。
        en: She works as a translator at a company.
  - hanzi: 交流
    pinyin: jiāoliú
    pos: [verb]
    glosses: [to communicate, to exchange, communication]
    examples:
      - zh: 我现在能用汉语跟同事交流了。
        en: I can communicate with my coworkers in Chinese now.
  - hanzi: 标准
    pinyin: biāozhǔn
    pos: [noun, adjective]
    glosses: [standard, up to standard]
    examples:
      - zh: 他的普通话非常标准。
        en: He speaks flawless standard Mandarin.
      - zh: 每个人对“好”的标准都不一样。
        en: Everyone has a different standard for "good."
  - hanzi: 准确
    pinyin: zhǔnquè
    pos: [adjective]
    glosses: [accurate, precise]
    examples:
      - zh: 这个词用得{de}不太准确。
        en: This word isn't used quite accurately.
  - hanzi: 准
    pinyin: zhǔn
    pos: [adjective, adverb]
    glosses: [accurate, on target, surely, to allow, standard]
    examples:
      - zh: 这个字你读得{de}很准。
        en: You pronounced this character just right.
  - hanzi: 区别
    pinyin: qūbié
    pos: [verb, noun]
    glosses: [difference, to distinguish]
    examples:
      - zh: 这两{1}个词有什么区别？
        en: What's the difference between these two words?
  - hanzi: 表示
    pinyin: biǎoshì
    pos: [verb]
    glosses: [to express, to indicate]
    examples:
      - zh: 在中国，点头表示同意。
        en: In China, nodding indicates agreement.
  - hanzi: 说法
    pinyin: shuōfǎ
    pos: [noun]
    glosses: [way of saying, wording, claim]
    measureWord: 种
    examples:
      - zh: 这个意思还有别的说法吗？
        en: Is there another way of saying this?
  - hanzi: 例子
    pinyin: lìzi
    pos: [noun]
    glosses: [example]
    measureWord: 个
    examples:
      - zh: 老师，您能再举一个例子吗？
        en: Could you give another example, teacher?
  - hanzi: 举例
    pinyin: jǔlì
    pos: [verb]
    glosses: [to give an example]
    examples:
      - zh: 这个语法有点儿难，我来举例说明。
        en: This grammar point is a bit hard, so I'll explain with examples.
  - hanzi: 例如
    pinyin: lìrú
    pos: [verb]
    glosses: [for example (written)]
    examples:
      - zh: 我喜欢很多运动，例如游泳和网球。
        en: I like many sports, for example swimming and tennis.
  - hanzi: 顺序
    pinyin: shùnxù
    pos: [noun]
    glosses: [order, sequence]
    examples:
      - zh: 这两{1}个词的顺序错了。
        en: These two words are in the wrong order.
  - hanzi: 基础
    pinyin: jīchǔ
    pos: [noun]
    glosses: [foundation, basics]
    examples:
      - zh: 学语言一定要打好基础。
        en: You must lay a good foundation when learning a language.
  - hanzi: 积累
    pinyin: jīlěi
    pos: [verb]
    glosses: [to accumulate, to build up]
    examples:
      - zh: 词语要一天一天地{de}积累。
        en: Vocabulary has to be built up day by day.
  - hanzi: 自学
    pinyin: zìxué
    pos: [verb]
    glosses: [to teach oneself]
    examples:
      - zh: 他的汉语完全是自学的。
        en: His Chinese is entirely self-taught.
  - hanzi: 指
    pinyin: zhǐ
    pos: [verb]
    glosses: [to point, to refer to, finger]
    examples:
      - zh: 这里的“他”指的是谁？
        en: Who does "he" refer to here?
  - hanzi: 复杂
    pinyin: fùzá
    pos: [adjective]
    glosses: [complicated, complex]
    examples:
      - zh: 这个字太复杂了，我总是写错。
        en: This character is so complicated that I always write it wrong.
