title: Advanced words 4701–4725
emblem: 刹
words:
  - hanzi: 刹那
    pinyin: chànà
    pos: [noun]
    glosses: [split second]
  - hanzi: 跌幅
    pinyin: diēfú
    pos: [noun]
    glosses: [size of a decline]
  - hanzi: 东张西望
    pinyin: dōngzhāng-xīwàng
    pos: [phrase]
    glosses: [to look this way and that]
  - hanzi: 高调
    pinyin: gāodiào
    pos: [noun, adjective]
    glosses: [high-profile, lofty talk]
  - hanzi: 接手
    pinyin: jiēshǒu
    pos: [verb]
    glosses: [to take over]
  - hanzi: 继母
    pinyin: jìmǔ
    pos: [noun]
    glosses: [stepmother]
  - hanzi: 马桶
    pinyin: mǎtǒng
    pos: [noun]
    glosses: [toilet, toilet bowl]
  - hanzi: 梦寐以求
    pinyin: mèngmèiyǐqiú
    pos: [phrase]
    glosses: [to long for day and night]
  - hanzi: 耐人寻味
    pinyin: nàirénxúnwèi
    pos: [phrase]
    glosses: [thought-provoking]
  - hanzi: 草率
    pinyin: cǎoshuài
    pos: [adjective]
    glosses: [rash, slapdash]
  - hanzi: 悔恨
    pinyin: huǐhèn
    pos: [verb]
    glosses: [to regret bitterly]
  - hanzi: 架势
    pinyin: jiàshi
    pos: [noun]
    glosses: [stance, manner]
  - hanzi: 庙会
    pinyin: miàohuì
    pos: [noun]
    glosses: [temple fair]
  - hanzi: 特邀
    pinyin: tèyāo
    pos: [verb]
    glosses: [to invite specially]
  - hanzi: 出局
    pinyin: chūjú
    pos: [verb]
    glosses: [to be eliminated]
  - hanzi: 厚道
    pinyin: hòudao
    pos: [adjective]
    glosses: [kind and honest]
  - hanzi: 后盾
    pinyin: hòudùn
    pos: [noun]
    glosses: [backing]
  - hanzi: 后顾之忧
    pinyin: hòugùzhīyōu
    pos: [phrase]
    glosses: [worries that hold one back]
  - hanzi: 火辣辣
    pinyin: huǒlàlà
    pos: [adjective]
    glosses: [burning]
  - hanzi: 礁石
    pinyin: jiāoshí
    pos: [noun]
    glosses: [reef]
  - hanzi: 收据
    pinyin: shōujù
    pos: [noun]
    glosses: [receipt]
  - hanzi: 体魄
    pinyin: tǐpò
    pos: [noun]
    glosses: [physique]
  - hanzi: 招揽
    pinyin: zhāolǎn
    pos: [verb]
    glosses: [to solicit]
  - hanzi: 病历
    pinyin: bìnglì
    pos: [noun]
    glosses: [medical record]
  - hanzi: 谎话
    pinyin: huǎnghuà
    pos: [noun]
    glosses: [lie]
