- id: drill-sentence-order-01
  type: sentence-order
  pieces: [请, 把空调, 关, 上。]
  translation: Please turn off the air conditioner.
  explanation: 把 and the object come before the verb and its complement.

- id: drill-sentence-order-02
  type: sentence-order
  pieces: [蛋糕, 被, 弟弟, 吃完了。]
  translation: The cake was eaten up by my little brother.
  explanation: The thing affected comes first, then 被 and the doer.

- id: drill-sentence-order-03
  type: sentence-order
  pieces: [天气, 越来越, 冷, 了。]
  translation: The weather is getting colder and colder.
  explanation: 越来越 goes before the adjective, and 了 marks the change.

- id: drill-sentence-order-04
  type: sentence-order
  pieces: [我, 对, 中国历史, 很感兴趣。]
  alternatives: [对中国历史我很感兴趣。]
  translation: I am very interested in Chinese history.
  explanation: 对 and the topic come before 感兴趣.

- id: drill-sentence-order-05
  type: sentence-order
  pieces: [他, 把照片, 放在, 桌子上了。]
  translation: He put the photo on the table.
  explanation: In a 把 sentence, 在 and the place follow the verb.

- id: drill-sentence-order-06
  type: sentence-order
  pieces: [妹妹, 跟妈妈, 一样, 高。]
  translation: My younger sister is as tall as Mom.
  explanation: A 跟 B 一样 comes before the adjective.

- id: drill-sentence-order-07
  type: sentence-order
  pieces: [我, 一点儿, 也, 不饿。]
  translation: I'm not hungry at all.
  explanation: 一点儿也 comes before the negative.

- id: drill-sentence-order-08
  type: sentence-order
  pieces: [黑板上的, 字, 我, 看不清楚。]
  alternatives: [我看不清楚黑板上的字。, 我黑板上的字看不清楚。]
  translation: I can't see the writing on the blackboard clearly.
  explanation: The object can open the sentence as its topic, or follow the verb.

- id: drill-sentence-order-09
  type: sentence-order
  pieces: [前面, 开过来, 一辆, 出租车。]
  alternatives: [前面一辆出租车开过来。]
  translation: A taxi is coming from up ahead.
  explanation: The place comes first, then the verb, then the thing that appears.

- id: drill-sentence-order-10
  type: sentence-order
  pieces: [这件, 衬衫, 又便宜, 又好看。]
  alternatives: [这件衬衫又好看又便宜。]
  translation: This shirt is both cheap and good-looking.
  explanation: 又……又 joins two qualities of the subject.

- id: drill-sentence-order-11
  type: sentence-order
  pieces: [如果, 明天下雨，, 我们就, 不去爬山了。]
  translation: If it rains tomorrow, we won't go hiking.
  explanation: 如果 introduces the condition, and 就 follows the subject of the result.

- id: drill-sentence-order-12
  type: sentence-order
  pieces: [他, 一边, 吃饭, 一边看新闻。]
  alternatives: [他一边看新闻一边吃饭。]
  translation: He watches the news while he eats.
  explanation: Each 一边 stands before one of the two actions.

- id: drill-sentence-order-13
  type: sentence-order
  pieces: [你, 应该, 把作业, 写完。]
  translation: You should finish your homework.
  explanation: 应该 goes before 把, not before the main verb.

- id: drill-sentence-order-14
  type: sentence-order
  pieces: [这里的, 环境, 好, 极了。]
  translation: The surroundings here are wonderful.
  explanation: 极了 follows the adjective.

- id: drill-sentence-order-15
  type: sentence-order
  pieces: [我的, 自行车, 被同学, 借走了。]
  translation: My bike was borrowed by a classmate.
  explanation: 被 and the doer come before the verb and its result.

- id: drill-sentence-order-16
  type: sentence-order
  pieces: [他, 比我, 早到了, 十分钟。]
  translation: He arrived ten minutes earlier than I did.
  explanation: 早 goes before the verb, and the difference comes last.

- id: drill-sentence-order-17
  type: sentence-order
  pieces: [除了, 小王，, 大家, 都来了。]
  alternatives: [大家除了小王，都来了。]
  translation: Everyone has come except Xiao Wang.
  explanation: 除了 introduces the exception, and 都 follows the subject.

- id: drill-sentence-order-18
  type: sentence-order
  pieces: [我, 终于, 想出了, 一个好办法。]
  alternatives: [终于我想出了一个好办法。]
  translation: I finally came up with a good idea.
  explanation: 终于 goes before the verb.

- id: drill-sentence-order-19
  type: sentence-order
  pieces: [只有, 多练习，, 才能, 提高水平。]
  translation: Only by practicing more can you improve.
  explanation: 只有 introduces the one condition, and 才 the result.

- id: drill-sentence-order-20
  type: sentence-order
  pieces: [老师, 笑着, 回答了, 我的问题。]
  alternatives: [我的问题老师笑着回答了。]
  translation: The teacher answered my question with a smile.
  explanation: The verb with 着 shows the manner and comes before the main verb.

