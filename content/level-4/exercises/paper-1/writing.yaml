- id: write-haircut
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [man-getting-haircut]
  requiredWords: [理发]
  modelAnswer: 他的头发太长{cháng}了，所以今天去理发了。
  translation: His hair was too long, so he went for a haircut today.
  explanation: 理发 already contains its object, so do not add 头发 after it.

- id: write-traffic-jam
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [automobile taxi bus / bus automobile taxi]
  requiredWords: [堵车]
  modelAnswer: 每天上下班的时候，这条路都会堵车。
  translation: This road is jammed every day at rush hour.
  explanation: Put the time and the road before 堵车, which takes no object.

- id: write-spicy
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [hot-face steaming-bowl hot-pepper]
  requiredWords: [辣]
  modelAnswer: 这碗面条儿辣得{de}他出了一头汗。
  translation: This bowl of noodles is so spicy that his head is covered in sweat.
  explanation: 辣 is an adjective. 辣得 + a result says more than a plain 很辣.

- id: write-congratulate
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [woman-student bouquet clapping-hands]
  requiredWords: [祝贺]
  modelAnswer: 朋友们送来鲜花，祝贺她顺利毕业。
  translation: Her friends brought flowers to congratulate her on graduating.
  explanation: The pattern is 祝贺 + person + the good thing that has happened.

- id: write-key
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [key door]
  requiredWords: [钥匙]
  modelAnswer: 她走到门口才发现自己没带钥匙。
  translation: Only at the door did she find that she had not brought her key.
  explanation: 钥匙 goes with 带, 找 and 丢; its measure word is 把.

- id: essay-helpful-person
  type: W2
  task: "Write about someone who has helped you: who it was, what happened and how you felt. Write at least 80 characters."
  topic: 请介绍一个帮助过{guo}你的人。他是怎么帮助你的？你有什么感受？
  minLength: 80
  modelAnswer: 我最想感谢的人是我的邻居王阿姨。去年冬天，我刚来中国不久，有一天夜里突然发烧了。王阿姨知道以后，马上打车陪我去医院，还帮我向大夫说明情况。第二天，她又给我送来了鸡汤。她的关心让我非常感动，也让我觉得这里就像自己的家一样。
  translation: The person I most want to thank is my neighbor, Auntie Wang. Last winter, soon after I came to China, I suddenly ran a fever one night. When she found out, she took me to the hospital by taxi at once and helped me explain things to the doctor. The next day she brought me chicken soup. Her kindness moved me deeply and made this place feel like home.
  explanation: Name the person, tell one event in time order, and end with your feelings, so that every part of the topic is answered.
