title: Advanced words 1151–1175
emblem: 人
words:
  - hanzi: 人性
    pinyin: rénxìng
    pos: [noun]
    glosses: [human nature]
  - hanzi: 施展
    pinyin: shīzhǎn
    pos: [verb]
    glosses: [to put (one's talents) to full use]
  - hanzi: 越发
    pinyin: yuèfā
    pos: [adverb]
    glosses: [all the more]
  - hanzi: 制裁
    pinyin: zhìcái
    pos: [verb]
    glosses: [to impose sanctions, sanctions]
  - hanzi: 出面
    pinyin: chūmiàn
    pos: [verb]
    glosses: [to step in personally]
  - hanzi: 盈利
    pinyin: yínglì
    pos: [noun]
    glosses: [profit, to make a profit]
  - hanzi: 界限
    pinyin: jièxiàn
    pos: [noun]
    glosses: [limit, dividing line]
  - hanzi: 脾
    pinyin: pí
    pos: [noun]
    glosses: [spleen]
  - hanzi: 征收
    pinyin: zhēngshōu
    pos: [verb]
    glosses: [to levy]
  - hanzi: 准则
    pinyin: zhǔnzé
    pos: [noun]
    glosses: [norm]
  - hanzi: 遮
    pinyin: zhē
    pos: [verb]
    glosses: [to cover from view]
  - hanzi: 功力
    pinyin: gōnglì
    pos: [noun]
    glosses: [mastery]
  - hanzi: 没收
    pinyin: mòshōu
    pos: [verb]
    glosses: [to confiscate]
  - hanzi: 攻克
    pinyin: gōngkè
    pos: [verb]
    glosses: [to conquer]
  - hanzi: 关节
    pinyin: guānjié
    pos: [noun]
    glosses: [joint]
  - hanzi: 判处
    pinyin: pànchǔ
    pos: [verb]
    glosses: [to sentence]
  - hanzi: 四肢
    pinyin: sìzhī
    pos: [noun]
    glosses: [the four limbs]
  - hanzi: 违背
    pinyin: wéibèi
    pos: [verb]
    glosses: [to go against]
  - hanzi: 昼夜
    pinyin: zhòuyè
    pos: [noun]
    glosses: [day and night]
  - hanzi: 处境
    pinyin: chǔjìng
    pos: [noun]
    glosses: [plight]
  - hanzi: 名誉
    pinyin: míngyù
    pos: [noun, adjective]
    glosses: [good name, honorary]
  - hanzi: 雕塑
    pinyin: diāosù
    pos: [verb, noun]
    glosses: [sculpture, to sculpt]
  - hanzi: 申诉
    pinyin: shēnsù
    pos: [verb]
    glosses: [to lodge a complaint]
  - hanzi: 目睹
    pinyin: mùdǔ
    pos: [verb]
    glosses: [to witness]
  - hanzi: 内存
    pinyin: nèicún
    pos: [noun]
    glosses: [computer memory, RAM]
