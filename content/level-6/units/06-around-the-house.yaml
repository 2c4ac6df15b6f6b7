title: Around the house
emblem: 宅
words:
  - hanzi: 住宅
    pinyin: zhùzhái
    pos: [noun]
    glosses: [residence, housing, house]
    measureWord: 栋
    examples:
      - zh: 这一带都是新建的住宅。
        en: This area is all newly built housing.
  - hanzi: 隔壁
    pinyin: gébì
    pos: [noun]
    glosses: [next door]
    examples:
      - zh: 隔壁搬来了一对年轻夫妻。
        en: A young couple has moved in next door.
  - hanzi: 浴室
    pinyin: yùshì
    pos: [noun]
    glosses: [bathroom, shower room]
    measureWord: 间
    examples:
      - zh: 浴室的地面很滑，小心点儿。
        en: The bathroom floor is slippery, so be careful.
  - hanzi: 暖气
    pinyin: nuǎnqì
    pos: [noun]
    glosses: [central heating, heater]
    examples:
      - zh: 屋里有暖气，穿一件衬衫就够了。
        en: The room is heated, so a shirt is enough.
  - hanzi: 热水器
    pinyin: rèshuǐqì
    pos: [noun]
    glosses: [water heater]
    measureWord: 台
    examples:
      - zh: 热水器坏了，今天没法儿洗澡。
        en: The water heater is broken, so no showers today.
  - hanzi: 自来水
    pinyin: zìláishuǐ
    pos: [noun]
    glosses: [tap water]
    examples:
      - zh: 自来水最好烧开了再喝。
        en: It's best to boil tap water before drinking it.
  - hanzi: 插座
    pinyin: chāzuò
    pos: [noun]
    glosses: [power outlet, socket]
    examples:
      - zh: 座位下面有插座，可以充电。
        en: There's an outlet under the seat for charging.
  - hanzi: 开关
    pinyin: kāiguān
    pos: [noun]
    glosses: [switch]
    examples:
      - zh: 灯的开关在门后面。
        en: The light switch is behind the door.
  - hanzi: 电源
    pinyin: diànyuán
    pos: [noun]
    glosses: [power supply, power]
    examples:
      - zh: 离开前请关闭电源。
        en: Please turn off the power before you leave.
  - hanzi: 枕头
    pinyin: zhěntou
    pos: [noun]
    glosses: [pillow]
    examples:
      - zh: 枕头太高，睡得{de}我脖子疼。
        en: The pillow was too high and gave me a sore neck.
  - hanzi: 走廊
    pinyin: zǒuláng
    pos: [noun]
    glosses: [corridor, hallway, hall]
    measureWord: 条
    examples:
      - zh: 洗手间在走廊的另一头。
        en: The restroom is at the other end of the corridor.
  - hanzi: 楼道
    pinyin: lóudào
    pos: [noun]
    glosses: [hallway, stairwell]
    examples:
      - zh: 请不要把自行车放在楼道里。
        en: Please don't leave bikes in the hallway.
  - hanzi: 墙壁
    pinyin: qiángbì
    pos: [noun]
    glosses: [wall]
    measureWord: 面
    examples:
      - zh: 墙壁上挂满了老照片。
        en: The walls are covered with old photos.
  - hanzi: 角落
    pinyin: jiǎoluò
    pos: [noun]
    glosses: [corner, nook]
    examples:
      - zh: 小猫躲在房间的角落里。
        en: The kitten hid in a corner of the room.
  - hanzi: 栋
    pinyin: dòng
    pos: [measure word]
    glosses: [(measure word for buildings)]
    examples:
      - zh: 我就住在前面那栋楼里。
        en: I live in that building up ahead.
  - hanzi: 户
    pinyin: hù
    pos: [measure word]
    glosses: [household (measure word)]
    examples:
      - zh: 这栋楼里一共住着六十户。
        en: Sixty households live in this building.
  - hanzi: 扇
    pinyin: shàn
    pos: [measure word]
    glosses: [(measure word for doors and windows)]
    examples:
      - zh: 这扇{shàn}窗户正对着大海。
        en: This window looks straight out to sea.
  - hanzi: 家居
    pinyin: jiājū
    pos: [noun]
    glosses: [home furnishings, home living, home decor]
    examples:
      - zh: 智能家居让生活更方便。
        en: Smart home products make life easier.
  - hanzi: 照明
    pinyin: zhàomíng
    pos: [verb]
    glosses: [to light, lighting]
    examples:
      - zh: 停电了，我们只好用手机照明。
        en: The power was out, so we had to use our phones for light.
  - hanzi: 明亮
    pinyin: míngliàng
    pos: [adjective]
    glosses: [bright]
    examples:
      - zh: 新教室又干净又明亮。
        en: The new classroom is clean and bright.
  - hanzi: 平方米
    pinyin: píngfāngmǐ
    pos: [measure word]
    glosses: [square meter]
    examples:
      - zh: 这套房子有九十平方米。
        en: This apartment is ninety square meters.
  - hanzi: 房价
    pinyin: fángjià
    pos: [noun]
    glosses: [housing prices]
    examples:
      - zh: 市中心的房价太高了。
        en: Housing prices downtown are too high.
  - hanzi: 周边
    pinyin: zhōubiān
    pos: [noun]
    glosses: [surrounding area]
    examples:
      - zh: 学校周边有很多小饭馆。
        en: There are many small restaurants around the school.
  - hanzi: 管道
    pinyin: guǎndào
    pos: [noun]
    glosses: [pipe, pipeline]
    measureWord: 条
    examples:
      - zh: 厨房的管道又堵了。
        en: The kitchen pipe is clogged again.
