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
