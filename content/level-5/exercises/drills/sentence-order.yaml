- id: order-hat-blown-away
  type: sentence-order
  pieces: [他的帽子, 被, 大风, 给, 吹跑了。]
  translation: His hat was blown away by the wind.
  explanation: In a passive sentence, 给 goes after the agent and directly before the verb.

- id: order-team-of-five
  type: sentence-order
  pieces: [这个团队, 由, 五位工程师, 组成。]
  translation: This team is made up of five engineers.
  explanation: The whole comes first, and the members go between 由 and 组成.

- id: order-too-excited-to-speak
  type: sentence-order
  pieces: [她, "激动得{de}", 说不出, 话来。]
  translation: She was too excited to speak.
  explanation: The result follows 得, and the object 话 splits 出 and 来.

- id: order-map-on-the-wall
  type: sentence-order
  pieces: [书房的墙上, 挂有, 一幅, 世界地图。]
  translation: A world map hangs on the study wall.
  explanation: A sentence of existence runs place, verb with 有, then the thing.

- id: order-long-history
  type: sentence-order
  pieces: [这座城市, 有着, 十分悠久的, 历史。]
  translation: This city has a very long history.
  explanation: 有着 takes an abstract object, and the modifier with 的 precedes 历史.

- id: order-thirty-years-older
  type: sentence-order
  pieces: [爸爸, 大, 我, 三十岁。]
  translation: My father is thirty years older than me.
  explanation: This comparison runs A, adjective, B, amount, without 比.

- id: order-savings-on-a-house
  type: sentence-order
  pieces: [他, 把, 全部存款, 都, 买了房子。]
  translation: He spent all his savings on a house.
  explanation: 都 follows the object of 把 and comes directly before the verb.

- id: order-walk-along-river
  type: sentence-order
  pieces: [我们, 沿着, 河边, 走了, 半个小时。]
  alternatives: [沿着河边我们走了半个小时。]
  translation: We walked along the river for half an hour.
  explanation: The route with 沿着 precedes the verb, and the duration follows it.

- id: order-enter-with-ticket
  type: sentence-order
  pieces: [观众, 必须, 凭票, 进入, 剧场。]
  alternatives: [观众进入剧场必须凭票。, 进入剧场观众必须凭票。]
  translation: The audience must have tickets to enter the theater.
  explanation: The modal 必须 comes first, then the 凭 phrase, then the verb.

- id: order-thank-him-for-me
  type: sentence-order
  pieces: [请你, 替我, 向他, 表示, 感谢。]
  translation: Please thank him for me.
  explanation: 替我 names whom you act for and comes before 向他, which names the receiver.

- id: order-habit-hard-to-change
  type: sentence-order
  pieces: [坏习惯, 一旦养成, 就, 很难, 改掉。]
  alternatives: [一旦养成坏习惯就很难改掉。, 坏习惯一旦养成改掉就很难。, 一旦养成坏习惯改掉就很难。]
  translation: Once formed, a bad habit is hard to break.
  explanation: 一旦 introduces the condition and 就 the result.

- id: order-rain-grew-heavier
  type: sentence-order
  pieces: [雨, 不但没停，, 反而, "下得{de}", 更大了。]
  alternatives: [雨不但没停，下得反而更大了。]
  translation: Far from stopping, the rain got heavier.
  explanation: 不但没 denies what was expected, and 反而 brings in the opposite.

- id: order-however-busy
  type: sentence-order
  pieces: [工作, 再忙, 也要, 按时, 吃饭。]
  alternatives: [工作再忙吃饭也要按时。]
  translation: However busy work is, eat on time.
  explanation: 再 plus an adjective sets the concession, and 也 introduces what still holds.

- id: order-no-effort-no-gain
  type: sentence-order
  pieces: [没有, 平时的积累, 就没有, 今天的成就。]
  translation: Without steady effort there would be none of today's success.
  explanation: In 没有 A 就没有 B, the cause comes first.

