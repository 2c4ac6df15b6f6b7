- id: sofa-color-swap
  type: L1
  audio:
    - 女：沙发不是订的蓝色吗？怎么送来个绿的？
    - 男：是我让他们换的，蓝的要多等一个月，我怕你着急。
  translation: |-
    Woman: Didn't we order the sofa in blue? Why have they delivered a green one?
    Man: I asked them to change it. The blue would have taken another month, and I didn't want to keep you waiting.
  questions:
    - text: 男的为什么换了颜色？
      translation: Why did the man change the color?
      answer: 希望能早点儿收到
      distractors: [绿的正在打折, 女的更喜欢绿色, 蓝的已经不卖了]
      explanation: 蓝的要多等一个月 shows that he wanted it sooner. Blue can still be had, so 蓝的已经不卖了 is wrong.

- id: twin-in-the-cafeteria
  type: L1
  audio:
    - 男：昨天在食堂我跟你打招呼，你怎么头也不回？
    - 女：昨天我在外地呢，你看见的准是我姐，我俩特别像。
  translation: |-
    Man: I said hello to you in the cafeteria yesterday. Why didn't you even turn around?
    Woman: I was out of town yesterday. You must have seen my sister; we look very alike.
  questions:
    - text: 女的是什么意思？
      translation: What does the woman mean?
      answer: 男的认|错人了
      distractors: [她当时没听见, 她在跟姐姐聊天儿, 她急着去外地]
      explanation: 你看见的准是我姐 means that he mistook her sister for her. She was not there at all, so 她当时没听见 is wrong.

- id: reprinting-one-page
  type: L1
  audio:
    - 女：材料打印好了，一共二十份，现在送到会议室吗？
    - 男：先别送，经理刚改了第三页的数字，那页得{děi}重新来。
  translation: |-
    Woman: The handouts are printed, twenty copies. Shall I take them to the meeting room now?
    Man: Not yet. The manager has just changed the figures on page three, so that page has to be redone.
  questions:
    - text: 女的接下来要做什么？
      translation: What will the woman do next?
      answer: 重新打印其中一页
      distractors: [再多印三份, 把材料送给经理, 去会议室等着]
      explanation: 那页得重新来 refers to one page. 三 is the page number, not a number of copies (再多印三份).

- id: hat-not-in-taxi
  type: L1
  audio:
    - 男：你的帽子找着{zháo}了吗？是不是忘在出租车上了？
    - 女：我也以为是，还麻烦司机找了半天，结果就在我大衣里。
  translation: |-
    Man: Did you find your hat? Did you leave it in the taxi?
    Woman: I thought so too, and had the driver search for ages, but it was in my coat all along.
  questions:
    - text: 关于帽子，可以知道什么？
      translation: What do we learn about the hat?
      answer: 其实没有丢
      distractors: [是司机找到的, 忘在车上了, 和大衣一起丢了]
      explanation: '结果就在我大衣里: it was never lost. The driver only searched, so 是司机找到的 is wrong.'

- id: badminton-partner-away
  type: L1
  audio:
    - 女：今晚的羽毛球还打吗？听说小张出差了。
    - 男：打，球场的钱都交了，我把我弟弟叫上，正好四个人。
  translation: |-
    Woman: Are we still playing badminton tonight? I hear Xiao Zhang is away on business.
    Man: Yes, the court is paid for. I'll bring my brother, which makes four.
  questions:
    - text: 男的打算怎么办？
      translation: What does the man plan to do?
      answer: 另外找个人参加
      distractors: [等小张回来再打, 让弟弟去球场交钱, 就三个人打]
      explanation: 把我弟弟叫上 fills the gap. The court is already paid for, so 让弟弟去球场交钱 is wrong.

- id: flowers-for-teacher
  type: L1
  audio:
    - 男：这么早就买这么多鲜花，谁过{guò}生日啊？
    - 女：不是生日，王教授今天上最后一节课，下周就回老家了。
  translation: |-
    Man: So many flowers this early! Whose birthday is it?
    Woman: It isn't a birthday. Professor Wang gives his last class today and goes back to his hometown next week.
  questions:
    - text: 女的为什么买花？
      translation: Why did the woman buy flowers?
      answer: 有位老师就要离开了
      distractors: ['同学要过{guò}生日', 教授刚从老家回来, 今天第一次上课]
      explanation: 最后一节课 and 下周就回老家 mean a farewell. He is going home, not returning (教授刚从老家回来).

