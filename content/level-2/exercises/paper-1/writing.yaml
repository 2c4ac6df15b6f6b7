- id: paper-1-w1-01
  type: W1
  example:
    word: "[妈]妈"
    translation: mom
    answer: 女
  questions:
    - word: 介[绍]
      translation: to introduce
      answer: 纟
      explanation: 绍 is the silk radical 纟 plus 召.
    - word: 告[诉]
      translation: to tell
      answer: 讠
      explanation: 诉 is the speech radical 讠 plus 斥.
    - word: "[眼]睛"
      translation: eye
      answer: 目
      explanation: 眼 is the eye radical 目 plus 艮.
    - word: 地[铁]
      translation: subway
      answer: 钅
      explanation: 铁 is the metal radical 钅 plus 失.
    - word: "[运]动"
      translation: sport
      answer: 辶
      explanation: 运 is 云 with the walking radical 辶.

- id: paper-1-w2-01
  type: W2
  text: 这件衣服的颜[色]很好看。
  distractors: [巴, 绿, 四]
  translation: This top is a nice color.
  explanation: 颜色 is color. 巴 is only the lower part of 色.

- id: paper-1-w2-02
  type: W2
  text: 我想买一[点]儿水果。
  distractors: [店, 电, 占]
  translation: I want to buy some fruit.
  explanation: 一点儿 means a little. 点 has four dots at the bottom.

- id: paper-1-w2-03
  type: W2
  text: 电影已经[开]始了。
  distractors: [关, 看, 并]
  translation: The movie has already started.
  explanation: 开始 is to start. 关 means to close.

- id: paper-1-w2-04
  type: W2
  text: 今天[比]昨天热多了。
  distractors: [笔, 北, 毕]
  translation: It's much hotter today than yesterday.
  explanation: 比 bǐ compares two things. 笔 sounds the same but is a pen.

- id: paper-1-w2-05
  type: W2
  text: 我的[手]表在桌子上。
  distractors: [毛, 收, 首]
  translation: My watch is on the table.
  explanation: 手表, a watch, starts with 手, hand.
