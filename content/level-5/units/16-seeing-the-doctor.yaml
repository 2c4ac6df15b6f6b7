title: Seeing the doctor
emblem: 诊
words:
  - hanzi: 挂号
    pinyin: guàhào
    pos: [verb]
    glosses: [to register (at a hospital)]
    examples:
      - zh: 看病要先在一楼挂号。
        en: To see a doctor, first register on the first floor.
  - hanzi: 预约
    pinyin: yùyuē
    pos: [verb]
    glosses: [to make an appointment, appointment, to book, reservation]
    examples:
      - zh: 我预约了明天上午看牙。
        en: I made a dental appointment for tomorrow morning.
  - hanzi: 门诊
    pinyin: ménzhěn
    pos: [verb]
    glosses: [outpatient service, to see outpatients, clinic]
    examples:
      - zh: 这家医院的门诊八点开始。
        en: Outpatient hours at this hospital start at eight.
  - hanzi: 过敏
    pinyin: guòmǐn
    pos: [verb]
    glosses: [to be allergic, allergy]
    examples:
      - zh: 我对海鲜过敏。
        en: I'm allergic to seafood.
  - hanzi: 流感
    pinyin: liúgǎn
    pos: [noun]
    glosses: [flu, influenza]
    examples:
      - zh: 班里好几个同学得{dé}了流感。
        en: Several classmates have caught the flu.
  - hanzi: 着凉
    pinyin: zháoliáng
    pos: [verb]
    glosses: [to catch a chill, to catch a cold]
    examples:
      - zh: 盖好被子，别着凉。
        en: Cover up well so you don't catch a chill.
  - hanzi: 疼痛
    pinyin: téngtòng
    pos: [adjective]
    glosses: [pain, painful]
    examples:
      - zh: 这种药可以减轻疼痛。
        en: This medicine can ease the pain.
  - hanzi: 诊断
    pinyin: zhěnduàn
    pos: [verb]
    glosses: [to diagnose, diagnosis]
    examples:
      - zh: 医生诊断他得{dé}了流感。
        en: The doctor diagnosed him with the flu.
  - hanzi: 治疗
    pinyin: zhìliáo
    pos: [verb]
    glosses: [to treat (medically), treatment, therapy]
    examples:
      - zh: 他需要住院治疗。
        en: He needs to be treated in the hospital.
  - hanzi: 治
    pinyin: zhì
    pos: [verb]
    glosses: [to treat, to cure, to bring under control]
    examples:
      - zh: 这种病完全可以治好。
        en: This illness can be completely cured.
  - hanzi: 药物
    pinyin: yàowù
    pos: [noun]
    glosses: [medication, drug, medicine]
    measureWord: 种
    examples:
      - zh: 你对什么药物过敏吗？
        en: Are you allergic to any medication?
  - hanzi: 药品
    pinyin: yàopǐn
    pos: [noun]
    glosses: [medicines, pharmaceuticals]
    examples:
      - zh: 药品要放在孩子拿不到的地方。
        en: Keep medicines out of children's reach.
  - hanzi: 中医
    pinyin: zhōngyī
    pos: [noun]
    glosses: [traditional Chinese medicine (the practice), doctor of Chinese medicine]
    measureWord: 位
    examples:
      - zh: 我睡眠不好，想去看看中医。
        en: I'm sleeping badly and want to see a doctor of Chinese medicine.
  - hanzi: 中药
    pinyin: zhōngyào
    pos: [noun]
    glosses: [traditional Chinese medicine (the remedies)]
    examples:
      - zh: 这碗中药太苦了。
        en: This bowl of Chinese medicine is so bitter.
  - hanzi: 疾病
    pinyin: jíbìng
    pos: [noun]
    glosses: [disease, illness]
    measureWord: 种
    examples:
      - zh: 经常洗手可以预防疾病。
        en: Frequent handwashing can prevent disease.
  - hanzi: 预防
    pinyin: yùfáng
    pos: [verb]
    glosses: [to prevent, to take precautions against]
    examples:
      - zh: 多开窗可以预防流感。
        en: Opening the windows often helps prevent the flu.
  - hanzi: 缓解
    pinyin: huǎnjiě
    pos: [verb]
    glosses: [to relieve, to ease]
    examples:
      - zh: 听音乐可以缓解压力。
        en: Listening to music can relieve stress.
  - hanzi: 不要紧
    pinyin: búyàojǐn
    pos: [adjective]
    glosses: [not serious, it doesn't matter]
    examples:
      - zh: 只是小感冒，不要紧。
        en: It's just a slight cold, nothing serious.
  - hanzi: 询问
    pinyin: xúnwèn
    pos: [verb]
    glosses: [to inquire, to ask about]
    examples:
      - zh: 医生仔细询问了我的病情。
        en: The doctor asked carefully about my condition.
  - hanzi: 刺激
    pinyin: cìjī
    pos: [verb, noun]
    glosses: [to stimulate, to irritate, thrill, exciting]
    examples:
      - zh: 太辣的食物会刺激胃。
        en: Very spicy food irritates the stomach.
  - hanzi: 忍
    pinyin: rěn
    pos: [verb]
    glosses: [to endure, to hold back, to tolerate, to bear]
    examples:
      - zh: 打针有点儿疼，忍一下。
        en: The shot will hurt a little. Just bear with it.
  - hanzi: 定期
    pinyin: dìngqī
    pos: [verb, adjective]
    glosses: [regular, to set a date, regularly, periodic]
    examples:
      - zh: 老人应该定期体检。
        en: Older people should have regular checkups.
  - hanzi: 适当
    pinyin: shìdàng
    pos: [adjective]
    glosses: [appropriate, moderate, suitable, proper]
    examples:
      - zh: 适当的运动对身体有好处。
        en: A moderate amount of exercise is good for you.
