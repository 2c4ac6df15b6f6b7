title: Advanced words 776–800
emblem: 筒
words:
  - hanzi: 筒
    pinyin: tǒng
    pos: [noun]
    glosses: [tube]
  - hanzi: 浓郁
    pinyin: nóngyù
    pos: [adjective]
    glosses: [rich (of scent or flavor)]
  - hanzi: 江山
    pinyin: jiāngshān
    pos: [noun]
    glosses: [the land, state power]
  - hanzi: 光辉
    pinyin: guānghuī
    pos: [noun, adjective]
    glosses: [radiance, glorious]
  - hanzi: 遵循
    pinyin: zūnxún
    pos: [verb]
    glosses: [to follow]
  - hanzi: 抗议
    pinyin: kàngyì
    pos: [verb]
    glosses: [to protest, protest]
  - hanzi: 谴责
    pinyin: qiǎnzé
    pos: [verb]
    glosses: [to condemn]
  - hanzi: 探测
    pinyin: tàncè
    pos: [verb]
    glosses: [to probe, to detect]
  - hanzi: 气势
    pinyin: qìshì
    pos: [noun]
    glosses: [imposing force]
  - hanzi: 玄
    pinyin: xuán
    pos: [adjective]
    glosses: [abstruse, far-fetched]
  - hanzi: 粉碎
    pinyin: fěnsuì
    pos: [adjective, verb]
    glosses: [to smash, in pieces]
  - hanzi: 半数
    pinyin: bànshù
    pos: [noun]
    glosses: [half the number]
  - hanzi: 手腕
    pinyin: shǒuwàn
    pos: [noun]
    glosses: [wrist, finesse]
  - hanzi: 受理
    pinyin: shòulǐ
    pos: [verb]
    glosses: [to accept a case]
  - hanzi: 同盟
    pinyin: tóngméng
    pos: [verb, noun]
    glosses: [alliance, to ally]
  - hanzi: 苗
    pinyin: miáo
    pos: [noun]
    glosses: [seedling]
  - hanzi: 盛行
    pinyin: shèngxíng
    pos: [verb]
    glosses: [to be prevalent]
  - hanzi: 隧道
    pinyin: suìdào
    pos: [noun]
    glosses: [tunnel]
  - hanzi: 良
    pinyin: liáng
    pos: [adverb]
    glosses: [very (literary), good (in compounds)]
  - hanzi: 谜
    pinyin: mí
    pos: [noun]
    glosses: [riddle, mystery]
  - hanzi: 道具
    pinyin: dàojù
    pos: [noun]
    glosses: [stage prop]
  - hanzi: 灌溉
    pinyin: guàngài
    pos: [verb]
    glosses: [to irrigate]
  - hanzi: 特权
    pinyin: tèquán
    pos: [noun]
    glosses: [privilege]
  - hanzi: 栽培
    pinyin: zāipéi
    pos: [verb]
    glosses: [to cultivate]
  - hanzi: 屁股
    pinyin: pìgu
    pos: [noun]
    glosses: [buttocks, butt]
