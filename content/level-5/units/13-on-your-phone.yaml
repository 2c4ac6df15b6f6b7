title: On your phone
emblem: 屏
words:
  - hanzi: 屏幕
    pinyin: píngmù
    pos: [noun]
    glosses: [screen]
    measureWord: 块
    examples:
      - zh: 我的手机屏幕摔碎了。
        en: I dropped my phone and shattered the screen.
  - hanzi: 充电
    pinyin: chōngdiàn
    pos: [verb]
    glosses: [to charge (a battery)]
    examples:
      - zh: 手机没电了，哪儿能充电？
        en: My phone is dead. Where can I charge it?
  - hanzi: 二维码
    pinyin: èrwéimǎ
    pos: [noun]
    glosses: [QR code]
    measureWord: 个
    examples:
      - zh: 请扫桌子上的二维码点{2}菜。
        en: Please scan the QR code on the table to order.
  - hanzi: 话费
    pinyin: huàfèi
    pos: [noun]
    glosses: [phone bill, phone credit]
    examples:
      - zh: 我每个月的话费是五十元。
        en: My phone bill is fifty yuan a month.
  - hanzi: 充值
    pinyin: chōngzhí
    pos: [verb]
    glosses: [to top up, to add credit, to recharge]
    examples:
      - zh: 我想给交通卡充值一百元。
        en: I'd like to put a hundred yuan on my transit card.
  - hanzi: 拨打
    pinyin: bōdǎ
    pos: [verb]
    glosses: [to dial, to call]
    examples:
      - zh: 您拨打的电话已关机。
        en: The phone you have dialed is switched off.
  - hanzi: 占线
    pinyin: zhànxiàn
    pos: [verb]
    glosses: [to be busy (of a phone line)]
    examples:
      - zh: 我打了好几次，电话一直占线。
        en: I called several times, but the line was always busy.
  - hanzi: 留言
    pinyin: liúyán
    pos: [verb, noun]
    glosses: [to leave a message, message]
    measureWord: 条
    examples:
      - zh: 我不在的话，请给我留言。
        en: If I'm not in, please leave me a message.
  - hanzi: 语音
    pinyin: yǔyīn
    pos: [noun]
    glosses: [voice message, speech sounds]
    measureWord: 条
    examples:
      - zh: 打字太慢，我给你发语音吧。
        en: Typing is too slow. I'll send you a voice message.
  - hanzi: 音量
    pinyin: yīnliàng
    pos: [noun]
    glosses: [volume (of sound)]
    examples:
      - zh: 电视的音量太大了。
        en: The TV volume is too high.
  - hanzi: 点赞
    pinyin: diǎnzàn
    pos: [verb]
    traditional: 點讚
    glosses: [to like (a post), to give a thumbs-up]
    examples:
      - zh: 我发的每张照片，妈妈都点赞。
        en: Mom likes every photo I post.
  - hanzi: 群
    pinyin: qún
    pos: [measure word, noun]
    glosses: [(measure word for groups and flocks), group chat]
    examples:
      - zh: 一群孩子在河里游泳。
        en: A group of children are swimming in the river.
      - zh: 我把照片发到群里了。
        en: I posted the photos in the group chat.
  - hanzi: 删
    pinyin: shān
    pos: [verb]
    glosses: [to delete (informal)]
    examples:
      - zh: 这张照片不好看，删了吧。
        en: This photo isn't good. Delete it.
  - hanzi: 搜
    pinyin: sōu
    pos: [verb]
    glosses: [to search (informal)]
    examples:
      - zh: 我上网搜一下这家店的地址。
        en: Let me look up the store's address online.
  - hanzi: 功能
    pinyin: gōngnéng
    pos: [noun]
    glosses: [function, feature]
    examples:
      - zh: 这块手表有很多功能。
        en: This watch has many features.
  - hanzi: 智能
    pinyin: zhìnéng
    pos: [noun, adjective]
    glosses: [smart (of devices), intelligence]
    examples:
      - zh: 奶奶也学|会用智能手机了。
        en: Even Grandma has learned to use a smartphone.
  - hanzi: 设置
    pinyin: shèzhì
    pos: [verb]
    glosses: [to set, to set up, settings, to configure]
    examples:
      - zh: 请设置一个六位数{shù}的密码。
        en: Please set a six-digit password.
  - hanzi: 模式
    pinyin: móshì
    pos: [noun]
    glosses: [mode, model]
    measureWord: 种
    examples:
      - zh: 请把手机调{tiáo}成飞行模式。
        en: Please switch your phone to airplane mode.
  - hanzi: 显示
    pinyin: xiǎnshì
    pos: [verb]
    glosses: [to show, to display]
    examples:
      - zh: 屏幕上显示密码错误。
        en: The screen shows that the password is wrong.
  - hanzi: 接收
    pinyin: jiēshōu
    pos: [verb]
    glosses: [to receive (a signal or file), to accept]
    examples:
      - zh: 山里接收不{bu}到手机信号。
        en: You can't get a cell signal in the mountains.
  - hanzi: 随时
    pinyin: suíshí
    pos: [adverb]
    glosses: [at any time]
    examples:
      - zh: 欢迎你随时来我家做客。
        en: You're welcome to visit my home anytime.
  - hanzi: 自动
    pinyin: zìdòng
    pos: [adverb, adjective]
    glosses: [automatic, automatically]
    examples:
      - zh: 人一靠近，门就会自动打开。
        en: The door opens automatically when someone approaches.
  - hanzi: 录
    pinyin: lù
    pos: [verb]
    glosses: [to record]
    examples:
      - zh: 我把孩子唱的歌录了下来。
        en: I recorded the song my child sang.
