- id: tree-rings
  type: R3
  text: |-
    把一棵树横着锯开，就能看到一圈圈的年轮。在四季分明的地区，树木春夏生长得{de}快，形成的木材颜色较浅；秋天生长得{de}慢，颜色较深。一浅一深，便是一年。数{shǔ}年轮可以知道树的年龄，这是众所周知的常识，但在科学家眼里，它能透露的远不止这些。
    雨水充足的年份，年轮就宽；遇上干旱，年轮就窄。同一地区的树经历着同样的天气，所以宽窄变化的顺序也大致相同，犹如商品上的条形码。假如一棵活着的老树最里面的几十圈，恰好与一根古代木料最外面的几十圈对得{de}上，就说明两者曾在同一时期生长。这样一段接一段地{de}往前连，科学家在青藏高原上已经建立起了长达数{shù}千年的记录。
    有了这把“尺子”，许多难题便有了答案。考古人员可以判断一座古代建筑所用的木材是哪一年砍下的；气候学家可以还原没有仪器的年代里，哪些年份发生过{guo}严重的旱灾。曾经有一把小提琴被认为出自某位大师之手，价格极高，可是专家测量了琴面上的年轮后发现，大师去世的时候，<u>那棵树还好好地长{zhǎng}在森林里</u>。
    也许有人会担心，为了研究，是不是得{děi}砍倒{dǎo}许多古树？其实不必。研究人员只需用一种空{kōng}心的工具钻进树干，取出一根比铅笔还细的木条，对树的影响很小。另外，他们并不喜欢生长在河边的大树，那些树从不缺水，年轮几乎一样宽，反而提供不了多少信息。倒是那些长{zhǎng}在干旱山坡上、又矮又歪的树，把每一年的艰难都如实地{de}记了下来。
  translation: |-
    Saw across a tree and you see rings. Where seasons are distinct, fast spring and summer growth is pale and slow autumn growth dark, one pair a year. Everyone knows that rings give a tree's age, but to scientists they reveal far more.
    Wet years make wide rings and droughts narrow ones. Trees in one region share the weather, so their sequences match like bar codes. If the innermost rings of a living tree match the outermost of an ancient timber, the two grew at the same time. Linking piece to piece, scientists have built a record thousands of years long on the Tibetan Plateau.
    This ruler solves many puzzles. Archaeologists can tell when a building's timber was felled, and climatologists can reconstruct droughts from before instruments. One costly violin was attributed to a master, until its rings showed that when he died, the tree was still growing happily in the forest.
    Must old trees be felled for this? No. A hollow drill removes a core thinner than a pencil, with little harm. Researchers also dislike big riverside trees, which never lack water and have uniform rings that say little. It is the short, crooked trees on dry slopes that faithfully record each year's hardship.
  questions:
    - text: 科学家为什么能把不同木材的年轮连接起来？
      translation: Why can rings from different timbers be linked?
      answer: 同一地区的树宽窄规律相似
      distractors: [所有树的年轮数量都相同, 古代的木料上刻有年份, "不同树种{zhǒng}的颜色差别明显"]
      explanation: 宽窄变化的顺序也大致相同. The bar code is a comparison; no dates are carved on the wood.
    - text: 画线部分说明那把小提琴：
      translation: "The underlined words show that the violin:"
      answer: 不可能是那位大师做的
      distractors: [是大师晚年的代表作, 使用了十分罕见的木材, 比人们估计的更古老]
      explanation: The tree was still alive when the master died, so the violin is later, not older, than believed.
    - text: 关于从活树上取样，可以知道什么？
      translation: What do we learn about sampling living trees?
      answer: 不会造成严重伤害
      distractors: ["必须先把树砍倒{dǎo}", 只能在秋天进行, 取出的木条越粗越好]
      explanation: 对树的影响很小. Felling is the worry that the text dismisses.
    - text: 研究人员为什么不喜欢河边的大树？
      translation: Why do researchers dislike riverside trees?
      answer: 难以反映气候的变化
      distractors: [年龄一般都比较小, 树干太硬，钻不进去, 内部往往已经烂了]
      explanation: Their rings are 几乎一样宽 because they never lack water. Their age is not the issue.

