title: Seeing the doctor
emblem: 病
words:
  - hanzi: 感冒
    pinyin: gǎnmào
    pos: [noun, verb]
    glosses: [to catch a cold, cold (illness)]
    examples:
      - zh: 多穿点儿，别感冒了。
        en: Dress warmly so you don't catch a cold.
  - hanzi: 发烧
    pinyin: fāshāo
    pos: [verb]
    glosses: [to have a fever]
    examples:
      - zh: 孩子昨天晚上发烧了。
        en: The child had a fever last night.
  - hanzi: 检查
    pinyin: jiǎnchá
    pos: [verb]
    glosses: [to check, to examine, checkup]
    examples:
      - zh: 医生给我检查了眼睛。
        en: The doctor examined my eyes.
  - hanzi: 应该
    pinyin: yīnggāi
    pos: [verb]
    glosses: [should, ought to]
    examples:
      - zh: 你应该去医院看看。
        en: You should go to the hospital and get it looked at.
  - hanzi: 必须
    pinyin: bìxū
    pos: [adverb]
    glosses: [must, have to]
    examples:
      - zh: 这种药必须饭后吃。
        en: This medicine must be taken after meals.
  - hanzi: 注意
    pinyin: zhùyì
    pos: [verb]
    glosses: [to pay attention to, to be careful of, to notice]
    examples:
      - zh: 工作再忙，也要注意休息。
        en: However busy work gets, make sure you rest.
  - hanzi: 健康
    pinyin: jiànkāng
    pos: [adjective]
    glosses: [healthy, health]
    examples:
      - zh: 希望爷爷奶奶身体健康。
        en: I hope Grandpa and Grandma stay in good health.
  - hanzi: 病人
    pinyin: bìngrén
    pos: [noun]
    glosses: [patient, sick person]
    measureWord: 位
    examples:
      - zh: 病人需要安静，请不要说话。
        en: The patient needs quiet. Please don't talk.
  - hanzi: 住院
    pinyin: zhùyuàn
    pos: [verb]
    glosses: [to be hospitalized]
    examples:
      - zh: 奶奶住院了，我下午去看她。
        en: Grandma is in the hospital. I'm visiting her this afternoon.
  - hanzi: 出院
    pinyin: chūyuàn
    pos: [verb]
    glosses: [to leave the hospital]
    examples:
      - zh: 医生说你明天就可以出院。
        en: The doctor says you can leave the hospital tomorrow.
  - hanzi: 照顾
    pinyin: zhàogù
    pos: [verb]
    glosses: [to look after, to take care of]
    examples:
      - zh: 我生病的时候，是姐姐照顾我的。
        en: It was my sister who looked after me when I was sick.
  - hanzi: 担心
    pinyin: dānxīn
    pos: [verb]
    glosses: [to worry, worried]
    examples:
      - zh: 别担心，只是感冒。
        en: Don't worry, it's only a cold.
  - hanzi: 放心
    pinyin: fàngxīn
    pos: [verb]
    glosses: [to feel at ease, to rest assured, don't worry]
    examples:
      - zh: 你放心，我会记得吃药的。
        en: Rest assured, I'll remember to take my medicine.
  - hanzi: 牙
    pinyin: yá
    pos: [noun]
    glosses: [tooth]
    measureWord: 颗
    examples:
      - zh: 我的牙疼了一个晚上。
        en: My tooth ached all night.
  - hanzi: 嘴
    pinyin: zuǐ
    pos: [noun]
    glosses: [mouth]
    measureWord: 张
    examples:
      - zh: 请把嘴张大一点儿。
        en: Please open your mouth a little wider.
  - hanzi: 耳朵
    pinyin: ěrduo
    pos: [noun]
    glosses: [ear]
    measureWord: 只
    examples:
      - zh: 游泳的时候，我的耳朵进水了。
        en: I got water in my ear while swimming.
  - hanzi: 腿
    pinyin: tuǐ
    pos: [noun]
    glosses: [leg]
    measureWord: 条
    examples:
      - zh: 爬完山，我的腿疼了三天。
        en: My legs ached for three days after the climb.
  - hanzi: 脚
    pinyin: jiǎo
    pos: [noun]
    glosses: [foot]
    measureWord: 只
    examples:
      - zh: 这双鞋穿得{de}我脚疼。
        en: These shoes make my feet hurt.
  - hanzi: 不用
    pinyin: búyòng
    pos: [adverb]
    glosses: [need not, no need to, don't need to]
    examples:
      - zh: 你不用吃药，多喝水就行{xíng}。
        en: You don't need medicine. Just drink plenty of water.