- id: seat-swap-for-child
  type: L1
  audio:
    - 女：先生，我能跟您换个座位吗？我孩子一个人坐在您旁边。
    - 男：没问题，不过我的箱子就不动了，太重。
  translation: |-
    Woman: Sir, could I swap seats with you? My child is sitting next to you alone.
    Man: No problem, but I'll leave my suitcase where it is. It's too heavy.
  questions:
    - text: 男的是什么意思？
      translation: What does the man mean?
      answer: 只{zhǐ}换座位，不搬行李
      distractors: [行李太重，不想换座位, 可以帮女的照顾孩子, 请女的帮他抬箱子]
      explanation: 没问题 agrees to the swap, and only the case stays put. 不过 does not withdraw the agreement (行李太重，不想换座位).

- id: clock-set-fast
  type: L1
  audio:
    - 男：都八点十分了，你怎么还不出门？不怕迟到啊？
    - 女：客厅那个表被我故意弄快了一刻钟，来得及。
  translation: |-
    Man: It's ten past eight. Why haven't you left? Aren't you worried about being late?
    Woman: I deliberately set the living room clock a quarter of an hour fast. There's time.
  questions:
    - text: 现在实际上是几点？
      translation: What time is it really?
      answer: 七点五十五
      distractors: [八点二十五, 七点四十五, 八点十五]
      explanation: The clock is 快了一刻钟, so take fifteen minutes off 8:10. Adding them gives the wrong 八点二十五.

- id: bakery-after-eight
  type: L1
  audio:
    - 女：这家面包店平时没什么人，怎么现在排起队来了？
    - 男：你不知道？晚上八点以后，当天剩下的都只{zhǐ}|要一半的钱。
  translation: |-
    Woman: This bakery is usually empty. Why is there a line now?
    Man: Didn't you know? After eight in the evening, whatever is left from the day is half price.
  questions:
    - text: 那家店现在为什么人多？
      translation: Why is the shop busy now?
      answer: 面包降价了
      distractors: [面包刚烤好, '今天只{zhǐ}开半天', 推出了新的面包]
      explanation: 只要一半的钱 is a price cut. The bread is 剩下的, not fresh from the oven (面包刚烤好).

- id: teacher-called-home
  type: L1
  audio:
    - 男：儿子的老师刚来电话了？他是不是又没交作业？
    - 女：这回你可猜错了，老师想让他参加全市的作文比赛。
  translation: |-
    Man: Our son's teacher just called? Did he fail to hand in his homework again?
    Woman: You've guessed wrong this time. The teacher wants him to enter the citywide essay contest.
  questions:
    - text: 老师为什么来电话？
      translation: Why did the teacher call?
      answer: 希望孩子去参赛
      distractors: [孩子又没交作业, 孩子的作文获奖了, 请家长去看比赛]
      explanation: The teacher 想让他参加 a contest. He has not competed yet, so 孩子的作文获奖了 is wrong.

- id: form-birth-date
  type: L1
  audio:
    - 女：您的申请表还不能收，生日跟护照上的不一样。
    - 男：抱歉，我把月和日写反了，能再给我一张吗？
  translation: |-
    Woman: I can't accept your application yet. The date of birth doesn't match your passport.
    Man: Sorry, I wrote the month and day the wrong way around. Could I have another form?
  questions:
    - text: 男的的申请表有什么问题？
      translation: What is wrong with the man's form?
      answer: 出生日期不正确
      distractors: [护照号码写错了, 少交了一张, 姓和名的顺序不对]
      explanation: 生日 and 月和日写反了 point to the birth date. It is not his name that is reversed (姓和名的顺序不对).

- id: grapes-from-the-yard
  type: L1
  audio:
    - 男：这葡萄真甜，在哪个超市买的？我也去买点儿。
    - 女：有钱也买不着{zháo}，是我房东院子里长{zhǎng}的，你带些回去吧。
  translation: |-
    Man: These grapes are so sweet. Which supermarket are they from? I'll get some too.
    Woman: Money can't buy them. They grew in my landlord's yard. Take some home.
  questions:
    - text: 关于葡萄，可以知道什么？
      translation: What do we learn about the grapes?
      answer: 不是买来的
      distractors: [价格特别高, 超市已经卖完了, 是要送给房东的]
      explanation: They are 房东院子里长的. 有钱也买不着 means not for sale, not expensive (价格特别高).

