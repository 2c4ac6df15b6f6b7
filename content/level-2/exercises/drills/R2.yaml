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

- id: blanks-directions-and-feelings
  type: R2
  example:
    text: 我们____去看电影吧。
    translation: Let's go to a movie together.
    answer: 一起
  questions:
    - text: 请____我你的手机号。
      translation: Please tell me your phone number.
      answer: 告诉
      explanation: 告诉 takes a person and a piece of information. 送 would mean giving the number as a present.
    - text: 我家不远，你别____我了。
      translation: My home isn't far. You needn't see me there.
      answer: 送
      explanation: 送 is to see someone home. 告诉 has nothing to do with the distance.
    - text: 他____天早上都喝一杯茶。
      translation: He has a cup of tea every morning.
      answer: 每
      explanation: 每天……都 means every day. 最 goes before an adjective, not 天.
    - text: |-
        女：你们班谁的个子____高？
        男：大卫。
      translation: |-
        Woman: Who is the tallest in your class?
        Man: David.
      answer: 最
      explanation: 最高 is the tallest. 每 goes before a measure word or 天, not an adjective.
    - text: |-
        男：这个字对吗？
        女：不对，你写____了。
      translation: |-
        Man: Is this character right?
        Woman: No, you wrote it wrong.
      answer: 错
      explanation: 写错 is to write wrongly, which matches 不对. 送 cannot be the result of 写.

- id: blanks-reasons-and-results
  type: R2
  example:
    text: 爸爸，生日____！
    translation: Happy birthday, Dad!
    answer: 快乐
  questions:
    - text: 因为下雪了，____我没开车。
      translation: Because it snowed, I didn't drive.
      answer: 所以
      explanation: 因为 pairs with 所以. 但是 would pair with 虽然.
    - text: 虽然很累，____我很高兴。
      translation: Although I'm tired, I'm happy.
      answer: 但是
      explanation: 虽然 pairs with 但是. 所以 would make tiredness the reason for being happy.
    - text: 我想买一____黑色的裤子。
      translation: I want to buy a pair of black pants.
      answer: 条
      explanation: 条 counts pants. 间 counts rooms.
    - text: |-
        女：你们学校有多少____教室？
        男：我也不知道。
      translation: |-
        Woman: How many classrooms does your school have?
        Man: I don't really know.
      answer: 间
      explanation: 间 counts rooms such as 教室. 条 is for long, thin things.
    - text: |-
        男：你怎么没给我打电话？
        女：对不起，我____了。
      translation: |-
        Man: Why didn't you call me?
        Woman: Sorry, I forgot.
      answer: 忘
      explanation: 我忘了 explains the missed call. 所以 would introduce a result, not an excuse.
