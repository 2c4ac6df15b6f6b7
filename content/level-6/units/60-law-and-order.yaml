title: Law and order
emblem: 罪
words:
  - hanzi: 法官
    pinyin: fǎguān
    pos: [noun]
    glosses: [judge]
    measureWord: 位
    examples:
      - zh: 法官认真听取了双方的意见。
        en: The judge listened carefully to both sides.
  - hanzi: 法规
    pinyin: fǎguī
    pos: [noun]
    glosses: [laws and regulations]
    examples:
      - zh: 司机必须遵守交通法规。
        en: Drivers must obey traffic regulations.
  - hanzi: 法定
    pinyin: fǎdìng
    pos: [adjective]
    glosses: [statutory, legal]
    examples:
      - zh: 元旦是法定假日。
        en: New Year's Day is a legal holiday.
  - hanzi: 罪
    pinyin: zuì
    pos: [noun]
    glosses: [crime, guilt, suffering]
    examples:
      - zh: 法官认定他没有罪。
        en: The judge found him not guilty.
  - hanzi: 犯
    pinyin: fàn
    pos: [verb]
    glosses: [to commit, to make (a mistake), to violate]
    examples:
      - zh: 同样的错误不能犯两次。
        en: Don't make the same mistake twice.
  - hanzi: 违规
    pinyin: wéiguī
    pos: [verb]
    glosses: [to break the rules]
    examples:
      - zh: 那名选手因违规被取消了成绩。
        en: That athlete's result was voided for breaking the rules.
  - hanzi: 处罚
    pinyin: chǔfá
    pos: [verb]
    glosses: [to penalize, to punish, penalty]
    examples:
      - zh: 司机因超速受到了处罚。
        en: The driver was penalized for speeding.
  - hanzi: 警告
    pinyin: jǐnggào
    pos: [verb]
    glosses: [to warn, warning]
    examples:
      - zh: 医生警告他不能再喝酒了。
        en: The doctor warned him not to drink anymore.
  - hanzi: 纠纷
    pinyin: jiūfēn
    pos: [noun]
    glosses: [dispute]
    examples:
      - zh: 两家因为停车位发生了纠纷。
        en: The two families got into a dispute over a parking space.
  - hanzi: 赔偿
    pinyin: péicháng
    pos: [verb]
    glosses: [to pay damages, to compensate, compensation]
    examples:
      - zh: 损坏图书要按原价赔偿。
        en: Damaged books must be paid for at the original price.
  - hanzi: 追究
    pinyin: zhuījiū
    pos: [verb]
    glosses: [to investigate, to hold accountable]
    examples:
      - zh: 公司将追究相关人员的责任。
        en: The company will hold those involved accountable.
  - hanzi: 认定
    pinyin: rèndìng
    pos: [verb]
    glosses: [to firmly believe, to determine]
    examples:
      - zh: 她认定的事，谁也改变不了。
        en: Once she has set her mind on something, no one can change it.
  - hanzi: 案例
    pinyin: ànlì
    pos: [noun]
    glosses: [case, case study]
    examples:
      - zh: 教授用真实案例解释法律。
        en: The professor explains the law through real cases.
  - hanzi: 公正
    pinyin: gōngzhèng
    pos: [adjective]
    glosses: [fair, impartial, just]
    examples:
      - zh: 裁判必须保持公正。
        en: A referee must stay impartial.
  - hanzi: 正义
    pinyin: zhèngyì
    pos: [noun, adjective]
    glosses: [justice, just]
    examples:
      - zh: 我相信正义终将获得胜利。
        en: I believe justice will win in the end.
  - hanzi: 道德
    pinyin: dàodé
    pos: [noun, adjective]
    glosses: [morals, ethics, moral, morality]
    examples:
      - zh: 抄别人的论文是不道德的。
        en: Copying someone else's paper is unethical.
  - hanzi: 秩序
    pinyin: zhìxù
    pos: [noun]
    glosses: [order, orderliness]
    examples:
      - zh: 现场人很多，但秩序良好。
        en: The place was crowded but orderly.
  - hanzi: 维护
    pinyin: wéihù
    pos: [verb]
    glosses: [to safeguard, to maintain]
    examples:
      - zh: 消费者要学|会维护自己的权利。
        en: Consumers should learn to defend their rights.
  - hanzi: 许可
    pinyin: xǔkě
    pos: [verb]
    glosses: [to permit, permission, to allow, license]
    examples:
      - zh: 没有作者许可，不能使用这些照片。
        en: These photos can't be used without the creator's permission.
  - hanzi: 不得
    pinyin: bùdé
    pos: [verb]
    glosses: [must not, may not]
    examples:
      - zh: 未经许可，任何人不得进入。
        en: No one may enter without permission.
  - hanzi: 约束
    pinyin: yuēshù
    pos: [verb]
    glosses: [to restrain, to bind, to restrict]
    examples:
      - zh: 他喜欢自由，不愿意被约束。
        en: He loves freedom and hates being tied down.
  - hanzi: 撤销
    pinyin: chèxiāo
    pos: [verb]
    glosses: [to revoke, to cancel]
    examples:
      - zh: 学校撤销了对他的处罚。
        en: The school revoked his punishment.
  - hanzi: 暴力
    pinyin: bàolì
    pos: [noun]
    glosses: [violence]
    examples:
      - zh: 暴力解决不了任何问题。
        en: Violence solves nothing.
  - hanzi: 正规
    pinyin: zhèngguī
    pos: [adjective]
    glosses: [legitimate, up to standard]
    examples:
      - zh: 看病一定要去正规医院。
        en: Always go to a properly licensed hospital.
  - hanzi: 归还
    pinyin: guīhuán
    pos: [verb]
    glosses: [to give back, to return]
    examples:
      - zh: 图书请在一个月内归还。
        en: Please return books within a month.
