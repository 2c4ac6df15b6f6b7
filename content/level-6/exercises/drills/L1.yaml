- id: camel-hump
  type: L1
  audio:
    - 很多人以为骆驼背{bèi}上的驼峰是用来装水的，其实里面储存的主要是脂肪。在沙漠中找不到食物时，这些脂肪就会变成能量。因此，长途行走之后，驼峰往往会变小变软，等吃饱休息好了才能恢复。
  translation: Many people think that a camel's hump holds water, but it mainly stores fat. When there is no food in the desert, the fat is turned into energy. After a long journey the hump therefore often shrinks and softens, recovering only with food and rest.
  questions:
    - answer: 驼峰的大小会发生变化
      distractors: [驼峰里面装满了水, 骆驼在沙漠中不需要能量, 驼峰变软说明骆驼吃饱了]
      explanation: 驼峰往往会变小变软 after a journey. That it holds water is the mistaken belief.

- id: oil-pan-fire
  type: L1
  audio:
    - 做饭时油锅突然起火，千万不能往里泼水，否则热油会带着火四处飞散{sàn}，使火势更大。正确的做法是先关掉燃气，再从侧面把锅盖盖上。火接触不到氧气，很快就会自己灭掉。
  translation: If a pan of oil catches fire, never throw water on it, or burning oil will scatter and the fire will grow. Turn off the gas, then slide the lid on from the side. Cut off from oxygen, the fire soon goes out by itself.
  questions:
    - answer: 盖锅盖是为了隔开氧气
      distractors: ["油锅起火应{yīng}立即用水扑灭", 火灭了以后才能关燃气, 起火后要赶紧把锅端走]
      explanation: The lid works because 火接触不到氧气. The gas is turned off first, not after the fire is out.

- id: go-black-and-white
  type: L1
  audio:
    - 围棋起源于中国，棋子只有黑白两种，规则也不复杂，几分钟就能讲清楚。然而，棋盘上的变化却多得{de}难以计算。下棋的人如果只顾争夺眼前的一小块地方，往往会输掉整盘棋，因此它特别能培养人的全局观念。
  translation: Go originated in China. It has only black and white stones, and its rules take minutes to explain, yet its variations are beyond counting. A player who fights only for a small area often loses the whole game, so it is excellent for learning to see the big picture.
  questions:
    - answer: 下围棋要善于从整体考虑
      distractors: [围棋的规则很难解释, 围棋的棋子种类繁多, "围棋是从国外传{chuán}入中国的"]
      explanation: The game builds 全局观念. Its variations are complex, but 规则也不复杂.

- id: silent-cafe
  type: L1
  audio:
    - 这家咖啡馆的店员都是听力有障碍的年轻人。顾客可以指着图片点单，也可以照着墙上的说明学几个简单的手语。老板说，他不希望大家出于同情才来消费，店里的回头客多，靠的是咖啡的品质。
  translation: "The staff of this café are all young people with hearing impairments. Customers order by pointing at pictures or learn a few signs from the wall. The owner says that he does not want people to come out of pity: the many regulars return for the quality of the coffee."
  questions:
    - answer: 老板对店里的咖啡很有信心
      distractors: [顾客必须学会手语才能点单, 多数顾客是出于同情而来的, 这家店只接待年轻人]
      explanation: He credits 咖啡的品质 for the regulars. Signing is optional, since customers can point at pictures.

- id: moon-footprints
  type: L1
  audio:
    - 月球上几乎没有空气，也就不会刮风下雨。因此，几十年前航天员留在那里的脚印，至今可能仍然十分清晰。不过，它们也不会永远存在，来自太空的微小颗粒不断撞击月面，最终会把这些痕迹抹去。
  translation: "The moon has almost no air, so no wind or rain. Footprints left by astronauts decades ago may therefore still be sharp. They will not last forever, though: tiny particles from space keep striking the surface and will eventually erase them."
  questions:
    - answer: 月球上的脚印能保留很久
      distractors: [月球表面经常刮大风, 航天员清除|了自己的脚印, 月球的表面永远不会改变]
      explanation: The prints 至今可能仍然十分清晰. They 不会永远存在, so the surface does change.

