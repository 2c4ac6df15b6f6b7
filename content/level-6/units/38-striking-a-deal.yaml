title: Striking a deal
emblem: 贸
words:
  - hanzi: 贸易
    pinyin: màoyì
    pos: [noun]
    glosses: [trade]
    examples:
      - zh: 两国之间的贸易增长很快。
        en: Trade between the two countries is growing fast.
  - hanzi: 谈判
    pinyin: tánpàn
    pos: [verb]
    glosses: [to negotiate, negotiation]
    examples:
      - zh: 双方谈判了三天|才{1}签合同。
        en: The two sides negotiated for three days before signing.
  - hanzi: 成交
    pinyin: chéngjiāo
    pos: [verb]
    glosses: [to close a deal]
    examples:
      - zh: 这幅画最终以百万元成交。
        en: The painting finally sold for a million yuan.
  - hanzi: 采购
    pinyin: cǎigòu
    pos: [verb, noun]
    glosses: [to purchase, buyer (for an organization), procurement]
    examples:
      - zh: 厨师每天亲自采购蔬菜。
        en: The chef buys the vegetables himself every day.
  - hanzi: 推销
    pinyin: tuīxiāo
    pos: [verb]
    glosses: [to promote, to peddle, to sell]
    examples:
      - zh: 总有人打电话向我推销保险。
        en: People keep calling to sell me insurance.
  - hanzi: 定价
    pinyin: dìngjià
    pos: [verb, noun]
    glosses: [to set a price, list price]
    examples:
      - zh: 这本词典定价八十元。
        en: This dictionary is priced at eighty yuan.
  - hanzi: 供应
    pinyin: gōngyìng
    pos: [verb]
    glosses: [to supply, to serve]
    examples:
      - zh: 酒店全天供应热水。
        en: The hotel supplies hot water all day.
  - hanzi: 供给
    pinyin: gōngjǐ
    pos: [verb]
    glosses: [to supply, supply (as opposed to demand)]
    examples:
      - zh: 供给大于需求，价格就会下降。
        en: When supply exceeds demand, prices fall.
  - hanzi: 短缺
    pinyin: duǎnquē
    pos: [verb]
    glosses: [to be in short supply, shortage]
    examples:
      - zh: 干旱造成了粮食短缺。
        en: The drought caused a food shortage.
  - hanzi: 厂家
    pinyin: chǎngjiā
    pos: [noun]
    glosses: [manufacturer, factory]
    examples:
      - zh: 有质量问题可以直接联系厂家。
        en: Contact the manufacturer directly about any defects.
  - hanzi: 厂商
    pinyin: chǎngshāng
    pos: [noun]
    glosses: [manufacturer, firm]
    examples:
      - zh: 多家手机厂商同时宣布降价。
        en: Several phone makers announced price cuts at once.
  - hanzi: 渠道
    pinyin: qúdào
    pos: [noun]
    glosses: [channel, means]
    examples:
      - zh: 请通过正规渠道购买门票。
        en: Please buy tickets through authorized channels.
  - hanzi: 代理
    pinyin: dàilǐ
    pos: [verb]
    glosses: [to act for, to act as agent]
    examples:
      - zh: 经理出差期间，工作由她代理。
        en: She covers for the manager while he is away.
  - hanzi: 委托
    pinyin: wěituō
    pos: [verb]
    glosses: [to entrust, to commission]
    examples:
      - zh: 他委托律师处理这件事。
        en: He entrusted the matter to a lawyer.
  - hanzi: 履行
    pinyin: lǚxíng
    pos: [verb]
    glosses: [to fulfill, to carry out]
    examples:
      - zh: 双方都必须履行合同。
        en: Both parties must fulfill the contract.
  - hanzi: 补偿
    pinyin: bǔcháng
    pos: [verb]
    glosses: [to compensate, to make up for, compensation]
    examples:
      - zh: 航班取消，公司补偿每人三百元。
        en: The airline gave everyone 300 yuan for the canceled flight.
  - hanzi: 参展
    pinyin: cānzhǎn
    pos: [verb]
    glosses: [to take part in an exhibition]
    examples:
      - zh: 她有三幅作品参展。
        en: She has three works in the exhibition.
  - hanzi: 博览会
    pinyin: bólǎnhuì
    pos: [noun]
    glosses: [expo, fair]
    examples:
      - zh: 上千家企业参加了本届博览会。
        en: Over a thousand firms took part in this year's expo.
  - hanzi: 占有
    pinyin: zhànyǒu
    pos: [verb]
    glosses: [to possess, to hold]
    examples:
      - zh: 这个品牌占有三成的市场。
        en: This brand holds thirty percent of the market.
  - hanzi: 占据
    pinyin: zhànjù
    pos: [verb]
    glosses: [to occupy, to take up]
    examples:
      - zh: 工作占据了他大部分时间。
        en: Work takes up most of his time.
  - hanzi: 仓库
    pinyin: cāngkù
    pos: [noun]
    glosses: [warehouse]
    examples:
      - zh: 仓库里堆满了货物。
        en: The warehouse is piled full of goods.
  - hanzi: 产地
    pinyin: chǎndì
    pos: [noun]
    glosses: [place of production, origin]
    examples:
      - zh: 杭州是著名的绿茶产地。
        en: Hangzhou is famous for producing green tea.
  - hanzi: 农产品
    pinyin: nóngchǎnpǐn
    pos: [noun]
    glosses: [farm produce]
    examples:
      - zh: 农民通过直播销售农产品。
        en: Farmers sell their produce through livestreams.
