title: Hands and feet
emblem: 蹲
words:
  - hanzi: 转身
    pinyin: zhuǎnshēn
    pos: [verb]
    glosses: [to turn around]
    examples:
      - zh: 他说完就转身离开了。
        en: He finished speaking, turned and left.
  - hanzi: 招手
    pinyin: zhāoshǒu
    pos: [verb]
    glosses: [to wave, to beckon]
    examples:
      - zh: 朋友在马路对面|向我招手。
        en: My friend waved to me from across the street.
  - hanzi: 手势
    pinyin: shǒushì
    pos: [noun]
    glosses: [gesture]
    examples:
      - zh: 交警做了个停车的手势。
        en: The traffic officer made a gesture to stop.
  - hanzi: 蹲
    pinyin: dūn
    pos: [verb]
    glosses: [to squat, to crouch]
    examples:
      - zh: 孩子蹲在路边看蚂蚁。
        en: The child squatted by the road, watching ants.
  - hanzi: 踩
    pinyin: cǎi
    pos: [verb]
    glosses: [to step on]
    examples:
      - zh: 对不起，踩到你的脚了。
        en: Sorry, I stepped on your foot.
  - hanzi: 迈
    pinyin: mài
    pos: [verb]
    glosses: [to take a step, to stride, to step]
    examples:
      - zh: 孩子终于迈出了第一步。
        en: The child finally took her first step.
  - hanzi: 奔跑
    pinyin: bēnpǎo
    pos: [verb]
    glosses: [to run, to race]
    examples:
      - zh: 一群马在草原上奔跑。
        en: A herd of horses is galloping across the grassland.
  - hanzi: 后退
    pinyin: hòutuì
    pos: [verb]
    glosses: [to step back, to retreat, to back up]
    examples:
      - zh: 列车进站，请大家后退一步。
        en: The train is arriving; please take a step back.
  - hanzi: 扑
    pinyin: pū
    pos: [verb]
    glosses: [to throw oneself at, to pounce]
    examples:
      - zh: 孩子一下子扑进了妈妈怀里。
        en: The child threw herself into her mother's arms.
  - hanzi: 撑
    pinyin: chēng
    pos: [verb]
    glosses: [to prop up, to hold open, to fill to bursting, to hold out]
    examples:
      - zh: 她撑着伞在门口等我。
        en: She waited for me at the door, holding an umbrella.
  - hanzi: 支
    sense: 2
    pinyin: zhī
    pos: [verb]
    glosses: [to prop up, to pay out]
    examples:
      - zh: 他用手支着头，认真地{de}听着。
        en: He propped his head on his hand and listened closely.
  - hanzi: 掏
    pinyin: tāo
    pos: [verb]
    glosses: [to pull out, to fish out, to take out]
    examples:
      - zh: 他从口袋里掏出一把钥匙。
        en: He fished a key out of his pocket.
  - hanzi: 抛
    pinyin: pāo
    pos: [verb]
    glosses: [to toss, to throw]
    examples:
      - zh: 毕业生把帽子抛向空中。
        en: The graduates tossed their caps in the air.
  - hanzi: 捉
    pinyin: zhuō
    pos: [verb]
    glosses: [to catch, to grab]
    examples:
      - zh: 小时候，我们常去河里捉鱼。
        en: As kids we often went catching fish in the river.
  - hanzi: 钻
    pinyin: zuān
    pos: [verb]
    glosses: [to crawl into, to drill]
    examples:
      - zh: 小猫钻{zuān}进了被子里。
        en: The kitten burrowed under the quilt.
  - hanzi: 望
    pinyin: wàng
    pos: [verb]
    glosses: [to gaze, to look into the distance]
    examples:
      - zh: 她望着窗外，一句话也不说。
        en: She gazed out the window without a word.
  - hanzi: 立
    pinyin: lì
    pos: [verb]
    glosses: [to stand, to set up]
    examples:
      - zh: 路口立着一块牌子。
        en: A sign stands at the intersection.
  - hanzi: 使劲
    pinyin: shǐjìn
    pos: [verb]
    glosses: [to use all one's strength, hard]
    examples:
      - zh: 门太紧了，你使劲推一下。
        en: The door sticks, so give it a hard push.
  - hanzi: 躲避
    pinyin: duǒbì
    pos: [verb]
    glosses: [to dodge, to avoid]
    examples:
      - zh: 司机急忙刹车，躲避行人。
        en: The driver braked hard to avoid a pedestrian.
  - hanzi: 拦
    pinyin: lán
    pos: [verb]
    glosses: [to block, to stop, to flag down, to hold back]
    examples:
      - zh: 保安把他拦在了门外。
        en: The guard stopped him at the door.
  - hanzi: 夺
    pinyin: duó
    pos: [verb]
    glosses: [to snatch, to seize, to grab]
    examples:
      - zh: 他一把夺走了我的手机。
        en: He snatched my phone right out of my hand.
  - hanzi: 跟前
    pinyin: gēnqián
    pos: [noun]
    glosses: [the space in front of, close by]
    examples:
      - zh: 孩子跑到妈妈跟前要糖吃。
        en: The child ran up to his mother and asked for candy.
  - hanzi: 侧
    pinyin: cè
    pos: [noun, verb]
    glosses: [side, to turn sideways]
    examples:
      - zh: 请从右侧车门下车。
        en: Please exit by the doors on the right side.
      - zh: 他侧着身体让我先走。
        en: He turned sideways to let me go first.
  - hanzi: 呆
    pinyin: dāi
    pos: [adjective]
    glosses: [blank, dumbstruck, slow-witted]
    examples:
      - zh: 看到眼前的景象，他吓呆了。
        en: He was struck dumb with fright by the sight.
