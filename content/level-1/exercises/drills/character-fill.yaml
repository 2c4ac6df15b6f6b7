- id: drill-character-fill-01
  type: character-fill
  text: 我是中国[人]。
  distractors: [认, 入, 八]
  translation: I am Chinese.
  explanation: 人 rén is a person. Its two strokes meet at the top, unlike those of 八.

- id: drill-character-fill-02
  type: character-fill
  text: 这个房间很[大]。
  distractors: [太, 天, 打]
  translation: This room is big.
  explanation: 大 dà means big. With an extra dot it becomes 太.

- id: drill-character-fill-03
  type: character-fill
  text: 我想喝[水]。
  distractors: [谁, 睡, 小]
  translation: I want to drink water.
  explanation: 水 shuǐ is water. 睡 shuì, to sleep, has a different tone.

- id: drill-character-fill-04
  type: character-fill
  text: 今天是五[月]一号。
  distractors: [日, 用, 朋]
  translation: Today is May 1.
  explanation: 月 yuè is a month. 日 is a day.

- id: drill-character-fill-05
  type: character-fill
  text: 他有[三]个孩子。
  distractors: [二, 山, 王]
  translation: He has three children.
  explanation: 三 sān, three, has three horizontal strokes.

- id: drill-character-fill-06
  type: character-fill
  text: 我们[明]天见。
  distractors: [名, 朋, 月]
  translation: See you tomorrow.
  explanation: 明天 is tomorrow. 明 joins 日 and 月, while 名 belongs in 名字.

- id: drill-character-fill-07
  type: character-fill
  text: 你想[吃]什么？
  distractors: [七, 喝, 吗]
  translation: What do you want to eat?
  explanation: 吃 chī, to eat, has the mouth radical 口.

- id: drill-character-fill-08
  type: character-fill
  text: 我不[会]开车。
  distractors: [回, 今, 全]
  translation: I can't drive.
  explanation: 会 huì means to know how. 回 huí means to return.

- id: drill-character-fill-09
  type: character-fill
  text: 她是我的[女]儿。
  distractors: [你, 妈, 安]
  translation: She is my daughter.
  explanation: 女 nǚ means female, and 女儿 is a daughter.

- id: drill-character-fill-10
  type: character-fill
  text: 请[坐]，请喝茶。
  distractors: [做, 作, 昨]
  translation: Please sit down and have some tea.
  explanation: 坐 zuò, to sit, shows two people on the ground. 做 sounds the same but means to do.

- id: drill-character-fill-11
  type: character-fill
  text: 我[在]家看电视。
  distractors: [再, 左, 有]
  translation: I'm watching TV at home.
  explanation: 在 zài marks the place. 再 sounds the same but means again.

- id: drill-character-fill-12
  type: character-fill
  text: 老师，[再]见！
  distractors: [在, 两, 西]
  translation: Goodbye, teacher!
  explanation: 再见 is literally "see you again", so it takes 再, not 在.

- id: drill-character-fill-13
  type: character-fill
  text: 我去商店[买]东西。
  distractors: [卖, 头, 实]
  translation: I'm going to the store to do some shopping.
  explanation: 买 mǎi is to buy. 卖 mài, to sell, has 十 on top.

- id: drill-character-fill-14
  type: character-fill
  text: 这本[书]很好看。
  distractors: [叔, 树, 出]
  translation: This book is very good.
  explanation: 书 shū is a book, counted with 本.

- id: drill-character-fill-15
  type: character-fill
  text: 现在是下[午]三点。
  distractors: [五, 牛, 千]
  translation: It is three in the afternoon.
  explanation: 下午 is the afternoon. In 牛 the vertical stroke sticks out at the top.

- id: drill-character-fill-16
  type: character-fill
  text: 外边下[雨]了。
  distractors: [语, 雪, 两]
  translation: It's raining outside.
  explanation: 雨 yǔ, rain, has four drops inside. 语 sounds the same but means language.

- id: drill-character-fill-17
  type: character-fill
  text: 我的[手]机在哪儿？
  distractors: [毛, 收, 首]
  translation: Where is my phone?
  explanation: 手机 is literally "hand machine". 毛 curves the other way.

- id: drill-character-fill-18
  type: character-fill
  text: 他坐[火]车去北京。
  distractors: [大, 灭, 或]
  translation: He is taking the train to Beijing.
  explanation: 火车 is literally "fire vehicle".

- id: drill-character-fill-19
  type: character-fill
  text: 你[叫]什么名字？
  distractors: [觉, 教, 叶]
  translation: What is your name?
  explanation: 叫 jiào, to be called, has the mouth radical 口.

- id: drill-character-fill-20
  type: character-fill
  text: 我爱我的[家]。
  distractors: [加, 字, 客]
  translation: I love my family.
  explanation: 家 jiā, home, has the roof radical 宀.

