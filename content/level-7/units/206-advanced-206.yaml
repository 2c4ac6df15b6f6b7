title: Advanced words 5126–5150
emblem: 容
words:
  - hanzi: 容光焕发
    pinyin: róngguāng-huànfā
    pos: [phrase]
    glosses: [radiant]
  - hanzi: 调料
    pinyin: tiáoliào
    pos: [noun]
    glosses: [seasoning]
  - hanzi: 微波炉
    pinyin: wēibōlú
    pos: [noun]
    glosses: [microwave oven]
  - hanzi: 形影不离
    pinyin: xíngyǐng-bùlí
    pos: [phrase]
    glosses: [inseparable]
  - hanzi: 预售
    pinyin: yùshòu
    pos: [verb]
    glosses: [to sell in advance]
  - hanzi: 经度
    pinyin: jīngdù
    pos: [noun]
    glosses: [longitude]
  - hanzi: 开天辟地
    pinyin: kāitiān-pìdì
    pos: [phrase]
    glosses: [since the dawn of time, groundbreaking]
  - hanzi: 勤工俭学
    pinyin: qíngōng-jiǎnxué
    pos: [phrase]
    glosses: [to work while studying]
  - hanzi: 掏腰包
    pinyin: tāo yāobāo
    pos: [phrase]
    glosses: [to pay out of pocket]
  - hanzi: 物证
    pinyin: wùzhèng
    pos: [noun]
    glosses: [physical evidence]
  - hanzi: 半途而废
    pinyin: bàntú'érfèi
    pos: [phrase]
    glosses: [to give up halfway]
  - hanzi: 笨蛋
    pinyin: bèndàn
    pos: [noun]
    glosses: [idiot]
  - hanzi: 剪辑
    pinyin: jiǎnjí
    pos: [verb]
    glosses: [to edit film or audio, editing]
  - hanzi: 潦草
    pinyin: liáocǎo
    pos: [adjective]
    glosses: [scrawled, sloppy]
  - hanzi: 绕行
    pinyin: ràoxíng
    pos: [verb]
    glosses: [to detour]
  - hanzi: 似曾相识
    pinyin: sìcéng-xiāngshí
    pos: [phrase]
    glosses: [to seem familiar]
  - hanzi: 停业
    pinyin: tíngyè
    pos: [verb]
    glosses: [to close for business]
  - hanzi: 营利
    pinyin: yínglì
    pos: [verb]
    glosses: [to seek profit]
  - hanzi: 酌情
    pinyin: zhuóqíng
    pos: [verb]
    glosses: [to use one's discretion]
  - hanzi: 码
    sense: 1
    pinyin: mǎ
    pos: [measure word]
    glosses: [(measure word for matters of one kind), yard (length)]
  - hanzi: 码
    sense: 2
    pinyin: mǎ
    pos: [verb]
    glosses: [to stack]
  - hanzi: 晃
    pinyin: huàng
    pos: [verb]
    glosses: [to sway]
  - hanzi: 晃
    pinyin: huǎng
    pos: [verb]
    glosses: [to dazzle, to flash past]
  - hanzi: 持之以恒
    pinyin: chízhī-yǐhéng
    pos: [phrase]
    glosses: [to persevere]
  - hanzi: 胆小鬼
    pinyin: dǎnxiǎoguǐ
    pos: [noun]
    glosses: [coward]
