title: Advanced words 3101–3125
emblem: 抢
words:
  - hanzi: 抢夺
    pinyin: qiǎngduó
    pos: [verb]
    glosses: [to snatch]
  - hanzi: 审视
    pinyin: shěnshì
    pos: [verb]
    glosses: [to scrutinize]
  - hanzi: 团员
    pinyin: tuányuán
    pos: [noun]
    glosses: [group member, Youth League member]
  - hanzi: 终极
    pinyin: zhōngjí
    pos: [noun]
    glosses: [the ultimate, final]
  - hanzi: 宠爱
    pinyin: chǒng'ài
    pos: [verb]
    glosses: [to dote on]
  - hanzi: 磁带
    pinyin: cídài
    pos: [noun]
    glosses: [cassette tape]
  - hanzi: 高昂
    pinyin: gāo'áng
    pos: [verb, adjective]
    glosses: [costly, high-spirited, to hold high]
  - hanzi: 会意
    pinyin: huìyì
    pos: [verb]
    glosses: [to understand without words]
  - hanzi: 懒得
    pinyin: lǎnde
    pos: [verb]
    glosses: [cannot be bothered to]
  - hanzi: 猎人
    pinyin: lièrén
    pos: [noun]
    glosses: [hunter]
  - hanzi: 威慑
    pinyin: wēishè
    pos: [verb]
    glosses: [to deter]
  - hanzi: 堡垒
    pinyin: bǎolěi
    pos: [noun]
    glosses: [fortress]
  - hanzi: 蠢
    pinyin: chǔn
    pos: [adjective]
    glosses: [stupid]
  - hanzi: 集资
    pinyin: jízī
    pos: [verb]
    glosses: [to raise capital]
  - hanzi: 客机
    pinyin: kèjī
    pos: [noun]
    glosses: [airliner]
  - hanzi: 椭圆
    pinyin: tuǒyuán
    pos: [noun]
    glosses: [oval]
  - hanzi: 详尽
    pinyin: xiángjìn
    pos: [adjective]
    glosses: [exhaustive]
  - hanzi: 庄园
    pinyin: zhuāngyuán
    pos: [noun]
    glosses: [manor]
  - hanzi: 杠杆
    pinyin: gànggǎn
    pos: [noun]
    glosses: [lever]
  - hanzi: 刻苦
    pinyin: kèkǔ
    pos: [adjective]
    glosses: [hardworking]
  - hanzi: 恳求
    pinyin: kěnqiú
    pos: [verb]
    glosses: [to beg earnestly]
  - hanzi: 跨国
    pinyin: kuàguó
    pos: [verb]
    glosses: [to be transnational, multinational]
  - hanzi: 募捐
    pinyin: mùjuān
    pos: [verb]
    glosses: [to collect donations, to raise funds]
  - hanzi: 确诊
    pinyin: quèzhěn
    pos: [verb]
    glosses: [to confirm a diagnosis]
  - hanzi: 日程
    pinyin: rìchéng
    pos: [noun]
    glosses: [schedule]
