title: Giving back
emblem: 捐
words:
  - hanzi: 公益
    pinyin: gōngyì
    pos: [noun]
    glosses: [public good, charity, public welfare]
    examples:
      - zh: 他周末常参加公益活动。
        en: He often does charity work on weekends.
  - hanzi: 捐款
    pinyin: juānkuǎn
    pos: [verb, noun]
    glosses: [to donate money, donation]
    examples:
      - zh: 同学们纷纷为{wèi}灾区捐款。
        en: The students all donated money to the disaster area.
  - hanzi: 捐赠
    pinyin: juānzèng
    pos: [verb]
    glosses: [to donate, donation]
    examples:
      - zh: 他向图书馆捐赠了一千册图书。
        en: He donated a thousand books to the library.
  - hanzi: 奉献
    pinyin: fèngxiàn
    pos: [verb]
    glosses: [to dedicate, to devote]
    examples:
      - zh: 她把一生奉献给了教育事业。
        en: She devoted her life to education.
  - hanzi: 自愿
    pinyin: zìyuàn
    pos: [verb]
    glosses: [to volunteer, of one's own free will, voluntary]
    examples:
      - zh: 这次活动大家自愿参加。
        en: Taking part in this event is voluntary.
  - hanzi: 出力
    pinyin: chūlì
    pos: [verb]
    glosses: [to put in effort, to pitch in]
    examples:
      - zh: 大家有钱出钱，有|力出力。
        en: Those with money give money, and those with strength lend a hand.
  - hanzi: 号召
    pinyin: hàozhào
    pos: [verb]
    glosses: [to call on, to appeal to]
    examples:
      - zh: 政府号召市民节约用水。
        en: The government is calling on residents to save water.
  - hanzi: 口号
    pinyin: kǒuhào
    pos: [noun]
    glosses: [slogan]
    measureWord: 句
    examples:
      - zh: 环保不能只是一句口号。
        en: Protecting the environment can't be just a slogan.
  - hanzi: 团结
    pinyin: tuánjié
    pos: [verb, adjective]
    glosses: [to unite, united, unity]
    examples:
      - zh: 只要大家团结起来，就不怕困难。
        en: As long as we stand together, we needn't fear difficulties.
  - hanzi: 团体
    pinyin: tuántǐ
    pos: [noun]
    glosses: [group, organization, team]
    examples:
      - zh: 十人以上可以买团体票。
        en: Parties of ten or more can buy group tickets.
  - hanzi: 协会
    pinyin: xiéhuì
    pos: [noun]
    glosses: [association]
    examples:
      - zh: 他是当地书法协会的会员。
        en: He is a member of the local calligraphy association.
  - hanzi: 贫困
    pinyin: pínkùn
    pos: [adjective]
    glosses: [poor, impoverished, poverty]
    examples:
      - zh: 这笔钱用于帮助贫困学生。
        en: This money is for helping students in poverty.
  - hanzi: 给予
    pinyin: jǐyǔ
    pos: [verb]
    glosses: [to give, to grant]
    examples:
      - zh: 专家对这项发明给予了高度评价。
        en: Experts gave the invention high praise.
  - hanzi: 默默
    pinyin: mòmò
    pos: [adverb]
    glosses: [silently, quietly]
    examples:
      - zh: 妻子一直在背后默默支持他。
        en: His wife has always quietly supported him.
  - hanzi: 举动
    pinyin: jǔdòng
    pos: [noun]
    glosses: [act, move]
    examples:
      - zh: 陌生人的一个小举动温暖了我。
        en: A stranger's small act warmed my heart.
  - hanzi: 荣誉
    pinyin: róngyù
    pos: [noun]
    glosses: [honor, glory]
    examples:
      - zh: 这份荣誉属于整个团队。
        en: This honor belongs to the whole team.
  - hanzi: 称号
    pinyin: chēnghào
    pos: [noun]
    glosses: [title (of honor)]
    examples:
      - zh: 她获得了“优秀教师”的称号。
        en: She earned the title of Outstanding Teacher.
  - hanzi: 评选
    pinyin: píngxuǎn
    pos: [verb]
    glosses: [to select (by judging or voting)]
    examples:
      - zh: 公司每年评选十名优秀员工。
        en: The company selects ten outstanding employees each year.
  - hanzi: 杰出
    pinyin: jiéchū
    pos: [adjective]
    glosses: [outstanding, distinguished]
    examples:
      - zh: 她为{wèi}医学发展作出了杰出贡献。
        en: She made outstanding contributions to medicine.
  - hanzi: 公认
    pinyin: gōngrèn
    pos: [verb]
    glosses: [to be generally acknowledged]
    examples:
      - zh: 她是大家公认的好老师。
        en: Everyone agrees she is a good teacher.
  - hanzi: 树立
    pinyin: shùlì
    pos: [verb]
    glosses: [to set (an example), to establish]
    examples:
      - zh: 父母要给孩子树立好榜样。
        en: Parents should set a good example for their children.
  - hanzi: 带领
    pinyin: dàilǐng
    pos: [verb]
    glosses: [to lead, to guide]
    examples:
      - zh: 导游带领我们参观了古城。
        en: The guide led us around the old town.
  - hanzi: 众人
    pinyin: zhòngrén
    pos: [noun]
    glosses: [everyone, the crowd]
    examples:
      - zh: 在众人的帮助下，车被推了出来。
        en: With everyone's help, the car was pushed free.
  - hanzi: 出于
    pinyin: chūyú
    pos: [verb]
    glosses: [to stem from, out of]
    examples:
      - zh: 出于好奇，我打开了盒子。
        en: Out of curiosity, I opened the box.
