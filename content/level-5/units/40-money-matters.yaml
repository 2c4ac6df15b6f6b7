title: Money matters
emblem: 钱
words:
  - hanzi: 挣
    pinyin: zhèng
    pos: [verb]
    glosses: [to earn, to make money]
    examples:
      - zh: 她靠翻译挣学费。
        en: She earns her tuition by translating.
  - hanzi: 存款
    pinyin: cúnkuǎn
    pos: [verb, noun]
    glosses: [savings, to deposit money, deposit]
    measureWord: 笔
    examples:
      - zh: 买房子用完了我所有的存款。
        en: Buying the house used up all my savings.
  - hanzi: 账户
    pinyin: zhànghù
    pos: [noun]
    glosses: [account (at a bank)]
    measureWord: 个
    examples:
      - zh: 钱已经转{zhuǎn}到你的账户里了。
        en: The money has been transferred to your account.
  - hanzi: 人民币
    pinyin: rénmínbì
    pos: [noun]
    glosses: [renminbi, Chinese yuan, RMB]
    examples:
      - zh: 我想把这些钱换成人民币。
        en: I'd like to change this money into renminbi.
  - hanzi: 汇率
    pinyin: huìlǜ
    pos: [noun]
    glosses: [exchange rate]
    examples:
      - zh: 今天人民币的汇率是多少？
        en: What is the exchange rate for the renminbi today?
  - hanzi: 税
    pinyin: shuì
    pos: [noun]
    glosses: [tax]
    examples:
      - zh: 这个价格已经含税了。
        en: This price already includes tax.
  - hanzi: 保险
    pinyin: bǎoxiǎn
    pos: [noun, adjective]
    glosses: [insurance, safe]
    measureWord: 份
    examples:
      - zh: 出国前我买了一份保险。
        en: I bought insurance before going abroad.
      - zh: 还是带把伞比较保险。
        en: It's safer to take an umbrella.
  - hanzi: 欠
    pinyin: qiàn
    pos: [verb]
    glosses: [to owe]
    examples:
      - zh: 我还欠你二十块钱。
        en: I still owe you twenty yuan.
  - hanzi: 省
    sense: 2
    pinyin: shěng
    pos: [verb]
    glosses: ["to save (money, time or trouble)"]
    examples:
      - zh: 自己做饭能省{2}不少钱。
        en: Cooking for yourself saves a lot of money.
  - hanzi: 节省
    pinyin: jiéshěng
    pos: [verb]
    glosses: [to save (time or money)]
    examples:
      - zh: 坐地铁能节省半个小时。
        en: Taking the subway saves half an hour.
  - hanzi: 花费
    pinyin: huāfèi
    pos: [verb]
    glosses: [to spend (time or money), to cost]
    examples:
      - zh: 装修花费了我们半年时间。
        en: The renovation took us half a year.
  - hanzi: 物价
    pinyin: wùjià
    pos: [noun]
    glosses: [prices (of goods in general)]
    examples:
      - zh: 大城市工资高，物价也高。
        en: Big cities have high wages, but high prices too.
  - hanzi: 涨
    pinyin: zhǎng
    pos: [verb]
    glosses: ['to rise (of prices, pay or water)', to go up]
    examples:
      - zh: 老板终于给我涨工资了。
        en: The boss finally gave me a raise.
  - hanzi: 上涨
    pinyin: shàngzhǎng
    pos: [verb]
    glosses: [to rise (of prices or water), to go up]
    examples:
      - zh: 今年的房租上涨了不少。
        en: Rents have risen quite a bit this year.
  - hanzi: 负担
    pinyin: fùdān
    pos: [verb, noun]
    glosses: [burden, to bear (a cost)]
    examples:
      - zh: 我不想成为家里的负担。
        en: I don't want to be a burden on my family.
  - hanzi: 损失
    pinyin: sǔnshī
    pos: [verb, noun]
    glosses: [loss, to lose]
    examples:
      - zh: 这场暴雨给农民造成了很大损失。
        en: The rainstorm caused farmers heavy losses.
  - hanzi: 穷
    pinyin: qióng
    pos: [adjective]
    glosses: [poor, poverty]
    examples:
      - zh: 小时候家里穷，很少吃肉。
        en: We were poor when I was little and rarely ate meat.
  - hanzi: 富
    pinyin: fù
    pos: [adjective]
    glosses: [rich, wealthy]
    examples:
      - zh: 路修好以后，村里人都富了。
        en: The villagers grew rich once the road was built.
  - hanzi: 富有
    pinyin: fùyǒu
    pos: [adjective, verb]
    glosses: [wealthy, to be rich in, rich]
    examples:
      - zh: 他并不富有，却常帮助别人。
        en: He isn't wealthy, yet he often helps others.
      - zh: 她是一位富有经验的医生。
        en: She is a highly experienced doctor.
  - hanzi: 黄金
    pinyin: huángjīn
    pos: [noun]
    glosses: [gold]
    examples:
      - zh: 最近黄金的价格又涨了。
        en: The price of gold has gone up again recently.
  - hanzi: 价值
    pinyin: jiàzhí
    pos: [noun]
    glosses: [value, worth]
    examples:
      - zh: 这些老照片很有历史价值。
        en: These old photos have great historical value.
  - hanzi: 维持
    pinyin: wéichí
    pos: [verb]
    glosses: [to keep going, to maintain]
    examples:
      - zh: 这点儿工资只{zhǐ}够维持生活。
        en: This small salary is only enough to get by.
  - hanzi: 捐
    pinyin: juān
    pos: [verb]
    glosses: [to donate]
    examples:
      - zh: 他把奖金都捐给了学校。
        en: He donated all his prize money to the school.
  - hanzi: 足够
    pinyin: zúgòu
    pos: [verb]
    glosses: [to be enough, sufficient]
    examples:
      - zh: 三个菜足够我们吃了。
        en: Three dishes are enough for us.
