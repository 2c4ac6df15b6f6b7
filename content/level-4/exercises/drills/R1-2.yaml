- id: words-quality-pressure
  type: R1
  questions:
    - text: 这两件衣服样子差不多，可是____差得{de}远，一洗就看出来了。
      translation: These two garments look alike, but their quality is far apart, as one wash will show.
      answer: 质量
      explanation: 质量 is what washing reveals. 压力 is not a property of clothes.
    - text: 他嘴上说不紧张，手____一直在出汗。
      translation: He said he wasn't nervous, yet his hands kept sweating.
      answer: 却
      explanation: 却 follows the subject 手 and marks the contrast. 按时 cannot describe sweating.
    - text: 比赛快到了，教练怕队员们____太大，带大家去看了场电影。
      translation: With the match near, the coach feared the players were under too much pressure and took them to a movie.
      answer: 压力
      explanation: 压力 goes with 大. 质量 is 好 or 差, and is not said of players.
    - text: 这种药必须每天____吃，早了晚了都不行。
      translation: This medicine must be taken on time every day, neither early nor late.
      answer: 按时
      explanation: 早了晚了都不行 explains 按时. 推迟 would mean taking it late.
    - text: 我请了他三次，都被他很客气地{de}____了，看来他是真不想来。
      translation: I invited him three times and was politely refused each time; he clearly doesn't want to come.
      answer: 拒绝
      explanation: An invitation is 拒绝 by someone who 不想来. 推迟 would only put it off.
  distractors: [推迟]

- id: words-impression-basics
  type: R1
  questions:
    - text: 虽然只{zhǐ}见过{guo}一|面，但她给我留下了很深的____。
      translation: We met only once, but she made a deep impression on me.
      answer: 印象
      explanation: 留下很深的印象 is a fixed pairing. 基础 is not 留下 by a meeting.
    - text: 从这儿开车到机场，____要一个小时，堵车的话{dehuà}就更久了。
      translation: Driving to the airport from here takes at least an hour, and longer in traffic.
      answer: 至少
      explanation: 更久 shows that an hour is the minimum, 至少. 仍然 would need an earlier state that continues.
    - text: 大夫说过{guo}很多次要少喝酒，可十年过去了，他____每天都喝。
      translation: The doctor has often told him to drink less, but ten years on he still drinks every day.
      answer: 仍然
      explanation: 十年过去了 sets up 仍然, no change. 至少 would need an amount.
    - text: 他小时候学过{guo}几年画，有一定的____，所以学得{de}比别人快。
      translation: He studied painting for some years as a child and has a grounding, so he learns faster than others.
      answer: 基础
      explanation: Earlier study gives 基础. 印象 would not make him learn faster.
    - text: 明天早上八点出发，我怕自己忘了，你记得____我一下。
      translation: We leave at eight tomorrow. I'm afraid I'll forget, so remember to remind me.
      answer: 提醒
      explanation: 怕自己忘了 calls for 提醒. 诚实 is an adjective and takes no object.
  distractors: [诚实]

- id: words-passing-exceeding
  type: R1
  questions:
    - text: 这座桥太小了，车只能一辆一辆地{de}____。
      translation: This bridge is so small that vehicles can only pass one at a time.
      answer: 通过
      explanation: Vehicles 通过 a bridge. 超过 needs something to be exceeded.
    - text: 每位乘客的行李不能____二十公斤，否则要另外付钱。
      translation: Each passenger's luggage must not exceed twenty kilograms, or there is an extra charge.
      answer: 超过
      explanation: 超过 takes a figure. 通过 looks similar but means to pass through.
    - text: 他做事太____，不是忘带钥匙，就是写错地址。
      translation: 'He is so careless: if he isn''t forgetting his keys, he''s writing the wrong address.'
      answer: 粗心
      explanation: Forgetting and miswriting show 粗心, not pride (骄傲).
    - text: ____天气越来越暖和，来公园锻炼的人也多了起来。
      translation: As the weather warms up, more people are coming to exercise in the park.
      answer: 随着
      explanation: 随着 links two gradual changes. 通过 introduces a means, which weather is not.
    - text: 这家公司给的工资不低，但要求也高，我不知道自己够不够____。
      translation: This company pays well but asks a lot, and I don't know whether I qualify.
      answer: 条件
      explanation: 够条件 means to meet the 要求. 骄傲 is not a job requirement.
  distractors: [骄傲]

