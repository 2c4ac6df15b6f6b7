title: Animals and the outdoors
emblem: 山
words:
  - hanzi: 动物
    pinyin: dòngwù
    pos: [noun]
    glosses: [animal]
    measureWord: 种
    examples:
      - zh: 你最喜欢什么动物？
        en: What is your favorite animal?
  - hanzi: 动物园
    pinyin: dòngwùyuán
    pos: [noun]
    glosses: [zoo]
    measureWord: 个
    examples:
      - zh: 周末我带孩子去了动物园。
        en: I took the kids to the zoo on the weekend.
  - hanzi: 大熊猫
    pinyin: dàxióngmāo
    pos: [noun]
    glosses: [giant panda]
    measureWord: 只
    examples:
      - zh: 很多人去成都是为了看大熊猫。
        en: Many people go to Chengdu to see the giant pandas.
  - hanzi: 养
    pinyin: yǎng
    pos: [verb]
    glosses: [to raise, to keep (a pet)]
    examples:
      - zh: 我家养了一只{zhī}猫和两条鱼。
        en: We keep a cat and two fish.
  - hanzi: 马
    pinyin: mǎ
    pos: [noun]
    glosses: [horse]
    measureWord: 匹
    examples:
      - zh: 你骑过{guo}马吗？
        en: Have you ever ridden a horse?
  - hanzi: 牛
    pinyin: niú
    pos: [noun, adjective]
    glosses: [cow, ox]
    measureWord: 头
    examples:
      - zh: 几头牛在河边喝水。
        en: A few cows are drinking by the river.
  - hanzi: 羊
    pinyin: yáng
    pos: [noun]
    glosses: [sheep, goat]
    measureWord: 只
    examples:
      - zh: 山上有好多羊在吃草。
        en: Lots of sheep are grazing on the hill.
  - hanzi: 鸡
    pinyin: jī
    pos: [noun]
    glosses: [chicken]
    measureWord: 只
    examples:
      - zh: 奶奶养的鸡每天早上五点就叫。
        en: The chickens Grandma keeps start crowing at five every morning.
  - hanzi: 山
    pinyin: shān
    pos: [noun]
    glosses: [mountain, hill]
    measureWord: 座
    examples:
      - zh: 山上比山|下冷得{de}多。
        en: It's much colder up the mountain than at the bottom.
  - hanzi: 爬
    pinyin: pá
    pos: [verb]
    glosses: [to climb, to crawl]
    examples:
      - zh: 我们爬了三个小时才到山上。
        en: We climbed for three hours before we got up the mountain.
  - hanzi: 河
    pinyin: hé
    pos: [noun]
    glosses: [river]
    measureWord: 条
    examples:
      - zh: 这条河里有很多鱼。
        en: There are lots of fish in this river.
  - hanzi: 海
    pinyin: hǎi
    pos: [noun]
    glosses: [sea]
    examples:
      - zh: 从我的房间能看见海。
        en: You can see the sea from my room.
  - hanzi: 树
    pinyin: shù
    pos: [noun]
    glosses: [tree]
    measureWord: 棵
    examples:
      - zh: 我们在树下休息一会儿吧。
        en: Let's rest under the tree for a while.
  - hanzi: 草
    pinyin: cǎo
    pos: [noun]
    glosses: [grass]
    examples:
      - zh: 春天到了，草都长{zhǎng}出来了。
        en: Spring has come, and the grass has sprung up.
  - hanzi: 草地
    pinyin: cǎodì
    pos: [noun]
    glosses: [lawn, grassland]
    measureWord: 片
    examples:
      - zh: 孩子们在草地上踢球。
        en: The children are kicking a ball on the lawn.
  - hanzi: 园
    pinyin: yuán
    pos: [noun]
    glosses: [garden, park grounds]
    examples:
      - zh: 这个公园很大，园里还有一条河。
        en: This park is big, and there's even a river in the grounds.
  - hanzi: 到处
    pinyin: dàochù
    pos: [adverb]
    glosses: [everywhere]
    examples:
      - zh: 春天的山上到处都是花{2}。
        en: In spring there are flowers everywhere on the mountain.
  - hanzi: 常见
    pinyin: cháng jiàn
    pos: [phrase]
    glosses: [common, often seen]
    examples:
      - zh: 这种鸟在南方很常见。
        en: This kind of bird is common in the south.
  - hanzi: 拍照
    pinyin: pāizhào
    pos: [verb]
    glosses: [to take a photo]
    examples:
      - zh: 这里真漂亮，我们在这儿拍照吧。
        en: It's beautiful here. Let's take photos.
  - hanzi: 照片
    pinyin: zhàopiàn
    pos: [noun]
    glosses: [photo, picture, photograph]
    measureWord: 张
    examples:
      - zh: 这张照片是在长城上照的。
        en: This photo was taken on the Great Wall.
  - hanzi: 相机
    pinyin: xiàngjī
    pos: [noun]
    glosses: [camera]
    measureWord: 台
    examples:
      - zh: 他带着相机到处找鸟。
        en: He goes everywhere with his camera looking for birds.
  - hanzi: 照相
    pinyin: zhàoxiàng
    pos: [verb]
    glosses: [to take a picture, to have one's picture taken]
    examples:
      - zh: 妹妹一照相就笑。
        en: My little sister smiles whenever her picture is taken.
  - hanzi: 照
    pinyin: zhào
    pos: [verb]
    glosses: [to take (a photo), to shine, according to, to look (in a mirror), photo]
    examples:
      - zh: 能帮我们照一张照片吗？
        en: Could you take a photo for us?
