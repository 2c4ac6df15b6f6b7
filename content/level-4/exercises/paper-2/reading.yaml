- id: words-river-pollution
  type: R1
  questions:
    - text: 这几年河水的____减少了，多年不见的鱼又游回来了。
      translation: River pollution has fallen in recent years, and fish not seen for ages have returned.
      answer: 污染
      explanation: Fish return when 污染 falls. A river has no 责任.
    - text: 请大家按照____排队上车，不要推前面的人。
      translation: Please line up and board in order, and don't push the people in front.
      answer: 顺序
      explanation: 按照顺序 describes an orderly line. 按照 needs a noun, so 故意 cannot follow it.
    - text: 你别生他的气了，他不是____把你的杯子打破的。
      translation: Don't be angry with him. He didn't break your cup on purpose.
      answer: 故意
      explanation: 不是故意……的 excuses an accident. 羡慕 is a verb and cannot stand before 把.
    - text: 这次出错主要是我的____，跟其他同事没有关系。
      translation: This mistake was mainly my responsibility and had nothing to do with my colleagues.
      answer: 责任
      explanation: 是我的责任 takes the blame. 顺序 cannot belong to a person in this way.
    - text: 窗外的鸟叫声____了孩子们的注意，大家都往外看。
      translation: The birdsong outside caught the children's attention, and they all looked out.
      answer: 吸引
      explanation: 吸引……的注意 is a fixed pairing. One cannot 羡慕 someone's attention.
  distractors: [羡慕]

- id: dialogues-early-train
  type: R1
  questions:
    - text: |-
        男：八点的火车，七点出门____吗？
        女：放心，从这儿到车站只{zhǐ}|要一刻钟。
      translation: |-
        Man: The train is at eight. Will we make it if we leave at seven?
        Woman: Relax, the station is only fifteen minutes away.
      answer: 来得及
      explanation: The reply about travel time answers 来得及吗. 合格 concerns standards, not time.
    - text: |-
        女：这么晚了还{hái}|给您打电话，____您休息了。
        男：没关系，我还没睡呢。
      translation: |-
        Woman: Sorry to disturb your rest by calling so late.
        Man: That's all right, I wasn't asleep yet.
      answer: 打扰
      explanation: 打扰您休息了 is the apology for a late call. 后悔 cannot take someone else's rest as its object.
    - text: |-
        男：你昨天说去，今天又说不去，____去不去？
        女：让我再想想。
      translation: |-
        Man: Yesterday you said you'd go and today you say you won't. Are you going or not?
        Woman: Let me think some more.
      answer: 到底
      explanation: 到底 presses for a definite answer. 来得及 does not fit before 去不去.
    - text: |-
        女：这次听力考试多少分才算____？
        男：六十分，你肯定没问题。
      translation: |-
        Woman: What is the passing score for this listening test?
        Man: Sixty. You'll be fine.
      answer: 合格
      explanation: A score that reaches the standard is 合格. 丰富 describes experience or content, not a score.
    - text: |-
        男：那件大衣今天降价了，便宜了三百块。
        女：真的？我太____了，昨天不该买的。
      translation: |-
        Man: That coat was marked down today by three hundred yuan.
        Woman: Really? I so regret it. I shouldn't have bought it yesterday.
      answer: 后悔
      explanation: 不该买的 expresses regret. Nobody is being disturbed, so 打扰 does not fit.
  distractors: [丰富]

- id: medicine-label
  type: R2
  text: 本{2}药每日三次，每次两片，请在饭后半小时用温水送下。吃药后可能会感到困，因此不要开车。如果吃了三天仍然不见效果，应该停止使用，并及时去医院检查。
  translation: Take two tablets three times a day with warm water, half an hour after meals. The medicine may cause drowsiness, so do not drive. If there is no effect after three days, stop taking it and see a doctor promptly.
  questions:
    - text: 这种药：
      translation: "This medicine:"
      answer: 可能让人想睡觉
      distractors: [应该在饭前半小时吃, 每次要吃三片, 吃满三天必须停]
      explanation: 可能会感到困 means drowsiness. Three is the number of doses a day, not tablets (每次要吃三片).

