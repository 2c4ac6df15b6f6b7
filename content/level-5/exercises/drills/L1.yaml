- id: passport-expiry
  type: L1
  audio:
    - 女：下个月去法国的签证，你的材料交了吗？
    - 男：交了，又被退回来了，说我的护照还有两个月就到期。
    - 女：那得{děi}先换新的，来得及吗？
    - 男：我已经预约了明天上午，听说一个星期就能拿到。
  translation: |-
    Woman: Have you submitted your visa papers for France next month?
    Man: Yes, but they came back. My passport expires in two months.
    Woman: Then you need a new one first. Is there time?
    Man: I've booked tomorrow morning. I hear it takes only a week.
  questions:
    - text: 男的明天要去做什么？
      translation: What will the man do tomorrow?
      answer: 更换护照
      distractors: [领取签证, 重新交签证材料, 去取新护照]
      explanation: 得先换新的 refers to the passport. His visa application was returned, so there is no visa to collect.

- id: expired-yogurt
  type: L1
  audio:
    - 男：冰箱里那几盒酸奶呢？我正想喝呢。
    - 女：让我给扔了，都过{guò}保质期一个星期了。
    - 男：那可|是我趁着促销买的，买一箱送一箱呢。
    - 女：喝不完再便宜也是浪费，以后别买那么多了。
  translation: |-
    Man: Where's the yogurt that was in the fridge? I was about to have some.
    Woman: I threw it out. It was a week past its date.
    Man: But I got it on promotion, buy one case, get one free.
    Woman: However cheap, it's a waste if you can't finish it. Don't buy so much next time.
  questions:
    - text: 女的是什么意思？
      translation: What does the woman mean?
      answer: 应该根据需要买东西
      distractors: [促销的商品质量差, 酸奶过期几天也能喝, 应该趁促销多买]
      explanation: 别买那么多 is about quantity. The yogurt went bad from age, not from poor quality.

- id: promotion-nerves
  type: L1
  audio:
    - 女：恭喜你当上部门主任！怎么看着不太开心？
    - 男：以前把自己的活儿干{gàn}好就行{xíng}，现在要管十几个人，有的年纪比我还大。
    - 女：领导选你，肯定有他的道理。
    - 男：但愿吧，我这几天都没睡好。
  translation: |-
    Woman: Congratulations on becoming department head! Why don't you look happy?
    Man: I used to just do my own work. Now I manage over a dozen people, some older than me.
    Woman: The boss must have had reasons for choosing you.
    Man: I hope so. I haven't slept well for days.
  questions:
    - text: 男的现在感觉怎么样？
      translation: How does the man feel now?
      answer: 压力很大
      distractors: [对自己很有把握, 对领导不满, 觉得同事不服从他]
      explanation: 没睡好 and his worry about managing show pressure. He doubts himself, not the boss.

- id: bike-commute
  type: L1
  audio:
    - 男：你最近怎么不坐地铁，改骑自行车了？是为了减肥吗？
    - 女：那倒{dào}不是。坐地铁得{děi}换两次车，绕一大圈。河边的新路开通以后，骑车反而能早到二十分钟。
    - 男：那下雨怎么办？
    - 女：只好再去挤地铁了。
  translation: |-
    Man: Why have you switched from the subway to a bike? To lose weight?
    Woman: No. The subway means two changes and a big detour. Since the new riverside road opened, cycling gets me there twenty minutes sooner.
    Man: What about when it rains?
    Woman: Then it's back to the crowded subway.
  questions:
    - text: 女的为什么改骑自行车？
      translation: Why did the woman switch to cycling?
      answer: 更节省时间
      distractors: [想减轻体重, 下雨时地铁太挤, 想欣赏河边风景]
      explanation: 早到二十分钟 is her reason. She answers 那倒不是 to the guess about weight.

- id: dentist-cold-drinks
  type: L1
  audio:
    - 女：大夫，我一喝凉的牙就疼，可我每天都很用力地{de}刷牙啊。
    - 男：就是因为太用力，牙齿表面都被你刷坏了。
    - 女：需要补吗？
    - 男：暂时不用，换一把软点儿的牙刷，动作轻一些，先观察一段时间。
  translation: |-
    Woman: Doctor, my teeth hurt with cold drinks, but I brush really hard every day.
    Man: That's the trouble. You've worn the surface down.
    Woman: Do I need fillings?
    Man: Not for now. Get a softer brush, be gentler, and we'll watch it for a while.
  questions:
    - text: 女的为什么牙疼？
      translation: Why do the woman's teeth hurt?
      answer: 刷牙的方法不正确
      distractors: ["凉的东西喝得{de}太多", 很少认真刷牙, 用的牙刷太软了]
      explanation: 太用力 damaged the surface. She brushes every day, so neglect is not the cause.

