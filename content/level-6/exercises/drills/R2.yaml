- id: zhang-qian
  type: R2
  text: |-
    两千多年前，汉朝的皇帝想联合西边{bian}的一个国家，共同对抗北方的强敌。可是那个国家究竟在哪里，路上有什么危险，____。一个名叫张骞的年轻官员主动报了名，带着一百多人出发了。
    不料他们刚走到半路，就被敌人捉住了，这一关就是十年。对方给他安排了住处，还让他娶了妻子，____。然而张骞始终没有忘记自己的任务，终于趁看守不注意逃了出去。令人佩服的是，____，而是继续向西前进。
    等他历经艰辛找到那个国家时，当地人早已过{guò}上了安定的生活，不愿意再打仗了。单从原定的目标来看，____。但他带回了大量关于西方各国地理、物产和风俗的消息，使汉朝人第一次清楚地了解了外面的世界。此后，商人们沿着他走过{guo}的路线来来往往，____。
  translation: |-
    Over two thousand years ago the Han emperor wanted to ally with a western state against a strong northern enemy. But no one could say where it was or what dangers lay on the way. A young official, Zhang Qian, volunteered and set out with over a hundred men.
    Midway they were captured and held for ten years. His captors gave him a home and a wife, hoping that he would settle down and stay. But he never forgot his mission and finally slipped past his guards. Admirably, he did not turn for home but pressed on west.
    When he at last found the state, its people were settled and unwilling to fight. Judged by its original goal, the mission was undoubtedly a failure. But he brought back a wealth of information on western lands, products and customs, giving the Han their first clear view of the outside world. Merchants then traveled his route, and the famous Silk Road gradually took shape.
  questions:
    - answer: 当时谁也说不清楚
      explanation: It answers the two indirect questions 在哪里 and 有什么危险.
    - answer: 希望他从此安心留下来
      explanation: This is why his captors gave him a home and wife, and 然而 then contrasts his resolve.
    - answer: 他并没有转身回国
      explanation: 并没有… pairs with 而是继续向西前进.
    - answer: 这次出行无疑是失败的
      explanation: The ally refused, and 但 turns to what he did gain. The unused clause about agreeing to fight contradicts 不愿意再打仗.
    - answer: 著名的丝绸之路逐渐形成了
      explanation: It is the result of merchants following his route.
  distractors: [两国很快就达成了出兵的协议]

- id: houseplant-watering
  type: R2
  text: |-
    不少人都有这样的苦恼：买回家的花明明照顾得很用心，却没过{guò}多久就死了。园艺师说，家里的植物很少是干{gān}死的，____。
    植物的根不仅要吸收水分，也需要呼吸。土壤中有许多细小的空隙，里面存着空气。如果天天浇水，____，根得{dé}不到氧气，就会慢慢烂掉。麻烦的是，烂了根的植物同样会叶子发黄、低|下|头来，____。主人一看，赶忙再浇一遍，结果情况更加严重。
    那么，到底几天浇一次才合适呢？____，因为植物的种类、季节和房间的通风情况都会产生影响。比较可靠的办法是把手指插进土里两三厘米，觉得干{gān}了再浇，而且一次浇透。养花和与人相处也许是同一个道理：重要的不是你想给多少，____。
  translation: |-
    Many people carefully tend a new plant only to see it soon die. Gardeners say that houseplants rarely die of thirst; most are watered to death by their owners.
    Roots need to breathe as well as drink. Soil has tiny gaps that hold air. With daily watering these gaps stay filled with water, and the roots rot for lack of oxygen. The trouble is that a plant with rotten roots also yellows and droops, looking just as if it lacked water. The owner hurries to water it again and makes things worse.
    So how often should you water? There is no single answer, since species, season and ventilation all matter. A reliable method is to push a finger two or three centimeters into the soil, and water thoroughly only when it is dry. Plants may be like people: what matters is not how much you want to give, but how much the other really needs.
  questions:
    - answer: 大部分是被主人浇死的
      explanation: It contrasts with 很少是干死的 and states the passage's theme.
    - answer: 这些空隙就会一直被水占满
      explanation: 这些空隙 refers back to the gaps in the soil and explains the lack of oxygen.
    - answer: 看上去跟缺水一模一样
      explanation: This explains why the owner waters again.
    - answer: 这个问题并没有统一的答案
      explanation: 因为 then lists the varying factors. The unused clause about watering twice a day contradicts the passage.
    - answer: 而是对方真正需要多少
      explanation: 不是… is completed by 而是….
  distractors: [最好每天早晚各浇一次]

