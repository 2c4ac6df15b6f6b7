title: Ups and downs
emblem: 情
words:
  - hanzi: 心情
    pinyin: xīnqíng
    pos: [noun]
    glosses: [mood]
    examples:
      - zh: 天气一好，我的心情也好了。
        en: As soon as the weather improves, so does my mood.
  - hanzi: 感觉
    pinyin: gǎnjué
    pos: [noun, verb]
    glosses: [feeling, to feel, sense]
    examples:
      - zh: 你今天感觉怎么样？
        en: How do you feel today?
      - zh: 回家的感觉真好。
        en: It feels so good to be home.
  - hanzi: 紧张
    pinyin: jǐnzhāng
    pos: [adjective]
    glosses: [nervous, tense, in short supply]
    examples:
      - zh: 第一次表演，我紧张得{de}手都凉了。
        en: At my first performance, I was so nervous that my hands went cold.
  - hanzi: 兴奋
    pinyin: xīngfèn
    pos: [adjective, verb]
    glosses: [excited, to stimulate]
    examples:
      - zh: 明天去动物园，孩子兴奋得{de}睡不着{zháo}。
        en: We're going to the zoo tomorrow, and the child is too excited to sleep.
  - hanzi: 激动
    pinyin: jīdòng
    pos: [adjective, verb]
    glosses: [thrilled, worked up, to stir, excited]
    examples:
      - zh: 听到这个好消息，她激动得{de}哭了。
        en: She was so thrilled at the good news that she cried.
  - hanzi: 愉快
    pinyin: yúkuài
    pos: [adjective]
    glosses: [pleasant, cheerful, happy]
    examples:
      - zh: 祝你周末愉快！
        en: Have a pleasant weekend!
  - hanzi: 轻松
    pinyin: qīngsōng
    pos: [adjective]
    glosses: [relaxed, easy]
    examples:
      - zh: 考试结束后，我觉得轻松多了。
        en: I felt much more relaxed after the exam.
  - hanzi: 得意
    pinyin: déyì
    pos: [adjective]
    glosses: [pleased with oneself, smug]
    examples:
      - zh: 才赢了一场，别太得意。
        en: You've only won one game. Don't get too smug.
  - hanzi: 感动
    pinyin: gǎndòng
    pos: [adjective, verb]
    glosses: [moved, to move (emotionally)]
    examples:
      - zh: 大家都记得我的生日，我很感动。
        en: I was touched that everyone remembered my birthday.
      - zh: 他的故事感动了很多人。
        en: His story moved many people.
  - hanzi: 伤心
    pinyin: shāngxīn
    pos: [adjective]
    glosses: [heartbroken, sad]
    examples:
      - zh: 养了十年的狗死了，他很伤心。
        en: He was heartbroken when the dog he'd had for ten years died.
  - hanzi: 失望
    pinyin: shīwàng
    pos: [verb, adjective]
    glosses: [disappointed, to lose hope]
    examples:
      - zh: 我不想让父母失望。
        en: I don't want to disappoint my parents.
  - hanzi: 后悔
    pinyin: hòuhuǐ
    pos: [verb]
    glosses: [to regret]
    examples:
      - zh: 我真后悔没听你的|话。
        en: I really regret not listening to you.
  - hanzi: 可惜
    pinyin: kěxī
    pos: [adjective]
    glosses: [a pity, unfortunately]
    examples:
      - zh: 这么好的电影，可惜你没看。
        en: It was such a good movie. It's a pity you didn't see it.
  - hanzi: 烦
    pinyin: fán
    pos: [adjective, verb]
    glosses: [annoyed, annoying, to bother]
    examples:
      - zh: 又堵车了，真烦！
        en: Traffic again. How annoying!
      - zh: 我在工作，别来烦我。
        en: I'm working. Don't bother me.
  - hanzi: 烦恼
    pinyin: fánnǎo
    pos: [adjective]
    glosses: [worried, troubled, worry]
    examples:
      - zh: 别为{wèi}这点儿小事烦恼。
        en: Don't fret over such a small thing.
  - hanzi: 无聊
    pinyin: wúliáo
    pos: [adjective]
    glosses: [bored, boring]
    examples:
      - zh: 一个人在家太无聊了。
        en: It's so boring being home alone.
  - hanzi: 讨厌
    pinyin: tǎoyàn
    pos: [adjective, verb]
    glosses: [to dislike, annoying, to hate]
    examples:
      - zh: 我最讨厌排队。
        en: I hate waiting in line more than anything.
      - zh: 这种天气真讨厌。
        en: This weather is really annoying.
  - hanzi: 羡慕
    pinyin: xiànmù
    pos: [verb]
    glosses: [to envy, to admire, envious]
    examples:
      - zh: 真羡慕你有这么长{cháng}的假期。
        en: I really envy you having such a long vacation.
  - hanzi: 吃惊
    pinyin: chījīng
    pos: [verb]
    glosses: [to be surprised, to be shocked, surprised]
    examples:
      - zh: 他的汉语好得{de}让人吃惊。
        en: His Chinese is surprisingly good.
  - hanzi: 受不了
    pinyin: shòubuliǎo
    pos: [verb]
    glosses: [to be unable to stand, can't stand]
    examples:
      - zh: 这里太热了，我受不了了。
        en: It's too hot here. I can't stand it anymore.
  - hanzi: 内心
    pinyin: nèixīn
    pos: [noun]
    glosses: [inner self, deep down]
    examples:
      - zh: 他看起来很冷静，内心却很紧张。
        en: He looks calm, but deep down he's nervous.
  - hanzi: 心
    pinyin: xīn
    pos: [noun]
    glosses: [heart, mind, center]
    examples:
      - zh: 听到他的名字，我的心跳得{de}很快。
        en: My heart raced when I heard his name.
  - hanzi: 感受
    pinyin: gǎnshòu
    pos: [verb, noun]
    glosses: [to feel, to experience, feeling]
    examples:
      - zh: 你考虑过{guo}我的感受吗？
        en: Have you considered my feelings?
      - zh: 在这里，我感受到了大家的热情。
        en: Here I felt everyone's warmth.
  - hanzi: 感
    pinyin: gǎn
    pos: [suffix]
    glosses: [(suffix for a sense or feeling)]
    examples:
      - zh: 家人在身边，我就有安全感。
        en: With my family near, I have a sense of security.
