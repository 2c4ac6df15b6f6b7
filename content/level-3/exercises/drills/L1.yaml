- id: drill-l1-01
  type: L1
  example:
    audio:
      - 女：外面下雨了，你带伞了吗？
      - 男：带了，就放在我的包里。
    translation: |-
      Woman: It's raining. Did you bring an umbrella?
      Man: Yes, it's in my bag.
    answer: { picture: umbrella-with-rain-drops }
  questions:
    - audio:
        - 男：这个西瓜真甜，你也来尝一块吧。
        - 女：好，给我一块小的。
      translation: |-
        Man: This watermelon is really sweet. Try a piece.
        Woman: OK, give me a small one.
      answer: { picture: watermelon }
      explanation: 西瓜 is watermelon.
    - audio:
        - 女：你每天都骑自行车上班吗？
        - 男：是啊，又方便又能锻炼身体。
      translation: |-
        Woman: Do you cycle to work every day?
        Man: Yes, it's convenient and good exercise.
      answer: { picture: man-biking }
      explanation: 骑自行车 means to ride a bicycle.
    - audio:
        - 男：这双鞋你穿着合适吗？
        - 女：有点儿小，我想换一双大的。
      translation: |-
        Man: Do these shoes fit you?
        Woman: They're a bit small. I'd like a bigger pair.
      answer: { picture: running-shoe*2 }
      explanation: 这双鞋 is a pair of shoes.
    - audio:
        - 女：快看，那只{zhī}大熊猫多可爱啊！
        - 男：它正在吃东西呢。
      translation: |-
        Woman: Look how cute that panda is!
        Man: It's eating.
      answer: { picture: panda }
      explanation: 大熊猫 is a giant panda.
    - audio:
        - 男：你的脸怎么这么红？是不是发烧了？
        - 女：可能是，我头也有点儿疼。
      translation: |-
        Man: Why is your face so red? Do you have a fever?
        Woman: Maybe. My head hurts a bit too.
      answer: { picture: face-with-thermometer }
      explanation: 发烧 means to have a fever.

- id: drill-l1-02
  type: L1
  questions:
    - audio:
        - 女：我们好像走错了，宾馆在哪个方向？
        - 男：别着急，我看看地图。
      translation: |-
        Woman: I think we've gone the wrong way. Which way is the hotel?
        Man: Don't worry, let me check the map.
      answer: { picture: world-map }
      explanation: He will check the 地图, a map.
    - audio:
        - 男：睡觉以前别忘了刷牙。
        - 女：知道了，我的新牙刷在哪儿？
      translation: |-
        Man: Don't forget to brush your teeth before bed.
        Woman: I know. Where's my new toothbrush?
      answer: { picture: toothbrush tooth }
      explanation: 刷牙 is to brush one's teeth and 牙刷 is a toothbrush.
    - audio:
        - 女：这个蛋糕是你自己做的吗？
        - 男：对，我第一次做，你尝尝。
      translation: |-
        Woman: Did you make this cake yourself?
        Man: Yes, it's my first try. Have a taste.
      answer: { picture: birthday-cake }
      explanation: 蛋糕 is a cake.
    - audio:
        - 男：请问，这儿可以用信用卡吗？
        - 女：可以，请把卡给我。
      translation: |-
        Man: Excuse me, can I use a credit card here?
        Woman: Yes, please give me the card.
      answer: { picture: credit-card }
      explanation: 信用卡 is a credit card.
    - audio:
        - 女：还有多远啊？我腿都疼了。
        - 男：再坚持一下，马上就爬到山上了。
      translation: |-
        Woman: How much farther? My legs hurt.
        Man: Keep going. We're almost up the mountain.
      answer: { picture: person-climbing mountain }
      explanation: 爬到山上 shows that they are climbing a mountain.

