title: College years
emblem: 毕
words:
  - hanzi: 专业
    pinyin: zhuānyè
    pos: [noun, adjective]
    glosses: [major, specialty, professional]
    measureWord: 个
    examples:
      - zh: 你在大学学的是什么专业？
        en: What was your major in college?
      - zh: 他拍的照片非常专业。
        en: The photos he takes are very professional.
  - hanzi: 毕业
    pinyin: bìyè
    pos: [verb]
    glosses: [to graduate, graduation]
    examples:
      - zh: 我明年七月大学毕业。
        en: I graduate from college next July.
  - hanzi: 毕业生
    pinyin: bìyèshēng
    pos: [noun]
    glosses: [graduate]
    measureWord: 名
    examples:
      - zh: 今年的毕业生都找到工作了吗？
        en: Have all of this year's graduates found jobs?
  - hanzi: 入学
    pinyin: rùxué
    pos: [verb]
    glosses: [to start school, to enroll]
    examples:
      - zh: 新学生九月入学。
        en: New students enroll in September.
  - hanzi: 申请
    pinyin: shēnqǐng
    pos: [verb]
    glosses: [to apply for, application]
    examples:
      - zh: 我想申请去中国留学。
        en: I want to apply to study in China.
  - hanzi: 奖学金
    pinyin: jiǎngxuéjīn
    pos: [noun]
    glosses: [scholarship]
    examples:
      - zh: 她每年都能拿到奖学金。
        en: She gets a scholarship every year.
  - hanzi: 学费
    pinyin: xuéfèi
    pos: [noun]
    glosses: [tuition]
    examples:
      - zh: 这个大学一年的学费是多少？
        en: How much is a year's tuition at this university?
  - hanzi: 本科
    pinyin: běnkē
    pos: [noun]
    glosses: [undergraduate program]
    examples:
      - zh: 我本科学的是历史。
        en: I studied history as an undergraduate.
  - hanzi: 研究生
    pinyin: yánjiūshēng
    pos: [noun]
    glosses: [graduate student]
    measureWord: 名
    examples:
      - zh: 他一边工作，一边准备考研究生。
        en: He's preparing for graduate school exams while working.
  - hanzi: 硕士
    pinyin: shuòshì
    pos: [noun]
    glosses: [master's degree, holder of a master's]
    examples:
      - zh: 她在英国读了一年硕士。
        en: She did a one-year master's in the UK.
  - hanzi: 博士
    pinyin: bóshì
    pos: [noun]
    glosses: [doctorate, PhD]
    measureWord: 位
    examples:
      - zh: 读博士一般需要四年。
        en: A doctorate generally takes four years.
  - hanzi: 教授
    pinyin: jiàoshòu
    pos: [noun]
    glosses: [professor]
    measureWord: 位
    examples:
      - zh: 这位教授的课总是坐满了学生。
        en: This professor's classes are always full of students.
  - hanzi: 学院
    pinyin: xuéyuàn
    pos: [noun]
    glosses: [college, school (of a university)]
    measureWord: 个
    examples:
      - zh: 我妹妹在音乐学院学钢琴。
        en: My sister studies piano at the music college.
  - hanzi: 院长
    pinyin: yuànzhǎng
    pos: [noun]
    glosses: [dean, director (of a college or hospital)]
    measureWord: 位
    examples:
      - zh: 院长在会{2}上表扬了我们班。
        en: The dean praised our class at the meeting.
  - hanzi: 食堂
    pinyin: shítáng
    pos: [noun]
    glosses: [cafeteria, canteen]
    measureWord: 个
    examples:
      - zh: 学校食堂的饭又便宜又好吃。
        en: The school cafeteria's food is cheap and tasty.
  - hanzi: 暑假
    pinyin: shǔjià
    pos: [noun]
    glosses: [summer vacation]
    examples:
      - zh: 这个暑假我打算学开车。
        en: I plan to learn to drive this summer vacation.
  - hanzi: 寒假
    pinyin: hánjià
    pos: [noun]
    glosses: [winter vacation]
    examples:
      - zh: 一放寒假，我就回老家。
        en: I go back to my hometown as soon as winter vacation starts.
  - hanzi: 打工
    pinyin: dǎgōng
    pos: [verb]
    glosses: [to work a temporary or part-time job, to work part-time]
    examples:
      - zh: 他周末在咖啡店打工。
        en: He works part-time at a coffee shop on weekends.
  - hanzi: 加入
    pinyin: jiārù
    pos: [verb]
    glosses: [to join, to add]
    examples:
      - zh: 我一入学就加入了学校的排球|队。
        en: I joined the school volleyball team as soon as I enrolled.
  - hanzi: 适应
    pinyin: shìyìng
    pos: [verb]
    glosses: [to adapt, to get used to]
    examples:
      - zh: 你适应大学的生活了吗？
        en: Have you adapted to college life?
  - hanzi: 丰富
    pinyin: fēngfù
    pos: [adjective]
    glosses: [rich, plentiful, to enrich]
    examples:
      - zh: 大学生活比我想的丰富多了。
        en: College life is much richer than I expected.
  - hanzi: 优秀
    pinyin: yōuxiù
    pos: [adjective]
    glosses: [outstanding, excellent]
    examples:
      - zh: 她是我们学院最优秀的学生。
        en: She's the most outstanding student in our college.
