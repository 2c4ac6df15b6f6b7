title: Out for a meal
emblem: 茶
words:
  - hanzi: 饭馆
    pinyin: fànguǎn
    pos: [noun]
    glosses: [restaurant, eatery]
    measureWord: 家
    examples:
      - zh: 学校旁边开了一家新饭馆。
        en: A new restaurant has opened next to the school.
  - hanzi: 点
    sense: 2
    pinyin: diǎn
    pos: [verb, noun, measure word]
    glosses: [to order (food), to tap, to nod, to light]
    examples:
      - zh: 我们点了三个菜。
        en: We ordered three dishes.
  - hanzi: 还是
    pinyin: háishi
    pos: [adverb, conjunction]
    glosses: [or (in questions), still, had better, after all]
    examples:
      - zh: 你喝茶还是喝咖啡？
        en: Would you like tea or coffee?
      - zh: 太晚了，我们还是回家吃吧。
        en: It's late. We'd better eat at home.
  - hanzi: 咖啡
    pinyin: kāfēi
    pos: [noun]
    glosses: [coffee]
    measureWord: 杯
    examples:
      - zh: 我晚上不喝咖啡。
        en: I don't drink coffee in the evening.
  - hanzi: 奶茶
    pinyin: nǎichá
    pos: [noun]
    glosses: [milk tea, bubble tea]
    measureWord: 杯
    examples:
      - zh: 这家店的奶茶不错。
        en: The milk tea at this shop is pretty good.
  - hanzi: 红茶
    pinyin: hóngchá
    pos: [noun]
    glosses: [black tea]
    measureWord: 杯
    examples:
      - zh: 天冷的时候，我喜欢喝红茶。
        en: I like drinking black tea when it's cold.
  - hanzi: 绿茶
    pinyin: lǜchá
    pos: [noun]
    glosses: [green tea]
    measureWord: 杯
    examples:
      - zh: 杭州的绿茶非常好。
        en: Hangzhou's green tea is excellent.
  - hanzi: 肉
    pinyin: ròu
    pos: [noun]
    glosses: [meat]
    measureWord: 块
    examples:
      - zh: 我不吃肉，有鸡蛋吗？
        en: I don't eat meat. Do you have eggs?
  - hanzi: 鱼
    pinyin: yú
    pos: [noun]
    glosses: [fish]
    measureWord: 条
    examples:
      - zh: 爸爸做的鱼最好吃。
        en: The fish Dad cooks is the best.
  - hanzi: 最
    pinyin: zuì
    pos: [adverb]
    glosses: [most, "-est"]
    examples:
      - zh: 你最喜欢吃什么？
        en: What is your favorite food?
  - hanzi: 不错
    pinyin: búcuò
    pos: [adjective]
    glosses: [pretty good, not bad]
    examples:
      - zh: 这个菜不错，你多吃一点儿。
        en: This dish is pretty good. Have some more.
  - hanzi: 等
    sense: 1
    pinyin: děng
    pos: [verb, preposition]
    glosses: [to wait, by the time]
    examples:
      - zh: 请等一下，您的菜就来。
        en: Just a moment, please. Your food is coming.
  - hanzi: 不好意思
    pinyin: bù hǎoyìsi
    pos: [phrase]
    glosses: [excuse me, embarrassed, sorry]
    examples:
      - zh: 不好意思，我们没点{2}这个菜。
        en: Excuse me, we didn't order this dish.
  - hanzi: 洗手间
    pinyin: xǐshǒujiān
    pos: [noun]
    glosses: [restroom, toilet, bathroom]
    measureWord: 个
    examples:
      - zh: 请问，洗手间在哪儿？
        en: Excuse me, where is the restroom?
  - hanzi: 完
    pinyin: wán
    pos: [verb]
    glosses: [to finish, to run out]
    examples:
      - zh: 饺子都卖完了。
        en: The dumplings are sold out.
  - hanzi: 啊
    pinyin: a
    pos: [particle]
    glosses: [(exclamation or softening particle)]
    examples:
      - zh: 这儿的包子真大啊！
        en: The buns here are so big!
  - hanzi: 过
    pinyin: guo
    pos: [particle]
    glosses: [(past experience particle)]
    examples:
      - zh: 你吃过{guo}北京菜吗？
        en: Have you ever had Beijing food?