- id: drill-l1-03
  type: L1
  example:
    audio:
      - 男：你在听什么呢？这么高兴。
      - 女：我在听音乐，你也听听。
    translation: |-
      Man: What are you listening to? You look so happy.
      Woman: Music. Have a listen.
    answer: { picture: headphone musical-notes }
  questions:
    - audio:
        - 女：你的行李箱里放了什么？
        - 男：都是衣服，还有给家人的礼物。
      translation: |-
        Woman: What's in your suitcase?
        Man: It's all clothes, plus presents for my family.
      answer: { picture: luggage }
      explanation: 行李箱 is a suitcase.
    - audio:
        - 男：你会用筷子吃面条儿吗？
        - 女：会，我来中国以后就学|会了。
      translation: |-
        Man: Can you eat noodles with chopsticks?
        Woman: Yes, I learned after I came to China.
      answer: { picture: chopsticks steaming-bowl }
      explanation: 筷子 are chopsticks and 面条儿 are noodles.
    - audio:
        - 女：今天晚上的月亮真漂亮！
        - 男：是啊，我们出去走走吧。
      translation: |-
        Woman: The moon is so pretty tonight!
        Man: It is. Let's go out for a walk.
      answer: { picture: crescent-moon star }
      explanation: 月亮 is the moon.
    - audio:
        - 男：周末一起去打羽毛球吧。
        - 女：好啊，我很久没运动了。
      translation: |-
        Man: Let's play badminton this weekend.
        Woman: Sure. I haven't exercised in ages.
      answer: { picture: badminton }
      explanation: 羽毛球 is badminton.
    - audio:
        - 女：孩子怎么又哭了？
        - 男：他可能是饿了，我去给他拿牛奶。
      translation: |-
        Woman: Why is the baby crying again?
        Man: He's probably hungry. I'll get him some milk.
      answer: { picture: baby baby-bottle }
      explanation: 哭, 饿 and 牛奶 point to a hungry baby.

- id: drill-l1-04
  type: L1
  questions:
    - audio:
        - 男：这条裙子真漂亮，是新买的吧？
        - 女：不是，是姐姐送给我的。
      translation: |-
        Man: That's a lovely dress. Did you just buy it?
        Woman: No, my older sister gave it to me.
      answer: { picture: dress }
      explanation: 裙子 is a skirt or dress.
    - audio:
        - 女：房间太脏了，客人马上就来了。
        - 男：别担心，我现在就打扫。
      translation: |-
        Woman: The room is so dirty, and the guests will be here any minute.
        Man: Don't worry, I'll clean it now.
      answer: { picture: broom bucket }
      explanation: 打扫 means to clean or sweep.
    - audio:
        - 男：你能帮我们照一张照片吗？
        - 女：没问题，这个相机怎么用？
      translation: |-
        Man: Could you take a photo of us?
        Woman: Sure. How does this camera work?
      answer: { picture: camera }
      explanation: 相机 is a camera.
    - audio:
        - 女：今天的报纸上有什么新闻？
        - 男：我也刚开始看，看完告诉你。
      translation: |-
        Woman: What's in the paper today?
        Man: I've only just started reading. I'll tell you when I finish.
      answer: { picture: newspaper }
      explanation: 报纸 is a newspaper.
    - audio:
        - 男：我们坐船过{guò}河吧，比走路快多了。
        - 女：好，我还没坐过{guo}船呢。
      translation: |-
        Man: Let's cross the river by boat. It's much faster than walking.
        Woman: OK, I've never been on a boat.
      answer: { picture: ferry water-wave }
      explanation: 坐船 means to go by boat.

