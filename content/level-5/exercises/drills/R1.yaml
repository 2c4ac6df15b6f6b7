- id: sunflower-turning
  type: R1
  text: 向日葵是一种大家都很熟悉的植物。很多人以为它一生都跟着太阳转{zhuàn}，其实这种____只出现在它还没长{zhǎng}大的时候。白天，它的头从东慢慢转向西，夜里再悄悄转{zhuǎn}回来，等待第二天的日出。等到花完全开放，它就不再转动了，而是始终____着东方。科学家发现，这样的花早上升温更快，更容易吸引昆虫前来。可见，____，背后往往也有它的道理。
  translation: The sunflower is a plant that everyone knows. Many think sunflowers follow the sun all their lives, but this happens only while they are young. By day the head turns slowly from east to west, and at night it quietly turns back to await sunrise. Once the flower is fully open it stops turning and always faces east. Scientists have found that such flowers warm faster in the morning and attract more insects. So even a plant's seemingly simple movement often has a reason behind it.
  questions:
    - answer: 现象
      distractors: [形象, 对象, 象征]
      explanation: Following the sun is a natural 现象 (phenomenon). 形象 is a person's or brand's image.
    - answer: 朝
      distractors: [沿, 绕, 凭]
      explanation: 朝着东方 means facing east. 沿着 needs a path to move along.
    - answer: 植物看似简单的一个动作
      distractors: [昆虫并不喜欢温暖的花, "只要花一直跟着太阳转{zhuàn}", 除非昆虫只在早上出现]
      explanation: 背后往往也有它的道理 needs a subject for 它 to refer to. 昆虫并不喜欢温暖的花 contradicts the finding.

- id: grandmothers-fast-clock
  type: R1
  text: 外婆家的钟永远比标准时间快十分钟，据说是她当年为了____孩子们上学迟到，故意调{tiáo}快的。其实全家人早就知道了这个____，每次看钟都会自动减去十分钟。去年，我趁她不在，把钟调{tiáo}准了，却忘了告诉大家。第二天，舅舅看了一眼钟，以为时间还早，又慢慢地{de}喝了一杯茶，____。从那以后，再也没有人敢动那个钟了。
  translation: The clock at my grandmother's is always ten minutes fast. She is said to have set it so on purpose, years ago, to keep her children from being late for school. In fact the whole family has long known the secret and automatically subtracts ten minutes. Last year, while she was out, I set it right but forgot to tell anyone. The next day my uncle glanced at it, thought that he had plenty of time and slowly drank another cup of tea. As a result he missed his train. Nobody has dared touch the clock since.
  questions:
    - answer: 防止
      distractors: [禁止, 停止, 拒绝]
      explanation: 防止 is to keep something bad from happening. 禁止 is to forbid by a rule, which a clock cannot do.
    - answer: 秘密
      distractors: [奇迹, 理论, 借口]
      explanation: The fast clock was meant to be a 秘密. A 借口 is an excuse, and she made none.
    - answer: 结果没赶上火车
      distractors: [结果早到了十分钟, 幸亏钟还是快的, "于是把钟调{tiáo}了回去"]
      explanation: He subtracted ten minutes from a correct clock, so he was late. 结果早到了十分钟 gets the direction wrong.

- id: tea-export-history
  type: R1
  text: 茶最早产于中国，后来经过不同的路线传到了世界各地。有趣的是，各国语言中“茶”的____大致可以分为两类。从陆地上得到茶的地区，叫法大多和中国北方话____；而通过海上贸易得到茶的国家，叫法|则多来自中国东南沿海的方言。因此，只要听一听一个地方的人怎么说“茶”，____。一个每天都在用的小小的词，竟然记录了几百年前的商业历史。
  translation: Tea originated in China and spread around the world by different routes. Interestingly, the word for it in most languages is pronounced in one of two ways. Regions that got tea overland mostly use a name similar to that of northern Chinese, while countries that got it by sea mostly took theirs from a dialect of China's southeast coast. So just by hearing how people say "tea," you can guess how it first reached them. One little everyday word records the trade of centuries ago.
  questions:
    - answer: 发音
      distractors: [语气, 音量, 录音]
      explanation: "The passage is about how the word sounds: 发音. 语气 is a speaker's tone of voice."
    - answer: 相似
      distractors: [相处, 相当, 相反]
      explanation: 和……相似 means similar to. 相当 compares amounts or levels, not sounds.
    - answer: 就能大概猜出茶当年是怎么传过去{1}的
      distractors: [就能知道他们每天要喝多少茶, 就能判断当地的茶是什么品种, 才能知道茶最早产于哪里]
      explanation: 只要 pairs with 就, and the name reveals the route. How much people drink has no link with the name.

