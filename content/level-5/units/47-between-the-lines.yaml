title: Between the lines
emblem: 诗
words:
  - hanzi: 文学
    pinyin: wénxué
    pos: [noun]
    glosses: [literature]
    examples:
      - zh: 安娜对中国古代文学很感兴趣。
        en: Anna is very interested in classical Chinese literature.
  - hanzi: 诗
    pinyin: shī
    pos: [noun]
    glosses: [poem, poetry]
    measureWord: 首
    examples:
      - zh: 这首诗写的是想念故乡的心情。
        en: This poem is about longing for home.
  - hanzi: 诗人
    pinyin: shīrén
    pos: [noun]
    glosses: [poet]
    measureWord: 位
    examples:
      - zh: 这位诗人一生写了上千首诗。
        en: This poet wrote over a thousand poems in his lifetime.
  - hanzi: 写作
    pinyin: xiězuò
    pos: [verb]
    glosses: [to write, writing]
    examples:
      - zh: 她每天早上写作两个小时。
        en: She writes for two hours every morning.
  - hanzi: 创作
    pinyin: chuàngzuò
    pos: [verb, noun]
    glosses: [to create (art), creative work]
    examples:
      - zh: 这首歌是他十八岁时创作的。
        en: He wrote this song when he was eighteen.
  - hanzi: 出版
    pinyin: chūbǎn
    pos: [verb]
    glosses: [to publish]
    examples:
      - zh: 她的第一本小说终于出版了。
        en: Her first novel has finally been published.
  - hanzi: 发表
    pinyin: fābiǎo
    pos: [verb]
    glosses: [to publish (an article), to state (a view)]
    examples:
      - zh: 他在杂志上发表了两篇文章。
        en: He published two articles in a magazine.
  - hanzi: 人物
    pinyin: rénwù
    pos: [noun]
    glosses: [character (in a story), figure, person]
    measureWord: 个
    examples:
      - zh: 这本小说里你最喜欢哪个人物？
        en: Who is your favorite character in this novel?
  - hanzi: 经典
    pinyin: jīngdiǎn
    pos: [noun, adjective]
    glosses: [classic]
    examples:
      - zh: 这部经典电影我看了五遍。
        en: I've seen this classic film five times.
  - hanzi: 讲述
    pinyin: jiǎngshù
    pos: [verb]
    glosses: [to tell, to narrate]
    examples:
      - zh: 这本书讲述了一个真实的故事。
        en: This book tells a true story.
  - hanzi: 描述
    pinyin: miáoshù
    pos: [verb]
    glosses: [to describe, description]
    examples:
      - zh: 请描述一下你丢的包。
        en: Please describe the bag you lost.
  - hanzi: 形容
    pinyin: xíngróng
    pos: [verb]
    glosses: [to describe (with a word or phrase)]
    examples:
      - zh: 请用三个词形容你自己。
        en: Please describe yourself in three words.
  - hanzi: 比喻
    pinyin: bǐyù
    pos: [verb, noun]
    glosses: [to liken, metaphor]
    examples:
      - zh: 人们常|用花来比喻孩子。
        en: People often liken children to flowers.
  - hanzi: 生动
    pinyin: shēngdòng
    pos: [adjective]
    glosses: [vivid, lively]
    examples:
      - zh: 老师举的例子很生动。
        en: The teacher's examples were very vivid.
  - hanzi: 形象
    pinyin: xíngxiàng
    pos: [noun, adjective]
    glosses: [image, vivid]
    examples:
      - zh: 好的服务能提升公司的形象。
        en: Good service can improve a company's image.
      - zh: 这个比喻很形象。
        en: That's a vivid metaphor.
  - hanzi: 想象
    pinyin: xiǎngxiàng
    traditional: 想像
    pos: [verb]
    glosses: [to imagine, imagination]
    examples:
      - zh: 很难想象没有手机的生活。
        en: It's hard to imagine life without a phone.
  - hanzi: 深刻
    pinyin: shēnkè
    pos: [adjective]
    glosses: [profound, deep (of impressions)]
    examples:
      - zh: 长城给我留下了深刻的印象。
        en: The Great Wall left a deep impression on me.
  - hanzi: 概括
    pinyin: gàikuò
    pos: [verb, adjective]
    glosses: [to summarize, general, to sum up]
    examples:
      - zh: 请用一句话概括这篇文章。
        en: Please sum up this article in one sentence.
  - hanzi: 结构
    pinyin: jiégòu
    pos: [noun]
    glosses: [structure]
    examples:
      - zh: 这篇文章的结构很清楚。
        en: This essay has a clear structure.
  - hanzi: 反映
    pinyin: fǎnyìng
    pos: [verb]
    glosses: [to reflect, to report (a concern)]
    examples:
      - zh: 这部电影反映了普通人的生活。
        en: This film reflects the lives of ordinary people.
  - hanzi: 出自
    pinyin: chūzì
    pos: [verb]
    glosses: [to come from (a source)]
    examples:
      - zh: 这句话出自一首古诗。
        en: This line comes from an ancient poem.
  - hanzi: 印刷
    pinyin: yìnshuā
    pos: [verb]
    glosses: [to print (books or newspapers)]
    examples:
      - zh: 这本书印刷得{de}很漂亮。
        en: This book is beautifully printed.
  - hanzi: 思想
    pinyin: sīxiǎng
    pos: [noun]
    glosses: [thought, ideas, ideology, way of thinking]
    measureWord: 种
    examples:
      - zh: 他的思想影响了好几代人。
        en: His ideas have influenced several generations.
