title: Advanced words 4326–4350
emblem: 馅
words:
  - hanzi: 馅
    pinyin: xiàn
    pos: [noun]
    glosses: [filling]
  - hanzi: 犀利
    pinyin: xīlì
    pos: [adjective]
    glosses: [incisive]
  - hanzi: 幸免
    pinyin: xìngmiǎn
    pos: [verb]
    glosses: [to escape by luck]
  - hanzi: 血脉
    pinyin: xuèmài
    pos: [noun]
    glosses: [bloodline, blood vessels]
  - hanzi: 阴性
    pinyin: yīnxìng
    pos: [noun]
    glosses: [negative test result, feminine gender]
  - hanzi: 笨拙
    pinyin: bènzhuō
    pos: [adjective]
    glosses: [clumsy]
  - hanzi: 祭奠
    pinyin: jìdiàn
    pos: [verb]
    glosses: [to hold a memorial for]
  - hanzi: 如愿以偿
    pinyin: rúyuànyǐcháng
    pos: [phrase]
    glosses: [to have one's wish fulfilled]
  - hanzi: 调侃
    pinyin: tiáokǎn
    pos: [verb]
    glosses: [to tease]
  - hanzi: 推敲
    pinyin: tuīqiāo
    pos: [verb]
    glosses: [to weigh one's words]
  - hanzi: 嚣张
    pinyin: xiāozhāng
    pos: [adjective]
    glosses: [arrogant and aggressive]
  - hanzi: 一目了然
    pinyin: yímù-liǎorán
    pos: [phrase]
    glosses: [clear at a glance]
  - hanzi: 壁垒
    pinyin: bìlěi
    pos: [noun]
    glosses: [barrier]
  - hanzi: 不可或缺
    pinyin: bùkě-huòquē
    pos: [phrase]
    glosses: [indispensable]
  - hanzi: 不折不扣
    pinyin: bùzhé-búkòu
    pos: [phrase]
    glosses: [out-and-out, to the letter]
  - hanzi: 查获
    pinyin: cháhuò
    pos: [verb]
    glosses: [to track down and seize]
  - hanzi: 倒计时
    pinyin: dàojìshí
    pos: [verb]
    glosses: [to count down]
  - hanzi: 封顶
    pinyin: fēngdǐng
    pos: [verb]
    glosses: [to set a cap, to top out a building]
  - hanzi: 竭尽全力
    pinyin: jiéjìn-quánlì
    pos: [phrase]
    glosses: [to do one's utmost]
  - hanzi: 看管
    pinyin: kānguǎn
    pos: [verb]
    glosses: [to watch over]
  - hanzi: 恳切
    pinyin: kěnqiè
    pos: [adjective]
    glosses: [earnest]
  - hanzi: 空想
    pinyin: kōngxiǎng
    pos: [verb, noun]
    glosses: [to daydream, fantasy]
  - hanzi: 飘扬
    pinyin: piāoyáng
    pos: [verb]
    glosses: [to flutter]
  - hanzi: 天平
    pinyin: tiānpíng
    pos: [noun]
    glosses: [balance scales]
  - hanzi: 体谅
    pinyin: tǐliàng
    pos: [verb]
    glosses: [to make allowances for]
