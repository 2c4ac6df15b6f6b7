title: Advanced words 5351–5375
emblem: 精
words:
  - hanzi: 精益求精
    pinyin: jīngyìqiújīng
    pos: [phrase]
    glosses: [to keep striving for perfection]
  - hanzi: 水龙头
    pinyin: shuǐlóngtóu
    pos: [noun]
    glosses: [faucet, tap]
  - hanzi: 凋谢
    pinyin: diāoxiè
    pos: [verb]
    glosses: [to wither and fall]
  - hanzi: 过奖
    pinyin: guòjiǎng
    pos: [verb]
    glosses: [to praise too highly]
  - hanzi: 活期
    pinyin: huóqī
    pos: [adjective]
    glosses: [on demand (of a bank deposit)]
  - hanzi: 解约
    pinyin: jiěyuē
    pos: [verb]
    glosses: [to cancel a contract]
  - hanzi: 急中生智
    pinyin: jízhōng-shēngzhì
    pos: [phrase]
    glosses: [to think fast in an emergency]
  - hanzi: 难得一见
    pinyin: nándé yí jiàn
    pos: [phrase]
    glosses: [rarely seen]
  - hanzi: 破案
    pinyin: pò'àn
    pos: [verb]
    glosses: [to solve a case]
  - hanzi: 请帖
    pinyin: qǐngtiě
    pos: [noun]
    glosses: [written invitation]
  - hanzi: 蚊帐
    pinyin: wénzhàng
    pos: [noun]
    glosses: [mosquito net]
  - hanzi: 远近闻名
    pinyin: yuǎnjìn-wénmíng
    pos: [phrase]
    glosses: [known far and wide]
  - hanzi: 原装
    pinyin: yuánzhuāng
    pos: [adjective]
    glosses: [factory-original]
  - hanzi: 绊脚石
    pinyin: bànjiǎoshí
    pos: [noun]
    glosses: [stumbling block]
  - hanzi: 欢声笑语
    pinyin: huānshēng-xiàoyǔ
    pos: [phrase]
    glosses: [happy chatter and laughter]
  - hanzi: 绘声绘色
    pinyin: huìshēng-huìsè
    pos: [phrase]
    glosses: [vividly described]
  - hanzi: 暖烘烘
    pinyin: nuǎnhōnghōng
    pos: [adjective]
    glosses: [toasty warm]
  - hanzi: 受益匪浅
    pinyin: shòuyì-fěiqiǎn
    pos: [phrase]
    glosses: [to benefit greatly]
  - hanzi: 耍赖
    pinyin: shuǎlài
    pos: [verb]
    glosses: [to act shamelessly]
  - hanzi: 野餐
    pinyin: yěcān
    pos: [verb, noun]
    glosses: [picnic, to have a picnic]
  - hanzi: 一概而论
    pinyin: yígài'érlùn
    pos: [phrase]
    glosses: [to generalize]
  - hanzi: 一揽子
    pinyin: yìlǎnzi
    pos: [adjective]
    glosses: [as a package]
  - hanzi: 约定俗成
    pinyin: yuēdìng-súchéng
    pos: [phrase]
    glosses: [established by usage]
  - hanzi: 爱不释手
    pinyin: àibúshìshǒu
    pos: [phrase]
    glosses: [to like too much to put down]
  - hanzi: 更衣室
    pinyin: gēngyīshì
    pos: [noun]
    glosses: [changing room]
