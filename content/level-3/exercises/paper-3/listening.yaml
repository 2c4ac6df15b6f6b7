- id: paper-3-l1-01
  type: L1
  example:
    audio:
      - 男：你的小猫怎么一直在睡觉？
      - 女：它白天睡觉，晚上才起来玩。
    translation: |-
      Man: Why is your cat always asleep?
      Woman: It sleeps by day and only gets up to play at night.
    answer: { picture: cat zzz }
  questions:
    - audio:
        - 女：考试必须用铅笔，你带了吗？
        - 男：带了，你需要的话我可以借给你。
      translation: |-
        Woman: We have to use a pencil in the exam. Did you bring one?
        Man: Yes. I can lend you one if you need it.
      answer: { picture: pencil }
      explanation: 铅笔 is a pencil.
    - audio:
        - 男：听说你下个月要结婚了？
        - 女：是的，欢迎你到时候来参加。
      translation: |-
        Man: I hear you're getting married next month?
        Woman: Yes, and you're welcome to come.
      answer: { picture: man-in-tuxedo woman-with-veil }
      explanation: 结婚 means to get married.
    - audio:
        - 女：外面很冷，把这件大衣穿上吧。
        - 男：不用，我就下楼拿个东西。
      translation: |-
        Woman: It's cold outside. Put on this overcoat.
        Man: No need. I'm just going downstairs to get something.
      answer: { picture: coat }
      explanation: 大衣 is an overcoat.
    - audio:
        - 男：你家养的这些鸡每天都下蛋吗？
        - 女：差不多，一天能有五六个。
      translation: |-
        Man: Do these chickens of yours lay every day?
        Woman: Just about. We get five or six a day.
      answer: { picture: chicken egg*2 }
      explanation: 鸡 are chickens, and 下蛋 means to lay eggs.
    - audio:
        - 女：你听得{de}见吗？我在跟你说话呢。
        - 男：对不起，我刚才在用耳机听歌。
      translation: |-
        Woman: Can you hear me? I'm talking to you.
        Man: Sorry, I was listening to songs on my headphones.
      answer: { picture: headphone musical-notes }
      explanation: 耳机 are headphones.

- id: paper-3-l1-02
  type: L1
  questions:
    - audio:
        - 男：你的牙怎么了？疼了多久了？
        - 女：从昨天晚上开始，一吃东西就疼。
      translation: |-
        Man: What's wrong with your tooth? How long has it hurt?
        Woman: Since last night. It hurts whenever I eat.
      answer: { picture: tooth }
      explanation: 牙 is a tooth.
    - audio:
        - 女：太阳终于出来了，都下了一周雨了。
        - 男：是啊，咱们出去走走吧。
      translation: |-
        Woman: The sun is finally out after a week of rain.
        Man: Yes, let's go for a walk.
      answer: { picture: sun-behind-small-cloud }
      explanation: 太阳终于出来了 means that the sun has come out.
    - audio:
        - 男：这辆汽车是你新买的吗？
        - 女：不是，是跟我哥哥借的，明天就还{huán}。
      translation: |-
        Man: Did you just buy this car?
        Woman: No, I borrowed it from my brother. I'm returning it tomorrow.
      answer: { picture: automobile }
      explanation: 汽车 is a car.
    - audio:
        - 女：这个礼物是给我的吗？里面是什么？
        - 男：你打开看看就知道了。
      translation: |-
        Woman: Is this present for me? What's inside?
        Man: Open it and you'll see.
      answer: { picture: wrapped-gift }
      explanation: 礼物 is a present.
    - audio:
        - 男：你怎么又吃方便面？对身体不好。
        - 女：今天太忙了，没时间做饭。
      translation: |-
        Man: Instant noodles again? They're bad for you.
        Woman: I was too busy to cook today.
      answer: { picture: steaming-bowl }
      explanation: 方便面 are instant noodles.

