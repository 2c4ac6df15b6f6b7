title: Chatting with friends
emblem: 嘛
words:
  - hanzi: 嘿
    pinyin: hēi
    pos: [interjection]
    glosses: [hey]
    examples:
      - zh: 嘿，你怎么也在这儿？
        en: Hey, what are you doing here?
  - hanzi: 啦
    pinyin: la
    pos: [particle]
    glosses: [(sentence particle announcing news with feeling)]
    examples:
      - zh: 下雪啦，快出来看！
        en: It's snowing! Come out and look!
  - hanzi: 嘛
    pinyin: ma
    pos: [particle]
    glosses: [(particle marking something as obvious)]
    examples:
      - zh: 他还|是个孩子嘛，别生气了。
        en: He's only a child, after all. Don't be angry.
  - hanzi: 瞧
    pinyin: qiáo
    pos: [verb]
    glosses: [to look (informal)]
    examples:
      - zh: 瞧，那边有一|道彩虹！
        en: Look, there's a rainbow over there!
  - hanzi: 大伙儿
    pinyin: dàhuǒr
    pos: [pronoun]
    glosses: [everybody (informal)]
    examples:
      - zh: 大伙儿辛苦了，今晚我请客！
        en: Good work, everybody. Dinner's on me tonight!
  - hanzi: 人家
    pinyin: rénjia
    pos: [pronoun]
    glosses: [other people, "he, she or they", I (playful)]
    examples:
      - zh: 人家帮了你，你得{děi}说声谢谢。
        en: They helped you, so you should say thanks.
  - hanzi: 得了
    pinyin: déle
    pos: [verb, particle]
    glosses: [that's enough, "(ends a suggestion: just do it)"]
    examples:
      - zh: 得了{déle}，别再抱怨了。
        en: That's enough. Stop complaining.
      - zh: 来不及了，咱们打车得了{déle}。
        en: We're out of time, so let's just take a taxi.
  - hanzi: 倒是
    pinyin: dàoshì
    pos: [adverb]
    glosses: [actually, admittedly (marks a contrast)]
    examples:
      - zh: 房间不大，倒是挺干净。
        en: The room isn't big, but it's actually quite clean.
  - hanzi: 特
    pinyin: tè
    pos: [adverb]
    glosses: [especially, really (informal)]
    examples:
      - zh: 这家店的面条儿特好吃。
        en: The noodles here are really good.
  - hanzi: 明明
    pinyin: míngmíng
    pos: [adverb]
    glosses: [clearly, obviously (yet)]
    examples:
      - zh: 钥匙明明放在这儿，怎么不见了？
        en: I definitely put the keys here. How can they be gone?
  - hanzi: 不成
    pinyin: bùchéng
    pos: [verb, adjective, particle]
    glosses: [won't do, no good, (ends a rhetorical question)]
    examples:
      - zh: 光|说|不|做可不成。
        en: All talk and no action won't do.
      - zh: 难道我还会骗你不成？
        en: Would I really lie to you?
  - hanzi: 算是
    pinyin: suànshì
    pos: [verb, adverb]
    glosses: [to count as, at last]
    examples:
      - zh: 我们俩也算是老朋友了。
        en: You could say we two are old friends.
      - zh: 这下我算是明白了。
        en: Now at last I understand.
  - hanzi: 无所谓
    pinyin: wúsuǒwèi
    pos: [verb]
    glosses: [to not matter, to not mind, to not care, whatever]
    examples:
      - zh: 吃什么都行{xíng}，我无所谓。
        en: Anything is fine to eat; I don't mind.
  - hanzi: 实话
    pinyin: shíhuà
    pos: [noun]
    glosses: [the truth]
    measureWord: 句
    examples:
      - zh: 说实话，我不太喜欢这个颜色。
        en: To tell the truth, I don't much like this color.
  - hanzi: 夸张
    pinyin: kuāzhāng
    pos: [adjective]
    glosses: [exaggerated, to exaggerate]
    examples:
      - zh: 排队排了五小时？太夸张了吧！
        en: Five hours in line? That's over the top!
  - hanzi: 妙
    pinyin: miào
    pos: [adjective]
    glosses: [clever, wonderful]
    examples:
      - zh: 你这个主意真妙！
        en: That's a brilliant idea of yours!
  - hanzi: 好不
    pinyin: hǎobù
    pos: [adverb]
    glosses: [how very, so]
    examples:
      - zh: 过年时，街上好不{hǎobù}热闹！
        en: How lively the streets are at New Year!
  - hanzi: 好容易
    pinyin: hǎoróngyì
    pos: [adjective]
    glosses: [with great difficulty]
    examples:
      - zh: 我好容易才买到一张票。
        en: I had a hard time getting even one ticket.
  - hanzi: 总算
    pinyin: zǒngsuàn
    pos: [adverb]
    glosses: [at long last, finally, at last]
    examples:
      - zh: 找了半天，总算找到了。
        en: After searching for ages, I finally found it.
  - hanzi: 多亏
    pinyin: duōkuī
    pos: [verb]
    glosses: [thanks to, luckily]
    examples:
      - zh: 多亏你提醒，不然我就忘了。
        en: Good thing you reminded me, or I would have forgotten.
  - hanzi: 回头
    pinyin: huítóu
    pos: [verb, adverb, conjunction]
    glosses: [to turn one's head, later, or else]
    examples:
      - zh: 听到有人叫我，我回头看了看。
        en: Hearing my name, I turned to look.
      - zh: 我先走了，回头再聊。
        en: I'm off. Talk to you later.
      - zh: 快起床，回头又该迟到了。
        en: Get up, or you'll be late again.
  - hanzi: 不至于
    pinyin: búzhìyú
    pos: [verb]
    glosses: [to be unlikely to go so far as]
    examples:
      - zh: 堵是堵，但还不至于迟到。
        en: Traffic is bad, but not bad enough to make us late.
  - hanzi: 也好
    pinyin: yěhǎo
    pos: [particle]
    glosses: [whether ... or, may as well]
    examples:
      - zh: 坐车也好，走路也好，别迟到就行{xíng}。
        en: Ride or walk, just don't be late.
  - hanzi: 工夫
    pinyin: gōngfu
    pos: [noun]
    glosses: [time, effort]
    examples:
      - zh: 不一会儿工夫，饭就做好了。
        en: The meal was ready in no time.
  - hanzi: 钟头
    pinyin: zhōngtóu
    pos: [noun]
    glosses: [hour (informal)]
    examples:
      - zh: 我等了你整整两个钟头。
        en: I waited two whole hours for you.
