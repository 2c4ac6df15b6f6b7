- id: essay-memorable-trip
  type: W2
  task: "Describe a trip that you will not forget: where you went and what happened. Write at least 80 characters."
  topic: 请介绍一次让你难忘的旅行。你去了哪儿？发生了什么事？
  minLength: 80
  modelAnswer: 去年秋天，我和两个朋友一起去爬长城。那天早上天气很好，可是爬到一半，忽然下起了大雨。我们都没带伞，正不知道怎么办的时候，一位老人把自己的雨衣借给了我们。雨停以后，山上的景色美极了。这次旅行让我难忘的不仅是风景，还有那位热情的老人。
  translation: Last fall two friends and I went to climb the Great Wall. The morning was fine, but halfway up it suddenly poured. None of us had an umbrella, and just as we were wondering what to do, an old man lent us his raincoat. After the rain the mountain views were gorgeous. What I remember is not only the scenery but also that kind old man.
  explanation: Open with when, who and where. Tell one event, and close by saying why it stays with you.

- id: essay-city-or-country
  type: W2
  task: Would you rather live in a big city or in the countryside? Give your reasons. Write at least 80 characters.
  topic: 你更愿意在大城市生活，还是在农村生活？请说说你的想法和原因。
  minLength: 80
  modelAnswer: 我更愿意在大城市生活。一方面，大城市的工作机会多，年轻人更容易找到适合自己的职业；另一方面，那里交通方便，周末可以看演出、逛书店，生活很丰富。尽管房租比较贵，压力也不小，但是我觉得值得。等年龄大了，我也许会搬到安静的农村去。
  translation: I would rather live in a big city. For one thing, there are more jobs, so it is easier for young people to find a career that suits them. For another, transportation is convenient, and on weekends you can see shows and browse bookstores, so life is full. Rents are high and there is plenty of pressure, but I think it is worth it. When I am older I may move to the quiet countryside.
  explanation: Choose one side, give two reasons with 一方面……另一方面……, and admit a drawback with 尽管.

- id: essay-protect-environment
  type: W2
  task: Say what ordinary people can do in daily life to protect the environment. Write at least 80 characters.
  topic: 在日常生活中，我们可以为{wèi}保护环境做些什么？请举例说明。
  minLength: 80
  modelAnswer: 保护环境其实并不难，可以从身边的小事做起。比如，去超市购物时自己带袋子，少用塑料袋；离开房间时记得关灯、关空调；去不太远的地方，就走路或者骑自行车。一个人的作用也许很小，但是如果每个人都能坚持这样做，我们的地球一定会越来越美丽。
  translation: Protecting the environment is not hard; we can start with small things. For example, take your own bag to the supermarket and use fewer plastic ones, turn off the lights and air conditioner when leaving a room, and walk or cycle for short trips. One person may make little difference, but if everyone keeps it up, our planet will grow more and more beautiful.
  explanation: The topic asks for examples, so give two or three after 比如 and end with a conclusion.

- id: essay-good-friend-qualities
  type: W2
  task: Say what makes a true friend, using your own experience. Write at least 80 characters.
  topic: 你认为什么样的人|才|是真正的朋友？请根据自己的经历谈一谈。
  minLength: 80
  modelAnswer: 我认为真正的朋友首先要诚实。我有一个认识了十年的朋友，每次我做错事，别人不好意思说，他却会直接指出来。开始我有点儿不高兴，后来才明白他是为了我好。其次，朋友应该互相帮助。我找工作失败的时候，是他一直鼓励我。有这样的朋友，我觉得很幸福。
  translation: I think a true friend must first be honest. I have a friend of ten years who points it out directly whenever I do something wrong, when others are too embarrassed to. At first I was a little annoyed, but later I saw that it was for my own good. Second, friends should help each other. When my job search failed, he was the one who kept encouraging me. I feel lucky to have such a friend.
  explanation: Name each quality and support it with something that happened to you.

- id: essay-learning-difficulty
  type: W2
  task: Describe a difficulty that you met in learning Chinese and how you dealt with it. Write at least 80 characters.
  topic: 学习汉语时，你遇到过{guo}什么困难？你是怎么解决的？
  minLength: 80
  modelAnswer: 学习汉语时，我遇到的最大困难是听力。中国人说话的速度很快，我常常只能听懂一半。为了解决这个问题，我每天上班的路上都听中文广播，周末还看电视剧，遇到听不懂的句子就多听几遍。半年以后，我的听力有了很大的提高，现在跟中国人打电话也不紧张了。
  translation: My greatest difficulty in learning Chinese was listening. Chinese people speak fast, and I often understood only half. To solve this I listened to Chinese radio on my way to work every day and watched TV dramas on weekends, replaying any sentence I didn't catch. After six months my listening had improved a lot, and now I am not nervous even on the phone.
  explanation: "Use three steps: the difficulty, what you did (为了……), and the result."

- id: essay-ideal-job
  type: W2
  task: Describe the job that you would most like and say why. Write at least 80 characters.
  topic: 你理想的工作是什么？你为什么想做这份工作？
  minLength: 80
  modelAnswer: 我理想的工作是当一名导游。我从小就喜欢旅行，性格也比较活泼，愿意和不同的人交流。当导游既能看到各地的美景，又能把自己国家的历史和文化介绍给游客。我知道这份工作很辛苦，节假日也不能休息，但是做自己喜欢的事，再累也值得。现在我正在努力学习外语，为{wèi}将来做准备。
  translation: My ideal job is to be a tour guide. I have loved travel since childhood, and I am outgoing and enjoy talking with different people. A guide gets to see beautiful places and to introduce the country's history and culture to visitors. I know the job is hard, with no holidays off, but doing what you love is worth any tiredness. I am now studying foreign languages hard to prepare.
  explanation: Name the job, connect it to your interests and personality, and say how you are preparing.
