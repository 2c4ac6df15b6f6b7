title: School days
emblem: 课
words:
  - hanzi: 幼儿园
    pinyin: yòu'éryuán
    pos: [noun]
    glosses: [kindergarten, preschool]
    measureWord: 所
    examples:
      - zh: 我五点要去幼儿园接女儿。
        en: I have to pick my daughter up from kindergarten at five.
  - hanzi: 语文
    pinyin: yǔwén
    pos: [noun]
    glosses: [Chinese (as a school subject), language arts]
    examples:
      - zh: 语文老师让我们每天写日记。
        en: Our Chinese teacher has us write in a diary every day.
  - hanzi: 物理
    pinyin: wùlǐ
    pos: [noun]
    glosses: [physics]
    examples:
      - zh: 物理老师用气球做了个实验。
        en: The physics teacher did an experiment with a balloon.
  - hanzi: 化学
    pinyin: huàxué
    pos: [noun]
    glosses: [chemistry]
    examples:
      - zh: 今天的化学课要做实验。
        en: We're doing an experiment in chemistry class today.
  - hanzi: 地理
    pinyin: dìlǐ
    pos: [noun]
    glosses: [geography]
    examples:
      - zh: 他爱看地图，地理学得{de}很好。
        en: He loves maps and is good at geography.
  - hanzi: 美术
    pinyin: měishù
    pos: [noun]
    glosses: [fine arts, art]
    examples:
      - zh: 女儿最喜欢上美术课。
        en: Art is my daughter's favorite class.
  - hanzi: 教材
    pinyin: jiàocái
    pos: [noun]
    glosses: [textbook, teaching material]
    measureWord: 本
    examples:
      - zh: 这本教材适合初级水平的学生。
        en: This textbook suits beginners.
  - hanzi: 试卷
    pinyin: shìjuàn
    pos: [noun]
    glosses: [exam paper, test paper]
    measureWord: 份
    examples:
      - zh: 请先在试卷上写好姓名。
        en: First write your name on the exam paper.
  - hanzi: 题目
    pinyin: tímù
    pos: [noun]
    glosses: [exam question, title, topic]
    measureWord: 道
    examples:
      - zh: 看清楚题目再回答。
        en: Read the question carefully before answering.
  - hanzi: 及格
    pinyin: jígé
    pos: [verb]
    glosses: [to pass (an exam)]
    examples:
      - zh: 我数学差两分就及格了。
        en: I was two points short of passing math.
  - hanzi: 橡皮
    pinyin: xiàngpí
    pos: [noun]
    glosses: [eraser]
    measureWord: 块
    examples:
      - zh: 我写错了，借一下你的橡皮。
        en: I made a mistake. Let me borrow your eraser.
  - hanzi: 尺子
    pinyin: chǐzi
    pos: [noun]
    glosses: [ruler (for measuring)]
    measureWord: 把
    examples:
      - zh: 没有尺子，我画不{bu}直。
        en: I can't draw it straight without a ruler.
  - hanzi: 铃
    pinyin: líng
    pos: [noun]
    glosses: [bell]
    examples:
      - zh: 铃响了，快进教室吧。
        en: The bell has rung. Get into the classroom.
  - hanzi: 提问
    pinyin: tíwèn
    pos: [verb]
    glosses: [to ask a question]
    examples:
      - zh: 有不明白的地方，可以举手提问。
        en: If anything is unclear, raise your hand and ask.
  - hanzi: 专心
    pinyin: zhuānxīn
    pos: [adjective]
    glosses: [focused, attentive, to concentrate]
    examples:
      - zh: 开车要专心，别打电话。
        en: Concentrate when you drive and stay off the phone.
  - hanzi: 改正
    pinyin: gǎizhèng
    pos: [verb]
    glosses: [to correct (a mistake)]
    examples:
      - zh: 发现错误就要及时改正。
        en: Correct mistakes as soon as you find them.
  - hanzi: 进步
    pinyin: jìnbù
    pos: [verb, adjective]
    glosses: [to make progress, progressive, progress, to improve]
    examples:
      - zh: 你的口语进步真快！
        en: Your spoken Chinese is improving so fast!
  - hanzi: 填
    pinyin: tián
    pos: [verb]
    glosses: [to fill in, to fill up]
    examples:
      - zh: 请先填一下这张表。
        en: Please fill in this form first.
  - hanzi: 册
    pinyin: cè
    pos: [measure word]
    glosses: [(measure word for books), volume]
    examples:
      - zh: 这套教材一共有六册。
        en: This set of textbooks has six volumes.
  - hanzi: 奖励
    pinyin: jiǎnglì
    pos: [verb]
    glosses: [to reward, award]
    examples:
      - zh: 考得{de}好，爸爸奖励了我一辆自行车。
        en: Dad rewarded me with a bike for doing well on the exam.
  - hanzi: 罚
    pinyin: fá
    pos: [verb]
    glosses: [to punish, to fine]
    examples:
      - zh: 谁输了就罚谁洗碗。
        en: Whoever loses has to do the dishes.
  - hanzi: 集合
    pinyin: jíhé
    pos: [verb]
    glosses: [to assemble, to gather, to meet up]
    examples:
      - zh: 明天早上八点在学校门口集合。
        en: Meet at the school gate at eight tomorrow morning.
  - hanzi: 集体
    pinyin: jítǐ
    pos: [noun]
    glosses: [group, collective]
    examples:
      - zh: 周五全班集体去参观博物馆。
        en: On Friday the whole class is visiting the museum as a group.
  - hanzi: 抓紧
    pinyin: zhuājǐn
    pos: [verb]
    glosses: [to make the most of (time), to hold tight]
    examples:
      - zh: 快考试了，抓紧时间复习吧。
        en: The exam is coming, so make the most of your time to review.
  - hanzi: 集中
    pinyin: jízhōng
    pos: [verb, adjective]
    glosses: [to concentrate, focused, to focus, to gather]
    examples:
      - zh: 太吵了，我没法儿集中精力。
        en: It's so noisy that I can't concentrate.
