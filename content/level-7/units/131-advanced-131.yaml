title: Advanced words 3251–3275
emblem: 补
words:
  - hanzi: 补救
    pinyin: bǔjiù
    pos: [verb]
    glosses: [to remedy]
  - hanzi: 倒塌
    pinyin: dǎotā
    pos: [verb]
    glosses: [to collapse]
  - hanzi: 浸泡
    pinyin: jìnpào
    pos: [verb]
    glosses: [to soak]
  - hanzi: 恐龙
    pinyin: kǒnglóng
    pos: [noun]
    glosses: [dinosaur]
  - hanzi: 款待
    pinyin: kuǎndài
    pos: [verb]
    glosses: [to treat hospitably]
  - hanzi: 框
    pinyin: kuàng
    pos: [noun, verb]
    glosses: [frame, to box in]
  - hanzi: 美妙
    pinyin: měimiào
    pos: [adjective]
    glosses: [wonderful]
  - hanzi: 潜伏
    pinyin: qiánfú
    pos: [verb]
    glosses: [to lurk]
  - hanzi: 区区
    pinyin: qūqū
    pos: [adjective]
    glosses: [mere]
  - hanzi: 显微镜
    pinyin: xiǎnwēijìng
    pos: [noun]
    glosses: [microscope]
  - hanzi: 夕阳
    pinyin: xīyáng
    pos: [noun, adjective]
    glosses: [setting sun, declining]
  - hanzi: 烟火
    pinyin: yānhuǒ
    pos: [noun]
    glosses: [smoke and fire, cooked food]
  - hanzi: 演示
    pinyin: yǎnshì
    pos: [verb]
    glosses: [to demonstrate]
  - hanzi: 宝藏
    pinyin: bǎozàng
    pos: [noun]
    glosses: [hidden treasure]
  - hanzi: 倔强
    pinyin: juéjiàng
    pos: [adjective]
    glosses: [unyielding]
  - hanzi: 惬意
    pinyin: qièyì
    pos: [adjective]
    glosses: [pleasantly content]
  - hanzi: 盛会
    pinyin: shènghuì
    pos: [noun]
    glosses: [grand gathering]
  - hanzi: 舒畅
    pinyin: shūchàng
    pos: [adjective]
    glosses: [relaxed and happy]
  - hanzi: 凶狠
    pinyin: xiōnghěn
    pos: [adjective]
    glosses: [vicious]
  - hanzi: 次要
    pinyin: cìyào
    pos: [adjective]
    glosses: [secondary]
  - hanzi: 到头来
    pinyin: dàotóulái
    pos: [adverb]
    glosses: [in the end]
  - hanzi: 浮动
    pinyin: fúdòng
    pos: [verb]
    glosses: [to fluctuate]
  - hanzi: 凯旋
    pinyin: kǎixuán
    pos: [verb]
    glosses: [to return in triumph]
  - hanzi: 契机
    pinyin: qìjī
    pos: [noun]
    glosses: [opportunity]
  - hanzi: 陷害
    pinyin: xiànhài
    pos: [verb]
    glosses: [to frame, to set up]
