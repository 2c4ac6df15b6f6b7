- id: drill-character-fill-01
  type: character-fill
  text: 图书馆里非常安[静]。
  distractors: [净, 经, 镜]
  translation: It is very quiet in the library.
  explanation: 安静 means quiet. 净 sounds the same but belongs in 干净.

- id: drill-character-fill-02
  type: character-fill
  text: 他的房间总是很干[净]。
  distractors: [静, 争, 京]
  translation: His room is always clean.
  explanation: 干净 means clean, and 净 is 冫 plus 争.

- id: drill-character-fill-03
  type: character-fill
  text: 我[渴]了，想喝点儿水。
  distractors: [喝, 可, 课]
  translation: I'm thirsty and want some water.
  explanation: 渴 kě, thirsty, has 氵. 喝, to drink, has 口.

- id: drill-character-fill-04
  type: character-fill
  text: 没吃早饭，我现在很[饿]。
  distractors: [我, 饱, 饭]
  translation: I skipped breakfast and am hungry now.
  explanation: 饿 è, hungry, is 饣 plus 我.

- id: drill-character-fill-05
  type: character-fill
  text: 今天的天|真[蓝]啊！
  distractors: [篮, 南, 难]
  translation: The sky is so blue today!
  explanation: 蓝 lán, blue, has 艹. 篮 with bamboo on top belongs in 篮球.

- id: drill-character-fill-06
  type: character-fill
  text: 出门别忘了[带]伞。
  distractors: [代, 常, 戴]
  translation: Don't forget to take an umbrella when you go out.
  explanation: 带 dài is to take along. 戴 sounds the same but means to wear a hat or glasses.

- id: drill-character-fill-07
  type: character-fill
  text: 我想跟你[借]一本书。
  distractors: [错, 接, 介]
  translation: I'd like to borrow a book from you.
  explanation: 借 jiè, to borrow, has 亻. 错 has 钅.

- id: drill-character-fill-08
  type: character-fill
  text: 我去机场[接]朋友。
  distractors: [街, 借, 节]
  translation: I'm going to the airport to pick up a friend.
  explanation: 接 jiē, to pick up, has 扌. 街 sounds the same but is a street.

- id: drill-character-fill-09
  type: character-fill
  text: 爸爸买了一[辆]新车。
  distractors: [两, 亮, 俩]
  translation: Dad bought a new car.
  explanation: 辆 liàng counts vehicles and is 车 plus 两.

- id: drill-character-fill-10
  type: character-fill
  text: 他会[骑]马。
  distractors: [奇, 其, 起]
  translation: He can ride a horse.
  explanation: 骑 qí, to ride, is 马 plus 奇.

- id: drill-character-fill-11
  type: character-fill
  text: 这件衣服太[旧]了。
  distractors: [久, 就, 日]
  translation: This top is too old.
  explanation: 旧 jiù means old or worn. 久 jiǔ means a long time.

- id: drill-character-fill-12
  type: character-fill
  text: 好[久]不见，你好吗？
  distractors: [九, 酒, 旧]
  translation: Long time no see. How are you?
  explanation: 久 jiǔ means a long time. 九 sounds the same but is nine.

- id: drill-character-fill-13
  type: character-fill
  text: 孩子为什么[哭]了？
  distractors: [苦, 笑, 器]
  translation: Why is the child crying?
  explanation: 哭 kū, to cry, has two 口 on top and a dot like a tear.

- id: drill-character-fill-14
  type: character-fill
  text: 我们下个月[搬]家。
  distractors: [般, 班, 办]
  translation: We're moving next month.
  explanation: 搬 bān, to move, is 扌 plus 般.

- id: drill-character-fill-15
  type: character-fill
  text: 我一[般]七点起床。
  distractors: [搬, 班, 船]
  translation: I usually get up at seven.
  explanation: 一般 means usually. 搬 adds 扌 and means to move.

- id: drill-character-fill-16
  type: character-fill
  text: 你要[相]信自己。
  distractors: [想, 香, 箱]
  translation: You must believe in yourself.
  explanation: 相信 is to believe. 想 adds 心 underneath.

- id: drill-character-fill-17
  type: character-fill
  text: 她长{zhǎng}得{de}很[像]妈妈。
  distractors: [向, 象, 相]
  translation: She looks a lot like her mother.
  explanation: 像 xiàng, to resemble, has 亻. 向 sounds the same but means toward.

- id: drill-character-fill-18
  type: character-fill
  text: 请你[认]真听老师讲。
  distractors: [人, 让, 任]
  translation: Please listen carefully to the teacher.
  explanation: 认真 means carefully, and 认 is 讠 plus 人.

- id: drill-character-fill-19
  type: character-fill
  text: 考试以前要好好[复]习。
  distractors: [服, 夏, 附]
  translation: Review well before the exam.
  explanation: 复习 is to review. 夏, summer, looks similar.

- id: drill-character-fill-20
  type: character-fill
  text: 北京的[夏]天很热。
  distractors: [下, 复, 冬]
  translation: Summer in Beijing is hot.
  explanation: 夏天 is summer. 下 sounds the same but means down.

