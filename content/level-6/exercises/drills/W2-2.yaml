- id: learning-to-say-no
  type: W2
  task: Write an opinion essay of 250–300 characters. The real exam asks for at least 300 characters, but the app grades at most 300.
  topic: |-
    有人认为，朋友提出请求时应该尽量答应；也有人认为，要学会拒绝。你怎么看？请写一篇文章，谈谈你的观点。
  minLength: 250
  modelAnswer: |-
    面对朋友的请求，许多人即便十分为难，也不好意思说“不”。在我看来，乐于助人固然可贵，学会拒绝同样重要。
    首先，一个人的时间和能力是有限的。勉强答应做不到的事，往往会耽误别人。我曾答应替同学翻译一份材料，却因为忙于考试一再拖延，害得{de}他差点儿错过申请期限。假如我当初说了实话，他完全来得及另找别人。
    其次，真正的友谊不会那么脆弱。如果一段关系只能靠委屈自己来维持，那么它迟早会出问题。
    当然，拒绝也要讲究方式。答复要及时，理由要真诚，最好还能提供别的办法，让对方感到你并非不关心他。
    总之，能帮的尽力去帮，不能帮的坦率说明，这才是对朋友、对自己都负责的态度。
  translation: |-
    Faced with a friend's request, many people cannot bring themselves to say no, however awkward it is. In my view, helpfulness is precious, but learning to refuse matters just as much.
    First, our time and ability are limited. Reluctantly agreeing to what we cannot do often holds others up. I once agreed to translate a document for a classmate but kept delaying because of exams, and he nearly missed his application deadline. Had I been honest, he would have had time to find someone else.
    Second, real friendship is not so fragile. A relationship sustained only by self-denial will go wrong sooner or later.
    Of course, how we refuse matters. Answer promptly, give a sincere reason and ideally suggest an alternative, so that the friend knows that you care.
    In short, help where you can and say so frankly where you cannot. That is responsible to both your friend and yourself.
  explanation: State the thesis with 固然…同样…, support it with 首先 and 其次, and add one personal example. A paragraph opening with 当然 answers the obvious objection.

- id: rewards-for-good-grades
  type: W2
  task: Write an opinion essay of 250–300 characters. The real exam asks for at least 300 characters, but the app grades at most 300.
  topic: |-
    有些父母用金钱或礼物奖励孩子的好成绩。你赞同这种做法吗？请写一篇文章，说明你的看法和理由。
  minLength: 250
  modelAnswer: |-
    “考一百分就给你买手机。”这样的|话，不少父母都说过{guo}。物质奖励看似有效，我却不赞同把它当作主要的教育手段。
    第一，它容易改变学习的动机。孩子本来对世界充满好奇，一旦学习成了交易，他关心的就只剩下奖品。我的表弟起初为了十块钱就肯用功，后来给一百块也嫌少，没有奖励便干脆不看书了。
    第二，它只看结果，忽略了过程。有的孩子已经尽{jìn}了全力，分数却不理想，难免会灰心；有的孩子为了得到奖品，甚至会欺骗父母。
    这并不是说孩子不需要鼓励。与其给钱，不如具体地{de}肯定他的进步，或者陪他做一件盼望已久的事。
    奖品带来的动力是一时的，求知的乐趣才能伴随一生。父母最该保护的，正是这份乐趣。
  translation: |-
    "Get full marks and I'll buy you a phone." Many parents have said such things. Material rewards seem effective, but I oppose making them the main means of education.
    First, they change the motive for learning. Children are naturally curious, but once study is a deal they care only about the prize. My cousin at first worked hard for ten yuan, later found a hundred too little, and without a reward would not read at all.
    Second, they look at results and ignore the process. Some children do their utmost, still score poorly and lose heart; others even deceive their parents to get the prize.
    This does not mean that children need no encouragement. Rather than give money, praise their progress specifically or join them in something that they have long hoped to do.
    Prizes motivate for a moment, while the joy of learning lasts a lifetime. That joy is what parents should protect most.
  explanation: Open with a familiar quotation and take a clear side. After two reasons, offer an alternative with 与其…不如… and end by returning to the thesis.

