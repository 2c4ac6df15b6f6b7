- id: drill-r4-01
  type: R4
  text: 我上午有课，下午可以去看电影。
  translation: I have class in the morning. I can go to a movie in the afternoon.
  questions:
    - text: 他上午做什么？
      translation: What does he do in the morning?
      answer: 上课
      distractors: [看电影, 买东西]
      explanation: 上午有课 means that he has class. 看电影 is for the afternoon.

- id: drill-r4-02
  type: R4
  text: 这家饭店的菜很好吃，也不贵。
  translation: The food at this restaurant is tasty and not expensive.
  questions:
    - text: 这家饭店的菜怎么样？
      translation: What is the food at this restaurant like?
      answer: 很便宜
      distractors: [太少了, 不好吃]
      explanation: 不贵 means the same as 便宜. The 不 goes with 贵, so 不好吃 is wrong.

- id: drill-r4-03
  type: R4
  text: 我今年十八岁，我姐姐二十一岁。
  translation: I am eighteen this year, and my older sister is twenty-one.
  questions:
    - text: 姐姐今年多大？
      translation: How old is the older sister?
      answer: 21岁
      distractors: [18岁, 12岁]
      explanation: 二十一 is 21. 18岁 is the writer's own age.

- id: drill-r4-04
  type: R4
  text: 你的手机不在桌子上，在椅子上。
  translation: Your phone isn't on the table. It's on the chair.
  questions:
    - text: 手机在哪儿？
      translation: Where is the phone?
      answer: 椅子上
      distractors: [桌子上, 椅子下]
      explanation: The sentence ends 在椅子上. 桌子上 follows 不在.

- id: drill-r4-05
  type: R4
  text: 外边下雨了，我们在家看电视吧。
  translation: It's raining outside. Let's watch TV at home.
  questions:
    - text: 现在天气怎么样？
      translation: What is the weather like now?
      answer: 下雨了
      distractors: [下雪了, 非常热]
      explanation: It says 下雨了. 下雪了, snowing, looks similar but has a different character.

- id: drill-r4-06
  type: R4
  text: 李明是我的同学，他妈妈是医生。
  translation: Li Ming is my classmate. His mother is a doctor.
  questions:
    - text: 谁是医生？
      translation: Who is a doctor?
      answer: 李明的妈妈
      distractors: [李明的同学, 李明的爸爸]
      explanation: 他妈妈是医生 refers to Li Ming's mother. 李明的同学 is the writer.

- id: drill-r4-07
  type: R4
  text: 我去年来中国学习，明年回国。
  translation: I came to China to study last year and go home next year.
  questions:
    - text: 他什么时候回国？
      translation: When does he go back to his country?
      answer: 明年
      distractors: [去年, 今年]
      explanation: It says 明年回国. 去年 is when he came.

- id: drill-r4-08
  type: R4
  text: 我想吃米饭，不想吃面条儿。
  translation: I want rice, not noodles.
  questions:
    - text: 他想吃什么？
      translation: What does he want to eat?
      answer: 米饭
      distractors: [面包, 面条儿]
      explanation: It says 想吃米饭. 面条儿 follows 不想.

- id: drill-r4-09
  type: R4
  text: 喂，我在出租车上，十分钟后到。
  translation: Hello? I'm in a taxi and will be there in ten minutes.
  questions:
    - text: 他现在在哪儿？
      translation: Where is he now?
      answer: 车上
      distractors: [家里, 飞机上]
      explanation: 在出租车上 means in a taxi, which is a 车. 飞机上 is on a plane.

- id: drill-r4-10
  type: R4
  text: 昨天我去商店买了三个杯子。
  translation: Yesterday I went to the store and bought three cups.
  questions:
    - text: 她买了什么？
      translation: What did she buy?
      answer: 杯子
      distractors: [椅子, 包子]
      explanation: She bought 杯子, cups. 椅子 and 包子 share only the ending 子.

- id: note-from-anna
  type: R4
  text: 你好，大卫！我叫安娜，很高兴认识你。
  translation: Hello, David! My name is Anna. Nice to meet you.
  questions:
    - text: “我”叫什么名字？
      translation: What is the writer's name?
      answer: 安娜
      distractors: [大卫, 王芳]
      explanation: The writer's name follows 我叫. 大卫 is the person being greeted.

- id: also-know-li-ming
  type: R4
  text: 你好，我是王芳。你认识李明吗？
  translation: Hello, I'm Wang Fang. Do you know Li Ming?
  questions:
    - text: “我”叫什么？
      translation: What is the writer called?
      answer: 王芳
      distractors: [李明, 安娜]
      explanation: 我是王芳 gives the writer's name. 李明 is the person the writer asks about.

- id: friend-from-china
  type: R4
  text: 我不是中国人，我的朋友王芳是。
  translation: I'm not Chinese, but my friend Wang Fang is.
  questions:
    - text: 谁是中国人？
      translation: Who is Chinese?
      answer: 王芳
      distractors: [我们, 王芳的朋友]
      explanation: The sentence ends 王芳是, Wang Fang is. 王芳的朋友 is the writer, who says 我不是.

