- id: hometown-or-big-city
  type: W2
  task: Write an opinion essay of 250–300 characters. The real exam asks for at least 300 characters, but the app grades at most 300.
  topic: 毕业以后，有人选择留在大城市，有人选择回到家乡。你认为年轻人应该怎样选择？请写一篇文章，谈谈你的看法。
  minLength: 250
  modelAnswer: |-
    毕业后是留在大城市，还是回到家乡？我认为这个问题没有标准答案，关键是弄清自己最看重什么。
    大城市机遇多，平台大，能让人迅速开阔眼界。对于从事金融、高新技术等行业的人来说，那里无疑更有前景。但与此同时，昂贵的房价和紧张的节奏也是必须付出的代价。
    家乡的岗位虽然有限，生活压力却小得{de}多，还便于陪伴父母。何况随着网络的普及，小地方同样可以干{gàn}出大事业。我的一位同学回乡销售农产品，不仅收入可观，还带动了整个村子的发展。
    可见，两种选择各有得失。最不可取的是为了面子而盲目跟随别人。只要符合自己的特长和心愿，并且肯为{wèi}之{2}努力，无论在哪里，都能过{guò}上充实的生活。
  translation: |-
    Stay in a big city after graduating, or go home? I think that there is no standard answer; the key is knowing what you value most.
    Big cities offer opportunity and quickly broaden your horizons. For people in finance or high technology, prospects there are undoubtedly better. But costly housing and a tense pace are the price.
    Hometowns have fewer jobs but far less pressure, and let you be with your parents. With the internet, small places allow big careers too. A classmate of mine went home to sell farm produce, earns well and has lifted the whole village.
    Each choice has gains and losses. The worst course is following others blindly for the sake of face. If a choice suits your strengths and wishes and you work for it, you can live a full life anywhere.
  explanation: "A balanced essay still needs a thesis: here, that the choice depends on your priorities. Give each side a paragraph and conclude with 可见."

- id: competition-and-cooperation
  type: W2
  task: Write an opinion essay of 250–300 characters. The real exam asks for at least 300 characters, but the app grades at most 300.
  topic: 有人认为竞争使人进步，有人认为合作才能成功。你怎样看待竞争与合作的关系？请写一篇文章，说明你的观点。
  minLength: 250
  modelAnswer: |-
    不少人把竞争与合作看成对立的两件事。在我看来，两者就像人的两条腿，缺少哪一条都走不远。
    竞争能够激发潜力。运动员身边有了强大的对手，往往能跑出更好的成绩；企业之间有了竞争，才会不断提高质量、降低价格。假如干{gàn}好干{gàn}坏都一样，人就难免失去动力。
    然而，只讲竞争也十分危险。个人的能力毕竟有限，当今的重大成果，几乎都是团队共同完成的。我读中学时，和同桌都想考第一，却经常互相讲题、分享笔记。结果，我们俩都考上了理想的大学。如果当初彼此保密，恐怕谁也进步不了那么快。
    总之，竞争的目的不是打败别人，而是超越自我。在公平的前提下竞争，在信任的基础上合作，才能实现共同发展。
  translation: |-
    Many see competition and cooperation as opposites. To me they are like two legs: without either you cannot go far.
    Competition brings out potential. Athletes run faster beside strong rivals, and competing companies raise quality and cut prices. If doing well and doing badly were the same, we would lose motivation.
    But competition alone is dangerous. Individuals are limited, and nearly all major achievements today are made by teams. In school my deskmate and I both wanted first place, yet explained problems and shared notes. We both got into the universities that we wanted. Had we kept secrets, neither would have improved so fast.
    In short, the aim of competing is not to beat others but to surpass yourself. Competing fairly and cooperating in trust lets everyone advance.
  explanation: When asked about a relationship, state it in one sentence, show the value of each side and bring them together in a parallel closing sentence.

- id: should-tradition-change
  type: W2
  task: Write an opinion essay of 250–300 characters. The real exam asks for at least 300 characters, but the app grades at most 300.
  topic: 如今，不少传统习俗有了新的形式，比如在网上拜年、发|电子红包。有人认为这样会使传统失去原来的味道。你同意吗？请写一篇文章，谈谈你的看法。
  minLength: 250
  modelAnswer: |-
    如今，视频拜年、电子红包越来越流行，有人担忧传统会因此变味。我并不赞同这种看法，因为形式的改变不等于内涵的消失。
    首先，传统本身就一直在变化。古人过年时把竹子放进火里烧，后来才有了鞭炮；今天被看作老规矩的东西，当初也曾是新鲜事物。一种习俗如果不能适应时代，反而容易被淘汰。
    其次，新形式让更多的人得以参与。去年春节我在国外，无法回家团圆，多亏有了视频通话，才能给奶奶拜年。看到她的笑容，我感受到的温暖一点儿也没有减少。
    当然，如果一家人坐在一起，却只顾低头抢红包，那就失去了过节的意义。可见，传统的核心是人与人之间的情感。只要守住这一点，就不必害怕改变。
  translation: |-
    Video greetings and digital red envelopes are increasingly popular, and some fear that tradition will be spoiled. I disagree: a change of form is not a loss of meaning.
    First, tradition has always changed. The ancients burned bamboo at New Year, and firecrackers came later. Today's old rules were once novelties. A custom that cannot adapt is more likely to die out.
    Second, new forms let more people take part. Last Spring Festival I was abroad, and only thanks to a video call could I greet my grandmother. Seeing her smile, I felt no less warmth.
    Of course, if a family sits together with heads down grabbing red envelopes, the festival loses its point. The core of tradition is feeling between people. Keep that, and we need not fear change.
  explanation: Restate the view that you oppose, reject it with a reason, and support that with one historical and one personal example. Concede its limit with 当然 before concluding.

