- id: placement-postponed
  type: listening
  audio:
    - 由于下雨，原来的活动只好推迟。
  translation: Because of the rain, the planned event has to be postponed.
  questions:
    - text: 活动怎么了？
      translation: What happened to the event?
      answer: 晚些举行
      distractors: [提前了, 已经结束, 不再举办了]
      explanation: 推迟 means to hold later. It is not called off (不再举办了).

- id: placement-envy
  type: listening
  audio:
    - 真羡慕你，刚毕业就当上了律师。
  translation: I really envy you, becoming a lawyer straight after graduating.
  questions:
    - text: 对方的工作和什么有关？
      translation: What does the other person's job involve?
      answer: 法律
      distractors: [教育, 艺术, 交通]
      explanation: A 律师 works in law. 毕业 gives the timing and does not point to 教育.

- id: placement-regret
  type: listening
  audio:
    - 早知道会降价，我就不急着买了。
  translation: If I had known the price would drop, I wouldn't have rushed to buy it.
  questions:
    - text: 说话人是什么心情？
      translation: How does the speaker feel?
      answer: 后悔
      distractors: [得意, 感动, 兴奋]
      explanation: 早知道……就不…… expresses regret. The speaker missed the lower price, so 得意 is wrong.

- id: placement-too-salty
  type: listening
  audio:
    - 这个汤盐放多了，实在喝不下去。
  translation: There's too much salt in this soup; it's undrinkable.
  questions:
    - text: 汤怎么样？
      translation: How is the soup?
      answer: 太咸
      distractors: [太辣, 太酸, 太苦]
      explanation: Too much 盐 makes it 咸. 太辣 would come from chili.

- id: placement-unexpected-win
  type: listening
  audio:
    - 谁都以为他会输，结果他竟然赢了。
  translation: Everyone thought he would lose, but he actually won.
  questions:
    - text: 关于他，可以知道什么？
      translation: What do we learn about him?
      answer: 最后成功了
      distractors: [放弃了, 失败了, 没去参赛]
      explanation: 竟然赢了 reports a win. 失败了 is only what people expected.

- id: placement-careless
  type: listening
  audio:
    - 他能力不错，缺点是不够仔细。
  translation: He is capable; his weakness is that he isn't careful enough.
  questions:
    - text: 他有什么问题？
      translation: What is his problem?
      answer: 粗心
      distractors: [太懒, 骄傲, 脾气差]
      explanation: 不够仔细 means 粗心. Nothing suggests that he is lazy (太懒).

- id: placement-landing
  type: listening
  audio:
    - 各位乘客，我们的航班将要降落。
  translation: Passengers, our flight is about to land.
  questions:
    - text: 说话人最可能在哪儿？
      translation: Where is the speaker most likely to be?
      answer: 飞机上
      distractors: [大巴上, 剧院里, 高速公路上]
      explanation: 航班 and 降落 belong to flying. A bus (大巴上) has 乘客 too, but does not land.

- id: placement-refused
  type: listening
  audio:
    - 我邀请了她两次，都被拒绝了。
  translation: I invited her twice and was turned down both times.
  questions:
    - text: 她是什么态度？
      translation: What was her attitude?
      answer: 没答应
      distractors: [很积极, 表示支持, 还在考虑]
      explanation: 被拒绝了 means that she said no. She has decided, so 还在考虑 is wrong.

- id: placement-otherwise
  type: reading
  text: 赶紧出发吧，____就来不及了。
  translation: Let's set off right away, or it will be too late.
  questions:
    - answer: 否则
      distractors: [尽管, 既然, 不仅]
      explanation: 否则 introduces what happens otherwise. 既然 would introduce a known fact.

- id: placement-accumulate
  type: reading
  text: 这份工作让我____了不少经验。
  translation: This job has let me build up a lot of experience.
  questions:
    - answer: 积累
      distractors: [举办, 符合, 商量]
      explanation: 积累经验 is the usual pairing. 举办 is for events.

- id: placement-no-matter
  type: reading
  text: ____多么辛苦，她都没有放弃。
  translation: No matter how hard it was, she didn't give up.
  questions:
    - answer: 无论
      distractors: [由于, 于是, 要是]
      explanation: 无论 pairs with 多么 and 都. 由于 would need a definite cause.

