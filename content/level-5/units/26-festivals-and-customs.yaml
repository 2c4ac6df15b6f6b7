title: Festivals and customs
emblem: 福
words:
  - hanzi: 除夕
    pinyin: chúxī
    pos: [noun]
    glosses: [Chinese New Year's Eve]
    examples:
      - zh: 除夕晚上，全家一起包饺子。
        en: On New Year's Eve the whole family makes dumplings together.
  - hanzi: 年夜饭
    pinyin: niányèfàn
    pos: [noun]
    glosses: [New Year's Eve dinner, reunion dinner]
    measureWord: 顿
    examples:
      - zh: 再远也要赶回家吃年夜饭。
        en: However far away you are, you get home for New Year's Eve dinner.
  - hanzi: 压岁钱
    pinyin: yāsuìqián
    pos: [noun]
    glosses: [New Year gift money for children, lucky money]
    examples:
      - zh: 她把压岁钱都存进了银行。
        en: She put all her New Year gift money in the bank.
  - hanzi: 元旦
    pinyin: Yuándàn
    pos: [noun]
    glosses: [New Year's Day]
    examples:
      - zh: 元旦我们放一天假。
        en: We get one day off for New Year's Day.
  - hanzi: 国庆
    pinyin: guóqìng
    pos: [noun]
    glosses: [National Day]
    examples:
      - zh: 今年国庆你打算去哪儿玩？
        en: Where are you planning to go for National Day this year?
  - hanzi: 传统
    pinyin: chuántǒng
    pos: [noun, adjective]
    glosses: [tradition, traditional]
    examples:
      - zh: 过年吃饺子是北方的传统。
        en: Eating dumplings at New Year is a northern tradition.
  - hanzi: 风俗
    pinyin: fēngsú
    pos: [noun]
    glosses: [custom, local tradition]
    examples:
      - zh: 各地过年的风俗不太一样。
        en: New Year customs vary from place to place.
  - hanzi: 生肖
    pinyin: shēngxiào
    pos: [noun]
    glosses: [Chinese zodiac animal]
    examples:
      - zh: 十二生肖里没有猫。
        en: There is no cat among the twelve zodiac animals.
  - hanzi: 龙
    pinyin: lóng
    pos: [noun]
    glosses: [dragon]
    measureWord: 条
    examples:
      - zh: 在中国，龙象征着力量和好运。
        en: In China the dragon symbolizes power and good luck.
  - hanzi: 福
    pinyin: fú
    pos: [noun]
    glosses: [good fortune, blessing, happiness, luck]
    examples:
      - zh: 过年时，家家门上都贴着“福”字。
        en: At New Year every door has the character for good fortune on it.
  - hanzi: 象征
    pinyin: xiàngzhēng
    pos: [verb, noun]
    glosses: [to symbolize, symbol]
    examples:
      - zh: 圆圆的月饼象征着一|家|人在一起。
        en: The round mooncake symbolizes the family being together.
  - hanzi: 装饰
    pinyin: zhuāngshì
    pos: [verb, noun]
    glosses: [to decorate, decoration]
    examples:
      - zh: 我们用鲜花装饰了教室。
        en: We decorated the classroom with fresh flowers.
  - hanzi: 气球
    pinyin: qìqiú
    pos: [noun]
    glosses: [balloon]
    measureWord: 个
    examples:
      - zh: 我们吹了五十个气球装饰房间。
        en: We blew up fifty balloons to decorate the room.
  - hanzi: 鼓
    pinyin: gǔ
    pos: [noun, verb, adjective]
    glosses: [drum, to muster, bulging]
    examples:
      - zh: 他从五岁开始学打鼓。
        en: He started learning the drums at five.
      - zh: 我鼓起勇气给她打了电话。
        en: I mustered the courage to call her.
  - hanzi: 迎接
    pinyin: yíngjiē
    pos: [verb]
    glosses: [to welcome, to greet]
    examples:
      - zh: 大家打扫房间，迎接新年。
        en: Everyone is cleaning the house to welcome the New Year.
  - hanzi: 迎
    pinyin: yíng
    pos: [verb]
    glosses: [to greet, to go to meet, to face]
    examples:
      - zh: 看到客人来了，主人连忙迎了上去。
        en: Seeing the guests arrive, the host hurried over to greet them.
  - hanzi: 赏
    pinyin: shǎng
    pos: [verb]
    glosses: [to admire, to enjoy (a view), to reward]
    examples:
      - zh: 春天，很多人来公园赏花。
        en: In spring many people come to the park to admire the blossoms.
  - hanzi: 愿望
    pinyin: yuànwàng
    pos: [noun]
    glosses: [wish, desire, hope]
    measureWord: 个
    examples:
      - zh: 你的生日愿望是什么？
        en: What's your birthday wish?
  - hanzi: 愿
    pinyin: yuàn
    pos: [verb]
    glosses: [to wish, to be willing]
    examples:
      - zh: 愿你每天都开心。
        en: May you be happy every day.
  - hanzi: 平安
    pinyin: píng'ān
    pos: [adjective]
    glosses: [safe and sound, safety, peace]
    examples:
      - zh: 我已经平安到家了。
        en: I've gotten home safely.
  - hanzi: 好运
    pinyin: hǎoyùn
    pos: [noun]
    glosses: [good luck]
    examples:
      - zh: 明天面试，祝你好运！
        en: Good luck with your interview tomorrow!
  - hanzi: 故乡
    pinyin: gùxiāng
    pos: [noun]
    glosses: [hometown, native place]
    examples:
      - zh: 离开越久，我越想念故乡。
        en: The longer I'm away, the more I miss my hometown.
  - hanzi: 围
    pinyin: wéi
    pos: [verb]
    glosses: [to surround, to wrap around]
    examples:
      - zh: 一|家|人围着桌子吃火锅。
        en: The family sat around the table eating hot pot.
