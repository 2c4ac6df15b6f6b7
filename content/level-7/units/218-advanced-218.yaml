title: Advanced words 5426–5450
emblem: 大
words:
  - hanzi: 大公无私
    pinyin: dàgōng-wúsī
    pos: [phrase]
    glosses: [selfless and impartial]
  - hanzi: 贺电
    pinyin: hèdiàn
    pos: [noun]
    glosses: [message of congratulation]
  - hanzi: 郊游
    pinyin: jiāoyóu
    pos: [verb]
    glosses: [to go on an outing]
  - hanzi: 两下子
    pinyin: liǎngxiàzi
    pos: [quantity, noun]
    glosses: [real skill, a couple of times]
  - hanzi: 偏旁
    pinyin: piānpáng
    pos: [noun]
    glosses: [component of a character]
  - hanzi: 天长地久
    pinyin: tiāncháng-dìjiǔ
    pos: [phrase]
    glosses: [everlasting]
  - hanzi: 观感
    pinyin: guāngǎn
    pos: [noun]
    glosses: [impressions]
  - hanzi: 伤脑筋
    pinyin: shāng nǎojīn
    pos: [phrase]
    glosses: [troublesome]
  - hanzi: 亡羊补牢
    pinyin: wángyáng-bǔláo
    pos: [phrase]
    glosses: [better to fix it late than never]
  - hanzi: 定心丸
    pinyin: dìngxīnwán
    pos: [noun]
    glosses: [reassurance]
  - hanzi: 井底之蛙
    pinyin: jǐngdǐzhīwā
    pos: [phrase]
    glosses: [person with a narrow outlook]
  - hanzi: 贪吃
    pinyin: tānchī
    pos: [adjective]
    glosses: [gluttonous]
  - hanzi: 救死扶伤
    pinyin: jiùsǐ-fúshāng
    pos: [phrase]
    glosses: [to save lives and heal the injured]
  - hanzi: 胖乎乎
    pinyin: pànghūhū
    pos: [adjective]
    glosses: [chubby]
  - hanzi: 伸张
    pinyin: shēnzhāng
    pos: [verb]
    glosses: [to uphold (justice)]
  - hanzi: 供暖
    pinyin: gōngnuǎn
    pos: [verb]
    glosses: [to supply heating, heating]
  - hanzi: 扣人心弦
    pinyin: kòurénxīnxián
    pos: [phrase]
    glosses: [gripping]
  - hanzi: 泰斗
    pinyin: tàidǒu
    pos: [noun]
    glosses: [leading authority]
  - hanzi: 呛
    pinyin: qiàng
    pos: [verb]
    glosses: [to irritate the nose or throat]
  - hanzi: 呛
    pinyin: qiāng
    pos: [verb]
    glosses: [to choke on food or drink]
  - hanzi: 飞禽走兽
    pinyin: fēiqín-zǒushòu
    pos: [phrase]
    glosses: [birds and beasts]
  - hanzi: 改邪归正
    pinyin: gǎixié-guīzhèng
    pos: [phrase]
    glosses: [to mend one's ways]
  - hanzi: 集思广益
    pinyin: jísī-guǎngyì
    pos: [phrase]
    glosses: [to pool ideas]
  - hanzi: 配音
    pinyin: pèiyīn
    pos: [verb]
    glosses: [to dub, voice-over]
  - hanzi: 天分
    pinyin: tiānfèn
    pos: [noun]
    glosses: [natural gift]
