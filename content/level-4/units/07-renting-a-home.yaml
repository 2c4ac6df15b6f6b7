title: Renting a home
emblem: 租
words:
  - hanzi: 租
    pinyin: zū
    pos: [verb]
    glosses: [to rent]
    examples:
      - zh: 我想在公司附近租一个房子。
        en: I want to rent an apartment near the office.
  - hanzi: 房租
    pinyin: fángzū
    pos: [noun]
    glosses: [rent]
    examples:
      - zh: 这里的房租一个月三千块。
        en: The rent here is three thousand yuan a month.
  - hanzi: 房东
    pinyin: fángdōng
    pos: [noun]
    glosses: [landlord, landlady]
    measureWord: 位
    examples:
      - zh: 房东不让我们养狗。
        en: The landlord won't let us keep a dog.
  - hanzi: 出租
    pinyin: chūzū
    pos: [verb]
    glosses: [to rent out]
    examples:
      - zh: 请问，这个房间还出租吗？
        en: Excuse me, is this room still for rent?
  - hanzi: 客厅
    pinyin: kètīng
    pos: [noun]
    glosses: [living room]
    measureWord: 间
    examples:
      - zh: 客厅很大，能放下两个沙发。
        en: The living room is big enough for two sofas.
  - hanzi: 厕所
    pinyin: cèsuǒ
    pos: [noun]
    glosses: [toilet, restroom, bathroom]
    measureWord: 个
    examples:
      - zh: 厕所的灯坏了。
        en: The light in the toilet is broken.
  - hanzi: 窗户
    pinyin: chuānghu
    pos: [noun]
    glosses: [window]
    measureWord: 扇
    examples:
      - zh: 打开窗户，让新鲜空气进来。
        en: Open the window and let in some fresh air.
  - hanzi: 窗
    pinyin: chuāng
    pos: [noun]
    glosses: [window (in compounds and writing)]
    examples:
      - zh: 我喜欢坐在窗前看书。
        en: I like to sit by the window and read.
  - hanzi: 家具
    pinyin: jiājù
    pos: [noun]
    glosses: [furniture]
    measureWord: 件
    examples:
      - zh: 房子里的家具都是新的。
        en: All the furniture in the apartment is new.
  - hanzi: 钥匙
    pinyin: yàoshi
    pos: [noun]
    glosses: [key]
    measureWord: 把
    examples:
      - zh: 我把钥匙忘在办公室了。
        en: I left my keys at the office.
  - hanzi: 地址
    pinyin: dìzhǐ
    pos: [noun]
    glosses: [address]
    measureWord: 个
    examples:
      - zh: 请把你的新地址发给我。
        en: Please send me your new address.
  - hanzi: 周围
    pinyin: zhōuwéi
    pos: [noun]
    glosses: [surroundings, around]
    examples:
      - zh: 小区周围有学校，也有医院。
        en: There are schools and hospitals around the complex.
  - hanzi: 对面
    pinyin: duìmiàn
    pos: [noun]
    glosses: [opposite, across the way]
    examples:
      - zh: 我家对面就是一个公园。
        en: There's a park right across from my home.
  - hanzi: 郊区
    pinyin: jiāoqū
    pos: [noun]
    glosses: [suburbs, outskirts]
    examples:
      - zh: 郊区的房子比较便宜。
        en: Housing in the suburbs is fairly cheap.
  - hanzi: 市区
    pinyin: shìqū
    pos: [noun]
    glosses: [urban area, downtown]
    examples:
      - zh: 从这儿开车到市区要半个小时。
        en: It's half an hour's drive from here to downtown.
  - hanzi: 区
    pinyin: qū
    pos: [noun]
    glosses: [district, area]
    examples:
      - zh: 你住在北京哪个区？
        en: Which district of Beijing do you live in?
  - hanzi: 院子
    pinyin: yuànzi
    pos: [noun]
    glosses: [yard, courtyard]
    measureWord: 个
    examples:
      - zh: 奶奶在院子里养了几只{zhī}鸡。
        en: Grandma keeps a few chickens in the yard.
  - hanzi: 条件
    pinyin: tiáojiàn
    pos: [noun]
    glosses: [condition, requirement, qualifications]
    measureWord: 个
    examples:
      - zh: 这个房子条件不错，就是有点儿远。
        en: The living conditions in this apartment are good. It is just a bit far out.
  - hanzi: 空
    pinyin: kōng
    pos: [adjective, adverb]
    glosses: [empty, sky]
    examples:
      - zh: 房子是空{kōng}的，你明天就能搬进来。
        en: The apartment is empty. You can move in tomorrow.
  - hanzi: 亮
    pinyin: liàng
    pos: [adjective, verb]
    glosses: [bright, to light up]
    examples:
      - zh: 这个房间又大又亮。
        en: This room is big and bright.
      - zh: 他家的灯还亮着。
        en: The lights at his place are still on.
  - hanzi: 距离
    pinyin: jùlí
    pos: [verb, noun]
    glosses: [distance, to be away from]
    examples:
      - zh: 这里距离地铁站只有三百米。
        en: It's only three hundred meters from here to the subway station.
      - zh: 两个楼之间的距离太近了。
        en: The distance between the two buildings is too small.
  - hanzi: 敲
    pinyin: qiāo
    pos: [verb]
    glosses: [to knock]
    examples:
      - zh: 有人敲门，可能是房东。
        en: Someone's knocking. It might be the landlord.
  - hanzi: 不过
    pinyin: búguò
    pos: [conjunction, adverb]
    glosses: [but, however, merely, could not be more (after an adjective)]
    examples:
      - zh: 房间不大，不过很干净。
        en: The room isn't big, but it's very clean.
