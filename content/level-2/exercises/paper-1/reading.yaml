- id: paper-1-r1-01
  type: R1
  example:
    text: 我们打车去酒店吧。
    translation: Let's take a taxi to the hotel.
    answer: { picture: taxi }
  questions:
    - text: 她跳舞跳得{de}非常好。
      translation: She dances very well.
      answer: { picture: woman-dancing }
      explanation: 跳舞 means to dance.
    - text: 弟弟的眼睛大大的。
      translation: My little brother has big eyes.
      answer: { picture: eyes }
      explanation: 眼睛 are eyes.
    - text: 这个足球是哥哥送我的。
      translation: My older brother gave me this soccer ball.
      answer: { picture: soccer-ball }
      explanation: 足球 is a soccer ball.
    - text: 从外面回来要洗手。
      translation: Wash your hands when you come in.
      answer: { picture: soap open-hands }
      explanation: 洗手 means to wash one's hands.
    - text: 门票在我这儿，进去吧。
      translation: I have the tickets. Let's go in.
      answer: { picture: admission-tickets }
      explanation: 门票 are admission tickets.

- id: paper-1-r2-01
  type: R2
  example:
    text: 我们____去看电影吧。
    translation: Let's go to a movie together.
    answer: 一起
  questions:
    - text: 这____老师姓王，教我们汉语。
      translation: This teacher's surname is Wang. She teaches us Chinese.
      answer: 位
      explanation: 位 is the polite measure word for people.
    - text: 我____明年能去中国旅游。
      translation: I hope I can travel to China next year.
      answer: 希望
      explanation: 希望 introduces something that you wish will happen.
    - text: 走了三个小时，大家都很____。
      translation: After walking for three hours, everyone is tired.
      answer: 累
      explanation: 很 needs an adjective, and a long walk makes you 累.
    - text: |-
        女：请问，地铁站怎么走？
        男：____前走就到了。
      translation: |-
        Woman: Excuse me, how do I get to the subway station?
        Man: Just go straight ahead.
      answer: 往
      explanation: 往 plus a direction comes before 走.
    - text: |-
        男：这个词是什么____？
        女：我也不知道。
      translation: |-
        Man: What does this word mean?
        Woman: I don't know either.
      answer: 意思
      explanation: 什么意思 asks for the meaning of a word.

- id: paper-1-r3-01
  type: R3
  example:
    text: 你去过{guo}西安吗？
    translation: Have you been to Xi'an?
    answer: 去过{guo}一次，很好玩儿。
  questions:
    - text: 你每天怎么去学校？
      translation: How do you get to school every day?
      answer: 我家很近，走路去。
      explanation: "怎么去 asks for the way of traveling: \"I live close by and walk.\""
    - text: 你的生日是哪天？
      translation: When is your birthday?
      answer: 就是下个星期三。
      explanation: "哪天 asks for a day: \"It's next Wednesday.\""
    - text: 这个咖啡有点儿热。
      translation: This coffee is a bit hot.
      answer: 那就等一会儿再喝。
      explanation: 等一会儿再喝, "wait a bit before drinking", responds to the hot coffee.
    - text: 我找李老师，他在吗？
      translation: I'm looking for Mr. Li. Is he in?
      answer: 他正在教室上课呢。
      explanation: 他 is 李老师, and the reply says that he is teaching in the classroom.
    - text: 这件衣服有什么颜色的？
      translation: What colors does this top come in?
      answer: 有白色的，也有绿色的。
      explanation: 什么颜色 is answered with white and green.

- id: paper-1-r3-02
  type: R3
  questions:
    - text: 我家有一只{zhī}白色的小猫。
      translation: We have a white kitten at home.
      answer: 它最喜欢在我的床上睡觉。
      explanation: 它 refers to the kitten, which likes sleeping on the bed.
    - text: 你怎么知道他要出国？
      translation: How do you know that he's going abroad?
      answer: 是他妻子告诉我的。
      explanation: "The reply names the source: \"His wife told me.\""
    - text: 今天的题多不多？
      translation: Were there many questions today?
      answer: 不多，我都做完了。
      explanation: 不多 answers 多不多, and 做完 refers to the 题.
    - text: 我今天买的东西太多了。
      translation: I bought too many things today.
      answer: 我来帮你拿一些吧。
      explanation: 帮你拿, "let me carry some for you", responds to having too many things.
    - text: 虽然这家酒店有点儿贵，
      translation: Although this hotel is a bit expensive,
      answer: 但是房间很大，也很舒服。
      explanation: "但是 completes 虽然: the rooms are big and comfortable."

- id: paper-1-r4-01
  type: R4
  text: 我小时候跟奶奶一起住，她经常给我做包子和饺子。
  translation: I lived with Grandma as a child, and she often made me steamed buns and dumplings.
  questions:
    - text: 他小时候跟谁住？
      translation: Who did he live with as a child?
      answer: 奶奶
      distractors: [爷爷, 姐姐]
      explanation: It says 跟奶奶一起住. 爷爷, Grandpa, is not mentioned.

- id: paper-1-r4-02
  type: R4
  text: 从我家到公司，坐地铁要二十分钟，开车要四十分钟。
  translation: From my home to the office takes twenty minutes by subway and forty by car.
  questions:
    - text: 去公司，坐地铁怎么样？
      translation: What is true of taking the subway to the office?
      answer: 比开车快
      distractors: [比开车慢, 要四十分钟]
      explanation: The subway takes 二十分钟, so it is faster. 四十分钟 is by car.

- id: paper-1-r4-03
  type: R4
  text: 对不起，今天的鱼已经卖完了，您明天早点儿来吧。
  translation: Sorry, today's fish is sold out. Please come earlier tomorrow.
  questions:
    - text: 说话的人是什么意思？
      translation: What does the speaker mean?
      answer: 今天没有鱼了
      distractors: [鱼不好吃, 明天不开门]
      explanation: 卖完了 means sold out. 明天早点儿来 shows that 明天不开门 is wrong.

- id: paper-1-r4-04
  type: R4
  text: 大卫来中国一年多了，他汉语说得{de}不错，但是不会写汉字。
  translation: David has been in China for over a year. He speaks Chinese well but can't write characters.
  questions:
    - text: 大卫怎么样？
      translation: What is true of David?
      answer: 会说汉语
      distractors: ["字写得{de}很好", "没来过{guo}中国"]
      explanation: 汉语说得不错 means that he speaks it. 不会写汉字 rules out 字写得很好.

- id: paper-1-r4-05
  type: R4
  text: 快要过年了，我已经买好了机票，准备下周五回家。
  translation: The New Year is coming. I've bought my plane ticket and plan to go home next Friday.
  questions:
    - text: 她下周五要做什么？
      translation: What will she do next Friday?
      answer: 回家过年
      distractors: [去买机票, 出国学习]
      explanation: It says 准备下周五回家. The 机票 is 已经买好了.
