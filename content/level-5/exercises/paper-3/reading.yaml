- id: dead-phone-in-xian
  type: R1
  text: 自从有了手机地图，我就再也没迷过{guo}路，可也再没记住过{guo}路。上个月在西安，我正要去找酒店，手机突然没电了，只好向路边的一位大爷____。他不但告诉我怎么走，还热情地{de}____了一家藏在胡同里的小面馆。我沿着他指的方向慢慢走，一路上看到了许多平时低头看屏幕时错过的风景。那碗面是我整个旅行中最难忘的一顿饭。现在想想，____。
  translation: Since getting maps on my phone I have never been lost, but I have never remembered a route either. Last month in Xi'an my phone died as I set off to find my hotel, and I had to ask an old man by the road. He not only gave directions but warmly recommended a little noodle shop hidden in a lane. Walking slowly where he pointed, I saw much that I usually miss while staring at the screen. Those noodles were the most memorable meal of the trip. Looking back, a dead phone now and then is not a bad thing.
  questions:
    - answer: 打听
      distractors: [打扮, 打断, 打包]
      explanation: 向某人打听 means to ask someone for information. 打断 means to interrupt and does not take 向.
    - answer: 推荐
      distractors: [推动, 推迟, 推进]
      explanation: One 推荐 (recommends) a restaurant. 推动 and 推进 push a process forward.
    - answer: 手机偶尔没电也不是坏事
      distractors: [还是手机地图更可靠, "出门还是得{děi}多带一块电池", 我真该早点儿回酒店]
      explanation: The dead phone led to good things. 出门还是得多带一块电池 would suit a story of regret, which this is not.

- id: own-recorded-voice
  type: R1
  text: 第一次听自己的录音时，很多人都会____：这真是我的声音吗？其实，设备并没有出毛病。我们说话时，声音除了通过空气进入耳朵，还会通过头部的骨头传进去，后一种方式会使它听起来更低、更厚。而录音设备只能____到空气中的那一部分，所以你会觉得它又细又陌生。可是在朋友听来，录音和你本人几乎没有区别，因为____。
  translation: "On first hearing a recording of themselves, many people wonder: is that really my voice? In fact nothing is wrong with the equipment. When we speak, the sound reaches our ears not only through the air but also through the bones of the head, which makes it seem lower and fuller. A recorder can pick up only the part in the air, so it strikes you as thin and unfamiliar. To your friends, though, the recording is almost the same as you in person, because that is the voice they normally hear."
  questions:
    - answer: 怀疑
      distractors: [否认, 犹豫, 承认]
      explanation: The question 这真是我的声音吗 expresses doubt. 犹豫 is hesitation over what to do.
    - answer: 接收
      distractors: [接待, 承受, 收获]
      explanation: A device 接收 sound or signals. 接待 is receiving guests.
    - answer: 他们平时听到的就是这个声音
      distractors: [他们也能听到骨头传来的声音, 他们使用的录音设备更先进, 他们对你的声音还不够熟悉]
      explanation: Others hear you only through the air, as the recorder does. Only the speaker hears through the skull, so 他们也能听到骨头传来的声音 is wrong.

- id: first-choir-rehearsal
  type: R1
  text: 我从小就对自己的嗓子很自信，所以加入单位的合唱队以后，每次练习都唱得{de}格外____。没想到，指挥却把我叫到一边，说他在台下只能听见我一个人。我还以为这是在____我，他却摇摇头说：“合唱不是比谁的声音大。如果你听不见旁边的人，____。”从那天起，我学着一边唱一边听，随时____自己的音量。演出那天，我几乎分不出哪个声音是自己的，指挥却说，那是我唱得{de}最好的一次。
  translation: I have been confident of my voice since childhood, so after joining the choir at work I sang with special force at every practice. To my surprise, the conductor took me aside and said that from the seats he could hear only me. I took this for praise, but he shook his head. "A choir is not a contest for the loudest voice. If you can't hear the person next to you, you are singing too loudly." From that day I learned to listen as I sang and to keep adjusting my volume. On the day of the performance I could hardly pick out my own voice, yet the conductor said it was the best I had ever sung.
  questions:
    - answer: 用力
      distractors: [紧急, 谦虚, 勉强]
      explanation: Confidence made the writer sing 用力, loudly enough to drown out the rest. 勉强 would mean unwillingly.
    - answer: 称赞
      distractors: [责备, 安慰, 催促]
      explanation: 还以为 and his shaking head show that the writer mistook it for praise. 责备 is closer to what he really meant.
    - answer: 就说明你唱得{de}太响了
      distractors: [就应该请他们大声一点儿, 就证明你的水平最高, 就只好站到前面去唱]
      explanation: He wants the writer to blend in. 就应该请他们大声一点儿 contradicts 不是比谁的声音大.
    - answer: 调整
      distractors: [整理, 修理, 改正]
      explanation: One 调整 a level such as volume. 改正 is for mistakes.

