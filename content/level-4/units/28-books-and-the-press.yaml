title: Books and the press
emblem: 读
words:
  - hanzi: 小说
    pinyin: xiǎoshuō
    pos: [noun]
    glosses: [novel, fiction]
    measureWord: 本
    examples:
      - zh: 这本小说我两天就看完了。
        en: I finished this novel in two days.
  - hanzi: 阅读
    pinyin: yuèdú
    pos: [verb]
    glosses: [to read, reading]
    examples:
      - zh: 阅读能让人安静下来。
        en: Reading can calm you down.
  - hanzi: 杂志
    pinyin: zázhì
    pos: [noun]
    glosses: [magazine]
    measureWord: 本
    examples:
      - zh: 我在飞机上看了一本旅游杂志。
        en: I read a travel magazine on the plane.
  - hanzi: 文章
    pinyin: wénzhāng
    pos: [noun]
    glosses: [article, essay]
    measureWord: 篇
    examples:
      - zh: 这篇文章写得{de}很清楚。
        en: This article is very clearly written.
  - hanzi: 篇
    pinyin: piān
    pos: [noun, measure word]
    glosses: [(measure word for articles), piece of writing]
    examples:
      - zh: 他给这家报纸写过{guo}好几篇文章。
        en: He has written quite a few articles for this newspaper.
  - hanzi: 作家
    pinyin: zuòjiā
    pos: [noun]
    glosses: [writer (by profession)]
    measureWord: 位
    examples:
      - zh: 这位作家写了二十多本小说。
        en: This writer has written over twenty novels.
  - hanzi: 作者
    pinyin: zuòzhě
    pos: [noun]
    glosses: [author (of a work)]
    measureWord: 位
    examples:
      - zh: 这本书的作者是一位医生。
        en: The author of this book is a doctor.
  - hanzi: 读者
    pinyin: dúzhě
    pos: [noun]
    glosses: [reader]
    measureWord: 位
    examples:
      - zh: 很多读者给她写信。
        en: Many readers write to her.
  - hanzi: 作品
    pinyin: zuòpǐn
    pos: [noun]
    glosses: [work (of art or literature)]
    measureWord: 部
    examples:
      - zh: 这是他最有名的作品。
        en: This is his best-known work.
  - hanzi: 内容
    pinyin: nèiróng
    pos: [noun]
    glosses: [content]
    examples:
      - zh: 这本书的内容很丰富。
        en: This book is rich in content.
  - hanzi: 有趣
    pinyin: yǒuqù
    pos: [adjective]
    glosses: [interesting, amusing]
    examples:
      - zh: 书里有很多有趣的小故事。
        en: There are many amusing little stories in the book.
  - hanzi: 文字
    pinyin: wénzì
    pos: [noun]
    glosses: [writing, written text, script]
    examples:
      - zh: 这本书文字少，图片多，适合孩子看。
        en: This book has little text and many pictures, so it suits children.
  - hanzi: 图片
    pinyin: túpiàn
    pos: [noun]
    glosses: [picture, image]
    measureWord: 张
    examples:
      - zh: 请看图片，然后写一个句子。
        en: Please look at the picture and then write a sentence.
  - hanzi: 图
    pinyin: tú
    pos: [noun, verb]
    glosses: [diagram, drawing, picture, to be after (a benefit)]
    measureWord: 张
    examples:
      - zh: 我画一张图，你就明白了。
        en: I'll draw a diagram and you'll understand.
  - hanzi: 幅
    pinyin: fú
    pos: [measure word]
    glosses: [(measure word for paintings)]
    examples:
      - zh: 客厅里挂着一幅画。
        en: A painting hangs in the living room.
  - hanzi: 记者
    pinyin: jìzhě
    pos: [noun]
    glosses: [reporter, journalist]
    measureWord: 名
    examples:
      - zh: 记者问了他很多问题。
        en: The reporter asked him a lot of questions.
  - hanzi: 期
    pinyin: qī
    pos: [measure word]
    glosses: [issue (of a magazine), session, period]
    examples:
      - zh: 这一期杂志介绍了西安的小吃。
        en: This issue of the magazine features Xi'an's street food.
  - hanzi: 收听
    pinyin: shōutīng
    pos: [verb]
    glosses: [to listen to (a broadcast)]
    examples:
      - zh: 欢迎收听今天的新闻。
        en: Welcome to today's news broadcast.
  - hanzi: 听众
    pinyin: tīngzhòng
    pos: [noun]
    glosses: [listeners, radio audience]
    measureWord: 位
    examples:
      - zh: 这个节目的听众多数是司机。
        en: Most of this program's listeners are drivers.
  - hanzi: 提到
    pinyin: tídào
    pos: [verb]
    glosses: [to mention]
    examples:
      - zh: 文章里提到了我的家乡。
        en: My hometown is mentioned in the article.
  - hanzi: 从中
    pinyin: cóngzhōng
    pos: [adverb]
    glosses: [from it, out of it]
    examples:
      - zh: 这本书很好，我从中学到了很多。
        en: This book is very good, and I learned a lot from it.
  - hanzi: 者
    pinyin: zhě
    pos: [particle]
    glosses: [(one who does something), "-er"]
    examples:
      - zh: 参加者都能得到一本新书。
        en: Every participant will receive a new book.
  - hanzi: 叫作
    pinyin: jiàozuò
    pos: [verb]
    glosses: [to be called, to be known as]
    examples:
      - zh: 这本书的第一个故事叫作《回家》。
        en: The first story in this book is called "Going Home."
