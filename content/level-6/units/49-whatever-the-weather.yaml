title: Whatever the weather
emblem: 雷
words:
  - hanzi: 晴朗
    pinyin: qínglǎng
    pos: [adjective]
    glosses: [sunny, clear]
    examples:
      - zh: 天气晴朗时，从这儿能看见雪山。
        en: On clear days you can see snowy peaks from here.
  - hanzi: 阵雨
    pinyin: zhènyǔ
    pos: [noun]
    glosses: [rain shower]
    measureWord: 场
    examples:
      - zh: 今天下午有阵雨，记得带伞。
        en: There'll be showers this afternoon, so take an umbrella.
  - hanzi: 打雷
    pinyin: dǎléi
    pos: [verb]
    glosses: [to thunder]
    examples:
      - zh: 打雷时不要站在树下。
        en: Don't stand under a tree when it thunders.
  - hanzi: 雷
    pinyin: léi
    pos: [noun]
    glosses: [thunder]
    examples:
      - zh: 半夜一声雷把我吓醒了。
        en: A clap of thunder startled me awake in the night.
  - hanzi: 闪电
    pinyin: shǎndiàn
    pos: [noun]
    glosses: [lightning]
    measureWord: 道
    examples:
      - zh: 一|道闪电照亮了天空。
        en: A flash of lightning lit up the sky.
  - hanzi: 闪
    pinyin: shǎn
    pos: [verb]
    glosses: [to flash, to dodge]
    examples:
      - zh: 灯闪了几下就灭了。
        en: The light flickered a few times and went out.
  - hanzi: 彩虹
    pinyin: cǎihóng
    pos: [noun]
    glosses: [rainbow]
    measureWord: 道
    examples:
      - zh: 雨后，天上出现了一|道彩虹。
        en: A rainbow appeared after the rain.
  - hanzi: 淋
    pinyin: lín
    pos: [verb]
    glosses: [to drench, to pour over, to get wet]
    examples:
      - zh: 我没带伞，全身都淋湿了。
        en: I had no umbrella and got drenched.
  - hanzi: 避
    pinyin: bì
    pos: [verb]
    glosses: [to avoid, to shelter from]
    examples:
      - zh: 我们进咖啡店避一下|雨吧。
        en: Let's get out of the rain in the coffee shop.
  - hanzi: 滴
    pinyin: dī
    pos: [verb, measure word]
    glosses: [to drip, drop]
    examples:
      - zh: 汗水滴在了试卷上。
        en: Sweat dripped onto the exam paper.
      - zh: 我们要珍惜每一滴水。
        en: We should treasure every drop of water.
  - hanzi: 飘
    pinyin: piāo
    pos: [verb, adjective]
    glosses: [to float (in the air), to flutter, unsteady]
    examples:
      - zh: 天上飘着几朵白云。
        en: A few white clouds are drifting in the sky.
      - zh: 发烧以后，我走路有点儿飘。
        en: Since the fever I've been a bit unsteady on my feet.
  - hanzi: 散
    pinyin: sàn
    pos: [verb]
    glosses: [to disperse, to break up]
    examples:
      - zh: 太阳出来后，雾慢慢散{sàn}了。
        en: The fog slowly cleared after the sun came out.
  - hanzi: 潮湿
    pinyin: cháoshī
    pos: [adjective]
    glosses: [damp, humid, wet, moist]
    examples:
      - zh: 南方天气潮湿，衣服不容易干{gān}。
        en: The south is humid, so clothes dry slowly.
  - hanzi: 干燥
    pinyin: gānzào
    pos: [adjective]
    glosses: [dry]
    examples:
      - zh: 北京的冬天又冷又干燥。
        en: Beijing winters are cold and dry.
  - hanzi: 湿度
    pinyin: shīdù
    pos: [noun]
    glosses: [humidity]
    examples:
      - zh: 今天湿度大，感觉特别热。
        en: It's very humid today, so it feels especially hot.
  - hanzi: 炎热
    pinyin: yánrè
    pos: [adjective]
    glosses: [scorching, very hot, hot]
    examples:
      - zh: 炎热的夏天，我最爱吃西瓜。
        en: In the scorching summer, I love watermelon best.
  - hanzi: 严寒
    pinyin: yánhán
    pos: [adjective]
    glosses: [bitterly cold, freezing]
    examples:
      - zh: 这|种{zhǒng}|树在严寒的地区也能生长。
        en: This tree can grow even in bitterly cold regions.
  - hanzi: 寒冬
    pinyin: hándōng
    pos: [noun]
    glosses: [cold winter, depths of winter]
    examples:
      - zh: 梅花在寒冬里开放。
        en: Plum blossoms open in the depths of winter.
  - hanzi: 暖
    pinyin: nuǎn
    pos: [adjective, verb]
    glosses: [warm, to warm up]
    examples:
      - zh: 天气一天比一天暖了。
        en: The weather is getting warmer by the day.
      - zh: 喝杯热茶，暖一暖胃。
        en: Have some hot tea to warm your stomach.
  - hanzi: 融化
    pinyin: rónghuà
    pos: [verb]
    glosses: [to melt, to thaw]
    examples:
      - zh: 太阳一出来，雪就融化了。
        en: The snow melted as soon as the sun came out.
  - hanzi: 风力
    pinyin: fēnglì
    pos: [noun]
    glosses: [wind force, wind power]
    examples:
      - zh: 今晚风力将达到八级。
        en: Winds will reach force eight tonight.
  - hanzi: 减弱
    pinyin: jiǎnruò
    pos: [verb]
    glosses: [to weaken, to abate]
    examples:
      - zh: 到了夜里，风力逐渐减弱。
        en: The wind gradually died down at night.
  - hanzi: 恶劣
    pinyin: èliè
    pos: [adjective]
    glosses: [terrible, harsh, bad]
    examples:
      - zh: 由于天气恶劣，比赛延期了。
        en: The match was postponed because of terrible weather.
  - hanzi: 适宜
    pinyin: shìyí
    pos: [adjective]
    glosses: [suitable, agreeable]
    examples:
      - zh: 这里气候温和，适宜居住。
        en: The climate here is mild and good to live in.
  - hanzi: 眼看
    pinyin: yǎnkàn
    pos: [adverb, verb]
    glosses: [any moment now, to watch helplessly, to watch (something happen)]
    examples:
      - zh: 眼看就要下雨了，快回家吧。
        en: It's about to rain, so hurry home.
      - zh: 我不能眼看着他上当。
        en: I can't just watch him get cheated.
