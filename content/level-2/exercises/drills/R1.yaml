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

- id: pictures-out-and-about
  type: R1
  example:
    text: 我每天都喝一杯牛奶。
    translation: I drink a glass of milk every day.
    answer: { picture: glass-of-milk }
  questions:
    - text: 飞机快要到机场了。
      translation: The plane is about to reach the airport.
      answer: { picture: airplane-arrival }
      explanation: 飞机 and 机场 point to the plane. The bird flies too, but it is 鸟.
    - text: 那只{zhī}黑色的鸟叫什么？
      translation: What is that black bird called?
      answer: { picture: blackbird }
      explanation: 鸟 is a bird. The dog is counted with 只 too, but it would be 狗.
    - text: 爷爷经常跟小狗出去玩。
      translation: Grandpa often goes out with the dog.
      answer: { picture: old-man dog }
      explanation: 爷爷 and 小狗 are the old man and the dog. 出去 alone does not point to the bus stop.
    - text: 我在车站等了十分钟。
      translation: I waited at the stop for ten minutes.
      answer: { picture: bus-stop bus }
      explanation: 车站 is a bus stop. A plane would be met at the 机场.
    - text: 书包里有三个本子。
      translation: There are three notebooks in the schoolbag.
      answer: { picture: backpack / notebook*3 }
      explanation: 书包 is a schoolbag and 本子 a notebook. It is not a bag for the plane.

- id: pictures-sports-and-health
  type: R1
  example:
    text: 这些苹果是谁买的？
    translation: Who bought these apples?
    answer: { picture: red-apple*3 }
  questions:
    - text: 弟弟踢球踢得{de}很不错。
      translation: My little brother plays soccer well.
      answer: { picture: man-running soccer-ball }
      explanation: 踢球 is to kick a ball, so it is soccer. Basketball takes 打.
    - text: 哥哥下课后常去打篮球。
      translation: My older brother often plays basketball after class.
      answer: { picture: man-bouncing-ball basketball }
      explanation: 打篮球 is to play basketball. The soccer ball would go with 踢.
    - text: 医生让我在家休息几天。
      translation: The doctor told me to rest at home for a few days.
      answer: { picture: woman-health-worker stethoscope }
      explanation: 医生 is the doctor. 休息 rules out the two sports.
    - text: 你的眼睛真大，真漂亮。
      translation: Your eyes are so big and beautiful.
      answer: { picture: eyes }
      explanation: 眼睛 are eyes. Nothing is said to hurt, so it is not the doctor.
    - text: 过年了，我们吃饺子吧。
      translation: It's New Year. Let's have dumplings.
      answer: { picture: red-paper-lantern dumpling }
      explanation: 过年 is the New Year and 饺子 are dumplings. The apples would be 苹果.
