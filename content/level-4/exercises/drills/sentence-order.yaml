- id: order-hang-map
  type: sentence-order
  pieces: [请把, 这张地图, 挂在, 门的, 旁边。]
  translation: Please hang this map next to the door.
  explanation: 把 + object comes before the verb, and 在 + location follows it.

- id: order-cookies-eaten
  type: sentence-order
  pieces: [桌上的饼干, 被弟弟, "吃得{de}", 一块也, 不剩。]
  translation: My little brother ate every last cookie on the table.
  explanation: The thing affected comes first, then 被 + doer, the verb and the result after 得.

- id: order-story-moved
  type: sentence-order
  pieces: [这个故事, 使, 所有的观众, 十分, 感动。]
  translation: The story deeply moved the whole audience.
  explanation: The pattern is cause + 使 + person + feeling.

- id: order-taxi-not-as-fast
  type: sentence-order
  pieces: [堵车的时候, 打车, 还不如, 走路快。]
  alternatives: [打车堵车的时候还不如走路快。]
  translation: In heavy traffic a taxi is slower than walking.
  explanation: A 不如 B + adjective says that B is better.

- id: order-even-name
  type: sentence-order
  pieces: [他, "紧张得{de}", 连自己的名字, 都, 写错了。]
  alternatives: ["他连自己的名字都紧张得{de}写错了。"]
  translation: He was so nervous that he even wrote his own name wrong.
  explanation: 连……都…… gives the extreme result after 得.

- id: order-income-doubled
  type: sentence-order
  pieces: [这家店的收入, 比去年, 增加了, 一倍。]
  translation: This store's income has doubled since last year.
  explanation: 比 + the comparison goes before the verb, and the amount goes after it.

- id: order-manager-responsible
  type: sentence-order
  pieces: [这次活动, 由, 李经理, 负责, 安排。]
  alternatives: [由李经理负责安排这次活动。]
  translation: Manager Li is in charge of arranging this event.
  explanation: 由 introduces the person responsible, and the task usually comes first.

- id: order-deep-impression
  type: sentence-order
  pieces: [那位导游, 给我们, 留下了, 很深的, 印象。]
  translation: That guide left a deep impression on us.
  explanation: The pattern is 给 + person + 留下 + 印象.

- id: order-never-late
  type: sentence-order
  pieces: [她上班, 从来, 没, "迟到过{guo}。"]
  translation: She has never been late for work.
  explanation: 从来 goes directly before 没, and the verb takes 过.

- id: order-too-heavy-alone
  type: sentence-order
  pieces: [我一个人, 恐怕, 搬不动, 这么重的, 箱子。]
  alternatives: [恐怕我一个人搬不动这么重的箱子。, 这么重的箱子我一个人恐怕搬不动。, 这么重的箱子恐怕我一个人搬不动。, 恐怕这么重的箱子我一个人搬不动。]
  translation: I'm afraid I can't move such a heavy box alone.
  explanation: 恐怕 goes before the predicate or the subject, and 搬不动 means unable to move.

- id: order-elect-captain
  type: sentence-order
  pieces: [队员们, 都同意, 选他, 当队长。]
  alternatives: [选他当队长队员们都同意。]
  translation: The players all agreed to make him captain.
  explanation: In 选他当队长, 他 is the object of 选 and the subject of 当.

- id: order-third-of-class
  type: sentence-order
  pieces: [我们班, 有, 三分之一的学生, 来自, 亚洲。]
  translation: A third of the students in our class come from Asia.
  explanation: A fraction + 的 goes before the noun, and 来自 takes the place of origin.

- id: order-warmer-daily
  type: sentence-order
  pieces: [春天的天气, 一天, 比一天, 暖和。]
  translation: The spring weather gets warmer by the day.
  explanation: 一天比一天 + adjective describes steady change.

- id: order-forgot-password
  type: sentence-order
  pieces: [我, 不小心, 把银行卡的, 密码, 忘了。]
  alternatives: [不小心我把银行卡的密码忘了。, 我把银行卡的密码不小心忘了。]
  translation: I carelessly forgot my bank card PIN.
  explanation: The adverb 不小心 goes before 把, and the verb comes last.

