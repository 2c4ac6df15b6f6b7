title: Getting online
emblem: 网
words:
  - hanzi: 网络
    pinyin: wǎngluò
    pos: [noun]
    glosses: [network, the internet]
    examples:
      - zh: 网络不稳定，视频总是断。
        en: The network is unstable and the video keeps cutting out.
  - hanzi: 软件
    pinyin: ruǎnjiàn
    pos: [noun]
    glosses: [software, app]
    measureWord: 个
    examples:
      - zh: 我下载了一个翻译软件。
        en: I downloaded a translation app.
  - hanzi: 下载
    pinyin: xiàzài
    pos: [verb]
    glosses: [to download]
    examples:
      - zh: 我下载了两部电影在路上看。
        en: I downloaded two movies to watch on the way.
  - hanzi: 上传
    pinyin: shàngchuán
    pos: [verb]
    glosses: [to upload]
    examples:
      - zh: 请上传一张本人的照片。
        en: Please upload a photo of yourself.
  - hanzi: 登录
    pinyin: dēnglù
    pos: [verb]
    glosses: [to log in, to sign in]
    examples:
      - zh: 我忘了密码，没法儿登录。
        en: I forgot my password and can't log in.
  - hanzi: 注册
    pinyin: zhùcè
    pos: [verb]
    glosses: [to register, to sign up]
    examples:
      - zh: 用手机号码就可以注册。
        en: You can sign up with just a phone number.
  - hanzi: 账号
    pinyin: zhànghào
    pos: [noun]
    glosses: [account (login), account number]
    measureWord: 个
    examples:
      - zh: 你需要先注册一个账号。
        en: You need to register an account first.
  - hanzi: 输入
    pinyin: shūrù
    pos: [verb]
    glosses: [to enter, to type in, to input]
    examples:
      - zh: 请输入您的手机号码。
        en: Please enter your cell phone number.
  - hanzi: 搜索
    pinyin: sōusuǒ
    pos: [verb]
    glosses: [to search for]
    examples:
      - zh: 输入歌词就能搜索到这首歌。
        en: Type in the lyrics and you can find the song.
  - hanzi: 保存
    pinyin: bǎocún
    pos: [verb]
    glosses: [to save, to preserve]
    examples:
      - zh: 关电脑前别忘了保存文件。
        en: Don't forget to save the file before shutting down.
  - hanzi: 删除
    pinyin: shānchú
    pos: [verb]
    glosses: [to delete, to remove]
    examples:
      - zh: 文件删除以后还能恢复吗？
        en: Can a file be restored after it's deleted?
  - hanzi: 复制
    pinyin: fùzhì
    pos: [verb]
    glosses: [to copy, to duplicate]
    examples:
      - zh: 把这段文字复制到邮件里。
        en: Copy this text into the email.
  - hanzi: 更新
    pinyin: gēngxīn
    pos: [verb]
    glosses: [to update, to renew]
    examples:
      - zh: 手机系统又该更新了。
        en: The phone's system needs updating again.
  - hanzi: 升级
    pinyin: shēngjí
    pos: [verb]
    glosses: [to upgrade]
    examples:
      - zh: 系统正在升级，请稍等。
        en: The system is being upgraded. Please wait.
  - hanzi: 键盘
    pinyin: jiànpán
    pos: [noun]
    glosses: [keyboard]
    measureWord: 个
    examples:
      - zh: 我把咖啡洒在键盘上了。
        en: I spilled coffee on the keyboard.
  - hanzi: 鼠标
    pinyin: shǔbiāo
    pos: [noun]
    glosses: [computer mouse]
    measureWord: 个
    examples:
      - zh: 鼠标不动了，可能没电了。
        en: The mouse has stopped moving. It may be out of power.
  - hanzi: 键
    pinyin: jiàn
    pos: [noun]
    glosses: [key (on a keyboard), button]
    measureWord: 个
    examples:
      - zh: 按这个键就能保存。
        en: Press this key to save.
  - hanzi: 浏览
    pinyin: liúlǎn
    pos: [verb]
    glosses: [to browse, to skim, to surf (the web)]
    examples:
      - zh: 我每天早上浏览一下新闻。
        en: I skim the news every morning.
  - hanzi: 连接
    pinyin: liánjiē
    pos: [verb]
    glosses: [to connect]
    examples:
      - zh: 我的耳机连接不{bu}上手机。
        en: My earphones won't connect to my phone.
  - hanzi: 在线
    pinyin: zàixiàn
    pos: [verb]
    glosses: [to be online]
    examples:
      - zh: 客服二十四小时在线。
        en: Customer service is online twenty-four hours a day.
  - hanzi: 用户
    pinyin: yònghù
    pos: [noun]
    glosses: [user]
    measureWord: 位
    examples:
      - zh: 这个软件已经有一亿用户了。
        en: This app already has a hundred million users.
  - hanzi: 硬件
    pinyin: yìngjiàn
    pos: [noun]
    glosses: [hardware]
    examples:
      - zh: 电脑的硬件没坏，是软件的问题。
        en: The hardware is fine; it's a software problem.
  - hanzi: 计算机
    pinyin: jìsuànjī
    pos: [noun]
    glosses: [computer]
    measureWord: 台
    examples:
      - zh: 他大学学的是计算机专业。
        en: He majored in computer science.
  - hanzi: 电子版
    pinyin: diànzǐbǎn
    pos: [noun]
    glosses: [electronic version, digital copy]
    examples:
      - zh: 请把简历的电子版发给我。
        en: Please send me an electronic copy of your résumé.
