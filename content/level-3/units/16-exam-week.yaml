title: Exam week
emblem: 考
words:
  - hanzi: 复习
    pinyin: fùxí
    pos: [verb]
    glosses: [to review, to revise]
    examples:
      - zh: 下周考试，我这个周末得{děi}在家复习。
        en: The exam is next week, so I have to stay home and review this weekend.
  - hanzi: 成绩
    pinyin: chéngjì
    pos: [noun]
    glosses: [grade, result, score]
    examples:
      - zh: 考试成绩什么时候出来？
        en: When do the exam results come out?
  - hanzi: 难
    pinyin: nán
    pos: [adjective, verb]
    glosses: [difficult, hard, unpleasant to]
    examples:
      - zh: 这次考试一点儿也不难。
        en: This exam wasn't hard at all.
  - hanzi: 容易
    pinyin: róngyì
    pos: [adjective]
    glosses: [easy, likely to]
    examples:
      - zh: 这个字很容易写错。
        en: It's easy to write this character wrong.
  - hanzi: 简单
    pinyin: jiǎndān
    pos: [adjective]
    glosses: [simple, easy]
    examples:
      - zh: 前面的题都很简单。
        en: The first questions were all simple.
  - hanzi: 难题
    pinyin: nántí
    pos: [noun]
    glosses: [difficult question, tough problem]
    measureWord: 道
    examples:
      - zh: 先做容易的，最后再做难题。
        en: Do the easy ones first and leave the hard questions for last.
  - hanzi: 努力
    pinyin: nǔlì
    pos: [verb, adjective]
    glosses: [to work hard, hardworking, effort]
    examples:
      - zh: 她学习一直很努力。
        en: She has always studied hard.
  - hanzi: 认真
    pinyin: rènzhēn
    pos: [adjective]
    glosses: [serious, conscientious, careful, earnest]
    examples:
      - zh: 他上课听得{de}很认真。
        en: He listens attentively in class.
  - hanzi: 记
    pinyin: jì
    pos: [verb]
    glosses: [to memorize, to write down, to remember]
    examples:
      - zh: 这么多词，我一天记不住。
        en: I can't memorize this many words in one day.
  - hanzi: 忘记
    pinyin: wàngjì
    pos: [verb]
    glosses: [to forget]
    examples:
      - zh: 别忘记写上自己的名字。
        en: Don't forget to write your name.
  - hanzi: 笔记
    pinyin: bǐjì
    pos: [noun]
    glosses: [notes]
    examples:
      - zh: 能借我看看你的笔记吗？
        en: Could I borrow your notes?
  - hanzi: 笔记本
    pinyin: bǐjìběn
    pos: [noun]
    glosses: [notebook, laptop]
    measureWord: 个
    examples:
      - zh: 我把新词都写在笔记本上。
        en: I write all the new words in my notebook.
  - hanzi: 重要
    pinyin: zhòngyào
    pos: [adjective]
    glosses: [important]
    examples:
      - zh: 这次考试对我很重要。
        en: This exam is very important to me.
  - hanzi: 得
    pinyin: dé
    pos: [verb]
    glosses: [to get, to obtain, to catch (an illness)]
    examples:
      - zh: 我这次数学得{dé}了一百分。
        en: I got a hundred in math this time.
  - hanzi: 为了
    pinyin: wèile
    pos: [preposition]
    glosses: [in order to, for the sake of]
    examples:
      - zh: 为了考上好大学，他每天学到很晚。
        en: To get into a good university, he studies late every day.
  - hanzi: 只要
    pinyin: zhǐyào
    pos: [conjunction]
    glosses: [as long as, to need only]
    examples:
      - zh: 只要认真复习，就能考好。
        en: As long as you review carefully, you'll do well.
  - hanzi: 只有
    pinyin: zhǐyǒu
    pos: [conjunction]
    glosses: [only if, only, to have only]
    examples:
      - zh: 只有多写，才能记住汉字。
        en: Only by writing a lot can you remember characters.
  - hanzi: 以上
    pinyin: yǐshàng
    pos: [noun]
    glosses: [above, or more]
    examples:
      - zh: 这次我们班的成绩都在八十分以上。
        en: Everyone in our class scored eighty or above this time.
  - hanzi: 以下
    pinyin: yǐxià
    pos: [noun]
    glosses: [below, or less]
    examples:
      - zh: 六十分以下的同学要再考一次。
        en: Students who scored below sixty must take it again.
  - hanzi: 结束
    pinyin: jiéshù
    pos: [verb]
    glosses: [to end, to finish]
    examples:
      - zh: 考试还有五分钟结束。
        en: The exam ends in five minutes.
  - hanzi: 终于
    pinyin: zhōngyú
    pos: [adverb]
    glosses: [finally, at last]
    examples:
      - zh: 终于考完了，我要睡一天！
        en: Exams are finally over. I'm going to sleep all day!
