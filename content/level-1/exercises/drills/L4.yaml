- id: drill-l4-01
  type: L4
  audio:
    - 我家有四口人，还有一只{zhī}狗。
  translation: There are four people in my family, and a dog too.
  questions:
    - text: 他家有几口人？
      translation: How many people are in his family?
      answer: 四口
      distractors: [五口, 十口]
      explanation: He says 四口人. The dog does not make it 五口, and 十 shí only sounds like 四 sì.

- id: drill-l4-02
  type: L4
  audio:
    - 我下午去书店，晚上回家。
  translation: I'm going to the bookstore in the afternoon and home in the evening.
  questions:
    - text: 她下午去哪儿？
      translation: Where is she going in the afternoon?
      answer: 书店
      distractors: [家里, 饭店]
      explanation: She says 下午去书店. She goes home (家里) in the evening.

- id: drill-l4-03
  type: L4
  audio:
    - 今天星期五，明天不上课。
  translation: Today is Friday. There is no class tomorrow.
  questions:
    - text: 明天星期几？
      translation: What day is it tomorrow?
      answer: 星期六
      distractors: [星期五, 星期四]
      explanation: 今天星期五, so tomorrow is Saturday. 星期五 is today.

- id: drill-l4-04
  type: L4
  audio:
    - 我不会做饭，我哥哥会。
  translation: I can't cook, but my older brother can.
  questions:
    - text: 谁会做饭？
      translation: Who can cook?
      answer: 哥哥
      distractors: [弟弟, 爸爸]
      explanation: 我哥哥会 names the older brother. 弟弟 is a younger brother.

- id: drill-l4-05
  type: L4
  audio:
    - 这个杯子十块，那个十五块。
  translation: This cup is ten yuan, and that one is fifteen.
  questions:
    - text: 那个杯子多少钱？
      translation: How much is that cup?
      answer: 十五块
      distractors: [十块, 五十块]
      explanation: 那个十五块 gives the price of that cup. 十块 is the price of this one.

- id: drill-l4-06
  type: L4
  audio:
    - 王老师生病了，今天没来。
  translation: Our teacher, Ms. Wang, is sick and didn't come today.
  questions:
    - text: 王老师怎么了？
      translation: What happened to Ms. Wang?
      answer: 病了
      distractors: [来了, 下课了]
      explanation: 生病了 means that she is sick. 来了 is the opposite of 没来.

- id: drill-l4-07
  type: L4
  audio:
    - 我早上吃了两个包子。
  translation: I had two steamed buns this morning.
  questions:
    - text: 他早上吃了什么？
      translation: What did he eat this morning?
      answer: 包子
      distractors: [面包, 饺子]
      explanation: He ate 包子, steamed buns. 面包, bread, shares one syllable.

- id: drill-l4-08
  type: L4
  audio:
    - 我妹妹在中学学习汉语。
  translation: My younger sister studies Chinese in middle school.
  questions:
    - text: 妹妹是做什么的？
      translation: What does the younger sister do?
      answer: 中学生
      distractors: [小学生, 汉语老师]
      explanation: 在中学学习 makes her a middle school student. She studies Chinese, so she is not a 汉语老师.

- id: drill-l4-09
  type: L4
  audio:
    - 这个电影很好看，我想再看。
  translation: This movie is very good. I want to see it again.
  questions:
    - text: 他觉得电影怎么样？
      translation: What does he think of the movie?
      answer: 很好看
      distractors: [太贵了, 不好看]
      explanation: He says 很好看 and wants to see it again, which rules out 不好看.

- id: drill-l4-10
  type: L4
  audio:
    - 我六点起床，七点去上班。
  translation: I get up at six and leave for work at seven.
  questions:
    - text: 她几点起床？
      translation: What time does she get up?
      answer: 六点
      distractors: [七点, 九点]
      explanation: She says 六点起床. At 七点 she leaves for work.

- id: introduce-self-and-friend
  type: L4
  audio:
    - 我叫李明，他是我的朋友大卫。
  translation: My name is Li Ming, and this is my friend David.
  questions:
    - text: 他的朋友叫什么？
      translation: What is his friend's name?
      answer: 大卫
      distractors: [安娜, 李明]
      explanation: The speaker says 我的朋友大卫. 李明 is the speaker's own name.

- id: know-him-not-her
  type: L4
  audio:
    - 我认识王先生，不认识李女士。
  translation: I know Mr. Wang, but not Ms. Li.
  questions:
    - text: 他不认识谁？
      translation: Who doesn't he know?
      answer: 李女士
      distractors: [王先生, 李先生]
      explanation: 不认识 comes before 李女士. 王先生 is the one he does know.