- id: placement-detailed
  type: reading
  text: 请把事情的经过____地{de}说一遍。
  translation: Please describe what happened in detail.
  questions:
    - answer: 详细
      distractors: [严重, 丰富, 著名]
      explanation: An account is told 详细地. 丰富 describes content or experience, not a way of telling.

- id: placement-measure-trip
  type: reading
  text: 为了办签证，我去了两____使馆。
  translation: I made two trips to the embassy for my visa.
  questions:
    - answer: 趟
      distractors: [篇, 棵, 份]
      explanation: 趟 counts trips. 份 counts documents, not visits.

- id: placement-impression
  type: reading
  text: 他的幽默给我留下了很深的____。
  translation: His humor left a deep impression on me.
  questions:
    - answer: 印象
      distractors: [效果, 基础, 态度]
      explanation: 留下印象 is a fixed pairing. 效果 is not left on a person.

- id: placement-occasionally
  type: reading
  text: 他平时不喝酒，聚会时偶尔喝一点儿。
  translation: He doesn't normally drink, but occasionally has a little at gatherings.
  questions:
    - text: 关于喝酒，他：
      translation: "As for drinking, he:"
      answer: 很少喝
      distractors: [从来不喝, 天天都喝, 总是喝很多]
      explanation: 偶尔 means now and then. It rules out 从来不喝.

- id: placement-no-parking
  type: reading
  text: 这里禁止停车，请将车停到对面。
  translation: No parking here. Please park on the other side.
  questions:
    - text: 这个地方：
      translation: "At this spot:"
      answer: 不允许停车
      distractors: [停车免费, 车位已满, 正在修路]
      explanation: 禁止 means not allowed. The sign does not say that the spaces are full (车位已满).

- id: placement-not-as-good
  type: reading
  text: 这部电影远不如原来的小说精彩。
  translation: This film is nowhere near as good as the original novel.
  questions:
    - text: 说话人认为：
      translation: "The speaker thinks that:"
      answer: 小说更好
      distractors: [电影更好, 两个都很无聊, 两个差不多]
      explanation: A 不如 B means that B, the novel, is better. 电影更好 reverses it.

- id: placement-even
  type: reading
  text: 她忙得{de}很，有时____连周末都要加班。
  translation: She is very busy; sometimes she even has to work weekends.
  questions:
    - answer: 甚至
      distractors: [究竟, 至少, 难道]
      explanation: 甚至 leads into the extreme case 连……都. 究竟 belongs in questions.

- id: placement-order-responsible
  type: sentence-order
  pieces: [招聘的事, 由, 王经理, 负责。]
  alternatives: [由王经理负责招聘的事。]
  translation: Manager Wang is in charge of hiring.
  explanation: The task comes first, then 由 + person + 负责.

- id: placement-order-even-if
  type: sentence-order
  pieces: [即使, 失败了，, 也不要, 失去信心。]
  translation: Even if you fail, don't lose confidence.
  explanation: 即使 opens the first clause and 也 the second.

- id: placement-order-meets-standard
  type: sentence-order
  pieces: [这些食品的, 质量, 完全, 符合, 国家标准。]
  translation: The quality of this food fully meets national standards.
  explanation: The adverb 完全 goes before 符合, whose object is 标准.

- id: placement-fill-encourage
  type: character-fill
  text: 教练经常[鼓]励我们不要放弃。
  distractors: [古, 故, 顾]
  translation: The coach often encourages us not to give up.
  explanation: 鼓励 gǔlì means to encourage. 古 sounds the same but means ancient.

- id: placement-fill-pollution
  type: character-fill
  text: 这条河受到了严重的污[染]。
  distractors: [然, 燃, 杂]
  translation: This river has been badly polluted.
  explanation: 污染 wūrǎn is pollution; 染 has 氵 and 九 above 木.

- id: placement-fill-apply
  type: character-fill
  text: 她正在[申]请奖学金。
  distractors: [身, 深, 甲]
  translation: She is applying for a scholarship.
  explanation: 申请 shēnqǐng means to apply. In 申 the vertical stroke passes through the top, unlike in 甲.
