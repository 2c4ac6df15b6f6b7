- id: drill-l1-01
  type: L1
  audio:
    - 哥哥每天早上都去跑步。
  translation: My older brother goes running every morning.
  questions:
    - answer: { picture: man-running }
      distractors: [{ picture: man-swimming }, { picture: man-biking }]
      explanation: 跑步 means to run. Swimming would be 游泳.

- id: drill-l1-02
  type: L1
  audio:
    - 我想喝一点儿咖啡。
  translation: I'd like a little coffee.
  questions:
    - answer: { picture: hot-beverage }
      distractors: [{ picture: glass-of-milk }, { picture: bubble-tea }]
      explanation: 咖啡 is coffee. The cup with the straw is 奶茶.

- id: drill-l1-03
  type: L1
  audio:
    - 这条裤子有点儿长{cháng}。
  translation: These pants are a bit long.
  questions:
    - answer: { picture: jeans }
      distractors: [{ picture: t-shirt }, { picture: dress }]
      explanation: 裤子 are pants. A top would be 这件衣服.

- id: drill-l1-04
  type: L1
  audio:
    - 看，那只{zhī}鸟飞得{de}真高！
  translation: Look how high that bird is flying!
  questions:
    - answer: { picture: bird }
      distractors: [{ picture: airplane }, { picture: cat }]
      explanation: 鸟 is a bird. A plane also 飞, but it is 飞机.

- id: drill-l1-05
  type: L1
  audio:
    - 这是妻子送给我的手表。
  translation: This is the watch my wife gave me.
  questions:
    - answer: { picture: watch }
      distractors: [{ picture: mobile-phone }, { picture: bouquet }]
      explanation: 手表 is a watch. 手机, a phone, shares only the first syllable.

- id: drill-l1-06
  type: L1
  audio:
    - 别忘了，吃完饭要吃药。
  translation: Don't forget to take your medicine after eating.
  questions:
    - answer: { picture: pill }
      distractors: [{ picture: fish }, { picture: red-apple }]
      explanation: 吃药 means to take medicine. No fruit or fish is mentioned.

- id: drill-l1-07
  type: L1
  audio:
    - 我们坐公交车去商场吧。
  translation: Let's take the bus to the mall.
  questions:
    - answer: { picture: bus }
      distractors: [{ picture: taxi }, { picture: bicycle }]
      explanation: 公交车 is a bus. The taxi would be 出租车.

- id: drill-l1-08
  type: L1
  audio:
    - 奶奶今天做了一条鱼。
  translation: Grandma cooked a fish today.
  questions:
    - answer: { picture: old-woman fish }
      distractors: [{ picture: old-man fish }, { picture: old-man dumpling }]
      explanation: 奶奶 is Grandma and 鱼 is fish. The old man would be 爷爷.

- id: drill-l1-09
  type: L1
  audio:
    - 他从小就喜欢踢足球。
  translation: He has loved playing soccer since he was little.
  questions:
    - answer: { picture: soccer-ball goal-net }
      distractors: [{ picture: basketball }, { picture: ping-pong }]
      explanation: 踢足球 means to play soccer. Basketball would be 打篮球.

- id: drill-l1-10
  type: L1
  audio:
    - 妹妹正在房间里画画儿。
  translation: My younger sister is painting in her room.
  questions:
    - answer: { picture: woman-artist artist-palette }
      distractors: [{ picture: woman-dancing }, { picture: woman-singer microphone }]
      explanation: 画画儿 means to draw or paint. Dancing would be 跳舞.
