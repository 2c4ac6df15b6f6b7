- id: rather-than-wait
  type: sentence-order
  pieces: [与其, 在这里等，, 不如, 主动, 去找他。]
  translation: Rather than wait here, we had better go and find him.
  explanation: 与其 introduces the rejected option and 不如 the preferred one; 主动 precedes the verb phrase.

- id: reason-for-success
  type: sentence-order
  pieces: [他之所以, 能成功，, 是因为, 从未, "放弃过{guo}。"]
  translation: The reason he succeeded is that he never gave up.
  explanation: 之所以 states the result first and 是因为 gives the cause.

- id: unless-invited
  type: sentence-order
  pieces: [除非你, 亲自去请，, 否则, 他是, 不会来的。]
  translation: Unless you invite him in person, he will not come.
  explanation: 除非 gives the only condition, and 否则 says what happens without it.

- id: even-if-failure
  type: sentence-order
  pieces: [即便, 失败了，, 我们也, 不会, 后悔。]
  translation: Even if we fail, we will not regret it.
  explanation: 即便 opens the concession, and 也 follows the subject of the main clause.

- id: all-who-register
  type: sentence-order
  pieces: [凡是, 报名的, 观众都能, 获得一份, 奖品。]
  translation: Every audience member who signs up receives a prize.
  explanation: 凡是 introduces the whole group, and 都 sums it up before the verb.

- id: avoid-damage
  type: sentence-order
  pieces: [请把瓷器, 包好，, 以免在, 运送途中, 被损坏。]
  translation: Please wrap the porcelain well so that it is not damaged in transit.
  explanation: 以免 begins the second clause with the result to avoid; the place phrase precedes 被损坏.

- id: leave-number
  type: sentence-order
  pieces: [请留下, 电话号码，, 以便我们, 及时, 与您联系。]
  translation: Please leave a phone number so that we can contact you promptly.
  explanation: 以便 introduces the purpose after the request, and 及时 comes before 与您联系.

- id: known-as-roof
  type: sentence-order
  pieces: [这片高原, 被人们, 称作, “世界屋脊”。]
  translation: This plateau is known as the roof of the world.
  explanation: In a passive, 被 and the agent precede the verb, and the name follows 称作.

- id: moved-by-story
  type: sentence-order
  pieces: ['观众无不{wúbú}', 被这个, 真实的故事, 所, 打动。]
  translation: Everyone in the audience was moved by this true story.
  explanation: In the formal passive 被…所…, 所 stands directly before the verb.

- id: project-lasted
  type: sentence-order
  pieces: [为期三天的, 博览会, 将于, 下月中旬, 举行。]
  translation: The three-day exposition will be held in the middle of next month.
  explanation: 将于 takes a time and precedes the verb; 为期三天的 modifies the event.

- id: cause-debate
  type: sentence-order
  pieces: [这项政策, 引发了, 一场激烈的, 争论。]
  translation: This policy set off a fierce debate.
  explanation: The numeral and measure word come before the descriptive modifier 激烈的.

- id: crucial-to-growth
  type: sentence-order
  pieces: [充足的睡眠, 对婴儿的, 发育, 至关重要。]
  alternatives: [对婴儿的发育充足的睡眠至关重要。]
  translation: Enough sleep is vital to a baby's development.
  explanation: The 对 phrase comes before the predicate 至关重要.

- id: cannot-help-recalling
  type: sentence-order
  pieces: [这张照片, 让我不禁, 怀念起, 童年的时光, 来。]
  translation: This photo makes me nostalgic for my childhood in spite of myself.
  explanation: The object goes between 起 and 来 when 起来 marks the start of an action.

- id: forced-to-postpone
  type: sentence-order
  pieces: [比赛, 因天气恶劣, 而, 被迫, 延期。]
  translation: The match had to be postponed because of bad weather.
  explanation: 因…而… links a cause to its result, and 被迫 precedes the verb.

