- id: drill-l3-01
  type: L3
  audio:
    - 女：你要红茶还是绿茶？
    - 男：我不喝茶，给我一点儿水吧。
  translation: |-
    Woman: Would you like black tea or green tea?
    Man: I don't drink tea. Just give me some water.
  questions:
    - text: 男的想喝什么？
      translation: What does the man want to drink?
      answer: 水
      distractors: [红茶, 绿茶]
      explanation: He says 给我一点儿水. 红茶 and 绿茶 are offered, but he says 不喝茶.

- id: drill-l3-02
  type: L3
  audio:
    - 男：你家离学校远吗？
    - 女：不远，走路十分钟就到了。
  translation: |-
    Man: Is your home far from school?
    Woman: No, it's ten minutes on foot.
  questions:
    - text: 女的家离学校怎么样？
      translation: How far is the woman's home from school?
      answer: 很近
      distractors: [非常远, 有点儿远]
      explanation: 不远 and 走路十分钟 mean that it is close. 远 comes only in the question and after 不.

- id: drill-l3-03
  type: L3
  audio:
    - 女：你怎么还不睡觉？
    - 男：明天有考试，我再看一会儿书。
  translation: |-
    Woman: Why aren't you in bed yet?
    Man: I have an exam tomorrow. I'll study a bit longer.
  questions:
    - text: 男的为什么不睡觉？
      translation: Why isn't the man going to bed?
      answer: 要准备考试
      distractors: [身体不舒服, 想看电视]
      explanation: He says 明天有考试. What he wants to 看 is a book, not 电视.

- id: drill-l3-04
  type: L3
  audio:
    - 男：这件白色的怎么样？
    - 女：不错，但是我最喜欢那件红色的。
  translation: |-
    Man: How about this white one?
    Woman: Not bad, but I like that red one best.
  questions:
    - text: 女的最喜欢哪件？
      translation: Which one does the woman like best?
      answer: 红色的
      distractors: [白色的, 黑色的]
      explanation: She says 最喜欢那件红色的. 白色的 is only 不错.

- id: drill-l3-05
  type: L3
  audio:
    - 女：你姐姐比你大几岁？
    - 男：我二十，她比我大三岁。
  translation: |-
    Woman: How much older is your sister than you?
    Man: I'm twenty, and she's three years older.
  questions:
    - text: 姐姐多大了？
      translation: How old is the sister?
      answer: 23岁
      distractors: [20岁, 17岁]
      explanation: He is 20 and she is 大三岁. 17岁 would be 小三岁.

- id: drill-l3-06
  type: L3
  audio:
    - 男：请问，这儿有药店吗？
    - 女：有，就在超市旁边。
    - 男：走过去要多长{cháng}时间？
    - 女：很近，五分钟就到。
  translation: |-
    Man: Excuse me, is there a pharmacy around here?
    Woman: Yes, right next to the supermarket.
    Man: How long does it take to walk there?
    Woman: It's close, just five minutes.
  questions:
    - text: 男的要去哪儿？
      translation: Where is the man going?
      answer: 药店
      distractors: [超市, 医院]
      explanation: He asks for a 药店. The 超市 only shows where it is.

- id: drill-l3-07
  type: L3
  audio:
    - 女：你去过{guo}北京吗？
    - 男：去过{guo}，去年跟家人一起去的。
    - 女：你们是坐飞机去的吗？
    - 男：不是，机票太贵了，我们坐的火车。
  translation: |-
    Woman: Have you been to Beijing?
    Man: Yes, I went with my family last year.
    Woman: Did you fly?
    Man: No, the plane tickets were too expensive, so we took the train.
  questions:
    - text: 男的是怎么去北京的？
      translation: How did the man get to Beijing?
      answer: 坐火车
      distractors: [坐飞机, 自己开车]
      explanation: He says 我们坐的火车. He answers 不是 to 坐飞机.

- id: drill-l3-08
  type: L3
  audio:
    - 男：下午一起去打篮球吧。
    - 女：我不去了，今天太累了。
    - 男：那明天下午呢？
    - 女：明天可以，下课后我去找你。
  translation: |-
    Man: Let's play basketball this afternoon.
    Woman: I'll pass. I'm too tired today.
    Man: How about tomorrow afternoon?
    Woman: Tomorrow is fine. I'll come and find you after class.
  questions:
    - text: 他们什么时候去打篮球？
      translation: When will they play basketball?
      answer: 明天下午
      distractors: [今天下午, 明天上午]
      explanation: He suggests 明天下午 and she says 明天可以. She is too tired 今天下午.

- id: drill-l3-09
  type: L3
  audio:
    - 女：你的手表真好看，是新买的吗？
    - 男：不是，是我爸爸送的。
    - 女：为什么送你手表？
    - 男：因为昨天是我的生日。
  translation: |-
    Woman: Your watch is really nice. Did you just buy it?
    Man: No, my dad gave it to me.
    Woman: Why did he give you a watch?
    Man: Because yesterday was my birthday.
  questions:
    - text: 手表是谁送的？
      translation: Who gave him the watch?
      answer: 爸爸
      distractors: [爷爷, 女朋友]
      explanation: He says 是我爸爸送的. 爷爷 would be his grandfather.

- id: drill-l3-10
  type: L3
  audio:
    - 男：喂，你到饭馆了吗？
    - 女：还没有，我在公交车上呢。
    - 男：我已经到了，在二楼。
    - 女：好，你等我十分钟。
  translation: |-
    Man: Hello, are you at the restaurant yet?
    Woman: Not yet, I'm on the bus.
    Man: I'm already here, on the second floor.
    Woman: OK, give me ten minutes.
  questions:
    - text: 女的现在在哪儿？
      translation: Where is the woman now?
      answer: 车上
      distractors: [饭馆里, 二楼]
      explanation: She says 我在公交车上. It is the man who is on the 二楼 of the 饭馆.
