title: Building a better city
emblem: 建
words:
  - hanzi: 建设
    pinyin: jiànshè
    pos: [verb]
    glosses: [to build up, to develop, construction]
    examples:
      - zh: 他想回去建设自己的家乡。
        en: He wants to go back and help develop his hometown.
  - hanzi: 建
    pinyin: jiàn
    pos: [verb]
    glosses: [to build]
    examples:
      - zh: 我家附近要建一所新学校。
        en: A new school is going to be built near my home.
  - hanzi: 建造
    pinyin: jiànzào
    pos: [verb]
    glosses: [to construct, to build]
    examples:
      - zh: 这座桥是用石头建造的。
        en: This bridge was constructed of stone.
  - hanzi: 修建
    pinyin: xiūjiàn
    pos: [verb]
    glosses: [to build (roads or large works)]
    examples:
      - zh: 村里正在修建一条新公路。
        en: The village is building a new road.
  - hanzi: 建立
    pinyin: jiànlì
    pos: [verb]
    glosses: [to establish, to build up, to set up, to found]
    examples:
      - zh: 信任需要慢慢建立。
        en: Trust has to be built slowly.
  - hanzi: 工程
    pinyin: gōngchéng
    pos: [noun]
    glosses: [engineering, construction project]
    measureWord: 项
    examples:
      - zh: 这项工程需要三年才{1}|能完成。
        en: This project will take three years to complete.
  - hanzi: 开通
    pinyin: kāitōng
    pos: [verb]
    glosses: [to open (a route), to activate (a service)]
    examples:
      - zh: 新的地铁线路年底开通。
        en: The new subway line opens at the end of the year.
  - hanzi: 开放
    pinyin: kāifàng
    pos: [verb, adjective]
    glosses: [to be open to the public, open-minded, to bloom, open (not enclosed)]
    examples:
      - zh: 图书馆周末也开放。
        en: The library is open on weekends, too.
      - zh: 我奶奶的思想很开放。
        en: My grandma is very open-minded.
  - hanzi: 改善
    pinyin: gǎishàn
    pos: [verb]
    glosses: [to improve (conditions), improvement]
    examples:
      - zh: 这几年，空气质量明显改善了。
        en: Air quality has improved noticeably in recent years.
  - hanzi: 发达
    pinyin: fādá
    pos: [adjective, verb]
    glosses: [developed, to flourish]
    examples:
      - zh: 这个地区的经济很发达。
        en: This region has a highly developed economy.
  - hanzi: 繁荣
    pinyin: fánróng
    pos: [adjective, verb]
    glosses: [prosperous, to make prosper, prosperity, thriving]
    examples:
      - zh: 这里从古代起就|是繁荣的商业城市。
        en: This has been a prosperous trading city since ancient times.
  - hanzi: 现代化
    pinyin: xiàndàihuà
    pos: [verb]
    glosses: [to modernize, modernization]
    examples:
      - zh: 这里的农业已经实现了现代化。
        en: Agriculture here has been modernized.
  - hanzi: 促进
    pinyin: cùjìn
    pos: [verb]
    glosses: [to promote, to boost]
    examples:
      - zh: 旅游促进了当地经济的发展。
        en: Tourism has boosted the local economy.
  - hanzi: 推动
    pinyin: tuīdòng
    pos: [verb]
    glosses: [to push forward, to promote]
    examples:
      - zh: 科技推动了社会的进步。
        en: Technology drives social progress.
  - hanzi: 推进
    pinyin: tuījìn
    pos: [verb]
    glosses: [to advance, to move (work) forward]
    examples:
      - zh: 项目正在按计划推进。
        en: The project is moving forward as planned.
  - hanzi: 带动
    pinyin: dàidòng
    pos: [verb]
    glosses: [to drive forward, to spur]
    examples:
      - zh: 高铁带动了小城的经济。
        en: High-speed rail has spurred the town's economy.
  - hanzi: 提升
    pinyin: tíshēng
    pos: [verb]
    glosses: [to improve, to raise, to promote]
    examples:
      - zh: 多听多说才|能提升口语水平。
        en: Only lots of listening and speaking will improve your spoken language.
  - hanzi: 完善
    pinyin: wánshàn
    pos: [adjective, verb]
    glosses: [well-developed, to perfect]
    examples:
      - zh: 这个计划还需要进一步完善。
        en: This plan needs further refinement.
      - zh: 这里的医疗设施很完善。
        en: The medical facilities here are well developed.
  - hanzi: 共享
    pinyin: gòngxiǎng
    pos: [verb]
    glosses: [to share (resources)]
    examples:
      - zh: 这几所大学共享图书资源。
        en: These universities share library resources.
  - hanzi: 贡献
    pinyin: gòngxiàn
    pos: [verb, noun]
    glosses: [contribution, to contribute]
    examples:
      - zh: 他为{wèi}家乡作出了很大贡献。
        en: He has made a great contribution to his hometown.
  - hanzi: 迅速
    pinyin: xùnsù
    pos: [adjective]
    glosses: [rapid, swift, quick, fast]
    examples:
      - zh: 这几年电商发展得{de}十分迅速。
        en: E-commerce has grown very rapidly in recent years.
  - hanzi: 逐步
    pinyin: zhúbù
    pos: [adverb]
    glosses: [step by step, gradually]
    examples:
      - zh: 训练的强度要逐步增加。
        en: Training intensity should be increased step by step.
  - hanzi: 趋势
    pinyin: qūshì
    pos: [noun]
    glosses: [trend, tendency]
    measureWord: 种
    examples:
      - zh: 在家办公|正成为一种趋势。
        en: Working from home is becoming a trend.
