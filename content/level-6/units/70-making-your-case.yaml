title: Making your case
emblem: 辩
words:
  - hanzi: 争论
    pinyin: zhēnglùn
    pos: [verb]
    glosses: [to argue, to debate, argument]
    examples:
      - zh: 他们为{wèi}这个问题争论了半天。
        en: They argued over this question for ages.
  - hanzi: 赞同
    pinyin: zàntóng
    pos: [verb]
    glosses: [to approve of, to agree with, to endorse]
    examples:
      - zh: 我完全赞同你的观点。
        en: I completely agree with your view.
  - hanzi: 认同
    pinyin: rèntóng
    pos: [verb]
    glosses: [to agree with, to identify with]
    examples:
      - zh: 我理解你，但不认同你的做法。
        en: I understand you, but I don't agree with your approach.
  - hanzi: 认可
    pinyin: rènkě
    pos: [verb]
    glosses: [to approve, to recognize, approval]
    examples:
      - zh: 她的能力得到了同事的认可。
        en: Her ability has won her colleagues' recognition.
  - hanzi: 质疑
    pinyin: zhìyí
    pos: [verb]
    glosses: [to question, to challenge, to doubt]
    examples:
      - zh: 有人质疑这些数据的真实性。
        en: Some people question whether the data are real.
  - hanzi: 征求
    pinyin: zhēngqiú
    pos: [verb]
    glosses: [to ask for (opinions), to solicit]
    examples:
      - zh: 做决定前，我想征求一下你的意见。
        en: I'd like to ask your opinion before deciding.
  - hanzi: 听取
    pinyin: tīngqǔ
    pos: [verb]
    glosses: [to listen to (opinions or reports)]
    examples:
      - zh: 校长认真听取了学生的建议。
        en: The principal listened carefully to the students' suggestions.
  - hanzi: 采纳
    pinyin: cǎinà
    pos: [verb]
    glosses: [to adopt (a suggestion), to accept]
    examples:
      - zh: 经理采纳了我的建议。
        en: The manager adopted my suggestion.
  - hanzi: 看待
    pinyin: kàndài
    pos: [verb]
    glosses: [to regard, to view]
    examples:
      - zh: 你怎么看待年轻人频繁换工作？
        en: How do you view young people changing jobs so often?
  - hanzi: 倾向
    pinyin: qīngxiàng
    pos: [verb, noun]
    glosses: [to be inclined to, tendency]
    examples:
      - zh: 两个方案中，我倾向于第一个。
        en: Of the two plans, I lean toward the first.
  - hanzi: 暗示
    pinyin: ànshì
    pos: [verb]
    glosses: [to hint, to imply]
    examples:
      - zh: 他不停地{de}看表，暗示我们该走了。
        en: He kept checking his watch, hinting that we should leave.
  - hanzi: 正面
    pinyin: zhèngmiàn
    pos: [noun, adjective]
    glosses: [front, positive, direct]
    examples:
      - zh: 请复印身份证的正面。
        en: Please photocopy the front of your ID card.
      - zh: 观众的评价大都是正面的。
        en: Audience reviews are mostly positive.
  - hanzi: 间接
    pinyin: jiànjiē
    pos: [adjective]
    glosses: [indirect]
    examples:
      - zh: 我是从朋友那儿间接听说的。
        en: I heard about it indirectly, through a friend.
  - hanzi: 前提
    pinyin: qiántí
    pos: [noun]
    glosses: [precondition, premise, prerequisite]
    examples:
      - zh: 信任是合作的前提。
        en: Trust is a precondition for cooperation.
  - hanzi: 核心
    pinyin: héxīn
    pos: [noun]
    glosses: [core, central]
    examples:
      - zh: 公司掌握了电池的核心技术。
        en: The company has mastered the core battery technology.
  - hanzi: 实质
    pinyin: shízhì
    pos: [noun]
    glosses: [essence, substance]
    examples:
      - zh: 他一句话就指出了问题的实质。
        en: He got to the heart of the problem in one sentence.
  - hanzi: 要素
    pinyin: yàosù
    pos: [noun]
    glosses: [essential element]
    examples:
      - zh: 时间、地点和人物是故事的三个要素。
        en: Time, place and character are a story's three key elements.
  - hanzi: 层面
    pinyin: céngmiàn
    pos: [noun]
    glosses: [level, dimension]
    examples:
      - zh: 从技术层面看，方案是可行的。
        en: On a technical level, the plan is feasible.
  - hanzi: 涉及
    pinyin: shèjí
    pos: [verb]
    glosses: [to involve, to touch on]
    examples:
      - zh: 这个问题涉及个人隐私。
        en: This question involves personal privacy.
  - hanzi: 前者
    pinyin: qiánzhě
    pos: [noun]
    glosses: [the former]
    examples:
      - zh: 飞机和火车相比，前者更快。
        en: Between planes and trains, the former are faster.
  - hanzi: 后者
    pinyin: hòuzhě
    pos: [noun]
    glosses: [the latter]
    examples:
      - zh: 高工资和自由之间，我选择后者。
        en: Between high pay and freedom, I choose the latter.
  - hanzi: 众所周知
    pinyin: zhòngsuǒzhōuzhī
    pos: [phrase]
    glosses: [as everyone knows]
    examples:
      - zh: 众所周知，抽烟有害健康。
        en: As everyone knows, smoking is bad for your health.
  - hanzi: 至关重要
    pinyin: zhìguān-zhòngyào
    pos: [phrase]
    glosses: [of vital importance]
    examples:
      - zh: 睡眠对孩子的成长至关重要。
        en: Sleep is vital to a child's growth.
  - hanzi: 无疑
    pinyin: wúyí
    pos: [verb]
    glosses: [to be beyond doubt, undoubtedly]
    examples:
      - zh: 这无疑是他最|好的作品。
        en: This is undoubtedly his best work.
  - hanzi: 未必
    pinyin: wèibì
    pos: [adverb]
    glosses: [not necessarily]
    examples:
      - zh: 贵的东西未必就好。
        en: Expensive things aren't necessarily good.
