- id: tree-rings
  type: R3
  text: |-
    把一棵树横着锯开，就能看到一圈圈的年轮{niánlún}。在四季分明的地区，树木春夏生长得{de}快，形成的木材颜色较浅；秋天生长得{de}慢，颜色较深。一浅一深，便是一年。数{shǔ}年轮{niánlún}可以知道树的年龄，这是众所周知的常识，但在科学家眼里，它能透露的远不止这些。
    雨水充足的年份，年轮{niánlún}就宽；遇上干旱，年轮{niánlún}就窄。同一地区的树经历着同样的天气，所以宽窄变化的顺序也大致相同，犹如商品上的条形码。假如一棵活着的老树最里面的几十圈，恰好与一根古代木料最外面的几十圈对得{de}上，就说明两者曾在同一时期生长。这样一段接一段地{de}往前连，科学家在青藏高原上已经建立起了长达数{shù}千年的记录。
    有了这把“尺子”，许多难题便有了答案。考古人员可以判断一座古代建筑所用的木材是哪一年砍下的；气候学家可以还原没有仪器的年代里，哪些年份发生过{guo}严重的旱灾。曾经有一把小提琴被认为出自某位大师之手，价格极高，可是专家测量了琴面上的年轮{niánlún}后发现，大师去世的时候，<u>那棵树还好好地长{zhǎng}在森林里</u>。
    也许有人会担心，为了研究，是不是得{děi}砍倒{dǎo}许多古树？其实不必。研究人员只需用一种空{kōng}心的工具钻进树干，取出一根比铅笔还细的木条，对树的影响很小。另外，他们并不喜欢生长在河边的大树，那些树从不缺水，年轮{niánlún}几乎一样宽，反而提供不了多少信息。倒是那些长{zhǎng}在干旱山坡上、又矮又歪的树，把每一年的艰难都如实地{de}记了下来。
  translation: |-
    Saw across a tree and you see rings. Where seasons are distinct, fast spring and summer growth is pale and slow autumn growth dark, one pair a year. Everyone knows that rings give a tree's age, but to scientists they reveal far more.
    Wet years make wide rings and droughts narrow ones. Trees in one region share the weather, so their sequences match like bar codes. If the innermost rings of a living tree match the outermost of an ancient timber, the two grew at the same time. Linking piece to piece, scientists have built a record thousands of years long on the Tibetan Plateau.
    This ruler solves many puzzles. Archaeologists can tell when a building's timber was felled, and climatologists can reconstruct droughts from before instruments. One costly violin was attributed to a master, until its rings showed that when he died, the tree was still growing happily in the forest.
    Must old trees be felled for this? No. A hollow drill removes a core thinner than a pencil, with little harm. Researchers also dislike big riverside trees, which never lack water and have uniform rings that say little. It is the short, crooked trees on dry slopes that faithfully record each year's hardship.
  questions:
    - text: 科学家为什么能把不同木材的年轮{niánlún}连接起来？
      translation: Why can rings from different timbers be linked?
      answer: 同一地区的树宽窄规律相似
      distractors: [同一年砍下的树粗细相近, '老树最里面的年轮{niánlún}最清晰', "同一种{zhǒng}树的颜色深浅一致"]
      explanation: Trees in one region have 宽窄变化的顺序也大致相同. The match uses widths, not color.
    - text: 画线部分说明那把小提琴：
      translation: "The underlined words show that the violin:"
      answer: 不可能是那位大师做的
      distractors: [是大师晚年的代表作, 使用了十分罕见的木材, 比人们估计的更古老]
      explanation: The tree was still alive when the master died, so the violin is later, not older, than believed.
    - text: 关于从活树上取样，可以知道什么？
      translation: What do we learn about sampling living trees?
      answer: 不会造成严重伤害
      distractors: [最好选择河边的大树, 需要砍下一段树枝, "只{zhǐ}能取到最外面几十圈"]
      explanation: A thin core has 对树的影响很小. Riverside trees are the ones that researchers avoid.
    - text: 研究人员为什么不喜欢河边的大树？
      translation: Why do researchers dislike riverside trees?
      answer: 难以反映气候的变化
      distractors: [年龄一般都比较小, "年轮{niánlún}太窄，不容易数{shǔ}清", 树干太湿，不便于取样]
      explanation: Their rings are 几乎一样宽 because they never lack water. Their age is not the issue.

