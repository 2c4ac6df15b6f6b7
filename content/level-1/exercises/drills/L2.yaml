- id: drill-l2-01
  type: L2
  audio:
    - 你叫什么名字？
  translation: What is your name?
  questions:
    - answer: 我叫李明
      distractors: [我是学生, 他叫大卫]
      explanation: 你叫什么名字 asks for your own name. 他叫大卫 gives someone else's.

- id: drill-l2-02
  type: L2
  audio:
    - 现在几点了？
  translation: What time is it now?
  questions:
    - answer: 十点半
      distractors: [十块钱, 十个小时]
      explanation: 几点 asks for the time on the clock. 十个小时 is a length of time.

- id: drill-l2-03
  type: L2
  audio:
    - 你是哪国人？
  translation: Which country are you from?
  questions:
    - answer: 中国人
      distractors: [说汉语, 去中国]
      explanation: 哪国人 asks for a nationality. 去中国 says where someone is going.

- id: drill-l2-04
  type: L2
  audio:
    - 这本书多少钱？
  translation: How much is this book?
  questions:
    - answer: 二十元
      distractors: [二十本, 二十岁]
      explanation: 多少钱 asks for a price, given in 元. 二十本 counts books.

- id: drill-l2-05
  type: L2
  audio:
    - 你想喝什么？
  translation: What would you like to drink?
  questions:
    - answer: 茶
      distractors: [米饭, 杯子]
      explanation: 喝什么 asks for a drink, and 茶 is tea. 米饭 is eaten, not drunk.

- id: drill-l2-06
  type: L2
  audio:
    - 你怎么去学校？
  translation: How do you get to school?
  questions:
    - answer: 坐出租车
      distractors: [明天上午, 去学汉语]
      explanation: 怎么去 asks how you travel. 明天上午 says when.

- id: drill-l2-07
  type: L2
  audio:
    - 今天天气怎么样？
  translation: How is the weather today?
  questions:
    - answer: 有点儿冷
      distractors: [非常好吃, 是星期三]
      explanation: 天气怎么样 asks about the weather, and 冷 means cold. 是星期三 gives the day.

- id: drill-l2-08
  type: L2
  audio:
    - 你女儿几岁了？
  translation: How old is your daughter?
  questions:
    - answer: 五岁
      distractors: [五个, 五月]
      explanation: 几岁 asks a child's age. 五个 would say how many.

- id: drill-l2-09
  type: L2
  audio:
    - 那个男学生是谁？
  translation: Who is that male student?
  questions:
    - answer: 我弟弟
      distractors: [我妹妹, 我家里]
      explanation: 男学生 is a male student, so he can be 我弟弟 but not 我妹妹, a younger sister.

- id: drill-l2-10
  type: L2
  audio:
    - 你在哪儿工作？
  translation: Where do you work?
  questions:
    - answer: 在医院
      distractors: [八点上班, 不太忙]
      explanation: 在哪儿 asks for a place. 八点上班 says when work starts.

- id: reply-to-thanks
  type: L2
  audio:
    - 谢谢，谢谢您！
  translation: Thank you, thank you so much!
  questions:
    - answer: 不客气
      distractors: [没关系, 对不起]
      explanation: 谢谢 is answered with 不客气, you're welcome. 没关系 is the usual reply to an apology.

- id: reply-to-apology
  type: L2
  audio:
    - 对不起，对不起！
  translation: Sorry, I'm so sorry!
  questions:
    - answer: 没关系
      distractors: [很高兴, 谢谢你]
      explanation: 对不起 is an apology, so say 没关系, it doesn't matter. 谢谢你 would thank the person instead.

- id: reply-to-nice-to-meet-you
  type: L2
  audio:
    - 很高兴认识你！
  translation: Nice to meet you!
  questions:
    - answer: 我也很高兴
      distractors: [我也认识你, 我也很好]
      explanation: '我也很高兴 returns the greeting: I''m glad too. 我也认识你 repeats 认识 but means "I already know you too".'

- id: fine-and-you
  type: L2
  audio:
    - 我很好，你呢？
  translation: I'm fine. And you?
  questions:
    - answer: 我也很好
      distractors: [你也很好, 我叫大卫]
      explanation: 你呢 turns the same question back to you, so answer with 我. 你也很好 talks about the other person.

- id: reply-to-goodbye
  type: L2
  audio:
    - 好，谢谢，再见！
  translation: OK, thanks, goodbye!
  questions:
    - answer: 再见
      distractors: [你好, 没关系]
      explanation: The speaker is leaving, so say 再见 back. 你好 opens a conversation.

- id: are-you-happy
  type: L2
  audio:
    - 你高兴吗？
  translation: Are you happy?
  questions:
    - answer: 很高兴
      distractors: [认识你, 不客气]
      explanation: 高兴吗 asks whether you are happy, and 很高兴 says yes. 认识你 follows 高兴 in a greeting but answers nothing here.

- id: are-you-wang-fang
  type: L2
  audio:
    - 您是王芳吗？
  translation: Are you Wang Fang?
  questions:
    - answer: 是，你好
      distractors: [好，再见, 我很好]
      explanation: A question with 是……吗 is answered with 是. 我很好 would answer 你好吗.

