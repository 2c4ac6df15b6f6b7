- id: air-conditioner-too-cold
  type: L1
  audio:
    - 女：办公室里怎么这么冷？我穿着外套还觉得凉。
    - 男：空调开到十八|度了，我这就去把温度弄高点儿。
  translation: |-
    Woman: Why is the office so cold? I feel chilly even with a jacket on.
    Man: The air conditioner is set to eighteen degrees. I'll go and turn the temperature up.
  questions:
    - text: 女的为什么觉得冷？
      translation: Why does the woman feel cold?
      answer: 空调温度太低
      distractors: [没穿外套, 空调坏了, 外面突然降温了]
      explanation: The air conditioner is at 十八度. She says 穿着外套, so 没穿外套 is wrong.

- id: whose-turn-to-pay
  type: L1
  audio:
    - 男：服务员，结账。今天这顿我来，你别跟我客气。
    - 女：那怎么行{xíng}？你帮了我那么大的忙，说好了是我请你的。
  translation: |-
    Man: Check, please. This meal is on me, so don't argue.
    Woman: Absolutely not. You did me such a big favor, and we agreed that I would treat you.
  questions:
    - text: 女的是什么意思？
      translation: What does the woman mean?
      answer: 应该她付钱
      distractors: [想请男的帮忙, 下次再由她请客, 两个人各付一半]
      explanation: 说好了是我请你的 insists that she pay. The favor is already done, so 想请男的帮忙 is wrong.

- id: driving-test-passed
  type: L1
  audio:
    - 女：看你这么得意，考试肯定通过了吧？
    - 男：那当然，下个月咱们去郊区玩儿，就不用你一个人开车了。
  translation: |-
    Woman: You look pleased with yourself. You must have passed the test.
    Man: Of course. When we go out to the countryside next month, you won't have to do all the driving.
  questions:
    - text: 男的最可能通过了什么考试？
      translation: What test did the man most likely pass?
      answer: 开车的考试
      distractors: [导游考试, 修车的考试, 英语口语考试]
      explanation: 不用你一个人开车了 means that he can now drive. The outing is only the occasion, not a sign of a 导游考试.

- id: wet-bench
  type: L1
  audio:
    - 男：走了一上午，累死了，咱们在这个椅子上坐会儿吧。
    - 女：先别坐，刚下过{guo}雨，上面都是水，我拿纸巾擦擦。
  translation: |-
    Man: I'm worn out after walking all morning. Let's sit on this bench for a bit.
    Woman: Not yet. It's just rained and it's all wet. Let me wipe it with a tissue.
  questions:
    - text: 女的为什么不让男的坐？
      translation: Why does the woman stop the man from sitting?
      answer: 椅子还没干{gān}
      distractors: [椅子已经坏了, 马上要下雨, 想再多走一会儿]
      explanation: She says 上面都是水. The rain is over (刚下过雨), so 马上要下雨 is wrong.

- id: homesick-first-year
  type: L1
  audio:
    - 女：来中国半年了，生活上你都适应了吗？
    - 男：吃的、住的都没问题，就是一过节就特别想父母。
  translation: |-
    Woman: You've been in China for six months. Have you settled in?
    Man: Food and housing are fine. It's just that I really miss my parents whenever there's a holiday.
  questions:
    - text: 关于男的，可以知道什么？
      translation: What do we learn about the man?
      answer: 有时会想家
      distractors: [吃不惯中餐, 过节时父母会来, 对住的地方不满意]
      explanation: 一过节就特别想父母 is homesickness. 吃的、住的都没问题 rules out 吃不惯中餐.

- id: attachment-missing
  type: L1
  audio:
    - 男：你发来的邮件我收到了，可里面怎么没有活动计划？
    - 女：啊，我只{zhǐ}想着写信，忘了加上了，马上重新发。
  translation: |-
    Man: I got your email, but why is the event plan not in it?
    Woman: Oh, I was so busy writing the message that I forgot to attach it. I'll resend it right away.
  questions:
    - text: 女的怎么了？
      translation: What did the woman do?
      answer: 少发了一个文件
      distractors: [写错了地址, 发了两次同样的计划, 还没开始写计划]
      explanation: 忘了加上了 means that the plan was left out. He received the email, so 写错了地址 is wrong.

