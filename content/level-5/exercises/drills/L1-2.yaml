- id: invoice-company-name
  type: L1
  audio:
    - 男：我上周出差的住宿费怎么还没退给我？是经理没签字吗？
    - 女：字早签了，可酒店把咱们公司的名称写错了一个字。
    - 男：那我还得{děi}再跑一趟南京？
    - 女：用不着，让他们重新发一份电子版的就行{xíng}。
  translation: |-
    Man: Why haven't I been paid back for last week's hotel? Hasn't the manager signed?
    Woman: That was signed long ago, but the hotel got one character of our company's name wrong.
    Man: So I have to go all the way to Nanjing again?
    Woman: No need. Just have them send a new electronic copy.
  questions:
    - text: 男的接下来应该怎么做？
      translation: What should the man do next?
      answer: 联系住过{guo}的酒店
      distractors: [找经理签字, 再去一趟南京, 把材料打印出来]
      explanation: 他们 in 让他们重新发一份 is the hotel, which made the mistake. 找经理签字 is unnecessary, since 字早签了.

- id: fish-tank-by-window
  type: L1
  audio:
    - 女：你这鱼才养了半个月，水怎么都绿了？是不是喂多了？
    - 男：我起初也这么想，少喂了几天，根本没用。
    - 女：那是换水不够及时？
    - 男：也不是。后来把它们从窗台搬到书房的角落，这两天已经好|多了。
  translation: |-
    Woman: You've had these fish only two weeks. Why is the water green? Are you overfeeding them?
    Man: I thought so at first, and fed them less for a few days. It made no difference.
    Woman: Then you don't change the water often enough?
    Man: Not that either. I moved them from the windowsill to a corner of the study, and it's been much better lately.
  questions:
    - text: 水变绿最可能跟什么有关？
      translation: What most likely turned the water green?
      answer: 原来摆放的位置
      distractors: [每天喂食的数量, 换水的次数, 鱼的品种]
      explanation: Things improved once he moved the fish 从窗台搬到书房. Feeding less (喂食的数量) 根本没用.

- id: host-loses-voice
  type: L1
  audio:
    - 男：小刘感冒了，话都说不出来，今晚的晚会谁来主持？
    - 女：我问过{guo}小张，他倒是{dàoshì}愿意，可他八点才下飞机。
    - 男：要不{yàobù}你上？词都是你写的，你最熟悉。
    - 女：也只能这样了，那拍照的事就交给你了。
  translation: |-
    Man: Xiao Liu has a cold and can't even speak. Who will host tonight's party?
    Woman: I asked Xiao Zhang. He's willing, but his plane doesn't land until eight.
    Man: How about you? You wrote the script and know it best.
    Woman: There's no other way. Then I'm leaving the photos to you.
  questions:
    - text: 男的今晚将负责什么？
      translation: What will the man be responsible for tonight?
      answer: 在现场摄影
      distractors: [主持晚会, 修改主持词, 去机场接小张]
      explanation: She agrees to host and says 拍照的事就交给你了. 主持晚会 is now her job, not his.

- id: neighbors-spare-key
  type: L1
  audio:
    - 女：你怎么有对门{duìmén}王大爷家的钥匙？他又去女儿那儿住了？
    - 男：没有，他天天在家。上个月他两次把自己锁在了门外。
    - 女：所以就放了一把在你这儿？
    - 男：对，我在家办公，他随时都找得到我。
  translation: |-
    Woman: Why do you have a key to Mr. Wang's place across the hall? Is he staying at his daughter's again?
    Man: No, he's home every day. Last month he locked himself out twice.
    Woman: So he left one with you?
    Man: Yes. I work from home, so he can always find me.
  questions:
    - text: 王大爷为什么把钥匙交给男的？
      translation: Why did Mr. Wang give the man a key?
      answer: 怕自己再进不了家门
      distractors: [要去女儿家住一阵, 想请他帮忙换一把锁, 把房间借给他办公]
      explanation: He 两次把自己锁在了门外, so the key is a spare. 要去女儿家住一阵 is the woman's guess, which the man denies.

