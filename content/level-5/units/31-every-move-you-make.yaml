title: Every move you make
emblem: 摸
words:
  - hanzi: 摸
    pinyin: mō
    pos: [verb]
    glosses: [to touch, to stroke, to feel, to pet, to find out]
    examples:
      - zh: 我可以摸一下你的狗吗？
        en: May I pet your dog?
  - hanzi: 碰
    pinyin: pèng
    pos: [verb]
    glosses: [to touch, to bump, to run into]
    examples:
      - zh: 锅很热，别用手碰。
        en: The pan is hot. Don't touch it.
  - hanzi: 捡
    pinyin: jiǎn
    pos: [verb]
    glosses: [to pick up]
    examples:
      - zh: 我在路上捡到一部手机。
        en: I found a phone on the street.
  - hanzi: 扶
    pinyin: fú
    pos: [verb]
    glosses: [to support with the hand, to help up]
    examples:
      - zh: 她扶着奶奶慢慢上楼。
        en: She helped Grandma slowly up the stairs.
  - hanzi: 伸
    pinyin: shēn
    pos: [verb]
    glosses: [to stretch out, to extend]
    examples:
      - zh: 不要把|手伸到车窗外面。
        en: Don't stick your hand out the car window.
  - hanzi: 握
    pinyin: wò
    pos: [verb]
    glosses: [to hold, to grip]
    examples:
      - zh: 她紧紧地{de}握着妈妈的手。
        en: She held her mother's hand tightly.
  - hanzi: 挥
    pinyin: huī
    pos: [verb]
    glosses: [to wave]
    examples:
      - zh: 他在站台上向我们挥了挥手。
        en: He waved to us from the platform.
  - hanzi: 翻
    pinyin: fān
    pos: [verb]
    glosses: [to turn over, to flip through, to multiply, to translate]
    examples:
      - zh: 请把书翻到第十页。
        en: Please turn to page ten.
  - hanzi: 摔
    pinyin: shuāi
    pos: [verb]
    glosses: [to fall, to drop and break, to throw down]
    examples:
      - zh: 他骑车时摔了，腿有点儿疼。
        en: He fell off his bike and his leg hurts a little.
  - hanzi: 倒
    pinyin: dǎo
    pos: [verb]
    glosses: [to fall over, to change (trains)]
    examples:
      - zh: 大风把树刮倒{dǎo}了。
        en: The strong wind blew the tree down.
  - hanzi: 滚
    pinyin: gǔn
    pos: [verb]
    glosses: [to roll, get lost (rude)]
    examples:
      - zh: 球滚到沙发底下去了。
        en: The ball rolled under the sofa.
  - hanzi: 冲
    pinyin: chōng
    pos: [verb]
    glosses: [to rush, to rinse, to make (a drink) with hot water, to wash away]
    examples:
      - zh: 一下课，孩子们就冲出了教室。
        en: The children rushed out as soon as class ended.
  - hanzi: 抢
    pinyin: qiǎng
    pos: [verb]
    glosses: [to snatch, to scramble for, to rob, to grab]
    examples:
      - zh: 过年的火车票很难抢。
        en: It's hard to snag train tickets for New Year.
  - hanzi: 移
    pinyin: yí
    pos: [verb]
    glosses: [to move, to shift]
    examples:
      - zh: 把沙发往左边移一点儿。
        en: Move the sofa a little to the left.
  - hanzi: 低头
    pinyin: dītóu
    pos: [verb]
    glosses: [to lower one's head, to give in]
    examples:
      - zh: 过{guò}马路时别低头看手机。
        en: Don't look down at your phone while crossing the street.
  - hanzi: 用力
    pinyin: yònglì
    pos: [verb]
    glosses: [to use force, hard]
    examples:
      - zh: 门有点儿紧，要用力推。
        en: The door sticks a bit, so push hard.
  - hanzi: 姿势
    pinyin: zīshì
    pos: [noun]
    glosses: [posture, pose]
    measureWord: 个
    examples:
      - zh: 换个姿势，我再给你拍一张。
        en: Strike a different pose and I'll take another shot.
  - hanzi: 悄悄
    pinyin: qiāoqiāo
    pos: [adverb]
    glosses: [quietly, secretly]
    examples:
      - zh: 孩子睡了，我悄悄关上了门。
        en: The child was asleep, so I quietly shut the door.
  - hanzi: 连忙
    pinyin: liánmáng
    pos: [adverb]
    glosses: [promptly, at once, hurriedly]
    examples:
      - zh: 看到老人上车，他连忙站了起来。
        en: Seeing an elderly person board, he stood up at once.
  - hanzi: 急忙
    pinyin: jímáng
    pos: [adverb]
    glosses: [hurriedly, in a hurry]
    examples:
      - zh: 听到孩子哭，她急忙跑了过去{1}。
        en: Hearing the child cry, she hurried over.
  - hanzi: 立刻
    pinyin: lìkè
    pos: [adverb]
    glosses: [right away, at once, immediately]
    examples:
      - zh: 老师一来，教室立刻安静了。
        en: The classroom fell silent the moment the teacher came.
  - hanzi: 脚步
    pinyin: jiǎobù
    pos: [noun]
    glosses: [footstep, pace]
    examples:
      - zh: 快下雨了，我们加快了脚步。
        en: It was about to rain, so we quickened our pace.
  - hanzi: 行走
    pinyin: xíngzǒu
    pos: [verb]
    glosses: [to walk (formal)]
    examples:
      - zh: 在沙漠里行走非常困难。
        en: Walking in the desert is very difficult.
  - hanzi: 沉
    pinyin: chén
    pos: [verb, adjective]
    glosses: [heavy, to sink]
    examples:
      - zh: 这个箱子太沉，我搬不动。
        en: This box is too heavy for me to move.
      - zh: 石头很快沉到了水底。
        en: The stone quickly sank to the bottom.
  - hanzi: 抽
    pinyin: chōu
    pos: [verb]
    glosses: [to draw out, to make (time), to smoke, to pump]
    examples:
      - zh: 你能抽时间来一趟吗？
        en: Could you find time to come over?
