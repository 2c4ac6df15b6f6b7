title: On the factory floor
emblem: 械
words:
  - hanzi: 机械
    pinyin: jīxiè
    pos: [noun, adjective]
    glosses: [machinery, mechanical]
    examples:
      - zh: 农业机械大大提高了效率。
        en: Farm machinery has greatly increased efficiency.
      - zh: 学语言不能只{zhǐ}靠机械的重复。
        en: You can't learn a language by mechanical repetition alone.
  - hanzi: 原材料
    pinyin: yuáncáiliào
    pos: [noun]
    glosses: [raw materials (for manufacturing)]
    examples:
      - zh: 原材料涨价了，产品也只好涨价。
        en: Raw materials cost more, so product prices had to rise too.
  - hanzi: 工序
    pinyin: gōngxù
    pos: [noun]
    glosses: [production step, process]
    measureWord: 道
    examples:
      - zh: 做一把伞需要几十道工序。
        en: Making an umbrella takes dozens of steps.
  - hanzi: 制
    pinyin: zhì
    pos: [verb]
    glosses: [to make, to manufacture, system (suffix)]
    examples:
      - zh: 这种纸是用竹子制成的。
        en: This paper is made from bamboo.
  - hanzi: 制品
    pinyin: zhìpǐn
    pos: [noun]
    glosses: [products, manufactured goods]
    examples:
      - zh: 我们应该少用塑料制品。
        en: We should use fewer plastic products.
  - hanzi: 产出
    pinyin: chǎnchū
    pos: [verb]
    glosses: [to produce, output]
    examples:
      - zh: 有投入才会有产出。
        en: There is no output without input.
  - hanzi: 检验
    pinyin: jiǎnyàn
    pos: [verb]
    glosses: [to inspect, to put to the test, inspection]
    examples:
      - zh: 产品检验合格后才能销售。
        en: Products can be sold only after passing inspection.
  - hanzi: 检测
    pinyin: jiǎncè
    pos: [verb]
    glosses: [to test, to detect]
    examples:
      - zh: 这批食品都通过了安全检测。
        en: This batch of food has passed safety testing.
  - hanzi: 缺陷
    pinyin: quēxiàn
    pos: [noun]
    glosses: [defect, flaw, fault]
    examples:
      - zh: 这款车存在设计缺陷。
        en: This car has a design flaw.
  - hanzi: 故障
    pinyin: gùzhàng
    pos: [noun]
    glosses: [malfunction, breakdown, failure, fault]
    examples:
      - zh: 电梯出了故障，请走楼梯。
        en: The elevator is out of order; please take the stairs.
  - hanzi: 性能
    pinyin: xìngnéng
    pos: [noun]
    glosses: [performance (of a machine)]
    examples:
      - zh: 这款车的安全性能很好。
        en: This car has very good safety performance.
  - hanzi: 配备
    pinyin: pèibèi
    pos: [verb, noun]
    glosses: [to equip, equipment]
    examples:
      - zh: 每个房间都配备了空调。
        en: Every room is equipped with air conditioning.
  - hanzi: 配套
    pinyin: pèitào
    pos: [verb]
    glosses: [to form a set, accompanying]
    examples:
      - zh: 这本教材有配套的练习册。
        en: This textbook has an accompanying workbook.
  - hanzi: 金属
    pinyin: jīnshǔ
    pos: [noun]
    glosses: [metal]
    examples:
      - zh: 安检时请取出金属物品。
        en: Please take out metal objects at security.
  - hanzi: 铜
    pinyin: tóng
    pos: [noun]
    glosses: [copper, bronze]
    examples:
      - zh: 古代的镜子是用铜做的。
        en: Ancient mirrors were made of bronze.
  - hanzi: 木材
    pinyin: mùcái
    pos: [noun]
    glosses: [wood, timber]
    examples:
      - zh: 这种木材很适合做家具。
        en: This wood is well suited to making furniture.
  - hanzi: 坚硬
    pinyin: jiānyìng
    pos: [adjective]
    glosses: [hard, solid]
    examples:
      - zh: 这种木材像石头一样坚硬。
        en: This wood is as hard as stone.
  - hanzi: 合成
    pinyin: héchéng
    pos: [verb]
    glosses: [to synthesize, to combine into]
    examples:
      - zh: 这张照片是电脑合成的。
        en: This photo is a computer composite.
  - hanzi: 转动
    pinyin: zhuàndòng
    pos: [verb]
    glosses: [to rotate, to turn]
    examples:
      - zh: 车一启动，轮子就转动{zhuàndòng}起来。
        en: The wheels begin to turn as the car starts.
  - hanzi: 等级
    pinyin: děngjí
    pos: [noun]
    glosses: [grade, rank]
    examples:
      - zh: 茶叶按质量分为五个等级。
        en: The tea is sorted into five grades by quality.
  - hanzi: 分级
    pinyin: fēnjí
    pos: [verb]
    glosses: [to grade, to classify by level]
    examples:
      - zh: 这些苹果按大小分级出售。
        en: These apples are graded by size for sale.
  - hanzi: 常规
    pinyin: chángguī
    pos: [noun, adjective]
    glosses: [convention, routine]
    examples:
      - zh: 他喜欢打破常规。
        en: He likes to break with convention.
      - zh: 别担心，这只是{zhǐshì}常规检查。
        en: Don't worry, it's just a routine check.
  - hanzi: 专用
    pinyin: zhuānyòng
    pos: [verb]
    glosses: [to be reserved for, dedicated]
    examples:
      - zh: 这是员工专用的电梯。
        en: This elevator is for staff only.
