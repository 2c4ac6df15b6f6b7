title: When life gets hard
emblem: 愁
words:
  - hanzi: 焦虑
    pinyin: jiāolǜ
    pos: [adjective]
    glosses: [anxious, anxiety]
    examples:
      - zh: 一到考试前，她就焦虑得{de}失眠。
        en: Before exams she gets too anxious to sleep.
  - hanzi: 不安
    pinyin: bù'ān
    pos: [adjective]
    glosses: [uneasy, anxious]
    examples:
      - zh: 女儿一直不接电话，我很不安。
        en: My daughter isn't picking up, and I'm uneasy.
  - hanzi: 担忧
    pinyin: dānyōu
    pos: [verb]
    glosses: [to be concerned, to worry, worried]
    examples:
      - zh: 父母都很担忧他的健康。
        en: His parents are both concerned about his health.
  - hanzi: 发愁
    pinyin: fāchóu
    pos: [verb]
    glosses: [to fret, to be anxious, to worry]
    examples:
      - zh: 她正在为{wèi}学费发愁。
        en: She is fretting over her tuition.
  - hanzi: 愁
    pinyin: chóu
    pos: [verb]
    glosses: [to worry]
    examples:
      - zh: 有技术就不愁找不到工作。
        en: With a skill, you needn't worry about finding a job.
  - hanzi: 孤独
    pinyin: gūdú
    pos: [adjective]
    glosses: [lonely, solitary, loneliness]
    examples:
      - zh: 刚出国时，我常常感到孤独。
        en: I often felt lonely when I first went abroad.
  - hanzi: 寂寞
    pinyin: jìmò
    pos: [adjective]
    glosses: [lonely]
    examples:
      - zh: 有小狗陪着，奶奶就不寂寞了。
        en: With the puppy for company, Grandma isn't lonely.
  - hanzi: 悲伤
    pinyin: bēishāng
    pos: [adjective]
    glosses: [sad, sorrowful, sorrow, grief]
    examples:
      - zh: 这首歌让人听了很悲伤。
        en: This song fills you with sadness.
  - hanzi: 悲观
    pinyin: bēiguān
    pos: [adjective]
    glosses: [pessimistic]
    examples:
      - zh: 才输了一场，别这么悲观。
        en: We've lost just one game, so don't be so pessimistic.
  - hanzi: 灰心
    pinyin: huīxīn
    pos: [adjective]
    glosses: [discouraged, to lose heart]
    examples:
      - zh: 别灰心，下次一定能通过。
        en: Don't be discouraged; you're sure to pass next time.
  - hanzi: 绝望
    pinyin: juéwàng
    pos: [verb]
    glosses: [to despair, hopeless, desperate]
    examples:
      - zh: 就在我快要绝望时，救援队来了。
        en: Just as I was about to despair, the rescue team arrived.
  - hanzi: 恐惧
    pinyin: kǒngjù
    pos: [adjective]
    glosses: [fearful, fear, afraid, terror]
    examples:
      - zh: 面对黑暗，他心里充满了恐惧。
        en: Faced with the dark, he was filled with fear.
  - hanzi: 委屈
    pinyin: wěiqu
    pos: [adjective, verb]
    glosses: [feeling wronged, to wrong]
    examples:
      - zh: 被老师误解，她觉得很委屈。
        en: She felt wronged when the teacher misunderstood her.
      - zh: 别为了省钱委屈自己。
        en: Don't shortchange yourself just to save money.
  - hanzi: 沉重
    pinyin: chénzhòng
    pos: [adjective]
    glosses: [heavy, weighing on the mind]
    examples:
      - zh: 听完这个消息，大家心情很沉重。
        en: The news left everyone with a heavy heart.
  - hanzi: 脆弱
    pinyin: cuìruò
    pos: [adjective]
    glosses: [fragile, vulnerable, weak]
    examples:
      - zh: 高原的生态十分脆弱。
        en: The plateau's ecology is very fragile.
  - hanzi: 可怜
    pinyin: kělián
    pos: [adjective, verb]
    glosses: [pitiful, poor, to pity]
    examples:
      - zh: 这只{zhī}小狗没有家，真可怜。
        en: This poor puppy has no home.
      - zh: 我不需要别人可怜我。
        en: I don't need anyone's pity.
  - hanzi: 负面
    pinyin: fùmiàn
    pos: [adjective]
    glosses: [negative]
    examples:
      - zh: 运动能帮人摆脱负面情绪。
        en: Exercise helps people shake off negative feelings.
  - hanzi: 挫折
    pinyin: cuòzhé
    pos: [verb]
    glosses: [setback, to frustrate, frustration]
    examples:
      - zh: 遇到挫折也不要灰心。
        en: Don't lose heart when you meet setbacks.
  - hanzi: 打击
    pinyin: dǎjī
    pos: [verb]
    glosses: [to deal a blow to, to crack down on]
    examples:
      - zh: 别打击孩子的信心。
        en: Don't crush the child's confidence.
  - hanzi: 陷入
    pinyin: xiànrù
    pos: [verb]
    glosses: [to sink into, to get caught in]
    examples:
      - zh: 听完这句话，大家陷入了沉默。
        en: At these words, everyone fell silent.
  - hanzi: 摆脱
    pinyin: bǎituō
    pos: [verb]
    glosses: [to break free of, to get rid of, to escape]
    examples:
      - zh: 旅游业帮村民摆脱了贫困。
        en: Tourism helped the villagers escape poverty.
  - hanzi: 倾听
    pinyin: qīngtīng
    pos: [verb]
    glosses: [to listen attentively]
    examples:
      - zh: 父母要学|会倾听孩子的想法。
        en: Parents must learn to listen to what their children think.
  - hanzi: 自杀
    pinyin: zìshā
    pos: [verb]
    glosses: [to take one's own life, suicide]
    examples:
      - zh: 这条心理热线帮助过{guo}许多想自杀的人。
        en: This counseling hotline has helped many people who were considering suicide.
  - hanzi: 自我
    pinyin: zìwǒ
    pos: [pronoun]
    glosses: [self, oneself]
    examples:
      - zh: 请先做一个简单的自我介绍。
        en: Please start with a brief self-introduction.
