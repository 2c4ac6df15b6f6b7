title: Advanced words 3076–3100
emblem: 保
words:
  - hanzi: 保养
    pinyin: bǎoyǎng
    pos: [verb]
    glosses: [to maintain, to look after one's health]
  - hanzi: 罢休
    pinyin: bàxiū
    pos: [verb]
    glosses: [to let the matter drop]
  - hanzi: 陈旧
    pinyin: chénjiù
    pos: [adjective]
    glosses: [outdated]
  - hanzi: 废话
    pinyin: fèihuà
    pos: [noun, verb]
    glosses: [nonsense, to waste words]
  - hanzi: 惊心动魄
    pinyin: jīngxīn-dòngpò
    pos: [phrase]
    glosses: [heart-stopping]
  - hanzi: 名著
    pinyin: míngzhù
    pos: [noun]
    glosses: [masterpiece, famous book]
  - hanzi: 治愈
    pinyin: zhìyù
    pos: [verb]
    glosses: [to cure]
  - hanzi: 滋生
    pinyin: zīshēng
    pos: [verb]
    glosses: [to breed]
  - hanzi: 公事
    pinyin: gōngshì
    pos: [noun]
    glosses: [official business]
  - hanzi: 简洁
    pinyin: jiǎnjié
    pos: [adjective]
    glosses: [concise]
  - hanzi: 救治
    pinyin: jiùzhì
    pos: [verb]
    glosses: [to give lifesaving treatment]
  - hanzi: 剧情
    pinyin: jùqíng
    pos: [noun]
    glosses: [plot]
  - hanzi: 秘诀
    pinyin: mìjué
    pos: [noun]
    glosses: [secret of success]
  - hanzi: 所作所为
    pinyin: suǒzuò-suǒwéi
    pos: [phrase]
    glosses: [all that one does]
  - hanzi: 坦然
    pinyin: tǎnrán
    pos: [adjective]
    glosses: [unperturbed]
  - hanzi: 位子
    pinyin: wèizi
    pos: [noun]
    glosses: [seat]
  - hanzi: 向导
    pinyin: xiàngdǎo
    pos: [noun]
    glosses: [guide]
  - hanzi: 异性
    pinyin: yìxìng
    pos: [adjective, noun]
    glosses: [opposite sex, of the opposite sex]
  - hanzi: 正视
    pinyin: zhèngshì
    pos: [verb]
    glosses: [to face up to]
  - hanzi: 贝壳
    pinyin: bèiké
    pos: [noun]
    glosses: [seashell]
  - hanzi: 反常
    pinyin: fǎncháng
    pos: [adjective]
    glosses: [abnormal]
  - hanzi: 复发
    pinyin: fùfā
    pos: [verb]
    glosses: [to relapse]
  - hanzi: 狐狸
    pinyin: húli
    pos: [noun]
    glosses: [fox]
  - hanzi: 火速
    pinyin: huǒsù
    pos: [adverb]
    glosses: [at top speed]
  - hanzi: 借用
    pinyin: jièyòng
    pos: [verb]
    glosses: [to borrow]
