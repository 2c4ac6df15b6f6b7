title: Chasing a dream
emblem: 梦
words:
  - hanzi: 梦想
    pinyin: mèngxiǎng
    pos: [verb, noun]
    glosses: [dream (ambition), to dream of]
    measureWord: 个
    examples:
      - zh: 我的梦想是开一家书店。
        en: My dream is to open a bookstore.
  - hanzi: 理想
    pinyin: lǐxiǎng
    pos: [noun, adjective]
    glosses: [ideal, aspiration]
    measureWord: 个
    examples:
      - zh: 他的理想是当一名医生。
        en: His aspiration is to be a doctor.
      - zh: 这次的成绩不太理想。
        en: The results this time were less than ideal.
  - hanzi: 目标
    pinyin: mùbiāo
    pos: [noun]
    glosses: [goal, target]
    measureWord: 个
    examples:
      - zh: 我今年的目标是学|会{1}游泳。
        en: My goal this year is to learn to swim.
  - hanzi: 目的
    pinyin: mùdì
    pos: [noun]
    glosses: [purpose, aim]
    examples:
      - zh: 你学汉语的目的是什么？
        en: What's your purpose in learning Chinese?
  - hanzi: 将来
    pinyin: jiānglái
    pos: [noun]
    glosses: [the future, in the future]
    examples:
      - zh: 你将来想在哪儿生活？
        en: Where do you want to live in the future?
  - hanzi: 今后
    pinyin: jīnhòu
    pos: [noun]
    glosses: [from now on]
    examples:
      - zh: 今后我会更加努力。
        en: I'll work even harder from now on.
  - hanzi: 成为
    pinyin: chéngwéi
    pos: [verb]
    glosses: [to become]
    examples:
      - zh: 十年后，她成为了一名作家。
        en: Ten years later, she became a writer.
  - hanzi: 成功
    pinyin: chénggōng
    pos: [verb, adjective]
    glosses: [to succeed, successful, success]
    examples:
      - zh: 试了十次，他终于成功了。
        en: After ten tries, he finally succeeded.
      - zh: 这次演出非常成功。
        en: The performance was very successful.
  - hanzi: 失败
    pinyin: shībài
    pos: [verb, adjective]
    glosses: [to fail, unsuccessful, failure]
    examples:
      - zh: 失败了也没关系，再来一次。
        en: It doesn't matter if you fail. Try again.
  - hanzi: 放弃
    pinyin: fàngqì
    pos: [verb]
    glosses: [to give up, to quit]
    examples:
      - zh: 已经走到这儿了，别放弃！
        en: You've come this far. Don't give up!
  - hanzi: 困难
    pinyin: kùnnan
    pos: [adjective, noun]
    glosses: [difficulty, difficult, hard]
    measureWord: 个
    examples:
      - zh: 遇到困难的时候，她从来不哭。
        en: She never cries when she meets difficulties.
      - zh: 刚来中国时，我连点{2}菜都很困难。
        en: When I first came to China, even ordering food was difficult.
  - hanzi: 面对
    pinyin: miànduì
    pos: [verb]
    glosses: [to face, to confront]
    examples:
      - zh: 有了问题就要勇敢地{de}面对。
        en: When there's a problem, face it bravely.
  - hanzi: 过程
    pinyin: guòchéng
    pos: [noun]
    glosses: [process]
    measureWord: 个
    examples:
      - zh: 学习的过程比结果更重要。
        en: The process of learning matters more than the result.
  - hanzi: 关键
    pinyin: guānjiàn
    pos: [noun, adjective]
    glosses: [key, crucial]
    examples:
      - zh: 学好口语的关键是多说。
        en: The key to speaking well is to speak a lot.
      - zh: 最后五分钟非常关键。
        en: The last five minutes are crucial.
  - hanzi: 不断
    pinyin: búduàn
    pos: [verb, adverb]
    glosses: [constantly, unceasing, continuously]
    examples:
      - zh: 只有不断学习，才能走得{de}更远。
        en: Only by learning constantly can you go further.
  - hanzi: 获得
    pinyin: huòdé
    pos: [verb]
    glosses: [to gain, to obtain, to get]
    examples:
      - zh: 她获得了去北京学习的机会。
        en: She gained the chance to study in Beijing.
  - hanzi: 取得
    pinyin: qǔdé
    pos: [verb]
    glosses: [to achieve (results)]
    examples:
      - zh: 他在比赛中取得了好成绩。
        en: He achieved good results in the competition.
  - hanzi: 赢得
    pinyin: yíngdé
    pos: [verb]
    glosses: ["to win (respect, a prize)"]
    examples:
      - zh: 她用努力赢得了大家的尊重。
        en: She won everyone's respect through hard work.
  - hanzi: 奖
    pinyin: jiǎng
    pos: [noun, verb]
    glosses: [prize, award]
    measureWord: 个
    examples:
      - zh: 这个奖是我们大家的。
        en: This award belongs to all of us.
  - hanzi: 获奖
    pinyin: huòjiǎng
    pos: [verb]
    glosses: [to win a prize]
    examples:
      - zh: 他的第一部电影就获奖了。
        en: His very first movie won an award.
  - hanzi: 再次
    pinyin: zàicì
    pos: [adverb]
    glosses: [once again]
    examples:
      - zh: 失败以后，他再次报名参加比赛。
        en: After failing, he signed up for the competition once again.
  - hanzi: 最终
    pinyin: zuìzhōng
    pos: [noun]
    glosses: [in the end, final, finally, eventually]
    examples:
      - zh: 她最终开了一家自己的餐厅。
        en: In the end she opened a restaurant of her own.
  - hanzi: 一切
    pinyin: yíqiè
    pos: [pronoun]
    glosses: [everything, all]
    examples:
      - zh: 别担心，一切都会好起来的。
        en: Don't worry. Everything will get better.
  - hanzi: 更加
    pinyin: gèngjiā
    pos: [adverb]
    glosses: [even more]
    examples:
      - zh: 有了目标，他学习更加认真了。
        en: With a goal, he studies even more seriously.
