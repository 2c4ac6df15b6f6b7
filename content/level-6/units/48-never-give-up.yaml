title: Never give up
emblem: 坚
words:
  - hanzi: 信念
    pinyin: xìnniàn
    pos: [noun]
    glosses: [belief, conviction, faith]
    examples:
      - zh: 坚定的信念支撑他走到了今天。
        en: Firm conviction has carried him to where he is today.
  - hanzi: 动力
    pinyin: dònglì
    pos: [noun]
    glosses: [motivation, driving force, power]
    examples:
      - zh: 兴趣是学习最大的动力。
        en: Interest is the greatest motivation for learning.
  - hanzi: 坚定
    pinyin: jiāndìng
    pos: [adjective, verb]
    glosses: [firm, steadfast, to strengthen]
    examples:
      - zh: 她的语气温和而坚定。
        en: Her tone was gentle but firm.
      - zh: 这次经历坚定了我学医的决心。
        en: The experience strengthened my resolve to study medicine.
  - hanzi: 坚决
    pinyin: jiānjué
    pos: [adjective]
    glosses: [resolute, firm, determined]
    examples:
      - zh: 父母坚决反对他辞职。
        en: His parents are firmly against his quitting.
  - hanzi: 顽强
    pinyin: wánqiáng
    pos: [adjective]
    glosses: [tenacious, indomitable]
    examples:
      - zh: 她顽强地{de}坚持到了终点。
        en: She held on tenaciously to the finish.
  - hanzi: 激励
    pinyin: jīlì
    pos: [verb]
    glosses: [to motivate, to spur on, to encourage, to inspire]
    examples:
      - zh: 老师的|话一直激励着我。
        en: My teacher's words have always spurred me on.
  - hanzi: 鼓舞
    pinyin: gǔwǔ
    pos: [verb, adjective]
    glosses: [to inspire, heartened]
    examples:
      - zh: 这场胜利鼓舞了全队。
        en: This victory inspired the whole team.
  - hanzi: 激发
    pinyin: jīfā
    pos: [verb]
    glosses: [to arouse, to stimulate, to inspire]
    examples:
      - zh: 这个实验激发了孩子们的兴趣。
        en: The experiment sparked the children's interest.
  - hanzi: 超越
    pinyin: chāoyuè
    pos: [verb]
    glosses: [to surpass, to exceed, to overtake]
    examples:
      - zh: 她的目标是不断超越自己。
        en: Her goal is to keep outdoing herself.
  - hanzi: 突破
    pinyin: tūpò
    pos: [verb]
    glosses: [to break through, to exceed, breakthrough]
    examples:
      - zh: 今年的游客数量突破了一百万。
        en: Visitor numbers topped one million this year.
  - hanzi: 上进
    pinyin: shàngjìn
    pos: [verb]
    glosses: [to strive to improve]
    examples:
      - zh: 这个年轻人既踏实又上进。
        en: This young man is both steady and eager to improve.
  - hanzi: 考验
    pinyin: kǎoyàn
    pos: [verb]
    glosses: [to test, trial]
    examples:
      - zh: 他们的友谊经受了时间的考验。
        en: Their friendship has stood the test of time.
  - hanzi: 艰难
    pinyin: jiānnán
    pos: [adjective]
    glosses: [difficult, hard, tough]
    examples:
      - zh: 离开家乡是一个艰难的决定。
        en: Leaving home was a hard decision.
  - hanzi: 艰辛
    pinyin: jiānxīn
    pos: [adjective]
    glosses: [arduous, full of hardship]
    examples:
      - zh: 只有他自己知道创业有多艰辛。
        en: Only he knows how hard it was to start the business.
  - hanzi: 障碍
    pinyin: zhàng'ài
    pos: [noun, verb]
    glosses: [obstacle, barrier, to obstruct]
    examples:
      - zh: 语言不再是我们交流的障碍。
        en: Language is no longer a barrier between us.
  - hanzi: 阻碍
    pinyin: zǔ'ài
    pos: [verb, noun]
    glosses: [to hinder, obstacle, to block]
    examples:
      - zh: 交通不便阻碍了当地的发展。
        en: Poor transportation has hindered local development.
  - hanzi: 阻挡
    pinyin: zǔdǎng
    pos: [verb]
    glosses: [to block, to stop]
    examples:
      - zh: 什么困难也阻挡不了我们。
        en: No difficulty can stop us.
  - hanzi: 支撑
    pinyin: zhīchēng
    pos: [verb]
    glosses: [to support, to hold up]
    examples:
      - zh: 母亲独自支撑着这个家。
        en: Mother supports the family on her own.
  - hanzi: 尽
    pinyin: jìn
    pos: [verb, adverb]
    glosses: [to use up, to do one's utmost]
    examples:
      - zh: 我会尽{jìn}最大的努力帮你。
        en: I'll do my very best to help you.
  - hanzi: 肯
    pinyin: kěn
    pos: [verb]
    glosses: [to be willing to]
    examples:
      - zh: 只要肯努力，就一定会进步。
        en: As long as you're willing to work, you will improve.
  - hanzi: 加倍
    pinyin: jiābèi
    pos: [verb, adverb]
    glosses: [to double, doubly]
    examples:
      - zh: 假期加班，工资加倍。
        en: Work over the holiday and your pay is doubled.
      - zh: 基础差，就要加倍努力。
        en: If your basics are weak, you have to work twice as hard.
  - hanzi: 倍增
    pinyin: bèizēng
    pos: [verb]
    glosses: [to multiply, to double]
    examples:
      - zh: 教练的鼓励让她信心倍增。
        en: The coach's encouragement doubled her confidence.
  - hanzi: 十足
    pinyin: shízú
    pos: [adjective]
    glosses: [full of, complete]
    examples:
      - zh: 队员们个个信心十足。
        en: Every player is full of confidence.
  - hanzi: 就算
    pinyin: jiùsuàn
    pos: [conjunction]
    glosses: [even if]
    examples:
      - zh: 就算你不说，我也猜得{de}到。
        en: Even if you don't tell me, I can guess.
  - hanzi: 即便
    pinyin: jíbiàn
    pos: [conjunction]
    glosses: [even if, even though]
    examples:
      - zh: 即便没人支持，我也要试一试。
        en: Even if no one backs me, I'm going to try.
