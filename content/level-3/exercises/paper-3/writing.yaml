- id: paper-3-w1-01
  type: W1
  text: 我[刚]才在路上遇到了一位老同学。
  distractors: [钢, 刻, 网]
  translation: I ran into an old classmate on the way just now.
  explanation: 刚才 means just now, and 刚 has the knife radical 刂.

- id: paper-3-w1-02
  type: W1
  text: 这次比赛，大家都非常[努]力。
  distractors: [怒, 女, 奴]
  translation: Everyone worked very hard in this competition.
  explanation: 努力 is to work hard, and 努 has 力, strength, at the bottom.

- id: paper-3-w1-03
  type: W1
  text: 北方的[冬]天经常下大雪。
  distractors: [东, 终, 各]
  translation: It often snows heavily in winter in the north.
  explanation: 冬天 is winter. 东 sounds the same but means east.

- id: paper-3-w1-04
  type: W1
  text: 他对这次考试的[成]绩很满意。
  distractors: [城, 程, 感]
  translation: He is happy with his result in this exam.
  explanation: 成绩 is a result. 城 adds 土 and means a city.

- id: paper-3-w1-05
  type: W1
  text: 你知道这个问题应该怎么解[决]吗？
  distractors: [觉, 快, 绝]
  translation: Do you know how this problem should be solved?
  explanation: 解决 is to solve. 觉{jué} sounds the same but belongs in 觉得.

- id: paper-3-w2-01
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [man chopsticks steaming-bowl]
  requiredWords: [筷子]
  modelAnswer: 他已经会用筷子吃面条儿了。
  translation: He can already eat noodles with chopsticks.
  explanation: 用筷子 comes before the main verb to name the tool.

- id: paper-3-w2-02
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [woman world-map]
  requiredWords: [地图]
  modelAnswer: 她正在地图上找那家宾馆。
  translation: She is looking for the hotel on the map.
  explanation: Use 看地图, or 在地图上 before the verb.

- id: paper-3-w2-03
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [man-running alarm-clock]
  requiredWords: [迟到]
  modelAnswer: 他起床晚了，上班要迟到了。
  translation: He got up late and is going to be late for work.
  explanation: 迟到 takes no object, so say 上班迟到, not 迟到上班.

- id: paper-3-w2-04
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [girl dog]
  requiredWords: [照顾]
  modelAnswer: 妹妹把小狗照顾得{de}很好。
  translation: My little sister takes good care of the puppy.
  explanation: 照顾 takes the person or animal cared for as its object, here moved forward by 把.

- id: paper-3-w2-05
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [ferry water-wave]
  requiredWords: [船]
  modelAnswer: 我们打算坐船去旅游。
  translation: We plan to take a trip by boat.
  explanation: The verb for traveling by 船 is 坐, and it comes before 去.