- id: drill-sentence-order-21
  type: sentence-order
  pieces: [她, 把礼物, 送给了, 邻居。]
  alternatives: [邻居把礼物送给了她。]
  translation: She gave the present to her neighbor.
  explanation: 把 introduces the gift, and the receiver follows 送给.

- id: drill-sentence-order-22
  type: sentence-order
  pieces: [我们, 已经, 三年, 没见面了。]
  translation: We haven't seen each other for three years.
  explanation: The length of time comes before 没 when something has not happened.

- id: drill-sentence-order-23
  type: sentence-order
  pieces: [这个, 节目, 看起来, 很有意思。]
  alternatives: [看起来这个节目很有意思。]
  translation: This program looks interesting.
  explanation: 看起来 comes before the impression.

- id: drill-sentence-order-24
  type: sentence-order
  pieces: [他, 什么, 都, 不想吃。]
  alternatives: [什么他都不想吃。]
  translation: He doesn't want to eat anything.
  explanation: 什么都 comes before the negative verb and means "anything at all".

- id: drill-sentence-order-25
  type: sentence-order
  pieces: [为了, 身体健康，, 爸爸, 每天都锻炼。]
  alternatives: [爸爸为了身体健康，每天都锻炼。]
  translation: Dad exercises every day to stay healthy.
  explanation: 为了 and the purpose open the sentence.

- id: drill-sentence-order-26
  type: sentence-order
  pieces: [请, 把这些椅子, 搬到, 教室里去。]
  translation: Please move these chairs into the classroom.
  explanation: 到 and the destination follow the verb of a 把 sentence.

- id: drill-sentence-order-27
  type: sentence-order
  pieces: [我, 打算, 下了课, 就去图书馆。]
  alternatives: [我下了课打算就去图书馆。, 下了课我打算就去图书馆。]
  translation: I plan to go to the library right after class.
  explanation: The verb with 了 comes first, and 就 introduces what follows.

- id: drill-sentence-order-28
  type: sentence-order
  pieces: [冰箱里, 只有, 一个, 西瓜了。]
  translation: There is only one watermelon left in the fridge.
  explanation: The place comes first, then 只有 and the thing.

- id: drill-sentence-order-29
  type: sentence-order
  pieces: [雨, "下得{de}", 越来越, 大了。]
  translation: The rain is getting heavier and heavier.
  explanation: 越来越 and the adjective follow 得.

- id: drill-sentence-order-30
  type: sentence-order
  pieces: [你, 不是, 已经, 请假了吗？]
  alternatives: [不是你已经请假了吗？]
  translation: Haven't you already asked for leave?
  explanation: 不是……吗 surrounds something that the speaker believes is true.

- id: drill-sentence-order-31
  type: sentence-order
  pieces: [只要, 你愿意，, 我们就, 一起去。]
  translation: As long as you're willing, we'll go together.
  explanation: 只要 introduces the condition, and 就 the result.

- id: drill-sentence-order-32
  type: sentence-order
  pieces: [他, 打网球, 打了, 一个下午。]
  alternatives: [打网球他打了一个下午。]
  translation: He played tennis all afternoon.
  explanation: The verb is repeated after its object so that the length of time can follow.

- id: drill-sentence-order-33
  type: sentence-order
  pieces: [今天, 比昨天, 更, 凉快。]
  translation: It is even cooler today than yesterday.
  explanation: 更 goes right before the adjective in a 比 sentence.

- id: drill-sentence-order-34
  type: sentence-order
  pieces: [我, 一句, 汉语, 也不会说。]
  alternatives: [汉语我一句也不会说。, 我汉语一句也不会说。, 一句汉语我也不会说。]
  translation: I can't speak a single sentence of Chinese.
  explanation: 一, the measure word and the noun come before 也不.

- id: drill-sentence-order-35
  type: sentence-order
  pieces: [先, 洗手，, 然后, 再吃水果。]
  translation: Wash your hands first, then eat the fruit.
  explanation: 先 marks the first step and 然后 the next.

- id: drill-sentence-order-36
  type: sentence-order
  pieces: [这, 是一个, 关于动物的, 故事。]
  translation: This is a story about animals.
  explanation: 关于……的 goes before the noun that it describes.

- id: drill-sentence-order-37
  type: sentence-order
  pieces: [他, 不但, 聪明，, 而且很努力。]
  translation: He is not only clever but also hardworking.
  explanation: With one subject, 不但 follows the subject, and 而且 adds the second point.

- id: drill-sentence-order-38
  type: sentence-order
  pieces: [别, 把护照, 忘在, 宾馆里。]
  translation: Don't leave your passport at the hotel.
  explanation: 别 goes before 把, not before the verb.

- id: drill-sentence-order-39
  type: sentence-order
  pieces: [楼上, 搬来了, 一位, 新邻居。]
  translation: A new neighbor has moved in upstairs.
  explanation: The place comes first, then the verb, then the person who arrives.

- id: drill-sentence-order-40
  type: sentence-order
  pieces: [飞机, 马上, 就要, 起飞了。]
  alternatives: [马上飞机就要起飞了。]
  translation: The plane is about to take off.
  explanation: 马上 comes before 就要……了.
