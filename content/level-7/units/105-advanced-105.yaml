title: Advanced words 2601–2625
emblem: 压
words:
  - hanzi: 压倒
    pinyin: yādǎo
    pos: [verb]
    glosses: [to overwhelm]
  - hanzi: 阵营
    pinyin: zhènyíng
    pos: [noun]
    glosses: [camp, bloc]
  - hanzi: 值钱
    pinyin: zhíqián
    pos: [adjective]
    glosses: [valuable]
  - hanzi: 自然而然
    pinyin: zìrán'érrán
    pos: [phrase]
    glosses: [naturally]
  - hanzi: 沉浸
    pinyin: chénjìn
    pos: [verb]
    glosses: [to be immersed]
  - hanzi: 简易
    pinyin: jiǎnyì
    pos: [adjective]
    glosses: [simple and easy]
  - hanzi: 强占
    pinyin: qiángzhàn
    pos: [verb]
    glosses: [to occupy by force]
  - hanzi: 上场
    pinyin: shàngchǎng
    pos: [verb]
    glosses: [to enter the field or stage]
  - hanzi: 血缘
    pinyin: xuèyuán
    pos: [noun]
    glosses: [blood ties]
  - hanzi: 迟迟
    pinyin: chíchí
    pos: [adverb]
    glosses: [for a long time (before a negative), slowly]
  - hanzi: 冷漠
    pinyin: lěngmò
    pos: [adjective]
    glosses: [cold and detached]
  - hanzi: 木匠
    pinyin: mùjiàng
    pos: [noun]
    glosses: [carpenter]
  - hanzi: 伤感
    pinyin: shānggǎn
    pos: [adjective]
    glosses: [sad and sentimental]
  - hanzi: 深切
    pinyin: shēnqiè
    pos: [adjective]
    glosses: [deeply felt]
  - hanzi: 头衔
    pinyin: tóuxián
    pos: [noun]
    glosses: [title]
  - hanzi: 狭小
    pinyin: xiáxiǎo
    pos: [adjective]
    glosses: [cramped]
  - hanzi: 意想不到
    pinyin: yìxiǎng-búdào
    pos: [phrase]
    glosses: [unexpected]
  - hanzi: 禁忌
    pinyin: jìnjì
    pos: [noun, verb]
    glosses: [taboo, to abstain from]
  - hanzi: 抗衡
    pinyin: kànghéng
    pos: [verb]
    glosses: [to rival]
  - hanzi: 控告
    pinyin: kònggào
    pos: [verb]
    glosses: [to accuse in court]
  - hanzi: 柔和
    pinyin: róuhé
    pos: [adjective]
    glosses: [soft and gentle]
  - hanzi: 崇尚
    pinyin: chóngshàng
    pos: [verb]
    glosses: [to hold in high regard]
  - hanzi: 独家
    pinyin: dújiā
    pos: [noun]
    glosses: [exclusive]
  - hanzi: 黑客
    pinyin: hēikè
    pos: [noun]
    glosses: [hacker]
  - hanzi: 凄凉
    pinyin: qīliáng
    pos: [adjective]
    glosses: [bleak]
