title: Advanced words 3701–3725
emblem: 纪
words:
  - hanzi: 纪念碑
    pinyin: jìniànbēi
    pos: [noun]
    glosses: [monument]
  - hanzi: 晋级
    pinyin: jìnjí
    pos: [verb]
    glosses: [to advance to the next level]
  - hanzi: 开朗
    pinyin: kāilǎng
    pos: [adjective]
    glosses: [cheerful and outgoing]
  - hanzi: 情结
    pinyin: qíngjié
    pos: [noun]
    glosses: [emotional complex]
  - hanzi: 通告
    pinyin: tōnggào
    pos: [verb, noun]
    glosses: [to announce, public notice]
  - hanzi: 投射
    pinyin: tóushè
    pos: [verb]
    glosses: [to project]
  - hanzi: 差错
    pinyin: chācuò
    pos: [noun]
    glosses: [mistake, mishap]
  - hanzi: 回忆录
    pinyin: huíyìlù
    pos: [noun]
    glosses: [memoir]
  - hanzi: 精简
    pinyin: jīngjiǎn
    pos: [verb]
    glosses: [to streamline]
  - hanzi: 恼火
    pinyin: nǎohuǒ
    pos: [adjective]
    glosses: [annoyed]
  - hanzi: 围观
    pinyin: wéiguān
    pos: [verb]
    glosses: [to crowd around and watch]
  - hanzi: 休养
    pinyin: xiūyǎng
    pos: [verb]
    glosses: [to recuperate]
  - hanzi: 英明
    pinyin: yīngmíng
    pos: [adjective]
    glosses: [wise]
  - hanzi: 专人
    pinyin: zhuānrén
    pos: [noun]
    glosses: [specially assigned person]
  - hanzi: 鞭炮
    pinyin: biānpào
    pos: [noun]
    glosses: [string of firecrackers]
  - hanzi: 不见得
    pinyin: bújiàndé
    pos: [adverb]
    glosses: [not necessarily]
  - hanzi: 殿堂
    pinyin: diàntáng
    pos: [noun]
    glosses: [grand hall]
  - hanzi: 敦促
    pinyin: dūncù
    pos: [verb]
    glosses: [to urge formally]
  - hanzi: 过失
    pinyin: guòshī
    pos: [noun]
    glosses: [negligent error]
  - hanzi: 紧缺
    pinyin: jǐnquē
    pos: [adjective]
    glosses: [in short supply]
  - hanzi: 骏马
    pinyin: jùnmǎ
    pos: [noun]
    glosses: [fine horse]
  - hanzi: 情谊
    pinyin: qíngyì
    pos: [noun]
    glosses: [friendship]
  - hanzi: 三维
    pinyin: sānwéi
    pos: [noun, adjective]
    glosses: [three dimensions, 3D]
  - hanzi: 受苦
    pinyin: shòukǔ
    pos: [verb]
    glosses: [to suffer hardship]
  - hanzi: 摔跤
    pinyin: shuāijiāo
    pos: [verb]
    glosses: [to trip and fall, to wrestle]
