title: Finding your way
emblem: 街
words:
  - hanzi: 位置
    pinyin: wèizhì
    pos: [noun]
    glosses: [location, position, seat, place]
    measureWord: 个
    examples:
      - zh: 把你的位置发给我，我去接你。
        en: Send me your location and I'll pick you up.
  - hanzi: 迷路
    pinyin: mílù
    pos: [verb]
    glosses: [to get lost]
    examples:
      - zh: 我们在胡同里迷路了。
        en: We got lost in the alleys.
  - hanzi: 步行
    pinyin: bùxíng
    pos: [verb]
    glosses: [to go on foot, to walk]
    examples:
      - zh: 从这里步行到车站要十分钟。
        en: It takes ten minutes to walk to the station from here.
  - hanzi: 广场
    pinyin: guǎngchǎng
    pos: [noun]
    glosses: [public square, plaza]
    measureWord: 个
    examples:
      - zh: 我们在广场中间见面吧。
        en: Let's meet in the middle of the square.
  - hanzi: 中心
    pinyin: zhōngxīn
    pos: [noun]
    glosses: [center]
    measureWord: 个
    examples:
      - zh: 酒店就在城市的中心。
        en: The hotel is right in the center of the city.
  - hanzi: 胡同
    pinyin: hútòng
    pos: [noun]
    glosses: [hutong, alley]
    measureWord: 条
    examples:
      - zh: 我是在北京的胡同里长{zhǎng}大的。
        en: I grew up in the alleys of Beijing.
  - hanzi: 大厦
    pinyin: dàshà
    pos: [noun]
    glosses: [large building, tower, skyscraper]
    measureWord: 座
    examples:
      - zh: 我们公司在这座大厦的二十层。
        en: Our company is on the twentieth floor of this tower.
  - hanzi: 建筑
    pinyin: jiànzhù
    pos: [verb, noun]
    glosses: [building, architecture, to construct]
    measureWord: 座
    examples:
      - zh: 这条街上有很多老建筑。
        en: There are many old buildings on this street.
  - hanzi: 台阶
    pinyin: táijiē
    pos: [noun]
    glosses: [steps, stairs]
    measureWord: 级
    examples:
      - zh: 门口有台阶，请小心。
        en: Mind the steps at the entrance.
  - hanzi: 位于
    pinyin: wèiyú
    pos: [verb]
    glosses: [to be located in]
    examples:
      - zh: 上海位于中国的东部。
        en: Shanghai is located in eastern China.
  - hanzi: 沿
    pinyin: yán
    pos: [preposition, verb, noun]
    glosses: [along, to follow, edge]
    examples:
      - zh: 沿着河一直走就到了。
        en: Just keep walking along the river and you'll be there.
  - hanzi: 顺
    pinyin: shùn
    pos: [verb, preposition, adjective]
    glosses: [along, to go along with, smooth]
    examples:
      - zh: 顺着这条路走，就能看到地铁站。
        en: Go along this road and you'll see the subway station.
      - zh: 最近工作不太顺。
        en: Work hasn't been going smoothly lately.
  - hanzi: 距
    pinyin: jù
    pos: [verb]
    glosses: [to be away from (in space or time)]
    examples:
      - zh: 酒店距机场只有五公里。
        en: The hotel is only five kilometers from the airport.
  - hanzi: 靠近
    pinyin: kàojìn
    pos: [verb]
    glosses: [to get close to, to be near]
    examples:
      - zh: 动物园里不要靠近老虎。
        en: Don't go near the tigers at the zoo.
  - hanzi: 四周
    pinyin: sìzhōu
    pos: [noun]
    glosses: [all around, surroundings, around]
    examples:
      - zh: 湖的四周都是山。
        en: There are mountains all around the lake.
  - hanzi: 地下
    pinyin: dìxià
    pos: [noun, adjective]
    glosses: [underground]
    examples:
      - zh: 商场的地下一{yī}层是超市。
        en: The first basement level of the mall is a supermarket.
  - hanzi: 城区
    pinyin: chéngqū
    pos: [noun]
    glosses: [urban area, city proper]
    examples:
      - zh: 他家离城区有二十公里。
        en: His home is twenty kilometers from the city proper.
  - hanzi: 区域
    pinyin: qūyù
    pos: [noun]
    glosses: [area, zone, region]
    measureWord: 个
    examples:
      - zh: 这个区域禁止拍照。
        en: Photography is prohibited in this area.
  - hanzi: 场所
    pinyin: chǎngsuǒ
    pos: [noun]
    glosses: [place, venue]
    examples:
      - zh: 公共场所禁止抽烟。
        en: Smoking is prohibited in public places.
  - hanzi: 处
    pinyin: chù
    pos: [noun]
    glosses: [place, office, (measure word for places), point (aspect)]
    examples:
      - zh: 请到售票处{chù}买票。
        en: Please buy tickets at the ticket office.
  - hanzi: 路人
    pinyin: lùrén
    pos: [noun]
    glosses: [passerby]
    examples:
      - zh: 一位热心的路人帮我指了路。
        en: A kind passerby showed me the way.
  - hanzi: 便利
    pinyin: biànlì
    pos: [adjective, verb]
    glosses: [convenient, to make easier, convenience]
    examples:
      - zh: 小区附近的交通十分便利。
        en: Transportation near the apartment complex is very convenient.
  - hanzi: 本地
    pinyin: běndì
    pos: [noun]
    glosses: [local, this area]
    examples:
      - zh: 我们店只{zhǐ}卖本地的水果。
        en: Our store sells only local fruit.
  - hanzi: 头
    pinyin: tou
    pos: [suffix]
    glosses: [(suffix forming nouns and location words)]
    examples:
      - zh: 你在前头走，我跟着你。
        en: You walk in front and I'll follow.
