- id: interview-professional-organizer
  type: L3
  audio:
    - 男：王女士，您是一位整理师，专门帮别人收拾家。当初怎么会想到做这一行{háng}？
    - 女：很多人以为我从小就爱干净，恰恰相反。我原来是做会计的，家里乱得{de}很。有一次出国前怎么也找不到护照，机票白白作废了。我下决心收拾了一个月，把过程发到网上，没想到有人留言问我能不能上门，这就是我的第一位客户。
    - 男：到了客户家，您第一步做什么？是让他们扔东西吗？
    - 女：不，头一个小时我什么都不碰，只请主人像平时下班那样，从进门开始走一遍。钥匙随手放在哪儿，外套脱在哪儿，我都记下来。如果他总把衣服搭在沙发上，我就在沙发旁边放个衣架，而不是要求他走到卧室去。改变东西的位置，比改变人容易多了。
    - 男：有没有您不愿意接的订单？
    - 女：有。房子再乱、东西再多我都不怕，但如果是趁家人不在，让我去收拾那个人的东西，给多少钱我也不去。刚入行{háng}时，一位女士请我清理她父亲的书房。我干{gàn}得{de}特别卖力，结果老人回来以后，在屋里站了半天，说这不是他的房间了。那个表情我一辈子也忘不了。
    - 男：您怎么判断一次整理是否成功？看前后对比的照片吗？
    - 女：照片只能说明我走的那天很整齐。我会在三个月以后再去一次，那时候家里肯定又有点儿乱了，这很正常。我就请主人自己收拾，我在旁边看表。一刻钟以内能恢复，就|算成功；不能，就说明我的方案有问题，我免费重{chóng}做。
    - 男：今后有什么打算？
    - 女：不少人劝我开培训班，说那样赚钱快，可我觉得自己还不够格。眼下我正跟一家养老院合作，帮即将入住的老人挑选要带的物品。从一整套房子里挑出两个箱子，这件事太需要有人陪着做了。
  translation: |-
    Man: Ms. Wang, you are a professional organizer who tidies people's homes. How did you get into it?
    Woman: People assume that I was always tidy. Quite the opposite. I was an accountant with a very messy home. Once I could not find my passport before a trip abroad, and the ticket was wasted. I spent a month tidying and posted the process online, and someone asked whether I made house calls. That was my first client.
    Man: What do you do first at a client's home? Make them throw things out?
    Woman: No. For an hour I touch nothing, and ask the owner to walk through from the door as if coming home from work. I note where the keys and coat land. If clothes always go on the sofa, I put a rack beside it instead of asking him to walk to the bedroom. Moving things is far easier than changing people.
    Man: Are there jobs that you refuse?
    Woman: Yes. No mess frightens me, but I will not tidy someone's things while that person is away, at any price. Early on, a woman had me clear her father's study. I worked very hard, and when he came home he stood there for ages and said that it was no longer his room. I will never forget his face.
    Man: How do you judge success? By before-and-after photos?
    Woman: Photos show only that it was neat the day I left. I go back in three months, when it is bound to be a little messy again, and time the owner tidying up. Within fifteen minutes is a success. Otherwise my plan was faulty, and I redo it free.
    Man: What are your plans?
    Woman: Many urge me to run courses for quick money, but I do not feel qualified. I am working with a care home, helping people who are about to move in choose what to bring. Picking two suitcases out of a whole home is not something that anyone should do alone.
  questions:
    - text: 女的的第一位客户是怎么来的？
      translation: How did she get her first client?
      answer: 看到了她分享的经历
      distractors: [是她做会计时的同事, 是她在机场偶然认识的, 由一家养老院介绍而来]
      explanation: She 把过程发到网上 and a reader asked her to come. Accounting was only her earlier job.
    - text: 到客户家以后，女的首先做什么？
      translation: What does she do first at a client's home?
      answer: 了解主人的日常习惯
      distractors: [给每个房间拍下照片, 请主人挑出不|要的东西, 把沙发上的衣服挂起来]
      explanation: She has the owner 像平时下班那样 walk through, and takes notes. In that hour she touches nothing.
    - text: 女的会拒绝哪种订单？
      translation: What kind of job does she refuse?
      answer: 物品的主人不在场的
      distractors: [需要整理大量书籍的, 家里有老人一起住的, 要求当天就必须完成的]
      explanation: She refuses to work 趁家人不在 on that person's things. The study was an example; quantity does not worry her.
    - text: 女的认为怎样才算整理成功？
      translation: What does she count as success?
      answer: 乱了以后能很快还原
      distractors: [三个月内始终保持整齐, 前后的照片对比明显, 找东西不超过一刻钟]
      explanation: 一刻钟以内能恢复，就算成功. She expects some mess after three months.

