title: Advanced words 3601–3625
emblem: 时
words:
  - hanzi: 时隔
    pinyin: shí gé
    pos: [phrase]
    glosses: [after an interval of]
  - hanzi: 下意识
    pinyin: xiàyìshí
    pos: [noun, adverb]
    glosses: [subconsciously, the subconscious]
  - hanzi: 药方
    pinyin: yàofāng
    pos: [noun]
    glosses: [prescription]
  - hanzi: 长相
    pinyin: zhǎngxiàng
    pos: [noun]
    glosses: [looks]
  - hanzi: 边远
    pinyin: biānyuǎn
    pos: [adjective]
    glosses: [outlying]
  - hanzi: 迟钝
    pinyin: chídùn
    pos: [adjective]
    glosses: [slow to react]
  - hanzi: 合伙
    pinyin: héhuǒ
    pos: [verb]
    glosses: [to form a partnership]
  - hanzi: 忽悠
    pinyin: hūyou
    pos: [verb]
    glosses: [to hoodwink]
  - hanzi: 客流
    pinyin: kèliú
    pos: [noun]
    glosses: [flow of passengers or customers]
  - hanzi: 美德
    pinyin: měidé
    pos: [noun]
    glosses: [virtue]
  - hanzi: 巴不得
    pinyin: bābudé
    pos: [verb]
    glosses: [to be only too eager to]
  - hanzi: 恩人
    pinyin: ēnrén
    pos: [noun]
    glosses: [benefactor]
  - hanzi: 核能
    pinyin: hénéng
    pos: [noun]
    glosses: [nuclear energy]
  - hanzi: 胡思乱想
    pinyin: húsī-luànxiǎng
    pos: [phrase]
    glosses: [to let one's imagination run wild]
  - hanzi: 坚韧
    pinyin: jiānrèn
    pos: [adjective]
    glosses: [tenacious]
  - hanzi: 谦逊
    pinyin: qiānxùn
    pos: [adjective]
    glosses: [modest]
  - hanzi: 愉悦
    pinyin: yúyuè
    pos: [adjective]
    glosses: [joyful]
  - hanzi: 掉头
    pinyin: diàotóu
    pos: [verb]
    glosses: [to turn around]
  - hanzi: 驾驭
    pinyin: jiàyù
    pos: [verb]
    glosses: [to master, to drive]
  - hanzi: 惊吓
    pinyin: jīngxià
    pos: [verb]
    glosses: [to frighten]
  - hanzi: 拘留
    pinyin: jūliú
    pos: [verb]
    glosses: [to detain, detention]
  - hanzi: 谅解
    pinyin: liàngjiě
    pos: [verb]
    glosses: [to understand and forgive]
  - hanzi: 柳树
    pinyin: liǔshù
    pos: [noun]
    glosses: [willow]
  - hanzi: 求学
    pinyin: qiúxué
    pos: [verb]
    glosses: [to pursue one's studies]
  - hanzi: 推移
    pinyin: tuīyí
    pos: [verb]
    glosses: [to pass (of time)]
