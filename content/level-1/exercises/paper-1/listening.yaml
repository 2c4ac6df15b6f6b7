- id: paper-1-l1-01
  type: L1
  audio:
    - 打电话
  translation: to make a phone call
  questions:
    - answer: { picture: telephone-receiver }
      distractors: [{ picture: television }, { picture: laptop }]
      explanation: 电话 is a telephone. 电视 and 电脑 start with the same syllable.

- id: paper-1-l1-02
  type: L1
  audio:
    - 两个鸡蛋
  translation: two eggs
  questions:
    - answer: { picture: egg*2 }
      distractors: [{ picture: egg*4 }, { picture: bread*2 }]
      explanation: 两个 is two and 鸡蛋 is egg. The two loaves would be 面包.

- id: paper-1-l1-03
  type: L1
  audio:
    - 我的小猫
  translation: my kitten
  questions:
    - answer: { picture: cat-face }
      distractors: [{ picture: dog-face }, { picture: girl }]
      explanation: 猫 is a cat. The dog would be 狗.

- id: paper-1-l1-04
  type: L1
  audio:
    - 天冷了。
  translation: It has turned cold.
  questions:
    - answer: { picture: cold-face snowflake }
      distractors: [{ picture: hot-face sun }, { picture: sleeping-face crescent-moon }]
      explanation: 冷 means cold. The sweating face would be 热.

- id: paper-1-l1-05
  type: L1
  audio:
    - 新衣服
  translation: new clothes
  questions:
    - answer: { picture: t-shirt coat }
      distractors: [{ picture: books }, { picture: chair }]
      explanation: 衣服 means clothes. The chair, 椅子, starts with a similar sound.

- id: paper-1-l2-01
  type: L2
  audio:
    - 你家有几口人？
  translation: How many people are in your family?
  questions:
    - answer: 三口
      distractors: [三本, 三号]
      explanation: 几口人 is answered with a number and 口. 三号 is a date.

- id: paper-1-l2-02
  type: L2
  audio:
    - 你去哪儿？
  translation: Where are you going?
  questions:
    - answer: 去公司
      distractors: [坐飞机, 八点去]
      explanation: 哪儿 asks for a place. 坐飞机 says how you go.

- id: paper-1-l2-03
  type: L2
  audio:
    - 你喜欢吃什么？
  translation: What do you like to eat?
  questions:
    - answer: 面包
      distractors: [牛奶, 唱歌]
      explanation: 吃什么 asks for food. 牛奶 is something you drink.

- id: paper-1-l2-04
  type: L2
  audio:
    - 今天星期几？
  translation: What day is it today?
  questions:
    - answer: 星期二
      distractors: [两个星期, 二月二号]
      explanation: 星期几 asks for the day of the week. 两个星期 means two weeks.

- id: paper-1-l2-05
  type: L2
  audio:
    - 这是谁的电脑？
  translation: Whose computer is this?
  questions:
    - answer: 我哥哥的
      distractors: [五千块钱, 在房间里]
      explanation: 谁的 asks for the owner. 在房间里 says where it is.

- id: paper-1-l3-01
  type: L3
  example:
    audio:
      - 男：再见！
      - 女：再见，明天见！
    translation: |-
      Man: Goodbye!
      Woman: Goodbye, see you tomorrow!
    answer: { picture: waving-hand }
  questions:
    - audio:
        - 女：你喝茶吗？
        - 男：好的，谢谢你。
      translation: |-
        Woman: Would you like some tea?
        Man: Yes, thank you.
      answer: { picture: teapot teacup-without-handle }
      explanation: She offers 茶, tea.
    - audio:
        - 男：你在哪儿呢？
        - 女：我在超市买东西。
      translation: |-
        Man: Where are you?
        Woman: I'm shopping at the supermarket.
      answer: { picture: woman shopping-cart }
      explanation: 在超市买东西 means shopping at the supermarket.
    - audio:
        - 女：你的飞机几点到？
        - 男：下午三点。
      translation: |-
        Woman: What time does your plane arrive?
        Man: Three in the afternoon.
      answer: { picture: airplane-arrival }
      explanation: She asks when his 飞机, plane, arrives.
    - audio:
        - 男：这是你的狗吗？
        - 女：是的，它两岁了。
      translation: |-
        Man: Is this your dog?
        Woman: Yes, it's two years old.
      answer: { picture: dog }
      explanation: They talk about her 狗, a dog.
    - audio:
        - 女：你怎么没去上班？
        - 男：我生病了。
      translation: |-
        Woman: Why didn't you go to work?
        Man: I'm sick.
      answer: { picture: face-with-thermometer }
      explanation: He says 我生病了, I am sick.

- id: paper-1-l4-01
  type: L4
  audio:
    - 我儿子今年七岁，上小学了。
  translation: My son is seven this year and has started primary school.
  questions:
    - text: 她儿子多大了？
      translation: How old is her son?
      answer: 七岁
      distractors: [一岁, 十岁]
      explanation: She says 七岁. 一 yī rhymes with 七 qī, but 一岁 is too young for school.

- id: paper-1-l4-02
  type: L4
  audio:
    - 我中午不回家，在公司吃饭。
  translation: I don't go home at noon. I eat at the office.
  questions:
    - text: 他中午在哪儿吃饭？
      translation: Where does he eat at noon?
      answer: 公司
      distractors: [家里, 饭店]
      explanation: He says 在公司吃饭. 家里 is ruled out by 不回家.

- id: paper-1-l4-03
  type: L4
  audio:
    - 这些苹果是给妈妈买的。
  translation: I bought these apples for Mom.
  questions:
    - text: 苹果是给谁的？
      translation: Who are the apples for?
      answer: 妈妈
      distractors: [妹妹, 朋友]
      explanation: 给妈妈买的 means bought for Mom. 妹妹 only starts with the same sound.

- id: paper-1-l4-04
  type: L4
  audio:
    - 我会说汉语，不会写汉字。
  translation: I can speak Chinese but can't write characters.
  questions:
    - text: 他会做什么？
      translation: What can he do?
      answer: 说汉语
      distractors: [写汉字, 做中国菜]
      explanation: He says 会说汉语. 写汉字 follows 不会.

- id: paper-1-l4-05
  type: L4
  audio:
    - 昨天下雨了，我没去看电影。
  translation: It rained yesterday, so I didn't go to the movie.
  questions:
    - text: 昨天天气怎么样？
      translation: What was the weather like yesterday?
      answer: 下雨了
      distractors: [下雪了, 很好]
      explanation: She says 昨天下雨了. 下雪了 would be snow.