- id: praising-effort
  type: L1
  audio:
    - 孩子取得好成绩时，家长与其夸他聪明，不如肯定他付出的努力和使用的方法。总被夸聪明的孩子，为了保住这个称号，往往倾向于选择简单的任务，一遇到挫折就容易怀疑自己。
  translation: When children do well, parents should praise their effort and methods rather than their cleverness. To keep the label, children always called clever tend to choose easy tasks and doubt themselves at the first setback.
  questions:
    - answer: 常被夸聪明的孩子可能回避挑战
      distractors: [家长不应该表扬孩子, 被夸聪明的孩子往往更能承受挫折, 简单的任务有助于提高成绩]
      explanation: They 倾向于选择简单的任务. The speaker recommends praising effort, not giving up praise.

- id: jingdezhen-newcomers
  type: L1
  audio:
    - 景德镇以生产瓷器闻名，已有上千年的历史。近年来，数{shù}万名外地年轻人来到这里创业。吸引他们的不仅是较低的房租，更是完整的产业分工：哪怕你只有一张设计图，也能很快找到师傅把它变成产品。
  translation: "Jingdezhen has been famous for porcelain for a thousand years. Recently tens of thousands of young outsiders have come to start businesses, drawn not only by low rents but above all by its complete range of trades: with just a design, you can quickly find a craftsman to make it a product."
  questions:
    - answer: 在景德镇实现创意很方便
      distractors: [景德镇的房租近年来大幅上涨, 当地年轻人纷纷去外地创业, 创业者必须掌握所有工序]
      explanation: A design can quickly be 变成产品 by others, so founders need not master every process.

- id: expired-medicine
  type: L1
  audio:
    - 家中的过期药品不仅效果会下降，有的还可能产生有害物质。把它们随手扔掉或者冲进下水道，又会污染土壤和水源。目前，不少药店都设有专门的回收箱，市民可以把过期药品送去统一处理。
  translation: Expired medicines are less effective, and some may form harmful substances. Throwing them out or flushing them pollutes soil and water. Many pharmacies now have special collection boxes where people can leave them for proper disposal.
  questions:
    - answer: 过期药品不宜随意丢掉
      distractors: [过期药品加倍服用仍然有效, 药店会花钱收购过期药品, 把药冲进下水道比较环保]
      explanation: Discarding them 会污染土壤和水源. Pharmacies collect them, but nothing says that they pay.

- id: sunflower-facing-east
  type: L1
  audio:
    - 向日葵并非一生都跟着太阳转{zhuàn}。在生长期，它白天从东转向西，夜里再慢慢转{zhuǎn}回来。等到花完全开放以后，它就不再转动，而是固定地{de}朝向东方。这样，花在清晨能更快地{de}变暖，从而吸引更多的蜜蜂。
  translation: A sunflower does not follow the sun all its life. While growing, it turns from east to west by day and back at night. Once in full bloom it stops and faces east. The flower thus warms faster in the morning and attracts more bees.
  questions:
    - answer: 成熟的向日葵方向保持不变
      distractors: [向日葵只在夜间转动, 向日葵朝东是为了躲避蜜蜂, "向日葵开花后转{zhuàn}得{de}更快"]
      explanation: In full bloom it 不再转动. Facing east attracts bees rather than avoiding them.

- id: wrong-train-ticket
  type: L1
  audio:
    - 李明出差时匆匆忙忙上了火车，发现自己的座位上坐着一位老人，便客气地请对方让开。两人拿出车票一对，车厢和座位号竟然一模一样。乘务员过来仔细一看，才发现李明买的是第二天的票。
  translation: Li Ming rushed onto a train for a business trip, found an old man in his seat and politely asked him to move. Their tickets showed exactly the same car and seat. Only when the attendant looked closely did it emerge that Li Ming's was for the next day.
  questions:
    - answer: 李明弄错了乘车日期
      distractors: [老人坐错了车厢, 售票系统出现了故障, 李明对老人很不礼貌]
      explanation: 李明买的是第二天的票. The matching numbers came from his mistake, not a system fault.

- id: snow-and-silence
  type: L1
  audio:
    - 大雪过后，世界常常显得格外安静。这不只是因为路上的行人和车辆少了。刚落{luò}下的雪十分松软，内部有许多微小的空间，能够吸收声音。等雪被踩实或者结{jié}成冰以后，这种效果就大大减弱了。
  translation: After heavy snow the world often seems especially quiet, and not only because there is less traffic. Fresh snow is soft and full of tiny spaces that absorb sound. Once it is packed down or frozen, the effect is much weaker.
  questions:
    - answer: 新下的雪能降低噪声
      distractors: [冰吸收声音的效果比雪好, 雪后安静只是心理作用, 雪踩得越实周围越安静]
      explanation: Fresh snow 能够吸收声音. Packing it down weakens the effect.