- id: hotel-room-change
  type: L1
  audio:
    - 男：你好，我预订的是能看到湖的房间，可窗户外面是停车场。
    - 女：实在抱歉，是我们登记错了。那种房间今晚已经满了，明天给您换，行{xíng}吗？
    - 男：我明天一早{yìzǎo}就走了。
    - 女：那今晚的房费给您打五折。
  translation: |-
    Man: Hello, I booked a lake view, but my window faces the parking lot.
    Woman: I'm very sorry, that was our error. Those rooms are full tonight. May we move you tomorrow?
    Man: I leave first thing tomorrow.
    Woman: Then we'll take half off tonight's rate.
  questions:
    - text: 酒店最后是怎么处理的？
      translation: How does the hotel settle it?
      answer: 少收一半的钱
      distractors: [明天给他换房间, 今晚就换到湖边的房间, 退还全部房费]
      explanation: 打五折 means half price. The room change was offered first, but he is leaving.

- id: resume-too-long
  type: L1
  audio:
    - 女：我投了三十多份简历，一个面试通知都没有，你帮我看看。
    - 男：你写了整整五页？连小学得{dé}的奖都在上面。
    - 女：写得{de}全面一点儿不好吗？
    - 男：人家哪有时间看？留下跟工作有关的，一页就够了。
  translation: |-
    Woman: I've sent out over thirty résumés without one interview. Take a look for me.
    Man: Five whole pages? Even your elementary school prizes are here.
    Woman: Isn't it good to be thorough?
    Man: Who has time to read it? Keep what's relevant to the job. One page is enough.
  questions:
    - text: 男的建议女的怎么修改简历？
      translation: How does the man suggest revising the résumé?
      answer: 突出重点
      distractors: [补充获奖经历, "写得{de}再全面些", 再多投几份]
      explanation: 留下跟工作有关的 means focusing on essentials. Being 全面 is her idea, which he rejects.

- id: square-dance-noise
  type: L1
  audio:
    - 男：最近晚上怎么这么安静？广场上的大妈们不跳舞了？
    - 女：跳着呢，一天都没停过{guo}。
    - 男：那我怎么一点儿音乐都听不见？
    - 女：居民反映了好几次，社区就给她们每人配了一副耳机，现在谁也不影响谁。
  translation: |-
    Man: Why are the evenings so quiet lately? Have the ladies stopped dancing in the square?
    Woman: They're still dancing. They haven't missed a day.
    Man: Then why can't I hear any music?
    Woman: Residents complained several times, so the community gave them each earphones. Now nobody disturbs anybody.
  questions:
    - text: 最近晚上为什么变安静了？
      translation: Why have the evenings become quiet?
      answer: 跳舞的人戴上了耳机
      distractors: [居民们不再出门了, 跳舞改到了早上, 社区不允许跳舞了]
      explanation: 每人配了一副耳机 explains it. 一天都没停过 shows that the dancing goes on as before.

- id: fathers-smartphone
  type: L1
  audio:
    - 女：你不是教过{guo}爸怎么用手机挂号吗？他今天又去医院排队了。
    - 男：教了三遍了，他当时会，转身就忘。
    - 女：光说不行，你把每一步都画在纸上，字写大点儿。
    - 男：有道理，我今晚就弄。
  translation: |-
    Woman: Didn't you teach Dad to book the doctor on his phone? He queued at the hospital again today.
    Man: Three times. He can do it at the time, then forgets straight away.
    Woman: Telling him isn't enough. Draw each step on paper, in big writing.
    Man: Good point. I'll do it tonight.
  questions:
    - text: 男的今晚要做什么？
      translation: What will the man do tonight?
      answer: 做一份操作说明
      distractors: [陪父亲去医院排队, "把手机上的字调{tiáo}大", 替父亲在网上挂号]
      explanation: He agrees to 把每一步都画在纸上. The aim is for their father to book by himself, not to book for him.

