title: Sports and pastimes
emblem: 滑
words:
  - hanzi: 滑雪
    pinyin: huáxuě
    pos: [verb]
    glosses: [to ski, skiing]
    examples:
      - zh: 寒假我们打算去东北滑雪。
        en: We plan to go skiing in the northeast over winter break.
  - hanzi: 滑冰
    pinyin: huábīng
    pos: [verb]
    glosses: [to ice-skate, skating]
    examples:
      - zh: 冬天，孩子们爱在湖上滑冰。
        en: In winter, children love skating on the lake.
  - hanzi: 棒球
    pinyin: bàngqiú
    pos: [noun]
    glosses: [baseball]
    examples:
      - zh: 他周末常带儿子打棒球。
        en: He often plays baseball with his son on weekends.
  - hanzi: 台球
    pinyin: táiqiú
    pos: [noun]
    traditional: 檯球
    glosses: [billiards, pool]
    examples:
      - zh: 下班后去打一局台球吧。
        en: Let's play a game of pool after work.
  - hanzi: 田径
    pinyin: tiánjìng
    pos: [noun]
    glosses: [track and field, athletics]
    examples:
      - zh: 跳高和跳远都是田径项目。
        en: High jump and long jump are both track and field events.
  - hanzi: 体操
    pinyin: tǐcāo
    pos: [noun]
    glosses: [gymnastics]
    examples:
      - zh: 她四岁就开始练体操了。
        en: She started gymnastics at four.
  - hanzi: 跳水
    pinyin: tiàoshuǐ
    pos: [verb]
    glosses: [to dive (from a board), diving]
    examples:
      - zh: 她从十米高的地方跳水，一点儿也不怕。
        en: She dives from ten meters without the slightest fear.
  - hanzi: 射击
    pinyin: shèjī
    pos: [verb]
    glosses: [to shoot (a gun), shooting]
    examples:
      - zh: 她在射击比赛中获得了金牌。
        en: She took gold in the shooting event.
  - hanzi: 射
    pinyin: shè
    pos: [verb]
    glosses: [to shoot]
    examples:
      - zh: 他一脚把球射进了球门。
        en: He shot the ball into the goal with one kick.
  - hanzi: 钓鱼
    pinyin: diàoyú
    pos: [verb]
    glosses: [to fish, to go fishing, fishing]
    examples:
      - zh: 爸爸常去湖边钓鱼。
        en: Dad often goes fishing by the lake.
  - hanzi: 围棋
    pinyin: wéiqí
    pos: [noun]
    glosses: [Go (the board game)]
    examples:
      - zh: 下围棋需要耐心。
        en: Playing Go takes patience.
  - hanzi: 象棋
    pinyin: xiàngqí
    pos: [noun]
    glosses: [Chinese chess]
    examples:
      - zh: 两位老人在树下下象棋。
        en: Two old men are playing Chinese chess under the tree.
  - hanzi: 棋子
    pinyin: qízǐ
    pos: [noun]
    glosses: [chess piece, game piece]
    measureWord: 颗
    examples:
      - zh: 围棋的棋子只有黑白两种。
        en: Go pieces come only in black and white.
  - hanzi: 局
    sense: 1
    pinyin: jú
    pos: [measure word]
    glosses: [game, set, round]
    examples:
      - zh: 我们先输了一局，后来连赢三局。
        en: We lost the first game, then won three straight.
  - hanzi: 圈
    pinyin: quān
    pos: [noun, verb]
    glosses: [circle, lap, to circle]
    examples:
      - zh: 我每天绕操场跑五圈。
        en: I run five laps around the track every day.
      - zh: 请把不认识的字圈出来。
        en: Please circle the characters you don't know.
  - hanzi: 俱乐部
    pinyin: jùlèbù
    pos: [noun]
    glosses: [club]
    measureWord: 家
    examples:
      - zh: 我加入了学校的网球俱乐部。
        en: I joined the school tennis club.
  - hanzi: 社
    pinyin: shè
    pos: [noun]
    glosses: [society, club, agency]
    examples:
      - zh: 我们社每周五组织一次摄影活动。
        en: Our club holds a photography outing every Friday.
  - hanzi: 高手
    pinyin: gāoshǒu
    pos: [noun]
    glosses: [expert, ace]
    measureWord: 位
    examples:
      - zh: 爷爷是个象棋高手。
        en: Grandpa is an ace at Chinese chess.
  - hanzi: 空闲
    pinyin: kòngxián
    pos: [adjective, noun]
    glosses: [free, idle, spare time, free time]
    examples:
      - zh: 空闲的时候，我喜欢养花。
        en: I like growing flowers in my spare time.
  - hanzi: 趣味
    pinyin: qùwèi
    pos: [noun]
    glosses: [interest, fun]
    examples:
      - zh: 游戏让课堂充满了趣味。
        en: Games make the class full of fun.
  - hanzi: 单调
    pinyin: dāndiào
    pos: [adjective]
    glosses: [monotonous, dull, boring]
    examples:
      - zh: 岛上的生活有些单调。
        en: Life on the island is a bit monotonous.
  - hanzi: 场地
    pinyin: chǎngdì
    pos: [noun]
    glosses: [venue, site]
    examples:
      - zh: 我们还没找到合适的排练场地。
        en: We haven't found a suitable rehearsal space yet.
  - hanzi: 场馆
    pinyin: chǎngguǎn
    pos: [noun]
    glosses: [venue, stadium, arena]
    examples:
      - zh: 比赛结束后，场馆将对市民开放。
        en: After the games, the venues will open to the public.
  - hanzi: 浓厚
    pinyin: nónghòu
    pos: [adjective]
    glosses: [strong (of interest or atmosphere), thick]
    examples:
      - zh: 他对中国历史有浓厚的兴趣。
        en: He has a keen interest in Chinese history.
