title: Hobbies and exercise
emblem: 趣
words:
  - hanzi: 业余
    pinyin: yèyú
    pos: [adjective]
    glosses: [spare-time, amateur]
    examples:
      - zh: 你业余时间喜欢做什么？
        en: What do you like to do in your spare time?
  - hanzi: 乐趣
    pinyin: lèqù
    pos: [noun]
    glosses: [pleasure, fun, joy]
    examples:
      - zh: 做饭给我带来了很多乐趣。
        en: Cooking brings me a lot of pleasure.
  - hanzi: 户外
    pinyin: hùwài
    pos: [noun]
    glosses: [outdoors]
    examples:
      - zh: 孩子应该多参加户外活动。
        en: Children should do more outdoor activities.
  - hanzi: 训练
    pinyin: xùnliàn
    pos: [verb]
    glosses: [to train, to drill, training, to practice]
    examples:
      - zh: 队员们每天训练六个小时。
        en: The players train six hours a day.
  - hanzi: 武术
    pinyin: wǔshù
    pos: [noun]
    glosses: [martial arts, kung fu, wushu]
    examples:
      - zh: 他来中国是为了学武术。
        en: He came to China to learn martial arts.
  - hanzi: 跳高
    pinyin: tiàogāo
    pos: [verb]
    glosses: [high jump, to do the high jump]
    examples:
      - zh: 他个子高，适合练跳高。
        en: He's tall, so the high jump suits him.
  - hanzi: 跳远
    pinyin: tiàoyuǎn
    pos: [verb]
    glosses: [long jump, to do the long jump]
    examples:
      - zh: 我跳远最|好的成绩是五米。
        en: My best long jump is five meters.
  - hanzi: 划
    pinyin: huá
    pos: [verb]
    glosses: [to row, to scratch]
    examples:
      - zh: 周末我们去湖上划{huá}船吧。
        en: Let's go rowing on the lake this weekend.
  - hanzi: 摄影
    pinyin: shèyǐng
    pos: [verb]
    glosses: [to take photographs, photography]
    examples:
      - zh: 退休后，他开始学习摄影。
        en: He took up photography after retiring.
  - hanzi: 收集
    pinyin: shōují
    pos: [verb]
    glosses: [to collect, to gather]
    examples:
      - zh: 爷爷收集了几千张邮票。
        en: Grandpa has collected thousands of stamps.
  - hanzi: 拼
    pinyin: pīn
    pos: [verb]
    glosses: [to piece together, to go all out]
    examples:
      - zh: 把两张桌子拼在一起吧。
        en: Let's push the two tables together.
  - hanzi: 玩具
    pinyin: wánjù
    pos: [noun]
    glosses: [toy]
    measureWord: 个
    examples:
      - zh: 玩完以后要把玩具收拾好。
        en: Put your toys away when you've finished playing.
  - hanzi: 迷
    pinyin: mí
    pos: [verb]
    glosses: [to be fascinated by, to lose (one's way), fan (enthusiast)]
    examples:
      - zh: 他最近迷上了摄影。
        en: He has recently become hooked on photography.
  - hanzi: 擅长
    pinyin: shàncháng
    pos: [verb]
    glosses: [to be skilled at, to be good at]
    examples:
      - zh: 这位画家擅长画马。
        en: This artist is skilled at painting horses.
  - hanzi: 热爱
    pinyin: rè'ài
    pos: [verb]
    glosses: [to love (an activity or place) deeply, to be passionate about]
    examples:
      - zh: 她热爱自己的工作。
        en: She loves her work.
  - hanzi: 享受
    pinyin: xiǎngshòu
    pos: [verb]
    glosses: [to enjoy, enjoyment]
    examples:
      - zh: 我很享受一个人看书的时间。
        en: I really enjoy my time reading alone.
  - hanzi: 娱乐
    pinyin: yúlè
    pos: [verb, noun]
    glosses: [entertainment, to have fun]
    examples:
      - zh: 村里晚上没有什么娱乐活动。
        en: There isn't much entertainment in the village at night.
  - hanzi: 闲
    pinyin: xián
    pos: [adjective]
    glosses: [idle, free, not in use]
    examples:
      - zh: 我妈妈一刻也闲不{bu}住。
        en: My mom can't stay idle for a moment.
  - hanzi: 强度
    pinyin: qiángdù
    pos: [noun]
    glosses: [intensity, strength]
    examples:
      - zh: 这种训练的强度太大了。
        en: This kind of training is too intense.
  - hanzi: 汗水
    pinyin: hànshuǐ
    pos: [noun]
    glosses: [sweat]
    examples:
      - zh: 他的衣服被汗水打湿了。
        en: His clothes were soaked with sweat.
  - hanzi: 平衡
    pinyin: pínghéng
    pos: [adjective, verb]
    glosses: [balanced, to balance]
    examples:
      - zh: 工作和家庭很难平衡。
        en: It's hard to balance work and family.
  - hanzi: 灵活
    pinyin: línghuó
    pos: [adjective]
    glosses: [flexible, agile]
    examples:
      - zh: 我的工作时间比较灵活。
        en: My working hours are fairly flexible.
  - hanzi: 保持
    pinyin: bǎochí
    pos: [verb]
    glosses: [to keep, to maintain (a state), to stay]
    examples:
      - zh: 开车时要和前面的车保持距离。
        en: Keep your distance from the car ahead when driving.
  - hanzi: 队伍
    pinyin: duìwu
    pos: [noun]
    glosses: [line of people, team, ranks, queue]
    measureWord: 支
    examples:
      - zh: 买票的队伍一直排到了门外。
        en: The ticket line stretched out the door.
