title: Sharing opinions
emblem: 议
words:
  - hanzi: 意见
    pinyin: yìjiàn
    pos: [noun]
    glosses: [opinion, objection]
    measureWord: 条
    examples:
      - zh: 大家对这个计划有什么意见？
        en: What does everyone think of this plan?
  - hanzi: 看法
    pinyin: kànfǎ
    pos: [noun]
    glosses: [view, way of seeing, opinion]
    measureWord: 种
    examples:
      - zh: 我的看法跟你不太一样。
        en: My view is a little different from yours.
  - hanzi: 想法
    pinyin: xiǎngfǎ
    pos: [noun]
    glosses: [idea, thought]
    measureWord: 个
    examples:
      - zh: 把你的想法说出来吧。
        en: Tell us what you're thinking.
  - hanzi: 主意
    pinyin: zhǔyi
    pos: [noun]
    glosses: [idea, plan]
    measureWord: 个
    examples:
      - zh: 坐船去？这个主意不错！
        en: Go by boat? That's a good idea!
  - hanzi: 建议
    pinyin: jiànyì
    pos: [verb, noun]
    glosses: [to suggest, suggestion, advice]
    measureWord: 条
    examples:
      - zh: 我建议你先跟父母谈谈。
        en: I suggest you talk to your parents first.
      - zh: 谢谢你给我的建议。
        en: Thanks for the advice you gave me.
  - hanzi: 商量
    pinyin: shāngliang
    pos: [verb]
    glosses: [to talk over, to consult, to discuss]
    examples:
      - zh: 这件事我得{děi}跟家人商量一下。
        en: I need to talk this over with my family.
  - hanzi: 反对
    pinyin: fǎnduì
    pos: [verb]
    glosses: [to oppose, to object, to be against]
    examples:
      - zh: 父母反对我一个人去旅行。
        en: My parents object to my traveling alone.
  - hanzi: 提出
    pinyin: tíchū
    pos: [verb]
    glosses: [to put forward, to raise]
    examples:
      - zh: 他在会{2}上提出了一个新办法。
        en: He put forward a new approach at the meeting.
  - hanzi: 提
    pinyin: tí
    pos: [verb]
    glosses: [to mention, to raise, to carry (by a handle)]
    examples:
      - zh: 别再提那件事了。
        en: Don't bring that up again.
      - zh: 她手里提着两个袋子。
        en: She's carrying two bags.
  - hanzi: 对于
    pinyin: duìyú
    pos: [preposition]
    glosses: [regarding, as for]
    examples:
      - zh: 对于这个问题，大家的看法不同。
        en: People have different views on this question.
  - hanzi: 方面
    pinyin: fāngmiàn
    pos: [noun]
    glosses: [aspect, respect]
    measureWord: 个
    examples:
      - zh: 我们要从两个方面考虑。
        en: We need to consider it from two angles.
  - hanzi: 方式
    pinyin: fāngshì
    pos: [noun]
    glosses: [way, manner]
    measureWord: 种
    examples:
      - zh: 你可以换一种方式跟他说。
        en: You could put it to him in a different way.
  - hanzi: 首先
    pinyin: shǒuxiān
    pos: [adverb, pronoun]
    glosses: [first of all]
    examples:
      - zh: 首先，我要感谢大家的支持。
        en: First of all, I want to thank everyone for their support.
  - hanzi: 其次
    pinyin: qícì
    pos: [pronoun]
    glosses: [secondly, next]
    examples:
      - zh: 找房子首先看交通，其次看价格。
        en: When looking for a home, consider transport first and price second.
  - hanzi: 另外
    pinyin: lìngwài
    pos: [pronoun, adverb, conjunction]
    glosses: [in addition, other, besides]
    examples:
      - zh: 我还有另外一个问题。
        en: I have another question.
      - zh: 明天八点出发，另外，别忘了带伞。
        en: We leave at eight tomorrow. Also, don't forget an umbrella.
  - hanzi: 此外
    pinyin: cǐwài
    pos: [conjunction]
    glosses: [besides this, furthermore]
    examples:
      - zh: 她会说汉语，此外还学过{guo}两种外语。
        en: She speaks Chinese and has furthermore studied two other foreign languages.
  - hanzi: 再说
    pinyin: zàishuō
    pos: [verb, conjunction]
    glosses: [besides, to put off until later]
    examples:
      - zh: 太晚了，再说外面还在下雨，别去了。
        en: It's too late, and besides it's raining. Don't go.
      - zh: 这件事明天再说吧。
        en: Let's leave this until tomorrow.
  - hanzi: 完全
    pinyin: wánquán
    pos: [adjective, adverb]
    glosses: [completely, complete, totally]
    examples:
      - zh: 我完全同意你的看法。
        en: I completely agree with your view.
  - hanzi: 确实
    pinyin: quèshí
    pos: [adverb]
    glosses: [indeed, really]
    examples:
      - zh: 你说得{de}对，这个办法确实更好。
        en: You're right, this way is indeed better.
  - hanzi: 嗯
    pinyin: ǹg
    pos: [interjection]
    glosses: [mm, uh-huh]
    examples:
      - zh: 嗯，我觉得你说得{de}对。
        en: Mm, I think you're right.
  - hanzi: 直接
    pinyin: zhíjiē
    pos: [adjective]
    glosses: [direct, straight, directly]
    examples:
      - zh: 有意见你可以直接告诉我。
        en: If you have objections, you can tell me directly.
  - hanzi: 能否
    pinyin: néng fǒu
    pos: [phrase]
    glosses: [whether one can, could]
    examples:
      - zh: 您能否再给我们一天时间？
        en: Could you give us one more day?
  - hanzi: 此次
    pinyin: cǐ cì
    pos: [phrase]
    glosses: [this time, this (occasion)]
    examples:
      - zh: 此次会议主要讨论明年的计划。
        en: This meeting will mainly discuss next year's plan.