- id: return-policy
  type: L1
  audio:
    - 根据规定，消费者在网上购买的商品，一般可以在收到之日起七天内退货，而且不必说明理由。但这并不|适用|于所有商品，专门定制的物品以及容易变质的新鲜食品等{2}，就不在这一范围之内。
  translation: "By law, goods bought online can generally be returned within seven days of receipt without giving a reason. This does not apply to everything: custom-made items and perishable fresh food, for example, are excluded."
  questions:
    - answer: 定制商品不能无理由退货
      distractors: [退货期限从下单当天算起, 退货时必须说明原因, 新鲜食品七天内都可以退]
      explanation: Custom items are 不在这一范围之内. The seven days run from 收到之日, not from ordering.

- id: courtyard-trees
  type: L1
  audio:
    - 北京的四合院里常种{zhòng}有石榴、枣等果树。它们夏天枝叶浓密，可以挡住强烈的阳光；冬天叶子落光，又不影响屋里采光。到了秋天，主人还会把果实分给邻居品尝，可以说既实用又有人情味。
  translation: Beijing courtyards often have pomegranate, jujube and other fruit trees. Their dense summer foliage blocks strong sun, and their bare winter branches let light into the rooms. In autumn owners share the fruit with neighbors, so the trees are both practical and sociable.
  questions:
    - answer: 院里的果树有多种{zhǒng}好处
      distractors: [这些果树四季都是绿色的, 果树使屋里冬天很暗, "主人种{zhòng}果树主要为了出售"]
      explanation: They give shade, winter light and fruit to share. 冬天叶子落光 rules out both evergreen leaves and dark rooms.

- id: translator-and-native-language
  type: L1
  audio:
    - 不少人认为，只要外语好就能当翻译。一位从业多年的文学翻译家却说，真正决定作品水平的往往是母语。读懂原文只是第一步，能否用自然、生动的语言把它重新表达出来，才是最大的考验。
  translation: Many think that a good foreign language is all that a translator needs. A veteran literary translator says that it is often the native language that determines quality. Understanding the original is only the first step; the real test is expressing it anew in natural, vivid language.
  questions:
    - answer: 文学翻译对母语水平要求很高
      distractors: [外语好的人都能做好翻译, 读懂原文是翻译中最难的一步, 翻译时不必考虑是否生动]
      explanation: 真正决定作品水平的往往是母语. Understanding the original is 只是第一步, not the hardest.

- id: high-speed-rail-rest
  type: L1
  audio:
    - 细心的乘客会发现，高铁很少在凌晨运行。这主要不是因为夜里没人坐车，而是要留出几个小时，让工人对轨道和供电设备进行全面检查。每天的首班客车出发前，还会有一趟不载客的列车先跑一遍，确认线路安全。
  translation: Observant passengers notice that high-speed trains rarely run in the small hours. The main reason is not a lack of passengers but the need for several hours to inspect track and power equipment. Before each day's first service, an empty train runs the line to confirm that it is safe.
  questions:
    - answer: 凌晨是高铁线路的维护时间
      distractors: [高铁夜间停运主要是为了省电, 每天最早的一趟车乘客最多, 工人一般在白天检查轨道]
      explanation: Those hours are left for 全面检查. Power equipment is inspected; saving power is not the reason.

- id: sunk-cost
  type: L1
  audio:
    - 电影看了半小时，明明觉得很无聊，许多人却因为心疼票钱而坚持看完。其实，无论走不走，花出去的钱都收不回来了，继续坐着只{zhǐ}会再赔上一段时间。理性的选择应当着眼于未来，而不是已经付出的代价。
  translation: Half an hour into a boring film, many people stay because they hate to waste the ticket. But the money is gone either way, and staying only loses time as well. A rational choice looks to the future, not to what has already been paid.
  questions:
    - answer: 做决定不应{yīng}受已有损失的影响
      distractors: [电影不好看可以要求退票, 做任何事都应该坚持到底, 看完电影才能弥补损失]
      explanation: 理性的选择应当着眼于未来. Staying 只会再赔上一段时间, so it makes up for nothing.
