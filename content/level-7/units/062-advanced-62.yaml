title: Advanced words 1526–1550
emblem: 部
words:
  - hanzi: 部件
    pinyin: bùjiàn
    pos: [noun]
    glosses: [component]
  - hanzi: 下滑
    pinyin: xiàhuá
    pos: [verb]
    glosses: [to slide down]
  - hanzi: 胡说
    pinyin: húshuō
    pos: [verb]
    glosses: [to talk nonsense]
  - hanzi: 阶梯
    pinyin: jiētī
    pos: [noun]
    glosses: [flight of steps]
  - hanzi: 无线
    pinyin: wúxiàn
    pos: [adjective]
    glosses: [wireless]
  - hanzi: 下落
    pinyin: xiàluò
    pos: [noun, verb]
    glosses: [whereabouts, to fall]
  - hanzi: 结算
    pinyin: jiésuàn
    pos: [verb]
    glosses: [to settle accounts]
  - hanzi: 可笑
    pinyin: kěxiào
    pos: [adjective]
    glosses: [ridiculous]
  - hanzi: 凶猛
    pinyin: xiōngměng
    pos: [adjective]
    glosses: [fierce and powerful]
  - hanzi: 呐喊
    pinyin: nàhǎn
    pos: [verb]
    glosses: [to shout loudly]
  - hanzi: 余地
    pinyin: yúdì
    pos: [noun]
    glosses: [leeway]
  - hanzi: 仇恨
    pinyin: chóuhèn
    pos: [verb, noun]
    glosses: [to hate, hatred]
  - hanzi: 谷物
    pinyin: gǔwù
    pos: [noun]
    glosses: [grain]
  - hanzi: 青睐
    pinyin: qīnglài
    pos: [verb]
    glosses: [to favor]
  - hanzi: 震撼
    pinyin: zhènhàn
    pos: [verb]
    glosses: [to stun]
  - hanzi: 担子
    pinyin: dànzi
    pos: [noun]
    glosses: [burden]
  - hanzi: 牢固
    pinyin: láogù
    pos: [adjective]
    glosses: [firm]
  - hanzi: 行列
    pinyin: hángliè
    pos: [noun]
    glosses: [ranks]
  - hanzi: 境地
    pinyin: jìngdì
    pos: [noun]
    glosses: [predicament]
  - hanzi: 绳子
    pinyin: shéngzi
    pos: [noun]
    glosses: [rope]
  - hanzi: 增收
    pinyin: zēngshōu
    pos: [verb]
    glosses: [to increase income]
  - hanzi: 终止
    pinyin: zhōngzhǐ
    pos: [verb]
    glosses: [to terminate]
  - hanzi: 碟
    pinyin: dié
    pos: [noun]
    glosses: [small plate, disc]
  - hanzi: 计较
    pinyin: jìjiào
    pos: [verb]
    glosses: [to fuss over]
  - hanzi: 寂静
    pinyin: jìjìng
    pos: [adjective]
    glosses: [silent]
