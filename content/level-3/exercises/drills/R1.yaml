- id: drill-r1-01
  type: R1
  example:
    text: 你知道怎么去银行吗？
    translation: Do you know how to get to the bank?
    answer: 一直往北走，过{guò}了马路就是。
  questions:
    - text: 你怎么这么快就回来了？
      translation: Why are you back so soon?
      answer: 超市关门了，我什么都没买到。
      explanation: "The reply explains the quick return: the supermarket was closed."
    - text: 这个句子是什么意思？
      translation: What does this sentence mean?
      answer: 我也不明白，咱们查查词典吧。
      explanation: 不明白 and 查词典 respond to a question about meaning.
    - text: 我渴了，冰箱里有饮料吗？
      translation: I'm thirsty. Are there any drinks in the fridge?
      answer: 只有矿泉水，你要不|要？
      explanation: "只有矿泉水 says which drink there is: only mineral water."
    - text: 小李下个月就要结婚了。
      translation: Xiao Li is getting married next month.
      answer: 真的吗？那我们得{děi}准备个礼物。
      explanation: News of a wedding leads to preparing a 礼物.
    - text: 电视的声音太大了，孩子在睡觉呢。
      translation: The TV is too loud. The child is sleeping.
      answer: 对不起，我马上把它关了。
      explanation: 它 is the TV, which the speaker will turn off.

- id: drill-r1-02
  type: R1
  questions:
    - text: 你的感冒好点儿了吗？
      translation: Is your cold any better?
      answer: 好|多了，已经不发烧了。
      explanation: 不发烧了, "the fever is gone", answers a question about a cold.
    - text: 这是我在长城拍的照片。
      translation: These are the photos I took at the Great Wall.
      answer: 照得{de}真好，那天的天|真蓝啊！
      explanation: 照得真好 praises the photos.
    - text: 你想坐地铁还是打车？
      translation: Do you want to take the subway or a taxi?
      answer: 哪个快就选哪个，我怕迟到。
      explanation: "哪个快就选哪个 answers the choice: whichever is faster."
    - text: 王阿姨是一个非常热情的人。
      translation: Aunt Wang is a very warm-hearted person.
      answer: 邻居们有事都愿意找她帮忙。
      explanation: 她 is 王阿姨, and the neighbors turn to her because she is 热情.
    - text: 这个箱子应该放在哪儿？
      translation: Where should this box go?
      answer: 先把它搬到沙发旁边吧。
      explanation: 它 is the box, and 沙发旁边 says where.

- id: drill-r1-03
  type: R1
  example:
    text: 你周末一般做什么？
    translation: What do you usually do on weekends?
    answer: 在家看看书，或者去公园走走。
  questions:
    - text: 我的自行车被弟弟骑走了。
      translation: My younger brother has taken my bike.
      answer: 那你先骑我这辆吧。
      explanation: 我这辆 offers another bicycle.
    - text: 您对我们的服务满意吗？
      translation: Are you satisfied with our service?
      answer: 非常好，下次我还会住这家宾馆。
      explanation: The guest praises the service and will stay at the hotel again.
    - text: 明天的会议几点结束？
      translation: What time does tomorrow's meeting end?
      answer: 大概中午十二点，不会太晚。
      explanation: "几点结束 asks for a time: about noon."
    - text: 你的头发太长{cháng}了。
      translation: Your hair is too long.
      answer: 是吗？我觉得短了不好看。
      explanation: 短了不好看 defends the long hair.
    - text: 他不但会唱歌，而且会跳舞。
      translation: He can not only sing but also dance.
      answer: 那就请他在晚会上表演个节目吧。
      explanation: Someone who sings and dances is asked to perform at the party.

- id: drill-r1-04
  type: R1
  questions:
    - text: 我给你发的邮件收到了吗？
      translation: Did you get the email I sent you?
      answer: 我还没开电脑呢，现在就看。
      explanation: To read an 邮件 the speaker must first turn on the computer.
    - text: 别吃那么多糖，对牙不好。
      translation: Don't eat so much candy. It's bad for your teeth.
      answer: 好，这是今天的最后一块。
      explanation: 最后一块 refers to a piece of 糖.
    - text: 外面刮大风了，冷极了。
      translation: It's very windy outside and freezing.
      answer: 那我穿上大衣再出去。
      explanation: The cold wind is the reason to put on a 大衣.
    - text: 昨天的足球比赛怎么样？
      translation: How was yesterday's soccer match?
      answer: 我们班最后一分钟进了一个球。
      explanation: 进了一个球 means scored a goal.
    - text: 你为什么选择学历史？
      translation: Why did you choose to study history?
      answer: 因为我从小就爱听过去{guòqù}的故事。
      explanation: 因为 answers 为什么, and 过去的故事 are history.
