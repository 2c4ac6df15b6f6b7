title: Finding an apartment
emblem: 房
words:
  - hanzi: 房子
    pinyin: fángzi
    pos: [noun]
    glosses: [house, apartment]
    measureWord: 套
    examples:
      - zh: 这个房子离地铁站很近。
        en: This apartment is close to the subway station.
  - hanzi: 搬家
    pinyin: bānjiā
    pos: [verb]
    glosses: [to move house, to move]
    examples:
      - zh: 我下个月搬家，你能来帮忙吗？
        en: I'm moving next month. Can you come and help?
  - hanzi: 搬
    pinyin: bān
    pos: [verb]
    glosses: [to move (something heavy), to carry, to move house]
    examples:
      - zh: 我们一起把桌子搬进去吧。
        en: Let's carry the table in together.
  - hanzi: 附近
    pinyin: fùjìn
    pos: [noun]
    glosses: [nearby, vicinity]
    examples:
      - zh: 这附近有超市吗？
        en: Is there a supermarket near here?
  - hanzi: 方便
    pinyin: fāngbiàn
    pos: [adjective]
    glosses: [convenient, to make easier]
    examples:
      - zh: 住在这儿，上班很方便。
        en: Living here makes it easy to get to work.
  - hanzi: 环境
    pinyin: huánjìng
    pos: [noun]
    glosses: [environment, surroundings]
    examples:
      - zh: 这里有山有水，环境真好。
        en: With hills and water, the surroundings here are lovely.
  - hanzi: 安静
    pinyin: ānjìng
    pos: [adjective]
    glosses: [quiet, silent]
    examples:
      - zh: 这条街晚上很安静。
        en: This street is very quiet at night.
  - hanzi: 小区
    pinyin: xiǎoqū
    pos: [noun]
    glosses: [residential complex, neighborhood]
    measureWord: 个
    examples:
      - zh: 我们小区里有很多树。
        en: There are lots of trees in our residential complex.
  - hanzi: 邻居
    pinyin: línjū
    pos: [noun]
    glosses: [neighbor]
    measureWord: 个
    examples:
      - zh: 新来的邻居是一位医生。
        en: The new neighbor is a doctor.
  - hanzi: 层
    pinyin: céng
    pos: [measure word]
    glosses: [floor (story), layer]
    examples:
      - zh: 这个楼一共有二十层。
        en: This building has twenty floors in all.
  - hanzi: 电梯
    pinyin: diàntī
    pos: [noun]
    glosses: [elevator, lift]
    measureWord: 部
    examples:
      - zh: 我们坐电梯上去吧。
        en: Let's take the elevator up.
  - hanzi: 楼梯
    pinyin: lóutī
    pos: [noun]
    glosses: [stairs, staircase]
    examples:
      - zh: 电梯坏了，我们只能走楼梯。
        en: The elevator is broken, so we have to take the stairs.
  - hanzi: 屋子
    pinyin: wūzi
    pos: [noun]
    glosses: [room]
    measureWord: 间
    examples:
      - zh: 这间屋子白天不用开灯。
        en: This room doesn't need the light on during the day.
  - hanzi: 室
    pinyin: shì
    pos: [noun]
    glosses: [room (in names and numbers)]
    examples:
      - zh: 我住在三号楼五零二室。
        en: I live in Building 3, Room 502.
  - hanzi: 卫生间
    pinyin: wèishēngjiān
    pos: [noun]
    glosses: [bathroom, toilet]
    measureWord: 个
    examples:
      - zh: 这个房子有两个卫生间。
        en: This apartment has two bathrooms.
  - hanzi: 沙发
    pinyin: shāfā
    pos: [noun]
    glosses: [sofa, couch]
    measureWord: 张
    examples:
      - zh: 爸爸坐在沙发上看报纸。
        en: Dad is sitting on the sofa reading the paper.
  - hanzi: 空调
    pinyin: kōngtiáo
    pos: [noun]
    glosses: [air conditioner]
    measureWord: 台
    examples:
      - zh: 太热了，开一会儿空调吧。
        en: It's too hot. Let's run the air conditioner for a while.
  - hanzi: 冰箱
    pinyin: bīngxiāng
    pos: [noun]
    glosses: [refrigerator, fridge]
    measureWord: 台
    examples:
      - zh: 冰箱里只有两个鸡蛋了。
        en: There are only two eggs left in the fridge.
  - hanzi: 花园
    pinyin: huāyuán
    pos: [noun]
    glosses: [garden]
    measureWord: 个
    examples:
      - zh: 我想要一个带花园的房子。
        en: I want a house with a garden.
  - hanzi: 而且
    pinyin: érqiě
    pos: [conjunction]
    glosses: [and also, moreover]
    examples:
      - zh: 这个房子很大，而且不贵。
        en: This apartment is big, and it's not expensive either.
  - hanzi: 不但
    pinyin: búdàn
    pos: [conjunction]
    glosses: [not only]
    examples:
      - zh: 这里不但安静，而且很安全。
        en: It's not only quiet here but also very safe.
