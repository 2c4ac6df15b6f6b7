- id: paper-1-w1-01
  type: W1
  text: 我们公司[附]近有一个很大的公园。
  distractors: [服, 复, 付]
  translation: There is a big park near our office.
  explanation: 附近 means nearby, and 附 is 阝 plus 付.

- id: paper-1-w1-02
  type: W1
  text: 今天的作[业]不多，我已经写完了。
  distractors: [夜, 页, 也]
  translation: There wasn't much homework today. I've finished it.
  explanation: 作业 is homework. 页 sounds the same but is a page.

- id: paper-1-w1-03
  type: W1
  text: 你的感[冒]好点儿了吗？还发烧吗？
  distractors: [帽, 毛, 昌]
  translation: Is your cold any better? Do you still have a fever?
  explanation: 感冒 is a cold. 帽 adds 巾 and means a hat.

- id: paper-1-w1-04
  type: W1
  text: 太[阳]出来了，我们去外面走走吧。
  distractors: [羊, 阴, 养]
  translation: The sun is out. Let's go for a walk.
  explanation: 太阳 is the sun. 阳 has 日, while 阴, overcast, has 月.

- id: paper-1-w1-05
  type: W1
  text: 这件事很[重]要，你一定别忘了。
  distractors: [种, 中, 众]
  translation: This is very important. Be sure not to forget.
  explanation: 重要 means important. 种 zhǒng is a kind.

- id: paper-1-w2-01
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [man-climbing mountain]
  requiredWords: [爬]
  modelAnswer: 他周末经常去爬山。
  translation: He often goes mountain climbing on weekends.
  explanation: 爬 takes 山 as its object, and the time comes before the verb.

- id: paper-1-w2-02
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [woman dress]
  requiredWords: [裙子]
  modelAnswer: 她新买的这条裙子真漂亮。
  translation: The dress she just bought is really pretty.
  explanation: The measure word for 裙子 is 条.

- id: paper-1-w2-03
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [boy toothbrush]
  requiredWords: [刷]
  modelAnswer: 弟弟每天睡觉以前都刷牙。
  translation: My little brother brushes his teeth every day before bed.
  explanation: 刷 goes with 牙, and the time phrase comes before the verb.

- id: paper-1-w2-04
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [old-man newspaper]
  requiredWords: [报纸]
  modelAnswer: 爷爷正在认真地{de}看报纸。
  translation: Grandpa is reading the newspaper intently.
  explanation: The verb for 报纸 is 看 or 读, and 正在 shows an action in progress.

- id: paper-1-w2-05
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [girl loudly-crying-face]
  requiredWords: [哭]
  modelAnswer: 这个小女孩儿难过得{de}哭了。
  translation: The little girl was so sad that she cried.
  explanation: 哭 takes no object here. 得 links the feeling to its result.
