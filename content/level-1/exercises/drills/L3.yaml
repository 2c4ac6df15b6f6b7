- id: drill-l3-01
  type: L3
  example:
    audio:
      - 女：你好！
      - 男：你好，很高兴认识你。
    translation: |-
      Woman: Hello!
      Man: Hello, nice to meet you.
    answer: { picture: woman handshake man }
  questions:
    - audio:
        - 男：你的猫在哪儿？
        - 女：在椅子上呢。
      translation: |-
        Man: Where is your cat?
        Woman: On the chair.
      answer: { picture: cat / chair }
      explanation: He asks about 猫, the cat, and she says 在椅子上, on the chair.
    - audio:
        - 女：你想吃什么？
        - 男：我想吃面条儿。
      translation: |-
        Woman: What would you like to eat?
        Man: I'd like noodles.
      answer: { picture: steaming-bowl }
      explanation: He wants to eat 面条儿, noodles.
    - audio:
        - 男：这件衣服怎么样？
        - 女：很漂亮，我喜欢。
      translation: |-
        Man: What do you think of this top?
        Woman: It's pretty. I like it.
      answer: { picture: womans-clothes }
      explanation: 这件衣服 is a piece of clothing, which she finds 漂亮.
    - audio:
        - 女：你怎么去北京？
        - 男：我坐火车去。
      translation: |-
        Woman: How are you getting to Beijing?
        Man: I'm going by train.
      answer: { picture: high-speed-train }
      explanation: 坐火车 means to go by train.
    - audio:
        - 男：儿子起床了吗？
        - 女：没有，还在睡觉呢。
      translation: |-
        Man: Is our son up?
        Woman: No, he's still asleep.
      answer: { picture: person-in-bed zzz }
      explanation: 还在睡觉 means that the son is still sleeping.

- id: drill-l3-02
  type: L3
  example:
    audio:
      - 男：这是你的杯子吗？
      - 女：是的，谢谢。
    translation: |-
      Man: Is this your cup?
      Woman: Yes, thank you.
    answer: { picture: teacup-without-handle }
  questions:
    - audio:
        - 女：你在做什么？
        - 男：我在写汉字。
      translation: |-
        Woman: What are you doing?
        Man: I'm writing Chinese characters.
      answer: { picture: writing-hand page-facing-up }
      explanation: 写汉字 means to write characters, so look for the hand with a pen.
    - audio:
        - 男：外边冷不冷？
        - 女：很冷，下雪了。
      translation: |-
        Man: Is it cold outside?
        Woman: Very cold. It's snowing.
      answer: { picture: snowflake snowman }
      explanation: She says 下雪了, it is snowing.
    - audio:
        - 女：你的电脑真好看！
        - 男：这是我昨天买的。
      translation: |-
        Woman: Your computer looks great!
        Man: I bought it yesterday.
      answer: { picture: laptop }
      explanation: She admires his 电脑, a computer.
    - audio:
        - 男：你姐姐做什么工作？
        - 女：她是医生。
      translation: |-
        Man: What does your older sister do?
        Woman: She's a doctor.
      answer: { picture: woman-health-worker stethoscope }
      explanation: 她是医生 says that the sister is a doctor.
    - audio:
        - 女：家里还有鸡蛋吗？
        - 男：还有四个。
      translation: |-
        Woman: Do we have any eggs left?
        Man: There are four left.
      answer: { picture: egg*2 / egg*2 }
      explanation: She asks about 鸡蛋, eggs, and he says 还有四个.

- id: dialogues-breakfast-and-errands
  type: L3
  example:
    audio:
      - 女：这是谁的书？
      - 男：是我同学的。
    translation: |-
      Woman: Whose book is this?
      Man: It's my classmate's.
    answer: { picture: closed-book }
  questions:
    - audio:
        - 男：你早饭吃了什么？
        - 女：我吃了一个面包。
      translation: |-
        Man: What did you have for breakfast?
        Woman: I had a bread roll.
      answer: { picture: bread }
      explanation: She ate 面包, bread. The rice would be 米饭; the 饭 in 早饭 only means a meal.
    - audio:
        - 女：还要米饭吗？
        - 男：要，再来一点儿。
      translation: |-
        Woman: Would you like more rice?
        Man: Yes, a little more.
      answer: { picture: cooked-rice }
      explanation: She offers 米饭, rice. The bread would be 面包.
    - audio:
        - 男：你去哪儿？
        - 女：我去医院看朋友。
      translation: |-
        Man: Where are you going?
        Woman: To the hospital to see a friend.
      answer: { picture: hospital }
      explanation: She is going to the 医院. 看 here means to visit, so it is not the book.
    - audio:
        - 女：这个电视多少钱？
        - 男：三千块。
      translation: |-
        Woman: How much is this TV?
        Man: Three thousand yuan.
      answer: { picture: television }
      explanation: She asks about a 电视. The chair would be 椅子.
    - audio:
        - 男：这个椅子怎么样？
        - 女：太小了，不买了。
      translation: |-
        Man: How about this chair?
        Woman: It's too small. Let's not buy it.
      answer: { picture: chair }
      explanation: He asks about the 椅子, a chair. The TV would be 电视.

- id: dialogues-calls-and-hobbies
  type: L3
  example:
    audio:
      - 男：你喜欢小狗吗？
      - 女：非常喜欢。
    translation: |-
      Man: Do you like puppies?
      Woman: Very much.
    answer: { picture: dog }
  questions:
    - audio:
        - 女：谁在唱歌？真好听！
        - 男：是我哥哥。
      translation: |-
        Woman: Who is singing? It's lovely!
        Man: It's my older brother.
      answer: { picture: man-singer microphone }
      explanation: 唱歌 is to sing. The man with the phone is talking, which would be 打电话.
    - audio:
        - 男：你会开车吗？
        - 女：会，我开了五年了。
      translation: |-
        Man: Can you drive?
        Woman: Yes, I've been driving for five years.
      answer: { picture: automobile }
      explanation: 开车 is to drive a car. The plane would be 飞机.
    - audio:
        - 女：你爸爸呢？
        - 男：他在房间里打电话呢。
      translation: |-
        Woman: Where is your dad?
        Man: He's on the phone in his room.
      answer: { picture: man telephone-receiver }
      explanation: 打电话 is to make a call. The man with the microphone would be 唱歌.
    - audio:
        - 男：我们坐火车去吗？
        - 女：不，坐飞机。
      translation: |-
        Man: Are we going by train?
        Woman: No, by plane.
      answer: { picture: airplane }
      explanation: 'She corrects him: 坐飞机. The 车 in 火车 does not point to the car.'
    - audio:
        - 女：喝茶吗？
        - 男：不了，我想喝牛奶。
      translation: |-
        Woman: Would you like tea?
        Man: No, thanks. I'd like milk.
      answer: { picture: glass-of-milk }
      explanation: He wants 牛奶, milk. 茶 is offered, but he says 不了.