- id: sticky-note-invention
  type: R2
  paragraphs:
    - 几十年前，一位科学家想研制一种特别强的胶水，结果做出来的东西贴是贴得住，可轻轻一拉就掉了。
    - 这显然是一次失败的实验。但他还是到处向同事介绍，希望有人能给它找到用途，可好几年过去了，谁也不感兴趣。
    - 直到有一天，一位爱唱歌的同事遇到了麻烦：他放在歌本里做记号的小纸条总是掉出来，用普通胶水又会把书弄坏。
    - 正发愁时，他忽然想起了那种“没用”的胶水。往纸条上一试，果然既不会掉，取下来时也不伤书。
    - 公司根据这个主意开发的产品，就是今天办公室里常见的便利贴。可见，放对了地方，缺点也能变成优点。
  translation: |-
    Decades ago a scientist set out to make an extra-strong glue, but what he made stuck only until it was gently pulled.
    The experiment had clearly failed. Still, he told colleagues about it, hoping someone would find a use, but for years nobody was interested.
    Then one day a colleague who loved singing had a problem: the slips marking his songbook kept falling out, and ordinary glue would damage the pages.
    As he fretted, he remembered the "useless" glue. He tried it on a slip, and it neither fell out nor harmed the book when removed.
    The product developed from this idea is the sticky note found in every office. In the right place, a flaw can become a strength.
  explanation: 这显然是一次失败的实验 judges the glue, and 直到有一天 ends the years of waiting. 正发愁时 continues the colleague's problem, and 这个主意 refers to his trial.

- id: saving-first
  type: R2
  paragraphs:
    - 不少刚工作的年轻人都有一个疑问：自己并没有买什么贵的东西，为什么一到月底，工资就一分也不剩了？
    - 要找到答案，可以先记一个月的账。你多半会发现，钱都花在了奶茶、打车这些不起眼的小事上。
    - 发现这一点以后，有人便下决心把这类消费全部取消。可是这样的日子太痛苦，往往坚持不了几天。
    - 比起这种过于严格的做法，更有效的是换个顺序：工资一到，先把十|分|之一存进另一个账户，其余的再随意花{1}。
    - 这笔先存起来的钱看着不多，一年下来却超过了一个月的收入，万一遇到急事，心里也就不慌了。
  translation: |-
    Many young people new to work wonder why, though they buy nothing expensive, not a cent of their pay is left at month's end.
    To find out, track your spending for a month. You will probably see that it goes on small things like milk tea and taxis.
    On discovering this, some resolve to cut out all such spending. But that is so miserable that it rarely lasts more than a few days.
    More effective than such strictness is changing the order: as soon as you are paid, put a tenth in another account and spend the rest freely.
    That money looks small, but in a year it exceeds a month's income, so an emergency need not make you panic.
  explanation: 要找到答案 follows the 疑问, 发现这一点 follows the spending record, 这种过于严格的做法 refers to cutting everything, and 这笔先存起来的钱 refers to the tenth.

