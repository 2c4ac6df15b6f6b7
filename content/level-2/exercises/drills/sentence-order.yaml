- id: drill-sentence-order-01
  type: sentence-order
  pieces: [哥哥, 比我, 大, 三岁。]
  translation: My older brother is three years older than me.
  explanation: The size of the difference, 三岁, follows the adjective.

- id: drill-sentence-order-02
  type: sentence-order
  pieces: [她, 跑, "得{de}", 非常快。]
  translation: She runs very fast.
  explanation: 得 comes between the verb and the description of how it is done.

- id: drill-sentence-order-03
  type: sentence-order
  pieces: [我, 没, "去过{guo}", 上海。]
  alternatives: ["上海我没去过{guo}。", "我上海没去过{guo}。"]
  translation: I have never been to Shanghai.
  explanation: 没 goes before the verb with 过 to say that something has never happened.

- id: drill-sentence-order-04
  type: sentence-order
  pieces: [我家, 离, 地铁站, 很近。]
  alternatives: [地铁站离我家很近。]
  translation: My home is close to the subway station.
  explanation: A 离 B comes before 近 or 远.

- id: drill-sentence-order-05
  type: sentence-order
  pieces: [我, 是, 坐飞机, 来的。]
  translation: I came by plane.
  explanation: 是……的 surrounds the way in which a past action was done.

- id: drill-sentence-order-06
  type: sentence-order
  pieces: [妈妈, 让我, 去, 买鸡蛋。]
  alternatives: [妈妈让我买鸡蛋去。]
  translation: Mom asked me to go and buy eggs.
  explanation: 让 is followed by the person and then what that person is to do.

- id: drill-sentence-order-07
  type: sentence-order
  pieces: [他, 穿着, 一条, 黑色的裤子。]
  translation: He is wearing black pants.
  explanation: The number and measure word come before the color and the noun.

- id: drill-sentence-order-08
  type: sentence-order
  pieces: [电影, 快要, 开始, 了。]
  translation: The movie is about to start.
  explanation: 快要……了 surrounds the verb.

- id: drill-sentence-order-09
  type: sentence-order
  pieces: [你, 为什么, 不, 吃肉？]
  alternatives: [为什么你不吃肉？]
  translation: Why don't you eat meat?
  explanation: 为什么 goes before or after the subject, and 不 stays with the verb.

- id: drill-sentence-order-10
  type: sentence-order
  pieces: [请, 往, 左边, 走。]
  translation: Please go to the left.
  explanation: 往 and the direction come before the verb.

- id: drill-sentence-order-11
  type: sentence-order
  pieces: [我们, 从, 八点, 开始上课。]
  alternatives: [从八点我们开始上课。]
  translation: We start class at eight.
  explanation: 从 and the time come before the verb.

- id: drill-sentence-order-12
  type: sentence-order
  pieces: [你, 写, 错了, 一个字。]
  translation: You wrote one character wrong.
  explanation: The result 错 follows the verb 写 directly.

- id: drill-sentence-order-13
  type: sentence-order
  pieces: [今天, 没有昨天, 那么, 冷。]
  translation: It isn't as cold today as yesterday.
  explanation: A 没有 B 那么 plus an adjective says that A falls short of B.

- id: drill-sentence-order-14
  type: sentence-order
  pieces: [他, 一下课, 就, 去打篮球。]
  alternatives: [一下课他就去打篮球。]
  translation: He goes to play basketball as soon as class ends.
  explanation: 一 marks the first action and 就 the one that follows at once.

- id: drill-sentence-order-15
  type: sentence-order
  pieces: [我, 学了, 两年, 汉语。]
  alternatives: [汉语我学了两年。, 我汉语学了两年。]
  translation: I studied Chinese for two years.
  explanation: The length of time goes between the verb and its object.

- id: drill-sentence-order-16
  type: sentence-order
  pieces: [教室里, 坐, 着, 很多学生。]
  translation: Many students are sitting in the classroom.
  explanation: The place comes first, then the verb with 着, then the people.

- id: drill-sentence-order-17
  type: sentence-order
  pieces: [你, 喝茶, 还是, 喝咖啡？]
  alternatives: [你喝咖啡还是喝茶？]
  translation: Would you like tea or coffee?
  explanation: 还是 stands between the two choices.

- id: drill-sentence-order-18
  type: sentence-order
  pieces: [别, 忘了, 给我, 打电话。]
  alternatives: [别忘了打电话给我。, 给我打电话别忘了。]
  translation: Don't forget to call me.
  explanation: 别忘了 opens the reminder, and 给我 comes before 打电话.

- id: drill-sentence-order-19
  type: sentence-order
  pieces: [这是, 我, 最喜欢的, 颜色。]
  translation: This is my favorite color.
  explanation: 我最喜欢的 describes 颜色 and comes before it.

- id: drill-sentence-order-20
  type: sentence-order
  pieces: [爸爸, 送给我, 一个, 新书包。]
  translation: Dad gave me a new schoolbag.
  explanation: After 送给 comes the person, then the gift.

