- id: essay-meaningful-gift
  type: W2
  task: 'Describe a gift that you received: who gave it, and why it matters to you. Write at least 80 characters.'
  topic: 请介绍你收到过{guo}的一件礼物。它是谁送的？为什么对你很重要？
  minLength: 80
  modelAnswer: 我收到过{guo}的最特别的礼物是一个小本子，那是我出国留学前妈妈送的。她在里面写了二十个菜的做法，全都是我爱吃的。刚到国外时，我很不适应，一想家就按照本子做一个菜。虽然味道不如妈妈做的好，但是吃完心里就舒服多了。这件礼物不贵，却让我感受到了她的爱。
  translation: The most special gift I have received is a small notebook that my mother gave me before I went abroad to study. In it she had written twenty recipes, all my favorites. At first I found it hard to adjust, and whenever I was homesick I cooked something from it. It never tasted as good as hers, but I felt much better afterward. The gift cost little, yet it let me feel her love.
  explanation: Say what it is and who gave it, tell how you used it, and end with what it means to you.

- id: essay-study-alone-or-together
  type: W2
  task: Do you prefer to study alone or with others? Give your reasons. Write at least 80 characters.
  topic: 你喜欢一个人学习，还是和别人一起学习？为什么？
  minLength: 80
  modelAnswer: 我更喜欢和别人一起学习。首先，遇到不懂的问题可以马上讨论，比自己查资料快得{de}多。其次，我一个人的时候总想看手机，而看到朋友那么认真，我就不好意思玩了。当然，一起学习也有缺点，有时候聊着聊着就忘了时间。所以我们规定，每学习一个小时才能休息十分钟。
  translation: 'I prefer studying with others. First, I can discuss anything I don''t understand right away, which is much faster than looking it up. Second, on my own I keep wanting to check my phone, but seeing my friends so focused makes me ashamed to. Of course it has drawbacks: sometimes we chat and lose track of time. So we have a rule of a ten-minute break only after each hour of study.'
  explanation: State your choice, order the reasons with 首先 and 其次, then admit a drawback and say how you handle it.

- id: essay-hometown-change
  type: W2
  task: Describe one way in which your hometown has changed, and say what you think of it. Write at least 80 characters.
  topic: 这些年你的家乡有什么变化？你怎么看这些变化？
  minLength: 80
  modelAnswer: 这些年，我的家乡变化最大的是交通。以前从我家去市区只有一趟公交车，路上要花一个多小时。三年前通了地铁，现在二十分钟就能到。随着交通越来越方便，来旅游的人增加了，很多年轻人也回来开店。尽管家乡没有过去{2}那么安静了，我还是为{wèi}它的发展感到高兴。
  translation: The biggest change in my hometown in recent years is transportation. There used to be only one bus from my home to downtown, and it took over an hour. The subway opened three years ago, and now it takes twenty minutes. As travel has become easier, more tourists have come and many young people have returned to open shops. The town is not as quiet as it was, but I am still glad to see it develop.
  explanation: Pick one change, contrast 以前 with 现在, and finish with your opinion.

- id: essay-handling-stress
  type: W2
  task: Say when you feel under pressure and how you relax. Write at least 80 characters.
  topic: 你什么时候会觉得压力大？你一般用什么方法让自己放松？
  minLength: 80
  modelAnswer: 每到月底，工作任务特别多，我就会觉得压力很大，甚至晚上睡不着{zháo}。这时候，我一般会去公园跑半个小时，出一身汗以后，心情就轻松多了。另外，我还会把要做的事情写下来，按照顺序一件一件地{de}完成。我发现，只要开始行动，事情往往没有想的那么难。
  translation: At the end of each month I have so many tasks that I feel great pressure and can't even sleep. Then I usually run in the park for half an hour, and after a good sweat I feel much lighter. I also write down what I have to do and finish the items one by one, in order. I find that once I get started, things are often not as hard as I thought.
  explanation: 'Answer both questions: name the situation first, then give two methods linked by 另外.'

- id: essay-learning-from-mistake
  type: W2
  task: Describe a mistake that you made and what you learned from it. Write at least 80 characters.
  topic: 请写一件你做错的事。你从中|学到了什么？
  minLength: 80
  modelAnswer: 去年，我的一本书找不到了，我怀疑是同学拿的，还对他发了脾气。没想到第二天，我在自己的床底下发现了那本书。我非常后悔，马上去向他道歉。他不但原谅了我，还请我喝了咖啡。这件事让我明白，在弄清楚情况之前，千万不要随便怀疑别人，否则很容易失去朋友。
  translation: Last year I couldn't find a book of mine, suspected a classmate of taking it, and lost my temper with him. The next day I found it under my own bed. I was very sorry and went to apologize at once. He not only forgave me but bought me a coffee. It taught me never to suspect people before I know the facts, or I may easily lose a friend.
  explanation: Tell the event in time order, then introduce the lesson with 这件事让我明白.

- id: essay-children-housework
  type: W2
  task: Should children be paid for helping at home? Give your view and your reasons. Write at least 80 characters.
  topic: 有的父母在孩子打扫房间、洗碗以后会给他们钱。你同意这种做法吗？为什么？
  minLength: 80
  modelAnswer: 我不太同意这种做法。孩子也是家里的一员，打扫房间、洗碗本来就是他们的责任。如果每次都给钱，他们可能会觉得这些事是为{wèi}父母做的，没有钱就不愿意干{gàn}了。我小时候帮妈妈洗碗，她从来不给钱，但总会认真地{de}说声谢谢。我认为，表扬和感谢比钱更有效。
  translation: I don't really agree with it. Children are members of the family, and cleaning and washing dishes are their responsibility anyway. If they are paid every time, they may think they do these things for their parents and refuse to do them without money. When I washed dishes as a child, my mother never paid me, but she always thanked me sincerely. I think praise and thanks work better than money.
  explanation: Give your position first, support it with a reason and an experience, and restate it at the end.
