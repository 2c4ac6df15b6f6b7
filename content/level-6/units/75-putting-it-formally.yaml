title: Putting it formally
emblem: 该
words:
  - hanzi: 该
    sense: 2
    pinyin: gāi
    pos: [pronoun]
    glosses: [this, the said]
    examples:
      - zh: 该{2}产品已停止销售。
        en: This product is no longer on sale.
  - hanzi: 于
    pinyin: yú
    pos: [preposition]
    glosses: [in, at, from, than (formal), to (formal)]
    examples:
      - zh: 这所学校成立于一九五八年。
        en: This school was founded in 1958.
  - hanzi: 未
    pinyin: wèi
    pos: [adverb]
    glosses: [not yet, not]
    examples:
      - zh: 事故的原因至今仍未查清。
        en: The cause of the accident has still not been established.
  - hanzi: 所
    sense: 2
    pinyin: suǒ
    pos: [particle]
    glosses: ["(particle before a verb: that which)"]
    examples:
      - zh: 据我所{2}知，他已经出国了。
        en: As far as I know, he has gone abroad.
  - hanzi: 加以
    pinyin: jiāyǐ
    pos: [verb, conjunction]
    glosses: [to apply (an action to something already named), moreover]
    examples:
      - zh: 发现问题就要及时加以解决。
        en: When problems are found, they must be dealt with promptly.
      - zh: 他本来就聪明，加以学习用功，进步很快。
        en: He is bright to begin with, and studies hard too, so he improves fast.
  - hanzi: 上述
    pinyin: shàngshù
    pos: [adjective]
    glosses: [above-mentioned]
    examples:
      - zh: 符合上述条件的人都可以申请。
        en: Anyone who meets the above conditions may apply.
  - hanzi: 较为
    pinyin: jiàowéi
    pos: [adverb]
    glosses: [relatively, fairly]
    examples:
      - zh: 病人目前的情况较为稳定。
        en: The patient's condition is fairly stable at present.
  - hanzi: 极为
    pinyin: jíwéi
    pos: [adverb]
    glosses: [extremely]
    examples:
      - zh: 这批文物极为珍贵。
        en: These relics are extremely precious.
  - hanzi: 限于
    pinyin: xiànyú
    pos: [verb]
    glosses: [to be limited to]
    examples:
      - zh: 这项优惠仅限于新用户。
        en: This offer is limited to new users.
  - hanzi: 限度
    pinyin: xiàndù
    pos: [noun]
    glosses: [limit]
    examples:
      - zh: 人的耐心是有限度的。
        en: There is a limit to anyone's patience.
  - hanzi: 力度
    pinyin: lìdù
    pos: [noun]
    glosses: [strength, intensity]
    examples:
      - zh: 按摩的力度合适吗？
        en: Is the massage pressure all right?
  - hanzi: 切实
    pinyin: qièshí
    pos: [adjective]
    glosses: [practical, real, in earnest]
    examples:
      - zh: 我们需要一个切实可行的办法。
        en: We need a practical, workable solution.
  - hanzi: 一系列
    pinyin: yíxìliè
    pos: [adjective]
    glosses: [a series of]
    examples:
      - zh: 政府采取了一系列环保措施。
        en: The government took a series of environmental measures.
  - hanzi: 一一
    pinyin: yīyī
    pos: [adverb]
    glosses: [one by one]
    examples:
      - zh: 他和客人一一握手告别。
        en: He shook hands and said goodbye to the guests one by one.
  - hanzi: 方方面面
    pinyin: fāngfāngmiànmiàn
    pos: [noun]
    glosses: [every aspect]
    examples:
      - zh: 手机影响着生活的方方面面。
        en: Phones affect every aspect of life.
  - hanzi: 简介
    pinyin: jiǎnjiè
    pos: [verb, noun]
    glosses: [brief introduction, to introduce briefly, profile, summary]
    examples:
      - zh: 书的第一页有作者简介。
        en: There is a short author profile on the first page.
  - hanzi: 指示
    pinyin: zhǐshì
    pos: [verb, noun]
    glosses: [to indicate, to instruct, instruction]
    examples:
      - zh: 请按照屏幕上的指示操作。
        en: Please follow the instructions on the screen.
  - hanzi: 确立
    pinyin: quèlì
    pos: [verb]
    glosses: [to establish firmly]
    examples:
      - zh: 她很早就确立了人生目标。
        en: She set her goals in life early on.
  - hanzi: 引入
    pinyin: yǐnrù
    pos: [verb]
    glosses: [to introduce, to bring in]
    examples:
      - zh: 医院引入了新的预约系统。
        en: The hospital introduced a new booking system.
  - hanzi: 引
    pinyin: yǐn
    pos: [verb]
    glosses: [to draw, to attract, to lead]
    examples:
      - zh: 花香引来了许多蜜蜂。
        en: The scent of the flowers drew many bees.
  - hanzi: 抑制
    pinyin: yìzhì
    pos: [verb]
    glosses: [to suppress, to restrain, to inhibit]
    examples:
      - zh: 低温能抑制细菌生长。
        en: Low temperatures inhibit the growth of bacteria.
  - hanzi: 出入
    pinyin: chūrù
    pos: [noun]
    glosses: [discrepancy, to go in and out]
    examples:
      - zh: 他说的和事实有很大出入。
        en: What he said differs greatly from the facts.
  - hanzi: 重心
    pinyin: zhòngxīn
    pos: [noun]
    glosses: [center of gravity, main focus]
    examples:
      - zh: 有了孩子，她的生活重心变了。
        en: Having a child changed the focus of her life.
  - hanzi: 贴近
    pinyin: tiējìn
    pos: [verb, adjective]
    glosses: [to stay close to, close]
    examples:
      - zh: 他的作品很贴近普通人的生活。
        en: His work stays close to ordinary people's lives.
  - hanzi: 跟随
    pinyin: gēnsuí
    pos: [verb]
    glosses: [to follow]
    examples:
      - zh: 他从小跟随父亲学习中医。
        en: He studied Chinese medicine under his father from childhood.
