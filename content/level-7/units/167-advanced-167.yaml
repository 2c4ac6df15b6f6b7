title: Advanced words 4151–4175
emblem: 片
words:
  - hanzi: 片子
    pinyin: piānzi
    pos: [noun]
    glosses: [movie, film]
  - hanzi: 输液
    pinyin: shūyè
    pos: [verb]
    glosses: [to give or get an IV drip, infusion]
  - hanzi: 提心吊胆
    pinyin: tíxīn-diàodǎn
    pos: [phrase]
    glosses: [on tenterhooks]
  - hanzi: 坠落
    pinyin: zhuìluò
    pos: [verb]
    glosses: [to fall from a height]
  - hanzi: 爱戴
    pinyin: àidài
    pos: [verb]
    glosses: [to love and respect]
  - hanzi: 不亚于
    pinyin: búyàyú
    pos: [verb]
    glosses: [to be no worse than]
  - hanzi: 额度
    pinyin: édù
    pos: [noun]
    glosses: [quota, credit limit]
  - hanzi: 风范
    pinyin: fēngfàn
    pos: [noun]
    glosses: [exemplary manner]
  - hanzi: 服气
    pinyin: fúqì
    pos: [verb]
    glosses: [to be convinced]
  - hanzi: 路段
    pinyin: lùduàn
    pos: [noun]
    glosses: [stretch of road]
  - hanzi: 谋取
    pinyin: móuqǔ
    pos: [verb]
    glosses: [to try to gain]
  - hanzi: 螃蟹
    pinyin: pángxiè
    pos: [noun]
    glosses: [crab]
  - hanzi: 偏爱
    pinyin: piān'ài
    pos: [verb]
    glosses: [to favor]
  - hanzi: 讨价还价
    pinyin: tǎojià-huánjià
    pos: [phrase]
    glosses: [to haggle]
  - hanzi: 团聚
    pinyin: tuánjù
    pos: [verb]
    glosses: [to reunite]
  - hanzi: 硬币
    pinyin: yìngbì
    pos: [noun]
    glosses: [coin]
  - hanzi: 志气
    pinyin: zhìqì
    pos: [noun]
    glosses: [aspiration]
  - hanzi: 丢脸
    pinyin: diūliǎn
    pos: [verb]
    glosses: [to lose face]
  - hanzi: 发芽
    pinyin: fāyá
    pos: [verb]
    glosses: [to sprout]
  - hanzi: 灌输
    pinyin: guànshū
    pos: [verb]
    glosses: [to instill]
  - hanzi: 孤零零
    pinyin: gūlínglíng
    pos: [adjective]
    glosses: [all alone]
  - hanzi: 情境
    pinyin: qíngjìng
    pos: [noun]
    glosses: [situation]
  - hanzi: 体态
    pinyin: tǐtài
    pos: [noun]
    glosses: [posture]
  - hanzi: 顶尖
    pinyin: dǐngjiān
    pos: [noun, adjective]
    glosses: [leading, tip]
  - hanzi: 根治
    pinyin: gēnzhì
    pos: [verb]
    glosses: [to cure for good]