- id: listening-to-friends
  type: R2
  text: 朋友心情不好来找你时，先别急着告诉他应该怎么做。很多时候，问题他都清楚，办法他也有，他只是想把心里的烦恼说出来。这时，你的耳朵比你的嘴更有用。
  translation: When a friend comes to you in low spirits, don't rush to tell him what to do. Often he already understands the situation and knows what to do; he just wants to get his worries out. At such times your ears are more useful than your mouth.
  questions:
    - text: 朋友心情不好时，我们最好：
      translation: "When a friend is feeling low, we had best:"
      answer: 耐心听他说
      distractors: [给他出主意, 帮他把问题弄清楚, 说说自己的烦恼]
      explanation: 你的耳朵比你的嘴更有用 means listen. Giving advice (给他出主意) is what the passage says not to rush into.

- id: paper-before-after
  type: R2
  text: 在纸出现以前，中国人常把字写在竹片上，有的书重得{de}要用车拉。后来有了纸，写书、带书都变得{de}容易了，书的价格也慢慢降了下来，能读到书的人于是越来越多。
  translation: Before paper, the Chinese often wrote on bamboo strips, and a book could be so heavy that it needed a cart. With paper, books became easier to write and carry, their price gradually fell, and so more and more people had access to them.
  questions:
    - text: 这段话主要谈的是：
      translation: "The passage is mainly about:"
      answer: 纸带来的好处
      distractors: [做纸的方法, 竹片的优点, 书为什么越来越贵]
      explanation: "It lists what changed 有了纸: books got lighter, cheaper and more widely read. How paper is made (做纸的方法) is not described."

- id: note-from-roommate
  type: R2
  text: 安娜，房东刚才来电话，说修空调的师傅下午三点上门。我那时有考试，回不来，麻烦你在家等一下。修理费你先付，房东会从下个月的房租里减掉。
  translation: Anna, the landlord just called to say that the air conditioner repairman is coming at three this afternoon. I have an exam then and can't get back, so please wait in for him. Pay for the repair for now; the landlord will take it off next month's rent.
  questions:
    - text: 修空调的钱最后由谁出？
      translation: Who will pay for the repair in the end?
      answer: 房东
      distractors: [安娜, 写这段话的人, 安娜和房东一起]
      explanation: 房东会从下个月的房租里减掉 puts the cost on the landlord. 安娜 only pays up front.

- id: harbin-winter
  type: R2
  text: 哈尔滨的冬天又冷又长{cháng}，可这正是那里最热闹的季节。人们从江里取出厚厚的冰，做成各种各样的冰灯。到了夜晚，灯一亮，美得{de}像梦一样，每年都吸引着大量南方游客。
  translation: Harbin's winter is cold and long, yet it is the city's liveliest season. People cut thick ice from the river and make all kinds of ice lanterns. When they light up at night they are as beautiful as a dream, and every year they draw crowds of visitors from the south.
  questions:
    - text: 冬天的哈尔滨：
      translation: "In winter, Harbin:"
      answer: 来旅游的人很多
      distractors: [白天比夜晚更美, 冰灯会送到南方, 要从外地买冰]
      explanation: It 吸引着大量南方游客. The ice comes 从江里, so 要从外地买冰 is wrong.

- id: standing-meetings
  type: R2
  text: 我们公司以前一开会就是两个小时，真正有用的内容却不多。新经理来了以后，把会议室的椅子全搬走了。大家站着开会，谁都不想多说没用的|话，现在二十分钟就能解决问题。
  translation: Meetings at our company used to last two hours, with little that was really useful. When the new manager arrived, all the chairs were taken out of the meeting room. Standing up, nobody wants to waste words, and now we settle things in twenty minutes.
  questions:
    - text: 新经理搬走椅子是为了：
      translation: "The new manager removed the chairs in order to:"
      answer: 节约时间
      distractors: [批评迟到的人, 让大家锻炼身体, 让大家多说想法]
      explanation: Meetings fell from 两个小时 to 二十分钟. People stand so that they will be brief, not for exercise (让大家锻炼身体).

- id: address-order
  type: R2
  text: 中国人写地址的顺序是从大到小，先写国家、省、市，再写街道和门牌号；写日期也一样，先写年，再写月和日。大卫刚来中国时，总按英语的习惯写，结果正好弄反了。
  translation: "Chinese addresses go from large to small: country, province and city first, then street and house number. Dates are the same, with the year before the month and day. When David first came to China, he always wrote them the English way and got them exactly backward."
  questions:
    - text: 大卫刚来中国时，写地址可能先写：
      translation: "When David first came to China, he probably began an address with:"
      answer: 门牌号
      distractors: [国家名, 城市名, 省的名字]
      explanation: He 正好弄反了, so he began with the smallest unit. 国家名 comes first in the Chinese order.

