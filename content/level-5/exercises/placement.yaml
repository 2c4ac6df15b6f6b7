- id: placement-stayed-up
  type: listening
  audio:
    - 他最近老是熬夜，脸色差得{de}不得了。
  translation: He keeps staying up late these days and looks terrible.
  questions:
    - text: 他最近怎么了？
      translation: What has been the matter with him?
      answer: 睡得太晚
      distractors: [吃得太少, 脾气不好, 成绩很差]
      explanation: 熬夜 means staying up late. 差 describes his complexion, not his grades.

- id: placement-resigned
  type: listening
  audio:
    - 由于待遇太低，她上个月辞职了。
  translation: Because the pay was too low, she resigned last month.
  questions:
    - text: 她为什么离开公司？
      translation: Why did she leave the company?
      answer: 工资不高
      distractors: [经常加班, 离家太远, 同事不友好]
      explanation: 待遇 means pay and benefits, not how colleagues treat her.

- id: placement-hesitating
  type: listening
  audio:
    - 去不去留学，他至今还在犹豫。
  translation: He is still hesitating over whether to study abroad.
  questions:
    - text: 关于留学，他怎么样？
      translation: Where does he stand on studying abroad?
      answer: 还没决定
      distractors: [已经放弃, 非常后悔, 正在申请]
      explanation: 犹豫 means to hesitate, so he has neither applied nor given up.

- id: placement-unexpected-champion
  type: listening
  audio:
    - 谁也没想到，冠军居然是个业余选手。
  translation: Nobody expected the champion to be an amateur.
  questions:
    - text: 关于第一名，可以知道什么？
      translation: What do we learn about the winner?
      answer: 不是职业运动员
      distractors: [年龄非常小, 以前就很有名, 比赛时受了伤]
      explanation: 业余 means amateur. 居然 shows surprise, so the winner was not well known.

- id: placement-thanks-to-reminder
  type: listening
  audio:
    - 要不是你催我，我就错过报名了。
  translation: If you hadn't hurried me, I would have missed registration.
  questions:
    - text: 说话人是什么意思？
      translation: What does the speaker mean?
      answer: 自己报|上名了
      distractors: [自己没报|上名, 不想参加了, 对方来晚了]
      explanation: 要不是 introduces what would have happened otherwise, so the speaker did register.

- id: placement-allergy
  type: listening
  audio:
    - 我对海鲜过敏，一口都碰不得{de}。
  translation: I'm allergic to seafood and can't touch a bite.
  questions:
    - text: 说话人不能吃什么？
      translation: What can't the speaker eat?
      answer: 鱼|虾
      distractors: [鸡蛋, 水果, 牛肉]
      explanation: 海鲜 is seafood. Its 鲜 does not refer to fresh fruit.

- id: placement-rent-rise
  type: listening
  audio:
    - 租金又涨了，我实在承受不了。
  translation: The rent has gone up again, and I really can't afford it.
  questions:
    - text: 说话人遇到了什么问题？
      translation: What is the speaker's problem?
      answer: 房租太贵
      distractors: [行李太重, 奖金变少了, 工作太多了]
      explanation: 租金涨了 means that the rent rose. 租金 is not 奖金, a bonus.

- id: placement-plan-approved
  type: listening
  audio:
    - 方案终于被批准了，大家没白忙。
  translation: The plan was finally approved, so our work wasn't for nothing.
  questions:
    - text: 结果怎么样？
      translation: What was the result?
      answer: 计划通过了
      distractors: [大家被批评了, 任务取消了, 还需要重新做]
      explanation: 批准 means to approve; it only sounds like 批评.

- id: placement-take-measures
  type: reading
  text: 为了防止事故再次发生，工厂____了新的措施。
  translation: To prevent another accident, the factory took new measures.
  questions:
    - answer: 采取
      distractors: [采访, 录取, 争取]
      explanation: 采取措施 means to take measures. 争取 means to strive for.

- id: placement-instead
  type: reading
  text: 吃了药，他的病不但没好，____更严重了。
  translation: After the medicine he did not get better but worse.
  questions:
    - answer: 反而
      distractors: [反正, 从而, 因而]
      explanation: 不但没 pairs with 反而. 反正 means anyway.

- id: placement-once
  type: reading
  text: 这种机会____错过，就很难再有了。
  translation: Once missed, such a chance rarely comes again.
  questions:
    - answer: 一旦
      distractors: [哪怕, 毕竟, 始终]
      explanation: 一旦 pairs with 就. 哪怕 needs 也.