- id: choice-overload
  type: R3
  text: |-
    人们通常认为，选择越多越好。然而，两位心理学家在一家超市做的实验，却对这一常识提出了挑战。她们摆了一个果酱试吃台，有时提供二十四种口味，有时只提供六种。结果，品种多的时候，停下来的顾客确实更多，可其中最终掏钱的只有百分之三；品种少的时候，这个比例却接近百分之三十。
    为什么会这样？一方面，比较需要消耗精力，选项一多，人就容易干脆放弃。另一方面，选择一个就意味着错过其余所有的，放弃的越多，就越容易怀疑自己是不是选错了。于是，即便买到了不错的东西，满足感也会打折扣。
    这个实验出名以后，不少商家纷纷减少品种，效果却有好有坏。后来的学者综合分析了几十项研究，发现“选择过{guò}多”的现象并非总会出现。如果顾客本来就是内行{háng}，清楚自己要什么，或者商品分类清晰、便于比较，那么选项多反而是优势。真正让人头疼的，是在不熟悉的领域里，面对一大堆看不出差别的东西。
    此外，这也与人的性格有关。有的人凡事追求“最好”，不把所有的可能都看一遍就不肯罢休；有的人则只求“够好”，事先定下几条标准，遇到符合的就不再找了。一项针对毕业生的调查显示，前一类人找到的工作，薪水平均高出约两成，但他们对工作的满意程度却更低。<u>他们赢了结果，却输了心情。</u>
    人的精力是有限的。在少数真正重要的事情上，多花些工夫比较当然值得；至于午饭吃什么、毛巾买哪条，差不多就可以了。懂得在哪里停止寻找，本身也是一种智慧。
  translation: |-
    More choice is usually thought better, but two psychologists challenged this in a supermarket. Their jam tasting table offered either 24 flavors or six. More shoppers stopped at the large display, but only 3 percent of them bought, against nearly 30 percent at the small one.
    Why? Comparing takes energy, so with many options people give up. And choosing one means missing the rest; the more we give up, the more we doubt our choice, so even a good purchase satisfies less.
    Many businesses then cut their ranges, with mixed results. A later analysis of dozens of studies found that overload does not always occur. If customers are experts who know what they want, or goods are clearly sorted, more options are an advantage. The real headache is a pile of indistinguishable things in an unfamiliar field.
    Personality matters too. Some people seek the best and must see every possibility; others seek good enough, set a few criteria and stop at the first match. In one survey of graduates, the former got jobs paying about 20 percent more but were less satisfied. They won on results and lost on happiness.
    Energy is limited. Careful comparison is worthwhile for a few important things; for lunch or a towel, near enough will do. Knowing where to stop looking is itself wisdom.
  questions:
    - text: 在果酱实验中，品种多的时候：
      translation: "In the jam experiment, with more flavors:"
      answer: 看的人多，买的比例低
      distractors: [看的人少，买的比例高, 顾客普遍嫌价格太贵, 顾客一次会买好几瓶]
      explanation: 停下来的顾客确实更多, but only 3 percent bought. The reverse describes the small display.
    - text: 在什么情况下，选项多反而是好事？
      translation: When are more options an advantage?
      answer: 顾客的需求很明确
      distractors: [商品之间差别很小, '顾客第一次接触该{2}商品', 购物的时间很紧张]
      explanation: It helps when customers 清楚自己要什么. Unfamiliar, similar goods are the worst case.
    - text: 画线句子中的“他们”指的是：
      translation: "In the underlined sentence, \"they\" are:"
      answer: 总想找到最佳选项的人
      distractors: [达到标准就不再寻找的人, 减少了品种的商家, 没找到工作的毕业生]
      explanation: "前一类人 are those who 追求“最好”: better paid but less satisfied than those content with good enough."
    - text: 作者的建议是：
      translation: "The author advises:"
      answer: 按事情的重要程度分配精力
      distractors: [任何事情都不必认真比较, "尽量请内行{háng}替自己做决定", 只去品种少的商店购物]
      explanation: Compare carefully on 真正重要的事情 and settle on small ones. The author does not reject all comparison.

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
      distractors: [主要描绘高山大河, "以皇帝和大臣为{wéi}主角", 由许多画家共同完成]
      explanation: Its 主角是数百个普通人. Landscapes were the subject of the other works.
    - text: 古人是怎样欣赏这幅画的？
      translation: How did the ancients view it?
      answer: 一段一段地{de}边展开边看
      distractors: [挂在墙上从远处看, "铺在地{dì}上绕着看", 先看中间再看两头]
      explanation: 每次只看手臂那么宽的一段. Seeing it all at once is the modern way.
    - text: 关于大船过{guò}桥的场面，可以知道什么？
      translation: What do we learn about the boat scene?
      answer: 画家没有交代结局
      distractors: [船已经把桥撞坏了, 桥上的人毫不关心, 位于整幅画的结尾]
      explanation: The outcome is 交给观众去想象. The boat is about to hit, but has not.
    - text: 说画线这句话的人认为，新的解读：
      translation: "Those who make the underlined remark think that the new reading:"
      answer: 受到了后来历史的影响
      distractors: [准确说出了画家的本意, 忽略了画中的许多细节, 得到了文字资料的证实]
      explanation: They say that it arises 因为我们已经知道北宋不久便灭亡了. It relies on details rather than ignoring them.