- id: photos-on-trips
  type: R2
  text: 以前去旅游，我总忙着拍照，回来以后却想不起自己究竟看了什么。上个月去西安，手机第一天就坏了，我只好用眼睛慢慢看。没想到，这次旅行给我留下的印象是最深的。
  translation: On trips I used to be so busy taking photos that afterward I couldn't recall what I had actually seen. Last month in Xi'an my phone broke on the first day, so I had to take things in slowly with my eyes. To my surprise, that trip left the deepest impression of all.
  questions:
    - text: “我”觉得这次西安旅行：
      translation: "The writer found the trip to Xi'an:"
      answer: 很难忘
      distractors: ["走得{de}太着急", 让人失望, 没拍照很可惜]
      explanation: 印象是最深的 means unforgettable. The broken phone did not spoil the trip, so 让人失望 is wrong.

- id: village-livestream
  type: R2
  text: 刘洋家乡的苹果又大又甜，但因为在山里，知道的人少，一直卖不出好价钱。大学毕业后，他回到村里，把苹果从开花到长{zhǎng}大的过程拍成视频发到网上。网友看了觉得放心，都来向他购买。现在，不光他家的苹果不够卖，全村人的收入也提高了一倍。
  translation: The apples of Liu Yang's hometown are big and sweet, but because it is in the mountains few people knew of them and they never fetched a good price. After college he returned to the village and posted videos of the apples from blossom to harvest. Viewers felt reassured and came to buy. Now not only do his family's apples sell out, but the whole village's income has doubled.
  questions:
    - text: 以前那里的苹果为什么卖不出好价钱？
      translation: Why did the apples use to sell poorly?
      answer: 不太有名
      distractors: [味道不好, 个儿不够大, 村里人不愿意卖]
      explanation: The reason is 知道的人少. They are 又大又甜, which rules out 味道不好.
    - text: 网友愿意买刘洋的苹果，是因为：
      translation: "People are willing to buy Liu Yang's apples because:"
      answer: 看到了苹果是怎么种{zhòng}的
      distractors: [价格比别人的低, 想帮村里人提高收入, 听说苹果快卖完了]
      explanation: They watched 从开花到长大的过程 and felt 放心. A lower price (价格比别人的低) is never mentioned.

- id: smell-and-taste
  type: R2
  text: 感冒的时候，很多人觉得吃什么都不香，以为是嘴出了问题。其实，我们平时感觉到的味道，有很大一部分是鼻子闻出来的。鼻子不通，食物的香味进不去，饭菜自然就没那么好吃了。不信你可以试试：不用眼睛看，也不用鼻子闻，你可能连苹果和土豆都分不清楚。
  translation: "With a cold, many people find that nothing tastes good and assume that something is wrong with their mouth. In fact much of what we sense as flavor is smelled by the nose. When the nose is blocked, the aroma can't get in, so food naturally tastes worse. If you doubt it, try this: without looking or smelling, you may not even be able to tell apple from potato."
  questions:
    - text: 感冒时吃饭不香，主要是因为：
      translation: "Food tastes dull during a cold mainly because:"
      answer: 闻不到味儿
      distractors: [嘴出了问题, 吃的药太苦了, 眼睛看不清楚]
      explanation: 鼻子不通，食物的香味进不去. 嘴出了问题 is the mistaken belief introduced by 以为.
    - text: 举苹果和土豆的例子，是为了说明：
      translation: "The example of apple and potato is meant to show that:"
      answer: 鼻子的作用很大
      distractors: [它们样子很像, 眼睛比鼻子重要, 它们闻起来差不多]
      explanation: Without smell you may 分不清楚 them. The test is done without looking, so 它们样子很像 is beside the point.

