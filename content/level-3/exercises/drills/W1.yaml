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
  explanation: 决定 is to decide. 觉{jué} sounds the same but belongs in 觉得.

- id: drill-w1-10
  type: W1
  text: 妈妈正在给孩子讲[故]事。
  distractors: [古, 姑, 做]
  translation: Mom is telling the child a story.
  explanation: 故事 is a story, and 故 is 古 plus 攵.

- id: write-neighbor
  type: W1
  text: 我的[邻]居是一位很热情的老人。
  distractors: [林, 零, 冷]
  translation: My neighbor is a very warm old person.
  explanation: 邻 lín, neighboring, is 令 plus 阝. 林 sounds the same but means woods.

- id: write-healthy
  type: W1
  text: 多运动对身体[健]康很有帮助。
  distractors: [件, 见, 建]
  translation: Plenty of exercise is good for your health.
  explanation: 健 jiàn has the person radical 亻. 建 sounds the same but means to build.

- id: write-environment
  type: W1
  text: 这个学校的[环]境非常好。
  distractors: [还, 坏, 换]
  translation: This school has very nice surroundings.
  explanation: 环 huán is 王 plus 不. 还 can be read huán too, but means to return.

- id: write-to-choose
  type: W1
  text: 这两件都好看，我不知道[选]哪件。
  distractors: [先, 远, 洗]
  translation: Both look good. I don't know which to choose.
  explanation: 选 xuǎn, to choose, is 先 plus 辶. 先 alone is read xiān and means first.

- id: write-sweet
  type: W1
  text: 今天买的西瓜特别[甜]，你尝尝。
  distractors: [天, 田, 话]
  translation: The watermelon I bought today is really sweet. Try some.
  explanation: 甜 tián, sweet, has 舌, tongue, on the left. 田 sounds the same but is a field.

- id: write-map
  type: W1
  text: 我们先看看地[图]再走吧。
  distractors: [园, 国, 因]
  translation: Let's look at the map before we go.
  explanation: 图 tú has 冬 inside the box. 园 has 元 inside and means a garden.

- id: write-to-climb
  type: W1
  text: 周末我打算和同事一起去[爬]山。
  distractors: [怕, 把, 吧]
  translation: I plan to go hiking with coworkers this weekend.
  explanation: 爬 pá, to climb, is 爪 plus 巴. 怕 pà means to fear.

- id: write-satisfied
  type: W1
  text: 经理对我的工作很[满]意。
  distractors: [慢, 忙, 两]
  translation: The manager is very pleased with my work.
  explanation: 满 mǎn, full, has the water radical 氵. 慢 màn means slow.

- id: write-news
  type: W1
  text: 爸爸每天晚上都要看新[闻]。
  distractors: [问, 间, 文]
  translation: Dad watches the news every evening.
  explanation: 闻 wén has 耳, ear, inside 门. 问 has 口 inside and means to ask.

- id: write-chance
  type: W1
  text: 这么好的[机]会，你一定要试试。
  distractors: [几, 鸡, 极]
  translation: It's such a good chance that you must try.
  explanation: 机 jī in 机会 is 木 plus 几. 鸡 sounds the same but is a chicken.
