title: From morning to night
emblem: 早
words:
  - hanzi: 现在
    pinyin: xiànzài
    pos: [noun]
    glosses: [now]
    examples:
      - zh: 现在几点？
        en: What time is it now?
  - hanzi: 点
    sense: 1
    pinyin: diǎn
    pos: [measure word, noun]
    glosses: [o'clock, a little, point, dot]
    examples:
      - zh: 我们下午三点见。
        en: See you at three this afternoon.
  - hanzi: 分
    pinyin: fēn
    pos: [measure word, verb, noun]
    glosses: [minute (in clock time), point, cent, to divide, to tell apart, (marks a fraction)]
    examples:
      - zh: 现在是十点二十分。
        en: It's twenty past ten now.
  - hanzi: 早上
    pinyin: zǎoshang
    pos: [noun]
    glosses: [early morning, morning]
    examples:
      - zh: 早上好，王老师！
        en: Good morning, Mr. Wang!
  - hanzi: 上午
    pinyin: shàngwǔ
    pos: [noun]
    glosses: [morning (before noon)]
    examples:
      - zh: 我上午有汉语课。
        en: I have Chinese class in the morning.
  - hanzi: 中午
    pinyin: zhōngwǔ
    pos: [noun]
    glosses: [noon, midday]
    examples:
      - zh: 你中午在哪儿吃？
        en: Where do you eat at noon?
  - hanzi: 下午
    pinyin: xiàwǔ
    pos: [noun]
    glosses: [afternoon]
    examples:
      - zh: 今天下午你忙吗？
        en: Are you busy this afternoon?
  - hanzi: 晚上
    pinyin: wǎnshang
    pos: [noun]
    glosses: [evening, night]
    examples:
      - zh: 晚上我想在家看电视。
        en: I want to stay home and watch TV this evening.
  - hanzi: 起床
    pinyin: qǐchuáng
    pos: [verb]
    glosses: [to get up]
    examples:
      - zh: 七点了，起床吧！
        en: It's seven o'clock. Time to get up!
  - hanzi: 睡觉
    pinyin: shuìjiào
    pos: [verb]
    glosses: [to go to bed, to sleep]
    examples:
      - zh: 我晚上十一点睡觉。
        en: I go to bed at eleven at night.
  - hanzi: 早饭
    pinyin: zǎofàn
    pos: [noun]
    glosses: [breakfast]
    examples:
      - zh: 你吃早饭了吗？
        en: Have you had breakfast?
  - hanzi: 午饭
    pinyin: wǔfàn
    pos: [noun]
    glosses: [lunch]
    examples:
      - zh: 我在学校吃午饭。
        en: I have lunch at school.
  - hanzi: 晚饭
    pinyin: wǎnfàn
    pos: [noun]
    glosses: [dinner, supper]
    examples:
      - zh: 今天的晚饭是爸爸做的。
        en: Dad made dinner today.
  - hanzi: 时间
    pinyin: shíjiān
    pos: [noun]
    glosses: [time]
    examples:
      - zh: 你明天有时间吗？
        en: Do you have time tomorrow?
  - hanzi: 小时
    pinyin: xiǎoshí
    pos: [noun]
    glosses: [hour]
    measureWord: 个
    examples:
      - zh: 我们坐了五个小时火车。
        en: We were on the train for five hours.
  - hanzi: 分钟
    pinyin: fēnzhōng
    pos: [measure word]
    glosses: [minute (length of time)]
    examples:
      - zh: 我们休息十分钟。
        en: Let's take a ten-minute break.
  - hanzi: 早
    pinyin: zǎo
    pos: [adjective]
    glosses: [early, long ago, morning]
    examples:
      - zh: 现在去太早了。
        en: It's too early to go now.
  - hanzi: 晚
    pinyin: wǎn
    pos: [adjective]
    glosses: [late, evening, night]
    examples:
      - zh: 太晚了，我要回家了。
        en: It's getting late. I'm going home.
  - hanzi: 睡
    pinyin: shuì
    pos: [verb]
    glosses: [to sleep, to fall asleep]
    examples:
      - zh: 孩子们都睡了。
        en: The children are all asleep.
  - hanzi: 白天
    pinyin: báitiān
    pos: [noun]
    glosses: [daytime]
    examples:
      - zh: 他白天上班，晚上学习。
        en: He works during the day and studies at night.