- id: old-painter-ten-minutes
  type: R2
  text: 有个商人请一位老画家给他画马，说好三个月后|来取。到了那天，商人来了，桌上却只有一张白纸。老画家拿起笔，不到十分钟就画好了，那马就像真的一样。商人很满意，可一听要五千块，马上不高兴了：“您只{zhǐ}用了十分钟，怎么要这么多钱？”老画家没有解释，只是打开了旁边一个房间的门。商人往里一看，地上{dìshang}、桌上到处都是画，每一张上都是马。老画家这才说：“为了这十分钟，我练了整整三个月。”商人的脸一下子红了，赶紧把钱放到了桌上。
  translation: A merchant asked an old painter for a picture of a horse and agreed to collect it in three months. When the day came, there was only a blank sheet on the table. The painter picked up his brush and finished in under ten minutes, and the horse looked alive. The merchant was pleased until he heard that the price was five thousand yuan. "It took you only ten minutes. How can it cost so much?" The painter did not explain; he just opened the door of the next room. The floor and tables were covered with paintings, every one a horse. Then he said, "For these ten minutes, I practiced three whole months." The merchant blushed and quickly put the money on the table.
  questions:
    - text: 商人为什么不高兴？
      translation: Why was the merchant unhappy?
      answer: 觉得太贵了
      distractors: ["马画得{de}不像", 等了三个月太久, 最后只拿到一张白纸]
      explanation: He objects 怎么要这么多钱. He was 很满意 with the picture, so 马画得不像 is wrong.
    - text: 老画家打开门，是想让商人：
      translation: "The painter opened the door so that the merchant would:"
      answer: 看看他做的准备
      distractors: [再选一张画, 知道他的画很好卖, 看看他养的马]
      explanation: The room held three months of practice paintings. They were evidence, not goods to choose from (再选一张画).
    - text: 这个故事告诉我们：
      translation: "The story tells us that:"
      answer: 成功离不开长{cháng}时间的努力
      distractors: [做事的速度越快越好, 有名的人作品自然贵, 答应的事要按时完成]
      explanation: 为了这十分钟，我练了整整三个月 is the moral. His speed came from practice; 做事的速度越快越好 misses the point.

- id: clauses-first-cooking
  type: R3
  text: 上周末，我第一次学做西红柿鸡蛋面{2}。____，可真做起来才发现不是那么回事：不是火太大，____。最后做出来的面{2}又黑又咸，____，爸爸却全吃光了，还鼓励我下次再做。
  translation: "Last weekend I tried making tomato and egg noodles for the first time. It looked easy in the online video, but once I started I found that it was not: either the heat was too high or I added too much salt. The result was black and salty, and even I didn't want it, but Dad ate it all and encouraged me to try again."
  questions:
    - answer: 看网上的视频时觉得很简单
      explanation: 可真做起来 contrasts with how easy it seemed while only watching.
    - answer: 就是盐放得{de}太多
      explanation: 不是……就是…… is a pair, so 不是火太大 needs the clause with 就是.
    - answer: 连我自己都不想吃
      explanation: 连我自己都 follows the description of the finished dish and contrasts with 爸爸却全吃光了.

- id: clauses-city-trees
  type: R3
  text: 走在城市里，我们到处都能看到树。很多人以为种{zhòng}树只是为了好看，____。首先，树能给城市降温。夏天阳光最强的时候，____。其次，树叶能减少一部分汽车的声音，让住在路边的人睡得{de}更好。另外，树还|是许多小动物的家，____。不过，一棵小树要十几年甚至几十年才能长{zhǎng}大。所以，我们不仅要多|种{zhòng}新树，____。
  translation: "Walking through a city, we see trees everywhere. Many people think that they are planted just for looks, but they do much more than that. First, trees cool a city. When the summer sun is strongest, it is often several degrees cooler under a tree than in the middle of the road. Second, leaves block some of the traffic noise, so people living by the road sleep better. Trees are also home to many small animals: more trees naturally mean more birds. But a sapling takes ten or even dozens of years to grow. So we must not only plant new trees but, even more, protect the old ones around us."
  questions:
    - answer: 其实它们的作用比这大得{de}多
      explanation: 其实 corrects the belief introduced by 以为 and opens the list of uses.
    - answer: 树下往往比马路中间凉快好几|度
      explanation: The point here is 降温, so the clause about being 凉快 belongs with the summer sun.
    - answer: 树多了，鸟自然也就多了
      explanation: Birds are the example of 小动物 that live in trees.
    - answer: 更要保护好身边的老树
      explanation: 不仅要 is completed by 更要, and 老树 contrasts with 新树.
