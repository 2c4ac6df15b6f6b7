title: Advanced words 4751–4775
emblem: 奸
words:
  - hanzi: 奸诈
    pinyin: jiānzhà
    pos: [adjective]
    glosses: [treacherous]
  - hanzi: 脚踏实地
    pinyin: jiǎotàshídì
    pos: [phrase]
    glosses: [down-to-earth]
  - hanzi: 积淀
    pinyin: jīdiàn
    pos: [verb, noun]
    glosses: [to build up over time, accumulated heritage]
  - hanzi: 利弊
    pinyin: lìbì
    pos: [noun]
    glosses: [pros and cons]
  - hanzi: 立交桥
    pinyin: lìjiāoqiáo
    pos: [noun]
    glosses: [highway interchange]
  - hanzi: 纽扣
    pinyin: niǔkòu
    pos: [noun]
    glosses: [button]
  - hanzi: 确凿
    pinyin: quèzáo
    pos: [adjective]
    glosses: [conclusive]
  - hanzi: 循序渐进
    pinyin: xúnxù-jiànjìn
    pos: [phrase]
    glosses: [to proceed step by step]
  - hanzi: 逾期
    pinyin: yúqī
    pos: [verb]
    glosses: [to be overdue]
  - hanzi: 自首
    pinyin: zìshǒu
    pos: [verb]
    glosses: [to turn oneself in]
  - hanzi: 保鲜
    pinyin: bǎoxiān
    pos: [verb]
    glosses: [to keep fresh]
  - hanzi: 操劳
    pinyin: cāoláo
    pos: [verb]
    glosses: [to toil]
  - hanzi: 翠绿
    pinyin: cuìlǜ
    pos: [adjective]
    glosses: [emerald green]
  - hanzi: 单价
    pinyin: dānjià
    pos: [noun]
    glosses: [unit price]
  - hanzi: 来龙去脉
    pinyin: láilóng-qùmài
    pos: [phrase]
    glosses: [the whole story]
  - hanzi: 烈日
    pinyin: lièrì
    pos: [noun]
    glosses: [scorching sun]
  - hanzi: 年迈
    pinyin: niánmài
    pos: [adjective]
    glosses: [aged]
  - hanzi: 饶恕
    pinyin: ráoshù
    pos: [verb]
    glosses: [to pardon]
  - hanzi: 波折
    pinyin: bōzhé
    pos: [noun]
    glosses: [twists and turns]
  - hanzi: 灯泡
    pinyin: dēngpào
    pos: [noun]
    glosses: [light bulb]
  - hanzi: 兢兢业业
    pinyin: jīngjīngyèyè
    pos: [adjective]
    glosses: [conscientious]
  - hanzi: 卡通
    pinyin: kǎtōng
    pos: [noun]
    glosses: [cartoon]
  - hanzi: 夸耀
    pinyin: kuāyào
    pos: [verb]
    glosses: [to boast of]
  - hanzi: 量化
    pinyin: liànghuà
    pos: [verb]
    glosses: [to quantify]
  - hanzi: 吝啬
    pinyin: lìnsè
    pos: [adjective]
    glosses: [stingy]
