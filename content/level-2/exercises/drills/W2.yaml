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

- id: write-good-hobby
  type: W2
  text: 你有什么[爱]好？
  distractors: [受, 友, 要]
  translation: What hobbies do you have?
  explanation: 爱 ài is love, and 爱好 is a hobby. 受 looks similar but is read shòu.

- id: write-doorway
  type: W2
  text: 我在学校门[口]等你。
  distractors: [日, 回, 中]
  translation: I'll wait for you at the school gate.
  explanation: 口 kǒu is an opening, so 门口 is a doorway. 日 has one more stroke and is read rì.

- id: write-because
  type: W2
  text: '[因]为下雨，我们没去。'
  distractors: [阴, 音, 回]
  translation: We didn't go because it rained.
  explanation: 因 yīn in 因为 is 大 inside a box. 阴 sounds the same but means overcast.

- id: write-milk-tea
  type: W2
  text: 这家店的[奶]茶很好喝。
  distractors: [妈, 姐, 她]
  translation: This shop's milk tea is very good.
  explanation: 奶 nǎi, milk, is 女 plus 乃. 妈 has the same radical but is read mā.

- id: write-remember
  type: W2
  text: 你还[记]得他的名字吗？
  distractors: [机, 几, 认]
  translation: Do you still remember his name?
  explanation: 记 jì, to remember, has the speech radical 讠. 机 jī means machine.

- id: write-classroom-room
  type: W2
  text: 这个房[间]比那个大。
  distractors: [问, 件, 见]
  translation: This room is bigger than that one.
  explanation: 间 jiān has 日 inside 门. 问 has 口 inside and means to ask.

- id: write-road
  type: W2
  text: 今天[路]上的车真多。
  distractors: [跑, 绿, 六]
  translation: There is a lot of traffic on the road today.
  explanation: 路 lù is a road. 跑 has the same foot radical but means to run.

- id: write-mall
  type: W2
  text: 学校旁边有一个大商[场]。
  distractors: [常, 唱, 长]
  translation: There is a big mall next to the school.
  explanation: 场 chǎng, an open place, has the earth radical 土. 常 cháng has another tone and means often.

- id: write-bed
  type: W2
  text: 我每天早上七点起[床]。
  distractors: [穿, 店, 木]
  translation: I get up at seven every morning.
  explanation: 床 chuáng, bed, is 木 under 广. 店 has the same top but means shop.

- id: write-help
  type: W2
  text: 你能[帮]我买点儿水吗？
  distractors: [班, 旁, 半]
  translation: Could you buy some water for me?
  explanation: 帮 bāng is to help. 班 bān has no -ng and means a class.