- id: drama-ending-spoiler
  type: L1
  audio:
    - 女：那部电视剧我昨晚看完了，真没想到最后警察竟然……
    - 男：停！我才看到一半，你可千万别往下说了。
  translation: |-
    Woman: I finished that TV series last night. I never expected that in the end the police officer would...
    Man: Stop! I'm only halfway through. Don't say another word.
  questions:
    - text: 男的为什么不让女的说？
      translation: Why does the man stop the woman?
      answer: 不想提前知道结果
      distractors: [对那部剧不感兴趣, '已经听别人讲过{guo}了', 正忙着跟警察说话]
      explanation: 我才看到一半 means he wants to find out for himself. He is still watching it, so 对那部剧不感兴趣 is wrong.

- id: stairs-as-workout
  type: L1
  audio:
    - 男：你怎么满头是汗？电梯不是已经修好了吗？
    - 女：是修好了，可我最近没空{kòng}去健身房，就把爬楼当{dàng}锻炼了。
  translation: |-
    Man: Why are you covered in sweat? Hasn't the elevator been fixed?
    Woman: It has, but I've had no time for the gym lately, so I'm using the stairs as my workout.
  questions:
    - text: 女的为什么出汗？
      translation: Why is the woman sweating?
      answer: 自己选择了走楼梯
      distractors: [电梯坏了只好爬楼, 刚从健身房回来, 帮人修了半天电梯]
      explanation: She 把爬楼当锻炼. The elevator works (是修好了), so 电梯坏了只好爬楼 is wrong.

- id: noodle-recipe-change
  type: L1
  audio:
    - 女：这面条儿跟以前不是一个味道了，换厨师了吧？
    - 男：人没换，听说老顾客都说太油，他就改了做法。
  translation: |-
    Woman: These noodles don't taste the way they used to. Have they changed cooks?
    Man: It's the same man. I hear the regulars all said they were too oily, so he changed the recipe.
  questions:
    - text: 面条儿的味道为什么变了？
      translation: Why do the noodles taste different?
      answer: 厨师接受了客人的意见
      distractors: [来了新的厨师, 店里换了一种油, 老师傅生病了]
      explanation: 老顾客都说太油 led to the change. 人没换 rules out 来了新的厨师.

- id: van-for-moving
  type: L1
  audio:
    - 男：周六我搬家，你那辆大车能借我用一天吗？
    - 女：车倒是{dàoshì}没人用，可你没开过{guo}这么大的，还是我跑一趟吧。
  translation: |-
    Man: I'm moving on Saturday. Could I borrow your van for the day?
    Woman: The van is free, but you've never driven one that big. I'd better make the trip myself.
  questions:
    - text: 女的是什么意思？
      translation: What does the woman mean?
      answer: 她来开车
      distractors: [周六她要用车, 男的应该先练练, 最好换一辆小车]
      explanation: 还是我跑一趟吧 offers to drive. The van is 没人用, so 周六她要用车 is wrong.

- id: magazine-photo-credit
  type: L1
  audio:
    - 女：快看，这期杂志上有你的名字！你什么时候开始写文章了？
    - 男：文章是别人的，只有旁边那张森林的照片是我的。
  translation: |-
    Woman: Look, your name is in this issue! When did you start writing articles?
    Man: The article is someone else's. Only the photo of the forest next to it is mine.
  questions:
    - text: 杂志上为什么有男的的名字？
      translation: Why is the man's name in the magazine?
      answer: 用了他拍的照片
      distractors: [有他写的文章, 有篇文章介绍了他, 他在杂志上打了广告]
      explanation: 那张森林的照片是我的. He says 文章是别人的, which rules out 有他写的文章.

- id: cash-for-new-year
  type: L1
  audio:
    - 男：现在哪儿都能扫码，你还取这么多现金干{gàn}什么？
    - 女：过年回去，亲戚家七八个孩子都等着我的红包呢。
  translation: |-
    Man: You can pay by scanning a code anywhere now. What are you withdrawing all that cash for?
    Woman: When I go home for New Year, seven or eight of my relatives' children will be expecting red envelopes from me.
  questions:
    - text: 女的取现金做什么？
      translation: What is the cash for?
      answer: 送给小朋友
      distractors: ['还{huán}给亲戚', 给孩子交学费, 在不能扫码的地方用]
      explanation: The children are waiting for 红包, gifts of money. Nothing is owed to the relatives (还给亲戚).

