title: Around the house
emblem: 屋
words:
  - hanzi: 卧室
    pinyin: wòshì
    pos: [noun]
    glosses: [bedroom]
    measureWord: 间
    examples:
      - zh: 这套公寓有两间卧室。
        en: This apartment has two bedrooms.
  - hanzi: 阳台
    pinyin: yángtái
    pos: [noun]
    glosses: [balcony]
    measureWord: 个
    examples:
      - zh: 我在阳台上种{zhòng}了几盆花。
        en: I grow a few pots of flowers on the balcony.
  - hanzi: 书房
    pinyin: shūfáng
    pos: [noun]
    glosses: [study (room)]
    measureWord: 间
    examples:
      - zh: 爸爸在书房里写报告。
        en: Dad is writing a report in the study.
  - hanzi: 墙
    pinyin: qiáng
    pos: [noun]
    glosses: [wall]
    measureWord: 面
    examples:
      - zh: 墙上挂着一张世界地图。
        en: A world map hangs on the wall.
  - hanzi: 柜子
    pinyin: guìzi
    pos: [noun]
    glosses: [cabinet, cupboard, closet]
    measureWord: 个
    examples:
      - zh: 碗和盘子都在柜子里。
        en: The bowls and plates are in the cupboard.
  - hanzi: 书架
    pinyin: shūjià
    pos: [noun]
    glosses: [bookshelf]
    measureWord: 个
    examples:
      - zh: 看完的书请放回书架。
        en: Please put books back on the shelf when you're done.
  - hanzi: 被子
    pinyin: bèizi
    pos: [noun]
    glosses: [quilt, comforter, duvet, blanket]
    measureWord: 条
    examples:
      - zh: 今天太阳好，把被子晒一晒。
        en: It's sunny today, so let's air the quilts.
  - hanzi: 床单
    pinyin: chuángdān
    pos: [noun]
    glosses: [bedsheet]
    measureWord: 条
    examples:
      - zh: 我每周换一次床单。
        en: I change the sheets once a week.
  - hanzi: 拖鞋
    pinyin: tuōxié
    pos: [noun]
    glosses: [slippers]
    measureWord: 双
    examples:
      - zh: 进屋请换拖鞋。
        en: Please change into slippers when you come in.
  - hanzi: 台灯
    pinyin: táidēng
    pos: [noun]
    glosses: [desk lamp]
    examples:
      - zh: 光线太暗，把台灯打开再看书。
        en: It's too dim. Turn on the desk lamp before you read.
  - hanzi: 闹钟
    pinyin: nàozhōng
    pos: [noun]
    glosses: [alarm clock]
    measureWord: 个
    examples:
      - zh: 闹钟响了三次，他才起床。
        en: He didn't get up until the alarm had gone off three times.
  - hanzi: 窗台
    pinyin: chuāngtái
    pos: [noun]
    glosses: [windowsill]
    examples:
      - zh: 猫正躺在窗台上晒太阳。
        en: The cat is lying on the windowsill in the sun.
  - hanzi: 家务
    pinyin: jiāwù
    pos: [noun]
    glosses: [housework, chores]
    examples:
      - zh: 我们家的家务大家一起做。
        en: In our family everyone does the housework together.
  - hanzi: 日用品
    pinyin: rìyòngpǐn
    pos: [noun]
    glosses: [daily necessities]
    examples:
      - zh: 牙膏、毛巾等日用品在二楼。
        en: Toothpaste, towels and other daily necessities are on the second floor.
  - hanzi: 整齐
    pinyin: zhěngqí
    pos: [adjective]
    glosses: [neat, tidy]
    examples:
      - zh: 她的房间总是干净又整齐。
        en: Her room is always clean and tidy.
  - hanzi: 舒适
    pinyin: shūshì
    pos: [adjective]
    glosses: [comfortable, cozy]
    examples:
      - zh: 酒店的房间干净又舒适。
        en: The hotel rooms are clean and comfortable.
  - hanzi: 灯光
    pinyin: dēngguāng
    pos: [noun]
    glosses: [lighting, lamplight, light]
    examples:
      - zh: 这家餐厅的灯光很温暖。
        en: The lighting in this restaurant is warm.
  - hanzi: 光线
    pinyin: guāngxiàn
    pos: [noun]
    glosses: [light, ray]
    examples:
      - zh: 光线太暗，拍不清楚。
        en: The light is too dim for a clear photo.
  - hanzi: 暗
    pinyin: àn
    pos: [adjective]
    glosses: [dark, dim, secretly]
    examples:
      - zh: 屋里太暗了，开灯吧。
        en: It's too dark in here. Let's turn on a light.
  - hanzi: 晒
    pinyin: shài
    pos: [verb]
    glosses: [to dry in the sun, to bask, to show off online]
    examples:
      - zh: 爷爷在院子里晒太阳。
        en: Grandpa is sitting in the sun in the yard.
  - hanzi: 灰
    pinyin: huī
    pos: [noun, adjective]
    glosses: [dust, ash, gray]
    examples:
      - zh: 很久没人住，桌子上全是灰。
        en: No one has lived here for ages, and the table is covered in dust.
      - zh: 天有点儿灰，可能要下雨。
        en: The sky is a bit gray. It may rain.
  - hanzi: 堆
    pinyin: duī
    pos: [verb, noun, measure word]
    glosses: [to pile up, pile, heap]
    examples:
      - zh: 桌子上堆满了书。
        en: The desk is piled with books.
      - zh: 我还有一堆衣服没洗。
        en: I still have a pile of laundry to do.
  - hanzi: 里头
    pinyin: lǐtou
    pos: [noun]
    glosses: [inside]
    examples:
      - zh: 这个盒子里头是什么？
        en: What's inside this box?
  - hanzi: 随手
    pinyin: suíshǒu
    pos: [adverb]
    glosses: [in passing, without extra effort, while one is at it]
    examples:
      - zh: 离开时请随手关灯。
        en: Please turn off the light on your way out.
