- id: cut-watermelon
  type: L1
  audio:
    - 这家水果店把西瓜切开卖以后，每斤的价格比整个卖贵了两成，销量却上升了。老板发现，附近住的大都是单身的年轻人，他们不怕多花一点儿钱，怕的是吃不完。而且瓜一切开，好坏看得{de}清清楚楚，退货的也少了。
  translation: |-
    Since this fruit shop began selling watermelon cut, it has charged a fifth more per jin, yet sales have risen. Most neighbors are young singles, who mind leftovers more than a little extra cost. A cut melon also shows its quality, so returns have fallen.
  questions:
    - answer: 附近的顾客更在意分量是否合适
      distractors: [切开的西瓜每斤便宜了两成, 西瓜切开卖以后退货的变多了, 这家店的顾客以大家庭为主]
      explanation: They 不怕多花一点儿钱，怕的是吃不完. Cut melon costs a fifth more, not less.

- id: oil-pan-fire
  type: L1
  audio:
    - 做饭时油锅突然起火，千万不能往里泼水，否则热油会带着{zhe}|火四处飞散{sàn}，使火势更大。正确的做法是先关掉燃气，再从侧面把锅盖盖上。火接触不到氧气，很快就会自己灭掉。
  translation: If a pan of oil catches fire, never throw water on it, or burning oil will scatter and the fire will grow. Turn off the gas, then slide the lid on from the side. Cut off from oxygen, the fire soon goes out by itself.
  questions:
    - answer: 盖锅盖是为了隔开氧气
      distractors: [锅盖应当从正上方盖下去, 应该先盖上锅盖再关燃气, 火势较小|时可以往里泼水]
      explanation: With the lid on, 火接触不到氧气. The gas is turned off first, and the lid goes on 从侧面.

- id: go-black-and-white
  type: L1
  audio:
    - 围棋起源于中国，棋子只有黑白两种，规则也不复杂，几分钟就能讲清楚。然而，棋盘上的变化却多得{de}难以计算。下棋的人如果只顾争夺眼前的一小块地方，往往会输掉整盘棋，因此它特别能培养人的全局观念。
  translation: Go originated in China. It has only black and white stones, and its rules take minutes to explain, yet its variations are beyond counting. A player who fights only for a small area often loses the whole game, so it is excellent for learning to see the big picture.
  questions:
    - answer: 下围棋要善于从整体考虑
      distractors: [围棋的变化多是因为规则复杂, 下围棋要先守住眼前的地方, 一盘围棋几分钟就能下完]
      explanation: The game trains 全局观念. A few minutes is the time needed to explain the rules, which are 不复杂.

- id: silent-cafe
  type: L1
  audio:
    - 这家咖啡馆的店员都是听力有障碍的年轻人。顾客可以指着图片点单，也可以照着墙上的说明学几个简单的手语。老板说，他不希望大家出于同情才来消费，店里的回头客多，靠的是咖啡的品质。
  translation: "The staff of this café are all young people with hearing impairments. Customers order by pointing at pictures or learn a few signs from the wall. The owner says that he does not want people to come out of pity: the many regulars return for the quality of the coffee."
  questions:
    - answer: 老板对店里的咖啡很有信心
      distractors: [店员会当面教顾客学手语, 回头客大多是出于同情而来的, 这家店的顾客大都听力不好]
      explanation: The owner says that regulars come for 咖啡的品质, not out of sympathy. Signs are learned from the notices on the wall.

- id: moon-footprints
  type: L1
  audio:
    - 月球上几乎没有空气，也就不会刮风下雨。因此，几十年前航天员留在那里的脚印，至今可能仍然十分清晰。不过，它们也不会永远存在，来自太空的微小颗粒不断撞击月面，最终会把这些痕迹抹去。
  translation: "The moon has almost no air, so no wind or rain. Footprints left by astronauts decades ago may therefore still be sharp. They will not last forever, though: tiny particles from space keep striking the surface and will eventually erase them."
  questions:
    - answer: 月球上的脚印能保留很久
      distractors: [月球上的脚印会永远存在, 微小颗粒使脚印更加清晰, 当年的脚印已经被抹去了]
      explanation: "The prints 至今可能仍然十分清晰, though 不会永远存在: particles will erase them eventually."

