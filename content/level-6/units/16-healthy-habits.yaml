title: Healthy habits
emblem: 健
words:
  - hanzi: 保健
    pinyin: bǎojiàn
    pos: [verb]
    glosses: [to look after one's health, health care]
    examples:
      - zh: 退休以后，他特别注意保健。
        en: Since retiring he has taken great care of his health.
  - hanzi: 身心
    pinyin: shēnxīn
    pos: [noun]
    glosses: [body and mind]
    examples:
      - zh: 运动有益于身心健康。
        en: Exercise is good for body and mind.
  - hanzi: 维生素
    pinyin: wéishēngsù
    pos: [noun]
    glosses: [vitamin]
    examples:
      - zh: 橙子含有丰富的维生素。
        en: Oranges are rich in vitamins.
  - hanzi: 蛋白质
    pinyin: dànbáizhì
    pos: [noun]
    glosses: [protein]
    examples:
      - zh: 鸡蛋含有丰富的蛋白质。
        en: Eggs are rich in protein.
  - hanzi: 脂肪
    pinyin: zhīfáng
    pos: [noun]
    glosses: [fat (in the body or food)]
    examples:
      - zh: 鱼肉蛋白质多，脂肪少。
        en: Fish is high in protein and low in fat.
  - hanzi: 肥胖
    pinyin: féipàng
    pos: [adjective]
    glosses: [obese, overweight, obesity, fat]
    examples:
      - zh: 常喝甜饮料容易导致肥胖。
        en: Drinking sweet drinks often can lead to obesity.
  - hanzi: 肥
    pinyin: féi
    pos: [adjective, verb, noun]
    glosses: [fat, to fertilize, fertilizer]
    examples:
      - zh: 这块肉太肥了。
        en: This piece of meat is too fatty.
      - zh: 落叶可以用来肥田。
        en: Fallen leaves can be used to enrich the fields.
      - zh: 这盆花该加点儿肥了。
        en: This plant needs some fertilizer.
  - hanzi: 能量
    pinyin: néngliàng
    pos: [noun]
    glosses: [energy (in physics or the body)]
    examples:
      - zh: 巧克力能快速补充能量。
        en: Chocolate can quickly replenish your energy.
  - hanzi: 消耗
    pinyin: xiāohào
    pos: [verb]
    glosses: [to consume, to use up, to burn (energy)]
    examples:
      - zh: 游泳能消耗很多热量。
        en: Swimming burns a lot of calories.
  - hanzi: 饥饿
    pinyin: jī'è
    pos: [adjective]
    glosses: [hungry, starving, hunger]
    examples:
      - zh: 饥饿的狼在雪地里寻找食物。
        en: The hungry wolf searched the snow for food.
  - hanzi: 适度
    pinyin: shìdù
    pos: [adjective]
    glosses: [moderate]
    examples:
      - zh: 适度的压力能提高效率。
        en: Moderate pressure can improve efficiency.
  - hanzi: 自律
    pinyin: zìlǜ
    pos: [verb]
    glosses: [to be self-disciplined, self-discipline]
    examples:
      - zh: 她非常自律，每天六点起床跑步。
        en: She is very disciplined and gets up at six to run every day.
  - hanzi: 定时
    pinyin: dìngshí
    pos: [verb, noun]
    glosses: [to do at set times, fixed time]
    examples:
      - zh: 这种药必须定时服用。
        en: This medicine must be taken at set times.
  - hanzi: 减压
    pinyin: jiǎnyā
    pos: [verb]
    glosses: [to relieve stress, to reduce pressure]
    examples:
      - zh: 跑步是我最喜欢的减压方式。
        en: Running is my favorite way to relieve stress.
  - hanzi: 释放
    pinyin: shìfàng
    pos: [verb]
    glosses: [to release]
    examples:
      - zh: 唱歌能帮我释放压力。
        en: Singing helps me release stress.
  - hanzi: 调节
    pinyin: tiáojié
    pos: [verb]
    glosses: [to adjust, to regulate]
    examples:
      - zh: 这把椅子可以调节高度。
        en: This chair's height can be adjusted.
  - hanzi: 益处
    pinyin: yìchù
    pos: [noun]
    glosses: [benefit]
    examples:
      - zh: 早睡早起对身体有很多益处。
        en: Early to bed and early to rise has many health benefits.
  - hanzi: 功效
    pinyin: gōngxiào
    pos: [noun]
    glosses: [effect, efficacy]
    examples:
      - zh: 据说这种茶有帮助消化的功效。
        en: This tea is said to aid digestion.
  - hanzi: 天然
    pinyin: tiānrán
    pos: [adjective]
    glosses: [natural]
    examples:
      - zh: 这个湖是天然形成的。
        en: This lake formed naturally.
  - hanzi: 有机
    pinyin: yǒujī
    pos: [adjective]
    glosses: [organic]
    examples:
      - zh: 有机蔬菜比普通蔬菜贵一些。
        en: Organic vegetables cost a bit more than ordinary ones.
  - hanzi: 寿命
    pinyin: shòumìng
    pos: [noun]
    glosses: [life span]
    examples:
      - zh: 乌龟的寿命可以超过一百年。
        en: Tortoises can live for over a hundred years.
  - hanzi: 衰老
    pinyin: shuāilǎo
    pos: [adjective]
    glosses: [old and feeble, aging, to age]
    examples:
      - zh: 长期熬夜会让皮肤加速衰老。
        en: Habitually staying up late makes skin age faster.
  - hanzi: 活力
    pinyin: huólì
    pos: [noun]
    glosses: [vitality, energy]
    examples:
      - zh: 这是一座充满活力的城市。
        en: This is a city full of vitality.
  - hanzi: 歇
    pinyin: xiē
    pos: [verb]
    glosses: [to take a rest]
    examples:
      - zh: 走累了，咱们歇一会儿吧。
        en: I'm tired from walking. Let's rest a while.
  - hanzi: 易于
    pinyin: yìyú
    pos: [verb]
    glosses: [to be easy to]
    examples:
      - zh: 粥易于消化，适合病人吃。
        en: Porridge is easy to digest and good for patients.