- id: interest-or-salary
  type: W2
  task: Write an opinion essay of 250–300 characters. The real exam asks for at least 300 characters, but the app grades at most 300.
  topic: 选择职业时，兴趣和收入哪个更重要？请写一篇文章，表明你的观点并说明理由。
  minLength: 250
  modelAnswer: |-
    选择职业时，兴趣和收入常常难以同时满足。我的看法是，在基本生活有保障的前提下，应当优先考虑兴趣。
    工作占据了人一生中相当多的时间。如果每天都在做自己讨厌的事，薪水再高，也很难弥补内心的痛苦。我的表哥曾在银行工作，收入令人羡慕，却常年焦虑失眠。后来他改行{háng}当了厨师，虽然挣得{de}少了，整个人却充满了活力。
    而且从长远来看，兴趣也能带来回报。任何行业都有枯燥和艰难的阶段，只有真正热爱它的人，才肯不断下功夫，最终成为高手。到那时，收入自然也会提高。
    当然，追求兴趣不能脱离现实。如果连自己都养活不了，不妨先找一份稳定的工作，利用业余时间积累实力，等时机成熟了再做选择。
  translation: |-
    Interest and income are often hard to satisfy together. I think that once basic needs are secure, interest should come first.
    Work takes up much of life. If you do what you hate daily, no salary makes up for the misery. My cousin had an enviable bank salary but years of anxiety and insomnia. He became a cook and, though he earns less, is full of energy.
    In the long run interest pays too. Every field has dull, hard stages, and only those who love it keep working until they excel. Income then rises naturally.
    Of course, we must be realistic. If you cannot support yourself, take a stable job first, build your skills in your spare time and choose when the time is ripe.
  explanation: 在…的前提下 makes a position precise and easier to defend. Give a present reason and a long-term one, then say what to do when the condition is not met.

- id: short-videos-and-reading
  type: W2
  task: Write an opinion essay of 250–300 characters. The real exam asks for at least 300 characters, but the app grades at most 300.
  topic: 现在很多人通过短视频获取知识。有人认为，短视频可以代替读书。你同意吗？请写一篇文章，谈谈你的看法。
  minLength: 250
  modelAnswer: |-
    如今，三分钟看完一部名著、五分钟了解一段历史的短视频随处可见。有人因此认为不必再读书了，对此我不能认同。
    短视频的确有它的优势。它生动便捷，能把抽象的原理变成直观的画面，激发人们的好奇心。我对天文的兴趣，就是由一段科普视频引起的。
    但是，短视频为了吸引观众，往往只给结论，省去了论证的过程。我们看的时候觉得收获很大，过后却什么也想不起来。读书则不同，读者必须跟随作者的思路一步步前进，随时可以停下来质疑和反思。这样得到的知识才有体系，独立思考的能力也正是这样培养出来的。
    如果说短视频是一扇窗，能让人看见远方的风景，那么读书就是一条路。要想真正抵达远方，还得{děi}自己一步一步地{de}走。
  translation: |-
    Videos that cover a classic in three minutes or an era in five are everywhere, and some conclude that reading is unnecessary. I cannot agree.
    Short videos do have strengths. Vivid and handy, they turn abstract principles into pictures and spark curiosity. My interest in astronomy began with one.
    But to hold viewers they often give conclusions without the reasoning. We feel that we have learned much and later recall nothing. Readers, in contrast, follow an author's thinking step by step and can stop to question and reflect. Only such knowledge is systematic, and this is how independent thought develops.
    If a short video is a window onto distant scenery, reading is a road. To really get there, you must walk it yourself.
  explanation: Grant the other side its strength with 的确, then compare the two on one clear point. 如果说…那么… closes with a memorable contrast.

- id: small-acts-for-environment
  type: W2
  task: Write an opinion essay of 250–300 characters. The real exam asks for at least 300 characters, but the app grades at most 300.
  topic: 有人认为，保护环境主要是政府和企业的责任，个人的努力起不了多大作用。你怎么看？请写一篇文章，说明你的观点。
  minLength: 250
  modelAnswer: |-
    有人说，一个人省下的电，还不够工厂用一秒钟，所以个人的努力毫无意义。这种说法看似有理，其实十分片面。
    不可否认，制定政策、减少工业排放，主要得{děi}靠政府和企业。但是，企业生产什么，归根到底是由消费者决定的。当越来越多的人拒绝过度包装、选择节能产品时，厂家就不得不做出改变。
    此外，个人的行为还会影响周围的人。我的室友每天自己带杯子和购物袋，从来不劝别人。可是半年以后，我们全宿舍都养成了同样的习惯。好的风气就是这样一点儿一点儿形成的，而再好的政策，也需要民众的配合才能见效。
    保护环境，各方的责任有大有小，却没有谁是旁观者。与其等待别人行动，不如从身边的小事做起。
  translation: |-
    Some say that the power one person saves would not run a factory for a second, so individual effort is pointless. This sounds reasonable but is one-sided.
    Policy and industrial emissions are undeniably matters for government and business. But consumers ultimately decide what is produced. When more people refuse excess packaging and choose efficient products, manufacturers must change.
    Our behavior also influences others. My roommate carries a cup and shopping bag and never preaches, yet in six months our whole dorm had the habit. Good norms form bit by bit, and even the best policy needs public cooperation.
    Responsibilities differ in size, but no one is a bystander. Rather than wait for others, start with small things close at hand.
  explanation: Open with the opposing argument and judge it with 看似…其实…. Then give two ways in which individuals matter, one through the market and one through example.
