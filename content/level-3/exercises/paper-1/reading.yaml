- id: paper-1-r1-01
  type: R1
  example:
    text: 你看见我的铅笔了吗？
    translation: Have you seen my pencil?
    answer: 是不是在你的笔记本下面？
  questions:
    - text: 这是菜单，您看看想吃点儿什么。
      translation: Here is the menu. See what you'd like.
      answer: 先来一条鱼，再来两碗米饭。
      explanation: The reply orders a fish and two bowls of rice from the 菜单.
    - text: 你怎么又把衣服穿脏了？
      translation: How did you get your clothes dirty again?
      answer: 我刚才在草地上踢球了。
      explanation: Playing soccer on the grass explains the dirty clothes.
    - text: 北京的冬天冷不冷？
      translation: Is winter in Beijing cold?
      answer: 很冷，而且经常刮大风。
      explanation: 很冷 answers 冷不冷, and 而且 adds the wind.
    - text: 我的行李太多了，一个人拿不了。
      translation: I have too much luggage to carry alone.
      answer: 别担心，我开车去车站接你。
      explanation: The offer to pick the speaker up by car solves the luggage problem.
    - text: 这个孩子又聪明又努力。
      translation: This child is both clever and hardworking.
      answer: 所以他的成绩总是班里最|好的。
      explanation: "所以 gives the result: his grades are the best in the class."

- id: paper-1-r1-02
  type: R1
  questions:
    - text: 你觉得哪种颜色的裙子好看？
      translation: Which color of skirt do you think looks good?
      answer: 黄色的吧，你穿上看起来很年轻。
      explanation: 哪种颜色 is answered with 黄色的.
    - text: 飞机什么时候起飞？
      translation: When does the plane take off?
      answer: 还有半个小时，快把手机关了吧。
      explanation: 还有半个小时 says how long remains until takeoff.
    - text: 我们两个是在留学的时候认识的。
      translation: The two of us met while studying abroad.
      answer: 回国以后，我们的关系也一直很好。
      explanation: 回国以后 continues the story that began with 留学.
    - text: 这个字我在字典里没查到。
      translation: I couldn't find this character in the dictionary.
      answer: 你是不是把它写错了？
      explanation: 它 is the character, which may have been miswritten.
    - text: 你家的小狗怎么不吃东西？
      translation: Why isn't your puppy eating?
      answer: 它好像病了，我下午带它去看看。
      explanation: 它好像病了 explains why the puppy will not eat.

- id: paper-1-r2-01
  type: R2
  example:
    text: 请大家____一下，现在开始上课。
    translation: Quiet, please, everyone. Class is starting.
    answer: 安静
  questions:
    - text: 为了身体____，他每天早上都去跑步。
      translation: For his health, he goes running every morning.
      answer: 健康
      explanation: 身体健康 means good health, the purpose of running.
    - text: 我家住在十二____，从那儿能看到大海。
      translation: I live on the twelfth floor, and you can see the sea from there.
      answer: 层
      explanation: 层 counts the floors of a building.
    - text: 考试的时候，做完题要认真____一遍。
      translation: In an exam, check your answers carefully when you finish.
      answer: 检查
      explanation: 认真 describes a verb, and you 检查 finished answers.
    - text: 刚才还是晴天，怎么____下起雨来了？
      translation: It was sunny a moment ago. Why has it suddenly started raining?
      answer: 突然
      explanation: 突然 marks an unexpected change.
    - text: 这是一个很好的____，你一定要去试试。
      translation: This is a great opportunity. You really must try.
      answer: 机会
      explanation: 一个很好的 needs a noun, and a 机会 is something to try for.

- id: paper-1-r2-02
  type: R2
  example:
    text: |-
      女：你____去哪儿过年？
      男：回家跟家人一起过{guò}。
    translation: |-
      Woman: Where do you plan to spend New Year?
      Man: At home with my family.
    answer: 打算
  questions:
    - text: |-
        男：你____不饿？我给你做碗面条儿吧。
        女：好啊，谢谢。
      translation: |-
        Man: Are you hungry? I'll make you a bowl of noodles.
        Woman: Yes, please.
      answer: 饿
      explanation: The pattern 饿不饿 repeats the adjective.
    - text: |-
        女：我出门这几天，请帮我____一下小猫。
        男：没问题，放心吧。
      translation: |-
        Woman: Please look after my cat while I'm away.
        Man: No problem. Don't worry.
      answer: 照顾
      explanation: 照顾 means to look after.
    - text: |-
        男：这____地图是在哪儿买的？
        女：就在火车站旁边的书店。
      translation: |-
        Man: Where did you buy this map?
        Woman: At the bookstore next to the train station.
      answer: 张
      explanation: 张 counts flat things such as maps.
    - text: |-
        女：你能听见我说话吗？
        男：你的____太小了，我听不清楚。
      translation: |-
        Woman: Can you hear me?
        Man: Your voice is too quiet. I can't hear you clearly.
      answer: 声音
      explanation: 声音太小 means that the voice is too quiet.
    - text: |-
        男：经理____你请假了吗？
        女：是的，我可以休息三天。
      translation: |-
        Man: Did the manager agree to your leave?
        Woman: Yes, I can take three days off.
      answer: 同意
      explanation: 同意 means to agree, and she has been given the days off.

