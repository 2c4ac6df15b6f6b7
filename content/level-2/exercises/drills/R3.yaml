- id: drill-r3-01
  type: R3
  example:
    text: 你看见我的笔了吗？
    translation: Have you seen my pen?
    answer: 就在你的本子下面。
  questions:
    - text: 你为什么没来上课？
      translation: Why didn't you come to class?
      answer: 因为我生病了。
      explanation: "为什么 is answered with 因为: \"Because I was sick.\""
    - text: 从这儿到机场要多长{cháng}时间？
      translation: How long does it take from here to the airport?
      answer: 打车要半个小时。
      explanation: "多长时间 asks for a length of time: \"Half an hour by taxi.\""
    - text: 这个题我不会做。
      translation: I can't do this problem.
      answer: 没关系，我来教你。
      explanation: 我来教你, "I'll teach you", offers help with the 题.
    - text: 那个高个子的男孩儿是谁？
      translation: Who is that tall boy?
      answer: 他是我们班的新同学。
      explanation: "谁 asks for a person: \"He is our new classmate.\""
    - text: 这家饭馆的鱼很好吃。
      translation: The fish at this restaurant is delicious.
      answer: 那我们就点一条吧。
      explanation: 点一条, "let's order one", refers to the 鱼.

- id: drill-r3-02
  type: R3
  questions:
    - text: 你的汉语说得{de}真好！
      translation: You speak Chinese really well!
      answer: 谢谢，我学了三年了。
      explanation: The reply thanks the speaker and says "I've studied it for three years."
    - text: 外面下雪了，很冷。
      translation: It's snowing outside and very cold.
      answer: 出门要多穿点儿衣服。
      explanation: Cold weather leads to the advice to wear more when going out.
    - text: 我的电脑坏了。
      translation: My computer is broken.
      answer: 所以这几天不能上网。
      explanation: "所以 gives the result: no getting online for a few days."
    - text: 您好，请问您姓什么？
      translation: Hello, may I ask your surname?
      answer: 我姓王，叫王芳。
      explanation: 姓什么 is answered with 我姓王, "My surname is Wang."
    - text: 这条裤子两百块。
      translation: These pants are two hundred yuan.
      answer: 太贵了，能便宜点儿吗？
      explanation: A price prompts "Too expensive. Can you make it cheaper?"

- id: drill-r3-03
  type: R3
  example:
    text: 你会跳舞吗？
    translation: Can you dance?
    answer: 会，但是跳得{de}不好。
  questions:
    - text: 你们什么时候开学？
      translation: When does your semester start?
      answer: 下个星期一。
      explanation: "什么时候 asks for a time: \"Next Monday.\""
    - text: 不好意思，让你等了一个小时。
      translation: Sorry to have kept you waiting for an hour.
      answer: 没事，快坐下吧。
      explanation: 没事, "It's all right", accepts the apology.
    - text: 爷爷今年八十岁了。
      translation: Grandpa is eighty this year.
      answer: 但是他身体还很好。
      explanation: 但是 contrasts his age with his good health, and 他 is 爷爷.
    - text: 这些花是在哪儿买的？
      translation: Where did you buy these flowers?
      answer: 地铁站旁边的商店。
      explanation: "在哪儿 asks for a place: \"The store next to the subway station.\""
    - text: 你想吃米饭还是面条儿？
      translation: Do you want rice or noodles?
      answer: 都可以，你点{2}吧。
      explanation: 都可以, "Either is fine", answers the 还是 question.

- id: drill-r3-04
  type: R3
  questions:
    - text: 医生是怎么说的？
      translation: What did the doctor say?
      answer: 让我吃完药多休息。
      explanation: "The reply reports the advice: take the medicine and rest."
    - text: 这是你第一次来中国吗？
      translation: Is this your first time in China?
      answer: 不是，我小时候来过{guo}。
      explanation: 小时候来过, "I came as a child", says that it is not the 第一次.
    - text: 教室里怎么没有人？
      translation: Why is nobody in the classroom?
      answer: 同学们都去踢球了。
      explanation: The reply explains that the students have all gone to play soccer.
    - text: 昨天的电影怎么样？
      translation: How was yesterday's movie?
      answer: 没意思，我都没看完。
      explanation: 没意思, boring, is an opinion, and 没看完 refers to the movie.
    - text: 我已经到你家楼下了。
      translation: I'm already downstairs at your building.
      answer: 好，我现在就下去。
      explanation: 下去, to go down, responds to 楼下.

