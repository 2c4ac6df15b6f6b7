title: In the hospital
emblem: 救
words:
  - hanzi: 救护车
    pinyin: jiùhùchē
    pos: [noun]
    glosses: [ambulance]
    measureWord: 辆
    examples:
      - zh: 有人受伤了，快叫救护车！
        en: Someone's hurt. Call an ambulance!
  - hanzi: 急诊
    pinyin: jízhěn
    pos: [verb, noun]
    glosses: [emergency care, to treat as an emergency, emergency room]
    examples:
      - zh: 孩子半夜发烧，我们去看了急诊。
        en: Our child ran a fever at night, so we went to the emergency room.
  - hanzi: 手术
    pinyin: shǒushù
    pos: [noun, verb]
    glosses: [surgery, operation, to operate]
    measureWord: 台
    examples:
      - zh: 医生说手术非常成功。
        en: The doctor said the operation was a great success.
  - hanzi: 病房
    pinyin: bìngfáng
    pos: [noun]
    glosses: [hospital ward, hospital room]
    measureWord: 间
    examples:
      - zh: 请不要在病房里大声说话。
        en: Please don't talk loudly in the ward.
  - hanzi: 病情
    pinyin: bìngqíng
    pos: [noun]
    glosses: [patient's condition]
    examples:
      - zh: 手术后，他的病情稳定了。
        en: His condition stabilized after the operation.
  - hanzi: 救
    pinyin: jiù
    pos: [verb]
    glosses: [to save, to rescue]
    examples:
      - zh: 他跳进河里救了一个孩子。
        en: He jumped into the river and saved a child.
  - hanzi: 抢救
    pinyin: qiǎngjiù
    pos: [verb]
    glosses: [to give emergency treatment, to rescue]
    examples:
      - zh: 经过抢救，病人终于醒了。
        en: After emergency treatment, the patient finally came to.
  - hanzi: 伤
    pinyin: shāng
    pos: [noun, verb]
    glosses: [injury, to hurt, wound]
    examples:
      - zh: 他腿上的伤已经好了。
        en: The injury to his leg has healed.
      - zh: 你这句话伤了她的心。
        en: What you said broke her heart.
  - hanzi: 命
    sense: 1
    pinyin: mìng
    pos: [noun]
    glosses: [life, fate]
    measureWord: 条
    examples:
      - zh: 是医生救了我的命。
        en: It was the doctor who saved my life.
  - hanzi: 恢复
    pinyin: huīfù
    pos: [verb]
    glosses: [to recover, to restore, recovery]
    examples:
      - zh: 手术后，她恢复得{de}很快。
        en: She recovered quickly after the operation.
  - hanzi: 好转
    pinyin: hǎozhuǎn
    pos: [verb]
    glosses: [to get better, to take a turn for the better, to improve]
    examples:
      - zh: 吃了药，他的病情开始好转。
        en: After the medicine, his condition began to improve.
  - hanzi: 状况
    pinyin: zhuàngkuàng
    pos: [noun]
    glosses: [condition, situation]
    examples:
      - zh: 爷爷的身体状况还不错。
        en: Grandpa's health is in fairly good condition.
  - hanzi: 医疗
    pinyin: yīliáo
    pos: [verb]
    glosses: [medical care, to treat medically]
    examples:
      - zh: 农村的医疗条件越来越好。
        en: Medical care in rural areas keeps getting better.
  - hanzi: 医学
    pinyin: yīxué
    pos: [noun]
    glosses: [medicine (the science)]
    examples:
      - zh: 随着医学的发展，很多病都能治了。
        en: With advances in medicine, many diseases can now be cured.
  - hanzi: 紧急
    pinyin: jǐnjí
    pos: [adjective]
    glosses: [urgent, emergency]
    examples:
      - zh: 遇到紧急情况，请按红色的键。
        en: In an emergency, press the red button.
  - hanzi: 立即
    pinyin: lìjí
    pos: [adverb]
    glosses: [immediately (formal), at once]
    examples:
      - zh: 发现着火，请立即报警。
        en: If you discover a fire, report it immediately.
  - hanzi: 止
    pinyin: zhǐ
    pos: [verb]
    glosses: [to stop]
    examples:
      - zh: 血终于止住了。
        en: The bleeding finally stopped.
  - hanzi: 保
    pinyin: bǎo
    pos: [verb, noun]
    glosses: [to protect, to keep, to guarantee]
    examples:
      - zh: 手术很成功，他的腿保住了。
        en: The operation was a success and his leg was saved.
  - hanzi: 守
    pinyin: shǒu
    pos: [verb]
    glosses: [to keep watch, to keep (a promise or rule), to guard]
    examples:
      - zh: 孩子发烧，妈妈在床边守了一夜。
        en: The child had a fever, and Mom kept watch by the bed all night.
  - hanzi: 奇迹
    pinyin: qíjì
    pos: [noun]
    glosses: [miracle]
    measureWord: 个
    examples:
      - zh: 他能活下来，真|是个奇迹。
        en: It's a miracle that he survived.
  - hanzi: 急需
    pinyin: jíxū
    pos: [verb]
    glosses: [to need urgently]
    examples:
      - zh: 地震地区急需药品和食物。
        en: The earthquake zone urgently needs medicine and food.
  - hanzi: 风险
    pinyin: fēngxiǎn
    pos: [noun]
    glosses: [risk]
    examples:
      - zh: 任何手术都有风险。
        en: Every operation carries risk.
  - hanzi: 尽力
    pinyin: jìnlì
    pos: [verb]
    glosses: [to do one's best, to try one's best]
    examples:
      - zh: 别难过，你已经尽力了。
        en: Don't be sad. You did your best.