- id: concert-ticket-transfer
  type: L1
  audio:
    - 男：周六那场音乐会的票，你还要吗？
    - 女：你不是期待了好几个月吗？怎么不去了？
    - 男：公司临时派我去广州见客户，周日才能回来。票放着也是放着，送你吧。
    - 女：那太谢谢了，回来我请你吃饭。
  translation: |-
    Man: Do you still want a ticket for Saturday's concert?
    Woman: Haven't you been looking forward to it for months? Why aren't you going?
    Man: The company's sending me to see a client in Guangzhou at short notice, and I'm not back till Sunday. It would only go to waste, so have it.
    Woman: Thanks so much. Dinner's on me when you're back.
  questions:
    - text: 男的为什么不去听音乐会了？
      translation: Why isn't the man going to the concert?
      answer: 要去外地出差
      distractors: [没有买到门票, 要陪客户去听, 周日要请人吃饭]
      explanation: 派我去广州见客户 is a business trip. He does have a ticket and gives it away.

- id: wall-paint-color
  type: L1
  audio:
    - 女：卧室的墙刷成深灰色怎么样？显得特别高档。
    - 男：好看是好看，可这间屋子朝北，本来光线就不足。
    - 女：也是，那样白天都得{děi}开灯了。
    - 男：还是用浅黄色吧，灰色可以留给客厅。
  translation: |-
    Woman: How about dark gray for the bedroom walls? It looks so classy.
    Man: It does look good, but this room faces north and is short of light already.
    Woman: True, we'd need the lights on by day.
    Man: Let's use pale yellow and save the gray for the living room.
  questions:
    - text: 男的为什么不同意卧室用深灰色？
      translation: Why does the man reject dark gray for the bedroom?
      answer: 房间会更暗
      distractors: [显得不够高档, 他觉得很难看, 和客厅颜色重复]
      explanation: 本来光线就不足 is his reason. He admits 好看是好看, so he does not find it ugly.

- id: online-course-unfinished
  type: L1
  audio:
    - 男：你去年买的那套写作课怎么样？我也想学。
    - 女：内容应该不错吧，一共六十节，我才看到第三节。
    - 男：都一年了，你这也太慢了。
    - 女：总觉得反正随时都能看，结果就一天一天推到了现在。
  translation: |-
    Man: How's the writing course you bought last year? I'd like to take it too.
    Woman: It's probably good. There are sixty lessons and I'm only on the third.
    Man: After a whole year? That's slow.
    Woman: I kept thinking I could watch any time, so I put it off day after day.
  questions:
    - text: 关于女的，可以知道什么？
      translation: What do we learn about the woman?
      answer: 没能坚持学习
      distractors: [认为课程太难, 只剩三节课没看, 那套课已经过期了]
      explanation: She has seen three lessons in a year. The reason is 一天一天推, not difficulty.

- id: rescued-dog
  type: L1
  audio:
    - 女：这只{zhī}小狗真可爱，在哪家宠物店买的？
    - 男：是去年冬天在车库里捡的，当时它的腿还受着伤。
    - 女：现在完全看不出来了。
    - 男：是啊，我本来只想养到它伤好就送人，后来怎么也舍不得了。
  translation: |-
    Woman: What a cute dog. Which pet shop did you get it from?
    Man: I found it in the garage last winter with an injured leg.
    Woman: You'd never know now.
    Man: Right. I meant to give it away once it healed, but then I just couldn't part with it.
  questions:
    - text: 关于那只{zhī}小狗，下列哪项正确？
      translation: Which is true of the dog?
      answer: 已经恢复了健康
      distractors: [是从宠物店买的, 马上要送给别人, 腿伤还很明显]
      explanation: 现在完全看不出来了 refers to the injury. He 舍不得, so it will not be given away.

- id: freight-costs
  type: L1
  audio:
    - 男：这个季度的出口订单比去年多了两成，利润怎么反而下降了？
    - 女：主要是海上运费涨得太厉害，差不多翻了一倍。
    - 男：材料和人工呢？
    - 女：基本没变。我正在了解铁路运输的价格，周五向您报告。
  translation: |-
    Man: Export orders this quarter are up twenty percent on last year. Why has profit fallen?
    Woman: Mainly because sea freight has shot up. It has about doubled.
    Man: And materials and labor?
    Woman: Basically unchanged. I'm looking into rail prices and will report on Friday.
  questions:
    - text: 公司的利润为什么下降了？
      translation: Why has the company's profit fallen?
      answer: 运输成本上升了
      distractors: [出口订单减少了, 员工的工资提高了, 材料越来越贵了]
      explanation: 海上运费涨得太厉害. Materials and labor are 基本没变.

