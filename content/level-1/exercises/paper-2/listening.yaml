- id: paper-2-l1-01
  type: L1
  audio:
    - 吃米饭
  translation: to eat rice
  questions:
    - answer: { picture: cooked-rice }
      distractors: [{ picture: steaming-bowl }, { picture: bread }]
      explanation: 米饭 is cooked rice. The noodles would be 面条儿.

- id: paper-2-l1-02
  type: L1
  audio:
    - 坐火车
  translation: to take the train
  questions:
    - answer: { picture: high-speed-train }
      distractors: [{ picture: taxi }, { picture: airplane }]
      explanation: 火车 is a train. The taxi, 出租车, shares only the last syllable.

- id: paper-2-l1-03
  type: L1
  audio:
    - 在睡觉
  translation: sleeping
  questions:
    - answer: { picture: person-in-bed zzz }
      distractors: [{ picture: woman-cook cooking }, { picture: woman-singer microphone }]
      explanation: 睡觉 means to sleep. Cooking would be 做饭.

- id: paper-2-l1-04
  type: L1
  audio:
    - 五十块钱
  translation: fifty yuan
  questions:
    - answer: { picture: yen-banknote / =¥50 }
      distractors: [{ picture: yen-banknote / =¥15 }, { picture: yen-banknote / =¥5 }]
      explanation: 五十 is 50. 15 would be 十五.

- id: paper-2-l1-05
  type: L1
  audio:
    - 女医生
  translation: a woman doctor
  questions:
    - answer: { picture: woman-health-worker }
      distractors: [{ picture: man-health-worker }, { picture: woman-teacher }]
      explanation: 女 is female and 医生 is doctor. The woman at the blackboard is a 老师.

- id: paper-2-l2-01
  type: L2
  audio:
    - 你几点起床？
  translation: What time do you get up?
  questions:
    - answer: 七点
      distractors: [七天, 七月]
      explanation: 几点 asks for a clock time. 七天 means seven days.

- id: paper-2-l2-02
  type: L2
  audio:
    - 你会做饭吗？
  translation: Can you cook?
  questions:
    - answer: 我不会
      distractors: [很好吃, 不客气]
      explanation: A 会……吗 question is answered with 会 or 不会. 很好吃 describes food.

- id: paper-2-l2-03
  type: L2
  audio:
    - 你买了几本书？
  translation: How many books did you buy?
  questions:
    - answer: 四本
      distractors: [四块, 四件]
      explanation: 几本 is answered with the same measure word. 四块 is a price.

- id: paper-2-l2-04
  type: L2
  audio:
    - 你的狗在哪儿？
  translation: Where is your dog?
  questions:
    - answer: 在外边
      distractors: [三岁了, 很好看]
      explanation: 在哪儿 asks for a place. 三岁了 gives its age.

- id: paper-2-l2-05
  type: L2
  audio:
    - 他唱的歌好听吗？
  translation: Does he sing well?
  questions:
    - answer: 很好听
      distractors: [很好吃, 很好看]
      explanation: A song is 好听, nice to hear. 很好吃 describes food.

- id: paper-2-l3-01
  type: L3
  example:
    audio:
      - 女：请坐！
      - 男：好的，谢谢。
    translation: |-
      Woman: Please sit down!
      Man: OK, thank you.
    answer: { picture: chair }
  questions:
    - audio:
        - 男：你想买什么水果？
        - 女：我想买苹果。
      translation: |-
        Man: What fruit do you want to buy?
        Woman: I want to buy apples.
      answer: { picture: red-apple*3 }
      explanation: She wants 苹果, apples.
    - audio:
        - 女：下雨了，你怎么回家？
        - 男：我坐出租车。
      translation: |-
        Woman: It's raining. How will you get home?
        Man: I'll take a taxi.
      answer: { picture: cloud-with-rain / taxi }
      explanation: 下雨了 is the rain and 出租车 is the taxi.
    - audio:
        - 男：你女儿真漂亮！
        - 女：谢谢，她五岁了。
      translation: |-
        Man: Your daughter is so pretty!
        Woman: Thank you. She's five.
      answer: { picture: girl }
      explanation: They talk about her 女儿, a girl of five.
    - audio:
        - 女：你晚上做什么？
        - 男：我在家看电视。
      translation: |-
        Woman: What do you do in the evening?
        Man: I watch TV at home.
      answer: { picture: television }
      explanation: 看电视 means to watch TV.
    - audio:
        - 男：看见我的手机了吗？
        - 女：在你房间里。
      translation: |-
        Man: Have you seen my phone?
        Woman: It's in your room.
      answer: { picture: mobile-phone }
      explanation: He is looking for his 手机, a mobile phone.

- id: paper-2-l4-01
  type: L4
  audio:
    - 我们学校有五百个学生。
  translation: Our school has five hundred students.
  questions:
    - text: 学校有多少学生？
      translation: How many students does the school have?
      answer: 500个
      distractors: [5000个, 50个]
      explanation: 五百 is 500. 5000 would be 五千.

- id: paper-2-l4-02
  type: L4
  audio:
    - 小王，你的电脑在桌子上。
  translation: Xiao Wang, your computer is on the table.
  questions:
    - text: 什么在桌子上？
      translation: What is on the table?
      answer: 电脑
      distractors: [电视, 电话]
      explanation: She says 电脑, a computer. 电视 and 电话 share its first syllable.

- id: paper-2-l4-03
  type: L4
  audio:
    - 我星期六上班，星期天休息。
  translation: I work on Saturday and have Sunday off.
  questions:
    - text: 他哪天休息？
      translation: Which day does he have off?
      answer: 星期日
      distractors: [星期六, 星期一]
      explanation: 星期天 and 星期日 both mean Sunday. On 星期六 he works.

- id: paper-2-l4-04
  type: L4
  audio:
    - 那个穿新衣服的是我弟弟。
  translation: The one in the new clothes is my younger brother.
  questions:
    - text: 谁穿了新衣服？
      translation: Who is wearing new clothes?
      answer: 她弟弟
      distractors: [她哥哥, 她儿子]
      explanation: She says 是我弟弟. 哥哥 would be an older brother.

- id: paper-2-l4-05
  type: L4
  audio:
    - 我不想喝茶，我想喝热水。
  translation: I don't want tea. I'd like hot water.
  questions:
    - text: 她想喝什么？
      translation: What does she want to drink?
      answer: 热水
      distractors: [热茶, 热牛奶]
      explanation: She says 想喝热水. 茶 follows 不想.
