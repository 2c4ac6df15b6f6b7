- id: words-long-pants
  type: R1
  questions:
    - text: 这条裤子有点儿长{cháng}，不过____改一下就能穿了。
      translation: These pants are a bit long, but with a slight alteration they will fit.
      answer: 稍微
      explanation: 稍微 pairs with verb + 一下 to mean "slightly." 禁止 would forbid the alteration.
    - text: 经验不是一两天就能得到的，需要在工作中慢慢____。
      translation: Experience can't be gained in a day or two; it has to be built up slowly at work.
      answer: 积累
      explanation: 积累 is the verb for building up 经验. One adapts to (适应) a situation, not to experience.
    - text: 她刚从南方搬到北京，还不太____这里寒冷的冬天。
      translation: She has just moved to Beijing from the south and isn't used to the cold winters yet.
      answer: 适应
      explanation: A newcomer has to 适应 the climate. 积累 cannot take a season as its object.
    - text: 这本说明书写得{de}很____，每一步都有图片和例子。
      translation: This manual is very detailed, with pictures and examples for every step.
      answer: 详细
      explanation: 每一步都有图片和例子 explains 详细. 稍微 is an adverb and cannot follow 很.
    - text: 教小孩子画画儿要有____，不能一看他画错就生气。
      translation: Teaching a small child to draw takes patience; you can't get angry at every mistake.
      answer: 耐心
      explanation: 有耐心 contrasts with getting angry at once. 详细 is an adjective and cannot follow 有.
  distractors: [禁止]

- id: dialogues-yogurt-errand
  type: R1
  questions:
    - text: |-
        女：我去超市买点儿酸奶。
        男：那你____把门口的垃圾带下去吧。
      translation: |-
        Woman: I'm going to the supermarket for some yogurt.
        Man: Then take the trash by the door down on your way.
      answer: 顺便
      explanation: 顺便 adds a small task to a trip already planned. 估计 makes a guess and does not fit a request.
    - text: |-
        男：师傅，到火车站还要多久？
        女：前面有点儿堵车，____还得{děi}二十分钟。
      translation: |-
        Man: Driver, how much longer to the train station?
        Woman: There's some traffic ahead. I'd guess another twenty minutes.
      answer: 估计
      explanation: 估计 introduces an estimate of time. 顺便 needs a second action.
    - text: |-
        女：听说那个话剧特别好，你去看了吗？
        男：没有，真____，我去的时候票已经卖完了。
      translation: |-
        Woman: I hear that play is great. Did you see it?
        Man: No, sadly. The tickets were sold out when I got there.
      answer: 可惜
      explanation: 真可惜 regrets a missed chance. Missing a play is no reason to feel 骄傲.
    - text: |-
        男：公司想让我去上海工作两年。
        女：这可|是大事，你最好先跟家里人____一下。
      translation: |-
        Man: The company wants me to work in Shanghai for two years.
        Woman: That's a big decision. You'd better talk it over with your family first.
      answer: 商量
      explanation: 跟 someone 商量 is to talk a decision over. 估计 does not take 跟 + person.
    - text: |-
        女：你每天几点起床？
        男：一般六点半，不过周末____也会睡到八九点。
      translation: |-
        Woman: What time do you get up?
        Man: Usually 6:30, though on weekends I occasionally sleep until eight or nine.
      answer: 偶尔
      explanation: 偶尔也会 marks an exception to 一般. 顺便 would need another activity to go along with.
  distractors: [骄傲]

- id: elevator-repair-notice
  type: R2
  text: 各位邻居：三号楼的电梯将于本{2}周三上午九点至十二点进行安全检查，检查时暂停使用。家中有老人需要出门的，请提前安排好时间。给您带来不便，十分抱歉。
  translation: "Dear neighbors: The elevator in Building 3 will undergo a safety inspection from nine to noon this Wednesday and will be out of service during that time. If elderly members of your household need to go out, please plan ahead. We apologize for the inconvenience."
  questions:
    - text: 周三上午，三号楼的人：
      translation: "On Wednesday morning, people in Building 3:"
      answer: 只能走楼梯
      distractors: [不可以出门, 要检查家里的安全, 九点前不能坐电梯]
      explanation: The elevator 暂停使用, which leaves the stairs. People are asked to plan ahead, not to stay in (不可以出门).

