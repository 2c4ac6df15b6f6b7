title: Making a plan
emblem: 划
words:
  - hanzi: 确定
    pinyin: quèdìng
    pos: [adjective, verb]
    glosses: [to be sure, to settle on, definite, to confirm, certain]
    examples:
      - zh: 你确定是这条路吗？
        en: Are you sure this is the right road?
  - hanzi: 调整
    pinyin: tiáozhěng
    pos: [verb]
    glosses: [to adjust, adjustment]
    examples:
      - zh: 下雨了，我们只好调整计划。
        en: It rained, so we had to adjust our plans.
  - hanzi: 制订
    pinyin: zhìdìng
    pos: [verb]
    glosses: [to work out, to draw up (a plan)]
    examples:
      - zh: 我给自己制订了一个学习计划。
        en: I drew up a study plan for myself.
  - hanzi: 执行
    pinyin: zhíxíng
    pos: [verb, adjective]
    glosses: [to carry out, to execute, executive, to enforce]
    examples:
      - zh: 计划再好，不执行也没用。
        en: However good a plan is, it's useless unless carried out.
  - hanzi: 明确
    pinyin: míngquè
    pos: [adjective, verb]
    glosses: [clear and definite, to make clear, explicitly]
    examples:
      - zh: 请给我一个明确的回答。
        en: Please give me a definite answer.
  - hanzi: 必要
    pinyin: bìyào
    pos: [adjective]
    glosses: [necessary, essential]
    examples:
      - zh: 这么近，没有必要打车。
        en: It's so close that there's no need for a taxi.
  - hanzi: 合理
    pinyin: hélǐ
    pos: [adjective]
    glosses: [reasonable, sensible, rational]
    examples:
      - zh: 这个价格很合理。
        en: This price is very reasonable.
  - hanzi: 利用
    pinyin: lìyòng
    pos: [verb]
    glosses: [to make use of, to exploit, to use]
    examples:
      - zh: 我利用坐地铁的时间背{bèi}课文。
        en: I use my time on the subway to memorize the lesson.
  - hanzi: 采用
    pinyin: cǎiyòng
    pos: [verb]
    glosses: [to adopt, to use (a method or material)]
    examples:
      - zh: 这座桥采用了新的技术。
        en: This bridge uses new technology.
  - hanzi: 开展
    pinyin: kāizhǎn
    pos: [verb]
    glosses: [to carry out, to launch (activities)]
    examples:
      - zh: 学校开展了各种阅读活动。
        en: The school has organized all kinds of reading activities.
  - hanzi: 展开
    pinyin: zhǎnkāi
    pos: [verb]
    glosses: [to unfold, to launch (an activity)]
    examples:
      - zh: 小鸟展开翅膀飞走了。
        en: The little bird spread its wings and flew away.
  - hanzi: 变动
    pinyin: biàndòng
    pos: [verb]
    glosses: [to change (of plans or staff), alteration]
    examples:
      - zh: 时间如果有变动，我会通知你。
        en: I'll let you know if the time changes.
  - hanzi: 延长
    pinyin: yáncháng
    pos: [verb]
    glosses: [to extend, to prolong]
    examples:
      - zh: 我想把签证延长三个月。
        en: I'd like to extend my visa by three months.
  - hanzi: 缩短
    pinyin: suōduǎn
    pos: [verb]
    glosses: [to shorten]
    examples:
      - zh: 高铁缩短了城市之间的距离。
        en: High-speed rail has shortened the distance between cities.
  - hanzi: 等待
    pinyin: děngdài
    pos: [verb]
    glosses: [to wait for, to await]
    examples:
      - zh: 大家都在等待比赛的结果。
        en: Everyone is awaiting the result of the competition.
  - hanzi: 长远
    pinyin: chángyuǎn
    pos: [adjective]
    glosses: [long-range, far-sighted]
    examples:
      - zh: 你应该有一个长远的打算。
        en: You should have a long-range plan.
  - hanzi: 预测
    pinyin: yùcè
    pos: [verb]
    glosses: [to predict, to forecast, prediction]
    examples:
      - zh: 比赛的结果很难预测。
        en: The result of the match is hard to predict.
  - hanzi: 有利
    pinyin: yǒulì
    pos: [adjective]
    glosses: [advantageous, favorable, beneficial]
    examples:
      - zh: 现在的形势对我们很有利。
        en: The current situation is very favorable to us.
  - hanzi: 不利
    pinyin: búlì
    pos: [adjective]
    glosses: [unfavorable, disadvantageous]
    examples:
      - zh: 这样的天气对比赛很不利。
        en: This weather is very unfavorable for the match.
  - hanzi: 有限
    pinyin: yǒuxiàn
    pos: [adjective]
    glosses: [limited]
    examples:
      - zh: 时间有限，我只{zhǐ}讲三个问题。
        en: Time is limited, so I'll cover only three points.
  - hanzi: 充分
    pinyin: chōngfèn
    pos: [adjective]
    glosses: [full, ample (of abstract things)]
    examples:
      - zh: 我们已经做好了充分的准备。
        en: We are fully prepared.
  - hanzi: 充足
    pinyin: chōngzú
    pos: [adjective]
    glosses: [plentiful, sufficient, enough]
    examples:
      - zh: 这个房间阳光充足。
        en: This room gets plenty of sunlight.
  - hanzi: 缺乏
    pinyin: quēfá
    pos: [verb]
    glosses: [to lack, to be short of]
    examples:
      - zh: 他很努力，只是缺乏经验。
        en: He works hard; he just lacks experience.
  - hanzi: 不足
    pinyin: bùzú
    pos: [verb, noun]
    glosses: [to be insufficient, shortcoming, not enough]
    examples:
      - zh: 睡眠不足会影响记忆。
        en: Lack of sleep affects memory.
      - zh: 每个人都有自己的不足。
        en: Everyone has their shortcomings.
