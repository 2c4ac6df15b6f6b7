- id: drill-w1-01
  type: W1
  example:
    word: 你[好]
    translation: hello
    answer: 女
  questions:
    - word: 米[饭]
      translation: cooked rice
      answer: 饣
      explanation: 饭 is the food radical 饣 plus 反.
    - word: 游[泳]
      translation: to swim
      answer: 氵
      explanation: 泳 is the water radical 氵 plus 永.
    - word: 身[体]
      translation: body
      answer: 亻
      explanation: 体 is the person radical 亻 plus 本.
    - word: "[唱]歌"
      translation: to sing
      answer: 口
      explanation: 唱 is the mouth radical 口 plus 昌.
    - word: 红[茶]
      translation: black tea
      answer: 艹
      explanation: 茶 has the grass radical 艹 on top.

- id: drill-w1-02
  type: W1
  example:
    word: 汉[语]
    translation: Chinese
    answer: 讠
  questions:
    - word: "[跑]步"
      translation: to run
      answer: ⻊
      explanation: 跑 is the foot radical ⻊ plus 包.
    - word: 手[机]
      translation: mobile phone
      answer: 木
      explanation: 机 is the wood radical 木 plus 几.
    - word: "[快]乐"
      translation: happy
      answer: 忄
      explanation: 快 has the heart radical 忄 on the left.
    - word: "[打]车"
      translation: to take a taxi
      answer: 扌
      explanation: 打 is the hand radical 扌 plus 丁.
    - word: 教[室]
      translation: classroom
      answer: 宀
      explanation: 室 is the roof radical 宀 over 至.

- id: components-speech-and-water
  type: W1
  example:
    word: '[妈]妈'
    translation: mom
    answer: 女
  questions:
    - word: '[说]话'
      translation: to speak
      answer: 讠
      explanation: 说 has the speech radical 讠. 氵 looks similar but has three strokes and means water.
    - word: '[汉]字'
      translation: Chinese character
      answer: 氵
      explanation: 汉 is 氵 plus 又. It was first the name of a river, so it does not take 讠.
    - word: '[休]息'
      translation: to rest
      answer: 亻
      explanation: 休 is a person, 亻, beside a tree. 扌 looks similar but is a hand.
    - word: '[时]间'
      translation: time
      answer: 日
      explanation: 时 is the sun, 日, plus 寸. With 讠 it would be a different character, 讨.
    - word: '[找]人'
      translation: to look for someone
      answer: 扌
      explanation: 找 is the hand radical 扌 plus 戈. With 亻 it would be a different character, 伐.

- id: components-food-and-color
  type: W1
  example:
    word: '[喝]水'
    translation: to drink water
    answer: 口
  questions:
    - word: '[饺]子'
      translation: dumpling
      answer: 饣
      explanation: 饺 is the food radical 饣 plus 交. With 木 it would be 校, as in school.
    - word: '[椅]子'
      translation: chair
      answer: 木
      explanation: 椅 is 木, wood, plus 奇. 纟 is for thread and cloth, not furniture.
    - word: '[绿]色'
      translation: green
      answer: 纟
      explanation: 绿 has the silk radical 纟, like 红. 饣 has a similar shape but marks food.
    - word: '[苹]果'
      translation: apple
      answer: 艹
      explanation: 苹 has the plant radical 艹 on top. 宀 also sits on top, but it is a roof.
    - word: 回[家]
      translation: to go home
      answer: 宀
      explanation: 家 has the roof, 宀, on top. 艹 also sits on top, but marks plants.
