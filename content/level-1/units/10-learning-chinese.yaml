title: Learning Chinese
emblem: 学
words:
  - hanzi: 说
    pinyin: shuō
    pos: [verb]
    glosses: [to speak, to say, to tell]
    examples:
      - zh: 你会说汉语吗？
        en: Can you speak Chinese?
  - hanzi: 汉语
    pinyin: Hànyǔ
    pos: [noun]
    glosses: [Chinese (language), Mandarin]
    examples:
      - zh: 我会说一点儿汉语。
        en: I can speak a little Chinese.
  - hanzi: 会
    sense: 1
    pinyin: huì
    pos: [verb]
    glosses: [can (a learned skill), to know how to, will, to be good at]
    examples:
      - zh: 我不会开车。
        en: I can't drive.
  - hanzi: 学习
    pinyin: xuéxí
    pos: [verb]
    glosses: [to study, to learn]
    examples:
      - zh: 她在北京学习汉语。
        en: She is studying Chinese in Beijing.
  - hanzi: 学
    pinyin: xué
    pos: [verb]
    glosses: [to learn, to take up, to study, to imitate, (suffix for a field of study)]
    examples:
      - zh: 我想学做中国菜。
        en: I want to learn to cook Chinese food.
  - hanzi: 老师
    pinyin: lǎoshī
    pos: [noun]
    glosses: [teacher]
    measureWord: 个
    examples:
      - zh: 老师，这个字怎么读？
        en: Teacher, how do you read this character?
  - hanzi: 学生
    pinyin: xuéshēng
    pos: [noun]
    glosses: [student]
    measureWord: 个
    examples:
      - zh: 王老师有三十个学生。
        en: Ms. Wang has thirty students.
  - hanzi: 同学
    pinyin: tóngxué
    pos: [noun]
    glosses: [classmate, schoolmate]
    measureWord: 个
    examples:
      - zh: 他是我的大学同学。
        en: He is my classmate from college.
  - hanzi: 学校
    pinyin: xuéxiào
    pos: [noun]
    glosses: [school]
    measureWord: 个
    examples:
      - zh: 我们学校很漂亮。
        en: Our school is beautiful.
  - hanzi: 中文
    pinyin: Zhōngwén
    pos: [noun]
    glosses: [Chinese (especially written)]
    examples:
      - zh: 你有中文名字吗？
        en: Do you have a Chinese name?
  - hanzi: 写
    pinyin: xiě
    pos: [verb]
    glosses: [to write]
    examples:
      - zh: 请在这儿写你的名字。
        en: Please write your name here.
  - hanzi: 汉字
    pinyin: Hànzì
    pos: [noun]
    glosses: [Chinese character]
    measureWord: 个
    examples:
      - zh: 我会写一百个汉字。
        en: I can write a hundred Chinese characters.
  - hanzi: 字
    pinyin: zì
    pos: [noun]
    glosses: [character, handwriting, word]
    measureWord: 个
    examples:
      - zh: 你写的字真好看。
        en: Your handwriting is really nice.
  - hanzi: 读
    pinyin: dú
    pos: [verb]
    glosses: [to read, to read aloud, to study]
    examples:
      - zh: 请你读一下这个字。
        en: Please read this character aloud.
  - hanzi: 书
    pinyin: shū
    pos: [noun]
    glosses: [book]
    measureWord: 本
    examples:
      - zh: 我的书在桌子上。
        en: My book is on the desk.
  - hanzi: 本
    sense: 1
    pinyin: běn
    pos: [measure word]
    glosses: [(measure word for books), notebook]
    examples:
      - zh: 我买了三本中文书。
        en: I bought three Chinese books.
  - hanzi: 问
    pinyin: wèn
    pos: [verb]
    glosses: [to ask]
    examples:
      - zh: 我不知道，你去问老师吧。
        en: I don't know. Go ask the teacher.
  - hanzi: 问题
    pinyin: wèntí
    pos: [noun]
    glosses: [question, problem]
    measureWord: 个
    examples:
      - zh: 老师，我有一个问题。
        en: Teacher, I have a question.
  - hanzi: 知道
    pinyin: zhīdào
    pos: [verb]
    glosses: [to know (a fact)]
    examples:
      - zh: 你知道他的名字吗？
        en: Do you know his name?
  - hanzi: 对
    pinyin: duì
    pos: [adjective, preposition, verb, measure word]
    glosses: [right, correct, to, toward, pair, to face, to match]
    examples:
      - zh: 对，我是他的学生。
        en: That's right, I'm his student.
      - zh: 老师对我们很好。
        en: The teacher is very good to us.
