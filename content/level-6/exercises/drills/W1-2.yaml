- id: roommate-wanted-notice
  type: W1
  task: Write a practical text of at least 150 characters that covers every listed point.
  topic: |-
    你的室友即将搬走，你想找一个人合租。请写一|则{2}合租启事，内容包括：
    一、房子的位置、条件和租金；
    二、对室友的要求；
    三、看房的时间和联系方式。
  minLength: 150
  modelAnswer: |-
    合租启事
    因室友即将去外地工作，现有一间卧室空{kòng}出，诚心寻找一位合租伙伴。
    房子位于大学东门附近，步行五分钟即可到达地铁站，周边超市、医院齐全。卧室朝南，面积约十五平方米，配备空调、书桌和衣柜，厨房与浴室两人共用。租金每月两千元，水电费平均分担。
    本人是一名会计，性格温和，生活规律。希望你爱干净，不吸烟，不养宠物，夜间能保持安静，租期不少于半年。
    有意者可在周末下午前来看房，请提前一天与我联系，以便安排时间。可到三号楼一{yī}层的服务台给我留言。
    王芳
    三月十日
  translation: |-
    Roommate Wanted
    My roommate is leaving to work in another city, and I am looking for someone to take the free bedroom.
    The apartment is near the university's east gate, five minutes' walk from the subway, with supermarkets and a hospital nearby. The room faces south, is about fifteen square meters, and has air conditioning, a desk and a wardrobe. We share the kitchen and bathroom. Rent is 2,000 yuan a month, with utilities split equally.
    I am an easygoing accountant with regular habits. I hope that you are tidy, do not smoke or keep pets, are quiet at night and will stay at least six months.
    Viewings are on weekend afternoons. Please contact me a day ahead so that I can arrange a time. You can leave me a message at the ground-floor desk of Building 3.
    Wang Fang
    March 10
  explanation: Give each listed point its own paragraph, with concrete figures. 位于, 本人 and 有意者 set the written tone of a notice.

- id: apology-for-late-delivery
  type: W1
  task: Write a practical text of at least 150 characters that covers every listed point.
  topic: |-
    你在一家家具公司工作，一位客户订购的书柜无法按时送到。请给客户写一封道歉信，内容包括：
    一、延期的原因和新的送货时间；
    二、公司的补偿办法；
    三、客户不愿等待时可以怎么办。
  minLength: 150
  modelAnswer: |-
    尊敬的刘先生：
    您好！您订购的书柜原定于本{2}月十二日送到，现在不得不延期，我代表公司向您表示诚恳的歉意。
    我们在出厂检验时发现，这批木材不够干燥，日后可能变形。为了保证质量，公司决定更换材料，重新制作，预计本{2}月二十五日可以送货上门。
    作为补偿，我们将免收运送和安装费用，并把保修期从一年延长至三年。如果您不便等待，也可以改选其他款式，或者取消订单，货款将在三个工作日内全部退还。请您在方便时回复我们。
    再次感谢您的理解与信任！
    客户服务部
    李明
    五月八日
  translation: |-
    Dear Mr. Liu,
    The bookcase that you ordered was due on the 12th but must be delayed, and I sincerely apologize on the company's behalf.
    Our final inspection found that this batch of wood was not dry enough and might warp. To ensure quality we are remaking it with new material, and expect to deliver on the 25th.
    In compensation we will waive delivery and installation fees and extend the warranty from one year to three. If you cannot wait, you may choose another model or cancel, with a full refund within three working days. Please reply at your convenience.
    Thank you again for your understanding and trust.
    Li Ming, Customer Service
    May 8
  explanation: Apologize first, then give the cause and a definite date. 作为补偿 introduces the offer, and 如果…也可以…或者… sets out the customer's choices.

- id: library-seats-suggestion
  type: W1
  task: Write a practical text of at least 150 characters that covers every listed point.
  topic: |-
    你发现学校图书馆在考试期间座位紧张。请给馆长{guǎnzhǎng}写一封建议信，内容包括：
    一、目前存在的问题；
    二、至少两条具体建议；
    三、这些建议能带来的好处。
  minLength: 150
  modelAnswer: |-
    尊敬的馆长{guǎnzhǎng}：
    您好！我是一名三年级的学生。每到考试期间，图书馆的座位就十分紧张。不少同学清晨便来排队，却仍旧找不到位置；与此同时，有些座位被书包占据，半天也没有人使用，甚至因此引发了争吵。
    为此，我提两点建议。第一，实行网上预约，离开超过四十分钟的，座位自动释放。第二，考试前两周开放闲置的会议室，并把闭馆时间推迟一个小时。
    这样既能提高座位的利用率{lǜ}，又能减少同学之间的矛盾，而且不需要投入太多资金。希望您能考虑并采纳。
    祝您工作顺利！
    张伟
    十二月五日
  translation: |-
    Dear Director,
    I am a third-year student. Library seats are very scarce at exam time. Many students line up at dawn and still find none, while some seats are occupied by bags and unused for hours, which has even caused quarrels.
    I have two suggestions. First, introduce online booking, releasing a seat automatically after forty minutes' absence. Second, for the two weeks before exams, open the unused meeting rooms and close an hour later.
    This would both raise the use of seats and reduce conflict, at little cost. I hope that you will consider and adopt these ideas.
    With best wishes,
    Zhang Wei
    December 5
  explanation: Describe the problem with facts, link to the proposals with 为此, and number them. 既能…又能… sums up the benefits.

- id: farewell-speech-for-teacher
  type: W1
  task: Write a practical text of at least 150 characters that covers every listed point.
  topic: |-
    教{jiāo}了你们两年的中文老师即将退休。请你代表全班写一篇欢送会上的发言稿，内容包括：
    一、对老师的感谢；
    二、一件让你们难忘的事；
    三、对老师的祝愿。
  minLength: 150
  modelAnswer: |-
    尊敬的陈老师，亲爱的同学们：
    大家好！今天，我代表全班同学，向即将退休的陈老师表示衷心的感谢。两年来，您不仅传授给我们知识，更给了我们开口说中文的勇气。
    还记得去年的演讲比赛吗？我们因为声调不|准，都不敢报名。您得知以后，每天下课都留|下来，一句一句地{de}纠正我们的发音，嗓子哑了也不肯休息。后来我们班获得了亚军，您笑得{de}比谁都开心。那个场景，我们一辈子也不会忘记。
    陈老师，您辛苦了！祝愿您身体健康，退休生活丰富多彩，也欢迎您常回来看看我们。
    谢谢大家！
  translation: |-
    Dear Ms. Chen, dear classmates,
    On behalf of the class, I offer heartfelt thanks to Ms. Chen, who is about to retire. In two years you have given us not only knowledge but the courage to speak Chinese.
    Do you remember last year's speech contest? Our tones were so poor that none of us dared enter. When you heard, you stayed after class every day to correct us sentence by sentence, and would not rest even when hoarse. Our class came second, and you smiled more happily than anyone. We will never forget that scene.
    Thank you for all your work. We wish you good health and a rich retirement, and hope that you will often come back to see us.
    Thank you, everyone.
  explanation: A speech opens by addressing the audience and ends with 谢谢大家. Speak to the teacher as 您, and tell one specific story instead of listing virtues.
