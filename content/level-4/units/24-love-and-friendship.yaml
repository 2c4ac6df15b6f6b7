title: Love and friendship
emblem: 友
words:
  - hanzi: 感情
    pinyin: gǎnqíng
    pos: [noun]
    glosses: [feelings, affection, emotion]
    examples:
      - zh: 他们结婚三十年了，感情一直很好。
        en: They've been married thirty years and have always been close.
  - hanzi: 爱情
    pinyin: àiqíng
    pos: [noun]
    glosses: [love (romantic)]
    examples:
      - zh: 这是一个关于爱情的故事。
        en: This is a story about love.
  - hanzi: 友谊
    pinyin: yǒuyì
    pos: [noun]
    glosses: [friendship (formal)]
    examples:
      - zh: 这场比赛加深了两个学校的友谊。
        en: The match deepened the friendship between the two schools.
  - hanzi: 友情
    pinyin: yǒuqíng
    pos: [noun]
    glosses: [friendship (personal feeling)]
    examples:
      - zh: 我们二十年的友情比钱重要。
        en: Our twenty years of friendship matter more than money.
  - hanzi: 约会
    pinyin: yuēhuì
    pos: [verb, noun]
    glosses: [to go on a date, date, appointment]
    measureWord: 次
    examples:
      - zh: 他们第一次约会是在书店。
        en: Their first date was in a bookstore.
  - hanzi: 约
    pinyin: yuē
    pos: [verb, adverb]
    glosses: [to arrange to meet, approximately]
    examples:
      - zh: 我约了朋友晚上看电影。
        en: I've arranged to see a movie with a friend tonight.
      - zh: 从这儿到那家餐厅约两公里。
        en: It's approximately two kilometers from here to that restaurant.
  - hanzi: 浪漫
    pinyin: làngmàn
    pos: [adjective]
    glosses: [romantic]
    examples:
      - zh: 在海边看星星多浪漫啊！
        en: How romantic to watch the stars by the sea!
  - hanzi: 鲜花
    pinyin: xiānhuā
    pos: [noun]
    glosses: [fresh flowers]
    measureWord: 束
    examples:
      - zh: 他拿着鲜花在门口等她。
        en: He waited for her at the door holding flowers.
  - hanzi: 联系
    pinyin: liánxì
    pos: [verb]
    glosses: [to contact, to keep in touch, to link, connection]
    examples:
      - zh: 毕业以后我们还经常联系。
        en: We still keep in touch often since graduating.
  - hanzi: 打招呼
    pinyin: dǎ zhāohu
    pos: [phrase]
    glosses: [to greet, to say hello]
    examples:
      - zh: 他远远地{de}跟我打招呼。
        en: He greeted me from a distance.
  - hanzi: 熟悉
    pinyin: shúxi
    pos: [verb]
    glosses: [to know well, to be familiar with, familiar]
    examples:
      - zh: 我们刚认识，还不太熟悉。
        en: We've just met and don't know each other well yet.
  - hanzi: 互相
    pinyin: hùxiāng
    pos: [adverb]
    glosses: [each other, mutually]
    examples:
      - zh: 朋友之间应该互相帮助。
        en: Friends should help each other.
  - hanzi: 相互
    pinyin: xiānghù
    pos: [adverb]
    glosses: [mutually, one another (written)]
    examples:
      - zh: 夫妻要相互理解。
        en: A husband and wife need to understand one another.
  - hanzi: 之间
    pinyin: zhījiān
    pos: [noun]
    glosses: [between, among]
    examples:
      - zh: 我们之间什么都可以说。
        en: We can say anything between us.
  - hanzi: 理解
    pinyin: lǐjiě
    pos: [verb]
    glosses: [to understand, to empathize]
    examples:
      - zh: 我能理解你现在的心情。
        en: I can understand how you feel right now.
  - hanzi: 尊重
    pinyin: zūnzhòng
    pos: [verb, adjective]
    glosses: [to respect, respectful]
    examples:
      - zh: 父母很尊重我的选择。
        en: My parents really respect my choices.
  - hanzi: 支持
    pinyin: zhīchí
    pos: [verb]
    glosses: [to support, support]
    examples:
      - zh: 不管你做什么，我都支持你。
        en: Whatever you do, I'll support you.
  - hanzi: 永远
    pinyin: yǒngyuǎn
    pos: [adverb, noun]
    glosses: [forever, always]
    examples:
      - zh: 你永远是我最|好的朋友。
        en: You'll always be my best friend.
  - hanzi: 真正
    pinyin: zhēnzhèng
    pos: [adjective, adverb]
    glosses: [real, truly]
    examples:
      - zh: 遇到困难，才知道谁是真正的朋友。
        en: Only in hard times do you learn who your real friends are.
  - hanzi: 巧
    pinyin: qiǎo
    pos: [adjective]
    glosses: [coincidental, skillful, what a coincidence]
    examples:
      - zh: 真巧，你也住在这个小区！
        en: What a coincidence, you live in this complex too!
  - hanzi: 开玩笑
    pinyin: kāi wánxiào
    pos: [phrase]
    glosses: [to joke, to kid]
    examples:
      - zh: 别生气，我跟你开玩笑呢。
        en: Don't be angry. I'm only kidding.
  - hanzi: 空
    pinyin: kòng
    pos: [verb, adjective, noun]
    glosses: [free time, to leave vacant, unoccupied]
    examples:
      - zh: 你明天晚上有空{kòng}吗？
        en: Are you free tomorrow evening?
      - zh: 请把前面的座位空{kòng}出来。
        en: Please leave the front seats vacant.
  - hanzi: 多么
    pinyin: duōme
    pos: [adverb]
    glosses: [how (in exclamations)]
    examples:
      - zh: 你不知道我多么想你！
        en: You don't know how much I miss you!
