- id: drill-l1-01
  type: L1
  audio:
    - 三个苹果
  translation: three apples
  questions:
    - answer: { picture: red-apple*3 }
      distractors: [{ picture: red-apple*2 }, { picture: egg*3 }]
      explanation: 三 is three and 苹果 is apple. The eggs are the right number, but they would be 鸡蛋.

- id: drill-l1-02
  type: L1
  audio:
    - 坐飞机
  translation: to travel by plane
  questions:
    - answer: { picture: airplane }
      distractors: [{ picture: train }, { picture: taxi }]
      explanation: 飞机 is a plane. The train would be 火车.

- id: drill-l1-03
  type: L1
  audio:
    - 喝牛奶
  translation: to drink milk
  questions:
    - answer: { picture: glass-of-milk }
      distractors: [{ picture: teapot teacup-without-handle }, { picture: bread }]
      explanation: 牛奶 is milk. You also 喝 tea, but tea is 茶.

- id: drill-l1-04
  type: L1
  audio:
    - 下雨了。
  translation: It has started raining.
  questions:
    - answer: { picture: cloud-with-rain umbrella-with-rain-drops }
      distractors: [{ picture: snowflake snowman }, { picture: sun }]
      explanation: 下雨 is to rain. Snow would be 下雪.

- id: drill-l1-05
  type: L1
  audio:
    - 看电视
  translation: to watch TV
  questions:
    - answer: { picture: television }
      distractors: [{ picture: open-book }, { picture: laptop }]
      explanation: 电视 is a television. The computer, 电脑, shares only the first syllable.

- id: drill-l1-06
  type: L1
  audio:
    - 一只{zhī}小狗
  translation: a little dog
  questions:
    - answer: { picture: dog-face }
      distractors: [{ picture: cat-face }, { picture: baby }]
      explanation: 狗 is a dog. The cat is counted with 只 too, but it is 猫.

- id: drill-l1-07
  type: L1
  audio:
    - 八点半
  translation: half past eight
  questions:
    - answer: { picture: eight-thirty / =8:30 }
      distractors: [{ picture: eight-oclock / =8:00 }, { picture: three-thirty / =3:30 }]
      explanation: 八点 is eight o'clock and 半 adds half an hour. Without 半 it would be 8:00.

- id: drill-l1-08
  type: L1
  audio:
    - 去医院
  translation: to go to the hospital
  questions:
    - answer: { picture: hospital }
      distractors: [{ picture: school }, { picture: shopping-cart }]
      explanation: 医院 is a hospital. The school would be 学校.

- id: drill-l1-09
  type: L1
  audio:
    - 吃饺子
  translation: to eat dumplings
  questions:
    - answer: { picture: dumpling*3 }
      distractors: [{ picture: steaming-bowl }, { picture: cooked-rice }]
      explanation: 饺子 are dumplings. The noodles would be 面条儿.

- id: drill-l1-10
  type: L1
  audio:
    - 他很高兴。
  translation: He is very happy.
  questions:
    - answer: { picture: beaming-face-with-smiling-eyes }
      distractors: [{ picture: loudly-crying-face }, { picture: sleeping-face }]
      explanation: 高兴 means happy, so the face is smiling, not crying or asleep.

- id: number-forty-seven
  type: L1
  audio:
    - 四十七
  translation: forty-seven
  questions:
    - answer: { picture: =47 }
      distractors: [{ picture: =74 }, { picture: =17 }]
      explanation: '四十七 is four tens and seven. 74 uses the same syllables in another order: 七十四.'

- id: number-two-hundred-six
  type: L1
  audio:
    - 两百零六
  translation: two hundred and six
  questions:
    - answer: { picture: =206 }
      distractors: [{ picture: =260 }, { picture: =26 }]
      explanation: 零 marks the empty tens position, so this is 206. 260 would be 两百六十, with no 零.

