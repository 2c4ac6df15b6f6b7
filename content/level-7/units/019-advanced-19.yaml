title: Advanced words 451–475
emblem: 治
words:
  - hanzi: 治安
    pinyin: zhì'ān
    pos: [noun]
    glosses: [public order, public security]
  - hanzi: 碑
    pinyin: bēi
    pos: [noun]
    glosses: [stone tablet]
  - hanzi: 狂
    pinyin: kuáng
    pos: [adjective]
    glosses: [wild, arrogant]
  - hanzi: 溜
    pinyin: liū
    pos: [verb]
    glosses: [to slip away, to slide]
  - hanzi: 肿瘤
    pinyin: zhǒngliú
    pos: [noun]
    glosses: [tumor]
  - hanzi: 火山
    pinyin: huǒshān
    pos: [noun]
    glosses: [volcano]
  - hanzi: 权益
    pinyin: quányì
    pos: [noun]
    glosses: [rights and interests]
  - hanzi: 瞪
    pinyin: dèng
    pos: [verb]
    glosses: [to glare]
  - hanzi: 提议
    pinyin: tíyì
    pos: [verb, noun]
    glosses: [to propose, proposal]
  - hanzi: 施行
    pinyin: shīxíng
    pos: [verb]
    glosses: [to put into force]
  - hanzi: 辞
    pinyin: cí
    pos: [verb]
    glosses: [to resign, to dismiss]
  - hanzi: 边境
    pinyin: biānjìng
    pos: [noun]
    glosses: [border area]
  - hanzi: 境界
    pinyin: jìngjiè
    pos: [noun]
    glosses: [realm, level attained]
  - hanzi: 罢了
    pinyin: bàle
    pos: [particle]
    glosses: [that is all]
  - hanzi: 打倒
    pinyin: dǎdǎo
    pos: [verb]
    glosses: [to overthrow]
  - hanzi: 辖区
    pinyin: xiáqū
    pos: [noun]
    glosses: [area of jurisdiction]
  - hanzi: 旁人
    pinyin: pángrén
    pos: [pronoun]
    glosses: [other people]
  - hanzi: 商议
    pinyin: shāngyì
    pos: [verb]
    glosses: [to confer]
  - hanzi: 推翻
    pinyin: tuīfān
    pos: [verb]
    glosses: [to overturn]
  - hanzi: 支柱
    pinyin: zhīzhù
    pos: [noun]
    glosses: [pillar]
  - hanzi: 次日
    pinyin: cìrì
    pos: [noun]
    glosses: [the next day]
  - hanzi: 精华
    pinyin: jīnghuá
    pos: [noun]
    glosses: [the best part, essence]
  - hanzi: 标语
    pinyin: biāoyǔ
    pos: [noun]
    glosses: [slogan]
  - hanzi: 堤
    pinyin: dī
    pos: [noun]
    glosses: [dike]
  - hanzi: 必定
    pinyin: bìdìng
    pos: [adverb]
    glosses: [certainly]