- id: shrunken-sweater-claim
  type: L1
  audio:
    - 男：这件毛衣送来洗之前还好好的，现在小了整整一{yí}号。
    - 女：实在抱歉。我们可以按原价赔，或者一年内免费给您洗衣服。
    - 男：这是我姥姥亲手做的，哪儿有什么原价？你们先想办法让它恢复原样吧。
    - 女：好，我马上问问师傅。
  translation: |-
    Man: This sweater was fine before I brought it in, and now it's a whole size smaller.
    Woman: I'm so sorry. We can pay you its original price, or clean your clothes free for a year.
    Man: My grandmother made it by hand. It has no original price. First find a way to get it back to how it was.
    Woman: All right, I'll ask our specialist right away.
  questions:
    - text: 男的希望怎么解决？
      translation: How does the man want it settled?
      answer: 设法把衣服变回去
      distractors: [按照原来的价格赔钱, 免费洗一年衣服, '请师傅重{chóng}做一件']
      explanation: He asks them to 让它恢复原样. Payment is her offer, and he answers 哪儿有什么原价.

- id: novel-ending
  type: L1
  audio:
    - 女：我推荐的那本小说，你看完了吗？
    - 男：看完了。前一百页人物太多，我差点儿就放弃了。
    - 女：大家都这么说。那结尾呢？网上骂的人可不少。
    - 男：我倒{dào}觉得，要不是那个结尾，这书根本不值得看第二遍。
  translation: |-
    Woman: Have you finished the novel I recommended?
    Man: Yes. There were so many characters in the first hundred pages that I almost gave up.
    Woman: Everyone says that. And the ending? Lots of people online hate it.
    Man: Actually, if it weren't for that ending, the book wouldn't be worth a second read.
  questions:
    - text: 男的觉得那本小说怎么样？
      translation: What does the man think of the novel?
      answer: 结尾很出色
      distractors: [开头最吸引人, '人物写得{de}很生动', 不值得再看一遍]
      explanation: 要不是那个结尾 means that the ending is what makes it worth rereading. 不值得再看一遍 would be true only without that ending.

- id: night-market-stall
  type: L1
  audio:
    - 男：听说你周末在夜市卖自己做的包，挣了不少吧？
    - 女：去掉材料费和租金，刚好不亏。
    - 男：那你还每周都去？
    - 女：我明年想开网店，在那儿能当面看到大家喜欢什么样式，比发问卷管用多了。
  translation: |-
    Man: I hear you sell your handmade bags at the night market on weekends. You must be making good money.
    Woman: After materials and rent, I just break even.
    Man: And you still go every week?
    Woman: I want to open an online store next year. There I can see for myself which styles people like. It beats sending out surveys.
  questions:
    - text: 女的坚持去夜市主要是为了什么？
      translation: Why does the woman keep going to the night market?
      answer: 了解顾客的爱好
      distractors: [挣够开店的资金, 宣传自己的网店, 请路人填写问卷]
      explanation: She goes to see 大家喜欢什么样式. She only breaks even, so 挣够开店的资金 is wrong, and the store does not exist yet.

- id: swapped-shift
  type: L1
  audio:
    - 女：你周六能不能替我上一天班？我表妹那天结婚。
    - 男：周六我得{děi}陪孩子参加比赛，上午肯定走不开。
    - 女：婚礼在晚上，我两点出发就来得及。
    - 男：那好办，你守到一{yī}点，剩下的我来。
  translation: |-
    Woman: Could you cover my shift on Saturday? My cousin is getting married that day.
    Man: I have to take my child to a competition on Saturday. I definitely can't get away in the morning.
    Woman: The wedding is in the evening. I only need to leave by two.
    Man: That's easy, then. You stay until one, and I'll do the rest.
  questions:
    - text: 他们周六是怎么安排的？
      translation: What do they arrange for Saturday?
      answer: 男的下午来上班
      distractors: [男的上午来上班, 男的替她上一整天, 女的两点回来上班]
      explanation: 你守到一点，剩下的我来 gives him the afternoon. A whole day (男的替她上一整天) was her first request.

- id: spare-glasses
  type: L1
  audio:
    - 男：你今天怎么一直皱着眉头看屏幕？昨晚又熬夜了？
    - 女：没有。新配的眼镜被我儿子坐坏了，这副是五年前的。
    - 男：怪不得。送去修了吗？
    - 女：店里说修不了，只能重{chóng}配，后天才能取。
  translation: |-
    Man: Why have you been frowning at your screen all day? Were you up late again?
    Woman: No. My son sat on my new glasses and broke them. This pair is five years old.
    Man: No wonder. Have you sent them for repair?
    Woman: The store says they can't be fixed. I had to order another pair, ready the day after tomorrow.
  questions:
    - text: 关于女的，可以知道什么？
      translation: What do we learn about the woman?
      answer: 暂时戴着旧眼镜
      distractors: ['昨天晚上睡得{de}太晚', 眼镜后天能修好, 不小心坐坏了眼镜]
      explanation: 这副是五年前的 shows that she is wearing an old pair. The broken pair 修不了, and it was her son who sat on it.

