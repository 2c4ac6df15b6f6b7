title: Advanced words 3051–3075
emblem: 回
words:
  - hanzi: 回落
    pinyin: huíluò
    pos: [verb]
    glosses: [to fall back]
  - hanzi: 筛
    pinyin: shāi
    pos: [verb]
    glosses: [to sift]
  - hanzi: 挑衅
    pinyin: tiǎoxìn
    pos: [verb]
    glosses: [to provoke]
  - hanzi: 医务
    pinyin: yīwù
    pos: [noun]
    glosses: [medical work]
  - hanzi: 伯母
    pinyin: bómǔ
    pos: [noun]
    glosses: [aunt (wife of father's elder brother)]
  - hanzi: 了结
    pinyin: liǎojié
    pos: [verb]
    glosses: [to settle]
  - hanzi: 灵敏
    pinyin: língmǐn
    pos: [adjective]
    glosses: [sensitive]
  - hanzi: 明智
    pinyin: míngzhì
    pos: [adjective]
    glosses: [wise]
  - hanzi: 停泊
    pinyin: tíngbó
    pos: [verb]
    glosses: [to moor]
  - hanzi: 汹涌
    pinyin: xiōngyǒng
    pos: [verb]
    glosses: [to surge]
  - hanzi: 遗嘱
    pinyin: yízhǔ
    pos: [noun]
    glosses: [last will]
  - hanzi: 秤
    pinyin: chèng
    pos: [noun]
    glosses: [scales]
  - hanzi: 冲洗
    pinyin: chōngxǐ
    pos: [verb]
    glosses: [to rinse, to develop film]
  - hanzi: 出具
    pinyin: chūjù
    pos: [verb]
    glosses: [to issue (a document)]
  - hanzi: 登场
    pinyin: dēngchǎng
    pos: [verb]
    glosses: [to come on stage]
  - hanzi: 扣除
    pinyin: kòuchú
    pos: [verb]
    glosses: [to deduct]
  - hanzi: 埋藏
    pinyin: máicáng
    pos: [verb]
    glosses: [to lie buried]
  - hanzi: 取缔
    pinyin: qǔdì
    pos: [verb]
    glosses: [to ban]
  - hanzi: 身价
    pinyin: shēnjià
    pos: [noun]
    glosses: [personal worth]
  - hanzi: 妄想
    pinyin: wàngxiǎng
    pos: [verb, noun]
    glosses: [to hope in vain, delusion]
  - hanzi: 寻觅
    pinyin: xúnmì
    pos: [verb]
    glosses: [to seek]
  - hanzi: 惨白
    pinyin: cǎnbái
    pos: [adjective]
    glosses: [deathly pale]
  - hanzi: 过硬
    pinyin: guòyìng
    pos: [adjective]
    glosses: [up to the toughest test]
  - hanzi: 延误
    pinyin: yánwù
    pos: [verb]
    glosses: [to delay]
  - hanzi: 针灸
    pinyin: zhēnjiǔ
    pos: [noun]
    glosses: [acupuncture and moxibustion]
