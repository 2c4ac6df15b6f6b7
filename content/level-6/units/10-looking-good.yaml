title: Looking good
emblem: 妆
words:
  - hanzi: 外表
    pinyin: wàibiǎo
    pos: [noun]
    glosses: [outward appearance, looks]
    examples:
      - zh: 不要只{zhǐ}凭外表判断一个人。
        en: Don't judge a person by appearance alone.
  - hanzi: 模样
    pinyin: múyàng
    pos: [noun]
    glosses: [appearance, look]
    examples:
      - zh: 十年不见，你还|是当年的模样。
        en: After ten years, you look just as you did.
  - hanzi: 气质
    pinyin: qìzhì
    pos: [noun]
    glosses: [bearing, temperament]
    examples:
      - zh: 她从小|学舞蹈，很有气质。
        en: She has danced since childhood and carries herself with grace.
  - hanzi: 化妆
    pinyin: huàzhuāng
    pos: [verb]
    glosses: [to put on makeup, makeup]
    examples:
      - zh: 她每天花{1}十分钟化妆。
        en: She spends ten minutes on her makeup every day.
  - hanzi: 香水
    pinyin: xiāngshuǐ
    pos: [noun]
    glosses: [perfume]
    measureWord: 瓶
    examples:
      - zh: 你今天用的香水真好闻。
        en: The perfume you're wearing today smells lovely.
  - hanzi: 项链
    pinyin: xiàngliàn
    pos: [noun]
    traditional: 項鍊
    glosses: [necklace]
    measureWord: 条
    examples:
      - zh: 这条项链是外婆留给我的。
        en: My grandmother left me this necklace.
  - hanzi: 耳环
    pinyin: ěrhuán
    pos: [noun]
    glosses: [earring]
    measureWord: 对
    examples:
      - zh: 她戴着一对珍珠耳环。
        en: She is wearing a pair of pearl earrings.
  - hanzi: 珠宝
    pinyin: zhūbǎo
    pos: [noun]
    glosses: [jewelry]
    examples:
      - zh: 她从不戴昂贵的珠宝。
        en: She never wears expensive jewelry.
  - hanzi: 珍珠
    pinyin: zhēnzhū
    pos: [noun]
    glosses: [pearl]
    measureWord: 颗
    examples:
      - zh: 这条项链上有三十颗珍珠。
        en: This necklace has thirty pearls.
  - hanzi: 金子
    pinyin: jīnzi
    pos: [noun]
    glosses: [gold]
    measureWord: 块
    examples:
      - zh: 是金子，在哪儿都会发光。
        en: True gold will shine wherever it is.
  - hanzi: 银
    pinyin: yín
    pos: [noun]
    glosses: [silver]
    examples:
      - zh: 这对耳环是银的。
        en: These earrings are silver.
  - hanzi: 贵重
    pinyin: guìzhòng
    pos: [adjective]
    glosses: [valuable, precious]
    examples:
      - zh: 这礼物太贵重了，我不能收。
        en: This gift is too valuable; I can't accept it.
  - hanzi: 昂贵
    pinyin: ángguì
    pos: [adjective]
    glosses: [expensive, costly]
    examples:
      - zh: 昂贵的礼物不一定最合适。
        en: An expensive gift is not always the right one.
  - hanzi: 精致
    pinyin: jīngzhì
    pos: [adjective]
    glosses: [delicate, finely made, exquisite]
    examples:
      - zh: 这些点心太精致了，我舍不得吃。
        en: These pastries are so delicate I can't bear to eat them.
  - hanzi: 精美
    pinyin: jīngměi
    pos: [adjective]
    glosses: [exquisite, beautifully made]
    examples:
      - zh: 这盒月饼的包装很精美。
        en: This box of mooncakes is beautifully packaged.
  - hanzi: 迷人
    pinyin: mírén
    pos: [adjective]
    glosses: [charming, enchanting, attractive]
    examples:
      - zh: 上海的夜晚十分迷人。
        en: Shanghai is enchanting at night.
  - hanzi: 酷
    pinyin: kù
    pos: [adjective]
    glosses: [cool, stylish]
    examples:
      - zh: 你戴这副眼镜真酷！
        en: You look so cool in those glasses!
  - hanzi: 染
    pinyin: rǎn
    pos: [verb]
    glosses: [to dye, to catch (a disease)]
    examples:
      - zh: 她把头发染成了棕色。
        en: She dyed her hair brown.
  - hanzi: 模特儿
    pinyin: mótèr
    pos: [noun]
    glosses: [(fashion) model]
    measureWord: 名
    examples:
      - zh: 她个子高，想当模特儿。
        en: She's tall and wants to be a model.
  - hanzi: 审美
    pinyin: shěnměi
    pos: [verb]
    glosses: [to appreciate beauty, aesthetic taste]
    examples:
      - zh: 每个时代的审美标准都不同。
        en: Every era has different standards of beauty.
  - hanzi: 眼光
    pinyin: yǎnguāng
    pos: [noun]
    glosses: [taste, judgment, gaze]
    examples:
      - zh: 你真有眼光，这件衣服很好看。
        en: You have great taste; this looks really good.
  - hanzi: 美观
    pinyin: měiguān
    pos: [adjective]
    glosses: [attractive, pleasing to the eye, beautiful]
    examples:
      - zh: 这套家具既美观又实用。
        en: This furniture is both attractive and practical.
  - hanzi: 笑容
    pinyin: xiàoróng
    pos: [noun]
    glosses: [smile]
    examples:
      - zh: 她的脸上总是带着笑容。
        en: She always has a smile on her face.