- id: li-shizhen
  type: R3
  text: |-
    四百多年前，有一位名叫李时珍的医生。他在给人看病的过程中发现，当时流传的药书里有不少错误：有的把两种不同的植物当成一种，有的甚至把有毒的写成了没毒的。医生照着这样的书开药，后果十分可怕。于是，他决心重新写一部。
    李时珍先后读了八百多种{zhǒng}书，可是书上的说法常常互相矛盾，图也画得很模糊。他意识到，光坐在书房里是不行的，便背{bēi}上行李走进了深山。一路上，农民、渔民和采药的人都成了他的老师。听说有一种蛇可以治病，他就跟着当地人爬上山去，亲眼观察它的样子；为了弄清某些药的效果，他还亲自尝试。
    经过二十七年的努力和三次大的修改，这部记载了将近一千九百种药物的书终于完成了。遗憾的是，直到他去世三年后，书才正式出版。后来，它被翻译成多种{zhǒng}文字，传到了世界各地。以今天的眼光看，书中也有不科学的地方，但他那种不轻易相信现成结论的态度，至今仍值得我们学习。
  translation: |-
    Over four hundred years ago there was a doctor named Li Shizhen. Treating patients, he found many errors in the medicine books of his day: some treated two plants as one, and some even listed poisonous ones as harmless. Prescribing from them could be disastrous, so he resolved to write a new one.
    He read over eight hundred works, but they often contradicted each other and their drawings were unclear. Realizing that sitting in his study would not do, he packed up and went into the mountains, where farmers, fishermen and herb gatherers became his teachers. Hearing of a medicinal snake, he climbed with the locals to see it himself; to learn the effects of some drugs, he tried them.
    After twenty-seven years and three major revisions, the book, recording nearly 1,900 medicines, was finished. Sadly it was published only three years after his death. It was later translated into many languages. By today's standards parts are unscientific, but his refusal to take ready-made conclusions on trust is still worth learning from.
  questions:
    - text: 李时珍为什么决心写一部新的药书？
      translation: Why did Li Shizhen decide to write a new book?
      answer: 旧书的错误会危害病人
      distractors: [旧书记载的药物太少, 他发现了一种新的植物, "他自己曾经开错过{guo}药"]
      explanation: Prescribing from faulty books had 十分可怕 consequences. The plants are an example of the books' mix-ups, not his discovery.
    - text: 根据第二段，李时珍的研究方法是：
      translation: What was his method, according to paragraph 2?
      answer: 把阅读和实际调查结合起来
      distractors: [比较各种古书后选出结论, 请农民和渔民替他试药, 照着书上的图辨认植物]
      explanation: He read widely and then went to 亲眼观察. The old books 互相矛盾, so he did not simply trust them.
    - text: 关于那部书，下列哪项正确？
      translation: Which is true of the book?
      answer: 作者没能看到它出版
      distractors: [在他生前就传到了国外, 修改一共花了三年, 一共介绍了八百种药]
      explanation: It appeared 他去世三年后. Eight hundred is the number of works that he read.

