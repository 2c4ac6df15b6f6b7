title: Advanced words 2276–2300
emblem: 演
words:
  - hanzi: 演说
    pinyin: yǎnshuō
    pos: [verb, noun]
    glosses: [to give a speech, speech]
  - hanzi: 有待
    pinyin: yǒudài
    pos: [verb]
    glosses: [to remain to be done]
  - hanzi: 偿还
    pinyin: chánghuán
    pos: [verb]
    glosses: [to pay back]
  - hanzi: 闺女
    pinyin: guīnü
    pos: [noun]
    glosses: [daughter, girl]
  - hanzi: 占用
    pinyin: zhànyòng
    pos: [verb]
    glosses: [to take up]
  - hanzi: 座谈
    pinyin: zuòtán
    pos: [verb]
    glosses: [to hold an informal discussion]
  - hanzi: 疙瘩
    pinyin: gēda
    pos: [noun]
    glosses: [lump, emotional knot]
  - hanzi: 桂花
    pinyin: guìhuā
    pos: [noun]
    glosses: [osmanthus]
  - hanzi: 交纳
    pinyin: jiāonà
    pos: [verb]
    glosses: [to pay (fees)]
  - hanzi: 容忍
    pinyin: róngrěn
    pos: [verb]
    glosses: [to tolerate]
  - hanzi: 果真
    pinyin: guǒzhēn
    pos: [adverb, conjunction]
    glosses: [sure enough, if indeed]
  - hanzi: 疲惫
    pinyin: píbèi
    pos: [adjective]
    glosses: [worn out]
  - hanzi: 牵扯
    pinyin: qiānchě
    pos: [verb]
    glosses: [to involve]
  - hanzi: 蒜
    pinyin: suàn
    pos: [noun]
    glosses: [garlic]
  - hanzi: 危及
    pinyin: wēijí
    pos: [verb]
    glosses: [to endanger]
  - hanzi: 主人公
    pinyin: zhǔréngōng
    pos: [noun]
    glosses: [protagonist]
  - hanzi: 荷花
    pinyin: héhuā
    pos: [noun]
    glosses: [lotus]
  - hanzi: 投放
    pinyin: tóufàng
    pos: [verb]
    glosses: [to put in, to put on the market]
  - hanzi: 边疆
    pinyin: biānjiāng
    pos: [noun]
    glosses: [frontier region]
  - hanzi: 废墟
    pinyin: fèixū
    pos: [noun]
    glosses: [ruins]
  - hanzi: 继而
    pinyin: jì'ér
    pos: [conjunction]
    glosses: [and then]
  - hanzi: 攀升
    pinyin: pānshēng
    pos: [verb]
    glosses: [to climb steadily]
  - hanzi: 先天
    pinyin: xiāntiān
    pos: [noun]
    glosses: [what is inborn, congenital, innate]
  - hanzi: 泻
    pinyin: xiè
    pos: [verb]
    glosses: [to pour down, to have diarrhea]
  - hanzi: 并行
    pinyin: bìngxíng
    pos: [verb]
    glosses: [to run in parallel]
