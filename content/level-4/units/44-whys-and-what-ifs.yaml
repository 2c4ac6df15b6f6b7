title: Whys and what-ifs
emblem: 因
words:
  - hanzi: 原因
    pinyin: yuányīn
    pos: [noun]
    glosses: [reason, cause]
    measureWord: 个
    examples:
      - zh: 你知道他没来的原因吗？
        en: Do you know the reason he didn't come?
  - hanzi: 结果
    pinyin: jiéguǒ
    pos: [noun, conjunction]
    glosses: [result, as a result, outcome]
    measureWord: 个
    examples:
      - zh: 比赛的结果出来了。
        en: The result of the match is out.
      - zh: 我起晚了，结果没赶上火车。
        en: I got up late and as a result missed the train.
  - hanzi: 由于
    pinyin: yóuyú
    pos: [preposition, conjunction]
    glosses: [owing to, because, due to]
    examples:
      - zh: 由于天气不好，活动取消了。
        en: Owing to bad weather, the event was canceled.
  - hanzi: 因此
    pinyin: yīncǐ
    pos: [conjunction]
    glosses: [therefore, so]
    examples:
      - zh: 他每天都练习，因此提高得{de}很快。
        en: He practices every day and therefore improves quickly.
  - hanzi: 于是
    pinyin: yúshì
    pos: [conjunction]
    glosses: [so, thereupon]
    examples:
      - zh: 家里没菜了，于是我们去了饭馆。
        en: There was no food at home, so we went to a restaurant.
  - hanzi: 既然
    pinyin: jìrán
    pos: [conjunction]
    glosses: [since, now that]
    examples:
      - zh: 既然来了，就多住几天吧。
        en: Since you're here, stay a few more days.
  - hanzi: 要是
    pinyin: yàoshi
    pos: [conjunction]
    glosses: [if (spoken)]
    examples:
      - zh: 要是我会飞就好了。
        en: If only I could fly.
  - hanzi: 即使
    pinyin: jíshǐ
    pos: [conjunction]
    glosses: [even if]
    examples:
      - zh: 即使下雨，比赛也不会取消。
        en: Even if it rains, the match won't be canceled.
  - hanzi: 就是
    pinyin: jiùshì
    pos: [particle, adverb, conjunction]
    glosses: [even if, exactly, it's just that, to be precisely, simply (for emphasis), that's all it takes (at the end of a sentence)]
    examples:
      - zh: 就是再忙，你也得{děi}吃饭。
        en: Even if you're very busy, you still have to eat.
      - zh: 他就是不愿意去。
        en: He simply doesn't want to go.
  - hanzi: 不管
    pinyin: bùguǎn
    pos: [conjunction]
    glosses: [no matter (spoken), regardless of]
    examples:
      - zh: 不管多晚，我都等你。
        en: No matter how late it gets, I'll wait for you.
  - hanzi: 无论
    pinyin: wúlùn
    pos: [conjunction]
    glosses: [no matter, regardless of]
    examples:
      - zh: 无论遇到什么困难，她都不放弃。
        en: No matter what difficulties she meets, she never gives up.
  - hanzi: 不论
    pinyin: búlùn
    pos: [conjunction]
    glosses: [whether or not, regardless]
    examples:
      - zh: 不论冬天还是夏天，他都六点起床。
        en: Whether it's winter or summer, he gets up at six.
  - hanzi: 不得不
    pinyin: bùdébù
    pos: [adverb]
    glosses: [to have no choice but to, to have to]
    examples:
      - zh: 航班取消了，我们不得不多住一夜。
        en: The flight was canceled, so we had no choice but to stay another night.
  - hanzi: 也许
    pinyin: yěxǔ
    pos: [adverb]
    glosses: [perhaps, maybe]
    examples:
      - zh: 再等等吧，也许他马上就到。
        en: Let's wait a bit. Perhaps he'll be here any minute.
  - hanzi: 恐怕
    pinyin: kǒngpà
    pos: [verb, adverb]
    glosses: [I'm afraid, probably]
    examples:
      - zh: 堵车这么严重，恐怕要迟到了。
        en: With traffic this bad, I'm afraid we'll be late.
  - hanzi: 肯定
    pinyin: kěndìng
    pos: [verb, adjective, adverb]
    glosses: [definitely, certain, to affirm]
    examples:
      - zh: 灯亮着，他肯定在家。
        en: The light is on, so he's definitely home.
      - zh: 经理肯定了我们的工作。
        en: The manager gave our work her approval.
  - hanzi: 是否
    pinyin: shìfǒu
    pos: [adverb]
    glosses: [whether or not]
    examples:
      - zh: 我不知道他是否同意。
        en: I don't know whether he agrees.
  - hanzi: 到底
    pinyin: dàodǐ
    pos: [adverb]
    glosses: [on earth, after all, in the end]
    examples:
      - zh: 你到底去不去？
        en: Are you going or not?
  - hanzi: 究竟
    pinyin: jiūjìng
    pos: [adverb, noun]
    glosses: [exactly (in a question), after all]
    examples:
      - zh: 这究竟是怎么回事？
        en: What exactly is going on?
  - hanzi: 难道
    pinyin: nándào
    pos: [adverb]
    glosses: [surely not, could it be that]
    examples:
      - zh: 这么大的事，难道你不知道？
        en: Surely you know about something this big?
  - hanzi: 原来
    pinyin: yuánlái
    pos: [noun, adjective, adverb]
    glosses: [it turns out, original, formerly]
    examples:
      - zh: 原来是你啊，我还以为是快递呢。
        en: So it's you! I thought it was a delivery.
      - zh: 他还住在原来的地方。
        en: He still lives in the same place as before.
  - hanzi: 实际
    pinyin: shíjì
    pos: [noun, adjective]
    glosses: [actual, practical, reality, actually]
    examples:
      - zh: 实际情况比我们想的复杂。
        en: The actual situation is more complicated than we thought.
  - hanzi: 实际上
    pinyin: shíjìshàng
    pos: [adverb]
    glosses: [in fact, in reality, actually]
    examples:
      - zh: 他看起来很年轻，实际上已经五十岁了。
        en: He looks young, but in fact he's already fifty.
  - hanzi: 往往
    pinyin: wǎngwǎng
    pos: [adverb]
    glosses: [often, to tend to, usually]
    examples:
      - zh: 越着急，往往越容易出错。
        en: The more you rush, the more you tend to make mistakes.
