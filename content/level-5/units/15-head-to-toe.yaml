title: Head to toe
emblem: 体
words:
  - hanzi: 胃
    pinyin: wèi
    pos: [noun]
    glosses: [stomach]
    examples:
      - zh: 我一喝冰水胃就疼。
        en: My stomach hurts whenever I drink ice water.
  - hanzi: 腰
    pinyin: yāo
    pos: [noun]
    glosses: [waist, lower back]
    examples:
      - zh: 搬了一天家，我的腰疼死了。
        en: My back is killing me after a day of moving.
  - hanzi: 背
    pinyin: bèi
    pos: [noun, verb, adjective]
    glosses: [back (of the body), to recite from memory, unlucky, to turn one's back]
    examples:
      - zh: 坐了一天，我的背很疼。
        en: My back hurts after sitting all day.
      - zh: 这首诗我小时候就会背。
        en: I could recite this poem as a child.
  - hanzi: 手指
    pinyin: shǒuzhǐ
    pos: [noun]
    glosses: [finger]
    measureWord: 根
    examples:
      - zh: 我切菜时切到了手指。
        en: I cut my finger while chopping vegetables.
  - hanzi: 牙齿
    pinyin: yáchǐ
    pos: [noun]
    glosses: [tooth, teeth]
    measureWord: 颗
    examples:
      - zh: 吃太多糖对牙齿不好。
        en: Too much candy is bad for your teeth.
  - hanzi: 嘴巴
    pinyin: zuǐba
    pos: [noun]
    glosses: [mouth]
    measureWord: 张
    examples:
      - zh: 张开嘴巴，让我看看你的牙。
        en: Open your mouth and let me see your teeth.
  - hanzi: 眼
    pinyin: yǎn
    pos: [noun, measure word]
    glosses: [eye, (measure word for glances)]
    examples:
      - zh: 我困得{de}一直想合上眼。
        en: I'm so sleepy I keep wanting to shut my eyes.
      - zh: 她看了我一眼，什么也没说。
        en: She glanced at me and said nothing.
  - hanzi: 肌肉
    pinyin: jīròu
    pos: [noun]
    glosses: [muscle]
    measureWord: 块
    examples:
      - zh: 爬完山，我全身肌肉都疼。
        en: Every muscle ached after the climb.
  - hanzi: 大脑
    pinyin: dànǎo
    pos: [noun]
    glosses: [brain]
    examples:
      - zh: 睡觉时，大脑仍然在工作。
        en: The brain keeps working while we sleep.
  - hanzi: 人体
    pinyin: réntǐ
    pos: [noun]
    glosses: [the human body]
    examples:
      - zh: 人体的一半以上是水。
        en: More than half of the human body is water.
  - hanzi: 呼吸
    pinyin: hūxī
    pos: [verb]
    glosses: [to breathe, breath]
    examples:
      - zh: 出去呼吸一下新鲜空气吧。
        en: Go out and breathe some fresh air.
  - hanzi: 脸色
    pinyin: liǎnsè
    pos: [noun]
    glosses: [complexion, look on one's face]
    examples:
      - zh: 你脸色不好，是不是病了？
        en: You look pale. Are you sick?
  - hanzi: 睡眠
    pinyin: shuìmián
    pos: [noun]
    glosses: [sleep]
    examples:
      - zh: 孩子每天需要九个小时的睡眠。
        en: Children need nine hours of sleep a day.
  - hanzi: 失眠
    pinyin: shīmián
    pos: [verb]
    glosses: [to have insomnia, insomnia, unable to sleep]
    examples:
      - zh: 我一到考试前就失眠。
        en: I can never sleep before an exam.
  - hanzi: 熬夜
    pinyin: áoyè
    pos: [verb]
    glosses: [to stay up late]
    examples:
      - zh: 他昨晚熬夜看球，今天困极了。
        en: He stayed up to watch the game last night and is exhausted today.
  - hanzi: 精神
    pinyin: jīngshen
    pos: [noun, adjective]
    glosses: [vigor, lively, sharp-looking]
    examples:
      - zh: 昨晚没睡好，今天没精神。
        en: I slept badly and have no energy today.
      - zh: 你穿这套西装真精神！
        en: You look really sharp in that suit!
  - hanzi: 精力
    pinyin: jīnglì
    pos: [noun]
    glosses: [energy (of a person)]
    examples:
      - zh: 她把精力都放在了工作上。
        en: She puts all her energy into her work.
  - hanzi: 体力
    pinyin: tǐlì
    pos: [noun]
    glosses: [physical strength, stamina]
    examples:
      - zh: 爬山很需要体力。
        en: Mountain climbing takes a lot of stamina.
  - hanzi: 规律
    pinyin: guīlǜ
    pos: [noun, adjective]
    glosses: [regular pattern, law, regular, routine]
    examples:
      - zh: 爷爷的生活很有规律。
        en: Grandpa leads a very regular life.
  - hanzi: 过度
    pinyin: guòdù
    pos: [adjective]
    glosses: [excessive (in amount), too much]
    examples:
      - zh: 过度运动反而会伤害身体。
        en: Excessive exercise actually harms the body.
  - hanzi: 不良
    pinyin: bùliáng
    pos: [adjective]
    glosses: [bad, harmful]
    examples:
      - zh: 熬夜是一种不良的生活习惯。
        en: Staying up late is an unhealthy habit.
  - hanzi: 有害
    pinyin: yǒu hài
    pos: [phrase]
    glosses: [harmful]
    examples:
      - zh: 抽烟对健康有害。
        en: Smoking is harmful to your health.
  - hanzi: 有益
    pinyin: yǒuyì
    pos: [adjective]
    glosses: [beneficial, useful, good for]
    examples:
      - zh: 饭后散步对健康有益。
        en: A walk after meals is good for your health.
  - hanzi: 有助于
    pinyin: yǒuzhùyú
    pos: [verb]
    glosses: [to help to, to be conducive to]
    examples:
      - zh: 睡前喝杯牛奶有助于睡眠。
        en: A glass of milk before bed helps you sleep.
  - hanzi: 力
    pinyin: lì
    pos: [noun, suffix]
    glosses: [force, strength, (suffix for abilities)]
    examples:
      - zh: 这件事大家都出了力。
        en: Everyone put effort into this.
      - zh: 孩子的想象力真丰富。
        en: Children have such rich imaginations.
