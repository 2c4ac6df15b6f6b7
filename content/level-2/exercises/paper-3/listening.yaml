- id: paper-3-l1-01
  type: L1
  audio:
    - 门口有一只{zhī}黑色的猫。
  translation: There is a black cat at the door.
  questions:
    - answer: { picture: door black-cat }
      distractors: [{ picture: door dog }, { picture: chair dog }]
      explanation: 门口 is the doorway and 黑色的猫 is a black cat. No chair (椅子) is mentioned.

- id: paper-3-l1-02
  type: L1
  audio:
    - 那个女孩儿正在跳舞。
  translation: That girl is dancing.
  questions:
    - answer: { picture: woman-dancing }
      distractors: [{ picture: woman-running }, { picture: woman-swimming }]
      explanation: 跳舞 means to dance. Running would be 跑步.

- id: paper-3-l1-03
  type: L1
  audio:
    - 我已经到机场了，你呢？
  translation: I'm already at the airport. What about you?
  questions:
    - answer: { picture: airplane-departure luggage }
      distractors: [{ picture: train luggage }, { picture: bus-stop bus }]
      explanation: 机场 is the airport. The train or bus would go with 车站.

- id: paper-3-l1-04
  type: L1
  audio:
    - 生日快乐！这是送你的。
  translation: Happy birthday! This is for you.
  questions:
    - answer: { picture: birthday-cake wrapped-gift }
      distractors: [{ picture: pill face-with-thermometer }, { picture: memo pencil }]
      explanation: 生日快乐 means happy birthday. The sick face would go with 生病, which starts with the same syllable.

- id: paper-3-l1-05
  type: L1
  audio:
    - 弟弟每天都想吃肉。
  translation: My little brother wants to eat meat every day.
  questions:
    - answer: { picture: meat-on-bone }
      distractors: [{ picture: fish }, { picture: egg }]
      explanation: 肉 is meat. The fish would be 鱼.

- id: paper-3-l2-01
  type: L2
  example:
    audio:
      - 男：你在写什么？
      - 女：我在写今天学的汉字。
    translation: |-
      Man: What are you writing?
      Woman: The characters that we learned today.
    answer: { picture: writing-hand page-facing-up }
  questions:
    - audio:
        - 女：你怎么每天都喝咖啡？
        - 男：因为我觉得很好喝。
      translation: |-
        Woman: Why do you drink coffee every day?
        Man: Because I like the taste.
      answer: { picture: hot-beverage }
      explanation: 咖啡 is coffee.
    - audio:
        - 男：天阴了，快要下雨了。
        - 女：那我们快点儿回去吧。
      translation: |-
        Man: It has clouded over. It's about to rain.
        Woman: Then let's hurry back.
      answer: { picture: cloud-with-rain }
      explanation: 天阴了 and 快要下雨了 describe rain clouds.
    - audio:
        - 女：你篮球打得{de}真好！
        - 男：我从小就开始打了。
      translation: |-
        Woman: You play basketball really well!
        Man: I've played since I was little.
      answer: { picture: man-bouncing-ball basketball }
      explanation: 篮球 is basketball.
    - audio:
        - 男：这个床怎么样？
        - 女：不错，很舒服，就是有点儿贵。
      translation: |-
        Man: How about this bed?
        Woman: Not bad. It's comfortable, just a bit expensive.
      answer: { picture: bed }
      explanation: 床 is a bed.
    - audio:
        - 女：走路太慢了，我们打车吧。
        - 男：好，前面就有出租车。
      translation: |-
        Woman: Walking is too slow. Let's take a taxi.
        Man: OK, there's one just ahead.
      answer: { picture: taxi }
      explanation: 打车 and 出租车 both point to a taxi.

- id: paper-3-l2-02
  type: L2
  questions:
    - audio:
        - 男：你的本子能给我看看吗？
        - 女：可以，就在桌子上。
      translation: |-
        Man: Could I have a look at your notebook?
        Woman: Sure, it's on the table.
      answer: { picture: notebook }
      explanation: 本子 is a notebook.
    - audio:
        - 女：那个男孩儿是你儿子吗？
        - 男：对，他今年上小学了。
      translation: |-
        Woman: Is that boy your son?
        Man: Yes, he started primary school this year.
      answer: { picture: boy backpack }
      explanation: 男孩儿 is a boy, and 上小学 explains the schoolbag.
    - audio:
        - 男：你会游泳吗？
        - 女：不会，你能教教我吗？
      translation: |-
        Man: Can you swim?
        Woman: No. Could you teach me?
      answer: { picture: person-swimming }
      explanation: 游泳 means to swim.
    - audio:
        - 女：过年的时候你们吃什么？
        - 男：我们一家人一起包饺子。
      translation: |-
        Woman: What do you eat at New Year?
        Man: Our whole family makes dumplings together.
      answer: { picture: dumpling*3 }
      explanation: 包饺子 means to make dumplings.
    - audio:
        - 男：你的手怎么了？
        - 女：昨天不知道怎么就疼起来了。
      translation: |-
        Man: What happened to your hand?
        Woman: It started hurting yesterday and I don't know why.
      answer: { picture: raised-hand adhesive-bandage }
      explanation: 手 is a hand, and 疼 means that it hurts.

- id: paper-3-l3-01
  type: L3
  audio:
    - 男：你的书包是这个绿色的吗？
    - 女：不是，是旁边那个黑色的。
  translation: |-
    Man: Is your schoolbag this green one?
    Woman: No, it's the black one next to it.
  questions:
    - text: 女的的书包是什么颜色的？
      translation: What color is the woman's schoolbag?
      answer: 黑色
      distractors: [绿色, 白色]
      explanation: She says 那个黑色的. She answers 不是 to 绿色.

