title: What to wear
emblem: 装
words:
  - hanzi: 服装
    pinyin: fúzhuāng
    pos: [noun]
    glosses: [clothing, costume, clothes]
    measureWord: 套
    examples:
      - zh: 演员们穿|着传统服装。
        en: The performers are wearing traditional costumes.
  - hanzi: 牛仔裤
    pinyin: niúzǎikù
    pos: [noun]
    glosses: [jeans]
    measureWord: 条
    examples:
      - zh: 这条牛仔裤我穿了五年了。
        en: I've been wearing these jeans for five years.
  - hanzi: 西装
    pinyin: xīzhuāng
    pos: [noun]
    glosses: [suit (clothing)]
    measureWord: 套
    examples:
      - zh: 面试那天，他穿了一套新西装。
        en: He wore a new suit on the day of the interview.
  - hanzi: 领带
    pinyin: lǐngdài
    pos: [noun]
    glosses: [necktie, tie]
    measureWord: 条
    examples:
      - zh: 这条领带和你的西装很配。
        en: This tie goes well with your suit.
  - hanzi: 围巾
    pinyin: wéijīn
    pos: [noun]
    glosses: [scarf]
    measureWord: 条
    examples:
      - zh: 这条红围巾是奶奶送我的。
        en: This red scarf was a gift from Grandma.
  - hanzi: 手套
    pinyin: shǒutào
    pos: [noun]
    glosses: [glove]
    measureWord: 副
    examples:
      - zh: 外面冷，戴上手套再出去。
        en: It's cold out. Put on your gloves before you go.
  - hanzi: 口袋
    pinyin: kǒudai
    pos: [noun]
    glosses: [pocket, bag]
    measureWord: 个
    examples:
      - zh: 钥匙在我大衣的口袋里。
        en: The keys are in my coat pocket.
  - hanzi: 系
    pinyin: jì
    pos: [verb]
    glosses: [to tie, to fasten]
    examples:
      - zh: 你会系{jì}领带吗？
        en: Do you know how to tie a tie?
  - hanzi: 打扮
    pinyin: dǎban
    pos: [verb]
    glosses: [to dress up]
    examples:
      - zh: 打扮得{de}这么漂亮，去约会吗？
        en: You're all dressed up. Going on a date?
  - hanzi: 身材
    pinyin: shēncái
    pos: [noun]
    glosses: [figure, build, body shape]
    examples:
      - zh: 她靠跑步保持身材。
        en: She keeps in shape by running.
  - hanzi: 配
    pinyin: pèi
    pos: [verb, adjective]
    glosses: [to match, to have made to fit, well matched, to provide with, to dub]
    examples:
      - zh: 白衬衫配牛仔裤很好看。
        en: A white shirt looks good with jeans.
      - zh: 我想再配一把钥匙。
        en: I'd like to have another key cut.
  - hanzi: 样式
    pinyin: yàngshì
    pos: [noun]
    glosses: [style, design (of a product)]
    measureWord: 种
    examples:
      - zh: 这件大衣样式不错，有别的颜色吗？
        en: I like the style of this coat. Does it come in other colors?
  - hanzi: 名牌
    pinyin: míngpái
    pos: [noun]
    glosses: [famous brand, name brand]
    examples:
      - zh: 衣服舒服就好，不一定要名牌。
        en: Clothes just need to be comfortable, not name brands.
  - hanzi: 高档
    pinyin: gāodàng
    pos: [adjective]
    glosses: [high-end, upscale, luxury]
    examples:
      - zh: 这么高档的餐厅一定很贵。
        en: Such an upscale restaurant must be expensive.
  - hanzi: 紧
    pinyin: jǐn
    pos: [adjective, verb]
    glosses: [tight, to tighten, closely]
    examples:
      - zh: 这条裤子有点儿紧。
        en: These pants are a bit tight.
  - hanzi: 薄
    pinyin: báo
    pos: [adjective]
    glosses: [thin (of flat things)]
    examples:
      - zh: 这条被子太薄，冬天不够暖和。
        en: This quilt is too thin to be warm in winter.
  - hanzi: 副
    sense: 1
    pinyin: fù
    pos: [measure word]
    glosses: ["(measure word for pairs, sets and facial expressions)"]
    examples:
      - zh: 我新配了一副眼镜。
        en: I got a new pair of glasses.
  - hanzi: 灰色
    pinyin: huīsè
    pos: [noun, adjective]
    glosses: [gray]
    examples:
      - zh: 他穿|着一套灰色的西装。
        en: He is wearing a gray suit.
  - hanzi: 紫
    pinyin: zǐ
    pos: [adjective]
    glosses: [purple]
    examples:
      - zh: 他的嘴都冻紫了。
        en: His lips have turned purple with cold.
  - hanzi: 显得
    pinyin: xiǎnde
    pos: [verb]
    glosses: [to look, to appear, to seem]
    examples:
      - zh: 墙刷成白色，房间显得更大了。
        en: With the walls painted white, the room looks bigger.
  - hanzi: 丑
    pinyin: chǒu
    pos: [adjective]
    glosses: [ugly]
    examples:
      - zh: 这只{zhī}狗虽然丑，但很聪明。
        en: This dog is ugly, but it's smart.
  - hanzi: 讲究
    pinyin: jiǎngjiu
    pos: [verb, adjective]
    glosses: [to be particular about, refined]
    examples:
      - zh: 广州人喝汤很讲究。
        en: People in Guangzhou are very particular about their soup.
      - zh: 房间装饰得{de}十分讲究。
        en: The room is exquisitely decorated.
  - hanzi: 休闲
    pinyin: xiūxián
    pos: [verb]
    glosses: [to relax, leisure, casual]
    examples:
      - zh: 这个公园是市民休闲的好地方。
        en: This park is a good place for residents to relax.
  - hanzi: 领
    pinyin: lǐng
    pos: [noun, verb]
    glosses: [to lead, to collect, collar]
    examples:
      - zh: 服务员把我们领到了座位上。
        en: The server led us to our seats.
      - zh: 这件衬衫是圆领的。
        en: This shirt has a round collar.
