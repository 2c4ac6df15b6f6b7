title: Counting things
emblem: 三
words:
  - hanzi: 一
    pinyin: yī
    pos: [number]
    glosses: [one, a, as soon as, whole]
    examples:
      - zh: 我有一个哥哥。
        en: I have one older brother.
  - hanzi: 二
    pinyin: èr
    pos: [number]
    glosses: [two (in counting and numbers)]
    examples:
      - zh: 今天是星期二。
        en: Today is Tuesday.
  - hanzi: 三
    pinyin: sān
    pos: [number]
    glosses: [three]
    examples:
      - zh: 我认识三个汉字。
        en: I know three Chinese characters.
  - hanzi: 四
    pinyin: sì
    pos: [number]
    glosses: [four]
    examples:
      - zh: 我家有四口人。
        en: There are four people in my family.
  - hanzi: 五
    pinyin: wǔ
    pos: [number]
    glosses: [five]
    examples:
      - zh: 我想买五个苹果。
        en: I'd like to buy five apples.
  - hanzi: 六
    pinyin: liù
    pos: [number]
    glosses: [six]
    examples:
      - zh: 妈妈六点起床。
        en: Mom gets up at six.
  - hanzi: 七
    pinyin: qī
    pos: [number]
    glosses: [seven]
    examples:
      - zh: 一个星期有七天。
        en: There are seven days in a week.
  - hanzi: 八
    pinyin: bā
    pos: [number]
    glosses: [eight]
    examples:
      - zh: 我们八点上课。
        en: Our class starts at eight.
  - hanzi: 九
    pinyin: jiǔ
    pos: [number]
    glosses: [nine]
    examples:
      - zh: 她的儿子九岁了。
        en: Her son is nine now.
  - hanzi: 十
    pinyin: shí
    pos: [number]
    glosses: [ten]
    examples:
      - zh: 我吃了十个饺子。
        en: I ate ten dumplings.
  - hanzi: 零
    pinyin: líng
    pos: [number]
    glosses: [zero]
    examples:
      - zh: 现在是八点零五分。
        en: It's five past eight now.
  - hanzi: 个
    pinyin: gè
    pos: [measure word]
    glosses: [(general measure word), (measure word for people), a (after a verb), (links a verb to its complement)]
    examples:
      - zh: 我要一个包子。
        en: I'd like a steamed bun.
  - hanzi: 两
    sense: 1
    pinyin: liǎng
    pos: [number]
    glosses: [two (before a measure word)]
    examples:
      - zh: 她有两个孩子。
        en: She has two children.
  - hanzi: 几
    pinyin: jǐ
    pos: [pronoun, number]
    glosses: [how many, a few, what (time or date)]
    examples:
      - zh: 你要几个鸡蛋？
        en: How many eggs do you want?
      - zh: 我有几个中国朋友。
        en: I have a few Chinese friends.
  - hanzi: 多少
    pinyin: duōshao
    pos: [pronoun]
    glosses: [how much, how many, what (number)]
    examples:
      - zh: 你们学校有多少学生？
        en: How many students does your school have?
  - hanzi: 百
    pinyin: bǎi
    pos: [number]
    glosses: [hundred]
    examples:
      - zh: 这件衣服两百块。
        en: This piece of clothing costs two hundred yuan.
  - hanzi: 千
    pinyin: qiān
    pos: [number]
    glosses: [thousand]
    examples:
      - zh: 我的手机三千块。
        en: My phone cost three thousand yuan.
  - hanzi: 第
    pinyin: dì
    pos: [prefix]
    glosses: [(prefix for ordinal numbers)]
    examples:
      - zh: 今天我们学习第三课。
        en: Today we are studying Lesson Three.
  - hanzi: 半
    pinyin: bàn
    pos: [number, adverb]
    glosses: [half, half past]
    examples:
      - zh: 我七点半吃早饭。
        en: I have breakfast at half past seven.
  - hanzi: 一半
    pinyin: yíbàn
    pos: [number]
    glosses: [one half]
    examples:
      - zh: 这个苹果太大了，给你一半。
        en: This apple is too big. You have half.
