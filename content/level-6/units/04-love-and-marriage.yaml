title: Love and marriage
emblem: 婚
words:
  - hanzi: 婚姻
    pinyin: hūnyīn
    pos: [noun]
    glosses: [marriage]
    measureWord: 段
    examples:
      - zh: 幸福的婚姻需要互相信任。
        en: A happy marriage requires mutual trust.
  - hanzi: 求婚
    pinyin: qiúhūn
    pos: [verb]
    glosses: [to propose marriage, proposal]
    examples:
      - zh: 他打算在海边向女朋友求婚。
        en: He plans to propose to his girlfriend by the sea.
  - hanzi: 订婚
    pinyin: dìnghūn
    pos: [verb]
    glosses: [to get engaged, engagement]
    examples:
      - zh: 他们刚订婚，明年办婚礼。
        en: They just got engaged and will marry next year.
  - hanzi: 嫁
    pinyin: jià
    pos: [verb]
    glosses: [to marry (of a woman)]
    examples:
      - zh: 她嫁给了自己的大学同学。
        en: She married her college classmate.
  - hanzi: 娶
    pinyin: qǔ
    pos: [verb]
    glosses: [to marry (a woman)]
    examples:
      - zh: 他娶了一位成都姑娘。
        en: He married a woman from Chengdu.
  - hanzi: 戒指
    pinyin: jièzhi
    pos: [noun]
    glosses: [ring (for the finger)]
    examples:
      - zh: 他拿出戒指，向她求婚。
        en: He took out a ring and proposed to her.
  - hanzi: 好感
    pinyin: hǎogǎn
    pos: [noun]
    glosses: [good impression, liking]
    examples:
      - zh: 第一次见面，我就对她有了好感。
        en: I took a liking to her the first time we met.
  - hanzi: 亲密
    pinyin: qīnmì
    pos: [adjective]
    glosses: [close, intimate]
    examples:
      - zh: 她是我最亲密的朋友。
        en: She is my closest friend.
  - hanzi: 温柔
    pinyin: wēnróu
    pos: [adjective]
    glosses: [gentle, tender]
    examples:
      - zh: 护士说话的声音很温柔。
        en: The nurse speaks in a gentle voice.
  - hanzi: 心爱
    pinyin: xīn'ài
    pos: [adjective]
    glosses: [beloved, treasured]
    examples:
      - zh: 他把心爱的玩具送给了妹妹。
        en: He gave his treasured toy to his sister.
  - hanzi: 喜事
    pinyin: xǐshì
    pos: [noun]
    glosses: [happy event, wedding]
    measureWord: 件
    examples:
      - zh: 这么高兴，有什么喜事吗？
        en: You look so happy. Is there good news?
  - hanzi: 祝福
    pinyin: zhùfú
    pos: [verb]
    glosses: [to wish someone well, blessing]
    examples:
      - zh: 大家都来祝福这对新人。
        en: Everyone came to wish the newlyweds well.
  - hanzi: 祝愿
    pinyin: zhùyuàn
    pos: [verb]
    glosses: [to wish]
    examples:
      - zh: 祝愿你们永远幸福！
        en: I wish you lasting happiness!
  - hanzi: 承诺
    pinyin: chéngnuò
    pos: [verb]
    glosses: [to promise, commitment]
    examples:
      - zh: 商家承诺七天内可以退货。
        en: The seller promises to accept returns within seven days.
  - hanzi: 牵
    pinyin: qiān
    pos: [verb]
    glosses: [to lead by the hand, to pull along]
    examples:
      - zh: 妈妈牵着孩子的手过{guò}马路。
        en: The mother led her child across the road by the hand.
  - hanzi: 捧
    pinyin: pěng
    pos: [verb, measure word]
    glosses: [to hold in both hands, double handful]
    examples:
      - zh: 他捧着一束花站在门口。
        en: He stood at the door holding a bouquet.
      - zh: 奶奶给了我一捧花生。
        en: Grandma gave me a double handful of peanuts.
  - hanzi: 跪
    pinyin: guì
    pos: [verb]
    glosses: [to kneel]
    examples:
      - zh: 他跪下来向女朋友求婚。
        en: He knelt and proposed to his girlfriend.
  - hanzi: 打动
    pinyin: dǎdòng
    pos: [verb]
    glosses: [to move, to touch]
    examples:
      - zh: 他的真诚打动了所有人。
        en: His sincerity moved everyone.
  - hanzi: 风雨
    pinyin: fēngyǔ
    pos: [noun]
    glosses: [wind and rain, hardships]
    examples:
      - zh: 这对夫妻一起经历了许多风雨。
        en: This couple has weathered many storms together.
  - hanzi: 伴随
    pinyin: bànsuí
    pos: [verb]
    glosses: [to accompany]
    examples:
      - zh: 这把琴伴随了他三十年。
        en: This instrument has been with him for thirty years.
  - hanzi: 当初
    pinyin: dāngchū
    pos: [noun]
    glosses: [back then, at the outset]
    examples:
      - zh: 当初要是听你的就好了。
        en: If only I had listened to you back then.
  - hanzi: 仪式
    pinyin: yíshì
    pos: [noun]
    glosses: [ceremony, ritual]
    examples:
      - zh: 签字仪式将在上午十点举行。
        en: The signing ceremony will be held at ten in the morning.
