title: Study smarter
emblem: 学
words:
  - hanzi: 用功
    pinyin: yònggōng
    pos: [verb, adjective]
    glosses: [hardworking (at study), to study hard, diligent]
    examples:
      - zh: 她学习很用功，每天都去图书馆。
        en: She studies hard and goes to the library every day.
  - hanzi: 用心
    pinyin: yòngxīn
    pos: [adjective]
    glosses: [attentive, with care]
    examples:
      - zh: 只要用心学，就没有学不{bu}会的。
        en: Put your heart into it and there's nothing you can't learn.
  - hanzi: 好学
    pinyin: hàoxué
    pos: [verb]
    glosses: [to be eager to learn]
    examples:
      - zh: 这孩子聪明好学，总爱提问。
        en: This child is bright and eager to learn, always asking questions.
  - hanzi: 专注
    pinyin: zhuānzhù
    pos: [adjective]
    glosses: [focused, absorbed, to concentrate]
    examples:
      - zh: 他画画时非常专注。
        en: He is utterly focused when he paints.
  - hanzi: 下功夫
    pinyin: xià gōngfu
    pos: [phrase]
    glosses: [to put in time and effort]
    examples:
      - zh: 想写好汉字，就得{děi}下功夫。
        en: To write characters well, you have to put in the work.
  - hanzi: 补课
    pinyin: bǔkè
    pos: [verb]
    glosses: [to make up a missed lesson]
    examples:
      - zh: 我病了一周，老师答应给我补课。
        en: I was sick for a week, and the teacher agreed to catch me up.
  - hanzi: 补习
    pinyin: bǔxí
    pos: [verb]
    glosses: [to take extra lessons, to tutor]
    examples:
      - zh: 他每周六去补习数学。
        en: He takes extra math lessons every Saturday.
  - hanzi: 辅导
    pinyin: fǔdǎo
    pos: [verb]
    glosses: [to tutor, to coach]
    examples:
      - zh: 爸爸每晚辅导我做作业。
        en: Dad helps me with my homework every evening.
  - hanzi: 讲解
    pinyin: jiǎngjiě
    pos: [verb]
    glosses: [to explain, to talk through]
    examples:
      - zh: 导游给我们讲解了古塔的历史。
        en: The guide explained the old pagoda's history to us.
  - hanzi: 解答
    pinyin: jiědá
    pos: [verb]
    glosses: [to answer, to explain]
    examples:
      - zh: 专家现场解答了大家的疑问。
        en: The expert answered everyone's questions on the spot.
  - hanzi: 示范
    pinyin: shìfàn
    pos: [verb]
    glosses: [to demonstrate, demonstration]
    examples:
      - zh: 教练先给我们示范了一遍。
        en: The coach demonstrated it for us first.
  - hanzi: 纠正
    pinyin: jiūzhèng
    pos: [verb]
    glosses: [to correct]
    examples:
      - zh: 老师耐心地{de}纠正我的发音。
        en: The teacher patiently corrected my pronunciation.
  - hanzi: 巩固
    pinyin: gǒnggù
    pos: [adjective, verb]
    glosses: [to consolidate, solid]
    examples:
      - zh: 及时复习才能巩固知识。
        en: Only prompt review consolidates what you've learned.
      - zh: 两国的友谊十分巩固。
        en: The friendship between the two countries is very solid.
  - hanzi: 强化
    pinyin: qiánghuà
    pos: [verb]
    glosses: [to strengthen, to intensify, to reinforce]
    examples:
      - zh: 考试前，我们要强化听力训练。
        en: We need to step up listening practice before the exam.
  - hanzi: 难点
    pinyin: nándiǎn
    pos: [noun]
    glosses: [difficult point]
    examples:
      - zh: 声调是学汉语的一个难点。
        en: Tones are one of the hard parts of learning Chinese.
  - hanzi: 要点
    pinyin: yàodiǎn
    pos: [noun]
    glosses: [main point]
    examples:
      - zh: 听讲座时，记下要点就够了。
        en: At a lecture, noting the main points is enough.
  - hanzi: 薄弱
    pinyin: bóruò
    pos: [adjective]
    glosses: [weak, underdeveloped]
    examples:
      - zh: 听力是我的薄弱环节。
        en: Listening is my weak spot.
  - hanzi: 技巧
    pinyin: jìqiǎo
    pos: [noun]
    glosses: [technique, skill, trick]
    examples:
      - zh: 老师教了我们一些面试技巧。
        en: The teacher taught us some interview techniques.
  - hanzi: 入门
    pinyin: rùmén
    pos: [verb, noun]
    glosses: [to learn the basics, introductory course]
    examples:
      - zh: 围棋入门容易，精通很难。
        en: Go is easy to pick up but hard to master.
  - hanzi: 模拟
    pinyin: mónǐ
    pos: [verb]
    glosses: [to simulate, mock]
    examples:
      - zh: 下周有一次模拟考试。
        en: There's a mock exam next week.
  - hanzi: 历年
    pinyin: lìnián
    pos: [noun]
    glosses: [over the years, past years]
    examples:
      - zh: 我把历年的试题都做了一遍。
        en: I've worked through all the past years' exam questions.
  - hanzi: 抄
    pinyin: chāo
    pos: [verb]
    glosses: [to copy]
    examples:
      - zh: 作业要自己做，不能抄别人的。
        en: Do your own homework; don't copy someone else's.
  - hanzi: 枯燥
    pinyin: kūzào
    pos: [adjective]
    glosses: [dull, dry, boring]
    examples:
      - zh: 他能把枯燥的语法讲得{de}很有趣。
        en: He can make dry grammar interesting.
  - hanzi: 优异
    pinyin: yōuyì
    pos: [adjective]
    glosses: [outstanding, excellent]
    examples:
      - zh: 她以优异的成绩考上了大学。
        en: She got into college with outstanding grades.
  - hanzi: 卡片
    pinyin: kǎpiàn
    pos: [noun]
    glosses: [card]
    measureWord: 张
    examples:
      - zh: 我把新学的词写在卡片上。
        en: I write newly learned words on cards.
