- id: essay-influential-person
  type: W2
  task: Write an essay of at least 200 characters. Describe someone who has influenced you greatly and how that person changed you.
  topic: 请介绍一个对你影响很大的人，并说明这个人给你带来了哪些改变。
  minLength: 200
  modelAnswer: |-
    对我影响最大的人，是我的第一位中文老师李老师。
    刚学中文时，我特别怕说错，上课总是低着头。有一次，我把“请问”两个字念错了，全班都笑了起来，我的脸一下子红了。李老师却说：“谢谢你，这个问题很多人都有，你帮大家发现了它。”接着，她讲了自己在国外留学时闹过{guo}的笑话。那天我第一次意识到，原来出错并不可怕。
    从那以后，我开始主动发言，还交了不少中国朋友，口语进步得很快。更重要的是，这种态度也影响了我的工作和生活。面对没做过{guo}的事，我不再先想失败了怎么办，而是愿意试一试。
    虽然已经毕业多年，我仍然非常感谢她。她教给我的不只是一门语言，还有尝试的勇气。
  translation: |-
    The person who has influenced me most is my first Chinese teacher, Ms. Li.
    As a beginner I was terrified of mistakes and kept my head down in class. Once I mispronounced "excuse me," everyone laughed, and I blushed. But she said, "Thank you. Many people have this problem, and you've helped us find it." Then she told us her own blunders as a student abroad. That day I first realized that mistakes are nothing to fear.
    After that I spoke up, made Chinese friends and improved fast. More important, the attitude spread to my work and life. Facing something new, I no longer think first of failure but am willing to try.
    Years after graduating I am still grateful. She taught me not only a language but the courage to try.
  explanation: One specific scene says more than a list of virtues. Follow it with the changes, since the topic asks for both.

- id: essay-children-housework
  type: W2
  task: Write an essay of at least 200 characters. Some think children need only study well and need not do housework. What do you think?
  topic: 有人认为孩子只要学习好就行{xíng}，不必做家务。你怎么看？
  minLength: 200
  modelAnswer: |-
    我不赞成这种看法。我认为，做家务本身就是一种重要的学习。
    首先，做家务能培养独立生活的能力。我的一位大学同学成绩非常出色，却连衣服都不会洗，离开父母以后，生活过{guò}得{de}一团糟。可见，光有好成绩是不够的。
    其次，做家务能让孩子懂得责任。只有亲自做过{guo}一顿饭，他才会知道父母每天有多辛苦，也才会明白自己是家庭的一员，不能只享受不付出。
    也许有人担心这会占用{zhànyòng}学习时间。其实，每天花二十分钟洗碗、整理房间，不但不会影响成绩，反而能让大脑得到休息。
    总之，父母不可能照顾孩子一生。与其{yǔqí}什么都替他做，不如早点儿教会他照顾自己。
  translation: |-
    I disagree. Housework is itself an important kind of learning.
    First, it builds independence. A college classmate of mine had excellent grades but could not even wash clothes, and away from his parents his life was a mess. Grades alone are not enough.
    Second, it teaches responsibility. Only after cooking a meal does a child know how hard parents work, and that a family member cannot just take without giving.
    Some may worry about study time. But twenty minutes a day washing dishes or tidying does not hurt grades; it rests the brain.
    Parents cannot look after children forever. Rather than do everything for them, teach them early to look after themselves.
  explanation: Give two reasons with 首先 and 其次, then answer the likely objection with 也许有人担心……其实.

- id: essay-travel-style
  type: W2
  task: Write an essay of at least 200 characters. When you travel, do you prefer detailed plans or setting off on impulse? Why?
  topic: 旅行时，你喜欢提前做好详细的计划，还是说走就走？为什么？
  minLength: 200
  modelAnswer: |-
    我喜欢提前做计划，但不会把每一天都安排得太满。
    有一年国庆节，我和朋友说走就走，去了西安。到了以后才发现，酒店早已住满，博物馆的门票也必须提前预约。我们大部分时间都用来找住处和排队，想看的几乎都没看到。从那以后，我每次出发前都会订好车票和住宿，并且了解一下当地的历史和风俗。这样既节省时间和钱，参观时也更有收获。
    不过，计划过于详细，旅行就变得像上班一样了。很多难忘的经历其实都是偶然的，比如走进一家路边的小店，或者和当地的老人聊聊天儿。所以，我通常每天只{zhǐ}确定一个目的地，其余的时间随意安排。
    在我看来，计划让人安心，意外带来惊喜，好的旅行两|样都不能少。
  translation: |-
    I like to plan ahead, without filling every day.
    One National Day a friend and I went to Xi'an on impulse, only to find the hotels full and museum tickets by reservation only. We spent most of our time finding a room and queuing, and saw almost nothing. Since then I book tickets and lodging first and read up on local history and customs. It saves time and money, and I get more from visits.
    But too detailed a plan makes travel feel like work. Many memorable moments are accidents, like entering a roadside shop or chatting with an old local. So I usually fix one destination a day and leave the rest open.
    Plans bring peace of mind and chance brings delight. A good trip needs both.
  explanation: Choose a side, justify it with an experience, and then limit it with 不过 so that the view is balanced but clear.