- id: meeting-room-double-booked
  type: L1
  audio:
    - 女：三点的会{2}改到几楼了？我看大会议室里有人在面试。
    - 男：地方没变，等他们结束，咱们晚半个小时开始。
  translation: |-
    Woman: Which floor has the three o'clock meeting moved to? There are interviews going on in the big meeting room.
    Man: The room hasn't changed. We'll wait until they finish and start half an hour late.
  questions:
    - text: 关于会议，可以知道什么？
      translation: What do we learn about the meeting?
      answer: 推迟到三点半开始
      distractors: [换了一个房间, 要在面试之前开, '只{zhǐ}开半个小时']
      explanation: Three o'clock plus 晚半个小时 is 3:30. 地方没变 rules out 换了一个房间.

- id: fish-tank-hobby
  type: L1
  audio:
    - 男：你爸以前不是最讨厌养鱼吗？怎么现在养了这么多？
    - 女：本来是帮邻居照顾几天，没想到照顾出感情来了。
  translation: |-
    Man: Didn't your father use to hate keeping fish? How come he has so many now?
    Woman: He was just looking after the neighbor's for a few days, and to our surprise he got attached.
  questions:
    - text: 女的的父亲是怎么喜欢上养鱼的？
      translation: How did the woman's father come to like keeping fish?
      answer: 帮过{guo}别人的忙
      distractors: [受了女儿的影响, 邻居送了他几条, 从小就有兴趣]
      explanation: It began with 帮邻居照顾几天. The fish were in his care, not a gift (邻居送了他几条).

- id: manual-technical-terms
  type: L1
  audio:
    - 女：这份说明书一共十页，周五之前能翻译完吗？
    - 男：长{cháng}倒{dào}不长{cháng}，就是专业词太多，一个个查，恐怕得{děi}下周。
  translation: |-
    Woman: This manual is ten pages. Can you translate it by Friday?
    Man: It isn't long, but it's full of technical terms. Looking them all up will take until next week, I'm afraid.
  questions:
    - text: 男的为什么不能按时完成？
      translation: Why can't the man finish on time?
      answer: 不熟悉的词比较多
      distractors: ['说明书太长{cháng}', 还有别的任务, 找不到专业词典]
      explanation: 专业词太多，一个个查 is the obstacle. 长倒不长 rules out 说明书太长.

- id: lamp-for-grandmother
  type: L1
  audio:
    - 男：这个台灯怎么卖？
    - 女：一百八。是给孩子写作业用吗？
    - 男：给我奶奶，她爱看报纸，可是眼睛不好，也不会用太复杂的东西。
    - 女：那您看旁边这个，贵二十块，拍一下就亮。
  translation: |-
    Man: How much is this desk lamp?
    Woman: A hundred and eighty. Is it for a child's homework?
    Man: For my grandmother. She likes reading the paper, but her eyes are poor and she can't work anything complicated.
    Woman: Then look at the one next to it. It's twenty yuan more, and a tap turns it on.
  questions:
    - text: 女的为什么介绍旁边那个灯？
      translation: Why does the woman suggest the other lamp?
      answer: 用起来简单
      distractors: [价格低一些, 更适合写作业, 比别的灯更亮]
      explanation: 拍一下就亮 answers his worry about 复杂的东西. Here 亮 means to light up, not brighter (比别的灯更亮).

- id: guest-cannot-eat-eggs
  type: L1
  audio:
    - 女：晚上小刘来吃饭，我做个西红柿鸡蛋汤吧。
    - 男：换一个吧，他一吃鸡蛋皮肤就不舒服。
    - 女：那做鱼汤？可家里没有鱼了。
    - 男：我下班路过市场，带一条回来。
  translation: |-
    Woman: Xiao Liu is coming to dinner. I'll make tomato and egg soup.
    Man: Make something else. Eggs irritate his skin.
    Woman: Fish soup, then? But we have no fish.
    Man: I pass the market after work. I'll bring one home.
  questions:
    - text: 他们为什么要换一种汤？
      translation: Why are they changing the soup?
      answer: 客人不能吃鸡蛋
      distractors: [家里的鸡蛋吃完了, 小刘要带一条鱼来, 西红柿不太新鲜]
      explanation: 他一吃鸡蛋皮肤就不舒服. What they have run out of is fish, not eggs (家里的鸡蛋吃完了).

