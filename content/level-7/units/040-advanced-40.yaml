title: Advanced words 976–1000
emblem: 担
words:
  - hanzi: 担负
    pinyin: dānfù
    pos: [verb]
    glosses: [to shoulder]
  - hanzi: 揉
    pinyin: róu
    pos: [verb]
    glosses: [to rub, to knead]
  - hanzi: 实事求是
    pinyin: shíshì-qiúshì
    pos: [phrase]
    glosses: [to go by the facts]
  - hanzi: 凿
    pinyin: záo
    pos: [verb]
    glosses: [to chisel]
  - hanzi: 取胜
    pinyin: qǔshèng
    pos: [verb]
    glosses: [to win]
  - hanzi: 手脚
    pinyin: shǒujiǎo
    pos: [noun]
    glosses: [movements, underhanded trick]
  - hanzi: 纵横
    pinyin: zònghéng
    pos: [adjective, verb]
    glosses: [crisscrossing, to move unhindered]
  - hanzi: 诧异
    pinyin: chàyì
    pos: [adjective]
    glosses: [astonished]
  - hanzi: 垫
    pinyin: diàn
    pos: [verb, noun]
    glosses: [to pad, cushion, to pay for someone for now]
  - hanzi: 盏
    pinyin: zhǎn
    pos: [measure word]
    glosses: [(measure word for lamps)]
  - hanzi: 淡水
    pinyin: dànshuǐ
    pos: [noun]
    glosses: [fresh water]
  - hanzi: 理智
    pinyin: lǐzhì
    pos: [noun, adjective]
    glosses: [reason, rational]
  - hanzi: 光泽
    pinyin: guāngzé
    pos: [noun]
    glosses: [sheen]
  - hanzi: 融资
    pinyin: róngzī
    pos: [verb, noun]
    glosses: [to raise finance, financing]
  - hanzi: 一旁
    pinyin: yìpáng
    pos: [noun]
    glosses: [one side]
  - hanzi: 兼任
    pinyin: jiānrèn
    pos: [verb]
    glosses: [to hold a concurrent post]
  - hanzi: 勋章
    pinyin: xūnzhāng
    traditional: 勳章
    pos: [noun]
    glosses: [medal]
  - hanzi: 磕
    pinyin: kē
    pos: [verb]
    glosses: [to knock against]
  - hanzi: 僧人
    pinyin: sēngrén
    pos: [noun]
    glosses: [monk]
  - hanzi: 勿
    pinyin: wù
    pos: [adverb]
    glosses: [do not]
  - hanzi: 翻身
    pinyin: fānshēn
    pos: [verb]
    glosses: [to turn over, to turn one's fortunes around]
  - hanzi: 波动
    pinyin: bōdòng
    pos: [verb]
    glosses: [to fluctuate]
  - hanzi: 乐园
    pinyin: lèyuán
    pos: [noun]
    glosses: [paradise, amusement park]
  - hanzi: 移植
    pinyin: yízhí
    pos: [verb]
    glosses: [to transplant, transplant]
  - hanzi: 招数
    pinyin: zhāoshù
    pos: [noun]
    glosses: [move, trick]
