title: Twists of fate
emblem: 巧
words:
  - hanzi: 不料
    pinyin: búliào
    pos: [conjunction]
    glosses: [unexpectedly, to one's surprise]
    examples:
      - zh: 刚想出门，不料下起了大雨。
        en: I was about to go out when it unexpectedly began to pour.
  - hanzi: 恰好
    pinyin: qiàhǎo
    pos: [adverb]
    glosses: [as it happens, just right, by coincidence]
    examples:
      - zh: 我正要找他，他恰好来了。
        en: I was about to look for him when he happened to show up.
  - hanzi: 恰恰
    pinyin: qiàqià
    pos: [adverb]
    glosses: [precisely, exactly]
    examples:
      - zh: 事实与你想的恰恰相反。
        en: The truth is exactly the opposite of what you think.
  - hanzi: 难免
    pinyin: nánmiǎn
    pos: [adjective]
    glosses: [hard to avoid, inevitable, unavoidable]
    examples:
      - zh: 第一次上台，紧张是难免的。
        en: It's only natural to be nervous your first time on stage.
  - hanzi: 白白
    pinyin: báibái
    pos: [adverb]
    glosses: [in vain, for nothing]
    examples:
      - zh: 这么好的机会，不能白白错过。
        en: A chance this good shouldn't go to waste.
  - hanzi: 只得
    pinyin: zhǐdé
    pos: [adverb]
    glosses: [to have no choice but to, to have to]
    examples:
      - zh: 电梯坏了，我们只得爬楼梯。
        en: The elevator was broken, so we had to take the stairs.
  - hanzi: 被迫
    pinyin: bèipò
    pos: [verb]
    glosses: [to be forced to]
    examples:
      - zh: 因为大雾，航班被迫取消。
        en: Heavy fog forced the flight to be canceled.
  - hanzi: 被动
    pinyin: bèidòng
    pos: [adjective]
    glosses: [passive, on the defensive]
    examples:
      - zh: 不提前准备，谈判时就很被动。
        en: Go in unprepared and you'll be on the defensive in the talks.
  - hanzi: 逼
    pinyin: bī
    pos: [verb]
    glosses: [to force, to pressure]
    examples:
      - zh: 孩子不想学琴，就别逼他。
        en: If the boy doesn't want to learn piano, don't force him.
  - hanzi: 强迫
    pinyin: qiǎngpò
    pos: [verb]
    glosses: [to force, to compel]
    examples:
      - zh: 不要强迫孩子吃他不爱吃的东西。
        en: Don't force a child to eat what he doesn't like.
  - hanzi: 勉强
    pinyin: miǎnqiǎng
    pos: [adjective, verb]
    glosses: [reluctant, barely, to force]
    examples:
      - zh: 他勉强通过了考试。
        en: He barely passed the exam.
      - zh: 她不想去，就别勉强她了。
        en: If she doesn't want to go, don't force her.
  - hanzi: 试图
    pinyin: shìtú
    pos: [verb]
    glosses: [to attempt, to try]
    examples:
      - zh: 他试图解释，可是没人听。
        en: He tried to explain, but no one listened.
  - hanzi: 遭到
    pinyin: zāodào
    pos: [verb]
    glosses: [to meet with (something bad)]
    examples:
      - zh: 他的建议遭到了大家的反对。
        en: His proposal met with opposition from everyone.
  - hanzi: 害
    pinyin: hài
    pos: [noun, verb]
    glosses: [to harm, to cause trouble for, harm, scourge]
    examples:
      - zh: 你记错了时间，害我等了一小时。
        en: You got the time wrong and made me wait an hour.
      - zh: 老鼠偷吃粮食，是农村的一大害。
        en: Rats steal grain and are a major scourge in the countryside.
  - hanzi: 干扰
    pinyin: gānrǎo
    pos: [verb]
    glosses: [to disturb, to interfere with, interference]
    examples:
      - zh: 噪声严重干扰了居民休息。
        en: The noise badly disturbed residents' rest.
  - hanzi: 得知
    pinyin: dézhī
    pos: [verb]
    glosses: [to learn of, to find out]
    examples:
      - zh: 得知母亲住院，他连忙赶回家。
        en: On learning that his mother was in the hospital, he rushed home.
  - hanzi: 看似
    pinyin: kànsì
    pos: [verb]
    glosses: [to seem, to look as if]
    examples:
      - zh: 这个动作看似简单，其实很难。
        en: This move looks simple but is actually hard.
  - hanzi: 一模一样
    pinyin: yìmú-yíyàng
    pos: [phrase]
    glosses: [exactly alike, identical]
    examples:
      - zh: 姐妹俩长{zhǎng}得{de}一模一样。
        en: The two sisters look exactly alike.
  - hanzi: 例外
    pinyin: lìwài
    pos: [verb, noun]
    glosses: [exception, to be an exception]
    examples:
      - zh: 人人都要排队，谁也不能例外。
        en: Everyone must line up, with no exceptions.
  - hanzi: 情形
    pinyin: qíngxing
    pos: [noun]
    glosses: [situation, circumstances]
    examples:
      - zh: 我还记得第一次见面时的情形。
        en: I still remember how it was when we first met.
  - hanzi: 一再
    pinyin: yízài
    pos: [adverb]
    glosses: [again and again, repeatedly]
    examples:
      - zh: 航班一再推迟，乘客很不满。
        en: The flight was delayed again and again, upsetting passengers.
  - hanzi: 再三
    pinyin: zàisān
    pos: [adverb]
    glosses: [over and over, repeatedly]
    examples:
      - zh: 考虑再三，她还是决定出国。
        en: After thinking it over and over, she decided to go abroad.
  - hanzi: 番
    pinyin: fān
    pos: [measure word]
    glosses: ["(measure word for efforts, remarks and experiences)"]
    examples:
      - zh: 经过一番努力，他终于成功了。
        en: After a good deal of effort, he finally succeeded.
  - hanzi: 混
    pinyin: hùn
    pos: [verb, adverb]
    glosses: [to mix, to muddle along, aimlessly]
    examples:
      - zh: 别把两种药混在一起。
        en: Don't mix the two medicines together.
      - zh: 你不能总这样混日子。
        en: You can't keep drifting through life like this.
