title: Advanced words 2976–3000
emblem: 窒
words:
  - hanzi: 窒息
    pinyin: zhìxī
    pos: [verb]
    glosses: [to suffocate]
  - hanzi: 夹杂
    pinyin: jiāzá
    pos: [verb]
    glosses: [to be mixed with]
  - hanzi: 煽动
    pinyin: shāndòng
    pos: [verb]
    glosses: [to incite]
  - hanzi: 或多或少
    pinyin: huòduō-huòshǎo
    pos: [phrase]
    glosses: [more or less]
  - hanzi: 萝卜
    pinyin: luóbo
    pos: [noun]
    glosses: [radish, turnip]
  - hanzi: 辨别
    pinyin: biànbié
    pos: [verb]
    glosses: [to distinguish]
  - hanzi: 成品
    pinyin: chéngpǐn
    pos: [noun]
    glosses: [finished product]
  - hanzi: 挫败
    pinyin: cuòbài
    pos: [verb]
    glosses: [to thwart]
  - hanzi: 舔
    pinyin: tiǎn
    pos: [verb]
    glosses: [to lick]
  - hanzi: 减退
    pinyin: jiǎntuì
    pos: [verb]
    glosses: [to decline]
  - hanzi: 坚信
    pinyin: jiānxìn
    pos: [verb]
    glosses: [to firmly believe]
  - hanzi: 可疑
    pinyin: kěyí
    pos: [adjective]
    glosses: [suspicious]
  - hanzi: 受贿
    pinyin: shòuhuì
    pos: [verb]
    glosses: [to take bribes, bribery]
  - hanzi: 微型
    pinyin: wēixíng
    pos: [adjective]
    glosses: [miniature]
  - hanzi: 立功
    pinyin: lìgōng
    pos: [verb]
    glosses: [to render outstanding service]
  - hanzi: 嫌疑
    pinyin: xiányí
    pos: [noun]
    glosses: [suspicion]
  - hanzi: 炫耀
    pinyin: xuànyào
    pos: [verb]
    glosses: [to show off]
  - hanzi: 辩证
    pinyin: biànzhèng
    pos: [verb, adjective]
    glosses: [dialectical, to examine critically]
  - hanzi: 得手
    pinyin: déshǒu
    pos: [adjective]
    glosses: [going smoothly, successful]
  - hanzi: 放纵
    pinyin: fàngzòng
    pos: [verb, adjective]
    glosses: [to indulge, unrestrained]
  - hanzi: 山岭
    pinyin: shānlǐng
    pos: [noun]
    glosses: [mountain ridge]
  - hanzi: 稳健
    pinyin: wěnjiàn
    pos: [adjective]
    glosses: [steady and reliable]
  - hanzi: 抡
    pinyin: lūn
    pos: [verb]
    glosses: [to swing with force]
  - hanzi: 牧民
    pinyin: mùmín
    pos: [noun]
    glosses: [herder]
  - hanzi: 气压
    pinyin: qìyā
    pos: [noun]
    glosses: [air pressure]
