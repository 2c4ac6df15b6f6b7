title: Sports and hobbies
emblem: 球
words:
  - hanzi: 爱好
    pinyin: àihào
    pos: [verb, noun]
    glosses: [hobby, to be keen on, interest]
    measureWord: 个
    examples:
      - zh: 你有什么爱好？
        en: What are your hobbies?
      - zh: 我爸爸爱好运动。
        en: My dad is keen on sports.
  - hanzi: 运动
    pinyin: yùndòng
    pos: [verb, noun]
    glosses: [to exercise, sport, exercise, movement]
    examples:
      - zh: 我每天运动半个小时。
        en: I exercise for half an hour every day.
      - zh: 你最喜欢什么运动？
        en: What is your favorite sport?
  - hanzi: 打
    sense: 1
    pinyin: dǎ
    pos: [verb]
    glosses: [to play (a ball game), to hit, (general verb in set phrases), to make (a call), to give (a score)]
    examples:
      - zh: 下课后我们去打篮球吧。
        en: Let's go play basketball after class.
  - hanzi: 篮球
    pinyin: lánqiú
    pos: [noun]
    glosses: [basketball]
    measureWord: 个
    examples:
      - zh: 他个子高，篮球也打得{de}好。
        en: He is tall and good at basketball too.
  - hanzi: 踢
    pinyin: tī
    pos: [verb]
    glosses: [to kick, to play (soccer)]
    examples:
      - zh: 孩子们在外面踢足球。
        en: The children are playing soccer outside.
  - hanzi: 足球
    pinyin: zúqiú
    pos: [noun]
    glosses: [soccer, football]
    measureWord: 个
    examples:
      - zh: 哥哥送了我一个足球。
        en: My older brother gave me a soccer ball.
  - hanzi: 球
    pinyin: qiú
    pos: [noun]
    glosses: [ball, ball game, goal]
    measureWord: 个
    examples:
      - zh: 球跑到桌子下面去了。
        en: The ball rolled under the table.
  - hanzi: 跑步
    pinyin: pǎobù
    pos: [verb]
    glosses: [to go running, to jog]
    examples:
      - zh: 我早上跟爸爸一起跑步。
        en: I go running with my dad in the morning.
  - hanzi: 跑
    pinyin: pǎo
    pos: [verb]
    glosses: [to run, to run around (on errands)]
    examples:
      - zh: 别跑，我们还有时间。
        en: Don't run. We still have time.
  - hanzi: 游泳
    pinyin: yóuyǒng
    pos: [verb]
    glosses: [to swim, swimming]
    examples:
      - zh: 天热了，我们去游泳吧。
        en: It's getting hot. Let's go swimming.
  - hanzi: 游
    pinyin: yóu
    pos: [verb]
    glosses: [to swim (somewhere), to tour]
    examples:
      - zh: 你能游到那边吗？
        en: Can you swim over to the other side?
  - hanzi: 跳舞
    pinyin: tiàowǔ
    pos: [verb]
    glosses: [to dance]
    examples:
      - zh: 奶奶每天晚上都去跳舞。
        en: Grandma goes dancing every evening.
  - hanzi: 画
    pinyin: huà
    pos: [verb, noun]
    glosses: [to draw, to paint, picture, painting]
    examples:
      - zh: 女儿画了一只{zhī}猫。
        en: My daughter drew a cat.
      - zh: 这些画都是爷爷的。
        en: These paintings are all Grandpa's.
  - hanzi: 得
    pinyin: de
    pos: [particle]
    glosses: [(particle linking a verb to how it is done), (marks possibility between a verb and its result)]
    examples:
      - zh: 她唱得{de}非常好。
        en: She sings very well.
  - hanzi: 快
    pinyin: kuài
    pos: [adjective, adverb]
    glosses: [fast, quickly, soon, hurry, almost, sharp]
    examples:
      - zh: 你跑得{de}真快！
        en: You run so fast!
      - zh: 快来，电影开始了！
        en: Come quickly, the movie has started!
  - hanzi: 慢
    pinyin: màn
    pos: [adjective]
    glosses: [slow]
    examples:
      - zh: 请你说慢一点儿。
        en: Please speak a little more slowly.
  - hanzi: 经常
    pinyin: jīngcháng
    pos: [adverb]
    glosses: [often, frequently]
    examples:
      - zh: 我们经常一起打球。
        en: We often play ball together.
  - hanzi: 有意思
    pinyin: yǒu yìsi
    pos: [phrase]
    glosses: [interesting, fun]
    examples:
      - zh: 这本书很有意思。
        en: This book is very interesting.
  - hanzi: 没意思
    pinyin: méi yìsi
    pos: [phrase]
    glosses: [boring, dull]
    examples:
      - zh: 一个人看电影没意思。
        en: It's no fun watching a movie alone.
  - hanzi: 上网
    pinyin: shàngwǎng
    pos: [verb]
    glosses: [to go online]
    examples:
      - zh: 我喜欢上网听歌。
        en: I like going online to listen to songs.
