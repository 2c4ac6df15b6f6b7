title: Advanced words 626–650
emblem: 口
words:
  - hanzi: 口气
    pinyin: kǒuqì
    pos: [noun]
    glosses: [tone of voice]
  - hanzi: 连连
    pinyin: liánlián
    pos: [adverb]
    glosses: [repeatedly]
  - hanzi: 定律
    pinyin: dìnglǜ
    pos: [noun]
    glosses: [scientific law]
  - hanzi: 开采
    pinyin: kāicǎi
    pos: [verb]
    glosses: [to mine]
  - hanzi: 生死
    pinyin: shēngsǐ
    pos: [noun, adjective]
    glosses: [life and death, lasting until death]
  - hanzi: 裂
    pinyin: liè
    pos: [verb]
    glosses: [to crack]
  - hanzi: 俊
    pinyin: jùn
    pos: [adjective]
    glosses: [handsome]
  - hanzi: 削
    pinyin: xiāo
    pos: [verb]
    glosses: [to peel with a knife]
  - hanzi: 兑换
    pinyin: duìhuàn
    pos: [verb]
    glosses: [to exchange (currency)]
  - hanzi: 揭露
    pinyin: jiēlù
    pos: [verb]
    glosses: [to expose]
  - hanzi: 敬
    pinyin: jìng
    pos: [verb]
    glosses: [to respect, to offer politely]
  - hanzi: 暂
    pinyin: zàn
    pos: [adverb]
    glosses: [temporarily]
  - hanzi: 机动
    pinyin: jīdòng
    pos: [adjective]
    glosses: [motorized, flexible]
  - hanzi: 致使
    pinyin: zhìshǐ
    pos: [verb, conjunction]
    glosses: [to cause, with the result that]
  - hanzi: 阴谋
    pinyin: yīnmóu
    pos: [verb, noun]
    glosses: [conspiracy, to conspire]
  - hanzi: 肾
    pinyin: shèn
    pos: [noun]
    glosses: [kidney]
  - hanzi: 一线
    pinyin: yīxiàn
    pos: [noun]
    glosses: [front line]
  - hanzi: 零售
    pinyin: língshòu
    pos: [verb]
    glosses: [to retail, retail]
  - hanzi: 凑
    pinyin: còu
    pos: [verb]
    glosses: [to pool together, to move close]
  - hanzi: 颁发
    pinyin: bānfā
    pos: [verb]
    glosses: [to award, to issue]
  - hanzi: 逮捕
    pinyin: dàibǔ
    pos: [verb]
    glosses: [to arrest]
  - hanzi: 无论如何
    pinyin: wúlùn-rúhé
    pos: [phrase]
    glosses: [no matter what, anyway]
  - hanzi: 怨
    pinyin: yuàn
    pos: [verb]
    glosses: [to blame]
  - hanzi: 迫使
    pinyin: pòshǐ
    pos: [verb]
    glosses: [to compel]
  - hanzi: 曲折
    pinyin: qūzhé
    pos: [adjective]
    glosses: [winding, complicated]
