title: How are you feeling?
emblem: 药
words:
  - hanzi: 身体
    pinyin: shēntǐ
    pos: [noun]
    glosses: [body, health]
    examples:
      - zh: 你爷爷身体怎么样？
        en: How is your grandpa's health?
  - hanzi: 舒服
    pinyin: shūfu
    pos: [adjective]
    glosses: [comfortable, feeling well]
    examples:
      - zh: 我今天有点儿不舒服。
        en: I'm not feeling very well today.
  - hanzi: 累
    pinyin: lèi
    pos: [adjective, verb]
    glosses: [tired, to tire]
    examples:
      - zh: 走了一天，我太累了。
        en: I'm exhausted after walking all day.
  - hanzi: 疼
    pinyin: téng
    pos: [adjective, verb]
    glosses: [to hurt, sore, pain, to ache]
    examples:
      - zh: 告诉医生你哪儿疼。
        en: Tell the doctor where it hurts.
  - hanzi: 头
    pinyin: tóu
    pos: [noun, measure word, adjective]
    glosses: [head, (measure word for cattle), end, first]
    examples:
      - zh: 我的头有点儿疼。
        en: My head hurts a bit.
  - hanzi: 眼睛
    pinyin: yǎnjing
    pos: [noun]
    glosses: [eye]
    measureWord: 只
    examples:
      - zh: 看了一天电脑，我的眼睛很累。
        en: My eyes are tired after a day at the computer.
  - hanzi: 手
    pinyin: shǒu
    pos: [noun]
    glosses: [hand, skill (in set phrases)]
    measureWord: 只
    examples:
      - zh: 你的手怎么这么冷？
        en: Why are your hands so cold?
  - hanzi: 药
    pinyin: yào
    pos: [noun]
    glosses: [medicine, drug]
    examples:
      - zh: 这个药一天吃三次。
        en: Take this medicine three times a day.
  - hanzi: 药店
    pinyin: yàodiàn
    pos: [noun]
    glosses: [pharmacy, drugstore]
    measureWord: 家
    examples:
      - zh: 我去药店给妈妈买药。
        en: I'm going to the pharmacy to get medicine for Mom.
  - hanzi: 别
    sense: 1
    pinyin: bié
    pos: [adverb]
    glosses: [don't, other]
    examples:
      - zh: 别看手机了，早点儿睡吧。
        en: Stop looking at your phone and get to bed early.
  - hanzi: 动
    pinyin: dòng
    pos: [verb]
    glosses: [to move, to touch, to use]
    examples:
      - zh: 别动，让医生看看。
        en: Don't move. Let the doctor have a look.
  - hanzi: 让
    pinyin: ràng
    pos: [verb, preposition]
    glosses: [to let, to have someone do, to allow, to make, to give way, by (spoken passive)]
    examples:
      - zh: 医生让我多喝水。
        en: The doctor told me to drink more water.
  - hanzi: 可能
    pinyin: kěnéng
    pos: [adjective, noun, verb]
    glosses: [maybe, possible, possibility, perhaps, might]
    examples:
      - zh: 他没来上班，可能生病了。
        en: He didn't come to work. He may be sick.
      - zh: 一天就好？这不可能。
        en: Better in one day? That's not possible.
  - hanzi: 虽然
    pinyin: suīrán
    pos: [conjunction]
    glosses: [although, though]
    examples:
      - zh: 爷爷虽然八十岁了，但是身体很好。
        en: Although Grandpa is eighty, he is in good health.
  - hanzi: 但是
    pinyin: dànshì
    pos: [conjunction]
    glosses: [but, however]
    examples:
      - zh: 我吃了药，但是头还疼。
        en: I took medicine, but my head still hurts.
  - hanzi: 时
    pinyin: shí
    pos: [noun, measure word]
    glosses: [time, when]
    examples:
      - zh: 吃药时不要喝茶。
        en: Don't drink tea when taking medicine.
