- id: drill-w1-01
  type: W1
  text: 今天的[风]很大，出门多穿点儿。
  distractors: [封, 飞, 凤]
  translation: It's very windy today. Dress warmly when you go out.
  explanation: 风 fēng is wind. 封 sounds the same but counts letters.

- id: drill-w1-02
  type: W1
  text: 请把你的电话号[码]告诉我。
  distractors: [马, 妈, 吗]
  translation: Please tell me your phone number.
  explanation: 号码 is a number, and 码 is 石 plus 马.

- id: drill-w1-03
  type: W1
  text: 我们在公[园]门口见面吧。
  distractors: [员, 元, 远]
  translation: Let's meet at the park gate.
  explanation: 公园 is a park. 园 is 元 inside an enclosure.

- id: drill-w1-04
  type: W1
  text: 他每天都坚[持]锻炼身体。
  distractors: [迟, 特, 待]
  translation: He keeps exercising every day.
  explanation: 坚持 is to persist, and 持 has the hand radical 扌.

- id: drill-w1-05
  type: W1
  text: 这个问题比[较]难，让我想想。
  distractors: [叫, 校, 教]
  translation: This question is rather hard. Let me think.
  explanation: 比较 means rather, and 较 is 车 plus 交.

- id: drill-w1-06
  type: W1
  text: 天黑了，请把[灯]打开吧。
  distractors: [等, 打, 丁]
  translation: It's dark. Please turn on the light.
  explanation: 灯 dēng, a lamp, has the fire radical 火.

- id: drill-w1-07
  type: W1
  text: 你放[心]，我一定不会迟到。
  distractors: [新, 信, 必]
  translation: Don't worry. I definitely won't be late.
  explanation: 放心 is literally to put down one's heart, 心.

- id: drill-w1-08
  type: W1
  text: 这条[河]里有很多小鱼。
  distractors: [和, 喝, 何]
  translation: There are many small fish in this river.
  explanation: 河 hé, a river, has the water radical 氵.

- id: drill-w1-09
  type: W1
  text: 我[决]定明年去中国留学。
  distractors: [觉, 快, 块]
  translation: I've decided to study in China next year.
  explanation: 决定 is to decide. 觉 sounds the same but belongs in 觉得.

- id: drill-w1-10
  type: W1
  text: 妈妈正在给孩子讲[故]事。
  distractors: [古, 姑, 做]
  translation: Mom is telling the child a story.
  explanation: 故事 is a story, and 故 is 古 plus 攵.