- id: team-outing-vote
  type: L1
  audio:
    - 女：部门活动去哪儿，大家商量出结果了吗？
    - 男：想爬山的最多，其次是划{huá}船，只有两个人|选博物馆。
    - 女：可预报说那天有暴雨，户外的恐怕都不行，日期又改不了。
    - 男：看来这回|只好{zhǐhǎo}听少数人的了。
  translation: |-
    Woman: Has everyone decided where to go for the department outing?
    Man: Most want to hike, then boating. Only two chose the museum.
    Woman: But the forecast says heavy rain that day. Anything outdoors is probably out, and the date can't be changed.
    Man: It looks as if we'll have to go with the minority this time.
  questions:
    - text: 这次部门活动最可能怎么安排？
      translation: What will most likely happen with the outing?
      answer: 参观博物馆
      distractors: ['改到湖上划{huá}船', 按原计划爬山, 推迟几天再举行]
      explanation: 听少数人的 refers to the two who chose the museum. Postponing is ruled out by 日期又改不了.

- id: cabinet-spare-part
  type: L1
  audio:
    - 男：柜子总算装好了。奇怪，怎么还多出来一块木板？
    - 女：不会是漏了哪一步吧？要不{yàobù}拆了重{chóng}来？
    - 男：等一下，说明书最后写着，想多分一层的话{dehuà}才用得上它。
    - 女：那先收起来吧，我还要在里面挂大衣呢。
  translation: |-
    Man: The cabinet is finally together. That's odd. Why is there a board left over?
    Woman: We didn't skip a step, did we? Should we take it apart and start again?
    Man: Wait. The end of the instructions says it's only needed if you want an extra shelf.
    Woman: Then put it away for now. I want to hang coats in there.
  questions:
    - text: 他们决定怎么处理那块木板？
      translation: What do they decide to do with the board?
      answer: 留着暂时不用
      distractors: [退还给商家, 装进去多分一层, 拆开柜子重新安装]
      explanation: She says 先收起来吧. She needs the height for coats, so they will not add a shelf (装进去多分一层).

- id: photo-used-in-advertisement
  type: L1
  audio:
    - 女：这家旅行社广告上的照片，不是你去年拍的吗？卖了多少钱？
    - 男：什么钱啊，他们连招呼都没打。
    - 女：那你得{děi}让他们赶紧删掉。
    - 男：删倒{dào}不必，钱我也不在乎，但下面必须写上是谁拍的。
  translation: |-
    Woman: Isn't the photo in this travel agency's ad the one you took last year? How much did you get for it?
    Man: Get? They didn't even ask me.
    Woman: Then you should make them take it down at once.
    Man: They needn't take it down, and I don't care about money, but it has to say underneath who took it.
  questions:
    - text: 男的对旅行社有什么要求？
      translation: What does the man want from the travel agency?
      answer: 写明照片的拍摄者
      distractors: [马上删除照片, 补交使用费, 在网上公开道歉]
      explanation: He insists on 写上是谁拍的. Removing it (删除照片) is the woman's idea, and he says 删倒不必.

- id: childs-first-camp
  type: L1
  audio:
    - 男：女儿去夏令营三天了，一个电话也没来，不会出什么事吧？
    - 女：老师天天在群里发照片，她笑得{de}比谁都开心。
    - 男：走之前还哭着说不想去呢。
    - 女：我看啊，现在不适应的不是她，是你。
  translation: |-
    Man: Our daughter has been at summer camp three days without one call. Could something be wrong?
    Woman: The teacher posts photos in the group every day, and she's smiling more than anyone.
    Man: Before she left she was crying that she didn't want to go.
    Woman: If you ask me, the one who can't adjust now isn't her. It's you.
  questions:
    - text: 女的是什么意思？
      translation: What does the woman mean?
      answer: 男的不习惯孩子离开
      distractors: [孩子还需要时间适应, 老师应该多发些照片, 男的不该让孩子去]
      explanation: 不适应的不是她，是你 says that he is the one who finds it hard. The child cried only before leaving, so 孩子还需要时间适应 is wrong.

- id: bakery-closing-early
  type: L1
  audio:
    - 女：老板，才下午三点就关门了？是卖完了吗？
    - 男：还剩不少呢。店里今天换烤箱，工人提前到了。
    - 女：那明天早上还能买到面包吗？
    - 男：新机器得{děi}先试一天，您后天来吧。今天这些都算半价。
  translation: |-
    Woman: Closing at three in the afternoon? Have you sold out?
    Man: There's plenty left. We're replacing the oven today, and the workers came early.
    Woman: Will I be able to get bread tomorrow morning?
    Man: The new machine needs a day's testing, so come the day after. Everything here is half price today.
  questions:
    - text: 关于这家店，下列哪项正确？
      translation: Which is true of the shop?
      answer: 明天不营业
      distractors: [面包已经卖光了, 后天有半价活动, 工人来晚了]
      explanation: Asked about tomorrow, he says 您后天来吧. The half price is for today, not 后天.