- id: antibiotic-resistance
  type: R3
  text: |-
    抗生素的发现是医学史上的一次革命。在那之前，一个小小的伤口感染就可能夺走人的生命。然而不到一百年，医生们就不得不面对一个严重的问题：一些曾经十分有效的药，正在变得越来越不管用。
    不少人以为，这是因为药吃多了，自己的身体产生了抵抗力。其实，发生变化的不是人，而是细菌。细菌繁殖得{de}极快，在此过程中，总会有极少数偶然获得抵抗药物的能力。平时，它们混在庞大的群体里，并没有什么优势。可是一旦用了抗生素，普通的细菌被大量消灭，它们便得到了充足的空间和营养，迅速发展壮大。换句话说，药物就像<u>一个筛子</u>，每用一次，就替我们把最难对付的敌人挑选出来一次。
    更麻烦的是，这些细菌还会在人与人之间传播。因此，即便一个人从未吃过{guo}抗生素，也可能被它们感染。从这个意义上说，抗生素是一种全人类共有的资源，每一次不必要的使用，都在消耗大家的“存款”。
    不必要的使用有多常见呢？以普通感冒为{wéi}例，它大都是由病毒引起的，而抗生素对病毒毫无作用。可仍然有人一|流鼻涕就自己找药吃，过{guò}几天病好了，便以为是药的功劳，其实不吃也一样会好。
    有人也许会问，再研制新药不就行{xíng}了吗？问题是，开发一种新的抗生素往往需要十年以上，而细菌适应它可能只要几年。加上新药通常要留到最后关头才用，销量有限，企业投资的积极性并不高。所以，眼下最切实的办法，还是保护好现有的药物：用不用、用多久，都听从医生的指导；同时勤洗手、按时打疫苗，从源头上减少感染。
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
      distractors: [能把血液中的病毒过滤掉, 会使人体出现许多漏洞, "只{zhǐ}对少数患者有效"]
      explanation: It kills ordinary bacteria and leaves 最难对付的敌人. It has no effect on viruses.
    - text: 根据第三段，可以知道：
      translation: "Paragraph 3 tells us that:"
      answer: 乱用抗生素也会影响别人
      distractors: [不吃抗生素就不会被感染, 抗生素的价格越来越高, 细菌只在医院里传播]
      explanation: Resistant bacteria 在人与人之间传播, even to those who never took the drugs. 存款 is a figure of speech, not a point about price.
    - text: 有人误以为抗生素能治感冒，是因为：
      translation: "Some wrongly think that antibiotics cure colds because:"
      answer: 把自然康复当成了药效
      distractors: [医生经常这样建议, 感冒大都由细菌引起, 吃药后病毒立刻减少了]
      explanation: 不吃也一样会好, but they credit the drug. Colds are mostly viral, not bacterial.
    - text: 企业为什么不太愿意开发新的抗生素？
      translation: Why are companies reluctant to develop new antibiotics?
      answer: 投入大而回报有限
      distractors: [现有的药已经足够, 法律不允许销售新药, 缺少愿意试药的患者]
      explanation: It takes 十年以上 and 销量有限. Existing drugs are failing, so they are not enough.

