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
