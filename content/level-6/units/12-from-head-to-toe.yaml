title: From head to toe
emblem: 身
words:
  - hanzi: 脖子
    pinyin: bózi
    pos: [noun]
    glosses: [neck]
    examples:
      - zh: 低头看手机久了，脖子会疼。
        en: Looking down at your phone too long hurts your neck.
  - hanzi: 肩膀
    pinyin: jiānbǎng
    pos: [noun]
    glosses: [shoulder]
    examples:
      - zh: 女儿靠在我的肩膀上休息。
        en: My daughter rested against my shoulder.
  - hanzi: 手臂
    pinyin: shǒubì
    pos: [noun]
    glosses: [arm]
    examples:
      - zh: 他张开手臂，拥抱了儿子。
        en: He opened his arms and hugged his son.
  - hanzi: 脑袋
    pinyin: nǎodai
    pos: [noun]
    glosses: [head (informal)]
    examples:
      - zh: 小猫从箱子里伸出了脑袋。
        en: The kitten poked its head out of the box.
  - hanzi: 脑子
    pinyin: nǎozi
    pos: [noun]
    glosses: [brain, mind]
    examples:
      - zh: 一紧张，我的脑子就乱了。
        en: My mind gets muddled as soon as I'm nervous.
  - hanzi: 面部
    pinyin: miànbù
    pos: [noun]
    glosses: [face]
    examples:
      - zh: 紧张时，他的面部表情很不自然。
        en: His facial expression is stiff when he's nervous.
  - hanzi: 眉毛
    pinyin: méimao
    pos: [noun]
    glosses: [eyebrow]
    examples:
      - zh: 他的眉毛又黑又浓。
        en: His eyebrows are dark and thick.
  - hanzi: 胡子
    pinyin: húzi
    pos: [noun]
    glosses: [beard, mustache]
    examples:
      - zh: 爸爸每天早上都刮胡子。
        en: Dad shaves every morning.
  - hanzi: 舌头
    pinyin: shétou
    pos: [noun]
    glosses: [tongue]
    examples:
      - zh: 汤太热，烫到了我的舌头。
        en: The soup was so hot it burned my tongue.
  - hanzi: 嗓子
    pinyin: sǎngzi
    pos: [noun]
    glosses: [throat, voice]
    examples:
      - zh: 讲了一天课，我嗓子都疼了。
        en: My throat hurts after teaching all day.
  - hanzi: 口腔
    pinyin: kǒuqiāng
    pos: [noun]
    glosses: [mouth, oral cavity, oral]
    examples:
      - zh: 早晚刷牙，保持口腔卫生。
        en: Brush morning and night to keep your mouth clean.
  - hanzi: 胸
    pinyin: xiōng
    pos: [noun]
    glosses: [chest]
    examples:
      - zh: 抬起头，挺起胸，自信一点儿。
        en: Head up, chest out, and be confident.
  - hanzi: 骨头
    pinyin: gǔtou
    pos: [noun]
    glosses: [bone]
    measureWord: 根
    examples:
      - zh: 小狗把骨头埋在了树下。
        en: The puppy buried its bone under the tree.
  - hanzi: 颈椎
    pinyin: jǐngzhuī
    pos: [noun]
    glosses: [cervical vertebrae, neck bones]
    examples:
      - zh: 长期低头工作对颈椎不好。
        en: Working with your head down for long periods is bad for your neck.
  - hanzi: 部位
    pinyin: bùwèi
    pos: [noun]
    glosses: [part (of the body), area]
    examples:
      - zh: 请告诉医生哪个部位疼。
        en: Tell the doctor which part hurts.
  - hanzi: 睁
    pinyin: zhēng
    pos: [verb]
    glosses: [to open (one's eyes)]
    examples:
      - zh: 我困得{de}睁不开眼睛。
        en: I'm so sleepy I can't keep my eyes open.
  - hanzi: 闭
    pinyin: bì
    pos: [verb]
    glosses: [to close, to shut]
    examples:
      - zh: 闭上眼睛，猜猜我是谁。
        en: Close your eyes and guess who I am.
  - hanzi: 仰
    pinyin: yǎng
    pos: [verb]
    glosses: [to face upward, to tilt back]
    examples:
      - zh: 孩子仰起头看天上的飞机。
        en: The child tilted his head back to watch the plane.
  - hanzi: 扭
    pinyin: niǔ
    pos: [verb]
    glosses: [to twist, to sprain, to turn]
    examples:
      - zh: 我打球时把脚扭了。
        en: I twisted my ankle playing ball.
  - hanzi: 按摩
    pinyin: ànmó
    pos: [verb]
    glosses: [to massage]
    examples:
      - zh: 我每晚给奶奶按摩肩膀。
        en: I massage Grandma's shoulders every night.
  - hanzi: 强壮
    pinyin: qiángzhuàng
    pos: [adjective, verb]
    glosses: [strong, to strengthen]
    examples:
      - zh: 他天天锻炼，身体很强壮。
        en: He works out every day and is very strong.
  - hanzi: 一身
    pinyin: yìshēn
    pos: [noun]
    glosses: [the whole body, all over]
    examples:
      - zh: 我跑得{de}出了一身汗。
        en: I ran until I was sweating all over.
  - hanzi: 有劲
    pinyin: yǒujìn
    pos: [verb, adjective]
    glosses: [to have strength, fun, exciting]
    examples:
      - zh: 吃饱了才有劲干活儿。
        en: You need a full stomach to have the strength to work.
      - zh: 大家越聊越有劲。
        en: The more we talked, the more fun it got.
