- id: placement-listening-01
  type: listening
  audio:
    - 我的护照不见了，真着急。
  translation: My passport is missing. I'm really worried.
  questions:
    - text: 他怎么了？
      translation: What happened to him?
      answer: 丢东西了
      distractors: [迟到了, 感冒了, 照片没拍好]
      explanation: 不见了 means that it is lost. 护照 is a passport, not a 照片.

- id: placement-listening-02
  type: listening
  audio:
    - 除了数学，别的成绩我都很满意。
  translation: I'm happy with all my grades except math.
  questions:
    - text: 她对什么不满意？
      translation: What is she unhappy with?
      answer: 数学成绩
      distractors: [历史成绩, 体育成绩, 每个考试的成绩]
      explanation: 除了数学 makes math the only exception, so 每个考试的成绩 is wrong.

- id: placement-listening-03
  type: listening
  audio:
    - 电梯坏了，咱们只能爬楼梯了。
  translation: The elevator is broken, so we'll have to take the stairs.
  questions:
    - text: 他们要怎么上楼？
      translation: How will they go upstairs?
      answer: 走上去
      distractors: [坐电梯, 骑车去, 等别人来接]
      explanation: 爬楼梯 means to walk up the stairs. The 电梯 is broken.

- id: placement-listening-04
  type: listening
  audio:
    - 现在差一刻八点，该出发了。
  translation: It's a quarter to eight. Time to set off.
  questions:
    - text: 现在几点？
      translation: What time is it?
      answer: "7:45"
      distractors: ["8:15", "7:15", "8:45"]
      explanation: 差一刻八点 is a quarter to eight. 8:15 would be 八点一刻.

- id: placement-listening-05
  type: listening
  audio:
    - 我以为他是司机，其实他是经理。
  translation: I thought he was the driver, but he's actually the manager.
  questions:
    - text: 他是做什么的？
      translation: What is his job?
      answer: 经理
      distractors: [司机, 校长, 画家]
      explanation: 其实 introduces the truth, 经理. 司机 is the mistaken belief.

- id: placement-listening-06
  type: listening
  audio:
    - 这条裙子太瘦了，能换一条吗？
  translation: This skirt is too tight. Can I exchange it?
  questions:
    - text: 她觉得裙子怎么样？
      translation: What does she think of the skirt?
      answer: 不合适
      distractors: [不干净, 太旧了, 太短了]
      explanation: 太瘦了 means too tight, so it does not fit. She does not say 太短了.

- id: placement-listening-07
  type: listening
  audio:
    - 我吃饱了，就是有点儿渴。
  translation: I'm full, just a bit thirsty.
  questions:
    - text: 他现在最可能需要什么？
      translation: What does he most likely need now?
      answer: 饮料
      distractors: [蛋糕, 筷子, 菜单]
      explanation: 渴 means thirsty, so he needs a drink. 吃饱了 rules out 蛋糕.

- id: placement-listening-08
  type: listening
  audio:
    - 我打算先复习，然后去锻炼。
  translation: I plan to review first and then work out.
  questions:
    - text: 她先做什么？
      translation: What will she do first?
      answer: 学习
      distractors: [运动, 洗澡, 打扫]
      explanation: 先复习 means that studying comes first. 锻炼, or 运动, comes after.

- id: placement-reading-01
  type: reading
  text: 请____这些书放到桌子上。
  translation: Please put these books on the table.
  questions:
    - answer: 把
      distractors: [被, 向, "为{wèi}"]
      explanation: 把 puts the object before the verb. 被 would introduce the doer.

- id: placement-reading-02
  type: reading
  text: 我的伞____别人拿走了。
  translation: My umbrella was taken by someone.
  questions:
    - answer: 被
      distractors: [把, 向, 跟]
      explanation: 被 introduces the doer of a passive. With 把 the umbrella would be doing the taking.

