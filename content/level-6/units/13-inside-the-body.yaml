title: Inside the body
emblem: 肺
words:
  - hanzi: 心脏
    pinyin: xīnzàng
    pos: [noun]
    glosses: [heart (the organ)]
    measureWord: 颗
    examples:
      - zh: 我紧张得{de}心脏都快跳出来了。
        en: I was so nervous my heart nearly leaped out.
  - hanzi: 肺
    pinyin: fèi
    pos: [noun]
    glosses: [lung]
    examples:
      - zh: 抽烟对肺的伤害很大。
        en: Smoking does great harm to the lungs.
  - hanzi: 肝
    pinyin: gān
    pos: [noun]
    glosses: [liver]
    examples:
      - zh: 长期喝酒会伤肝。
        en: Long-term drinking damages the liver.
  - hanzi: 肠
    pinyin: cháng
    pos: [noun]
    glosses: [intestines, gut]
    examples:
      - zh: 多吃蔬菜对胃和肠都有好处。
        en: Eating more vegetables is good for the stomach and intestines.
  - hanzi: 血液
    pinyin: xuèyè
    pos: [noun]
    glosses: [blood]
    examples:
      - zh: 运动能促进血液循环。
        en: Exercise improves blood circulation.
  - hanzi: 血管
    pinyin: xuèguǎn
    pos: [noun]
    glosses: [blood vessel, vein, artery]
    measureWord: 根
    examples:
      - zh: 孩子的血管太细，不好打针。
        en: A child's veins are so thin that injections are difficult.
  - hanzi: 血压
    pinyin: xuèyā
    pos: [noun]
    glosses: [blood pressure]
    examples:
      - zh: 血压高的人要少吃盐。
        en: People with high blood pressure should eat less salt.
  - hanzi: 血型
    pinyin: xuèxíng
    pos: [noun]
    glosses: [blood type]
    examples:
      - zh: 我和爸爸的血型相同。
        en: I have the same blood type as my dad.
  - hanzi: 神经
    pinyin: shénjīng
    pos: [noun]
    glosses: [nerve]
    examples:
      - zh: 听音乐能放松紧张的神经。
        en: Listening to music can calm tense nerves.
  - hanzi: 细胞
    pinyin: xìbāo
    pos: [noun]
    glosses: [cell (in biology)]
    examples:
      - zh: 人体是由无数细胞组成的。
        en: The human body is made of countless cells.
  - hanzi: 基因
    pinyin: jīyīn
    pos: [noun]
    glosses: [gene]
    examples:
      - zh: 眼睛的颜色是由基因决定的。
        en: Eye color is determined by genes.
  - hanzi: 遗传
    pinyin: yíchuán
    pos: [verb]
    glosses: [to pass on genetically, to be hereditary, to inherit, heredity]
    examples:
      - zh: 近视会遗传给孩子吗？
        en: Can nearsightedness be passed on to children?
  - hanzi: 循环
    pinyin: xúnhuán
    pos: [verb]
    glosses: [to circulate, to cycle, circulation, loop]
    examples:
      - zh: 这些瓶子可以循环使用。
        en: These bottles can be used again and again.
  - hanzi: 输送
    pinyin: shūsòng
    pos: [verb]
    glosses: [to convey, to transport]
    examples:
      - zh: 血液把氧气输送到全身。
        en: Blood carries oxygen all through the body.
  - hanzi: 视力
    pinyin: shìlì
    pos: [noun]
    glosses: [eyesight, vision]
    examples:
      - zh: 多去户外活动能保护视力。
        en: Spending more time outdoors protects your eyesight.
  - hanzi: 近视
    pinyin: jìnshì
    pos: [adjective]
    glosses: [nearsighted, myopia]
    examples:
      - zh: 我有点儿近视，看不清黑板。
        en: I'm a bit nearsighted and can't see the board clearly.
  - hanzi: 视觉
    pinyin: shìjué
    pos: [noun]
    glosses: [sight, visual sense]
    examples:
      - zh: 这部电影的视觉效果很棒。
        en: This film has great visual effects.
  - hanzi: 听觉
    pinyin: tīngjué
    pos: [noun]
    glosses: [sense of hearing]
    examples:
      - zh: 狗的听觉比人好得{de}多。
        en: Dogs have much better hearing than people.
  - hanzi: 味觉
    pinyin: wèijué
    pos: [noun]
    glosses: [sense of taste]
    examples:
      - zh: 感冒时，人的味觉会减弱。
        en: Your sense of taste dulls when you have a cold.
  - hanzi: 本能
    pinyin: běnnéng
    pos: [noun, adverb]
    glosses: [instinct, instinctively]
    examples:
      - zh: 保护孩子是母亲的本能。
        en: It is a mother's instinct to protect her child.
  - hanzi: 构造
    pinyin: gòuzào
    pos: [verb]
    glosses: [structure, to construct]
    examples:
      - zh: 眼睛的构造非常复杂。
        en: The structure of the eye is very complex.
  - hanzi: 丧失
    pinyin: sàngshī
    pos: [verb]
    glosses: [to lose (an ability or quality)]
    examples:
      - zh: 那场病使他丧失了听力。
        en: That illness cost him his hearing.
  - hanzi: 损伤
    pinyin: sǔnshāng
    pos: [verb]
    glosses: [to injure, to harm, damage, injury]
    examples:
      - zh: 耳机声音太大|会损伤听力。
        en: Playing headphones too loud damages your hearing.
