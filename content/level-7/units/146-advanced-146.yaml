title: Advanced words 3626–3650
emblem: 资
words:
  - hanzi: 资历
    pinyin: zīlì
    pos: [noun]
    glosses: [qualifications and seniority]
  - hanzi: 总而言之
    pinyin: zǒng'éryánzhī
    pos: [phrase]
    glosses: [in short, in summary]
  - hanzi: 绩效
    pinyin: jìxiào
    pos: [noun]
    glosses: [work performance]
  - hanzi: 农民工
    pinyin: nóngmíngōng
    pos: [noun]
    glosses: [rural migrant worker]
  - hanzi: 旗袍
    pinyin: qípáo
    pos: [noun]
    glosses: [cheongsam]
  - hanzi: 顺应
    pinyin: shùnyìng
    pos: [verb]
    glosses: [to go along with]
  - hanzi: 瘟疫
    pinyin: wēnyì
    pos: [noun]
    glosses: [plague]
  - hanzi: 自私
    pinyin: zìsī
    pos: [adjective]
    glosses: [selfish]
  - hanzi: 吃苦
    pinyin: chīkǔ
    pos: [verb]
    glosses: [to bear hardship]
  - hanzi: 合唱
    pinyin: héchàng
    pos: [verb]
    glosses: [to sing in chorus, chorus]
  - hanzi: 激活
    pinyin: jīhuó
    pos: [verb]
    glosses: [to activate]
  - hanzi: 特此
    pinyin: tècǐ
    pos: [adverb]
    glosses: [hereby]
  - hanzi: 稳妥
    pinyin: wěntuǒ
    pos: [adjective]
    glosses: [safe and reliable]
  - hanzi: 吓人
    pinyin: xiàrén
    pos: [adjective]
    glosses: [frightening]
  - hanzi: 组装
    pinyin: zǔzhuāng
    pos: [verb]
    glosses: [to assemble]
  - hanzi: 稠
    pinyin: chóu
    pos: [adjective]
    glosses: [thick (of liquid), dense]
  - hanzi: 人质
    pinyin: rénzhì
    pos: [noun]
    glosses: [hostage]
  - hanzi: 失效
    pinyin: shīxiào
    pos: [verb]
    glosses: [to cease to be effective]
  - hanzi: 手头
    pinyin: shǒutóu
    pos: [noun]
    glosses: [at hand, one's finances]
  - hanzi: 想方设法
    pinyin: xiǎngfāng-shèfǎ
    pos: [phrase]
    glosses: [to try every means]
  - hanzi: 旋涡
    pinyin: xuánwō
    pos: [noun]
    glosses: [whirlpool]
  - hanzi: 丰盛
    pinyin: fēngshèng
    pos: [adjective]
    glosses: [sumptuous]
  - hanzi: 雇员
    pinyin: gùyuán
    pos: [noun]
    glosses: [employee]
  - hanzi: 家喻户晓
    pinyin: jiāyù-hùxiǎo
    pos: [phrase]
    glosses: [known to everyone]
  - hanzi: 萌发
    pinyin: méngfā
    pos: [verb]
    glosses: [to sprout]
