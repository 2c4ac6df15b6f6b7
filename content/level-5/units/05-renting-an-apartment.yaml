title: Renting an apartment
emblem: 租
words:
  - hanzi: 公寓
    pinyin: gōngyù
    pos: [noun]
    glosses: [apartment, apartment building]
    measureWord: 套
    examples:
      - zh: 我在公司附近租了一套公寓。
        en: I rented an apartment near the office.
  - hanzi: 租金
    pinyin: zūjīn
    pos: [noun]
    glosses: [rent (money)]
    examples:
      - zh: 这套公寓每月的租金是四千元。
        en: The rent for this apartment is four thousand yuan a month.
  - hanzi: 押金
    pinyin: yājīn
    pos: [noun]
    glosses: [deposit (refundable)]
    measureWord: 笔
    examples:
      - zh: 租这套房子要交一个月的押金。
        en: Renting this apartment requires a month's deposit.
  - hanzi: 中介
    pinyin: zhōngjiè
    pos: [noun]
    glosses: [agent, agency, intermediary, broker]
    measureWord: 家
    examples:
      - zh: 我是通过中介租到这套房子的。
        en: I rented this apartment through an agent.
  - hanzi: 套
    pinyin: tào
    pos: [noun, verb, measure word]
    glosses: [(measure word for sets and apartments), cover, to slip on]
    examples:
      - zh: 我买了一套茶杯送给朋友。
        en: I bought a set of teacups for a friend.
      - zh: 外面冷，再套一件毛衣吧。
        en: It's cold out. Slip on another sweater.
  - hanzi: 面积
    pinyin: miànjī
    pos: [noun]
    glosses: [area (size)]
    examples:
      - zh: 这套房子面积不大，但很舒适。
        en: This apartment isn't large, but it's comfortable.
  - hanzi: 装修
    pinyin: zhuāngxiū
    pos: [verb]
    glosses: [to renovate, to fit out, to remodel, to decorate]
    examples:
      - zh: 楼上在装修，吵得{de}我头疼。
        en: They're renovating upstairs and the noise is giving me a headache.
  - hanzi: 物业
    pinyin: wùyè
    pos: [noun]
    glosses: [property management, property]
    examples:
      - zh: 楼里的灯坏了，给物业打个电话吧。
        en: The lights in the building are out. Call property management.
  - hanzi: 社区
    pinyin: shèqū
    pos: [noun]
    glosses: [community, neighborhood]
    measureWord: 个
    examples:
      - zh: 社区为{wèi}老人开了一个食堂。
        en: The community opened a cafeteria for the elderly.
  - hanzi: 居民
    pinyin: jūmín
    pos: [noun]
    glosses: [resident]
    examples:
      - zh: 小区居民都支持垃圾分类。
        en: The residents of the complex all support sorting trash.
  - hanzi: 保安
    pinyin: bǎo'ān
    pos: [verb, noun]
    glosses: [security guard, to keep secure]
    measureWord: 名
    examples:
      - zh: 门口的保安让我先登记。
        en: The guard at the gate asked me to sign in first.
  - hanzi: 单元
    pinyin: dānyuán
    pos: [noun]
    glosses: [unit, entrance of an apartment building]
    examples:
      - zh: 我住在五号楼二单元。
        en: I live in Building 5, Entrance 2.
  - hanzi: 车库
    pinyin: chēkù
    pos: [noun]
    glosses: [garage]
    examples:
      - zh: 我把车停在地下车库了。
        en: I parked in the underground garage.
  - hanzi: 住房
    pinyin: zhùfáng
    pos: [noun]
    glosses: [housing]
    measureWord: 套
    examples:
      - zh: 公司帮员工解决住房问题。
        en: The company helps its employees with housing.
  - hanzi: 房屋
    pinyin: fángwū
    pos: [noun]
    glosses: [houses, buildings]
    examples:
      - zh: 地震中，不少房屋倒{dǎo}了。
        en: Many houses collapsed in the earthquake.
  - hanzi: 居住
    pinyin: jūzhù
    pos: [verb]
    glosses: [to live, to reside, to dwell]
    examples:
      - zh: 他们一家长期居住在海外。
        en: Their family has long resided overseas.
  - hanzi: 住址
    pinyin: zhùzhǐ
    pos: [noun]
    glosses: [home address, address]
    examples:
      - zh: 请填写您现在的住址。
        en: Please fill in your current home address.
  - hanzi: 设施
    pinyin: shèshī
    pos: [noun]
    glosses: [facilities]
    examples:
      - zh: 这所学校的体育设施很完善。
        en: This school has excellent sports facilities.
  - hanzi: 朝
    pinyin: cháo
    pos: [verb, preposition]
    glosses: [toward, to face]
    examples:
      - zh: 她朝{cháo}我挥了挥手。
        en: She waved at me.
      - zh: 我的卧室朝{cháo}南。
        en: My bedroom faces south.
  - hanzi: 吵
    pinyin: chǎo
    pos: [adjective, verb]
    glosses: [noisy, to quarrel, to disturb with noise]
    examples:
      - zh: 外面太吵，我睡不着{zháo}。
        en: It's too noisy outside for me to sleep.
      - zh: 他们俩又吵起来了。
        en: The two of them have started arguing again.
  - hanzi: 隔
    pinyin: gé
    pos: [verb]
    glosses: [to separate, at an interval of]
    examples:
      - zh: 这种药每隔六小时吃一次。
        en: Take this medicine every six hours.
  - hanzi: 锁
    pinyin: suǒ
    pos: [noun, verb]
    glosses: [lock, to lock]
    measureWord: 把
    examples:
      - zh: 糟糕，我把钥匙锁在屋里了。
        en: Oh no, I've locked my keys inside.
  - hanzi: 退还
    pinyin: tuìhuán
    pos: [verb]
    glosses: [to give back, to refund]
    examples:
      - zh: 您离开时，我们会退还押金。
        en: We'll refund your deposit when you leave.
