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

- id: blanks-habits-and-places
  type: R2
  example:
    text: 我们是十多年的老朋友，____一直很好。
    translation: We have been friends for over ten years and have always gotten along well.
    answer: 关系
  questions:
    - text: 我们____吃饭，然后去看电影吧。
      translation: Let's eat first and then see a movie.
      answer: 先
      explanation: 先 pairs with 然后. 越 must be used twice in a sentence.
    - text: 雨____下越大，我们别出去了。
      translation: It's raining harder and harder. Let's not go out.
      answer: 越
      explanation: 越……越…… means more and more. 先 cannot pair with the second 越.
    - text: 这个小区的____很好，到处都是树和花。
      translation: This neighborhood has lovely surroundings, with trees and flowers everywhere.
      answer: 环境
      explanation: Trees and flowers make a good 环境. 水平 is a level of skill.
    - text: 参加比赛以后，他的网球____提高了不少。
      translation: His tennis has improved a lot since he entered the competition.
      answer: 水平
      explanation: 提高 goes with 水平. 环境 is not something a player improves by competing.
    - text: 你可以给我打电话，____给我发邮件。
      translation: You can call me or send me an email.
      answer: 或者
      explanation: 或者 offers two choices in a statement. 先 would need a later step to follow.

- id: blanks-dialogues-favors
  type: R2
  example:
    text: |-
      女：你____什么时候搬家？
      男：下个周末。
    translation: |-
      Woman: When are you planning to move?
      Man: Next weekend.
    answer: 打算
  questions:
    - text: |-
        男：这么晚了，女儿怎么还没回来？
        女：别____，她在同学家呢。
      translation: |-
        Man: It's so late. Why isn't our daughter back?
        Woman: Don't worry. She's at a classmate's.
      answer: 担心
      explanation: 别担心 calms a worried parent. 别明白 is not something you can ask of anyone.
    - text: |-
        女：我讲了两遍，你听____了吗？
        男：这次懂了。
      translation: |-
        Woman: I've explained it twice. Do you understand?
        Man: I do this time.
      answer: 明白
      explanation: 听明白 matches his 懂了. 方便 cannot be the result of 听.
    - text: |-
        男：您现在说话____吗？
        女：我在开会，一会儿打给你。
      translation: |-
        Man: Is this a good time to talk?
        Woman: I'm in a meeting. I'll call you back.
      answer: 方便
      explanation: 方便吗 asks whether it is convenient. 奇怪 would ask whether she sounds strange.
    - text: |-
        女：真____，我的笔刚才还在这儿呢。
        男：是不是在书下面？
      translation: |-
        Woman: That's odd. My pen was here a moment ago.
        Man: Is it under the book?
      answer: 奇怪
      explanation: A pen that vanishes is 奇怪. 真方便 would praise something.
    - text: |-
        男：能给我一____纸吗？
        女：给你，这些都可以用。
      translation: |-
        Man: Could you give me a sheet of paper?
        Woman: Here, you can use all of these.
      answer: 张
      explanation: 张 counts flat things such as 纸. 方便 fits a polite request, but 一 needs a measure word.

- id: blanks-people-and-things
  type: R2
  example:
    text: 请大家把手机____了再进来。
    translation: Please turn off your phones before coming in.
    answer: 关
  questions:
    - text: 这____音乐很好听，我想再听一遍。
      translation: This piece of music is lovely. I want to hear it again.
      answer: 段
      explanation: 段 counts a stretch of music or text. 双 counts pairs.
    - text: 服务员，请再给我们拿一____筷子。
      translation: Waiter, please bring us another pair of chopsticks.
      answer: 双
      explanation: 筷子 come in pairs, so 一双. 段 is for a stretch of something.
    - text: 他是我们这儿最____的医生，大家都知道他。
      translation: He is the best-known doctor here. Everyone has heard of him.
      answer: 有名
      explanation: 大家都知道他 explains 有名. 容易 describes tasks, not doctors.
    - text: 这件事说起来____，做起来难。
      translation: This is easier said than done.
      answer: 容易
      explanation: 容易 contrasts with 难. 有名 is not its opposite.
    - text: 这本书是____他自己的故事写的。
      translation: This book is based on his own story.
      answer: 根据
      explanation: 根据 introduces what something is based on. 有名 could describe a story, but cannot stand before 他自己.

- id: blanks-dialogues-plans
  type: R2
  example:
    text: |-
      男：外面____吗？
      女：很舒服，一点儿也不热。
    translation: |-
      Man: Is it cool outside?
      Woman: Very pleasant, not hot at all.
    answer: 凉快
  questions:
    - text: |-
        女：小狗怎么不____洗澡？
        男：它从小就怕水。
      translation: |-
        Woman: Why doesn't the puppy want a bath?
        Man: It has always been afraid of water.
      answer: 愿意
      explanation: 怕水 explains why it is unwilling, 不愿意. Fear would not explain 不需要, not needing a bath.
    - text: |-
        男：办这种卡____什么？
        女：带上护照就可以了。
      translation: |-
        Man: What do I need to get this card?
        Woman: Just bring your passport.
      answer: 需要
      explanation: The passport is what he needs, 需要. 愿意 must be followed by a verb.
    - text: |-
        女：比赛几点____？
        男：五点，完了我们就去吃饭。
      translation: |-
        Woman: What time does the game end?
        Man: At five. We'll eat once it's over.
      answer: 结束
      explanation: 完了 in the reply matches 结束. 发现, to discover, is not something a game does.
    - text: |-
        男：你是什么时候____钱包丢了的？
        女：下车以后。
      translation: |-
        Man: When did you notice your wallet was gone?
        Woman: After I got off.
      answer: 发现
      explanation: 发现 is to notice. 需要 cannot take 钱包丢了 as its object.
    - text: |-
        女：你周末都几点起床？
        男：____八点，有时候晚一些。
      translation: |-
        Woman: What time do you get up on weekends?
        Man: Usually at eight, sometimes later.
      answer: 一般
      explanation: 一般, usually, contrasts with 有时候. 需要 would make eight o'clock a requirement.