- id: not-so-bad
  type: sentence-order
  pieces: [这点儿小事, 还不至于, 让他, 发那么大的, 脾气。]
  translation: Such a small matter would hardly make him that angry.
  explanation: 不至于 precedes the extreme result that will not be reached.

- id: snow-covers-peak
  type: sentence-order
  pieces: [山顶常年, 被厚厚的, 冰雪, 覆盖着。]
  translation: The summit is covered in thick snow and ice all year.
  explanation: The time adverb 常年 goes before the 被 phrase.

- id: thanks-to-reminder
  type: sentence-order
  pieces: [多亏, 你提醒，, 我才, 没耽误, 那趟航班。]
  alternatives: [多亏你提醒，那趟航班我才没耽误。, 那趟航班多亏你提醒，我才没耽误。]
  translation: Thanks to your reminder, I did not miss that flight.
  explanation: 多亏 introduces the lucky cause, and 才 marks the result that depended on it.

- id: either-or
  type: sentence-order
  pieces: [你要么, 现在就走，, 要么干脆, 别去了。]
  translation: Either leave right now or just do not go at all.
  explanation: 要么 introduces each choice, and 干脆 marks the more drastic second one.

- id: experts-analyze
  type: sentence-order
  pieces: [专家将, 对这些, 数据, 加以, 分析。]
  alternatives: [对这些数据专家将加以分析。]
  translation: Experts will analyze these data.
  explanation: 加以 takes a two-syllable verb, and that verb's object moves forward with 对.

- id: tradition-preserved
  type: sentence-order
  pieces: [这门古老的, 技艺, 终于得以, 传承, 下来。]
  translation: This ancient craft could finally be handed down.
  explanation: 得以 precedes the verb that was made possible, and 下来 shows continuation to the present.

- id: evidence-enough
  type: sentence-order
  pieces: [现有的证据, 还不|足以, 证实, 他的, 推测。]
  alternatives: [他的推测现有的证据还不足以证实。]
  translation: The existing evidence is not yet enough to confirm his conjecture.
  explanation: 不足以 is followed by a verb phrase naming what cannot be achieved.

- id: ignoring-objections
  type: sentence-order
  pieces: [他不顾, 家人的反对，, 坚决, 辞去了, 那份工作。]
  translation: Ignoring his family's objections, he resolutely quit that job.
  explanation: 不顾 and what is ignored come before the main action.

- id: while-it-is-hot
  type: sentence-order
  pieces: [咱们, 趁天, 还没黑, 赶紧, 下山吧。]
  alternatives: [趁天还没黑咱们赶紧下山吧。, 咱们赶紧趁天还没黑下山吧。]
  translation: Let's hurry down the mountain before it gets dark.
  explanation: The 趁 phrase names the opportunity and precedes 赶紧 and the verb.

- id: inspiration-from-life
  type: sentence-order
  pieces: [他的创意, 大都, 源于, 对日常生活的, 观察。]
  translation: His ideas mostly come from observing everyday life.
  explanation: 源于 is followed by the source, here the noun phrase 对…的观察.

- id: twins-identical
  type: sentence-order
  pieces: [这两座塔的, 造型, 看上去, 几乎, 一模一样。]
  alternatives: [这两座塔的造型几乎看上去一模一样。, 看上去这两座塔的造型几乎一模一样。]
  translation: The two towers look almost identical in shape.
  explanation: 几乎 modifies 一模一样, which serves as the predicate.

- id: shed-dependence
  type: sentence-order
  pieces: [这座城市, 正试图, 摆脱, 对石油的, 依赖。]
  translation: This city is trying to free itself from dependence on oil.
  explanation: 试图 takes a verb phrase, and 对石油的 modifies 依赖.

- id: convert-warehouse
  type: sentence-order
  pieces: [设计师把, 废旧的仓库, 改造, 成了, 一家民宿。]
  translation: The designer converted a disused warehouse into a guesthouse.
  explanation: In 把 A 改造成 B, the original thing follows 把 and the result follows 成.

