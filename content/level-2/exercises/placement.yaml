- id: placement-listening-01
  type: listening
  audio:
    - 我家离车站很近，走路就能到。
  translation: My home is close to the station. I can walk there.
  questions:
    - text: 他家离车站怎么样？
      translation: How far is his home from the station?
      answer: 不远
      distractors: [很远, 要打车去, 要坐地铁]
      explanation: 很近 means 不远. He can 走路, so he does not need to 打车.

- id: placement-listening-02
  type: listening
  audio:
    - 我最喜欢的运动是游泳。
  translation: My favorite sport is swimming.
  questions:
    - text: 她在说什么？
      translation: What is she talking about?
      answer: 爱好
      distractors: [考试, 颜色, 生日]
      explanation: 最喜欢的运动 is a hobby, 爱好. No 考试 is mentioned.

- id: placement-listening-03
  type: listening
  audio:
    - 哥哥比我高，弟弟没有我高。
  translation: My older brother is taller than me, and my younger brother isn't as tall as me.
  questions:
    - text: 谁最高？
      translation: Who is the tallest?
      answer: 哥哥
      distractors: [弟弟, 说话的人, 姐姐]
      explanation: 哥哥比我高 puts him above the speaker, and 弟弟没有我高 puts 弟弟 below.

- id: placement-listening-04
  type: listening
  audio:
    - 我头疼，想去买点儿药。
  translation: I have a headache and want to buy some medicine.
  questions:
    - text: 他怎么了？
      translation: What is the matter with him?
      answer: 不舒服
      distractors: [走错路了, 手表坏了, 忘了拿钱]
      explanation: 头疼 and 买药 show that he is unwell. He does not say that he 忘了拿钱.

- id: placement-listening-05
  type: listening
  audio:
    - 快点儿，考试就要开始了。
  translation: Hurry up, the exam is about to start.
  questions:
    - text: 考试开始了吗？
      translation: Has the exam started?
      answer: 还没开始
      distractors: [已经开始了, 已经考完了, 今天不考了]
      explanation: 就要……了 means about to, so 已经开始了 is wrong.

- id: placement-listening-06
  type: listening
  audio:
    - 这条裤子是我丈夫送的。
  translation: My husband gave me these pants.
  questions:
    - text: 裤子是谁送的？
      translation: Who gave her the pants?
      answer: 她先生
      distractors: [她爷爷, 她奶奶, 她同学]
      explanation: 丈夫 and 先生 both mean husband. 爷爷 is a grandfather.

- id: placement-listening-07
  type: listening
  audio:
    - 往前走，洗手间就在左边。
  translation: Go straight ahead. The restroom is on the left.
  questions:
    - text: 洗手间在哪儿？
      translation: Where is the restroom?
      answer: 左边
      distractors: [右边, 楼上, 后面]
      explanation: She says 就在左边. 右边 is the right.

- id: placement-listening-08
  type: listening
  audio:
    - 机票太贵了，还是坐火车吧。
  translation: Plane tickets are too expensive. Let's take the train instead.
  questions:
    - text: 他为什么不坐飞机？
      translation: Why isn't he flying?
      answer: 票不便宜
      distractors: [机场太远, 票卖完了, 天气不好]
      explanation: 机票太贵了 means 票不便宜. He does not say that they are sold out (卖完了).

- id: placement-reading-01
  type: reading
  text: 他汉语说____很好。
  translation: He speaks Chinese very well.
  questions:
    - answer: 得{de}
      distractors: [的, "地{de}", 着]
      explanation: 得 links a verb to how well it is done. 的 goes before a noun.

- id: placement-reading-02
  type: reading
  text: 我去____两次北京。
  translation: I have been to Beijing twice.
  questions:
    - answer: 过{guo}
      distractors: [着, "得{de}", 完]
      explanation: 过 marks past experience. 着 marks a continuing state.