- id: bicycle-repair-or-replace
  type: L1
  audio:
    - 男：师傅，我这自行车还能修吗？
    - 女：能是能，不过要换的东西不少，得{děi}四百多，都够买辆新的了。
    - 男：修吧，这是我上大学时爷爷送的。
    - 女：行{xíng}，后天来取。
  translation: |-
    Man: Can this bike of mine still be fixed?
    Woman: It can, but a lot needs replacing. It'll be over four hundred, enough for a new one.
    Man: Fix it. My grandfather gave it to me when I was in college.
    Woman: All right. Pick it up the day after tomorrow.
  questions:
    - text: 男的为什么决定修车？
      translation: Why does the man decide on the repair?
      answer: 对这辆车有感情
      distractors: ['比买新的省{2}很多钱', 后天上学要用, 想把车送给爷爷]
      explanation: The bike is 爷爷送的. The repair costs as much as a new bike, so 比买新的省很多钱 is wrong.

- id: silent-role-in-play
  type: L1
  audio:
    - 女：新年晚会你们组出什么节目？还|是唱歌？
    - 男：本来是，可唱得{de}最棒的小李咳嗽得{de}厉害。
    - 女：那怎么办？不参加了？
    - 男：我们改演话剧了，让他演个不用说话的病人。
  translation: |-
    Woman: What is your group doing for the New Year party? Singing again?
    Man: We were, but Xiao Li, our best singer, has a terrible cough.
    Woman: So what now? Are you dropping out?
    Man: We've switched to a play, and cast him as a patient with no lines.
  questions:
    - text: 关于小李，可以知道什么？
      translation: What do we learn about Xiao Li?
      answer: 仍然会上台{shàngtái}表演
      distractors: [已经住院了, 要一个人唱歌, 不参加晚会了]
      explanation: He is cast as 不用说话的病人, so he will be on stage. The patient is a role; 已经住院了 is wrong.

- id: visa-pickup-by-friend
  type: L1
  audio:
    - 男：你好，我的签证办好了，可我在外地，能寄给我吗？
    - 女：抱歉，不能寄。您可以让别人来取。
    - 男：需要带我的身份证吗？
    - 女：不用，带他自己的证件和您写的一份证明就行{xíng}。
  translation: |-
    Man: Hello, my visa is ready, but I'm out of town. Can you mail it?
    Woman: Sorry, we can't. You can have someone else collect it.
    Man: Does he need my ID card?
    Woman: No, just his own ID and a note of authorization from you.
  questions:
    - text: 男的需要做什么？
      translation: What does the man need to do?
      answer: 写一份证明
      distractors: [提供邮寄地址, 把身份证交给朋友, 重新申请签证]
      explanation: The friend must bring 您写的一份证明. She answers 不用 about his ID card (把身份证交给朋友).

- id: sunrise-in-the-clouds
  type: L1
  audio:
    - 女：你们昨天爬到山上，看到太阳出来了吗？
    - 男：别提了，三点就起床，结果上面全是云。
    - 女：那不是白去了？
    - 男：也不算，下山时遇见了一位十年没见的老同学。
  translation: |-
    Woman: When you got up the mountain yesterday, did you see the sunrise?
    Man: Don't ask. We got up at three, and the top was all cloud.
    Woman: So it was a wasted trip?
    Man: Not really. On the way down I ran into a classmate I hadn't seen for ten years.
  questions:
    - text: 男的为什么觉得没白去？
      translation: Why does the man feel the trip was not wasted?
      answer: 路上遇到了熟人
      distractors: [山上的云非常美, 下山时太阳出来了, 认识了一位新朋友]
      explanation: He 遇见了 an old classmate by chance. They already knew each other, so 认识了一位新朋友 is wrong.

- id: landlord-keeps-rent
  type: L1
  audio:
    - 男：房东说|明年房租要加三百，咱们搬不搬？
    - 女：我早上跟他谈过{guo}了，他同意不加了。
    - 男：真的？你怎么说的？
    - 女：我答应一次付一整年的，他正好急着用钱。
  translation: |-
    Man: The landlord says the rent goes up three hundred next year. Shall we move?
    Woman: I talked to him this morning, and he agreed not to raise it.
    Man: Really? What did you say?
    Woman: I promised to pay a whole year at once. He happens to need money urgently.
  questions:
    - text: 房东为什么同意不加房租？
      translation: Why did the landlord agree not to raise the rent?
      answer: 能提前拿到钱
      distractors: [怕他们搬走, 他们答应多住三年, 最近不缺钱]
      explanation: 一次付一整年的 gives him the money early. Only the man mentions moving, so 怕他们搬走 is unsupported.