- id: museum-monday
  type: L1
  audio:
    - 女：明天我想带孩子去参观科技馆，你知道几点开门吗？
    - 男：明天是周一，那儿不开，你还是换一天吧。
  translation: |-
    Woman: I want to take my child to the science museum tomorrow. Do you know when it opens?
    Man: Tomorrow is Monday and it's closed. You'd better pick another day.
  questions:
    - text: 男的建议女的怎么做？
      translation: What does the man suggest?
      answer: 改个日期
      distractors: [早点儿出发, 周一再去, 先问问开门时间]
      explanation: He says 换一天吧. Monday is the day that it is closed, so 周一再去 is wrong.

- id: quit-smoking-baby
  type: L1
  audio:
    - 男：你丈夫以前一天一包烟，最近怎么没见他买了？
    - 女：从女儿出生那天起，他就再也没吸过{guo}烟，说怕影响孩子的健康。
  translation: |-
    Man: Your husband used to go through a pack of cigarettes a day. Why haven't I seen him buy any lately?
    Woman: He hasn't touched one since our daughter was born. He says he's afraid of harming her health.
  questions:
    - text: 丈夫为什么有了改变？
      translation: Why has the husband changed?
      answer: 为了孩子
      distractors: [女儿要求他改, 自己身体不好, 妻子不让他买]
      explanation: He is 怕影响孩子的健康. It is the child's health that worries him, not his own (自己身体不好).

- id: singer-sold-out
  type: L1
  audio:
    - 女：这个歌手的演出票也太难买了，我等了一上午都没买到。
    - 男：别难过，听说下个月还要加两场呢。
  translation: |-
    Woman: Tickets for this singer are so hard to get. I waited all morning and still got none.
    Man: Don't be upset. I hear they're adding two more shows next month.
  questions:
    - text: 男的是什么意思？
      translation: What does the man mean?
      answer: 以后还有机会
      distractors: [演出改到下个月了, 他有两张票, 下午再试试就能买到]
      explanation: 还要加两场 gives her another chance. Two is the number of extra shows, not his tickets (他有两张票).

- id: borrowed-camera
  type: L1
  audio:
    - 男：你的相机能借我用用吗？我周末要去海边。
    - 女：真不巧，昨天让我弟弟拿走了，他下周才还{huán}给我。
  translation: |-
    Man: Could I borrow your camera? I'm going to the seaside this weekend.
    Woman: Bad timing. My brother took it yesterday and won't return it until next week.
  questions:
    - text: 关于那个相机，可以知道什么？
      translation: What do we learn about the woman's camera?
      answer: 被别人借走了
      distractors: [昨天弄丢了, 周末就能拿回来, 是弟弟送给她的]
      explanation: 让我弟弟拿走了 is a passive, and he will return it. It is not lost (昨天弄丢了).

- id: dance-class-age
  type: L1
  audio:
    - 女：我都五十多了，现在学跳舞是不是太晚了？
    - 男：一点儿也不晚，我们班上好几位都比您大十来岁呢。
  translation: |-
    Woman: I'm over fifty. Is it too late to learn to dance?
    Man: Not at all. Several people in our class are about ten years older than you.
  questions:
    - text: 女的担心什么？
      translation: What is the woman worried about?
      answer: 自己年龄太大
      distractors: [同学都比她大, 下课时间太晚, 自己要学十来年]
      explanation: She begins 我都五十多了. 太晚 refers to her stage of life, not the hour (下课时间太晚).

- id: bridge-saves-time
  type: L1
  audio:
    - 男：以前去江对面得{děi}坐船，现在怎么二十分钟就到了？
    - 女：你|好几年没回来了吧？这座桥前年就修好了。
  translation: |-
    Man: You used to need a boat to cross the river. How did we get here in twenty minutes?
    Woman: You haven't been back for years, have you? This bridge was finished two years ago.
  questions:
    - text: 现在去江对面为什么快了？
      translation: Why is crossing the river faster now?
      answer: 有了新桥
      distractors: [船的速度快了, 坐船的地方变近了, 路上的车变少了]
      explanation: She says 这座桥前年就修好了. The boat was the old way, so 船的速度快了 is wrong.

- id: fish-or-noodles
  type: L1
  audio:
    - 女：您点的烤鱼要等四十分钟左右，您看可以吗？
    - 男：那算了，我两点还要赶火车，来碗牛肉面吧。
  translation: |-
    Woman: The grilled fish you ordered will take about forty minutes. Is that all right?
    Man: Never mind, then. I have a train to catch at two. I'll have beef noodles.
  questions:
    - text: 男的为什么不|要烤鱼了？
      translation: Why does the man cancel the grilled fish?
      answer: 时间不够
      distractors: [更爱吃牛肉面, 鱼已经卖完了, 火车上有饭吃]
      explanation: He 要赶火车 and can't wait forty minutes. The fish is available but slow, so 鱼已经卖完了 is wrong.