- id: placement-lack-experience
  type: reading
  text: 他刚毕业，还____处理这类问题的经验。
  translation: He has just graduated and still lacks experience with such problems.
  questions:
    - answer: 缺乏
      distractors: [消失, 损失, 忽视]
      explanation: 缺乏经验 means to lack experience. 损失 is losing what one had.

- id: placement-flock
  type: reading
  text: 一____蝴蝶在花园里飞来飞去。
  translation: A swarm of butterflies flitted about the garden.
  questions:
    - answer: 群
      distractors: [匹, 朵, 颗]
      explanation: 群 counts a group of creatures. 朵 counts flowers, not butterflies.

- id: placement-ease-traffic
  type: reading
  text: 新地铁的开通____了市中心的交通压力。
  translation: The new subway line eased the traffic downtown.
  questions:
    - answer: 缓解
      distractors: [缓慢, 删除, 节省]
      explanation: 缓解压力 means to ease pressure. 缓慢 is the adjective slow.

- id: placement-modest
  type: reading
  text: 他虚心向同事请教，从不轻易否定别人。
  translation: He humbly asks his colleagues for advice and never dismisses others lightly.
  questions:
    - text: 他是个什么样的人？
      translation: What kind of person is he?
      answer: 愿意向人学习
      distractors: [喜欢批评别人, 做事不够认真, 对自己没信心]
      explanation: 虚心请教 means asking advice with an open mind, which is not a lack of confidence.

- id: placement-low-profit
  type: reading
  text: 该{2}产品销量持续上升，利润却低于预计。
  translation: The product's sales keep rising, but profit is below expectations.
  questions:
    - text: 这种产品怎么样？
      translation: How is the product doing?
      answer: 赚的钱比想的少
      distractors: [买的人越来越少, 质量不如以前, 很快会停止生产]
      explanation: 利润 is profit. 销量上升 means more buyers, not fewer.

- id: placement-reluctant
  type: reading
  text: 这件外套早已破了，她却始终舍不得扔。
  translation: The coat wore out long ago, but she has never been able to part with it.
  questions:
    - text: 她对这件外套是什么态度？
      translation: How does she feel about the coat?
      answer: 很想留着
      distractors: [早就扔了, 觉得太贵, 打算送人]
      explanation: 舍不得扔 means that she cannot bear to throw it away, so she still has it.

- id: placement-obey-rules
  type: reading
  text: 无论是谁，都必须____比赛规则。
  translation: Everyone, no matter who, must obey the rules of the game.
  questions:
    - answer: 遵守
      distractors: [尊敬, 保存, 维修]
      explanation: 遵守规则 means to obey rules. 尊敬 is respect for people.

- id: placement-order-composed-of
  type: sentence-order
  pieces: [这套教材, 由, 六册, 组成。]
  translation: This course consists of six volumes.
  explanation: The parts go between 由 and 组成.

- id: placement-order-passive
  type: sentence-order
  pieces: [花盆, 叫, 调皮的猫, 给, 撞碎了。]
  translation: The flowerpot was smashed by the naughty cat.
  explanation: 叫 marks the agent, and 给 stands directly before the verb.

- id: placement-order-as-if
  type: sentence-order
  pieces: [他, 仿佛, 从没, "见过{guo}我", 似的。]
  alternatives: [仿佛他从没见过我似的。]
  translation: He acted as if he had never seen me.
  explanation: 仿佛……似的 surrounds what seems to be so.

- id: placement-fill-praise
  type: character-fill
  text: 老师称[赞]他进步很快。
  distractors: [暂, 攒, 脏]
  translation: The teacher praised his rapid progress.
  explanation: 称赞 chēngzàn means to praise. 暂, also zàn, means temporary.

- id: placement-fill-nutrition
  type: character-fill
  text: 牛奶的[营]养很丰富。
  distractors: [赢, 迎, 蝇]
  translation: Milk is very nutritious.
  explanation: 营养 yíngyǎng is nutrition. 赢 and 迎 sound the same but mean to win and to welcome.

- id: placement-fill-pet
  type: character-fill
  text: 我家养了一只{zhī}[宠]物狗。
  distractors: [虫, 冲, 庞]
  translation: We have a pet dog.
  explanation: 宠物 chǒngwù is a pet. 宠 is 宀 over 龙.
