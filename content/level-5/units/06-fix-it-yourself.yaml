title: Fix it yourself
emblem: 修
words:
  - hanzi: 工具
    pinyin: gōngjù
    pos: [noun]
    glosses: [tool]
    examples:
      - zh: 没有工具，我修不了{liǎo}车。
        en: I can't fix the car without tools.
  - hanzi: 安装
    pinyin: ānzhuāng
    pos: [verb]
    glosses: [to install]
    examples:
      - zh: 师傅明天来安装洗衣机。
        en: A technician is coming tomorrow to install the washing machine.
  - hanzi: 维修
    pinyin: wéixiū
    pos: [verb]
    glosses: [to repair, to service, maintenance, to fix]
    examples:
      - zh: 电梯正在维修，请走楼梯。
        en: The elevator is under repair. Please take the stairs.
  - hanzi: 动手
    pinyin: dòngshǒu
    pos: [verb]
    glosses: [to get to work, to do by hand, to hit someone]
    examples:
      - zh: 这个书架是我自己动手做的。
        en: I made this bookshelf with my own hands.
  - hanzi: 剪刀
    pinyin: jiǎndāo
    pos: [noun]
    glosses: [scissors]
    measureWord: 把
    examples:
      - zh: 用剪刀把{bǎ}包裹打开吧。
        en: Open the package with scissors.
  - hanzi: 剪
    pinyin: jiǎn
    pos: [verb]
    glosses: [to cut (with scissors)]
    examples:
      - zh: 她把头发剪短了。
        en: She had her hair cut short.
  - hanzi: 拆
    pinyin: chāi
    pos: [verb]
    glosses: [to take apart, to tear open, to demolish]
    examples:
      - zh: 孩子们忙着拆礼物。
        en: The children are busy opening presents.
  - hanzi: 贴
    pinyin: tiē
    pos: [verb]
    glosses: [to stick, to paste, to glue, to post, to keep close to]
    examples:
      - zh: 别忘了在信封上贴邮票。
        en: Don't forget to put a stamp on the envelope.
  - hanzi: 插
    pinyin: chā
    pos: [verb]
    glosses: [to insert, to stick in, to plug in]
    examples:
      - zh: 她把玫瑰插在瓶子里。
        en: She put the roses in a bottle.
  - hanzi: 漏
    pinyin: lòu
    pos: [verb]
    glosses: [to leak, to leave out]
    examples:
      - zh: 这个杯子漏水。
        en: This cup leaks.
  - hanzi: 毛病
    pinyin: máobìng
    pos: [noun]
    glosses: [fault, bad habit, ailment, problem]
    examples:
      - zh: 这台电脑老是出毛病。
        en: This computer keeps acting up.
  - hanzi: 电器
    pinyin: diànqì
    pos: [noun]
    glosses: [electrical appliance, appliance]
    examples:
      - zh: 出门前请关掉所有电器。
        en: Please turn off all appliances before going out.
  - hanzi: 家电
    pinyin: jiādiàn
    pos: [noun]
    glosses: [home appliances]
    examples:
      - zh: 这套房子家具、家电都有。
        en: This apartment comes with furniture and appliances.
  - hanzi: 电池
    pinyin: diànchí
    pos: [noun]
    glosses: [battery]
    measureWord: 节
    examples:
      - zh: 闹钟不走了，该换电池了。
        en: The alarm clock has stopped. It needs a new battery.
  - hanzi: 更换
    pinyin: gēnghuàn
    pos: [verb]
    glosses: [to replace, to change]
    examples:
      - zh: 电池坏了可以免费更换。
        en: A faulty battery can be replaced for free.
  - hanzi: 玻璃
    pinyin: bōli
    pos: [noun]
    glosses: [glass (material)]
    measureWord: 块
    examples:
      - zh: 足球把窗户上的玻璃打碎了。
        en: The soccer ball smashed the window glass.
  - hanzi: 木头
    pinyin: mùtou
    pos: [noun]
    glosses: [wood]
    measureWord: 块
    examples:
      - zh: 这些玩具都是木头做的。
        en: These toys are all made of wood.
  - hanzi: 碎
    pinyin: suì
    pos: [verb, adjective]
    glosses: [to shatter, broken into pieces, to break]
    examples:
      - zh: 杯子掉到地{dì}上，碎了。
        en: The cup fell on the floor and shattered.
  - hanzi: 断
    pinyin: duàn
    pos: [verb]
    glosses: [to break, to cut off]
    examples:
      - zh: 我的铅笔又断了。
        en: My pencil broke again.
  - hanzi: 洞
    pinyin: dòng
    pos: [noun]
    glosses: [hole, cave]
    measureWord: 个
    examples:
      - zh: 我的袜子破了一个洞。
        en: I've got a hole in my sock.
  - hanzi: 固定
    pinyin: gùdìng
    pos: [verb]
    glosses: [to fix in place, fixed, to fasten]
    examples:
      - zh: 请把书架固定在墙上。
        en: Please fix the bookshelf to the wall.
  - hanzi: 安
    pinyin: ān
    pos: [adjective, verb]
    glosses: [to install, calm, at ease, to set up (a home)]
    examples:
      - zh: 卧室里新安了一台空调。
        en: A new air conditioner was installed in the bedroom.
      - zh: 孩子回来了，她的心才安下来。
        en: She felt at ease only once her child was home.
  - hanzi: 搞
    pinyin: gǎo
    pos: [verb]
    glosses: [to do, to get (something done)]
    examples:
      - zh: 我还没搞清楚他的意思。
        en: I still haven't figured out what he means.
  - hanzi: 电动
    pinyin: diàndòng
    pos: [adjective]
    glosses: [electric, power-driven]
    examples:
      - zh: 我习惯用电动牙刷。
        en: I'm used to an electric toothbrush.
