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

- id: drew-a-bird
  type: L1
  audio:
    - 我画的不是猫，是一只{zhī}鸟。
  translation: What I drew isn't a cat. It's a bird.
  questions:
    - answer: { picture: bird }
      distractors: [{ picture: cat }, { picture: fish }]
      explanation: 是一只鸟 names the bird. The 猫 follows 不是.

- id: subway-beats-taxi
  type: L1
  audio:
    - 别打车了，我们坐地铁吧。
  translation: Don't take a taxi. Let's take the subway.
  questions:
    - answer: { picture: metro }
      distractors: [{ picture: taxi }, { picture: airplane }]
      explanation: The advice is 坐地铁. 打车, taking a taxi, follows 别.

- id: two-green-apples
  type: L1
  audio:
    - 我要那两个绿色的苹果。
  translation: I want those two green apples.
  questions:
    - answer: { picture: green-apple*2 }
      distractors: [{ picture: red-apple*2 }, { picture: green-apple*3 }]
      explanation: 两个 is two and 绿色 is green. The red pair would be 红色.

- id: half-hour-to-nine
  type: L1
  audio:
    - 还有半个小时就九点了。
  translation: It will be nine in half an hour.
  questions:
    - answer: { picture: 'eight-thirty / =8:30' }
      distractors: [{ picture: 'nine-oclock / =9:00' }, { picture: 'nine-thirty / =9:30' }]
      explanation: Half an hour is left before 九点, so it is 8:30. 9:00 has not come yet.

- id: turn-left-ahead
  type: L1
  audio:
    - 到了前面，请往左走。
  translation: When you get up there, go left.
  questions:
    - answer: { picture: left-arrow }
      distractors: [{ picture: right-arrow }, { picture: down-arrow }]
      explanation: 往左 is to the left. The right arrow would be 往右.

- id: grandma-on-phone
  type: L1
  audio:
    - 奶奶正在给我打电话。
  translation: Grandma is calling me.
  questions:
    - answer: { picture: old-woman telephone-receiver }
      distractors: [{ picture: old-man telephone-receiver }, { picture: old-woman television }]
      explanation: 奶奶 is a grandmother, and she is 打电话. The old man would be 爷爷.

- id: rain-has-stopped
  type: L1
  audio:
    - 雨不下了，天已经晴了。
  translation: The rain has stopped and the sky has cleared.
  questions:
    - answer: { picture: sun }
      distractors: [{ picture: cloud-with-rain }, { picture: snowflake }]
      explanation: 晴了 means that it is sunny now. 雨 is mentioned, but 不下了 says it has stopped.

- id: meat-not-fish
  type: L1
  audio:
    - 家里有鱼，买点儿肉吧。
  translation: We have fish at home. Let's buy some meat.
  questions:
    - answer: { picture: shopping-cart cut-of-meat }
      distractors: [{ picture: shopping-cart fish }, { picture: shopping-cart egg }]
      explanation: They will buy 肉, meat. The 鱼 is what they already have at home.

- id: son-learns-swimming
  type: L1
  audio:
    - 我儿子正在学游泳呢。
  translation: My son is learning to swim.
  questions:
    - answer: { picture: man-swimming }
      distractors: [{ picture: man-running }, { picture: man-dancing }]
      explanation: 游泳 is to swim. The runner would be 跑步.

- id: milk-tea-for-two
  type: L1
  audio:
    - 这两杯奶茶是谁点的？
  translation: Who ordered these two milk teas?
  questions:
    - answer: { picture: bubble-tea*2 }
      distractors: [{ picture: glass-of-milk*2 }, { picture: teapot teacup-without-handle }]
      explanation: 奶茶 is milk tea. Plain milk would be 牛奶, which shares 奶.
