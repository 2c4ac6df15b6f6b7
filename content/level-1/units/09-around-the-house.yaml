title: Around the house
emblem: 在
words:
  - hanzi: 这
    pinyin: zhè
    pos: [pronoun]
    glosses: [this]
    examples:
      - zh: 这是我妈妈的房间。
        en: This is my mom's room.
  - hanzi: 那
    pinyin: nà
    pos: [pronoun, conjunction]
    glosses: [that, in that case]
    examples:
      - zh: 那是谁的书？
        en: Whose book is that?
  - hanzi: 在
    pinyin: zài
    pos: [verb, preposition, adverb]
    glosses: [to be at, at, in the middle of doing, in, on]
    examples:
      - zh: 你爸爸在家吗？
        en: Is your dad at home?
      - zh: 我在学校学汉语。
        en: I study Chinese at school.
      - zh: 她在看电视。
        en: She is watching TV.
  - hanzi: 住
    pinyin: zhù
    pos: [verb]
    glosses: [to live, to stay, to reside, (after a verb) firmly in place]
    examples:
      - zh: 你住在哪儿？
        en: Where do you live?
  - hanzi: 房间
    pinyin: fángjiān
    pos: [noun]
    glosses: [room]
    measureWord: 个
    examples:
      - zh: 我家有三个房间。
        en: My home has three rooms.
  - hanzi: 桌子
    pinyin: zhuōzi
    pos: [noun]
    glosses: [table, desk]
    measureWord: 张
    examples:
      - zh: 桌子上有一本书。
        en: There is a book on the table.
  - hanzi: 椅子
    pinyin: yǐzi
    pos: [noun]
    glosses: [chair]
    measureWord: 把
    examples:
      - zh: 这个椅子太小了。
        en: This chair is too small.
  - hanzi: 上
    pinyin: shàng
    pos: [noun, verb]
    glosses: [on, above, to go up, previous, to get on, to attend, as many as, (marks contact or attainment after a verb)]
    examples:
      - zh: 你的手机在椅子上。
        en: Your phone is on the chair.
      - zh: 请大家上车。
        en: Everyone, please get on the bus.
  - hanzi: 下
    pinyin: xià
    pos: [noun, verb, measure word]
    glosses: [under, to get off, next, (measure word for brief actions), down, to fall (of rain or snow), to go down, to put in, (marks a settled result after a verb), (marks having room after a verb), to play (chess), to make (a decision or conclusion)]
    examples:
      - zh: 狗在桌子下睡觉。
        en: The dog is sleeping under the table.
      - zh: 我们在这儿下车。
        en: We get off here.
  - hanzi: 里
    pinyin: lǐ
    pos: [noun]
    glosses: [in, inside, within, li (half a kilometer)]
    examples:
      - zh: 房间里没有人。
        en: There is nobody in the room.
  - hanzi: 外
    pinyin: wài
    pos: [noun]
    glosses: [outside, other than]
    examples:
      - zh: 房间外有人说话。
        en: Someone is talking outside the room.
  - hanzi: 猫
    pinyin: māo
    pos: [noun]
    glosses: [cat]
    measureWord: 只
    examples:
      - zh: 我的猫喜欢白天睡觉。
        en: My cat likes to sleep during the day.
  - hanzi: 狗
    pinyin: gǒu
    pos: [noun]
    glosses: [dog]
    measureWord: 只
    examples:
      - zh: 你的狗叫什么名字？
        en: What is your dog's name?
  - hanzi: 只
    pinyin: zhī
    pos: [measure word]
    glosses: [(measure word for animals), (measure word for one of a pair), (measure word for small boats)]
    examples:
      - zh: 我家有两只{zhī}猫。
        en: We have two cats at home.
  - hanzi: 它
    pinyin: tā
    pos: [pronoun]
    glosses: [it]
    examples:
      - zh: 这是我的狗，它三岁了。
        en: This is my dog. It is three years old.
  - hanzi: 它们
    pinyin: tāmen
    pos: [pronoun]
    glosses: [they (animals or things)]
    examples:
      - zh: 我有三只{zhī}猫，它们都很漂亮。
        en: I have three cats, and they are all beautiful.
  - hanzi: 找
    pinyin: zhǎo
    pos: [verb]
    glosses: [to look for, to find, to call on, to give change]
    examples:
      - zh: 你在找什么？
        en: What are you looking for?
  - hanzi: 看见
    pinyin: kànjiàn
    pos: [verb]
    glosses: [to see, to catch sight of]
    examples:
      - zh: 你看见我的杯子了吗？
        en: Have you seen my cup?
  - hanzi: 做饭
    pinyin: zuò fàn
    pos: [phrase]
    glosses: [to cook]
    examples:
      - zh: 今天晚上谁做饭？
        en: Who is cooking tonight?
