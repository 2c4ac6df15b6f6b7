title: Advanced words 3451–3475
emblem: 探
words:
  - hanzi: 探望
    pinyin: tànwàng
    pos: [verb]
    glosses: [to pay a visit to]
  - hanzi: 推选
    pinyin: tuīxuǎn
    pos: [verb]
    glosses: [to elect]
  - hanzi: 温室
    pinyin: wēnshì
    pos: [noun]
    glosses: [greenhouse]
  - hanzi: 嗅觉
    pinyin: xiùjué
    pos: [noun]
    glosses: [sense of smell]
  - hanzi: 葬礼
    pinyin: zànglǐ
    pos: [noun]
    glosses: [funeral]
  - hanzi: 不懈
    pinyin: búxiè
    pos: [adjective]
    glosses: [unremitting]
  - hanzi: 读物
    pinyin: dúwù
    pos: [noun]
    glosses: [reading material]
  - hanzi: 乏力
    pinyin: fálì
    pos: [adjective, verb]
    glosses: [weak, to lack strength]
  - hanzi: 共同体
    pinyin: gòngtóngtǐ
    pos: [noun]
    glosses: [community]
  - hanzi: 难关
    pinyin: nánguān
    pos: [noun]
    glosses: [difficult hurdle]
  - hanzi: 聘用
    pinyin: pìnyòng
    pos: [verb]
    glosses: [to employ]
  - hanzi: 缺席
    pinyin: quēxí
    pos: [verb]
    glosses: [to be absent]
  - hanzi: 涉嫌
    pinyin: shèxián
    pos: [verb]
    glosses: [to be suspected of]
  - hanzi: 错觉
    pinyin: cuòjué
    pos: [noun]
    glosses: [illusion]
  - hanzi: 阁楼
    pinyin: gélóu
    pos: [noun]
    glosses: [attic]
  - hanzi: 毁坏
    pinyin: huǐhuài
    pos: [verb]
    glosses: [to damage]
  - hanzi: 简体字
    pinyin: jiǎntǐzì
    pos: [noun]
    glosses: [simplified character]
  - hanzi: 无能为力
    pinyin: wúnéngwéilì
    pos: [phrase]
    glosses: [powerless]
  - hanzi: 新奇
    pinyin: xīnqí
    pos: [adjective]
    glosses: [novel]
  - hanzi: 遥控
    pinyin: yáokòng
    pos: [verb]
    glosses: [to control remotely, remote control]
  - hanzi: 张扬
    pinyin: zhāngyáng
    pos: [verb]
    glosses: [to publicize, to flaunt]
  - hanzi: 空洞
    pinyin: kōngdòng
    pos: [noun, adjective]
    glosses: [hollow, cavity]
  - hanzi: 欺诈
    pinyin: qīzhà
    pos: [verb]
    glosses: [to defraud, fraud]
  - hanzi: 梯子
    pinyin: tīzi
    pos: [noun]
    glosses: [ladder]
  - hanzi: 瘾
    pinyin: yǐn
    pos: [noun]
    glosses: [addiction]
