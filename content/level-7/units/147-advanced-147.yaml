title: Advanced words 3651–3675
emblem: 醒
words:
  - hanzi: 醒目
    pinyin: xǐngmù
    pos: [adjective]
    glosses: [eye-catching]
  - hanzi: 言辞
    pinyin: yáncí
    pos: [noun]
    glosses: [words]
  - hanzi: 阴暗
    pinyin: yīn'àn
    pos: [adjective]
    glosses: [gloomy]
  - hanzi: 插嘴
    pinyin: chāzuǐ
    pos: [verb]
    glosses: [to butt in]
  - hanzi: 电讯
    pinyin: diànxùn
    pos: [noun]
    glosses: [news dispatch]
  - hanzi: 交情
    pinyin: jiāoqing
    pos: [noun]
    glosses: [friendship]
  - hanzi: 空荡荡
    pinyin: kōngdàngdàng
    pos: [adjective]
    glosses: [deserted]
  - hanzi: 特制
    pinyin: tèzhì
    pos: [verb]
    glosses: [to make specially]
  - hanzi: 无敌
    pinyin: wúdí
    pos: [verb]
    glosses: [to be invincible]
  - hanzi: 指教
    pinyin: zhǐjiào
    pos: [verb]
    glosses: [to give advice]
  - hanzi: 拆迁
    pinyin: chāiqiān
    pos: [verb]
    glosses: [to demolish and relocate]
  - hanzi: 颠簸
    pinyin: diānbǒ
    pos: [verb]
    glosses: [to jolt]
  - hanzi: 观摩
    pinyin: guānmó
    pos: [verb]
    glosses: [to watch and learn from]
  - hanzi: 唤醒
    pinyin: huànxǐng
    pos: [verb]
    glosses: [to awaken]
  - hanzi: 膳食
    pinyin: shànshí
    pos: [noun]
    glosses: [meals, diet]
  - hanzi: 收音机
    pinyin: shōuyīnjī
    pos: [noun]
    glosses: [radio]
  - hanzi: 通缉
    pinyin: tōngjī
    pos: [verb]
    glosses: [to list as wanted]
  - hanzi: 岳母
    pinyin: yuèmǔ
    pos: [noun]
    glosses: [wife's mother, mother-in-law]
  - hanzi: 暴躁
    pinyin: bàozào
    pos: [adjective]
    glosses: [hot-tempered]
  - hanzi: 避难
    pinyin: bìnàn
    pos: [verb]
    glosses: [to take refuge]
  - hanzi: 逼真
    pinyin: bīzhēn
    pos: [adjective]
    glosses: [lifelike]
  - hanzi: 穿梭
    pinyin: chuānsuō
    pos: [verb]
    glosses: [to shuttle back and forth]
  - hanzi: 粗暴
    pinyin: cūbào
    pos: [adjective]
    glosses: [rough and rude]
  - hanzi: 精神病
    pinyin: jīngshénbìng
    pos: [noun]
    glosses: [mental illness]
  - hanzi: 弱势
    pinyin: ruòshì
    pos: [noun]
    glosses: [weak position, disadvantaged]
