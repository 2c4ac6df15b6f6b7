title: From dawn to midnight
emblem: 晨
words:
  - hanzi: 清晨
    pinyin: qīngchén
    pos: [noun]
    glosses: [early morning, dawn]
    examples:
      - zh: 清晨的公园里有很多人锻炼。
        en: Many people exercise in the park early in the morning.
  - hanzi: 凌晨
    pinyin: língchén
    pos: [noun]
    glosses: [the early hours, before dawn]
    examples:
      - zh: 他加班到凌晨三点。
        en: He worked until three in the morning.
  - hanzi: 深夜
    pinyin: shēnyè
    pos: [noun]
    glosses: [late at night]
    examples:
      - zh: 他常常工作到深夜。
        en: He often works late into the night.
  - hanzi: 当天
    pinyin: dàngtiān
    pos: [noun]
    glosses: [the same day]
    examples:
      - zh: 上午下单，当天就能送到。
        en: Order in the morning and it arrives the same day.
  - hanzi: 上旬
    pinyin: shàngxún
    pos: [noun]
    glosses: [the first ten days of a month]
    examples:
      - zh: 学校九月上旬开学。
        en: School starts in early September.
  - hanzi: 中旬
    pinyin: zhōngxún
    pos: [noun]
    glosses: [the middle ten days of a month]
    examples:
      - zh: 四月中旬是赏花的好时候。
        en: Mid-April is a good time to see the blossoms.
  - hanzi: 下旬
    pinyin: xiàxún
    pos: [noun]
    glosses: [the last ten days of a month]
    examples:
      - zh: 我打算八月下旬回国。
        en: I plan to go back to my country in late August.
  - hanzi: 此刻
    pinyin: cǐkè
    pos: [noun]
    glosses: [this moment, right now]
    examples:
      - zh: 此刻，我最想感谢我的父母。
        en: At this moment, it's my parents I most want to thank.
  - hanzi: 瞬间
    pinyin: shùnjiān
    pos: [noun]
    glosses: [instant, moment]
    examples:
      - zh: 相机记录下了这个感人的瞬间。
        en: The camera captured this touching moment.
  - hanzi: 片刻
    pinyin: piànkè
    pos: [noun]
    glosses: [a moment]
    examples:
      - zh: 请休息片刻，演出马上继续。
        en: Please take a short break; the show will resume shortly.
  - hanzi: 顿时
    pinyin: dùnshí
    pos: [adverb]
    glosses: [at once, instantly, immediately, suddenly]
    examples:
      - zh: 老师一进来，教室顿时安静了。
        en: The room fell silent the instant the teacher walked in.
  - hanzi: 一时
    pinyin: yìshí
    pos: [noun, adverb]
    glosses: [for the moment, a short while, temporary]
    examples:
      - zh: 我一时想不起他的名字。
        en: His name escapes me for the moment.
  - hanzi: 不时
    pinyin: bùshí
    pos: [adverb, noun]
    glosses: [from time to time, any unexpected moment]
    examples:
      - zh: 教室里不时传来笑声。
        en: Laughter came from the classroom now and then.
      - zh: 存点儿钱，以备不时之需。
        en: Save some money for a rainy day.
  - hanzi: 一口气
    pinyin: yìkǒuqì
    pos: [adverb]
    glosses: [in one go, without a break]
    examples:
      - zh: 他一口气爬上了十楼。
        en: He climbed ten floors without stopping.
  - hanzi: 匆忙
    pinyin: cōngmáng
    pos: [adjective]
    glosses: [hasty, in a rush, hurried]
    examples:
      - zh: 出门太匆忙，我忘了带钥匙。
        en: I left in such a rush that I forgot my keys.
  - hanzi: 匆匆
    pinyin: cōngcōng
    pos: [adjective]
    glosses: [hurried, in haste]
    examples:
      - zh: 他匆匆吃完早饭就走了。
        en: He hurried through breakfast and left.
  - hanzi: 时机
    pinyin: shíjī
    pos: [noun]
    glosses: [the right moment, timing, opportunity]
    examples:
      - zh: 现在还不是买房的好时机。
        en: Now is not yet a good time to buy a home.
  - hanzi: 为期
    pinyin: wéiqī
    pos: [verb]
    glosses: [to last (a set period)]
    examples:
      - zh: 新员工要参加为期两周的培训。
        en: New staff attend a two-week training course.
  - hanzi: 为止
    pinyin: wéizhǐ
    pos: [verb]
    glosses: [up to, until]
    examples:
      - zh: 今天的课就到此为止。
        en: That's all for today's class.
  - hanzi: 其间
    pinyin: qíjiān
    pos: [noun]
    glosses: [during that time]
    examples:
      - zh: 他留学四年，其间只{zhǐ}回过{guo}一次家。
        en: He studied abroad for four years, going home only once in that time.
  - hanzi: 过后
    pinyin: guòhòu
    pos: [noun]
    glosses: [afterward, later, after]
    examples:
      - zh: 大雨过后，空气特别新鲜。
        en: The air is especially fresh after heavy rain.
  - hanzi: 事后
    pinyin: shìhòu
    pos: [noun]
    glosses: [afterward, after the event]
    examples:
      - zh: 他当时很生气，事后又后悔了。
        en: He was angry at the time but regretted it afterward.
  - hanzi: 频繁
    pinyin: pínfán
    pos: [adjective]
    glosses: [frequent, frequently, often]
    examples:
      - zh: 最近他出差很频繁。
        en: He has been traveling on business frequently lately.
  - hanzi: 接连
    pinyin: jiēlián
    pos: [verb, adverb]
    glosses: [in succession, one after another]
    examples:
      - zh: 接连下了三天雨，衣服都没干{gān}。
        en: It has rained three days running and the clothes haven't dried.
