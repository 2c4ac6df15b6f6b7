title: Stage and screen
emblem: 演
words:
  - hanzi: 主角
    pinyin: zhǔjué
    pos: [noun]
    glosses: [leading role, protagonist, main character]
    examples:
      - zh: 这部电影的主角是一只{zhī}狗。
        en: The main character of this film is a dog.
  - hanzi: 主演
    pinyin: zhǔyǎn
    pos: [verb, noun]
    glosses: [to star in, lead actor]
    examples:
      - zh: 她主演的电影获得了大奖。
        en: The film she starred in won a major award.
      - zh: 演出结束后，主演和观众合影。
        en: After the show, the lead posed for photos with the audience.
  - hanzi: 扮演
    pinyin: bànyǎn
    pos: [verb]
    glosses: [to play the role of, to act]
    examples:
      - zh: 她在电影里扮演一名律师。
        en: She plays a lawyer in the film.
  - hanzi: 剧本
    pinyin: jùběn
    pos: [noun]
    glosses: [script, screenplay]
    examples:
      - zh: 她一看完剧本就答应演这个角色了。
        en: She agreed to take the part as soon as she'd read the script.
  - hanzi: 喜剧
    pinyin: xǐjù
    pos: [noun]
    glosses: [comedy]
    measureWord: 部
    examples:
      - zh: 心情不好时，我就看喜剧。
        en: When I'm in a bad mood, I watch a comedy.
  - hanzi: 悲剧
    pinyin: bēijù
    pos: [noun]
    glosses: [tragedy]
    measureWord: 场
    examples:
      - zh: 酒后驾驶造成了这场悲剧。
        en: Drunk driving caused this tragedy.
  - hanzi: 动漫
    pinyin: dòngmàn
    pos: [noun]
    glosses: [animation and comics, anime]
    examples:
      - zh: 弟弟是个动漫迷。
        en: My little brother is an anime fan.
  - hanzi: 改编
    pinyin: gǎibiān
    pos: [verb]
    glosses: [to adapt (a work)]
    examples:
      - zh: 这部电影是根据小说改编的。
        en: This film is adapted from a novel.
  - hanzi: 字幕
    pinyin: zìmù
    pos: [noun]
    glosses: [subtitles]
    examples:
      - zh: 不看字幕，你能听懂吗？
        en: Can you follow it without subtitles?
  - hanzi: 镜头
    pinyin: jìngtóu
    pos: [noun]
    glosses: [camera lens, shot, scene]
    examples:
      - zh: 大家看镜头，笑一笑！
        en: Everyone look at the camera and smile!
  - hanzi: 场景
    pinyin: chǎngjǐng
    pos: [noun]
    glosses: [scene, setting]
    examples:
      - zh: 电影里的场景让我想起了故乡。
        en: The scenes in the film reminded me of home.
  - hanzi: 场次
    pinyin: chǎngcì
    pos: [noun]
    glosses: [showing, number of performances]
    examples:
      - zh: 电影太热门，影院增加了场次。
        en: The film is so popular that the theater added showings.
  - hanzi: 排练
    pinyin: páiliàn
    pos: [verb]
    glosses: [to rehearse, rehearsal]
    examples:
      - zh: 为了演出，我们排练了一个月。
        en: We rehearsed a month for the show.
  - hanzi: 上台
    pinyin: shàngtái
    pos: [verb]
    glosses: [to go on stage, to come to power]
    examples:
      - zh: 请获奖的同学上台领奖。
        en: Will the winners please come on stage for their prizes.
  - hanzi: 出场
    pinyin: chūchǎng
    pos: [verb]
    glosses: [to come on stage, to enter the field]
    examples:
      - zh: 主角一出场，观众就开始鼓掌。
        en: The audience began to applaud as soon as the lead came on.
  - hanzi: 录制
    pinyin: lùzhì
    pos: [verb]
    glosses: [to record (a program)]
    examples:
      - zh: 这期节目是上周录制的。
        en: This episode was recorded last week.
  - hanzi: 录像
    pinyin: lùxiàng
    pos: [verb, noun]
    glosses: [to record video, video recording, to film]
    examples:
      - zh: 演出期间禁止拍照和录像。
        en: No photos or video during the performance.
  - hanzi: 摄像
    pinyin: shèxiàng
    pos: [verb]
    glosses: [to shoot video]
    examples:
      - zh: 婚礼上由我负责摄像。
        en: I'm in charge of filming at the wedding.
  - hanzi: 塑造
    pinyin: sùzào
    pos: [verb]
    glosses: [to portray, to shape]
    examples:
      - zh: 作家塑造了一个勇敢的母亲形象。
        en: The writer created the figure of a brave mother.
  - hanzi: 偶像
    pinyin: ǒuxiàng
    pos: [noun]
    glosses: [idol]
    examples:
      - zh: 她终于见到了自己的偶像。
        en: She finally met her idol.
  - hanzi: 崇拜
    pinyin: chóngbài
    pos: [verb]
    glosses: [to idolize, to worship, to admire]
    examples:
      - zh: 小时候我最崇拜爸爸。
        en: As a child I idolized my dad above all.
  - hanzi: 名气
    pinyin: míngqi
    pos: [noun]
    glosses: [fame, reputation]
    examples:
      - zh: 这家饭馆不大，名气却不小。
        en: This restaurant is small but has a big reputation.
  - hanzi: 艺人
    pinyin: yìrén
    pos: [noun]
    glosses: [entertainer, artisan]
    measureWord: 位
    examples:
      - zh: 街头艺人的表演吸引了很多游客。
        en: The street performer's act drew many tourists.
  - hanzi: 系列
    pinyin: xìliè
    pos: [noun]
    glosses: [series]
    examples:
      - zh: 这个系列的电影我都看过{guo}。
        en: I've seen every film in this series.
