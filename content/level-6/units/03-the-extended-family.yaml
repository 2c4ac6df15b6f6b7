title: The extended family
emblem: 亲
words:
  - hanzi: 长辈
    pinyin: zhǎngbèi
    pos: [noun]
    glosses: [elder, member of an older generation]
    measureWord: 位
    examples:
      - zh: 见到长辈要主动打招呼。
        en: You should be first to greet your elders.
  - hanzi: 亲属
    pinyin: qīnshǔ
    pos: [noun]
    glosses: [relatives, kin, family]
    examples:
      - zh: 婚礼只{zhǐ}邀请了双方的亲属。
        en: Only relatives of the couple were invited to the wedding.
  - hanzi: 家属
    pinyin: jiāshǔ
    pos: [noun]
    glosses: [family member, next of kin]
    examples:
      - zh: 手术前需要家属签字。
        en: A family member must sign before the operation.
  - hanzi: 姑姑
    pinyin: gūgu
    pos: [noun]
    glosses: [aunt (father's sister)]
    examples:
      - zh: 姑姑比我爸爸小三岁。
        en: My aunt is three years younger than my dad.
  - hanzi: 舅舅
    pinyin: jiùjiu
    pos: [noun]
    glosses: [uncle (mother's brother)]
    examples:
      - zh: 舅舅和我妈妈长{zhǎng}得{de}很像。
        en: My uncle looks a lot like my mom.
  - hanzi: 姨
    pinyin: yí
    pos: [noun]
    glosses: [aunt (mother's sister)]
    examples:
      - zh: 我姨比我妈小两岁。
        en: My aunt is two years younger than my mom.
  - hanzi: 侄子
    pinyin: zhízi
    pos: [noun]
    glosses: [nephew (brother's son)]
    examples:
      - zh: 哥哥有了儿子，我有侄子了！
        en: My brother has had a son, so I have a nephew!
  - hanzi: 外甥
    pinyin: wàisheng
    pos: [noun]
    glosses: [nephew (sister's son)]
    examples:
      - zh: 姐姐出差了，我帮她照顾外甥。
        en: My sister is away on business, so I'm looking after my nephew.
  - hanzi: 媳妇
    pinyin: xífu
    pos: [noun]
    glosses: [daughter-in-law, wife]
    examples:
      - zh: 儿子和媳妇每周都来看我。
        en: My son and daughter-in-law visit me every week.
  - hanzi: 夫人
    pinyin: fūrén
    pos: [noun]
    glosses: [wife (formal), Mrs., madam]
    measureWord: 位
    examples:
      - zh: 大使和夫人一同出席了宴会。
        en: The ambassador and his wife attended the banquet together.
  - hanzi: 老太太
    pinyin: lǎotàitai
    pos: [noun]
    glosses: [elderly lady]
    measureWord: 位
    examples:
      - zh: 那位老太太八十岁了还天天游泳。
        en: That lady is eighty and still swims every day.
  - hanzi: 称呼
    pinyin: chēnghu
    pos: [verb, noun]
    glosses: [to address, form of address]
    examples:
      - zh: 请问，我该怎么称呼您？
        en: Excuse me, how should I address you?
  - hanzi: 岁数
    pinyin: suìshu
    pos: [noun]
    glosses: [age (informal)]
    examples:
      - zh: 老人家，您多大岁数了？
        en: May I ask how old you are, sir?
  - hanzi: 一辈子
    pinyin: yíbèizi
    pos: [noun]
    glosses: [all one's life]
    examples:
      - zh: 外公当了一辈子老师。
        en: Grandpa was a teacher all his life.
  - hanzi: 养老
    pinyin: yǎnglǎo
    pos: [verb]
    glosses: [to live in retirement, to care for the elderly]
    examples:
      - zh: 他们打算退休后回乡村养老。
        en: They plan to spend their retirement in the countryside.
  - hanzi: 养老院
    pinyin: yǎnglǎoyuàn
    pos: [noun]
    glosses: [nursing home, retirement home]
    measureWord: 家
    examples:
      - zh: 我们周末去养老院陪老人聊天儿。
        en: On weekends we go to chat with residents of the nursing home.
  - hanzi: 长寿
    pinyin: chángshòu
    pos: [adjective]
    glosses: [long-lived, longevity]
    examples:
      - zh: 祝奶奶健康长寿！
        en: Grandma, here's to your health and long life!
  - hanzi: 祖先
    pinyin: zǔxiān
    pos: [noun]
    glosses: [ancestor, forefathers]
    examples:
      - zh: 我们的祖先很早就会种植水稻。
        en: Our ancestors learned to grow rice very early.
  - hanzi: 后代
    pinyin: hòudài
    pos: [noun]
    glosses: [descendants, later generations, offspring]
    examples:
      - zh: 我们要给后代留下干净的河流。
        en: We must leave clean rivers to future generations.
  - hanzi: 继承
    pinyin: jìchéng
    pos: [verb]
    glosses: [to inherit, to carry on]
    examples:
      - zh: 他继承了父亲留下的店铺。
        en: He inherited the shop his father left.
  - hanzi: 心疼
    pinyin: xīnténg
    pos: [verb]
    glosses: [to feel sorry for (a loved one), to hate to waste]
    examples:
      - zh: 看到孩子生病，妈妈很心疼。
        en: It pained the mother to see her child ill.
  - hanzi: 关爱
    pinyin: guān'ài
    pos: [verb]
    glosses: [to care for, to love]
    examples:
      - zh: 留在农村的老人需要更多关爱。
        en: Elderly people left in the countryside need more care.
  - hanzi: 规矩
    pinyin: guīju
    pos: [noun, adjective]
    glosses: [rule, custom, well-behaved]
    examples:
      - zh: 长辈先动筷子是我家的规矩。
        en: In our family, the rule is that elders start eating first.
      - zh: 这孩子在学校很规矩。
        en: This child behaves well at school.
