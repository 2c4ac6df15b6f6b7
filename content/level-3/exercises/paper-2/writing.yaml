- id: paper-2-w1-01
  type: W1
  text: 我们已经很久没有见[面]了。
  distractors: [免, 而, 画]
  translation: We haven't seen each other for a long time.
  explanation: 见面 is to meet, literally to see a face, 面.

- id: paper-2-w1-02
  type: W1
  text: 这个[季]节的水果又多又便宜。
  distractors: [李, 记, 委]
  translation: Fruit is plentiful and cheap in this season.
  explanation: 季节 is a season. 李 lacks the top stroke of 季.

- id: paper-2-w1-03
  type: W1
  text: 别担[心]，医生说你很快就会好的。
  distractors: [新, 必, 信]
  translation: Don't worry. The doctor says you'll be well soon.
  explanation: 担心 is to worry and ends in 心, the heart.

- id: paper-2-w1-04
  type: W1
  text: 他把自行车[放]在楼下了。
  distractors: [方, 房, 访]
  translation: He left his bike downstairs.
  explanation: 放 fàng, to put, is 方 plus 攵.

- id: paper-2-w1-05
  type: W1
  text: 我觉得这个办法非常简[单]。
  distractors: [担, 但, 早]
  translation: I think this method is very simple.
  explanation: 简单 means simple. 担 sounds the same but belongs in 担心.

- id: paper-2-w2-01
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [woman badminton]
  requiredWords: [羽毛球]
  modelAnswer: 姐姐的羽毛球打得{de}很好。
  translation: My older sister plays badminton well.
  explanation: The verb for 羽毛球 is 打, and 得 adds how well.

- id: paper-2-w2-02
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [man luggage airplane]
  requiredWords: [行李]
  modelAnswer: 他带着行李去机场了。
  translation: He went to the airport with his luggage.
  explanation: 行李 goes with 带 or 拿, and 带着 comes before the main verb.

- id: paper-2-w2-03
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [hot-face droplet]
  requiredWords: [渴]
  modelAnswer: 天气太热了，我渴极了。
  translation: It's so hot that I'm terribly thirsty.
  explanation: 渴 is an adjective, so use 很渴 or 渴极了 without 是.

- id: paper-2-w2-04
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [woman-cook birthday-cake]
  requiredWords: [蛋糕]
  modelAnswer: 妈妈给我做了一个生日蛋糕。
  translation: Mom made me a birthday cake.
  explanation: 给 and the person come before 做, and 蛋糕 is its object.

- id: paper-2-w2-05
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [man-student books]
  requiredWords: [复习]
  modelAnswer: 明天要考试，他正在认真复习。
  translation: He has an exam tomorrow and is reviewing hard.
  explanation: 复习 can stand alone or take an object such as 课文.
