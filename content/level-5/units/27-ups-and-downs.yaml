title: Ups and downs
emblem: 情
words:
  - hanzi: 情绪
    pinyin: qíngxù
    pos: [noun]
    glosses: [mood, emotions, feelings]
    examples:
      - zh: 输了比赛，大家情绪都不高。
        en: Everyone was in low spirits after losing the match.
  - hanzi: 表情
    pinyin: biǎoqíng
    pos: [noun]
    glosses: [facial expression]
    examples:
      - zh: 看他的表情，好像不太满意。
        en: Judging by his expression, he isn't very satisfied.
  - hanzi: 微笑
    pinyin: wēixiào
    pos: [verb, noun]
    glosses: [to smile, smile]
    examples:
      - zh: 她微笑着向我点了点头。
        en: She nodded to me with a smile.
  - hanzi: 眼泪
    pinyin: yǎnlèi
    pos: [noun]
    glosses: [tears]
    examples:
      - zh: 我笑得{de}眼泪都出来了。
        en: I laughed until I cried.
  - hanzi: 安慰
    pinyin: ānwèi
    pos: [verb, adjective]
    glosses: [to comfort, comforted, to console]
    examples:
      - zh: 她哭了，我不知道怎么安慰她。
        en: She cried, and I didn't know how to comfort her.
  - hanzi: 痛苦
    pinyin: tòngkǔ
    pos: [adjective]
    glosses: [painful, miserable, pain, suffering]
    examples:
      - zh: 失眠是一件很痛苦的事。
        en: Insomnia is a miserable thing.
  - hanzi: 遗憾
    pinyin: yíhàn
    pos: [noun, adjective]
    glosses: [regret, regrettable, a pity]
    examples:
      - zh: 很遗憾，我不能参加你的婚礼。
        en: I'm sorry that I can't come to your wedding.
  - hanzi: 期待
    pinyin: qīdài
    pos: [verb]
    glosses: [to look forward to, to expect]
    examples:
      - zh: 我很期待和你见面。
        en: I'm really looking forward to meeting you.
  - hanzi: 平静
    pinyin: píngjìng
    pos: [adjective]
    glosses: [calm, tranquil, peaceful]
    examples:
      - zh: 过{guò}了很久，我的心情才平静下来。
        en: It took me a long time to calm down.
  - hanzi: 可怕
    pinyin: kěpà
    pos: [adjective]
    glosses: [frightening, terrible, scary, horrible]
    examples:
      - zh: 我做了一个可怕的梦。
        en: I had a frightening dream.
  - hanzi: 无奈
    pinyin: wúnài
    pos: [verb, conjunction]
    glosses: [to have no choice, helpless, but unfortunately]
    examples:
      - zh: 他无奈地{de}摇了摇头。
        en: He shook his head helplessly.
      - zh: 我本想去，无奈没买到票。
        en: I had wanted to go, but unfortunately I couldn't get a ticket.
  - hanzi: 同情
    pinyin: tóngqíng
    pos: [verb]
    glosses: [to sympathize with, sympathy, to pity]
    examples:
      - zh: 大家都很同情这个失去父母的孩子。
        en: Everyone felt sorry for the child who had lost his parents.
  - hanzi: 在乎
    pinyin: zàihu
    pos: [verb]
    glosses: [to care about, to mind]
    examples:
      - zh: 别太在乎别人怎么看你。
        en: Don't care too much about what others think of you.
  - hanzi: 泪
    pinyin: lèi
    pos: [noun]
    glosses: [tear]
    examples:
      - zh: 她含着泪和我们告别。
        en: She said goodbye to us with tears in her eyes.
  - hanzi: 泪水
    pinyin: lèishuǐ
    pos: [noun]
    glosses: [tears]
    examples:
      - zh: 冠军流下了激动的泪水。
        en: The champion shed tears of emotion.
  - hanzi: 情感
    pinyin: qínggǎn
    pos: [noun]
    glosses: [emotion, feelings]
    examples:
      - zh: 音乐能表达人的情感。
        en: Music can express human emotion.
  - hanzi: 心理
    pinyin: xīnlǐ
    pos: [noun]
    glosses: [psychology, mental state, mind, mental]
    examples:
      - zh: 心理健康和身体健康一样重要。
        en: Mental health is as important as physical health.
  - hanzi: 心态
    pinyin: xīntài
    pos: [noun]
    glosses: [mindset, attitude]
    examples:
      - zh: 比赛时，心态比技术更重要。
        en: In competition, mindset matters more than technique.
  - hanzi: 令
    pinyin: lìng
    pos: [verb, noun]
    glosses: [to make (someone feel), order]
    examples:
      - zh: 比赛的结果令人失望。
        en: The result of the match was disappointing.
  - hanzi: 充满
    pinyin: chōngmǎn
    pos: [verb]
    glosses: [to be full of]
    examples:
      - zh: 她对未来充满信心。
        en: She is full of confidence about the future.
  - hanzi: 不得了
    pinyin: bùdéliǎo
    pos: [adjective]
    glosses: [extremely, terrible]
    examples:
      - zh: 收到礼物，她高兴得{de}不得了。
        en: She was thrilled to get the present.
  - hanzi: 格外
    pinyin: géwài
    pos: [adverb]
    glosses: [especially, exceptionally, particularly]
    examples:
      - zh: 雨后的空气格外新鲜。
        en: The air is especially fresh after rain.
  - hanzi: 疯狂
    pinyin: fēngkuáng
    pos: [adjective]
    glosses: [crazy, frenzied, mad, insane]
    examples:
      - zh: 球进了，球迷们疯狂地{de}喊了起来。
        en: The ball went in and the fans started shouting wildly.