- id: drill-character-fill-21
  type: character-fill
  text: 今天[天]气很好。
  distractors: [大, 夫, 太]
  translation: The weather is good today.
  explanation: 天气 is the weather. 天 is 大 with a line above it.

- id: drill-character-fill-22
  type: character-fill
  text: 她是小[学]老师。
  distractors: [雪, 字, 写]
  translation: She is a primary school teacher.
  explanation: 学 xué means to study, and 小学 is primary school. 字 has only one dot on top.

- id: drill-character-fill-23
  type: character-fill
  text: 这个多[少]钱？
  distractors: [小, 上, 沙]
  translation: How much is this?
  explanation: 多少 asks how much. 少 has one more stroke than 小.

- id: drill-character-fill-24
  type: character-fill
  text: 我们是好朋[友]。
  distractors: [有, 右, 又]
  translation: We are good friends.
  explanation: 朋友 is a friend. 有 has a similar sound but means to have.

- id: drill-character-fill-25
  type: character-fill
  text: 早[上]我喝牛奶。
  distractors: [下, 商, 土]
  translation: I drink milk in the morning.
  explanation: 早上 is the morning. 上 points up and 下 points down.

- id: drill-character-fill-26
  type: character-fill
  text: 我没[有]哥哥。
  distractors: [友, 右, 在]
  translation: I don't have an older brother.
  explanation: 有 yǒu is to have. 友 sounds the same but belongs in 朋友.

- id: drill-character-fill-27
  type: character-fill
  text: 你会写汉[字]吗？
  distractors: [子, 学, 自]
  translation: Can you write Chinese characters?
  explanation: 字 zì, a character, is 子 under a roof.

- id: drill-character-fill-28
  type: character-fill
  text: 他今年[九]岁了。
  distractors: [几, 酒, 力]
  translation: He is nine this year.
  explanation: 九 jiǔ is nine. Its strokes cross, unlike those of 几.

- id: drill-character-fill-29
  type: character-fill
  text: 我想[去]中国。
  distractors: [云, 法, 取]
  translation: I want to go to China.
  explanation: 去 qù is to go. 云 lacks the vertical stroke on top.

- id: drill-character-fill-30
  type: character-fill
  text: 妈妈在打[电]话。
  distractors: [店, 点, 田]
  translation: Mom is on the phone.
  explanation: 电话 is literally "electric speech". 店 sounds the same but means shop.

- id: drill-character-fill-31
  type: character-fill
  text: 我喜欢吃米[饭]。
  distractors: [反, 板, 饮]
  translation: I like rice.
  explanation: 饭 fàn has the food radical 饣 on the left.

- id: drill-character-fill-32
  type: character-fill
  text: 请[问]，医院在哪儿？
  distractors: [间, 门, 文]
  translation: Excuse me, where is the hospital?
  explanation: 问 wèn, to ask, has a mouth 口 in the door. 间 has 日.

- id: drill-character-fill-33
  type: character-fill
  text: 我[看]见他了。
  distractors: [着, 开, 春]
  translation: I saw him.
  explanation: 看 kàn, to look, is a hand above an eye 目.

- id: drill-character-fill-34
  type: character-fill
  text: 桌子上有两[本]书。
  distractors: [木, 体, 笨]
  translation: There are two books on the table.
  explanation: 本 běn counts books. It is 木 with a short stroke near the bottom.

- id: drill-character-fill-35
  type: character-fill
  text: 我明[年]上大学。
  distractors: [午, 牛, 念]
  translation: I start university next year.
  explanation: 年 nián is a year. 午 looks similar but has fewer strokes.

- id: drill-character-fill-36
  type: character-fill
  text: 我[们]都是学生。
  distractors: [门, 问, 他]
  translation: We are all students.
  explanation: 们 men makes a pronoun plural and has the person radical 亻.

- id: drill-character-fill-37
  type: character-fill
  text: 你什么时候[来]？
  distractors: [米, 半, 末]
  translation: When are you coming?
  explanation: 来 lái, to come, has one more horizontal stroke than 米.

- id: drill-character-fill-38
  type: character-fill
  text: 我喜欢[听]中文歌。
  distractors: [厅, 斤, 叫]
  translation: I like listening to Chinese songs.
  explanation: 听 tīng, to listen, is 口 beside 斤.

- id: drill-character-fill-39
  type: character-fill
  text: 爸爸今天不[工]作。
  distractors: [公, 土, 王]
  translation: Dad isn't working today.
  explanation: 工作 is to work. 公 sounds the same but belongs in 公司.

- id: drill-character-fill-40
  type: character-fill
  text: 这个苹果[太]小了。
  distractors: [大, 天, 台]
  translation: This apple is too small.
  explanation: 太 tài, too, is 大 with a dot.
