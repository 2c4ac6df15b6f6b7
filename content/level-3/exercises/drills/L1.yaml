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
