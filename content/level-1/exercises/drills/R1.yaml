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