- id: bronze-medal-happiness
  type: R3
  text: |-
    体育比赛的奖牌按金、银、铜排列，获奖者的快乐似乎也应该依次减少。然而，几位心理学家请人观看奥运会的录像，在不知道名次的情况下给运动员的表情打分，结果却发现，铜牌得主看上去普遍比银牌得主更高兴。
    研究者的解释是，人对结果的感受，不仅取决于得到了什么，还取决于“差一点儿会怎样”。第二名最容易想到的是，再快一点儿就是冠军了；第三名想到的却是，再慢一点儿就什么都没有了。<u>两个人站得{de}很近，看的却是相反的方向。</u>赛后的采访也支持这一点：银牌得主更多地{de}谈论自己本来可以怎么做，铜牌得主则更多地{de}谈论自己做到了什么。
    也有人提出了别的解释。在一些两两对抗的项目中，银牌是输掉决赛以后得到的，铜牌却是赢了最后一场才到手的，表情不同，也许只是因为刚刚经历的胜负不同。赛前的期待同样重要：一个夺冠热门拿了第二，自然笑不出来；而一个原本连决赛都没指望进的人拿了第二，恐怕比冠军还激动。这些因素并没有推翻原来的发现，却提醒我们，不能看到一个名次就断定别人的心情。
    那么，是不是凡事都跟更差的结果比就好了？也未必。往下比使人满足，却很少告诉我们下一步该做什么；往上比虽然难受，却能指出改进的方向。关键要看事情还有没有下一次。如果明年还要参赛，不妨认真想想那零点一秒丢在了哪里；如果这已是最后一场，再反复琢磨，就只是在折磨自己了。
  translation: |-
    Medals run gold, silver, bronze, and happiness should seemingly fall in that order. But when psychologists had people rate athletes' expressions in Olympic footage without knowing the placings, bronze medalists generally looked happier than silver medalists.
    The researchers explain that feelings depend not only on what we get but on what almost happened. The runner-up thinks that a little faster would have meant gold; the third thinks that a little slower would have meant nothing. They stand close together but look in opposite directions. Interviews agree: silver medalists talk more about what they could have done, and bronze medalists about what they did.
    Others offer different explanations. In some head-to-head events, silver comes from losing the final and bronze from winning the last match, so expressions may just reflect the latest result. Expectations matter too: a favorite who comes second cannot smile, while someone who never hoped to reach the final may be more thrilled than the champion. These factors do not overturn the finding, but warn us against inferring a mood from a placing.
    Should we then always compare with something worse? Not quite. Looking down brings contentment but seldom tells us what to do next; looking up hurts but shows how to improve. What matters is whether there is a next time. If you compete again next year, think hard about where that tenth of a second went. If this was your last race, dwelling on it is only self-torment.
  questions:
    - text: 关于心理学家的那项研究，可以知道什么？
      translation: What do we know about the psychologists' study?
      answer: 打分的人不了解比赛结果
      distractors: [运动员给自己的心情打了分, 铜牌得主比冠军还要高兴, 银牌得主大都拒绝了采访]
      explanation: They rated faces 在不知道名次的情况下. Bronze medalists looked happier than silver medalists, not than champions.
    - text: 画线句子的意思是，两人：
      translation: "The underlined sentence means that the two:"
      answer: 用来比较的对象不同
      distractors: [对比赛规则的理解不同, 赛前给自己定的目标不同, 最后一场比赛的胜负不同]
      explanation: One compares with gold and the other with no medal. Expectations and the last match are other explanations, from the next paragraph.
    - text: 作者怎样看待第三段中的其他解释？
      translation: How does the writer view the other explanations in paragraph 3?
      answer: 是对原有发现的补充
      distractors: [证明原来的结论错了, 缺少实际例子的支持, "只{zhǐ}适用于冠军"]
      explanation: They 并没有推翻原来的发现, but add a caution.
    - text: 根据最后一段，什么时候适合“往上比”？
      translation: According to the last paragraph, when is it right to compare upward?
      answer: 今后还有机会改进时
      distractors: [与冠军的差距很小|时, 刚比完最后一场时, 对成绩感到难受时]
      explanation: 关键要看事情还有没有下一次. After a last race it is only self-torment, however small the gap.

- id: qingming-scroll
  type: R3
  text: |-
    《清明上河图》是中国最著名的古画之一，长{cháng}五米多，高却只有二十多厘米。画家张择端用它描绘了九百年前北宋都城的景象。与同时代许多以山水为{wéi}题材的作品不同，这幅画的主角是数{shù}百个普通人：赶路的、拉船的、卖药的、算命的，甚至还有一个端着饭菜、像是在送外卖的伙计。
    今天的观众在博物馆里，总是一眼就看到整幅画，古人却不是这样欣赏的。他们把画卷{huàjuàn}拿在手中，左手展开，右手卷{juǎn}起，每次只看手臂那么宽的一段。于是，看画就成了一次旅行：从清晨安静的郊外出发，沿着河岸往前走，行人逐渐增多，最后穿过城门，进入热闹的街市。
    全画最紧张的一幕出现在中间。一艘大船正要从桥下通过，高高的桅杆却还没完全放倒{dǎo}，眼看就要撞上了。船上的人有的拼命撑船，有的大声呼喊；桥上的人纷纷探出身子，还有人抛下绳子来帮忙。画家把这个瞬间永远留在了画面上，至于结果如何，则交给观众去想象。
    长期以来，这幅画都被看作对繁荣景象的赞美。近年来，却有学者提出了另一种解读。他们注意到，观察火情的高|台上没有人值班，城门口看不到士兵防守，商店甚至把生意做到了桥面上，造成了拥堵。他们推测，画家是在借此委婉地提醒皇帝，繁华的背后隐藏着危机。也有人不同意，认为这是因为我们已经知道北宋不久便灭亡了，<u>才会处处看出不祥的影子</u>。
    画家的本意或许永远无法确定。但可以肯定的是，正因为他如此认真地对待每一个小人物，今天研究宋代建筑、交通和商业的人，才有了一份文字无法代替的资料。
  translation: |-
    Along the River During the Qingming Festival, among China's most famous paintings, is over five meters long but only some twenty centimeters high. Zhang Zeduan depicted the Northern Song capital of 900 years ago. Unlike the many landscapes of its day, it stars hundreds of ordinary people: travelers, boat haulers, medicine sellers, fortune-tellers, even a waiter who seems to be delivering takeout.
    Museum visitors see it all at once, but the ancients held the scroll, unrolling with the left hand and rolling with the right, an arm's width at a time. Viewing was a journey: from quiet countryside at dawn, along the river among growing crowds, through the gate into busy streets.
    The tensest scene is in the middle. A boat is about to pass under a bridge with its mast not fully lowered. The crew pole and shout; people lean from the bridge and throw ropes. The painter fixed that moment and left the outcome to our imagination.
    It was long seen as praise of prosperity. Some scholars now note an unmanned fire tower, an unguarded gate and stalls clogging the bridge, and suggest a tactful warning to the emperor of hidden danger. Others say that we see ill omens everywhere only because we know that the dynasty soon fell.
    His intent may never be known. But because he took every minor figure so seriously, students of Song architecture, transport and commerce have a source that no text can replace.
  questions:
    - text: 这幅画与同时代的许多作品相比，特点是：
      translation: "Compared with many works of its time, the painting:"
      answer: 着重表现百姓的生活
      distractors: [对山水的描绘更加细致, 记录了皇帝出行的场面, 画面的高度远超一般作品]
      explanation: Its subjects are 数百个普通人. Landscape was the theme of other works.
    - text: 古人是怎样欣赏这幅画的？
      translation: How did the ancients view it?
      answer: 一段一段地{de}边展开边看
      distractors: [全部展开后从远处看, 从城里往郊外的方向看, 先看中间再看两头]
      explanation: 每次只看手臂那么宽的一段. Seeing it all at once is the modern way.
    - text: 关于大船过{guò}桥的场面，可以知道什么？
      translation: What do we learn about the boat scene?
      answer: 画家没有交代结局
      distractors: ["桅杆已经被及时放倒{dǎo}", 船上的人向桥上抛绳子, 发生在进了城门以后]
      explanation: The outcome is 交给观众去想象. The mast is 还没完全放倒, and the rope is thrown from the bridge.
    - text: 说画线这句话的人认为，新的解读：
      translation: "Those who make the underlined remark think that the new reading:"
      answer: 受到了后来历史的影响
      distractors: [夸大了都城的繁荣程度, 忽略了画中的许多细节, 低估了当时危机的严重性]
      explanation: They say that it arises 因为我们已经知道北宋不久便灭亡了. It relies on details rather than ignoring them.

