title: Mountains and plains
emblem: 峰
words:
  - hanzi: 山顶
    pinyin: shāndǐng
    pos: [noun]
    glosses: [mountaintop, summit, peak]
    examples:
      - zh: 我们爬到山顶时，天刚亮。
        en: Day was just breaking when we reached the summit.
  - hanzi: 山峰
    pinyin: shānfēng
    pos: [noun]
    glosses: [mountain peak]
    measureWord: 座
    examples:
      - zh: 远处的山峰被白雪覆盖着。
        en: The distant peaks are covered in snow.
  - hanzi: 山坡
    pinyin: shānpō
    pos: [noun]
    glosses: [hillside]
    examples:
      - zh: 一群羊在山坡上吃草。
        en: A flock of sheep is grazing on the hillside.
  - hanzi: 坡
    pinyin: pō
    pos: [noun, adjective]
    glosses: [slope, sloping]
    examples:
      - zh: 这个坡太长{cháng}，我骑不上去。
        en: This slope is too long for me to ride up.
  - hanzi: 顶
    pinyin: dǐng
    pos: [noun, verb, measure word]
    glosses: [top, to carry on the head, (measure word for hats)]
    examples:
      - zh: 猫爬到了柜子顶上。
        en: The cat climbed on top of the cabinet.
      - zh: 演员头上顶着十个碗。
        en: The performer balanced ten bowls on her head.
      - zh: 这顶帽子很适合你。
        en: This hat really suits you.
  - hanzi: 高原
    pinyin: gāoyuán
    pos: [noun]
    glosses: [plateau]
    examples:
      - zh: 刚到高原时，不要剧烈运动。
        en: Avoid hard exercise when you first reach the plateau.
  - hanzi: 草原
    pinyin: cǎoyuán
    pos: [noun]
    glosses: [grassland, prairie]
    measureWord: 片
    examples:
      - zh: 草原上到处是牛和羊。
        en: There are cattle and sheep all over the grassland.
  - hanzi: 海拔
    pinyin: hǎibá
    pos: [noun]
    glosses: [altitude, elevation, height above sea level]
    examples:
      - zh: 海拔越高，氧气越少。
        en: The higher the altitude, the less oxygen there is.
  - hanzi: 地形
    pinyin: dìxíng
    pos: [noun]
    glosses: [terrain]
    examples:
      - zh: 山区地形复杂，容易迷路。
        en: The mountain terrain is complex, and it's easy to get lost.
  - hanzi: 地质
    pinyin: dìzhì
    pos: [noun]
    glosses: [geology]
    examples:
      - zh: 修桥之前要先做地质调查。
        en: A geological survey must come before building a bridge.
  - hanzi: 大地
    pinyin: dàdì
    pos: [noun]
    glosses: [the earth, the land]
    examples:
      - zh: 白雪覆盖了大地。
        en: White snow covered the land.
  - hanzi: 广阔
    pinyin: guǎngkuò
    pos: [adjective]
    glosses: [vast, broad, wide]
    examples:
      - zh: 新能源有着广阔的前景。
        en: New energy has broad prospects.
  - hanzi: 弯曲
    pinyin: wānqū
    pos: [adjective]
    glosses: [winding, curved, to bend]
    examples:
      - zh: 一条弯曲的小路通往山顶。
        en: A winding path leads to the summit.
  - hanzi: 延伸
    pinyin: yánshēn
    pos: [verb]
    glosses: [to extend, to stretch]
    examples:
      - zh: 这条公路一直延伸到海边。
        en: This highway stretches all the way to the sea.
  - hanzi: 覆盖
    pinyin: fùgài
    pos: [verb]
    glosses: [to cover]
    examples:
      - zh: 无线网络覆盖了整个校园。
        en: Wi-Fi covers the entire campus.
  - hanzi: 险
    pinyin: xiǎn
    pos: [adjective, adverb]
    glosses: [dangerous, nearly]
    examples:
      - zh: 好险，差点儿撞到树上！
        en: That was close! We nearly hit the tree.
  - hanzi: 沟
    pinyin: gōu
    pos: [noun]
    glosses: [ditch, gully]
    measureWord: 条
    examples:
      - zh: 自行车掉进了路边的沟里。
        en: The bike fell into the roadside ditch.
  - hanzi: 原始
    pinyin: yuánshǐ
    pos: [adjective]
    glosses: [primitive, original]
    examples:
      - zh: 这里保留着大|片原始森林。
        en: Large stretches of primeval forest survive here.
  - hanzi: 景象
    pinyin: jǐngxiàng
    pos: [noun]
    glosses: [scene, sight]
    examples:
      - zh: 农田里一片丰收的景象。
        en: The fields are a scene of rich harvest.
  - hanzi: 呈现
    pinyin: chéngxiàn
    pos: [verb]
    glosses: [to present (an appearance), to show]
    examples:
      - zh: 湖水在阳光下呈现出不同的颜色。
        en: The lake shows different colors in the sunlight.
  - hanzi: 常年
    pinyin: chángnián
    pos: [adverb, noun]
    glosses: [all year round, an average year]
    examples:
      - zh: 那座山的山顶常年有雪。
        en: That peak has snow all year round.
      - zh: 今年的雨水比常年多。
        en: There is more rain this year than in an average year.
  - hanzi: 遍地
    pinyin: biàndì
    pos: [verb, adverb]
    glosses: [to be all over the ground, everywhere]
    examples:
      - zh: 春天一到，山上遍地是鲜花。
        en: When spring comes, there are flowers all over the hills.
  - hanzi: 犹如
    pinyin: yóurú
    pos: [verb]
    glosses: [to be just like]
    examples:
      - zh: 从山顶往下看，长城犹如一条龙。
        en: Seen from the summit, the Great Wall is just like a dragon.