- id: class-photo-front-row
  type: L1
  audio:
    - 女：这是你小学的毕业照？哪个是你？第一排戴眼镜的？
    - 男：那是我们班长。你再找找。
    - 女：最后一排最高的这个？
    - 男：也不是。其实那天我发烧了，没去。
  translation: |-
    Woman: Is this your elementary school graduation photo? Which is you? The one with glasses in the front row?
    Man: That's our class monitor. Keep looking.
    Woman: The tallest one in the back row?
    Man: No. Actually I had a fever that day and didn't go.
  questions:
    - text: 关于男的，可以知道什么？
      translation: What do we learn about the man?
      answer: 不在照片里
      distractors: ['当过{guo}班长', 站在最后一排, 小时候戴眼镜]
      explanation: 那天我发烧了，没去. He answers 也不是 to the back row (站在最后一排).

- id: coffee-machine-sign
  type: L1
  audio:
    - 男：这台咖啡机又坏了？我按了半天也没东西出来。
    - 女：灯亮着吗？
    - 男：亮着呢，红的，杯子也放好了。
    - 女：红灯是提醒你加水，绿灯亮了才能用。
  translation: |-
    Man: Is this coffee machine broken again? I've been pressing it for ages and nothing comes out.
    Woman: Is the light on?
    Man: Yes, a red one, and the cup is in position.
    Woman: Red tells you to add water. It only works when the light is green.
  questions:
    - text: 咖啡机为什么不能用？
      translation: Why won't the coffee machine work?
      answer: 里面缺水
      distractors: [灯坏了, 杯子没放好, 男的按错了地方]
      explanation: 红灯是提醒你加水. He says 杯子也放好了, so 杯子没放好 is wrong.

- id: daughter-picks-school
  type: L1
  audio:
    - 女：你女儿最后选了哪个大学？北京的还是上海的？
    - 男：都没去，就留在咱们这儿了。
    - 女：是你们不放心她走远吧？
    - 男：我们倒{dào}希望她出去看看，可她想跟的那位教授在这儿。
  translation: |-
    Woman: Which university did your daughter choose in the end, Beijing or Shanghai?
    Man: Neither. She's staying here.
    Woman: Because you don't like her going far away?
    Man: We'd actually like her to see the world, but the professor she wants to study with is here.
  questions:
    - text: 女儿为什么留|下来？
      translation: Why is the daughter staying?
      answer: 这里有她喜欢的老师
      distractors: [父母不放心她去外地, 没考上北京的大学, 想留在家里照顾父母]
      explanation: 她想跟的那位教授在这儿. Her parents 希望她出去看看, so 父母不放心她去外地 is wrong.

- id: socks-in-the-wash
  type: L1
  audio:
    - 男：我这件白色的衬衫怎么变成红色的了？
    - 女：啊{á}？我洗之前已经把深色的衣服都拿出来了。
    - 男：你看，里面有只{zhī}红色的袜子。啊，好像是我自己放进去的。
    - 女：那你可不能说我了。
  translation: |-
    Man: Why has my white shirt turned red?
    Woman: What? I took all the dark clothes out before washing.
    Man: Look, there's a red sock inside. Oh, I think I put it in myself.
    Woman: Then don't blame me.
  questions:
    - text: 这件事主要是谁的责任？
      translation: Who is mainly responsible?
      answer: 男的自己
      distractors: [洗衣服的女的, 卖衬衫的商店, 修洗衣机的师傅]
      explanation: He admits 是我自己放进去的. The woman did the wash but had removed the dark clothes, so 洗衣服的女的 is wrong.

- id: reporter-changes-time
  type: L1
  audio:
    - 女：李教练，我是昨天联系您的记者，现在方便聊几句吗？
    - 男：队员们正练着呢，我走不开。
    - 女：那我下午再来？
    - 男：下午我们就去机场了。中午一起去食堂，边吃边说吧。
  translation: |-
    Woman: Coach Li, I'm the reporter who contacted you yesterday. Is this a good time to talk?
    Man: The players are training, and I can't get away.
    Woman: Shall I come back this afternoon?
    Man: We leave for the airport this afternoon. Come to the cafeteria at noon and we'll talk over lunch.
  questions:
    - text: 他们会在什么时候谈？
      translation: When will they talk?
      answer: 吃午餐时
      distractors: [去机场的路上, 队员练习时, 下午比赛以后]
      explanation: 中午……边吃边说. The airport is why the afternoon is impossible, not where they will talk (去机场的路上).