- id: order-worth-reading
  type: sentence-order
  pieces: [这是, 一本, 值得, 认真阅读的, 小说。]
  alternatives: [这是值得认真阅读的一本小说。]
  translation: This is a novel worth reading carefully.
  explanation: The clause 值得认真阅读的 stands before the noun, usually after the measure word.

- id: order-no-one-dislikes
  type: sentence-order
  pieces: [我们这儿, 没有人, 不喜欢, 他做的, 烤鱼。]
  alternatives: [他做的烤鱼我们这儿没有人不喜欢。, 我们这儿他做的烤鱼没有人不喜欢。]
  translation: There is nobody here who doesn't like his grilled fish.
  explanation: 没有人不 is a double negative that means "everyone."

- id: order-follow-instructions
  type: sentence-order
  pieces: [请, 按照, 说明书上的, 要求, 使用。]
  translation: Please use it as the manual requires.
  explanation: 按照 + the standard goes before the main verb.

- id: order-both-cheap-and-good
  type: sentence-order
  pieces: [这种毛巾, 既便宜, 又, 好用。]
  translation: This kind of towel is both cheap and good.
  explanation: 既 marks the first quality and 又 the second.

- id: order-apologize-to-her
  type: sentence-order
  pieces: [你, 应该, "为{wèi}这件事", 向她, 道歉。]
  alternatives: [为这件事你应该向她道歉。, 你为这件事应该向她道歉。, 你应该向她为这件事道歉。]
  translation: You should apologize to her for this.
  explanation: 道歉 takes no object, so both the reason and the person go before it.

- id: order-praised-honesty
  type: sentence-order
  pieces: [老师, 表扬他, 是个, 诚实的, 孩子。]
  translation: The teacher praised him as an honest child.
  explanation: 表扬 + person is followed by what the person is praised for.

- id: order-no-time-breakfast
  type: sentence-order
  pieces: [我今天, 起晚了，, 没来得及, 吃, 早餐。]
  alternatives: [我今天起晚了，早餐没来得及吃。]
  translation: I got up late today and had no time for breakfast.
  explanation: The cause comes first, and 来得及 goes before the action.

- id: order-trees-in-yard
  type: sentence-order
  pieces: [院子里, "种{zhòng}着", 两棵, '高大{gāodà}的', 苹果树。]
  alternatives: ['院子里种着高大{gāodà}的两棵苹果树。']
  translation: Two tall apple trees grow in the yard.
  explanation: To say what exists somewhere, use location + verb + 着 + number + noun.

- id: order-as-a-doctor
  type: sentence-order
  pieces: [作为, 一名大夫，, 她对病人, 非常, 有耐心。]
  translation: As a doctor, she is very patient with her patients.
  explanation: 作为 + role opens the sentence, and 对 + person goes before the description.

- id: order-even-if-rain
  type: sentence-order
  pieces: [即使, 明天下雨，, 比赛, 也会, 按时举行。]
  alternatives: [比赛即使明天下雨，也会按时举行。]
  translation: Even if it rains tomorrow, the match will be held on time.
  explanation: 即使 opens the first clause, and 也 follows the subject of the second.

- id: order-no-matter-busy
  type: sentence-order
  pieces: [不管, 工作多忙，, 他, 都坚持, 锻炼身体。]
  alternatives: [他不管工作多忙，都坚持锻炼身体。, 不管他工作多忙，都坚持锻炼身体。]
  translation: However busy he is at work, he keeps exercising.
  explanation: 不管 + an open condition is answered by 都 before the verb.

- id: order-since-you-are-ill
  type: sentence-order
  pieces: [既然, 你不舒服，, 就, 早点儿, 回去休息吧。]
  translation: Since you don't feel well, go home early and rest.
  explanation: 既然 states the known fact, and 就 introduces the advice.

- id: order-not-but
  type: sentence-order
  pieces: [我, 不是不想去，, 而是, 没有, 时间。]
  alternatives: [不是不想去，而是我没有时间。]
  translation: It's not that I don't want to go; I just don't have time.
  explanation: 不是 rejects one reason, and 而是 gives the true one.