- id: opera-first-time
  type: L1
  audio:
    - 女：没想到你也来看京剧，你不是说听不懂吗？
    - 男：本来是陪我外公来的，没想到舞台两边有字，故事还挺动人。
    - 女：下个月还有一场，武打特别精彩。
    - 男：是吗？那我一会儿就去买票。
  translation: |-
    Woman: I didn't expect you at the Peking opera. Didn't you say you couldn't follow it?
    Man: I only came with my grandfather, but there are captions beside the stage, and the story is quite moving.
    Woman: There's another next month with great fight scenes.
    Man: Really? I'll buy a ticket in a moment.
  questions:
    - text: 男的现在对京剧是什么态度？
      translation: How does the man feel about Peking opera now?
      answer: 开始产生兴趣
      distractors: ["只为{wèi}陪外公才看", 从小就很热爱, "只{zhǐ}对武打感兴趣"]
      explanation: 挺动人 and buying another ticket show new interest. He came only for his grandfather, so it is no lifelong love.

- id: lab-result-repeat
  type: L1
  audio:
    - 男：教授，实验成功了！数据跟我们预测的完全一致，可以写论文了吧？
    - 女：你一共做了几次？
    - 男：就今天这一次。
    - 女：一次说明不了问题，也可能是偶然的。同样的条件再做五次，结果都一样再说。
  translation: |-
    Man: Professor, the experiment worked! The data match our prediction exactly. Can we write the paper?
    Woman: How many times have you run it?
    Man: Just once, today.
    Woman: Once proves nothing. It could be chance. Run it five more times under the same conditions, and we'll talk if the results agree.
  questions:
    - text: 女的要求男的做什么？
      translation: What does the woman ask the man to do?
      answer: 重复这个实验
      distractors: [先把论文写出来, 改变实验的条件, 修改原来的预测]
      explanation: She says 再做五次 with 同样的条件, so the conditions must not change.

- id: lost-in-mall-garage
  type: L1
  audio:
    - 女：你到底把车停哪儿了？咱们都转{zhuàn}了两圈了。
    - 男：我记得就在电梯旁边啊，还特意拍了张照片。
    - 女：给我看看。墙上写的是地下三层，咱们现在在二层！
    - 男：哎呀，这两层简直一模一样。
  translation: |-
    Woman: Where on earth did you park? We've been round twice.
    Man: I remember it was by the elevator. I even took a photo.
    Woman: Let me see. The wall says basement three, and we're on two!
    Man: Oh dear, the two floors look exactly the same.
  questions:
    - text: 他们为什么找不到车？
      translation: Why can't they find the car?
      answer: 走错了楼层
      distractors: [没有停在电梯旁, 照片拍得太模糊, 记错了车的样子]
      explanation: The car is on 地下三层 and they are on 二层. The photo is clear enough to solve the problem.

- id: school-reunion
  type: L1
  audio:
    - 男：毕业十周年的聚会，你统计好人数了吗？
    - 女：能到现场的有二十八个，还有六个在海外，到时候在线参加。
    - 男：班主任呢？她可|是最重要的嘉宾。
    - 女：放心，我上周亲自去请的，她一口就答应了。
  translation: |-
    Man: Have you got the numbers for our ten-year reunion?
    Woman: Twenty-eight can come, and six who are overseas will join online.
    Man: And our homeroom teacher? She's the guest of honor.
    Woman: Don't worry. I invited her in person last week and she agreed at once.
  questions:
    - text: 关于班主任，可以知道什么？
      translation: What do we learn about the homeroom teacher?
      answer: 会出席聚会
      distractors: [目前住在海外, 将在线参加, 负责统计人数]
      explanation: 一口就答应了 means that she accepted at once. It is six classmates who are overseas.

- id: livestream-coat
  type: L1
  audio:
    - 女：你这件大衣不是刚到吗？怎么又装回去了？
    - 男：直播里看着是深蓝的，拿到手居然是紫的，差别也太大了。
    - 女：大小倒{dào}挺合适，要不就留着吧。
    - 男：这颜色我可穿不出去，反正退货不用付运费。
  translation: |-
    Woman: Didn't that coat just arrive? Why are you packing it up again?
    Man: It looked dark blue on the livestream, but it's actually purple. That's a big difference.
    Woman: It fits well, though. Why not keep it?
    Man: I can't go out in this color, and returns ship free anyway.
  questions:
    - text: 男的为什么要退货？
      translation: Why is the man returning the coat?
      answer: 颜色与宣传的不符
      distractors: [大小不太合适, 商家多收了运费, 他不喜欢深蓝色]
      explanation: It looked 深蓝 but is 紫. The size is 挺合适.