- id: interview-climbing-route-setter
  type: L3
  audio:
    - 女：张先生，您是攀岩馆的定线员。很多听众还不了解这个职业，能介绍一下吗？
    - 男：简单地{de}说，墙上那些五颜六色的石头装在哪儿，是由我决定的。我就像出题的老师，顾客用身体来答题。我们馆每六个星期就要把线路全部换一遍，倒{dào}不是因为石头磨坏了，而是大家一旦记住了答案，就不想再来了。
    - 女：是不是越难的线路越不好设计？
    - 男：正相反。想难住高手很容易，把石头换小一点儿、放远一点儿就行{xíng}。最费脑子的是给初学者{chūxuézhě}的线路，既要让他爬得{de}上去，又不能像爬梯子那么枯燥。最好是让他在中间掉下来两三次，然后突然发现，原来转{zhuǎn}一下身就够着{zháo}了。那一瞬间，他就爱上这项运动了。
    - 女：您在工作中犯过{guo}什么错误吗？
    - 男：我身高一米八五，头两年都是按自己的感觉来定。有一次少儿比赛，我定的一条线，二十个孩子全在同一个地方掉了下来，根本排不出名次。他们不是技术不行，是胳膊不够长{cháng}。从那以后，每条线开放之前，我都要请馆里个子最矮的同事|先试一遍。
    - 女：如果顾客没按您设计的方法，也爬上去了，您会把线路改掉吗？
    - 男：年轻时会，觉得没面子，当天晚上就去把漏洞补上。现在不会了，只要没有危险，我就留着，还会把他的动作录下来。说实话，我不少得意的设计，都是从顾客那儿“偷”来的。
    - 女：有人说，干{gàn}这一行{háng}得{děi}先拿过{guo}冠军。您招徒弟时看重什么？
    - 男：我自己最|好的成绩也就是省里第八。水平当然不能太差，但我面试时，会让他在馆里坐一个下午，然后告诉我，刚才那些人都是为什么掉下来的。能把别人的困难看明白，比自己爬得{de}高更重要。
  translation: |-
    Woman: Mr. Zhang, you are a route setter at a climbing gym. Could you explain the job?
    Man: I decide where the colorful holds go on the wall. I am like a teacher setting questions that customers answer with their bodies. We change all the routes every six weeks, not because the holds wear out, but because once people remember the answers they stop coming.
    Woman: Are harder routes harder to design?
    Man: The reverse. Stumping an expert is easy: use smaller holds, farther apart. Beginners' routes take the most thought. They must be climbable but not dull like a ladder. Ideally the climber falls two or three times, then suddenly finds that a turn of the body brings the hold in reach. At that moment he falls in love with the sport.
    Woman: Have you made mistakes?
    Man: I am 1.85 meters tall, and for two years I set by my own feel. At one children's contest, all twenty fell at the same spot on my route, and could not be ranked. Their technique was fine; their arms were too short. Since then our shortest colleague tries every route before it opens.
    Woman: If a customer gets up by a method that you did not design, do you change the route?
    Man: When young I did, out of pride, that very night. Now I leave it if it is safe, and film the moves. Honestly, many of my proudest designs were "stolen" from customers.
    Woman: Some say that a setter must have been a champion. What do you look for in an apprentice?
    Man: My own best was eighth in the province. They cannot be bad climbers, but at the interview I have them sit in the gym for an afternoon and then tell me why people fell. Understanding others' difficulties matters more than climbing high.
  questions:
    - text: 这家攀岩馆为什么定期更换线路？
      translation: Why does the gym change its routes regularly?
      answer: 让顾客始终保持新鲜感
      distractors: [石头用久了会损坏, 为了配合各种比赛, 逐步提高线路的难度]
      explanation: 大家一旦记住了答案，就不想再来了. He says that worn holds are not the reason.
    - text: 那次少儿比赛出了什么问题？
      translation: What went wrong at the children's contest?
      answer: 他没考虑到选手的身材
      distractors: ['线路简单得{de}分不出高低', '参赛的孩子技术不|过关{guòguān}', 试线的同事没发现漏洞]
      explanation: He set by his own height, and their 胳膊不够长. They could not be ranked because all fell, not because it was easy.
    - text: 发现顾客用了别的爬法，男的现在会怎么做？
      translation: What does he do now when a customer finds another method?
      answer: 记录下来作为参考
      distractors: [当天晚上修改线路, 上前示范正确的动作, 请对方来馆里当同事]
      explanation: He films it and borrows the ideas. Changing the route that night is what he did 年轻时.
    - text: 男的招徒弟时最看重什么？
      translation: What does he value most in an apprentice?
      answer: 观察和分析问题的能力
      distractors: [在省级比赛中的名次, '长{cháng}时间工作的体力', 与顾客打交道的技巧]
      explanation: They must watch and say 为什么掉下来. He puts this above climbing results.