- id: two-people
  type: L1
  audio:
    - 两个人
  translation: two people
  questions:
    - answer: { picture: man-standing woman-standing }
      distractors: [{ picture: man-standing woman-standing man-standing }, { picture: man-standing }]
      explanation: 两个 means two. Three people would be 三个人.

- id: one-daughter
  type: L1
  audio:
    - 一个女儿
  translation: one daughter
  questions:
    - answer: { picture: girl }
      distractors: [{ picture: boy }, { picture: girl*2 }]
      explanation: 女儿 is a daughter, and 一个 is one. The boy would be 儿子, which also has 儿 in it.

- id: three-cups
  type: L1
  audio:
    - 三个杯子
  translation: three cups
  questions:
    - answer: { picture: teacup-without-handle*3 }
      distractors: [{ picture: teacup-without-handle*2 }, { picture: chair*3 }]
      explanation: 杯子 is a cup and 三 is three. The three chairs would be 椅子, which only ends the same way.

- id: buy-fruit
  type: L1
  audio:
    - 买水果
  translation: to buy fruit
  questions:
    - answer: { picture: shopping-cart / red-apple banana }
      distractors: [{ picture: shopping-cart / t-shirt jeans }, { picture: shopping-cart / bread glass-of-milk }]
      explanation: 水果 is fruit. All three pictures show shopping, but the bread and milk would be 面包 and 牛奶.

- id: new-phone
  type: L1
  audio:
    - 新手机
  translation: a new phone
  questions:
    - answer: { picture: mobile-phone }
      distractors: [{ picture: airplane }, { picture: laptop }]
      explanation: 手机 is a mobile phone. The plane, 飞机, shares only the last syllable.

- id: heavy-snow
  type: L1
  audio:
    - 雪很大。
  translation: It is snowing heavily.
  questions:
    - answer: { picture: snowflake snowman }
      distractors: [{ picture: cloud-with-rain umbrella-with-rain-drops }, { picture: sun }]
      explanation: 雪 xuě is snow. Heavy rain would be 雨很大, with yǔ.

- id: listening-to-songs
  type: L1
  audio:
    - 在听歌
  translation: listening to songs
  questions:
    - answer: { picture: headphone musical-notes }
      distractors: [{ picture: open-book }, { picture: writing-hand }]
      explanation: 听歌 is to listen to songs. The book would go with 看 or 读, not 听.

- id: four-books
  type: L1
  audio:
    - 四本书
  translation: four books
  questions:
    - answer: { picture: closed-book*2 / closed-book*2 }
      distractors: [{ picture: closed-book*3 }, { picture: egg*2 / egg*2 }]
      explanation: 四本书 is four books. The four eggs would be 四个鸡蛋, since 本 counts books.

- id: two-oclock
  type: L1
  audio:
    - 两点了。
  translation: It is two o'clock.
  questions:
    - answer: { picture: 'two-oclock / =2:00' }
      distractors: [{ picture: 'two-thirty / =2:30' }, { picture: 'six-oclock / =6:00' }]
      explanation: 两点 is two o'clock. 2:30 would need 半 after it.

- id: my-teacher
  type: L1
  audio:
    - 我的老师
  translation: my teacher
  questions:
    - answer: { picture: woman-teacher }
      distractors: [{ picture: man-health-worker stethoscope }, { picture: boy backpack }]
      explanation: 老师 is a teacher, shown at the board. The boy with the schoolbag would be 学生.

- id: cat-and-dog
  type: L1
  audio:
    - 猫和狗
  translation: a cat and a dog
  questions:
    - answer: { picture: cat-face dog-face }
      distractors: [{ picture: cat-face*2 }, { picture: dog-face*2 }]
      explanation: 和 joins two different animals, 猫 and 狗. Two cats would be 两只猫.

- id: go-to-school
  type: L1
  audio:
    - 去学校
  translation: to go to school
  questions:
    - answer: { picture: backpack school }
      distractors: [{ picture: ambulance hospital }, { picture: shopping-cart convenience-store }]
      explanation: 学校 is a school. Going to the hospital would be 去医院.
