title: Game day
emblem: 赢
words:
  - hanzi: 赢
    pinyin: yíng
    pos: [verb]
    glosses: [to win, to beat (an opponent)]
    examples:
      - zh: 昨天的比赛谁赢了？
        en: Who won yesterday's game?
  - hanzi: 输
    pinyin: shū
    pos: [verb]
    glosses: [to lose (a game)]
    examples:
      - zh: 我们只{zhǐ}输了一分。
        en: We lost by just one point.
  - hanzi: 加油
    pinyin: jiāyóu
    pos: [verb]
    glosses: [to cheer on, come on, to refuel]
    examples:
      - zh: 大家都在给运动员加油。
        en: Everyone is cheering the athletes on.
  - hanzi: 场
    pinyin: chǎng
    pos: [measure word]
    glosses: ["(measure word for games, shows and rainfalls)", venue, field, stage, '(measure word for events such as wars, fires and illnesses)']
    examples:
      - zh: 这场比赛太精彩了！
        en: This game is brilliant!
  - hanzi: 精彩
    pinyin: jīngcǎi
    pos: [adjective]
    glosses: [brilliant, wonderful, excellent]
    examples:
      - zh: 最后那个球踢得{de}真精彩。
        en: That last goal was really brilliant.
  - hanzi: 乒乓球
    pinyin: pīngpāngqiú
    pos: [noun]
    glosses: [table tennis, ping-pong]
    examples:
      - zh: 我爷爷乒乓球打得{de}比我还好。
        en: My grandpa plays ping-pong even better than I do.
  - hanzi: 排球
    pinyin: páiqiú
    pos: [noun]
    glosses: [volleyball]
    examples:
      - zh: 她个子高，很适合打排球。
        en: She's tall and well suited to volleyball.
  - hanzi: 队
    pinyin: duì
    pos: [noun, measure word]
    glosses: [team, line of people]
    measureWord: 支
    examples:
      - zh: 你觉得哪个队会赢？
        en: Which team do you think will win?
  - hanzi: 球队
    pinyin: qiúduì
    pos: [noun]
    glosses: [team (in a ball game)]
    measureWord: 支
    examples:
      - zh: 我最喜欢的球队又输了。
        en: My favorite team lost again.
  - hanzi: 队员
    pinyin: duìyuán
    pos: [noun]
    glosses: [team member]
    measureWord: 名
    examples:
      - zh: 比赛前，队员们都有点儿紧张。
        en: The players were all a little nervous before the game.
  - hanzi: 队长
    pinyin: duìzhǎng
    pos: [noun]
    glosses: [team captain]
    measureWord: 位
    examples:
      - zh: 大家都选他当队长。
        en: Everyone chose him to be captain.
  - hanzi: 球迷
    pinyin: qiúmí
    pos: [noun]
    glosses: [fan (of a ball game)]
    measureWord: 个
    examples:
      - zh: 几万名球迷一起唱起了歌。
        en: Tens of thousands of fans broke into song together.
  - hanzi: 对方
    pinyin: duìfāng
    pos: [noun]
    glosses: [the other side, opponent, the other person]
    examples:
      - zh: 对方的队员都比我们高。
        en: The other side's players are all taller than ours.
  - hanzi: 打败
    pinyin: dǎbài
    pos: [verb]
    glosses: [to defeat, to beat]
    examples:
      - zh: 我们终于打败了去年的第一名。
        en: We finally beat last year's champions.
  - hanzi: 参赛
    pinyin: cānsài
    pos: [verb]
    glosses: [to enter a competition]
    examples:
      - zh: 今年有三十个学校参赛。
        en: Thirty schools are competing this year.
  - hanzi: 大赛
    pinyin: dàsài
    pos: [noun]
    glosses: [major competition, contest]
    measureWord: 场
    examples:
      - zh: 这是她第一次参加国际大赛。
        en: This is her first major international competition.
  - hanzi: 厉害
    pinyin: lìhai
    pos: [adjective]
    glosses: [impressive, formidable, severe, amazing, badly]
    examples:
      - zh: 你真厉害，又得{dé}了第一！
        en: You're amazing! You came first again!
  - hanzi: 棒
    pinyin: bàng
    pos: [adjective, noun]
    glosses: [great, awesome, stick]
    examples:
      - zh: 你们今天踢得{de}太棒了！
        en: You played great today!
  - hanzi: 强
    pinyin: qiáng
    pos: [adjective]
    glosses: [strong, powerful]
    examples:
      - zh: 这个队比我们想的强得{de}多。
        en: This team is much stronger than we thought.
  - hanzi: 秒
    pinyin: miǎo
    pos: [measure word]
    glosses: [second (of time)]
    examples:
      - zh: 他跑一百米只{zhǐ}用了十一秒。
        en: He ran a hundred meters in just eleven seconds.
  - hanzi: 暂停
    pinyin: zàntíng
    pos: [verb]
    glosses: [to pause, to call a time-out]
    examples:
      - zh: 因为下雨，比赛暂停了。
        en: The game was suspended because of rain.
  - hanzi: 操场
    pinyin: cāochǎng
    pos: [noun]
    glosses: [sports field, playground]
    measureWord: 个
    examples:
      - zh: 学生们正在操场上跑步。
        en: The students are running on the sports field.
  - hanzi: 喊
    pinyin: hǎn
    pos: [verb]
    glosses: [to shout, to call out]
    examples:
      - zh: 孩子们一边跑一边喊。
        en: The children shouted as they ran.
  - hanzi: 项
    pinyin: xiàng
    pos: [measure word]
    glosses: ["(measure word for items, sports and tasks)"]
    examples:
      - zh: 游泳是我最喜欢的一项运动。
        en: Swimming is my favorite sport.
