title: Rain or shine
emblem: 雾
words:
  - hanzi: 预报
    pinyin: yùbào
    pos: [verb, noun]
    glosses: [forecast, to forecast]
    examples:
      - zh: 天气预报说明天有雪。
        en: The weather forecast says it will snow tomorrow.
  - hanzi: 暴雨
    pinyin: bàoyǔ
    pos: [noun]
    glosses: [rainstorm, downpour, heavy rain, storm]
    measureWord: 场
    examples:
      - zh: 因为暴雨，航班全部取消了。
        en: All flights were canceled because of the rainstorm.
  - hanzi: 雾
    pinyin: wù
    pos: [noun]
    glosses: [fog, mist]
    measureWord: 场
    examples:
      - zh: 早上雾很大，连对面的楼都看不见。
        en: The fog was so thick this morning that I couldn't see the building opposite.
  - hanzi: 度
    pinyin: dù
    pos: [measure word, noun, verb, suffix]
    glosses: [degree, limit, to spend (time), (suffix for extent), (measure word for kilowatt-hours)]
    examples:
      - zh: 今天最高气温三十五度。
        en: Today's high is thirty-five degrees.
      - zh: 开玩笑也要有个度。
        en: There's a limit to joking around.
  - hanzi: 天空
    pinyin: tiānkōng
    pos: [noun]
    glosses: [sky]
    measureWord: 片
    examples:
      - zh: 雨停了，天空格外蓝。
        en: The rain has stopped and the sky is especially blue.
  - hanzi: 天上
    pinyin: tiānshàng
    pos: [noun]
    glosses: [in the sky]
    examples:
      - zh: 天上的星星多得{de}数{shǔ}不过来。
        en: There are too many stars in the sky to count.
  - hanzi: 阵
    pinyin: zhèn
    pos: [measure word]
    glosses: ["(measure word for gusts, bursts and spells)"]
    examples:
      - zh: 一|阵风吹走了我的帽子。
        en: A gust of wind blew my hat away.
  - hanzi: 湿
    pinyin: shī
    pos: [adjective]
    glosses: [wet, damp]
    examples:
      - zh: 头发还{hái}|是湿的，先别出去。
        en: Your hair is still wet. Don't go out yet.
  - hanzi: 滑
    pinyin: huá
    pos: [adjective, verb]
    glosses: [slippery, to slide]
    examples:
      - zh: 下雪了，小心路滑。
        en: It's snowing. Watch out for slippery roads.
      - zh: 孩子们在冰上滑来滑去。
        en: The children are sliding around on the ice.
  - hanzi: 降水
    pinyin: jiàngshuǐ
    pos: [verb]
    glosses: [to rain or snow, precipitation]
    examples:
      - zh: 今年夏天南方降水比较多。
        en: The south has had a lot of rainfall this summer.
  - hanzi: 雨水
    pinyin: yǔshuǐ
    pos: [noun]
    glosses: [rainwater, rainfall]
    examples:
      - zh: 今年雨水多，草长{zhǎng}得{de}特别快。
        en: There's been a lot of rain this year, and the grass is growing fast.
  - hanzi: 升温
    pinyin: shēngwēn
    pos: [verb]
    glosses: [to warm up, to rise in temperature]
    examples:
      - zh: 下周开始升温，不用穿大衣了。
        en: It warms up next week, so you won't need a coat.
  - hanzi: 上升
    pinyin: shàngshēng
    pos: [verb]
    glosses: [to rise, to go up, to increase]
    examples:
      - zh: 明天气温将上升到三十度。
        en: The temperature will rise to thirty degrees tomorrow.
  - hanzi: 持续
    pinyin: chíxù
    pos: [verb]
    glosses: [to last, to continue, continuous]
    examples:
      - zh: 高温天气将持续一周。
        en: The hot weather will last a week.
  - hanzi: 躲
    pinyin: duǒ
    pos: [verb]
    glosses: [to hide, to dodge]
    examples:
      - zh: 我们去便利店躲一会儿雨吧。
        en: Let's shelter from the rain in the convenience store.
  - hanzi: 挡
    pinyin: dǎng
    pos: [verb]
    glosses: [to block, to keep off]
    examples:
      - zh: 对不起，你挡住我了。
        en: Excuse me, you're blocking my view.
  - hanzi: 地面
    pinyin: dìmiàn
    pos: [noun]
    glosses: [ground, floor]
    examples:
      - zh: 刚下过{guo}雨，地面很滑。
        en: It has just rained and the ground is slippery.
  - hanzi: 夜间
    pinyin: yèjiān
    pos: [noun]
    glosses: [nighttime]
    examples:
      - zh: 今天夜间有小雨。
        en: There will be light rain tonight.
  - hanzi: 傍晚
    pinyin: bàngwǎn
    pos: [noun]
    glosses: [early evening, dusk, evening]
    examples:
      - zh: 傍晚，河边到处是散步的人。
        en: At dusk the riverside is full of people out for a walk.
  - hanzi: 半夜
    pinyin: bànyè
    pos: [quantity, noun]
    glosses: [the middle of the night, midnight, half the night]
    examples:
      - zh: 我半夜被电话吵醒了。
        en: The phone woke me in the middle of the night.
  - hanzi: 扇子
    pinyin: shànzi
    pos: [noun]
    glosses: [handheld fan]
    measureWord: 把
    examples:
      - zh: 这把扇子上画着竹子。
        en: This fan has bamboo painted on it.
  - hanzi: 扇
    pinyin: shān
    pos: [verb]
    glosses: [to fan]
    examples:
      - zh: 奶奶一边讲故事，一边给我扇{shān}扇子。
        en: Grandma fanned me as she told stories.
  - hanzi: 渐渐
    pinyin: jiànjiàn
    pos: [adverb]
    glosses: [gradually, little by little]
    examples:
      - zh: 天渐渐黑了下来。
        en: It gradually grew dark.
  - hanzi: 果然
    pinyin: guǒrán
    pos: [adverb]
    glosses: [sure enough, as expected]
    examples:
      - zh: 预报说有雨，下午果然下了。
        en: The forecast said rain, and sure enough it rained in the afternoon.
