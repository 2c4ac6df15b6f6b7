title: Friends and relatives
emblem: 客
words:
  - hanzi: 欢迎
    pinyin: huānyíng
    pos: [verb]
    glosses: [to welcome, welcome]
    examples:
      - zh: 欢迎你来我家玩！
        en: You're welcome to come over to my place!
  - hanzi: 好久
    pinyin: hǎojiǔ
    pos: [adjective]
    glosses: [a long time]
    examples:
      - zh: 好久不见，你最近怎么样？
        en: Long time no see! How have you been?
  - hanzi: 不见
    pinyin: bújiàn
    pos: [verb]
    glosses: [to not see, to go missing]
    examples:
      - zh: 一年不见，你的汉语更好了。
        en: I haven't seen you for a year, and your Chinese is even better.
  - hanzi: 见面
    pinyin: jiànmiàn
    pos: [verb]
    glosses: [to meet up, to meet]
    examples:
      - zh: 我们明天在哪儿见面？
        en: Where shall we meet tomorrow?
  - hanzi: 聊天儿
    pinyin: liáotiānr
    pos: [verb]
    glosses: [to chat]
    examples:
      - zh: 奶奶喜欢跟邻居聊天儿。
        en: Grandma likes chatting with the neighbors.
  - hanzi: 聊
    pinyin: liáo
    pos: [verb]
    glosses: [to chat about, to talk]
    examples:
      - zh: 你们在聊什么呢？
        en: What are you chatting about?
  - hanzi: 咱们
    pinyin: zánmen
    pos: [pronoun]
    glosses: [we (including the listener), us]
    examples:
      - zh: 咱们好久没一起吃饭了。
        en: We haven't eaten together for ages.
  - hanzi: 一块儿
    pinyin: yíkuàir
    pos: [noun, adverb]
    glosses: [together, the same place]
    examples:
      - zh: 周末咱们一块儿去爬山吧。
        en: Let's go hiking together this weekend.
  - hanzi: 客人
    pinyin: kèrén
    pos: [noun]
    glosses: [guest, visitor]
    measureWord: 位
    examples:
      - zh: 今天晚上家里有客人。
        en: We have guests at home tonight.
  - hanzi: 做客
    pinyin: zuòkè
    pos: [verb]
    glosses: [to be a guest, to visit someone's home]
    examples:
      - zh: 王老师请我们去她家做客。
        en: Ms. Wang invited us to her home.
  - hanzi: 叔叔
    pinyin: shūshu
    pos: [noun]
    glosses: [uncle (father's younger brother), sir (to a man of a parent's age)]
    measureWord: 位
    examples:
      - zh: 我叔叔是出租车司机。
        en: My uncle is a taxi driver.
  - hanzi: 阿姨
    pinyin: āyí
    pos: [noun]
    glosses: [aunt (mother's sister), ma'am (to a woman of a parent's age)]
    measureWord: 位
    examples:
      - zh: 阿姨，请问小明在家吗？
        en: Excuse me, ma'am, is Xiaoming home?
  - hanzi: 姐妹
    pinyin: jiěmèi
    pos: [noun]
    glosses: [sisters]
    examples:
      - zh: 她们姐妹三个都是老师。
        en: All three sisters are teachers.
  - hanzi: 爱人
    pinyin: àiren
    pos: [noun]
    glosses: [spouse, husband or wife]
    examples:
      - zh: 这是我爱人，她在银行工作。
        en: This is my wife. She works at a bank.
  - hanzi: 夫妻
    pinyin: fūqī
    pos: [noun]
    glosses: [husband and wife, married couple]
    measureWord: 对
    examples:
      - zh: 他们夫妻一起开了一家饭馆。
        en: The couple opened a restaurant together.
  - hanzi: 结婚
    pinyin: jiéhūn
    pos: [verb]
    glosses: [to get married]
    examples:
      - zh: 我姐姐下个月结婚。
        en: My older sister is getting married next month.
  - hanzi: 关系
    pinyin: guānxì
    pos: [noun, verb]
    glosses: [relationship, connection, to matter]
    examples:
      - zh: 我和邻居的关系很好。
        en: I get along well with my neighbors.
  - hanzi: 关心
    pinyin: guānxīn
    pos: [verb]
    glosses: [to care about]
    examples:
      - zh: 谢谢大家这么关心我。
        en: Thank you all for caring so much about me.
  - hanzi: 身边
    pinyin: shēnbiān
    pos: [noun]
    glosses: [at one's side, around one]
    examples:
      - zh: 妈妈希望我在她身边工作。
        en: Mom hopes I'll work somewhere close to her.
  - hanzi: 分开
    pinyin: fēnkāi
    pos: [verb]
    glosses: [to separate, to part, separately]
    examples:
      - zh: 他们结婚以后没有分开过{guo}一天。
        en: They haven't been apart for a day since they married.
  - hanzi: 遇见
    pinyin: yùjiàn
    pos: [verb]
    glosses: [to run into (someone), to meet]
    examples:
      - zh: 我在地铁上遇见了小学同学。
        en: I ran into an elementary school classmate on the subway.
  - hanzi: 别人
    pinyin: biérén
    pos: [pronoun]
    glosses: [other people, someone else, others]
    examples:
      - zh: 这件事别告诉别人。
        en: Don't tell anyone else about this.
