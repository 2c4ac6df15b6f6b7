title: Making your case
emblem: 论
words:
  - hanzi: 假如
    pinyin: jiǎrú
    pos: [conjunction]
    glosses: [if, supposing]
    examples:
      - zh: 假如能回到过去{2}，你想做什么？
        en: If you could go back in time, what would you do?
  - hanzi: 一旦
    pinyin: yídàn
    pos: [adverb]
    glosses: [once, if ever]
    examples:
      - zh: 习惯一旦养成，就很难改变。
        en: Once a habit is formed, it's hard to change.
  - hanzi: 因而
    pinyin: yīn'ér
    pos: [conjunction]
    glosses: [therefore, as a result]
    examples:
      - zh: 这里冬天温暖，因而吸引了很多游客。
        en: Winters here are warm, and as a result it draws many tourists.
  - hanzi: 从而
    pinyin: cóng'ér
    pos: [conjunction]
    glosses: [thereby, thus]
    examples:
      - zh: 运动能缓解压力，从而改善睡眠。
        en: Exercise relieves stress and thereby improves sleep.
  - hanzi: 由此
    pinyin: yóu cǐ
    pos: [phrase]
    glosses: [from this]
    examples:
      - zh: 他天天练到半夜，由此可以看出他的决心。
        en: He practices until midnight every day; from this you can see his determination.
  - hanzi: 可见
    pinyin: kějiàn
    pos: [conjunction]
    glosses: [it is clear that, this shows]
    examples:
      - zh: 他连饭都忘了吃，可见有多忙。
        en: He even forgot to eat, which shows how busy he is.
  - hanzi: 总之
    pinyin: zǒngzhī
    pos: [conjunction]
    glosses: [in short, anyway]
    examples:
      - zh: 坐车、走路都行{xíng}，总之别迟到。
        en: Ride or walk; in short, just don't be late.
  - hanzi: 显然
    pinyin: xiǎnrán
    pos: [adjective]
    glosses: [obviously, evident, clearly]
    examples:
      - zh: 灯还亮着，显然有人在家。
        en: The lights are on, so obviously someone is home.
  - hanzi: 或许
    pinyin: huòxǔ
    pos: [adverb]
    glosses: [perhaps, maybe]
    examples:
      - zh: 再等等，或许他马上就到。
        en: Let's wait a bit. Maybe he'll be here any minute.
  - hanzi: 绝对
    pinyin: juéduì
    pos: [adjective, adverb]
    glosses: [absolutely, absolute, definitely]
    examples:
      - zh: 放心，我绝对不告诉别人。
        en: Don't worry, I absolutely won't tell anyone.
  - hanzi: 必然
    pinyin: bìrán
    pos: [adjective, noun]
    glosses: [inevitable, necessity, inevitably]
    examples:
      - zh: 不做准备，失败是必然的。
        en: Without preparation, failure is inevitable.
  - hanzi: 正如
    pinyin: zhèngrú
    pos: [verb]
    glosses: [to be just as]
    examples:
      - zh: 正如你所{2}说，这件事并不容易。
        en: Just as you said, this isn't easy.
  - hanzi: 如此
    pinyin: rúcǐ
    pos: [pronoun]
    glosses: [so, like this]
    examples:
      - zh: 没想到问题竟然如此简单。
        en: I never imagined the problem would be so simple.
  - hanzi: 使得
    pinyin: shǐde
    pos: [verb]
    glosses: [to make, to cause]
    examples:
      - zh: 大雪使得交通十分困难。
        en: The heavy snow made travel very difficult.
  - hanzi: 促使
    pinyin: cùshǐ
    pos: [verb]
    glosses: [to prompt, to impel]
    examples:
      - zh: 这场病促使他开始锻炼。
        en: The illness prompted him to start exercising.
  - hanzi: 难以
    pinyin: nányǐ
    pos: [verb]
    glosses: [to be hard to, difficult to]
    examples:
      - zh: 当时的心情难以形容。
        en: It's hard to describe how I felt then.
  - hanzi: 过于
    pinyin: guòyú
    pos: [adverb]
    glosses: [overly, too]
    examples:
      - zh: 你不必过于担心。
        en: You needn't be overly worried.
  - hanzi: 极其
    pinyin: jíqí
    pos: [adverb]
    glosses: [extremely]
    examples:
      - zh: 这种动物的数量极其少。
        en: This animal is extremely rare.
  - hanzi: 轻易
    pinyin: qīngyì
    pos: [adjective, adverb]
    glosses: [easily, rashly]
    examples:
      - zh: 不要轻易相信陌生人。
        en: Don't be quick to trust strangers.
  - hanzi: 有力
    pinyin: yǒulì
    pos: [adjective]
    glosses: [strong, forceful]
    examples:
      - zh: 这段视频是最有力的证据。
        en: This video is the strongest evidence.
  - hanzi: 强烈
    pinyin: qiángliè
    pos: [adjective]
    glosses: [strong, intense, strongly]
    examples:
      - zh: 这个决定受到了大家的强烈反对。
        en: The decision met with strong opposition from everyone.
  - hanzi: 重大
    pinyin: zhòngdà
    pos: [adjective]
    glosses: [major, significant, important]
    examples:
      - zh: 出国留学是一个重大的决定。
        en: Studying abroad is a major decision.
  - hanzi: 轻重
    pinyin: qīngzhòng
    pos: [noun]
    glosses: [seriousness, weight, sense of proportion]
    examples:
      - zh: 医生根据病情的轻重安排顺序。
        en: Doctors set the order according to how serious each case is.
  - hanzi: 存在
    pinyin: cúnzài
    pos: [verb]
    glosses: [to exist, existence]
    examples:
      - zh: 这个方案还存在一些问题。
        en: There are still some problems with this plan.