- id: night-ferry
  type: R3
  text: |-
    大学毕业那年，我在江对岸找到了第一份工作，每天坐轮渡上下班。公司常常加班，我总是赶最后一班船，夜里十点半开。
    开船的是个五十来岁的师傅，脸很黑，从不跟人打招呼。他对时间的要求严格得{de}出名，有一回，一个小伙子只{zhǐ}晚了十几秒，在岸上又喊又跳，他照样把船开走了。我因此有点儿怕他，每晚都是一路奔跑。
    那年冬天，我负责的项目出了差错，被经理当着全组的面批评了一顿。等我改完方案冲出大楼，已经十点三十五了。我明知赶不上，却还是朝码头走去，因为打车绕大桥要花八十块，而我的口袋里只剩下五十多。
    转{zhuǎn}过{guò}街角，我愣住了：船竟然还在。师傅蹲在船头，拿着一把工具，正对着什么东西敲敲打打。船上的几位乘客都等得{de}不耐烦了。我刚跳上去，他就站起来，拍拍手说：“好了。”船随即离了岸。我暗自庆幸，<u>这故障来得{de}可真是时候</u>。
    第二年春天，我换了工作，要搬到别的城市去。最后一次坐船，我跟卖票的阿姨闲聊，提起了那晚的好运气。阿姨笑了：“什么故障？那船前一个星期才检修过{guo}。他是看你天天都来，那天没来，又下着雪，说这姑娘准是被什么事耽误了，再等等。他怕别人有意见，才蹲在那儿装样子。为{wèi}这事，他还被扣了奖金呢。”
    船靠岸后，我走到驾驶室旁边，想说点儿什么。他看了我一眼，还是那副没有表情的样子：“慢点儿走，跳板滑。”
    如今，那条江上又建了两座桥，轮渡早已停运。我至今不知道他姓什么。可是每当有人说大城市冷漠，我总会想起雪夜里那一阵叮叮当当的声音。
  translation: |-
    The year I graduated, my first job was across the river, and I commuted by ferry. We often worked late, so I always caught the last boat, at 10:30.
    The pilot, a dark-faced man of about fifty, never greeted anyone and was famously punctual. Once he left a young man shouting on the bank for being seconds late. I was a little afraid of him and ran every night.
    That winter my project went wrong and the manager scolded me before the whole team. I left the building at 10:35. I knew that I had missed it but walked to the pier anyway: a taxi over the bridge cost 80 yuan, and I had just over 50.
    Round the corner, I froze. The boat was still there. The pilot squatted at the bow, tapping at something, while passengers fretted. As soon as I jumped on he stood, dusted his hands and said, "Done." We left at once. What a well-timed breakdown, I thought.
    Next spring I changed jobs and cities. On my last crossing I mentioned that luck to the ticket seller. She laughed. "What breakdown? It had been serviced the week before. You came every day, and that night you hadn't, and it was snowing. He said that something must have held you up. He squatted there pretending so that no one would complain. He lost his bonus for it."
    When we docked I went to the wheelhouse to say something. He glanced at me, expressionless as ever. "Go slowly. The gangplank is slippery."
    Two more bridges stand there now, and the ferry is gone. I never learned his name. But whenever people call big cities cold, I think of that clinking on a snowy night.
  questions:
    - text: 第二段写小伙子没赶上船，是为了表现师傅：
      translation: "The young man who missed the boat shows that the pilot:"
      answer: 平时非常守时
      distractors: [听力不太好, 讨厌年轻乘客, 开船技术高超]
      explanation: It illustrates 对时间的要求严格得出名, which makes the later wait remarkable. It is not about disliking the young.
    - text: 那晚“我”明知迟到了，为什么还去码头？
      translation: Why did the writer go to the pier though she was late?
      answer: 身上的钱不够打车
      distractors: [知道师傅一定会等, "想去江边散{sàn}散{sàn}心", 跟同事约好了见面]
      explanation: A taxi cost 80 and she had 五十多. She was astonished that the boat was there, so she did not expect it.
    - text: 关于画线句子中的“故障”，可以知道：
      translation: "The breakdown in the underlined sentence:"
      answer: 是师傅假装出来的
      distractors: [是由大雪造成的, 一个星期后才修好, 是“我”上船时引起的]
      explanation: He 蹲在那儿装样子. The snow was his reason for waiting, not the cause of a fault.
    - text: 下列哪项最适合形容这位师傅？
      translation: Which best describes the pilot?
      answer: 外表冷淡，内心善良
      distractors: [性格活泼，爱开玩笑, 做事马虎，不守规矩, 胆子很小，害怕投诉]
      explanation: He never smiles yet gave up a bonus for a stranger. He broke the schedule once from kindness, not carelessness.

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
      distractors: [带有剩余的燃料, 表面的温度很高, 会干扰通信信号]
      explanation: They move at 每秒七八公里. Fuel is mentioned only for new satellites leaving orbit.
    - text: 画线部分说的是哪类碎片？
      translation: Which fragments do the underlined words describe?
      answer: 中等大小的
      distractors: [体积最大的, 极其微小的, 已进入大气层的]
      explanation: They are 不大不小的. The tiniest can be stopped by shielding.
    - text: 清理技术没能大规模应用，原因之一是：
      translation: "One reason that cleanup is not widespread is that:"
      answer: 各国都不愿率先承担费用
      distractors: [所有的试验都失败了, 轨道上的垃圾正在自动减少, 会严重污染大气层]
      explanation: 谁都希望别人先掏钱. Some techniques 已经试验成功.
    - text: 作者最后提到河流和海洋，是为了：
      translation: "The author mentions rivers and seas in order to:"
      answer: 提醒人们吸取过去的教训
      distractors: [建议把太空垃圾投入大海, 说明太空比海洋更加广阔, 证明污染是无法避免的]
      explanation: 不必把同样的课再上一遍 urges learning from the past. It expresses hope, not that pollution is inevitable.