- id: anna-and-you
  type: L2
  audio:
    - 我叫安娜，你呢？
  translation: My name is Anna. And you?
  questions:
    - answer: 我叫大卫
      distractors: [你叫安娜, 我也很高兴]
      explanation: After a name, 你呢 asks for your name. 你叫安娜 only repeats hers.

- id: do-you-know-me
  type: L2
  audio:
    - 你认识我吗？
  translation: Do you know me?
  questions:
    - answer: 认识
      distractors: [高兴, 没关系]
      explanation: 'To say yes, repeat the verb: 认识. 高兴 often comes with 认识, but it means happy.'

- id: who-is-she
  type: L2
  audio:
    - 请问，她是谁？
  translation: Excuse me, who is she?
  questions:
    - answer: 我的朋友
      distractors: [我是学生, 她很好]
      explanation: '谁 asks who someone is: 我的朋友, my friend. 她很好 says how she is.'

- id: are-they-all-chinese
  type: L2
  audio:
    - 他们都是中国人吗？
  translation: Are they all Chinese?
  questions:
    - answer: 都是
      distractors: [都好, 都认识]
      explanation: The verb in the question is 是, so yes is 都是. 都认识 would answer whether you know them all.

- id: how-many-friends
  type: L2
  audio:
    - 你有几个中国朋友？
  translation: How many Chinese friends do you have?
  questions:
    - answer: 两个
      distractors: [两岁, 第二个]
      explanation: '几个 asks how many: 两个, two. 第二个 means the second one.'

- id: have-older-sister
  type: L2
  audio:
    - 你有姐姐吗？
  translation: Do you have an older sister?
  questions:
    - answer: 没有
      distractors: [不是, 不认识]
      explanation: 有 is negated with 没, so no is 没有. 不是 answers a question with 是.

- id: whose-child
  type: L2
  audio:
    - 她是谁的女儿？
  translation: Whose daughter is she?
  questions:
    - answer: 我哥哥的
      distractors: [我的儿子, 两个女儿]
      explanation: 谁的 asks whose, and 我哥哥的 is my older brother's. 我的儿子 also has 的, but a 女儿 cannot be a son.

- id: where-to-have-lunch
  type: L2
  audio:
    - 午饭在哪儿吃？
  translation: Where shall we have lunch?
  questions:
    - answer: 在学校
      distractors: [吃饺子, 十二点半]
      explanation: 在哪儿 asks for a place. 吃饺子 says what to eat, not where.

- id: how-long-asleep
  type: L2
  audio:
    - 你睡了几个小时？
  translation: How many hours did you sleep?
  questions:
    - answer: 八个小时
      distractors: [晚上八点, 八个星期]
      explanation: 几个小时 asks for a number of hours. 晚上八点 is a time on the clock.

- id: who-are-you-calling
  type: L2
  audio:
    - 你给谁打电话？
  translation: Who are you calling?
  questions:
    - answer: 我同学
      distractors: [新手机, 在房间里]
      explanation: 给谁 asks for a person. 新手机 is what you call with, not who you call.

- id: which-month-return
  type: L2
  audio:
    - 你几月回国？
  translation: In which month are you going back to your country?
  questions:
    - answer: 七月
      distractors: [七号, 七个月]
      explanation: '几月 asks which month: 七月, July. 七个月 means seven months.'

- id: can-you-come-tomorrow
  type: L2
  audio:
    - 你明天能来吗？
  translation: Can you come tomorrow?
  questions:
    - answer: 没问题
      distractors: [没看见, 昨天来的]
      explanation: 没问题, no problem, agrees to come. 昨天来的 is about yesterday, not 明天.

- id: are-apples-expensive
  type: L2
  audio:
    - 那儿的苹果贵吗？
  translation: Are the apples there expensive?
  questions:
    - answer: 非常便宜
      distractors: [非常好吃, 我买三个]
      explanation: 贵吗 asks about price, and 便宜 is cheap. 非常好吃 is about taste.

- id: what-do-you-study
  type: L2
  audio:
    - 你在大学学什么？
  translation: What do you study at college?
  questions:
    - answer: 中文
      distractors: [中国, 中学]
      explanation: '学什么 asks for a subject: 中文, Chinese. 中国 is the country.'

- id: what-did-you-buy
  type: L2
  audio:
    - 你买了些什么？
  translation: What did you buy?
  questions:
    - answer: 两件衣服
      distractors: [两百块钱, 在商店里]
      explanation: 什么 asks for the things bought. 两百块钱 would answer 多少钱.

- id: how-is-new-teacher
  type: L2
  audio:
    - 新老师怎么样？
  translation: What is the new teacher like?
  questions:
    - answer: 人很好
      distractors: [是新的, 在学校里]
      explanation: 怎么样 asks for an opinion, and 人很好 means a nice person. 是新的 only repeats 新.

- id: where-do-parents-live
  type: L2
  audio:
    - 你爸爸妈妈住哪儿？
  translation: Where do your parents live?
  questions:
    - answer: 上海
      distractors: [上班, 五十岁]
      explanation: '住哪儿 asks for a place: 上海, Shanghai. 上班 starts the same way but means to go to work.'
