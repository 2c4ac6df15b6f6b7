title: Things change
emblem: 变
words:
  - hanzi: 逐渐
    pinyin: zhújiàn
    pos: [adverb]
    glosses: [gradually]
    examples:
      - zh: 我逐渐适应了北方的气候。
        en: I gradually adapted to the northern climate.
  - hanzi: 转变
    pinyin: zhuǎnbiàn
    pos: [verb]
    glosses: [to change, to shift, to transform]
    examples:
      - zh: 听完解释，他的态度转变了。
        en: After hearing the explanation, he changed his attitude.
  - hanzi: 连续
    pinyin: liánxù
    pos: [verb]
    glosses: [in a row, to go on continuously, consecutive, continuous]
    examples:
      - zh: 已经连续下了三天雨。
        en: It has rained for three days in a row.
  - hanzi: 移动
    pinyin: yídòng
    pos: [verb]
    glosses: [to move, mobile]
    examples:
      - zh: 排队的人群慢慢向前移动。
        en: The line of people moved slowly forward.
  - hanzi: 升
    sense: 1
    pinyin: shēng
    pos: [verb]
    glosses: [to rise, to be promoted, to raise]
    examples:
      - zh: 太阳从海上升|起来了。
        en: The sun has risen over the sea.
  - hanzi: 调
    pinyin: tiáo
    pos: [verb]
    glosses: [to adjust, to mix]
    examples:
      - zh: 请把空调的温度调{tiáo}高一点儿。
        en: Please turn the air conditioner up a few degrees.
  - hanzi: 缩小
    pinyin: suōxiǎo
    pos: [verb]
    glosses: [to narrow, to shrink, to reduce]
    examples:
      - zh: 两队的差距正在缩小。
        en: The gap between the two teams is narrowing.
  - hanzi: 加深
    pinyin: jiāshēn
    pos: [verb]
    glosses: [to deepen]
    examples:
      - zh: 这次旅行加深了我们的友谊。
        en: The trip deepened our friendship.
  - hanzi: 增强
    pinyin: zēngqiáng
    pos: [verb]
    glosses: [to strengthen, to enhance]
    examples:
      - zh: 这次成功增强了我的信心。
        en: This success strengthened my confidence.
  - hanzi: 增进
    pinyin: zēngjìn
    pos: [verb]
    glosses: [to enhance (understanding or friendship)]
    examples:
      - zh: 一起旅行能增进感情。
        en: Traveling together brings people closer.
  - hanzi: 代替
    pinyin: dàitì
    pos: [verb]
    glosses: [to replace, to take the place of, instead of, to substitute]
    examples:
      - zh: 机器不能完全代替人。
        en: Machines can't completely replace people.
  - hanzi: 交换
    pinyin: jiāohuàn
    pos: [verb]
    glosses: [to exchange, to swap]
    examples:
      - zh: 我们交换了电话号码。
        en: We exchanged phone numbers.
  - hanzi: 彻底
    pinyin: chèdǐ
    pos: [adjective]
    glosses: [thorough, complete, completely]
    examples:
      - zh: 我们把厨房彻底打扫了一遍。
        en: We gave the kitchen a thorough cleaning.
  - hanzi: 进一步
    pinyin: jìnyíbù
    pos: [adverb]
    glosses: [further]
    examples:
      - zh: 事故原因还需要进一步调查。
        en: The cause of the accident needs further investigation.
  - hanzi: 初期
    pinyin: chūqī
    pos: [noun]
    glosses: [initial stage]
    examples:
      - zh: 创业初期，公司只有三个人。
        en: In its early days the company had only three people.
  - hanzi: 早期
    pinyin: zǎoqī
    pos: [noun]
    glosses: [early stage, early period]
    examples:
      - zh: 这是那位画家早期的作品。
        en: This is one of that painter's early works.
  - hanzi: 中期
    pinyin: zhōngqī
    pos: [noun]
    glosses: [middle period, mid-term]
    examples:
      - zh: 这座楼是上世纪中期建的。
        en: This building dates from the middle of the last century.
  - hanzi: 现状
    pinyin: xiànzhuàng
    pos: [noun]
    glosses: [current situation, status quo]
    examples:
      - zh: 不满意现状，就努力去改变。
        en: If you're unhappy with how things are, work to change them.
  - hanzi: 形势
    pinyin: xíngshì
    pos: [noun]
    glosses: [situation, state of affairs]
    examples:
      - zh: 今年的就业形势比去年好。
        en: The job situation is better this year than last.
  - hanzi: 处于
    pinyin: chǔyú
    pos: [verb]
    glosses: [to be in (a state or position)]
    examples:
      - zh: 这种药还处于试验阶段。
        en: This drug is still at the trial stage.
  - hanzi: 原
    pinyin: yuán
    pos: [adjective]
    glosses: [original, former]
    examples:
      - zh: 雨停了，比赛按原计划进行。
        en: The rain has stopped and the match will go ahead as originally planned.
  - hanzi: 原有
    pinyin: yuán yǒu
    pos: [phrase]
    glosses: [original, already existing]
    examples:
      - zh: 老房子保留了原有|的风格。
        en: The old house has kept its original style.
  - hanzi: 先后
    pinyin: xiānhòu
    pos: [noun, adverb]
    glosses: [one after another, order (of priority)]
    examples:
      - zh: 他先后去过{guo}十几个国家。
        en: He has been to more than ten countries, one after another.
  - hanzi: 首次
    pinyin: shǒucì
    pos: [quantity]
    glosses: [for the first time]
    examples:
      - zh: 这是她首次参加国际比赛。
        en: This is her first international competition.
  - hanzi: 化
    pinyin: huà
    pos: [suffix, verb]
    glosses: ["(suffix: -ize, -ify)", to melt]
    examples:
      - zh: 工厂的生产已经自动化了。
        en: Production at the factory has been automated.
