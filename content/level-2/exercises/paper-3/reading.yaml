- id: paper-3-r1-01
  type: R1
  example:
    text: 外面的雪下得{de}很大。
    translation: It's snowing heavily outside.
    answer: { picture: cloud-with-snow snowman }
  questions:
    - text: 这条鱼游得{de}真快啊！
      translation: This fish swims so fast!
      answer: { picture: fish }
      explanation: 鱼 is a fish.
    - text: 爷爷正坐着看电视呢。
      translation: Grandpa is sitting and watching TV.
      answer: { picture: old-man television }
      explanation: 爷爷 is Grandpa, and 看电视 is to watch TV.
    - text: 这些药要在睡觉前吃。
      translation: Take this medicine before bed.
      answer: { picture: pill }
      explanation: 药 is medicine.
    - text: 我的裤子比你的长{cháng}。
      translation: My pants are longer than yours.
      answer: { picture: jeans }
      explanation: 裤子 are pants.
    - text: 洗手间就在前面右边。
      translation: The restroom is just ahead on the right.
      answer: { picture: restroom }
      explanation: 洗手间 is the restroom.

- id: paper-3-r2-01
  type: R2
  example:
    text: 我想去中国____。
    translation: I want to travel to China.
    answer: 旅游
  questions:
    - text: 我____北京来，是个大学生。
      translation: I come from Beijing and am a university student.
      answer: 从
      explanation: 从 plus a place and 来 says where someone comes from.
    - text: 这是妈妈给你____的早饭。
      translation: This is the breakfast Mom prepared for you.
      answer: 准备
      explanation: 给你准备的早饭 is a breakfast prepared for you.
    - text: 孩子在睡觉，你们____说话。
      translation: The child is sleeping. Don't talk.
      answer: 别
      explanation: 别 before a verb means don't.
    - text: |-
        女：你怎么了？
        男：我有点儿不____，想回家休息。
      translation: |-
        Woman: What's wrong?
        Man: I don't feel very well. I want to go home and rest.
      answer: 舒服
      explanation: 不舒服, unwell, is the reason to go home and rest.
    - text: |-
        男：这个菜是谁教你做的？
        女：是我____学的。
      translation: |-
        Man: Who taught you to make this dish?
        Woman: I learned it by myself.
      answer: 自己
      explanation: 我自己 means by myself, so nobody taught her.

- id: paper-3-r3-01
  type: R3
  example:
    text: 你几点能到？
    translation: What time can you get here?
    answer: 可能要十点多。
  questions:
    - text: 您的机票是哪天的？
      translation: What day is your plane ticket for?
      answer: 这个月二十号的。
      explanation: "哪天 asks for a date: \"The 20th of this month.\""
    - text: 我来介绍一下，这是我妻子。
      translation: Let me introduce you. This is my wife.
      answer: 您好，很高兴认识您。
      explanation: 很高兴认识您, "Nice to meet you", follows an introduction.
    - text: 你怎么不喝牛奶？
      translation: Why aren't you drinking your milk?
      answer: 我从小就不爱喝。
      explanation: "不爱喝 gives the reason: \"I've never liked it.\""
    - text: 从这儿能走到商场吗？
      translation: Can I walk to the mall from here?
      answer: 太远了，还是坐地铁吧。
      explanation: 太远了 rejects walking and suggests the subway.
    - text: 这个球是你们的吗？
      translation: Is this ball yours?
      answer: 是的，请帮我们踢过来。
      explanation: 踢过来, "kick it over", refers to the 球.

- id: paper-3-r3-02
  type: R3
  questions:
    - text: 小王唱|歌|唱得{de}最好。
      translation: Xiao Wang sings best.
      answer: 那就请他给大家唱一个吧。
      explanation: 他 is 小王, who is then asked to sing for everyone.
    - text: 你看见我的手表了吗？
      translation: Have you seen my watch?
      answer: 是不是忘在洗手间了？
      explanation: "The reply guesses where it is: \"Did you leave it in the restroom?\""
    - text: 已经十二点了，快睡吧。
      translation: It's already twelve. Go to sleep.
      answer: 我做完这个题就睡。
      explanation: "就睡 answers 快睡吧: \"I will as soon as I finish this problem.\""
    - text: 门票多少钱一个人？
      translation: How much is admission per person?
      answer: 五十，小孩儿不|要钱。
      explanation: "多少钱 asks for a price: \"Fifty, and children are free.\""
    - text: 明天会下雨吗？
      translation: Will it rain tomorrow?
      answer: 不会，网上说是晴天。
      explanation: 晴天, a sunny day, answers the question about rain.

- id: paper-3-r4-01
  type: R4
  text: 我儿子今年五岁，他最喜欢画小鸟，有时候一画就是一下午。
  translation: My son is five. He loves drawing birds and sometimes draws all afternoon.
  questions:
    - text: 她儿子的爱好是什么？
      translation: What is her son's hobby?
      answer: 画画儿
      distractors: [看小鸟, 学唱歌]
      explanation: It says 最喜欢画小鸟. He draws the birds, so 看小鸟 is wrong.

- id: paper-3-r4-02
  type: R4
  text: 这家饭馆虽然很小，但是菜很好吃，每天都有很多人等着。
  translation: This restaurant is small, but the food is good, and many people wait for a table every day.
  questions:
    - text: 这家饭馆怎么样？
      translation: What is this restaurant like?
      answer: 人很多
      distractors: [非常大, 菜很贵]
      explanation: It says 每天都有很多人. 非常大 contradicts 很小.

- id: paper-3-r4-03
  type: R4
  text: 小李，我的电脑坏了，你下午能过来帮我看看吗？
  translation: Xiao Li, my computer is broken. Could you come and take a look this afternoon?
  questions:
    - text: 他想让小李做什么？
      translation: What does he want Xiao Li to do?
      answer: 来帮忙
      distractors: [买电脑, 看电影]
      explanation: 帮我看看 asks for help. He wants the computer looked at, not replaced (买电脑).

- id: paper-3-r4-04
  type: R4
  text: 我去过{guo}北京和上海，还没去过{guo}西安，希望明年能去。
  translation: I've been to Beijing and Shanghai but not to Xi'an. I hope to go next year.
  questions:
    - text: 她明年想去哪儿？
      translation: Where does she want to go next year?
      answer: 西安
      distractors: [北京, 上海]
      explanation: 希望明年能去 follows 还没去过西安. She has already been to 北京 and 上海.

- id: paper-3-r4-05
  type: R4
  text: 今天早上我起晚了，没吃早饭就跑着去学校了。
  translation: I got up late this morning and ran to school without breakfast.
  questions:
    - text: 他今天早上怎么了？
      translation: What happened to him this morning?
      answer: 起床晚了
      distractors: [没去上学, "吃得{de}太多"]
      explanation: It says 我起晚了. 没 goes with 吃早饭, so 没去上学 is wrong.