- id: ski-lesson
  type: L1
  audio:
    - 男：第一次滑雪，感觉怎么样？
    - 女：一上午摔了二十多次，现在腰还疼呢。
    - 男：那下午咱们别滑了，回酒店休息吧。
    - 女：那可不行，我好不容易才学|会怎么停下来，正想去高一点儿的地方试试呢。
  translation: |-
    Man: How's your first time skiing?
    Woman: I fell over twenty times this morning, and my back still hurts.
    Man: Then let's skip the afternoon and rest at the hotel.
    Woman: No way. I've only just learned how to stop, and I want to try higher up.
  questions:
    - text: 女的下午想做什么？
      translation: What does the woman want to do this afternoon?
      answer: 继续练习
      distractors: [回酒店休息, 先学|会怎么停下来, 去山顶看风景]
      explanation: 那可不行 rejects resting at the hotel; she wants to 去高一点儿的地方试试.

- id: lost-laptop-on-train
  type: L1
  audio:
    - 男：你好，我把电脑忘在刚才那趟从南京来的列车上了，车已经开走了，怎么办？
    - 女：您别着急，还记得座位号吗？
    - 男：七号车厢，靠窗的位置。是个黑色的包，我放在座位下面了。电脑倒{dào}不值多少钱，可里面有我写了半年的论文，别的地方都没保存。
    - 女：我联系一下车上的乘务员。好，找到了。您可以去终点站取，也可以等它跟着返回的列车回来，大概晚上八点到。
    - 男：太好了！我就在这儿等吧。
    - 女：好的，到时候请带着身份证来服务台领取。
  translation: |-
    Man: Hello, I left my laptop on the train that just came from Nanjing, and it's gone. What can I do?
    Woman: Don't worry. Do you remember your seat?
    Man: Car seven, by the window. It's a black bag under the seat. The laptop isn't worth much, but it has the thesis I've worked on for six months, with no other copy.
    Woman: I'll contact the attendant. Right, it's been found. You can collect it at the last stop, or wait for it to come back on the return train at about eight tonight.
    Man: Wonderful! I'll wait here.
    Woman: Fine. Bring your ID to the service desk then.
  questions:
    - text: 男的为什么特别着急？
      translation: Why is the man so anxious?
      answer: 电脑里有重要的文件
      distractors: [电脑是刚买的名牌, 身份证也在包里, 他忘了自己的座位号]
      explanation: It holds his 论文 with no backup. He says that the laptop itself 不值多少钱.
    - text: 男的决定怎么拿回电脑？
      translation: How will he get the laptop back?
      answer: 晚上在本站领取
      distractors: [自己去终点站取, 请乘务员送到南京, 坐八点的车去追]
      explanation: 我就在这儿等吧 chooses the evening train. Going to the 终点站 is the option that he turns down.

- id: no-staples-diet
  type: L1
  audio:
    - 女：我都一个月没吃主食了，体重是轻了点儿，可整天没精神{jīngshen}，还老想发脾气。
    - 男：你这样可不行。大脑工作需要能量，一点儿米饭都不吃，当然受不了。
    - 女：可网上都说，主食是最容易让人变胖的。
    - 男：让人变胖的是总的热量太高，不是哪一种食物。你可以把一部分米饭换成玉米或者豆子，既不容易饿，营养也更全面。
    - 女：那还用运动吗？我一想到跑步就头疼。
    - 男：不一定非|要跑步，每天提前两站下车，步行回家就挺好，关键是能长期坚持。
  translation: |-
    Woman: I haven't eaten any staples for a month. I'm a bit lighter, but I'm listless and irritable all day.
    Man: That won't do. The brain needs energy. Of course you can't cope with no rice at all.
    Woman: But everyone online says staples are the most fattening.
    Man: It's too many calories overall that makes you fat, not any one food. Swap some rice for corn or beans. You'll stay full and get better nutrition.
    Woman: Do I still need to exercise? The thought of running gives me a headache.
    Man: It needn't be running. Getting off two stops early and walking home is fine. The key is keeping it up.
  questions:
    - text: 男的认为人变胖的原因是什么？
      translation: What does the man think makes people gain weight?
      answer: 吃进去的总热量过{guò}多
      distractors: [米饭吃得太多, 营养不够全面, 玉米和豆子吃多了]
      explanation: He says 总的热量太高，不是哪一种食物. Blaming rice is what she read online.
    - text: 关于运动，男的有什么建议？
      translation: What does he advise about exercise?
      answer: 选能坚持的方式
      distractors: [每天至少跑两站路, 等体重下降了再开始, 最好请个专业教练]
      explanation: 关键是能长期坚持. He says 不一定非|要跑步.