- id: antibiotic-resistance
  type: R3
  text: |-
    抗生素的发现是医学史上的一次革命。在那之前，一个小小的伤口感染就可能夺走人的生命。然而不到一百年，医生们就不得不面对一个严重的问题：一些曾经十分有效的药，正在变得越来越不|管用。
    不少人以为，这是因为药吃多了，自己的身体产生了抵抗力。其实，发生变化的不是人，而是细菌。细菌繁殖得{de}极快，在此过程中，总会有极少数偶然获得抵抗药物的能力。平时，它们混在庞大的群体里，并没有什么优势。可是一旦用了抗生素，普通的细菌被大量消灭，它们便得到了充足的空间和营养，迅速发展壮大。换句话说，药物就像<u>一个筛子</u>，每用一次，就替我们把最难对付的敌人挑选出来一次。
    更麻烦的是，这些细菌还会在人与人之间传播。因此，即便一个人从未吃过{guo}抗生素，也可能被它们感染。从这个意义上说，抗生素是一种全人类共有的资源，每一次不必要的使用，都在消耗大家的“存款”。
    不必要的使用有多常见呢？以普通感冒为{wéi}例，它大都是由病毒引起的，而抗生素对病毒毫无作用。可仍然有人一|流鼻涕就自己找药吃，过{guò}几天病好了，便以为是药的功劳，其实不吃也一样会好。
    有人也许会问，再研制新药不就行{xíng}了吗？问题是，开发一种新的抗生素往往需要十年以上，而细菌适应它可能只|要几年。加上新药通常要留到最后关头才用，销量有限，企业投资的积极性并不高。所以，眼下最切实的办法，还是保护好现有的药物：用不用、用多久，都听从{tīngcóng}医生的指导；同时勤洗手、按时打疫苗，从源头上减少感染。
  translation: |-
    Antibiotics revolutionized medicine; before them a small infected wound could kill. Yet within a century doctors face a serious problem: once-effective drugs work less and less.
    Many think that their own body has become resistant. In fact it is the bacteria that change. They multiply very fast, and a few gain resistance by chance. Normally these have no advantage, but when an antibiotic kills the rest, they get space and food and flourish. The drug is like a sieve, picking out our toughest enemies with each use.
    Worse, these bacteria spread between people, so even someone who has never taken antibiotics can be infected. Antibiotics are thus a shared resource, and each needless use draws down everyone's savings.
    Such use is common. Colds are mostly viral, and antibiotics do nothing to viruses. Yet some people dose themselves at the first sniffle and credit the drug for a recovery that would have come anyway.
    Why not develop new drugs? That takes over ten years, while bacteria may adapt in a few. New drugs are also held as a last resort, so sales are low and companies reluctant. The most practical course is to protect existing drugs: follow a doctor on whether and how long to take them, and prevent infection by washing hands and getting vaccinated.
  questions:
    - text: 作者把药物比作“一个筛子”，是因为它：
      translation: "The drug is compared to a sieve because it:"
      answer: 使能抵抗药物的细菌留了下来
      distractors: [能区分有害和有益的细菌, 使普通细菌获得了抵抗力, 让人体逐渐对它产生抵抗力]
      explanation: It kills ordinary bacteria and leaves the resistant ones. Resistance arises 偶然, not from the drug, and it is not the body that changes.
    - text: 根据第三段，可以知道：
      translation: "Paragraph 3 tells us that:"
      answer: 乱用抗生素也会影响别人
      distractors: [不吃抗生素就不会被感染, 常吃药的人更容易传播病毒, 细菌在传播中会失去抵抗力]
      explanation: Resistant bacteria 在人与人之间传播, even to those who never took the drugs, so avoiding antibiotics is no protection.
    - text: 有人误以为抗生素能治感冒，是因为：
      translation: "Some wrongly think that antibiotics cure colds because:"
      answer: 把自然康复当成了药效
      distractors: [它能暂时止住鼻涕, 它对部分病毒有效, 感冒时常有细菌感染]
      explanation: 不吃也一样会好, yet they credit the drug. It has 毫无作用 on viruses.
    - text: 企业为什么不太愿意开发新的抗生素？
      translation: Why are companies reluctant to develop new antibiotics?
      answer: 投入大而回报有限
      distractors: [现有的药还足够有效, 新药很难通过安全检验, 医生不信任新药的效果]
      explanation: Development takes ten years and 销量有限. New drugs are held back as a last resort, not out of distrust.