- id: standard-time
  type: R2
  text: |-
    在火车出现以前，世界上并没有统一的时间。每个城镇都把太阳升到最高点{1}的那一刻定为{wéi}中午十二点，因此，____。那时人们出行靠的是走路或者骑马，速度很慢，这点儿差别几乎不会造成什么影响。
    铁路改变了一切。列车几个小时就能穿过许多城镇，____，不但乘客经常误车，两列火车还可能在同|一条轨道上相撞。为了解决这个问题，英国的铁路公司率先规定，沿线所有车站一律使用伦敦的时间。
    起初，____。他们认为，几点钟应该由太阳说了算，凭什么要听铁路公司的？有的城市甚至在大钟上装了两根分针，一根指本地时间，____。不过，随着贸易和通信日益发达，统一时间的好处越来越明显，反对的声音也就渐渐消失了。今天我们习以为常的时区，____。
  translation: |-
    Before trains there was no standard time. Each town set noon by the sun's highest point, so even neighboring towns' clocks might differ by minutes. People traveled slowly, on foot or horseback, and the difference hardly mattered.
    Railways changed everything. A train crossed many towns in hours, and if each station kept its own time, passengers missed trains and trains might collide. British railway companies took the lead in requiring London time at every station.
    At first many residents strongly resented this. The sun should decide the hour, they thought, not a railway company. Some cities even gave their clocks two minute hands, one for local time and the other for railway time. But as trade and communications grew, the benefits became clear and opposition faded. The time zones that we take for granted developed on just this basis.
  questions:
    - answer: 相邻两地{dì}的钟也可能差上几分钟
      explanation: 因此 draws the result of local noons, and 这点儿差别 refers to it.
    - answer: 如果各站仍旧使用自己的时间
      explanation: This condition leads to missed trains and collisions.
    - answer: 不少居民对此十分不满
      explanation: 他们 needs a plural human referent, and their objection follows. The unused clause about welcoming the rule contradicts it.
    - answer: 另一根则指铁路时间
      explanation: 一根… pairs with 另一根….
    - answer: 正是在这个基础上发展起来的
      explanation: It completes the subject 时区 and concludes the history.
  distractors: [各地百姓都热烈欢迎这项规定]

- id: boredom-and-ideas
  type: R2
  text: |-
    等电梯的半分钟，排队的三分钟，我们都会不自觉地掏出手机。如今，几乎所有的空闲都被填满了，____。这看起来是件好事，一些心理学家却为此感到担忧。
    他们做过{guo}一个实验：先让一组人抄写电话号码，____，然后请两组人尽可能多地{de}说出塑料杯的用途。结果，抄过{guo}号码的那组人想出的主意明显更多。研究者解释说，当外界缺少刺激时，____，而是开始自由地联想，把平时互不相关的信息连接起来。许多人在洗澡或散步时突然想到好办法，____。
    当然，长期的无聊对身心并没有好处，我们也不必故意去找枯燥的事情做。只是下一次无事可做的时候，____，不妨看看窗外，发一会儿呆。也许，那个困扰你很久的问题，答案就藏在这几分钟里。
  translation: |-
    Half a minute waiting for an elevator, three minutes in line: out comes the phone. Nearly every spare moment is filled, and we seldom get a chance to be bored. That looks like a good thing, but it worries some psychologists.
    In one experiment, one group first copied out phone numbers while another skipped this dull task. Both then listed uses for plastic cups, and the copiers had clearly more ideas. When outside stimulation is lacking, researchers explain, the brain does not stop working but starts associating freely, linking unrelated information. Many people get ideas in the shower or on a walk for just this reason.
    Chronic boredom does no good, of course, and we need not seek out dull tasks. But next time you have nothing to do, do not rush to light up the screen. Look out the window and daydream. The answer to a long-standing problem may lie in those minutes.
  questions:
    - answer: 我们很少再有机会感到无聊
      explanation: It follows from all spare time being filled, and 这看起来是件好事 comments on it.
    - answer: 另一组则不做这项单调的任务
      explanation: 一组 needs 另一组 before the text can speak of 两组人.
    - answer: 大脑并不会停止工作
      explanation: 并不会… pairs with 而是开始自由地联想. The unused clause about memory declining cannot lead into 而是.
    - answer: 也正是这个道理
      explanation: It ties the shower and walk examples to the explanation.
    - answer: 先别急着点{2}亮屏幕
      explanation: This advice leads into the alternative, 不妨看看窗外.
  distractors: [人的记忆力就会迅速下降]
