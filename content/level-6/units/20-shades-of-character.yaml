title: Shades of character
emblem: 诚
words:
  - hanzi: 大方
    pinyin: dàfang
    pos: [adjective]
    glosses: [generous, poised, tasteful]
    examples:
      - zh: 他对朋友一向很大方。
        en: He has always been generous to his friends.
  - hanzi: 小气
    pinyin: xiǎoqi
    pos: [adjective]
    glosses: [stingy, petty]
    examples:
      - zh: 别那么小气，借我用一下嘛。
        en: Don't be so stingy. Let me borrow it for a bit.
  - hanzi: 谦虚
    pinyin: qiānxū
    pos: [adjective, verb]
    glosses: [modest, to speak modestly, humble]
    examples:
      - zh: 他成就很高，却十分谦虚。
        en: He has achieved a great deal but is very modest.
  - hanzi: 老实
    pinyin: lǎoshi
    pos: [adjective]
    glosses: [honest, well-behaved]
    examples:
      - zh: 他是个老实人，从来不骗人。
        en: He is an honest man and never lies.
  - hanzi: 踏实
    pinyin: tāshi
    pos: [adjective]
    glosses: [down-to-earth, at ease]
    examples:
      - zh: 他做事踏实，让人放心。
        en: He is a steady worker you can rely on.
  - hanzi: 马虎
    pinyin: mǎhu
    pos: [adjective]
    glosses: [careless, sloppy]
    examples:
      - zh: 他太马虎，连名字都忘了写。
        en: He was so careless he even forgot to write his name.
  - hanzi: 勤劳
    pinyin: qínláo
    pos: [adjective]
    glosses: [hardworking, diligent]
    examples:
      - zh: 他们靠勤劳的双手改变了生活。
        en: They changed their lives with their own hardworking hands.
  - hanzi: 温和
    pinyin: wēnhé
    pos: [adjective]
    glosses: [mild, gentle]
    examples:
      - zh: 他性格温和，从不发脾气。
        en: He is mild-mannered and never loses his temper.
  - hanzi: 细致
    pinyin: xìzhì
    pos: [adjective]
    glosses: [meticulous, detailed, careful]
    examples:
      - zh: 她做事非常细致，很少出错。
        en: She is meticulous and rarely makes mistakes.
  - hanzi: 周到
    pinyin: zhōudào
    pos: [adjective]
    glosses: [thoughtful, attentive, considerate]
    examples:
      - zh: 还是你想得{de}周到，连伞都带了。
        en: You think of everything; you even brought an umbrella.
  - hanzi: 好客
    pinyin: hàokè
    pos: [adjective]
    glosses: [hospitable]
    examples:
      - zh: 草原上的人们热情好客。
        en: The people of the grasslands are warm and hospitable.
  - hanzi: 干脆
    pinyin: gāncuì
    pos: [adjective, adverb]
    glosses: [straightforward, simply, might as well]
    examples:
      - zh: 他说话办事都很干脆。
        en: He is decisive in word and deed.
      - zh: 雨这么大，干脆别去了。
        en: It's raining so hard, we might as well not go.
  - hanzi: 严厉
    pinyin: yánlì
    pos: [adjective]
    glosses: [stern, severe, strict, harsh]
    examples:
      - zh: 他因为迟到受到了严厉的批评。
        en: He was severely criticized for being late.
  - hanzi: 严
    pinyin: yán
    pos: [adjective]
    glosses: [strict, tight]
    examples:
      - zh: 父亲对我的要求一向很严。
        en: My father has always been strict with me.
  - hanzi: 高尚
    pinyin: gāoshàng
    pos: [adjective]
    glosses: [noble]
    examples:
      - zh: 他高尚的品质令人尊敬。
        en: His noble character commands respect.
  - hanzi: 诚信
    pinyin: chéngxìn
    pos: [adjective]
    glosses: [honest, trustworthy, honesty, integrity]
    examples:
      - zh: 做生意最重要的是诚信。
        en: Honesty matters most in business.
  - hanzi: 素质
    pinyin: sùzhì
    pos: [noun]
    glosses: [quality, caliber, good manners]
    examples:
      - zh: 飞行员需要很好的心理素质。
        en: Pilots need great mental strength.
  - hanzi: 平凡
    pinyin: píngfán
    pos: [adjective]
    glosses: [ordinary, common]
    examples:
      - zh: 她在平凡的岗位上工作了三十年。
        en: She worked in an ordinary job for thirty years.
  - hanzi: 弱点
    pinyin: ruòdiǎn
    pos: [noun]
    glosses: [weakness, weak point]
    examples:
      - zh: 我们已经找到了对手的弱点。
        en: We have found our opponent's weak point.
  - hanzi: 乐于
    pinyin: lèyú
    pos: [verb]
    glosses: [to be happy to]
    examples:
      - zh: 她总是乐于帮助新同事。
        en: She is always happy to help new colleagues.
  - hanzi: 勇于
    pinyin: yǒngyú
    pos: [verb]
    glosses: [to have the courage to]
    examples:
      - zh: 做错了事要勇于承认。
        en: When you do wrong, have the courage to admit it.
  - hanzi: 一向
    pinyin: yíxiàng
    pos: [adverb]
    glosses: [always, all along]
    examples:
      - zh: 他一向准时，今天怎么还没来？
        en: He's always punctual. Why isn't he here yet?
  - hanzi: 一贯
    pinyin: yíguàn
    pos: [adjective]
    glosses: [consistent, all along]
    examples:
      - zh: 认真负责是她一贯的态度。
        en: She has always been conscientious and responsible.
  - hanzi: 理性
    pinyin: lǐxìng
    pos: [adjective, noun]
    glosses: [rational, reason]
    examples:
      - zh: 打折的时候更要理性消费。
        en: It's even more important to spend rationally during sales.
