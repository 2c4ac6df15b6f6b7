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