- id: paper-3-l2-01
  type: L2
  audio:
    - 男：你怎么还没睡？都十一点半了。
    - 女：这个节目太有意思了，我看完就睡。
  translation: |-
    Man: Why are you still up? It's already 11:30.
    Woman: This program is so good. I'll go to bed when it's over.
  questions:
    - text: 女的正在做什么？
      translation: What is the woman doing?
      answer: 看电视
      distractors: [写作业, 准备节目]
      explanation: She wants to 看完 a 节目, so she is watching it, not preparing one.

- id: paper-3-l2-02
  type: L2
  audio:
    - 女：这些花怎么都快不行了？
    - 男：我出去了半个月，忘了请人照顾它们。
  translation: |-
    Woman: Why are these flowers all nearly dead?
    Man: I was away for half a month and forgot to ask anyone to look after them.
  questions:
    - text: 那些花怎么了？
      translation: What happened to the flowers?
      answer: 没有人照顾
      distractors: [被别人搬走了, 刚买了半个月]
      explanation: He 忘了请人照顾它们. 半个月 is how long he was away.

- id: paper-3-l2-03
  type: L2
  audio:
    - 男：请问，这个地方有人坐吗？
    - 女：对不起，这是我朋友的，她去卫生间了。
  translation: |-
    Man: Excuse me, is anyone sitting here?
    Woman: Sorry, it's my friend's seat. She's gone to the restroom.
  questions:
    - text: 女的是什么意思？
      translation: What does the woman mean?
      answer: 这儿有人了
      distractors: [男的可以坐, 朋友不来了]
      explanation: 这是我朋友的 means that the seat is taken. The friend is only in the restroom, so 朋友不来了 is wrong.

- id: paper-3-l2-04
  type: L2
  audio:
    - 女：你儿子今年上几年级了？
    - 男：三年级，再过{guò}两个月就上四年级了。
  translation: |-
    Woman: What grade is your son in this year?
    Man: Third grade. In two months he'll start fourth.
  questions:
    - text: 男的的儿子现在上几年级？
      translation: What grade is the man's son in now?
      answer: 三年级
      distractors: [四年级, 二年级]
      explanation: He says 三年级. 四年级 starts in two months.

- id: paper-3-l2-05
  type: L2
  audio:
    - 男：今天我请客，想吃什么就点什么。
    - 女：那怎么行{xíng}？上次就是你花的钱。
  translation: |-
    Man: It's my treat today. Order whatever you like.
    Woman: That won't do. You paid last time.
  questions:
    - text: 女的是什么意思？
      translation: What does the woman mean?
      answer: 不该再让男的请
      distractors: [这里的菜太贵了, 不知道点什么菜]
      explanation: 那怎么行 objects to his paying again. She mentions 钱 but not that the food is 太贵.

- id: paper-3-l2-06
  type: L2
  audio:
    - 女：你怎么这么高兴？有什么好事？
    - 男：我收到北京那个大学的邮件了，他们要我了！
    - 女：太好了！什么时候开学？
    - 男：九月，我得{děi}开始准备行李了。
  translation: |-
    Woman: Why are you so happy? Good news?
    Man: I got an email from that university in Beijing. They've accepted me!
    Woman: That's great! When does the semester start?
    Man: In September. I need to start packing.
  questions:
    - text: 男的为什么高兴？
      translation: Why is the man happy?
      answer: 能去上大学了
      distractors: [找到了工作, 找到了行李]
      explanation: The 大学 has accepted him and he talks of 开学, so it is not a 工作.

- id: paper-3-l2-07
  type: L2
  audio:
    - 男：冰箱里怎么什么都没有了？
    - 女：我这几天太忙，没时间去超市。
    - 男：那我去吧，需要买什么？
    - 女：买点儿鸡蛋和牛奶，水果就不用了，妈妈明天会带来。
  translation: |-
    Man: Why is there nothing in the fridge?
    Woman: I've been too busy to go to the supermarket.
    Man: I'll go, then. What do we need?
    Woman: Some eggs and milk. No need for fruit. Mom is bringing some tomorrow.
  questions:
    - text: 男的不需要买什么？
      translation: What doesn't the man need to buy?
      answer: 水果
      distractors: [鸡蛋, 牛奶]
      explanation: She says 水果就不用了. She asks for 鸡蛋 and 牛奶.

