- id: ring-in-the-dumpling
  type: R2
  paragraphs:
    - 上个月，妈妈发现自己戴了三十年的结婚戒指不见了。全家|人把卧室和客厅翻了个遍，也没有找到。
    - 见屋里没有，爸爸怀疑是掉进了水管，便请来一位师傅，把厨房的管子也拆了，结果还是白忙一场。
    - 师傅走后，妈妈彻底失去了希望。为了安慰她，我从冰箱里拿出她前几天包的饺子，煮了一大锅。
    - 谁知刚吃到第三个，爸爸就“哎呀”一声，从嘴里吐{tǔ}出一个又圆又硬的东西，正是大家找了半天的那一枚。
    - 妈妈高兴得{de}把它洗了又洗。从那以后，她每次进厨房做饭以前，都会先把它摘下来放好。
  translation: |-
    Last month Mom found that the wedding ring she had worn for thirty years was gone. We turned the bedroom and living room upside down without finding it.
    Since it wasn't in the rooms, Dad suspected that it had gone down the drain and had a plumber take the kitchen pipes apart, again for nothing.
    When the plumber left, Mom lost all hope. To comfort her, I took the dumplings she had made a few days earlier from the freezer and boiled a big pot.
    On only his third one, Dad cried out and spat out something round and hard: the very ring we had been hunting for.
    Mom was so happy that she washed it again and again. Since then she always takes it off and puts it away before cooking.
  explanation: 见屋里没有 follows the first search, and 师傅走后 follows the plumber's visit. 第三个 needs the dumplings, and 从那以后 closes the story.

- id: odd-and-even-elevators
  type: R2
  paragraphs:
    - 我们公司所{2}在的大楼只有两部电梯，每天早上大厅里都排着长{cháng}队，不少人因此迟到，纷纷向物业抱怨。
    - 物业首先想到的是再装一部。可是工程师看过{guo}以后说，楼里根本没有多余的空间，这个方案只好放弃。
    - 既然数量没法儿增加，就只能从使用方式上想办法。他们观察了一周，发现最浪费时间的是电梯每一层都要停。
    - 针对这一点，物业做了一个简单的调整：左边那部只停单数{dānshù}楼层，右边那部只停双数{shuāngshù}楼层。
    - 新规定实行以后，排队的时间缩短了将近一半。这个几乎没花钱的办法，后来还被旁边几座大楼学了去。
  translation: |-
    Our office building has only two elevators. Every morning there was a long line in the lobby, many people were late, and complaints poured in to the management.
    The management's first thought was to add another. But an engineer said that there was no spare room in the building, and the plan was dropped.
    Since the number couldn't be increased, they had to change how the elevators were used. A week's observation showed that most time was lost by stopping at every floor.
    To address this they made one simple change: the left one would stop only at odd floors and the right one only at even floors.
    Under the new rule, waiting time fell by nearly half. Several neighboring buildings later copied this almost free solution.
  explanation: 首先想到 gives the first plan, and 既然数量没法儿增加 follows its failure. 针对这一点 answers the finding about stops, and 新规定实行以后 reports the result.

- id: postcard-from-a-stranger
  type: R2
  paragraphs:
    - 三年前，我在一家旧书店买了本诗集，回家一翻，里面掉出一张写好了地址却没贴邮票的明信片。
    - 那上面只有一句话：“姐，我不生气了，过年就回家。”看日期，已经是二十年前写的了。
    - 这句迟到了二十年的|话，还该不该让对方看到呢？我犹豫了好几天，最后还是把它装进信封，寄了出去。
    - 此后两个多月都没有消息。就在我以为那个地址早已没人住的时候，一个包裹送到了我家。
    - 里面是一盒茶叶和一张两位老人的合影，背面写着：“那年她还是回来了，只是一直不承认是自己先低的头。”
  translation: |-
    Three years ago I bought a book of poems in a secondhand store. When I opened it at home, out fell a postcard, addressed but unstamped.
    It had just one sentence: "Sis, I'm not angry anymore. I'll be home for New Year." The date was twenty years earlier.
    Should words twenty years late still reach their reader? I hesitated for days, then put the card in an envelope and mailed it.
    For over two months there was no news. Just when I thought that nobody lived at that address anymore, a parcel arrived.
    Inside were a box of tea and a photo of two elderly women. On the back it said, "She did come home that year. She has just never admitted that she gave in first."
  explanation: 那上面 is the postcard, and 这句迟到了二十年的话 needs its message and date. 此后 follows the mailing, and 里面是 opens the parcel.