- id: saying-no
  type: R2
  text: 有些人不好意思拒绝别人，什么事都答应，最后却因为做不到而让对方失望。其实，如果事情超过了自己的能力，不如一开始就说清楚，这样对方还有时间去想别的办法。
  translation: Some people are too embarrassed to refuse and agree to everything, only to disappoint the other person when they can't deliver. If something is beyond you, it is better to say so at the start, so that the other person still has time to find another way.
  questions:
    - text: 这段话建议我们：
      translation: "The passage advises us to:"
      answer: 帮不了就早说
      distractors: [先答应再想办法, 多帮别人想办法, 别随便拒绝别人]
      explanation: 不如一开始就说清楚 advises refusing early. It is the other person who will 想别的办法, so 多帮别人想办法 is wrong.

- id: panda-newborn
  type: R2
  text: 大熊猫看起来又大又胖，可是刚出生时却小得{de}让人吃惊，一般只有一百克左右，差不多是妈妈体重的九百分之一。那时它们什么也看不见，完全离不开妈妈的照顾。
  translation: Giant pandas look big and round, but at birth they are astonishingly small, usually only about a hundred grams, roughly one nine-hundredth of the mother's weight. At that point they can see nothing and depend completely on their mother's care.
  questions:
    - text: 刚出生的大熊猫：
      translation: "A newborn panda:"
      answer: 非常轻
      distractors: ["长{zhǎng}得{de}很胖", 有九百克重, 只能看见妈妈]
      explanation: 只有一百克左右 means very light. 九百 belongs to the fraction of the mother's weight, not to 有九百克重.

- id: lawyer-to-cook
  type: R2
  text: 张伟原来是一名律师，收入很高，但他总觉得不快乐。三十五岁那年，他不|管家人的反对，回|家乡开了一家小餐厅。现在他虽然赚得{de}没有以前多，脸上的笑却多了。
  translation: Zhang Wei used to be a well-paid lawyer, but he never felt happy. At thirty-five, despite his family's objections, he went back to his hometown and opened a small restaurant. He earns less now, but he smiles more.
  questions:
    - text: 关于张伟，可以知道：
      translation: What do we learn about Zhang Wei?
      answer: 选择了另一种职业
      distractors: [收入增加了, 三十五岁才当上律师, 一直有家人支持]
      explanation: He went from 律师 to running a restaurant. 赚得没有以前多 rules out 收入增加了.

- id: shopping-cart-wait
  type: R2
  text: 网购时看到喜欢的东西，我不会马上付钱，而是先把它放进“购物车”，三天以后再看。这时候我常常发现，自己已经不那么想要了。这个办法一年能帮我省{2}下好几千块。
  translation: When I see something I like online, I don't pay right away. I put it in my cart and look again three days later. By then I often find that I no longer want it so much. This saves me several thousand yuan a year.
  questions:
    - text: “我”为什么要等三天？
      translation: Why does the writer wait three days?
      answer: 让自己冷静一下
      distractors: [等商品降低价格, 先存够买东西的钱, 想多比较几家店]
      explanation: "After waiting, 已经不那么想要了: the impulse cools. The savings come from not buying, not from a discount (等商品降低价格)."

- id: tea-seven-tenths
  type: R2
  text: 在中国，给客人倒{dào}茶时一般不倒{dào}满，倒{dào}到杯子的七分左右就可以了。这是因为茶水很热，太满了客人不好拿，还容易伤到手。所以，茶没倒{dào}满并不是不热情，而是一种礼貌。
  translation: In China, a guest's teacup is usually not filled to the top; about seven-tenths is enough. Tea is hot, and a full cup is hard to hold and can easily burn the hand. So a cup that isn't full is not a sign of coldness but a courtesy.
  questions:
    - text: 茶不倒{dào}满主要是为了：
      translation: "The cup is not filled mainly in order to:"
      answer: 让客人拿起来更安全
      distractors: ["让茶水凉得{de}更快", 方便随时加|热水, 提醒客人早点儿走]
      explanation: 太满了客人不好拿 shows concern for the guest. 并不是不热情 rules out a hint to leave (提醒客人早点儿走).

