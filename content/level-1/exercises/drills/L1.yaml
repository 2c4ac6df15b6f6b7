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