- id: paper-3-l3-02
  type: L3
  audio:
    - 女：你们什么时候开学？
    - 男：九月一号，还有一个星期。
  translation: |-
    Woman: When does your semester start?
    Man: September 1, in one week.
  questions:
    - text: 还有几天开学？
      translation: In how many days does the semester start?
      answer: 七天
      distractors: [一天, 九天]
      explanation: 一个星期 is seven days. 九 is the month.

- id: paper-3-l3-03
  type: L3
  audio:
    - 男：您好，请问您找谁？
    - 女：我找王老师，我是他学生的妈妈。
  translation: |-
    Man: Hello, who are you looking for?
    Woman: Mr. Wang. I'm the mother of one of his students.
  questions:
    - text: 女的要找谁？
      translation: Who is the woman looking for?
      answer: 王老师
      distractors: [她妈妈, 她的学生]
      explanation: She says 我找王老师. 妈妈 is who she herself is.

- id: paper-3-l3-04
  type: L3
  audio:
    - 女：饭做好了，快来吃吧。
    - 男：你们吃吧，我在外面吃过{guo}了。
  translation: |-
    Woman: Dinner is ready. Come and eat.
    Man: You go ahead. I ate out.
  questions:
    - text: 男的是什么意思？
      translation: What does the man mean?
      answer: 他不吃了
      distractors: [他想出去吃, 他要做饭]
      explanation: 吃过了 means that he has already eaten. 在外面 is where he ate, not where he wants to go (想出去吃).

- id: paper-3-l3-05
  type: L3
  audio:
    - 男：这儿的苹果真便宜，买一些吧。
    - 女：别买了，家里还有很多。
  translation: |-
    Man: The apples here are really cheap. Let's buy some.
    Woman: Don't. We still have a lot at home.
  questions:
    - text: 女的为什么不想买苹果？
      translation: Why doesn't the woman want to buy apples?
      answer: 家里有
      distractors: [太贵了, 不爱吃]
      explanation: She says 家里还有很多. The apples are 便宜, so 太贵了 is wrong.

- id: paper-3-l3-06
  type: L3
  audio:
    - 女：你哪儿不舒服？
    - 男：我眼睛疼，已经三天了。
    - 女：我看看。没事，少看手机，多休息。
    - 男：好的，谢谢您。
  translation: |-
    Woman: Where do you feel unwell?
    Man: My eyes have been hurting for three days.
    Woman: Let me see. It's nothing serious. Look at your phone less and rest more.
    Man: OK, thank you.
  questions:
    - text: 女的可能是做什么的？
      translation: What is the woman's job probably?
      answer: 医生
      distractors: [老师, 卖手机的]
      explanation: 哪儿不舒服 and her advice show that she is a doctor. 手机 is only part of the advice.

- id: paper-3-l3-07
  type: L3
  audio:
    - 男：你怎么回来得{de}这么晚？
    - 女：路上车太多了。
    - 男：你为什么不坐地铁？
    - 女：地铁站离公司太远了。
  translation: |-
    Man: Why are you back so late?
    Woman: There was too much traffic.
    Man: Why didn't you take the subway?
    Woman: The station is too far from the office.
  questions:
    - text: 女的为什么回来晚了？
      translation: Why did the woman come back late?
      answer: 路上的车太多
      distractors: [工作太忙, 坐错了地铁]
      explanation: She says 路上车太多了. She did not take the 地铁 at all.

- id: paper-3-l3-08
  type: L3
  audio:
    - 女：你的小狗真好看，它几岁了？
    - 男：两岁了。
    - 女：是你自己买的吗？
    - 男：不是，是朋友出国前送给我的。
  translation: |-
    Woman: Your puppy is so cute. How old is it?
    Man: Two.
    Woman: Did you buy it yourself?
    Man: No, a friend gave it to me before going abroad.
  questions:
    - text: 小狗是怎么来的？
      translation: How did he get the puppy?
      answer: 朋友送给他的
      distractors: [自己买的, 从国外买的]
      explanation: He says 朋友……送给我的. He answers 不是 to 自己买的.

- id: paper-3-l3-09
  type: L3
  audio:
    - 男：电影几点开始？
    - 女：七点半，现在六点。
    - 男：那我们去吃点儿东西吧。
    - 女：好，楼下就有一家饭馆。
  translation: |-
    Man: What time does the movie start?
    Woman: Half past seven. It's six now.
    Man: Then let's get something to eat.
    Woman: OK, there's a restaurant downstairs.
  questions:
    - text: 他们现在要去做什么？
      translation: What are they going to do now?
      answer: 吃饭
      distractors: [看电影, 买电影票]
      explanation: He says 去吃点儿东西 and she agrees. 看电影 comes later, at 七点半.

- id: paper-3-l3-10
  type: L3
  audio:
    - 女：你在这家公司工作几年了？
    - 男：快五年了。
    - 女：你觉得怎么样？
    - 男：虽然有时候很忙，但是我很喜欢。
  translation: |-
    Woman: How many years have you worked at this company?
    Man: Almost five.
    Woman: How do you find it?
    Man: It's busy at times, but I really like it.
  questions:
    - text: 男的觉得工作怎么样？
      translation: What does the man think of his job?
      answer: 很不错
      distractors: [没意思, 每天都很累]
      explanation: He says 我很喜欢. He is busy only 有时候, so 每天都很累 is wrong.
