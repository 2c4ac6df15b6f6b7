title: Advanced words 4876–4900
emblem: 无
words:
  - hanzi: 无边无际
    pinyin: wúbiān-wújì
    pos: [phrase]
    glosses: [boundless]
  - hanzi: 心安理得
    pinyin: xīn'ān-lǐdé
    pos: [phrase]
    glosses: [with a clear conscience]
  - hanzi: 一塌糊涂
    pinyin: yìtāhútú
    pos: [phrase]
    glosses: [in a complete mess]
  - hanzi: 执照
    pinyin: zhízhào
    pos: [noun]
    glosses: [license]
  - hanzi: 重中之重
    pinyin: zhòngzhōngzhīzhòng
    pos: [phrase]
    glosses: [the highest priority]
  - hanzi: 标点
    pinyin: biāodiǎn
    pos: [noun]
    glosses: [punctuation]
  - hanzi: 藏匿
    pinyin: cángnì
    pos: [verb]
    glosses: [to conceal]
  - hanzi: 痴心
    pinyin: chīxīn
    pos: [noun, adjective]
    glosses: [infatuation, infatuated]
  - hanzi: 俯首
    pinyin: fǔshǒu
    pos: [verb]
    glosses: [to bow one's head]
  - hanzi: 离奇
    pinyin: líqí
    pos: [adjective]
    glosses: [bizarre]
  - hanzi: 票房
    pinyin: piàofáng
    pos: [noun]
    glosses: [box office]
  - hanzi: 盛夏
    pinyin: shèngxià
    pos: [noun]
    glosses: [midsummer]
  - hanzi: 无可厚非
    pinyin: wúkěhòufēi
    pos: [phrase]
    glosses: [hardly blameworthy]
  - hanzi: 无忧无虑
    pinyin: wúyōu-wúlǜ
    pos: [phrase]
    glosses: [carefree]
  - hanzi: 许愿
    pinyin: xǔyuàn
    pos: [verb]
    glosses: [to make a wish]
  - hanzi: 引人入胜
    pinyin: yǐnrén-rùshèng
    pos: [phrase]
    glosses: [fascinating]
  - hanzi: 标致
    pinyin: biāozhì
    traditional: 標緻
    pos: [adjective]
    glosses: [good-looking]
  - hanzi: 错位
    pinyin: cuòwèi
    pos: [verb]
    glosses: [to be out of place, to dislocate]
  - hanzi: 打搅
    pinyin: dǎjiǎo
    pos: [verb]
    glosses: [to disturb]
  - hanzi: 第一手
    pinyin: dìyīshǒu
    pos: [adjective]
    glosses: [firsthand]
  - hanzi: 遛
    pinyin: liù
    pos: [verb]
    glosses: [to walk (a pet), to stroll]
  - hanzi: 谜底
    pinyin: mídǐ
    pos: [noun]
    glosses: [answer to a riddle]
  - hanzi: 岂有此理
    pinyin: qǐyǒucǐlǐ
    pos: [phrase]
    glosses: [outrageous]
  - hanzi: 涉猎
    pinyin: shèliè
    pos: [verb]
    glosses: [to dabble in]
  - hanzi: 失礼
    pinyin: shīlǐ
    pos: [verb]
    glosses: [to be impolite]
