- id: paper-2-r1-01
  type: R1
  example:
    text: 他们在唱歌。
    translation: They are singing.
    answer: { picture: man-singer musical-notes woman-singer }
  questions:
    - text: 看，外边下雪了！
      translation: Look, it's snowing outside!
      answer: { picture: cloud-with-snow snowman }
      explanation: 下雪 means to snow.
    - text: 我早上喜欢喝牛奶。
      translation: I like to drink milk in the morning.
      answer: { picture: glass-of-milk }
      explanation: 牛奶 is milk.
    - text: 姐姐正在电脑前工作。
      translation: My older sister is working at the computer.
      answer: { picture: woman-technologist }
      explanation: 在电脑前工作 means working at the computer.
    - text: 我明天坐飞机回国。
      translation: I'm flying home tomorrow.
      answer: { picture: airplane-departure }
      explanation: 飞机 is a plane.
    - text: 我家有三口人。
      translation: There are three people in my family.
      answer: { picture: man woman boy }
      explanation: 三口人 is a family of three.

- id: paper-2-r2-01
  type: R2
  example:
    text: 你是老师吗？
    translation: Are you a teacher?
    answer: 不是。
  questions:
    - text: 明天见！
      translation: See you tomorrow!
      answer: 再见！
      explanation: 再见, goodbye, answers 明天见.
    - text: 你学了几年汉语？
      translation: How many years have you studied Chinese?
      answer: 两年。
      explanation: "几年 asks for a number of years: 两年."
    - text: 你是怎么来的？
      translation: How did you get here?
      answer: 开车。
      explanation: "怎么来 asks for the way of traveling: 开车, by car."
    - text: 谁在房间里？
      translation: Who is in the room?
      answer: 我妈妈。
      explanation: "谁 asks for a person: 我妈妈, my mother."
    - text: 你的新家怎么样？
      translation: What is your new home like?
      answer: 很大。
      explanation: "怎么样 asks for a description: 很大, it is big."

- id: paper-2-r3-01
  type: R3
  example:
    text: 他在看____。
    translation: He is watching TV.
    answer: 电视
  questions:
    - text: 我女儿今年八____了。
      translation: My daughter is eight this year.
      answer: 岁
      explanation: A number plus 岁 gives an age.
    - text: 这个字我不认识，怎么____？
      translation: I don't know this character. How do you read it?
      answer: 读
      explanation: 怎么读 asks how a character is read.
    - text: 今天很____，多喝点儿水吧。
      translation: It's hot today. Drink plenty of water.
      answer: 热
      explanation: 很 needs an adjective, and 热, hot, is the reason to drink water.
    - text: |-
        男：请问，书店在____？
        女：在学校前边{bian}。
      translation: |-
        Man: Excuse me, where is the bookstore?
        Woman: In front of the school.
      answer: 哪儿
      explanation: The reply gives a place, so the question is 在哪儿.
    - text: |-
        女：这____衣服是谁的？
        男：是我哥哥的。
      translation: |-
        Woman: Whose top is this?
        Man: It's my older brother's.
      answer: 件
      explanation: 件 is the measure word for 衣服.

- id: paper-2-r4-01
  type: R4
  text: 包子两块钱一个，我买了三个。
  translation: Steamed buns are two yuan each. I bought three.
  questions:
    - text: 三个包子多少钱？
      translation: How much are three steamed buns?
      answer: 六块
      distractors: [两块, 三块]
      explanation: 两块钱一个 times three is six yuan. 两块 buys only one.

- id: paper-2-r4-02
  type: R4
  text: 李老师不在学校，她去医院看病了。
  translation: Ms. Li isn't at school. She went to the hospital to see a doctor.
  questions:
    - text: 李老师现在在哪儿？
      translation: Where is Ms. Li now?
      answer: 医院
      distractors: [学校, 家里]
      explanation: It says 去医院看病了. 学校 follows 不在.

- id: paper-2-r4-03
  type: R4
  text: 我喜欢狗，我先生喜欢猫。
  translation: I like dogs, and my husband likes cats.
  questions:
    - text: 谁喜欢猫？
      translation: Who likes cats?
      answer: 她先生
      distractors: [她学生, 她孩子]
      explanation: 我先生喜欢猫 names her husband. 学生, student, shares only one character.

- id: paper-2-r4-04
  type: R4
  text: 今天是六月一号，我们明天去上海。
  translation: Today is June 1. We are going to Shanghai tomorrow.
  questions:
    - text: 他们哪天去上海？
      translation: On which day are they going to Shanghai?
      answer: 6月2号
      distractors: [6月1号, 1月6号]
      explanation: They go 明天, the day after June 1. 6月1号 is today.

- id: paper-2-r4-05
  type: R4
  text: 中午我睡了半个小时，没看书。
  translation: At noon I slept for half an hour and didn't read.
  questions:
    - text: 他中午做什么了？
      translation: What did he do at noon?
      answer: 睡觉
      distractors: [看书, 写字]
      explanation: He 睡了半个小时. 看书 follows 没.