- id: words-attitude-waste
  type: R1
  questions:
    - text: 几年没来，这里的游客____增加了一倍。
      translation: In the few years since I was here, the number of tourists has doubled.
      answer: 数量
      explanation: 数量 can 增加一倍. 态度 cannot be counted.
    - text: 那位服务员的____特别好，我们换了三次座位，她都笑着答应。
      translation: That server had a wonderful attitude; we changed seats three times and she agreed with a smile each time.
      answer: 态度
      explanation: Smiling agreement shows 态度. One server has no 数量.
    - text: 菜已经够多了，别再点了，吃不完多____啊{a}。
      translation: We have enough dishes. Don't order more; it's such a waste if we can't finish.
      answer: 浪费
      explanation: Unfinished food is 浪费. It is not 复杂.
    - text: ____明天下大雨，比赛也会按原来的计划进行。
      translation: Even if it pours tomorrow, the match will go ahead as planned.
      answer: 即使
      explanation: 即使 pairs with 也. 互相 needs two parties and a verb right after it.
    - text: 他们俩一个数学好，一个英语好，经常____帮助。
      translation: One of them is good at math and the other at English, and they often help each other.
      answer: 互相
      explanation: Two people with different strengths 互相帮助. 即使 needs a following 也.
  distractors: [复杂]

- id: words-doubt-envy
  type: R1
  questions:
    - text: 他的话听起来像真的，但我还是有点儿____。
      translation: What he says sounds true, but I still have my doubts.
      answer: 怀疑
      explanation: 但 contrasts 像真的 with 怀疑. 羡慕 has nothing to do with truth.
    - text: 同学们都很____她，因为她家离学校只有两分钟的路。
      translation: Her classmates all envy her, because she lives only two minutes from school.
      answer: 羡慕
      explanation: An advantage makes others 羡慕. It gives no reason to 怀疑 her.
    - text: 由于报名的人太少，这次活动不得不____，费用会还{huán}给大家。
      translation: Too few people signed up, so the event has to be canceled, and fees will be refunded.
      answer: 取消
      explanation: Refunds follow 取消. 轻松 is an adjective and cannot follow 不得不.
    - text: 我喜欢各种运动，____是游泳，几乎每天都去。
      translation: I like all kinds of sports, especially swimming, which I do nearly every day.
      answer: 尤其
      explanation: 尤其是 picks one out of 各种. 专门 does not single out an example.
    - text: 这个蛋糕是我____为{wèi}你做的，一点儿糖也没放。
      translation: I made this cake specially for you, without any sugar.
      answer: 专门
      explanation: 专门为你做 means made for you alone. 尤其 needs a group to pick from.
  distractors: [轻松]

- id: words-giving-up
  type: R1
  questions:
    - text: 请大家____检查一下自己的行李，别把东西忘在车上。
      translation: Please check your luggage carefully and leave nothing on the bus.
      answer: 仔细
      explanation: 仔细 describes how to 检查. 活泼 describes personality.
    - text: 机会只有一次，如果现在____，以前的努力就都没用了。
      translation: There is only one chance. If you give up now, all your effort will have been for nothing.
      answer: 放弃
      explanation: Effort is wasted if one 放弃. 鼓励 needs a person as its object.
    - text: 每次我想停下来的时候，父母都会____我再试一次。
      translation: Whenever I want to stop, my parents encourage me to try once more.
      answer: 鼓励
      explanation: 鼓励 + person + action. 放弃 cannot take this pattern.
    - text: 这篇文章的____很有意思，就是有点儿长{cháng}。
      translation: The content of this article is interesting; it's just a bit long.
      answer: 内容
      explanation: An article has 内容. It has no 收入.
    - text: 开了网店以后，他们家每个月的____多了三千块。
      translation: Since opening an online shop, their family's monthly income has risen by three thousand yuan.
      answer: 收入
      explanation: 三千块 measures 收入, not 内容.
  distractors: [活泼]

- id: dialogues-overtime
  type: R1
  questions:
    - text: |-
        女：都六点了，你怎么还不走？
        男：材料明天就要交，今晚只好____了。
      translation: |-
        Woman: It's six already. Why haven't you left?
        Man: The documents are due tomorrow, so I have to work late tonight.
      answer: 加班
      explanation: Staying past six to finish is 加班. 出差 would mean leaving town.
    - text: |-
        男：下周的会{2}你能参加吗？
        女：恐怕不行，公司让我去上海____，周末才回来。
      translation: |-
        Man: Can you make next week's meeting?
        Woman: I'm afraid not. The company is sending me to Shanghai, and I won't be back until the weekend.
      answer: 出差
      explanation: 去上海 and 才回来 point to 出差. 加班 is extra hours at one's own workplace.
    - text: |-
        女：你也在这个小区住？
        男：是啊，真____，没想到咱们成邻居了。
      translation: |-
        Woman: You live in this complex too?
        Man: Yes, what a coincidence! Who'd have thought we'd be neighbors?
      answer: 巧
      explanation: 没想到 marks a coincidence, 巧. 乱 would be a complaint about mess.
    - text: |-
        男：你的房间怎么这么____？
        女：我在找护照，把东西都拿出来了。
      translation: |-
        Man: Why is your room such a mess?
        Woman: I'm looking for my passport and have taken everything out.
      answer: 乱
      explanation: Taking everything out makes a room 乱. 严重 describes problems, not rooms.
    - text: |-
        女：这条裤子您穿着有点儿长{cháng}，我们可以帮您改短。
        男：是____的吗？还是要另外付钱？
      translation: |-
        Woman: These pants are a little long on you. We can shorten them.
        Man: Is that free, or do I pay extra?
      answer: 免费
      explanation: 免费 is the alternative to 另外付钱. 严重 has nothing to do with paying.
  distractors: [严重]