- id: night-ferry
  type: R3
  text: |-
    大学毕业那年，我在江对岸找到了第一份工作，每天坐轮渡上下班。公司常常加班，我总是赶最后一班船，夜里十点半开。
    开船的是个五十来岁的师傅，脸很黑，从不跟人打招呼。他对时间的要求严格得{de}出名，有一回，一个小伙子只{zhǐ}晚了十几秒，在岸上又喊又跳，他照样把船开走了。我因此有点儿怕他，每晚都是一路奔跑。
    那年冬天，我负责的项目出了差错，被经理当着全组的面批评了一顿。等我改完方案冲出大楼，已经十点三十五了。我明知赶不上，却还是朝码头走去，因为打车绕大桥要花八十块，而我的口袋里只剩下五十多。
    转{zhuǎn}过{guò}街角，我愣住了：船竟然还在。师傅蹲在船头，拿着一把工具，正对着什么东西敲敲打打{qiāoqiāodǎdǎ}。船上的几位乘客都等得{de}不耐烦了。我刚跳上去，他就站起来，拍拍手说：“好了。”船随即离了岸。我暗自庆幸，<u>这故障来得{de}可真是时候</u>。
    第二年春天，我换了工作，要搬到别的城市去。最后一次坐船，我跟卖票的阿姨闲聊，提起了那晚的好运气。阿姨笑了：“什么故障？那船前一个星期才检修过{guo}。他是看你天天都来，那天没来，又下着雪，说这姑娘准是被什么事耽误了，再等等。他怕别人有意见，才蹲在那儿装样子。为{wèi}这事，他还被扣了奖金呢。”
    船靠岸后，我走到驾驶室旁边，想说点儿什么。他看了我一眼，还是那副没有表情的样子：“慢点儿走，跳板滑。”
    如今，那条江上又建了两座桥，轮渡早已停运。我至今不知道他姓什么。可是每当有人说大城市冷漠，我总会想起雪夜里那一阵叮叮当当的声音。
  translation: |-
    The year I graduated, my first job was across the river, and I commuted by ferry. We often worked late, so I always caught the last boat, at 10:30.
    The pilot, a dark-faced man of about fifty, never greeted anyone and was famously punctual. Once he left a young man shouting on the bank for being seconds late. I was a little afraid of him and ran every night.
    That winter my project went wrong and the manager scolded me before the whole team. I left the building at 10:35. I knew that I had missed it but walked to the pier anyway: a taxi over the bridge cost 80 yuan, and I had just over 50.
    Round the corner, I froze. The boat was still there. The pilot squatted at the bow, tapping at something, while passengers fretted. As soon as I jumped on he stood, dusted his hands and said, "Done." We left at once. What a well-timed breakdown, I thought.
    Next spring I changed jobs and cities. On my last crossing I mentioned that luck to the ticket seller. She laughed. "What breakdown? It had been serviced the week before. You came every day, and that night you hadn't, and it was snowing. He said that something must have held you up. He squatted there pretending so that no one would complain. His bonus was docked for it."
    When we docked I went to the wheelhouse to say something. He glanced at me, expressionless as ever. "Go slowly. The gangplank is slippery."
    Two more bridges stand there now, and the ferry is gone. I never learned his name. But whenever people call big cities cold, I think of that clinking on a snowy night.
  questions:
    - text: 第二段写小伙子没赶上船，是为了表现师傅：
      translation: "The young man who missed the boat shows that the pilot:"
      answer: 平时非常守时
      distractors: [急着下班回家, 对年轻人有偏见, 不善于跟人交流]
      explanation: He left although the man was 只晚了十几秒, showing 对时间的要求严格. The man's age is beside the point.
    - text: 那晚“我”明知迟到了，为什么还去码头？
      translation: Why did the writer go to the pier though she was late?
      answer: 身上的钱不够打车
      distractors: [知道师傅一定会等, 听说船出了故障, 以为还能赶得上]
      explanation: A taxi cost 80 and she had 五十多. She was astonished that the boat was there, so she did not expect it.
    - text: 关于画线句子中的“故障”，可以知道：
      translation: "The breakdown in the underlined sentence:"
      answer: 是师傅假装出来的
      distractors: [是由大雪造成的, 一个星期后才修好, 是卖票的阿姨发现的]
      explanation: He 蹲在那儿装样子. The snow was his reason for waiting, not the cause of a fault.
    - text: 下列哪项最适合形容这位师傅？
      translation: Which best describes the pilot?
      answer: 外表冷淡，内心善良
      distractors: [待人热情，善于表达, 坚持原则，从不例外, 技术熟练，做事细心]
      explanation: He never greets anyone, yet waited and had his bonus docked. That night he did make an exception.

