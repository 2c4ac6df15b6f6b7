title: Advanced words 5526–5550
emblem: 借
words:
  - hanzi: 借条
    pinyin: jiètiáo
    pos: [noun]
    glosses: [IOU for a loan]
  - hanzi: 励志
    pinyin: lìzhì
    pos: [verb]
    glosses: [to motivate oneself to succeed, inspirational]
  - hanzi: 自负
    sense: 1
    pinyin: zìfù
    pos: [verb]
    glosses: [to bear responsibility oneself]
  - hanzi: 自负
    sense: 2
    pinyin: zìfù
    pos: [adjective]
    glosses: [conceited]
  - hanzi: 打盹儿
    pinyin: dǎdǔnr
    pos: [verb]
    glosses: [to doze]
  - hanzi: 挂失
    pinyin: guàshī
    pos: [verb]
    glosses: [to report the loss of]
  - hanzi: 禾苗
    pinyin: hémiáo
    pos: [noun]
    glosses: [grain seedling]
  - hanzi: 礼尚往来
    pinyin: lǐshàngwǎnglái
    pos: [phrase]
    glosses: [courtesy calls for reciprocity]
  - hanzi: 喜洋洋
    pinyin: xǐyángyáng
    pos: [adjective]
    glosses: [beaming with joy]
  - hanzi: 搞鬼
    pinyin: gǎoguǐ
    pos: [verb]
    glosses: [to play tricks]
  - hanzi: 忌口
    pinyin: jìkǒu
    pos: [verb]
    glosses: [to avoid certain foods]
  - hanzi: 欠条
    pinyin: qiàntiáo
    pos: [noun]
    glosses: [IOU]
  - hanzi: 转机
    sense: 2
    pinyin: zhuǎnjī
    pos: [noun]
    glosses: [turn for the better]
  - hanzi: 一毛不拔
    pinyin: yìmáo-bùbá
    pos: [phrase]
    glosses: [extremely stingy]
  - hanzi: 主题曲
    pinyin: zhǔtíqǔ
    pos: [noun]
    glosses: [theme song]
  - hanzi: 好胜
    pinyin: hàoshèng
    pos: [adjective]
    glosses: [eager to win]
  - hanzi: 喜糖
    pinyin: xǐtáng
    pos: [noun]
    glosses: [wedding candy]
  - hanzi: 义工
    pinyin: yìgōng
    pos: [noun]
    glosses: [volunteer]
  - hanzi: 知足常乐
    pinyin: zhīzú-chánglè
    pos: [phrase]
    glosses: [contentment brings happiness]
  - hanzi: 刻舟求剑
    pinyin: kèzhōu-qiújiàn
    pos: [phrase]
    glosses: [to ignore changed circumstances]
  - hanzi: 申领
    pinyin: shēnlǐng
    pos: [verb]
    glosses: [to apply for]
  - hanzi: 追尾
    pinyin: zhuīwěi
    pos: [verb]
    glosses: [to rear-end]
  - hanzi: 马后炮
    pinyin: mǎhòupào
    pos: [noun]
    glosses: [belated advice or action]
  - hanzi: 纳闷儿
    pinyin: nàmènr
    pos: [verb]
    glosses: [to be puzzled]
  - hanzi: 大意
    pinyin: dàyi
    pos: [adjective]
    glosses: [careless]
