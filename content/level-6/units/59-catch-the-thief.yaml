title: Catch the thief
emblem: 偷
words:
  - hanzi: 小偷儿
    pinyin: xiǎotōur
    pos: [noun]
    glosses: [thief, pickpocket, burglar]
    examples:
      - zh: 车上人多，小心小偷儿。
        en: The bus is crowded, so watch out for pickpockets.
  - hanzi: 偷
    pinyin: tōu
    pos: [verb, adverb]
    glosses: [to steal, secretly]
    examples:
      - zh: 我的自行车被人偷了。
        en: My bike was stolen.
      - zh: 不许偷看别人的答案。
        en: No peeking at other people's answers.
  - hanzi: 偷偷
    pinyin: tōutōu
    pos: [adverb]
    glosses: [secretly, on the sly]
    examples:
      - zh: 她偷偷给妈妈准备了礼物。
        en: She secretly got a present ready for her mom.
  - hanzi: 骗子
    pinyin: piànzi
    pos: [noun]
    glosses: [swindler, con artist, liar, scammer]
    examples:
      - zh: 在电话里问你密码的肯定是骗子。
        en: Anyone who asks for your password by phone is a scammer.
  - hanzi: 欺骗
    pinyin: qīpiàn
    pos: [verb]
    glosses: [to deceive, to cheat, to lie to]
    examples:
      - zh: 广告不能欺骗消费者。
        en: Ads must not deceive consumers.
  - hanzi: 上当
    pinyin: shàngdàng
    pos: [verb]
    glosses: [to be fooled, to be taken in, to be cheated]
    examples:
      - zh: 这种中奖短信是假的，别上当。
        en: These prize texts are fake, so don't fall for them.
  - hanzi: 财物
    pinyin: cáiwù
    pos: [noun]
    glosses: [money and belongings]
    examples:
      - zh: 下车时请带好个人财物。
        en: Take your belongings with you when you get off.
  - hanzi: 保管
    pinyin: bǎoguǎn
    pos: [verb]
    glosses: [to keep safe, to look after]
    examples:
      - zh: 请保管好自己的贵重物品。
        en: Please keep your valuables safe.
  - hanzi: 公安
    pinyin: gōng'ān
    pos: [noun]
    glosses: [public security, police]
    examples:
      - zh: 公安部门正在调查这件事。
        en: The police are investigating the matter.
  - hanzi: 线索
    pinyin: xiànsuǒ
    pos: [noun]
    glosses: [clue, lead]
    measureWord: 条
    examples:
      - zh: 警察在现场找到了重要线索。
        en: The police found an important clue at the scene.
  - hanzi: 痕迹
    pinyin: hénjì
    pos: [noun]
    glosses: [trace, mark]
    examples:
      - zh: 小偷儿没有留下任何痕迹。
        en: The thief left no trace.
  - hanzi: 真相
    pinyin: zhēnxiàng
    pos: [noun]
    glosses: [the truth, the real facts]
    examples:
      - zh: 记者终于查清了事情的真相。
        en: The reporter finally uncovered the truth.
  - hanzi: 动机
    pinyin: dòngjī
    pos: [noun]
    glosses: [motive]
    examples:
      - zh: 警察还不清楚他的动机。
        en: The police don't yet know his motive.
  - hanzi: 跟踪
    pinyin: gēnzōng
    pos: [verb]
    glosses: [to track, to tail, to follow, to stalk]
    examples:
      - zh: 我总觉得有人在跟踪我。
        en: I keep feeling that someone is following me.
  - hanzi: 隐藏
    pinyin: yǐncáng
    pos: [verb]
    glosses: [to hide, to conceal]
    examples:
      - zh: 她总是把真实的感受隐藏起来。
        en: She always hides her true feelings.
  - hanzi: 暴露
    pinyin: bàolù
    pos: [verb]
    glosses: [to expose, to reveal]
    examples:
      - zh: 这次事故暴露了管理上的漏洞。
        en: The accident exposed gaps in management.
  - hanzi: 露
    sense: 1
    pinyin: lù
    pos: [verb]
    glosses: [to reveal, to show]
    examples:
      - zh: 她脸上露{lù}出了笑容。
        en: A smile appeared on her face.
  - hanzi: 逃跑
    pinyin: táopǎo
    pos: [verb]
    glosses: [to run away, to escape, to flee]
    examples:
      - zh: 小偷儿刚想逃跑，就被抓住了。
        en: The thief was caught just as he tried to run.
  - hanzi: 当场
    pinyin: dāngchǎng
    pos: [adverb]
    glosses: [on the spot]
    examples:
      - zh: 小偷儿被警察当场抓住。
        en: The thief was caught on the spot by the police.
  - hanzi: 影子
    pinyin: yǐngzi
    pos: [noun]
    glosses: [shadow]
    examples:
      - zh: 小狗在追自己的影子。
        en: The puppy is chasing its own shadow.
  - hanzi: 黑暗
    pinyin: hēi'àn
    pos: [adjective]
    glosses: [dark, darkness]
    examples:
      - zh: 猫在黑暗中也能看清东西。
        en: Cats can see clearly even in the dark.
  - hanzi: 吓
    pinyin: xià
    pos: [verb]
    glosses: [to frighten, to scare]
    examples:
      - zh: 你突然出现，吓了我一跳。
        en: You startled me, appearing out of nowhere.
  - hanzi: 棍
    pinyin: gùn
    pos: [noun]
    glosses: [stick, rod]
    measureWord: 根
    examples:
      - zh: 小狗嘴里咬着一根棍。
        en: The puppy has a stick in its mouth.
  - hanzi: 排除
    pinyin: páichú
    pos: [verb]
    glosses: [to rule out, to eliminate, to exclude]
    examples:
      - zh: 医生排除了肺炎的可能。
        en: The doctor ruled out pneumonia.
