title: Aches and pains
emblem: 痛
words:
  - hanzi: 难受
    pinyin: nánshòu
    pos: [adjective]
    glosses: [unwell, feeling bad, uncomfortable, upset]
    examples:
      - zh: 我感冒了，全身都难受。
        en: I have a cold and feel awful all over.
  - hanzi: 大夫
    pinyin: dàifu
    pos: [noun]
    glosses: [doctor (spoken)]
    measureWord: 位
    examples:
      - zh: 大夫，我的病严重吗？
        en: Doctor, is my illness serious?
  - hanzi: 护士
    pinyin: hùshi
    pos: [noun]
    glosses: [nurse]
    measureWord: 位
    examples:
      - zh: 护士每天早上来给病人量{liáng}体温。
        en: The nurse comes every morning to take the patients' temperatures.
  - hanzi: 咳嗽
    pinyin: késou
    pos: [verb]
    glosses: [to cough, cough]
    examples:
      - zh: 你咳嗽多长{cháng}时间了？
        en: How long have you been coughing?
  - hanzi: 咳
    pinyin: ké
    pos: [verb]
    glosses: [to cough (short form)]
    examples:
      - zh: 他咳了一个晚上，没睡好。
        en: He coughed all night and slept badly.
  - hanzi: 肚子
    pinyin: dùzi
    pos: [noun]
    glosses: [belly, stomach]
    examples:
      - zh: 我吃了太多冰激凌，肚子疼。
        en: I ate too much ice cream and have a stomachache.
  - hanzi: 鼻子
    pinyin: bízi
    pos: [noun]
    glosses: [nose]
    examples:
      - zh: 我鼻子不通，什么都闻不到。
        en: My nose is blocked and I can't smell anything.
  - hanzi: 胳膊
    pinyin: gēbo
    pos: [noun]
    glosses: [arm]
    measureWord: 只
    examples:
      - zh: 打完羽毛球，我的胳膊很酸。
        en: My arm is sore after playing badminton.
  - hanzi: 皮肤
    pinyin: pífū
    pos: [noun]
    glosses: [skin]
    examples:
      - zh: 一到冬天，我的皮肤就很干{gān}。
        en: My skin gets very dry as soon as winter comes.
  - hanzi: 头痛
    pinyin: tóutòng
    pos: [adjective]
    glosses: [to have a headache]
    examples:
      - zh: 我只要没睡好就会头痛。
        en: I get a headache whenever I sleep badly.
  - hanzi: 痛
    pinyin: tòng
    pos: [adjective, adverb]
    glosses: [painful, to ache, pain, to hurt]
    examples:
      - zh: 按这里痛不痛？
        en: Does it hurt when I press here?
  - hanzi: 打针
    pinyin: dǎzhēn
    pos: [verb]
    glosses: [to give or get an injection, to get a shot]
    examples:
      - zh: 孩子一听说要打针就哭了。
        en: The child cried as soon as he heard he needed a shot.
  - hanzi: 量
    pinyin: liáng
    pos: [verb]
    glosses: [to measure]
    examples:
      - zh: 先量{liáng}一下体温吧。
        en: Let's take your temperature first.
  - hanzi: 体温
    pinyin: tǐwēn
    pos: [noun]
    glosses: [body temperature]
    examples:
      - zh: 他的体温已经降下来了。
        en: His temperature has come down.
  - hanzi: 正常
    pinyin: zhèngcháng
    pos: [adjective]
    glosses: [normal]
    examples:
      - zh: 检查结果一切正常。
        en: The test results are all normal.
  - hanzi: 严重
    pinyin: yánzhòng
    pos: [adjective]
    glosses: [serious, severe]
    examples:
      - zh: 医生说他的病不太严重。
        en: The doctor says his illness isn't too serious.
  - hanzi: 受伤
    pinyin: shòushāng
    pos: [verb]
    glosses: [to get hurt, to be injured, injured]
    examples:
      - zh: 他踢球的时候腿受伤了。
        en: He injured his leg playing soccer.
  - hanzi: 血
    pinyin: xiě
    pos: [noun]
    glosses: [blood]
    examples:
      - zh: 你的手上怎么有血？
        en: Why is there blood on your hand?
  - hanzi: 流
    pinyin: liú
    pos: [verb]
    glosses: [to flow, to run (of liquid), current]
    examples:
      - zh: 我的鼻子又流|血了。
        en: My nose is bleeding again.
  - hanzi: 全身
    pinyin: quánshēn
    pos: [noun]
    glosses: [the whole body]
    examples:
      - zh: 发烧的时候，我全身都没有力气。
        en: When I have a fever, my whole body feels weak.
  - hanzi: 按时
    pinyin: ànshí
    pos: [adverb]
    glosses: [on schedule, at the set time, on time]
    examples:
      - zh: 回家以后要按时吃药。
        en: Take your medicine on schedule once you're home.
  - hanzi: 效果
    pinyin: xiàoguǒ
    pos: [noun]
    glosses: [effect, result]
    examples:
      - zh: 这种药的效果很好。
        en: This medicine works very well.
  - hanzi: 情况
    pinyin: qíngkuàng
    pos: [noun]
    glosses: [situation, condition]
    examples:
      - zh: 病人今天的情况好|多了。
        en: The patient's condition is much better today.
