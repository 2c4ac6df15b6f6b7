- id: drill-r3-01
  type: R3
  example:
    text: 你叫什么____？
    translation: What is your name?
    answer: 名字
  questions:
    - text: 我想买一____汉语书。
      translation: I want to buy a Chinese book.
      answer: 本
      explanation: 本 is the measure word for books.
    - text: 他____在学校里，不回家。
      translation: He lives at school and doesn't go home.
      answer: 住
      explanation: 住在 plus a place means to live there.
    - text: 这件衣服太____了，我不买。
      translation: This top is too expensive. I won't buy it.
      answer: 贵
      explanation: 太……了 needs an adjective, and 贵, expensive, explains 不买.
    - text: |-
        女：你____那个人吗？
        男：他是我的同学。
      translation: |-
        Woman: Do you know that person?
        Man: He's my classmate.
      answer: 认识
      explanation: 认识 means to know a person.
    - text: |-
        男：明天____怎么样？
        女：很冷，会下雪。
      translation: |-
        Man: What will the weather be like tomorrow?
        Woman: Very cold. It will snow.
      answer: 天气
      explanation: The reply, 很冷，会下雪, describes 天气, the weather.

- id: drill-r3-02
  type: R3
  example:
    text: 很____认识你。
    translation: Nice to meet you.
    answer: 高兴
  questions:
    - text: 我们____火车去上海。
      translation: We are going to Shanghai by train.
      answer: 坐
      explanation: 坐 plus a vehicle means to travel by it.
    - text: 爸爸妈妈____是老师。
      translation: Mom and Dad are both teachers.
      answer: 都
      explanation: 都, both, goes before the verb and refers to 爸爸妈妈.
    - text: 我想去____买一些牛奶。
      translation: I want to go to the supermarket for some milk.
      answer: 超市
      explanation: 去 needs a place, and you buy milk at a 超市.
    - text: |-
        女：你会写____个汉字？
        男：一百个。
      translation: |-
        Woman: How many characters can you write?
        Man: A hundred.
      answer: 多少
      explanation: The reply is a number, so the question word is 多少.
    - text: |-
        男：今天很冷，多____点儿衣服。
        女：好的。
      translation: |-
        Man: It's cold today. Wear more clothes.
        Woman: OK.
      answer: 穿
      explanation: 穿 is the verb for wearing 衣服.

- id: blanks-shopping-and-home
  type: R3
  example:
    text: 我____喝茶。
    translation: I like drinking tea.
    answer: 喜欢
  questions:
    - text: 这家商店不____水果。
      translation: This store doesn't sell fruit.
      answer: 卖
      explanation: A store sells (卖) fruit. 听 is a verb too, but you cannot listen to fruit.
    - text: 我家有五____人。
      translation: There are five people in my family.
      answer: 口
      explanation: 口 counts the people in a family. 块 counts money.
    - text: 她在房间里____歌呢。
      translation: She is listening to songs in her room.
      answer: 听
      explanation: 听歌 is to listen to songs. 卖 does not suit someone in her room.
    - text: |-
        女：这些包子多少钱？
        男：十二____。
      translation: |-
        Woman: How much are these buns?
        Man: Twelve yuan.
      answer: 块
      explanation: A price ends in 块. 口 also follows numbers, but it counts family members.
    - text: |-
        男：你怎么了？
        女：我____有点儿冷。
      translation: |-
        Man: What's wrong?
        Woman: I feel a bit cold.
      answer: 觉得
      explanation: 觉得 says how you feel. 听 is for sounds, not for feeling cold.

- id: blanks-school-and-work
  type: R3
  example:
    text: ____，医院在哪儿？
    translation: Excuse me, where is the hospital?
    answer: 请问
  questions:
    - text: 我不____他叫什么名字。
      translation: I don't know what his name is.
      answer: 知道
      explanation: 知道 is to know a fact, such as a name. 看见, to see, cannot take 他叫什么名字.
    - text: 我们休息十____吧。
      translation: Let's take a ten-minute break.
      answer: 分钟
      explanation: 十分钟 says how long the break is. 时间 cannot follow a number.
    - text: 今天太忙了，没有____吃饭。
      translation: I'm so busy today that I have no time to eat.
      answer: 时间
      explanation: 没有时间 is to have no time. 分钟 needs a number before it.
    - text: |-
        女：你____我的狗了吗？
        男：它在那儿呢。
      translation: |-
        Woman: Have you seen my dog?
        Man: It's over there.
      answer: 看见
      explanation: He points the dog out, so she asked 看见……了吗. 知道 is for facts, not for spotting a dog.
    - text: |-
        男：我的汉语不好。
        女：我的汉语____不好。
      translation: |-
        Man: My Chinese isn't good.
        Woman: Mine isn't good either.
      answer: 也
      explanation: 也 says that the same is true of her. 知道 is a verb and cannot stand before 不好.