- id: translator-wanted
  type: R2
  text: 本{2}公司现招聘一名翻译，要求本科以上，至少有两年工作经验，能经常出差，专业和年龄都没有要求。有兴趣的朋友请在月底前把个人{gèrén}材料发到公司邮箱，我们不接受电话报名。
  translation: Our company is hiring a translator. Applicants need at least a bachelor's degree and two years of work experience and must be able to travel often. There are no requirements as to major or age. If interested, email your documents to the company by the end of the month. We do not take applications by phone.
  questions:
    - text: 应聘的人必须：
      translation: "Applicants must:"
      answer: 以前工作过{guo}
      distractors: [是翻译专业的, 先打电话报名, 已经硕士毕业]
      explanation: The notice requires 至少有两年工作经验. It sets no requirement for the major, so 是翻译专业的 is wrong.

- id: lightning-first
  type: R2
  text: 下大雨时，我们有时会先看到天上的光，过{guò}几秒才听到很响的声音。其实它们是同时产生的，只是光比声音快得{de}多。中间每差三秒，就说明它离你又远了大约一公里。
  translation: In a storm, we sometimes see a flash in the sky first and hear the loud noise a few seconds later. They are actually produced at the same time. Light simply travels much faster than sound. Every three seconds between the two means that the flash is about one more kilometer away.
  questions:
    - text: 如果看到光六秒后才听到声音，它离你大约：
      translation: "If you hear the noise six seconds after the flash, the flash is about this far away:"
      answer: 两公里
      distractors: [一公里, 三公里, 六公里]
      explanation: 每差三秒 stands for 大约一公里, so six seconds means two kilometers. 六公里 counts one kilometer for every second.

- id: community-tool-room
  type: R2
  text: 我们小区有一间特别的屋子，里面放着小桌子、行李箱等平时很少用到的东西，都是邻居们从自己家拿来的。谁有需要，扫码就能免费借走，三天内还{huán}回来就行{xíng}。这样一来，大家不仅少花了钱，互相之间也熟悉起来了，以前见面不说话的人，现在都会打招呼了。
  translation: Our housing complex has a special room holding small tables, suitcases and other rarely used things, all brought by neighbors from their own homes. Anyone who needs something can scan a code and borrow it free, as long as it is back within three days. People not only spend less but have also got to know each other; those who never used to speak now say hello.
  questions:
    - text: 那间屋子里的东西：
      translation: "The things in that room:"
      answer: 由邻居们提供
      distractors: [只能借用一天, 是小区新买的, 要付钱才能借]
      explanation: They are 邻居们从自己家拿来的. Scanning a code is for borrowing 免费, so 要付钱才能借 is wrong.
    - text: 有了那间屋子以后，邻居们：
      translation: "Since the room opened, the neighbors:"
      answer: 互相之间关系更近了
      distractors: [花的钱更多了, "不用再还{huán}东西了", 常在那间屋子里聚会]
      explanation: 互相之间也熟悉起来了 means closer relations. 少花了钱 contradicts 花的钱更多了.

- id: wrong-answer-notebook
  type: R2
  text: 不少学生做完题，只{zhǐ}看一下分数就把它扔到一边，结果下次还在同样的地方出错。王老师要求学生准备一个本子，专门记做错的题，并写清楚错的原因。她常说，做对的题只能证明你已经会了什么，而做错的题才能告诉你接下来应该往哪儿努力。
  translation: Many students finish an exercise, glance at the score and toss it aside, then make the same mistakes next time. Ms. Wang has her students keep a notebook just for questions they got wrong, with the reason for each mistake. She often says that right answers only prove what you already know, while wrong ones tell you where to work next.
  questions:
    - text: 王老师让学生在本子上写什么？
      translation: What does Ms. Wang have students write in the notebook?
      answer: 为什么没做对
      distractors: [每次考试的分数, 做对的题有哪些, 接下来的学习计划]
      explanation: They record wrong answers and 错的原因. Looking only at scores (每次考试的分数) is the habit she wants to change.
    - text: 王老师认为错误：
      translation: "Ms. Wang believes that mistakes:"
      answer: 能指出学习方向
      distractors: [应该赶快被忘记, 能证明学|会了什么, 比分数更让人难过]
      explanation: They 告诉你接下来应该往哪儿努力. She has them written down, the opposite of 应该赶快被忘记.

