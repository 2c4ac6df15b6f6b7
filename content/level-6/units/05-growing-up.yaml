title: Growing up
emblem: 娃
words:
  - hanzi: 婴儿
    pinyin: yīng'ér
    pos: [noun]
    glosses: [baby, infant]
    examples:
      - zh: 婴儿一天要睡十几个小时。
        en: Babies sleep well over ten hours a day.
  - hanzi: 怀孕
    pinyin: huáiyùn
    pos: [verb]
    glosses: [to be pregnant, pregnancy]
    examples:
      - zh: 姐姐怀孕五个月了。
        en: My sister is five months pregnant.
  - hanzi: 诞生
    pinyin: dànshēng
    pos: [verb]
    glosses: [to be born, to come into being, birth]
    examples:
      - zh: 一项新的世界纪录诞生了。
        en: A new world record has been set.
  - hanzi: 奶粉
    pinyin: nǎifěn
    pos: [noun]
    glosses: [milk powder, baby formula]
    measureWord: 罐
    examples:
      - zh: 爸爸半夜起来给孩子冲{chōng}奶粉。
        en: Dad got up in the night to make the baby's formula.
  - hanzi: 娃娃
    pinyin: wáwa
    pos: [noun]
    glosses: [doll, baby]
    examples:
      - zh: 女儿每晚都抱着娃娃睡觉。
        en: My daughter sleeps hugging her doll every night.
  - hanzi: 少儿
    pinyin: shào'ér
    pos: [noun]
    glosses: [children]
    examples:
      - zh: 图书馆一楼是少儿阅读区。
        en: The library's first floor is the children's reading area.
  - hanzi: 未成年人
    pinyin: wèichéngniánrén
    pos: [noun]
    glosses: [minor (underage person)]
    examples:
      - zh: 商店不得向未成年人卖酒。
        en: Stores may not sell alcohol to minors.
  - hanzi: 青春期
    pinyin: qīngchūnqī
    pos: [noun]
    glosses: [adolescence, puberty]
    examples:
      - zh: 青春期的孩子情绪变化很大。
        en: Adolescents have big mood swings.
  - hanzi: 青春
    pinyin: qīngchūn
    pos: [noun]
    glosses: [youth]
    examples:
      - zh: 这首歌让我想起了自己的青春。
        en: This song reminds me of my youth.
  - hanzi: 发育
    pinyin: fāyù
    pos: [verb]
    glosses: [to develop (physically), to grow]
    examples:
      - zh: 睡眠不足会影响儿童发育。
        en: Lack of sleep affects children's development.
  - hanzi: 淘气
    pinyin: táoqì
    pos: [adjective]
    glosses: [naughty, mischievous, playful]
    examples:
      - zh: 淘气的小猫又把杯子推到地{dì}上了。
        en: The naughty kitten pushed the cup onto the floor again.
  - hanzi: 听话
    pinyin: tīnghuà
    pos: [adjective]
    glosses: [obedient, well-behaved]
    examples:
      - zh: 这只{zhī}狗很听话，从不乱叫。
        en: This dog is obedient and never barks for no reason.
  - hanzi: 天真
    pinyin: tiānzhēn
    pos: [adjective]
    glosses: [innocent, naive]
    examples:
      - zh: 孩子们脸上带着天真的笑容。
        en: The children wore innocent smiles.
  - hanzi: 单纯
    pinyin: dānchún
    pos: [adjective]
    glosses: [innocent, simple, pure, naive]
    examples:
      - zh: 孩子的想法总是很单纯。
        en: Children's thoughts are always so innocent.
  - hanzi: 模仿
    pinyin: mófǎng
    pos: [verb]
    glosses: [to imitate, to copy, to mimic]
    examples:
      - zh: 孩子总爱模仿大人说话。
        en: Children love to imitate the way adults talk.
  - hanzi: 榜样
    pinyin: bǎngyàng
    pos: [noun]
    glosses: [role model, good example]
    examples:
      - zh: 姐姐一直是我学习的榜样。
        en: My sister has always been my role model.
  - hanzi: 引导
    pinyin: yǐndǎo
    pos: [verb]
    glosses: [to guide, to lead]
    examples:
      - zh: 好老师会引导学生自己思考。
        en: Good teachers guide students to think for themselves.
  - hanzi: 夸
    pinyin: kuā
    pos: [verb]
    glosses: [to praise, to boast]
    examples:
      - zh: 邻居都夸这孩子有礼貌。
        en: The neighbors all praise the child's manners.
  - hanzi: 夸奖
    pinyin: kuājiǎng
    pos: [verb]
    glosses: [to praise, to compliment]
    examples:
      - zh: 听到老师夸奖，他脸都红了。
        en: He blushed at the teacher's praise.
  - hanzi: 惩罚
    pinyin: chéngfá
    pos: [verb]
    glosses: [to punish, punishment]
    examples:
      - zh: 惩罚孩子之前，先听听他的解释。
        en: Before punishing a child, hear his explanation.
  - hanzi: 不许
    pinyin: bùxǔ
    pos: [verb]
    glosses: [to forbid, must not]
    examples:
      - zh: 考试时不许看手机。
        en: You may not look at your phone during the exam.
  - hanzi: 逗
    pinyin: dòu
    pos: [verb, adjective]
    glosses: [to tease, to amuse, funny]
    examples:
      - zh: 他一句话就把大家逗笑了。
        en: He made everyone laugh with one remark.
      - zh: 你这个朋友真逗！
        en: This friend of yours is so funny!
  - hanzi: 怀
    pinyin: huái
    pos: [noun, verb]
    glosses: [arms, bosom, to harbor (a feeling)]
    examples:
      - zh: 孩子在妈妈怀里睡得{de}很香。
        en: The child slept soundly in her mother's arms.
      - zh: 他怀着梦想来到了北京。
        en: He came to Beijing with a dream in his heart.
  - hanzi: 哇
    pinyin: wā
    pos: [onomatopoeia]
    glosses: [waah (sound of crying), wow]
    examples:
      - zh: 孩子哇的一声哭了起来。
        en: The child burst out crying with a wail.
