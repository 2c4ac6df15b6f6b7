title: Dinner with friends
emblem: 餐
words:
  - hanzi: 餐厅
    pinyin: cāntīng
    pos: [noun]
    glosses: [restaurant, dining room]
    measureWord: 家
    examples:
      - zh: 这家餐厅周末总是坐满了人。
        en: This restaurant is always packed on weekends.
  - hanzi: 订
    pinyin: dìng
    pos: [verb]
    glosses: [to book, to reserve, to order, to subscribe to]
    examples:
      - zh: 我订了一张六个人的桌子。
        en: I booked a table for six.
  - hanzi: 聚餐
    pinyin: jùcān
    pos: [verb]
    glosses: [to have a meal together (as a group)]
    examples:
      - zh: 我们部门每个月聚餐一次。
        en: Our department has a meal together once a month.
  - hanzi: 顿
    pinyin: dùn
    pos: [measure word, verb]
    glosses: [(measure word for meals), (measure word for scoldings and beatings)]
    examples:
      - zh: 这顿饭我来请。
        en: This meal is on me.
  - hanzi: 份
    pinyin: fèn
    pos: [measure word]
    glosses: ["(measure word for portions, copies and jobs)"]
    examples:
      - zh: 我们要两份饺子。
        en: We'd like two portions of dumplings.
  - hanzi: 干杯
    pinyin: gānbēi
    pos: [verb]
    glosses: [cheers, to drink a toast]
    examples:
      - zh: 来，为{wèi}我们的友谊干杯！
        en: Come on, a toast to our friendship!
  - hanzi: 倒
    pinyin: dào
    pos: [verb, adverb]
    glosses: [to pour, to turn upside down, actually (contrary to expectation), to reverse, to dump]
    examples:
      - zh: 我给你倒{dào}杯茶吧。
        en: Let me pour you a cup of tea.
  - hanzi: 葡萄酒
    pinyin: pútaojiǔ
    pos: [noun]
    glosses: [wine]
    measureWord: 瓶
    examples:
      - zh: 吃鱼的时候，他喜欢喝点儿葡萄酒。
        en: He likes a little wine with fish.
  - hanzi: 白酒
    pinyin: báijiǔ
    pos: [noun]
    glosses: [baijiu (clear Chinese liquor)]
    measureWord: 瓶
    examples:
      - zh: 我喝不了白酒，喝啤酒|吧{ba}。
        en: I can't handle baijiu. I'll have beer.
  - hanzi: 果汁
    pinyin: guǒzhī
    pos: [noun]
    glosses: [fruit juice]
    measureWord: 杯
    examples:
      - zh: 开车的人就喝果汁吧。
        en: Whoever is driving can have juice.
  - hanzi: 结账
    pinyin: jiézhàng
    pos: [verb]
    glosses: [to pay the bill, to check out, to pay the check]
    examples:
      - zh: 吃完了，我去结账。
        en: We're done eating. I'll go pay the bill.
  - hanzi: 随便
    pinyin: suíbiàn
    pos: [verb, adjective, conjunction]
    glosses: [as one likes, casual, no matter, whatever]
    examples:
      - zh: 想吃什么就随便点{2}。
        en: Order whatever you like.
      - zh: 他在家穿得{de}很随便。
        en: He dresses very casually at home.
  - hanzi: 客气
    pinyin: kèqi
    pos: [adjective, verb]
    glosses: [polite, to stand on ceremony]
    examples:
      - zh: 都是老朋友，别这么客气。
        en: We're old friends. No need to be so polite.
  - hanzi: 够
    pinyin: gòu
    pos: [verb, adverb]
    glosses: [to be enough, sufficiently, enough]
    examples:
      - zh: 四个菜够吗？
        en: Will four dishes be enough?
      - zh: 这个菜已经够辣了。
        en: This dish is spicy enough already.
  - hanzi: 剩
    pinyin: shèng
    pos: [verb]
    glosses: [to be left over, to remain, leftover]
    examples:
      - zh: 菜还剩这么多，带回家吧。
        en: There's so much food left. Let's take it home.
  - hanzi: 中餐
    pinyin: zhōngcān
    pos: [noun]
    glosses: [Chinese food]
    examples:
      - zh: 在外国住久了，我特别想吃中餐。
        en: After living abroad for so long, I really crave Chinese food.
  - hanzi: 美食
    pinyin: měishí
    pos: [noun]
    glosses: [fine food, delicacy]
    examples:
      - zh: 成都是一个到处都有美食的城市。
        en: Chengdu is a city with great food everywhere.
  - hanzi: 早餐
    pinyin: zǎocān
    pos: [noun]
    glosses: [breakfast]
    measureWord: 份
    examples:
      - zh: 酒店的早餐七点开始。
        en: Breakfast at the hotel starts at seven.
  - hanzi: 午餐
    pinyin: wǔcān
    pos: [noun]
    glosses: [lunch]
    measureWord: 份
    examples:
      - zh: 公司给大家提供免费的午餐。
        en: The company provides everyone with free lunch.
  - hanzi: 晚餐
    pinyin: wǎncān
    pos: [noun]
    glosses: [dinner]
    measureWord: 顿
    examples:
      - zh: 他给妻子准备了一顿浪漫的晚餐。
        en: He prepared a romantic dinner for his wife.
  - hanzi: 纸巾
    pinyin: zhǐjīn
    pos: [noun]
    glosses: [tissue, paper napkin]
    measureWord: 张
    examples:
      - zh: 能再给我们几张纸巾吗？
        en: Could we have a few more napkins?
  - hanzi: 俩
    pinyin: liǎ
    pos: [quantity]
    glosses: [two (people), the two of]
    examples:
      - zh: 我们俩吃不了这么多。
        en: The two of us can't eat this much.
