- id: water-outage-notice
  type: W1
  task: Write a practical text of at least 150 characters that covers every listed point.
  topic: |-
    小区的供水管道需要维修。请你以物业服务中心的名义写一|则{2}停水通知，内容包括：
    一、停水的原因、时间和范围；
    二、居民需要注意的事项；
    三、临时用水的安排。
  minLength: 150
  modelAnswer: |-
    停水通知
    各位居民：
    由于小区的供水管道使用多年，近来频繁出现故障，我们定于六月八日上午八点至下午五点进行维修。届时，一号楼至六号楼将暂停供水。
    请大家提前储存好生活用水。停水期间，请关好水龙头和热水器，以免恢复供水后造成损失。刚来水时，水可能有些发黄，放几分钟后即可正常使用。
    当天，我们将在小区南门设立临时取水点。行动不便的老人可以联系服务中心，由工作人员送|水|上门。如遇大雨，维修将延期，具体时间另行{xíng}通知。给您带来不便，敬请谅解。
    物业服务中心
    六月五日
  translation: |-
    Notice of Water Shutoff
    Dear residents,
    The aging water pipes have failed frequently of late and will be repaired on June 8 from 8 a.m. to 5 p.m. Buildings 1 to 6 will have no water during that time.
    Please store water in advance. Keep taps and water heaters off to avoid damage when the supply returns. The water may be yellowish at first; let it run a few minutes before use.
    A temporary water point will be at the south gate. Older residents with limited mobility can ask us for delivery. In heavy rain the work will be postponed to a date to be announced. We apologize for the inconvenience.
    Property Service Center
    June 5
  explanation: Put the reason, time and affected buildings in the first paragraph. Use 以免 for precautions and close with the set apology 给您带来不便，敬请谅解.

- id: lecture-invitation
  type: W1
  task: Write a practical text of at least 150 characters that covers every listed point.
  topic: |-
    你们学校将举办中国文化周。请你写一封邀请信，请王教授来做讲座，内容包括：
    一、活动的简单介绍和邀请的理由；
    二、讲座的时间、地点和主题；
    三、你们能提供的安排。
  minLength: 150
  modelAnswer: |-
    尊敬的王教授：
    您好！我是留学生会{2}的安娜。为了帮助各国同学深入了解中国，我校将于十一月上旬举办中国文化周。您多年从事民俗研究，著作深受同学们喜爱，因此我们真诚地邀请您来做一场讲座。
    讲座初步定于十一月六日下午三点在学校报告厅举行，主题是“传统节日与当代生活”，时间约一个半小时，其中包括二十分钟的提问。听众大约有两百人，都具备较好的中文水平。
    当天我们会安排车辆接送，并准备好所需的设备。如果时间不合适，也可以根据您的日程调整。盼望您的答复！
    祝您工作顺利！
    安娜
    十月十二日
  translation: |-
    Dear Professor Wang,
    I am Anna of the International Students' Association. To help students from all countries understand China better, our university will hold a Chinese Culture Week in early November. You have long studied folk customs, and students love your books, so we sincerely invite you to give a lecture.
    It is tentatively set for 3 p.m. on November 6 in the lecture hall, on "Traditional Festivals and Contemporary Life," lasting about 90 minutes including 20 for questions. About 200 people with good Chinese will attend.
    We will arrange transport and equipment, and can adjust the time to your schedule. We look forward to your reply!
    With best wishes,
    Anna
    October 12
  explanation: Address the guest with 尊敬的 and 您, introduce yourself and say why you chose them. 初步定于 and an offer to adjust the time keep the request polite.

- id: complaint-about-heater
  type: W1
  task: Write a practical text of at least 150 characters that covers every listed point.
  topic: |-
    你在网上买的电器出了问题，联系客服后一直没有解决。请给商家写一封投诉信，内容包括：
    一、购买的时间和商品；
    二、出现的问题和联系客服的经过；
    三、你的要求。
  minLength: 150
  modelAnswer: |-
    尊敬的负责人：
    您好！我于三月二日在贵店购买了一台电饭锅，价格是四百九十九元。使用不到一周，它就出现了故障，经常在煮饭过程中自动断电，有时还散发出难闻的气味。
    三月十日，我联系了客服，并按要求提供了发票和视频。对方承诺两天内给予答复，可是至今已过去十天，我一再询问，得到的回答始终是“正在处理”。这种态度实在令人失望。
    该{2}商品仍在保修期内，而且存在安全问题。因此，我要求贵店在三天内办理退货，退还全部货款并承担运费。如果问题仍旧得{dé}不到解决，我将向消费者协会投诉。
    李明
    三月二十日
  translation: |-
    Dear Manager,
    On March 2 I bought a rice cooker from your store for 499 yuan. Within a week it began cutting out during cooking and sometimes gives off a bad smell.
    On March 10 I contacted customer service and supplied the receipt and a video as asked. I was promised a reply in two days. Ten days later, despite repeated inquiries, the answer is still "in progress." This is truly disappointing.
    The item is under warranty and is a safety risk. I ask that you accept its return within three days, refund me in full and pay the shipping. Otherwise I will complain to the consumers' association.
    Li Ming
    March 20
  explanation: Set out the facts by date, stay polite with 贵店, and make one specific demand with a deadline.