- id: value-of-time-alone
  type: W2
  task: Write an opinion essay of 250–300 characters. The real exam asks for at least 300 characters, but the app grades at most 300.
  topic: |-
    有人喜欢热闹，害怕一个人待{dāi}着；有人却认为独处{chǔ}必不可少。请写一篇文章，谈谈你对独处{chǔ}的看法。
  minLength: 250
  modelAnswer: |-
    如今，人们随时都能与外界联系，独自待{dāi}一会儿反而成了难事。有人把独处{chǔ}等同于孤独，我却认为，它是生活中不可缺少的一部分。
    独处{chǔ}能让人看清自己。和大家在一起时，我们难免受到别人的影响。毕业那年，同学们纷纷报考研究生，我也跟着准备。直到一个人在河边走了一下午，我才发现，自己真正向往的是当一名记者。
    独处{chǔ}也能让人专注。无论是读书还是创作，都需要一段不受干扰的时间。整天忙于聚会的人，很难把一件事做深。
    不过，凡事都要适度。长期把自己封闭起来，看法会变得{de}片面，遇到困难也无人可以商量。
    因此，理想的状态是既能享受相聚的欢乐，又能珍惜独处{chǔ}的安静。先学会与自己相处，才能更好地{de}与别人相处。
  translation: |-
    Now that we can reach the outside world at any moment, being alone for a while has become hard. Some equate solitude with loneliness, but I think it an indispensable part of life.
    Solitude lets us see ourselves. In company we are inevitably influenced. The year I graduated, my classmates were all applying to graduate school and I followed along. Only after an afternoon walking alone by the river did I find that I really longed to be a reporter.
    Solitude also lets us concentrate. Reading and creating both need undisturbed time. Someone always busy with parties can hardly do anything in depth.
    Still, all things need moderation. Shut yourself away for long, and your views become one-sided and you have no one to consult in trouble.
    The ideal, then, is to enjoy company and also treasure quiet. Only by learning to live with ourselves can we get along better with others.
  explanation: Separate the key idea from a near neighbor, here solitude from loneliness. Start each body paragraph with its point, and limit the claim with 不过 before concluding.

- id: work-messages-after-hours
  type: W2
  task: Write an opinion essay of 250–300 characters. The real exam asks for at least 300 characters, but the app grades at most 300.
  topic: |-
    下班以后，该不该随时回复工作消息？有人认为这是负责的表现，有人认为这影响了生活。请写一篇文章，谈谈你的观点。
  minLength: 250
  modelAnswer: |-
    手机让沟通更加便捷，也让不少人下了班仍旧离不开工作。我认为，除非情况紧急，员工不必随时回复工作消息。
    一方面，充分的休息是效率的前提。回一条消息虽然只需几分钟，但时刻等待消息的状态会让人焦虑。我的一位朋友连吃饭都盯着手机，结果夜里失眠，白天频繁出错，反而耽误了正事。
    另一方面，人除了是员工，还|是父母、子女和朋友。如果陪伴家人的时间总被打断，再高的薪水也难以弥补。
    有人担心，这样会影响公司的运营。其实，只要安排人员轮流值班，并且约定急事打电话，其余的事完全可以留到第二天。
    总之，衡量一个人是否负责，应该看他的工作质量，而不是回复的速度。分清工作与生活，对双方都有益处。
  translation: |-
    Phones make communication easier, but also keep many people tied to work after hours. I believe that unless it is urgent, employees need not answer work messages at all times.
    On one hand, proper rest is the basis of efficiency. A reply takes only minutes, but constantly awaiting messages makes people anxious. A friend of mine watched his phone even at meals, lost sleep, made frequent mistakes by day and ended up neglecting his real work.
    On the other, we are not only employees but parents, children and friends. No salary makes up for family time that is always interrupted.
    Some fear that business would suffer. But with a duty roster and an agreement to phone in emergencies, everything else can wait until the next day.
    In short, responsibility should be measured by quality of work, not speed of reply. Separating work from life benefits both sides.
  explanation: Qualify the thesis with 除非, and argue it with 一方面 and 另一方面. Raise the opposing view with 有人担心 and answer it with a practical solution.
