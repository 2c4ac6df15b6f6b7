title: The whole family
emblem: 亲
words:
  - hanzi: 老公
    pinyin: lǎogōng
    pos: [noun]
    glosses: [husband (informal)]
    examples:
      - zh: 我老公做的饭比我做的好吃。
        en: My husband cooks better than I do.
  - hanzi: 老婆
    pinyin: lǎopo
    pos: [noun]
    glosses: [wife (informal)]
    examples:
      - zh: 这件事我得{děi}跟老婆商量一下。
        en: I'll have to talk this over with my wife.
  - hanzi: 太太
    pinyin: tàitai
    pos: [noun]
    glosses: [wife, Mrs.]
    measureWord: 位
    examples:
      - zh: 介绍一下，这是我太太。
        en: Let me introduce my wife.
  - hanzi: 外公
    pinyin: wàigōng
    pos: [noun]
    glosses: [maternal grandfather, grandpa (on the mother's side)]
    examples:
      - zh: 外公常给我讲妈妈小时候的事。
        en: Grandpa often tells me about my mom's childhood.
  - hanzi: 外婆
    pinyin: wàipó
    pos: [noun]
    glosses: [maternal grandmother, grandma (on the mother's side)]
    examples:
      - zh: 我最想念外婆做的菜。
        en: What I miss most is my grandma's cooking.
  - hanzi: 姥姥
    pinyin: lǎolao
    pos: [noun]
    glosses: [maternal grandmother (northern), grandma (on the mother's side)]
    examples:
      - zh: 我小时候是姥姥带大的。
        en: I was raised by my mom's mother.
  - hanzi: 姥爷
    pinyin: lǎoye
    pos: [noun]
    glosses: [maternal grandfather (northern), grandpa (on the mother's side)]
    examples:
      - zh: 姥爷每天早上去公园散步。
        en: Grandpa walks in the park every morning.
  - hanzi: 宝贝
    pinyin: bǎobèi
    pos: [noun]
    glosses: [darling, baby, treasured object]
    examples:
      - zh: 宝贝，该起床上学了。
        en: Sweetheart, it's time to get up for school.
  - hanzi: 儿女
    pinyin: érnǚ
    pos: [noun]
    glosses: [sons and daughters, children]
    examples:
      - zh: 儿女都在外地，老人很少|见到他们。
        en: The old couple rarely see their children, who all live far away.
  - hanzi: 子女
    pinyin: zǐnǚ
    pos: [noun]
    glosses: [children, sons and daughters]
    examples:
      - zh: 父母都希望子女幸福。
        en: All parents want their children to be happy.
  - hanzi: 夫妇
    pinyin: fūfù
    pos: [noun]
    glosses: [married couple, husband and wife]
    measureWord: 对
    examples:
      - zh: 楼上住着一对年轻夫妇。
        en: A young couple lives upstairs.
  - hanzi: 亲人
    pinyin: qīnrén
    pos: [noun]
    glosses: [close family, loved ones, relatives]
    examples:
      - zh: 一到节日，我就想念亲人。
        en: I miss my family whenever a holiday comes.
  - hanzi: 亲情
    pinyin: qīnqíng
    pos: [noun]
    glosses: [family affection]
    examples:
      - zh: 再多的钱也买不到亲情。
        en: No amount of money can buy the love of family.
  - hanzi: 亲
    pinyin: qīn
    pos: [adjective, verb]
    glosses: [related by blood, close, to kiss]
    examples:
      - zh: 她是我的亲姐姐。
        en: She is my biological older sister.
      - zh: 妈妈亲了一下孩子的脸。
        en: The mother kissed her child on the cheek.
  - hanzi: 成员
    pinyin: chéngyuán
    pos: [noun]
    glosses: [member]
    measureWord: 名
    examples:
      - zh: 小狗也是我们的家庭成员。
        en: The puppy is a member of our family, too.
  - hanzi: 陪伴
    pinyin: péibàn
    pos: [verb]
    glosses: [to keep someone company, to accompany]
    examples:
      - zh: 这只{zhī}狗陪伴了奶奶十年。
        en: This dog has kept Grandma company for ten years.
  - hanzi: 想念
    pinyin: xiǎngniàn
    pos: [verb]
    glosses: [to miss (someone or somewhere)]
    examples:
      - zh: 出国以后，我很想念家人。
        en: I've missed my family a lot since going abroad.
  - hanzi: 温暖
    pinyin: wēnnuǎn
    pos: [adjective, verb]
    glosses: [warm, to warm]
    examples:
      - zh: 南方的冬天比较温暖。
        en: Winters in the south are fairly warm.
      - zh: 你的|话温暖了我的心。
        en: Your words warmed my heart.
  - hanzi: 相册
    pinyin: xiàngcè
    pos: [noun]
    glosses: [photo album]
    measureWord: 本
    examples:
      - zh: 奶奶一页一页地{de}翻着旧相册。
        en: Grandma turned the pages of the old album one by one.
  - hanzi: 代
    pinyin: dài
    pos: [verb, noun]
    glosses: [on behalf of, generation]
    examples:
      - zh: 请代我谢谢你父母。
        en: Please thank your parents for me.
      - zh: 他们家三代都是医生。
        en: Three generations of their family have been doctors.
  - hanzi: 一代
    pinyin: yídài
    pos: [noun]
    glosses: [generation, era]
    examples:
      - zh: 年轻一代更重视个人兴趣。
        en: The younger generation cares more about personal interests.
  - hanzi: 宝
    pinyin: bǎo
    pos: [noun]
    glosses: [treasure]
    examples:
      - zh: 奶奶把这些老照片当成宝。
        en: Grandma treats these old photos as treasures.
  - hanzi: 看
    pinyin: kān
    pos: [verb]
    glosses: [to look after, to keep an eye on]
    examples:
      - zh: 帮我看{kān}一下行李，好吗？
        en: Could you keep an eye on my luggage?