- id: last-runner
  type: R2
  text: 上中学时，我参加过{guo}一次三千米比赛。跑到一半，我的肚子突然疼了起来，只好放慢速度，看着别人一个一个地{de}超过我。等其他人都跑完了，我还剩四百米。操场上那么多人看着，我觉得脸都红了，真想马上停下来。就在这时，刚得{dé}了第一名的那个外班同学又回到了操场上。他什么也没说，只是陪在我旁边慢慢地{de}跑，一直到我跑完。那天我是最后一名，却听到了全场最热情的加油声。二十年过去了，我早忘了自己的成绩，可是那个同学一直是我最|好的朋友。
  translation: In middle school I once ran a 3,000-meter race. Halfway through, my stomach suddenly began to hurt, so I had to slow down and watch the others pass me one by one. When they had all finished, I still had 400 meters to go. With so many people watching, I felt my face turn red and wanted to stop. Just then the student from another class who had come first returned to the track. He said nothing, just jogged beside me until I finished. I came last that day, yet I heard the warmest cheers of all. Twenty years on, I have long forgotten my time, but that student is still my best friend.
  questions:
    - text: “我”为什么跑得{de}慢了？
      translation: Why did the writer slow down?
      answer: 身体忽然有些不舒服
      distractors: [觉得不好意思, 不小心伤了脚, "想为{wèi}最后四百米留力气"]
      explanation: 肚子突然疼了起来 is the reason. The pain was in the stomach, not the foot (不小心伤了脚).
    - text: 第一名的同学做了什么？
      translation: What did the winner do?
      answer: 和“我”一起跑完
      distractors: ["大声为{wèi}“我”加油", 放弃了自己的比赛, 停下来等“我”]
      explanation: He 陪在我旁边慢慢地跑，一直到我跑完. 他什么也没说 rules out 大声为“我”加油.
    - text: 这次比赛让“我”得到了：
      translation: "The race brought the writer:"
      answer: 一段友谊
      distractors: [一次再跑的机会, 理想的成绩, 老师的表扬]
      explanation: The ending says 那个同学一直是我最好的朋友. The writer came last, so 理想的成绩 is wrong.

- id: clauses-cycling-to-work
  type: R3
  text: 以前我每天开车上班，____。今年春天，车坏了，我只好骑了几天自行车。没想到，____，而且能顺便锻炼身体。现在，____，我却很少开它，只有刮风下雨的时候才用一用。
  translation: I used to drive to work every day and got annoyed whenever I hit traffic. This spring the car broke down, so I had to cycle for a few days. To my surprise, cycling was ten minutes faster than driving, and it gave me some exercise too. Now, although the car was fixed long ago, I rarely drive it, and use it only in bad weather.
  questions:
    - answer: 路上一堵车就心烦
      explanation: The opening describes the days of driving, so traffic belongs here. Cycling has not been mentioned yet.
    - answer: 骑车竟然比开车还快十分钟
      explanation: 没想到 leads to 竟然, and 而且 then adds a second advantage of cycling.
    - answer: 尽管车早就修好了
      explanation: 尽管 pairs with the 却 in 我却很少开它, and 它 refers to the car.

- id: clauses-mid-autumn
  type: R3
  text: 中秋节是中国人非常重视的一个节日。这一天的月亮又大又亮，____。因此，不管工作多忙，____。饭后，全家人坐在院子里，一边看月亮，一边吃月饼。过去，月饼的味道只有简单的几种，____，连巧克力的、咖啡的都有。当然，每年也有不少人因为离家太远而回不去，____。虽然不在一起，但是抬头看到的是同一个月亮。
  translation: The Mid-Autumn Festival matters a great deal to Chinese people. The moon that day is big and bright, and seeing it makes people think of their families. So however busy they are, everyone hopes to get home for dinner. Afterward the family sits in the courtyard, looking at the moon and eating mooncakes. In the past mooncakes came in only a few simple flavors, but now there are so many that it is hard to choose, even chocolate and coffee. Of course, every year many people live too far away to go home and have to see their parents by video. They may be apart, but when they look up they see the same moon.
  questions:
    - answer: 人们看到它就会想起自己的家人
      explanation: 它 refers to the moon just described, and thinking of family is the reason behind 因此.
    - answer: 大家都希望能赶回家吃顿晚饭
      explanation: 不管 needs a following 都, and 晚饭 prepares for 饭后.
    - answer: 现在却多得{de}让人不知道怎么选
      explanation: 现在却 contrasts with 过去, and the chocolate and coffee flavors illustrate 多.
    - answer: 他们只好通过视频和父母见面
      explanation: 他们 are the people who 回不去, and 只好 introduces their second-best choice.
