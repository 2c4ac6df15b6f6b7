title: Advanced words 4226–4250
emblem: 无
words:
  - hanzi: 无动于衷
    pinyin: wúdòngyúzhōng
    pos: [phrase]
    glosses: [unmoved]
  - hanzi: 相提并论
    pinyin: xiāngtí-bìnglùn
    pos: [phrase]
    glosses: [to put on a par]
  - hanzi: 鲜活
    pinyin: xiānhuó
    pos: [adjective]
    glosses: [fresh and alive]
  - hanzi: 成全
    pinyin: chéngquán
    pos: [verb]
    glosses: [to help someone achieve a wish]
  - hanzi: 光明磊落
    pinyin: guāngmíng-lěiluò
    pos: [phrase]
    glosses: [open and aboveboard]
  - hanzi: 楷模
    pinyin: kǎimó
    pos: [noun]
    glosses: [role model]
  - hanzi: 纳税人
    pinyin: nàshuìrén
    pos: [noun]
    glosses: [taxpayer]
  - hanzi: 年画
    pinyin: niánhuà
    pos: [noun]
    glosses: [New Year picture]
  - hanzi: 气泡
    pinyin: qìpào
    pos: [noun]
    glosses: [bubble]
  - hanzi: 调试
    pinyin: tiáoshì
    pos: [verb]
    glosses: [to test and adjust, to debug]
  - hanzi: 安详
    pinyin: ānxiáng
    pos: [adjective]
    glosses: [serene]
  - hanzi: 筹码
    pinyin: chóumǎ
    pos: [noun]
    glosses: [bargaining chip]
  - hanzi: 打消
    pinyin: dǎxiāo
    pos: [verb]
    glosses: [to dispel]
  - hanzi: 恩怨
    pinyin: ēnyuàn
    pos: [noun]
    glosses: [old grudges and favors]
  - hanzi: 病症
    pinyin: bìngzhèng
    pos: [noun]
    glosses: [illness]
  - hanzi: 不景气
    pinyin: bùjǐngqì
    pos: [adjective]
    glosses: [in a slump]
  - hanzi: 传单
    pinyin: chuándān
    pos: [noun]
    glosses: [leaflet]
  - hanzi: 底子
    pinyin: dǐzi
    pos: [noun]
    glosses: [grounding, foundation]
  - hanzi: 矫正
    pinyin: jiǎozhèng
    pos: [verb]
    glosses: [to correct]
  - hanzi: 敬礼
    pinyin: jìnglǐ
    pos: [verb]
    glosses: [to salute]
  - hanzi: 境遇
    pinyin: jìngyù
    pos: [noun]
    glosses: [circumstances]
  - hanzi: 鞠躬
    pinyin: jūgōng
    pos: [verb]
    glosses: [to bow]
  - hanzi: 牢骚
    pinyin: láosāo
    pos: [noun]
    glosses: [grumbling]
  - hanzi: 免职
    pinyin: miǎnzhí
    pos: [verb]
    glosses: [to remove from a post]
  - hanzi: 评委
    pinyin: píngwěi
    pos: [noun]
    glosses: [judge on a panel]
