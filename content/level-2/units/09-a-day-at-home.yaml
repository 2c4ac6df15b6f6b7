title: A day at home
emblem: 床
words:
  - hanzi: 每
    pinyin: měi
    pos: [pronoun, adverb]
    glosses: [every, each]
    examples:
      - zh: 我每天七点起床。
        en: I get up at seven every day.
  - hanzi: 起来
    pinyin: qǐlái
    pos: [verb]
    glosses: [to get up, to rise, to stand up, (marks the start of an action after a verb), '(marks an impression after a verb, as in "looks" or "sounds")', (marks gathering or putting away after a verb)]
    examples:
      - zh: 九点了，快起来！
        en: It's nine o'clock. Get up!
  - hanzi: 床
    pinyin: chuáng
    pos: [noun]
    glosses: [bed, (measure word for quilts)]
    measureWord: 张
    examples:
      - zh: 猫在我的床上睡觉。
        en: The cat is sleeping on my bed.
  - hanzi: 洗
    pinyin: xǐ
    pos: [verb]
    glosses: [to wash]
    examples:
      - zh: 水果我已经洗好了。
        en: I've already washed the fruit.
  - hanzi: 打开
    pinyin: dǎkāi
    pos: [verb]
    glosses: [to open, to turn on]
    examples:
      - zh: 他一回家就打开电视。
        en: He turns on the TV as soon as he gets home.
  - hanzi: 拿
    pinyin: ná
    pos: [verb]
    glosses: [to take, to hold, to fetch, to get]
    examples:
      - zh: 你帮我拿一下手机。
        en: Hold my phone for me for a second.
  - hanzi: 帮
    pinyin: bāng
    pos: [verb]
    glosses: [to help (someone)]
    examples:
      - zh: 我来帮你洗菜。
        en: Let me help you wash the vegetables.
  - hanzi: 帮忙
    pinyin: bāngmáng
    pos: [verb]
    glosses: [to lend a hand, to do a favor, to help]
    examples:
      - zh: 你要我帮忙吗？
        en: Do you need me to lend a hand?
  - hanzi: 上面
    pinyin: shàngmiàn
    pos: [noun]
    glosses: [on top, above]
    examples:
      - zh: 桌子上面的书是谁的？
        en: Whose is the book on the table?
  - hanzi: 下面
    pinyin: xiàmiàn
    pos: [noun]
    glosses: [underneath, below, next]
    examples:
      - zh: 你的笔在椅子下面。
        en: Your pen is under the chair.
  - hanzi: 着
    pinyin: zhe
    pos: [particle]
    glosses: [(ongoing state particle)]
    examples:
      - zh: 门开着，你进来吧。
        en: The door is open. Come in.
  - hanzi: 正
    pinyin: zhèng
    pos: [adverb, adjective]
    glosses: [right now, just (doing), exactly, main]
    examples:
      - zh: 我正做饭呢，你等一下。
        en: I'm in the middle of cooking. Hang on.
  - hanzi: 一会儿
    pinyin: yíhuìr
    pos: [quantity, adverb]
    glosses: [a little while, a moment]
    examples:
      - zh: 我想在床上休息一会儿。
        en: I'd like to rest on the bed for a while.
  - hanzi: 有时（候）
    pinyin: yǒushí(hou)
    pos: [adverb]
    glosses: [sometimes]
    examples:
      - zh: 我有时候在家工作。
        en: I sometimes work from home.
  - hanzi: 事情
    pinyin: shìqing
    pos: [noun]
    glosses: [matter, thing to do, affair]
    measureWord: 件
    examples:
      - zh: 今天家里有很多事情要做。
        en: There's a lot to do at home today.
  - hanzi: 忘
    pinyin: wàng
    pos: [verb]
    glosses: [to forget]
    examples:
      - zh: 我忘了买牛奶。
        en: I forgot to buy milk.
  - hanzi: 记得
    pinyin: jìde
    pos: [verb]
    glosses: [to remember]
    examples:
      - zh: 出门的时候记得拿手机。
        en: Remember to take your phone when you go out.
  - hanzi: 周
    pinyin: zhōu
    pos: [noun, measure word]
    glosses: [week, lap (of a circuit), day of the week (before a number)]
    examples:
      - zh: 我每周洗两次衣服。
        en: I do laundry twice a week.
