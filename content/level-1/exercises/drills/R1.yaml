- id: drill-r1-01
  type: R1
  example:
    text: 我很喜欢看书。
    translation: I love reading.
    answer: { picture: open-book }
  questions:
    - text: 爸爸正在打电话。
      translation: Dad is on the phone.
      answer: { picture: man telephone-receiver }
      explanation: 打电话 means to make a phone call.
    - text: 今天太热了！
      translation: It's so hot today!
      answer: { picture: sun hot-face }
      explanation: 太热了 means too hot, so look for the sun and the sweating face.
    - text: 我买了一些水果。
      translation: I bought some fruit.
      answer: { picture: red-apple banana grapes }
      explanation: 水果 is fruit, and 一些 means some.
    - text: 她唱的歌真好听。
      translation: She sings beautifully.
      answer: { picture: woman-singer microphone musical-notes }
      explanation: 唱 and 歌 mean to sing and song.
    - text: 我们坐出租车去吧。
      translation: Let's go by taxi.
      answer: { picture: taxi }
      explanation: 出租车 is a taxi.

- id: drill-r1-02
  type: R1
  example:
    text: 请喝茶。
    translation: Please have some tea.
    answer: { picture: teapot teacup-without-handle }
  questions:
    - text: 这是我的新手机。
      translation: This is my new phone.
      answer: { picture: mobile-phone }
      explanation: 手机 is a mobile phone.
    - text: 妈妈在做饭呢。
      translation: Mom is cooking.
      answer: { picture: woman-cook cooking }
      explanation: 做饭 means to cook.
    - text: 他家有两只{zhī}猫。
      translation: His family has two cats.
      answer: { picture: cat*2 }
      explanation: 两只猫 means two cats.
    - text: 弟弟生病了，没去上学。
      translation: My little brother is sick and didn't go to school.
      answer: { picture: face-with-thermometer }
      explanation: 生病了 means to be sick, so look for the thermometer.
    - text: 我没有很多钱。
      translation: I don't have much money.
      answer: { picture: yen-banknote coin }
      explanation: 钱 is money.

- id: pictures-meals-and-school
  type: R1
  example:
    text: 我的猫很漂亮。
    translation: My cat is beautiful.
    answer: { picture: cat }
  questions:
    - text: 这些鸡蛋很便宜。
      translation: These eggs are cheap.
      answer: { picture: egg*3 }
      explanation: 鸡蛋 are eggs. The dumplings would be 饺子.
    - text: 我吃了三个饺子。
      translation: I ate three dumplings.
      answer: { picture: dumpling*3 }
      explanation: 饺子 are dumplings. Eggs are counted with 个 too, but they are 鸡蛋.
    - text: 火车十分钟后到。
      translation: The train arrives in ten minutes.
      answer: { picture: high-speed-train }
      explanation: 火车 is a train. 十分钟 is a length of time, not the ten o'clock on the clock.
    - text: 十点了，起床吧。
      translation: It's ten o'clock. Time to get up.
      answer: { picture: ten-oclock person-in-bed }
      explanation: 十点 is ten o'clock and 起床 is to get out of bed. The sentence with the train has 十分钟, ten minutes.
    - text: 他写的字很好看。
      translation: His handwriting is beautiful.
      answer: { picture: writing-hand page-facing-up }
      explanation: 写 is to write and 字 are characters. 好看 describes the writing, not the cat.

- id: pictures-family-and-jobs
  type: R1
  example:
    text: 苹果真好吃！
    translation: Apples are delicious!
    answer: { picture: red-apple*2 }
  questions:
    - text: 我先生是医生。
      translation: My husband is a doctor.
      answer: { picture: man-health-worker stethoscope }
      explanation: 医生 is a doctor. The graduate would be 大学生, which only ends the same way.
    - text: 他女儿是大学生。
      translation: His daughter is a college student.
      answer: { picture: woman-student books }
      explanation: 大学生 is a college student, and 女儿 is female. The doctor would be 医生.
    - text: 电脑在我的房间里。
      translation: The computer is in my room.
      answer: { picture: laptop }
      explanation: 电脑 is a computer. The movie would be 电影, which shares only 电.
    - text: 这个电影我看了。
      translation: I have seen this movie.
      answer: { picture: clapper-board popcorn }
      explanation: 电影 is a movie. The computer would be 电脑.
    - text: 这个孩子还不会说话。
      translation: This child can't talk yet.
      answer: { picture: baby baby-bottle }
      explanation: A 孩子 who 还不会说话 is a baby. The student is far too old for that.