- id: tulou
  type: R3
  text: |-
    在福建西南部的山区，分布着一座座巨大的圆形或方形建筑，远远望去，像是从地{dì}里长{zhǎng}出来的蘑菇。这就是土楼。一座大型土楼有四五层高、几百个房间，能同时住下好几百人。
    土楼的建造者中，有许多是为{wèi}躲避战乱而从北方迁来的人的后代。山里野兽出没，又常有强盗，整个家族只有住在一起才安全。因此，土楼的外墙厚达一两米，一{yī}层和二层一般不对外开窗，全楼往往只有一个大门。楼里有水井，有粮仓，关上大门，坚持几个月也不|成问题。
    令人惊讶的是，如此坚固的墙，主要材料竟是当地随处可见的泥土。工人把土和沙子等{2}按比例混合，一层层地{de}压实，中间再埋入竹片，作用相当于今天的钢筋。厚厚的土墙还能调节温度和湿度，使楼内冬暖夏凉。即便有一天房子倒{dǎo}了，这些材料也会重新回到大地，几乎不留下垃圾。
    走进土楼，你会发现另一个特点：所有的房间大小几乎一模一样，门都朝向中央的院子。分房时不是一家占一层，而是竖着分，每家从一楼到顶楼各得{dé}一间，一楼做饭，二楼存粮，三楼以上住人。无论贫富，<u>谁也不比谁多一寸阳光</u>。
    不过，这种生活也有不便之处{chù}：楼里缺少独立的卫生间，隔壁说句话都听得{de}清清楚楚。近几十年来，年轻人纷纷搬了出去。少数被列入世界遗产的土楼游人如织，更多不知名的却因无人居住而迅速损坏。专家指出，土楼最怕的不是风雨，而是没有人，屋顶漏了没人补，土墙很快就会被泡坏。如今，一些地方尝试在保留外观的前提下改造内部，把它们变成图书馆或民宿，让老房子里重新有了灯光。
  translation: |-
    In the mountains of southwestern Fujian stand huge round or square buildings, like mushrooms from afar. These are tulou. A large one has four or five stories and hundreds of rooms, and houses hundreds of people.
    Many builders descended from northerners who had fled war. With wild beasts and bandits about, a clan was safe only together. So the outer wall is one or two meters thick, the lower two floors usually have no outside windows, and there is often one gate. With wells and granaries inside, they could hold out for months.
    Surprisingly, the walls are mainly local earth, mixed with sand, rammed in layers and reinforced with bamboo strips like today's steel bars. They regulate temperature and humidity. If the building falls, it returns to the earth with almost no waste.
    Inside, all rooms are nearly identical and face the courtyard. They were allotted vertically: each family had one room on every floor, cooking on the first, storing grain on the second and sleeping above. Rich or poor, no one had an inch more sunlight.
    There are drawbacks: no private bathrooms, and every word next door is audible. The young have moved out. A few World Heritage tulou are crowded, but many more decay unoccupied. Experts say that the worst threat is not weather but emptiness: with no one to mend the roof, the walls soon soak through. Some are now being converted inside into libraries or guesthouses, and their lights are on again.
  questions:
    - text: 土楼的一、二层不对外开窗，主要是为了：
      translation: "The lower floors lack outside windows mainly to:"
      answer: 防止外来的攻击
      distractors: [保持室内的温度, 节省建筑材料, 保护各家的隐私]
      explanation: The design answers 野兽 and 强盗. Temperature control is credited to the thick walls.
    - text: 墙里的竹片有什么作用？
      translation: What do the bamboo strips do?
      answer: 使墙体更结实
      distractors: [使外观更漂亮, 把雨水排出去, 防止声音传播]
      explanation: They act like 钢筋, as reinforcement. Being buried, they cannot be decorative.
    - text: 画线部分体现了土楼生活的什么特点？
      translation: What feature of tulou life do the underlined words show?
      answer: 各家地位平等
      distractors: [室内光线不足, 邻居之间常有争吵, 居民普遍十分贫困]
      explanation: Rooms are identical 无论贫富. Sunlight stands for fair shares, not dim rooms.
    - text: 专家认为，许多土楼迅速损坏的根本原因是：
      translation: "Experts see the root cause of decay as:"
      answer: 缺少日常的居住和维护
      distractors: [参观的游客太多, "内部改造得{de}不合理", 当地的风雨越来越大]
      explanation: 最怕的不是风雨，而是没有人. Crowds visit only a few famous ones.

