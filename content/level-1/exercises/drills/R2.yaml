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
