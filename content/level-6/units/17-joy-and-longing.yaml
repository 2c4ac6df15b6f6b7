title: Joy and longing
emblem: 欢
words:
  - hanzi: 欢乐
    pinyin: huānlè
    pos: [adjective]
    glosses: [joyful, merry, happy, joy]
    examples:
      - zh: 晚会在欢乐的气氛中结束了。
        en: The party ended in a joyful mood.
  - hanzi: 自豪
    pinyin: zìháo
    pos: [adjective]
    glosses: [proud, pride]
    examples:
      - zh: 父母为{wèi}女儿的成就感到自豪。
        en: The parents are proud of their daughter's achievements.
  - hanzi: 感激
    pinyin: gǎnjī
    pos: [verb]
    glosses: [to be grateful, thankful, to appreciate]
    examples:
      - zh: 我非常感激您当年的帮助。
        en: I'm deeply grateful for your help back then.
  - hanzi: 痛快
    pinyin: tòngkuài
    pos: [adjective]
    glosses: [delighted, to one's heart's content, forthright]
    examples:
      - zh: 今天这场球打得{de}真痛快！
        en: That was a really satisfying game today!
  - hanzi: 惊讶
    pinyin: jīngyà
    pos: [adjective]
    glosses: [surprised, amazed, astonished]
    examples:
      - zh: 他的汉语好得{de}让人惊讶。
        en: His Chinese is surprisingly good.
  - hanzi: 大吃一惊
    pinyin: dàchī-yìjīng
    pos: [phrase]
    glosses: [to be astonished, to be shocked]
    examples:
      - zh: 看到账单，我大吃一惊。
        en: I was shocked when I saw the bill.
  - hanzi: 盼望
    pinyin: pànwàng
    pos: [verb]
    glosses: [to look forward to, to long for]
    examples:
      - zh: 孩子们都盼望着过年。
        en: The children are all looking forward to New Year.
  - hanzi: 渴望
    pinyin: kěwàng
    pos: [verb]
    glosses: [to long for, to desire, eager]
    examples:
      - zh: 山里的孩子渴望看看大海。
        en: The mountain children long to see the ocean.
  - hanzi: 向往
    pinyin: xiàngwǎng
    pos: [verb]
    glosses: [to yearn for]
    examples:
      - zh: 很多城里人向往乡村生活。
        en: Many city people yearn for country life.
  - hanzi: 期望
    pinyin: qīwàng
    pos: [verb]
    glosses: [to hope, to expect, expectation]
    examples:
      - zh: 父母期望他成为一名医生。
        en: His parents hope he will become a doctor.
  - hanzi: 心愿
    pinyin: xīnyuàn
    pos: [noun]
    glosses: [wish, cherished desire]
    examples:
      - zh: 奶奶最大的心愿是全家平安。
        en: Grandma's greatest wish is for the family to be safe.
  - hanzi: 思念
    pinyin: sīniàn
    pos: [verb]
    glosses: [to miss, to long for]
    examples:
      - zh: 每到节日，我就格外思念家人。
        en: I miss my family most on holidays.
  - hanzi: 怀念
    pinyin: huáiniàn
    pos: [verb]
    glosses: [to miss, to remember fondly, nostalgic]
    examples:
      - zh: 我很怀念大学时的生活。
        en: I really miss my college days.
  - hanzi: 激情
    pinyin: jīqíng
    pos: [noun]
    glosses: [passion]
    examples:
      - zh: 他的演讲充满了激情。
        en: His speech was full of passion.
  - hanzi: 心灵
    pinyin: xīnlíng
    pos: [noun]
    glosses: [heart, soul]
    examples:
      - zh: 眼睛是心灵的窗户。
        en: The eyes are the windows of the soul.
  - hanzi: 心底
    pinyin: xīndǐ
    pos: [noun]
    glosses: [the bottom of one's heart]
    examples:
      - zh: 我从心底感谢你们。
        en: I thank you from the bottom of my heart.
  - hanzi: 心目
    pinyin: xīnmù
    pos: [noun]
    glosses: [mind, eyes (one's view)]
    examples:
      - zh: 在我心目中，父亲是个英雄。
        en: In my eyes, my father is a hero.
  - hanzi: 幻想
    pinyin: huànxiǎng
    pos: [verb, noun]
    glosses: [to fantasize, fantasy, illusion]
    examples:
      - zh: 小时候，我常幻想自己会飞。
        en: As a child I often fantasized that I could fly.
  - hanzi: 欲望
    pinyin: yùwàng
    pos: [noun]
    glosses: [desire]
    examples:
      - zh: 打折广告激发了人们购物的欲望。
        en: Sale ads stir people's desire to shop.
  - hanzi: 急切
    pinyin: jíqiè
    pos: [adjective]
    glosses: [eager, impatient]
    examples:
      - zh: 家长们急切地{de}等待着考试结果。
        en: The parents waited eagerly for the exam results.
  - hanzi: 不禁
    pinyin: bùjīn
    pos: [adverb]
    glosses: [can't help (doing)]
    examples:
      - zh: 看到老照片，她不禁笑了。
        en: She couldn't help smiling at the old photo.
  - hanzi: 不已
    pinyin: bùyǐ
    pos: [verb]
    glosses: [to go on without end, endlessly]
    examples:
      - zh: 听到获奖的消息，她激动不已。
        en: She was beside herself with excitement on hearing she had won.
  - hanzi: 充实
    pinyin: chōngshí
    pos: [adjective, verb]
    glosses: [fulfilling, to enrich]
    examples:
      - zh: 大学生活忙碌而充实。
        en: College life is busy and fulfilling.
      - zh: 她利用假期读书，充实自己。
        en: She spends her vacations reading to enrich herself.
