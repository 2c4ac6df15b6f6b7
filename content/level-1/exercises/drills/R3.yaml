- id: drill-r3-01
  type: R3
  example:
    text: 你叫什么____？
    translation: What is your name?
    answer: 名字
  questions:
    - text: 我想买一____汉语书。
      translation: I want to buy a Chinese book.
      answer: 本
      explanation: 本 is the measure word for books.
    - text: 他____在学校里，不回家。
      translation: He lives at school and doesn't go home.
      answer: 住
      explanation: 住在 plus a place means to live there.
    - text: 这件衣服太____了，我不买。
      translation: This top is too expensive. I won't buy it.
      answer: 贵
      explanation: 太……了 needs an adjective, and 贵, expensive, explains 不买.
    - text: |-
        女：你____那个人吗？
        男：他是我的同学。
      translation: |-
        Woman: Do you know that person?
        Man: He's my classmate.
      answer: 认识
      explanation: 认识 means to know a person.
    - text: |-
        男：明天____怎么样？
        女：很冷，会下雪。
      translation: |-
        Man: What will the weather be like tomorrow?
        Woman: Very cold. It will snow.
      answer: 天气
      explanation: The reply, 很冷，会下雪, describes 天气, the weather.

- id: drill-r3-02
  type: R3
  example:
    text: 很____认识你。
    translation: Nice to meet you.
    answer: 高兴
  questions:
    - text: 我们____火车去上海。
      translation: We are going to Shanghai by train.
      answer: 坐
      explanation: 坐 plus a vehicle means to travel by it.
    - text: 爸爸妈妈____是老师。
      translation: Mom and Dad are both teachers.
      answer: 都
      explanation: 都, both, goes before the verb and refers to 爸爸妈妈.
    - text: 我想去____买一些牛奶。
      translation: I want to go to the supermarket for some milk.
      answer: 超市
      explanation: 去 needs a place, and you buy milk at a 超市.
    - text: |-
        女：你会写____个汉字？
        男：一百个。
      translation: |-
        Woman: How many characters can you write?
        Man: A hundred.
      answer: 多少
      explanation: The reply is a number, so the question word is 多少.
    - text: |-
        男：今天很冷，多____点儿衣服。
        女：好的。
      translation: |-
        Man: It's cold today. Wear more clothes.
        Woman: OK.
      answer: 穿
      explanation: 穿 is the verb for wearing 衣服.
