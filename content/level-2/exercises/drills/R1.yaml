- id: drill-r1-01
  type: R1
  example:
    text: 我每个星期都去游泳。
    translation: I go swimming every week.
    answer: { picture: person-swimming }
  questions:
    - text: 天阴了，可能要下雨。
      translation: It has clouded over and may rain.
      answer: { picture: cloud cloud-with-rain }
      explanation: 天阴了 means that the sky is overcast.
    - text: 她笑着说：“你们好！”
      translation: She said with a smile, "Hello, everyone!"
      answer: { picture: smiling-face-with-smiling-eyes waving-hand }
      explanation: 笑着 means smiling, and 你们好 is a greeting.
    - text: 这个本子是我新买的。
      translation: I just bought this notebook.
      answer: { picture: notebook }
      explanation: 本子 is a notebook.
    - text: 我们住的酒店很不错。
      translation: The hotel we're staying at is very nice.
      answer: { picture: hotel bed }
      explanation: 酒店 is a hotel.
    - text: 儿子的衣服我都洗完了。
      translation: I've washed all my son's clothes.
      answer: { picture: t-shirt soap bubbles }
      explanation: 衣服 and 洗 mean clothes and to wash.

- id: drill-r1-02
  type: R1
  example:
    text: 这个苹果是绿色的。
    translation: This apple is green.
    answer: { picture: green-apple }
  questions:
    - text: 从这儿往右走就到了。
      translation: Go right from here and you're there.
      answer: { picture: person-walking-facing-right right-arrow }
      explanation: 往右走 means to walk to the right.
    - text: 王老师正在教我们写字。
      translation: Mr. Wang is teaching us to write.
      answer: { picture: man-teacher }
      explanation: 老师 and 教 mean teacher and to teach.
    - text: 今天是弟弟的十岁生日。
      translation: Today is my little brother's tenth birthday.
      answer: { picture: boy birthday-cake }
      explanation: 生日 is a birthday.
    - text: 我们一家人要出国旅游。
      translation: Our family is going on a trip abroad.
      answer: { picture: luggage airplane }
      explanation: 出国旅游 means to travel abroad.
    - text: 上课的时候别玩手机。
      translation: Don't play with your phone in class.
      answer: { picture: no-mobile-phones }
      explanation: 别玩手机 tells you not to use your phone.