- id: internship-offer-mentor
  type: L1
  audio:
    - 男：两家公司都要你去实习，选好了吗？大的那家待遇可高多了。
    - 女：我定了小的那家。
    - 男：是因为离学校近？
    - 女：其实还远几站。不过那边答应让我从头到尾跟一个项目，去大公司只能整理资料。
  translation: |-
    Man: Both companies offered you an internship. Have you chosen? The big one pays much more.
    Woman: I went with the small one.
    Man: Because it's close to campus?
    Woman: It's actually a few stops farther. But they promised I could follow a project from start to finish. At the big one I'd only be sorting files.
  questions:
    - text: 女的为什么选择小公司？
      translation: Why did the woman choose the small company?
      answer: 能参与完整的项目
      distractors: [上下班比较方便, 给的实习工资更高, 毕业后有机会留|下来]
      explanation: She can 从头到尾跟一个项目. The commute (上下班比较方便) is his guess; the company is in fact farther away.

- id: train-seat-exchange
  type: L1
  audio:
    - 女：先生，能跟您换个座位吗？我想和我母亲坐在一起。
    - 男：可以。您的座位在哪儿？靠不靠窗都没关系。
    - 女：在八号车厢，得{děi}往后走三节。
    - 男：哎呀，那不行，我这两个大箱子实在搬不动。您问问对面那位吧。
  translation: |-
    Woman: Excuse me, could we swap seats? I'd like to sit with my mother.
    Man: Sure. Where is yours? I don't mind whether it's by the window.
    Woman: In car eight, three cars back.
    Man: Oh, then I can't. I really can't move these two big suitcases. Try the person opposite.
  questions:
    - text: 男的为什么没换座位？
      translation: Why didn't the man change seats?
      answer: 带的行李不方便移动
      distractors: [想坐靠窗的位置, 要照顾自己的母亲, 马上就要下车了]
      explanation: His reason is 两个大箱子实在搬不动. He says that a window seat (想坐靠窗的位置) does not matter.

- id: radio-quiz-prize
  type: L1
  audio:
    - 男：你真中{zhòng}奖了？就是电台那个猜歌名的节目？
    - 女：是啊，一等奖{yīděngjiǎng}是手机，二等奖是两张音乐会的票。
    - 男：那你的手机终于可以换了。
    - 女：就差一道题。不过也好，我妈一直想去现场听一回呢。
  translation: |-
    Man: You really won a prize? On that radio show where you guess the song?
    Woman: Yes. First prize was a phone, and second prize two concert tickets.
    Man: So you can finally replace your phone.
    Woman: I was one question short. But that's fine. My mom has always wanted to hear one live.
  questions:
    - text: 根据对话，可以知道什么？
      translation: What do we learn from the dialogue?
      answer: 女的得{dé}了二等奖
      distractors: [女的要换新手机了, 女的只答对了一道题, 女的的妈妈上了节目]
      explanation: 就差一道题 means that she just missed the phone, and her mother can use the tickets. It does not mean 只答对了一道题.

- id: meeting-room-double-booking
  type: L1
  audio:
    - 女：三楼会议室不是我们订的吗？里面怎么有人？
    - 男：我查了，系统没问题，是我把今天下午选成了明天下午。
    - 女：客户还有十分钟就到了！
    - 男：别急，李经理出差了，他同意我们用他的办公室。
  translation: |-
    Woman: Didn't we book the third-floor meeting room? Why are there people in it?
    Man: I checked. The system is fine. I picked tomorrow afternoon instead of this afternoon.
    Woman: The client will be here in ten minutes!
    Man: Don't worry. Manager Li is away on business, and he says we can use his office.
  questions:
    - text: 他们为什么用不了会议室？
      translation: Why can't they use the meeting room?
      answer: 男的订错了日期
      distractors: [预订系统出了毛病, 客户提前一天到了, 李经理正在里面开会]
      explanation: He selected 明天下午 by mistake. He rules out 预订系统出了毛病 with 系统没问题.

