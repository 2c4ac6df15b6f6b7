title: Measure it
emblem: 尺
words:
  - hanzi: 测量
    pinyin: cèliáng
    pos: [verb]
    glosses: [to measure, measurement]
    examples:
      - zh: 护士每天给他测量血压。
        en: The nurse takes his blood pressure every day.
  - hanzi: 毫米
    pinyin: háomǐ
    pos: [measure word]
    glosses: [millimeter]
    examples:
      - zh: 这款手机只有七毫米厚。
        en: This phone is only seven millimeters thick.
  - hanzi: 毫升
    pinyin: háoshēng
    pos: [measure word]
    glosses: [milliliter]
    examples:
      - zh: 这瓶水有五百毫升。
        en: This bottle holds 500 milliliters of water.
  - hanzi: 升
    sense: 2
    pinyin: shēng
    pos: [measure word]
    glosses: [liter]
    examples:
      - zh: 一个人每天大约要喝两升水。
        en: A person should drink about two liters of water a day.
  - hanzi: 寸
    pinyin: cùn
    pos: [measure word]
    glosses: ["cun (a Chinese inch, about 3.3 cm)"]
    examples:
      - zh: 报名需要两张一寸的照片。
        en: You need two one-inch photos to register.
  - hanzi: 尺
    pinyin: chǐ
    pos: [measure word, noun]
    glosses: [chi (a third of a meter), ruler]
    examples:
      - zh: 门外的雪有一尺厚。
        en: The snow outside is about a foot deep.
      - zh: 画直线最好用尺。
        en: It's best to use a ruler for straight lines.
  - hanzi: 长短
    pinyin: chángduǎn
    pos: [noun]
    glosses: [length]
    examples:
      - zh: 这两{1}根筷子长短不一样。
        en: These two chopsticks are different lengths.
  - hanzi: 体积
    pinyin: tǐjī
    pos: [noun]
    glosses: [volume, bulk, size]
    examples:
      - zh: 这台打印机体积小，不占地方。
        en: This printer is compact and takes up little room.
  - hanzi: 密度
    pinyin: mìdù
    pos: [noun]
    glosses: [density]
    examples:
      - zh: 油的密度比水小。
        en: Oil is less dense than water.
  - hanzi: 平方
    pinyin: píngfāng
    pos: [noun, measure word]
    glosses: [square (of a number), square meter]
    examples:
      - zh: 三的平方是九。
        en: Three squared is nine.
      - zh: 你家客厅有多少平方？
        en: How many square meters is your living room?
  - hanzi: 乘
    sense: 2
    pinyin: chéng
    pos: [verb]
    glosses: [to multiply]
    examples:
      - zh: 三乘{2}七等于二十一。
        en: Three times seven is twenty-one.
  - hanzi: 除
    pinyin: chú
    pos: [verb, preposition]
    glosses: [to remove, to divide, except]
    examples:
      - zh: 爷爷正在地{dì}里除草。
        en: Grandpa is weeding in the field.
      - zh: 除周一外，博物馆每天开放。
        en: The museum is open every day except Monday.
  - hanzi: 相等
    pinyin: xiāngděng
    pos: [verb]
    glosses: [to be equal]
    examples:
      - zh: 这两{1}个房间的面积相等。
        en: These two rooms are equal in area.
  - hanzi: 相差
    pinyin: xiāngchà
    pos: [verb]
    glosses: [to differ by]
    examples:
      - zh: 他们兄弟俩相差五岁。
        en: The two brothers are five years apart.
  - hanzi: 垂直
    pinyin: chuízhí
    pos: [verb]
    glosses: [to be perpendicular, vertical]
    examples:
      - zh: 这两{1}条线互相垂直。
        en: These two lines are perpendicular.
  - hanzi: 对称
    pinyin: duìchèn
    pos: [adjective]
    glosses: [symmetrical]
    examples:
      - zh: 蝴蝶的翅膀左右对称。
        en: A butterfly's wings are symmetrical.
  - hanzi: 精确
    pinyin: jīngquè
    pos: [adjective]
    glosses: [exact, precise, accurate]
    examples:
      - zh: 比赛成绩要精确到秒。
        en: Race times must be accurate to the second.
  - hanzi: 精准
    pinyin: jīngzhǔn
    pos: [adjective]
    glosses: [accurate, on target, precise]
    examples:
      - zh: 现在的天气预报越来越精准。
        en: Weather forecasts are getting more and more accurate.
  - hanzi: 大致
    pinyin: dàzhì
    pos: [adjective, adverb]
    glosses: [rough, approximately, roughly]
    examples:
      - zh: 我们俩的看法大致相同。
        en: Our views are roughly the same.
  - hanzi: 衡量
    pinyin: héngliáng
    pos: [verb]
    glosses: [to measure, to weigh up]
    examples:
      - zh: 幸福不能用金钱来衡量。
        en: Happiness can't be measured in money.
  - hanzi: 粒
    pinyin: lì
    pos: [noun, measure word]
    glosses: [grain, (measure word for small round things)]
    examples:
      - zh: 每一粒粮食都不该浪费。
        en: Not a single grain of food should be wasted.
      - zh: 先把黄瓜切{qiē}|成小粒。
        en: First dice the cucumber into small pieces.
  - hanzi: 样
    pinyin: yàng
    pos: [measure word]
    glosses: [kind, type]
    examples:
      - zh: 妈妈做了好几样我爱吃的菜。
        en: Mom made several kinds of dishes I love.
  - hanzi: 划
    pinyin: huà
    pos: [verb]
    glosses: [to mark off, to allocate, to draw (a line)]
    examples:
      - zh: 这片森林被划{huà}为{wéi}保护区。
        en: This forest has been designated a reserve.
  - hanzi: 环
    pinyin: huán
    pos: [noun, measure word, verb]
    glosses: [ring, link, point (on a target), to circle]
    examples:
      - zh: 检验是生产中重要的一环。
        en: Inspection is an important link in production.
      - zh: 他最后一枪打了十环。
        en: He scored a ten with his last shot.
      - zh: 我们骑车环湖一周。
        en: We cycled once around the lake.
  - hanzi: 间隔
    pinyin: jiàngé
    pos: [noun, verb]
    glosses: [interval, to be spaced apart]
    examples:
      - zh: 两次服药要间隔六小时。
        en: Leave six hours between doses.