- id: dialogues-chores-and-repairs
  type: L1
  example:
    audio:
      - 女：你今天怎么没骑自行车来？
      - 男：它昨天坏了，我只能坐地铁。
    translation: |-
      Woman: Why didn't you come by bike today?
      Man: It broke yesterday, so I had to take the subway.
    answer: { picture: bicycle }
  questions:
    - audio:
        - 男：洗衣机里的衣服洗好了吗？
        - 女：好了，就是那条短裤还有点儿脏。
      translation: |-
        Man: Is the laundry in the machine done?
        Woman: Yes, but those shorts are still a bit dirty.
      answer: { picture: shorts }
      explanation: 短裤 are shorts. 脏 may suggest the broom, but it describes the clothes.
    - audio:
        - 女：地{dì}上怎么这么多纸？
        - 男：孩子刚才在这儿玩，我马上扫干净。
      translation: |-
        Woman: Why is there so much paper on the floor?
        Man: The kids were just playing here. I'll sweep it up now.
      answer: { picture: broom }
      explanation: 扫 is to sweep. The 纸 is litter, not the letter.
    - audio:
        - 男：这封信是写给谁的？
        - 女：给我奶奶，她不习惯看手机。
      translation: |-
        Man: Who is this letter for?
        Woman: My grandma. She isn't used to reading on a phone.
      answer: { picture: envelope writing-hand }
      explanation: 这封信 is a letter. The 手机 is what Grandma does not use.
    - audio:
        - 女：你的手机怎么一直关机？
        - 男：对不起，没电了，我刚发现。
      translation: |-
        Woman: Why has your phone been off all this time?
        Man: Sorry, the battery died. I only just noticed.
      answer: { picture: mobile-phone low-battery }
      explanation: 关机 and 没电了 describe a dead phone. 电 alone does not mean the lamp.
    - audio:
        - 女：天黑了，你看书怎么不开灯？
        - 男：这个故事太有意思了，我都忘了。
      translation: |-
        Woman: It's dark. Why are you reading without the light on?
        Man: This story is so good that I forgot.
      answer: { picture: light-bulb open-book }
      explanation: 开灯 and 看书 give the bulb and the book. He is reading a 故事, not the letter.

- id: dialogues-outings
  type: L1
  questions:
    - audio:
        - 男：动物园里你最喜欢什么动物？
        - 女：那几只{zhī}小羊，可爱极了。
      translation: |-
        Man: Which animals did you like best at the zoo?
        Woman: Those little sheep. They were so cute.
      answer: { picture: ewe*2 }
      explanation: 羊 are sheep. The cow would be 牛.
    - audio:
        - 女：草地上那头牛是你们家的吗？
        - 男：是，我爷爷已经养了它五年了。
      translation: |-
        Woman: Is that cow on the grass your family's?
        Man: Yes, my grandpa has kept it for five years.
      answer: { picture: cow }
      explanation: 牛 is a cow. Sheep also graze on 草地, but they are 羊.
    - audio:
        - 男：这是我第一次看见大海。
        - 女：真蓝啊！咱们下去游一会儿吧。
      translation: |-
        Man: This is the first time I've seen the sea.
        Woman: It's so blue! Let's go in for a swim.
      answer: { picture: water-wave beach-with-umbrella }
      explanation: 大海 is the sea. 下去 means going into the water, not down in the elevator.
    - audio:
        - 女：行李这么多，别走楼梯了。
        - 男：好，电梯就在前面，我们过去吧。
      translation: |-
        Woman: With this much luggage, let's not take the stairs.
        Man: OK, the elevator is just ahead. Let's go.
      answer: { picture: elevator luggage }
      explanation: They take the 电梯 with their 行李. Nobody mentions the sea, though luggage suggests a trip.
    - audio:
        - 男：春天到了，公园里的花都开了。
        - 女：是啊，我们周末去看看吧。
      translation: |-
        Man: Spring is here, and the flowers in the park are all out.
        Woman: Yes, let's go and see them this weekend.
      answer: { picture: tulip cherry-blossom }
      explanation: 花都开了 means that the flowers are in bloom. The 公园 here has no animals in it.

