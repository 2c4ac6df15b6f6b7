title: Advanced words 51–75
emblem: 真
words:
  - hanzi: 真是
    pinyin: zhēnshi
    pos: [verb]
    glosses: [honestly (expressing annoyance), really]
  - hanzi: 进攻
    pinyin: jìngōng
    pos: [verb]
    glosses: [to attack, offensive]
  - hanzi: 之
    sense: 2
    pinyin: zhī
    pos: [pronoun]
    glosses: [him, her, it, them]
  - hanzi: 决议
    pinyin: juéyì
    pos: [noun]
    glosses: [resolution]
  - hanzi: 驻
    pinyin: zhù
    pos: [verb]
    glosses: [to be stationed]
  - hanzi: 一面
    pinyin: yímiàn
    pos: [noun, adverb]
    glosses: [one side, at the same time]
  - hanzi: 封建
    pinyin: fēngjiàn
    pos: [noun, adjective]
    glosses: [feudalism, feudal]
  - hanzi: 若干
    pinyin: ruògān
    pos: [pronoun]
    glosses: [a certain number]
  - hanzi: 墓
    pinyin: mù
    pos: [noun]
    glosses: [tomb]
  - hanzi: 大陆
    pinyin: dàlù
    pos: [noun]
    glosses: [continent, mainland]
  - hanzi: 境内
    pinyin: jìngnèi
    pos: [noun]
    glosses: [area inside the borders]
  - hanzi: 体制
    pinyin: tǐzhì
    pos: [noun]
    glosses: [system of organization]
  - hanzi: 财政
    pinyin: cáizhèng
    pos: [noun]
    glosses: [public finance, fiscal]
  - hanzi: 斗
    pinyin: dòu
    pos: [verb]
    glosses: [to fight]
  - hanzi: 奔
    pinyin: bèn
    pos: [verb]
    glosses: [to head for]
  - hanzi: 身子
    pinyin: shēnzi
    pos: [noun]
    glosses: [body]
  - hanzi: 弟子
    pinyin: dìzǐ
    pos: [noun]
    glosses: [disciple]
  - hanzi: 宗教
    pinyin: zōngjiào
    pos: [noun]
    glosses: [religion]
  - hanzi: 何
    pinyin: hé
    pos: [pronoun]
    glosses: [what, why]
  - hanzi: 界
    pinyin: jiè
    pos: [noun, suffix]
    glosses: [boundary, professional circles]
  - hanzi: 政权
    pinyin: zhèngquán
    pos: [noun]
    glosses: [political power]
  - hanzi: 善
    pinyin: shàn
    pos: [adjective]
    glosses: [good, kind]
  - hanzi: 功
    pinyin: gōng
    pos: [noun]
    glosses: [merit, skill]
  - hanzi: 攻
    pinyin: gōng
    pos: [verb]
    glosses: [to attack]
  - hanzi: 空军
    pinyin: kōngjūn
    pos: [noun]
    glosses: [air force]
