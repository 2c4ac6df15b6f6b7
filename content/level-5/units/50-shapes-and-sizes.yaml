title: Shapes and sizes
emblem: 形
words:
  - hanzi: 形状
    pinyin: xíngzhuàng
    pos: [noun]
    glosses: [shape]
    measureWord: 种
    examples:
      - zh: 那朵云的形状像一只{zhī}兔子。
        en: That cloud is shaped like a rabbit.
  - hanzi: 圆
    pinyin: yuán
    pos: [noun, adjective]
    glosses: [round, circle, circular]
    examples:
      - zh: 今晚的月亮又大又圆。
        en: The moon is big and round tonight.
      - zh: 请在纸上画一个圆。
        en: Please draw a circle on the paper.
  - hanzi: 方
    pinyin: fāng
    pos: [adjective, noun]
    glosses: [square, side, party, direction]
    examples:
      - zh: 我想买一张方桌子。
        en: I want to buy a square table.
      - zh: 比赛总有一方会输。
        en: One side always has to lose a match.
  - hanzi: 宽
    pinyin: kuān
    pos: [adjective, noun, verb]
    glosses: [wide, width, broad]
    examples:
      - zh: 这条马路又宽又直。
        en: This road is wide and straight.
  - hanzi: 窄
    pinyin: zhǎi
    pos: [adjective]
    glosses: [narrow]
    examples:
      - zh: 胡同太窄，汽车开不进去。
        en: The alley is too narrow for cars.
  - hanzi: 浅
    pinyin: qiǎn
    pos: [adjective]
    glosses: [shallow, light (in color)]
    examples:
      - zh: 这里的水很浅，可以走过去。
        en: The water is shallow enough here to wade across.
  - hanzi: 平
    pinyin: píng
    pos: [adjective, verb]
    glosses: [flat, level, tied, ordinary]
    examples:
      - zh: 这条路很平，适合骑车。
        en: This road is nice and flat, good for cycling.
  - hanzi: 直
    pinyin: zhí
    pos: [adjective, verb, adverb]
    glosses: [straight, to straighten, continuously]
    examples:
      - zh: 坐直了，别低头。
        en: Sit up straight and don't hang your head.
      - zh: 我冷得{de}直跳。
        en: I was so cold that I kept hopping about.
  - hanzi: 斜
    pinyin: xié
    pos: [adjective, verb]
    glosses: [slanted, to tilt, diagonal, crooked]
    examples:
      - zh: 墙上的画挂斜了。
        en: The picture on the wall is hanging crooked.
  - hanzi: 长度
    pinyin: chángdù
    pos: [noun]
    glosses: [length]
    examples:
      - zh: 这条裤子的长度正合适。
        en: These pants are just the right length.
  - hanzi: 宽度
    pinyin: kuāndù
    pos: [noun]
    glosses: [width]
    examples:
      - zh: 门的宽度不够，沙发进不去。
        en: The door isn't wide enough for the sofa.
  - hanzi: 高度
    pinyin: gāodù
    pos: [noun, adjective]
    glosses: [height, highly]
    examples:
      - zh: 这把椅子的高度可以调整。
        en: The height of this chair is adjustable.
      - zh: 专家高度评价了她的作品。
        en: The experts spoke highly of her work.
  - hanzi: 厚度
    pinyin: hòudù
    pos: [noun]
    glosses: [thickness]
    examples:
      - zh: 这台电脑的厚度只有一厘米。
        en: This computer is only one centimeter thick.
  - hanzi: 深度
    pinyin: shēndù
    pos: [noun, adjective]
    glosses: [depth, in-depth]
    examples:
      - zh: 这个湖的平均深度是五米。
        en: The average depth of this lake is five meters.
  - hanzi: 厘米
    pinyin: límǐ
    pos: [measure word]
    glosses: [centimeter]
    examples:
      - zh: 儿子一年长{zhǎng}了八厘米。
        en: My son grew eight centimeters in a year.
  - hanzi: 巨大
    pinyin: jùdà
    pos: [adjective]
    glosses: [huge, enormous, giant]
    examples:
      - zh: 家乡发生了巨大的变化。
        en: My hometown has undergone enormous changes.
  - hanzi: 高大
    pinyin: gāodà
    pos: [adjective]
    glosses: [tall and big]
    examples:
      - zh: 路两边是高大的树木。
        en: Tall trees line both sides of the road.
  - hanzi: 表面
    pinyin: biǎomiàn
    pos: [noun]
    glosses: [surface, outward appearance]
    examples:
      - zh: 月亮的表面其实并不|平。
        en: The surface of the moon is actually not flat.
  - hanzi: 外形
    pinyin: wàixíng
    pos: [noun]
    glosses: [shape, outward form]
    examples:
      - zh: 这座体育馆的外形像一条船。
        en: This gymnasium is shaped like a boat.
  - hanzi: 外观
    pinyin: wàiguān
    pos: [noun]
    glosses: [exterior appearance]
    examples:
      - zh: 这辆车外观漂亮，就是太贵。
        en: This car looks great; it's just too expensive.
  - hanzi: 内部
    pinyin: nèibù
    pos: [noun]
    glosses: [interior, internal]
    examples:
      - zh: 这份资料只{zhǐ}能在公司内部使用。
        en: This material is for internal company use only.
  - hanzi: 外部
    pinyin: wàibù
    pos: [noun]
    glosses: [outside, external]
    examples:
      - zh: 大楼的外部全是玻璃。
        en: The outside of the building is all glass.
  - hanzi: 空间
    pinyin: kōngjiān
    pos: [noun]
    glosses: [space, room, storage space]
    examples:
      - zh: 手机的空间不够了。
        en: My phone is out of storage space.
  - hanzi: 黑
    pinyin: hēi
    pos: [adjective]
    glosses: [black, dark]
    examples:
      - zh: 冬天五点天就黑了。
        en: In winter it gets dark at five.
  - hanzi: 红
    pinyin: hóng
    pos: [adjective]
    glosses: [red, popular]
    examples:
      - zh: 她一紧张，脸就红了。
        en: She blushes whenever she's nervous.