- id: count-the-family
  type: R4
  text: 我家有爸爸、妈妈、弟弟和我。
  translation: In my family there are Dad, Mom, my younger brother and me.
  questions:
    - text: 他家有几口人？
      translation: How many people are in his family?
      answer: 四口
      distractors: [三口, 五口]
      explanation: 爸爸, 妈妈, 弟弟 and 我 make four. 三口 leaves out the writer.

- id: sister-has-boyfriend
  type: R4
  text: 姐姐有男朋友，哥哥没有女朋友。
  translation: My older sister has a boyfriend. My older brother has no girlfriend.
  questions:
    - text: 谁有男朋友？
      translation: Who has a boyfriend?
      answer: 姐姐
      distractors: [哥哥, 妹妹]
      explanation: It says 姐姐有男朋友. 哥哥 goes with 没有女朋友.

- id: ate-half-the-dumplings
  type: R4
  text: 妈妈做了四十个饺子，我们吃了一半。
  translation: Mom made forty dumplings, and we ate half.
  questions:
    - text: 他们吃了多少个饺子？
      translation: How many dumplings did they eat?
      answer: 20个
      distractors: [40个, 14个]
      explanation: 一半, half, of 四十 is twenty. 40个 is how many Mom made.

- id: sister-works-at-hospital
  type: R4
  text: 我姐姐在医院工作，我在小学工作。
  translation: My older sister works at a hospital, and I work at an elementary school.
  questions:
    - text: 姐姐在哪儿工作？
      translation: Where does the older sister work?
      answer: 医院
      distractors: [小学, 电影院]
      explanation: It says 姐姐在医院工作. 小学 is where the writer works.

- id: computer-too-expensive
  type: R4
  text: 我想买电脑，这个太贵了，看看那个吧。
  translation: I want to buy a computer. This one is too expensive; let's look at that one.
  questions:
    - text: 他觉得这个电脑怎么样？
      translation: What does he think of this computer?
      answer: 不便宜
      distractors: [不好看, 太小了]
      explanation: 太贵了 means 不便宜. 看看 is to take a look and does not mean that it is 不好看.

- id: call-after-class
  type: R4
  text: 我在上课，下课后给你打电话。
  translation: I'm in class. I'll call you afterward.
  questions:
    - text: 她现在在做什么？
      translation: What is she doing now?
      answer: 上课
      distractors: [打电话, 休息]
      explanation: 在上课 is happening now. 打电话 comes 下课后, after class.

- id: date-of-yesterday
  type: R4
  text: 今天是十月五号，我是昨天到的。
  translation: Today is October 5. I arrived yesterday.
  questions:
    - text: 他是哪天到的？
      translation: On which day did he arrive?
      answer: 10月4号
      distractors: [10月5号, 10月6号]
      explanation: He arrived 昨天, the day before the 5th. 10月5号 is today.

- id: book-belongs-to-teacher
  type: R4
  text: 桌子上的书不是我的，是老师的。
  translation: The book on the table isn't mine. It's the teacher's.
  questions:
    - text: 那本书是谁的？
      translation: Whose book is it?
      answer: 老师的
      distractors: [我的, 同学的]
      explanation: The sentence ends 是老师的. 我的 follows 不是.

- id: works-at-night
  type: R4
  text: 他晚上开出租车，白天在家睡觉。
  translation: He drives a taxi at night and sleeps at home during the day.
  questions:
    - text: 他什么时候工作？
      translation: When does he work?
      answer: 晚上
      distractors: [白天, 早上]
      explanation: His work is 开出租车, which he does 晚上. 白天 is when he sleeps.

- id: daughter-likes-fruit
  type: R4
  text: 我女儿不爱吃菜，她很爱吃水果。
  translation: My daughter doesn't like vegetables, but she loves fruit.
  questions:
    - text: 女儿喜欢吃什么？
      translation: What does the daughter like to eat?
      answer: 水果
      distractors: [菜, 米饭]
      explanation: 很爱吃水果 says what she likes. 菜 follows 不爱吃.

- id: tea-too-hot
  type: R4
  text: 你的茶有点儿热，现在不要喝。
  translation: Your tea is a bit hot. Don't drink it yet.
  questions:
    - text: 茶怎么样？
      translation: What is the tea like?
      answer: 有点儿热
      distractors: [有点儿冷, 非常贵]
      explanation: It says 有点儿热, which is why you should not drink it yet. 有点儿冷 is the opposite.

- id: college-in-shanghai
  type: R4
  text: 我的家人都在北京，我在上海上大学。
  translation: My family are all in Beijing. I go to college in Shanghai.
  questions:
    - text: 他在哪儿学习？
      translation: Where does he study?
      answer: 上海
      distractors: [北京, 家里]
      explanation: 在上海上大学 says where he studies. 北京 is where his family lives.
