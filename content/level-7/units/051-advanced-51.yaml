title: Advanced words 1251–1275
emblem: 协
words:
  - hanzi: 协同
    pinyin: xiétóng
    pos: [verb]
    glosses: [to work in coordination]
  - hanzi: 延
    pinyin: yán
    pos: [verb]
    glosses: [to extend, to postpone]
  - hanzi: 昏
    pinyin: hūn
    pos: [verb]
    glosses: [to faint]
  - hanzi: 发扬
    pinyin: fāyáng
    pos: [verb]
    glosses: [to carry forward]
  - hanzi: 防护
    pinyin: fánghù
    pos: [verb]
    glosses: [to protect]
  - hanzi: 烘
    pinyin: hōng
    pos: [verb]
    glosses: [to dry or warm by heat]
  - hanzi: 漫
    pinyin: màn
    pos: [verb]
    glosses: [to overflow]
  - hanzi: 缺口
    pinyin: quēkǒu
    pos: [noun]
    glosses: [gap, shortfall]
  - hanzi: 栽
    pinyin: zāi
    pos: [verb]
    glosses: [to plant, to tumble]
  - hanzi: 震动
    pinyin: zhèndòng
    pos: [verb]
    glosses: [to quake, to shock]
  - hanzi: 无非
    pinyin: wúfēi
    pos: [adverb]
    glosses: [nothing but]
  - hanzi: 享
    pinyin: xiǎng
    pos: [verb]
    glosses: [to enjoy]
  - hanzi: 公务
    pinyin: gōngwù
    pos: [noun]
    glosses: [official duties]
  - hanzi: 立体
    pinyin: lìtǐ
    pos: [adjective, noun]
    glosses: [three-dimensional, solid figure]
  - hanzi: 攀
    pinyin: pān
    pos: [verb]
    glosses: [to climb, to seek connections]
  - hanzi: 平稳
    pinyin: píngwěn
    pos: [adjective]
    glosses: [smooth and steady]
  - hanzi: 胎
    pinyin: tāi
    pos: [measure word, noun]
    glosses: [fetus, tire, (measure word for births)]
  - hanzi: 文人
    pinyin: wénrén
    pos: [noun]
    glosses: [person of letters]
  - hanzi: 见解
    pinyin: jiànjiě
    pos: [noun]
    glosses: [view, insight]
  - hanzi: 阴影
    pinyin: yīnyǐng
    pos: [noun]
    glosses: [shadow]
  - hanzi: 身影
    pinyin: shēnyǐng
    pos: [noun]
    glosses: [figure]
  - hanzi: 专项
    pinyin: zhuānxiàng
    pos: [noun]
    glosses: [special project]
  - hanzi: 急剧
    pinyin: jíjù
    pos: [adjective]
    glosses: [sharp and rapid]
  - hanzi: 渗透
    pinyin: shèntòu
    pos: [verb]
    glosses: [to permeate]
  - hanzi: 冤
    pinyin: yuān
    pos: [noun, adjective]
    glosses: [injustice, wronged]
