title: Advanced words 4526–4550
emblem: 得
words:
  - hanzi: 得心应手
    pinyin: déxīn-yìngshǒu
    pos: [phrase]
    glosses: [with practiced ease]
  - hanzi: 肤浅
    pinyin: fūqiǎn
    pos: [adjective]
    glosses: [superficial]
  - hanzi: 后遗症
    pinyin: hòuyízhèng
    pos: [noun]
    glosses: [aftereffect]
  - hanzi: 脊梁
    pinyin: jǐliáng
    pos: [noun]
    glosses: [backbone]
  - hanzi: 赛车
    pinyin: sàichē
    pos: [verb, noun]
    glosses: [to race cars, race car]
  - hanzi: 扫兴
    pinyin: sǎoxìng
    pos: [adjective]
    glosses: [disappointing, to spoil the fun]
  - hanzi: 受挫
    pinyin: shòucuò
    pos: [verb]
    glosses: [to suffer a setback]
  - hanzi: 天经地义
    pinyin: tiānjīng-dìyì
    pos: [phrase]
    glosses: [right and proper]
  - hanzi: 转播
    pinyin: zhuǎnbō
    pos: [verb]
    glosses: [to relay a broadcast]
  - hanzi: 灼热
    pinyin: zhuórè
    pos: [adjective]
    glosses: [scorching]
  - hanzi: 过瘾
    pinyin: guòyǐn
    pos: [adjective]
    glosses: [thoroughly satisfying]
  - hanzi: 好受
    pinyin: hǎoshòu
    pos: [adjective]
    glosses: [feeling comfortable]
  - hanzi: 能耗
    pinyin: nénghào
    pos: [noun]
    glosses: [energy consumption]
  - hanzi: 僻静
    pinyin: pìjìng
    pos: [adjective]
    glosses: [secluded]
  - hanzi: 气馁
    pinyin: qìněi
    pos: [adjective]
    glosses: [discouraged]
  - hanzi: 挑
    pinyin: tiǎo
    pos: [verb]
    glosses: [to raise with a pole, to stir up]
  - hanzi: 露
    sense: 2
    pinyin: lù
    pos: [noun]
    glosses: [dew]
  - hanzi: 带路
    pinyin: dàilù
    pos: [verb]
    glosses: [to lead the way]
  - hanzi: 过道
    pinyin: guòdào
    pos: [noun]
    glosses: [corridor]
  - hanzi: 接济
    pinyin: jiējì
    pos: [verb]
    glosses: [to give material help to]
  - hanzi: 懒惰
    pinyin: lǎnduò
    pos: [adjective]
    glosses: [lazy]
  - hanzi: 利索
    pinyin: lìsuo
    pos: [adjective]
    glosses: [nimble, tidy]
  - hanzi: 启迪
    pinyin: qǐdí
    pos: [verb]
    glosses: [to enlighten]
  - hanzi: 生疏
    pinyin: shēngshū
    pos: [adjective]
    glosses: [unfamiliar, rusty]
  - hanzi: 条理
    pinyin: tiáolǐ
    pos: [noun]
    glosses: [logical order]
