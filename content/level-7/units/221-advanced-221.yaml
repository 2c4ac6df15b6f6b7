title: Advanced words 5501–5525
emblem: 成
words:
  - hanzi: 成年
    sense: 2
    pinyin: chéngnián
    pos: [adverb]
    glosses: [all year round]
  - hanzi: 娇惯
    pinyin: jiāoguàn
    pos: [verb]
    glosses: [to spoil a child]
  - hanzi: 泼冷水
    pinyin: pō lěngshuǐ
    pos: [phrase]
    glosses: [to dampen enthusiasm]
  - hanzi: 环比
    pinyin: huánbǐ
    pos: [verb]
    glosses: [to compare with the previous period, month-on-month]
  - hanzi: 忽冷忽热
    pinyin: hūlěng-hūrè
    pos: [phrase]
    glosses: ["now hot, now cold"]
  - hanzi: 老伴儿
    pinyin: lǎobànr
    pos: [noun]
    glosses: [spouse (in old age)]
  - hanzi: 地道
    pinyin: dìdào
    pos: [noun]
    glosses: [tunnel]
  - hanzi: 次品
    pinyin: cìpǐn
    pos: [noun]
    glosses: [defective product]
  - hanzi: 颠倒黑白
    pinyin: diāndǎo-hēibái
    pos: [phrase]
    glosses: [to twist the truth]
  - hanzi: 对牛弹琴
    pinyin: duìniú-tánqín
    pos: [phrase]
    glosses: [to waste words on the wrong audience]
  - hanzi: 旷课
    pinyin: kuàngkè
    pos: [verb]
    glosses: [to skip class]
  - hanzi: 蛀牙
    pinyin: zhùyá
    pos: [noun]
    glosses: [decayed tooth]
  - hanzi: 萍水相逢
    pinyin: píngshuǐ-xiāngféng
    pos: [phrase]
    glosses: [to meet by chance as strangers]
  - hanzi: 朝三暮四
    pinyin: zhāosān-mùsì
    pos: [phrase]
    glosses: [fickle]
  - hanzi: 饱经沧桑
    pinyin: bǎojīng-cāngsāng
    pos: [phrase]
    glosses: [to have been through a great deal]
  - hanzi: 滑梯
    pinyin: huátī
    pos: [noun]
    glosses: [playground slide]
  - hanzi: 节衣缩食
    pinyin: jiéyī-suōshí
    pos: [phrase]
    glosses: [to scrimp and save]
  - hanzi: 美滋滋
    pinyin: měizīzī
    pos: [adjective]
    glosses: [very pleased]
  - hanzi: 碰钉子
    pinyin: pèng dīngzi
    pos: [phrase]
    glosses: [to be rebuffed]
  - hanzi: 顺延
    pinyin: shùnyán
    pos: [verb]
    glosses: [to postpone accordingly]
  - hanzi: 私家车
    pinyin: sījiāchē
    pos: [noun]
    glosses: [private car]
  - hanzi: 心灵手巧
    pinyin: xīnlíng-shǒuqiǎo
    pos: [phrase]
    glosses: [clever and deft]
  - hanzi: 掩耳盗铃
    pinyin: yǎn'ěr-dàolíng
    pos: [phrase]
    glosses: [to deceive only oneself]
  - hanzi: 愚公移山
    pinyin: yúgōng-yíshān
    pos: [phrase]
    glosses: [determination overcomes any obstacle]
  - hanzi: 见仁见智
    pinyin: jiànrén-jiànzhì
    pos: [phrase]
    glosses: [opinions differ]
