- id: drill-r2-01
  type: R2
  example:
    text: 你喝水吗？
    translation: Would you like some water?
    answer: 好的，谢谢。
  questions:
    - text: 对不起，我来晚了。
      translation: Sorry, I'm late.
      answer: 没关系。
      explanation: 没关系, it doesn't matter, is the reply to 对不起.
    - text: 你们学校有多少学生？
      translation: How many students does your school have?
      answer: 两千个。
      explanation: "多少学生 asks for a number: 两千个, two thousand."
    - text: 那个人是谁？
      translation: Who is that person?
      answer: 我朋友。
      explanation: "谁 asks for a person: 我朋友, my friend."
    - text: 你什么时候回家？
      translation: When are you going home?
      answer: 下午五点。
      explanation: "什么时候 asks for a time: five in the afternoon."
    - text: 我的书在哪儿？
      translation: Where is my book?
      answer: 桌子上。
      explanation: "在哪儿 asks for a place: 桌子上, on the table."

- id: drill-r2-02
  type: R2
  example:
    text: 你会开车吗？
    translation: Can you drive?
    answer: 不会。
  questions:
    - text: 谢谢你的苹果！
      translation: Thanks for the apple!
      answer: 不客气。
      explanation: 不客气, you're welcome, is the reply to 谢谢.
    - text: 这个菜怎么样？
      translation: How is this dish?
      answer: 很好吃。
      explanation: 怎么样 asks for an opinion, and 好吃 describes food.
    - text: 今天几月几号？
      translation: What is the date today?
      answer: 三月八号。
      explanation: "几月几号 asks for the month and day: March 8."
    - text: 你哥哥多大了？
      translation: How old is your older brother?
      answer: 二十岁。
      explanation: 多大 asks for an age, which is given in 岁.
    - text: 你晚饭想吃什么？
      translation: What do you want for dinner?
      answer: 饺子。
      explanation: "吃什么 asks for a food: 饺子, dumplings. 很好吃 is an opinion, not a dish."

- id: replies-plans-and-people
  type: R2
  example:
    text: 你忙吗？
    translation: Are you busy?
    answer: 不太忙。
  questions:
    - text: 你们家谁做饭？
      translation: Who cooks in your family?
      answer: 我爸爸。
      explanation: 谁 asks for a person. 面条儿 says what is cooked, not who cooks.
    - text: 妈妈做了什么？
      translation: What did Mom make?
      answer: 面条儿。
      explanation: 做了什么 asks for the thing she made. 我爸爸 would answer 谁.
    - text: 你在哪儿上班？
      translation: Where do you work?
      answer: 在书店。
      explanation: 在哪儿 asks for a place. 九点半 would answer when you start.
    - text: 商店几点开？
      translation: What time does the store open?
      answer: 九点半。
      explanation: 几点 asks for a clock time. 九块钱 is a price.
    - text: 这个面包怎么卖？
      translation: How much is this bread?
      answer: 九块钱。
      explanation: 怎么卖 asks the price. 九点半 also has 九, but it is a time.

- id: replies-study-and-travel
  type: R2
  example:
    text: 这是你的吗？
    translation: Is this yours?
    answer: 是我的。
  questions:
    - text: 你会写多少汉字？
      translation: How many characters can you write?
      answer: 三百个。
      explanation: 多少 asks for a number of characters. 三天 counts days.
    - text: 你想在北京住几天？
      translation: How many days do you want to stay in Beijing?
      answer: 三天。
      explanation: 几天 asks for a number of days. 星期三 names one day.
    - text: 哪天有汉语课？
      translation: Which day is Chinese class?
      answer: 星期三。
      explanation: 哪天 asks which day. 三天 is a length of time.
    - text: 他怎么没来？
      translation: Why didn't he come?
      answer: 生病了。
      explanation: 怎么没 asks for a reason. 坐火车 would say how someone came, but he did not come.
    - text: 你们怎么去西安？
      translation: How are you getting to Xi'an?
      answer: 坐火车。
      explanation: 怎么去 asks how you travel. 生病了 is a reason, not a way to go.
