title: Small talk
emblem: 哎
words:
  - hanzi: 哎
    pinyin: āi
    pos: [interjection]
    glosses: [hey (to get attention or show surprise)]
    examples:
      - zh: 哎，你的钥匙掉了！
        en: Hey, you dropped your keys!
  - hanzi: 哎呀
    pinyin: āiyā
    pos: [interjection]
    glosses: [oh no, oh my (surprise or dismay)]
    examples:
      - zh: 哎呀，我忘了带护照！
        en: Oh no, I forgot my passport!
  - hanzi: 唉
    pinyin: ài
    pos: [interjection]
    glosses: [(sigh of sadness or regret), alas]
    examples:
      - zh: 唉，又没赶上这趟车。
        en: Ugh, I missed the bus again.
  - hanzi: 哦
    pinyin: ò
    pos: [interjection]
    glosses: [oh (showing understanding)]
    examples:
      - zh: 哦，原来是这样！
        en: Oh, so that's how it is!
  - hanzi: 呀
    pinyin: yā
    pos: [interjection]
    glosses: [oh, ah (surprise), "(softening particle, in the neutral tone)"]
    examples:
      - zh: 呀，下雪了！
        en: Oh, it's snowing!
  - hanzi: 哈
    pinyin: hā
    pos: [onomatopoeia, interjection]
    glosses: [ha (laughter), aha]
    examples:
      - zh: 哈，我猜对了！
        en: Ha, I guessed right!
  - hanzi: 糟糕
    pinyin: zāogāo
    pos: [adjective]
    glosses: [terrible, awful, oh no]
    examples:
      - zh: 今天的天气真糟糕。
        en: The weather is terrible today.
  - hanzi: 糟
    pinyin: zāo
    pos: [adjective]
    glosses: [bad, in a mess]
    examples:
      - zh: 糟了，我把手机忘在车上了！
        en: Oh no, I left my phone in the car!
  - hanzi: 反正
    pinyin: fǎnzhèng
    pos: [adverb]
    glosses: [anyway, in any case]
    examples:
      - zh: 反正不远，我们走过去吧。
        en: It's not far anyway, so let's walk.
  - hanzi: 根本
    pinyin: gēnběn
    pos: [noun, adjective, adverb]
    glosses: [(not) at all, fundamental, foundation]
    examples:
      - zh: 我根本不认识他。
        en: I don't know him at all.
      - zh: 这才{1}是失败的根本原因。
        en: This is the root cause of the failure.
  - hanzi: 简直
    pinyin: jiǎnzhí
    pos: [adverb]
    glosses: [simply, absolutely]
    examples:
      - zh: 我简直不敢相信自己的眼睛。
        en: I simply couldn't believe my eyes.
  - hanzi: 居然
    pinyin: jūrán
    pos: [adverb]
    glosses: [surprisingly, to one's disbelief, unexpectedly]
    examples:
      - zh: 他居然忘了自己的生日。
        en: He actually forgot his own birthday.
  - hanzi: 毕竟
    pinyin: bìjìng
    pos: [adverb]
    glosses: [after all]
    examples:
      - zh: 别怪他了，他毕竟还|是个孩子。
        en: Don't blame him. He's only a child, after all.
  - hanzi: 的确
    pinyin: díquè
    pos: [adverb]
    glosses: [indeed, really, truly]
    examples:
      - zh: 这家店的面条儿的确好吃。
        en: The noodles here really are good.
  - hanzi: 说不定
    pinyin: shuōbudìng
    pos: [verb, adverb]
    glosses: [maybe, can't say for sure, perhaps]
    examples:
      - zh: 再找找，说不定就在包里。
        en: Look again. Maybe it's in your bag.
  - hanzi: 不然
    pinyin: bùrán
    pos: [conjunction, adjective]
    glosses: [otherwise, or else]
    examples:
      - zh: 快走吧，不然要迟到了。
        en: Let's go, or we'll be late.
  - hanzi: 要不是
    pinyin: yàobúshì
    pos: [conjunction]
    glosses: [if it weren't for]
    examples:
      - zh: 要不是你提醒，我就忘了。
        en: If you hadn't reminded me, I would have forgotten.
  - hanzi: 万一
    pinyin: wànyī
    pos: [noun, conjunction]
    glosses: [just in case, if by any chance, what if]
    examples:
      - zh: 带上伞吧，万一下雨呢？
        en: Take an umbrella. What if it rains?
  - hanzi: 刚好
    pinyin: gānghǎo
    pos: [adjective, adverb]
    glosses: [just right, to happen to, exactly]
    examples:
      - zh: 这双鞋大小刚好。
        en: These shoes are just the right size.
      - zh: 我到的时候，他刚好出门。
        en: He happened to be leaving just as I arrived.
  - hanzi: 没法儿
    pinyin: méifǎr
    pos: [verb]
    glosses: [to have no way to, cannot]
    examples:
      - zh: 雨太大，没法儿出门。
        en: It's raining too hard to go out.
  - hanzi: 白
    pinyin: bái
    pos: [adjective, adverb]
    glosses: [white, in vain, for nothing]
    examples:
      - zh: 爷爷的头发全白了。
        en: Grandpa's hair has turned completely white.
      - zh: 银行没开门，我白跑了一趟。
        en: The bank was closed, so I went for nothing.
  - hanzi: 话题
    pinyin: huàtí
    pos: [noun]
    glosses: [topic of conversation, subject]
    measureWord: 个
    examples:
      - zh: 我们换个轻松的话题吧。
        en: Let's switch to a lighter topic.
  - hanzi: 据说
    pinyin: jùshuō
    pos: [verb]
    glosses: [it is said, reportedly]
    examples:
      - zh: 据说这棵树已经一千岁了。
        en: This tree is said to be a thousand years old.
  - hanzi: 超级
    pinyin: chāojí
    pos: [adjective]
    glosses: [super]
    examples:
      - zh: 我哥哥是个超级球迷。
        en: My brother is a soccer superfan.
