title: Advanced words 4801–4825
emblem: 触
words:
  - hanzi: 触觉
    pinyin: chùjué
    pos: [noun]
    glosses: [sense of touch]
  - hanzi: 七嘴八舌
    pinyin: qīzuǐ-bāshé
    pos: [phrase]
    glosses: [all talking at once]
  - hanzi: 修长
    pinyin: xiūcháng
    pos: [adjective]
    glosses: [tall and slender]
  - hanzi: 有声有色
    pinyin: yǒushēng-yǒusè
    pos: [phrase]
    glosses: [vivid and lively]
  - hanzi: 防火墙
    pinyin: fánghuǒqiáng
    pos: [noun]
    glosses: [firewall]
  - hanzi: 俊俏
    pinyin: jùnqiào
    pos: [adjective]
    glosses: [pretty]
  - hanzi: 联欢
    pinyin: liánhuān
    pos: [verb]
    glosses: [to have a get-together]
  - hanzi: 水落石出
    pinyin: shuǐluò-shíchū
    pos: [phrase]
    glosses: [the truth comes to light]
  - hanzi: 应有尽有
    pinyin: yīngyǒu-jìnyǒu
    pos: [phrase]
    glosses: [to have everything one could want]
  - hanzi: 炊烟
    pinyin: chuīyān
    pos: [noun]
    glosses: [smoke from kitchen chimneys]
  - hanzi: 辞退
    pinyin: cítuì
    pos: [verb]
    glosses: [to dismiss from a job]
  - hanzi: 璀璨
    pinyin: cuǐcàn
    pos: [adjective]
    glosses: [dazzling]
  - hanzi: 淡季
    pinyin: dànjì
    pos: [noun]
    glosses: [off-season]
  - hanzi: 风土人情
    pinyin: fēngtǔ-rénqíng
    pos: [phrase]
    glosses: [local customs and conditions]
  - hanzi: 高见
    pinyin: gāojiàn
    pos: [noun]
    glosses: [your esteemed opinion]
  - hanzi: 举世瞩目
    pinyin: jǔshì-zhǔmù
    pos: [phrase]
    glosses: [to attract worldwide attention]
  - hanzi: 渺小
    pinyin: miǎoxiǎo
    pos: [adjective]
    glosses: [tiny and insignificant]
  - hanzi: 弄虚作假
    pinyin: nòngxū-zuòjiǎ
    pos: [phrase]
    glosses: [to resort to fraud]
  - hanzi: 窃取
    pinyin: qièqǔ
    pos: [verb]
    glosses: [to steal]
  - hanzi: 如一
    pinyin: rúyī
    pos: [verb]
    glosses: [to be consistent]
  - hanzi: 续航
    pinyin: xùháng
    pos: [verb]
    glosses: [to run without refueling or recharging, battery life, range]
  - hanzi: 一丝不苟
    pinyin: yìsī-bùgǒu
    pos: [phrase]
    glosses: [meticulous]
  - hanzi: 油腻
    pinyin: yóunì
    pos: [adjective, noun]
    glosses: [greasy, oily food]
  - hanzi: 预兆
    pinyin: yùzhào
    pos: [noun, verb]
    glosses: [omen, to portend]
  - hanzi: 抄袭
    pinyin: chāoxí
    pos: [verb]
    glosses: [to plagiarize, plagiarism]