- id: painting-not-for-sale
  type: L1
  audio:
    - 男：门口那幅画多少钱？我想挂在客厅里。
    - 女：不好意思，那幅不卖，别的您随便选。
    - 男：是哪位著名画家的作品吗？
    - 女：不是，是我开店第一天，一位顾客画了送我的。
  translation: |-
    Man: How much is the painting by the door? I'd like it for my living room.
    Woman: Sorry, that one isn't for sale. Choose any of the others.
    Man: Is it by some famous painter?
    Woman: No, a customer painted it for me on the day I opened the shop.
  questions:
    - text: 关于那幅画，可以知道什么？
      translation: What do we learn about the painting?
      answer: 是一份礼物
      distractors: [作者很有名, 已经被顾客订了, 是女的自己画的]
      explanation: 一位顾客画了送我的. The customer gave it and did not order it (已经被顾客订了).

- id: online-class-muted
  type: L1
  audio:
    - 女：昨天的线上课，老师点了你三次名，你怎么不回答？
    - 男：我回答了啊，还说了好几分钟呢。
    - 女：我们只{zhǐ}看见你的嘴在动。
    - 男：坏了，我肯定忘了打开声音。
  translation: |-
    Woman: The teacher called on you three times in yesterday's online class. Why didn't you answer?
    Man: I did answer. I talked for several minutes.
    Woman: All we saw was your mouth moving.
    Man: Oh no, I must have forgotten to turn on my sound.
  questions:
    - text: 男的昨天怎么了？
      translation: What happened to the man yesterday?
      answer: 说的话大家没听到
      distractors: [没听见老师叫他, 上课时在吃东西, 忘了打开自己的视频]
      explanation: He spoke but 忘了打开声音. They could see him, so 忘了打开自己的视频 is wrong.

- id: hospital-visit-gift
  type: L1
  audio:
    - 男：下午去医院看小王，带点儿巧克力怎么样？
    - 女：大夫不让他吃甜的，水果也得{děi}少吃。
    - 男：那就买花吧。
    - 女：他房间都快放不下了。他老说躺着无聊，带两本小说吧。
  translation: |-
    Man: We're visiting Xiao Wang in the hospital this afternoon. How about taking chocolate?
    Woman: The doctor won't let him have sweets, and he has to go easy on fruit too.
    Man: Flowers, then.
    Woman: His room can hardly hold any more. He keeps saying he's bored lying there, so let's take a couple of novels.
  questions:
    - text: 女的为什么不同意买花？
      translation: Why is the woman against buying flowers?
      answer: 已经有很多了
      distractors: [大夫不允许, 小王不喜欢花, 拿着不太方便]
      explanation: 房间都快放不下了 means he has plenty. The doctor's ban (大夫不允许) is on sweets.

- id: text-sent-to-manager
  type: L1
  audio:
    - 女：你刚才发给我的短信是什么意思？“妈，晚上想吃饺子”？
    - 男：啊，经理，对不起，我发错人了！
    - 女：没关系。不过你今晚得{děi}陪我去见客人，忘了？
    - 男：还真忘了，我这就告诉家里别等我。
  translation: |-
    Woman: What did you mean by that text you just sent me? "Mom, I'd like dumplings tonight"?
    Man: Oh, I'm sorry, boss. I sent it to the wrong person!
    Woman: Never mind. But you're coming with me to meet a client tonight. Had you forgotten?
    Man: I really had. I'll tell my family not to wait for me.
  questions:
    - text: 男的今晚要做什么？
      translation: What will the man do tonight?
      answer: 跟经理一起出去办事
      distractors: [回家吃饺子, 陪母亲见客人, 请经理来家里做客]
      explanation: He must go with his manager to 见客人. The woman is not his mother, so 陪母亲见客人 is wrong.