- id: speech-draft-nerves
  type: L1
  audio:
    - 男：明天要当着全校师生讲话，我现在手心|里全是汗。
    - 女：你都练了几十遍了，就跟平时一样讲，肯定没问题。
  translation: |-
    Man: I have to speak in front of the whole school tomorrow, and my palms are already sweating.
    Woman: You've practiced dozens of times. Just speak as you always do and you'll be fine.
  questions:
    - text: 男的现在心情怎么样？
      translation: How does the man feel now?
      answer: 很紧张
      distractors: [很轻松, 后悔没有多练, 觉得很有信心]
      explanation: 手心里全是汗 shows nerves. The confidence is hers, so 很轻松 does not describe him.

- id: summer-job-bookstore
  type: L1
  audio:
    - 女：暑假你回家吗？
    - 男：不回，我在一家书店找了份工作。
    - 女：是为了赚学费吗？
    - 男：那倒{dào}不是，我将来想自己开一家，先去看看人家是怎么做的。
  translation: |-
    Woman: Are you going home for the summer?
    Man: No, I've found a job at a bookstore.
    Woman: To earn your tuition?
    Man: Not really. I want to open one myself someday, so I'm going to see how it's done.
  questions:
    - text: 男的为什么去书店打工？
      translation: Why is the man working at the bookstore?
      answer: 积累经验
      distractors: [赚学费, 帮家里人开店, 暑假没地方住]
      explanation: He wants to 看看人家是怎么做的 for a store of his own. 那倒不是 rejects 赚学费.

- id: toothache-dentist
  type: L1
  audio:
    - 男：你怎么只{zhǐ}喝汤，不吃菜？
    - 女：牙疼了三天了，什么都不敢吃。
    - 男：那还不赶紧去医院？
    - 女：我约的是今天下午，可一想到要看牙就害怕。
  translation: |-
    Man: Why are you only having soup?
    Woman: I've had a toothache for three days and don't dare eat anything.
    Man: Then why don't you get to the hospital?
    Woman: My appointment is this afternoon, but the very thought of the dentist scares me.
  questions:
    - text: 关于女的，可以知道什么？
      translation: What do we learn about the woman?
      answer: 下午要去看病
      distractors: ["三天前看过{guo}牙", 还没约好医生, 肚子疼了三天]
      explanation: 我约的是今天下午 gives the appointment. It is her tooth that has hurt for three days, not her stomach (肚子疼了三天).

- id: second-hand-fridge
  type: L1
  audio:
    - 女：你在网上卖的那台冰箱还在吗？
    - 男：在，才用了一年，因为要搬家才卖的。
    - 女：能再便宜一百吗？
    - 男：价格不能再低了，不过我可以帮你送到家。
  translation: |-
    Woman: Is the refrigerator you listed online still available?
    Man: Yes. It's only a year old, and I am only selling it because I am moving.
    Woman: Could you take off another hundred?
    Man: I can't go any lower, but I can deliver it to your home.
  questions:
    - text: 男的答应了什么？
      translation: What does the man agree to?
      answer: 负责送货
      distractors: [便宜一百块, 帮女的搬家, 一年内负责修理]
      explanation: He offers 帮你送到家. 价格不能再低了 refuses 便宜一百块.

- id: son-video-games
  type: L1
  audio:
    - 男：儿子这次数学成绩下降了不少，是不是游戏玩多了？
    - 女：我问过{guo}老师，说他坐在最后一排，看不清黑板。
    - 男：那他怎么不早说？
    - 女：他不想戴眼镜，怕同学笑他。
  translation: |-
    Man: Our son's math grade has dropped a lot. Has he been gaming too much?
    Woman: I asked his teacher, who says he sits in the last row and can't see the board clearly.
    Man: Why didn't he say so?
    Woman: He doesn't want glasses. He's afraid his classmates will laugh.
  questions:
    - text: 儿子的成绩为什么下降了？
      translation: Why has the son's grade dropped?
      answer: 眼睛出了问题
      distractors: ["游戏玩得{de}太多", 上课总跟同学说笑, 眼镜戴着不合适]
      explanation: He 看不清黑板 and needs glasses. 游戏玩得太多 is only the father's guess.

