title: Emperors and relics
emblem: 朝
words:
  - hanzi: 朝代
    pinyin: cháodài
    pos: [noun]
    glosses: [dynasty]
    examples:
      - zh: 这件瓷器是哪个朝代的？
        en: Which dynasty is this porcelain from?
  - hanzi: 皇帝
    pinyin: huángdì
    pos: [noun]
    glosses: [emperor]
    measureWord: 位
    examples:
      - zh: 这里曾是皇帝居住的地方。
        en: This is where the emperor once lived.
  - hanzi: 国王
    pinyin: guówáng
    pos: [noun]
    glosses: [king]
    measureWord: 位
    examples:
      - zh: 国王把女儿嫁给了英雄。
        en: The king married his daughter to the hero.
  - hanzi: 王子
    pinyin: wángzǐ
    pos: [noun]
    glosses: [prince]
    measureWord: 位
    examples:
      - zh: 童话的结尾，王子娶了公主。
        en: At the end of the fairy tale, the prince marries the princess.
  - hanzi: 公主
    pinyin: gōngzhǔ
    pos: [noun]
    glosses: [princess]
    measureWord: 位
    examples:
      - zh: 女儿最爱听公主的故事。
        en: My daughter loves stories about princesses.
  - hanzi: 大臣
    pinyin: dàchén
    pos: [noun]
    glosses: [minister (of a monarch)]
    measureWord: 位
    examples:
      - zh: 皇帝采纳了大臣的建议。
        en: The emperor took his minister's advice.
  - hanzi: 宫
    pinyin: gōng
    pos: [noun]
    glosses: [palace]
    examples:
      - zh: 古代的皇帝很少出宫。
        en: Ancient emperors seldom left the palace.
  - hanzi: 古人
    pinyin: gǔrén
    pos: [noun]
    glosses: [the ancients]
    examples:
      - zh: 古人把字写在竹子上。
        en: The ancients wrote on bamboo.
  - hanzi: 后人
    pinyin: hòurén
    pos: [noun]
    glosses: [later generations, posterity]
    examples:
      - zh: 他给后人留下了上千首诗。
        en: He left over a thousand poems to posterity.
  - hanzi: 公元
    pinyin: gōngyuán
    pos: [noun]
    glosses: [Common Era, AD]
    examples:
      - zh: 这座塔建于公元六百年左右。
        en: This pagoda was built around AD 600.
  - hanzi: 文明
    pinyin: wénmíng
    pos: [noun, adjective]
    glosses: [civilization, civilized]
    examples:
      - zh: 黄河是中华文明的起源地{dì}之一。
        en: The Yellow River is one of the birthplaces of Chinese civilization.
      - zh: 乱扔垃圾是不文明的行为。
        en: Littering is uncivilized behavior.
  - hanzi: 文物
    pinyin: wénwù
    pos: [noun]
    glosses: [cultural relic, artifact]
    measureWord: 件
    examples:
      - zh: 博物馆里收藏着上万件文物。
        en: The museum holds over ten thousand artifacts.
  - hanzi: 遗产
    pinyin: yíchǎn
    pos: [noun]
    glosses: [heritage, inheritance, legacy]
    examples:
      - zh: 长城是世界文化遗产。
        en: The Great Wall is a World Cultural Heritage site.
  - hanzi: 遗址
    pinyin: yízhǐ
    pos: [noun]
    glosses: [ruins, archaeological site]
    measureWord: 处
    examples:
      - zh: 这里发现了一处{chù}古城遗址。
        en: The ruins of an ancient city were found here.
  - hanzi: 考古
    pinyin: kǎogǔ
    pos: [verb, noun]
    glosses: [archaeology, to do archaeological research]
    examples:
      - zh: 这次考古发现了大量瓷器。
        en: The excavation uncovered a great deal of porcelain.
  - hanzi: 化石
    pinyin: huàshí
    pos: [noun]
    glosses: [fossil]
    measureWord: 块
    examples:
      - zh: 人们在山顶发现了鱼的化石。
        en: Fish fossils were found on the mountaintop.
  - hanzi: 鉴定
    pinyin: jiàndìng
    pos: [verb, noun]
    glosses: [to authenticate, appraisal, to appraise, to identify]
    examples:
      - zh: 经过专家鉴定，这幅画是假的。
        en: Experts examined the painting and found it to be a fake.
  - hanzi: 修复
    pinyin: xiūfù
    pos: [verb]
    glosses: [to restore, to repair]
    examples:
      - zh: 专家花了三年修复这幅古画。
        en: Experts spent three years restoring this ancient painting.
  - hanzi: 还原
    pinyin: huányuán
    pos: [verb]
    glosses: [to restore, to reconstruct]
    examples:
      - zh: 警察根据录像还原了事故经过。
        en: The police reconstructed the accident from the video.
  - hanzi: 现存
    pinyin: xiàncún
    pos: [verb]
    glosses: [to survive, to be in existence]
    examples:
      - zh: 这是中国现存最古老的木塔。
        en: This is the oldest surviving wooden pagoda in China.
  - hanzi: 历经
    pinyin: lìjīng
    pos: [verb]
    glosses: [to go through (over time)]
    examples:
      - zh: 这座桥历经千年风雨，依然坚固。
        en: The bridge has weathered a thousand years and is still sound.
  - hanzi: 起源
    pinyin: qǐyuán
    pos: [verb, noun]
    glosses: [to originate, origin, source]
    examples:
      - zh: 围棋起源于中国。
        en: The game of Go originated in China.
  - hanzi: 源于
    pinyin: yuányú
    pos: [verb]
    glosses: [to originate from]
    examples:
      - zh: 艺术源于生活。
        en: Art comes from life.
  - hanzi: 称作
    pinyin: chēngzuò
    pos: [verb]
    glosses: [to be called]
    examples:
      - zh: 黄河被称作中国的母亲河。
        en: The Yellow River is called China's mother river.
  - hanzi: 命名
    pinyin: mìngmíng
    pos: [verb]
    glosses: [to name]
    examples:
      - zh: 这条路是以一位诗人的名字命名的。
        en: This road is named after a poet.
