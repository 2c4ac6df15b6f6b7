title: Advanced words 3851–3875
emblem: 悠
words:
  - hanzi: 悠闲
    pinyin: yōuxián
    pos: [adjective]
    glosses: [leisurely]
  - hanzi: 折
    pinyin: shé
    pos: [verb]
    glosses: [to snap, to lose money]
  - hanzi: 跟进
    pinyin: gēnjìn
    pos: [verb]
    glosses: [to follow up]
  - hanzi: 徒步
    pinyin: túbù
    pos: [adverb]
    glosses: [on foot, to hike]
  - hanzi: 孝顺
    pinyin: xiàoshùn
    pos: [verb]
    glosses: [to be dutiful to one's parents]
  - hanzi: 胆量
    pinyin: dǎnliàng
    pos: [noun]
    glosses: [courage]
  - hanzi: 分红
    pinyin: fēnhóng
    pos: [verb]
    glosses: [to pay dividends]
  - hanzi: 共鸣
    pinyin: gòngmíng
    pos: [verb]
    glosses: [to resonate, resonance, empathy]
  - hanzi: 呼救
    pinyin: hūjiù
    pos: [verb]
    glosses: [to call for help]
  - hanzi: 阎王
    pinyin: Yánwang
    pos: [noun]
    glosses: [King of Hell]
  - hanzi: 责怪
    pinyin: zéguài
    pos: [verb]
    glosses: [to blame]
  - hanzi: 淡化
    pinyin: dànhuà
    pos: [verb]
    glosses: [to play down, to desalinate]
  - hanzi: 低调
    pinyin: dīdiào
    pos: [noun, adjective]
    glosses: [low-key, low profile]
  - hanzi: 寒暄
    pinyin: hánxuān
    pos: [verb]
    glosses: [to exchange pleasantries]
  - hanzi: 开场白
    pinyin: kāichǎngbái
    pos: [noun]
    glosses: [opening remarks]
  - hanzi: 谋划
    pinyin: móuhuà
    pos: [verb]
    glosses: [to plan]
  - hanzi: 寝室
    pinyin: qǐnshì
    pos: [noun]
    glosses: [dormitory room]
  - hanzi: 说谎
    pinyin: shuōhuǎng
    pos: [verb]
    glosses: [to lie]
  - hanzi: 坦白
    pinyin: tǎnbái
    pos: [adjective, verb]
    glosses: [frank, to confess]
  - hanzi: 探亲
    pinyin: tànqīn
    pos: [verb]
    glosses: [to visit relatives]
  - hanzi: 玩弄
    pinyin: wánnòng
    pos: [verb]
    glosses: [to toy with]
  - hanzi: 一无所知
    pinyin: yìwúsuǒzhī
    pos: [phrase]
    glosses: [to know nothing]
  - hanzi: 执着
    pinyin: zhízhuó
    pos: [adjective]
    glosses: [persistent]
  - hanzi: 鄙视
    pinyin: bǐshì
    pos: [verb]
    glosses: [to despise]
  - hanzi: 窗帘
    pinyin: chuānglián
    pos: [noun]
    glosses: [curtain]