- id: two-brothers-one-sister
  type: L4
  audio:
    - 我有两个哥哥，一个妹妹。
  translation: I have two older brothers and a younger sister.
  questions:
    - text: 他有几个哥哥？
      translation: How many older brothers does he have?
      answer: 两个
      distractors: [一个, 三个]
      explanation: He says 两个哥哥. 一个 counts his younger sister.

- id: son-six-daughter-nine
  type: L4
  audio:
    - 我儿子六岁，女儿九岁。
  translation: My son is six and my daughter is nine.
  questions:
    - text: 她女儿几岁？
      translation: How old is her daughter?
      answer: 九岁
      distractors: [六岁, 十九岁]
      explanation: She says 女儿九岁. 六岁 is the son's age.

- id: visit-on-sunday
  type: L4
  audio:
    - 星期六我很忙，星期天去你家吧。
  translation: I'm busy on Saturday. Let me come to your place on Sunday.
  questions:
    - text: 她想哪天去？
      translation: Which day does she want to go?
      answer: 星期天
      distractors: [星期六, 今天]
      explanation: She suggests 星期天去. On 星期六 she is busy.

- id: milk-sold-out
  type: L4
  audio:
    - 超市没有牛奶了，我买了水。
  translation: The supermarket was out of milk, so I bought water.
  questions:
    - text: 他买了什么？
      translation: What did he buy?
      answer: 水
      distractors: [牛奶, 水果]
      explanation: He says 买了水. 牛奶 is what the supermarket did not have.

- id: kitten-outside
  type: L4
  audio:
    - 小猫不在房间里，在外边玩呢。
  translation: The kitten isn't in the room. It's playing outside.
  questions:
    - text: 小猫在哪儿？
      translation: Where is the kitten?
      answer: 外边
      distractors: [房间里, 桌子下]
      explanation: The kitten is 在外边. 房间里 follows 不在.

- id: hot-yesterday-cold-today
  type: L4
  audio:
    - 昨天很热，今天有点儿冷。
  translation: It was hot yesterday, but it's a bit cold today.
  questions:
    - text: 今天天气怎么样？
      translation: What is the weather like today?
      answer: 有点儿冷
      distractors: [非常热, 下大雨了]
      explanation: 今天 goes with 有点儿冷. 热 describes yesterday.

- id: mom-buys-groceries
  type: L4
  audio:
    - 今天爸爸没时间，妈妈去买菜。
  translation: Dad has no time today, so Mom is going to buy the groceries.
  questions:
    - text: 今天谁去买菜？
      translation: Who is buying the groceries today?
      answer: 妈妈
      distractors: [爸爸, 妹妹]
      explanation: The sentence ends 妈妈去买菜. 爸爸 is the one with no time.

- id: off-work-at-five
  type: L4
  audio:
    - 我五点下班，六点到家。
  translation: I finish work at five and get home at six.
  questions:
    - text: 他几点到家？
      translation: What time does he get home?
      answer: 六点
      distractors: [五点, 五点半]
      explanation: He says 六点到家. 五点 is when he finishes work.

- id: looking-for-bookstore
  type: L4
  audio:
    - 请问，饭店前边{bian}有书店吗？
  translation: Excuse me, is there a bookstore in front of the restaurant?
  questions:
    - text: 她想去哪儿？
      translation: Where does she want to go?
      answer: 书店
      distractors: [饭店, 电影院]
      explanation: She asks 有书店吗. The 饭店 is only a landmark.

- id: one-year-of-chinese
  type: L4
  audio:
    - 我来中国三年了，学了一年汉语。
  translation: I've been in China for three years and have studied Chinese for one.
  questions:
    - text: 他学了几年汉语？
      translation: How many years has he studied Chinese?
      answer: 一年
      distractors: [三年, 四年]
      explanation: He says 学了一年汉语. 三年 is how long he has been in China.

- id: top-for-sister
  type: L4
  audio:
    - 这件衣服很好看，我想给姐姐买。
  translation: This top looks good. I want to buy it for my older sister.
  questions:
    - text: 她想给姐姐买什么？
      translation: What does she want to buy for her sister?
      answer: 一件衣服
      distractors: [一本书, 一个杯子]
      explanation: She is looking at 这件衣服. 好看 can describe 一本书 too, but no book is mentioned.

- id: not-asleep-reading
  type: L4
  audio:
    - 弟弟没睡觉，他在读书呢。
  translation: My little brother isn't asleep. He's reading.
  questions:
    - text: 弟弟在做什么？
      translation: What is the little brother doing?
      answer: 读书
      distractors: [睡觉, 写汉字]
      explanation: He is 在读书. 睡觉 follows 没, so he is not doing that.
