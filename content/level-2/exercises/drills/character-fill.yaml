- id: drill-character-fill-01
  type: character-fill
  text: 我想买一条[裤]子。
  distractors: [库, 苦, 哭]
  translation: I want to buy a pair of pants.
  explanation: 裤 kù has the clothing radical 衤. 库 lacks it.

- id: drill-character-fill-02
  type: character-fill
  text: 她的[眼]睛很大。
  distractors: [很, 跟, 睛]
  translation: She has big eyes.
  explanation: 眼 yǎn has the eye radical 目.

- id: drill-character-fill-03
  type: character-fill
  text: 请[进]，请坐！
  distractors: [近, 今, 讲]
  translation: Please come in and sit down!
  explanation: 进 jìn is to enter. 近 sounds the same but means near.

- id: drill-character-fill-04
  type: character-fill
  text: 我家离公司很[近]。
  distractors: [进, 斤, 今]
  translation: My home is close to the office.
  explanation: 近 jìn, near, is 斤 with 辶. 进 means to enter.

- id: drill-character-fill-05
  type: character-fill
  text: 他跑得{de}很[快]。
  distractors: [块, 筷, 决]
  translation: He runs fast.
  explanation: 快 kuài, fast, has 忄. 块 has 土 and counts money.

- id: drill-character-fill-06
  type: character-fill
  text: 请你说[慢]一点儿。
  distractors: [满, 忙, 漫]
  translation: Please speak a little more slowly.
  explanation: 慢 màn, slow, has the same radical 忄 as 快.

- id: drill-character-fill-07
  type: character-fill
  text: 我已[经]吃完了。
  distractors: [京, 轻, 睛]
  translation: I have already finished eating.
  explanation: 已经 means already, and 经 has the silk radical 纟.

- id: drill-character-fill-08
  type: character-fill
  text: 我[姓]李，叫李明。
  distractors: [性, 兴, 生]
  translation: My surname is Li, and my name is Li Ming.
  explanation: 姓 xìng, surname, is 女 plus 生.

- id: drill-character-fill-09
  type: character-fill
  text: 别[忘]了拿手机。
  distractors: [忙, 望, 往]
  translation: Don't forget to take your phone.
  explanation: 忘 wàng has the heart 心 at the bottom. 忙 has it on the left.

- id: drill-character-fill-10
  type: character-fill
  text: 我不喜欢吃[肉]。
  distractors: [内, 两, 如]
  translation: I don't like eating meat.
  explanation: 肉 ròu, meat, has one more 人 than 内.

- id: drill-character-fill-11
  type: character-fill
  text: 生日快[乐]！
  distractors: [了, 东, 累]
  translation: Happy birthday!
  explanation: 快乐 means happy. 东 looks similar but is read dōng.

- id: drill-character-fill-12
  type: character-fill
  text: 我们坐地[铁]去吧。
  distractors: [钱, 贴, 错]
  translation: Let's take the subway.
  explanation: 铁 tiě, iron, is 钅 plus 失.

- id: drill-character-fill-13
  type: character-fill
  text: 明天有汉语[考]试。
  distractors: [老, 烤, 靠]
  translation: There is a Chinese exam tomorrow.
  explanation: 考试 is an exam. 老 has the same top but a different bottom.

- id: drill-character-fill-14
  type: character-fill
  text: 弟弟喜欢踢足[球]。
  distractors: [求, 秋, 玩]
  translation: My little brother likes playing soccer.
  explanation: 球 qiú, ball, is 王 plus 求.

- id: drill-character-fill-15
  type: character-fill
  text: 吃饭前要[洗]手。
  distractors: [喜, 先, 西]
  translation: Wash your hands before eating.
  explanation: 洗 xǐ, to wash, has the water radical 氵.

- id: drill-character-fill-16
  type: character-fill
  text: 这件事别告[诉]他。
  distractors: [听, 近, 速]
  translation: Don't tell him about this.
  explanation: 告诉 is to tell, and 诉 has the speech radical 讠.

- id: drill-character-fill-17
  type: character-fill
  text: 我的[头]有点儿疼。
  distractors: [买, 大, 实]
  translation: I have a bit of a headache.
  explanation: 头 tóu is the head. 买 has an extra hook on top.

- id: drill-character-fill-18
  type: character-fill
  text: 今天是[晴]天。
  distractors: [情, 请, 睛]
  translation: It's a sunny day today.
  explanation: 晴 qíng, sunny, has the sun radical 日. 情 has 忄.

- id: drill-character-fill-19
  type: character-fill
  text: 我有一件事[情]想问你。
  distractors: [晴, 请, 清]
  translation: There's something I want to ask you.
  explanation: 事情 is a matter, and 情 has the heart radical 忄.

- id: drill-character-fill-20
  type: character-fill
  text: 你买到火车[票]了吗？
  distractors: [漂, 要, 飘]
  translation: Did you get the train ticket?
  explanation: 票 piào is a ticket. With 氵 it becomes the 漂{piào} of 漂亮.