- id: space-debris
  type: R3
  text: |-
    自从第一颗人造卫星上天以来，人类已经进行了数{shù}千次发射。这些活动在带来通信、导航等便利的同时，也在地球周围留下了大量垃圾：报废的卫星、用过{guo}的火箭，以及爆炸和碰撞产生的碎片。据估计，其中直径超过一厘米的就有上百万个。
    一厘米听起来微不足道，可是这些碎片的速度高达每秒七八公里，比子弹还快得{de}多，一颗小小的螺丝就足以毁掉一颗卫星。大的碎片可以从地面跟踪，提前躲避；极小的可以靠加厚外壳来抵挡。最让工程师头疼的，恰恰是那些不大不小的，<u>既看不见，又挡不住</u>。
    更令人担忧的是连锁反应。一次碰撞会产生成千上万个新碎片，每个碎片又可能引发新的碰撞。有科学家警告，一旦碎片的密度超过某个限度，即便人类从此停止发射，垃圾的数量也会自己不断增长，某些轨道将在很长{cháng}时间内无法使用。
    为了清理太空，各国提出了不少富有创意的方案，有的用网捕，有的用机械手臂抓，再把它们拖进大气层烧掉。这些技术有的已经试验成功，却迟迟没能大规模应用。原因不全在技术上：清理的费用极其昂贵，好处却由所有国家共同享受，于是谁都希望别人先掏钱。而且按照现有的国际规则，卫星即使报废了，也仍旧属于原来的国家，别人不能随便去动。
    目前，较为可行的办法是先做到不再添乱，比如要求新发射的卫星预留一部分燃料，在任务结束后主动离开轨道。人类曾经以为河流和海洋大得{de}可以容纳一切，后来为此付出了沉重的代价。但愿在太空，我们不必把同样的课再上一遍。
  translation: |-
    Since the first satellite, there have been thousands of launches. Along with communications and navigation, they have left much junk around Earth: dead satellites, spent rockets and fragments from explosions and collisions. An estimated million pieces exceed one centimeter.
    That sounds trivial, but at seven or eight kilometers a second, far faster than a bullet, a screw can destroy a satellite. Large pieces can be tracked and dodged, and tiny ones stopped by shielding. Engineers' worst headache is those in between, which can be neither seen nor stopped.
    More worrying is a chain reaction. One collision makes thousands of fragments, each able to cause another. Scientists warn that beyond a certain density, debris would multiply even if launches stopped, making some orbits unusable for a long time.
    Creative cleanup plans use nets or robotic arms to drag junk into the atmosphere to burn. Some have been tested successfully but not widely used, and not only for technical reasons. Cleanup is very costly while all countries benefit, so each hopes that another will pay. And under current rules a dead satellite still belongs to its country, and others may not touch it.
    For now the feasible course is to stop adding to the mess, for example by requiring satellites to save fuel to leave orbit. We once thought that rivers and seas could absorb anything, and paid dearly. May we not have to take the same lesson again in space.
  questions:
    - text: 小碎片为什么也能毁掉卫星？
      translation: Why can even small fragments destroy a satellite?
      answer: 运动速度极快
      distractors: [带有剩余的燃料, 会使卫星的外壳变薄, 会干扰通信信号]
      explanation: They move at 每秒七八公里. Fuel is mentioned only for new satellites leaving orbit.
    - text: 画线部分说的是哪类碎片？
      translation: Which fragments do the underlined words describe?
      answer: 中等大小的
      distractors: [体积最大的, 极其微小的, 已进入大气层的]
      explanation: They are 不大不小的. The tiniest can be stopped by shielding.
    - text: 清理技术没能大规模应用，原因之一是：
      translation: "One reason that cleanup is not widespread is that:"
      answer: 各国都不愿率先承担费用
      distractors: [所有的试验都失败了, 清理时会产生更多碎片, 报废的卫星找不到主人]
      explanation: 谁都希望别人先掏钱. Some techniques 已经试验成功.
    - text: 作者最后提到河流和海洋，是为了：
      translation: "The author mentions rivers and seas in order to:"
      answer: 提醒人们吸取过去的教训
      distractors: [说明太空也能自我恢复, 比较两种污染的清理费用, 指出太空能容纳更多垃圾]
      explanation: 不必把同样的课再上一遍 warns against repeating the mistake. Believing that a space can hold everything was that mistake.

