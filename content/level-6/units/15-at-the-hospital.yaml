title: At the hospital
emblem: 患
words:
  - hanzi: 患者
    pinyin: huànzhě
    pos: [noun]
    glosses: [patient]
    measureWord: 位
    examples:
      - zh: 医生耐心地{de}回答患者的问题。
        en: The doctor patiently answered the patient's questions.
  - hanzi: 患
    pinyin: huàn
    pos: [verb]
    glosses: [to suffer from (an illness), to contract]
    examples:
      - zh: 他从小患有心脏病。
        en: He has had heart disease since childhood.
  - hanzi: 内科
    pinyin: nèikē
    pos: [noun]
    glosses: [internal medicine]
    examples:
      - zh: 胃不舒服应该去看内科。
        en: For stomach trouble, you should go to internal medicine.
  - hanzi: 外科
    pinyin: wàikē
    pos: [noun]
    glosses: [surgery (the department)]
    examples:
      - zh: 这位外科医生一天做了三台手术。
        en: This surgeon performed three operations in one day.
  - hanzi: 儿科
    pinyin: érkē
    pos: [noun]
    glosses: [pediatrics]
    examples:
      - zh: 孩子发烧了，我带他去看儿科。
        en: My child has a fever, so I'm taking him to pediatrics.
  - hanzi: 专科
    pinyin: zhuānkē
    pos: [noun]
    glosses: [specialty (in medicine), junior college program]
    examples:
      - zh: 这是一家儿童专科医院。
        en: This is a specialist children's hospital.
  - hanzi: 服用
    pinyin: fúyòng
    pos: [verb]
    glosses: [to take (medicine)]
    examples:
      - zh: 本{2}药品请在饭后服用。
        en: Take this medicine after meals.
  - hanzi: 服
    pinyin: fú
    pos: [verb]
    glosses: [to take (medicine), to be convinced, clothing]
    examples:
      - zh: 这种药每天服两次。
        en: Take this medicine twice a day.
  - hanzi: 医药
    pinyin: yīyào
    pos: [noun]
    glosses: [medicine, pharmaceuticals]
    examples:
      - zh: 保险可以支付大部分医药费用。
        en: Insurance covers most medical costs.
  - hanzi: 康复
    pinyin: kāngfù
    pos: [verb]
    glosses: [to recover (health), rehabilitation]
    examples:
      - zh: 祝您早日康复！
        en: I wish you a speedy recovery!
  - hanzi: 急救
    pinyin: jíjiù
    pos: [verb]
    glosses: [to give first aid, first aid]
    examples:
      - zh: 每个人都该学点儿急救知识。
        en: Everyone should learn some first aid.
  - hanzi: 病毒
    pinyin: bìngdú
    pos: [noun]
    glosses: [virus]
    examples:
      - zh: 这种病毒通过空气传播。
        en: This virus spreads through the air.
  - hanzi: 细菌
    pinyin: xìjūn
    pos: [noun]
    glosses: [bacteria, germs]
    examples:
      - zh: 手机屏幕上有很多细菌。
        en: There are lots of germs on phone screens.
  - hanzi: 感染
    pinyin: gǎnrǎn
    pos: [verb]
    glosses: [to become infected, to affect (emotionally), infection]
    examples:
      - zh: 伤口不消毒容易感染。
        en: A wound gets infected easily if it isn't disinfected.
  - hanzi: 传染
    pinyin: chuánrǎn
    pos: [verb]
    glosses: [to infect, to be contagious]
    examples:
      - zh: 我感冒了，怕传染给你。
        en: I have a cold and don't want to give it to you.
  - hanzi: 传染病
    pinyin: chuánrǎnbìng
    pos: [noun]
    glosses: [infectious disease]
    examples:
      - zh: 常洗手能预防传染病。
        en: Frequent handwashing helps prevent infectious diseases.
  - hanzi: 肺炎
    pinyin: fèiyán
    pos: [noun]
    glosses: [pneumonia]
    examples:
      - zh: 他得{dé}了肺炎，要住院一周。
        en: He has pneumonia and must spend a week in the hospital.
  - hanzi: 消毒
    pinyin: xiāodú
    pos: [verb]
    glosses: [to disinfect, to sterilize]
    examples:
      - zh: 餐厅的碗和筷子每天都要消毒。
        en: The restaurant's bowls and chopsticks are sterilized daily.
  - hanzi: 酒精
    pinyin: jiǔjīng
    pos: [noun]
    glosses: [alcohol]
    examples:
      - zh: 护士先用酒精给皮肤消毒。
        en: The nurse first disinfects the skin with alcohol.
  - hanzi: 免疫
    pinyin: miǎnyì
    pos: [verb]
    glosses: [to be immune, immunity]
    examples:
      - zh: 睡眠不足会影响免疫系统。
        en: Lack of sleep affects the immune system.
  - hanzi: 抵抗
    pinyin: dǐkàng
    pos: [verb]
    glosses: [to resist, resistance]
    examples:
      - zh: 身体好才能抵抗病毒。
        en: It takes a healthy body to resist viruses.
  - hanzi: 防治
    pinyin: fángzhì
    pos: [verb]
    glosses: [to prevent and treat]
    examples:
      - zh: 医生教大家如何防治传染病。
        en: The doctor teaches everyone how to prevent and treat infectious diseases.
  - hanzi: 轮椅
    pinyin: lúnyǐ
    pos: [noun]
    glosses: [wheelchair]
    measureWord: 辆
    examples:
      - zh: 他推着轮椅陪母亲散步。
        en: He takes his mother for walks in her wheelchair.
  - hanzi: 残疾
    pinyin: cánjí
    pos: [noun]
    glosses: [disability, disabled]
    examples:
      - zh: 他虽然腿有残疾，却热爱运动。
        en: He has a leg disability but loves sports.
  - hanzi: 盲人
    pinyin: mángrén
    pos: [noun]
    glosses: [blind person]
    measureWord: 位
    examples:
      - zh: 这只{zhī}狗能给盲人带路。
        en: This dog can guide blind people.