- id: dialogues-food-and-drink
  type: L1
  example:
    audio:
      - 男：你怎么一直在喝水？
      - 女：中午的菜吃多了，特别渴。
    translation: |-
      Man: Why do you keep drinking water?
      Woman: I ate too much at lunch, and I'm really thirsty.
    answer: { picture: potable-water }
  questions:
    - audio:
        - 女：这种饮料太甜了，我不喜欢。
        - 男：那我给你换一杯绿茶吧。
      translation: |-
        Woman: This drink is too sweet. I don't like it.
        Man: Then let me get you a green tea instead.
      answer: { picture: cup-with-straw teacup-without-handle }
      explanation: She has an 饮料 and he offers 绿茶. 太甜了 describes the drink, not the candy.
    - audio:
        - 男：你的包里怎么有这么多糖？
        - 女：同事结婚，这是她送给大家的。
      translation: |-
        Man: Why is there so much candy in your bag?
        Woman: A coworker got married and gave it to everyone.
      answer: { picture: candy*3 }
      explanation: 糖 is candy. 结婚 might suggest the cake, but 蛋糕 is not said.
    - audio:
        - 女：蛋糕放进冰箱里了吗？
        - 男：放了，等客人来了再拿出来。
      translation: |-
        Woman: Did you put the cake in the fridge?
        Man: Yes. We'll take it out when the guests come.
      answer: { picture: shortcake }
      explanation: 蛋糕 is cake. It is kept cold in the 冰箱, but it is not a drink.
    - audio:
        - 男：晚上别做饭了，我点了外卖。
        - 女：太好了，我早就饿了。
      translation: |-
        Man: Don't cook tonight. I've ordered takeout.
        Woman: Great, I've been hungry for ages.
      answer: { picture: takeout-box motor-scooter }
      explanation: 外卖 is delivered food. 别做饭了 rules out the man cooking.
    - audio:
        - 女：没想到你做的鸡肉这么好吃！
        - 男：我刚学|会的，你多吃点儿。
      translation: |-
        Woman: I had no idea your chicken would be this good!
        Man: I've only just learned. Have some more.
      answer: { picture: man-cook poultry-leg }
      explanation: He cooked the 鸡肉, chicken, himself. Takeout would be 外卖.

- id: dialogues-school-and-office
  type: L1
  questions:
    - audio:
        - 男：这个数学题你是怎么做出来的？
        - 女：其实很简单，把这两个加起来。
      translation: |-
        Man: How did you solve this math problem?
        Woman: It's simple, really. Add these two together.
      answer: { picture: =36+27 / pencil }
      explanation: 数学题 and 加 point to the sum. It is not a test score, which would be 成绩.
    - audio:
        - 女：经理的邮件你看了没有？
        - 男：还没有，我现在就打开邮箱。
      translation: |-
        Woman: Have you read the manager's email?
        Man: Not yet. I'll open my inbox now.
      answer: { picture: laptop e-mail }
      explanation: 邮件 and 邮箱 are email and inbox. The television would go with 节目.
    - audio:
        - 男：你怎么这么高兴？成绩出来了？
        - 女：对，我的历史得{dé}了一百分！
      translation: |-
        Man: Why are you so happy? Are the results out?
        Woman: Yes, I got a hundred in history!
      answer: { picture: hundred-points }
      explanation: 一百分 is a perfect score. The subject is 历史, so it is not the sum.
    - audio:
        - 女：这个节目几点结束？我想看新闻。
        - 男：快了，还有五分钟。
      translation: |-
        Woman: When does this show end? I want to watch the news.
        Man: Soon, in five minutes.
      answer: { picture: television }
      explanation: A 节目 that ends is on TV. 新闻 can be read on a computer too, but she is waiting for the show to end.
    - audio:
        - 男：请问，银行下午几点关门？
        - 女：五点，你现在过去{1}还不晚。
      translation: |-
        Man: Excuse me, when does the bank close this afternoon?
        Woman: At five. It isn't too late if you go now.
      answer: { picture: bank yen-banknote }
      explanation: 银行 is a bank. 五点 is a time, not a number in the sum.