- id: concert-hall-empty-seats
  type: R3
  text: |-
    一座音乐厅建成以后，最让设计师紧张的，是第一场坐满观众的演出。在此之前，无论测试过{guo}多少次，都还缺少一种最重要的“材料”，那就是人。
    声音发出以后，会在墙壁之间来回{láihuí}反射，过{guò}一会儿才完全消失。这段时间太短，音乐听起来就干巴巴的；太长{cháng}，前后的音又会混在一起。人的身体和衣服很能吸收声音，一千多名观众入场，<u>就相当于给大厅铺上了一层厚地毯</u>。早年{zǎonián}的乐团常为此苦恼：下午在空{kōng}场里排练得{de}好好的，到了晚上，效果却完全变了。
    解决的办法藏在座椅里。设计师反复调整椅子的材料和厚度，使一把空{kōng}椅子吸收的声音，与坐了人时大致相同。有些椅子没人坐时会自动翻起来，底部还特意开了许多小孔，也是出于这个目的。人一坐下，挡住了椅子吸音的部分，自己恰好补上。这样，不管票卖出去多少，台上的人听到的都差不多。
    不过，并不存在一个对所有演出都合适的标准。听讲座或者看话剧，观众需要听清每一个字，声音消失得{de}快一些才好；演奏大型乐曲，则需要它多停留一会儿。一些城市为了节省资金，希望一个大厅什么都能演，结果往往是什么都差一点儿。近年来，有的大厅装上了可以升降的屋顶和厚厚的帘子，按需要改变声音效果，这才缓解了矛盾，只是建设和维护的费用都不低。
    观众走进音乐厅，总爱抬头欣赏华丽的灯，很少有人会多看一眼身下的椅子。他们更想不到，从坐下的那一刻起，自己也成了这件巨大乐器的一部分。
  translation: |-
    What most worries a concert hall's designer is the first full house. However many tests came before, the most important "material" was missing: people.
    Sound bounces between the walls for a while before dying away. If that time is too short, music sounds dry; if too long, notes run together. Bodies and clothes absorb sound well, so admitting over a thousand people is like laying a thick carpet. Orchestras used to find that what worked at an afternoon rehearsal in the empty hall changed completely at night.
    The solution lies in the seats. Designers adjust materials and thickness until an empty seat absorbs about as much as an occupied one. Some seats tip up and have small holes underneath for the same purpose. A sitter covers the absorbent part and makes up for it. However many tickets are sold, performers hear much the same.
    No standard suits every event, though. Lectures and plays need every word clear, so sound should die quickly; large musical works need it to linger. Some cities save money with one hall for everything, and it ends up slightly wrong for everything. Adjustable ceilings and heavy curtains have lately eased the conflict, but cost a lot to build and maintain.
    Audiences look up at the splendid lights and rarely glance at their seats. Still less do they imagine that on sitting down they become part of this huge instrument.
  questions:
    - text: 画线部分是为了说明，观众入场后：
      translation: "The underlined part shows that once the audience enters:"
      answer: 声音会消失得{de}更快
      distractors: [前后的音更容易混在一起, 大厅里的杂音会增多, 室内的温度会明显升高]
      explanation: People 很能吸收声音, as a carpet does. Notes run together when sound lasts too long, which is the opposite.
    - text: 椅子底部为什么要开小孔？
      translation: Why do the seats have holes underneath?
      answer: 缩小空{kōng}场和满场的差别
      distractors: [使椅子翻起来时没有响声, "让声音反射得{de}更远", 让观众坐着更加透气]
      explanation: 也是出于这个目的 refers to making an empty seat absorb as much as an occupied one. The holes absorb sound rather than reflect it.
    - text: 与演奏大型乐曲相比，演话剧时：
      translation: "Compared with large musical works, a play:"
      answer: 声音停留的时间应当更短
      distractors: ["需要把屋顶升得{de}更高", 对观众人数的要求更严, 大厅的维护费用更高]
      explanation: For speech, 声音消失得快一些才好. Cost is mentioned only for adjustable halls.
    - text: 作者怎样看待可以调节声音效果的大厅？
      translation: How does the writer view adjustable halls?
      answer: 有效果，但成本较高
      distractors: [很省钱，但效果一般, 什么演出都不太适合, 将会取代专门的音乐厅]
      explanation: They 缓解了矛盾, but 费用都不低. Being slightly wrong for everything describes ordinary multipurpose halls.

