title: Under the weather
emblem: 雨
words:
  - hanzi: 天气
    pinyin: tiānqì
    pos: [noun]
    glosses: [weather]
    examples:
      - zh: 今天天气真好！
        en: The weather is so nice today!
  - hanzi: 怎么样
    pinyin: zěnmeyàng
    pos: [pronoun]
    glosses: [how is it, how about, up to much (after a negative)]
    examples:
      - zh: 明天天气怎么样？
        en: What will the weather be like tomorrow?
  - hanzi: 冷
    pinyin: lěng
    pos: [adjective]
    glosses: [cold]
    examples:
      - zh: 外边太冷了。
        en: It's too cold outside.
  - hanzi: 热
    pinyin: rè
    pos: [adjective]
    glosses: [hot, heat, to heat up]
    examples:
      - zh: 七月的上海非常热。
        en: Shanghai is very hot in July.
  - hanzi: 了
    pinyin: le
    pos: [particle]
    glosses: [(completed action or change particle)]
    examples:
      - zh: 天气冷了。
        en: It has turned cold.
      - zh: 我买了两本书。
        en: I bought two books.
  - hanzi: 下雨
    pinyin: xià yǔ
    pos: [phrase]
    glosses: [to rain]
    examples:
      - zh: 外边在下雨。
        en: It's raining outside.
  - hanzi: 雨
    pinyin: yǔ
    pos: [noun]
    glosses: [rain]
    examples:
      - zh: 今天的雨真大。
        en: The rain is really heavy today.
  - hanzi: 雪
    pinyin: xuě
    pos: [noun]
    glosses: [snow]
    examples:
      - zh: 孩子们都喜欢玩雪。
        en: Children all love playing in the snow.
  - hanzi: 有（一）点儿
    pinyin: yǒu(yì)diǎnr
    pos: [adverb]
    glosses: [a bit (often unwelcome), slightly]
    examples:
      - zh: 我觉得有点儿冷。
        en: I feel a bit cold.
  - hanzi: 生病
    pinyin: shēngbìng
    pos: [verb]
    glosses: [to get sick, to be ill, sick]
    examples:
      - zh: 小明生病了，没来上课。
        en: Xiaoming is sick and didn't come to class.
  - hanzi: 病
    pinyin: bìng
    pos: [noun, verb]
    glosses: [illness, to be sick]
    examples:
      - zh: 你的病好了吗？
        en: Have you recovered from your illness?
      - zh: 妈妈病了，今天我做饭。
        en: Mom is sick, so I'm cooking today.
  - hanzi: 医生
    pinyin: yīshēng
    pos: [noun]
    glosses: [doctor, physician]
    measureWord: 个
    examples:
      - zh: 医生说我要多休息。
        en: The doctor says I need more rest.
  - hanzi: 医院
    pinyin: yīyuàn
    pos: [noun]
    glosses: [hospital]
    measureWord: 家
    examples:
      - zh: 我姐姐在医院工作。
        en: My older sister works in a hospital.
  - hanzi: 看病
    pinyin: kànbìng
    pos: [verb]
    glosses: [to see a doctor]
    examples:
      - zh: 我下午要去医院看病。
        en: I'm going to the hospital to see a doctor this afternoon.
  - hanzi: 休息
    pinyin: xiūxi
    pos: [verb]
    glosses: [to rest, to take a break, to relax]
    examples:
      - zh: 你回家休息吧。
        en: Go home and rest.
  - hanzi: 不要
    pinyin: búyào
    pos: [adverb]
    glosses: [don't, to not want]
    examples:
      - zh: 你生病了，不要去上班了。
        en: You're sick, so don't go to work.
  - hanzi: 没事
    pinyin: méishì
    pos: [verb]
    glosses: [to be all right, to be free, no problem, it's nothing]
    examples:
      - zh: 我没事，谢谢你。
        en: I'm all right, thank you.