- id: dialect-recording
  type: L1
  audio:
    - 男：你暑假回老家，怎么还带了这么多录音设备？
    - 女：我想把村里老人说的家乡话录下来。现在的孩子从小说普通话，很多老词他们已经听不懂了。
    - 男：普通话交流起来不是更方便吗？
    - 女：方便是方便，可有些东西是翻译不过来的。比如在我们那儿，光是形容下雨就有十几种说法。这些词要是没人用了，就真的消失了。
    - 男：老人们愿意配合吗？
    - 女：一开始对着设备都很紧张，半天说不出一句。后来我请他们讲年轻时候的事，结果一讲就是一下午，停都停不下来。
  translation: |-
    Man: Why are you taking so much recording gear home for the summer?
    Woman: I want to record the old villagers speaking our dialect. Children now grow up with Mandarin and no longer understand many old words.
    Man: Isn't Mandarin easier for communicating?
    Woman: It is, but some things don't translate. We have over a dozen ways just to describe rain. If nobody uses those words, they're gone for good.
    Man: Are the old people willing?
    Woman: At first the equipment made them too nervous to speak. Then I asked about their youth, and they talked all afternoon without stopping.
  questions:
    - text: 女的为什么要录音？
      translation: Why is the woman making recordings?
      answer: 把家乡话保存下来
      distractors: [把老词翻译成普通话, 研究当地的降水情况, 记录老人年轻时的经历]
      explanation: She fears that the words will 消失. Rain is only her example of the dialect's richness.
    - text: 女的是怎么让老人放松下来的？
      translation: How did she get the old people to relax?
      answer: 请他们回忆过去{2}
      distractors: [把设备藏了起来, 先用普通话跟他们聊, 请他们形容下雨]
      explanation: She asked them to 讲年轻时候的事. The equipment made them nervous, but she did not hide it.

- id: sofa-will-not-fit
  type: L1
  audio:
    - 女：你好，我订的沙发送到楼下了，可是电梯装不下，师傅说走楼梯也拐不过去。
    - 男：您买的时候没量{liáng}过{guo}吗？
    - 女：客厅我量{liáng}了好几遍，谁想得{de}到还要量{liáng}电梯啊？实在不行{xíng}，我就退了吧。
    - 男：退货的话，来回{láihuí}的运费得{děi}由您承担。其实这一款的腿和靠背{bèi}都能拆下来，只是送货的师傅没带工具。我派个|人过去，拆开运上楼，再给您装好，不另外收费。
    - 女：那太好了。今天能来吗？总不能让它在楼下放一夜吧。
    - 男：下午四点以前一定到。您先别让师傅把外面的包装去掉，免得弄脏了。
  translation: |-
    Woman: Hello, the sofa I ordered is downstairs, but it won't fit in the elevator, and the delivery man says it won't go around the stairs either.
    Man: Didn't you measure when you bought it?
    Woman: I measured the living room several times. Who would think of measuring the elevator? If there's no other way, I'll return it.
    Man: If you return it, you'd have to pay the freight both ways. Actually, the legs and back of this model come off; the delivery man just has no tools with him. I'll send someone to take it apart, carry it up and reassemble it at no extra charge.
    Woman: Wonderful. Can he come today? I can't leave it downstairs overnight.
    Man: He'll be there by four. Don't let the delivery man take off the wrapping yet, or it will get dirty.
  questions:
    - text: 女的遇到了什么问题？
      translation: What is the woman's problem?
      answer: 沙发运不上楼
      distractors: [客厅放不下沙发, 沙发的腿坏了, 电梯正在维修]
      explanation: 电梯装不下 and the stairs are too tight. She measured the room several times, so 客厅放不下沙发 is not the problem.
    - text: 男的提醒女的先做什么？
      translation: What does the man tell her to do for now?
      answer: 保留外面的包装
      distractors: ['支付来回{láihuí}的运费', "把靠背{bèi}拆下来", 准备好安装工具]
      explanation: He says 先别让师傅把外面的包装去掉. The freight (支付来回的运费) applies only to a return.

