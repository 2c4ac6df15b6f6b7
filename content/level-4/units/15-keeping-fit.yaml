title: Keeping fit
emblem: 健
words:
  - hanzi: 健身
    pinyin: jiànshēn
    pos: [verb]
    glosses: [to work out, to keep fit]
    examples:
      - zh: 他每天下班后都去健身。
        en: He works out after work every day.
  - hanzi: 健身房
    pinyin: jiànshēnfáng
    pos: [noun]
    glosses: [gym, fitness center]
    measureWord: 家
    examples:
      - zh: 我办了健身房的卡，可是只{zhǐ}去过{guo}两次。
        en: I got a gym membership but have only been twice.
  - hanzi: 教练
    pinyin: jiàoliàn
    pos: [noun]
    glosses: [coach, trainer]
    measureWord: 位
    examples:
      - zh: 教练让我先跑十分钟。
        en: The coach had me run for ten minutes first.
  - hanzi: 动作
    pinyin: dòngzuò
    pos: [noun]
    glosses: [movement, action]
    measureWord: 个
    examples:
      - zh: 这个动作你再做一遍。
        en: Do this movement one more time.
  - hanzi: 汗
    pinyin: hàn
    pos: [noun]
    glosses: [sweat]
    examples:
      - zh: 我跑得{de}满头都是汗。
        en: I ran until my head was covered in sweat.
  - hanzi: 步
    pinyin: bù
    pos: [noun]
    glosses: [step]
    examples:
      - zh: 我每天至少走一万步。
        en: I walk at least ten thousand steps a day.
  - hanzi: 体重
    pinyin: tǐzhòng
    pos: [noun]
    glosses: [body weight]
    examples:
      - zh: 我的体重一直是六十公斤。
        en: My weight has always been sixty kilograms.
  - hanzi: 减
    pinyin: jiǎn
    pos: [verb]
    glosses: [to reduce, to subtract, to lose (weight)]
    examples:
      - zh: 他三个月减了十斤。
        en: He lost five kilos in three months.
  - hanzi: 减轻
    pinyin: jiǎnqīng
    pos: [verb]
    glosses: [to lighten, to relieve]
    examples:
      - zh: 运动可以减轻压力。
        en: Exercise can relieve stress.
  - hanzi: 放松
    pinyin: fàngsōng
    pos: [verb]
    glosses: [to relax]
    examples:
      - zh: 别紧张，把身体放松。
        en: Don't be tense. Relax your body.
  - hanzi: 吸
    pinyin: xī
    pos: [verb]
    glosses: [to inhale, to suck, to absorb]
    examples:
      - zh: 先用鼻子慢慢地{de}吸气。
        en: First breathe in slowly through your nose.
  - hanzi: 气
    pinyin: qì
    pos: [noun, verb]
    glosses: [air, breath, to make angry, anger, gas]
    examples:
      - zh: 游泳的时候要学|会{1}换气。
        en: When swimming, you have to learn how to breathe.
      - zh: 你是想气我吗？
        en: Are you trying to make me mad?
  - hanzi: 烟
    pinyin: yān
    pos: [noun]
    glosses: [cigarette, smoke]
    measureWord: 支
    examples:
      - zh: 爸爸身上总是有烟的味道。
        en: Dad always smells of cigarettes.
  - hanzi: 体检
    pinyin: tǐjiǎn
    pos: [verb]
    glosses: [to have a physical checkup, medical checkup]
    examples:
      - zh: 公司每年安排我们体检。
        en: The company arranges a checkup for us every year.
  - hanzi: 好处
    pinyin: hǎochù
    pos: [noun]
    glosses: [benefit, advantage]
    measureWord: 个
    examples:
      - zh: 早点儿睡觉对身体有好处。
        en: Going to bed earlier is good for your health.
  - hanzi: 坏处
    pinyin: huàichù
    pos: [noun]
    glosses: [harm, disadvantage]
    measureWord: 个
    examples:
      - zh: 大家都知道吃太多糖的坏处。
        en: Everyone knows the harm of eating too much sugar.
  - hanzi: 有效
    pinyin: yǒuxiào
    pos: [verb]
    glosses: [to be effective, to be valid, effective]
    examples:
      - zh: 游泳是很有效的锻炼方法。
        en: Swimming is a very effective form of exercise.
  - hanzi: 卫生
    pinyin: wèishēng
    pos: [adjective, noun]
    glosses: [hygienic, hygiene, cleaning]
    examples:
      - zh: 不洗手就吃饭很不卫生。
        en: Eating without washing your hands is unhygienic.
      - zh: 周末我们一起打扫卫生。
        en: We do the cleaning together on weekends.
  - hanzi: 功夫
    pinyin: gōngfu
    pos: [noun]
    glosses: [kung fu, skill, time and effort]
    examples:
      - zh: 他来中国是为了学功夫。
        en: He came to China to learn kung fu.
  - hanzi: 远离
    pinyin: yuǎnlí
    pos: [verb]
    glosses: [to stay away from]
    examples:
      - zh: 想要健康，就得{děi}远离烟和酒。
        en: If you want to be healthy, stay away from cigarettes and alcohol.
  - hanzi: 作用
    pinyin: zuòyòng
    pos: [noun, verb]
    glosses: [effect, function, role]
    examples:
      - zh: 这种药对咳嗽没有作用。
        en: This medicine has no effect on a cough.
  - hanzi: 起到
    pinyin: qǐdào
    pos: [verb]
    glosses: [to have (an effect), to play (a role)]
    examples:
      - zh: 散步也能起到锻炼的作用。
        en: Walking can serve as exercise too.