- id: learning-to-cut-hair
  type: L1
  audio:
    - 男：你儿子这头发在哪儿剪的？挺精神{jīngshen}的。
    - 女：我自己跟着视频学的，已经剪了一年了。
    - 男：那可省了不少钱。
    - 女：光买工具就花了好几百。主要是他一见陌生人拿剪刀就哭，我也是没办法。
  translation: |-
    Man: Where did your son get his haircut? He looks sharp.
    Woman: I learned from videos. I've been cutting it for a year.
    Man: That must save a lot.
    Woman: The tools alone cost several hundred. It's mainly that he cries whenever he sees a stranger with scissors, so I had no choice.
  questions:
    - text: 女的为什么自己给孩子剪头发？
      translation: Why does the woman cut her child's hair herself?
      answer: 孩子害怕去理发店
      distractors: [想节省一些钱, 打算拍教学视频, '别人剪得{de}不好看']
      explanation: He 一见陌生人拿剪刀就哭. Saving money (想节省一些钱) is the man's assumption, and the tools were costly.

- id: package-of-hometown-pears
  type: L1
  audio:
    - 女：这么多梨，是你们单位发的？
    - 男：我爸寄来的。我上回在电话里随口{suíkǒu}说了句有点儿咳嗽。
    - 女：你家不是不种{zhòng}梨了吗？
    - 男：是啊，他专门跑到邻居的果园里，一个一个挑的。你拿几个走吧。
  translation: |-
    Woman: So many pears! Did your employer hand them out?
    Man: My dad sent them. Last time on the phone I happened to mention a slight cough.
    Woman: I thought your family had stopped growing pears.
    Man: We have. He went to a neighbor's orchard and picked them out one by one. Take a few.
  questions:
    - text: 关于那些梨，可以知道什么？
      translation: What do we learn about the pears?
      answer: 是父亲特意挑选的
      distractors: ['是男的家里种{zhòng}的', 是邻居帮忙寄来的, 是男的打电话要的]
      explanation: His father 一个一个挑的. The man only mentioned a cough and did not ask for pears (是男的打电话要的).

- id: shared-office-trial
  type: L1
  audio:
    - 男：你不是一直在家做翻译吗？怎么租起办公桌来了？家里太吵？
    - 女：家里就我一个人，安静得{de}很。问题是电脑就在床边，我常常半夜想起一句话，又爬起来改，总觉得从来没下过{guo}班。
    - 男：租了以后，效率提高了吧？
    - 女：每天翻译的字数{zìshù}跟以前差不多。不过我把电脑锁在那边，回家想干{gàn}也干{gàn}不了，睡眠好|多了。
    - 男：听说那种地方还能认识不少客户。
    - 女：广告上是这么说的，其实大家都戴着耳机，各忙各的。我先交了三个月的钱，到期以后想换个靠窗的位置，贵一点儿也愿意。
  translation: |-
    Man: Haven't you always translated at home? Why rent a desk? Is it too noisy there?
    Woman: I live alone, so it's very quiet. The trouble is that the computer is by the bed. I'd think of a sentence at midnight and get up to change it. I felt I was never off work.
    Man: You must be more productive since renting.
    Woman: I translate about as many words a day as before. But I lock the computer up there, so I can't work at home even if I want to, and I sleep much better.
    Man: I hear you can meet a lot of clients in those places.
    Woman: That's what the ads say. In fact everyone wears headphones and minds their own work. I paid for three months. After that I'd like a desk by the window, even if it costs more.
  questions:
    - text: 女的为什么要租办公桌？
      translation: Why did the woman rent a desk?
      answer: 想把工作和生活分开
      distractors: [家里的环境不够安静, 希望多认识一些客户, 一个人在家太无聊]
      explanation: At home she felt 从来没下过班. Her home is 安静得很, so noise was not the reason.
    - text: 租了办公桌以后，女的有什么变化？
      translation: What has changed since she rented the desk?
      answer: 休息得{de}更好了
      distractors: ['翻译得{de}更快了', 朋友比以前多了, 回家比以前晚了]
      explanation: She says 睡眠好多了. Her output is 跟以前差不多, so 翻译得更快了 is wrong.
    - text: 三个月以后，女的打算怎么做？
      translation: What does she plan to do after three months?
      answer: 换个座位接着租
      distractors: [搬回家里工作, 找个便宜些的地方, 租一间独立的办公室]
      explanation: She wants 换个靠窗的位置. She says 贵一点儿也愿意, so she is not looking for somewhere cheaper.