- id: order-fell-asleep-reading
  type: sentence-order
  pieces: [爷爷, 看着看着, 就, "睡着{zháo}了。"]
  alternatives: [看着看着爷爷就睡着了。]
  translation: Grandpa fell asleep as he was reading.
  explanation: 看着看着 is the ongoing action, and 就 introduces what happened during it.

- id: order-like-a-child
  type: sentence-order
  pieces: [他, 高兴得, 像个, 孩子, 似的。]
  translation: He was as happy as a child.
  explanation: 像……似的 surrounds the comparison, which follows 得.

- id: order-cannot-be-rushed
  type: sentence-order
  pieces: [学书法, 这件事, 可, "急不得{de}。"]
  translation: Learning calligraphy cannot be rushed.
  explanation: 这件事 sums up the topic, and the emphatic 可 precedes 急不得.

- id: order-calmed-down
  type: sentence-order
  pieces: [她的情绪, 渐渐, 平静了, 下来。]
  alternatives: [渐渐她的情绪平静了下来。]
  translation: She gradually calmed down.
  explanation: 渐渐 precedes the adjective, and 下来 follows it to show settling.

- id: order-signed-contract
  type: sentence-order
  pieces: [双方, 已经, 签订了, 一份, 长期合同。]
  translation: The two sides have signed a long-term contract.
  explanation: The adverb precedes the verb, and the measure phrase precedes the noun.

- id: order-exercise-helps-sleep
  type: sentence-order
  pieces: [适当的, 运动, 有助于, 改善, 睡眠质量。]
  alternatives: [适当的运动有助于睡眠质量改善。]
  translation: Moderate exercise helps improve sleep quality.
  explanation: 有助于 links a cause to a verb phrase that names the benefit.

- id: order-treat-as-family
  type: sentence-order
  pieces: [王老师, 一直, 把这些学生, 当作, 自己的孩子。]
  alternatives: [王老师把这些学生一直当作自己的孩子。]
  translation: Ms. Wang has always treated these students as her own children.
  explanation: The pattern is 把 A 当作 B, with the adverb 一直 usually before 把.

- id: order-known-as-garden-city
  type: sentence-order
  pieces: [这座城市, 被, 人们, 称为, “花园之城”。]
  translation: This city is known as the Garden City.
  explanation: The agent follows 被, and the name follows 称为.

- id: order-hometown-location
  type: sentence-order
  pieces: [我的故乡, 位于, 中国的, 西南部。]
  translation: My hometown is in the southwest of China.
  explanation: 位于 is followed by the place, with the direction word last.

- id: order-fog-caused-delays
  type: sentence-order
  pieces: [大雾, 导致, 多个航班, 无法, 按时起飞。]
  translation: Thick fog kept several flights from leaving on time.
  explanation: The cause precedes 导致, and a whole clause gives the result.

- id: order-never-complains
  type: sentence-order
  pieces: [他, 从不, 向别人, 抱怨, 自己的工作。]
  alternatives: [自己的工作他从不向别人抱怨。]
  translation: He never complains to others about his job.
  explanation: The negative adverb comes before the 向 phrase, which comes before the verb.

- id: order-forty-percent-of-staff
  type: sentence-order
  pieces: [女性, 占, 员工总数的, 百分之四十。]
  translation: Women make up forty percent of the staff.
  explanation: The pattern is part, 占, whole with 的, then the fraction.

- id: order-deep-impression
  type: sentence-order
  pieces: [那次演讲, 给我, 留下了, 极其深刻的, 印象。]
  translation: That speech made an extremely deep impression on me.
  explanation: 给我 precedes 留下, and the modifier precedes 印象.

- id: order-unwilling-to-throw
  type: sentence-order
  pieces: [奶奶, 始终, 舍不得, 扔掉, 那些旧家具。]
  alternatives: [那些旧家具奶奶始终舍不得扔掉。, 奶奶那些旧家具始终舍不得扔掉。]
  translation: Grandma could never bear to throw out the old furniture.
  explanation: 始终 precedes 舍不得, which takes a verb phrase.