- id: interview-memoir-writer
  type: L3
  audio:
    - 男：陈女士，您已经替六十多位普通老人写过{guo}回忆录了。一般是谁来找您？
    - 女：九成是子女，想把它当作生日礼物。老人自己起初大都不乐意，倒{dào}不是怕泄露隐私，而是觉得自己一辈子平平凡凡，没什么可写的，何必花这个钱。
    - 男：那您怎么让他们开口呢？
    - 女：我以前在报社当记者，习惯问“您一生中最难忘的事是什么”，结果老人要么答不上来，要么说得{de}像工作总结。后来我改问很小的事，比如第一个月的工资是怎么花的，小时候家里吃饭谁先动筷子。这么一问，他能讲一下午。还有，采访时我一定请子女回避，孩子在旁边，他就只肯当父亲，不肯当他自己了。
    - 男：老人的记忆难免有差错，您会去核实吗？
    - 女：年份、地名这些，我会查资料改过来。但是两个人对同一件事说法不同，我就不当法官了。有一对老夫妻，都说当年是对方先写的信，争得{de}脸都红了。我就把两个版本并排印在左右两页上，后来他们全家最爱看的就是这两页。
    - 男：写作过程中，最难的是什么？
    - 女：是忍住不把句子改漂亮。我写的第一本，用了很多成语，自己挺得意。那位老太太的孙女看完，很客气地{de}说，写得{de}真好，就是不像我奶奶。我回去把录音重新听了一遍，整本重{chóng}写。现在连他们的方言和口头语，我都尽量留着。
    - 男：这样的书一般印多少本？有没有想过{guo}正式出版？
    - 女：通常就二十本。有出版社找过{guo}我，想挑几篇编成一本书，老人|们也同意，可我考虑再三，还是谢绝了。以后的老人要是知道可能有陌生人看，讲的时候就会有所保留。这种书的读者本来就不用多，有的读者现在还没出生呢。
  translation: |-
    Man: Ms. Chen, you have written memoirs for over sixty ordinary old people. Who usually comes to you?
    Woman: Nine in ten are children wanting a birthday gift. The old people are mostly unwilling at first, not for privacy, but because they feel that their ordinary lives hold nothing worth writing or paying for.
    Man: How do you get them talking?
    Woman: As a former reporter I used to ask for their most unforgettable experience, and got either nothing or a work report. Now I ask small things, like how they spent their first wages or who picked up chopsticks first at home. Then they talk all afternoon. I also always ask the children to leave. With a child there, a man will only be a father, not himself.
    Man: Memories have errors. Do you check them?
    Woman: I look up and correct years and place names. But when two people disagree, I do not play judge. One old couple each insisted, red in the face, that the other wrote first. I printed both versions on facing pages, and those became the family's favorite.
    Man: What is hardest in the writing?
    Woman: Resisting making the sentences pretty. My first book was full of idioms, and I was proud of it. The granddaughter said politely that it was well written but not like her grandma. I listened to the recordings again and rewrote it all. Now I keep even their dialect and pet phrases.
    Man: How many copies do you print? Have you thought of publishing?
    Woman: Usually twenty. A publisher wanted to make an anthology, and the old people agreed, but after much thought I declined. If future subjects knew that strangers might read it, they would hold back. These books need few readers, and some of them are not born yet.
  questions:
    - text: 老人|们起初为什么不愿意写回忆录？
      translation: Why are the old people unwilling at first?
      answer: 认为自己的经历太普通
      distractors: [担心个人隐私被人知道, 许多往事已经记不清了, 不习惯和记者打交道]
      explanation: They feel 一辈子平平凡凡，没什么可写的. She says that privacy is not the reason.
    - text: 那对老夫妻说法不一致，女的是怎么处理的？
      translation: How did she handle the couple's disagreement?
      answer: 把两种说法都写进书里
      distractors: [找出当年的信来核实, 请他们的子女来判断, 把这件事从书里删掉]
      explanation: She printed 两个版本 side by side. She checks only things like years and place names.
    - text: 女的为什么重{chóng}写了第一本书？
      translation: Why did she rewrite her first book?
      answer: 语言不符合老人的风格
      distractors: [年份和地名的错误太多, 里面的方言让人看不懂, 漏掉了录音里的重要内容]
      explanation: It was full of idioms and 不像我奶奶. Dialect is what she now keeps.
    - text: 女的为什么谢绝了出版社？
      translation: Why did she turn down the publisher?
      answer: 怕今后的老人不敢畅谈
      distractors: [书中的老人不同意, 觉得不会有多少读者, 不愿意只挑选其中几篇]
      explanation: Future subjects 讲的时候就会有所保留. The people already written about had agreed.

