title: Trying it on
emblem: 鞋
words:
  - hanzi: 试
    pinyin: shì
    pos: [verb]
    glosses: [to try, to try on]
    examples:
      - zh: 我可以试一下这条裤子吗？
        en: May I try on these pants?
  - hanzi: 合适
    pinyin: héshì
    pos: [adjective]
    glosses: [suitable, the right fit, appropriate]
    examples:
      - zh: 这件衣服你穿正合适。
        en: This fits you just right.
  - hanzi: 鞋
    pinyin: xié
    pos: [noun]
    glosses: [shoe]
    measureWord: 双
    examples:
      - zh: 新买的鞋有点儿小。
        en: The shoes I just bought are a bit small.
  - hanzi: 双
    pinyin: shuāng
    pos: [measure word]
    glosses: [pair, both, double]
    examples:
      - zh: 我想买一双跑步穿的鞋。
        en: I want to buy a pair of running shoes.
  - hanzi: 衬衫
    pinyin: chènshān
    pos: [noun]
    glosses: [shirt, blouse]
    measureWord: 件
    examples:
      - zh: 他上班总是穿白色的衬衫。
        en: He always wears a white shirt to work.
  - hanzi: 裙子
    pinyin: qúnzi
    pos: [noun]
    glosses: [skirt, dress]
    measureWord: 条
    examples:
      - zh: 这条裙子是姐姐送我的。
        en: My older sister gave me this skirt.
  - hanzi: 大衣
    pinyin: dàyī
    pos: [noun]
    glosses: [overcoat, coat]
    measureWord: 件
    examples:
      - zh: 外面下雪了，穿上大衣吧。
        en: It's snowing outside. Put on your coat.
  - hanzi: 上衣
    pinyin: shàngyī
    pos: [noun]
    glosses: [top, jacket]
    measureWord: 件
    examples:
      - zh: 我的手机在那件黑色的上衣里。
        en: My phone is in that black jacket.
  - hanzi: 短裤
    pinyin: duǎnkù
    pos: [noun]
    glosses: [shorts]
    measureWord: 条
    examples:
      - zh: 天这么冷，你怎么还穿短裤？
        en: Why are you still wearing shorts when it's so cold?
  - hanzi: 短
    pinyin: duǎn
    pos: [adjective]
    glosses: [short (in length)]
    examples:
      - zh: 孩子长{zhǎng}高了，裤子都短了。
        en: The child has grown, and all his pants are too short.
  - hanzi: 大小
    pinyin: dàxiǎo
    pos: [noun]
    glosses: [size]
    examples:
      - zh: 这双鞋大小怎么样？
        en: How is the size of these shoes?
  - hanzi: 换
    pinyin: huàn
    pos: [verb]
    glosses: [to change, to exchange, to swap]
    examples:
      - zh: 这件太大了，能换一件吗？
        en: This one's too big. Can I exchange it?
  - hanzi: 蓝
    pinyin: lán
    pos: [adjective]
    glosses: [blue]
    examples:
      - zh: 我喜欢那件蓝的。
        en: I like the blue one.
  - hanzi: 黄色
    pinyin: huángsè
    pos: [noun]
    glosses: [yellow]
    examples:
      - zh: 穿黄色裙子的是我妹妹。
        en: The one in the yellow dress is my little sister.
  - hanzi: 旧
    pinyin: jiù
    pos: [adjective]
    glosses: [old (not new), worn, former]
    examples:
      - zh: 这件大衣虽然旧了，但是很舒服。
        en: This coat is old but very comfortable.
  - hanzi: 更
    pinyin: gèng
    pos: [adverb]
    glosses: [even more, more]
    examples:
      - zh: 我觉得红色的更漂亮。
        en: I think the red one is prettier.
  - hanzi: 比较
    pinyin: bǐjiào
    pos: [verb, preposition, adverb]
    glosses: [fairly, to compare, compared with]
    examples:
      - zh: 这家店的衣服比较贵。
        en: The clothes in this shop are fairly expensive.
      - zh: 买以前最好多比较几家店。
        en: It's best to compare a few shops before you buy.
  - hanzi: 选
    pinyin: xuǎn
    pos: [verb]
    glosses: [to pick, to choose]
    examples:
      - zh: 两件都好看，你帮我选一件吧。
        en: They both look good. Help me pick one.
  - hanzi: 难看
    pinyin: nánkàn
    pos: [adjective]
    glosses: [ugly, unattractive]
    examples:
      - zh: 这个颜色太难看了。
        en: This color is so ugly.
  - hanzi: 信用卡
    pinyin: xìnyòngkǎ
    pos: [noun]
    glosses: [credit card]
    measureWord: 张
    examples:
      - zh: 这里可以用信用卡吗？
        en: Can I use a credit card here?
  - hanzi: 刷
    pinyin: shuā
    pos: [verb]
    glosses: [to swipe (a card), to brush, to paint (a wall)]
    examples:
      - zh: 我没带钱，可以刷卡吗？
        en: I didn't bring any cash. Can I pay by card?
  - hanzi: 卡
    pinyin: kǎ
    pos: [noun]
    glosses: [card]
    measureWord: 张
    examples:
      - zh: 这张卡里还有两百块钱。
        en: There's still two hundred yuan on this card.