- id: paper-3-l2-08
  type: L2
  audio:
    - 女：司机先生，能开快一点儿吗？我怕迟到。
    - 男：现在是上班时间，路上车太多了。
    - 女：那还要多久？
    - 男：大概二十分钟，前面过{guò}了河就好了。
  translation: |-
    Woman: Driver, could you go a bit faster? I'm afraid I'll be late.
    Man: It's rush hour, and there's too much traffic.
    Woman: How much longer, then?
    Man: About twenty minutes. It'll be better once we cross the river.
  questions:
    - text: 女的现在最可能在哪儿？
      translation: Where is the woman most likely now?
      answer: 出租车上
      distractors: [船上, 办公室里]
      explanation: She is speaking to a 司机 in traffic. They will cross a river, but not on a 船.

- id: paper-3-l2-09
  type: L2
  audio:
    - 男：你这几张照片拍得{de}真好，是在哪儿拍的？
    - 女：就在我们校园里。
    - 男：我怎么没见过{guo}这个地方？
    - 女：在图书馆后面，很少有人去那儿。
  translation: |-
    Man: These photos are great. Where did you take them?
    Woman: Right on our campus.
    Man: How come I've never seen this place?
    Woman: It's behind the library. Hardly anyone goes there.
  questions:
    - text: 照片是在哪儿拍的？
      translation: Where were the photos taken?
      answer: 学校里
      distractors: [公园里, 图书馆里]
      explanation: She says 校园里. The spot is 图书馆后面, not inside it.

- id: paper-3-l2-10
  type: L2
  audio:
    - 女：爸，您的新手机会用了吗？
    - 男：打电话会了，但是还不会发照片。
    - 女：很简单，我再给您讲一遍。
    - 男：你慢点儿讲，我用笔记下来。
  translation: |-
    Woman: Dad, have you learned to use your new phone?
    Man: I can make calls, but I still can't send photos.
    Woman: It's easy. I'll explain it again.
    Man: Go slowly. I'll write it down.
  questions:
    - text: 男的想学什么？
      translation: What does the man want to learn?
      answer: 发照片
      distractors: [打电话, 用手机记东西]
      explanation: He says 还不会发照片. He can already 打电话.

- id: paper-3-l3-01
  type: L3
  audio:
    - 我姐姐是一名医生，工作特别忙，别人过节放假的时候，她常常还在医院。
  translation: My older sister is a doctor and is extremely busy. When others are off for the holidays, she is often still at the hospital.
  questions:
    - text: 关于姐姐，可以知道什么？
      translation: What do we learn about the sister?
      answer: 节日也常上班
      distractors: [经常生病住院, 假期特别多]
      explanation: She is at the hospital on holidays because she is a 医生, not because she is 生病.

- id: paper-3-l3-02
  type: L3
  audio:
    - 这种茶是我从南方带回来的，喝的时候不用放糖，它自己就有点儿甜。
  translation: I brought this tea back from the south. You don't need to add sugar. It's slightly sweet on its own.
  questions:
    - text: 这种茶怎么样？
      translation: What is this tea like?
      answer: 有点儿甜
      distractors: [需要放糖, 来自北方]
      explanation: It 自己就有点儿甜, so 不用放糖.

- id: paper-3-l3-03
  type: L3
  audio:
    - 同学们，请打开课本，看第三十页，先自己读一遍课文，然后回答问题。
  translation: Everyone, open your textbooks to page thirty. First read the text by yourselves, then answer the questions.
  questions:
    - text: 老师让学生先做什么？
      translation: What does the teacher ask the students to do first?
      answer: 读课文
      distractors: [回答问题, 写三十个字]
      explanation: 先 marks 读一遍课文. 回答问题 comes after 然后.

