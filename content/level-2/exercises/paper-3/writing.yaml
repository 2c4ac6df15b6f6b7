- id: paper-3-w1-01
  type: W1
  example:
    word: "[吃]饭"
    translation: to eat
    answer: 口
  questions:
    - word: "[晴]天"
      translation: sunny day
      answer: 日
      explanation: 晴 is the sun radical 日 plus 青.
    - word: 足[球]
      translation: soccer
      answer: 王
      explanation: 球 is the radical 王 plus 求.
    - word: "[姓]名"
      translation: full name
      answer: 女
      explanation: 姓 is the woman radical 女 plus 生.
    - word: 商[场]
      translation: mall
      answer: 土
      explanation: 场 has the earth radical 土 on the left.
    - word: 头[疼]
      translation: headache
      answer: 疒
      explanation: 疼 is the sickness radical 疒 around 冬.

- id: paper-3-w2-01
  type: W2
  text: 我家就在学校后[面]。
  distractors: [而, 见, 们]
  translation: My home is right behind the school.
  explanation: 后面 means behind. 而 lacks the closed bottom of 面.

- id: paper-3-w2-02
  type: W2
  text: 我经[常]跟朋友打球。
  distractors: [长, 场, 堂]
  translation: I often play ball with friends.
  explanation: 经常 means often. 长 sounds the same but means long.

- id: paper-3-w2-03
  type: W2
  text: 你喜欢喝[红]茶吗？
  distractors: [工, 江, 绿]
  translation: Do you like black tea?
  explanation: 红 hóng, red, is 纟 plus 工. Chinese calls black tea red tea.

- id: paper-3-w2-04
  type: W2
  text: 请问，车[站]怎么走？
  distractors: [占, 店, 点]
  translation: Excuse me, how do I get to the station?
  explanation: 站 zhàn is 立, to stand, plus 占.

- id: paper-3-w2-05
  type: W2
  text: 你说什么？我没听[见]。
  distractors: [件, 间, 贝]
  translation: What did you say? I didn't hear.
  explanation: 听见 is to hear. 件 sounds the same but is a measure word.
