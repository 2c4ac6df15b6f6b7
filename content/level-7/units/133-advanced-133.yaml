title: Advanced words 3301–3325
emblem: 爽
words:
  - hanzi: 爽快
    pinyin: shuǎngkuai
    pos: [adjective]
    glosses: [straightforward, refreshed]
  - hanzi: 蚊子
    pinyin: wénzi
    pos: [noun]
    glosses: [mosquito]
  - hanzi: 招牌
    pinyin: zhāopai
    pos: [noun]
    glosses: [shop sign, signature offering]
  - hanzi: 插图
    pinyin: chātú
    pos: [noun]
    glosses: [illustration]
  - hanzi: 绰号
    pinyin: chuòhào
    pos: [noun]
    glosses: [nickname]
  - hanzi: 少不了
    pinyin: shǎobuliǎo
    pos: [verb]
    glosses: [cannot do without]
  - hanzi: 帖子
    pinyin: tiězi
    pos: [noun]
    glosses: [online post, invitation card]
  - hanzi: 演绎
    pinyin: yǎnyì
    pos: [verb]
    glosses: [to perform, to deduce]
  - hanzi: 草坪
    pinyin: cǎopíng
    pos: [noun]
    glosses: [lawn]
  - hanzi: 互补
    pinyin: hùbǔ
    pos: [verb]
    glosses: [to complement each other]
  - hanzi: 棘手
    pinyin: jíshǒu
    pos: [adjective]
    glosses: [thorny]
  - hanzi: 挤压
    pinyin: jǐyā
    pos: [verb]
    glosses: [to squeeze]
  - hanzi: 怜惜
    pinyin: liánxī
    pos: [verb]
    glosses: [to feel tender pity for]
  - hanzi: 猎物
    pinyin: lièwù
    pos: [noun]
    glosses: [prey]
  - hanzi: 礼服
    pinyin: lǐfú
    pos: [noun]
    glosses: [formal wear]
  - hanzi: 磨损
    pinyin: mósǔn
    pos: [verb]
    glosses: [to wear away]
  - hanzi: 转折点
    pinyin: zhuǎnzhédiǎn
    pos: [noun]
    glosses: [turning point]
  - hanzi: 多边
    pinyin: duōbiān
    pos: [adjective]
    glosses: [multilateral]
  - hanzi: 港湾
    pinyin: gǎngwān
    pos: [noun]
    glosses: [harbor]
  - hanzi: 检讨
    pinyin: jiǎntǎo
    pos: [verb, noun]
    glosses: [to examine one's faults, self-criticism]
  - hanzi: 趴
    pinyin: pā
    pos: [verb]
    glosses: [to lie on one's stomach]
  - hanzi: 私自
    pinyin: sīzì
    pos: [adverb]
    glosses: [without authorization]
  - hanzi: 可恶
    pinyin: kěwù
    pos: [adjective]
    glosses: [detestable]
  - hanzi: 宽敞
    pinyin: kuānchang
    pos: [adjective]
    glosses: [spacious]
  - hanzi: 新春
    pinyin: xīnchūn
    pos: [noun]
    glosses: [Chinese New Year season]