- id: drill-sentence-order-21
  type: sentence-order
  pieces: [我想, 跟你, 一起, 去旅游。]
  translation: I want to go on a trip with you.
  explanation: 跟 and the person come before 一起, and both come before the verb.

- id: drill-sentence-order-22
  type: sentence-order
  pieces: [弟弟, 从楼上, 跑, 下来了。]
  translation: My little brother ran down from upstairs.
  explanation: 从 and the place come before the verb, and 下来 follows it.

- id: drill-sentence-order-23
  type: sentence-order
  pieces: [我们班, 有, 三十多, 名学生。]
  translation: Our class has more than thirty students.
  explanation: 多 follows a round number and comes before the measure word.

- id: drill-sentence-order-24
  type: sentence-order
  pieces: [你, 能, 帮我, 一个忙吗？]
  translation: Could you do me a favor?
  explanation: 帮忙 splits, and the person and 一个 go in the middle.

- id: drill-sentence-order-25
  type: sentence-order
  pieces: [他, 已经, 回, 家了。]
  translation: He has already gone home.
  explanation: 已经 goes before the verb, and 了 ends the sentence.

- id: drill-sentence-order-26
  type: sentence-order
  pieces: [这个词, 是, 什么, 意思？]
  alternatives: [这个词意思是什么？]
  translation: What does this word mean?
  explanation: 什么 goes before 意思, after 是.

- id: drill-sentence-order-27
  type: sentence-order
  pieces: [那个, 跳舞的, 女孩儿, 是我妹妹。]
  alternatives: [跳舞的那个女孩儿是我妹妹。]
  translation: The girl who is dancing is my younger sister.
  explanation: 跳舞的 comes before the noun that it describes.

- id: drill-sentence-order-28
  type: sentence-order
  pieces: [我, 给大家, 介绍, 一下。]
  translation: Let me make the introductions.
  explanation: 给 and the listeners come before the verb, and 一下 follows it.

- id: drill-sentence-order-29
  type: sentence-order
  pieces: [因为, 下雨，, 所以, 我没去跑步。]
  translation: Because it was raining, I didn't go running.
  explanation: 因为 introduces the cause and 所以 the result.

- id: drill-sentence-order-30
  type: sentence-order
  pieces: [虽然, 很累，, 但是, 我很高兴。]
  translation: Although I'm tired, I'm very happy.
  explanation: 虽然 introduces the first fact and 但是 the contrast.

- id: drill-sentence-order-31
  type: sentence-order
  pieces: [孩子们, 高兴, "地{de}", 唱着歌。]
  translation: The children are singing happily.
  explanation: 地 links the manner, 高兴, to the verb after it.

- id: drill-sentence-order-32
  type: sentence-order
  pieces: [我, 等了, 你, 半个小时。]
  alternatives: [你等了我半个小时。]
  translation: I waited half an hour for you.
  explanation: A pronoun object comes before the length of time.

- id: drill-sentence-order-33
  type: sentence-order
  pieces: [这件, 衣服, 是, 新的。]
  alternatives: [这件是新的衣服。]
  translation: This top is new.
  explanation: 是 plus an adjective and 的 says what kind of thing it is.

- id: drill-sentence-order-34
  type: sentence-order
  pieces: [她, 可能, 不, 知道这件事。]
  alternatives: [她不可能知道这件事。, 可能她不知道这件事。]
  translation: She may not know about this.
  explanation: 可能 before 不 means "may not". 不可能 would mean "cannot possibly".

- id: drill-sentence-order-35
  type: sentence-order
  pieces: [地铁, 比公交车, 快, 多了。]
  translation: The subway is much faster than the bus.
  explanation: 多了 follows the adjective to show a big difference.

- id: drill-sentence-order-36
  type: sentence-order
  pieces: [他, 篮球, "打得{de}", 很不错。]
  alternatives: ["篮球他打得{de}很不错。"]
  translation: He plays basketball very well.
  explanation: The object moves before the verb so that 得 can follow 打.

- id: drill-sentence-order-37
  type: sentence-order
  pieces: [药店, 就在, 医院的, 右边。]
  alternatives: [医院的药店就在右边。]
  translation: The pharmacy is just to the right of the hospital.
  explanation: The position word 右边 follows the place that it refers to.

- id: drill-sentence-order-38
  type: sentence-order
  pieces: [我, 还没, 准备, 好呢。]
  translation: I'm not ready yet.
  explanation: 还没……呢 surrounds the verb and its result, 准备好.

- id: drill-sentence-order-39
  type: sentence-order
  pieces: [你, 是, 什么时候, 来中国的？]
  translation: When did you come to China?
  explanation: 是……的 surrounds the time of a past action.

- id: drill-sentence-order-40
  type: sentence-order
  pieces: [让, 我, 休息, 一会儿。]
  translation: Let me rest for a while.
  explanation: 让我 comes first, and the length of time follows the verb.
