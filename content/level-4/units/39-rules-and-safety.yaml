title: Rules and safety
emblem: 禁
words:
  - hanzi: 规定
    pinyin: guīdìng
    pos: [verb, noun]
    glosses: [rule, to stipulate, regulation]
    measureWord: 条
    examples:
      - zh: 公司规定上班不能迟到。
        en: The company stipulates that you can't be late for work.
      - zh: 这是学校的新规定。
        en: This is the school's new rule.
  - hanzi: 允许
    pinyin: yǔnxǔ
    pos: [verb]
    glosses: [to allow, to permit]
    examples:
      - zh: 这里不允许拍照。
        en: Taking photos isn't allowed here.
  - hanzi: 禁止
    pinyin: jìnzhǐ
    pos: [verb]
    glosses: [to forbid, to prohibit, to ban]
    examples:
      - zh: 河水很深，禁止游泳。
        en: The river is deep. Swimming is prohibited.
  - hanzi: 按照
    pinyin: ànzhào
    pos: [preposition]
    glosses: [according to, in line with]
    examples:
      - zh: 按照规定，进门要看证件。
        en: According to the rules, ID is checked at the door.
  - hanzi: 危险
    pinyin: wēixiǎn
    pos: [adjective, noun]
    glosses: [dangerous, danger]
    examples:
      - zh: 一边开车一边看手机太危险了。
        en: Looking at your phone while driving is very dangerous.
      - zh: 遇到危险要马上找警察。
        en: If you're in danger, find the police right away.
  - hanzi: 警察
    pinyin: jǐngchá
    pos: [noun]
    glosses: [police, police officer]
    measureWord: 名
    examples:
      - zh: 警察帮我找到了丢的包。
        en: The police helped me find my lost bag.
  - hanzi: 法律
    pinyin: fǎlǜ
    pos: [noun]
    glosses: [law]
    examples:
      - zh: 法律面前，每个人都一样。
        en: Everyone is equal before the law.
  - hanzi: 法
    pinyin: fǎ
    pos: [noun]
    glosses: [method, law]
    examples:
      - zh: 这个字还有一种写|法。
        en: There's another way of writing this character.
      - zh: 每个人都应该学法、懂法。
        en: Everyone should study and understand the law.
  - hanzi: 律师
    pinyin: lǜshī
    pos: [noun]
    glosses: [lawyer]
    measureWord: 位
    examples:
      - zh: 这个问题你最好问问律师。
        en: You'd better ask a lawyer about this.
  - hanzi: 着火
    pinyin: zháohuǒ
    pos: [verb]
    glosses: [to catch fire]
    examples:
      - zh: 着火的时候千万不要坐电梯。
        en: Never take the elevator when there's a fire.
  - hanzi: 赶紧
    pinyin: gǎnjǐn
    pos: [adverb]
    glosses: [hurriedly, without delay]
    examples:
      - zh: 闻到烟味，他赶紧跑了出去。
        en: Smelling smoke, he rushed outside.
  - hanzi: 进入
    pinyin: jìnrù
    pos: [verb]
    glosses: [to enter]
    examples:
      - zh: 进入工厂必须戴帽子。
        en: You must wear a hat to enter the factory.
  - hanzi: 入
    pinyin: rù
    pos: [verb]
    glosses: [to enter (written)]
    examples:
      - zh: 水开以后，把饺子放入水中。
        en: When the water boils, put the dumplings into it.
  - hanzi: 公共
    pinyin: gōnggòng
    pos: [adjective]
    glosses: [public, shared]
    examples:
      - zh: 前面的公园里有公共厕所。
        en: There's a public restroom in the park ahead.
  - hanzi: 任何
    pinyin: rènhé
    pos: [pronoun]
    glosses: [any, whatever]
    examples:
      - zh: 不要把密码告诉任何人。
        en: Don't tell anyone your password.
  - hanzi: 所有
    pinyin: suǒyǒu
    pos: [adjective, verb, noun]
    glosses: [all, every]
    examples:
      - zh: 离开前请关掉所有的灯。
        en: Please turn off all the lights before you leave.
  - hanzi: 加强
    pinyin: jiāqiáng
    pos: [verb]
    glosses: [to strengthen]
    examples:
      - zh: 学校加强了对学生的安全教育。
        en: The school has strengthened safety education for students.
  - hanzi: 留
    pinyin: liú
    pos: [verb]
    glosses: [to stay, to leave (behind), to keep]
    examples:
      - zh: 请留一个电话，我们好联系你。
        en: Please leave a phone number so that we can contact you.
  - hanzi: 留下
    pinyin: liúxia
    pos: [verb]
    glosses: [to leave behind, to stay behind]
    examples:
      - zh: 那个人没留下名字就走了。
        en: That person left without leaving a name.
  - hanzi: 怀疑
    pinyin: huáiyí
    pos: [verb]
    glosses: [to suspect, to doubt]
    examples:
      - zh: 我怀疑这条短信是假{jiǎ}的。
        en: I suspect this text message is fake.
  - hanzi: 判断
    pinyin: pànduàn
    pos: [verb]
    glosses: [to judge, to determine, judgment]
    examples:
      - zh: 只{zhǐ}看照片很难判断真假{jiǎ}。
        en: It's hard to judge whether it's real from the photo alone.
  - hanzi: 此
    pinyin: cǐ
    pos: [pronoun]
    glosses: [this (written)]
    examples:
      - zh: 请不要在此停车。
        en: Please do not park here.
  - hanzi: 无
    pinyin: wú
    pos: [verb]
    glosses: [to be without, no (written)]
    examples:
      - zh: 无票的乘客不能上车。
        en: Passengers without tickets may not board.
