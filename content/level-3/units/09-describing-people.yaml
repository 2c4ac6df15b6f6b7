title: Describing people
emblem: 像
words:
  - hanzi: 长
    pinyin: zhǎng
    pos: [verb, suffix]
    glosses: [to grow, to look (a certain way), (suffix for a leader)]
    examples:
      - zh: 这孩子又长{zhǎng}高了。
        en: This child has grown taller again.
  - hanzi: 像
    pinyin: xiàng
    pos: [verb, adverb, noun]
    glosses: [to resemble, to be like, to look like]
    examples:
      - zh: 你的眼睛很像你妈妈。
        en: Your eyes are just like your mom's.
  - hanzi: 一样
    pinyin: yíyàng
    pos: [adjective]
    glosses: [the same, alike, same]
    examples:
      - zh: 弟弟已经跟我一样高了。
        en: My little brother is already as tall as I am.
  - hanzi: 年轻
    pinyin: niánqīng
    pos: [adjective]
    glosses: [young]
    examples:
      - zh: 你妈妈看起来真年轻。
        en: Your mom looks so young.
  - hanzi: 老
    pinyin: lǎo
    pos: [adjective, prefix, adverb]
    glosses: [old (in age), (familiar prefix for names), long-standing, always, tough (of food)]
    examples:
      - zh: 我的狗老了，跑不动了。
        en: My dog is old and can't run anymore.
  - hanzi: 胖
    pinyin: pàng
    pos: [adjective]
    glosses: [fat, plump]
    examples:
      - zh: 过年的时候我胖了三斤。
        en: I put on a kilo and a half over New Year.
  - hanzi: 瘦
    pinyin: shòu
    pos: [adjective]
    glosses: [thin, slim]
    examples:
      - zh: 你最近瘦了，是不是太累了？
        en: You've gotten thinner lately. Are you overtired?
  - hanzi: 矮
    pinyin: ǎi
    pos: [adjective]
    glosses: [short (in height), low]
    examples:
      - zh: 我比哥哥矮一点儿。
        en: I'm a little shorter than my older brother.
  - hanzi: 身高
    pinyin: shēngāo
    pos: [noun]
    glosses: [height (of a person)]
    examples:
      - zh: 他的身高是一米八。
        en: He is one meter eighty tall.
  - hanzi: 头发
    pinyin: tóufa
    pos: [noun]
    glosses: [hair (on the head)]
    examples:
      - zh: 爷爷的头发又短又少。
        en: Grandpa's hair is short and thin.
  - hanzi: 脸
    pinyin: liǎn
    pos: [noun]
    glosses: [face]
    measureWord: 张
    examples:
      - zh: 我起床后先洗脸。
        en: I wash my face first after getting up.
  - hanzi: 可爱
    pinyin: kě'ài
    pos: [adjective]
    glosses: [cute, lovely]
    examples:
      - zh: 你女儿笑起来真可爱。
        en: Your daughter is so cute when she smiles.
  - hanzi: 聪明
    pinyin: cōngmíng
    pos: [adjective]
    glosses: [smart, clever, intelligent]
    examples:
      - zh: 这只{zhī}狗很聪明，会自己开门。
        en: This dog is smart. It can open the door by itself.
  - hanzi: 热情
    pinyin: rèqíng
    pos: [adjective]
    glosses: [warm, enthusiastic]
    examples:
      - zh: 这里的人对游客很热情。
        en: People here are very warm toward tourists.
  - hanzi: 男人
    pinyin: nánrén
    pos: [noun]
    glosses: [man]
    measureWord: 个
    examples:
      - zh: 门口那个男人是谁？
        en: Who is that man at the door?
  - hanzi: 女人
    pinyin: nǚrén
    pos: [noun]
    glosses: [woman]
    measureWord: 个
    examples:
      - zh: 照片上的女人是我奶奶。
        en: The woman in the photo is my grandma.
  - hanzi: 老人
    pinyin: lǎorén
    pos: [noun]
    glosses: [elderly person]
    measureWord: 位
    examples:
      - zh: 我帮一位老人拿行李。
        en: I helped an elderly person with their luggage.
  - hanzi: 大人
    pinyin: dàren
    pos: [noun]
    glosses: [adult, grown-up]
    measureWord: 个
    examples:
      - zh: 我们是两个大人和一个孩子。
        en: We are two adults and a child.
  - hanzi: 认得
    pinyin: rènde
    pos: [verb]
    glosses: [to recognize, to know by sight]
    examples:
      - zh: 十年没见，你还认得我吗？
        en: It's been ten years. Do you still recognize me?
  - hanzi: 挺
    pinyin: tǐng
    pos: [adverb, verb]
    glosses: [quite, rather, to straighten]
    examples:
      - zh: 你的新同事人挺好的。
        en: Your new coworker is quite nice.
  - hanzi: 差不多
    pinyin: chàbuduō
    pos: [adjective, adverb]
    glosses: [about the same, almost]
    examples:
      - zh: 他们两个的个子差不多。
        en: The two of them are about the same height.
      - zh: 我们认识差不多十年了。
        en: We've known each other for almost ten years.
