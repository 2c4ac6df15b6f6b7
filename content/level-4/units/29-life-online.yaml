title: Life online
emblem: 网
words:
  - hanzi: 互联网
    pinyin: hùliánwǎng
    pos: [noun]
    glosses: [the internet]
    examples:
      - zh: 互联网改变了我们的生活。
        en: The internet has changed our lives.
  - hanzi: 视频
    pinyin: shìpín
    pos: [noun]
    glosses: [video]
    measureWord: 个
    examples:
      - zh: 我是看视频学|会{1}做饭的。
        en: I learned to cook by watching videos.
  - hanzi: 消息
    pinyin: xiāoxi
    pos: [noun]
    glosses: [message, news]
    measureWord: 条
    examples:
      - zh: 我给你发了消息，你看到了吗？
        en: I sent you a message. Did you see it?
  - hanzi: 信息
    pinyin: xìnxī
    pos: [noun]
    glosses: [information, message]
    measureWord: 条
    examples:
      - zh: 不要在网上随便留自己的信息。
        en: Don't casually leave your personal information online.
  - hanzi: 短信
    pinyin: duǎnxìn
    pos: [noun]
    glosses: [text message]
    measureWord: 条
    examples:
      - zh: 钱到了以后，银行会给你发短信。
        en: The bank will text you once the money arrives.
  - hanzi: 回复
    pinyin: huífù
    traditional: 回覆
    pos: [verb]
    glosses: [to reply]
    examples:
      - zh: 不好意思，现在才回复你。
        en: Sorry I'm only replying to you now.
  - hanzi: 回信
    pinyin: huíxìn
    pos: [verb, noun]
    glosses: [to write back, letter of reply]
    measureWord: 封
    examples:
      - zh: 我等了一个月才收到他的回信。
        en: I waited a month before I got his reply.
  - hanzi: 发送
    pinyin: fāsòng
    pos: [verb]
    glosses: [to send, to transmit]
    examples:
      - zh: 邮件已经发送成功了。
        en: The email has been sent successfully.
  - hanzi: 转发
    pinyin: zhuǎnfā
    pos: [verb]
    glosses: [to forward, to repost]
    examples:
      - zh: 请把这个通知转发给大家。
        en: Please forward this notice to everyone.
  - hanzi: 信号
    pinyin: xìnhào
    pos: [noun]
    glosses: [signal]
    examples:
      - zh: 山里信号不好，我听不清楚。
        en: The signal is poor in the mountains. I can't hear clearly.
  - hanzi: 网页
    pinyin: wǎngyè
    pos: [noun]
    glosses: [web page]
    measureWord: 个
    examples:
      - zh: 这个网页怎么打不开？
        en: Why won't this web page open?
  - hanzi: 网址
    pinyin: wǎngzhǐ
    pos: [noun]
    glosses: [web address, URL]
    measureWord: 个
    examples:
      - zh: 你把学校的网址发给我吧。
        en: Send me the school's web address.
  - hanzi: 网友
    pinyin: wǎngyǒu
    pos: [noun]
    glosses: [online friend, internet user]
    measureWord: 位
    examples:
      - zh: 很多网友都说这家店不错。
        en: Lots of people online say this shop is good.
  - hanzi: 网购
    pinyin: wǎnggòu
    pos: [verb]
    glosses: [to shop online]
    examples:
      - zh: 奶奶也学|会{1}网购了。
        en: Even Grandma has learned to shop online.
  - hanzi: 快递
    pinyin: kuàidì
    pos: [noun]
    glosses: [express delivery, package, courier]
    measureWord: 个
    examples:
      - zh: 你的快递到了，在门口。
        en: Your package has arrived. It's at the door.
  - hanzi: 寄
    pinyin: jì
    pos: [verb]
    glosses: [to mail, to send by post, to send]
    examples:
      - zh: 我给父母寄了一些茶叶。
        en: I mailed my parents some tea.
  - hanzi: 货
    pinyin: huò
    pos: [noun]
    glosses: [goods, stock]
    examples:
      - zh: 这个颜色现在没货了。
        en: This color is out of stock right now.
  - hanzi: 线上
    pinyin: xiànshàng
    pos: [noun]
    glosses: [online]
    examples:
      - zh: 今天的课改成线上了。
        en: Today's class has been moved online.
  - hanzi: 线下
    pinyin: xiànxià
    pos: [noun]
    glosses: [offline, in person]
    examples:
      - zh: 我们在网上聊了一年，还没在线下见过{guo}。
        en: We've chatted online for a year but never met in person.
  - hanzi: 查看
    pinyin: chákàn
    pos: [verb]
    glosses: [to check, to look over]
    examples:
      - zh: 你可以在手机上查看快递到哪儿了。
        en: You can check on your phone where your package is.
  - hanzi: 查找
    pinyin: cházhǎo
    pos: [verb]
    glosses: [to search for, to look up, to find]
    examples:
      - zh: 我在网上查找去机场的路。
        en: I'm searching online for the way to the airport.
  - hanzi: 播放
    pinyin: bōfàng
    pos: [verb]
    glosses: [to play (audio or video), to broadcast]
    examples:
      - zh: 请不要在地铁上大声播放音乐。
        en: Please don't play music loudly on the subway.
