title: Words and tongues
emblem: 语
words:
  - hanzi: 母语
    pinyin: mǔyǔ
    pos: [noun]
    glosses: [native language, mother tongue]
    examples:
      - zh: 她的汉语说得{de}像母语一样。
        en: She speaks Chinese as if it were her native language.
  - hanzi: 方言
    pinyin: fāngyán
    pos: [noun]
    glosses: [dialect]
    examples:
      - zh: 奶奶的方言我听不太懂。
        en: I can't quite understand Grandma's dialect.
  - hanzi: 声调
    pinyin: shēngdiào
    pos: [noun]
    glosses: [tone (of a syllable)]
    examples:
      - zh: 普通话有四个声调。
        en: Mandarin has four tones.
  - hanzi: 音节
    pinyin: yīnjié
    pos: [noun]
    glosses: [syllable]
    examples:
      - zh: 一个汉字通常就|是一个音节。
        en: One Chinese character is usually one syllable.
  - hanzi: 成语
    pinyin: chéngyǔ
    pos: [noun]
    glosses: [idiom, set phrase]
    examples:
      - zh: 很多成语背后都有一个故事。
        en: Many idioms have a story behind them.
  - hanzi: 含义
    pinyin: hányì
    pos: [noun]
    glosses: [meaning, implication, connotation]
    examples:
      - zh: 你的名字有什么特别的含义吗？
        en: Does your name have a special meaning?
  - hanzi: 言语
    pinyin: yányǔ
    pos: [noun]
    glosses: [words, speech]
    examples:
      - zh: 我的感激无法用言语表达。
        en: Words can't express my gratitude.
  - hanzi: 口头
    pinyin: kǒutóu
    pos: [noun, adjective]
    glosses: [oral, verbal, in words only, spoken]
    examples:
      - zh: 只有口头承诺不够，还要签合同。
        en: A verbal promise isn't enough; you need to sign a contract.
  - hanzi: 书面
    pinyin: shūmiàn
    pos: [adjective]
    glosses: [written, in writing]
    examples:
      - zh: 辞职需要提交书面申请。
        en: To resign, you must submit a written request.
  - hanzi: 书写
    pinyin: shūxiě
    pos: [verb]
    glosses: [to write (by hand)]
    examples:
      - zh: 请用黑色钢笔书写。
        en: Please write with a black fountain pen.
  - hanzi: 朗读
    pinyin: lǎngdú
    pos: [verb]
    glosses: [to read aloud]
    examples:
      - zh: 我每天早上朗读一篇课文。
        en: I read a text aloud every morning.
  - hanzi: 识
    pinyin: shí
    pos: [verb]
    glosses: [to know, to recognize]
    examples:
      - zh: 奶奶小时候没上过{guo}学，不识几个字。
        en: Grandma never went to school and can read only a few characters.
  - hanzi: 横
    pinyin: héng
    pos: [adjective, verb, noun]
    glosses: [horizontal, to lie across, horizontal stroke]
    examples:
      - zh: 一棵大树横在路中间。
        en: A big tree lay across the road.
      - zh: 写“十”字要先写横，再写竖。
        en: To write the character for ten, make the horizontal stroke first, then the vertical.
  - hanzi: 竖
    pinyin: shù
    pos: [adjective, verb, noun]
    glosses: [vertical, to set upright, vertical stroke]
    examples:
      - zh: 古代的书是竖着写的。
        en: Ancient books were written vertically.
      - zh: 兔子竖起了耳朵。
        en: The rabbit pricked up its ears.
      - zh: “中”字的最后一笔是竖。
        en: The last stroke of the character for middle is a vertical.
  - hanzi: 符号
    pinyin: fúhào
    pos: [noun]
    glosses: [symbol, sign]
    examples:
      - zh: 地图上的这个符号代表医院。
        en: This symbol on the map stands for a hospital.
  - hanzi: 精通
    pinyin: jīngtōng
    pos: [verb]
    glosses: [to be proficient in, to master]
    examples:
      - zh: 这位翻译精通四门外语。
        en: This interpreter has mastered four foreign languages.
  - hanzi: 恰当
    pinyin: qiàdàng
    pos: [adjective]
    glosses: [appropriate, apt, suitable, proper]
    examples:
      - zh: 这个词用在这里不太恰当。
        en: This word isn't quite appropriate here.
  - hanzi: 清晰
    pinyin: qīngxī
    pos: [adjective]
    glosses: [clear, distinct]
    examples:
      - zh: 她的发音非常清晰。
        en: Her pronunciation is very clear.
  - hanzi: 比方
    pinyin: bǐfang
    pos: [verb]
    glosses: [to take as an example, analogy, for example]
    examples:
      - zh: 多做运动，比方说游泳。
        en: Get more exercise; swimming, for example.
  - hanzi: 区分
    pinyin: qūfēn
    pos: [verb]
    glosses: [to tell apart, to distinguish, to differentiate]
    examples:
      - zh: 这两{1}个字太像了，很难区分。
        en: These two characters are so alike they're hard to tell apart.
  - hanzi: 对应
    pinyin: duìyìng
    pos: [verb, adjective]
    glosses: [to correspond to, matching]
    examples:
      - zh: 每个号码对应一个座位。
        en: Each number corresponds to a seat.
  - hanzi: 规范
    pinyin: guīfàn
    pos: [noun, adjective, verb]
    glosses: [standard, proper, to regulate]
    examples:
      - zh: 他的汉字书写很规范。
        en: He writes his characters in proper form.
      - zh: 新法规规范了网络直播。
        en: The new rules regulate livestreaming.
  - hanzi: 通用
    pinyin: tōngyòng
    pos: [verb]
    glosses: [to be in common use, to be valid everywhere]
    examples:
      - zh: 这张卡{kǎ}在全国通用。
        en: This card is valid nationwide.
  - hanzi: 桥梁
    pinyin: qiáoliáng
    pos: [noun]
    glosses: [bridge (structure or link)]
    measureWord: 座
    examples:
      - zh: 语言是文化交流的桥梁。
        en: Language is a bridge between cultures.
