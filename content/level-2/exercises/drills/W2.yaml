- id: drill-w2-01
  type: W2
  text: 我家离学校不太[远]。
  distractors: [元, 园, 近]
  translation: My home isn't very far from school.
  explanation: 远 yuǎn, far, is 元 with the walking radical 辶.

- id: drill-w2-02
  type: W2
  text: 请[等]我五分钟，好吗？
  distractors: [第, 灯, 待]
  translation: Please wait five minutes for me, OK?
  explanation: 等 děng, to wait, has the bamboo radical on top.

- id: drill-w2-03
  type: W2
  text: 哥哥的个子比我[高]。
  distractors: [告, 京, 搞]
  translation: My older brother is taller than me.
  explanation: 高 gāo means tall. 告 gào belongs in 告诉.

- id: drill-w2-04
  type: W2
  text: 我每天[走]路去上班。
  distractors: [足, 起, 去]
  translation: I walk to work every day.
  explanation: 走路 is to walk. 足 looks similar but has 口 on top.

- id: drill-w2-05
  type: W2
  text: 今天是我的生[日]。
  distractors: [目, 白, 月]
  translation: Today is my birthday.
  explanation: 生日 is a birthday. 日 has one line inside, and 目 has two.

- id: drill-w2-06
  type: W2
  text: 这个字你写[错]了。
  distractors: [借, 钱, 做]
  translation: You wrote this character wrong.
  explanation: 错 cuò, wrong, has the metal radical 钅.

- id: drill-w2-07
  type: W2
  text: 我们一[起]去旅游吧。
  distractors: [超, 气, 七]
  translation: Let's go on a trip together.
  explanation: 一起 means together. 起 has 己 inside, and 超 has 召.

- id: drill-w2-08
  type: W2
  text: 他穿着一件[白]色的衣服。
  distractors: [百, 自, 日]
  translation: He is wearing a white top.
  explanation: 白 bái is white. 百 bǎi, a hundred, has a line on top.

- id: drill-w2-09
  type: W2
  text: 下雨了，别[出]去了。
  distractors: [山, 初, 书]
  translation: It's raining. Don't go out.
  explanation: 出去 is to go out. 山 looks like half of 出.

- id: drill-w2-10
  type: W2
  text: 妈妈做的[鱼]很好吃。
  distractors: [雨, 鸟, 角]
  translation: The fish Mom makes is delicious.
  explanation: 鱼 yú is fish. 雨 yǔ, rain, has a different tone.