- id: three-replies-to-too-expensive
  type: R2
  paragraphs:
    - 做了十年销售培训，我发现新人在听到顾客说“太贵了”的时候，通常会有三种不同的反应。
    - 最常见的一种是马上降价。这样做看起来很有诚意，却会让对方怀疑，原来的价格是不是定得{de}太随便了。
    - 另一种人正好相反，一分钱也不让，只是反复强调产品有多好，结果往往是话还没说完，顾客已经走了。
    - 与前两种人不同，还有少数人既不降价，也不急着解释，而是先问一句：“您是跟什么比，觉得贵呢？”
    - 别小看{xiǎokàn}这个问题，顾客一回答，真正的担心就说出来了。所以每年销量最高的，几乎都是这些先提问的人。
  translation: |-
    In ten years of training salespeople, I have found that newcomers react in three ways when a customer says, "It's too expensive."
    The most common is to cut the price at once. It looks sincere, but makes the customer wonder whether the original price was set carelessly.
    Another kind does the opposite, giving not a cent and only repeating how good the product is. The customer often leaves before they finish.
    Unlike those two, a few neither cut the price nor rush to explain. They first ask, "Expensive compared with what?"
    Don't underestimate that question. In answering it, customers reveal their real worry. That is why each year's top sellers are nearly all people who ask first.
  explanation: The opening announces three reactions, marked 最常见的一种, 另一种 and 与前两种人不同. 这个问题 refers to the question that the third kind asks.

- id: learning-to-make-tofu
  type: R2
  paragraphs:
    - 大卫在中国留学时爱上了豆腐，回国后却怎么也买不到那么新鲜的，于是决定自己动手做。
    - 头一回，他完全照着网上的视频来，可忙了一个下午，锅里的豆浆始终是豆浆，一点儿变化也没有。
    - 他把这次失败的过程拍下来，发给了从前的房东。老太太一看就指出了毛病：豆浆里的水加得{de}太多了。
    - 按照她的指导，大卫又试了一次。这回总算做成了，虽然样子有点儿丑，味道却跟记忆中的差不多。
    - 如今，他的技术早已十分熟练，每到周末，还有不少中国留学生专门上门来买他做的豆腐。
  translation: |-
    David fell in love with tofu while studying in China. Back home he couldn't find any as fresh, so he decided to make his own.
    The first time he followed an online video exactly, but after a whole afternoon the soy milk in the pot was still soy milk.
    He sent a recording of the failed attempt to his former landlady. She saw the problem at once: he had put too much water in the soy milk.
    Following her advice, David tried again. This time it worked. It looked a little ugly but tasted much as he remembered.
    Now he is quite skilled, and on weekends many Chinese students come to his door to buy his tofu.
  explanation: 头一回 is the first attempt and 这次失败 refers to it. 她的指导 needs the landlady, and 如今 brings the story to the present.

