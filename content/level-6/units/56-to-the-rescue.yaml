title: To the rescue
emblem: 援
words:
  - hanzi: 救命
    pinyin: jiùmìng
    pos: [verb]
    glosses: [to save a life, help!]
    examples:
      - zh: 救命啊！有人掉进河里了！
        en: Help! Someone has fallen in the river!
  - hanzi: 求救
    pinyin: qiújiù
    pos: [verb]
    glosses: [to call for rescue]
    examples:
      - zh: 船上的人发出了求救信号。
        en: Those on the ship sent out a distress signal.
  - hanzi: 求助
    pinyin: qiúzhù
    pos: [verb]
    glosses: [to ask for help]
    examples:
      - zh: 迷路了可以向警察求助。
        en: If you get lost, you can ask the police for help.
  - hanzi: 救援
    pinyin: jiùyuán
    pos: [verb]
    glosses: [to rescue]
    examples:
      - zh: 救援人员连续工作了三天三夜。
        en: Rescue workers toiled for three days and nights.
  - hanzi: 救助
    pinyin: jiùzhù
    pos: [verb]
    glosses: [to aid, to rescue and care for]
    examples:
      - zh: 这个组织专门救助受伤的动物。
        en: This organization specializes in helping injured animals.
  - hanzi: 救灾
    pinyin: jiùzāi
    pos: [verb]
    glosses: [to provide disaster relief]
    examples:
      - zh: 部队立即赶往山区救灾。
        en: Troops rushed to the mountains to provide disaster relief.
  - hanzi: 灾区
    pinyin: zāiqū
    pos: [noun]
    glosses: [disaster area]
    examples:
      - zh: 第一批医生已经抵达灾区。
        en: The first doctors have reached the disaster area.
  - hanzi: 伤员
    pinyin: shāngyuán
    pos: [noun]
    glosses: [the injured, wounded person]
    measureWord: 名
    examples:
      - zh: 救护车把伤员送到了医院。
        en: Ambulances took the injured to the hospital.
  - hanzi: 消防
    pinyin: xiāofáng
    pos: [verb]
    glosses: [firefighting, fire prevention]
    examples:
      - zh: 消防通道禁止停车。
        en: No parking in the fire lane.
  - hanzi: 扑灭
    pinyin: pūmiè
    pos: [verb]
    glosses: [to put out (a fire)]
    examples:
      - zh: 消防人员很快扑灭了大火。
        en: Firefighters quickly put out the blaze.
  - hanzi: 灭
    pinyin: miè
    pos: [verb]
    glosses: [to go out, to extinguish, to put out]
    examples:
      - zh: 一阵风把火吹灭了。
        en: A gust of wind blew the fire out.
  - hanzi: 英雄
    pinyin: yīngxióng
    pos: [noun]
    glosses: [hero]
    measureWord: 位
    examples:
      - zh: 他救了三个孩子，成了全村的英雄。
        en: He saved three children and became the village hero.
  - hanzi: 不顾
    pinyin: búgù
    pos: [verb]
    glosses: [to disregard, in spite of]
    examples:
      - zh: 他不顾危险，跳进河里救人。
        en: Ignoring the danger, he jumped into the river to save someone.
  - hanzi: 转移
    pinyin: zhuǎnyí
    pos: [verb]
    glosses: [to shift, to move elsewhere, to transfer]
    examples:
      - zh: 别转移话题，先回答我。
        en: Don't change the subject; answer me first.
  - hanzi: 发放
    pinyin: fāfàng
    pos: [verb]
    glosses: [to distribute, to issue, to hand out]
    examples:
      - zh: 志愿者正在发放饮用水。
        en: Volunteers are handing out drinking water.
  - hanzi: 饮用水
    pinyin: yǐnyòngshuǐ
    pos: [noun]
    glosses: [drinking water]
    examples:
      - zh: 这不是饮用水，不能直接喝。
        en: This isn't drinking water, so don't drink it as it is.
  - hanzi: 重建
    pinyin: chóngjiàn
    pos: [verb]
    glosses: [to rebuild]
    examples:
      - zh: 地震后，人们开始重建家园。
        en: After the earthquake, people began to rebuild their homes.
  - hanzi: 迫切
    pinyin: pòqiè
    pos: [adjective]
    glosses: [urgent, pressing, eager]
    examples:
      - zh: 灾区迫切需要药品和食物。
        en: The disaster area urgently needs medicine and food.
  - hanzi: 日夜
    pinyin: rìyè
    pos: [noun]
    glosses: [day and night]
    examples:
      - zh: 母亲日夜守在孩子的床边。
        en: The mother stayed by her child's bed day and night.
  - hanzi: 清醒
    pinyin: qīngxǐng
    pos: [adjective, verb]
    glosses: [clear-headed, to regain consciousness, awake, sober]
    examples:
      - zh: 越是成功，越要保持头脑清醒。
        en: The more successful you are, the more you need a clear head.
      - zh: 手术后两小时，病人清醒了。
        en: The patient came to two hours after the operation.
  - hanzi: 赶忙
    pinyin: gǎnmáng
    pos: [adverb]
    glosses: [hurriedly, at once]
    examples:
      - zh: 看见老人上车，他赶忙站了起来。
        en: Seeing an old man board, he hurried to stand up.
  - hanzi: 有序
    pinyin: yǒuxù
    pos: [adjective]
    glosses: [orderly]
    examples:
      - zh: 请大家有序排队入场。
        en: Please line up and enter in an orderly way.
  - hanzi: 严禁
    pinyin: yánjìn
    pos: [verb]
    glosses: [to strictly forbid, to prohibit]
    examples:
      - zh: 加油站内严禁使用明火。
        en: Open flames are strictly forbidden at the gas station.
