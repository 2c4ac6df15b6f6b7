title: The animal kingdom
emblem: 狮
words:
  - hanzi: 野生
    pinyin: yěshēng
    pos: [adjective]
    glosses: [wild (of plants and animals)]
    examples:
      - zh: 请不要给野生动物喂{2}吃的。
        en: Please don't feed wild animals.
  - hanzi: 狮子
    pinyin: shīzi
    pos: [noun]
    glosses: [lion]
    measureWord: 头
    examples:
      - zh: 狮子一天要睡十几个小时。
        en: Lions sleep well over ten hours a day.
  - hanzi: 狼
    pinyin: láng
    pos: [noun]
    glosses: [wolf]
    measureWord: 只
    examples:
      - zh: 夜里，远处传来了狼的叫声。
        en: At night, the howl of wolves came from afar.
  - hanzi: 鲨鱼
    pinyin: shāyú
    pos: [noun]
    glosses: [shark]
    measureWord: 条
    examples:
      - zh: 鲨鱼一生都在换牙。
        en: Sharks replace their teeth throughout their lives.
  - hanzi: 乌龟
    pinyin: wūguī
    pos: [noun]
    glosses: [tortoise, turtle]
    measureWord: 只
    examples:
      - zh: 乌龟一害怕就把头藏起来。
        en: A tortoise hides its head when it's scared.
  - hanzi: 老鼠
    pinyin: lǎoshǔ
    pos: [noun]
    glosses: [mouse, rat]
    measureWord: 只
    examples:
      - zh: 我家的猫居然怕老鼠。
        en: Believe it or not, our cat is afraid of mice.
  - hanzi: 蚂蚁
    pinyin: mǎyǐ
    pos: [noun]
    glosses: [ant]
    measureWord: 只
    examples:
      - zh: 一群蚂蚁正在搬一块饼干。
        en: A swarm of ants is carrying off a cookie.
  - hanzi: 蜜蜂
    pinyin: mìfēng
    pos: [noun]
    glosses: [bee]
    measureWord: 只
    examples:
      - zh: 蜜蜂在花朵间飞来飞去。
        en: Bees are flying back and forth among the flowers.
  - hanzi: 公
    pinyin: gōng
    pos: [adjective]
    glosses: [male (of animals), public]
    examples:
      - zh: 你家的猫是公的还是母的？
        en: Is your cat male or female?
  - hanzi: 母
    pinyin: mǔ
    pos: [adjective]
    glosses: [female (of animals)]
    examples:
      - zh: 这只{zhī}狮子是母的。
        en: This lion is female.
  - hanzi: 捕
    pinyin: bǔ
    pos: [verb]
    glosses: [to catch, to hunt]
    examples:
      - zh: 他们一家靠捕鱼生活。
        en: Their family lives by catching fish.
  - hanzi: 繁殖
    pinyin: fánzhí
    pos: [verb]
    glosses: [to breed, to reproduce]
    examples:
      - zh: 细菌在潮湿的环境里容易繁殖。
        en: Bacteria multiply easily in damp conditions.
  - hanzi: 进化
    pinyin: jìnhuà
    pos: [verb]
    glosses: [to evolve, evolution]
    examples:
      - zh: 狗是从狼进化而来的。
        en: Dogs evolved from wolves.
  - hanzi: 同类
    pinyin: tónglèi
    pos: [adjective, noun]
    glosses: [of the same kind, one's own kind]
    examples:
      - zh: 它比同类产品便宜两成。
        en: It's twenty percent cheaper than similar products.
      - zh: 狼靠叫声联系同类。
        en: Wolves contact their own kind by howling.
  - hanzi: 毒
    pinyin: dú
    pos: [noun, verb, adjective]
    glosses: [poison, to poison, vicious]
    examples:
      - zh: 这种蛇有毒，千万别碰。
        en: This snake is venomous, so don't touch it.
      - zh: 污水毒死了河里的鱼。
        en: The sewage poisoned the fish in the river.
      - zh: 中午的太阳太毒了。
        en: The midday sun is vicious.
  - hanzi: 杀
    pinyin: shā
    pos: [verb]
    glosses: [to kill]
    examples:
      - zh: 高温可以杀死大部分细菌。
        en: High heat kills most bacteria.
  - hanzi: 野
    pinyin: yě
    pos: [adjective]
    glosses: [wild, unruly]
    examples:
      - zh: 过{guò}了一个暑假，孩子的心都玩野了。
        en: A whole summer off has left the kids too wild to settle down.
  - hanzi: 尖
    pinyin: jiān
    pos: [adjective, noun]
    glosses: [pointed, sharp, tip]
    examples:
      - zh: 这只{zhī}猫的牙齿很尖。
        en: This cat has very sharp teeth.
      - zh: 铅笔尖又断了。
        en: The pencil tip broke again.
  - hanzi: 皮
    pinyin: pí
    pos: [noun, adjective]
    glosses: [skin, peel, leather, naughty]
    examples:
      - zh: 这种葡萄可以连皮一起吃。
        en: You can eat these grapes with the skin on.
      - zh: 这孩子太皮了，一刻也坐不住。
        en: This kid is so naughty he can't sit still for a moment.
  - hanzi: 庞大
    pinyin: pángdà
    pos: [adjective]
    glosses: [huge, enormous, massive]
    examples:
      - zh: 大象身体庞大，却很会游泳。
        en: Elephants are huge, yet they swim well.
  - hanzi: 脚印
    pinyin: jiǎoyìn
    pos: [noun]
    glosses: [footprint]
    measureWord: 串
    examples:
      - zh: 雪地上留下了一串脚印。
        en: A trail of footprints was left in the snow.
  - hanzi: 罕见
    pinyin: hǎnjiàn
    pos: [adjective]
    glosses: [rare, uncommon]
    examples:
      - zh: 这么大的雪在南方十分罕见。
        en: Snow this heavy is very rare in the south.
  - hanzi: 国宝
    pinyin: guóbǎo
    pos: [noun]
    glosses: [national treasure]
    examples:
      - zh: 大熊猫是中国的国宝。
        en: The giant panda is China's national treasure.
  - hanzi: 万物
    pinyin: wànwù
    pos: [noun]
    glosses: [all living things]
    examples:
      - zh: 春天是万物生长的季节。
        en: Spring is the season when everything grows.
  - hanzi: 放飞
    pinyin: fàngfēi
    pos: [verb]
    glosses: [to release into the air, to let fly]
    examples:
      - zh: 小鸟伤好以后，我们把它放飞了。
        en: Once the bird had healed, we let it fly away.