- id: remote-work-chat
  type: R3
  text: |-
    远程办公刚兴起时，不少公司都担心员工在家会偷懒。实际情况却让管理者松了一口气：省去了上下班的奔波，又少了同事的打扰，许多人完成任务的速度反而更快了。于是有人断言，办公室很快就会成为历史。
    然而时间一长{cháng}，一些不易察觉的问题逐渐暴露出来。一家大型科技公司分析了六万多名员工的通信记录，发现全面远程办公以后，同一个小组内部的联系更紧密了，不同部门之间的交流却明显减少。整个公司仿佛从一片大陆变成了<u>一座座孤岛</u>。
    原因并不难理解。线上的交流几乎都是有目的的，人们只{zhǐ}会联系那些自己知道需要联系的人。而在办公室里，你可能在接水时碰到别的部门的同事，随口抱怨一句，对方恰好去年解决过{guo}类似的问题。这类偶然的交谈看似浪费时间，却常常是新想法的起点。少了这类交谈，损失也很难被发现，因为没有任何一张报表会记录“本来可能出现的创意”。
    受影响最大的是刚入职的年轻人。老员工早已建立了自己的关系网，在哪儿工作差别不大。新人却需要通过观察来学习：前辈怎样应付难缠的客户，遇到意见不同时怎样开口。这些经验很少写在手册里，隔着屏幕也不容易看到。为了一个小问题专门约一次视频会议，他们又往往不好意思。
    如今，越来越多的企业采取了混合的方式，每周在家两天，到公司三天。不过，如果大家来的日子各不相同，到了公司仍旧是各自戴着耳机开线上会议，那就失去了意义。关键也许不在于规定在哪里工作，而在于分清哪些事适合独自完成，哪些事值得聚在一起。
  translation: |-
    When remote work began, companies feared slacking. To their relief, without commutes and interruptions many people worked faster, and some declared the office finished.
    Subtler problems emerged in time. A large technology company analyzed over 60,000 employees' communications and found that going fully remote tightened ties within teams but clearly reduced contact between departments. A continent had become a set of islands.
    The reason is simple. Online contact is purposeful: we reach only those whom we know we need. In an office you may grumble at the water cooler to someone who solved the same problem last year. Such chance talk looks wasteful but often starts new ideas. Its loss is hard to spot, since no report records ideas that might have been.
    New young employees suffer most. Veterans have their networks, but newcomers learn by watching how seniors handle difficult clients or voice disagreement. This is rarely in a manual or visible on a screen, and they are shy about booking a video call for a small question.
    More companies now mix two days at home with three in the office. But if people come on different days and sit in online meetings anyway, it is pointless. The key may be not to dictate where to work but to tell which tasks suit solitude and which deserve gathering.
  questions:
    - text: 远程办公初期，管理者发现：
      translation: "Early in remote work, managers found that:"
      answer: 员工的效率并未下降
      distractors: [员工普遍在家偷懒, 同事间的打扰增多了, 办公成本大幅上升]
      explanation: 许多人完成任务的速度反而更快了. Slacking was only their fear.
    - text: 画线部分“一座座孤岛”指的是：
      translation: "The underlined \"islands\" are:"
      answer: 彼此缺少来往的团队
      distractors: [独自在家生活的员工, 分布在各国的分公司, 没有人使用的办公室]
      explanation: Ties within teams grew while those between departments fell, so the islands are teams, not individuals.
    - text: 新员工为什么受影响最大？
      translation: Why are newcomers affected most?
      answer: 难以从旁学到实际经验
      distractors: [不会使用视频会议软件, 拿不到公司的工作手册, 要独自应付所有客户]
      explanation: They 需要通过观察来学习. They are shy about video calls, not unable to make them.
    - text: 作者最可能赞同下列哪种做法？
      translation: Which would the author most likely support?
      answer: 根据任务的性质选择办公方式
      distractors: [彻底取消公司的办公室, 要求员工每天都来公司, 让同组的人错开日子上班]
      explanation: The key is 分清哪些事适合独自完成. Coming on different days 就失去了意义.