- id: airport-pickup
  type: L1
  audio:
    - 女：王教授的飞机几点到？
    - 男：本来是三点，刚才来短信说要晚两个小时。
    - 女：那晚上六点的欢迎会{2}他赶得{de}上吗？
    - 男：从机场过来得{děi}一个半小时，恐怕不行。
  translation: |-
    Woman: When does Professor Wang's plane get in?
    Man: It was due at three, but I just got a text saying it will be two hours late.
    Woman: Will he make the welcome reception at six?
    Man: It's an hour and a half from the airport, so I'm afraid not.
  questions:
    - text: 关于王教授，可以知道什么？
      translation: What do we learn about Professor Wang?
      answer: 可能无法按时参加活动
      distractors: [三点就能到机场, 错过了飞机, 六点才能到机场]
      explanation: Asked if he can make the reception, the man says 恐怕不行. The plane is late; he did not miss it (错过了飞机).

- id: wedding-gift-cups
  type: L1
  audio:
    - 男：小张下周结婚，你准备送什么？
    - 女：我自己做了一对杯子，上面画着他们俩的样子。
    - 男：你还会做这个？
    - 女：专门去学的，做得{de}不太好看，但世界上只有这一对。
  translation: |-
    Man: Xiao Zhang is getting married next week. What are you giving?
    Woman: I made a pair of cups with the couple's faces painted on them.
    Man: You know how to do that?
    Woman: I took a class specially. They aren't very pretty, but they're the only pair in the world.
  questions:
    - text: 女的准备的礼物有什么特点？
      translation: What is special about the woman's gift?
      answer: 别的地方买不到
      distractors: [上面画着她自己, 是请画家画的, 样子特别漂亮]
      explanation: 世界上只有这一对 means unique. She admits 做得不太好看, so 样子特别漂亮 is wrong.

- id: new-job-commute
  type: L1
  audio:
    - 女：听说你换工作了，新公司怎么样？
    - 男：工资比以前高，同事也都很友好。
    - 女：那不是挺好的吗？
    - 男：就是太远了，每天要换乘两次地铁，我正考虑搬家呢。
  translation: |-
    Woman: I hear you changed jobs. How's the new company?
    Man: The pay is higher, and my colleagues are all friendly.
    Woman: That sounds great.
    Man: It's just so far. I change trains twice every day, and I'm thinking of moving.
  questions:
    - text: 男的对新工作哪方面不满意？
      translation: What does the man dislike about his new job?
      answer: 上班距离
      distractors: [工资收入, 同事关系, 工作内容]
      explanation: His complaint is 就是太远了. 工资比以前高 rules out 工资收入.

- id: stars-in-village
  type: L1
  audio:
    - 男：快抬头看，这儿的星星真多！
    - 女：是啊，在城里从来没见过{guo}这么多。
    - 男：城里晚上灯太亮了，当然看不见。
    - 女：咱们别急着回去了，在村里多住一晚吧。
  translation: |-
    Man: Look up! There are so many stars here.
    Woman: Yes, I've never seen this many in the city.
    Man: The city lights are too bright at night, so of course you can't.
    Woman: Let's not rush back. Let's stay another night in the village.
  questions:
    - text: 男的认为城里为什么看不到很多星星？
      translation: Why does the man think few stars can be seen in the city?
      answer: 光太强
      distractors: [空气不好, 楼太高, 人们回家太早]
      explanation: He says 灯太亮了. Air quality (空气不好) may seem likely but is not what he says.

- id: reading-survey
  type: L1
  audio:
    - 女：先生，打扰一下，能帮我填写一份调查表吗？
    - 男：是关于什么的？我不买东西。
    - 女：我是大学生，在研究人们的阅读习惯，只{zhǐ}|要三分钟。
    - 男：那好吧，把笔给我吧。
  translation: |-
    Woman: Excuse me, sir, could you fill out a survey for me?
    Man: What is it about? I'm not buying anything.
    Woman: I'm a college student researching people's reading habits. It takes just three minutes.
    Man: All right, give me a pen.
  questions:
    - text: 女的想了解什么？
      translation: What does the woman want to find out?
      answer: 人们平时怎么看书
      distractors: [顾客喜欢什么商品, 大学生怎么花钱, 大学生爱读什么书]
      explanation: 阅读习惯 is how people read. He suspects a sales pitch, but 顾客喜欢什么商品 is not her topic.

