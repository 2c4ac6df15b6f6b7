title: Then and now
emblem: 岁
words:
  - hanzi: 时光
    pinyin: shíguāng
    pos: [noun]
    glosses: [time, days]
    measureWord: 段
    examples:
      - zh: 和家人在一起的时光最珍贵。
        en: Time with family is the most precious.
  - hanzi: 岁月
    pinyin: suìyuè
    pos: [noun]
    glosses: [years, the passing of time]
    examples:
      - zh: 岁月在他脸上留下了痕迹。
        en: The years have left their mark on his face.
  - hanzi: 漫长
    pinyin: màncháng
    pos: [adjective]
    glosses: [very long, endless]
    examples:
      - zh: 北方的冬天寒冷而漫长。
        en: Northern winters are cold and long.
  - hanzi: 起初
    pinyin: qǐchū
    pos: [noun]
    glosses: [at first, initially]
    examples:
      - zh: 起初我吃不了辣，现在习惯了。
        en: At first I couldn't eat spicy food, but now I'm used to it.
  - hanzi: 原本
    pinyin: yuánběn
    pos: [adverb]
    glosses: [originally]
    examples:
      - zh: 我原本想学医，后来当了老师。
        en: I originally wanted to study medicine but became a teacher.
  - hanzi: 原先
    pinyin: yuánxiān
    pos: [noun]
    glosses: [originally, formerly]
    examples:
      - zh: 这里原先是一片农田。
        en: This used to be farmland.
  - hanzi: 先前
    pinyin: xiānqián
    pos: [noun]
    glosses: [before, previously]
    examples:
      - zh: 他的身体比先前好|多了。
        en: His health is much better than before.
  - hanzi: 以往
    pinyin: yǐwǎng
    pos: [noun]
    glosses: [the past, formerly]
    examples:
      - zh: 今年的考试比以往难一些。
        en: This year's exam is a bit harder than in the past.
  - hanzi: 往年
    pinyin: wǎngnián
    pos: [noun]
    glosses: [previous years]
    examples:
      - zh: 今年的春天比往年来得{de}早。
        en: Spring came earlier this year than in previous years.
  - hanzi: 近来
    pinyin: jìnlái
    pos: [noun]
    glosses: [lately, recently]
    examples:
      - zh: 好久不见，您近来身体好吗？
        en: It's been a while. How has your health been lately?
  - hanzi: 当下
    pinyin: dāngxià
    pos: [noun, adverb]
    glosses: [the present, right away]
    examples:
      - zh: 别总想以前，要珍惜当下。
        en: Stop dwelling on the past and cherish the present.
      - zh: 我一提，他当下就答应了。
        en: As soon as I asked, he agreed right away.
  - hanzi: 当今
    pinyin: dāngjīn
    pos: [noun]
    glosses: [nowadays, today]
    examples:
      - zh: 当今社会离不开互联网。
        en: Today's society can't do without the internet.
  - hanzi: 当代
    pinyin: dāngdài
    pos: [noun]
    glosses: [the present era, contemporary]
    examples:
      - zh: 她专门研究中国当代文学。
        en: She specializes in contemporary Chinese literature.
  - hanzi: 往后
    pinyin: wǎnghòu
    pos: [noun]
    glosses: [from now on]
    examples:
      - zh: 往后有什么困难，尽管来找我。
        en: From now on, come to me with any problem.
  - hanzi: 日后
    pinyin: rìhòu
    pos: [noun]
    glosses: [in the future]
    examples:
      - zh: 这些经验对你日后的工作有用。
        en: This experience will be useful in your future work.
  - hanzi: 终身
    pinyin: zhōngshēn
    pos: [noun]
    glosses: [lifelong, all one's life, lifetime]
    examples:
      - zh: 这个时代需要我们终身学习。
        en: This era requires lifelong learning of us.
  - hanzi: 依旧
    pinyin: yījiù
    pos: [verb, adverb]
    glosses: [still, to remain as before]
    examples:
      - zh: 二十年过去了，她依旧那么爱笑。
        en: Twenty years on, she still laughs as readily as ever.
  - hanzi: 仍旧
    pinyin: réngjiù
    pos: [adverb]
    glosses: [still, as before]
    examples:
      - zh: 多年过去{1}，小镇仍旧那么安静。
        en: After all these years, the town is still as quiet as ever.
  - hanzi: 从未
    pinyin: cóngwèi
    pos: [adverb]
    glosses: [never (so far)]
    examples:
      - zh: 她从未放弃自己的梦想。
        en: She has never given up her dream.
  - hanzi: 不曾
    pinyin: bùcéng
    pos: [adverb]
    glosses: [never (in the past)]
    examples:
      - zh: 多年来，我不曾忘记您的帮助。
        en: In all these years I have never forgotten your help.
  - hanzi: 持久
    pinyin: chíjiǔ
    pos: [adjective]
    glosses: [lasting]
    examples:
      - zh: 这种香水的味道很持久。
        en: This perfume's scent lasts a long time.
  - hanzi: 过渡
    pinyin: guòdù
    pos: [verb]
    glosses: [to transition]
    examples:
      - zh: 从学校过渡到职场需要时间。
        en: The transition from school to work takes time.
  - hanzi: 崭新
    pinyin: zhǎnxīn
    pos: [adjective]
    glosses: [brand-new]
    examples:
      - zh: 孩子穿着崭新的衣服去拜年。
        en: The child went on New Year visits in brand-new clothes.
  - hanzi: 涌现
    pinyin: yǒngxiàn
    pos: [verb]
    glosses: [to emerge in large numbers]
    examples:
      - zh: 近年来涌现出一批优秀的年轻导演。
        en: A wave of fine young directors has emerged in recent years.
