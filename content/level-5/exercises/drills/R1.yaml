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
      distractors: [昆虫并不喜欢温暖的花, 只要每天多晒晒太阳, "虽然科学家还没研究过{guo}"]
      explanation: 背后往往也有它的道理 needs a subject for 它 to refer to. 昆虫并不喜欢温暖的花 contradicts the finding.

- id: first-salary
  type: R1
  text: 领到第一个月的工资后，我给母亲买了一条很贵的围巾。她一看价格就____我乱花钱，说自己根本用不着，然后随手放进了柜子。我心里有点儿难过，以为她不喜欢。直到春节回家，邻居阿姨一见我就说：“你可真懂事！你妈天天戴着那条围巾，见人就说是女儿买的。”我这才明白，____。很多父母都是这样，不____直接说出自己的爱，却把它藏在了生活的细节里。
  translation: "With my first month's pay I bought my mother an expensive scarf. Seeing the price, she blamed me for wasting money, said she had no use for it and tossed it in the closet. I was a little hurt, thinking she disliked it. When I went home for Spring Festival, a neighbor said, \"What a good daughter! Your mother wears that scarf every day and tells everyone you bought it.\" Only then did I see that she had been delighted all along. Many parents are like that: not good at saying they love you, they hide it in the details of life."
  questions:
    - answer: 怪
      distractors: [催, 罚, 欠]
      explanation: 怪我乱花钱 means blamed me for wasting money. 催 would mean urging me to waste it.
    - answer: 她心里其实高兴得很
      distractors: [她早就把围巾送人了, 那条围巾的确买贵了, 邻居阿姨认错了人]
      explanation: Wearing it daily and boasting shows delight. 她早就把围巾送人了 contradicts 天天戴着.
    - answer: 善于
      distractors: [属于, 等于, 位于]
      explanation: 不善于 plus a verb means not good at it. 不等于 means "does not equal."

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
      distractors: [就能知道他们每天要喝多少茶, 也无法判断茶叶的质量好不好, 才会明白茶为什么这么贵]
      explanation: 只要 pairs with 就, and the name reveals the route. How much people drink has no link with the name.

- id: saying-no
  type: R1
  text: 小刘是办公室里有名的“好人”，同事有什么事都找他，他也从不拒绝。结果，别人的事越帮越多，自己的工作却常常要____才能完成。有一次，他因为太累，在报告里写错了一个重要数据，给公司造成了不小的____。经理对他说：“愿意帮忙是优点，但每个人的精力都是有限的。”从那以后，他学会了先做好自己的事。让他意外的是，____，反而更尊重他的时间了。
  translation: Xiao Liu was the office "nice guy." Colleagues brought him everything and he never refused. The favors piled up, and he often had to stay up late to finish his own work. Once, exhausted, he got an important figure wrong in a report and caused the company a sizable loss. His manager said, "Being helpful is a virtue, but everyone's energy is limited." After that he learned to do his own work first. To his surprise, his colleagues did not drift away but respected his time more.
  questions:
    - answer: 熬夜
      distractors: [失眠, 请假, 辞职]
      explanation: One chooses to 熬夜 to finish work. 失眠 is being unable to sleep.
    - answer: 损失
      distractors: [消失, 丢失, 失业]
      explanation: 造成损失 means to cause a loss. 丢失 is a verb for mislaying things.
    - answer: 同事们并没有因此远离他
      distractors: [同事们都对他很有意见, 他的工作还是做不完, 经理又批评了他一次]
      explanation: 反而 follows a denied expectation with the same subject. 同事们都对他很有意见 cannot lead to more respect.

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
      distractors: [多走一些路才能找到真正安静的地方, 这样的公园实在是太难到达了, 桥下并不是堆垃圾的好地方]
      explanation: The point is 出门几分钟就能到. The options about long walks and hard access contradict it.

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
      distractors: [而是决定应该罚谁的奖金, '所以总结|会{2}|开得越短越好', 而且下棋也能让人放松]
      explanation: 不是……而是 needs a contrast with blame. 决定应该罚谁的奖金 is blame again.