- id: essay-class-at-market
  type: L1
  audio:
    - 女：刘老师，您的班连续三年拿了作文比赛的冠军，是不是让学生背{bèi}了很多好文章？
    - 男：背{bèi}得{de}不比别的班多。我只是每周五带他们去一次学校旁边的菜市场。
    - 女：去菜市场？是让他们采访卖菜的人吗？
    - 男：一开始试过{guo}，可人家忙着做生意，顾不上回答。后来我规定，谁也不许开口，每人|选一个人，安安静静地{de}看二十分钟，回来再写。
    - 女：家长们没有意见吗？
    - 男：我原来最担心他们说不安全，结果大家抱怨的是孩子写得{de}太慢了。以前半个小时就能写完，现在为了一个词能想半天。
  translation: |-
    Woman: Mr. Liu, your class has won the essay contest three years running. Do you have them memorize a lot of good writing?
    Man: No more than other classes. I just take them to the market next to the school every Friday.
    Woman: The market? To interview the vendors?
    Man: We tried that at first, but they were too busy to answer. Then I made a rule: nobody speaks. Each child picks one person, watches quietly for twenty minutes, and writes afterward.
    Woman: Don't the parents object?
    Man: I was most worried they'd call it unsafe, but what they complain about is that the children write too slowly. They used to finish in half an hour, and now they spend ages on one word.
  questions:
    - text: 学生们现在去菜市场做什么？
      translation: What do the students do at the market now?
      answer: 观察某一个人
      distractors: [采访卖菜的人, 学着做生意, 当场写一篇作文]
      explanation: Each child picks one person and 看二十分钟. Interviews (采访卖菜的人) were tried and dropped, and the writing is done afterward.
    - text: 家长们对什么不太满意？
      translation: What are the parents unhappy about?
      answer: 写作文花的时间变长{cháng}了
      distractors: [去校外活动不安全, '要背{bèi}的文章太多了', 周五放学的时间太晚了]
      explanation: They complain 孩子写得太慢了. Safety was only what the teacher expected them to raise.

- id: used-car-inspection
  type: L1
  audio:
    - 男：这辆二手车我看了两回了，才开了四万公里，价格也合适，今天就想定下来。
    - 女：先别急。你看，左边这个车门的颜色比别处{chù}浅一点儿，很可能换过{guo}。
    - 男：车主跟我提过{guo}，说是停车的时候被自行车碰了一下，还给我看了当时的照片。
    - 女：那倒{dào}不要紧。我不放心的是，他说每年都按时保养，却一张记录也拿不出来。
    - 男：那我让他再便宜两千？
    - 女：这不是钱的事。我认识一位修车师傅，明天请他彻底查一遍，没毛病你再签合同。
  translation: |-
    Man: I've seen this used car twice. It has done only forty thousand kilometers and the price is right. I want to settle it today.
    Woman: Not so fast. Look, the left door is a bit lighter than the rest. It may have been replaced.
    Man: The owner told me. A bicycle hit it while it was parked, and he showed me photos.
    Woman: That doesn't matter, then. What worries me is that he says it was serviced every year but can't produce a single record.
    Man: Should I ask for two thousand off?
    Woman: It's not about money. I know a mechanic. Let him check it thoroughly tomorrow, and sign only if nothing is wrong.
  questions:
    - text: 女的最担心什么？
      translation: What worries the woman most?
      answer: 缺少保养的证明
      distractors: ['车门被人换过{guo}', '行驶的距离太长{cháng}', 车主的要价偏高]
      explanation: 我不放心的是 introduces the missing service records. Once the door is explained she says 那倒不要紧.
    - text: 女的建议男的怎么做？
      translation: What does she advise him to do?
      answer: 先请人检查再决定
      distractors: [让车主再降两千块, 向车主|要当时的照片, 今天就把合同签了]
      explanation: She wants a mechanic to 彻底查一遍 before he signs. She rejects a discount with 这不是钱的事.

- id: grandfathers-memoir
  type: L1
  audio:
    - 女：听说你在帮你爷爷写回忆录，打算出版吗？
    - 男：不出版，就印二十本，等他八十岁生日那天发给家里人。
    - 女：老人家年纪大了，好多事都记不清了吧？
    - 男：恰好相反，他连六十年前一斤米多少钱都记得。麻烦的是他想到哪儿说到哪儿，刚讲到上小学，一下子又跳到退休了，我光排顺序就排了两个月。
    - 女：那现在快完成了吧？
    - 男：文字部分差不多了。本来还想配些老照片，可惜搬家时都丢了，我就请学美术的表姐照着他的描述画几张，下周应该能画好。
  translation: |-
    Woman: I hear you're helping your grandfather write his memoirs. Will you publish them?
    Man: No, we'll just print twenty copies for the family on his eightieth birthday.
    Woman: At his age he must have forgotten a lot.
    Man: Quite the opposite. He even remembers what rice cost sixty years ago. The trouble is that he says whatever comes to mind, jumping from elementary school to retirement. Just putting it in order took me two months.
    Woman: So it's nearly done?
    Man: The text is. I wanted to add old photos, but they were lost in a move, so I asked my cousin, who studies art, to draw some pictures from his descriptions. They should be ready next week.
  questions:
    - text: 男的遇到的主要困难是什么？
      translation: What was the man's main difficulty?
      answer: 爷爷讲事情不分先后
      distractors: [爷爷记不清细节了, 找不到合适的出版社, '爷爷不愿意谈过去{2}']
      explanation: His grandfather 想到哪儿说到哪儿, and ordering it took two months. Poor memory is the woman's guess, answered with 恰好相反.
    - text: 表姐在帮什么忙？
      translation: How is his cousin helping?
      answer: 给书配图
      distractors: [整理文字, 寻找老照片, '准备生日会{2}']
      explanation: She is to 照着他的描述画几张. The old photos were lost, and nobody is looking for them.