- id: placebo
  type: R3
  text: |-
    在检验一种新药时，研究者通常会把患者分成两组，一组服用真药，另一组服用外表完全相同、却不含任何有效成分的“安慰剂”。奇怪的是，后一组中往往也有不少人表示，自己的症状减轻了。
    这种好转有一部分其实与吃药无关。许多病本来就时轻时重，而人们总是在最难受的时候去看医生，之后即使什么也不做，也多半会好一些。不过，排除了这类因素以后，仍有一部分效果是真实存在的。研究发现，当人相信疼痛即将缓解时，大脑会释放出天然的止痛物质。甚至连药的“包装”都会产生影响：同样是安慰剂，被告知价格昂贵的那一种，止痛效果就比“便宜货”更好。
    期待既能帮忙，也能添乱。如果事先听说某种药可能引起头晕，一些吃了安慰剂的人也会真的头晕起来。
    那么，是不是只要心态好，就不用吃药了呢？当然不是。安慰剂改变的主要是疼痛、疲劳等主观感受，它消灭不了细菌，也接不上断了的骨头。在一项针对呼吸疾病的实验中，用安慰剂的患者觉得自己好转的程度与用真药的差不多，仪器却显示，只有真药明显改善了肺的功能。<u>警报声停了，火却还在烧</u>，这恰恰是危险所在。一些毫无功效的保健品之所以有人说好，利用的也正是这一点。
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
      distractors: [昂贵的药含有更多有效成分, 患者的好转全是药物的作用, 病情最轻时人们最爱看医生]
      explanation: Belief makes the brain 释放出天然的止痛物质. The expensive pill was also a placebo, with no active ingredient.
    - text: 有些吃安慰剂的人感到头晕，是因为：
      translation: "Some people on a placebo feel dizzy because:"
      answer: 受到了事先提醒的暗示
      distractors: [安慰剂已经过期变质, 同时服用了别的药物, 知道自己吃的是假药]
      explanation: They 事先听说某种药可能引起头晕. Nothing says that they knew it was a placebo.
    - text: 画线句子的意思是：
      translation: "The underlined sentence means that:"
      answer: 感觉好了，病却没有好
      distractors: [仪器坏了，查不出问题, 药停了，效果还在持续, 病好了，患者却不相信]
      explanation: Patients felt better while lung function had not improved. The alarm stands for symptoms, not the instruments.
    - text: 这些研究给医生的启示是：
      translation: "The lesson for doctors is to:"
      answer: 重视与患者的沟通
      distractors: [多给患者开安慰剂, 尽量选择价格高的药, 不要相信患者的感受]
      explanation: 耐心解释 may change the outcome. The text rejects 用假药哄人.

