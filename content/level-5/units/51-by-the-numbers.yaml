title: By the numbers
emblem: 数
words:
  - hanzi: 数据
    pinyin: shùjù
    pos: [noun]
    glosses: [data]
    measureWord: 组
    examples:
      - zh: 数据显示，网购的老人越来越多。
        en: The data show that more and more older people shop online.
  - hanzi: 统计
    pinyin: tǒngjì
    pos: [verb]
    glosses: [to count up, statistics, to tally]
    examples:
      - zh: 请统计一下参加活动的人数。
        en: Please tally the number of people taking part.
  - hanzi: 计算
    pinyin: jìsuàn
    pos: [verb]
    glosses: [to calculate]
    examples:
      - zh: 请计算一下这次旅行的费用。
        en: Please calculate the cost of this trip.
  - hanzi: 平均
    pinyin: píngjūn
    pos: [verb, adjective]
    glosses: [average, to average out, evenly]
    examples:
      - zh: 我平均每天走一万步。
        en: I walk ten thousand steps a day on average.
  - hanzi: 比例
    pinyin: bǐlì
    pos: [noun]
    glosses: [proportion, ratio, scale]
    examples:
      - zh: 我们班女生的比例比较高。
        en: Our class has a fairly high proportion of girls.
  - hanzi: 占
    pinyin: zhàn
    pos: [verb]
    traditional: 佔
    glosses: [to occupy, to account for, to take up]
    examples:
      - zh: 房租占了我收入的一半。
        en: Rent takes up half my income.
  - hanzi: 数
    pinyin: shǔ
    pos: [verb]
    glosses: [to count]
    examples:
      - zh: 你数{shǔ}一下，一共来了多少人？
        en: Count them. How many people have come?
  - hanzi: 亿
    pinyin: yì
    pos: [number]
    glosses: [hundred million]
    examples:
      - zh: 中国大约有十四亿人口。
        en: China has a population of about 1.4 billion.
  - hanzi: 等于
    pinyin: děngyú
    pos: [verb]
    glosses: [to equal, to amount to, equals]
    examples:
      - zh: 一公斤等于两斤。
        en: One kilogram equals two jin.
  - hanzi: 大于
    pinyin: dàyú
    pos: [verb]
    glosses: [to be greater than, more than]
    examples:
      - zh: 这样做，好处大于坏处。
        en: The benefits of doing this outweigh the drawbacks.
  - hanzi: 小于
    pinyin: xiǎoyú
    pos: [verb]
    glosses: [to be less than]
    examples:
      - zh: 行李的重量必须小于二十公斤。
        en: Luggage must weigh less than twenty kilograms.
  - hanzi: 将近
    pinyin: jiāngjìn
    pos: [adverb]
    glosses: [nearly, close to, almost]
    examples:
      - zh: 我们等了将近两个小时。
        en: We waited nearly two hours.
  - hanzi: 接近
    pinyin: jiējìn
    pos: [verb]
    glosses: [to approach, to be close to]
    examples:
      - zh: 今天的气温接近四十度。
        en: Today's temperature is close to forty degrees.
  - hanzi: 上下
    pinyin: shàngxià
    pos: [noun]
    glosses: [or so, up and down, from top to bottom]
    examples:
      - zh: 那位司机年纪在五十岁上下。
        en: That driver is about fifty years old.
  - hanzi: 超出
    pinyin: chāochū
    pos: [verb]
    glosses: [to go beyond, to exceed (a limit), to go over]
    examples:
      - zh: 这个问题超出了考试范围。
        en: This question is beyond the scope of the exam.
  - hanzi: 总数
    pinyin: zǒngshù
    pos: [noun]
    glosses: [total number, sum]
    examples:
      - zh: 报名的学生总数超过了三百。
        en: The total number of students who signed up exceeded three hundred.
  - hanzi: 量
    pinyin: liàng
    pos: [noun]
    glosses: [quantity, amount]
    examples:
      - zh: 这家饭馆的菜量{liàng}很大。
        en: The portions at this restaurant are large.
  - hanzi: 增
    pinyin: zēng
    pos: [verb]
    glosses: [to increase]
    examples:
      - zh: 今年的游客比去年增了一倍。
        en: The number of tourists has doubled since last year.
  - hanzi: 其余
    pinyin: qíyú
    pos: [pronoun]
    glosses: [the rest, the others, remaining]
    examples:
      - zh: 小王留下，其余的人可以走了。
        en: Xiao Wang, stay behind. The rest of you may go.
  - hanzi: 包括
    pinyin: bāokuò
    pos: [verb]
    glosses: [to include]
    examples:
      - zh: 包括司机，车上一共六个人。
        en: There are six people in the car, including the driver.
  - hanzi: 在内
    pinyin: zàinèi
    pos: [noun]
    glosses: [included]
    examples:
      - zh: 包括我在内，一共五个人。
        en: There are five people, including me.
  - hanzi: 整整
    pinyin: zhěngzhěng
    pos: [adverb]
    glosses: [a full, a whole]
    examples:
      - zh: 我等了你整整一个小时！
        en: I waited for you for a whole hour!
  - hanzi: 排列
    pinyin: páiliè
    pos: [verb]
    glosses: [to arrange in order]
    examples:
      - zh: 名单是按字母顺序排列的。
        en: The list is arranged in alphabetical order.
  - hanzi: 无数
    pinyin: wúshù
    pos: [adjective]
    glosses: [countless]
    examples:
      - zh: 他失败了无数次，却从不放弃。
        en: He has failed countless times but never gives up.
