title: Advanced words 4601–4625
emblem: 标
words:
  - hanzi: 标榜
    pinyin: biāobǎng
    pos: [verb]
    glosses: [to parade as a virtue]
  - hanzi: 不动产
    pinyin: búdòngchǎn
    pos: [noun]
    glosses: [real estate]
  - hanzi: 巢穴
    pinyin: cháoxué
    pos: [noun]
    glosses: [nest, lair]
  - hanzi: 嫁妆
    pinyin: jiàzhuang
    pos: [noun]
    glosses: [dowry]
  - hanzi: 警钟
    pinyin: jǐngzhōng
    pos: [noun]
    glosses: [alarm bell]
  - hanzi: 开动
    pinyin: kāidòng
    pos: [verb]
    glosses: [to set in motion]
  - hanzi: 口吃
    pinyin: kǒuchī
    pos: [verb]
    glosses: [to stutter, to stammer]
  - hanzi: 面红耳赤
    pinyin: miànhóng-ěrchì
    pos: [phrase]
    glosses: [red in the face]
  - hanzi: 切磋
    pinyin: qiēcuō
    pos: [verb]
    glosses: [to learn from each other]
  - hanzi: 甜美
    pinyin: tiánměi
    pos: [adjective]
    glosses: [sweet and pleasant]
  - hanzi: 忠告
    pinyin: zhōnggào
    pos: [verb, noun]
    glosses: [sincere advice, to advise sincerely]
  - hanzi: 助力
    pinyin: zhùlì
    pos: [verb, noun]
    glosses: [to assist, boost]
  - hanzi: 波澜
    pinyin: bōlán
    pos: [noun]
    glosses: [great waves, upheaval]
  - hanzi: 厄运
    pinyin: èyùn
    pos: [noun]
    glosses: [misfortune]
  - hanzi: 恶作剧
    pinyin: èzuòjù
    pos: [verb, noun]
    glosses: [prank, to play a prank]
  - hanzi: 航天员
    pinyin: hángtiānyuán
    pos: [noun]
    glosses: [astronaut]
  - hanzi: 和蔼
    pinyin: hé'ǎi
    pos: [adjective]
    glosses: [amiable]
  - hanzi: 荒诞
    pinyin: huāngdàn
    pos: [adjective]
    glosses: [fantastical and absurd]
  - hanzi: 口水
    pinyin: kǒushuǐ
    pos: [noun]
    glosses: [saliva]
  - hanzi: 零碎
    pinyin: língsuì
    pos: [adjective, noun]
    glosses: [fragmentary, odds and ends]
  - hanzi: 切身
    pinyin: qièshēn
    pos: [adjective]
    glosses: [personal, of immediate concern]
  - hanzi: 失态
    pinyin: shītài
    pos: [verb]
    glosses: [to lose one's composure]
  - hanzi: 水汽
    pinyin: shuǐqì
    pos: [noun]
    glosses: [water vapor]
  - hanzi: 辞典
    pinyin: cídiǎn
    pos: [noun]
    glosses: [dictionary]
  - hanzi: 电线
    pinyin: diànxiàn
    pos: [noun]
    glosses: [electric wire]
