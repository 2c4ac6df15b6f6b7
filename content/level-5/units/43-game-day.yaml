title: Game day
emblem: 赛
words:
  - hanzi: 冠军
    pinyin: guànjūn
    pos: [noun]
    glosses: [champion, winner, championship]
    examples:
      - zh: 她获得了女子跳高冠军。
        en: She won the women's high jump championship.
  - hanzi: 决赛
    pinyin: juésài
    pos: [verb, noun]
    glosses: [final (of a competition), to play the final]
    measureWord: 场
    examples:
      - zh: 我们队第一次进入了决赛。
        en: Our team has reached the final for the first time.
  - hanzi: 比分
    pinyin: bǐfēn
    pos: [noun]
    glosses: [score (of a game)]
    examples:
      - zh: 现在场上的比分是二比一。
        en: The score is now two to one.
  - hanzi: 对手
    pinyin: duìshǒu
    pos: [noun]
    glosses: [opponent, rival]
    examples:
      - zh: 我们决赛的对手很强。
        en: Our opponents in the final are strong.
  - hanzi: 选手
    pinyin: xuǎnshǒu
    pos: [noun]
    glosses: [contestant, competitor, player, athlete]
    measureWord: 名
    examples:
      - zh: 一百多名选手参加了比赛。
        en: More than a hundred contestants took part.
  - hanzi: 裁判
    pinyin: cáipàn
    pos: [verb, noun]
    glosses: [referee, to judge, umpire]
    measureWord: 名
    examples:
      - zh: 裁判给了他一张红牌。
        en: The referee gave him a red card.
  - hanzi: 赛场
    pinyin: sàichǎng
    pos: [noun]
    glosses: [sports arena, field of play]
    examples:
      - zh: 他们在赛场上是对手，平时是朋友。
        en: They're rivals on the field and friends off it.
  - hanzi: 胜利
    pinyin: shènglì
    pos: [verb]
    glosses: [to win, victory]
    examples:
      - zh: 坚持到最后就|是胜利。
        en: Holding on to the end is victory.
  - hanzi: 胜
    pinyin: shèng
    pos: [verb]
    glosses: [to win, to defeat]
    examples:
      - zh: 我们队以三比一{yī}胜了对手。
        en: Our team beat the opponents three to one.
  - hanzi: 领先
    pinyin: lǐngxiān
    pos: [verb]
    glosses: [to be in the lead]
    examples:
      - zh: 我们队暂时领先两分。
        en: Our team leads by two points for now.
  - hanzi: 激烈
    pinyin: jīliè
    pos: [adjective]
    glosses: [intense, fierce, heated]
    examples:
      - zh: 双方进行了激烈的讨论。
        en: The two sides had a heated discussion.
  - hanzi: 实力
    pinyin: shílì
    pos: [noun]
    glosses: [strength, capability]
    examples:
      - zh: 她用成绩证明了自己的实力。
        en: She proved her ability with her results.
  - hanzi: 发挥
    pinyin: fāhuī
    pos: [verb]
    glosses: [to bring into play, to perform, to improvise]
    examples:
      - zh: 别紧张，正常发挥就可以。
        en: Don't be nervous. Just perform as you usually do.
  - hanzi: 失误
    pinyin: shīwù
    pos: [verb, noun]
    glosses: [slip, error, to make a mistake, mistake]
    examples:
      - zh: 一个小失误让他丢了冠军。
        en: One small slip cost him the championship.
  - hanzi: 纪录
    pinyin: jìlù
    pos: [noun]
    glosses: [record (best performance)]
    measureWord: 项
    examples:
      - zh: 这项世界纪录保持了二十年。
        en: This world record stood for twenty years.
  - hanzi: 打破
    pinyin: dǎpò
    pos: [verb]
    glosses: [to break]
    examples:
      - zh: 她打破了自己保持的纪录。
        en: She broke her own record.
  - hanzi: 公平
    pinyin: gōngpíng
    pos: [adjective]
    glosses: [fair, just]
    examples:
      - zh: 他们多一个人，这不公平！
        en: They have an extra player. That's not fair!
  - hanzi: 规则
    pinyin: guīzé
    pos: [noun, adjective]
    glosses: [rule, regular (in shape)]
    measureWord: 条
    examples:
      - zh: 这个游戏的规则很简单。
        en: The rules of this game are simple.
  - hanzi: 退出
    pinyin: tuìchū
    pos: [verb]
    glosses: [to withdraw from, to quit, to log out, to exit]
    examples:
      - zh: 她因为受伤退出了比赛。
        en: She withdrew from the competition because of injury.
  - hanzi: 传
    pinyin: chuán
    pos: [verb]
    glosses: [to pass on, to spread, to carry (of sound)]
    examples:
      - zh: 快把球传{chuán}给我！
        en: Quick, pass me the ball!
  - hanzi: 投
    pinyin: tóu
    pos: [verb]
    glosses: [to throw, to cast (a vote), to put in]
    examples:
      - zh: 他最后一秒投进了一个球。
        en: He sank a shot in the final second.
  - hanzi: 男子
    pinyin: nánzǐ
    pos: [noun]
    glosses: [man, men's]
    examples:
      - zh: 男子一百米决赛即将开始。
        en: The men's hundred-meter final is about to begin.
  - hanzi: 女子
    pinyin: nǚzǐ
    pos: [noun]
    glosses: [woman, women's]
    examples:
      - zh: 她是女子排球|队的队长。
        en: She is captain of the women's volleyball team.
  - hanzi: 状态
    pinyin: zhuàngtài
    pos: [noun]
    glosses: [state, form, condition, status]
    examples:
      - zh: 他今天状态很好，进了三个球。
        en: He was in great form today and scored three goals.
  - hanzi: 强大
    pinyin: qiángdà
    pos: [adjective]
    glosses: [powerful, strong]
    examples:
      - zh: 我们遇到了强大的对手。
        en: We came up against a powerful opponent.