- id: interview-shoe-tester
  type: L3
  audio:
    - 女：刘先生，听说您的工作就是每天穿着新鞋走路，很多人都羡慕您。
    - 男：他们要是知道我一天得{děi}走二十五公里，就不羡慕了。我在鞋厂做试穿员，已经十二年了。当初被录用，也不是因为我体力好，那天来应聘的还有运动员呢。厂里量{liáng}了所有人的脚，我的长短、宽窄跟他们的标准模型几乎一模一样，就这么简单。
    - 女：现在不是有机器可以测试吗？为什么还需要人？
    - 男：机器能把鞋底弯上十万次，告诉你它什么时候断，这一点我比不了。但是它不会说“走到第八公里，小脚趾有点儿发热”。很多毛病在商店里试两分钟是感觉不到的。我还常常左右脚各穿一个版本，而且不让设计师告诉我哪只{zhī}是改进过{guo}的，以免心里先有了倾向。
    - 女：您的意见，设计师都会接受吗？
    - 男：早些年经常吵架。我说不舒服，他问哪儿不舒服，我又说不清楚。后来我想了个办法，每次都穿白袜子，哪儿难受，就当场用笔在袜子上画个圈，写上时间。回来把袜子往他桌上一放，比写三页报告都管用。
    - 女：这些年，哪一双鞋给您的印象最深？
    - 男：是一款给老年人设计的鞋。我穿了半个月，觉得又软又轻，打了最高分。结果上市后|退货的特别多。我去养老院一看才明白，老人弯不下腰，根本穿不进去。我只顾测试穿上以后的感觉，却忽略了穿的过程。现在测这类鞋，我都要求自己不|用手，站着把它穿上。
    - 女：做这份工作，生活上有什么限制吗？
    - 男：吃什么倒{dào}没人管，但体重上下不能超过两公斤，否则脚的尺寸就变了。我原来最爱踢足球，怕受伤，也戒了。不过我不觉得亏，在街上看见有人穿着我试过{guo}的鞋，走得{de}轻轻松松，我就挺自豪。
  translation: |-
    Woman: Mr. Liu, I hear that your job is walking in new shoes every day. Many envy you.
    Man: They would not if they knew that I walk 25 kilometers a day. I have been a wear tester at a shoe factory for twelve years. I was not hired for stamina; athletes applied that day too. They measured everyone's feet, and mine matched their standard model almost exactly. That was all.
    Woman: Can't machines do the testing now?
    Man: A machine can bend a sole 100,000 times and tell you when it breaks, which I cannot. But it will not say, "At kilometer eight the little toe gets warm." Many faults do not show in two minutes in a shop. I often wear a different version on each foot, and do not let the designer tell me which is the improved one, so that I am not biased.
    Woman: Do designers accept your views?
    Man: We used to quarrel. I would say that it was uncomfortable but could not say where. Then I began wearing white socks, circling any sore spot on the sock at once and writing the time. Putting the sock on his desk works better than a three-page report.
    Woman: Which shoe do you remember best?
    Man: One for old people. After two weeks I found it soft and light and gave it top marks. But returns were very high. At a care home I saw why: they could not bend down and could not get it on. I had tested how it felt on and overlooked putting it on. Now I make myself put such shoes on standing, without hands.
    Woman: Does the job restrict your life?
    Man: No one controls my diet, but my weight must stay within two kilos, or my foot size changes. I gave up soccer, which I loved, for fear of injury. But I do not feel shortchanged. I am proud when I see someone walking easily in shoes that I tested.
  questions:
    - text: 男的当初为什么被录用？
      translation: Why was he hired?
      answer: 脚的尺寸符合厂里的标准
      distractors: [体力比别人都好, '曾经当过{guo}运动员', 善于描述自己的感受]
      explanation: His feet 跟他们的标准模型几乎一模一样. He says that it was not stamina.
    - text: 男的怎样改善了与设计师的沟通？
      translation: How did he improve communication with the designers?
      answer: 随时标出不适的部位
      distractors: ['把报告写得{de}更加详细', 请设计师一起去试穿, 用机器的数据做证明]
      explanation: He circles the sore spot on his sock 当场. That works better than a long report.
    - text: 那款老年鞋为什么退货多？
      translation: Why were so many of the shoes for old people returned?
      answer: 穿的时候太费劲
      distractors: ['鞋底软得{de}站不|稳', 走久了脚会发热, 不到半个月就坏了]
      explanation: 老人弯不下腰，根本穿不进去. Softness was what he liked about them.
    - text: 为了这份工作，男的必须做到什么？
      translation: What must he do for the job?
      answer: 保持体重稳定
      distractors: [按厂里的规定饮食, 每周坚持踢足球, 上街只穿本厂的鞋]
      explanation: 体重上下不能超过两公斤. No one controls what he eats.

