title: On the factory floor
emblem: 造
words:
  - hanzi: 生产
    pinyin: shēngchǎn
    pos: [verb]
    glosses: [to produce, to manufacture, production]
    examples:
      - zh: 这家工厂专门生产玩具。
        en: This factory specializes in making toys.
  - hanzi: 制造
    pinyin: zhìzào
    pos: [verb]
    glosses: [to manufacture, to create (a situation), to make]
    examples:
      - zh: 这架飞机是中国制造的。
        en: This plane was made in China.
  - hanzi: 机器
    pinyin: jīqì
    pos: [noun]
    glosses: [machine]
    measureWord: 台
    examples:
      - zh: 这台机器一小时能包三千个饺子。
        en: This machine can make three thousand dumplings an hour.
  - hanzi: 设备
    pinyin: shèbèi
    pos: [noun]
    glosses: [equipment, device]
    measureWord: 台
    examples:
      - zh: 医院进口了一批先进设备。
        en: The hospital imported some advanced equipment.
  - hanzi: 操作
    pinyin: cāozuò
    pos: [verb]
    glosses: [to operate (a machine), operation]
    examples:
      - zh: 这台机器很容易操作。
        en: This machine is easy to operate.
  - hanzi: 加工
    pinyin: jiāgōng
    pos: [verb]
    glosses: [to process]
    examples:
      - zh: 这些葡萄会被加工成|果汁。
        en: These grapes will be processed into juice.
  - hanzi: 工业
    pinyin: gōngyè
    pos: [noun]
    glosses: [industry (manufacturing)]
    examples:
      - zh: 这座城市的汽车工业很发达。
        en: This city has a thriving auto industry.
  - hanzi: 产业
    pinyin: chǎnyè
    pos: [noun]
    glosses: [industry, economic sector]
    examples:
      - zh: 旅游是当地最重要的产业。
        en: Tourism is the area's most important industry.
  - hanzi: 造
    pinyin: zào
    pos: [verb]
    glosses: [to make, to build]
    examples:
      - zh: 竹子也可以用来造纸。
        en: Bamboo can also be used to make paper.
  - hanzi: 批
    sense: 1
    pinyin: pī
    pos: [measure word]
    glosses: [(measure word for batches and groups)]
    examples:
      - zh: 第一批客人已经到了。
        en: The first group of guests has arrived.
  - hanzi: 进口
    pinyin: jìnkǒu
    pos: [verb]
    glosses: [to import]
    examples:
      - zh: 这些水果是从国外进口的。
        en: This fruit is imported from abroad.
  - hanzi: 引进
    pinyin: yǐnjìn
    pos: [verb]
    glosses: [to bring in, to introduce from elsewhere]
    examples:
      - zh: 工厂从欧洲引进了新设备。
        en: The factory brought in new equipment from Europe.
  - hanzi: 测试
    pinyin: cèshì
    pos: [verb]
    glosses: [to test]
    examples:
      - zh: 新软件还在测试，下个月发布。
        en: The new software is still being tested and comes out next month.
  - hanzi: 改进
    pinyin: gǎijìn
    pos: [verb]
    glosses: [to improve (a method), improvement]
    examples:
      - zh: 你的学习方法需要改进。
        en: Your study methods need improving.
  - hanzi: 优质
    pinyin: yōuzhì
    pos: [adjective]
    glosses: [high-quality]
    examples:
      - zh: 我们为{wèi}顾客提供优质的服务。
        en: We provide our customers with high-quality service.
  - hanzi: 优良
    pinyin: yōuliáng
    pos: [adjective]
    glosses: [fine, excellent]
    examples:
      - zh: 节约是我们家的优良传统。
        en: Thrift is a fine tradition in our family.
  - hanzi: 人工
    pinyin: réngōng
    pos: [adjective, noun]
    glosses: [artificial, manual work, man-made]
    examples:
      - zh: 这个湖是人工的，不是自然形成的。
        en: This lake is man-made, not natural.
  - hanzi: 人力
    pinyin: rénlì
    pos: [noun]
    glosses: [manpower, labor]
    examples:
      - zh: 使用机器节省了大量人力。
        en: Using machines saves a great deal of manpower.
  - hanzi: 大型
    pinyin: dàxíng
    pos: [adjective]
    glosses: [large-scale, large]
    examples:
      - zh: 附近新开了一家大型超市。
        en: A large supermarket has just opened nearby.
  - hanzi: 小型
    pinyin: xiǎoxíng
    pos: [adjective]
    glosses: [small-scale, compact, small]
    examples:
      - zh: 我们办了一场小型音乐会{yīnyuèhuì}。
        en: We held a small concert.
  - hanzi: 程序
    pinyin: chéngxù
    pos: [noun]
    glosses: [procedure, computer program, process]
    examples:
      - zh: 申请签证的程序并不复杂。
        en: The visa application procedure isn't complicated.
  - hanzi: 环节
    pinyin: huánjié
    pos: [noun]
    glosses: [step, segment (of a process)]
    examples:
      - zh: 讲座最后是提问环节。
        en: The lecture ends with a question session.
  - hanzi: 用途
    pinyin: yòngtú
    pos: [noun]
    glosses: [use, purpose]
    measureWord: 种
    examples:
      - zh: 竹子的用途非常广泛。
        en: Bamboo has a very wide range of uses.
  - hanzi: 确保
    pinyin: quèbǎo
    pos: [verb]
    glosses: [to ensure, to make sure]
    examples:
      - zh: 出门前请确保门已经锁好。
        en: Make sure the door is locked before you leave.
