title: Food for thought
emblem: 思
words:
  - hanzi: 思考
    pinyin: sīkǎo
    pos: [verb]
    glosses: [to think over, to ponder, to think]
    examples:
      - zh: 别急着回答，先思考一下。
        en: Don't rush to answer. Think it over first.
  - hanzi: 分析
    pinyin: fēnxī
    pos: [verb]
    glosses: [to analyze, analysis]
    examples:
      - zh: 教练正在分析输球的原因。
        en: The coach is analyzing why they lost.
  - hanzi: 逻辑
    pinyin: luójí
    pos: [noun]
    glosses: [logic]
    examples:
      - zh: 他的|话不符合逻辑。
        en: What he says isn't logical.
  - hanzi: 结论
    pinyin: jiélùn
    pos: [noun]
    glosses: [conclusion]
    measureWord: 个
    examples:
      - zh: 现在下结论还太早。
        en: It's too early to draw a conclusion.
  - hanzi: 思维
    pinyin: sīwéi
    pos: [noun, verb]
    glosses: [thinking, way of reasoning, to think]
    examples:
      - zh: 学数学能训练逻辑思维。
        en: Studying math trains logical thinking.
  - hanzi: 概念
    pinyin: gàiniàn
    pos: [noun]
    glosses: [concept, notion, idea]
    examples:
      - zh: 小孩儿对钱还没有概念。
        en: Small children have no concept of money yet.
  - hanzi: 观念
    pinyin: guānniàn
    pos: [noun]
    glosses: [way of thinking, notion, idea, concept]
    examples:
      - zh: 年轻人的消费观念变了。
        en: Young people's ideas about spending have changed.
  - hanzi: 角度
    pinyin: jiǎodù
    pos: [noun]
    glosses: [angle, perspective, point of view]
    examples:
      - zh: 换个角度想，这也是好事。
        en: Seen from another angle, this is a good thing.
  - hanzi: 客观
    pinyin: kèguān
    pos: [adjective]
    glosses: [objective, impartial]
    examples:
      - zh: 新闻报道应该客观。
        en: News reporting should be objective.
  - hanzi: 主观
    pinyin: zhǔguān
    pos: [adjective]
    glosses: [subjective]
    examples:
      - zh: 这|只是{zhǐshì}我的主观感受。
        en: This is just my subjective impression.
  - hanzi: 意识
    pinyin: yìshí
    pos: [verb, noun]
    glosses: [to realize, awareness, consciousness]
    examples:
      - zh: 我突然意识到自己坐错车了。
        en: I suddenly realized I was on the wrong bus.
      - zh: 孩子的安全意识还不强。
        en: Children don't yet have much safety awareness.
  - hanzi: 疑问
    pinyin: yíwèn
    pos: [noun]
    glosses: [question, doubt]
    measureWord: 个
    examples:
      - zh: 对成绩有疑问，可以找老师。
        en: If you have questions about your grade, see the teacher.
  - hanzi: 常识
    pinyin: chángshí
    pos: [noun]
    glosses: [common knowledge, common sense]
    examples:
      - zh: 喝了酒不能开车，这是常识。
        en: It's common sense that you can't drive after drinking.
  - hanzi: 原则
    pinyin: yuánzé
    pos: [noun]
    glosses: [principle]
    measureWord: 条
    examples:
      - zh: 不说假话是我的原则。
        en: Not telling lies is a principle of mine.
  - hanzi: 本质
    pinyin: běnzhì
    pos: [noun]
    glosses: [essence, true nature, nature]
    examples:
      - zh: 我们要通过现象看本质。
        en: We need to see through appearances to the essence.
  - hanzi: 现实
    pinyin: xiànshí
    pos: [noun, adjective]
    glosses: [reality, realistic]
    examples:
      - zh: 他的梦想终于变成了现实。
        en: His dream finally became reality.
      - zh: 一个月学|会汉语，这不现实。
        en: Learning Chinese in a month isn't realistic.
  - hanzi: 实践
    pinyin: shíjiàn
    pos: [verb]
    glosses: [to put into practice, practice]
    examples:
      - zh: 很多知识是从实践中|学到的。
        en: Much knowledge is gained through practice.
  - hanzi: 因素
    pinyin: yīnsù
    pos: [noun]
    glosses: [factor]
    measureWord: 个
    examples:
      - zh: 价格是我考虑的主要因素。
        en: Price is the main factor I'm considering.
  - hanzi: 表明
    pinyin: biǎomíng
    pos: [verb]
    glosses: [to indicate, to make clear, to show]
    examples:
      - zh: 研究表明，运动能改善睡眠。
        en: Research shows that exercise improves sleep.
  - hanzi: 意味着
    pinyin: yìwèizhe
    pos: [verb]
    glosses: [to mean, to imply]
    examples:
      - zh: 失败并不意味着结束。
        en: Failure doesn't mean the end.
  - hanzi: 在于
    pinyin: zàiyú
    pos: [verb]
    glosses: [to lie in, to depend on]
    examples:
      - zh: 学好外语的关键在于坚持。
        en: The key to learning a foreign language lies in persistence.
  - hanzi: 否定
    pinyin: fǒudìng
    pos: [verb, adjective]
    glosses: [to reject, to negate, negative]
    examples:
      - zh: 别因为一次失败就否定自己。
        en: Don't write yourself off because of one failure.
  - hanzi: 全面
    pinyin: quánmiàn
    pos: [adjective]
    glosses: [comprehensive, all-around, complete]
    examples:
      - zh: 我建议你做一次全面的检查。
        en: I suggest you have a complete checkup.
  - hanzi: 深入
    pinyin: shēnrù
    pos: [verb, adjective]
    glosses: [in-depth, to go deep into]
    examples:
      - zh: 双方进行了深入的交流。
        en: The two sides had an in-depth exchange.
      - zh: 记者深入山区采访。
        en: The reporter went deep into the mountains to do interviews.
  - hanzi: 事物
    pinyin: shìwù
    pos: [noun]
    glosses: [thing (in general)]
    examples:
      - zh: 年轻人容易接受新事物。
        en: Young people readily accept new things.