- id: toothpaste-bulk
  type: L1
  audio:
    - 男：你怎么一下子买了十盒牙膏？
    - 女：超市做活动，买五盒送五盒。
    - 男：家里就咱们俩，这得{děi}用到什么时候啊？
    - 女：我想好了，给我妈和你姐各送几盒。
  translation: |-
    Man: Why did you buy ten tubes of toothpaste at once?
    Woman: The supermarket had an offer: buy five, get five free.
    Man: There are only two of us. How long will it take to use all that?
    Woman: I've thought of that. We'll give a few each to my mom and your sister.
  questions:
    - text: 男的是什么意思？
      translation: What does the man mean?
      answer: 买得{de}太多了
      distractors: [牙膏快用完了, 应该送给姐姐一些, 应该再买五盒]
      explanation: 这得用到什么时候啊 is a complaint about the quantity. It is the opposite of 牙膏快用完了.

- id: kung-fu-basics
  type: L1
  audio:
    - 女：你学中国功夫三个月了，给我表演一下吧。
    - 男：我还什么都不会呢，每天就是练站{2}、练走。
    - 女：那多无聊啊。
    - 男：教练说基础打不好，后面的动作学了也没用。
  translation: |-
    Woman: You've studied kung fu for three months. Show me something.
    Man: I can't do anything yet. All I practice each day is standing and stepping.
    Woman: How boring.
    Man: My coach says that without a good foundation, there's no point learning the later moves.
  questions:
    - text: 教练重视什么？
      translation: What does the coach consider important?
      answer: 先练好最基本的东西
      distractors: [多参加表演, 尽快学|会后面的动作, 让学生觉得有意思]
      explanation: The coach stresses 基础. Performing (多参加表演) is the woman's request.

- id: campus-directions
  type: L1
  audio:
    - 男：同学，请问留学生办公室怎么走？
    - 女：以前在这座楼，上个月搬到图书馆后面去了。
    - 男：离这儿远吗？
    - 女：不远，我正好要去还{huán}书，你跟我走吧。
  translation: |-
    Man: Excuse me, how do I get to the international students' office?
    Woman: It used to be in this building, but last month it moved behind the library.
    Man: Is it far?
    Woman: No. I'm on my way to return some books anyway, so come with me.
  questions:
    - text: 女的接下来要做什么？
      translation: What will the woman do next?
      answer: 给男的带路
      distractors: [去借几本书, 去办公室找老师, 带男的进这座楼]
      explanation: 你跟我走吧 offers to lead the way. She is returning books, not borrowing them (去借几本书).

- id: neighbor-dog-found
  type: L1
  audio:
    - 女：你家的小狗找到了吗？
    - 男：找到了，它跑到旁边的小区去了。
    - 女：是警察帮你找到的？
    - 男：不是，我把照片发到网上，大家帮着转发，半天就有人联系我了。
  translation: |-
    Woman: Have you found your puppy?
    Man: Yes, it had run off to the next housing complex.
    Woman: Did the police find it for you?
    Man: No. I posted its photo online, people shared it, and within half a day someone contacted me.
  questions:
    - text: 小狗是怎么找到的？
      translation: How was the puppy found?
      answer: 网友帮了忙
      distractors: [警察送回来的, 它自己回来的, 男的在旁边小区遇到的]
      explanation: The photo went 网上 and 大家帮着转发. He answers 不是 about the police (警察送回来的).

- id: shirt-for-interview
  type: L1
  audio:
    - 男：明天面试，我穿这件红衬衫怎么样？
    - 女：好看是好看，就是不够正式。
    - 男：可白的那件昨天洗了，还没干{gān}呢。
    - 女：天气这么好，挂在外面，明天早上肯定能穿。
  translation: |-
    Man: How about this red shirt for tomorrow's interview?
    Woman: It looks good, but it isn't formal enough.
    Man: But I washed the white one yesterday and it's still damp.
    Woman: The weather is so good that if you hang it outside, it will be ready by morning.
  questions:
    - text: 女的建议男的明天穿什么？
      translation: What does the woman suggest that he wear tomorrow?
      answer: 白色的衬衫
      distractors: [红色的衬衫, 正式一点儿的外套, 再买一件新衬衫]
      explanation: She says that the white one 明天早上肯定能穿. The red one (红色的衬衫) is 不够正式.
