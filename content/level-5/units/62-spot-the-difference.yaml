title: Spot the difference
emblem: 比
words:
  - hanzi: 对比
    pinyin: duìbǐ
    pos: [verb, noun]
    glosses: [to compare, contrast, comparison]
    examples:
      - zh: 对比一下这两{1}张照片，你发现了什么？
        en: Compare these two photos. What do you notice?
  - hanzi: 差别
    pinyin: chābié
    pos: [noun]
    glosses: [difference]
    examples:
      - zh: 南方和北方的气候差别很大。
        en: The climates of the south and north are very different.
  - hanzi: 差距
    pinyin: chājù
    pos: [noun]
    glosses: [gap, disparity]
    examples:
      - zh: 两个队的实力差距不大。
        en: There isn't much of a gap in strength between the two teams.
  - hanzi: 相似
    pinyin: xiāngsì
    pos: [adjective]
    glosses: [similar, alike]
    examples:
      - zh: 这两{1}个字很相似，容易写错。
        en: These two characters are very similar and easy to mix up.
  - hanzi: 类似
    pinyin: lèisì
    pos: [verb]
    glosses: [to be similar]
    examples:
      - zh: 我也遇到过{guo}类似|的问题。
        en: I've run into a similar problem.
  - hanzi: 类型
    pinyin: lèixíng
    pos: [noun]
    glosses: [type]
    measureWord: 种
    examples:
      - zh: 他不是我喜欢的类型。
        en: He's not my type.
  - hanzi: 类
    pinyin: lèi
    pos: [noun, measure word]
    glosses: [kind, category]
    examples:
      - zh: 你平时爱看哪类电影？
        en: What kind of movies do you usually like?
  - hanzi: 同一
    pinyin: tóngyī
    pos: [adjective]
    glosses: [the same]
    examples:
      - zh: 我们俩住在同一个小区。
        en: The two of us live in the same complex.
  - hanzi: 同
    pinyin: tóng
    pos: [adjective, verb, adverb, preposition, conjunction]
    glosses: [same, together, with, and]
    examples:
      - zh: 我和他同岁。
        en: He and I are the same age.
      - zh: 这件事要同家人商量。
        en: This needs to be discussed with the family.
  - hanzi: 统一
    pinyin: tǒngyī
    pos: [verb, adjective]
    glosses: [to unify, uniform]
    examples:
      - zh: 大家的意见终于统一了。
        en: Everyone finally came to the same view.
      - zh: 员工都穿|着统一的服装。
        en: The staff all wear the same uniform.
  - hanzi: 相当
    pinyin: xiāngdāng
    pos: [verb, adverb]
    glosses: [quite, to be equivalent]
    examples:
      - zh: 他的汉语说得{de}相当不错。
        en: He speaks Chinese quite well.
      - zh: 两个队的水平相当。
        en: The two teams are evenly matched.
  - hanzi: 相对
    pinyin: xiāngduì
    pos: [verb, adjective]
    glosses: [relative, to face each other]
    examples:
      - zh: 郊区的房租相对便宜。
        en: Rent in the suburbs is relatively cheap.
      - zh: 两座山隔着河相对。
        en: The two mountains face each other across the river.
  - hanzi: 较
    pinyin: jiào
    pos: [preposition, adverb]
    glosses: [relatively, compared with]
    examples:
      - zh: 这个地区冬天气温较低。
        en: Winter temperatures in this region are relatively low.
      - zh: 今年的收入较去年增加了一些。
        en: Income is up somewhat compared with last year.
  - hanzi: 明显
    pinyin: míngxiǎn
    pos: [adjective]
    glosses: [obvious, noticeable]
    examples:
      - zh: 她的汉语有了明显的进步。
        en: Her Chinese has improved noticeably.
  - hanzi: 突出
    pinyin: tūchū
    pos: [verb, adjective]
    glosses: [outstanding, prominent, to highlight]
    examples:
      - zh: 他的数学成绩特别突出。
        en: His math grades are particularly outstanding.
      - zh: 写简历要突出自己的优势。
        en: A résumé should highlight your strengths.
  - hanzi: 特殊
    pinyin: tèshū
    pos: [adjective]
    glosses: [special, unusual]
    examples:
      - zh: 如果没有特殊情况，请不要请假。
        en: Please don't take leave unless there are special circumstances.
  - hanzi: 唯一
    pinyin: wéiyī
    pos: [adjective]
    glosses: [only, sole, unique]
    examples:
      - zh: 她是我在这里唯一的朋友。
        en: She's my only friend here.
  - hanzi: 程度
    pinyin: chéngdù
    pos: [noun]
    glosses: [degree, extent, level]
    examples:
      - zh: 每个人受伤的程度都不一样。
        en: The extent of each person's injuries is different.
  - hanzi: 不符
    pinyin: bùfú
    pos: [verb]
    glosses: [to not match, to be inconsistent with]
    examples:
      - zh: 他说的|话与事实不符。
        en: What he said doesn't match the facts.
  - hanzi: 如同
    pinyin: rútóng
    pos: [verb]
    glosses: [to be just like]
    examples:
      - zh: 湖水平静得{de}如同|一|面{1}镜子。
        en: The lake is as still as a mirror.
  - hanzi: 反
    pinyin: fǎn
    pos: [adjective, verb, adverb]
    glosses: [reversed, to oppose, on the contrary]
    examples:
      - zh: 你的毛衣穿反了。
        en: You've got your sweater on backward.
      - zh: 他不但不道歉，反怪起我来。
        en: Instead of apologizing, he started blaming me.
  - hanzi: 单一
    pinyin: dānyī
    pos: [adjective]
    glosses: [lacking variety, single]
    examples:
      - zh: 饮食太单一，营养就不够。
        en: A diet with too little variety isn't nutritious enough.
  - hanzi: 级
    pinyin: jí
    pos: [noun, measure word]
    glosses: [level, grade, (measure word for steps)]
    examples:
      - zh: 我去年通过了汉语四级考试。
        en: I passed the level four Chinese exam last year.
  - hanzi: 弱
    pinyin: ruò
    pos: [adjective]
    glosses: [weak]
    examples:
      - zh: 这里信号太弱，听不清楚。
        en: The signal is too weak here to hear clearly.