- id: sea-otter-fur
  type: R1
  text: 海獭常年{chángnián}生活在寒冷的海水里，身上却没有厚厚的脂肪，保暖主要____那一身极密的毛。这些毛能留住一层空气，使海水无法直接____到皮肤。不过，毛一旦脏了，就留不住空气了。因此，海獭每天都要花好几个小时洗脸、整理全身的毛。游客常常以为它们特别爱美，____。
  translation: Sea otters live in cold seawater all year but have no thick layer of fat. For warmth they rely mainly on their extremely dense fur, which traps a layer of air so that the water cannot touch the skin directly. Once the fur is dirty, however, it no longer holds air. So sea otters spend several hours a day washing their faces and grooming. Visitors often think that they are very vain, but in fact they do it to stay alive.
  questions:
    - answer: 依靠
      distractors: [根据, 按照, 具备]
      explanation: They 依靠 (rely on) fur for warmth. 根据 introduces the basis of a judgment.
    - answer: 接触
      distractors: [接待, 联系, 接受]
      explanation: Water 接触 (touches) skin. 联系 is contact between people.
    - answer: 其实这样做是为了生存
      distractors: [其实它们很少整理自己, 所以它们的脂肪越来越厚, 可见它们一点儿也不怕脏]
      explanation: "以为 sets up a correction: clean fur keeps them from freezing. 其实它们很少整理自己 contradicts the hours spent grooming."

- id: urban-pocket-parks
  type: R1
  text: 在一些大城市，想找一块空地{kòngdì}建大型公园已经非常困难。于是，人们把____转向了那些被忽视的角落：路口的一小片荒地、桥下堆垃圾的地方，经过设计，都能变成“口袋公园”。它们的____虽然不大，有的只{zhǐ}相当于一个篮球场，但树木、长椅和健身设施样样都有。更重要的是，它们就____在居民区周围，出门几分钟就能到。对老人和孩子来说，____。
  translation: "In some big cities it is now very hard to find land for a large park. So people have turned their attention to neglected corners: a scrap of wasteland at a junction or a dump under a bridge can be designed into a \"pocket park.\" They are small in area, some no bigger than a basketball court, but have trees, benches and exercise equipment. More important, they are spread around residential areas, minutes from home. For the old and the young, a small park nearby is often more useful than a big one far away."
  questions:
    - answer: 目光
      distractors: [光线, 灯光, 表情]
      explanation: 把目光转向 means to turn one's attention to. 光线 is physical light.
    - answer: 面积
      distractors: [体力, 程度, 比例]
      explanation: The basketball court comparison concerns 面积 (area). 程度 is degree.
    - answer: 分布
      distractors: [分配, 公布, 分析]
      explanation: 分布在 says where things are spread. 分配 means to share out among people.
    - answer: 身边的小公园往往比远处的大公园更实用
      distractors: [公园的设施越多，才越值得走远路, 建一座大型公园才是最好的办法, 口袋公园的面积显然还不够大]
      explanation: The point is 出门几分钟就能到. 更重要的是 puts closeness above size, so 口袋公园的面积显然还不够大 does not follow.

- id: go-game-review
  type: R1
  text: 学围棋的人都有一个习惯：一|盘|棋下完，不管输赢，双方都要把刚才的过程重新摆一遍，一起____哪一步走得{de}好，哪一步出了问题。这个过程有时比下棋本身还要长{cháng}，却是提高水平的最佳方法。如今，许多企业也____了这种做法，每完成一个项目就开会总结。需要注意的是，这样做的目的不是找出该由谁来____责任，____。假如人人都怕被批评，就没有人愿意说真话了。
  translation: "Go players have a habit: after a game, win or lose, both replay it and analyze together which moves were good and which went wrong. This can take longer than the game, but it is the best way to improve. Many companies have adopted the practice, meeting to review each finished project. Note that the aim is not to find who should bear the blame but to avoid the same mistake next time. If everyone fears criticism, nobody will tell the truth."
  questions:
    - answer: 分析
      distractors: [分配, 分类, 分离]
      explanation: Judging good and bad moves is 分析 (analysis). 分类 means to sort into categories.
    - answer: 采用
      distractors: [采访, 食用, 录取]
      explanation: 采用 means to adopt a method. 采访 means to interview.
    - answer: 承担
      distractors: [从事, 担任, 担心]
      explanation: 承担责任 is the fixed pairing. 担任 takes a post or role.
    - answer: 而是避免下次出现同样的失误
      distractors: [而是决定应该罚谁的奖金, 而是让出问题的人公开接受批评, 而且要把整个过程重新做一遍]
      explanation: 不是……而是 needs a contrast with blame. 决定应该罚谁的奖金 is blame again.