- id: hotel-breakfast-hours
  type: L1
  audio:
    - 男：这个月咱们酒店的评分又降了，是不是因为门口修路？
    - 女：我把两百多条留言都看了，提到修路的只有三条。意见最集中的是早饭。
    - 男：不会吧？咱们上个月刚换了厨师，还加了十几个品种。
    - 女：味道大家都说好。可住咱们这儿的多半是来看日出的，五点就出门，九点以后才回来，餐厅七点开、九点关，他们正好赶不上。
    - 男：那就提前到四点半开门？
    - 女：那样员工三点就得{děi}起床，而且那么早客人也吃不下。不如往后延长一个半小时，这周末就可以试试。
  translation: |-
    Man: Our hotel's rating fell again this month. Is it the roadwork outside?
    Woman: I read all of the more than two hundred comments, and only three mention that. Most complaints are about breakfast.
    Man: Surely not. We changed chefs last month and added a dozen dishes.
    Woman: Everyone likes the food. But most of our guests come for the sunrise. They leave at five and get back after nine, and the dining room is open from seven to nine, so they just miss it.
    Man: Should we open at four thirty, then?
    Woman: The staff would have to get up at three, and guests can't eat that early anyway. Better to stay open an hour and a half longer. We could try it this weekend.
  questions:
    - text: 客人主要对什么有意见？
      translation: What do the guests mainly complain about?
      answer: 用餐的时间
      distractors: [早饭的味道, 门口修路的声音, 食物的品种]
      explanation: The dining room's hours mean that they 正好赶不上. As for 早饭的味道, 大家都说好.
    - text: 关于这家酒店的客人，可以知道什么？
      translation: What do we learn about the hotel's guests?
      answer: 大多很早就外出
      distractors: [一般九点才起床, 很少在网上留言, 多半是来出差的]
      explanation: Most come for the sunrise and 五点就出门. Nine is when they return, not when they get up.
    - text: 女的提出了什么办法？
      translation: What solution does the woman propose?
      answer: 让餐厅晚些关门
      distractors: [让餐厅提前开门, 把早饭送到房间, 再多请一位厨师]
      explanation: She suggests 往后延长一个半小时. Opening early is the man's idea, which she rejects.

- id: amateur-team-captain
  type: L1
  audio:
    - 女：你们篮球队今年换队长了？是得分最多的小王吧？
    - 男：大家都以为是他，结果教练选了小李。
    - 女：小李？他不是经常连上场{shàngchǎng}的机会都没有吗？
    - 男：正因为总坐在|场边，他把每个人的毛病都看得{de}清清楚楚。上回决赛我们落后十|分，就是他发现对手总从右边进攻，提醒了教练，最后才赢的。
    - 女：那小王能接受吗？
    - 男：我也怕他心里不舒服，还专门请他吃了顿饭。谁知他说，小李就是他向教练推荐的，他自己只想专心打球，不愿意管那么多事。
  translation: |-
    Woman: Your basketball team has a new captain this year? It must be Xiao Wang, the top scorer.
    Man: Everyone thought so, but the coach chose Xiao Li.
    Woman: Xiao Li? Doesn't he often not even get to play?
    Man: It's because he's always on the bench that he sees everyone's faults so clearly. In the last final we were ten points down. He noticed that the other team always attacked from the right and told the coach, and that's how we won.
    Woman: Can Xiao Wang accept that?
    Man: I was afraid he'd be upset, so I took him to dinner. It turns out he was the one who recommended Xiao Li. He just wants to focus on playing and not manage things.
  questions:
    - text: 小李有什么长处？
      translation: What is Xiao Li's strength?
      answer: 善于发现问题
      distractors: [比赛时得分多, 擅长从右边进攻, 很会安慰队友]
      explanation: From the bench he 把每个人的毛病都看得清清楚楚. It was the opponents who attacked from the right.
    - text: 小王对这件事是什么态度？
      translation: How does Xiao Wang feel about it?
      answer: 本来就支持
      distractors: [心里不太舒服, 感到十分意外, 被劝了才接受]
      explanation: 小李就是他向教练推荐的, so he backed it from the start. 心里不太舒服 is only what the man feared.

