title: Parts and wholes
emblem: 合
words:
  - hanzi: 组成
    pinyin: zǔchéng
    pos: [verb]
    glosses: [to make up, to form, to consist of]
    examples:
      - zh: 这个团队由五名工程师组成。
        en: This team is made up of five engineers.
  - hanzi: 构成
    pinyin: gòuchéng
    pos: [verb, noun]
    glosses: [to constitute, to form, composition]
    examples:
      - zh: 青山绿水构成了美丽的画面。
        en: Green hills and clear water form a beautiful picture.
  - hanzi: 组合
    pinyin: zǔhé
    pos: [verb, noun]
    glosses: [to combine, combination, group]
    examples:
      - zh: 把“日”和“月”组合起来是什么字？
        en: What character do you get by combining "sun" and "moon"?
  - hanzi: 结合
    pinyin: jiéhé
    pos: [verb]
    glosses: [to combine]
    examples:
      - zh: 学习要把理论和实践结合起来。
        en: Learning should combine theory with practice.
  - hanzi: 综合
    pinyin: zōnghé
    pos: [verb]
    glosses: [to combine, comprehensive, to integrate]
    examples:
      - zh: 综合大家的意见，我们决定周六出发。
        en: Taking everyone's views together, we decided to leave on Saturday.
  - hanzi: 整体
    pinyin: zhěngtǐ
    pos: [noun]
    glosses: [whole, overall]
    examples:
      - zh: 这个班的整体水平很高。
        en: The overall level of this class is high.
  - hanzi: 总体
    pinyin: zǒngtǐ
    pos: [noun]
    glosses: [overall, the whole]
    examples:
      - zh: 总体来说，这次活动很成功。
        en: Overall, the event was a success.
  - hanzi: 完整
    pinyin: wánzhěng
    pos: [adjective]
    glosses: [complete, whole, entire, intact]
    examples:
      - zh: 请用完整的句子回答。
        en: Please answer in complete sentences.
  - hanzi: 包含
    pinyin: bāohán
    pos: [verb]
    glosses: [to contain, to include (within itself)]
    examples:
      - zh: 这个价格包含早餐吗？
        en: Does this price include breakfast?
  - hanzi: 属于
    pinyin: shǔyú
    pos: [verb]
    glosses: [to belong to, to be part of]
    examples:
      - zh: 这个冠军属于整个团队。
        en: This championship belongs to the whole team.
  - hanzi: 范围
    pinyin: fànwéi
    pos: [noun]
    glosses: [scope, range]
    examples:
      - zh: 老师，这次考试的范围是什么？
        en: What will this exam cover?
  - hanzi: 当中
    pinyin: dāngzhōng
    pos: [noun]
    glosses: [among, in the middle]
    examples:
      - zh: 我们当中只有他会开车。
        en: He is the only one among us who can drive.
  - hanzi: 个别
    pinyin: gèbié
    pos: [adverb, adjective]
    glosses: [a very few, individually]
    examples:
      - zh: 只有个别同学没交作业。
        en: Only one or two students didn't hand in their homework.
      - zh: 老师找他个别谈话。
        en: The teacher spoke with him individually.
  - hanzi: 个人
    pinyin: gèrén
    pos: [noun]
    glosses: [individual, personal, personally]
    examples:
      - zh: 请保护好你的个人信息。
        en: Please protect your personal information.
  - hanzi: 各自
    pinyin: gèzì
    pos: [pronoun]
    glosses: [each, respective]
    examples:
      - zh: 吃完饭，大家各自回家了。
        en: After dinner everyone went their separate ways home.
  - hanzi: 单独
    pinyin: dāndú
    pos: [adverb]
    glosses: [alone, separately]
    examples:
      - zh: 我想和你单独谈谈。
        en: I'd like to talk with you alone.
  - hanzi: 齐
    pinyin: qí
    pos: [adjective, verb, adverb]
    glosses: [all present, even, neat]
    examples:
      - zh: 人都到齐了，我们出发吧。
        en: Everyone's here, so let's go.
  - hanzi: 合
    pinyin: hé
    pos: [verb]
    glosses: [to close, to suit, to join]
    examples:
      - zh: 这些菜合你的口味吗？
        en: Are these dishes to your taste?
  - hanzi: 相关
    pinyin: xiāngguān
    pos: [verb]
    glosses: [to be related, relevant]
    examples:
      - zh: 请把相关资料发给我。
        en: Please send me the relevant materials.
  - hanzi: 密切
    pinyin: mìqiè
    pos: [adjective, verb]
    glosses: [close (of ties or attention), to make closer]
    examples:
      - zh: 睡眠和健康关系密切。
        en: Sleep is closely related to health.
  - hanzi: 紧密
    pinyin: jǐnmì
    pos: [adjective]
    glosses: [close, inseparable]
    examples:
      - zh: 语言和文化有紧密的联系。
        en: Language and culture are closely linked.
  - hanzi: 结
    pinyin: jié
    pos: [verb, noun]
    glosses: [to tie, to form, to settle, knot]
    examples:
      - zh: 湖面上结{jié}了一层冰。
        en: A layer of ice has formed on the lake.
      - zh: 这个结{jié}太紧，打不开。
        en: This knot is too tight to undo.
  - hanzi: 众多
    pinyin: zhòngduō
    pos: [adjective]
    glosses: [numerous, many]
    examples:
      - zh: 她从众多选手中被选了出来。
        en: She was chosen from among numerous contestants.
  - hanzi: 大多
    pinyin: dàduō
    pos: [adverb]
    glosses: [mostly]
    examples:
      - zh: 来这里的游客大多是年轻人。
        en: The tourists who come here are mostly young.
  - hanzi: 广
    pinyin: guǎng
    pos: [adjective]
    glosses: [wide, broad]
    examples:
      - zh: 他的兴趣很广，什么书都看。
        en: He has wide interests and reads all kinds of books.
