title: Between the covers
emblem: 籍
words:
  - hanzi: 书籍
    pinyin: shūjí
    pos: [noun]
    glosses: [books]
    examples:
      - zh: 他的书房里摆满了历史书籍。
        en: His study is filled with history books.
  - hanzi: 著作
    pinyin: zhùzuò
    pos: [noun]
    glosses: [written work, book]
    measureWord: 部
    examples:
      - zh: 这部著作被翻译成了十种语言。
        en: This work has been translated into ten languages.
  - hanzi: 散文
    pinyin: sǎnwén
    pos: [noun]
    glosses: [prose, essay]
    measureWord: 篇
    examples:
      - zh: 这位作家的散文语言很朴素。
        en: This writer's essays use very plain language.
  - hanzi: 诗歌
    pinyin: shīgē
    pos: [noun]
    glosses: [poetry, poem]
    measureWord: 首
    examples:
      - zh: 她在晚会上朗读了自己写的诗歌。
        en: She read her own poetry at the party.
  - hanzi: 诗词
    pinyin: shīcí
    pos: [noun]
    glosses: [classical poetry]
    examples:
      - zh: 这孩子能背{bèi}上百首古典诗词。
        en: This child can recite over a hundred classical poems.
  - hanzi: 童话
    pinyin: tónghuà
    pos: [noun]
    glosses: [fairy tale]
    measureWord: 篇
    examples:
      - zh: 妈妈每晚给我讲一个童话。
        en: Mom tells me a fairy tale every night.
  - hanzi: 科幻
    pinyin: kēhuàn
    pos: [noun]
    glosses: [science fiction, sci-fi]
    examples:
      - zh: 这部科幻电影讲的是移民月球的故事。
        en: This sci-fi film is about settling on the moon.
  - hanzi: 漫画
    pinyin: mànhuà
    pos: [noun]
    glosses: [comics, cartoon, manga]
    measureWord: 本
    examples:
      - zh: 我小时候把零花钱都用来买漫画了。
        en: As a kid I spent all my allowance on comics.
  - hanzi: 目录
    pinyin: mùlù
    pos: [noun]
    glosses: [table of contents, catalog, directory]
    examples:
      - zh: 买书前，我总是先看目录。
        en: I always read the table of contents before buying a book.
  - hanzi: 章
    pinyin: zhāng
    pos: [measure word]
    glosses: [chapter]
    examples:
      - zh: 这本书我已经读到第五章了。
        en: I've reached chapter five of this book.
  - hanzi: 卷
    pinyin: juàn
    pos: [measure word, noun]
    glosses: [volume (of a book), exam paper]
    examples:
      - zh: 这部著作一共有四卷{juàn}。
        en: This work has four volumes in all.
      - zh: 时间到了，请大家交卷{juàn}。
        en: Time is up. Please hand in your papers.
  - hanzi: 版
    pinyin: bǎn
    pos: [noun, measure word]
    glosses: [edition, version, page (of a newspaper)]
    examples:
      - zh: 这本小说有中文版吗？
        en: Is there a Chinese edition of this novel?
      - zh: 这条新闻登在报纸第一版。
        en: The story ran on the paper's front page.
  - hanzi: 开头
    pinyin: kāitóu
    pos: [verb, noun]
    glosses: [beginning, to begin]
    examples:
      - zh: 这篇文章的开头很吸引人。
        en: The beginning of this article really draws you in.
  - hanzi: 结尾
    pinyin: jiéwěi
    pos: [verb, noun]
    glosses: [ending, to end]
    examples:
      - zh: 故事的结尾让人大吃一惊。
        en: The story's ending came as a shock.
  - hanzi: 情节
    pinyin: qíngjié
    pos: [noun]
    glosses: [plot, storyline]
    examples:
      - zh: 这部小说的情节很紧张。
        en: This novel has a gripping plot.
  - hanzi: 描写
    pinyin: miáoxiě
    pos: [verb]
    glosses: [to describe (in writing)]
    examples:
      - zh: 这篇散文描写了故乡的秋天。
        en: This essay describes fall in the author's hometown.
  - hanzi: 叙述
    pinyin: xùshù
    pos: [verb]
    glosses: [to narrate, to recount]
    examples:
      - zh: 他向警察叙述了事情的经过。
        en: He recounted what had happened to the police.
  - hanzi: 手法
    pinyin: shǒufǎ
    pos: [noun]
    glosses: [technique, trick]
    examples:
      - zh: 这首诗运用了夸张的手法。
        en: This poem uses the technique of exaggeration.
  - hanzi: 题材
    pinyin: tícái
    pos: [noun]
    glosses: [subject matter, theme]
    examples:
      - zh: 我爱看历史题材的电视剧。
        en: I love TV dramas with historical themes.
  - hanzi: 编写
    pinyin: biānxiě
    pos: [verb]
    glosses: [to compile, to write]
    examples:
      - zh: 这套教材由五位老师编写。
        en: Five teachers wrote this textbook series.
  - hanzi: 修订
    pinyin: xiūdìng
    pos: [verb]
    glosses: [to revise]
    examples:
      - zh: 这本词典已经修订过{guo}七次。
        en: This dictionary has been revised seven times.
  - hanzi: 畅销
    pinyin: chàngxiāo
    pos: [verb]
    glosses: [to sell well, best-selling]
    examples:
      - zh: 她的小说在海外也很畅销。
        en: Her novels sell well abroad too.
  - hanzi: 感想
    pinyin: gǎnxiǎng
    pos: [noun]
    glosses: [thoughts, impressions]
    examples:
      - zh: 看完这部电影，你有什么感想？
        en: What are your thoughts after seeing this film?
  - hanzi: 层次
    pinyin: céngcì
    pos: [noun]
    glosses: [level, layer, structure (of ideas)]
    examples:
      - zh: 这篇文章层次清楚，语言生动。
        en: This essay is clearly structured and vividly written.
