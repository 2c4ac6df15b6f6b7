title: At the airport
emblem: 航
words:
  - hanzi: 航班
    pinyin: hángbān
    pos: [noun]
    glosses: [flight]
    measureWord: 个
    examples:
      - zh: 您的航班晚点了一个小时。
        en: Your flight is delayed by an hour.
  - hanzi: 登机
    pinyin: dēngjī
    pos: [verb]
    glosses: [to board a plane, boarding]
    examples:
      - zh: 去上海的旅客现在可以登机了。
        en: Passengers for Shanghai may now board.
  - hanzi: 安检
    pinyin: ānjiǎn
    pos: [verb]
    glosses: [to go through security, security check]
    examples:
      - zh: 安检的时候要把电脑拿出来。
        en: You have to take out your laptop at security.
  - hanzi: 签证
    pinyin: qiānzhèng
    pos: [verb, noun]
    glosses: [visa, to issue a visa]
    examples:
      - zh: 我的签证下个月就要重新办了。
        en: My visa has to be renewed next month.
  - hanzi: 办理
    pinyin: bànlǐ
    pos: [verb]
    glosses: [to handle, to process (paperwork)]
    examples:
      - zh: 请问在哪儿办理登机？
        en: Excuse me, where do I check in for my flight?
  - hanzi: 证件
    pinyin: zhèngjiàn
    pos: [noun]
    glosses: [ID, identity document]
    examples:
      - zh: 请准备好您的证件。
        en: Please have your ID ready.
  - hanzi: 身份证
    pinyin: shēnfènzhèng
    pos: [noun]
    glosses: [ID card]
    measureWord: 张
    examples:
      - zh: 坐高铁必须带身份证。
        en: You must bring your ID card to take the high-speed train.
  - hanzi: 证
    pinyin: zhèng
    pos: [noun]
    glosses: [certificate, permit, card]
    examples:
      - zh: 没有这个证，你不能进去。
        en: You can't go in without this pass.
  - hanzi: 国籍
    pinyin: guójí
    pos: [noun]
    glosses: [nationality]
    examples:
      - zh: 请在这里填写您的国籍。
        en: Please fill in your nationality here.
  - hanzi: 使馆
    pinyin: shǐguǎn
    pos: [noun]
    glosses: [embassy]
    examples:
      - zh: 护照丢了要马上联系使馆。
        en: If you lose your passport, contact the embassy right away.
  - hanzi: 国际
    pinyin: guójì
    pos: [adjective, noun]
    glosses: [international]
    examples:
      - zh: 国际航班要提前三个小时到机场。
        en: For international flights, get to the airport three hours early.
  - hanzi: 转机
    sense: 1
    pinyin: zhuǎnjī
    pos: [verb]
    glosses: [to change planes]
    examples:
      - zh: 我要在广州转机。
        en: I have to change planes in Guangzhou.
  - hanzi: 降落
    pinyin: jiàngluò
    pos: [verb]
    glosses: [to land, to touch down]
    examples:
      - zh: 飞机将在二十分钟后降落。
        en: The plane will land in twenty minutes.
  - hanzi: 旅客
    pinyin: lǚkè
    pos: [noun]
    glosses: [traveler, passenger]
    measureWord: 位
    examples:
      - zh: 很多旅客在大厅里等了一夜。
        en: Many travelers waited in the hall all night.
  - hanzi: 大厅
    pinyin: dàtīng
    pos: [noun]
    glosses: [hall, lobby]
    examples:
      - zh: 我在一楼大厅等你。
        en: I'll wait for you in the first-floor lobby.
  - hanzi: 广播
    pinyin: guǎngbō
    pos: [verb, noun]
    glosses: [announcement, radio, to broadcast]
    examples:
      - zh: 你听，广播里在叫你的名字。
        en: Listen, they're calling your name over the loudspeaker.
  - hanzi: 取消
    pinyin: qǔxiāo
    pos: [verb]
    glosses: [to cancel]
    examples:
      - zh: 因为下大雪，航班取消了。
        en: The flight was canceled because of heavy snow.
  - hanzi: 提前
    pinyin: tíqián
    pos: [verb]
    glosses: [in advance, to move earlier]
    examples:
      - zh: 我们提前半个小时到了。
        en: We arrived half an hour early.
  - hanzi: 目的地
    pinyin: mùdìdì
    pos: [noun]
    glosses: [destination]
    measureWord: 个
    examples:
      - zh: 我们这次旅行的目的地是西安。
        en: The destination of our trip is Xi'an.
  - hanzi: 重
    pinyin: zhòng
    pos: [noun, adjective]
    glosses: [heavy, weight, serious]
    examples:
      - zh: 你的行李太重{zhòng}了。
        en: Your luggage is too heavy.
      - zh: 这个箱子有多重{zhòng}？
        en: How much does this suitcase weigh?
  - hanzi: 轻
    pinyin: qīng
    pos: [adjective]
    glosses: [light (in weight), gentle]
    examples:
      - zh: 这个包很轻，我自己拿就行{xíng}。
        en: This bag is light. I can carry it myself.
  - hanzi: 超过
    pinyin: chāoguò
    pos: [verb]
    glosses: [to exceed, to overtake]
    examples:
      - zh: 每件行李不能超过二十公斤。
        en: No piece of luggage may exceed twenty kilograms.
  - hanzi: 顺利
    pinyin: shùnlì
    pos: [adjective]
    glosses: [smooth, without a hitch]
    examples:
      - zh: 祝你旅行顺利！
        en: Have a smooth trip!