- id: drill-character-fill-21
  type: character-fill
  text: 这个[周]末你有时间吗？
  distractors: [州, 同, 用]
  translation: Are you free this weekend?
  explanation: 周末 is the weekend. 州 sounds the same but appears in place names.

- id: drill-character-fill-22
  type: character-fill
  text: 我[需]要你的帮助。
  distractors: [须, 雪, 许]
  translation: I need your help.
  explanation: 需要 is to need. 须 sounds the same but belongs in 必须.

- id: drill-character-fill-23
  type: character-fill
  text: 明天你[必]须早点儿来。
  distractors: [心, 比, 笔]
  translation: You must come early tomorrow.
  explanation: 必须 means must. 必 is 心 with a stroke through it.

- id: drill-character-fill-24
  type: character-fill
  text: 他的汉语水[平]很高。
  distractors: [苹, 瓶, 半]
  translation: His Chinese is at a high level.
  explanation: 水平 is a level. 苹 adds 艹 and belongs in 苹果.

- id: drill-character-fill-25
  type: character-fill
  text: 我的[脚]有点儿疼。
  distractors: [角, 脸, 饺]
  translation: My foot hurts a little.
  explanation: 脚 jiǎo, a foot, has the flesh radical 月. 脸 is the face.

- id: drill-character-fill-26
  type: character-fill
  text: 起床后先洗[脸]。
  distractors: [练, 脚, 检]
  translation: Wash your face first after getting up.
  explanation: 脸 liǎn, the face, has 月. 检 has 木.

- id: drill-character-fill-27
  type: character-fill
  text: 我想[换]一个大房间。
  distractors: [还, 欢, 唤]
  translation: I'd like to change to a bigger room.
  explanation: 换 huàn, to change, has the hand radical 扌.

- id: drill-character-fill-28
  type: character-fill
  text: "[欢]迎你来我家做客。"
  distractors: [换, 观, 次]
  translation: You're welcome to visit my home.
  explanation: 欢迎 is to welcome, with the same 欢 as 喜欢.

- id: drill-character-fill-29
  type: character-fill
  text: 会议几点结[束]？
  distractors: [树, 数, 速]
  translation: What time does the meeting end?
  explanation: 结束 is to end. 速 adds 辶 and is read sù.

- id: drill-character-fill-30
  type: character-fill
  text: 门前有很多[树]。
  distractors: [数, 束, 对]
  translation: There are many trees in front of the door.
  explanation: 树 shù, a tree, is 木 plus 对.

- id: drill-character-fill-31
  type: character-fill
  text: 上课不要[迟]到。
  distractors: [持, 尺, 吃]
  translation: Don't be late for class.
  explanation: 迟到 is to be late. 持 sounds the same but belongs in 坚持.

- id: drill-character-fill-32
  type: character-fill
  text: 我[同]意你的决定。
  distractors: [用, 回, 童]
  translation: I agree with your decision.
  explanation: 同意 is to agree, and 同 means same.

- id: drill-character-fill-33
  type: character-fill
  text: 他是我的新邻[居]。
  distractors: [句, 局, 住]
  translation: He is my new neighbor.
  explanation: 邻居 is a neighbor, and 居 means to reside.

- id: drill-character-fill-34
  type: character-fill
  text: 这个[句]子我看不懂。
  distractors: [包, 旬, 巨]
  translation: I can't understand this sentence.
  explanation: 句子 is a sentence. 句 has 口 inside, and 旬 has 日.

- id: drill-character-fill-35
  type: character-fill
  text: 过{guò}马路要[注]意安全。
  distractors: [住, 主, 助]
  translation: Be careful when you cross the road.
  explanation: 注意 is to pay attention, and 注 has 氵. 住, to live, has 亻.

- id: drill-character-fill-36
  type: character-fill
  text: 我们应[该]早点儿出发。
  distractors: [孩, 刻, 改]
  translation: We should set off early.
  explanation: 应该 means should, and 该 has 讠. 孩 has 子.

- id: drill-character-fill-37
  type: character-fill
  text: 请回[答]我的问题。
  distractors: [打, 达, 搭]
  translation: Please answer my question.
  explanation: 回答 is to answer, and 答 is bamboo over 合.

- id: drill-character-fill-38
  type: character-fill
  text: 我在银[行]工作。
  distractors: [很, 航, 街]
  translation: I work at a bank.
  explanation: In 银行, a bank, 行 is read háng.

- id: drill-character-fill-39
  type: character-fill
  text: 她的声[音]很好听。
  distractors: [因, 阴, 意]
  translation: She has a lovely voice.
  explanation: 声音 is a voice. 意 adds 心 underneath.

- id: drill-character-fill-40
  type: character-fill
  text: 这种[糖]太甜了。
  distractors: [堂, 汤, 唐]
  translation: This kind of candy is too sweet.
  explanation: 糖 táng, sugar or candy, has the rice radical 米.