- id: drill-character-fill-21
  type: character-fill
  text: 我[每]天七点起床。
  distractors: [母, 没, 美]
  translation: I get up at seven every day.
  explanation: 每 měi, every, has 母 at the bottom.

- id: drill-character-fill-22
  type: character-fill
  text: 往[右]走就是车站。
  distractors: [左, 友, 有]
  translation: Go right and you'll reach the station.
  explanation: 右 yòu, right, has 口. 左, left, has 工.

- id: drill-character-fill-23
  type: character-fill
  text: 他坐在我的[左]边。
  distractors: [右, 在, 坐]
  translation: He is sitting on my left.
  explanation: 左 zuǒ, left, has 工. 右, right, has 口.

- id: drill-character-fill-24
  type: character-fill
  text: 我住在五[楼]。
  distractors: [数, 路, 校]
  translation: I live on the fifth floor.
  explanation: 楼 lóu, floor or building, has the wood radical 木.

- id: drill-character-fill-25
  type: character-fill
  text: 这是我自[己]做的。
  distractors: [已, 几, 记]
  translation: I made this myself.
  explanation: 自己 means oneself. 已 is half closed on the left, and 己 is open.

- id: drill-character-fill-26
  type: character-fill
  text: 爷爷每天都运[动]。
  distractors: [东, 懂, 云]
  translation: Grandpa exercises every day.
  explanation: 运动 is to exercise, and 动 has 力, strength, on the right.

- id: drill-character-fill-27
  type: character-fill
  text: 谢谢你[送]我回家。
  distractors: [关, 达, 松]
  translation: Thank you for taking me home.
  explanation: 送 sòng is 关 with the walking radical 辶.

- id: drill-character-fill-28
  type: character-fill
  text: 你[从]哪儿来？
  distractors: [人, 丛, 以]
  translation: Where are you from?
  explanation: 从 cóng, from, shows one person following another.

- id: drill-character-fill-29
  type: character-fill
  text: 我[最]喜欢绿色。
  distractors: [嘴, 取, 量]
  translation: I like green best.
  explanation: 最 zuì means most. 嘴 zuǐ is a mouth.

- id: drill-character-fill-30
  type: character-fill
  text: 这个[题]我不会做。
  distractors: [提, 踢, 是]
  translation: I can't do this problem.
  explanation: 题 tí is a question. 提 sounds the same but means to lift.

- id: drill-character-fill-31
  type: character-fill
  text: 她高兴地{de}[笑]了。
  distractors: [小, 校, 笔]
  translation: She smiled happily.
  explanation: 笑 xiào is to smile. 校 sounds the same but belongs in 学校.

- id: drill-character-fill-32
  type: character-fill
  text: 我能看看你的[笔]吗？
  distractors: [比, 毛, 笑]
  translation: May I have a look at your pen?
  explanation: 笔 bǐ, a pen, is bamboo over hair 毛. 比 means to compare.

- id: drill-character-fill-33
  type: character-fill
  text: 工作了一天，我很[累]。
  distractors: [类, 男, 泪]
  translation: I'm tired after a day's work.
  explanation: 累 lèi, tired, has 田 on top.

- id: drill-character-fill-34
  type: character-fill
  text: 他正在上[网]。
  distractors: [往, 王, 同]
  translation: He is online.
  explanation: 网 wǎng looks like a net. 往 sounds the same but means toward.

- id: drill-character-fill-35
  type: character-fill
  text: 因[为]下雨，我没出门。
  distractors: [位, 喂, 办]
  translation: I didn't go out because it was raining.
  explanation: 因为 means because. 位 sounds the same but counts people.

- id: drill-character-fill-36
  type: character-fill
  text: 我希[望]明天不下雨。
  distractors: [忘, 往, 王]
  translation: I hope it won't rain tomorrow.
  explanation: 希望 is to hope. 忘 sounds the same but means to forget.

- id: drill-character-fill-37
  type: character-fill
  text: 医生让我吃[药]。
  distractors: [要, 约, 花]
  translation: The doctor told me to take medicine.
  explanation: 药 yào, medicine, has the grass radical. 要 means to want.

- id: drill-character-fill-38
  type: character-fill
  text: 这本书很有意[思]。
  distractors: [四, 司, 想]
  translation: This book is very interesting.
  explanation: 有意思 means interesting, and 思 is 田 over 心.

- id: drill-character-fill-39
  type: character-fill
  text: 我们在学校[门]口见。
  distractors: [们, 问, 间]
  translation: Let's meet at the school gate.
  explanation: 门 mén is a door. 们 makes plurals.

- id: drill-character-fill-40
  type: character-fill
  text: 你准[备]好了吗？
  distractors: [被, 杯, 各]
  translation: Are you ready?
  explanation: 准备 is to prepare, and 备 has 田 at the bottom.
