title: Advanced words 2726–2750
emblem: 田
words:
  - hanzi: 田间
    pinyin: tiánjiān
    pos: [noun]
    glosses: [in the fields]
  - hanzi: 镶嵌
    pinyin: xiāngqiàn
    pos: [verb]
    glosses: [to inlay, to set]
  - hanzi: 出资
    pinyin: chūzī
    pos: [verb]
    glosses: [to provide funds]
  - hanzi: 纪要
    pinyin: jìyào
    pos: [noun]
    glosses: [summary of a meeting]
  - hanzi: 威望
    pinyin: wēiwàng
    pos: [noun]
    glosses: [prestige]
  - hanzi: 诱发
    pinyin: yòufā
    pos: [verb]
    glosses: [to induce]
  - hanzi: 重返
    pinyin: chóngfǎn
    pos: [verb]
    glosses: [to return to]
  - hanzi: 堕落
    pinyin: duòluò
    pos: [verb]
    glosses: [to degenerate]
  - hanzi: 钦佩
    pinyin: qīnpèi
    pos: [verb]
    glosses: [to admire]
  - hanzi: 当众
    pinyin: dāngzhòng
    pos: [adverb]
    glosses: [in public]
  - hanzi: 懂事
    pinyin: dǒngshì
    pos: [adjective]
    glosses: [sensible]
  - hanzi: 罐头
    pinyin: guàntou
    pos: [noun]
    glosses: [canned food, can]
  - hanzi: 夸大
    pinyin: kuādà
    pos: [verb]
    glosses: [to exaggerate]
  - hanzi: 田园
    pinyin: tiányuán
    pos: [noun]
    glosses: [countryside]
  - hanzi: 线条
    pinyin: xiàntiáo
    pos: [noun]
    glosses: [line, contour]
  - hanzi: 学业
    pinyin: xuéyè
    pos: [noun]
    glosses: [studies]
  - hanzi: 亿万
    pinyin: yìwàn
    pos: [number]
    glosses: [hundreds of millions]
  - hanzi: 差额
    pinyin: chā'é
    pos: [noun, adjective]
    glosses: [difference in amount, competitive (of an election)]
  - hanzi: 发热
    pinyin: fārè
    pos: [verb]
    glosses: [to have a fever, to give off heat]
  - hanzi: 绿洲
    pinyin: lǜzhōu
    pos: [noun]
    glosses: [oasis]
  - hanzi: 渗
    pinyin: shèn
    pos: [verb]
    glosses: [to seep]
  - hanzi: 诚意
    pinyin: chéngyì
    pos: [noun]
    glosses: [good faith]
  - hanzi: 古籍
    pinyin: gǔjí
    pos: [noun]
    glosses: [ancient books]
  - hanzi: 界线
    pinyin: jièxiàn
    pos: [noun]
    glosses: [boundary line]
  - hanzi: 疲倦
    pinyin: píjuàn
    pos: [adjective]
    glosses: [weary]
