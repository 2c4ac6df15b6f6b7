title: When things go wrong
emblem: 急
words:
  - hanzi: 怎么办
    pinyin: zěnme bàn
    pos: [phrase]
    glosses: [what to do]
    examples:
      - zh: 我的护照找不到了，怎么办？
        en: I can't find my passport. What should I do?
  - hanzi: 丢
    pinyin: diū
    pos: [verb]
    glosses: [to lose, to throw away]
    examples:
      - zh: 我把手机丢在出租车上了。
        en: I lost my phone in a taxi.
  - hanzi: 被
    pinyin: bèi
    pos: [preposition]
    glosses: [by (passive marker)]
    examples:
      - zh: 我的自行车被人骑走了。
        en: Someone rode off with my bike.
  - hanzi: 发现
    pinyin: fāxiàn
    pos: [verb]
    glosses: [to discover, to notice, to find, discovery]
    examples:
      - zh: 到了机场，我才发现没带护照。
        en: Only at the airport did I discover I hadn't brought my passport.
  - hanzi: 发生
    pinyin: fāshēng
    pos: [verb]
    glosses: [to happen, to occur]
    examples:
      - zh: 前面发生什么事了？
        en: What happened up ahead?
  - hanzi: 小心
    pinyin: xiǎoxīn
    pos: [verb, adjective]
    glosses: [to be careful, careful]
    examples:
      - zh: 小心，地{dì}上有水！
        en: Careful, there's water on the floor!
  - hanzi: 急
    pinyin: jí
    pos: [adjective, verb]
    glosses: [urgent, anxious, to worry, in a hurry, rapid]
    examples:
      - zh: 这件事很急，请你马上过来。
        en: This is urgent. Please come over right away.
  - hanzi: 遇到
    pinyin: yùdào
    pos: [verb]
    glosses: [to encounter, to meet with, to run into]
    examples:
      - zh: 遇到问题就给我打电话。
        en: Call me if you run into any problems.
  - hanzi: 帮助
    pinyin: bāngzhù
    pos: [verb]
    glosses: [to help, assistance, help]
    examples:
      - zh: 谢谢你帮助我找到了行李。
        en: Thank you for helping me find my luggage.
  - hanzi: 办法
    pinyin: bànfǎ
    pos: [noun]
    glosses: [way, solution, method]
    measureWord: 个
    examples:
      - zh: 别哭，我们一起想办法。
        en: Don't cry. We'll think of a way together.
  - hanzi: 解决
    pinyin: jiějué
    pos: [verb]
    glosses: [to solve, to resolve]
    examples:
      - zh: 电脑的问题已经解决了。
        en: The computer problem has been solved.
  - hanzi: 怎样
    pinyin: zěnyàng
    pos: [pronoun]
    glosses: [how, in what way]
    examples:
      - zh: 怎样才能找到我的包？
        en: How can I find my bag?
  - hanzi: 又
    pinyin: yòu
    pos: [adverb]
    glosses: [again (already happened), both... and, moreover]
    examples:
      - zh: 你怎么又忘了带伞？
        en: How did you forget your umbrella again?
  - hanzi: 只
    pinyin: zhǐ
    pos: [adverb]
    glosses: [only]
    examples:
      - zh: 我身上只{zhǐ}带了十块钱。
        en: I only have ten yuan on me.
  - hanzi: 只能
    pinyin: zhǐ néng
    pos: [phrase]
    glosses: [can only, to have no choice but]
    examples:
      - zh: 没有车了，我们只能走回去。
        en: There are no more buses, so we'll have to walk back.
  - hanzi: 影响
    pinyin: yǐngxiǎng
    pos: [verb, noun]
    glosses: [to affect, influence, effect]
    examples:
      - zh: 说话声音小一点儿，别影响别人。
        en: Keep your voice down so you don't disturb others.
      - zh: 天气对比赛的影响很大。
        en: The weather had a big effect on the match.
  - hanzi: 受到
    pinyin: shòudào
    pos: [verb]
    glosses: [to be subjected to, to receive (an effect)]
    examples:
      - zh: 因为下雪，很多火车都受到了影响。
        en: Many trains were affected by the snow.
  - hanzi: 得到
    pinyin: dédào
    pos: [verb]
    glosses: [to get, to gain]
    examples:
      - zh: 在大家的帮助下，问题得到了解决。
        en: With everyone's help, the problem got solved.
  - hanzi: 直到
    pinyin: zhídào
    pos: [verb]
    glosses: [until]
    examples:
      - zh: 直到晚上十点，电才来。
        en: The power didn't come back until ten at night.
  - hanzi: 最后
    pinyin: zuìhòu
    pos: [noun]
    glosses: [in the end, last, finally]
    examples:
      - zh: 我找了半天，最后在床下面找到了。
        en: I searched for ages and in the end found it under the bed.
