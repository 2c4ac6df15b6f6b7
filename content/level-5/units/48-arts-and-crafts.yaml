title: Arts and crafts
emblem: 艺
words:
  - hanzi: 博物馆
    pinyin: bówùguǎn
    pos: [noun]
    glosses: [museum]
    measureWord: 座
    examples:
      - zh: 这座博物馆周一不开放。
        en: This museum is closed on Mondays.
  - hanzi: 展览
    pinyin: zhǎnlǎn
    pos: [verb]
    glosses: [to exhibit, exhibition, show]
    examples:
      - zh: 我周末去看了一个摄影展览。
        en: I went to a photography exhibition over the weekend.
  - hanzi: 书法
    pinyin: shūfǎ
    pos: [noun]
    glosses: [calligraphy]
    examples:
      - zh: 练书法能让人静下来。
        en: Practicing calligraphy helps you calm down.
  - hanzi: 毛笔
    pinyin: máobǐ
    pos: [noun]
    glosses: [writing brush]
    measureWord: 支
    examples:
      - zh: 爷爷教我用毛笔写字。
        en: Grandpa is teaching me to write with a brush.
  - hanzi: 国画
    pinyin: guóhuà
    pos: [noun]
    glosses: [traditional Chinese painting]
    measureWord: 幅
    examples:
      - zh: 客厅里挂着一幅国画。
        en: A traditional Chinese painting hangs in the living room.
  - hanzi: 图画
    pinyin: túhuà
    pos: [noun]
    glosses: [picture, drawing]
    measureWord: 幅
    examples:
      - zh: 这本书图画多，文字少。
        en: This book has lots of pictures and little text.
  - hanzi: 设计
    pinyin: shèjì
    pos: [verb, noun]
    glosses: [to design, design]
    examples:
      - zh: 这条裙子是她自己设计的。
        en: She designed this dress herself.
  - hanzi: 风格
    pinyin: fēnggé
    pos: [noun]
    glosses: [style]
    examples:
      - zh: 这两{1}位画家的风格完全不同。
        en: These two painters have completely different styles.
  - hanzi: 手工
    pinyin: shǒugōng
    pos: [noun]
    glosses: [handwork, handmade]
    examples:
      - zh: 我们店的饺子都是手工包的。
        en: All our dumplings are made by hand.
  - hanzi: 制作
    pinyin: zhìzuò
    pos: [verb]
    glosses: [to make, to produce (by craft), production]
    examples:
      - zh: 这把扇子是手工制作的。
        en: This fan was made by hand.
  - hanzi: 工艺
    pinyin: gōngyì
    pos: [noun]
    glosses: [craft, technique]
    examples:
      - zh: 这种纸的制作工艺很复杂。
        en: The technique for making this paper is complex.
  - hanzi: 色彩
    pinyin: sècǎi
    pos: [noun]
    glosses: [color, coloring]
    examples:
      - zh: 她的画色彩非常丰富。
        en: Her paintings are very rich in color.
  - hanzi: 独特
    pinyin: dútè
    pos: [adjective]
    glosses: [unique, distinctive, special]
    examples:
      - zh: 这种茶有一种独特的味道。
        en: This tea has a distinctive flavor.
  - hanzi: 珍贵
    pinyin: zhēnguì
    pos: [adjective]
    glosses: [precious, rare and valuable]
    examples:
      - zh: 这些老照片非常珍贵。
        en: These old photos are very precious.
  - hanzi: 展示
    pinyin: zhǎnshì
    pos: [verb]
    glosses: [to show, to demonstrate, to display]
    examples:
      - zh: 他向客户展示了新产品。
        en: He showed the client the new product.
  - hanzi: 展出
    pinyin: zhǎnchū
    pos: [verb]
    glosses: [to put on display, to exhibit]
    examples:
      - zh: 博物馆正在展出一批古画。
        en: The museum is exhibiting a collection of ancient paintings.
  - hanzi: 展现
    pinyin: zhǎnxiàn
    pos: [verb]
    glosses: [to reveal, to present]
    examples:
      - zh: 这部纪录片展现了大自然的美。
        en: This documentary reveals the beauty of nature.
  - hanzi: 体现
    pinyin: tǐxiàn
    pos: [verb]
    glosses: [to embody, to reflect]
    examples:
      - zh: 细节最能体现一个人的态度。
        en: Details best reflect a person's attitude.
  - hanzi: 背景
    pinyin: bèijǐng
    pos: [noun]
    glosses: [background]
    examples:
      - zh: 这张照片的背景是长城。
        en: The Great Wall is in the background of this photo.
  - hanzi: 完美
    pinyin: wánměi
    pos: [adjective]
    glosses: [perfect]
    examples:
      - zh: 世界上没有完美的人。
        en: Nobody in the world is perfect.
  - hanzi: 彩色
    pinyin: cǎisè
    pos: [noun]
    glosses: [color, multicolored, colorful]
    examples:
      - zh: 这台打印机能打印彩色照片。
        en: This printer can print color photos.
  - hanzi: 五颜六色
    pinyin: wǔyán-liùsè
    pos: [phrase]
    glosses: [of all colors, colorful]
    examples:
      - zh: 花园里开满了五颜六色的花。
        en: The garden is full of flowers of every color.
  - hanzi: 青
    pinyin: qīng
    pos: [adjective]
    glosses: [green, blue-green, black and blue]
    examples:
      - zh: 香蕉还|是青的，不能吃。
        en: The bananas are still green, so you can't eat them yet.
  - hanzi: 品
    pinyin: pǐn
    pos: [suffix, verb]
    glosses: ["(suffix: article, product)"]
    examples:
      - zh: 她从西安带回来很多纪念品。
        en: She brought back lots of souvenirs from Xi'an.
  - hanzi: 式
    pinyin: shì
    pos: [suffix]
    glosses: ["(suffix: style, type)"]
    examples:
      - zh: 我喜欢这种开放式的厨房。
        en: I like this kind of open-plan kitchen.
