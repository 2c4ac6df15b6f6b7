title: Life at school
emblem: 校
words:
  - hanzi: 作业
    pinyin: zuòyè
    pos: [noun]
    glosses: [homework]
    examples:
      - zh: 写完作业再看电视。
        en: Finish your homework before you watch TV.
  - hanzi: 放学
    pinyin: fàngxué
    pos: [verb]
    glosses: [to get out of school (for the day)]
    examples:
      - zh: 孩子们下午四点放学。
        en: The children get out of school at four.
  - hanzi: 年级
    pinyin: niánjí
    pos: [noun]
    glosses: [grade, school year]
    examples:
      - zh: 我儿子上小学三年级。
        en: My son is in third grade.
  - hanzi: 班级
    pinyin: bānjí
    pos: [noun]
    glosses: [class (as a school unit)]
    measureWord: 个
    examples:
      - zh: 请写上你的姓名和班级。
        en: Please write your name and class.
  - hanzi: 学期
    pinyin: xuéqī
    pos: [noun]
    glosses: [semester, term]
    measureWord: 个
    examples:
      - zh: 这个学期我选了历史课。
        en: I chose a history class this semester.
  - hanzi: 初中
    pinyin: chūzhōng
    pos: [noun]
    glosses: [junior high school, middle school]
    examples:
      - zh: 我们从初中开始就是好朋友。
        en: We've been good friends since junior high.
  - hanzi: 校园
    pinyin: xiàoyuán
    pos: [noun]
    glosses: [campus, school grounds]
    measureWord: 个
    examples:
      - zh: 秋天的校园特别漂亮。
        en: The campus is especially beautiful in the fall.
  - hanzi: 校长
    pinyin: xiàozhǎng
    pos: [noun]
    glosses: [principal, university president]
    measureWord: 位
    examples:
      - zh: 校长认识学校里的每一个学生。
        en: The principal knows every student in the school.
  - hanzi: 男生
    pinyin: nánshēng
    pos: [noun]
    glosses: [male student, boy]
    measureWord: 个
    examples:
      - zh: 我们班的男生都爱踢足球。
        en: All the boys in our class love soccer.
  - hanzi: 女生
    pinyin: nǚshēng
    pos: [noun]
    glosses: [female student, girl]
    measureWord: 个
    examples:
      - zh: 考第一的是一个女生。
        en: The student who came first is a girl.
  - hanzi: 数学
    pinyin: shùxué
    pos: [noun]
    glosses: [math, mathematics]
    examples:
      - zh: 我小时候最怕数学考试。
        en: As a kid I dreaded math tests the most.
  - hanzi: 历史
    pinyin: lìshǐ
    pos: [noun]
    glosses: [history]
    examples:
      - zh: 这个城市有两千多年的历史。
        en: This city has over two thousand years of history.
  - hanzi: 节
    pinyin: jié
    pos: [measure word, noun, verb]
    glosses: [(measure word for lessons), festival, section]
    examples:
      - zh: 我上午有四节课。
        en: I have four classes in the morning.
      - zh: 这个节你打算怎么过{guò}？
        en: How are you going to spend this holiday?
  - hanzi: 黑板
    pinyin: hēibǎn
    pos: [noun]
    glosses: [blackboard]
    measureWord: 块
    examples:
      - zh: 我看不清楚黑板上的字。
        en: I can't make out the words on the blackboard.
  - hanzi: 课本
    pinyin: kèběn
    pos: [noun]
    glosses: [textbook]
    measureWord: 本
    examples:
      - zh: 请大家打开课本。
        en: Please open your textbooks, everyone.
  - hanzi: 页
    pinyin: yè
    pos: [measure word]
    glosses: [page]
    examples:
      - zh: 今天的作业在第二十页。
        en: Today's homework is on page twenty.
  - hanzi: 铅笔
    pinyin: qiānbǐ
    pos: [noun]
    glosses: [pencil]
    measureWord: 支
    examples:
      - zh: 考试的时候请用铅笔。
        en: Please use a pencil in the exam.
  - hanzi: 纸
    pinyin: zhǐ
    pos: [noun]
    glosses: [paper]
    measureWord: 张
    examples:
      - zh: 给我一张纸，我把号码写下来。
        en: Give me a piece of paper and I'll write down the number.
  - hanzi: 图书馆
    pinyin: túshūguǎn
    pos: [noun]
    glosses: [library]
    measureWord: 个
    examples:
      - zh: 我常在图书馆写作业。
        en: I often do my homework in the library.
  - hanzi: 借
    pinyin: jiè
    pos: [verb]
    glosses: [to borrow, to lend, to make use of]
    examples:
      - zh: 我从图书馆借了两本书。
        en: I borrowed two books from the library.
  - hanzi: 还
    pinyin: huán
    pos: [verb]
    glosses: [to give back, to return]
    examples:
      - zh: 这本书我下周还{huán}给你。
        en: I'll give this book back to you next week.
