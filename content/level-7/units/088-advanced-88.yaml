title: Advanced words 2176–2200
emblem: 一
words:
  - hanzi: 一动不动
    pinyin: yídòng-búdòng
    pos: [phrase]
    glosses: [motionless]
  - hanzi: 照耀
    pinyin: zhàoyào
    pos: [verb]
    glosses: [to illuminate]
  - hanzi: 忠心
    pinyin: zhōngxīn
    pos: [noun]
    glosses: [loyalty]
  - hanzi: 安宁
    pinyin: ānníng
    pos: [adjective]
    glosses: [peaceful]
  - hanzi: 编剧
    pinyin: biānjù
    pos: [verb, noun]
    glosses: [to write a script, screenwriter]
  - hanzi: 敬重
    pinyin: jìngzhòng
    pos: [verb]
    glosses: [to respect deeply]
  - hanzi: 密封
    pinyin: mìfēng
    pos: [verb]
    glosses: [to seal tight]
  - hanzi: 墓地
    pinyin: mùdì
    pos: [noun]
    glosses: [graveyard]
  - hanzi: 隐患
    pinyin: yǐnhuàn
    pos: [noun]
    glosses: [hidden danger]
  - hanzi: 蹦
    pinyin: bèng
    pos: [verb]
    glosses: [to hop, to leap]
  - hanzi: 慌乱
    pinyin: huāngluàn
    pos: [adjective]
    glosses: [panicked and confused]
  - hanzi: 护理
    pinyin: hùlǐ
    pos: [verb]
    glosses: [to nurse, nursing]
  - hanzi: 盘旋
    pinyin: pánxuán
    pos: [verb]
    glosses: [to circle]
  - hanzi: 起步
    pinyin: qǐbù
    pos: [verb]
    glosses: [to get started]
  - hanzi: 适时
    pinyin: shìshí
    pos: [adjective]
    glosses: [timely]
  - hanzi: 验收
    pinyin: yànshōu
    pos: [verb]
    glosses: [to inspect and accept]
  - hanzi: 再现
    pinyin: zàixiàn
    pos: [verb]
    glosses: [to recreate]
  - hanzi: 口岸
    pinyin: kǒu'àn
    pos: [noun]
    glosses: [port of entry]
  - hanzi: 显现
    pinyin: xiǎnxiàn
    pos: [verb]
    glosses: [to appear]
  - hanzi: 熏
    pinyin: xūn
    pos: [verb]
    glosses: [to smoke food, to assail with fumes]
  - hanzi: 财力
    pinyin: cáilì
    pos: [noun]
    glosses: [financial resources]
  - hanzi: 轮廓
    pinyin: lúnkuò
    pos: [noun]
    glosses: [outline]
  - hanzi: 从容
    pinyin: cóngróng
    pos: [adjective]
    glosses: [unhurried]
  - hanzi: 通货膨胀
    pinyin: tōnghuò péngzhàng
    pos: [phrase]
    glosses: [inflation]
  - hanzi: 细腻
    pinyin: xìnì
    pos: [adjective]
    glosses: [fine and smooth, delicate]