- id: dialogues-salty-thick
  type: R1
  questions:
    - text: |-
        男：这个汤是不是有点儿____？
        女：坏了，我好像放了两次盐。
      translation: |-
        Man: Isn't this soup a bit salty?
        Woman: Oh no, I think I added salt twice.
      answer: 咸
      explanation: Too much 盐 makes it 咸. 厚 describes thick objects, not taste.
    - text: |-
        女：外面零下十度，你就穿这个？
        男：放心，这件毛衣很____，一点儿也不冷。
      translation: |-
        Woman: It's ten below outside, and you're wearing just that?
        Man: Don't worry, this sweater is thick. I'm not cold at all.
      answer: 厚
      explanation: A warm sweater is 厚. 丰富 is for experience or variety.
    - text: |-
        男：请问，这儿可以停车吗？
        女：对不起，医院门口不____停车，请往前开。
      translation: |-
        Man: Excuse me, can I park here?
        Woman: Sorry, parking isn't allowed at the hospital entrance. Please drive on.
      answer: 允许
      explanation: 不允许 answers 可以……吗. 申请 is what the driver would do, not the rule.
    - text: |-
        女：你的成绩这么好，怎么不____奖学金？
        男：表已经交了，正在等结果呢。
      translation: |-
        Woman: With grades like yours, why not apply for a scholarship?
        Man: I've handed in the form and am waiting to hear.
      answer: 申请
      explanation: Handing in a 表 is how to 申请. A student does not 允许 a scholarship.
    - text: |-
        男：你昨天看见我怎么不说话？还在生气？
        女：你____了，我没戴眼镜，没看清楚是你。
      translation: |-
        Man: Why didn't you speak when you saw me yesterday? Are you still angry?
        Woman: You've got it wrong. I didn't have my glasses on and couldn't see it was you.
      answer: 误会
      explanation: She corrects a wrong impression with 你误会了. 允许 does not fit an explanation.
  distractors: [丰富]

- id: dialogues-before-the-trip
  type: R1
  questions:
    - text: |-
        女：这幅画____在哪儿好？
        男：沙发上面吧，一进门就能看见。
      translation: |-
        Woman: Where should we hang this picture?
        Man: Above the sofa, where you see it as you come in.
      answer: 挂
      explanation: A picture above a sofa is 挂. 戴 is for things worn.
    - text: |-
        男：今天太阳真大，眼睛都不舒服了。
        女：把我的帽子____上吧。
      translation: |-
        Man: The sun is so strong today that my eyes hurt.
        Woman: Put my hat on.
      answer: 戴
      explanation: Hats take 戴. Hanging it up (挂) would not help his eyes.
    - text: |-
        女：咱们几点能到？妈还等着吃饭呢。
        男：前面堵得{de}厉害，七点____到不了{liǎo}了。
      translation: |-
        Woman: When will we get there? Mom is waiting to eat.
        Man: It's jammed ahead. I'm afraid we won't make it by seven.
      answer: 恐怕
      explanation: 恐怕 introduces an unwelcome guess. 从来 is about the past.
    - text: |-
        男：你怎么连自行车都不会骑？
        女：我在山里长大，____没学过{guo}。
      translation: |-
        Man: How come you can't even ride a bike?
        Woman: I grew up in the mountains and never learned.
      answer: 从来
      explanation: 从来没……过 means never. She would not guess (恐怕) about her own past.
    - text: |-
        女：第一次一个人出国，路上还____吗？
        男：挺好的，飞机没晚点，行李也没丢。
      translation: |-
        Woman: It was your first trip abroad alone. Did it go smoothly?
        Man: Fine. The plane wasn't late and no luggage was lost.
      answer: 顺利
      explanation: No delay and no loss is 顺利. Neither makes a trip 浪漫.
  distractors: [浪漫]

