title: Keeping house
emblem: 扫
words:
  - hanzi: 把
    pinyin: bǎ
    pos: [measure word, preposition]
    glosses: [(marks the object being acted on), (measure word for things with handles), handful, (measure word for a quick movement of the hand)]
    examples:
      - zh: 请把门关上。
        en: Please close the door.
      - zh: 房间里有两把椅子。
        en: There are two chairs in the room.
  - hanzi: 放
    pinyin: fàng
    pos: [verb]
    glosses: [to put, to place, to let go, to add (an ingredient), to play (a recording), to leave (for a time), to have (a holiday)]
    examples:
      - zh: 你把我的书放在哪儿了？
        en: Where did you put my book?
  - hanzi: 用
    pinyin: yòng
    pos: [verb]
    glosses: [to use, with, use]
    examples:
      - zh: 我可以用一下你的笔吗？
        en: May I use your pen for a moment?
  - hanzi: 打扫
    pinyin: dǎsǎo
    pos: [verb]
    glosses: [to clean, to tidy up]
    examples:
      - zh: 客人要来了，快打扫一下房间。
        en: The guests are coming. Quick, clean the room.
  - hanzi: 干净
    pinyin: gānjìng
    pos: [adjective]
    glosses: [clean, neat]
    examples:
      - zh: 这些碗没洗干净。
        en: These bowls haven't been washed clean.
  - hanzi: 脏
    pinyin: zāng
    pos: [adjective]
    glosses: [dirty]
    examples:
      - zh: 你的手太脏了，快去洗洗。
        en: Your hands are filthy. Go wash them.
  - hanzi: 扫
    pinyin: sǎo
    pos: [verb]
    glosses: [to sweep, to scan (a code)]
    examples:
      - zh: 你把门口的雪扫一下。
        en: Sweep the snow away from the door.
  - hanzi: 地
    pinyin: dì
    pos: [noun]
    glosses: [floor, ground, place, land, field]
    examples:
      - zh: 别坐在地{dì}上，太脏了。
        en: Don't sit on the floor. It's too dirty.
  - hanzi: 洗衣机
    pinyin: xǐyījī
    pos: [noun]
    glosses: [washing machine]
    measureWord: 台
    examples:
      - zh: 这件大衣不能用洗衣机洗。
        en: This coat can't go in the washing machine.
  - hanzi: 洗澡
    pinyin: xǐzǎo
    pos: [verb]
    glosses: [to take a shower, to bathe]
    examples:
      - zh: 我习惯睡觉前洗澡。
        en: I'm used to showering before bed.
  - hanzi: 牙刷
    pinyin: yáshuā
    pos: [noun]
    glosses: [toothbrush]
    measureWord: 把
    examples:
      - zh: 牙刷最好三个月换一次。
        en: It's best to change your toothbrush every three months.
  - hanzi: 灯
    pinyin: dēng
    pos: [noun]
    glosses: [light, lamp]
    measureWord: 个
    examples:
      - zh: 他房间的灯还开着。
        en: The light in his room is still on.
  - hanzi: 关
    pinyin: guān
    pos: [verb, noun]
    glosses: [to close, to turn off, to shut, barrier]
    examples:
      - zh: 出门的时候别忘了关灯。
        en: Don't forget to turn off the light when you go out.
  - hanzi: 电
    pinyin: diàn
    pos: [noun, verb]
    glosses: [electricity, battery power]
    examples:
      - zh: 我的手机快没电了。
        en: My phone is almost out of power.
  - hanzi: 起
    pinyin: qǐ
    pos: [verb, measure word]
    glosses: [to get up, to rise, to start, up (after a verb), starting from, to afford (after a verb), (measure word for incidents)]
    examples:
      - zh: 我今天起得{de}特别早。
        en: I got up especially early today.
  - hanzi: 先
    pinyin: xiān
    pos: [adverb]
    glosses: [first]
    examples:
      - zh: 你先洗菜，我来做鱼。
        en: You wash the vegetables first, and I'll cook the fish.
  - hanzi: 然后
    pinyin: ránhòu
    pos: [conjunction]
    glosses: [then, after that]
    examples:
      - zh: 我先洗澡，然后吃早饭。
        en: I shower first and then have breakfast.
  - hanzi: 一边
    pinyin: yìbiān
    pos: [adverb]
    glosses: [while, at the same time, one side]
    examples:
      - zh: 妈妈一边做饭一边唱歌。
        en: Mom sings while she cooks.
  - hanzi: 该
    sense: 1
    pinyin: gāi
    pos: [verb]
    glosses: [should, to be time to, to be someone's turn]
    examples:
      - zh: 十一点了，你该睡觉了。
        en: It's eleven. Time for you to go to bed.
  - hanzi: 干
    pinyin: gàn
    pos: [verb]
    glosses: [to do]
    examples:
      - zh: 你在房间里干{gàn}什么呢？
        en: What are you doing in your room?
  - hanzi: 子
    pinyin: zi
    pos: [suffix]
    glosses: [(noun suffix)]
    examples:
      - zh: “桌子”和“椅子”里的“子”都读得{de}很短。
        en: In the words for "table" and "chair," the last syllable is said very short.
