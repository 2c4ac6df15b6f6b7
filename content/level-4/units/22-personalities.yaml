title: Personalities
emblem: 性
words:
  - hanzi: 性格
    pinyin: xìnggé
    pos: [noun]
    glosses: [personality, character]
    examples:
      - zh: 姐妹俩的性格完全不同。
        en: The two sisters have completely different personalities.
  - hanzi: 脾气
    pinyin: píqi
    pos: [noun]
    glosses: [temper]
    examples:
      - zh: 他脾气很好，从来不生气。
        en: He has a good temper and never gets angry.
  - hanzi: 活泼
    pinyin: huópō
    pos: [adjective]
    glosses: [lively]
    examples:
      - zh: 这个孩子很活泼，见了谁都打招呼。
        en: This child is lively and says hello to everyone.
  - hanzi: 害羞
    pinyin: hàixiū
    pos: [adjective]
    glosses: [shy]
    examples:
      - zh: 她很害羞，不敢在大家面前说话。
        en: She's shy and doesn't dare speak in front of everyone.
  - hanzi: 幽默
    pinyin: yōumò
    pos: [adjective]
    glosses: [humorous, funny, humor]
    examples:
      - zh: 王老师很幽默，大家都爱上他的课。
        en: Mr. Wang is funny, and everyone loves his classes.
  - hanzi: 诚实
    pinyin: chéngshí
    pos: [adjective]
    glosses: [honest]
    examples:
      - zh: 诚实的人做错了事也会说出来。
        en: An honest person speaks up even after doing something wrong.
  - hanzi: 勇敢
    pinyin: yǒnggǎn
    pos: [adjective]
    glosses: [brave, courageous]
    examples:
      - zh: 你真勇敢，打针都没哭。
        en: You're so brave. You didn't even cry at the shot.
  - hanzi: 敢
    pinyin: gǎn
    pos: [verb]
    glosses: [to dare]
    examples:
      - zh: 你敢一个人在山里过{guò}一夜吗？
        en: Do you dare spend a night alone in the mountains?
  - hanzi: 自信
    pinyin: zìxìn
    pos: [verb, noun, adjective]
    glosses: [confident, confidence, to be confident]
    examples:
      - zh: 她说话的时候非常自信。
        en: She's very confident when she speaks.
  - hanzi: 耐心
    pinyin: nàixīn
    pos: [adjective, noun]
    glosses: [patient, patience]
    examples:
      - zh: 教孩子需要耐心。
        en: Teaching children takes patience.
      - zh: 护士耐心地{de}回答了我的问题。
        en: The nurse answered my questions patiently.
  - hanzi: 细心
    pinyin: xìxīn
    pos: [adjective]
    glosses: [attentive, careful]
    examples:
      - zh: 她很细心，记得每个人的生日。
        en: She's very attentive and remembers everyone's birthday.
  - hanzi: 粗心
    pinyin: cūxīn
    pos: [adjective]
    glosses: [careless]
    examples:
      - zh: 我太粗心了，把地址写错了。
        en: I was so careless that I wrote the wrong address.
  - hanzi: 冷静
    pinyin: lěngjìng
    pos: [adjective]
    glosses: [calm, cool-headed]
    examples:
      - zh: 遇到问题要先冷静下来。
        en: When you hit a problem, calm down first.
  - hanzi: 礼貌
    pinyin: lǐmào
    pos: [noun, adjective]
    glosses: [polite, manners]
    examples:
      - zh: 这个孩子很有礼貌。
        en: This child has very good manners.
  - hanzi: 友好
    pinyin: yǒuhǎo
    pos: [adjective]
    glosses: [friendly]
    examples:
      - zh: 新邻居对我们很友好。
        en: The new neighbors are very friendly to us.
  - hanzi: 积极
    pinyin: jījí
    pos: [adjective]
    glosses: [active, positive, enthusiastic]
    examples:
      - zh: 他上课总是积极回答问题。
        en: He always answers questions eagerly in class.
  - hanzi: 实在
    pinyin: shízài
    pos: [adjective, adverb]
    glosses: [honest and down-to-earth, really]
    examples:
      - zh: 他这个人很实在，从不说假{jiǎ}话。
        en: He's a down-to-earth man who never lies.
      - zh: 我实在吃不下了。
        en: I really can't eat any more.
  - hanzi: 笨
    pinyin: bèn
    pos: [adjective]
    glosses: [stupid, clumsy, dumb]
    examples:
      - zh: 你一点儿也不笨，只是练得{de}太少。
        en: You're not stupid at all. You just practice too little.
  - hanzi: 爱心
    pinyin: àixīn
    pos: [noun]
    glosses: [kindness, compassion]
    examples:
      - zh: 她很有爱心，常常帮助老人。
        en: She's very kind and often helps the elderly.
  - hanzi: 优点
    pinyin: yōudiǎn
    pos: [noun]
    glosses: [strong point, merit, advantage, strength]
    measureWord: 个
    examples:
      - zh: 他最大的优点是做事认真。
        en: His greatest strength is that he's conscientious.
  - hanzi: 缺点
    pinyin: quēdiǎn
    pos: [noun]
    glosses: [weakness, shortcoming, disadvantage]
    measureWord: 个
    examples:
      - zh: 每个人都有缺点。
        en: Everyone has shortcomings.
  - hanzi: 印象
    pinyin: yìnxiàng
    pos: [noun]
    glosses: [impression]
    examples:
      - zh: 我对他的第一印象很好。
        en: My first impression of him was very good.
  - hanzi: 既
    pinyin: jì
    pos: [adverb, conjunction]
    glosses: [both (... and), as well as]
    examples:
      - zh: 她既聪明又努力。
        en: She's both smart and hardworking.