- id: dialogues-office-morning
  type: R1
  questions:
    - text: |-
        男：这次活动由谁____？
        女：小李，有什么问题你直接找他就行{xíng}。
      translation: |-
        Man: Who is in charge of this event?
        Woman: Xiao Li. Go straight to him with any questions.
      answer: 负责
      explanation: 由谁负责 asks who is in charge. 适合 does not follow 由.
    - text: |-
        女：你看我穿这条红裙子怎么样？
        男：很好看，这个颜色特别____你。
      translation: |-
        Woman: How do I look in this red skirt?
        Man: Lovely. The color really suits you.
      answer: 适合
      explanation: A color 适合 a person. 勇敢 takes no object.
    - text: |-
        男：周末去爬山还是去看电影？
        女：____，你决定吧，我都可以。
      translation: |-
        Man: Shall we go hiking or to a movie this weekend?
        Woman: Whatever you like. You decide; either is fine.
      answer: 随便
      explanation: 我都可以 restates 随便. 确实 agrees with a statement, not a choice.
    - text: |-
        女：大家都说那家店的烤鱼好吃，你去过{guo}吗？
        男：昨天刚去，____不错，大家没说错。
      translation: |-
        Woman: Everyone says the grilled fish there is good. Have you been?
        Man: Just yesterday. It really is good; they're right.
      answer: 确实
      explanation: 确实 confirms what others say. 随便 cannot modify 不错.
    - text: |-
        男：告诉你一个好____，咱们队进前三名了！
        女：真的？你听谁说的？
      translation: |-
        Man: I've got good news: our team made the top three!
        Woman: Really? Who told you?
      answer: 消息
      explanation: 告诉 and 听谁说的 point to the noun 消息. 负责 is not a noun.
  distractors: [勇敢]

- id: dialogues-sleepless-night
  type: R1
  questions:
    - text: |-
        女：你怎么刚起床就又____了？
        男：邻居家的孩子哭了一夜，我几乎没睡。
      translation: |-
        Woman: How can you be sleepy again when you've only just got up?
        Man: The neighbor's baby cried all night and I hardly slept.
      answer: 困
      explanation: 几乎没睡 explains 困. Boredom (无聊) would not follow from it.
    - text: |-
        男：那个电影怎么样？
        女：太____了，故事一点儿意思也没有，我看了一半就走了。
      translation: |-
        Man: How was the movie?
        Woman: So boring. The story had nothing to it, and I left halfway.
      answer: 无聊
      explanation: 一点儿意思也没有 is 无聊. 困 describes a person, not a film.
    - text: |-
        女：咱们以后怎么____？
        男：这是我的电话，发邮件也可以。
      translation: |-
        Woman: How shall we keep in touch?
        Man: Here's my number, or you can email.
      answer: 联系
      explanation: Phone and email are ways to 联系. They are not ways to 节约.
    - text: |-
        男：这么重要的事，你怎么现在才说？
        女：你先别生气，听我____，我也是刚知道的。
      translation: |-
        Man: Why are you only now telling me something so important?
        Woman: Don't get angry. Let me explain: I've only just found out myself.
      answer: 解释
      explanation: 听我解释 introduces a reason. 联系 is not something one listens to.
    - text: |-
        女：电脑坏了，我写的东西全没了！
        男：别急，实在找不回来，咱们就____写一份。
      translation: |-
        Woman: The computer has crashed and everything I wrote is gone!
        Man: Don't panic. If we really can't recover it, we'll write it again.
      answer: 重新
      explanation: Lost work is done 重新. 节约 cannot modify 写.
  distractors: [节约]

- id: dialogues-new-apartment
  type: R1
  questions:
    - text: |-
        男：你的新家____环境怎么样？
        女：不错，东边{bian}是公园，西边{bian}有条河。
      translation: |-
        Man: What are the surroundings of your new home like?
        Woman: Nice. There's a park to the east and a river to the west.
      answer: 周围
      explanation: East and west describe 周围. 左右 follows a number to mean roughly.
    - text: |-
        女：从这儿走到地铁站要多久？
        男：不远，十分钟____就到了。
      translation: |-
        Woman: How long is the walk to the subway?
        Man: It's not far, about ten minutes.
      answer: 左右
      explanation: 左右 after a figure means about. 周围 is only for space.
    - text: |-
        男：这么晚了，谁在____门？
        女：可能是送外卖的，我去看看。
      translation: |-
        Man: Who's knocking at this hour?
        Woman: It may be the food delivery. I'll go and see.
      answer: 敲
      explanation: A delivery person 敲门. 尝 is for food itself.
    - text: |-
        女：这是我第一次做鱼，你快____一口。
        男：嗯，比饭馆做的还香！
      translation: |-
        Woman: This is the first time I've cooked fish. Have a taste.
        Man: Mm, it's better than a restaurant's!
      answer: 尝
      explanation: 尝 goes with 一口. 敲 does not.
    - text: |-
        男：你的手表不是丢了吗？
        女：我也以为丢了，____是掉到沙发底下了。
      translation: |-
        Man: Didn't you lose your watch?
        Woman: I thought so too, but it turned out to have fallen under the sofa.
      answer: 原来
      explanation: 原来 reveals the truth after 以为. 积极 describes attitude.
  distractors: [积极]