- id: interview-school-cafeteria-head
  type: L3
  audio:
    - 男：李老师，您负责这所中学的食堂以后，学生倒{dào}掉的饭菜减少了一半多。您是从哪儿入手的？
    - 女：从垃圾桶。以前学校每学期都发问卷，学生都说希望多点儿蔬菜、少点儿油，可真照着做了，剩得{de}更多。他们填的是自己认为正确的答案。所以我上任头一个月，每天中午就站在收盘子的地方，看他们到底倒{dào}了些什么。
    - 男：有什么发现？
    - 女：我原以为倒{dào}得{de}最多的是青菜，其实是鱼和虾。一问，他们说不是不爱吃，是吃起来太慢。中午就那么点儿时间，还想去操场打会儿球，谁有工夫挑{tiāo}刺呢？后来我们把鱼都做成没有刺的鱼片，做法、味道都没变，就很少有人剩了。
    - 男：有的学校规定剩饭要扣分，你们试过{guo}吗？
    - 女：试过{guo}两个星期，盘子确实干净了，可是清洁工在厕所和花园里发现了不少馒头。我就赶紧叫停了。现在我们第一次只给七成的量{liàng}，不够可以随便添，添饭另开一个窗口，不用重新排队。这一点很关键，要是还得{děi}排队，他们宁可一开始就多要。
    - 男：推行这些办法，最大的阻力来自哪里？
    - 女：校长一直很支持，厨师们虽然辛苦些，也没说什么。倒是家长，看到孩子发的照片，说交一样的钱，菜怎么少了，是不是食堂在赚钱。我没有急着解释，而是每天请五位家长来跟孩子一起吃，再把每个月的账单贴在门口。慢慢地{de}就没人议论了。
    - 男：省下来的钱，你们是怎么用的？
    - 女：本来打算退给家长，算下来每人每月也就十几块，家长们说不如留给孩子。现在每个月最后一个星期五，我们会做一|道学生的家乡菜，由他本人到厨房来指导。有个山区来的孩子平时很少说话，那天全校都在吃他外婆的拿手菜，他高兴得{de}挨{āi}桌问好不好吃。
  translation: |-
    Man: Ms. Li, since you took over this high school's cafeteria, food waste has more than halved. Where did you start?
    Woman: With the trash cans. In the surveys each term students asked for more vegetables and less oil, but when we complied they left more. They wrote what they thought was the right answer. So for my first month I stood at the tray return each noon to see what they really threw out.
    Man: What did you find?
    Woman: I expected greens, but it was fish and shrimp. They liked them, but these were too slow to eat. With so little time, and wanting to play ball, who would pick out bones? We switched to boneless slices, with the same recipe and taste, and little is left now.
    Man: Some schools deduct points for leftovers. Have you tried it?
    Woman: For two weeks. Plates were clean, but the cleaners found many buns in the toilets and garden, so I stopped it. Now the first serving is 70 percent, with free seconds at a separate window and no second wait in line. That is key: if they had to line up again, they would rather take extra at the start.
    Man: Where did the most resistance come from?
    Woman: The principal was supportive, and the cooks did not complain despite the extra work. It was parents, who saw photos and asked why the same fee bought less food, and whether we were profiting. Instead of explaining, I invited five a day to eat with their children and posted the monthly accounts at the door. The talk died down.
    Man: How do you use the savings?
    Woman: We meant to refund them, but it came to only ten-odd yuan each a month, and parents said to keep it for the children. On the last Friday of each month we cook one student's hometown dish, under that student's direction. One quiet boy from the mountains was so happy to see the whole school eating his grandmother's specialty that he went from table to table asking how it was.
  questions:
    - text: 学生以前为什么常把鱼倒{dào}掉？
      translation: Why did students often throw away the fish?
      answer: 嫌吃起来耽误时间
      distractors: ['觉得做得{de}太油了', 更愿意多吃些蔬菜, '每份给的量{liàng}太大了']
      explanation: 不是不爱吃，是吃起来太慢. Oil and vegetables came up only in the surveys.
    - text: 女的认为现在的办法有效，关键是什么？
      translation: What does she see as the key to the current method?
      answer: 吃完再去添饭非常方便
      distractors: [剩饭的人会被扣分, 菜的味道有了改进, 有老师在旁边监督]
      explanation: Seconds need no 重新排队, and she says 这一点很关键. The penalty was dropped after two weeks.
    - text: 女的是怎样消除家长的疑问的？
      translation: How did she remove the parents' doubts?
      answer: 请他们体验并公开费用
      distractors: ['请校长出面{chūmiàn}向他们解释', 每天给他们发饭菜的照片, 把多收的钱退还给他们]
      explanation: She invited them to eat and posted the 账单. The refund was considered but never made.
    - text: 省下来的钱被用来做什么了？
      translation: What are the savings used for?
      answer: 制作各地的特色菜
      distractors: [补贴山区来的学生, 给厨师们增加工资, 开设学做菜的课程]
      explanation: Each month they cook 一道学生的家乡菜. The boy from the mountains is an example, and gets no subsidy.

