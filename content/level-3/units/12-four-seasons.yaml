title: Four seasons
emblem: 春
words:
  - hanzi: 季节
    pinyin: jìjié
    pos: [noun]
    glosses: [season]
    measureWord: 个
    examples:
      - zh: 你最喜欢哪个季节？
        en: Which season do you like best?
  - hanzi: 春天
    pinyin: chūntiān
    pos: [noun]
    glosses: [spring]
    examples:
      - zh: 春天来了，公园里的花{2}都开了。
        en: Spring is here, and the flowers in the park are in bloom.
  - hanzi: 夏天
    pinyin: xiàtiān
    pos: [noun]
    glosses: [summer]
    examples:
      - zh: 南京的夏天特别热。
        en: Summer in Nanjing is especially hot.
  - hanzi: 秋天
    pinyin: qiūtiān
    pos: [noun]
    glosses: [fall, autumn]
    examples:
      - zh: 北京的秋天不冷也不热。
        en: Fall in Beijing is neither cold nor hot.
  - hanzi: 冬天
    pinyin: dōngtiān
    pos: [noun]
    glosses: [winter]
    examples:
      - zh: 这里的冬天经常下雪。
        en: It often snows here in winter.
  - hanzi: 四季
    pinyin: sìjì
    pos: [noun]
    glosses: [the four seasons]
    examples:
      - zh: 这个城市一年四季都有花{2}。
        en: This city has flowers all year round.
  - hanzi: 季
    pinyin: jì
    pos: [noun]
    glosses: [season (of a year or a series), quarter]
    examples:
      - zh: 一年有四季，每季三个月。
        en: A year has four seasons, each three months long.
  - hanzi: 太阳
    pinyin: tàiyáng
    pos: [noun]
    glosses: [sun]
    examples:
      - zh: 雨不下了，太阳出来了。
        en: The rain has stopped and the sun is out.
  - hanzi: 月亮
    pinyin: yuèliang
    pos: [noun]
    glosses: [moon]
    examples:
      - zh: 今天晚上的月亮真大。
        en: The moon is so big tonight.
  - hanzi: 风
    pinyin: fēng
    pos: [noun]
    glosses: [wind]
    examples:
      - zh: 外面风很大，把门关上吧。
        en: It's very windy outside. Close the door.
  - hanzi: 刮
    pinyin: guā
    pos: [verb]
    glosses: [to blow (of wind), to scrape, to shave]
    examples:
      - zh: 昨天刮了一天的风。
        en: The wind blew all day yesterday.
  - hanzi: 凉快
    pinyin: liángkuai
    pos: [adjective]
    glosses: [pleasantly cool, cool]
    examples:
      - zh: 下过{guo}雨以后凉快多了。
        en: It's much cooler after the rain.
  - hanzi: 伞
    pinyin: sǎn
    pos: [noun]
    glosses: [umbrella]
    measureWord: 把
    examples:
      - zh: 要下雨了，带把伞吧。
        en: It's going to rain. Take an umbrella.
  - hanzi: 雨衣
    pinyin: yǔyī
    pos: [noun]
    glosses: [raincoat]
    measureWord: 件
    examples:
      - zh: 下雨天骑车要穿雨衣。
        en: Wear a raincoat when you cycle on rainy days.
  - hanzi: 变
    pinyin: biàn
    pos: [verb]
    glosses: [to change, to become]
    examples:
      - zh: 天气变冷了，多穿点儿。
        en: The weather has turned cold, so dress warmly.
  - hanzi: 变成
    pinyin: biànchéng
    pos: [verb]
    glosses: [to turn into]
    examples:
      - zh: 到了晚上，雨变成了雪。
        en: By evening the rain had turned into snow.
  - hanzi: 突然
    pinyin: tūrán
    pos: [adjective]
    glosses: [sudden, suddenly]
    examples:
      - zh: 刚才还|是晴天，突然就下雨了。
        en: It was sunny a moment ago, and suddenly it's raining.
  - hanzi: 越
    pinyin: yuè
    pos: [adverb]
    glosses: [the more... (the more), to cross]
    examples:
      - zh: 雪越下越大。
        en: The snow is falling harder and harder.
  - hanzi: 好像
    pinyin: hǎoxiàng
    pos: [verb, adverb]
    glosses: [to seem, as if, to look like]
    examples:
      - zh: 外面好像下雨了。
        en: It seems to be raining outside.
  - hanzi: 看来
    pinyin: kànlái
    pos: [verb]
    glosses: [it looks as if, apparently, in someone's view]
    examples:
      - zh: 天这么阴，看来要下雪了。
        en: The sky is so gray. It looks as if it will snow.
  - hanzi: 极
    pinyin: jí
    pos: [adverb]
    glosses: [extremely, pole]
    examples:
      - zh: 今天的天气好极了！
        en: The weather today is wonderful!
  - hanzi: 开花
    pinyin: kāihuā
    pos: [verb]
    glosses: [to bloom, to flower]
    examples:
      - zh: 这|种{zhǒng}|树每年三月开花。
        en: This kind of tree blooms every March.
