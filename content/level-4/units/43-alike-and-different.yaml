title: Alike and different
emblem: 比
words:
  - hanzi: 相同
    pinyin: xiāngtóng
    pos: [adjective]
    glosses: [identical, the same]
    examples:
      - zh: 我们俩有很多相同的爱好。
        en: The two of us have many of the same hobbies.
  - hanzi: 同样
    pinyin: tóngyàng
    pos: [adjective]
    glosses: [the same, equally]
    examples:
      - zh: 同样的衣服，网上便宜一半。
        en: The same clothes cost half as much online.
  - hanzi: 相反
    pinyin: xiāngfǎn
    pos: [adjective, conjunction]
    glosses: [opposite, on the contrary]
    examples:
      - zh: 我的看法正好跟你相反。
        en: My view is exactly the opposite of yours.
      - zh: 他没生气，相反，还很高兴。
        en: He wasn't angry. On the contrary, he was quite pleased.
  - hanzi: 相比
    pinyin: xiāngbǐ
    pos: [verb]
    glosses: [to compare with]
    examples:
      - zh: 跟去年相比，今年暖和多了。
        en: Compared with last year, this year is much warmer.
  - hanzi: 与
    pinyin: yǔ
    pos: [preposition, conjunction]
    glosses: [and, with (written)]
    examples:
      - zh: 南方与北方的气候很不一样。
        en: The climates of the south and the north are very different.
  - hanzi: 而
    pinyin: ér
    pos: [conjunction]
    glosses: [while, but, and, (links a cause or purpose to a verb)]
    examples:
      - zh: 哥哥爱运动，而弟弟爱看书。
        en: The older brother loves sports, while the younger loves reading.
  - hanzi: 却
    pinyin: què
    pos: [adverb]
    glosses: [yet, however]
    examples:
      - zh: 房间不大，却很舒服。
        en: The room isn't big, yet it's very comfortable.
  - hanzi: 然而
    pinyin: rán'ér
    pos: [conjunction]
    glosses: [however, nevertheless]
    examples:
      - zh: 大家都以为他会赢，然而他输了。
        en: Everyone thought he would win. However, he lost.
  - hanzi: 尽管
    pinyin: jǐnguǎn
    pos: [adverb, conjunction]
    glosses: [even though, feel free to, although, despite]
    examples:
      - zh: 尽管很累，他还是坚持跑完了。
        en: Even though he was tired, he kept going and finished the run.
      - zh: 有问题你尽管问。
        en: Feel free to ask if you have questions.
  - hanzi: 不仅
    pinyin: bùjǐn
    pos: [conjunction]
    glosses: [not only]
    examples:
      - zh: 这家店不仅便宜，而且服务好。
        en: This shop is not only cheap but also has good service.
  - hanzi: 不光
    pinyin: bùguāng
    pos: [adverb, conjunction]
    glosses: [not just (spoken)]
    examples:
      - zh: 不光孩子喜欢，大人也喜欢。
        en: It's not just children who like it. Adults do too.
  - hanzi: 并且
    pinyin: bìngqiě
    pos: [conjunction]
    glosses: [and also, moreover]
    examples:
      - zh: 他找到了问题，并且很快解决了。
        en: He found the problem and also solved it quickly.
  - hanzi: 并
    pinyin: bìng
    pos: [verb, adverb, conjunction]
    glosses: [and, (adds force to a negative), to combine]
    examples:
      - zh: 贵的并不一定就是好的。
        en: Expensive things aren't necessarily good.
      - zh: 大家讨论并通过了这个计划。
        en: Everyone discussed and approved the plan.
      - zh: 我们把两张桌子并在一起吧。
        en: Let's put the two tables together.
  - hanzi: 甚至
    pinyin: shènzhì
    pos: [conjunction]
    glosses: [even, so much so that]
    examples:
      - zh: 他忙得{de}甚至忘了吃饭。
        en: He was so busy that he even forgot to eat.
  - hanzi: 连
    pinyin: lián
    pos: [preposition, verb, adverb]
    glosses: [even (for emphasis), in a row, together with, to connect]
    examples:
      - zh: 这个问题连小孩儿都会回答。
        en: Even a child could answer this question.
  - hanzi: 尤其
    pinyin: yóuqí
    pos: [adverb]
    glosses: [especially, particularly]
    examples:
      - zh: 我喜欢吃水果，尤其是葡萄。
        en: I love fruit, especially grapes.
  - hanzi: 十分
    pinyin: shífēn
    pos: [adverb]
    glosses: [very, extremely]
    examples:
      - zh: 这两{1}个字十分像，很容易看错。
        en: These two characters are extremely alike and easy to misread.
  - hanzi: 稍
    pinyin: shāo
    pos: [adverb]
    glosses: [a little, slightly]
    examples:
      - zh: 这件比那件稍大一点儿。
        en: This one is slightly bigger than that one.
  - hanzi: 仅仅
    pinyin: jǐnjǐn
    pos: [adverb]
    glosses: [merely, just]
    examples:
      - zh: 他仅仅比我快了一秒。
        en: He was merely one second faster than me.
  - hanzi: 之中
    pinyin: zhīzhōng
    pos: [noun]
    glosses: [among, in the midst of]
    examples:
      - zh: 三个孩子之中，她最像妈妈。
        en: Of the three children, she's the most like her mom.
  - hanzi: 等
    sense: 2
    pinyin: děng
    pos: [particle, noun, measure word]
    glosses: [and so on, etc.]
    examples:
      - zh: 我去过{guo}北京、上海、西安等{2}城市。
        en: I've been to Beijing, Shanghai, Xi'an and other cities.
  - hanzi: 基本
    pinyin: jīběn
    pos: [adjective, adverb]
    glosses: [basic, basically]
    examples:
      - zh: 这两{1}本书的内容基本一样。
        en: The contents of these two books are basically the same.
      - zh: 会用电脑是最基本的要求。
        en: Being able to use a computer is the most basic requirement.
  - hanzi: 基本上
    pinyin: jīběnshàng
    pos: [adverb]
    glosses: [on the whole, mostly]
    examples:
      - zh: 南方菜和北方菜我基本上都爱吃。
        en: On the whole, I like both southern and northern food.
  - hanzi: 仍
    pinyin: réng
    pos: [adverb]
    glosses: [still (written)]
    examples:
      - zh: 十年过去了，这条街仍和以前一样。
        en: Ten years have passed, and this street is still the same as before.