- id: pottery-cups-order
  type: L1
  audio:
    - 男：你好，我上个月订了六十个手工杯子，说好今天取的。
    - 女：您是刘先生吧？真对不起，杯子都烧好了，可有十五个颜色比样品深，我正想给您打电话呢。
    - 男：我看看。还真是，不过深的也挺好看。用起来有区别吗？
    - 女：完全没有，只是烧的时候放的位置不同。您要是不满意，我们可以重{chóng}做，需要十天；要是愿意收下，这十五个按七|折|算。
    - 男：公司的周年活动就在后天，等不了了。这样吧，深色的正好送给工作满十年的老员工，麻烦你换一种盒子，跟其他的分开装。
    - 女：没问题，半个小时就好。
  translation: |-
    Man: Hello, I ordered sixty handmade cups last month, to be picked up today.
    Woman: Mr. Liu? I'm so sorry. They're all fired, but fifteen came out darker than the sample. I was about to call you.
    Man: Let me see. So they did, though the dark ones look good too. Is there any difference in use?
    Woman: None at all. They just sat in a different spot during firing. If you're not happy we can remake them in ten days. If you take them, those fifteen are thirty percent off.
    Man: Our company anniversary is the day after tomorrow, so I can't wait. Tell you what, the dark ones can go to staff who have been with us ten years. Please pack them separately, in a different box.
    Woman: No problem. It will take half an hour.
  questions:
    - text: 那批杯子出了什么问题？
      translation: What is wrong with the cups?
      answer: 部分跟样品不一致
      distractors: [数量少了十五个, 有些还没有烧好, 包装的盒子用错了]
      explanation: Fifteen are 颜色比样品深. All sixty are fired, so none is missing.
    - text: 男的最后提出了什么要求？
      translation: What does the man ask for in the end?
      answer: 用两种包装
      distractors: ['十天内重{chóng}做', 全部按七|折|算, 后天送到公司]
      explanation: He asks her to 换一种盒子 for the dark cups. He cannot wait for a remake, and the discount covers only fifteen.

- id: mothers-driving-license
  type: L1
  audio:
    - 男：什么事这么高兴？
    - 女：我妈五十八岁了，上周居然拿到驾照了。
    - 男：真了不起！她怎么突然想学开车了？是为了接送孙子吧？
    - 女：孩子的幼儿园就在楼下，用不着。我爸开了一辈子车，去年眼睛做了手术，医生不让他再开了。他俩原来计划退休后开车走遍全国，我妈不想让这个计划就这么算了。
    - 男：考得{de}顺利吗？他们什么时候出发？
    - 女：理论一次就过{guò}了，还|是满分。路上开也没问题，就是倒车{dàochē}，考了三回。我爸恨不得明天就走，我妈坚持先在市里练半年。
  translation: |-
    Man: What are you so happy about?
    Woman: My mom is fifty-eight, and last week she actually got her driver's license.
    Man: Impressive! Why did she suddenly want to drive? To take her grandson to school?
    Woman: His kindergarten is right downstairs. My dad drove all his life, but he had eye surgery last year and the doctor told him to stop. They had planned to drive all over the country in retirement, and Mom didn't want to let that go.
    Man: Did the tests go smoothly? When do they set off?
    Woman: She passed the theory first time, with full marks. The road test was fine too, but reversing took her three tries. Dad would leave tomorrow if he could, but Mom insists on six months' practice in town first.
  questions:
    - text: 女的的母亲为什么学开车？
      translation: Why did the woman's mother learn to drive?
      answer: 想实现两人的旅行计划
      distractors: [要接送孙子上幼儿园, 方便送丈夫去医院, 退休以后想找点儿事做]
      explanation: She did not want to drop their plan to 开车走遍全国. The kindergarten is downstairs, so no driving is needed for that.
    - text: 关于女的的母亲，下列哪项正确？
      translation: Which is true of her mother?
      answer: 不急着出远门
      distractors: [理论考了三回, 去年做了手术, '倒车{dàochē}得{dé}了满分']
      explanation: She 坚持先在市里练半年. It was reversing that took three tries, and the father who had surgery.
