title: Falling out, making up
emblem: 劝
words:
  - hanzi: 沟通
    pinyin: gōutōng
    pos: [verb]
    glosses: [to communicate, communication]
    examples:
      - zh: 父母应该多和孩子沟通。
        en: Parents should communicate more with their children.
  - hanzi: 矛盾
    pinyin: máodùn
    pos: [noun, verb, adjective]
    glosses: [conflict, contradictory, torn, contradiction]
    examples:
      - zh: 他和邻居之间有点儿矛盾。
        en: There is some conflict between him and his neighbor.
      - zh: 去还是不去，我心里很矛盾。
        en: I'm torn about whether to go.
  - hanzi: 抱怨
    pinyin: bàoyuàn
    pos: [verb]
    glosses: [to complain, to grumble]
    examples:
      - zh: 他总是抱怨工资太低。
        en: He is always complaining that his pay is too low.
  - hanzi: 怪
    pinyin: guài
    pos: [adjective, verb, adverb]
    glosses: [to blame, strange, quite]
    examples:
      - zh: 这件事不能怪你。
        en: You're not to blame for this.
      - zh: 这个汤的味道有点儿怪。
        en: This soup tastes a little strange.
  - hanzi: 骂
    pinyin: mà
    pos: [verb]
    glosses: [to scold, to curse at, to swear at, to yell at]
    examples:
      - zh: 他打碎了碗，被妈妈骂了一顿。
        en: He broke a bowl and got a scolding from his mom.
  - hanzi: 劝
    pinyin: quàn
    pos: [verb]
    glosses: [to urge, to try to persuade, to advise]
    examples:
      - zh: 医生劝他少喝酒。
        en: The doctor urged him to drink less.
  - hanzi: 承认
    pinyin: chéngrèn
    pos: [verb]
    glosses: [to admit, to acknowledge, to confess]
    examples:
      - zh: 他终于承认自己错了。
        en: He finally admitted he was wrong.
  - hanzi: 否认
    pinyin: fǒurèn
    pos: [verb]
    glosses: [to deny]
    examples:
      - zh: 他否认自己说过{guo}这句话。
        en: He denies ever saying that.
  - hanzi: 骗
    pinyin: piàn
    pos: [verb]
    glosses: [to deceive, to cheat, to lie to, to trick]
    examples:
      - zh: 我没骗你，这是真的。
        en: I'm not lying to you. It's true.
  - hanzi: 伤害
    pinyin: shānghài
    pos: [verb]
    glosses: [to hurt, to harm]
    examples:
      - zh: 对不起，我不是故意伤害你的。
        en: I'm sorry. I didn't mean to hurt you.
  - hanzi: 过分
    pinyin: guòfèn
    pos: [adjective]
    glosses: [going too far, unreasonable, excessive]
    examples:
      - zh: 你这样说她，太过分了！
        en: You went too far talking to her like that!
  - hanzi: 沉默
    pinyin: chénmò
    pos: [verb]
    glosses: [to be silent, silence]
    examples:
      - zh: 他沉默了一会儿才回答。
        en: He was silent for a while before answering.
  - hanzi: 语气
    pinyin: yǔqì
    pos: [noun]
    glosses: [tone of voice]
    examples:
      - zh: 听她的语气，好像生气了。
        en: From her tone, she seems to be angry.
  - hanzi: 打断
    pinyin: dǎduàn
    pos: [verb]
    glosses: [to interrupt]
    examples:
      - zh: 对不起，我打断一下。
        en: Sorry to interrupt for a moment.
  - hanzi: 争
    pinyin: zhēng
    pos: [verb]
    glosses: [to compete for, to argue]
    examples:
      - zh: 吃完饭，大家都争着付钱。
        en: After the meal, everyone fought to pay.
  - hanzi: 闹
    pinyin: nào
    pos: [adjective, verb]
    glosses: [to make a fuss, noisy, to cause (trouble)]
    examples:
      - zh: 别闹了，爸爸在工作。
        en: Stop fooling around. Dad is working.
      - zh: 这条街太闹，不适合居住。
        en: This street is too noisy to live on.
  - hanzi: 背后
    pinyin: bèihòu
    pos: [noun]
    glosses: [behind, behind someone's back]
    examples:
      - zh: 别在背后笑话别人。
        en: Don't make fun of people behind their backs.
  - hanzi: 赔
    pinyin: péi
    pos: [verb]
    glosses: [to compensate, to lose money]
    examples:
      - zh: 我把你的伞弄丢了，赔你一把吧。
        en: I lost your umbrella. Let me buy you a new one.
  - hanzi: 说服
    pinyin: shuōfú
    pos: [verb]
    glosses: [to persuade, to convince]
    examples:
      - zh: 我终于说服了父母让我去留学。
        en: I finally persuaded my parents to let me study abroad.
  - hanzi: 道理
    pinyin: dàolǐ
    pos: [noun]
    glosses: [reason, sense, principle]
    examples:
      - zh: 你说的|话很有道理。
        en: What you say makes a lot of sense.
  - hanzi: 理由
    pinyin: lǐyóu
    pos: [noun]
    glosses: [reason, justification, excuse]
    measureWord: 个
    examples:
      - zh: 他迟到总能找到理由。
        en: He can always find a reason for being late.
  - hanzi: 无关
    pinyin: wúguān
    pos: [verb]
    glosses: [to have nothing to do with, irrelevant, unrelated]
    examples:
      - zh: 这件事与你无关。
        en: This has nothing to do with you.
  - hanzi: 针对
    pinyin: zhēnduì
    pos: [verb]
    glosses: [to be aimed at, to target]
    examples:
      - zh: 我说的是这件事，不是针对你。
        en: I'm talking about the issue; it's not directed at you.
  - hanzi: 反而
    pinyin: fǎn'ér
    pos: [adverb]
    glosses: [on the contrary, instead]
    examples:
      - zh: 吃了药，头反而更疼了。
        en: The medicine actually made my headache worse.