- id: paper-3-l3-04
  type: L3
  audio:
    - 我不太会唱歌，所以每次和朋友们出去唱歌，我都坐在旁边给大家照相。
  translation: I'm not good at singing, so whenever I go out singing with friends I sit to one side and take photos of everyone.
  questions:
    - text: 朋友唱歌时，说话人做什么？
      translation: What does the speaker do while friends sing?
      answer: 拍照片
      distractors: [一起唱, 在旁边跳舞]
      explanation: 给大家照相 means taking photos. The speaker sits 在旁边 and does not dance.

- id: paper-3-l3-05
  type: L3
  audio:
    - 早上出门的时候还有太阳，我就没带伞，没想到下班时下起了大雨。
  translation: It was sunny when I left this morning, so I didn't take an umbrella. I never expected it to pour when I got off work.
  questions:
    - text: 说话人为什么没带伞？
      translation: Why didn't the speaker take an umbrella?
      answer: 出门时是晴天
      distractors: [伞被借走了, 带了雨衣]
      explanation: The reason is 还有太阳. No 雨衣 is mentioned.

- id: paper-3-l3-06
  type: L3
  audio:
    - 我们班一共有十五个人，来自八个国家，所以大家平时都用汉语聊天儿。
  translation: There are fifteen of us in the class, from eight countries, so we usually chat in Chinese.
  questions:
    - text: 他们为什么用汉语聊天儿？
      translation: Why do they chat in Chinese?
      answer: 来自不同国家
      distractors: [老师这样要求, 大家都是中国人]
      explanation: 所以 follows 来自八个国家. No teacher's rule is mentioned.

- id: paper-3-l3-07
  type: L3
  audio:
    - 这双鞋平时卖四百块，今天只{zhǐ}|要一半的钱，我就给爸爸也买了一双。
  translation: These shoes usually cost four hundred yuan, but today they were half price, so I bought a pair for Dad too.
  questions:
    - text: 今天一双鞋多少钱？
      translation: How much is a pair today?
      answer: 200元
      distractors: [400元, 800元]
      explanation: 一半 of 四百 is 200. 400元 is the usual price.

- id: paper-3-l3-08
  type: L3
  audio:
    - 我以前一生气就吃东西，现在生气了就出去跑步，跑完心里就舒服多了。
  translation: I used to eat whenever I got angry. Now I go for a run, and afterward I feel much better.
  questions:
    - text: 说话人现在生气时会做什么？
      translation: What does the speaker do now when angry?
      answer: 去运动
      distractors: [吃东西, 找人聊天儿]
      explanation: 现在 the speaker goes 跑步. 吃东西 was 以前.

- id: paper-3-l3-09
  type: L3
  audio:
    - 我们公司楼下有一家很小的面包店，是夫妻两个人开的。他们每天早上四点就开始做面包，七点开门。我几乎每天都去，时间长{cháng}了，不用我说，他们就知道我要什么。有一次我忘了带手机和钱，他们笑着说：“明天再给吧。”
  translation: Below our office is a tiny bakery run by just one couple. They start baking at four every morning and open at seven. I go almost every day, and by now they know what I want without my saying. Once I forgot my phone and money, and they said with a smile, "Pay tomorrow."
  questions:
    - text: 面包店几点开门？
      translation: What time does the bakery open?
      answer: 七点
      distractors: [四点, 九点]
      explanation: It 七点开门. At 四点 they start baking.
    - text: 他们为什么知道说话人要什么？
      translation: Why does the couple know what the speaker wants?
      answer: 说话人经常去
      distractors: [说话人先打了电话, 店里只有一种面包]
      explanation: The speaker goes 几乎每天. The phone is mentioned only because it was forgotten.
