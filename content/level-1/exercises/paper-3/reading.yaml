- id: paper-3-r1-01
  type: R1
  example:
    text: 这是我们的学校。
    translation: This is our school.
    answer: { picture: school }
  questions:
    - text: 小狗在椅子上呢。
      translation: The puppy is on the chair.
      answer: { picture: dog / chair }
      explanation: 小狗 is the dog, and 椅子上 is on the chair.
    - text: 我中午吃了面条儿。
      translation: I had noodles for lunch.
      answer: { picture: steaming-bowl }
      explanation: 面条儿 are noodles.
    - text: 我们去看电影吧。
      translation: Let's go to a movie.
      answer: { picture: film-projector popcorn }
      explanation: 看电影 means to see a movie.
    - text: 她想买一件漂亮的衣服。
      translation: She wants to buy something pretty to wear.
      answer: { picture: woman dress }
      explanation: 衣服 means clothes.
    - text: 雨太大了，不要去了。
      translation: It's raining too hard. Don't go.
      answer: { picture: cloud-with-rain umbrella-with-rain-drops }
      explanation: 雨太大了 means that the rain is too heavy.

- id: paper-3-r2-01
  type: R2
  example:
    text: 你想吃苹果吗？
    translation: Would you like an apple?
    answer: 不想。
  questions:
    - text: 她叫什么名字？
      translation: What is her name?
      answer: 安娜。
      explanation: "什么名字 asks for a name: 安娜, Anna."
    - text: 你要几个鸡蛋？
      translation: How many eggs do you want?
      answer: 十个。
      explanation: "几个 asks for a number of things: 十个."
    - text: 你昨天去哪儿了？
      translation: Where did you go yesterday?
      answer: 朋友家。
      explanation: "哪儿 asks for a place: 朋友家, a friend's home."
    - text: 北京今天冷吗？
      translation: Is it cold in Beijing today?
      answer: 非常冷。
      explanation: "The reply repeats the adjective: 非常冷, very cold."
    - text: 这是谁的茶？
      translation: Whose tea is this?
      answer: 爸爸的。
      explanation: "谁的 asks for the owner: 爸爸的, Dad's."

- id: paper-3-r3-01
  type: R3
  example:
    text: 我们是好____。
    translation: We are good friends.
    answer: 朋友
  questions:
    - text: 我哥哥会____出租车。
      translation: My older brother can drive a taxi.
      answer: 开
      explanation: 开 plus a vehicle means to drive it.
    - text: 老师，我有一个____想问您。
      translation: Teacher, I have a question for you.
      answer: 问题
      explanation: What you 问, ask, is a 问题.
    - text: 你生病了，在家____一天吧。
      translation: You're sick. Rest at home for a day.
      answer: 休息
      explanation: Someone who is sick should 休息, rest.
    - text: |-
        女：你好，请问你____谁？
        男：李老师在吗？
      translation: |-
        Woman: Hello, who are you looking for?
        Man: Is Ms. Li in?
      answer: 找
      explanation: 找谁 asks who someone is looking for.
    - text: |-
        男：____，我不能去了。
        女：没关系。
      translation: |-
        Man: Sorry, I can't go after all.
        Woman: That's all right.
      answer: 对不起
      explanation: 没关系 is the reply to 对不起.

- id: paper-3-r4-01
  type: R4
  text: 我家前边{bian}有个超市，那儿的水果很好。
  translation: There is a supermarket in front of my home. The fruit there is good.
  questions:
    - text: 超市在哪儿？
      translation: Where is the supermarket?
      answer: 他家前边{bian}
      distractors: ['他家后边{bian}', '学校前边{bian}']
      explanation: It says 我家前边. 后边 would be behind.

- id: paper-3-r4-02
  type: R4
  text: 小明会写一百个汉字，我会写五十个。
  translation: Xiaoming can write a hundred characters, and I can write fifty.
  questions:
    - text: 小明会写多少个汉字？
      translation: How many characters can Xiaoming write?
      answer: 100个
      distractors: [50个, 150个]
      explanation: 小明会写一百个. 50个 is the writer's number.

- id: paper-3-r4-03
  type: R4
  text: 爸爸今天很忙，不回家吃晚饭了。
  translation: Dad is busy today and won't be home for dinner.
  questions:
    - text: 爸爸今天怎么了？
      translation: What is going on with Dad today?
      answer: 事很多
      distractors: [生病了, 不上班]
      explanation: 很忙 means that he has a lot to do. He misses dinner because of that, not because he 生病了.

- id: paper-3-r4-04
  type: R4
  text: 妈妈在做饭，我和弟弟在看电视。
  translation: Mom is cooking, and my younger brother and I are watching TV.
  questions:
    - text: 弟弟在做什么？
      translation: What is the younger brother doing?
      answer: 看电视
      distractors: [做午饭, 打电话]
      explanation: 我和弟弟在看电视. It is Mom who is cooking (做午饭).

- id: paper-3-r4-05
  type: R4
  text: 这个手机是姐姐给我的，不是我买的。
  translation: My older sister gave me this phone. I didn't buy it.
  questions:
    - text: 手机是谁给她的？
      translation: Who gave her the phone?
      answer: 姐姐
      distractors: [妹妹, 妈妈]
      explanation: It says 姐姐给我的. 妹妹 would be a younger sister.
