title: Stocks and markets
emblem: 股
words:
  - hanzi: 投资
    pinyin: tóuzī
    pos: [verb, noun]
    glosses: [to invest, investment]
    examples:
      - zh: 他投资五十万元开了一家民宿。
        en: He invested 500,000 yuan in opening a guesthouse.
  - hanzi: 金融
    pinyin: jīnróng
    pos: [noun]
    glosses: [finance, banking]
    examples:
      - zh: 上海是重要的金融中心。
        en: Shanghai is a major financial center.
  - hanzi: 股票
    pinyin: gǔpiào
    pos: [noun]
    glosses: [stock, shares]
    examples:
      - zh: 买股票之前要了解风险。
        en: Understand the risks before buying stocks.
  - hanzi: 股市
    pinyin: gǔshì
    pos: [noun]
    glosses: [stock market]
    examples:
      - zh: 今天股市大幅上涨。
        en: The stock market rose sharply today.
  - hanzi: 炒股
    pinyin: chǎogǔ
    pos: [verb]
    glosses: [to trade stocks]
    examples:
      - zh: 他炒股亏了不少钱。
        en: He lost a lot of money trading stocks.
  - hanzi: 基金
    pinyin: jījīn
    pos: [noun]
    glosses: [fund]
    examples:
      - zh: 他设立了一项教育基金。
        en: He set up an education fund.
  - hanzi: 资本
    pinyin: zīběn
    pos: [noun]
    glosses: [capital (money)]
    examples:
      - zh: 创业不仅需要资本，还需要勇气。
        en: Starting a business takes courage as well as capital.
  - hanzi: 资产
    pinyin: zīchǎn
    pos: [noun]
    glosses: [assets]
    examples:
      - zh: 这家企业的资产超过十亿元。
        en: This company's assets exceed one billion yuan.
  - hanzi: 收益
    pinyin: shōuyì
    pos: [noun]
    glosses: [earnings, return, profit, income]
    examples:
      - zh: 收益越高，风险往往越大。
        en: Higher returns usually mean greater risk.
  - hanzi: 货币
    pinyin: huòbì
    pos: [noun]
    glosses: [currency, money]
    examples:
      - zh: 人民币是中国的法定货币。
        en: The renminbi is China's legal currency.
  - hanzi: 流通
    pinyin: liútōng
    pos: [verb]
    glosses: [to circulate]
    examples:
      - zh: 这种货币早已不再流通。
        en: This currency went out of circulation long ago.
  - hanzi: 发行
    pinyin: fāxíng
    pos: [verb]
    glosses: [to issue, to publish, to release]
    examples:
      - zh: 邮局发行了一套生肖邮票。
        en: The post office issued a set of zodiac stamps.
  - hanzi: 上市
    pinyin: shàngshì
    pos: [verb]
    glosses: [to come on the market, to go public]
    examples:
      - zh: 六月，西瓜大量上市。
        en: Watermelons hit the market in bulk in June.
  - hanzi: 跌
    pinyin: diē
    pos: [verb]
    glosses: [to fall, to drop]
    examples:
      - zh: 我刚买的股票又跌了。
        en: The stock I just bought has dropped again.
  - hanzi: 亏损
    pinyin: kuīsǔn
    pos: [verb]
    glosses: [to run at a loss, loss, deficit]
    examples:
      - zh: 这家工厂已经连续亏损三年了。
        en: This factory has lost money three years running.
  - hanzi: 破产
    pinyin: pòchǎn
    pos: [verb]
    glosses: [to go bankrupt, bankruptcy]
    examples:
      - zh: 由于经营不善，公司破产了。
        en: The company went bankrupt through poor management.
  - hanzi: 倒闭
    pinyin: dǎobì
    pos: [verb]
    glosses: [to go out of business, to close down]
    examples:
      - zh: 那家书店去年倒闭了。
        en: That bookstore went out of business last year.
  - hanzi: 危机
    pinyin: wēijī
    pos: [noun]
    glosses: [crisis]
    measureWord: 场
    examples:
      - zh: 金融危机使许多企业倒闭。
        en: The financial crisis put many firms out of business.
  - hanzi: 持有
    pinyin: chíyǒu
    pos: [verb]
    glosses: [to hold, to possess]
    examples:
      - zh: 他持有这家公司的大量股票。
        en: He holds a lot of stock in this company.
  - hanzi: 看好
    pinyin: kànhǎo
    pos: [verb]
    glosses: [to be optimistic about]
    examples:
      - zh: 很多人都看好新能源行业。
        en: Many people are optimistic about the new energy sector.
  - hanzi: 冲击
    pinyin: chōngjī
    pos: [verb]
    glosses: [to hit hard, to pound, impact]
    examples:
      - zh: 网购冲击了传统商店。
        en: Online shopping has hit traditional stores hard.
  - hanzi: 财务
    pinyin: cáiwù
    pos: [noun]
    glosses: [finances, financial affairs]
    examples:
      - zh: 请把发票交给财务部门。
        en: Please give the receipts to the finance department.
  - hanzi: 会计
    pinyin: kuàijì
    pos: [noun]
    glosses: [accountant, accounting]
    measureWord: 名
    examples:
      - zh: 每到月底，会计就特别忙。
        en: Accountants are especially busy at the end of each month.
