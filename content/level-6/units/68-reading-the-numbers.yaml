title: Reading the numbers
emblem: 率
words:
  - hanzi: 图表
    pinyin: túbiǎo
    pos: [noun]
    glosses: [chart, diagram, graph]
    measureWord: 张
    examples:
      - zh: 这张图表显示了销量的变化。
        en: This chart shows the change in sales.
  - hanzi: 率
    pinyin: lǜ
    pos: [suffix]
    glosses: [rate, ratio (suffix)]
    examples:
      - zh: 这种手术的成功率{lǜ}很高。
        en: This operation has a high success rate.
  - hanzi: 概率
    pinyin: gàilǜ
    pos: [noun]
    glosses: [probability, chance, odds]
    examples:
      - zh: 明天下雨的概率很高。
        en: There's a high chance of rain tomorrow.
  - hanzi: 频率
    pinyin: pínlǜ
    pos: [noun]
    glosses: [frequency]
    examples:
      - zh: 这个词的使用频率很高。
        en: This word is used with high frequency.
  - hanzi: 次数
    pinyin: cìshù
    pos: [noun]
    glosses: [number of times]
    examples:
      - zh: 工作以后，我回家的次数少了。
        en: Since starting work, I go home less often.
  - hanzi: 百分点
    pinyin: bǎifēndiǎn
    pos: [noun]
    glosses: [percentage point]
    examples:
      - zh: 就业率{lǜ}提高了两个百分点。
        en: The employment rate rose two percentage points.
  - hanzi: 成
    pinyin: chéng
    pos: [measure word]
    glosses: [tenth, ten percent, to become, into (after a verb), to succeed]
    examples:
      - zh: 八成学生选择住在学校。
        en: Eighty percent of students choose to live on campus.
  - hanzi: 占比
    pinyin: zhànbǐ
    pos: [noun]
    traditional: 佔比
    glosses: [proportion, share of the total]
    examples:
      - zh: 我们公司女性员工的占比超过一半。
        en: Women make up over half of our company's staff.
  - hanzi: 比重
    pinyin: bǐzhòng
    pos: [noun]
    glosses: [proportion, share]
    examples:
      - zh: 服务业在经济中的比重不断上升。
        en: The service sector's share of the economy keeps rising.
  - hanzi: 人均
    pinyin: rénjūn
    pos: [verb]
    glosses: [per person, per capita]
    examples:
      - zh: 这家餐厅人均消费八十元。
        en: This restaurant costs eighty yuan per person.
  - hanzi: 幅度
    pinyin: fúdù
    pos: [noun]
    glosses: [extent, range, margin]
    examples:
      - zh: 这次涨价的幅度不大。
        en: The price increase is small this time.
  - hanzi: 大幅
    pinyin: dàfú
    pos: [adverb]
    glosses: [sharply, substantially]
    examples:
      - zh: 假期机票价格大幅上涨。
        en: Airfares rise sharply over the holidays.
  - hanzi: 显著
    pinyin: xiǎnzhù
    pos: [adjective]
    glosses: [marked, notable, significant, remarkable]
    examples:
      - zh: 治疗一个月后，效果十分显著。
        en: After a month of treatment, the effect was striking.
  - hanzi: 惊人
    pinyin: jīngrén
    pos: [adjective]
    glosses: [astonishing, amazing]
    examples:
      - zh: 蚂蚁虽小，力气却大得{de}惊人。
        en: Ants are small but astonishingly strong.
  - hanzi: 飞速
    pinyin: fēisù
    pos: [adverb]
    glosses: [at great speed, rapidly]
    examples:
      - zh: 人工智能正在飞速发展。
        en: Artificial intelligence is developing rapidly.
  - hanzi: 日益
    pinyin: rìyì
    pos: [adverb]
    glosses: [increasingly, day by day]
    examples:
      - zh: 两国的关系日益密切。
        en: Relations between the two countries grow ever closer.
  - hanzi: 加剧
    pinyin: jiājù
    pos: [verb]
    glosses: [to intensify, to worsen, to aggravate]
    examples:
      - zh: 新品牌的出现加剧了市场竞争。
        en: The arrival of new brands has intensified competition.
  - hanzi: 成千上万
    pinyin: chéngqiān-shàngwàn
    pos: [phrase]
    glosses: [thousands upon thousands]
    examples:
      - zh: 每天有成千上万的游客来到长城。
        en: Thousands upon thousands of tourists visit the Great Wall daily.
  - hanzi: 诸多
    pinyin: zhūduō
    pos: [adjective]
    glosses: [many, numerous (formal)]
    examples:
      - zh: 修路给居民带来了诸多不便。
        en: The roadwork has caused residents much inconvenience.
  - hanzi: 不止
    pinyin: bùzhǐ
    pos: [verb, adverb]
    glosses: [more than, to keep on without stopping]
    examples:
      - zh: 这话我说了不止一次。
        en: I've said this more than once.
      - zh: 他的伤口流血不止。
        en: His wound wouldn't stop bleeding.
  - hanzi: 足
    pinyin: zú
    pos: [adjective, adverb]
    glosses: [ample, fully, foot]
    examples:
      - zh: 这个房间朝南，阳光很足。
        en: This room faces south and gets plenty of sun.
      - zh: 这条鱼足有十斤重。
        en: This fish weighs a full five kilos.
  - hanzi: 截至
    pinyin: jiézhì
    pos: [verb]
    glosses: [as of, up to (a time)]
    examples:
      - zh: 截至昨天，已有五百人报名。
        en: As of yesterday, five hundred people had signed up.
  - hanzi: 预期
    pinyin: yùqī
    pos: [verb]
    glosses: [to expect, to anticipate, expectation]
    examples:
      - zh: 新产品的销量超过了预期。
        en: Sales of the new product exceeded expectations.
  - hanzi: 大都
    pinyin: dàdū
    pos: [adverb]
    glosses: [mostly]
    examples:
      - zh: 来这儿的大都是年轻人。
        en: The people who come here are mostly young.