- id: order-take-measures
  type: sentence-order
  pieces: [政府, 采取了, 一系列措施, 来, 保护河流。]
  translation: The government took a series of measures to protect the rivers.
  explanation: 来 links the means to the purpose that follows.

- id: order-tossed-bag-and-left
  type: sentence-order
  pieces: [儿子, 把书包, 一扔, 就, 跑出去了。]
  alternatives: [把书包一扔儿子就跑出去了。]
  translation: My son tossed down his schoolbag and ran out.
  explanation: 把, the object and 一 plus a verb show a quick first action; 就 adds the next.

- id: order-even-a-little-hope
  type: sentence-order
  pieces: [哪怕, "只有|一点儿希望，", 我们, 也不会, 放弃。]
  alternatives: [我们哪怕只有|一点儿希望，也不会放弃。]
  translation: Even with only a little hope, we will not give up.
  explanation: 哪怕 opens the concession, and 也 follows the subject of the main clause.

- id: order-since-opening
  type: sentence-order
  pieces: [自开业, 以来，, 这家店的生意, 一直, 很好。]
  alternatives: [这家店的生意自开业以来，一直很好。]
  translation: Business has been good ever since the shop opened.
  explanation: 自……以来 frames the starting point, and 一直 precedes the predicate.

- id: order-rises-early-purpose
  type: sentence-order
  pieces: [他每天早起，, "为{wèi}的是", 能, 赶上, 第一班地铁。]
  translation: He gets up early every day in order to catch the first subway.
  explanation: 为的是 follows the action and introduces its purpose.

- id: order-no-need-to-worry
  type: sentence-order
  pieces: [你, 根本, 用不着, "为{wèi}这点儿小事", 烦恼。]
  alternatives: [你为这点儿小事根本用不着烦恼。, 为这点儿小事你根本用不着烦恼。]
  translation: There is no need at all to fret over such a small thing.
  explanation: 根本 strengthens the negative 用不着, and the 为 phrase precedes the verb.

- id: order-overjoyed-at-offer
  type: sentence-order
  pieces: [收到录取通知的, 妹妹, "兴奋得{de}", 不得了。]
  translation: My sister, who got her admission letter, was thrilled.
  explanation: The clause with 的 precedes its noun, and 不得了 follows 得.

- id: order-closely-related
  type: sentence-order
  pieces: [身体健康, 与, 饮食习惯, 密切, 相关。]
  alternatives: [饮食习惯与身体健康密切相关。]
  translation: Health is closely related to eating habits.
  explanation: The pattern is A 与 B 密切相关.

- id: order-full-of-confidence
  type: sentence-order
  pieces: [年轻的选手们, 对, 明天的决赛, 充满了, 信心。]
  alternatives: [对明天的决赛年轻的选手们充满了信心。]
  translation: The young players are full of confidence about tomorrow's final.
  explanation: The 对 phrase goes before 充满, not after 信心.

- id: order-scan-to-download
  type: sentence-order
  pieces: [用户, 扫一下, 二维码, 便能, 下载软件。]
  alternatives: [扫一下二维码用户便能下载软件。]
  translation: Users can download the software just by scanning the QR code.
  explanation: The first action comes first, and 便 introduces its result like 就.

- id: order-overcome-difficulties
  type: sentence-order
  pieces: [他们, 终于, 克服了, 资金不足的, 困难。]
  alternatives: [资金不足的他们终于克服了困难。, 终于他们克服了资金不足的困难。, 资金不足的困难他们终于克服了。]
  translation: They finally overcame the shortage of funds.
  explanation: 终于 precedes the verb, and 资金不足的 describes 困难.

- id: order-too-noisy-to-sleep
  type: sentence-order
  pieces: [楼上的音乐, "吵得{de}", 我, 整夜, 没睡好。]
  alternatives: [楼上的音乐整夜吵得我没睡好。]
  translation: The music upstairs kept me awake all night.
  explanation: A whole clause, with its own subject 我, follows 得 to give the result.
