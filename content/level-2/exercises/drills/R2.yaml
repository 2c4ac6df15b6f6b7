- id: drill-r2-01
  type: R2
  example:
    text: 我____坐地铁去上班。
    translation: I often take the subway to work.
    answer: 经常
  questions:
    - text: 我家____火车站很近。
      translation: My home is close to the train station.
      answer: 离
      explanation: A 离 B 很近 gives the distance between two places.
    - text: 老师说的话你听____了吗？
      translation: Did you understand what the teacher said?
      answer: 懂
      explanation: 听懂 means to understand what you hear.
    - text: 你喜欢什么____的衣服？
      translation: What color clothes do you like?
      answer: 颜色
      explanation: 什么……的衣服 needs a noun, and 颜色 is color.
    - text: |-
        女：你能____我拿一下包吗？
        男：没问题。
      translation: |-
        Woman: Could you hold my bag for me?
        Man: No problem.
      answer: 帮
      explanation: 帮我 plus a verb asks someone to do it for you.
    - text: |-
        男：你怎么不吃了？
        女：我____吃了三个包子了。
      translation: |-
        Man: Why have you stopped eating?
        Woman: I've already had three steamed buns.
      answer: 已经
      explanation: 已经……了 means already. 经常 would describe a habit, not this meal.

- id: drill-r2-02
  type: R2
  example:
    text: 我的____是唱歌。
    translation: My hobby is singing.
    answer: 爱好
  questions:
    - text: 今天____昨天冷多了。
      translation: It's much colder today than yesterday.
      answer: 比
      explanation: A 比 B plus an adjective compares two things.
    - text: 我来____一下，这是我丈夫。
      translation: Let me introduce you. This is my husband.
      answer: 介绍
      explanation: 介绍一下 opens an introduction.
    - text: 这个电影我看过{guo}两____。
      translation: I've seen this movie twice.
      answer: 次
      explanation: 次 counts how many times something was done.
    - text: |-
        女：你说得{de}太快了，请____一点儿。
        男：好的。
      translation: |-
        Woman: You're speaking too fast. Please slow down.
        Man: OK.
      answer: 慢
      explanation: 慢, slow, is the opposite of 太快了.
    - text: |-
        男：考试几点____？
        女：九点，还有十分钟。
      translation: |-
        Man: What time does the exam start?
        Woman: At nine, in ten minutes.
      answer: 开始
      explanation: 几点开始 asks for the starting time.
