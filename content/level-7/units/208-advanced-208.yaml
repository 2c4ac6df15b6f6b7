title: Advanced words 5176–5200
emblem: 定
words:
  - hanzi: 定做
    pinyin: dìngzuò
    pos: [verb]
    glosses: [to have made to order]
  - hanzi: 眉开眼笑
    pinyin: méikāi-yǎnxiào
    pos: [phrase]
    glosses: [to beam with joy]
  - hanzi: 奶酪
    pinyin: nǎilào
    pos: [noun]
    glosses: [cheese]
  - hanzi: 年轮
    pinyin: niánlún
    pos: [noun]
    glosses: [tree ring]
  - hanzi: 起跑线
    pinyin: qǐpǎoxiàn
    pos: [noun]
    glosses: [starting line]
  - hanzi: 求证
    pinyin: qiúzhèng
    pos: [verb]
    glosses: [to seek confirmation]
  - hanzi: 冗长
    pinyin: rǒngcháng
    pos: [adjective]
    glosses: [tediously long]
  - hanzi: 守信
    pinyin: shǒuxìn
    pos: [verb]
    glosses: [to keep one's word]
  - hanzi: 自在
    pinyin: zìzai
    pos: [adjective]
    glosses: [at ease]
  - hanzi: 作息
    pinyin: zuòxī
    pos: [verb]
    glosses: [to work and rest, daily routine]
  - hanzi: 对症下药
    pinyin: duìzhèng-xiàyào
    pos: [phrase]
    glosses: [to suit the remedy to the problem]
  - hanzi: 露营
    pinyin: lùyíng
    pos: [verb]
    glosses: [to camp, camping]
  - hanzi: 勤俭
    pinyin: qínjiǎn
    pos: [adjective]
    glosses: [hardworking and thrifty]
  - hanzi: 生命线
    pinyin: shēngmìngxiàn
    pos: [noun]
    glosses: [lifeline]
  - hanzi: 打喷嚏
    pinyin: dǎ pēntì
    pos: [phrase]
    glosses: [to sneeze]
  - hanzi: 峰会
    pinyin: fēnghuì
    pos: [noun]
    glosses: [summit meeting, summit]
  - hanzi: 嘉年华
    pinyin: jiāniánhuá
    pos: [noun]
    glosses: [carnival]
  - hanzi: 空间站
    pinyin: kōngjiānzhàn
    pos: [noun]
    glosses: [space station]
  - hanzi: 热腾腾
    pinyin: rèténgténg
    pos: [adjective]
    glosses: [steaming hot]
  - hanzi: 退步
    pinyin: tuìbù
    pos: [verb]
    glosses: [to regress]
  - hanzi: 土生土长
    pinyin: tǔshēng-tǔzhǎng
    pos: [phrase]
    glosses: [born and raised locally]
  - hanzi: 一针见血
    pinyin: yìzhēn-jiànxiě
    pos: [phrase]
    glosses: [to hit the nail on the head]
  - hanzi: 晕头转向
    pinyin: yūntóu-zhuànxiàng
    pos: [phrase]
    glosses: [dizzy and disoriented]
  - hanzi: 解渴
    pinyin: jiěkě
    pos: [verb]
    glosses: [to quench thirst]
  - hanzi: 溜达
    pinyin: liūda
    pos: [verb]
    glosses: [to stroll]
