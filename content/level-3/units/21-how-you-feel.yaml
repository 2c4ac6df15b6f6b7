title: How you feel
emblem: 心
words:
  - hanzi: 开心
    pinyin: kāixīn
    pos: [adjective]
    glosses: [happy, having fun]
    examples:
      - zh: 今天我玩得{de}很开心。
        en: I had a great time today.
  - hanzi: 难过
    pinyin: nánguò
    pos: [adjective]
    glosses: [sad, upset]
    examples:
      - zh: 好朋友要走了，我很难过。
        en: My good friend is leaving, and I'm sad.
  - hanzi: 生气
    pinyin: shēngqì
    pos: [verb]
    glosses: [to get angry, to be mad, angry]
    examples:
      - zh: 别生气了，是我错了。
        en: Don't be angry. It was my fault.
  - hanzi: 着急
    pinyin: zháojí
    pos: [adjective]
    glosses: [anxious, in a hurry, worried]
    examples:
      - zh: 别着急，我们还有时间。
        en: Don't worry, we still have time.
  - hanzi: 害怕
    pinyin: hàipà
    pos: [verb]
    glosses: [to be afraid, to be scared]
    examples:
      - zh: 晚上一个人在家，你害怕吗？
        en: Are you scared being home alone at night?
  - hanzi: 怕
    pinyin: pà
    pos: [verb, adverb]
    glosses: [to fear, to be afraid of]
    examples:
      - zh: 我妹妹很怕狗。
        en: My little sister is afraid of dogs.
  - hanzi: 哭
    pinyin: kū
    pos: [verb]
    glosses: [to cry]
    examples:
      - zh: 这个电影把我看哭了。
        en: This movie made me cry.
  - hanzi: 感到
    pinyin: gǎndào
    pos: [verb]
    glosses: [to feel, to sense]
    examples:
      - zh: 听到你的成绩，我感到很高兴。
        en: I felt very happy to hear your results.
  - hanzi: 心里
    pinyin: xīnlǐ
    pos: [noun]
    glosses: [in one's heart, inwardly]
    examples:
      - zh: 他嘴上不说，心里很着急。
        en: He doesn't say so, but inside he's very anxious.
  - hanzi: 奇怪
    pinyin: qíguài
    pos: [adjective]
    glosses: [strange, odd, weird]
    examples:
      - zh: 真奇怪，他今天怎么不说话？
        en: How strange. Why isn't he talking today?
  - hanzi: 相信
    pinyin: xiāngxìn
    pos: [verb]
    glosses: [to believe, to trust]
    examples:
      - zh: 我相信你一定能做好。
        en: I believe you can do it well.
  - hanzi: 愿意
    pinyin: yuànyì
    pos: [verb]
    glosses: [to be willing, to want to]
    examples:
      - zh: 你愿意跟我一起去吗？
        en: Are you willing to go with me?
  - hanzi: 以为
    pinyin: yǐwéi
    pos: [verb]
    glosses: [to think (mistakenly)]
    examples:
      - zh: 我以为你不来了呢。
        en: I thought you weren't coming.
  - hanzi: 其实
    pinyin: qíshí
    pos: [adverb]
    glosses: [actually, in fact]
    examples:
      - zh: 他看起来很生气，其实是担心你。
        en: He looks angry, but actually he's worried about you.
  - hanzi: 可是
    pinyin: kěshì
    pos: [conjunction]
    glosses: [but, however]
    examples:
      - zh: 我很想去，可是没有时间。
        en: I'd love to go, but I don't have time.
  - hanzi: 可
    pinyin: kě
    pos: [conjunction, adverb]
    glosses: [but, yet, can (written), (adds emphasis)]
    examples:
      - zh: 我想告诉她，可不知道怎么说。
        en: I want to tell her, but I don't know how.
  - hanzi: 只是
    pinyin: zhǐshì
    pos: [adverb, conjunction]
    glosses: [just, it's only that, only]
    examples:
      - zh: 我没生气，只是有点儿累。
        en: I'm not angry, just a bit tired.
  - hanzi: 总
    pinyin: zǒng
    pos: [adverb, verb, adjective]
    glosses: [always, invariably, after all, total, sooner or later]
    examples:
      - zh: 别总想那些不开心的事。
        en: Don't keep thinking about unhappy things.
  - hanzi: 面前
    pinyin: miànqián
    pos: [noun]
    glosses: [in front of (someone)]
    examples:
      - zh: 她不想在孩子面前哭。
        en: She didn't want to cry in front of her child.
  - hanzi: 懂得
    pinyin: dǒngde
    pos: [verb]
    glosses: [to understand, to know how to]
    examples:
      - zh: 孩子大了，懂得关心别人了。
        en: The child has grown up and knows how to care about others.
