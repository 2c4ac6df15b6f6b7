title: Advanced words 726–750
emblem: 尊
words:
  - hanzi: 尊严
    pinyin: zūnyán
    pos: [noun]
    glosses: [dignity]
  - hanzi: 应付
    pinyin: yìngfu
    pos: [verb]
    glosses: [to cope with, to do perfunctorily]
  - hanzi: 药材
    pinyin: yàocái
    pos: [noun]
    glosses: [medicinal ingredients]
  - hanzi: 戳
    pinyin: chuō
    pos: [verb, noun]
    glosses: [to poke, stamp]
  - hanzi: 耐
    pinyin: nài
    pos: [verb]
    glosses: [to withstand]
  - hanzi: 劫
    pinyin: jié
    pos: [verb]
    glosses: [to rob]
  - hanzi: 偏偏
    pinyin: piānpiān
    pos: [adverb]
    glosses: [of all things, stubbornly]
  - hanzi: 不准
    pinyin: bù zhǔn
    pos: [phrase]
    glosses: [not to be allowed, to forbid]
  - hanzi: 呼吁
    pinyin: hūyù
    pos: [verb]
    glosses: [to appeal for]
  - hanzi: 珍稀
    pinyin: zhēnxī
    pos: [adjective]
    glosses: [rare and precious]
  - hanzi: 作物
    pinyin: zuòwù
    pos: [noun]
    glosses: [crop]
  - hanzi: 后勤
    pinyin: hòuqín
    pos: [noun]
    glosses: [logistics]
  - hanzi: 侵犯
    pinyin: qīnfàn
    pos: [verb]
    glosses: [to infringe on]
  - hanzi: 安定
    pinyin: āndìng
    pos: [adjective, verb]
    glosses: [stable, to stabilize]
  - hanzi: 垮
    pinyin: kuǎ
    pos: [verb]
    glosses: [to collapse]
  - hanzi: 板块
    pinyin: bǎnkuài
    pos: [noun]
    glosses: [sector, tectonic plate]
  - hanzi: 大片
    pinyin: dàpiàn
    pos: [noun]
    glosses: [blockbuster, large expanse]
  - hanzi: 发作
    pinyin: fāzuò
    pos: [verb]
    glosses: [to flare up]
  - hanzi: 有意
    pinyin: yǒuyì
    pos: [verb, adverb]
    glosses: [on purpose, to be inclined to]
  - hanzi: 回归
    pinyin: huíguī
    pos: [verb]
    glosses: [to return]
  - hanzi: 真理
    pinyin: zhēnlǐ
    pos: [noun]
    glosses: [truth]
  - hanzi: 邀
    pinyin: yāo
    pos: [verb]
    glosses: [to invite]
  - hanzi: 腾
    pinyin: téng
    pos: [verb]
    glosses: [to free up, to soar]
  - hanzi: 天堂
    pinyin: tiāntáng
    pos: [noun]
    glosses: [heaven]
  - hanzi: 无力
    pinyin: wúlì
    pos: [verb]
    glosses: [to lack the strength]