- id: night-school
  type: R3
  text: |-
    晚上七点，上海一家文化馆的教室里已经坐满了人。他们大多二三十岁，刚从各个办公楼赶来，有的连晚饭都没顾上吃。这里教的不是外语，也不是计算机，而是国画、舞蹈、做点心，甚至还有怎么修家具。
    这就是近年来在许多城市流行起来的“夜校”。几十年前，人们上夜校多是为了拿学历、找个好工作；如今的年轻人却<u>专挑“没用”的学</u>。一位学了半年书法的工程师说：“白天我做的每件事都有人打分，只有在这两个小时里，写得{de}再难看也没关系。”
    价格是夜校受欢迎的另一个原因。由于使用的是公共文化场所，十二次课通常只|要五百元左右，还不到商业培训的三分之一。热门课程一开放报名，往往几秒钟就满了。
    看到商机，一些私人机构也纷纷办起了夜校。不过，其中有的老师水平不高，有的上了两次课就开始推销高价产品。专家认为，要让这股热情持续下去，一方面要开放更多的公共场所，另一方面也需要尽快制定行业标准。
  translation: |-
    At seven in the evening a classroom in a Shanghai cultural center is already full. Most are in their twenties or thirties and have rushed from their offices, some without dinner. The subjects are not languages or computing but Chinese painting, dance, pastry, even furniture repair.
    These are the night schools now popular in many cities. Decades ago people attended for a diploma and a good job; today's young deliberately pick "useless" subjects. An engineer six months into calligraphy says, "Everything I do by day is graded. Only in these two hours does it not matter how badly I write."
    Price is another attraction. As they use public venues, twelve lessons usually cost about 500 yuan, under a third of commercial rates. Popular courses fill within seconds.
    Seeing an opportunity, private firms have opened night schools too. But some have poor teachers, and some start pushing expensive products after two lessons. To sustain the enthusiasm, experts say, more public venues should open and industry standards should be set soon.
  questions:
    - text: 画线部分的意思是，年轻人|选的课：
      translation: What does the underlined phrase say about the courses young people choose?
      answer: 跟职业发展关系不大
      distractors: [教学质量普遍比较差, 大多是商业培训不教的, 很少有别人愿意报名]
      explanation: 没用 contrasts with studying to 拿学历、找个好工作. Poor teaching is a separate problem at some private schools.
    - text: 那位工程师喜欢上夜校，是因为在那里：
      translation: Why does the engineer like night school?
      answer: 没有被评价的压力
      distractors: [总能得到很高的分数, 有老师认真给他评价, 能学到工作需要的本领]
      explanation: 写得再难看也没关系 contrasts with being graded all day. There are no marks at all, high or low.
    - text: 文化馆的夜校为什么便宜？
      translation: Why are the cultural center's classes cheap?
      answer: 利用了公共资源
      distractors: [老师都不收报酬, 报名的人特别多, 靠卖产品获得利润]
      explanation: The reason is 使用的是公共文化场所. Selling products is what some private schools do.
    - text: 专家建议：
      translation: What do experts suggest?
      answer: 加强对这一行业的管理
      distractors: [禁止私人机构开办夜校, 降低私人机构的收费, 多开与就业有关的课]
      explanation: They call for 制定行业标准, which regulates private schools without banning them.

- id: seed-bank
  type: R3
  text: |-
    在中国西南的一座城市里，有一家特殊的“银行”。它保存的不是钱，而是一万多种{zhǒng}野生植物的种子。
    一颗种子要住进这里并不容易。工作人员从野外把它们采回来以后，要先挑出空{kōng}的和被虫子咬过{guo}的，再慢慢去掉大部分水分，最后装进瓶子，放入零下二十度的冷库。在这种又干{gān}又冷的环境中，种子就像睡着{zháo}了一样，有的可以活几十年，有的甚至能活上千年。每隔五到十年，工作人员还会取出一小部分种{zhòng}下去，看看它们是否还能<u>醒过来</u>。
    有人问，这些植物大多既不能吃，也不好看，为什么要花这么大力气保存？研究人员回答，今天看起来普通的一棵野草，也许带有不怕某种疾病的特点，将来就可能帮助我们培养出更好的粮食品种。而一种植物一旦消失，人类连了解它的机会都没有了。
    不过，他们也强调，冷库只是最后一道保险。最理想的情况是，这些植物一直在自己的家乡好好地生长，而这里的“存款”永远用不着取|出来。
  translation: |-
    A city in southwest China has an unusual "bank." It holds not money but the seeds of over ten thousand wild plant species.
    Getting in is not easy. After collecting seeds in the wild, staff remove the empty and insect-eaten ones, slowly dry the rest, bottle them and store them at minus twenty degrees. In the dry cold the seeds seem to sleep; some can live for decades, others for a thousand years or more. Every five to ten years, staff plant a few to see whether they can still wake up.
    Why go to such trouble, some ask, for plants that are mostly neither edible nor pretty? Researchers reply that an ordinary-looking weed may resist some disease and one day help us breed better crops. And once a plant is gone, we lose even the chance to understand it.
    They stress, though, that cold storage is only the last safeguard. Ideally the plants will keep thriving in their own homes, and the "deposits" will never need withdrawing.
  questions:
    - text: 种子进入冷库以前，需要：
      translation: What must happen before seeds enter cold storage?
      answer: 经过挑选并变干{gān}
      distractors: [装进瓶子放五到十年, "先种{zhòng}下去试一试", 用药物杀死虫子]
      explanation: Staff 挑出 bad seeds and 去掉大部分水分. Insect-damaged seeds are discarded, not treated.
    - text: 第二段中的“醒过来”是指种子：
      translation: What does 醒过来 mean for the seeds?
      answer: 开始生长
      distractors: [重新吸收水分, 被送回野外, 适应低温环境]
      explanation: They are planted (种下去) to see whether they sprout. The cold is what puts them to sleep.
    - text: 为什么要保存看起来普通的植物？
      translation: Why preserve ordinary-looking plants?
      answer: 它们将来可能有重要用途
      distractors: [它们大多可以直接食用, 它们都不怕各种疾病, 它们在野外已经消失了]
      explanation: A weed may help breed 更好的粮食品种. The text says that most 不能吃.
    - text: 研究人员最希望看到的是：
      translation: What do the researchers most hope for?
      answer: 植物在自然中得到{dédào}保护
      distractors: [各地都建起这样的冷库, 存的种子早日被用上, 种子都能活上千年]
      explanation: The ideal is plants 在自己的家乡好好地生长. They hope that the seeds 永远用不着取|出来.

