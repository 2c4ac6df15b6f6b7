title: Calling a meeting
emblem: 会
words:
  - hanzi: 召开
    pinyin: zhàokāi
    pos: [verb]
    glosses: [to convene, to hold (a meeting)]
    examples:
      - zh: 公司明天召开全体员工大会。
        en: The company is holding an all-staff meeting tomorrow.
  - hanzi: 出席
    pinyin: chūxí
    pos: [verb]
    glosses: [to attend (a formal event)]
    examples:
      - zh: 校长出席了今天的会议。
        en: The principal attended today's meeting.
  - hanzi: 主持
    pinyin: zhǔchí
    pos: [verb]
    glosses: [to host, to chair]
    examples:
      - zh: 今天的会议由我主持。
        en: I'll be chairing today's meeting.
  - hanzi: 发言
    pinyin: fāyán
    pos: [verb, noun]
    glosses: [to speak (at a meeting), speech]
    examples:
      - zh: 下面请学生代表发言。
        en: Next, the student representative will speak.
  - hanzi: 方案
    pinyin: fāng'àn
    pos: [noun]
    glosses: [plan, proposal, scheme, solution]
    measureWord: 个
    examples:
      - zh: 客户对这个设计方案很满意。
        en: The client is very happy with this design proposal.
  - hanzi: 主题
    pinyin: zhǔtí
    pos: [noun]
    glosses: [theme, subject, topic]
    measureWord: 个
    examples:
      - zh: 这次演讲比赛的主题是“家”。
        en: The theme of this speech contest is "home."
  - hanzi: 赞成
    pinyin: zànchéng
    pos: [verb]
    glosses: [to approve of, to be in favor, to agree]
    examples:
      - zh: 赞成这个方案的请举手。
        en: Those in favor of this proposal, please raise your hands.
  - hanzi: 观点
    pinyin: guāndiǎn
    pos: [noun]
    glosses: [point of view, opinion, viewpoint]
    examples:
      - zh: 我不同意作者的观点。
        en: I don't agree with the author's view.
  - hanzi: 补充
    pinyin: bǔchōng
    pos: [verb]
    glosses: [to add, to replenish, to supplement]
    examples:
      - zh: 运动后要及时补充水分。
        en: Replenish your fluids promptly after exercise.
  - hanzi: 强调
    pinyin: qiángdiào
    pos: [verb]
    glosses: [to emphasize, to stress]
    examples:
      - zh: 医生反复强调要按时吃药。
        en: The doctor stressed repeatedly that I should take the medicine on time.
  - hanzi: 宣布
    pinyin: xuānbù
    pos: [verb]
    glosses: [to announce, to declare]
    examples:
      - zh: 我宣布，比赛正式开始！
        en: I declare the competition officially open!
  - hanzi: 代表
    pinyin: dàibiǎo
    pos: [noun, verb]
    glosses: [to represent, representative, to mean]
    examples:
      - zh: 她代表学校参加比赛。
        en: She is representing the school in the competition.
      - zh: 每个班选两名代表。
        en: Each class elects two representatives.
  - hanzi: 参与
    pinyin: cānyù
    pos: [verb]
    glosses: [to take part in, to be involved, to participate]
    examples:
      - zh: 全班同学都参与了讨论。
        en: The whole class took part in the discussion.
  - hanzi: 大会
    pinyin: dàhuì
    pos: [noun]
    glosses: [general meeting, conference]
    examples:
      - zh: 三百名专家参加了这次大会。
        en: Three hundred experts attended the conference.
  - hanzi: 主席
    pinyin: zhǔxí
    pos: [noun]
    glosses: [chairperson, president, chairman]
    measureWord: 位
    examples:
      - zh: 她被选为{wéi}大会主席。
        en: She was elected chair of the conference.
  - hanzi: 讲话
    pinyin: jiǎnghuà
    pos: [noun]
    glosses: [speech, talk]
    examples:
      - zh: 校长的讲话只有五分钟。
        en: The principal's speech was only five minutes long.
  - hanzi: 全体
    pinyin: quántǐ
    pos: [noun]
    glosses: [all (members), the whole group, everyone]
    examples:
      - zh: 请全体员工下午三点开会。
        en: All staff are asked to attend the meeting at three.
  - hanzi: 一致
    pinyin: yízhì
    pos: [adjective, adverb]
    glosses: [identical (of views), unanimously, consistent]
    examples:
      - zh: 我们俩的看法完全一致。
        en: The two of us see it exactly the same way.
  - hanzi: 如下
    pinyin: rúxià
    pos: [verb]
    glosses: [to be as follows]
    examples:
      - zh: 明天的会议安排如下。
        en: Tomorrow's meeting schedule is as follows.
  - hanzi: 细节
    pinyin: xìjié
    pos: [noun]
    glosses: [detail]
    measureWord: 个
    examples:
      - zh: 合同的细节我们明天再谈。
        en: We'll discuss the details of the contract tomorrow.
  - hanzi: 具体
    pinyin: jùtǐ
    pos: [adjective, verb]
    glosses: [specific, concrete, to apply specifically to]
    examples:
      - zh: 具体时间我明天再告诉你。
        en: I'll tell you the exact time tomorrow.
  - hanzi: 围绕
    pinyin: wéirào
    pos: [verb]
    glosses: [to center on, to revolve around]
    examples:
      - zh: 大家围绕这个话题讨论了很久。
        en: Everyone discussed this topic at length.
  - hanzi: 作出
    pinyin: zuòchū
    pos: [verb]
    glosses: [to make (a decision or contribution)]
    examples:
      - zh: 考虑了很久，她终于作出了决定。
        en: After much thought she finally made her decision.
  - hanzi: 在场
    pinyin: zàichǎng
    pos: [verb]
    glosses: [to be present, to be on the scene]
    examples:
      - zh: 事情发生时，我不在场。
        en: I wasn't there when it happened.
