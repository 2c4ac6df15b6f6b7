title: Coming and going
emblem: 门
words:
  - hanzi: 门
    pinyin: mén
    pos: [noun]
    glosses: [door, gate, (measure word for school subjects), (measure word for languages and skills)]
    examples:
      - zh: 外面有人，你去开一下门。
        en: Someone's outside. Go and open the door.
  - hanzi: 进
    pinyin: jìn
    pos: [verb]
    glosses: [to enter, into (after a verb), to score (a goal)]
    examples:
      - zh: 请进，请坐！
        en: Please come in and sit down!
  - hanzi: 出
    pinyin: chū
    pos: [verb]
    glosses: [to go out, to exit, out (after a verb), to produce, to occur, to put up (money), (measure word for plays)]
    examples:
      - zh: 出了地铁站就是我家。
        en: My home is right outside the subway station.
  - hanzi: 进来
    pinyin: jìnlái
    pos: [verb]
    glosses: [to come in]
    examples:
      - zh: 外面冷，快进来吧。
        en: It's cold out. Come on in.
  - hanzi: 进去
    pinyin: jìnqù
    pos: [verb]
    glosses: [to go in, in (after a verb)]
    examples:
      - zh: 里面在考试，你不能进去。
        en: There's an exam going on inside, so you can't go in.
  - hanzi: 出来
    pinyin: chūlái
    pos: [verb]
    glosses: [to come out, (marks a result or recognition after a verb)]
    examples:
      - zh: 我到你家门口了，你出来吧。
        en: I'm at your door. Come on out.
  - hanzi: 出去
    pinyin: chūqù
    pos: [verb]
    glosses: [to go out, out (after a verb)]
    examples:
      - zh: 他出去买东西了。
        en: He has gone out shopping.
  - hanzi: 回来
    pinyin: huílái
    pos: [verb]
    glosses: [to come back, back (after a verb)]
    examples:
      - zh: 爸爸晚上七点回来。
        en: Dad comes back at seven in the evening.
  - hanzi: 回去
    pinyin: huíqù
    pos: [verb]
    glosses: [to go back, back (after a verb)]
    examples:
      - zh: 不早了，我要回去了。
        en: It's getting late. I should head back.
  - hanzi: 上来
    pinyin: shànglái
    pos: [verb]
    glosses: [to come up, up (after a verb), (marks success after a verb)]
    examples:
      - zh: 我在三楼，你上来吧。
        en: I'm on the third floor. Come on up.
  - hanzi: 上去
    pinyin: shàngqù
    pos: [verb]
    glosses: [to go up, up (after a verb)]
    examples:
      - zh: 老师在五楼，我们上去找他吧。
        en: The teacher is on the fifth floor. Let's go up and find him.
  - hanzi: 下来
    pinyin: xiàlái
    pos: [verb]
    glosses: [to come down, (marks stopping or keeping after a verb)]
    examples:
      - zh: 车到了，你快下来！
        en: The car is here. Come down quickly!
  - hanzi: 下去
    pinyin: xiàqù
    pos: [verb]
    glosses: [to go down, (marks continuing after a verb)]
    examples:
      - zh: 朋友在一楼等我，我下去一下。
        en: My friend is waiting on the first floor. I'm going down for a moment.
  - hanzi: 过来
    pinyin: guòlái
    pos: [verb]
    glosses: [to come over, (marks a return to normal or coping after a verb)]
    examples:
      - zh: 你过来看看这是什么。
        en: Come over and see what this is.
  - hanzi: 过去
    sense: 1
    pinyin: guòqù
    pos: [verb]
    glosses: [to go over, to pass by, (marks losing consciousness after a verb)]
    examples:
      - zh: 你在那儿等着，我现在就过去。
        en: Wait there. I'll come over right now.
  - hanzi: 楼
    pinyin: lóu
    pos: [noun]
    glosses: [building, floor (story)]
    examples:
      - zh: 我家住在六楼。
        en: We live on the sixth floor.
  - hanzi: 门口
    pinyin: ménkǒu
    pos: [noun]
    glosses: [doorway, entrance, gate]
    examples:
      - zh: 我们在学校门口见。
        en: Let's meet at the school gate.
  - hanzi: 出门
    pinyin: chūmén
    pos: [verb]
    glosses: [to leave the house]
    examples:
      - zh: 我每天八点出门。
        en: I leave the house at eight every day.
  - hanzi: 里面
    pinyin: lǐmiàn
    pos: [noun]
    glosses: [inside]
    examples:
      - zh: 这个包里面有什么？
        en: What's inside this bag?
  - hanzi: 外面
    pinyin: wàimiàn
    pos: [noun]
    glosses: [outside]
    examples:
      - zh: 我们去外面走走吧。
        en: Let's go for a walk outside.