- id: exam-hall-clock
  type: L1
  audio:
    - 学校原本在每个考场前面都挂了钟，后来有学生反映，钟走动的响声让人心烦。取下来以后，没戴手表的学生又不断举手问时间，干扰反而更大。最后，学校把钟全部换成了没有声音的，这才没人再提意见。
  translation: |-
    A school had a clock in every exam room, until students said that the ticking was irritating. With the clocks gone, those without watches kept asking the time, which was more disruptive. Finally the school put in silent clocks, and the complaints ended.
  questions:
    - answer: 现在考场里仍然挂着钟
      distractors: [学校要求学生自己戴手表, 取下钟以后考场更安静了, 学生抱怨原来的钟不|准]
      explanation: The clocks were 换成了没有声音的. Removing them made 干扰反而更大.

- id: jingdezhen-newcomers
  type: L1
  audio:
    - 景德镇以生产瓷器闻名，已有上千年的历史。近年来，数{shù}万名外地年轻人来到这里创业。吸引他们的不仅是较低的房租，更是完整的产业分工：哪怕你只有一张设计图，也能很快找到师傅把它变成产品。
  translation: "Jingdezhen has been famous for porcelain for a thousand years. Recently tens of thousands of young outsiders have come to start businesses, drawn not only by low rents but above all by its complete range of trades: with just a design, you can quickly find a craftsman to make it a product."
  questions:
    - answer: 在景德镇实现创意很方便
      distractors: [房租低是吸引年轻人的首要原因, 来创业的年轻人大都是本地人, 年轻人来这里主要是为了学手艺]
      explanation: A design can 很快 become a product. 不仅……更是 ranks the division of labor above low rent.

- id: expired-medicine
  type: L1
  audio:
    - 家中的过期药品不仅效果会下降，有的还可能产生有害物质。把它们随手扔掉或者冲进下水道，又会污染土壤和水源。目前，不少药店都设有专门的回收箱，市民可以把过期药品送去统一处理。
  translation: Expired medicines are less effective, and some may form harmful substances. Throwing them out or flushing them pollutes soil and water. Many pharmacies now have special collection boxes where people can leave them for proper disposal.
  questions:
    - answer: 过期药品不宜随意丢掉
      distractors: [药品过期只是效果变差, 药店会花钱收购过期药品, 药店会派人上门回收药品]
      explanation: Discarded drugs 污染土壤和水源. Pharmacies offer 回收箱; they neither pay nor collect.

- id: concrete-curing
  type: L1
  audio:
    - 刚铺好的水泥路面上，工人常常盖上草，还不时往上洒水。路过的人以为这是为了防止灰尘，其实水泥变硬靠的不是晒干{gān}，而是与水发生反应。如果头几天水分流失太快，路面不但不结实，还容易裂开。
  translation: |-
    Workers often cover a newly laid concrete road with straw and sprinkle it with water. Passersby think that this keeps dust down, but concrete hardens by reacting with water, not by drying. If it loses moisture too fast in the first days, it is weak and cracks easily.
  questions:
    - answer: 新铺的路面需要保持湿润
      distractors: [洒水主要是为了减少灰尘, "水泥晒得{de}越干{gān}就越结实", 盖草是为了吸走多余的水]
      explanation: Concrete hardens by 与水发生反应. Keeping dust down is only what passersby assume.

- id: wrong-train-ticket
  type: L1
  audio:
    - 李明出差时匆匆忙忙上了火车，发现自己的座位上坐着一位老人，便客气地请对方让开。两人拿出车票一对，车厢和座位号竟然一模一样。乘务员过来仔细一看，才发现李明买的是第二天的票。
  translation: Li Ming rushed onto a train for a business trip, found an old man in his seat and politely asked him to move. Their tickets showed exactly the same car and seat. Only when the attendant looked closely did it emerge that Li Ming's was for the next day.
  questions:
    - answer: 李明弄错了乘车日期
      distractors: [老人坐错了车厢, 两张票被重复出售了, 老人买的是第二天的票]
      explanation: 李明买的是第二天的票. The seat numbers matched only because the dates differed.

- id: snow-and-silence
  type: L1
  audio:
    - 大雪过后，世界常常显得格外安静。这不只是因为路上的行人和车辆少了。刚落{luò}下的雪十分松软，内部有许多微小的空间，能够吸收声音。等雪被踩实或者结{jié}成冰以后，这种效果就大大减弱了。
  translation: After heavy snow the world often seems especially quiet, and not only because there is less traffic. Fresh snow is soft and full of tiny spaces that absorb sound. Once it is packed down or frozen, the effect is much weaker.
  questions:
    - answer: 新下的雪能降低噪声
      distractors: [冰吸收声音的效果比雪好, 雪后安静全是因为车辆少了, 雪踩得越实周围越安静]
      explanation: Fresh snow 能够吸收声音. Packing it down weakens the effect.

