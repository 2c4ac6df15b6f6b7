title: A life's journey
emblem: 命
words:
  - hanzi: 成长
    pinyin: chéngzhǎng
    pos: [verb]
    glosses: [to grow up, to develop, growth]
    examples:
      - zh: 这些照片记录了女儿的成长。
        en: These photos record our daughter growing up.
  - hanzi: 年纪
    pinyin: niánjì
    pos: [noun]
    glosses: [age]
    examples:
      - zh: 您今年多大年纪了？
        en: May I ask how old you are?
  - hanzi: 成年
    sense: 1
    pinyin: chéngnián
    pos: [verb]
    glosses: [to come of age, to be an adult, adult]
    examples:
      - zh: 你已经成年，可以自己决定了。
        en: You're of age now and can decide for yourself.
  - hanzi: 成人
    pinyin: chéngrén
    pos: [verb, noun]
    glosses: [adult, to grow up]
    examples:
      - zh: 门票成人五十元，儿童免费。
        en: Tickets are fifty yuan for adults and free for children.
  - hanzi: 退休
    pinyin: tuìxiū
    pos: [verb]
    glosses: [to retire, retirement]
    examples:
      - zh: 妈妈退休以后比上班还忙。
        en: Mom is busier in retirement than when she was working.
  - hanzi: 去世
    pinyin: qùshì
    pos: [verb]
    glosses: [to pass away, to die]
    examples:
      - zh: 我爷爷是去年冬天去世的。
        en: My grandfather passed away last winter.
  - hanzi: 命运
    pinyin: mìngyùn
    pos: [noun]
    glosses: [fate, destiny]
    examples:
      - zh: 读书改变了他的命运。
        en: Education changed his destiny.
  - hanzi: 幸运
    pinyin: xìngyùn
    pos: [noun, adjective]
    glosses: [lucky, good fortune, fortunate]
    examples:
      - zh: 能遇到你这样的老师，我很幸运。
        en: I'm lucky to have met a teacher like you.
  - hanzi: 运气
    pinyin: yùnqi
    pos: [noun]
    glosses: [luck]
    examples:
      - zh: 我运气真好，买到了最后一张票。
        en: I was really lucky and got the last ticket.
  - hanzi: 不幸
    pinyin: búxìng
    pos: [adjective, noun]
    glosses: [unfortunate, misfortune, unfortunately, unlucky]
    examples:
      - zh: 不幸的是，他在比赛前受伤了。
        en: Unfortunately, he was injured before the match.
  - hanzi: 告别
    pinyin: gàobié
    pos: [verb]
    glosses: [to say goodbye to, farewell]
    examples:
      - zh: 他告别父母，上了火车。
        en: He said goodbye to his parents and boarded the train.
  - hanzi: 分别
    pinyin: fēnbié
    pos: [verb, adverb, noun]
    glosses: [respectively, to part, difference]
    examples:
      - zh: 他们分别来自法国和日本。
        en: They come from France and Japan respectively.
      - zh: 分别|的时候，大家都哭了。
        en: Everyone cried when it was time to part.
  - hanzi: 分离
    pinyin: fēnlí
    pos: [verb]
    glosses: [to separate, to be apart]
    examples:
      - zh: 分离多年的兄弟终于见面了。
        en: The brothers finally met after years apart.
  - hanzi: 别
    sense: 2
    pinyin: bié
    pos: [verb]
    glosses: [to part, to leave]
    examples:
      - zh: 上海一别{2}，我们已经十年没见了。
        en: We haven't met in the ten years since we parted in Shanghai.
  - hanzi: 珍惜
    pinyin: zhēnxī
    pos: [verb]
    glosses: [to cherish, to value, to treasure]
    examples:
      - zh: 要珍惜和家人在一起的时间。
        en: Cherish the time you have with your family.
  - hanzi: 宝贵
    pinyin: bǎoguì
    pos: [adjective]
    glosses: [valuable, precious (of time or experience)]
    examples:
      - zh: 感谢您提出的宝贵意见。
        en: Thank you for your valuable feedback.
  - hanzi: 意义
    pinyin: yìyì
    pos: [noun]
    glosses: [meaning, significance]
    examples:
      - zh: 帮助别人是一件很有意义的事。
        en: Helping others is a meaningful thing to do.
  - hanzi: 体会
    pinyin: tǐhuì
    pos: [verb, noun]
    glosses: [to come to understand through experience, what one has learned, to realize]
    examples:
      - zh: 有了孩子，我才体会到父母的辛苦。
        en: Only after having a child did I appreciate how hard my parents worked.
  - hanzi: 酸甜苦辣
    pinyin: suān-tián-kǔ-là
    pos: [phrase]
    glosses: [the joys and sorrows of life, all kinds of flavors]
    examples:
      - zh: 创业的酸甜苦辣，只有自己知道。
        en: Only you know the joys and sorrows of starting your business.
  - hanzi: 大事
    pinyin: dàshì
    pos: [noun]
    glosses: [major event, important matter]
    measureWord: 件
    examples:
      - zh: 结婚是人生中的一件大事。
        en: Marriage is a major event in life.
  - hanzi: 阶段
    pinyin: jiēduàn
    pos: [noun]
    glosses: [stage, phase]
    measureWord: 个
    examples:
      - zh: 比赛进入了最后阶段。
        en: The competition has entered its final stage.
  - hanzi: 长久
    pinyin: chángjiǔ
    pos: [adjective]
    glosses: [long-lasting]
    examples:
      - zh: 互相信任，友谊才|能长久。
        en: Friendship lasts only when there is mutual trust.
  - hanzi: 深厚
    pinyin: shēnhòu
    pos: [adjective]
    glosses: [deep (of feelings), solid]
    examples:
      - zh: 他对故乡有深厚的感情。
        en: He has deep feelings for his hometown.
  - hanzi: 拥有
    pinyin: yōngyǒu
    pos: [verb]
    glosses: [to own, to possess, to have]
    examples:
      - zh: 我梦想拥有一家自己的书店。
        en: I dream of owning my own bookstore.