- id: tree-blocks-the-light
  type: L1
  audio:
    - 男：窗外这棵树太大了，屋里白天都得{děi}开灯。
    - 女：可我就是因为它才租这儿的。
    - 男：为了夏天凉快？
    - 女：那倒{dào}不是，每天早上都有鸟在上面唱歌，跟我老家一样。
  translation: |-
    Man: The tree outside the window is so big that you need the lights on in the daytime.
    Woman: But it's the very reason I rented here.
    Man: To keep cool in summer?
    Woman: No, not that. Birds sing in it every morning, just like back home.
  questions:
    - text: 女的为什么喜欢那棵树？
      translation: Why does the woman like the tree?
      answer: 让她想起家乡
      distractors: [使屋里很凉快, 是从老家带来的, 让房租便宜了]
      explanation: The birdsong is 跟我老家一样. She answers 那倒不是 about keeping cool (使屋里很凉快).

- id: exam-registration-city
  type: L1
  audio:
    - 女：下个月的汉语考试，你报名了吗？
    - 男：报了，不过得{děi}坐高铁去南京考。
    - 女：咱们学校不是也能考吗？
    - 男：我想着最后一天再报也来得及，谁知道早就满了。
  translation: |-
    Woman: Have you registered for next month's Chinese exam?
    Man: Yes, but I have to take the high-speed train to Nanjing for it.
    Woman: Can't you take it at our school?
    Man: I thought the last day would be soon enough to register. Little did I know it had filled up long before.
  questions:
    - text: 男的为什么要去南京考试？
      translation: Why is the man taking the exam in Nanjing?
      answer: 报名太晚了
      distractors: [想顺便去旅游, 学校取消了考试, 报名时选错了城市]
      explanation: He waited until 最后一天, when it was 满了. The school still holds the exam, so 学校取消了考试 is wrong.

- id: shop-sign-typo
  type: L1
  audio:
    - 男：你们门口的牌子上有个错字，没人告诉你吗？
    - 女：每天都有好几个人进来告诉我。
    - 男：那怎么还不改？
    - 女：他们进来以后，一般都会顺便买点儿东西呀{ya}。
  translation: |-
    Man: There's a wrong character on the sign at your door. Hasn't anyone told you?
    Woman: Several people come in to tell me every day.
    Man: Then why haven't you corrected it?
    Woman: Once they're inside, they usually buy something.
  questions:
    - text: 女的为什么不改那个字？
      translation: Why doesn't the woman correct the character?
      answer: 对生意有好处
      distractors: [没有人注意到, 换牌子太贵了, '每天忙得{de}没时间']
      explanation: Those who come in 顺便买点儿东西. Several people mention it daily, so 没有人注意到 is wrong.

- id: football-at-midnight
  type: L1
  audio:
    - 女：都一{yī}点了，你怎么还不睡？比赛不是结束了吗？
    - 男：结束了，我躺了半天也睡不着{zháo}。
    - 女：又输了？别难过了。
    - 男：赢了！最后十秒进的球，我现在心还跳得{de}厉害呢。
  translation: |-
    Woman: It's one o'clock. Why aren't you asleep? Isn't the game over?
    Man: It is. I've been lying here for ages and can't sleep.
    Woman: Did they lose again? Don't be upset.
    Man: They won! They scored in the last ten seconds, and my heart is still pounding.
  questions:
    - text: 男的为什么睡不着{zháo}？
      translation: Why can't the man sleep?
      answer: 太兴奋了
      distractors: [心里很失望, 身体不舒服, 还在等比赛结果]
      explanation: 赢了 and the pounding heart show excitement. Losing (心里很失望) is only the woman's guess.

- id: birthday-cake-address
  type: L1
  audio:
    - 男：您好，您订的蛋糕送到了，可敲门没人开。
    - 女：我就在家呀{ya}。你是在花园小区三号楼吗？
    - 男：不是，您留的地址是银行大楼八层。
    - 女：那是我单位，我忘改了，麻烦你再跑一趟吧。
  translation: |-
    Man: Hello, I've brought the cake you ordered, but no one is answering the door.
    Woman: But I'm at home. Are you at Building 3, Garden Estate?
    Man: No, the address you gave is the eighth floor of the bank building.
    Woman: That's my workplace. I forgot to change it. Could you bring it over here, please?
  questions:
    - text: 男的现在在哪儿？
      translation: Where is the man now?
      answer: 女的上班的地方
      distractors: [女的家门口, 花园小区的入口, 银行旁边的蛋糕店]
      explanation: He is at the bank building, and she says 那是我单位. She is at home and he is not there (女的家门口).
