- id: paper-2-w1-01
  type: W1
  example:
    word: 他[们]
    translation: they
    answer: 亻
  questions:
    - word: "[咖]啡"
      translation: coffee
      answer: 口
      explanation: 咖 is the mouth radical 口 plus 加.
    - word: "[洗]手"
      translation: to wash one's hands
      answer: 氵
      explanation: 洗 is the water radical 氵 plus 先.
    - word: "[裤]子"
      translation: pants
      answer: 衤
      explanation: 裤 is the clothing radical 衤 plus 库.
    - word: "[药]店"
      translation: pharmacy
      answer: 艹
      explanation: 药 is the grass radical 艹 over 约.
    - word: 意[思]
      translation: meaning
      answer: 心
      explanation: 思 is 田 over the heart radical 心.

- id: paper-2-w2-01
  type: W2
  text: 爷爷的[身]体非常好。
  distractors: [生, 深, 自]
  translation: Grandpa is in very good health.
  explanation: 身体 is the body or health. 生 shēng ends in a different sound.

- id: paper-2-w2-02
  type: W2
  text: 我们坐[公]交车去吧。
  distractors: [工, 么, 分]
  translation: Let's go by bus.
  explanation: 公交车 is a bus. 工 sounds the same but belongs in 工作.

- id: paper-2-w2-03
  type: W2
  text: 你的衣服洗[完]了吗？
  distractors: [玩, 元, 晚]
  translation: Have you finished washing your clothes?
  explanation: 完 wán means finished. 玩 sounds the same but means to play.

- id: paper-2-w2-04
  type: W2
  text: 他是我的高[中]同学。
  distractors: [钟, 种, 口]
  translation: He was my classmate in high school.
  explanation: 高中 is high school. 钟 sounds the same but belongs in 分钟.

- id: paper-2-w2-05
  type: W2
  text: 这是我第一[次]来中国。
  distractors: [词, 吃, 欢]
  translation: This is my first time in China.
  explanation: 次 cì counts times. 词 cí is a word.
