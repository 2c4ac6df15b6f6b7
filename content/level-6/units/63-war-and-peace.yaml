title: War and peace
emblem: 军
words:
  - hanzi: 战争
    pinyin: zhànzhēng
    pos: [noun]
    glosses: [war]
    measureWord: 场
    examples:
      - zh: 这场战争持续了八年。
        en: The war lasted eight years.
  - hanzi: 军队
    pinyin: jūnduì
    pos: [noun]
    glosses: [army, armed forces, military]
    measureWord: 支
    examples:
      - zh: 这支军队的纪律非常严。
        en: This army is very strictly disciplined.
  - hanzi: 军人
    pinyin: jūnrén
    pos: [noun]
    glosses: [soldier, service member]
    measureWord: 名
    examples:
      - zh: 我的父亲曾经是一名军人。
        en: My father was once in the military.
  - hanzi: 部队
    pinyin: bùduì
    pos: [noun]
    glosses: [army, military unit, troops]
    measureWord: 支
    examples:
      - zh: 哥哥在部队生活了八年。
        en: My brother spent eight years in the army.
  - hanzi: 士兵
    pinyin: shìbīng
    pos: [noun]
    glosses: [soldier (of the ranks)]
    measureWord: 名
    examples:
      - zh: 两名士兵守在门口。
        en: Two soldiers stand guard at the gate.
  - hanzi: 兵
    pinyin: bīng
    pos: [noun]
    glosses: [soldier, troops]
    examples:
      - zh: 他十八岁就去当兵了。
        en: He became a soldier at eighteen.
  - hanzi: 将军
    pinyin: jiāngjūn
    pos: [noun]
    glosses: [general (army officer)]
    measureWord: 位
    examples:
      - zh: 将军命令士兵立即出发。
        en: The general ordered the soldiers to set out at once.
  - hanzi: 命令
    pinyin: mìnglìng
    pos: [verb, noun]
    glosses: [to order, command]
    examples:
      - zh: 警察命令司机马上停车。
        en: The police ordered the driver to stop at once.
  - hanzi: 服从
    pinyin: fúcóng
    pos: [verb]
    glosses: [to obey]
    examples:
      - zh: 军人必须服从命令。
        en: Soldiers must obey orders.
  - hanzi: 率领
    pinyin: shuàilǐng
    pos: [verb]
    glosses: [to lead, to command]
    examples:
      - zh: 队长率领大家登上了山顶。
        en: The captain led everyone to the summit.
  - hanzi: 打仗
    pinyin: dǎzhàng
    pos: [verb]
    glosses: [to fight a war]
    examples:
      - zh: 老百姓最怕的就是打仗。
        en: What ordinary people fear most is war.
  - hanzi: 战斗
    pinyin: zhàndòu
    pos: [noun, verb]
    glosses: [battle, to fight]
    measureWord: 场
    examples:
      - zh: 消防人员与大火战斗了一夜。
        en: Firefighters battled the blaze all night.
  - hanzi: 斗争
    pinyin: dòuzhēng
    pos: [verb, noun]
    glosses: [to struggle, fight]
    examples:
      - zh: 她和疾病斗争了整整十年。
        en: She fought the illness for ten whole years.
  - hanzi: 攻击
    pinyin: gōngjī
    pos: [verb]
    glosses: [to attack]
    examples:
      - zh: 熊一般不会主动攻击人。
        en: Bears don't usually attack people unprovoked.
  - hanzi: 武器
    pinyin: wǔqì
    pos: [noun]
    glosses: [weapon]
    measureWord: 件
    examples:
      - zh: 法律是保护自己最|好的武器。
        en: The law is your best weapon for protecting yourself.
  - hanzi: 枪
    pinyin: qiāng
    pos: [noun]
    glosses: [gun, gunshot]
    measureWord: 把
    examples:
      - zh: 枪一响，运动员就冲{chōng}了出去。
        en: At the gun, the runners shot forward.
  - hanzi: 剑
    pinyin: jiàn
    pos: [noun]
    glosses: [sword]
    measureWord: 把
    examples:
      - zh: 这把剑有两千多年的历史。
        en: This sword is over two thousand years old.
  - hanzi: 箭
    pinyin: jiàn
    pos: [noun]
    glosses: [arrow]
    measureWord: 支
    examples:
      - zh: 他连续射了三支箭。
        en: He shot three arrows in a row.
  - hanzi: 中
    pinyin: zhòng
    pos: [verb]
    glosses: [to hit (a target), to be hit by]
    examples:
      - zh: 答案被你猜中{zhòng}了。
        en: You guessed the answer.
  - hanzi: 消灭
    pinyin: xiāomiè
    pos: [verb]
    glosses: [to wipe out, to eradicate, to destroy, to eliminate]
    examples:
      - zh: 人类已经消灭了这种传染病。
        en: Humans have eradicated this infectious disease.
  - hanzi: 基地
    pinyin: jīdì
    pos: [noun]
    glosses: [base]
    examples:
      - zh: 成都有一个大熊猫研究基地。
        en: Chengdu has a giant panda research base.
  - hanzi: 革命
    pinyin: gémìng
    pos: [verb, adjective]
    glosses: [revolution, to revolt, revolutionary]
    examples:
      - zh: 工业革命改变了整个世界。
        en: The Industrial Revolution changed the whole world.
  - hanzi: 解放
    pinyin: jiěfàng
    pos: [verb]
    glosses: [to liberate, to free]
    examples:
      - zh: 洗衣机把人们从家务中解放出来。
        en: The washing machine freed people from housework.
  - hanzi: 混乱
    pinyin: hùnluàn
    pos: [adjective]
    glosses: [chaotic, confused, chaos, mess]
    examples:
      - zh: 红绿灯坏了，路口一片混乱。
        en: The lights failed and the intersection was in chaos.