- id: internship-application
  type: W1
  task: Write a practical text of at least 150 characters that covers every listed point.
  topic: |-
    一家旅游公司正在招收实习翻译。请你写一封求职信，内容包括：
    一、你的基本情况和申请的职位；
    二、你的能力和相关经历；
    三、可以工作的时间和你的期望。
  minLength: 150
  modelAnswer: |-
    尊敬的招聘负责人：
    您好！我叫大卫，来自英国，目前就读于北京一所大学的中文系{xì}。得知贵公司正在招收实习翻译，我非常希望能获得这个岗位。
    我的母语是英语，学习中文已有五年，能够熟练地进行口头和书面翻译。去年暑假，我曾在博物馆担任志愿讲解员，接待过{guo}上千名外国游客，还协助编写了英文参观手册。这段经历使我熟悉了中国的名胜古迹，也锻炼了处理突发问题的能力。
    从七月起，我每周可以工作四天，为期半年。我期望在实践中积累经验，也相信自己能为{wèi}贵公司出一份力。简历请见附件，盼望得到面试的机会。
    大卫
    五月六日
  translation: |-
    Dear Hiring Manager,
    My name is David. I am from the UK and study Chinese at a university in Beijing. I have learned that you are recruiting translation interns and would very much like the position.
    English is my native language. After five years of Chinese I can interpret and translate fluently. Last summer, as a volunteer museum guide, I received over a thousand foreign visitors and helped write the English guidebook. This acquainted me with China's historic sites and taught me to handle the unexpected.
    From July I can work four days a week for six months. I hope to gain experience and believe that I can contribute. My résumé is attached, and I look forward to an interview.
    David
    May 6
  explanation: Name the position at once, prove your ability with a specific experience, and state when you are available. 贵公司 and 就读于 suit a formal letter.

- id: thank-you-to-driver
  type: W1
  task: Write a practical text of at least 150 characters that covers every listed point.
  topic: |-
    你在旅途中遇到困难，得到了一位公交车司机的帮助。请给公交公司写一封感谢信，内容包括：
    一、事情发生的时间和经过；
    二、这件事给你的感受；
    三、你的感谢和祝愿。
  minLength: 150
  modelAnswer: |-
    感谢信
    市公交公司：
    我是一名来本市旅游的游客，特地写信感谢贵公司十六路车的刘师傅。
    八月三日傍晚，我和母亲乘车返回酒店。途中，母亲因中暑突然晕倒{dǎo}，我顿时慌了，不知如何是好。刘师傅发现后，立即把车停在路边，拨打了急救电话，又找来凉水和毛巾为{wèi}她降温，一直陪我们等到救护车赶来。由于救助及时，母亲当晚就脱离了危险，现在已经完全康复。
    在陌生的城市得到这样的关怀，我们全家都十分感激。刘师傅的举动让我们看到了这座城市最美|的一面。请代我们向他表示衷心的感谢，并祝愿贵公司全体员工平安健康！
    王芳
    八月十日
  translation: |-
    Letter of Thanks
    To the City Bus Company,
    I recently visited your city and am writing to thank Mr. Liu, a driver on Route 16.
    On the evening of August 3, my mother and I were riding back to our hotel when she fainted from heatstroke. I panicked. Mr. Liu pulled over at once, called an ambulance, cooled her with water and a towel, and stayed until it came. Thanks to his prompt help she was out of danger that night and has fully recovered.
    Our family is deeply grateful for such care in a strange city. He showed us its best side. Please give him our heartfelt thanks. We wish all your staff safety and health!
    Wang Fang
    August 10
  explanation: Say whom you are thanking first, narrate what they did in time order, then give the outcome, your feelings and good wishes.

- id: save-food-appeal
  type: W1
  task: Write a practical text of at least 150 characters that covers every listed point.
  topic: |-
    学校食堂浪费食物的现象比较严重。请你写一份倡议书，内容包括：
    一、目前存在的问题；
    二、节约粮食的意义；
    三、至少三条具体建议。
  minLength: 150
  modelAnswer: |-
    节约粮食倡议书
    亲爱的同学们：
    据统计，我校食堂每天倒{dào}掉的饭菜多达三百公斤，有的甚至一口都没动过{guo}。每一粒粮食从播种到端上餐桌，都包含着劳动者的艰辛。浪费食物，不仅是对劳动的不尊重，也白白消耗了宝贵的资源。为此，我们发出以下倡议：
    第一，根据自己的饭量{liàng}点餐，胃口小的同学可以选择半份菜。
    第二，聚餐时不要为了面子多点{2}，吃不完的请打包带走。
    第三，如果对饭菜的口味不满意，请及时向食堂反馈，以便改进。
    节约不是小气，而是一种文明。让我们从今天的这顿饭做起！
    学生会
    十月十六日
  translation: |-
    An Appeal to Save Food
    Dear students,
    Our cafeteria throws away as much as 300 kilograms of food a day, some of it untouched. Every grain holds someone's toil from sowing to table. Waste disrespects that labor and squanders precious resources. We therefore propose:
    First, order to suit your appetite; light eaters can choose half portions.
    Second, do not overorder at group meals for show, and take leftovers home.
    Third, if you dislike a dish, tell the cafeteria so that it can improve.
    Thrift is not stinginess but civility. Let us begin with today's meal!
    The Student Union
    October 16
  explanation: An appeal moves from the problem to why it matters, then to numbered proposals introduced by 为此. End with a call beginning 让我们.
