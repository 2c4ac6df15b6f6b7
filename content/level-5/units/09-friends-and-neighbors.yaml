title: Friends and neighbors
emblem: 伴
words:
  - hanzi: 相处
    pinyin: xiāngchǔ
    pos: [verb]
    glosses: [to get along with]
    examples:
      - zh: 他性格好，很容易相处。
        en: He's good-natured and easy to get along with.
  - hanzi: 伙伴
    pinyin: huǒbàn
    pos: [noun]
    glosses: [partner, companion, buddy]
    examples:
      - zh: 他是我小时候最|好的伙伴。
        en: He was my best childhood companion.
  - hanzi: 熟人
    pinyin: shúrén
    pos: [noun]
    glosses: [acquaintance]
    measureWord: 个
    examples:
      - zh: 这个城市很小，出门总能碰见熟人。
        en: This city is so small that you always run into someone you know.
  - hanzi: 陌生
    pinyin: mòshēng
    pos: [adjective]
    glosses: [unfamiliar, strange]
    examples:
      - zh: 刚来时，这里的一切都很陌生。
        en: Everything here was unfamiliar when I first arrived.
  - hanzi: 碰见
    pinyin: pèngjiàn
    pos: [verb]
    glosses: [to run into, to bump into, to meet by chance]
    examples:
      - zh: 我在超市碰见了小学同学。
        en: I ran into an elementary school classmate at the supermarket.
  - hanzi: 改天
    pinyin: gǎitiān
    pos: [adverb]
    glosses: [another day, some other time]
    examples:
      - zh: 今天太忙，改天请你吃饭。
        en: I'm too busy today. I'll take you to dinner another day.
  - hanzi: 分享
    pinyin: fēnxiǎng
    pos: [verb]
    glosses: [to share (joy or experience)]
    examples:
      - zh: 我有个好消息要和你分享。
        en: I have some good news to share with you.
  - hanzi: 信任
    pinyin: xìnrèn
    pos: [verb]
    glosses: [to trust]
    examples:
      - zh: 谢谢你这么信任我。
        en: Thank you for trusting me so much.
  - hanzi: 秘密
    pinyin: mìmì
    pos: [adjective, noun]
    glosses: [secret]
    measureWord: 个
    examples:
      - zh: 这是我们俩之间的秘密。
        en: This is a secret between the two of us.
  - hanzi: 热心
    pinyin: rèxīn
    pos: [adjective]
    glosses: [warmhearted, eager to help, enthusiastic]
    examples:
      - zh: 邻居很热心，常帮我收快递。
        en: My neighbor is very helpful and often takes in my packages.
  - hanzi: 亲切
    pinyin: qīnqiè
    pos: [adjective]
    glosses: [warm, kind, familiar, friendly]
    examples:
      - zh: 在国外听到家乡话，感觉特别亲切。
        en: Hearing my hometown dialect abroad feels so warm and familiar.
  - hanzi: 真诚
    pinyin: zhēnchéng
    pos: [adjective]
    glosses: [sincere, genuine]
    examples:
      - zh: 他的道歉很真诚，我原谅他了。
        en: His apology was sincere, and I forgave him.
  - hanzi: 看望
    pinyin: kànwàng
    pos: [verb]
    glosses: [to visit (someone ill or elderly)]
    examples:
      - zh: 我们去医院看望了王老师。
        en: We visited Mr. Wang in the hospital.
  - hanzi: 打听
    pinyin: dǎting
    pos: [verb]
    glosses: [to ask about, to inquire]
    examples:
      - zh: 我想跟您打听一个人。
        en: I'd like to ask you about someone.
  - hanzi: 大爷
    pinyin: dàye
    pos: [noun]
    glosses: [sir (older man), uncle]
    measureWord: 位
    examples:
      - zh: 大爷，请问邮局怎么走？
        en: Excuse me, sir, how do I get to the post office?
  - hanzi: 大妈
    pinyin: dàmā
    pos: [noun]
    glosses: [auntie (older woman), ma'am]
    measureWord: 位
    examples:
      - zh: 大妈们正在广场上跳舞。
        en: The aunties are dancing in the square.
  - hanzi: 贵姓
    pinyin: guìxìng
    pos: [noun]
    glosses: [your surname (polite)]
    examples:
      - zh: 请问您贵姓？
        en: May I ask your surname?
  - hanzi: 小姐
    pinyin: xiǎojiě
    pos: [noun]
    glosses: [Miss, young lady]
    measureWord: 位
    examples:
      - zh: 王小姐，有您的快递。
        en: Miss Wang, there's a package for you.
  - hanzi: 人际
    pinyin: rénjì
    pos: [adjective]
    glosses: [interpersonal]
    examples:
      - zh: 她很会处理人际关系。
        en: She's good at handling interpersonal relationships.
  - hanzi: 处
    pinyin: chǔ
    pos: [verb]
    glosses: [to get along, to be situated in]
    examples:
      - zh: 她和同事们处{chǔ}得{de}很好。
        en: She gets along well with her colleagues.
  - hanzi: 伙
    pinyin: huǒ
    pos: [measure word]
    glosses: [(measure word for groups of people), gang]
    examples:
      - zh: 一伙年轻人正在楼下唱歌。
        en: A bunch of young people are singing downstairs.
  - hanzi: 替
    pinyin: tì
    pos: [verb, preposition]
    glosses: [for, on behalf of, to stand in for]
    examples:
      - zh: 听到这个消息，我真替你高兴。
        en: I'm so happy for you after hearing the news.
      - zh: 他病了，今天我替他。
        en: He's sick, so I'm filling in for him today.
  - hanzi: 约定
    pinyin: yuēdìng
    pos: [verb]
    glosses: [to agree on, to arrange, agreement]
    examples:
      - zh: 我们约定十年后在这里见面。
        en: We agreed to meet here in ten years.
  - hanzi: 难得
    pinyin: nándé
    pos: [adjective]
    glosses: [rare, hard to come by]
    examples:
      - zh: 机会难得，千万别错过。
        en: It's a rare chance, so don't miss it.