- id: handover-notes
  type: R3
  text: |-
    一家工厂的两条生产线，设备相同，工人的水平也差不多，其中一条的次品却总是多出一截。工程师把机器拆开检查了两遍，一无所获。后来，有人把次品出现的时间画成一张图，才发现它们大都集中在下午四点以后的半小时里，而四点正是换班的时间。
    两条线都有交接记录，表格也一模一样。奇怪的是，问题多的那条线，记录反而填得{de}更完整，每一栏都工工整整地{de}写着“正常”。另一条线的记录很简单，但那里接班的班长{bānzhǎng}因为坐班车，总会早到十分钟，便和上一班的人站在机器旁聊上几句：“今天这批料有点儿潮”“三号机声音不太对，不过还能用”。
    这些话为什么不写下来？工人们的回答很实在：写进表格就成了正式的故障，得{děi}上报，得{děi}停机，万一查不出毛病，还要被怪多事。于是，凡是拿不准的，一律算作正常。<u>表格只有黑和白，车间里却多的是灰色。</u>接班的人对此一无所知，只{zhǐ}好等出了次品，再把上一班早已摸清的情况重新摸一遍。
    厂长{chǎngzhǎng}起初想在表格上再加十个项目，被一位老工人劝住了：项目越多，大家越是闭着眼睛打钩。最后，工厂让前后两班的工作时间重合十分钟，照付工资，并且规定由接班的人提问，问到自己放心为止。因为交班的人急着回家，总觉得没什么可说的；而接下来八个小时要为{wèi}机器负责的人，才最有动力把情况弄清楚。
    三个月后，两条线的差距基本消失了。那十分钟里什么也没有生产，却成了全厂最划算的十分钟。
  translation: |-
    A factory's two lines had the same equipment and similar workers, yet one always made more defects. Engineers dismantled the machines twice and found nothing. Then someone charted when defects occurred: mostly in the half hour after four, when the shift changed.
    Both lines used the same handover form. Oddly, the worse line's records were more complete, with "normal" neatly written in every box. The other line's were brief, but its incoming foreman always arrived ten minutes early on the shuttle, and chatted with the outgoing shift by the machines: "This batch is a bit damp." "Number three sounds off, but it still runs."
    Why not write this down? The workers were frank: on the form it became an official fault, to be reported and the machine stopped, and if nothing was found they would be blamed for fussing. So anything uncertain counted as normal. The form had only black and white, but the shop floor was full of gray. The next shift, knowing nothing, had to rediscover it all once defects appeared.
    The director wanted ten more items on the form, but an old worker dissuaded him: the more items, the more blindly people tick. In the end the shifts were made to overlap by ten paid minutes, with the incoming worker asking questions until satisfied. Those leaving want to go home and feel that there is nothing to say; those responsible for the next eight hours have most reason to find out.
    Three months later the gap had all but gone. Those ten minutes produced nothing, yet were the best value in the factory.
  questions:
    - text: 问题的线索是怎样被发现的？
      translation: How was the clue found?
      answer: 分析了次品出现的时间
      distractors: [把机器拆开做了检查, 比较了两条线的表格, 询问了一位老工人]
      explanation: Someone 把次品出现的时间画成一张图. Dismantling the machines found nothing.
    - text: 画线句子中的“灰色”指的是：
      translation: "\"Gray\" in the underlined sentence refers to:"
      answer: 还不能确定的异常情况
      distractors: [已经上报的机器故障, 没被检查出来的次品, 工人违反规定的操作]
      explanation: It is what workers 拿不准 and so record as normal. Reported faults are the form's black and white.
    - text: 工厂为什么规定由接班的人提问？
      translation: Why must the incoming worker ask the questions?
      answer: 他们更需要了解实情
      distractors: [他们的经验更加丰富, "他们到得{de}比较早", 他们要负责填写表格]
      explanation: They will be responsible for eight hours and 最有动力把情况弄清楚. Arriving early was only one foreman's habit.
    - text: 工厂最终采取了什么措施？
      translation: What did the factory finally do?
      answer: 留出当面交流的时间
      distractors: [在表格上增加了项目, 调整了班车的路线, 要求一有异常就停机]
      explanation: The shifts 重合十分钟. Adding items was the director's abandoned idea.

- id: placebo
  type: R3
  text: |-
    在检验一种新药时，研究者通常会把患者分成两组，一组服用真药，另一组服用外表完全相同、却不含任何有效成分的“安慰剂”。奇怪的是，后一组中往往也有不少人表示，自己的症状减轻了。
    这种好转有一部分其实与吃药无关。许多病本来就时轻时重，而人们总是在最难受的时候去看医生，之后即使什么也不做，也多半会好一些。不过，排除了这类因素以后，仍有一部分效果是真实存在的。研究发现，当人相信疼痛即将缓解时，大脑会释放出天然的止痛物质。甚至连药的“包装”都会产生影响：同样是安慰剂，被告知价格昂贵的那一种，止痛效果就比“便宜货”更好。
    期待既能帮忙，也能添乱。如果事先听说某种药可能引起头晕，一些吃了安慰剂的人也会真的头晕起来。
    那么，是不是只要心态好，就不用吃药了呢？当然不是。安慰剂改变的主要是疼痛、疲劳等主观感受，它消灭不了细菌，也接不上断了的骨头。在一项针对呼吸疾病的实验中，用安慰剂的患者觉得自己好转的程度与用真药的差不多，仪器却显示，只有真药明显改善了肺的功能。<u>警报声停了，火却还在烧</u>，这恰恰是危险所在{suǒzài}。一些毫无功效的保健品之所以有人说好，利用的也正是这一点。
    对医生来说，这些研究的启示并不是可以用假药哄人，而是治疗的效果不只来自药物本身。同样一张药方，是头也不抬地{de}递过去，还是耐心解释之后再交到患者手里，结果可能并不相同。
  translation: |-
    To test a drug, researchers give one group the real thing and another an identical-looking placebo. Oddly, many in the second group report improvement.
    Some of this has nothing to do with pills. Many illnesses fluctuate, and people see a doctor at their worst, so they would mostly improve anyway. But some effect remains. When people believe that pain will ease, the brain releases natural painkillers. Even presentation matters: a placebo said to be expensive relieves pain better than a cheap one.
    Expectation can harm too. Told that a drug may cause dizziness, some people on a placebo really become dizzy.
    Does a good attitude replace medicine, then? Of course not. Placebos mainly change feelings such as pain and fatigue; they kill no bacteria and set no bones. In one study of a respiratory illness, placebo patients felt about as much better as those on the drug, but instruments showed that only the drug clearly improved lung function. The alarm has stopped while the fire still burns, and that is the danger. Useless supplements win praise in just this way.
    The lesson for doctors is not to fool people with fake drugs, but that results come from more than the drug. The same prescription may work differently if handed over without a glance or after a patient explanation.
  questions:
    - text: 根据第二段，下列哪项正确？
      translation: According to paragraph 2, which is true?
      answer: 心理期待能引起身体的反应
      distractors: [价格高的安慰剂含有止痛成分, 吃安慰剂后的好转都与心理有关, 病情最轻时人们最爱看医生]
      explanation: Expecting relief makes the brain 释放出天然的止痛物质. Some improvement would have happened anyway, so not all of it is psychological.
    - text: 有些吃安慰剂的人感到头晕，是因为：
      translation: "Some people on a placebo feel dizzy because:"
      answer: 受到了事先提醒的暗示
      distractors: [大脑释放了止痛物质, 原来的病情加重了, 知道自己吃的是假药]
      explanation: They 事先听说某种药可能引起头晕. Nothing says that they knew it was a placebo.
    - text: 画线句子的意思是：
      translation: "The underlined sentence means that:"
      answer: 感觉好了，病却没有好
      distractors: [病情稳定了，仍要继续吃药, 药停了，效果还在持续, 病好了，患者却不相信]
      explanation: Patients felt better while lung function had not improved. The alarm stands for the symptoms, and the fire for the illness.
    - text: 这些研究给医生的启示是：
      translation: "The lesson for doctors is to:"
      answer: 重视与患者的沟通
      distractors: ["必要时可以用假{jiǎ}药安慰患者", 不要提前说明药的副作用, 尽量给患者开价格高的药]
      explanation: 耐心解释 can change the outcome. The lesson is 并不是可以用假药哄人.

