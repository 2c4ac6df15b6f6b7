- id: drill-r2-01
  type: R2
  example:
    text: 她每天都____跑步半个小时。
    translation: She keeps up a half-hour run every day.
    answer: 坚持
  questions:
    - text: 图书馆里很____，大家都在认真看书。
      translation: The library is very quiet, and everyone is reading intently.
      answer: 安静
      explanation: 很 needs an adjective, and a library of readers is 安静.
    - text: 请你____桌子上的盘子洗一下。
      translation: Please wash the plates on the table.
      answer: 把
      explanation: 把 moves the object, 盘子, before the verb.
    - text: 这个问题不难，我们一定能____。
      translation: This problem isn't hard. We can certainly solve it.
      answer: 解决
      explanation: 解决 is the verb that goes with 问题.
    - text: 叔叔去年买了一____红色的汽车。
      translation: My uncle bought a red car last year.
      answer: 辆
      explanation: 辆 is the measure word for vehicles.
    - text: 春天是我最喜欢的____。
      translation: Spring is my favorite season.
      answer: 季节
      explanation: 春天 is a 季节, a season.

- id: drill-r2-02
  type: R2
  example:
    text: |-
      女：你的房间真____！
      男：我刚打扫完。
    translation: |-
      Woman: Your room is so clean!
      Man: I've just finished cleaning it.
    answer: 干净
  questions:
    - text: |-
        男：你____什么时候回国？
        女：考完试就回。
      translation: |-
        Man: When do you plan to go back to your country?
        Woman: As soon as the exams are over.
      answer: 打算
      explanation: 打算 plus a verb asks about a plan.
    - text: |-
        女：这些东西____多少钱？
        男：八十五块。
      translation: |-
        Woman: How much are these things altogether?
        Man: Eighty-five yuan.
      answer: 一共
      explanation: 一共 asks for the total.
    - text: |-
        男：我找不到手机了！
        女：别____，我给你打个电话。
      translation: |-
        Man: I can't find my phone!
        Woman: Don't panic. I'll call you.
      answer: 着急
      explanation: 别着急 calms someone who is anxious.
    - text: |-
        女：这____有没有银行？
        男：有，前面路口就有一家。
      translation: |-
        Woman: Is there a bank near here?
        Man: Yes, there's one at the next intersection.
      answer: 附近
      explanation: 这附近 means around here.
    - text: |-
        男：你的词典能____我用一下吗？
        女：可以，用完放在桌子上就行{xíng}。
      translation: |-
        Man: Could you lend me your dictionary?
        Woman: Sure. Just put it on the desk when you're done.
      answer: 借
      explanation: 借我用一下 asks to borrow something.

- id: drill-r2-03
  type: R2
  example:
    text: 我____他已经走了，其实他还在。
    translation: I thought he had left, but he was still there.
    answer: 以为
  questions:
    - text: ____小王，别的同学都到了。
      translation: Everyone is here except Xiao Wang.
      answer: 除了
      explanation: 除了……都 means all except.
    - text: 我等了一个小时，公交车____来了。
      translation: I waited an hour, and the bus finally came.
      answer: 终于
      explanation: 终于 marks something that happens after a long wait.
    - text: 每天吃早饭是一个好____。
      translation: Eating breakfast every day is a good habit.
      answer: 习惯
      explanation: Something done 每天 is a 习惯.
    - text: 睡得{de}太晚会____第二天的工作。
      translation: Going to bed too late affects your work the next day.
      answer: 影响
      explanation: 会 needs a verb, and late nights 影响, affect, work.
    - text: 今天的作业很____，我十分钟就做完了。
      translation: Today's homework was easy. I finished it in ten minutes.
      answer: 简单
      explanation: Finishing in ten minutes shows that it was 简单.

- id: drill-r2-04
  type: R2
  example:
    text: |-
      女：你想喝点儿什么？
      男：茶____咖啡都可以。
    translation: |-
      Woman: What would you like to drink?
      Man: Either tea or coffee is fine.
    answer: 或者
  questions:
    - text: |-
        男：你怎么看起来不太高兴？
        女：我的小猫丢了，我很____。
      translation: |-
        Man: Why do you look unhappy?
        Woman: My kitten is lost, and I'm sad.
      answer: 难过
      explanation: Losing a kitten makes her 难过, sad.
    - text: |-
        女：明天的运动会你____吗？
        男：当然，我要跑八百米。
      translation: |-
        Woman: Are you taking part in tomorrow's sports meet?
        Man: Of course. I'm running the 800 meters.
      answer: 参加
      explanation: 参加 means to take part in an event.
    - text: |-
        男：黑板上的字你看得{de}____吗？
        女：太小了，看不见。
      translation: |-
        Man: Can you see the writing on the board clearly?
        Woman: It's too small. I can't see it.
      answer: 清楚
      explanation: 看得清楚 means to be able to see clearly.
    - text: |-
        女：我没听懂，请再说一____。
        男：好，这次我说慢点儿。
      translation: |-
        Woman: I didn't understand. Please say it again.
        Man: OK, I'll go more slowly this time.
      answer: 遍
      explanation: 遍 counts an action done from start to finish.
    - text: |-
        男：这是送给你的生日____。
        女：谢谢，我能打开看看吗？
      translation: |-
        Man: This is your birthday present.
        Woman: Thank you. May I open it?
      answer: 礼物
      explanation: 生日礼物 is a birthday present.
