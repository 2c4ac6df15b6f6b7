title: People you meet
emblem: 人
words:
  - hanzi: 他
    pinyin: tā
    pos: [pronoun]
    glosses: [he, him]
    examples:
      - zh: 他是我的朋友。
        en: He is my friend.
  - hanzi: 她
    pinyin: tā
    pos: [pronoun]
    glosses: [she, her]
    examples:
      - zh: 她叫安娜。
        en: Her name is Anna.
  - hanzi: 我们
    pinyin: wǒmen
    pos: [pronoun]
    glosses: [we, us]
    examples:
      - zh: 我们是同学。
        en: We are classmates.
  - hanzi: 你们
    pinyin: nǐmen
    pos: [pronoun]
    glosses: [you (plural)]
    examples:
      - zh: 你们认识他吗？
        en: Do you all know him?
  - hanzi: 他们
    pinyin: tāmen
    pos: [pronoun]
    glosses: [they, them]
    examples:
      - zh: 他们都是医生。
        en: They are all doctors.
  - hanzi: 她们
    pinyin: tāmen
    pos: [pronoun]
    glosses: [they (female), them (female)]
    examples:
      - zh: 她们是我的姐姐和妹妹。
        en: They are my older and younger sisters.
  - hanzi: 不
    pinyin: bù
    pos: [adverb]
    glosses: [not, no]
    examples:
      - zh: 我不是老师。
        en: I'm not a teacher.
  - hanzi: 的
    pinyin: de
    pos: [particle]
    glosses: [(possessive or describing particle), of, the one that, (ends a statement to stress a detail or a certainty)]
    examples:
      - zh: 这是我的手机。
        en: This is my phone.
  - hanzi: 人
    pinyin: rén
    pos: [noun]
    glosses: [person, people]
    measureWord: 个
    examples:
      - zh: 那个人是谁？
        en: Who is that person?
  - hanzi: 谁
    pinyin: shéi/shuí
    pos: [pronoun]
    glosses: [who, whom, anyone]
    examples:
      - zh: 谁是你们的老师？
        en: Who is your teacher?
  - hanzi: 朋友
    pinyin: péngyou
    pos: [noun]
    glosses: [friend]
    measureWord: 个
    examples:
      - zh: 我有很多中国朋友。
        en: I have a lot of Chinese friends.
  - hanzi: 中国
    pinyin: Zhōngguó
    pos: [noun]
    glosses: [China]
    examples:
      - zh: 我很想去中国。
        en: I really want to go to China.
  - hanzi: 哪
    pinyin: nǎ
    pos: [pronoun]
    glosses: [which, how (in a rhetorical question)]
    examples:
      - zh: 你是哪国人？
        en: Which country are you from?
  - hanzi: 国
    pinyin: guó
    pos: [noun]
    glosses: [country, nation]
    examples:
      - zh: 你们的老师是哪国人？
        en: Which country is your teacher from?
  - hanzi: 都
    pinyin: dōu
    pos: [adverb]
    glosses: [all, both, even, already]
    examples:
      - zh: 我们都很高兴。
        en: We are all very happy.
  - hanzi: 请问
    pinyin: qǐngwèn
    pos: [verb]
    glosses: [excuse me, may I ask]
    examples:
      - zh: 请问，您是王老师吗？
        en: Excuse me, are you Ms. Wang?
  - hanzi: 先生
    pinyin: xiānsheng
    pos: [noun]
    glosses: [Mr., sir, husband]
    examples:
      - zh: 李先生，请坐。
        en: Please have a seat, Mr. Li.
  - hanzi: 女士
    pinyin: nǚshì
    pos: [noun]
    glosses: [Ms., lady, madam]
    examples:
      - zh: 王女士，您的茶。
        en: Your tea, Ms. Wang.
  - hanzi: 大家
    pinyin: dàjiā
    pos: [pronoun]
    glosses: [everyone, everybody]
    examples:
      - zh: 大家好，我叫大卫。
        en: Hello, everyone. My name is David.
  - hanzi: 们
    pinyin: men
    pos: [suffix]
    glosses: [(plural suffix for people)]
    examples:
      - zh: 孩子们都很喜欢她。
        en: The children all like her a lot.