- id: old-food-market
  type: R3
  text: |-
    我家附近有一个老菜市场，地面常年是湿的，过道{guòdào}窄得{de}两个人得{děi}侧着身子才能通过。这几年，手机买菜越来越便捷，半小时就能送到家，价格也不贵。我一度断定，这个市场撑不了多久。可是直到今天，它依旧每天早上挤满了人。
    为了弄清原因，我跟着邻居王阿姨去逛了一回。她买菜从不列单子，走到卖鱼的那里，先问一句：“今天什么好？”老板朝左边的盆一指，又压低声音说：“右边的别买，昨天的。”到了菜摊，她拿起一种我叫不出名字的野菜，摊主便告诉她先用开水烫一下，再加点儿醋，临走还往袋子里塞了两根葱。一圈下来，她只买了四样东西，却跟十来个|人说了话，顺便得知了三楼的老李住院的消息。
    我问卖鱼的老板，把实话告诉顾客，昨天的鱼不就卖不掉了吗？他说，便宜点儿总有人要，“我在这儿二十年了，<u>骗她一回，就得{děi}少做二十年的生意</u>。”
    摊主和顾客可以说是“熟悉的陌生人”。彼此未必知道姓名，却天天见面，互相有一份基本的信任。对独自生活的老人来说，这一点尤其重要，买菜可能是他们一天中唯一开口说话的机会。哪位常客连着几天没出现，最先觉得不对劲的，往往就是摊主。
    去年，市场进行了改造。起初的方案是把它变成整齐漂亮的超市，统一进货，统一收款。征求意见时，居民们几乎一致反对。最后，设计师只{zhǐ}重{chóng}做了排水和照明，加宽了过道{guòdào}，所有的摊主都留在了原来的位置，门口还多了两排长椅。
    我现在仍然常用手机买菜，它替我节省了时间。但到了周末，我更愿意去市场，把省下来的时间花掉一些。
  translation: |-
    Near my home is an old market with wet floors and aisles so narrow that people pass sideways. With cheap half-hour grocery delivery, I was once sure that it would not last. Yet it is still packed every morning.
    To learn why, I went with my neighbor Auntie Wang. She never makes a list. "What's good today?" she asked the fishmonger, who pointed left and whispered, "Not those on the right. Yesterday's." A vegetable seller told her to blanch an unfamiliar wild green and add vinegar, and tucked in two scallions. She bought four things, talked to ten people and learned that Lao Li from the third floor was in the hospital.
    I asked the fishmonger whether honesty left him with yesterday's fish. Someone always takes it cheap, he said. "I've been here twenty years. Cheat her once and I lose twenty years of business."
    Sellers and customers are, you might say, familiar strangers. They may not know each other's names but meet daily and share a basic trust. For old people living alone, shopping may be the day's only conversation, and stallholders are often the first to notice an absence.
    Last year the market was renovated. The first plan was a neat supermarket with central buying and checkout, which residents almost all opposed. In the end the designer redid only the drains and lighting and widened the aisles. Every seller stayed put, and benches were added.
    I still often order by phone, which saves time. But on weekends I prefer to go to the market and spend some of it.
  questions:
    - text: “我”起初为什么认为菜市场撑不了多久？
      translation: Why did the writer think that the market would not last?
      answer: 网上买菜既方便又实惠
      distractors: [市场里卖的菜总是不够新鲜, "市场的过道{guòdào}太窄，不安全", 政府打算把它拆除]
      explanation: 手机买菜越来越便捷…价格也不贵. The renovation came later and was not a demolition.
    - text: 画线句子说明卖鱼的老板：
      translation: "The underlined sentence shows that the fishmonger:"
      answer: 看重长期的信誉
      distractors: [对老顾客格外优惠, 担心昨天的鱼卖不掉, "为{wèi}过去的事感到后悔"]
      explanation: "Cheating once would cost twenty years of business. He is not worried about yesterday's fish: 便宜点儿总有人要."
    - text: 市场最终是怎样改造的？
      translation: How was the market finally renovated?
      answer: 改善设施，保留原有摊位
      distractors: [统一进货，统一收款, "加宽过道{guòdào}，调整摊位", 减少摊位，增加座椅]
      explanation: Drains, lights and aisles changed, and 所有的摊主都留在了原来的位置. Central buying was the rejected plan.
    - text: 上文主要想说明菜市场：
      translation: "The passage mainly shows that the market:"
      answer: 具有连接人与人的价值
      distractors: [能让人学到做菜的知识, 需要通过改造来吸引顾客, 比手机买菜更节省时间]
      explanation: The market keeps people talking and looking out for each other. Cooking tips are just one example of that.