- id: order-with-development
  type: sentence-order
  pieces: [随着, 经济的发展，, 出国旅行的人, 越来越, 多了。]
  alternatives: [出国旅行的人随着经济的发展，越来越多了。]
  translation: As the economy develops, more and more people travel abroad.
  explanation: 随着 + one change introduces a second change that goes with it.

- id: order-trip-to-embassy
  type: sentence-order
  pieces: [她, 为了办签证, 跑了, 三趟, 使馆。]
  alternatives: [为了办签证她跑了三趟使馆。, 她为了办签证跑了使馆三趟。, 为了办签证她跑了使馆三趟。]
  translation: She made three trips to the embassy for her visa.
  explanation: The count 三趟 follows the verb, usually before the destination.

- id: order-rhetorical-notice
  type: sentence-order
  pieces: [你难道, 没, 收到, 学校的, 通知吗？]
  translation: Surely you got the school's notice?
  explanation: 难道……吗 frames a rhetorical question, and 没 goes before the verb.

- id: order-tidy-the-room
  type: sentence-order
  pieces: [他, 把客厅, "收拾得{de}", 非常, 干净。]
  translation: He got the living room very clean.
  explanation: 把 + object goes before the verb, and the result follows 得.

- id: order-dont-leave-passport
  type: sentence-order
  pieces: [千万, 别把, 护照, 忘在, 出租车上。]
  translation: Whatever you do, don't leave your passport in the taxi.
  explanation: 千万 strengthens 别, and both go before 把.

- id: order-compared-with-south
  type: sentence-order
  pieces: [跟南方, 相比，, 北方的冬天, "冷得{de}", 多。]
  alternatives: [北方的冬天跟南方相比，冷得多。]
  translation: Compared with the south, winter in the north is much colder.
  explanation: 跟……相比 sets the comparison, and 得多 follows the adjective.

- id: order-flight-canceled
  type: sentence-order
  pieces: [由于, 天气原因，, "本{2}次航班", 被, 取消了。]
  alternatives: ["本{2}次航班由于天气原因，被取消了。"]
  translation: This flight has been canceled because of the weather.
  explanation: 由于 introduces the cause, and 被 can stand directly before the verb.

- id: order-good-for-skin
  type: sentence-order
  pieces: [多吃, 新鲜水果, 对皮肤, 很有, 好处。]
  alternatives: [新鲜水果多吃对皮肤很有好处。]
  translation: Eating plenty of fresh fruit is good for the skin.
  explanation: A verb phrase is the subject, followed by 对……有好处.

- id: order-invite-professor
  type: sentence-order
  pieces: [学校, 邀请了, 一位著名的教授, 来给我们, 讲课。]
  translation: The school invited a famous professor to lecture to us.
  explanation: The person invited is followed by what he or she is invited to do.

- id: order-almost-missed
  type: sentence-order
  pieces: [我, 差点儿, 没赶上, 最后一班, 地铁。]
  alternatives: [最后一班地铁我差点儿没赶上。, 我最后一班地铁差点儿没赶上。]
  translation: I almost missed the last subway train.
  explanation: 差点儿没 + a desired result means that it just barely happened.

- id: order-translate-article
  type: sentence-order
  pieces: [你能, 把这篇文章, 翻译成, 中文吗？]
  translation: Can you translate this article into Chinese?
  explanation: 能 goes before 把, and 成 introduces what the object becomes.

- id: order-hurry-otherwise
  type: sentence-order
  pieces: [咱们, "得{děi}快点儿，", 否则, 就要, 迟到了。]
  alternatives: [得快点儿，否则咱们就要迟到了。]
  translation: We have to hurry, or we'll be late.
  explanation: 否则 opens the clause that says what happens otherwise.

- id: order-sore-arm
  type: sentence-order
  pieces: [他的胳膊, "疼得{de}", 怎么也, 抬不起来。]
  translation: His arm hurts so much that he simply can't raise it.
  explanation: 怎么也 goes before a negative result to mean "however one tries."