- id: essay-environment-individual
  type: W2
  task: Write an essay of at least 200 characters. Some say protecting the environment is up to governments and companies because individuals count for too little. Give your view.
  topic: 有人说，保护环境是政府和企业的事，个人的力量太小。请谈谈你的观点。
  minLength: 200
  modelAnswer: |-
    政府和企业的确应该承担主要责任，但我认为，个人的作用同样不能忽视。
    一个人的力量看起来很小，加在一起却十分巨大。假如一座一千万人口的城市里，每人每天少用一个塑料袋，一年就能减少三十多亿个。而且，人的行为是会互相影响的。我开始给垃圾分类以后，我的家人也渐渐养成了这个习惯。
    另外，消费者的选择还能改变企业。如果大家都不买过度包装的商品，企业自然就不会再生产。政府制定的规则再好，也需要每个人去遵守，不然就只是一张纸。
    因此，我们不应该只{zhǐ}等着别人行动。随手关灯，少点{2}外卖，多坐公共交通，这些小事人人都做得到。环境是大家的，保护它当然也是大家的事。
  translation: |-
    Governments and companies should indeed bear the main responsibility, but individuals cannot be ignored.
    One person's effort looks small, but together it is huge. If everyone in a city of ten million used one less plastic bag a day, that would be over three billion a year. Behavior spreads, too. After I began sorting trash, my family picked up the habit.
    Consumers can also change companies. If nobody buys overpackaged goods, they will stop making them. And the best rules are just paper unless everyone follows them.
    So we should not wait for others. Anyone can turn off lights, order less takeout and take public transport. The environment belongs to us all, and so does the job of protecting it.
  explanation: Concede a point with 的确……但, back your view with a figure and an example, and end with concrete actions.

- id: essay-interest-or-income
  type: W2
  task: Write an essay of at least 200 characters. In choosing a job, which matters more, interest or income? Give your reasons.
  topic: 选择工作时，兴趣和收入哪个更重要？请说明你的理由。
  minLength: 200
  modelAnswer: |-
    我认为，在收入能满足基本生活的情况下，兴趣更重要。
    我们每天至少要工作八个小时，而且一干{gàn}就是几十年。假如对工作毫无兴趣，工资再高，日子也会很痛苦。我姐姐原来在银行上班，待遇很好，却常常失眠。后来她辞职当了幼儿园老师，收入少了一些，整个人却变得{de}有精神{jīngshen}了。
    从长远来看，兴趣和收入也并不矛盾。一个人做自己热爱的事，就愿意主动学习，遇到困难也不会轻易放弃，因而更容易做出成绩。能力提高了，收入早晚也会增加。
    当然，每个人的情况不同。如果家里负担很重，先选择工资高的工作也完全可以理解。但即使这样，也最好给兴趣留一点儿时间，等条件成熟了再去追求它。
  translation: |-
    Provided the pay covers the basics, I think interest matters more.
    We work at least eight hours a day for decades. With no interest in the job, life is miserable however high the salary. My sister was well paid at a bank but often could not sleep. She quit to teach kindergarten; she earns less but has come alive.
    In the long run the two do not conflict. People doing what they love learn willingly and do not give up easily, so they achieve more. As ability grows, income follows sooner or later.
    Circumstances differ, of course. With heavy family burdens, choosing pay first is quite understandable. Even then, keep a little time for your interest and pursue it when conditions allow.
  explanation: A condition in the first sentence makes the claim easier to defend. 从长远来看 adds a second angle, and 当然 admits exceptions.

- id: essay-hometown-change
  type: W2
  task: Write an essay of at least 200 characters. How has the place where you live changed in recent years, and what do you think of the changes?
  topic: 近年来，你生活的地方发生了哪些变化？你如何看待这些变化？
  minLength: 200
  modelAnswer: |-
    我的家乡是一座小城市，近十年来发生了巨大的变化。
    最明显的是交通。以前去省会要坐五个小时的汽车，自从高铁开通以来，一个小时就能到达。来旅游的人多了，不少{shǎo}|年轻人也回来创业了。环境同样得到了改善。那条曾经又黑又臭的小河，如今变得{de}十分干净，每天傍晚都有许多居民在河边散步。
    不过，有些变化也让我感到遗憾。为了建高楼，好几条老街被拆掉了，我小时候常去的点心店也不见了。大家搬进了新的公寓，住得{de}更舒适了，邻居之间却变得{de}陌生了。
    总的来说，我为{wèi}家乡的发展感到高兴。同时我也希望，它在走向现代化的过程中，能保留一些自己的特色，让离开的人回来时，还能认出它。
  translation: |-
    My hometown is a small city that has changed enormously in ten years.
    Transport is the most obvious. The provincial capital was five hours by bus; since high-speed rail opened it takes one. More tourists come, and young people are returning to start businesses. The environment is better too. The once black, smelly river is now clean, and residents stroll along it every evening.
    Some changes sadden me, though. Old streets were torn down for high-rises, and the pastry shop of my childhood is gone. People live more comfortably in new apartments, but neighbors have become strangers.
    On the whole I am glad of the progress. I also hope that as it modernizes the town keeps some character, so that those who left still recognize it when they return.
  explanation: "The topic has two questions: describe changes with 以前 and 如今, then evaluate them. Including a drawback adds substance."
