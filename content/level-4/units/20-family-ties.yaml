title: Family ties
emblem: 亲
words:
  - hanzi: 父母
    pinyin: fùmǔ
    pos: [noun]
    glosses: [parents]
    examples:
      - zh: 我每个周末都给父母打电话。
        en: I call my parents every weekend.
  - hanzi: 父亲
    pinyin: fùqīn
    pos: [noun]
    glosses: [father (formal)]
    measureWord: 位
    examples:
      - zh: 我父亲年轻的时候当过{guo}司机。
        en: My father was a driver when he was young.
  - hanzi: 母亲
    pinyin: mǔqīn
    pos: [noun]
    glosses: [mother (formal)]
    measureWord: 位
    examples:
      - zh: 她是三个孩子的母亲。
        en: She is the mother of three children.
  - hanzi: 家庭
    pinyin: jiātíng
    pos: [noun]
    glosses: [family, household]
    measureWord: 个
    examples:
      - zh: 他出生在一个普通的家庭。
        en: He was born into an ordinary family.
  - hanzi: 兄弟
    pinyin: xiōngdì
    pos: [noun]
    glosses: [brothers]
    examples:
      - zh: 我们兄弟三个都在北京工作。
        en: We three brothers all work in Beijing.
  - hanzi: 亲戚
    pinyin: qīnqi
    pos: [noun]
    glosses: [relative]
    measureWord: 个
    examples:
      - zh: 过年的时候，家里来了很多亲戚。
        en: Lots of relatives came over at New Year.
  - hanzi: 孙子
    pinyin: sūnzi
    pos: [noun]
    glosses: [grandson (son's son)]
    measureWord: 个
    examples:
      - zh: 爷爷每天去学校接孙子。
        en: Grandpa picks up his grandson from school every day.
  - hanzi: 孙女
    pinyin: sūnnǚ
    pos: [noun]
    glosses: [granddaughter (son's daughter)]
    measureWord: 个
    examples:
      - zh: 孙女在教奶奶用手机。
        en: The granddaughter is teaching her grandma to use a cell phone.
  - hanzi: 父子
    pinyin: fùzǐ
    pos: [noun]
    glosses: [father and son]
    examples:
      - zh: 他们父子俩都是球迷。
        en: Father and son are both big fans.
  - hanzi: 父女
    pinyin: fùnǚ
    pos: [noun]
    glosses: [father and daughter]
    examples:
      - zh: 父女俩一聊就是两个小时。
        en: Once father and daughter start chatting, they go on for two hours.
  - hanzi: 母子
    pinyin: mǔzǐ
    pos: [noun]
    glosses: [mother and son]
    examples:
      - zh: 他们母子已经三年没见面了。
        en: Mother and son haven't seen each other for three years.
  - hanzi: 母女
    pinyin: mǔnǚ
    pos: [noun]
    glosses: [mother and daughter]
    examples:
      - zh: 这母女俩看起来像姐妹。
        en: This mother and daughter look like sisters.
  - hanzi: 生
    sense: 1
    pinyin: shēng
    pos: [verb]
    glosses: [to give birth, to be born, student (suffix), to develop (anger or pests)]
    examples:
      - zh: 我姐姐上个月生{1}了一个女儿。
        en: My older sister gave birth to a daughter last month.
  - hanzi: 抱
    pinyin: bào
    pos: [verb]
    glosses: [to hold in one's arms, to hug, to hold (a hope)]
    examples:
      - zh: 妈妈抱着孩子在唱歌。
        en: The mother is holding her child and singing.
  - hanzi: 陪
    pinyin: péi
    pos: [verb]
    glosses: [to accompany, to keep company, to go with]
    examples:
      - zh: 有时间多陪陪父母。
        en: Spend more time with your parents when you can.
  - hanzi: 幸福
    pinyin: xìngfú
    pos: [noun, adjective]
    glosses: [happy, happiness]
    examples:
      - zh: 一|家|人在一起就是幸福。
        en: Happiness is the family being together.
  - hanzi: 老家
    pinyin: lǎojiā
    pos: [noun]
    glosses: [hometown, family home]
    examples:
      - zh: 我的老家在南方的一个村里。
        en: My family home is in a village in the south.
  - hanzi: 家长
    pinyin: jiāzhǎng
    pos: [noun]
    glosses: [parent (of a pupil), guardian]
    measureWord: 位
    examples:
      - zh: 学校请家长星期五来开会。
        en: The school asked parents to come to a meeting on Friday.
  - hanzi: 管
    pinyin: guǎn
    pos: [verb, noun, measure word]
    glosses: [to manage, to be in charge of, to mind, pipe]
    examples:
      - zh: 我们家的钱都是妈妈管。
        en: Mom manages all the money in our family.
  - hanzi: 严格
    pinyin: yángé
    pos: [adjective, verb]
    glosses: [strict, to enforce strictly]
    examples:
      - zh: 我小时候，父亲对我很严格。
        en: My father was very strict with me when I was little.
  - hanzi: 骄傲
    pinyin: jiāo'ào
    pos: [adjective, noun]
    glosses: [proud, arrogant, pride]
    examples:
      - zh: 得{dé}了第一也不要骄傲。
        en: Don't get arrogant even if you come first.
      - zh: 女儿是他最大的骄傲。
        en: His daughter is his greatest pride.
  - hanzi: 全
    pinyin: quán
    pos: [adjective, adverb]
    glosses: [whole, entirely, all, complete]
    examples:
      - zh: 我们全家都爱吃辣的。
        en: Our whole family loves spicy food.
      - zh: 孩子们全回来了。
        en: The children have all come home.
