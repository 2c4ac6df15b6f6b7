title: Advanced words 5476–5500
emblem: 时
words:
  - hanzi: 时好时坏
    pinyin: shíhǎo-shíhuài
    pos: [phrase]
    glosses: ["sometimes good, sometimes bad"]
  - hanzi: 压轴
    pinyin: yāzhòu
    pos: [verb, noun]
    glosses: [to be the climax of a show, grand finale]
  - hanzi: 秉持
    pinyin: bǐngchí
    pos: [verb]
    glosses: [to uphold]
  - hanzi: 筛查
    pinyin: shāichá
    pos: [verb]
    glosses: [to screen]
  - hanzi: 守株待兔
    pinyin: shǒuzhū-dàitù
    pos: [phrase]
    glosses: [to wait idly for luck]
  - hanzi: 烘焙
    pinyin: hōngbèi
    pos: [verb]
    glosses: [to bake, baking]
  - hanzi: 画龙点睛
    pinyin: huàlóng-diǎnjīng
    pos: [phrase]
    glosses: [to add the finishing touch]
  - hanzi: 忌妒
    pinyin: jìdu
    pos: [verb]
    glosses: [to envy, jealous]
  - hanzi: 精彩纷呈
    pinyin: jīngcǎi-fēnchéng
    pos: [phrase]
    glosses: [full of highlights]
  - hanzi: 南辕北辙
    pinyin: nányuán-běizhé
    pos: [phrase]
    glosses: [to act contrary to one's goal]
  - hanzi: 跑龙套
    pinyin: pǎo lóngtào
    pos: [phrase]
    glosses: [to play a bit part]
  - hanzi: 絮叨
    pinyin: xùdao
    pos: [adjective, verb]
    glosses: [long-winded, to ramble on]
  - hanzi: 沾光
    pinyin: zhānguāng
    pos: [verb]
    glosses: [to benefit by association]
  - hanzi: 大有可为
    pinyin: dàyǒu-kěwéi
    pos: [phrase]
    glosses: [to have great prospects]
  - hanzi: 风吹雨打
    pinyin: fēngchuī-yǔdǎ
    pos: [phrase]
    glosses: [to be battered by the elements]
  - hanzi: 个头儿
    pinyin: gètóur
    pos: [noun]
    glosses: [height, size]
  - hanzi: 卸载
    pinyin: xièzài
    pos: [verb]
    glosses: [to uninstall, to unload]
  - hanzi: 怡然自得
    pinyin: yírán-zìdé
    pos: [phrase]
    glosses: [happy and content]
  - hanzi: 制服
    sense: 1
    pinyin: zhìfú
    pos: [noun]
    glosses: [uniform]
  - hanzi: 制服
    sense: 2
    pinyin: zhìfú
    pos: [verb]
    glosses: [to subdue]
  - hanzi: 打下手
    pinyin: dǎ xiàshǒu
    pos: [phrase]
    glosses: [to act as an assistant]
  - hanzi: 东奔西走
    pinyin: dōngbēn-xīzǒu
    pos: [phrase]
    glosses: [to rush here and there]
  - hanzi: 峰回路转
    pinyin: fēnghuí-lùzhuǎn
    traditional: 峰迴路轉
    pos: [phrase]
    glosses: [to take an unexpected turn for the better]
  - hanzi: 苦尽甘来
    pinyin: kǔjìn-gānlái
    pos: [phrase]
    glosses: [good times follow hardship]
  - hanzi: 深情厚谊
    pinyin: shēnqíng-hòuyì
    pos: [phrase]
    glosses: [profound friendship]
