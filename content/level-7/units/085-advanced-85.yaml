title: Advanced words 2101–2125
emblem: 生
words:
  - hanzi: 生产线
    pinyin: shēngchǎnxiàn
    pos: [noun]
    glosses: [production line]
  - hanzi: 威信
    pinyin: wēixìn
    pos: [noun]
    glosses: [authority and trust]
  - hanzi: 祖父
    pinyin: zǔfù
    pos: [noun]
    glosses: [paternal grandfather, grandfather]
  - hanzi: 常人
    pinyin: chángrén
    pos: [noun]
    glosses: [ordinary person]
  - hanzi: 花样
    pinyin: huāyàng
    pos: [noun]
    glosses: [variety, trick]
  - hanzi: 民办
    pinyin: mínbàn
    pos: [adjective]
    glosses: [privately run]
  - hanzi: 撬
    pinyin: qiào
    pos: [verb]
    glosses: [to pry open]
  - hanzi: 提及
    pinyin: tíjí
    pos: [verb]
    glosses: [to mention]
  - hanzi: 加盟
    pinyin: jiāméng
    pos: [verb]
    glosses: [to join (a team or franchise)]
  - hanzi: 驮
    pinyin: tuó
    pos: [verb]
    glosses: [to carry on the back]
  - hanzi: 身躯
    pinyin: shēnqū
    pos: [noun]
    glosses: [body]
  - hanzi: 迟早
    pinyin: chízǎo
    pos: [adverb]
    glosses: [sooner or later, eventually]
  - hanzi: 点缀
    pinyin: diǎnzhuì
    pos: [verb]
    glosses: [to embellish]
  - hanzi: 后备
    pinyin: hòubèi
    pos: [adjective, noun]
    glosses: [backup, reserves]
  - hanzi: 桨
    pinyin: jiǎng
    pos: [noun]
    glosses: [oar]
  - hanzi: 绞
    pinyin: jiǎo
    pos: [verb]
    glosses: [to wring, to mince]
  - hanzi: 手枪
    pinyin: shǒuqiāng
    pos: [noun]
    glosses: [pistol]
  - hanzi: 暂且
    pinyin: zànqiě
    pos: [adverb]
    glosses: [for the time being, for now]
  - hanzi: 争相
    pinyin: zhēngxiāng
    pos: [adverb]
    glosses: [vying to be first]
  - hanzi: 成型
    pinyin: chéngxíng
    pos: [verb]
    glosses: [to take shape]
  - hanzi: 驰名
    pinyin: chímíng
    pos: [verb]
    glosses: [to be renowned]
  - hanzi: 对照
    pinyin: duìzhào
    pos: [verb]
    glosses: [to compare against]
  - hanzi: 截然不同
    pinyin: jiérán-bùtóng
    pos: [phrase]
    glosses: [completely different]
  - hanzi: 卡车
    pinyin: kǎchē
    pos: [noun]
    glosses: [truck]
  - hanzi: 立方米
    pinyin: lìfāngmǐ
    pos: [measure word]
    glosses: [cubic meter]