- id: placement-reading-03
  type: reading
  text: ____努力，才能有好成绩。
  translation: Only by working hard can you get good grades.
  questions:
    - answer: 只有
      distractors: [不但, 虽然, 除了]
      explanation: 只有 pairs with 才. 不但 pairs with 而且.

- id: placement-reading-04
  type: reading
  text: 她对音乐很感____。
  translation: She is very interested in music.
  questions:
    - answer: 兴趣
      distractors: [习惯, 关系, 影响]
      explanation: 对……感兴趣 is a fixed pattern. 习惯 cannot follow 感.

- id: placement-reading-05
  type: reading
  text: 这个问题终于____了。
  translation: This problem has finally been solved.
  questions:
    - answer: 解决
      distractors: [提高, 参加, 锻炼]
      explanation: A 问题 is 解决, solved. 提高 goes with levels and grades.

- id: placement-reading-06
  type: reading
  text: 我买了一____运动鞋。
  translation: I bought a pair of sneakers.
  questions:
    - answer: 双
      distractors: [辆, 张, 封]
      explanation: 双 counts pairs. 张 counts flat things.

- id: placement-reading-07
  type: reading
  text: 这里的____很好，又安静又干净。
  translation: The surroundings here are good, both quiet and clean.
  questions:
    - answer: 环境
      distractors: [水平, 成绩, 办法]
      explanation: 安静 and 干净 describe 环境. 水平 is a level of skill.

- id: placement-reading-08
  type: reading
  text: 他几乎每天都迟到，今天也一样。
  translation: He is late almost every day, and today is no different.
  questions:
    - text: 他今天：
      translation: "Today he:"
      answer: 来晚了
      distractors: [请假了, "到得{de}很早", 没有出门]
      explanation: 今天也一样 means that he was 迟到 again, so 到得很早 is wrong.

- id: placement-reading-09
  type: reading
  text: 这个城市的变化越来越大了。
  translation: This city is changing more and more.
  questions:
    - text: 这个城市：
      translation: "This city:"
      answer: 跟以前不同
      distractors: [一直没有变, 历史很短, 人越来越少]
      explanation: 变化 means change, so the city differs from before. 一直没有变 says the opposite.

- id: placement-reading-10
  type: reading
  text: 经理不同意我请假，我只能去上班。
  translation: The manager wouldn't approve my leave, so I have to go to work.
  questions:
    - text: 经理的意思是：
      translation: "The manager means that:"
      answer: 不能休息
      distractors: [可以请假, 必须换工作, 应该早点儿走]
      explanation: 不同意我请假 means no time off. 可以请假 is the opposite.

- id: placement-sentence-order-01
  type: sentence-order
  pieces: [他, 把衬衫, 洗, 干净了。]
  translation: He washed the shirt clean.
  explanation: 把 and the object come before the verb and its result.

- id: placement-sentence-order-02
  type: sentence-order
  pieces: [你的, 成绩, 越来越, 好了。]
  translation: Your grades are getting better and better.
  explanation: 越来越 goes right before the adjective.

- id: placement-sentence-order-03
  type: sentence-order
  pieces: [那辆, 自行车, 被叔叔, 骑走了。]
  translation: My uncle has ridden off on that bike.
  explanation: The thing affected comes first, then 被 and the doer.

- id: placement-character-fill-01
  type: character-fill
  text: 这次比[赛]很重要。
  distractors: [塞, 菜, 寒]
  translation: This match is very important.
  explanation: 比赛 is a match, and 赛 has 贝 at the bottom.

- id: placement-character-fill-02
  type: character-fill
  text: 请再[检]查一遍。
  distractors: [简, 脸, 捡]
  translation: Please check it once more.
  explanation: 检查 is to check. 简 sounds the same but belongs in 简单.

- id: placement-character-fill-03
  type: character-fill
  text: 你[愿]意跟我去吗？
  distractors: [原, 院, 远]
  translation: Are you willing to go with me?
  explanation: 愿意 means willing, and 愿 is 原 over 心.