- id: bus-driver-interview
  type: L1
  audio:
    - 男：王师傅，您开了二十五年公交车，没出过{guo}一次事故，有什么秘诀吗？
    - 女：哪有什么秘诀，就是不抢。黄灯亮了我就停，别的车想超就让它超。我算过{guo}，抢一路也就快三分钟。
    - 男：听说很多老人宁可多等一会儿，也要坐您的车。
    - 女：我这条线路经过两家医院，老年乘客多。我一定等他们坐稳了才开。车上还放了个小本子，记着去各个医院、市场怎么换车，谁问我就给他一页。
    - 男：您明年就要退休了，有什么打算？
    - 女：公司想请我去培训新司机，我答应了。不过在那以前，我想先当一回乘客，好好|看看这座城市，这些年我光|顾着看路了。
  translation: |-
    Man: Ms. Wang, twenty-five years driving buses without one accident. What's your secret?
    Woman: No secret. I just don't rush. I stop on yellow and let others pass. I've worked out that rushing the whole route saves only three minutes.
    Man: I hear many elderly people will wait longer just to ride with you.
    Woman: My route passes two hospitals, so there are many older passengers. I always wait till they're seated. I also keep a notebook of transfers to hospitals and markets, and give a page to anyone who asks.
    Man: You retire next year. Any plans?
    Woman: The company asked me to train new drivers, and I agreed. But first I want to be a passenger and really see this city. All these years I've only watched the road.
  questions:
    - text: 女的认为自己没出过{guo}事故的原因是什么？
      translation: Why does she think she has had no accidents?
      answer: 开车从不着急
      distractors: [这条线路她最熟悉, 反应比别人快, 运气一直很好]
      explanation: 就是不抢 means that she never rushes. She credits neither luck nor quick reactions.
    - text: 那个小本子上记的是什么？
      translation: What is in the notebook?
      answer: 换乘的路线
      distractors: [老年乘客的姓名, 医生的门诊时间, 每趟车用的时间]
      explanation: It records 怎么换车. Hospitals are only the destinations.
    - text: 女的退休后最先想做什么？
      translation: What does she want to do first after retiring?
      answer: 坐车游览本市
      distractors: [给新司机上课, 整理那个小本子, 开车去外地旅行]
      explanation: She wants to 先当一回乘客. Training drivers comes after that.

- id: childrens-book-author
  type: L1
  audio:
    - 女：刘老师，您原来是中学物理老师，怎么开始给孩子写书了？
    - 男：是因为我女儿。她五岁时问我天为什么是蓝的，我讲了半个小时，她一句也没听懂。我这才发现，把道理讲简单比讲复杂难多了。
    - 女：那您怎么知道自己写的东西孩子能不能看懂？
    - 男：每写完一篇，我都去幼儿园念给小朋友听。他们可不会跟你客气，觉得没意思，马上就去玩儿别的了。他们在哪儿走开，我就改哪儿。
    - 女：我注意到，您每本书的最后一页都是一个没有答案的问题。
    - 男：对。知识以后可以慢慢学，我更在乎的是，他们合上书以后还想不想接着问。
  translation: |-
    Woman: Mr. Liu, you were a high school physics teacher. How did you start writing for children?
    Man: Because of my daughter. At five she asked why the sky is blue. I explained for half an hour and she understood none of it. I realized that making things simple is much harder than making them complicated.
    Woman: How do you know whether children will understand what you write?
    Man: I read every piece aloud at a kindergarten. They don't spare your feelings. If they're bored, they go and play. Wherever they walk off, I revise.
    Woman: I notice every book of yours ends with an unanswered question.
    Man: Yes. Knowledge can come later. I care more about whether they want to keep asking after they close the book.
  questions:
    - text: 女儿的提问让男的发现了什么？
      translation: What did his daughter's question make him realize?
      answer: 把知识讲得{de}好懂并不容易
      distractors: [自己的物理知识不够, 五岁的孩子不适合学科学, "讲得{de}越久孩子越明白"]
      explanation: He says 把道理讲简单比讲复杂难多了. He knew the answer but could not make it simple.
    - text: 男的根据什么修改作品？
      translation: What guides his revisions?
      answer: 孩子们的反应
      distractors: [幼儿园老师的意见, 女儿提出的问题, 中学物理课本]
      explanation: 他们在哪儿走开，我就改哪儿 refers to the children, not their teachers.
    - text: 男的为什么在书的最后留一个问题？
      translation: Why does he end each book with a question?
      answer: 让孩子保持好奇
      distractors: [检查孩子记住了多少, 吸引家长接着购买下一本书, 他自己也不知道答案]
      explanation: He wants them to 接着问. He says that knowledge can wait, so it is not a test.

