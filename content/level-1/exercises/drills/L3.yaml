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
