title: Off the beaten path
emblem: 旅
words:
  - hanzi: 出游
    pinyin: chūyóu
    pos: [verb]
    glosses: [to go on a trip]
    examples:
      - zh: 秋天最适合全家出游。
        en: Fall is the best time for a family trip.
  - hanzi: 旅途
    pinyin: lǚtú
    pos: [noun]
    glosses: [journey, time on the road, trip]
    examples:
      - zh: 祝您旅途愉快！
        en: Have a pleasant journey!
  - hanzi: 旅程
    pinyin: lǚchéng
    pos: [noun]
    glosses: [journey, trip]
    measureWord: 段
    examples:
      - zh: 我们的旅程从西安开始。
        en: Our journey begins in Xi'an.
  - hanzi: 观光
    pinyin: guānguāng
    pos: [verb]
    glosses: [to go sightseeing, sightseeing]
    examples:
      - zh: 很多游客坐船在江上观光。
        en: Many tourists go sightseeing on the river by boat.
  - hanzi: 游人
    pinyin: yóurén
    pos: [noun]
    glosses: [visitor, sightseer, tourist]
    examples:
      - zh: 春天，湖边的游人特别多。
        en: In spring the lakeside is full of visitors.
  - hanzi: 民宿
    pinyin: mínsù
    pos: [noun]
    glosses: [guesthouse, bed and breakfast, homestay]
    measureWord: 家
    examples:
      - zh: 我们在海边订了一家民宿。
        en: We booked a guesthouse by the sea.
  - hanzi: 名胜
    pinyin: míngshèng
    pos: [noun]
    glosses: [famous sight, scenic spot, tourist attraction]
    measureWord: 处
    examples:
      - zh: 我们游览了杭州的几处{chù}名胜。
        en: We visited several famous sights in Hangzhou.
  - hanzi: 古迹
    pinyin: gǔjì
    pos: [noun]
    glosses: [historic site]
    measureWord: 处
    examples:
      - zh: 西安有许多名胜古迹。
        en: Xi'an has many scenic and historic sites.
  - hanzi: 风光
    pinyin: fēngguāng
    pos: [noun]
    glosses: [scenery, view]
    examples:
      - zh: 草原的风光美极了。
        en: The grassland scenery is gorgeous.
  - hanzi: 景观
    pinyin: jǐngguān
    pos: [noun]
    glosses: [landscape, sight]
    examples:
      - zh: 这里的自然景观十分独特。
        en: The natural landscape here is unique.
  - hanzi: 观赏
    pinyin: guānshǎng
    pos: [verb]
    glosses: [to view and admire]
    examples:
      - zh: 人们来公园观赏梅花。
        en: People come to the park to admire the plum blossoms.
  - hanzi: 闻名
    pinyin: wénmíng
    pos: [verb]
    glosses: [to be well known, famous]
    examples:
      - zh: 杭州以美丽的风景闻名世界。
        en: Hangzhou is world famous for its beautiful scenery.
  - hanzi: 出名
    pinyin: chūmíng
    pos: [adjective]
    glosses: [famous, well-known]
    examples:
      - zh: 成都的火锅很出名。
        en: Chengdu is famous for its hot pot.
  - hanzi: 打卡
    pinyin: dǎkǎ
    pos: [verb]
    glosses: [to clock in, to check in (at a popular spot)]
    examples:
      - zh: 我们每天九点前必须打卡。
        en: We have to clock in by nine every day.
  - hanzi: 冒险
    pinyin: màoxiǎn
    pos: [verb]
    glosses: [to take a risk, adventure, risky]
    examples:
      - zh: 风这么大，别冒险出海了。
        en: With wind this strong, don't risk going to sea.
  - hanzi: 野外
    pinyin: yěwài
    pos: [noun]
    glosses: [the wild, open country]
    examples:
      - zh: 在野外迷路时，先找到河流。
        en: If you get lost in the wild, find a river first.
  - hanzi: 郊外
    pinyin: jiāowài
    pos: [noun]
    glosses: [outskirts, countryside near a city, suburbs]
    examples:
      - zh: 周末我们去郊外摘苹果吧。
        en: Let's go apple picking outside town this weekend.
  - hanzi: 远方
    pinyin: yuǎnfāng
    pos: [noun]
    glosses: [faraway place]
    examples:
      - zh: 她常常思念远方的亲人。
        en: She often misses her family far away.
  - hanzi: 遥远
    pinyin: yáoyuǎn
    pos: [adjective]
    glosses: [distant, remote, far away]
    examples:
      - zh: 他来自一个遥远的小岛。
        en: He comes from a faraway island.
  - hanzi: 一带
    pinyin: yídài
    pos: [noun]
    glosses: [area, vicinity]
    examples:
      - zh: 我对这一带很熟悉。
        en: I know this area well.
  - hanzi: 方位
    pinyin: fāngwèi
    pos: [noun]
    glosses: [direction, bearings]
    examples:
      - zh: 古人靠星星判断方位。
        en: The ancients found their bearings by the stars.
  - hanzi: 装备
    pinyin: zhuāngbèi
    pos: [verb, noun]
    glosses: [equipment, gear, to equip]
    examples:
      - zh: 滑雪的装备可以在这里租。
        en: You can rent ski gear here.
      - zh: 这艘船装备了先进的仪器。
        en: This ship is equipped with advanced instruments.
  - hanzi: 一帆风顺
    pinyin: yìfān-fēngshùn
    pos: [phrase]
    glosses: [smooth sailing]
    examples:
      - zh: 没有谁的人生是一帆风顺的。
        en: No one's life is all smooth sailing.
  - hanzi: 园林
    pinyin: yuánlín
    pos: [noun]
    glosses: [landscaped garden]
    measureWord: 座
    examples:
      - zh: 中国古典园林讲究山水的搭配。
        en: Classical Chinese gardens carefully combine rocks and water.
