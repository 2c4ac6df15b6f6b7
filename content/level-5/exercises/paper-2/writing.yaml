- id: story-birthday-cake
  type: W1
  task: Write a story of at least 100 characters that follows the four pictures in order.
  pictures:
    - spiral-calendar / man thinking-face
    - man-cook / egg glass-of-milk
    - fire birthday-cake / face-screaming-in-fear
    - man woman / steaming-bowl
  minLength: 100
  modelAnswer: 上周六是妻子的生日，李明想来想去，决定亲自做一个蛋糕，给她一个惊喜。他买来鸡蛋和牛奶，一边看视频一边学，忙了整整一个下午。没想到，他把温度调{tiáo}得太高，蛋糕被烤得{de}又黑又硬，根本没法儿吃。眼看妻子就要下班了，他只好赶紧煮了一碗面条儿。妻子知道以后，不但没有失望，反而感动地说：“这是我收到过{guo}的最好的生日礼物。”
  translation: Last Saturday was his wife's birthday, and after much thought Li Ming decided to surprise her with a homemade cake. He bought eggs and milk and spent the whole afternoon following a video. But he set the temperature too high, and the cake came out black, hard and inedible. With his wife about to finish work, he hurriedly cooked a bowl of noodles. When she found out, far from being disappointed, she was moved and said, "This is the best birthday present I've ever had."
  explanation: Follow plan, attempt, accident and outcome. 没想到 marks the turn, and 不但没有……反而 gives the ending its surprise.

- id: essay-city-or-hometown
  type: W2
  task: Write an essay of at least 200 characters. After graduating, would you rather stay in a big city or work in your hometown? Give your reasons.
  topic: 毕业以后，你愿意留在大城市，还是回到家乡工作？请说明理由。
  minLength: 200
  modelAnswer: |-
    如果让我选择，我愿意先在大城市工作几年，再回到家乡。
    大城市最大的优势是机会多。那里集中了各行各业的优秀人才，和他们一起工作，能学到书本上没有的东西。对刚毕业的人来说，这比工资更重要。我哥哥在上海工作了三年，虽然很辛苦，但能力提高得{de}非常快。
    不过，我并不打算一直留在那里。首先，大城市的房租太高，每天|上下班也要花很长{cháng}时间。其次，父母的年纪越来越大，我希望能多陪伴他们。再说，家乡近年来发展迅速，正需要有经验的年轻人。
    总之，在哪里工作没有标准答案，关键是要清楚自己在每个阶段最需要什么。
  translation: |-
    Given the choice, I would work in a big city for a few years and then go home.
    A big city's greatest advantage is opportunity. It gathers talent from every field, and working with such people teaches what books cannot. For a new graduate that matters more than pay. My brother has worked in Shanghai for three years; it is hard, but he has improved very fast.
    I would not stay forever, though. First, rents are high and commutes long. Second, my parents are getting older and I want to be with them more. Besides, my hometown is developing quickly and needs experienced young people.
    In short, there is no standard answer. The key is knowing what you need most at each stage.
  explanation: Answer the question in the first line, give each side a paragraph, order the reasons with 首先, 其次 and 再说, and close with 总之.
