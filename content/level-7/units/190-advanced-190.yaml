title: Advanced words 4726–4750
emblem: 倔
words:
  - hanzi: 倔
    pinyin: juè
    pos: [adjective]
    glosses: [gruff and stubborn]
  - hanzi: 口碑
    pinyin: kǒubēi
    pos: [noun]
    glosses: [word-of-mouth reputation]
  - hanzi: 秘方
    pinyin: mìfāng
    traditional: 秘方
    pos: [noun]
    glosses: [secret recipe]
  - hanzi: 扑面而来
    pinyin: pūmiàn'érlái
    pos: [phrase]
    glosses: [to hit one full in the face]
  - hanzi: 透气
    pinyin: tòuqì
    pos: [verb]
    glosses: [to let air through, to get fresh air]
  - hanzi: 烟花
    pinyin: yānhuā
    pos: [noun]
    glosses: [fireworks]
  - hanzi: 隐性
    pinyin: yǐnxìng
    pos: [adjective]
    glosses: [hidden, recessive]
  - hanzi: 罪魁祸首
    pinyin: zuìkuí-huòshǒu
    pos: [phrase]
    glosses: [chief culprit]
  - hanzi: 足智多谋
    pinyin: zúzhì-duōmóu
    pos: [phrase]
    glosses: [resourceful]
  - hanzi: 费劲
    pinyin: fèijìn
    pos: [verb]
    glosses: [to take great effort]
  - hanzi: 寒带
    pinyin: hándài
    pos: [noun]
    glosses: [polar zone]
  - hanzi: 基本功
    pinyin: jīběngōng
    pos: [noun]
    glosses: [basic skills]
  - hanzi: 敬爱
    pinyin: jìng'ài
    pos: [verb]
    glosses: [to respect and love]
  - hanzi: 口香糖
    pinyin: kǒuxiāngtáng
    pos: [noun]
    glosses: [chewing gum]
  - hanzi: 默默无闻
    pinyin: mòmò-wúwén
    pos: [phrase]
    glosses: [unknown to the public]
  - hanzi: 千变万化
    pinyin: qiānbiàn-wànhuà
    pos: [phrase]
    glosses: [ever-changing]
  - hanzi: 千钧一发
    pinyin: qiānjūn-yífà
    pos: [phrase]
    glosses: [hanging by a thread]
  - hanzi: 拖累
    pinyin: tuōlěi
    pos: [verb]
    glosses: [to be a burden on]
  - hanzi: 挖苦
    pinyin: wāku
    pos: [verb]
    glosses: [to speak sarcastically of]
  - hanzi: 维权
    pinyin: wéiquán
    pos: [verb]
    glosses: [to defend one's rights]
  - hanzi: 凶残
    pinyin: xiōngcán
    pos: [adjective]
    glosses: [savage]
  - hanzi: 与时俱进
    pinyin: yǔshí-jùjìn
    pos: [phrase]
    glosses: [to keep up with the times]
  - hanzi: 周折
    pinyin: zhōuzhé
    pos: [noun]
    glosses: [complications]
  - hanzi: 出走
    pinyin: chūzǒu
    pos: [verb]
    glosses: [to run away from home]
  - hanzi: 公示
    pinyin: gōngshì
    pos: [verb]
    glosses: [to post for public comment]
