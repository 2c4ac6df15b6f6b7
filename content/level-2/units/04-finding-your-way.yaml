title: Finding your way
emblem: 路
words:
  - hanzi: 走
    pinyin: zǒu
    pos: [verb]
    glosses: [to walk, to go, to leave, to go away, away (after a verb), to run (of a clock), to take (a route)]
    examples:
      - zh: 请问，去医院怎么走？
        en: Excuse me, how do I get to the hospital?
  - hanzi: 路
    pinyin: lù
    pos: [noun]
    glosses: [road, route, way]
    measureWord: 条
    examples:
      - zh: 这条路上车很多。
        en: There's a lot of traffic on this road.
  - hanzi: 往
    pinyin: wǎng
    pos: [verb, preposition]
    glosses: [toward, to go to]
    examples:
      - zh: 往前走，就能看见超市。
        en: Walk straight ahead and you'll see the supermarket.
  - hanzi: 左
    pinyin: zuǒ
    pos: [noun]
    glosses: [left]
    examples:
      - zh: 从这儿往左走。
        en: Go left from here.
  - hanzi: 右
    pinyin: yòu
    pos: [noun]
    glosses: [right (direction)]
    examples:
      - zh: 往右看，那就是我们学校。
        en: Look to the right. That's our school.
  - hanzi: 左边
    pinyin: zuǒbian
    pos: [noun]
    glosses: [left side]
    examples:
      - zh: 书店在饭馆的左边。
        en: The bookstore is to the left of the restaurant.
  - hanzi: 右边
    pinyin: yòubian
    pos: [noun]
    glosses: [right side]
    examples:
      - zh: 坐在我右边的是我姐姐。
        en: The person sitting on my right is my older sister.
  - hanzi: 前面
    pinyin: qiánmiàn
    pos: [noun]
    glosses: [in front, ahead, earlier]
    examples:
      - zh: 前面有一家药店。
        en: There's a pharmacy up ahead.
  - hanzi: 后面
    pinyin: hòumiàn
    pos: [noun]
    glosses: [behind, at the back, later]
    examples:
      - zh: 我家就在商场后面。
        en: My home is right behind the mall.
  - hanzi: 旁边
    pinyin: pángbiān
    pos: [noun]
    glosses: [beside, next to]
    examples:
      - zh: 我可以坐在你旁边吗？
        en: May I sit next to you?
  - hanzi: 从
    pinyin: cóng
    pos: [preposition, adverb]
    glosses: [from, since, ever (before a negative)]
    examples:
      - zh: 从我家到公司要半个小时。
        en: It takes half an hour from my home to the office.
  - hanzi: 离
    pinyin: lí
    pos: [verb]
    glosses: [to be (a distance) from, to leave]
    examples:
      - zh: 你家离学校远吗？
        en: Is your home far from the school?
  - hanzi: 远
    pinyin: yuǎn
    pos: [adjective]
    glosses: [far, distant, by far]
    examples:
      - zh: 机场太远了，我们打车吧。
        en: The airport is too far. Let's take a taxi.
  - hanzi: 近
    pinyin: jìn
    pos: [adjective]
    glosses: [near, close, recent, nearly]
    examples:
      - zh: 超市很近，走五分钟就到。
        en: The supermarket is close, just a five-minute walk.
  - hanzi: 走路
    pinyin: zǒulù
    pos: [verb]
    glosses: [to walk, to go on foot]
    examples:
      - zh: 我每天走路上班。
        en: I walk to work every day.
  - hanzi: 就
    pinyin: jiù
    pos: [adverb, preposition]
    glosses: [right away, just, as early as, then, already, only]
    examples:
      - zh: 你等一下，我就来。
        en: Wait a second, I'll be right there.
  - hanzi: 过
    pinyin: guò
    pos: [verb]
    glosses: [to cross, to pass, to spend (time), to celebrate, after (a time), too]
    examples:
      - zh: 过{guò}了这条路就是医院。
        en: The hospital is just across this road.
  - hanzi: 路上
    pinyin: lùshang
    pos: [noun]
    glosses: [on the way, on the road]
    examples:
      - zh: 我在路上，十分钟后到。
        en: I'm on my way and will be there in ten minutes.
  - hanzi: 面
    sense: 1
    pinyin: miàn
    pos: [suffix, verb, noun, measure word]
    glosses: [(suffix for locations), side, surface, (measure word for mirrors and flags), face]
    examples:
      - zh: 左面是书店，右面是超市。
        en: The bookstore is on the left side and the supermarket on the right.
