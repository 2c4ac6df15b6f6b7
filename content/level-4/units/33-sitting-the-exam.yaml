title: Sitting the exam
emblem: 答
words:
  - hanzi: 报名
    pinyin: bàomíng
    pos: [verb]
    glosses: [to sign up, to register]
    examples:
      - zh: 汉语考试明天开始报名。
        en: Registration for the Chinese exam opens tomorrow.
  - hanzi: 报考
    pinyin: bàokǎo
    pos: [verb]
    glosses: [to apply to take an exam, to apply to (a school)]
    examples:
      - zh: 你打算报考哪个大学？
        en: Which university do you plan to apply to?
  - hanzi: 考生
    pinyin: kǎoshēng
    pos: [noun]
    glosses: [exam candidate]
    measureWord: 名
    examples:
      - zh: 考生不能把手机带进教室。
        en: Candidates may not bring phones into the classroom.
  - hanzi: 试题
    pinyin: shìtí
    pos: [noun]
    glosses: [exam question]
    measureWord: 道
    examples:
      - zh: 今年的试题比去年的容易。
        en: This year's exam questions are easier than last year's.
  - hanzi: 道
    pinyin: dào
    pos: [noun, measure word]
    glosses: ['(measure word for questions, dishes and streaks of light)', road, (measure word for doors and procedures), to say (written)]
    examples:
      - zh: 最后一道题我没做完。
        en: I didn't finish the last question.
      - zh: 这条道人少，我们从这儿走。
        en: This road is less busy. Let's go this way.
  - hanzi: 答案
    pinyin: dá'àn
    pos: [noun]
    glosses: [answer, solution]
    measureWord: 个
    examples:
      - zh: 这道题只有一个答案。
        en: This question has only one answer.
  - hanzi: 答
    pinyin: dá
    pos: [verb]
    glosses: [to answer]
    examples:
      - zh: 十道题我答对了八道。
        en: I answered eight of the ten questions correctly.
  - hanzi: 正确
    pinyin: zhèngquè
    pos: [adjective]
    glosses: [correct]
    examples:
      - zh: 请选出正确的答案。
        en: Please choose the correct answer.
  - hanzi: 仔细
    pinyin: zǐxì
    pos: [adjective]
    glosses: [careful, thorough]
    examples:
      - zh: 做完以后再仔细检查一遍。
        en: Check it over carefully when you've finished.
  - hanzi: 分数
    pinyin: fēnshù
    pos: [noun]
    glosses: [score, mark]
    examples:
      - zh: 分数不能说明一切。
        en: Scores don't tell you everything.
  - hanzi: 合格
    pinyin: hégé
    pos: [adjective]
    glosses: [up to standard, passing]
    examples:
      - zh: 六十分以上就|算合格。
        en: Sixty or above counts as a pass.
  - hanzi: 通过
    pinyin: tōngguò
    pos: [verb, preposition]
    glosses: [to pass, by means of, through]
    examples:
      - zh: 我终于通过了汉语考试。
        en: I finally passed the Chinese exam.
      - zh: 通过练习，我的听力提高了。
        en: Through practice, my listening has improved.
  - hanzi: 笔试
    pinyin: bǐshì
    pos: [verb]
    glosses: [to take a written test, written exam]
    examples:
      - zh: 上午笔试，下午考口语。
        en: The written test is in the morning and the speaking test in the afternoon.
  - hanzi: 期中
    pinyin: qīzhōng
    pos: [noun]
    glosses: [midterm]
    examples:
      - zh: 下周就要期中考试了。
        en: Midterm exams are next week.
  - hanzi: 期末
    pinyin: qīmò
    pos: [noun]
    glosses: [end of term, final]
    examples:
      - zh: 一到期末，图书馆就没有座位了。
        en: At the end of term there are no seats left in the library.
  - hanzi: 高考
    pinyin: gāokǎo
    pos: [noun]
    glosses: [national college entrance exam]
    examples:
      - zh: 高考那两{1}天，家长比孩子还紧张。
        en: During the college entrance exam, parents are more nervous than their children.
  - hanzi: 重点
    pinyin: zhòngdiǎn
    pos: [noun, adverb]
    glosses: [key point, to focus on, focus]
    examples:
      - zh: 这一课是考试的重点。
        en: This lesson is a key part of the exam.
      - zh: 今天我们重点复习语法。
        en: Today we'll focus on reviewing grammar.
  - hanzi: 部分
    pinyin: bùfen
    pos: [noun]
    glosses: [part, section]
    measureWord: 个
    examples:
      - zh: 考试分为听力和阅读两个部分。
        en: The exam is divided into two parts, listening and reading.
  - hanzi: 压力
    pinyin: yālì
    pos: [noun]
    glosses: [pressure, stress]
    examples:
      - zh: 快考试了，别给自己太大压力。
        en: The exam is coming. Don't put too much pressure on yourself.
  - hanzi: 压
    pinyin: yā
    pos: [verb]
    glosses: [to press down, to weigh on]
    examples:
      - zh: 你的本子压在词典底下了。
        en: Your notebook is pinned under the dictionary.
  - hanzi: 信心
    pinyin: xìnxīn
    pos: [noun]
    glosses: [confidence, faith]
    examples:
      - zh: 我对这次考试很有信心。
        en: I'm very confident about this exam.
  - hanzi: 千万
    pinyin: qiānwàn
    pos: [adverb]
    glosses: [be sure to, by all means, ten million]
    examples:
      - zh: 明天千万别忘了带证件。
        en: Whatever you do, don't forget your ID tomorrow.
  - hanzi: 重
    pinyin: chóng
    pos: [adverb, verb]
    glosses: [again, over]
    examples:
      - zh: 这次没考好，我想重{chóng}考。
        en: I didn't do well this time, and I want to retake it.
