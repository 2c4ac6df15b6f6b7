title: Advanced words 5376–5400
emblem: 海
words:
  - hanzi: 海量
    pinyin: hǎiliàng
    pos: [noun, adjective]
    glosses: [massive, great capacity for alcohol]
  - hanzi: 敬而远之
    pinyin: jìng'éryuǎnzhī
    pos: [phrase]
    glosses: [to keep a respectful distance]
  - hanzi: 前无古人
    pinyin: qiánwúgǔrén
    pos: [phrase]
    glosses: [without parallel in history]
  - hanzi: 任重道远
    pinyin: rènzhòng-dàoyuǎn
    pos: [phrase]
    glosses: [the task is heavy and the road is long]
  - hanzi: 搜救
    pinyin: sōujiù
    pos: [verb]
    glosses: [to search and rescue]
  - hanzi: 投稿
    pinyin: tóugǎo
    pos: [verb]
    glosses: [to submit for publication]
  - hanzi: 头条
    pinyin: tóutiáo
    pos: [noun]
    glosses: [headline story]
  - hanzi: 乐谱
    pinyin: yuèpǔ
    pos: [noun]
    glosses: [sheet music]
  - hanzi: 张灯结彩
    pinyin: zhāngdēng-jiécǎi
    pos: [phrase]
    glosses: [to deck with lanterns and streamers]
  - hanzi: 走弯路
    pinyin: zǒu wānlù
    pos: [phrase]
    glosses: [to waste effort on a wrong approach]
  - hanzi: 包罗万象
    pinyin: bāoluó-wànxiàng
    pos: [phrase]
    glosses: [all-embracing]
  - hanzi: 讹诈
    pinyin: ézhà
    pos: [verb]
    glosses: [to extort]
  - hanzi: 螺丝
    pinyin: luósī
    pos: [noun]
    glosses: [screw]
  - hanzi: 没辙
    pinyin: méizhé
    pos: [verb]
    glosses: [to be out of options]
  - hanzi: 美中不足
    pinyin: měizhōng-bùzú
    pos: [phrase]
    glosses: [a flaw in something otherwise perfect]
  - hanzi: 燃放
    pinyin: ránfàng
    pos: [verb]
    glosses: [to set off (fireworks)]
  - hanzi: 三番五次
    pinyin: sānfān-wǔcì
    pos: [phrase]
    glosses: [over and over]
  - hanzi: 硕果
    pinyin: shuòguǒ
    pos: [noun]
    glosses: [great achievement]
  - hanzi: 各抒己见
    pinyin: gèshū-jǐjiàn
    pos: [phrase]
    glosses: [each airs their own views]
  - hanzi: 领养
    pinyin: lǐngyǎng
    pos: [verb]
    glosses: [to adopt]
  - hanzi: 拼接
    pinyin: pīnjiē
    pos: [verb]
    glosses: [to piece together]
  - hanzi: 琴棋书画
    pinyin: qín-qí-shū-huà
    pos: [phrase]
    glosses: ["music, chess, calligraphy and painting"]
  - hanzi: 求同存异
    pinyin: qiútóng-cúnyì
    pos: [phrase]
    glosses: [to seek common ground despite differences]
  - hanzi: 说情
    pinyin: shuōqíng
    pos: [verb]
    glosses: [to plead for someone]
  - hanzi: 天伦之乐
    pinyin: tiānlúnzhīlè
    pos: [phrase]
    glosses: [joys of family life]
