title: Chasing a dream
emblem: 勇
words:
  - hanzi: 实现
    pinyin: shíxiàn
    pos: [verb]
    glosses: [to realize, to make come true, to achieve]
    examples:
      - zh: 她终于实现了当医生的梦想。
        en: She finally realized her dream of becoming a doctor.
  - hanzi: 挑战
    pinyin: tiǎozhàn
    pos: [verb, noun]
    glosses: [challenge, to challenge]
    measureWord: 个
    examples:
      - zh: 用中文演讲对我是个挑战。
        en: Giving a speech in Chinese is a challenge for me.
  - hanzi: 尝试
    pinyin: chángshì
    pos: [verb]
    glosses: [to try, to attempt, attempt]
    examples:
      - zh: 我想尝试一种新的学习方法。
        en: I want to try a new way of studying.
  - hanzi: 勇气
    pinyin: yǒngqì
    pos: [noun]
    glosses: [courage, bravery]
    examples:
      - zh: 承认错误需要勇气。
        en: It takes courage to admit a mistake.
  - hanzi: 决心
    pinyin: juéxīn
    pos: [noun, verb]
    glosses: [determination, to be determined, resolve]
    examples:
      - zh: 我下决心今年学|会游泳。
        en: I've made up my mind to learn to swim this year.
  - hanzi: 奋斗
    pinyin: fèndòu
    pos: [verb]
    glosses: [to strive, to work hard for, to struggle]
    examples:
      - zh: 他在这座城市奋斗了十年。
        en: He has spent ten years striving in this city.
  - hanzi: 克服
    pinyin: kèfú
    pos: [verb]
    glosses: [to overcome, to conquer]
    examples:
      - zh: 她克服了很多困难才毕业。
        en: She overcame many difficulties to graduate.
  - hanzi: 争取
    pinyin: zhēngqǔ
    pos: [verb]
    glosses: [to strive for, to try to get]
    examples:
      - zh: 我争取今天把报告写完。
        en: I'll try my best to finish the report today.
  - hanzi: 付出
    pinyin: fùchū
    pos: [verb]
    glosses: [to put in (effort), to pay]
    examples:
      - zh: 父母为{wèi}我们付出了很多。
        en: Our parents have given a great deal for us.
  - hanzi: 把握
    pinyin: bǎwò
    pos: [verb, noun]
    glosses: [to seize, to grasp, confidence of success]
    examples:
      - zh: 你一定要把握这次机会。
        en: You must seize this opportunity.
      - zh: 这次考试我没有把握。
        en: I'm not confident about this exam.
  - hanzi: 事业
    pinyin: shìyè
    pos: [noun]
    glosses: [career, undertaking]
    examples:
      - zh: 她事业成功，家庭也很幸福。
        en: She has a successful career and a happy family.
  - hanzi: 成就
    pinyin: chéngjiù
    pos: [noun, verb]
    glosses: [achievement, to accomplish, accomplishment]
    examples:
      - zh: 她在医学上取得|了很大的成就。
        en: She has made great achievements in medicine.
  - hanzi: 创造
    pinyin: chuàngzào
    pos: [verb]
    glosses: [to create, to bring about]
    examples:
      - zh: 他创造了新的世界纪录。
        en: He set a new world record.
  - hanzi: 敢于
    pinyin: gǎnyú
    pos: [verb]
    glosses: [to dare to, to have the courage to]
    examples:
      - zh: 年轻人要敢于尝试。
        en: Young people should dare to try things.
  - hanzi: 犹豫
    pinyin: yóuyù
    pos: [adjective]
    glosses: [hesitant, to hesitate, hesitation]
    examples:
      - zh: 别犹豫了，喜欢就买吧。
        en: Stop hesitating. If you like it, buy it.
  - hanzi: 哪怕
    pinyin: nǎpà
    pos: [conjunction]
    glosses: [even if]
    examples:
      - zh: 哪怕下大雨，我也要去。
        en: I'm going even if it pours.
  - hanzi: 艰苦
    pinyin: jiānkǔ
    pos: [adjective]
    glosses: [hard, harsh (of conditions), tough]
    examples:
      - zh: 山区的生活条件很艰苦。
        en: Living conditions in the mountains are harsh.
  - hanzi: 了不起
    pinyin: liǎobuqǐ
    pos: [adjective]
    glosses: [amazing, remarkable]
    examples:
      - zh: 你会五种语言，真了不起！
        en: You speak five languages? That's amazing!
  - hanzi: 凭借
    pinyin: píngjiè
    pos: [verb]
    traditional: 憑藉
    glosses: [to rely on, by means of]
    examples:
      - zh: 她凭借丰富的经验得到了这份工作。
        en: She got the job on the strength of her extensive experience.
  - hanzi: 本领
    pinyin: běnlǐng
    pos: [noun]
    glosses: [skill, ability]
    examples:
      - zh: 小猫还没学|会爬树的本领。
        en: The kitten hasn't yet learned the skill of climbing trees.
  - hanzi: 向上
    pinyin: xiàngshàng
    pos: [verb]
    glosses: [to go upward, to strive to improve]
    examples:
      - zh: 她是个积极向上的人。
        en: She is a positive, motivated person.
  - hanzi: 前进
    pinyin: qiánjìn
    pos: [verb]
    glosses: [to move forward, to advance]
    examples:
      - zh: 队伍在雪中缓慢前进。
        en: The group moved slowly forward through the snow.
  - hanzi: 光明
    pinyin: guāngmíng
    pos: [noun, adjective]
    glosses: [bright, light]
    examples:
      - zh: 只要努力，前途就|是光明的。
        en: As long as you work hard, the future is bright.
  - hanzi: 全力
    pinyin: quánlì
    pos: [noun, adverb]
    glosses: [all one's strength, all-out]
    examples:
      - zh: 我们会全力支持你。
        en: We'll give you our full support.
