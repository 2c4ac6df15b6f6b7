title: Behind the wheel
emblem: 驾
words:
  - hanzi: 驾照
    pinyin: jiàzhào
    pos: [noun]
    glosses: [driver's license, driving license]
    examples:
      - zh: 我考了三次才{1}拿到驾照。
        en: It took me three tries to get my license.
  - hanzi: 驾驶
    pinyin: jiàshǐ
    pos: [verb]
    glosses: [to drive, to pilot]
    examples:
      - zh: 雨天驾驶要格外小心。
        en: Take extra care when driving in the rain.
  - hanzi: 安全带
    pinyin: ānquándài
    pos: [noun]
    glosses: [seat belt]
    measureWord: 条
    examples:
      - zh: 坐在后排也要系{jì}安全带。
        en: You have to wear a seat belt in the back, too.
  - hanzi: 汽油
    pinyin: qìyóu
    pos: [noun]
    glosses: [gasoline, gas, petrol]
    examples:
      - zh: 汽油又涨价了，还是坐地铁吧。
        en: Gas has gone up again, so let's take the subway.
  - hanzi: 车辆
    pinyin: chēliàng
    pos: [noun]
    glosses: [vehicles, cars]
    examples:
      - zh: 这条街周末禁止车辆通行。
        en: Vehicles are banned from this street on weekends.
  - hanzi: 车主
    pinyin: chēzhǔ
    pos: [noun]
    glosses: [vehicle owner]
    examples:
      - zh: 请这辆白车的车主把车开走。
        en: Would the owner of this white car please move it.
  - hanzi: 行驶
    pinyin: xíngshǐ
    pos: [verb]
    glosses: [to travel (of a vehicle)]
    examples:
      - zh: 列车正在高速行驶。
        en: The train is traveling at high speed.
  - hanzi: 超速
    pinyin: chāosù
    pos: [verb]
    glosses: [to speed, to exceed the speed limit]
    examples:
      - zh: 他因为超速被罚了两百元。
        en: He was fined two hundred yuan for speeding.
  - hanzi: 加速
    pinyin: jiāsù
    pos: [verb]
    glosses: [to speed up, to accelerate]
    examples:
      - zh: 最后一百米，他突然加速。
        en: He suddenly accelerated in the last hundred meters.
  - hanzi: 行人
    pinyin: xíngrén
    pos: [noun]
    glosses: [pedestrian]
    examples:
      - zh: 车辆应该让行人先走。
        en: Vehicles should let pedestrians go first.
  - hanzi: 堵
    pinyin: dǔ
    pos: [verb, adjective, measure word]
    glosses: [to block up, congested, (measure word for walls), to clog, jammed]
    examples:
      - zh: 下班时间路上特别堵。
        en: The roads are really jammed at the end of the workday.
      - zh: 两家之间只{zhǐ}隔着一堵墙。
        en: Only one wall separates the two homes.
  - hanzi: 绕
    pinyin: rào
    pos: [verb]
    glosses: [to go around, to make a detour, to wind]
    examples:
      - zh: 前面在修路，我们绕过去吧。
        en: There's roadwork ahead. Let's go around it.
  - hanzi: 撞
    pinyin: zhuàng
    pos: [verb]
    glosses: [to bump into, to crash into, to hit]
    examples:
      - zh: 他边走边看手机，撞到了树上。
        en: He was looking at his phone as he walked and bumped into a tree.
  - hanzi: 车祸
    pinyin: chēhuò
    pos: [noun]
    glosses: [car accident, car crash]
    measureWord: 场
    examples:
      - zh: 前面发生了车祸，路堵了。
        en: There's been a crash ahead and the road is blocked.
  - hanzi: 事故
    pinyin: shìgù
    pos: [noun]
    glosses: [accident]
    measureWord: 起
    examples:
      - zh: 开车看手机很容易出事故。
        en: Looking at your phone while driving easily causes accidents.
  - hanzi: 罚款
    pinyin: fákuǎn
    pos: [verb, noun]
    glosses: [fine, to fine, penalty]
    examples:
      - zh: 在这里停车要交罚款。
        en: You'll have to pay a fine if you park here.
  - hanzi: 标志
    pinyin: biāozhì
    pos: [noun, verb]
    glosses: [sign, symbol, to mark]
    examples:
      - zh: 路边有禁止停车的标志。
        en: There is a no-parking sign by the road.
      - zh: 这标志着一个新时代的开始。
        en: This marks the start of a new era.
  - hanzi: 通行
    pinyin: tōngxíng
    pos: [verb]
    glosses: [to pass through, to be in general use]
    examples:
      - zh: 雪停后，道路恢复了通行。
        en: The road reopened to traffic after the snow stopped.
  - hanzi: 弯
    pinyin: wān
    pos: [adjective, verb, noun]
    glosses: [curved, to bend, a bend]
    examples:
      - zh: 今晚的月亮是弯的。
        en: The moon is a crescent tonight.
      - zh: 前面有个弯，开慢点儿。
        en: There's a bend ahead. Slow down.
  - hanzi: 缓慢
    pinyin: huǎnmàn
    pos: [adjective]
    glosses: [slow, sluggish]
    examples:
      - zh: 路上车多，行驶缓慢。
        en: Traffic is heavy and moving slowly.
  - hanzi: 遵守
    pinyin: zūnshǒu
    pos: [verb]
    glosses: [to obey, to abide by, to follow (rules), to comply with]
    examples:
      - zh: 人人都要遵守交通规则。
        en: Everyone must obey the traffic rules.
  - hanzi: 违反
    pinyin: wéifǎn
    pos: [verb]
    glosses: [to violate (a rule), to break (a rule)]
    examples:
      - zh: 违反交通规则是很危险的。
        en: Violating traffic rules is dangerous.
  - hanzi: 超
    pinyin: chāo
    pos: [verb]
    glosses: [to exceed, to overtake, ultra- (before an adjective)]
    examples:
      - zh: 你的行李超了两公斤。
        en: Your luggage is two kilos over.
