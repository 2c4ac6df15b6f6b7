- id: write-flight
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [airplane-departure luggage / =9:30]
  requiredWords: [航班]
  modelAnswer: 我乘坐的航班九点半准时起飞。
  translation: My flight takes off at 9:30 sharp.
  explanation: 航班 goes with 乘坐 and 起飞. Put the time before the verb.

- id: write-repair
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [man-mechanic wrench bicycle]
  requiredWords: [修理]
  modelAnswer: 师傅正在帮我修理坏了的自行车。
  translation: The mechanic is repairing my broken bicycle.
  explanation: 修理 takes the broken thing as its object; 正在 shows the action in progress.

- id: write-excited
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [star-struck trophy party-popper]
  requiredWords: [激动]
  modelAnswer: 听到自己得{dé}了第一名，她激动得{de}跳了起来。
  translation: On hearing that she had come first, she jumped with excitement.
  explanation: Give the cause first, then 激动得 + what the person did.

- id: write-mail-parcel
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [woman package postbox]
  requiredWords: [寄]
  modelAnswer: 她想把这箱礼物寄给国外的朋友。
  translation: She wants to mail this box of presents to a friend abroad.
  explanation: Use 把 + object + 寄给 + person.

- id: write-stroll
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [man-walking woman-walking deciduous-tree]
  requiredWords: [散步]
  modelAnswer: 他们俩每天晚饭后都去公园散步。
  translation: The two of them take a walk in the park after dinner every day.
  explanation: "散步 takes no object, so the location goes before it: 去公园散步."

- id: essay-good-habit
  type: W2
  task: "Describe a good habit of yours: how you formed it and what it has done for you. Write at least 80 characters."
  topic: 请介绍你的一个好习惯。你是怎么养成这个习惯的？它给你带来了什么好处？
  minLength: 80
  modelAnswer: 我有一个好习惯，就是每天早晨跑步。两年前，我经常感冒，大夫建议我多锻炼。刚开始我总是起不来，于是约了一个朋友，两个人互相提醒，慢慢就坚持下来了。现在我不仅很少生病，而且上课时也不困了。跑步还让我明白，只要坚持，就会有变化。
  translation: "I have a good habit: I run every morning. Two years ago I often caught colds, and the doctor advised more exercise. At first I could never get up, so I teamed up with a friend, we reminded each other, and gradually I kept it up. Now I rarely get sick and am no longer sleepy in class. Running has also taught me that if you keep at something, things change."
  explanation: Name the habit, explain how it began, then list the benefits with 不仅……而且…….