- id: reusable-cup-campaign
  type: L1
  audio:
    - 男：学校咖啡店推出自带杯子减两块钱的活动都半年了，效果怎么样？
    - 女：不太理想，自己带杯子的还不到一成。我们发了问卷，大多数同学都支持环保，就是觉得整天背{bēi}着杯子太麻烦。
    - 男：那要是减五块呢？
    - 女：问题不在钱上。我们打算换个办法，由店里提供能反复使用的杯子，扫码就能借走，喝完放进回收箱就行{xíng}，也不用自己洗。
    - 男：这倒{dào}方便。不过万一大家借了不还{huán}呢？
    - 女：所以每座教学楼门口都会放一个回收箱，超过三天不还{huán}才收费。下周先在图书馆试一试，效果好再推广到全校。
  translation: |-
    Man: The campus café has offered two yuan off for bringing your own cup for six months. How's it going?
    Woman: Not well. Under a tenth bring one. Our survey shows most students support going green but find carrying a cup all day a bother.
    Man: What about five yuan off?
    Woman: Money isn't the issue. We plan to have the café supply reusable cups. You scan to borrow one and drop it in a return box, with no washing.
    Man: That is convenient. But what if people don't return them?
    Woman: That's why there'll be a box at every teaching building, with a charge only after three days. We'll try it at the library next week and go campus-wide if it works.
  questions:
    - text: 同学们为什么不愿意自己带杯子？
      translation: Why don't students bring their own cups?
      answer: 觉得不方便
      distractors: [优惠太少了, 嫌店里不给洗, 不太支持环保]
      explanation: They find it 太麻烦. 问题不在钱上 rules out the size of the discount.
    - text: 按照新办法，什么情况下需要付钱？
      translation: When is there a charge under the new plan?
      answer: 没按时还{huán}杯子
      distractors: ["还{huán}到别的教学楼", 用完以后没有洗, 第一次扫码的时候]
      explanation: 超过三天不还才收费. She says 不用自己洗.
    - text: 他们下周要做什么？
      translation: What will they do next week?
      answer: 小范围试验新办法
      distractors: [在全校推广新办法, 再发一次调查问卷, 把优惠提高到五块]
      explanation: 先在图书馆试一试 is a small trial. Going campus-wide depends on the result.

- id: retired-swimmer
  type: L1
  audio:
    - 女：你二十六岁就离开了游泳队，当时是怎么考虑的？
    - 男：胳膊的伤反复了两年，成绩一直上不去。离开以后有大半年我都不知道该干{gàn}什么，毕竟从六岁起，我的生活里就只有游泳。
    - 女：后来怎么想到去山区教孩子的？
    - 男：我偶然看到一条新闻，说每年夏天都有农村孩子在河里出事。我想，我拿不了冠军了，但教人在水里保护自己，总还是可以的。
    - 女：你的课和一般的游泳课有什么不同？
    - 男：我不教他们怎么游得{de}快。第一节课甚至不下水，只讲哪些地方不能去，看到别人落水该怎么找大人帮忙。五年来，我已经教了三千多个孩子，这比任何奖都让我满足。
  translation: |-
    Woman: You left the swim team at twenty-six. What was your thinking?
    Man: An arm injury kept recurring for two years, and my times wouldn't improve. For over six months afterward I didn't know what to do. Swimming had been my whole life since I was six.
    Woman: What led you to teach children in the mountains?
    Man: I happened to see a report that rural children have accidents in rivers every summer. I couldn't be a champion, but I could at least teach people to stay safe in water.
    Woman: How do your lessons differ from ordinary ones?
    Man: I don't teach speed. In the first lesson we don't even get in; I explain where not to go and how to fetch an adult if someone falls in. I've taught over three thousand children in five years, which satisfies me more than any prize.
  questions:
    - text: 男的为什么离开游泳队？
      translation: Why did the man leave the swim team?
      answer: 长期受伤影响了成绩
      distractors: [拿了冠军后失去目标, 想早点儿去山区, 从小就不喜欢游泳]
      explanation: 胳膊的伤反复了两年. The idea of teaching came only later.
    - text: 是什么让男的决定去教孩子？
      translation: What made him decide to teach children?
      answer: 一篇报道
      distractors: [山区学校的邀请, 童年的一次事故, 队友的建议]
      explanation: He 偶然看到一条新闻. The accidents were in the news, not in his own childhood.
    - text: 男的的课最重视什么？
      translation: What do his lessons stress most?
      answer: 安全意识
      distractors: [游泳速度, 下水救人的技术, 水中的基本动作]
      explanation: He teaches 哪些地方不能去 and how to get help, and says 不教他们怎么游得快.