- id: paper-1-r3-01
  type: R3
  text: 我们学校的图书馆一共有四层，一{yī}层是报纸，二层和三层是中文|书，想借外语书的话，要去最上面那层。
  translation: Our school library has four floors. Newspapers are on the first, Chinese books on the second and third, and for foreign-language books you go to the top floor.
  questions:
    - text: 外语书在几层？
      translation: On which floor are the foreign-language books?
      answer: 四层
      distractors: [三层, "一{yī}层"]
      explanation: 最上面那层 of four floors is the fourth. 三层 holds Chinese books.

- id: paper-1-r3-02
  type: R3
  text: 妈妈总是说，早饭要吃好，午饭要吃饱，晚饭要吃少。她认为晚上吃得{de}太多，不但容易胖，还会睡不好。
  translation: Mom always says to eat a good breakfast, a full lunch and a small dinner. She thinks that eating too much at night makes you put on weight and sleep badly.
  questions:
    - text: 妈妈认为晚饭：
      translation: "Mom thinks that dinner:"
      answer: 应该少吃一些
      distractors: [一定要吃饱, 最好不吃]
      explanation: She says 晚饭要吃少. 吃饱 is for lunch, and she does not say 不吃.

- id: paper-1-r3-03
  type: R3
  text: 安娜，我去超市了，大概五点回来。如果有人来送洗衣机，请让他把洗衣机搬到卫生间里。
  translation: Anna, I've gone to the supermarket and will be back around five. If someone delivers the washing machine, please have him carry it into the bathroom.
  questions:
    - text: 根据这段话，今天可能：
      translation: "According to the note, today probably:"
      answer: 有人来送东西
      distractors: [安娜要去超市, 她们要搬家]
      explanation: 有人来送洗衣机 is a delivery. The writer, not 安娜, went to the supermarket.

- id: paper-1-r3-04
  type: R3
  text: 我以前觉得画画儿很难，一直没学。今年跟着一位画家学了几个月，才发现它没有我想的那么难。
  translation: I used to think painting was hard and never learned. This year I studied with a painter for a few months and found that it is not as hard as I thought.
  questions:
    - text: 他现在觉得画画儿：
      translation: "Now he thinks that painting:"
      answer: 不是很难
      distractors: [越学越难, 没有意思]
      explanation: 没有我想的那么难 means that it is not so hard. 很难 was his view 以前.

- id: paper-1-r3-05
  type: R3
  text: 这个小城市虽然没有地铁，也没有大商场，但是有山有水，环境特别好，每年夏天都有很多游客来玩。
  translation: This small city has no subway or big malls, but it has hills, water and lovely surroundings, and many tourists come every summer.
  questions:
    - text: 游客为什么来这个城市？
      translation: Why do tourists come to this city?
      answer: 环境很好
      distractors: [商场很多, 坐地铁方便]
      explanation: The attraction is 环境特别好. The city has no 大商场 or 地铁.

- id: paper-1-r3-06
  type: R3
  text: 给朋友选礼物的时候，不一定要买贵的。只要你了解他的爱好，送他需要的东西，他就会很高兴。
  translation: When you choose a present for a friend, it doesn't have to be expensive. As long as you know his interests and give him something he needs, he will be pleased.
  questions:
    - text: 选礼物时，最重要的是：
      translation: "When choosing a present, what matters most is to:"
      answer: 了解朋友的兴趣
      distractors: [多花点儿钱, 选自己喜欢的]
      explanation: The text says 只要你了解他的爱好. 不一定要买贵的 rules out 多花点儿钱.

- id: paper-1-r3-07
  type: R3
  text: 上个月，我在小区里发现了一只{zhī}小狗，它又脏又瘦，好像很久没吃东西了。我把它带回家，给它洗了澡，又把它的照片发到了网上。三天以后，一位老奶奶给我打来电话，说那是她丢的狗。看到小狗的时候，她高兴得{de}哭了。
  translation: Last month I found a puppy in my neighborhood. It was dirty and thin and seemed not to have eaten for a long time. I took it home, bathed it and posted its photo online. Three days later an old lady called to say that it was her lost dog. When she saw it she cried for joy.
  questions:
    - text: 他为什么把照片发到网上？
      translation: Why did he post the photo online?
      answer: 帮小狗找到家
      distractors: [想把小狗卖了, 觉得小狗可爱]
      explanation: The photo brought a call from the owner of the lost dog. Nothing suggests that he wanted to 卖 it.
    - text: 老奶奶为什么哭了？
      translation: Why did the old lady cry?
      answer: 找到了小狗
      distractors: [小狗生病了, 手机丢了]
      explanation: She 高兴得哭了 on seeing her dog. It was thin, but is not said to be 生病.

- id: paper-1-r3-08
  type: R3
  text: 很多人觉得，只有去很远的地方才是旅游。其实，我们生活的城市里也有很多没去过{guo}的地方。周末的时候，我喜欢坐上一辆没坐过{guo}的公交车，看到有意思的地方就下车走走。这样花不了多少钱，还常常能发现好吃的小饭馆。
  translation: Many people think that only going far away counts as travel. In fact there are many places in our own city that we have never been to. On weekends I like to board a bus that I have never taken and get off wherever looks interesting. It costs little, and I often discover good little restaurants.
  questions:
    - text: 他周末喜欢做什么？
      translation: What does he like to do on weekends?
      answer: 在城市里走走
      distractors: [去很远的地方, 在家学做菜]
      explanation: He rides buses around 我们生活的城市. 去很远的地方 is other people's idea of travel.
    - text: 他觉得这样旅游：
      translation: "He thinks that this kind of travel:"
      answer: 比较便宜
      distractors: [非常累, 不太安全]
      explanation: 花不了多少钱 means cheap. He does not call it tiring (累).