- id: deadline-count
  type: sentence-order
  pieces: [截至, 昨天，, 报名人数, 已突破, 一万。]
  alternatives: [报名人数截至昨天，已突破一万。]
  translation: As of yesterday, registrations had passed ten thousand.
  explanation: 截至 and its time open the sentence.

- id: no-hesitation
  type: sentence-order
  pieces: [消防员, 毫不犹豫地, 冲进了, 火灾现场。]
  translation: The firefighter rushed into the fire without hesitation.
  explanation: 毫不 negates 犹豫, and the whole phrase with 地 precedes the verb.

- id: excited-beyond-words
  type: sentence-order
  pieces: [儿子夺取, 金牌的消息, 令母亲, 激动, 不已。]
  translation: The news that her son had won gold thrilled the mother no end.
  explanation: 不已 follows the feeling and means that it does not stop.

- id: out-of-safety
  type: sentence-order
  pieces: [出于, 对安全的, 考虑，, 景区, 暂时关闭了。]
  alternatives: [景区出于对安全的考虑，暂时关闭了。]
  translation: For safety reasons, the scenic area has closed temporarily.
  explanation: 出于…的考虑 gives the motive before the main clause.

- id: never-imagined
  type: sentence-order
  pieces: [谁也, 不曾, '料{2}到', 结果会, 如此圆满。]
  alternatives: [结果会如此圆满谁也不曾料到。]
  translation: No one had expected things to turn out so well.
  explanation: 谁也 precedes the negative 不曾, and the clause after 料到 is what was not expected.

- id: seems-simple
  type: sentence-order
  pieces: [这道题看似, 简单，, 做起来却, 很容易, 出错。]
  translation: This question looks simple but is actually easy to get wrong.
  explanation: 看似 gives the appearance, and 却 introduces the reality.

- id: take-no-notice
  type: sentence-order
  pieces: [他只顾, 低头看手机，, 差点儿, 撞到, 墙上。]
  translation: He was so absorbed in his phone that he nearly walked into a wall.
  explanation: 只顾 names the one thing attended to; the consequence follows with 差点儿.

- id: responsibility-fulfill
  type: sentence-order
  pieces: [双方, 都应当, 履行, 合同规定的, 义务。]
  alternatives: [合同规定的义务双方都应当履行。]
  translation: Both parties should fulfill the obligations set by the contract.
  explanation: 履行 takes 义务 as its object, modified by 合同规定的.

- id: wasted-chance
  type: sentence-order
  pieces: [我们不能, 让这么好的, 机遇, 白白, 浪费掉。]
  alternatives: [我们不能白白让这么好的机遇浪费掉。]
  translation: We cannot let such a good opportunity go to waste.
  explanation: 白白 (for nothing) stands directly before the verb.

- id: premise-of-cooperation
  type: sentence-order
  pieces: [诚信, 是企业, 赢得顾客, 信赖的, 前提。]
  translation: Integrity is the precondition for a business to win customers' trust.
  explanation: The clause 企业赢得顾客信赖 modifies 前提 with 的.

- id: like-a-mirror
  type: sentence-order
  pieces: [平静的, 湖面, 犹如, 一|面巨大的, 镜子。]
  alternatives: [湖面犹如一面巨大的平静的镜子。]
  translation: The calm lake is like a huge mirror.
  explanation: "犹如 is a formal 像: the thing described comes first and the image after it."

- id: deal-with-people
  type: sentence-order
  pieces: [做销售的, 难免要, 跟各种各样的, 人, 打交道。]
  translation: People in sales inevitably deal with all kinds of people.
  explanation: 打交道 takes no object; the other party is introduced before it by 跟.

- id: exposes-weakness
  type: sentence-order
  pieces: [这次事故, 暴露了, 管理上, 存在的, 漏洞。]
  translation: The accident exposed gaps in management.
  explanation: 管理上存在的 modifies 漏洞, the object of 暴露.
