title: In the classroom
emblem: 题
words:
  - hanzi: 教室
    pinyin: jiàoshì
    pos: [noun]
    glosses: [classroom]
    measureWord: 间
    examples:
      - zh: 教室里还有两个学生。
        en: There are still two students in the classroom.
  - hanzi: 班
    pinyin: bān
    pos: [noun, measure word]
    glosses: [class (group of students), (measure word for scheduled trips), work shift]
    measureWord: 个
    examples:
      - zh: 我们班有二十个同学。
        en: There are twenty students in our class.
  - hanzi: 开始
    pinyin: kāishǐ
    pos: [verb, noun]
    glosses: [to start, beginning]
    examples:
      - zh: 我是去年开始学汉语的。
        en: I started learning Chinese last year.
      - zh: 开始的时候，我一个汉字也不认识。
        en: In the beginning, I didn't know a single character.
  - hanzi: 懂
    pinyin: dǒng
    pos: [verb]
    glosses: [to understand]
    examples:
      - zh: 老师说的我都听懂了。
        en: I understood everything the teacher said.
  - hanzi: 意思
    pinyin: yìsi
    pos: [noun]
    glosses: [meaning, idea]
    examples:
      - zh: 这个词是什么意思？
        en: What does this word mean?
  - hanzi: 词
    pinyin: cí
    pos: [noun]
    glosses: [word, lyrics]
    measureWord: 个
    examples:
      - zh: 我每天学十个新词。
        en: I learn ten new words every day.
  - hanzi: 教
    pinyin: jiāo
    pos: [verb]
    glosses: [to teach]
    examples:
      - zh: 你能教我写汉字吗？
        en: Can you teach me to write Chinese characters?
  - hanzi: 考试
    pinyin: kǎoshì
    pos: [verb, noun]
    glosses: [exam, to take an exam, test]
    measureWord: 次
    examples:
      - zh: 明天的考试几点开始？
        en: What time does tomorrow's exam start?
  - hanzi: 考
    pinyin: kǎo
    pos: [verb]
    glosses: [to take a test, to test]
    examples:
      - zh: 你这次考得{de}怎么样？
        en: How did you do on the test this time?
  - hanzi: 题
    pinyin: tí
    pos: [noun]
    glosses: [question (on a test), exercise]
    measureWord: 道
    examples:
      - zh: 这个题我不会做。
        en: I can't do this question.
  - hanzi: 错
    pinyin: cuò
    pos: [adjective]
    glosses: [wrong, mistaken, mistake, fault]
    examples:
      - zh: 这个字你写错了。
        en: You wrote this character wrong.
  - hanzi: 为什么
    pinyin: wèi shénme
    pos: [phrase]
    glosses: [why]
    examples:
      - zh: 你为什么想学中文？
        en: Why do you want to learn Chinese?
  - hanzi: 因为
    pinyin: yīnwèi
    pos: [preposition, conjunction]
    glosses: [because, because of]
    examples:
      - zh: 我学中文，因为我想去中国工作。
        en: I'm learning Chinese because I want to work in China.
  - hanzi: 所以
    pinyin: suǒyǐ
    pos: [conjunction]
    glosses: [so, therefore]
    examples:
      - zh: 明天有考试，所以我要早点儿睡。
        en: I have an exam tomorrow, so I need to go to bed early.
  - hanzi: 笔
    pinyin: bǐ
    pos: [noun, measure word]
    glosses: [pen, pencil, (measure word for sums and deals), stroke (of a character)]
    measureWord: 支
    examples:
      - zh: 我的笔坏了，你有笔吗？
        en: My pen is broken. Do you have one?
  - hanzi: 本子
    pinyin: běnzi
    pos: [noun]
    glosses: [notebook, exercise book]
    measureWord: 个
    examples:
      - zh: 请在本子上写这几个词。
        en: Please write these words in your notebook.
  - hanzi: 书包
    pinyin: shūbāo
    pos: [noun]
    glosses: [schoolbag]
    measureWord: 个
    examples:
      - zh: 弟弟的书包里都是书。
        en: My little brother's schoolbag is full of books.
  - hanzi: 开学
    pinyin: kāixué
    pos: [verb]
    glosses: [to start the school term]
    examples:
      - zh: 我们九月一号开学。
        en: Our school term starts on September 1.
  - hanzi: 高中
    pinyin: gāozhōng
    pos: [noun]
    glosses: [high school]
    examples:
      - zh: 我女儿在上高中。
        en: My daughter is in high school.