- id: placement-reading-03
  type: reading
  text: ____很累，但是他很快乐。
  translation: Although he is tired, he is happy.
  questions:
    - answer: 虽然
      distractors: [因为, 所以, 还是]
      explanation: 虽然 pairs with 但是. 因为 pairs with 所以.

- id: placement-reading-04
  type: reading
  text: 商场____这儿不远。
  translation: The mall isn't far from here.
  questions:
    - answer: 离
      distractors: [从, 往, 跟]
      explanation: 离 gives the distance between two places. 从 marks a starting point.

- id: placement-reading-05
  type: reading
  text: 我想买一____裤子。
  translation: I want to buy a pair of pants.
  questions:
    - answer: 条
      distractors: [位, 间, 次]
      explanation: 条 counts long things such as pants. 间 counts rooms.

- id: placement-reading-06
  type: reading
  text: 请____我你的姓名。
  translation: Please tell me your full name.
  questions:
    - answer: 告诉
      distractors: [准备, 希望, 记得]
      explanation: 告诉 takes a person and a piece of information. 记得 does not.

- id: placement-reading-07
  type: reading
  text: 别____了明天有考试。
  translation: Don't forget that there is an exam tomorrow.
  questions:
    - answer: 忘
      distractors: [懂, 送, 等]
      explanation: 别忘了 means don't forget. 懂 means to understand.

- id: placement-reading-08
  type: reading
  text: 咖啡十八块，奶茶比咖啡便宜三块。
  translation: Coffee is eighteen yuan, and milk tea is three yuan cheaper.
  questions:
    - text: 奶茶多少钱？
      translation: How much is the milk tea?
      answer: 15块
      distractors: [21块, 18块, 3块]
      explanation: 比咖啡便宜三块 is 18 minus 3. 21块 would be 贵三块.

- id: placement-reading-09
  type: reading
  text: 上午还是晴天，下午就阴了。
  translation: It was still sunny in the morning but clouded over in the afternoon.
  questions:
    - text: 这是在说什么？
      translation: What is this about?
      answer: 天气
      distractors: [身体, 颜色, 运动]
      explanation: 晴 and 阴, sunny and overcast, describe weather, not 颜色.

- id: placement-reading-10
  type: reading
  text: 这个电影没意思，我看了一会儿就走了。
  translation: The movie was boring. I watched for a while and left.
  questions:
    - text: 他觉得电影怎么样？
      translation: What did he think of the movie?
      answer: 不好看
      distractors: [很不错, "太长{cháng}了", 看不懂]
      explanation: 没意思 means boring. It does not mean that he could not understand it (看不懂).

- id: placement-sentence-order-01
  type: sentence-order
  pieces: [这个包, 比那个, 贵, 一点儿。]
  translation: This bag is a little more expensive than that one.
  explanation: 一点儿 follows the adjective in a 比 sentence.

- id: placement-sentence-order-02
  type: sentence-order
  pieces: [我们, 是, 在网上, 认识的。]
  translation: We met online.
  explanation: 是……的 surrounds the place of a past action.

- id: placement-sentence-order-03
  type: sentence-order
  pieces: [姐姐, 跳舞, "跳得{de}", 很好。]
  alternatives: ["跳舞姐姐跳得{de}很好。"]
  translation: My older sister dances very well.
  explanation: The verb is repeated after its object so that 得 can follow it.

- id: placement-character-fill-01
  type: character-fill
  text: 你能[帮]我一下吗？
  distractors: [常, 带, 旁]
  translation: Could you help me?
  explanation: 帮 bāng is to help. 常 has the same bottom but is read cháng.

- id: placement-character-fill-02
  type: character-fill
  text: 我听[懂]了。
  distractors: [动, 东, 慢]
  translation: I understood.
  explanation: 懂 dǒng is to understand. 动 dòng is to move.

- id: placement-character-fill-03
  type: character-fill
  text: 我们明天去[旅]游。
  distractors: [绿, 族, 路]
  translation: We are going on a trip tomorrow.
  explanation: 旅游 is to travel. 绿 lǜ means green.
