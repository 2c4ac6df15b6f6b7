title: Falling out, making up
emblem: 吵
words:
  - hanzi: 吵架
    pinyin: chǎojià
    pos: [verb]
    glosses: [to quarrel, to argue, to fight (with words)]
    examples:
      - zh: 他们俩常因为小事吵架。
        en: The two of them often quarrel over little things.
  - hanzi: 争吵
    pinyin: zhēngchǎo
    pos: [verb]
    glosses: [to quarrel, to argue]
    examples:
      - zh: 父母从不在孩子面前争吵。
        en: The parents never quarrel in front of their children.
  - hanzi: 打架
    pinyin: dǎjià
    pos: [verb]
    glosses: [to fight, to come to blows]
    examples:
      - zh: 两个男孩儿因为抢玩具打架了。
        en: The two boys fought over a toy.
  - hanzi: 冲突
    pinyin: chōngtū
    pos: [verb]
    glosses: [to conflict, to clash]
    examples:
      - zh: 这两{1}门课的时间冲突了。
        en: The times of these two classes conflict.
  - hanzi: 误解
    pinyin: wùjiě
    pos: [verb, noun]
    glosses: [to misunderstand, misunderstanding]
    examples:
      - zh: 你误解了我的意思。
        en: You misunderstood what I meant.
  - hanzi: 愤怒
    pinyin: fènnù
    pos: [adjective]
    glosses: [furious, angry, anger, rage]
    examples:
      - zh: 商家的欺骗行为让顾客很愤怒。
        en: The seller's deception made customers furious.
  - hanzi: 恨
    pinyin: hèn
    pos: [verb]
    glosses: [to hate, to resent]
    examples:
      - zh: 我最恨别人骗我。
        en: I hate being lied to more than anything.
  - hanzi: 不耐烦
    pinyin: bú nàifán
    pos: [phrase]
    glosses: [impatient]
    examples:
      - zh: 等了一小时，大家都不耐烦了。
        en: After an hour's wait, everyone grew impatient.
  - hanzi: 冲动
    pinyin: chōngdòng
    pos: [noun, adjective]
    glosses: [impulse, impulsive]
    examples:
      - zh: 别冲动，先冷静一下。
        en: Don't be impulsive; calm down first.
  - hanzi: 指责
    pinyin: zhǐzé
    pos: [verb]
    glosses: [to blame, to criticize, to accuse]
    examples:
      - zh: 出了问题，不要互相指责。
        en: When things go wrong, don't blame each other.
  - hanzi: 嘲笑
    pinyin: cháoxiào
    pos: [verb]
    glosses: [to mock, to laugh at, to make fun of, to ridicule]
    examples:
      - zh: 不要嘲笑别人的梦想。
        en: Don't laugh at other people's dreams.
  - hanzi: 看不起
    pinyin: kànbuqǐ
    pos: [verb]
    glosses: [to look down on, to despise]
    examples:
      - zh: 不要看不起任何一种职业。
        en: Don't look down on any occupation.
  - hanzi: 看得起
    pinyin: kàndeqǐ
    pos: [verb]
    glosses: [to think highly of, to respect]
    examples:
      - zh: 谢谢您看得起我，给我这个机会。
        en: Thank you for believing in me and giving me this chance.
  - hanzi: 认错
    pinyin: rèncuò
    pos: [verb]
    glosses: [to admit a mistake]
    examples:
      - zh: 他主动向妈妈认错了。
        en: He owned up to his mom without being asked.
  - hanzi: 面子
    pinyin: miànzi
    pos: [noun]
    glosses: [face, dignity]
    examples:
      - zh: 他太爱面子，从不肯认错。
        en: He cares too much about face ever to admit a mistake.
  - hanzi: 尴尬
    pinyin: gāngà
    pos: [adjective]
    glosses: [awkward, embarrassed, embarrassing]
    examples:
      - zh: 叫错了客户的名字，真尴尬。
        en: I got the client's name wrong. How awkward!
  - hanzi: 为难
    pinyin: wéinán
    pos: [adjective, verb]
    glosses: [in an awkward spot, to make things hard for]
    examples:
      - zh: 两边都是朋友，我很为难。
        en: They're both my friends, so I'm in a tough spot.
      - zh: 他是新来的，别为难他。
        en: He's new, so don't give him a hard time.
  - hanzi: 理
    pinyin: lǐ
    pos: [noun, verb]
    glosses: [to pay attention to, reason, to tidy]
    examples:
      - zh: 她生气了，一整天都不理我。
        en: She's angry and has ignored me all day.
      - zh: 你说得{de}有理，就这么办。
        en: What you say makes sense, so let's do that.
  - hanzi: 赖
    pinyin: lài
    pos: [adjective, verb]
    glosses: [bad, to blame, to refuse to leave]
    examples:
      - zh: 你做的菜还真不赖！
        en: Your cooking is really not bad!
      - zh: 自己迟到，别赖天气。
        en: You're the one who's late, so don't blame the weather.
  - hanzi: 冲
    pinyin: chòng
    pos: [verb, preposition]
    glosses: [to face, toward, at]
    examples:
      - zh: 我家的大门冲{chòng}南。
        en: Our front door faces south.
      - zh: 你别冲{chòng}我发脾气。
        en: Don't lose your temper at me.
  - hanzi: 狠
    pinyin: hěn
    pos: [adjective, verb, adverb]
    glosses: [ruthless, to harden (one's heart), fiercely]
    examples:
      - zh: 他这话说得{de}太狠了。
        en: What he said was too harsh.
      - zh: 她狠下心来，卖掉了老房子。
        en: She steeled herself and sold the old house.
  - hanzi: 当面
    pinyin: dāngmiàn
    pos: [adverb]
    glosses: [face to face, in person]
    examples:
      - zh: 我想当面|向他道歉。
        en: I want to apologize to him in person.
  - hanzi: 消除
    pinyin: xiāochú
    pos: [verb]
    glosses: [to eliminate, to dispel, to remove]
    examples:
      - zh: 一次谈话消除了两人的误会。
        en: One talk cleared up their misunderstanding.
  - hanzi: 弥补
    pinyin: míbǔ
    pos: [verb]
    glosses: [to make up for, to compensate for]
    examples:
      - zh: 勤奋可以弥补经验的不足。
        en: Hard work can make up for a lack of experience.
  - hanzi: 算了
    pinyin: suànle
    pos: [verb, particle]
    glosses: [forget it, let it go, '(ends a suggestion: might as well)', never mind]
    examples:
      - zh: 算了，我不跟你争了。
        en: Forget it. I'm not going to argue with you.
      - zh: 这么晚了，叫外卖算了。
        en: It's so late, we might as well order in.