- id: interview-escape-room-designer
  type: L3
  audio:
    - 女：王先生，您设计的密室游戏很受年轻人欢迎。玩家被关在房间里，要在一小时内解开各种谜题才能出去。您是学什么专业的？
    - 男：很多人猜我学的是数学或者建筑，其实我当过{guo}八年小学语文老师。这段经历对我帮助特别大。老师得{děi}随时看出谁没跟上，还得{děi}想办法提示他，又不能直接把答案说出来。我现在做的，几乎是同一件事。
    - 女：您希望有多少玩家能成功出去？
    - 男：我的第一个作品，一百组里只有三组成功，我还把这个数字印在广告上，觉得很光荣。结果半年就倒闭了，因为输了的人不会推荐朋友来。现在我希望八成的人能出去，而且最好是在最后五分钟。要是半个小时就出去了，他们又会觉得票买亏了。
    - 女：时间怎么能控制得{de}这么准？
    - 男：工作人员通过摄像头看着呢。不过我们从不|用广播提示，那等于当众告诉人家“你不行”。我们会让某盏灯闪一下，或者让一本书从架子上掉下来。玩家以为是自己发现的，就特别有成就感。
    - 女：设计的时候，您最注意避免什么？
    - 男：避免一个人包办。一组里往往有个特别聪明的，别人只好站着看，出来以后，只有他一个人高兴。所以我会故意安排一些任务，比如两个开关隔得{de}很远，必须同时按；还|有的不用动脑子，只要鼻子灵、个子小就能完成。每个人都得{děi}有一次当英雄的机会。
    - 女：同一个房间，玩家一般只{zhǐ}会来一次。这对经营来说是不是个难题？
    - 男：是啊，同行大都靠不断装修新房间来解决，成本太高了。我的办法是让玩过{guo}的人再来时扮演故事里的角色，给他的朋友制造点儿麻烦，只收半价。没想到很多人觉得，看朋友着急比自己玩还有意思，有位顾客已经带了七批人来了。
  translation: |-
    Woman: Mr. Wang, your escape rooms are popular with young people. Players are shut in a room and must solve puzzles within an hour to get out. What did you study?
    Man: People guess math or architecture, but I taught Chinese in primary school for eight years, which helped enormously. A teacher must see who is falling behind and give a hint without giving the answer. I do almost the same thing now.
    Woman: How many players do you want to escape?
    Man: In my first room only three groups in a hundred did, and I proudly advertised it. We closed in six months, because losers do not recommend you to friends. Now I want 80 percent to escape, ideally in the last five minutes. If they are out in half an hour, they feel cheated of the ticket price.
    Woman: How do you control the timing so well?
    Man: Staff watch by camera. But we never give hints by loudspeaker, which amounts to announcing "You're no good." We make a lamp flicker or a book fall from a shelf. Players think that they found it themselves and feel very accomplished.
    Woman: What do you most try to avoid?
    Man: One person doing everything. A group often has one very clever member while the rest stand and watch, and only he leaves happy. So I add tasks such as two distant switches that must be pressed together, or ones needing only a keen nose or a small body. Everyone must get one chance to be the hero.
    Woman: Players usually visit a room only once. Is that a business problem?
    Man: Yes. Most competitors keep building new rooms, which costs too much. I let returning players act a character in the story and make trouble for their friends, at half price. Many find watching friends panic more fun than playing. One customer has brought seven groups.
  questions:
    - text: 过去的工作对男的有什么帮助？
      translation: How did his earlier job help him?
      answer: 懂得怎样巧妙地{de}引导别人
      distractors: [打下了数学的基础, 学会了编写精彩的故事, 熟悉了房间的建筑结构]
      explanation: A teacher learns to 提示他 without giving the answer. Math and architecture are other people's guesses.
    - text: 男的的第一个作品为什么失败了？
      translation: Why did his first room fail?
      answer: 难度过{guò}高，缺少口碑
      distractors: [用时太短，让人觉得亏, 广告上的数字不真实, 装修的成本超出了预算]
      explanation: Only three groups in a hundred escaped, and 输了的人不会推荐朋友来. Finishing too fast is a different risk that he mentions.
    - text: 男的设计时最注意什么？
      translation: What does he attend to most in a design?
      answer: 让每位玩家都发挥作用
      distractors: [让聪明的玩家带领大家, 让广播里的提示足够清楚, 让所有任务都需要动脑子]
      explanation: 每个人都得有一次当英雄的机会. One clever player doing everything is what he avoids.
    - text: 男的用什么办法吸引老顾客？
      translation: How does he bring customers back?
      answer: 让他们换个身份参与
      distractors: [不断推出全新的房间, 给他们的朋友打五折, 请他们帮忙设计谜题]
      explanation: They return to 扮演故事里的角色. The half price is for the returning player, and new rooms are his competitors' method.
