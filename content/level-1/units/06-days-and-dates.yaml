title: Days and dates
emblem: 日
words:
  - hanzi: 今天
    pinyin: jīntiān
    pos: [noun]
    glosses: [today]
    examples:
      - zh: 今天星期几？
        en: What day is it today?
  - hanzi: 明天
    pinyin: míngtiān
    pos: [noun]
    glosses: [tomorrow]
    examples:
      - zh: 我明天不上班。
        en: I'm not working tomorrow.
  - hanzi: 昨天
    pinyin: zuótiān
    pos: [noun]
    glosses: [yesterday]
    examples:
      - zh: 你昨天去哪儿了？
        en: Where did you go yesterday?
  - hanzi: 星期
    pinyin: xīngqī
    pos: [noun]
    glosses: [week, day of the week (before a number)]
    measureWord: 个
    examples:
      - zh: 我下个星期去北京。
        en: I'm going to Beijing next week.
  - hanzi: 星期天
    pinyin: xīngqītiān
    pos: [noun]
    glosses: [Sunday (spoken)]
    examples:
      - zh: 星期天来我家玩吧！
        en: Come over to my place on Sunday!
  - hanzi: 星期日
    pinyin: xīngqīrì
    pos: [noun]
    glosses: [Sunday (more formal)]
    examples:
      - zh: 这家书店星期日休息。
        en: This bookstore is closed on Sundays.
  - hanzi: 月
    pinyin: yuè
    pos: [noun]
    glosses: [month, moon]
    measureWord: 个
    examples:
      - zh: 一年有十二个月。
        en: There are twelve months in a year.
  - hanzi: 号
    pinyin: hào
    pos: [noun, measure word]
    glosses: [day of the month (spoken), number, size]
    examples:
      - zh: 今天是五月八号。
        en: Today is May 8.
      - zh: 您住几号房间？
        en: What is your room number?
  - hanzi: 日
    pinyin: rì
    pos: [measure word, noun]
    glosses: [day of the month (written), day, sun]
    examples:
      - zh: 我们十月一日不上课。
        en: We have no class on October 1.
  - hanzi: 天
    pinyin: tiān
    pos: [noun, measure word]
    glosses: [day, sky, weather]
    examples:
      - zh: 我想在上海住三天。
        en: I'd like to stay in Shanghai for three days.
  - hanzi: 年
    pinyin: nián
    pos: [noun, measure word]
    glosses: [year]
    examples:
      - zh: 我学了一年汉语。
        en: I studied Chinese for a year.
  - hanzi: 今年
    pinyin: jīnnián
    pos: [noun]
    glosses: [this year]
    examples:
      - zh: 我今年二十岁。
        en: I'm twenty this year.
  - hanzi: 明年
    pinyin: míngnián
    pos: [noun]
    glosses: [next year]
    examples:
      - zh: 弟弟明年上大学。
        en: My younger brother starts college next year.
  - hanzi: 去年
    pinyin: qùnián
    pos: [noun]
    glosses: [last year]
    examples:
      - zh: 我们是去年认识的。
        en: We met last year.
  - hanzi: 时候
    pinyin: shíhou
    pos: [noun]
    glosses: [time (when), moment]
    examples:
      - zh: 你什么时候回家？
        en: When are you going home?
  - hanzi: 见
    pinyin: jiàn
    pos: [verb]
    glosses: [to see, to meet, (marks perception after a verb)]
    examples:
      - zh: 我们星期六见！
        en: See you on Saturday!
  - hanzi: 前
    pinyin: qián
    pos: [noun]
    glosses: [before, ago, front, first (top)]
    examples:
      - zh: 他三年前来了中国。
        en: He came to China three years ago.
  - hanzi: 后
    pinyin: hòu
    pos: [noun]
    glosses: [after, later, behind, back]
    examples:
      - zh: 我两天后回北京。
        en: I'm going back to Beijing in two days.