- id: class-without-a-monitor
  type: R2
  paragraphs:
    - 王老师新接了一个班。开学第一天选班长，她问了三遍谁愿意当，教室里竟然没有一个人举手。
    - 下课后她找几个学生一打听，才知道上|一|任班长什么事都得{děi}管，又累又得罪人，大家都被吓怕了。
    - 了解了这个原因，她干脆不选了，而是把班长的工作拆成三十多件小事，写在黑板上，让每人认领一件。
    - 这些事小到关灯、浇花，谁都不觉得是负担，不到五分钟就被抢光了，连最不爱说话的孩子也领到了一件。
    - 就这样过{guò}了一个学期。期末学校要各班的班长上台{shàngtái}领奖，王老师想了想，把全班同学都带了上去。
  translation: |-
    Ms. Wang took over a new class. On the first day she asked three times who would like to be class monitor, and not one hand went up.
    Asking a few students afterward, she learned that the last monitor had had to manage everything, which was tiring and made enemies, and it had scared them all.
    Knowing this, she dropped the election, split the monitor's work into some thirty small jobs, wrote them on the board and had each student claim one.
    The jobs were as small as turning off lights or watering plants, and no burden to anyone. They were gone in five minutes, and even the quietest child took one.
    A term passed this way. When the school called each class's monitor on stage for an award, Ms. Wang thought for a moment and took the whole class up.
  explanation: 下课后 follows the failed election, and 这个原因 is what she learned then. 这些事 are the small jobs, and 就这样过了一个学期 leads to the ending.

- id: wrong-meeting-right-job
  type: R2
  paragraphs:
    - 毕业那年，我去一座大厦参加面试，因为太紧张，把十六楼记成了十八楼，推门就进了一间会议室。
    - 里面几个人正围着一张地图争论，谁也没问我是谁。我以为这就是考题，便坐下来认真地{de}听。
    - 听了一会儿，我发现他们设计的那条旅游路线正好经过我的老家，就忍不住指出，其中一座桥夏天经常不能通行。
    - 我这一开口，大家才发现屋里多了个陌生人。弄清楚是怎么回事以后，他们都笑了，催我赶快下楼。
    - 等我赶到楼下，面试早已结束。不过第二天，我却接到了楼上那家旅行社的电话，并且在那里一直干{gàn}到了今天。
  translation: |-
    The year I graduated I went to an office tower for an interview. I was so nervous that I mistook the sixteenth floor for the eighteenth and walked straight into a meeting room.
    Several people were arguing over a map, and nobody asked who I was. I assumed this was the test, so I sat down and listened carefully.
    After a while I realized that the tour route they were planning passed through my hometown, and couldn't help pointing out that one bridge on it is often closed in summer.
    Only when I spoke did they notice the stranger in the room. Once they understood what had happened, they laughed and hurried me downstairs.
    By the time I got there the interviews were over. But the next day the travel agency upstairs called, and I have worked there ever since.
  explanation: 里面 is the meeting room, 听了一会儿 continues 认真地听, and 我这一开口 follows the remark about the bridge. 赶到楼下 answers 催我赶快下楼.

- id: roadside-watermelons
  type: R2
  paragraphs:
    - 叔叔在公路边种{zhòng}了一片西瓜，每年夏天总有路过的司机停车摘走几个，他一个人怎么也看{kān}不住。
    - 为了解决这个问题，他先是立了块“偷瓜罚款”的牌子，后来又养了条狗，可瓜还是照样丢。
    - 两个办法都失败以后，他拦住一位正在摘瓜的司机问了问。对方红着脸说，自己本来想买，可喊了半天也找不到人。
    - 这句话提醒了叔叔。他当天就把原来的牌子换成了一张价格表，旁边还挂上了付款用的二维码。
    - 从那以后，地{dì}里的瓜少得{de}更快了，叔叔却再也不生气了，因为他的手机一天到晚都在提醒他又收到钱了。
  translation: |-
    My uncle grows watermelons beside a highway. Every summer passing drivers stopped and took a few, and he couldn't guard them all by himself.
    To solve this he first put up a sign, "Melon thieves will be fined," and then got a dog, but melons went missing all the same.
    When both measures had failed, he stopped a driver who was picking one and asked why. Blushing, the man said he had meant to buy it but had called and called and found nobody.
    That gave my uncle an idea. The same day he replaced the sign with a price list and hung a payment QR code beside it.
    Since then the melons have disappeared even faster, but he is never angry, because his phone chimes with payments all day long.
  explanation: 这个问题 is the missing melons, and 两个办法 are the sign and the dog. 这句话 is the driver's reply, and 从那以后 gives the result of the price list.