- id: replies-shopping-and-visits
  type: R3
  example:
    text: 你的书包是什么颜色的？
    translation: What color is your schoolbag?
    answer: 是绿色的，很好找。
  questions:
    - text: 这件太小了，有大一点儿的吗？
      translation: This one is too small. Do you have a bigger one?
      answer: 有，您看看这件。
      explanation: A clerk offers another 件. 男的在左边，女的在右边 gives directions to restrooms.
    - text: 这个商场里有洗手间吗？
      translation: Is there a restroom in this mall?
      answer: 有，男的在左边，女的在右边。
      explanation: The reply says where the restrooms are. 您看看这件 also follows 有, but is about clothes.
    - text: 我可以进来吗？
      translation: May I come in?
      answer: 请进，门开着呢。
      explanation: 请进 invites the person in. 不了 turns down an offer, not a request to come in.
    - text: 你怎么买了这么多肉？
      translation: Why did you buy so much meat?
      answer: 晚上有几个朋友来吃饭。
      explanation: Guests explain all the meat. 不了，我明天还要上班 turns down an offer.
    - text: 再坐一会儿吧，还早呢。
      translation: Stay a little longer. It's still early.
      answer: 不了，我明天还要上班。
      explanation: 不了 politely declines to stay. 请进 is for someone arriving.

- id: replies-school-days
  type: R3
  questions:
    - text: 书上这个词你懂吗？
      translation: Do you understand this word in the book?
      answer: 我也不懂，去问老师吧。
      explanation: 不懂 responds to a question about meaning. 还不错，就错了一个题 reports a test result.
    - text: 你昨天考得{de}怎么样？
      translation: How did your test go yesterday?
      answer: 还不错，就错了一个题。
      explanation: One wrong 题 describes a test. 我也不懂 does not say how it went.
    - text: 你们班有外国学生吗？
      translation: Are there foreign students in your class?
      answer: 有两个，都是法国人。
      explanation: 法国人 are the foreign students. 就错了一个题 has a number too, but counts mistakes.
    - text: 我忘了拿笔了。
      translation: I forgot to bring a pen.
      answer: 没事，我这儿有，给你。
      explanation: 给你 offers a pen. 有两个，都是法国人 also has 有, but is about people.
    - text: 你学汉语多长{cháng}时间了？
      translation: How long have you been learning Chinese?
      answer: 从去年开始的，快一年了。
      explanation: 快一年了 is a length of time. 还不错 would answer 怎么样.

- id: replies-trips-and-weather
  type: R3
  example:
    text: 你想喝点儿什么？
    translation: What would you like to drink?
    answer: 给我一杯红茶吧。
  questions:
    - text: 你去过{guo}西安吗？
      translation: Have you been to Xi'an?
      answer: 没有，但是我很想去。
      explanation: 没有 answers 去过吗, and 想去 refers to the city. 很舒服，房间也很大 describes a room, not a visit to a city.
    - text: 回家的机票你买好了吗？
      translation: Have you bought your ticket home?
      answer: 买好了，是下周五的。
      explanation: 买好了 answers the question and gives the date. 没有，但是我很想去 is about visiting a place.
    - text: 天这么阴，快要下雨了。
      translation: It's so overcast. It's about to rain.
      answer: 是啊，快去拿外面的衣服吧。
      explanation: The laundry outside must come in before the rain. 坐下休息一会儿 responds to being tired, not to the weather.
    - text: 走了这么远的路，我太累了。
      translation: We've walked so far. I'm exhausted.
      answer: 前面有椅子，坐下休息一会儿吧。
      explanation: Someone tired needs to 休息. 快去拿外面的衣服 responds to rain, not to being tired.
    - text: 你们住的酒店怎么样？
      translation: How is the hotel you're staying at?
      answer: 很舒服，房间也很大。
      explanation: 房间 belongs to a hotel. 我很想去 cannot be said of where you already are.

- id: replies-family-and-friends
  type: R3
  questions:
    - text: 你妻子是做什么工作的？
      translation: What does your wife do?
      answer: 她是高中老师，教中文。
      explanation: 高中老师 is a job. 她出去买菜了 says where someone is right now.
    - text: 你妈妈怎么不在家？
      translation: Why isn't your mom home?
      answer: 她出去买菜了，一会儿就回来。
      explanation: 出去买菜了 explains her absence. 她是高中老师 names a job, which was not asked.
    - text: 你跟小王是怎么认识的？
      translation: How did you meet Xiao Wang?
      answer: 我们是大学同学。
      explanation: Being classmates explains how they met. 好啊，我们几点见 accepts an invitation.
    - text: 明天一起去打球吧。
      translation: Let's play ball tomorrow.
      answer: 好啊，我们几点见？
      explanation: 好啊 accepts and asks for a time. 谢谢，我很喜欢 responds to a present.
    - text: 这块手表是送给你的。
      translation: This watch is for you.
      answer: 真漂亮！谢谢，我很喜欢。
      explanation: A present calls for thanks. 我们几点见 mentions time, but arranges a meeting.
