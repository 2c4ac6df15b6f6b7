title: Law and order
emblem: 法
words:
  - hanzi: 报警
    pinyin: bàojǐng
    pos: [verb]
    glosses: [to call the police]
    examples:
      - zh: 发现车不见了，他马上报警了。
        en: He called the police as soon as he found his car gone.
  - hanzi: 派出所
    pinyin: pàichūsuǒ
    pos: [noun]
    glosses: [local police station]
    examples:
      - zh: 我把捡到的手机送到了派出所。
        en: I took the phone I found to the police station.
  - hanzi: 法院
    pinyin: fǎyuàn
    pos: [noun]
    glosses: [court of law, courthouse]
    examples:
      - zh: 法院要求他赔对方一万元。
        en: The court ordered him to pay the other party ten thousand yuan.
  - hanzi: 证据
    pinyin: zhèngjù
    pos: [noun]
    glosses: [evidence, proof]
    examples:
      - zh: 没有证据就不要怀疑别人。
        en: Don't suspect others without evidence.
  - hanzi: 事实
    pinyin: shìshí
    pos: [noun]
    glosses: [fact, truth]
    measureWord: 个
    examples:
      - zh: 事实证明，你是对的。
        en: The facts have proved you right.
  - hanzi: 合法
    pinyin: héfǎ
    pos: [adjective]
    glosses: [legal, lawful]
    examples:
      - zh: 他的收入都是合法的。
        en: All his income is legal.
  - hanzi: 违法
    pinyin: wéifǎ
    pos: [verb]
    glosses: [to break the law, illegal]
    examples:
      - zh: 没有驾照开车是违法的。
        en: It's illegal to drive without a license.
  - hanzi: 权利
    pinyin: quánlì
    pos: [noun]
    glosses: [right (entitlement)]
    measureWord: 项
    examples:
      - zh: 每个孩子都有上学的权利。
        en: Every child has the right to go to school.
  - hanzi: 权
    pinyin: quán
    pos: [noun, adverb]
    glosses: [right, power, authority]
    examples:
      - zh: 你无权看我的手机。
        en: You have no right to look at my phone.
  - hanzi: 义务
    pinyin: yìwù
    pos: [noun, adjective]
    glosses: [duty, obligation, voluntary]
    measureWord: 项
    examples:
      - zh: 照顾父母是子女的义务。
        en: Caring for parents is their children's duty.
      - zh: 她每周末义务教孩子画画儿。
        en: She volunteers to teach children drawing every weekend.
  - hanzi: 身份
    pinyin: shēnfèn
    pos: [noun]
    glosses: [identity, status]
    examples:
      - zh: 警察正在确认他的身份。
        en: The police are confirming his identity.
  - hanzi: 行为
    pinyin: xíngwéi
    pos: [noun]
    glosses: [behavior, conduct]
    measureWord: 种
    examples:
      - zh: 成人要对自己的行为负责。
        en: Adults must take responsibility for their behavior.
  - hanzi: 后果
    pinyin: hòuguǒ
    pos: [noun]
    glosses: [consequence (bad), result]
    examples:
      - zh: 你想过{guo}这样做的后果吗？
        en: Have you thought about the consequences of doing this?
  - hanzi: 承担
    pinyin: chéngdān
    pos: [verb]
    glosses: [to bear, to take on (responsibility)]
    examples:
      - zh: 路上的费用由公司承担。
        en: Travel expenses are borne by the company.
  - hanzi: 丢失
    pinyin: diūshī
    pos: [verb]
    glosses: [to lose (an item)]
    examples:
      - zh: 银行卡丢失后要马上联系银行。
        en: Contact the bank immediately if you lose your card.
  - hanzi: 损害
    pinyin: sǔnhài
    pos: [verb]
    glosses: [to harm, to damage (health or interests)]
    examples:
      - zh: 假广告损害了消费者的利益。
        en: False advertising harms consumers' interests.
  - hanzi: 阻止
    pinyin: zǔzhǐ
    pos: [verb]
    glosses: [to stop, to prevent (someone from acting)]
    examples:
      - zh: 谁也不能阻止他去实现梦想。
        en: No one can stop him from pursuing his dream.
  - hanzi: 限制
    pinyin: xiànzhì
    pos: [verb, noun]
    glosses: [to limit, restriction, to restrict]
    examples:
      - zh: 父母限制他玩游戏的时间。
        en: His parents limit the time he spends gaming.
  - hanzi: 依据
    pinyin: yījù
    pos: [noun, verb, preposition]
    glosses: [basis, according to, to be based on]
    examples:
      - zh: 这种说法没有科学依据。
        en: This claim has no scientific basis.
      - zh: 依据合同，房东应该退还押金。
        en: According to the contract, the landlord should return the deposit.
  - hanzi: 私人
    pinyin: sīrén
    pos: [noun]
    glosses: [private, personal]
    examples:
      - zh: 这是私人问题，我不想回答。
        en: That's a personal question, and I'd rather not answer.
  - hanzi: 他人
    pinyin: tārén
    pos: [pronoun]
    glosses: [other people]
    examples:
      - zh: 请小声说话，不要影响他人。
        en: Please speak softly and don't disturb others.
  - hanzi: 凭
    pinyin: píng
    pos: [verb, preposition]
    glosses: [on the basis of, to rely on]
    examples:
      - zh: 观众请凭票进入剧场。
        en: A ticket is required to enter the theater.
  - hanzi: 自由
    pinyin: zìyóu
    pos: [adjective, noun]
    glosses: [free, freedom, liberty]
    examples:
      - zh: 下午大家可以自由活动。
        en: You are all free to do as you like this afternoon.
