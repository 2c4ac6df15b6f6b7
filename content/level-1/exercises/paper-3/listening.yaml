- id: paper-3-l1-01
  type: L1
  audio:
    - 喝热茶
  translation: to drink hot tea
  questions:
    - answer: { picture: teapot teacup-without-handle }
      distractors: [{ picture: glass-of-milk }, { picture: watermelon }]
      explanation: 茶 is tea. The glass of milk would be 牛奶.

- id: paper-3-l1-02
  type: L1
  audio:
    - 两个孩子
  translation: two children
  questions:
    - answer: { picture: boy girl }
      distractors: [{ picture: old-man old-woman }, { picture: boy girl baby }]
      explanation: 孩子 are children and 两个 is two. The picture with the baby shows three.

- id: paper-3-l1-03
  type: L1
  audio:
    - 在写字
  translation: writing
  questions:
    - answer: { picture: writing-hand page-facing-up }
      distractors: [{ picture: telephone-receiver }, { picture: microphone musical-notes }]
      explanation: 写字 means to write. The microphone would go with 唱歌.

- id: paper-3-l1-04
  type: L1
  audio:
    - 出租车
  translation: a taxi
  questions:
    - answer: { picture: taxi }
      distractors: [{ picture: train }, { picture: bicycle }]
      explanation: 出租车 is a taxi. The train, 火车, shares only the last syllable.

- id: paper-3-l1-05
  type: L1
  audio:
    - 一个面包
  translation: a loaf of bread
  questions:
    - answer: { picture: bread }
      distractors: [{ picture: steaming-bowl }, { picture: egg }]
      explanation: 面包 is bread. The noodles, 面条儿, start with the same syllable.

- id: paper-3-l2-01
  type: L2
  audio:
    - 你在做什么呢？
  translation: What are you doing?
  questions:
    - answer: 看书呢
      distractors: [在家呢, 很好吃]
      explanation: 在做什么 asks for an activity. 在家呢 says where you are.

- id: paper-3-l2-02
  type: L2
  audio:
    - 你妹妹多大了？
  translation: How old is your younger sister?
  questions:
    - answer: 十二岁
      distractors: [十二点, 十二个]
      explanation: 多大 asks for an age, given in 岁. 十二点 is a time.

- id: paper-3-l2-03
  type: L2
  audio:
    - 你什么时候去？
  translation: When are you going?
  questions:
    - answer: 明天下午
      distractors: [去电影院, 我和朋友]
      explanation: 什么时候 asks for a time. 去电影院 says where.

- id: paper-3-l2-04
  type: L2
  audio:
    - 哪个杯子是你的？
  translation: Which cup is yours?
  questions:
    - answer: 那个大的
      distractors: [我想喝水, 十五块钱]
      explanation: 哪个 asks you to pick one out. 十五块钱 gives a price.

- id: paper-3-l2-05
  type: L2
  audio:
    - 喂，王先生在吗？
  translation: Hello, is Mr. Wang there?
  questions:
    - answer: 他不在
      distractors: [他不会, 他不吃]
      explanation: 在吗 is answered with 在 or 不在. 他不会 answers a question about ability.

- id: paper-3-l3-01
  type: L3
  example:
    audio:
      - 男：你喜欢猫吗？
      - 女：非常喜欢。
    translation: |-
      Man: Do you like cats?
      Woman: Very much.
    answer: { picture: cat }
  questions:
    - audio:
        - 女：现在几点了？
        - 男：六点半，起床吧。
      translation: |-
        Woman: What time is it?
        Man: Half past six. Time to get up.
      answer: { picture: six-thirty / =6:30 }
      explanation: 六点半 is 6:30.
    - audio:
        - 男：这些饺子是谁做的？
        - 女：是我做的。
      translation: |-
        Man: Who made these dumplings?
        Woman: I did.
      answer: { picture: dumpling*3 }
      explanation: He asks about 饺子, dumplings.
    - audio:
        - 女：这是你的新车吗？
        - 男：对，我上个月买的。
      translation: |-
        Woman: Is this your new car?
        Man: Yes, I bought it last month.
      answer: { picture: automobile }
      explanation: 新车 is a new car.
    - audio:
        - 男：今天真热！
        - 女：是的，我不想去外边。
      translation: |-
        Man: It's really hot today!
        Woman: Yes, I don't want to go outside.
      answer: { picture: sun hot-face }
      explanation: 真热 means really hot.
    - audio:
        - 女：这本书怎么样？
        - 男：很好看，你也读一下吧。
      translation: |-
        Woman: How is this book?
        Man: It's good. You should read it too.
      answer: { picture: open-book }
      explanation: 这本书 and 读 point to a book.

- id: paper-3-l4-01
  type: L4
  audio:
    - 我姐姐在书店工作。
  translation: My older sister works in a bookstore.
  questions:
    - text: 姐姐在哪儿工作？
      translation: Where does the older sister work?
      answer: 书店
      distractors: [饭店, 超市]
      explanation: He says 书店. 饭店, a restaurant, shares only the last syllable.

- id: paper-3-l4-02
  type: L4
  audio:
    - 太晚了，我们明天再说吧。
  translation: It's too late. Let's talk about it tomorrow.
  questions:
    - text: 他想什么时候说？
      translation: When does he want to talk?
      answer: 明天
      distractors: [现在, 今天晚上]
      explanation: He says 明天再说. 太晚了 is why he will not talk 今天晚上.

- id: paper-3-l4-03
  type: L4
  audio:
    - 这个椅子很漂亮，也很便宜。
  translation: This chair is pretty and cheap too.
  questions:
    - text: 椅子怎么样？
      translation: What is the chair like?
      answer: 不贵
      distractors: [太小了, 不好看]
      explanation: 很便宜 means 不贵. 不好看 is the opposite of 很漂亮.

- id: paper-3-l4-04
  type: L4
  audio:
    - 我下午想去商店买个杯子。
  translation: I want to go to the store this afternoon to buy a cup.
  questions:
    - text: 她下午想做什么？
      translation: What does she want to do this afternoon?
      answer: 买东西
      distractors: [看电影, 去看病]
      explanation: 去商店买个杯子 is shopping, 买东西. She mentions no movie (看电影).

- id: paper-3-l4-05
  type: L4
  audio:
    - 我认识他，他是我的大学同学。
  translation: I know him. He was my classmate at university.
  questions:
    - text: 那个人是谁？
      translation: Who is that man?
      answer: 她的同学
      distractors: [她的老师, 她的学生]
      explanation: She says 大学同学, a classmate. 学生 would be her student.