- id: return-policy
  type: L1
  audio:
    - 根据规定，消费者在网上购买的商品，一般可以在收到之日起七天内退货，而且不必说明理由。但这并不|适用|于所有商品，专门定制的物品以及容易变质的新鲜食品等{2}，就不在这一范围之内。
  translation: "By law, goods bought online can generally be returned within seven days of receipt without giving a reason. This does not apply to everything: custom-made items and perishable fresh food, for example, are excluded."
  questions:
    - answer: 定制商品不能无理由退货
      distractors: [退货期限从下单当天算起, 退货时必须说明原因, 新鲜食品须在七天内退货]
      explanation: Custom items are 不在这一范围之内. The seven days run from 收到之日, not from ordering.

- id: courtyard-trees
  type: L1
  audio:
    - 北京的四合院里常种{zhòng}有石榴、枣等果树。它们夏天枝叶浓密，可以挡住强烈的阳光；冬天叶子落光，又不影响屋里采光。到了秋天，主人还会把果实分给邻居品尝，可以说既实用又有人情味。
  translation: Beijing courtyards often have pomegranate, jujube and other fruit trees. Their dense summer foliage blocks strong sun, and their bare winter branches let light into the rooms. In autumn owners share the fruit with neighbors, so the trees are both practical and sociable.
  questions:
    - answer: 院里的果树有多种{zhǒng}好处
      distractors: [果树冬天能挡住寒风, 果树夏天会影响院里通风, 邻居们秋天会一起摘果实]
      explanation: The trees give shade, let in winter light and provide fruit to share. They are bare in winter, and nothing is said about blocking wind.

- id: translator-and-native-language
  type: L1
  audio:
    - 不少人认为，只要外语好就能当翻译。一位从业多年的文学翻译家却说，真正决定作品水平的往往是母语。读懂原文只是第一步，能否用自然、生动的语言把它重新表达出来，才是最大的考验。
  translation: Many think that a good foreign language is all that a translator needs. A veteran literary translator says that it is often the native language that determines quality. Understanding the original is only the first step; the real test is expressing it anew in natural, vivid language.
  questions:
    - answer: 文学翻译对母语水平要求很高
      distractors: [外语水平决定了翻译的质量, 读懂原文是翻译中最难的一步, 翻译家应该多用母语进行创作]
      explanation: 真正决定作品水平的往往是母语. Understanding the original is 只是第一步, not the hardest one.

- id: high-speed-rail-rest
  type: L1
  audio:
    - 细心的乘客会发现，高铁很少在凌晨运行。这主要不是因为夜里没人坐车，而是要留出几个小时，让工人对轨道和供电设备进行全面检查。每天的首班客车出发前，还会有一趟不载客的列车先跑一遍，确认线路安全。
  translation: Observant passengers notice that high-speed trains rarely run in the small hours. The main reason is not a lack of passengers but the need for several hours to inspect track and power equipment. Before each day's first service, an empty train runs the line to confirm that it is safe.
  questions:
    - answer: 凌晨是高铁线路的维护时间
      distractors: [高铁夜间停运主要是因为乘客少, 每天的首班客车负责检查线路, 不载客的列车在末班车后出发]
      explanation: The night is kept for 全面检查. An empty train checks the line before the first passenger service.

- id: wedding-photo-reprints
  type: L1
  audio:
    - 一位婚礼摄影师说，新人当时最满意的，通常是精心摆好姿势的合影；可十年后|来找他补印的，却多是无意中拍到的画面，比如父亲在角落里整理领带。因此，那些没被选中{zhòng}的照片，他也一律保存着。
  translation: |-
    A wedding photographer says that couples at first like the carefully posed group shots best. Ten years on, though, they mostly ask for reprints of chance moments, such as a father straightening his tie in a corner. So he keeps all the unselected photos too.
  questions:
    - answer: 人们对照片的喜好会随时间改变
      distractors: ["摄影师只{zhǐ}保存被选中{zhòng}的照片", 来补印的人|大都想要合影, 新人|当时最喜欢自然的画面]
      explanation: Couples first prefer posed shots and later 无意中拍到的画面. He keeps the unselected photos as well.
