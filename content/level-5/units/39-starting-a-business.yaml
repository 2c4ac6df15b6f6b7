title: Starting a business
emblem: 创
words:
  - hanzi: 创业
    pinyin: chuàngyè
    pos: [verb]
    glosses: [to start a business, entrepreneurship]
    examples:
      - zh: 她辞职后回|家乡创业了。
        en: She quit her job and went home to start a business.
  - hanzi: 企业
    pinyin: qǐyè
    pos: [noun]
    glosses: [business, enterprise, company]
    measureWord: 家
    examples:
      - zh: 这家企业有三千名员工。
        en: This company has three thousand employees.
  - hanzi: 经营
    pinyin: jīngyíng
    pos: [verb]
    glosses: [to run (a business), to manage, to operate]
    examples:
      - zh: 他们夫妇经营着一家小饭馆。
        en: The couple runs a small restaurant.
  - hanzi: 开业
    pinyin: kāiyè
    pos: [verb]
    glosses: [to open for business]
    examples:
      - zh: 新店开业，咖啡买一{yī}送一。
        en: The new shop has opened, and coffee is two for one.
  - hanzi: 成立
    pinyin: chénglì
    pos: [verb]
    glosses: [to be founded, to establish, to set up]
    examples:
      - zh: 我们公司是五年前成立的。
        en: Our company was founded five years ago.
  - hanzi: 产品
    pinyin: chǎnpǐn
    pos: [noun]
    glosses: [product]
    examples:
      - zh: 我们的产品出口到欧洲。
        en: Our products are exported to Europe.
  - hanzi: 销售
    pinyin: xiāoshòu
    pos: [verb]
    glosses: [to sell, sales]
    examples:
      - zh: 这种产品只{zhǐ}在网上销售。
        en: This product is sold only online.
  - hanzi: 销量
    pinyin: xiāoliàng
    pos: [noun]
    glosses: [sales volume]
    examples:
      - zh: 天一热，空调的销量就上去了。
        en: Air conditioner sales go up as soon as it gets hot.
  - hanzi: 成本
    pinyin: chéngběn
    pos: [noun]
    glosses: [cost (of production)]
    examples:
      - zh: 用机器生产可以降低成本。
        en: Producing by machine lowers costs.
  - hanzi: 利润
    pinyin: lìrùn
    pos: [noun]
    glosses: [profit]
    examples:
      - zh: 卖菜很辛苦，利润也不高。
        en: Selling vegetables is hard work, and the profit is low.
  - hanzi: 亏
    pinyin: kuī
    pos: [verb]
    glosses: [to lose money, thanks to]
    examples:
      - zh: 这家店第一年亏了十万。
        en: The store lost a hundred thousand in its first year.
  - hanzi: 资金
    pinyin: zījīn
    pos: [noun]
    glosses: [funds, capital, money]
    measureWord: 笔
    examples:
      - zh: 他想创业，可是缺少资金。
        en: He wants to start a business but lacks the funds.
  - hanzi: 投入
    pinyin: tóurù
    pos: [verb, adjective, noun]
    glosses: [to put in (time or money), absorbed, investment]
    examples:
      - zh: 公司投入了大量资金研发新药。
        en: The company put a lot of money into developing new drugs.
      - zh: 她唱得{de}非常投入。
        en: She sang with total absorption.
  - hanzi: 需求
    pinyin: xūqiú
    pos: [noun]
    glosses: [demand, need]
    examples:
      - zh: 设计之前要了解用户的需求。
        en: Understand the users' needs before designing.
  - hanzi: 规模
    pinyin: guīmó
    pos: [noun]
    glosses: [scale, size]
    examples:
      - zh: 这家工厂的规模越来越大。
        en: This factory keeps growing in size.
  - hanzi: 扩大
    pinyin: kuòdà
    pos: [verb]
    glosses: [to expand, to enlarge, to increase]
    examples:
      - zh: 公司打算扩大海外市场。
        en: The company plans to expand its overseas market.
  - hanzi: 推广
    pinyin: tuīguǎng
    pos: [verb]
    glosses: [to popularize, to promote widely, to promote, to spread]
    examples:
      - zh: 这个好办法值得在全国推广。
        en: This good method deserves to be adopted nationwide.
  - hanzi: 宣传
    pinyin: xuānchuán
    pos: [verb]
    glosses: [to publicize, to promote, publicity, propaganda]
    examples:
      - zh: 志愿者在社区宣传环保知识。
        en: Volunteers are spreading environmental awareness in the community.
  - hanzi: 买卖
    pinyin: mǎimai
    pos: [noun]
    glosses: [business, trade, deal]
    measureWord: 笔
    examples:
      - zh: 他在夜市做点儿小买卖。
        en: He runs a small business at the night market.
  - hanzi: 商人
    pinyin: shāngrén
    pos: [noun]
    glosses: [businessperson, trader, businessman, merchant]
    measureWord: 位
    examples:
      - zh: 他父亲是一位茶叶商人。
        en: His father is a tea merchant.
  - hanzi: 商业
    pinyin: shāngyè
    pos: [noun]
    glosses: [commerce, business]
    examples:
      - zh: 这里是全市的商业中心。
        en: This is the city's commercial center.
  - hanzi: 季度
    pinyin: jìdù
    pos: [noun]
    glosses: [quarter (of a year)]
    measureWord: 个
    examples:
      - zh: 第一季度的销量增长了不少。
        en: Sales grew considerably in the first quarter.
  - hanzi: 调研
    pinyin: diàoyán
    pos: [verb]
    glosses: [to do research, to survey]
    examples:
      - zh: 开店之前要先做市场调研。
        en: Do market research before opening a store.
  - hanzi: 问卷
    pinyin: wènjuàn
    pos: [noun]
    glosses: [questionnaire, survey]
    measureWord: 份
    examples:
      - zh: 填这份问卷只{zhǐ}|要三分钟。
        en: This questionnaire takes only three minutes to fill in.
