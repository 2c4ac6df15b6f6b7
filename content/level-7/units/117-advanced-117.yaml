title: Advanced words 2901–2925
emblem: 租
words:
  - hanzi: 租赁
    pinyin: zūlìn
    pos: [verb]
    glosses: [to lease, to rent]
  - hanzi: 辜负
    pinyin: gūfù
    pos: [verb]
    glosses: [to let down]
  - hanzi: 田野
    pinyin: tiányě
    pos: [noun]
    glosses: [open fields]
  - hanzi: 心事
    pinyin: xīnshì
    pos: [noun]
    glosses: [something on one's mind]
  - hanzi: 隐约
    pinyin: yǐnyuē
    pos: [adjective]
    glosses: [indistinct]
  - hanzi: 矗立
    pinyin: chùlì
    pos: [verb]
    glosses: [to tower]
  - hanzi: 调度
    pinyin: diàodù
    pos: [verb, noun]
    glosses: [to dispatch, dispatcher]
  - hanzi: 恶意
    pinyin: èyì
    pos: [noun]
    glosses: [malice]
  - hanzi: 高贵
    pinyin: gāoguì
    pos: [adjective]
    glosses: [noble]
  - hanzi: 拉动
    pinyin: lādòng
    pos: [verb]
    glosses: [to stimulate (growth)]
  - hanzi: 纯洁
    pinyin: chúnjié
    pos: [adjective, verb]
    glosses: [pure and innocent, to purify]
  - hanzi: 发酵
    pinyin: fājiào
    pos: [verb]
    glosses: [to ferment, fermentation]
  - hanzi: 构思
    pinyin: gòusī
    pos: [verb]
    glosses: [to work out an idea]
  - hanzi: 回合
    pinyin: huíhé
    pos: [noun]
    glosses: [round of a contest]
  - hanzi: 巨人
    pinyin: jùrén
    pos: [noun]
    glosses: [giant]
  - hanzi: 理所当然
    pinyin: lǐsuǒdāngrán
    pos: [phrase]
    glosses: [as a matter of course, of course]
  - hanzi: 修补
    pinyin: xiūbǔ
    pos: [verb]
    glosses: [to mend]
  - hanzi: 沸腾
    pinyin: fèiténg
    pos: [verb]
    glosses: [to boil, to seethe with excitement]
  - hanzi: 偏见
    pinyin: piānjiàn
    pos: [noun]
    glosses: [prejudice]
  - hanzi: 衰竭
    pinyin: shuāijié
    pos: [verb]
    glosses: [to fail (of an organ)]
  - hanzi: 误区
    pinyin: wùqū
    pos: [noun]
    glosses: [misconception]
  - hanzi: 兴旺
    pinyin: xīngwàng
    pos: [adjective]
    glosses: [thriving]
  - hanzi: 主宰
    pinyin: zhǔzǎi
    pos: [verb, noun]
    glosses: [to dominate, master]
  - hanzi: 腹泻
    pinyin: fùxiè
    pos: [verb]
    glosses: [to have diarrhea, diarrhea]
  - hanzi: 健美
    pinyin: jiànměi
    pos: [adjective, noun]
    glosses: [fit and shapely, bodybuilding]
