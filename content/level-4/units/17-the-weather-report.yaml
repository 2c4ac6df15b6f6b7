title: The weather report
emblem: 温
words:
  - hanzi: 气温
    pinyin: qìwēn
    pos: [noun]
    glosses: [air temperature]
    examples:
      - zh: 明天的最高气温是三十五摄氏度。
        en: Tomorrow's high will be thirty-five degrees Celsius.
  - hanzi: 温度
    pinyin: wēndù
    pos: [noun]
    glosses: [temperature]
    examples:
      - zh: 空调的温度别开得{de}太低。
        en: Don't set the air conditioner's temperature too low.
  - hanzi: 摄氏度
    pinyin: shèshìdù
    pos: [measure word]
    glosses: [degree Celsius]
    examples:
      - zh: 水在零摄氏度会变成冰。
        en: Water turns to ice at zero degrees Celsius.
  - hanzi: 零下
    pinyin: líng xià
    pos: [phrase]
    glosses: [below zero]
    examples:
      - zh: 东北的冬天能到零下三十摄氏度。
        en: Winter in the northeast can reach thirty below zero Celsius.
  - hanzi: 暖和
    pinyin: nuǎnhuo
    pos: [adjective, verb]
    glosses: [warm, to warm up]
    examples:
      - zh: 天气越来越暖和了。
        en: The weather is getting warmer and warmer.
      - zh: 快进来暖和一下。
        en: Come in and warm up.
  - hanzi: 寒冷
    pinyin: hánlěng
    pos: [adjective]
    glosses: [bitterly cold, cold]
    examples:
      - zh: 这种鸟生活在寒冷的北方。
        en: This kind of bird lives in the cold north.
  - hanzi: 降温
    pinyin: jiàngwēn
    pos: [verb]
    glosses: [to get colder, to drop in temperature]
    examples:
      - zh: 明天要降温，多穿点儿。
        en: It's going to get colder tomorrow, so dress warmly.
  - hanzi: 降
    pinyin: jiàng
    pos: [verb]
    glosses: [to fall, to lower]
    examples:
      - zh: 一场雨后，气温降了不少。
        en: After the rain, the temperature fell quite a bit.
  - hanzi: 下降
    pinyin: xiàjiàng
    pos: [verb]
    glosses: [to go down, to decline]
    examples:
      - zh: 到了晚上，山里的气温下降得{de}很快。
        en: At night, the temperature in the mountains drops quickly.
  - hanzi: 高温
    pinyin: gāowēn
    pos: [noun]
    glosses: [high temperature, heat]
    examples:
      - zh: 高温天气要少出门，多喝水。
        en: In hot weather, go out less and drink more water.
  - hanzi: 低温
    pinyin: dīwēn
    pos: [noun]
    glosses: [low temperature]
    examples:
      - zh: 这种植物怕低温，冬天要搬进屋子里。
        en: This plant can't take low temperatures, so it has to come indoors in winter.
  - hanzi: 低
    pinyin: dī
    pos: [adjective, verb]
    glosses: [low, to lower (one's head)]
    examples:
      - zh: 今天的气温比昨天低。
        en: It's colder today than yesterday.
      - zh: 他低着头，一句话也不说。
        en: He kept his head down and didn't say a word.
  - hanzi: 高于
    pinyin: gāoyú
    pos: [verb]
    glosses: [to be higher than]
    examples:
      - zh: 今年夏天的气温高于去年。
        en: Temperatures this summer are higher than last year's.
  - hanzi: 低于
    pinyin: dīyú
    pos: [verb]
    glosses: [to be lower than]
    examples:
      - zh: 气温低于十摄氏度时，我就不骑车了。
        en: When it's below ten degrees Celsius, I don't cycle.
  - hanzi: 气候
    pinyin: qìhòu
    pos: [noun]
    glosses: [climate]
    examples:
      - zh: 我还不太适应南方的气候。
        en: I'm not quite used to the southern climate yet.
  - hanzi: 阳光
    pinyin: yángguāng
    pos: [noun]
    glosses: [sunshine, sunlight]
    examples:
      - zh: 今天阳光真好，出去走走吧。
        en: It's lovely and sunny today. Let's go for a walk.
  - hanzi: 云
    pinyin: yún
    pos: [noun]
    glosses: [cloud]
    measureWord: 朵
    examples:
      - zh: 天上一片云也没有。
        en: There isn't a cloud in the sky.
  - hanzi: 吹
    pinyin: chuī
    pos: [verb]
    glosses: [to blow]
    examples:
      - zh: 风一吹，凉快多了。
        en: It's much cooler when the breeze blows.
  - hanzi: 左右
    pinyin: zuǒyòu
    pos: [noun, verb]
    glosses: [about, or so, left and right]
    examples:
      - zh: 这里春天的气温在二十摄氏度左右。
        en: The spring temperature here is around twenty degrees Celsius.
  - hanzi: 估计
    pinyin: gūjì
    pos: [verb]
    glosses: [to estimate, to reckon, to guess]
    examples:
      - zh: 我估计这场雨下午就会停。
        en: I reckon this rain will stop by the afternoon.
  - hanzi: 忽然
    pinyin: hūrán
    pos: [adverb]
    glosses: [suddenly, all at once]
    examples:
      - zh: 我们正在散步，忽然下起了雨。
        en: We were out walking when it suddenly began to rain.
  - hanzi: 少见
    pinyin: shǎojiàn
    pos: [adjective]
    glosses: [rare, seldom seen]
    examples:
      - zh: 这么大的雪在上海很少见。
        en: Snow this heavy is rare in Shanghai.
