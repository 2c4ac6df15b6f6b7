title: What to wear
emblem: 戴
words:
  - hanzi: 戴
    pinyin: dài
    pos: [verb]
    glosses: ["to wear (a hat, glasses, a watch)"]
    examples:
      - zh: 那个戴眼镜的人是我们经理。
        en: The person wearing glasses is our manager.
  - hanzi: 脱
    pinyin: tuō
    pos: [verb]
    glosses: [to take off (clothes)]
    examples:
      - zh: 进屋子以前请先脱鞋。
        en: Please take off your shoes before coming in.
  - hanzi: 外套
    pinyin: wàitào
    pos: [noun]
    glosses: [coat, jacket]
    measureWord: 件
    examples:
      - zh: 晚上冷，带一件外套吧。
        en: It gets cold at night. Take a jacket.
  - hanzi: 毛衣
    pinyin: máoyī
    pos: [noun]
    glosses: [sweater]
    measureWord: 件
    examples:
      - zh: 这件毛衣穿着很暖和。
        en: This sweater is very warm to wear.
  - hanzi: 帽子
    pinyin: màozi
    pos: [noun]
    glosses: [hat, cap]
    measureWord: 顶
    examples:
      - zh: 我的帽子被风吹走了。
        en: My hat was blown away by the wind.
  - hanzi: 袜子
    pinyin: wàzi
    pos: [noun]
    glosses: [sock]
    measureWord: 双
    examples:
      - zh: 我怎么又少了一只{zhī}袜子？
        en: How am I missing another sock?
  - hanzi: 皮鞋
    pinyin: píxié
    pos: [noun]
    glosses: [leather shoes]
    measureWord: 双
    examples:
      - zh: 面试那天，他穿了一双新皮鞋。
        en: He wore new leather shoes on the day of the interview.
  - hanzi: 眼镜
    pinyin: yǎnjìng
    pos: [noun]
    glosses: [glasses, eyeglasses]
    measureWord: 副
    examples:
      - zh: 没有眼镜，我什么都看不清楚。
        en: I can't see anything clearly without my glasses.
  - hanzi: 镜子
    pinyin: jìngzi
    pos: [noun]
    glosses: [mirror]
    measureWord: 面
    examples:
      - zh: 她出门前总要照一下镜子。
        en: She always checks the mirror before going out.
  - hanzi: 适合
    pinyin: shìhé
    pos: [verb]
    glosses: [to suit, to be right for]
    examples:
      - zh: 这个颜色很适合你。
        en: This color really suits you.
  - hanzi: 厚
    pinyin: hòu
    pos: [adjective]
    glosses: [thick]
    examples:
      - zh: 今天很冷，穿厚一点儿的衣服。
        en: It's cold today. Wear something thicker.
  - hanzi: 深
    pinyin: shēn
    pos: [adjective, adverb]
    glosses: [deep, dark (in color)]
    examples:
      - zh: 这条裤子颜色太深了。
        en: The color of these pants is too dark.
  - hanzi: 破
    pinyin: pò
    pos: [verb, adjective]
    glosses: [torn, worn out, to break]
    examples:
      - zh: 我的袜子又破了。
        en: My socks have holes in them again.
  - hanzi: 流行
    pinyin: liúxíng
    pos: [verb]
    glosses: [to be in fashion, popular, fashionable]
    examples:
      - zh: 今年很流行这种短大衣。
        en: This kind of short coat is very fashionable this year.
  - hanzi: 帅
    pinyin: shuài
    pos: [adjective]
    glosses: [handsome, cool]
    examples:
      - zh: 你穿这件衬衫真帅！
        en: You look really handsome in this shirt!
  - hanzi: 样子
    pinyin: yàngzi
    pos: [noun]
    glosses: [appearance, look, style]
    examples:
      - zh: 这双鞋样子不错，就是有点儿贵。
        en: These shoes look good, only they're a bit pricey.
  - hanzi: 理发
    pinyin: lǐfà
    pos: [verb]
    glosses: [to get a haircut, haircut]
    examples:
      - zh: 你头发太长{cháng}了，该理发了。
        en: Your hair is too long. Time for a haircut.
  - hanzi: 正式
    pinyin: zhèngshì
    pos: [adjective]
    glosses: [formal, official]
    examples:
      - zh: 参加这种会议要穿得{de}正式一些。
        en: You should dress rather formally for this kind of meeting.
  - hanzi: 正好
    pinyin: zhènghǎo
    pos: [adjective, adverb]
    glosses: [just right, as it happens, just in time]
    examples:
      - zh: 这件不大不小，正好。
        en: This one isn't too big or too small. It's just right.
      - zh: 我正好也想买帽子，一起去吧。
        en: As it happens I want a hat too. Let's go together.
  - hanzi: 身
    pinyin: shēn
    pos: [noun, measure word]
    glosses: [body, (measure word for outfits)]
    examples:
      - zh: 他今天穿了一身新衣服。
        en: He's wearing a whole new outfit today.
  - hanzi: 粗
    pinyin: cū
    pos: [adjective]
    glosses: [thick (in diameter), coarse]
    examples:
      - zh: 我的腿太粗了，穿不上这条裤子。
        en: My legs are too thick to fit into these pants.
  - hanzi: 细
    pinyin: xì
    pos: [adjective]
    glosses: [thin, fine, slender, detailed]
    examples:
      - zh: 她的头发又细又长{cháng}。
        en: Her hair is fine and long.
  - hanzi: 另
    pinyin: lìng
    pos: [pronoun, adverb]
    glosses: [another, the other]
    examples:
      - zh: 这只{zhī}鞋在这儿，另一只{zhī}呢？
        en: This shoe is here. Where's the other one?
