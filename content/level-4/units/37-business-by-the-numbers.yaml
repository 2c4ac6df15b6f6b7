title: Business by the numbers
emblem: 数
words:
  - hanzi: 生意
    pinyin: shēngyi
    pos: [noun]
    glosses: [business, trade]
    measureWord: 笔
    examples:
      - zh: 这家小店的生意越来越好。
        en: Business at this little shop keeps getting better.
  - hanzi: 经济
    pinyin: jīngjì
    pos: [noun, adjective]
    glosses: [economy, economic]
    examples:
      - zh: 这几年，家乡的经济发展得{de}很快。
        en: My hometown's economy has grown fast in recent years.
  - hanzi: 管理
    pinyin: guǎnlǐ
    pos: [verb]
    glosses: [to manage, management]
    examples:
      - zh: 管理一家公司并不容易。
        en: Managing a company is by no means easy.
  - hanzi: 工厂
    pinyin: gōngchǎng
    pos: [noun]
    glosses: [factory]
    measureWord: 家
    examples:
      - zh: 这家工厂每天能做一万双鞋。
        en: This factory can make ten thousand pairs of shoes a day.
  - hanzi: 厂
    pinyin: chǎng
    pos: [noun]
    glosses: [plant, works, factory]
    measureWord: 家
    examples:
      - zh: 我父亲在厂里工作了三十年。
        en: My father worked at the plant for thirty years.
  - hanzi: 工人
    pinyin: gōngrén
    pos: [noun]
    glosses: [worker (manual)]
    measureWord: 名
    examples:
      - zh: 工人们正在修路。
        en: The workers are repairing the road.
  - hanzi: 人员
    pinyin: rényuán
    pos: [noun]
    glosses: [staff, personnel]
    examples:
      - zh: 有问题请找我们的工作人员。
        en: If you have questions, please ask our staff.
  - hanzi: 调查
    pinyin: diàochá
    pos: [verb]
    glosses: [to survey, to investigate, survey, investigation]
    examples:
      - zh: 我们调查了五百名顾客。
        en: We surveyed five hundred customers.
  - hanzi: 数字
    pinyin: shùzì
    pos: [noun]
    glosses: [number, figure, digit]
    measureWord: 个
    examples:
      - zh: 这个数字好像算错了。
        en: This figure seems to have been miscalculated.
  - hanzi: 数量
    pinyin: shùliàng
    pos: [noun]
    glosses: [quantity, amount]
    examples:
      - zh: 质量比数量更重要。
        en: Quality matters more than quantity.
  - hanzi: 人数
    pinyin: rénshù
    pos: [noun]
    glosses: [number of people]
    examples:
      - zh: 今年报名的人数比去年多。
        en: More people signed up this year than last.
  - hanzi: 数
    pinyin: shù
    pos: [noun, number]
    glosses: [number, several]
    examples:
      - zh: 你心里想一个数{shù}，我来猜。
        en: Think of a number, and I'll guess it.
      - zh: 这家店每天有数{shù}百名顾客。
        en: This shop has several hundred customers a day.
  - hanzi: 增加
    pinyin: zēngjiā
    pos: [verb]
    glosses: [to increase, to add]
    examples:
      - zh: 公司今年增加了二十个人。
        en: The company added twenty people this year.
  - hanzi: 增长
    pinyin: zēngzhǎng
    pos: [verb]
    glosses: [to grow, to rise]
    examples:
      - zh: 我们的收入比去年增长了一半。
        en: Our income grew by half compared with last year.
  - hanzi: 倍
    pinyin: bèi
    pos: [measure word]
    glosses: [times, "-fold"]
    examples:
      - zh: 这里的房租是郊区的两倍。
        en: The rent here is twice that in the suburbs.
  - hanzi: 达到
    pinyin: dádào
    pos: [verb]
    glosses: [to reach, to achieve]
    examples:
      - zh: 我们的会员已经达到了十万人。
        en: Our membership has reached a hundred thousand.
  - hanzi: 大约
    pinyin: dàyuē
    pos: [adverb]
    glosses: [approximately, about]
    examples:
      - zh: 完成这项工作大约需要一个月。
        en: It will take about a month to finish this job.
  - hanzi: 共
    pinyin: gòng
    pos: [adverb]
    glosses: [in all, altogether]
    examples:
      - zh: 这次活动共有八十人参加。
        en: Eighty people in all took part in this event.
  - hanzi: 其中
    pinyin: qízhōng
    pos: [noun]
    glosses: [among them, of which]
    examples:
      - zh: 公司有一百个人，其中一半是女性。
        en: The company has a hundred people, half of whom are women.
  - hanzi: 多数
    pinyin: duōshù
    pos: [noun]
    glosses: [majority, most, most of the time]
    examples:
      - zh: 多数顾客选择用手机支付。
        en: Most customers choose to pay by phone.
  - hanzi: 少数
    pinyin: shǎoshù
    pos: [noun]
    glosses: [minority, a few]
    examples:
      - zh: 只有少数人还在用现金。
        en: Only a few people still use cash.
  - hanzi: 全部
    pinyin: quánbù
    pos: [noun]
    glosses: [all, the whole]
    examples:
      - zh: 今天的面包已经全部卖完了。
        en: Today's bread has all sold out.
  - hanzi: 仅
    pinyin: jǐn
    pos: [adverb]
    glosses: [only, merely (written)]
    examples:
      - zh: 新手机仅三天就卖完了。
        en: The new phone sold out in only three days.
  - hanzi: 之
    sense: 1
    pinyin: zhī
    pos: [particle]
    glosses: [of (written)]
    examples:
      - zh: 三分之一的顾客是学生。
        en: One third of the customers are students.
