title: Thinking it through
emblem: 思
words:
  - hanzi: 思路
    pinyin: sīlù
    pos: [noun]
    glosses: [train of thought, approach]
    examples:
      - zh: 电话打断了我的思路。
        en: The phone call broke my train of thought.
  - hanzi: 头脑
    pinyin: tóunǎo
    pos: [noun]
    glosses: [mind, brains]
    examples:
      - zh: 她很有商业头脑。
        en: She has a good head for business.
  - hanzi: 智力
    pinyin: zhìlì
    pos: [noun]
    glosses: [intelligence]
    examples:
      - zh: 下围棋有助于开发智力。
        en: Playing Go helps develop the intellect.
  - hanzi: 认知
    pinyin: rènzhī
    pos: [verb]
    glosses: [to perceive, cognition]
    examples:
      - zh: 游戏有助于儿童的认知发展。
        en: Play helps children's cognitive development.
  - hanzi: 反思
    pinyin: fǎnsī
    pos: [verb]
    glosses: [to reflect on, to rethink]
    examples:
      - zh: 输了比赛，我们要认真反思。
        en: Having lost the match, we need to reflect seriously.
  - hanzi: 回顾
    pinyin: huígù
    pos: [verb]
    glosses: [to look back on, to review, to recall]
    examples:
      - zh: 回顾这一年，我的收获真不少。
        en: Looking back on the year, I've gained a lot.
  - hanzi: 设想
    pinyin: shèxiǎng
    pos: [verb]
    glosses: [to imagine, to envision]
    examples:
      - zh: 设想一下没有手机的生活。
        en: Imagine life without a phone.
  - hanzi: 联想
    pinyin: liánxiǎng
    pos: [verb]
    glosses: [to associate (in the mind)]
    examples:
      - zh: 圆圆的月亮让人联想到团圆。
        en: The round moon brings family reunion to mind.
  - hanzi: 猜测
    pinyin: cāicè
    pos: [verb]
    glosses: [to guess, to speculate]
    examples:
      - zh: 大家都在猜测他辞职的原因。
        en: Everyone is speculating about why he quit.
  - hanzi: 预料
    pinyin: yùliào
    pos: [verb, noun]
    glosses: [to expect, expectation, to predict]
    examples:
      - zh: 结果和我预料的完全一样。
        en: The result was exactly as I expected.
  - hanzi: 料
    sense: 2
    pinyin: liào
    pos: [verb]
    glosses: [to expect, to foresee]
    examples:
      - zh: 谁也没料{2}到他会得{dé}冠军。
        en: No one expected him to win the championship.
  - hanzi: 疑惑
    pinyin: yíhuò
    pos: [verb, noun]
    glosses: [to be puzzled, doubt, confused]
    examples:
      - zh: 老师的解释消除了我的疑惑。
        en: The teacher's explanation cleared up my doubts.
  - hanzi: 启发
    pinyin: qǐfā
    pos: [verb]
    glosses: [to inspire, to enlighten, inspiration]
    examples:
      - zh: 孩子的一句话启发了这位设计师。
        en: A child's remark inspired the designer.
  - hanzi: 启示
    pinyin: qǐshì
    pos: [verb, noun]
    glosses: [insight, lesson, to enlighten]
    examples:
      - zh: 这个故事给了我们什么启示？
        en: What can we learn from this story?
  - hanzi: 教训
    pinyin: jiàoxùn
    pos: [verb, noun]
    glosses: [lesson (from a mistake), to scold]
    examples:
      - zh: 这次失败给了我一个深刻的教训。
        en: This failure taught me a profound lesson.
      - zh: 他考试抄答案，被爸爸教训了一顿。
        en: His dad told him off for copying answers in the exam.
  - hanzi: 吸取
    pinyin: xīqǔ
    pos: [verb]
    glosses: [to absorb, to draw (a lesson)]
    examples:
      - zh: 我们要从失败中吸取教训。
        en: We must learn from failure.
  - hanzi: 忽略
    pinyin: hūlüè
    pos: [verb]
    glosses: [to overlook, to neglect, to ignore]
    examples:
      - zh: 我们忽略了一个重要的细节。
        en: We overlooked an important detail.
  - hanzi: 顾
    pinyin: gù
    pos: [verb]
    glosses: [to attend to, to look after]
    examples:
      - zh: 他光|顾着工作，忘了吃饭。
        en: He was so wrapped up in work that he forgot to eat.
  - hanzi: 只顾
    pinyin: zhǐgù
    pos: [adverb]
    glosses: [to be absorbed in, to care only about]
    examples:
      - zh: 他只顾看手机，差点儿撞到树。
        en: He was so absorbed in his phone he nearly hit a tree.
  - hanzi: 片面
    pinyin: piànmiàn
    pos: [adjective]
    glosses: [one-sided]
    examples:
      - zh: 只{zhǐ}用分数评价学生太片面了。
        en: Judging students by scores alone is too one-sided.
  - hanzi: 局限
    pinyin: júxiàn
    pos: [verb]
    glosses: [to limit, to confine, limitation]
    examples:
      - zh: 学习不应该局限在课堂上。
        en: Learning shouldn't be confined to the classroom.
  - hanzi: 理念
    pinyin: lǐniàn
    pos: [noun]
    glosses: [guiding idea, philosophy, concept]
    examples:
      - zh: 这所学校的教育理念很先进。
        en: This school has a progressive educational philosophy.
  - hanzi: 自言自语
    pinyin: zìyán-zìyǔ
    pos: [phrase]
    glosses: [to talk to oneself]
    examples:
      - zh: 他一边找钥匙，一边自言自语。
        en: He talked to himself as he looked for his keys.