- id: old-food-market
  type: R3
  text: |-
    我家附近有一个老菜市场，地面常年是湿的，过道{guòdào}窄得{de}两个人得{děi}侧着身子才能通过。这几年，手机买菜越来越便捷，半小时就能送到家，价格也不贵。我一度断定，这个市场撑不了多久。可是直到今天，它依旧每天早上挤满了人。
    为了弄清原因，我跟着邻居王阿姨去逛了一回。她买菜从不列单子，走到卖鱼的那里，先问一句：“今天什么好？”老板朝左边的盆一指，又压低声音说：“右边的别买，昨天的。”到了菜摊，她拿起一种我叫不出名字的野菜，摊主便告诉她先用开水烫一下，再加点儿醋，临走还往袋子里塞了两根葱。一圈下来，她只买了四样东西，却跟十来个|人说了话，顺便得知了三楼的老李住院的消息。
    我问卖鱼的老板，把实话告诉顾客，昨天的鱼不就卖不掉了吗？他说，便宜点儿总有人要，“我在这儿二十年了，<u>骗她一回，就得{děi}少做二十年的生意</u>。”
    研究城市的学者把这类关系称作“熟悉的陌生人”。彼此未必知道姓名，却天天见面，互相有一份基本的信任。对独自生活的老人来说，这一点尤其重要，买菜可能是他们一天中唯一开口说话的机会。哪位常客连着几天没出现，最先觉得不对劲的，往往就是摊主。
    去年，市场进行了改造。起初的方案是把它变成整齐漂亮的超市，统一进货，统一收款。征求意见时，居民们几乎一致反对。最后，设计师只{zhǐ}重{chóng}做了排水和照明，加宽了过道{guòdào}，所有的摊主都留在了原来的位置，门口还多了两排长椅。
    我现在仍然常用手机买菜，它替我节省了时间。但到了周末，我更愿意去市场，把省下来的时间花掉一些。
  translation: |-
    Near my home is an old market with wet floors and aisles so narrow that people pass sideways. With cheap half-hour grocery delivery, I was once sure that it would not last. Yet it is still packed every morning.
    To learn why, I went with my neighbor Auntie Wang. She never makes a list. "What's good today?" she asked the fishmonger, who pointed left and whispered, "Not those on the right. Yesterday's." A vegetable seller told her to blanch an unfamiliar wild green and add vinegar, and tucked in two scallions. She bought four things, talked to ten people and learned that Lao Li from the third floor was in the hospital.
    I asked the fishmonger whether honesty left him with yesterday's fish. Someone always takes it cheap, he said. "I've been here twenty years. Cheat her once and I lose twenty years of business."
    Urban scholars call these people familiar strangers. They may not know each other's names but meet daily and share a basic trust. For old people living alone, shopping may be the day's only conversation, and stallholders are often the first to notice an absence.
    Last year the market was renovated. The first plan was a neat supermarket with central buying and checkout, which residents almost all opposed. In the end the designer redid only the drains and lighting and widened the aisles. Every seller stayed put, and benches were added.
    I still often order by phone, which saves time. But on weekends I prefer to go to the market and spend some of it.
  questions:
    - text: “我”起初为什么认为菜市场撑不了多久？
      translation: Why did the writer think that the market would not last?
      answer: 网上买菜既方便又实惠
      distractors: [市场里卖的菜总是不够新鲜, 附近的居民越来越少, 政府打算把它拆除]
      explanation: 手机买菜越来越便捷…价格也不贵. The renovation came later and was not a demolition.
    - text: 画线句子说明卖鱼的老板：
      translation: "The underlined sentence shows that the fishmonger:"
      answer: 看重长期的信誉
      distractors: ["曾经欺骗过{guo}顾客", 打算二十年后退休, 后悔说出了实话]
      explanation: He will not risk a lasting customer for one sale. 骗她一回 is hypothetical.
    - text: 市场最终是怎样改造的？
      translation: How was the market finally renovated?
      answer: 改善设施，保留原有摊位
      distractors: [统一进货，统一收款, "搬到别处{chù}，扩大面积", 减少摊位，增加座椅]
      explanation: Drains, lights and aisles changed, and 所有的摊主都留在了原来的位置. Central buying was the rejected plan.
    - text: 上文主要想说明菜市场：
      translation: "The passage mainly shows that the market:"
      answer: 具有连接人与人的价值
      distractors: [在价格上更有竞争力, 迟早会被新技术淘汰, 只适合老年人去逛]
      explanation: It is about trust and conversation. It matters especially to the old, but the writer enjoys it too.