- id: photography-class
  type: R3
  text: |-
    一位教摄影的老师曾在开学第一天把学生分成两组。他宣布，第一组的成绩只看数量，期末交够一百张照片就能得{dé}优秀；第二组只看质量，整个学期交一张就行{xíng}，但必须尽量完美。
    第二组的学生暗暗高兴，觉得自己占了大便宜。他们读了许多理论书，反复讨论什么样的作品才算完美，却总觉得条件还不成熟，很少真正拿起相机。第一组的学生可没工夫想那么多，他们天天在外面拍，光线不对就换个时间，角度不好就换个位置。
    到了期末，老师把所有的照片去掉姓名，请几位摄影家来评。结果<u>出乎大家的意料</u>：最出色的几张，几乎都来自第一组。原来，他们在一次次失误中，不知不觉地{de}掌握了技术；而第二组除了一大堆想法，只有一张很普通的照片。
    生活中，我们也常常因为怕做不好而迟迟不肯开始：等有了整块的时间再写作，等买齐了设备再锻炼。其实，思考固然重要，但很多问题只有动手以后才会出现，也只有动手才能解决。
  translation: |-
    On the first day of term a photography teacher split his students into two groups. The first would be graded only on quantity: a hundred photos earned top marks. The second would be graded only on quality: one photo for the whole term, but as perfect as possible.
    The second group was secretly pleased, thinking they had the better deal. They read theory and debated what perfection meant, but never felt ready and rarely picked up a camera. The first group had no time for that. They shot every day, changing the hour if the light was wrong and the spot if the angle was bad.
    At term's end the teacher removed the names and asked several photographers to judge. The result surprised everyone: nearly all the best came from the first group. Through mistake after mistake they had mastered the craft without noticing, while the second group had a pile of ideas and one ordinary photo.
    We too often put off starting for fear of doing badly: we will write when we have a block of time, exercise when we have all the gear. Thinking matters, but many problems appear, and can be solved, only once we begin.
  questions:
    - text: 第二组学生一开始为什么高兴？
      translation: Why was the second group pleased at first?
      answer: 以为自己的任务更轻松
      distractors: [买到了很便宜的相机, 老师答应给他们优秀, 觉得自己的水平更高]
      explanation: They had to hand in only one photo. 占便宜 means to get the better deal, not to buy something cheap.
    - text: 第一组学生遇到问题时会：
      translation: What did the first group do when they met a problem?
      answer: 调整以后接着拍
      distractors: [去图书馆查理论书, 停下来反复讨论, 等条件成熟了再拍]
      explanation: They would 换个时间 or 换个位置. Reading and debating were the second group's way.
    - text: 画线部分的意思是：
      translation: What does the underlined phrase mean?
      answer: 和人们原来想的不一样
      distractors: [让所有的人都很满意, 让两组学生都不服气, 和老师事先说的一样]
      explanation: "出乎意料 means unexpected: the quantity group made the best photos. No argument is reported."
    - text: 最适合做上文标题的是：
      translation: Which is the best title?
      answer: 先做起来再说
      distractors: [一张完美的照片, 失误是可以避免的, 想清楚了再行动]
      explanation: The text concludes 只有动手才能解决. 想清楚了再行动 is the approach that failed.
