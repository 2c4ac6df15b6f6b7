title: Making up
emblem: 歉
words:
  - hanzi: 抱歉
    pinyin: bàoqiàn
    pos: [adjective]
    glosses: [sorry, apologetic]
    examples:
      - zh: 很抱歉，让您久等了。
        en: I'm very sorry to have kept you waiting.
  - hanzi: 道歉
    pinyin: dàoqiàn
    pos: [verb]
    glosses: [to apologize]
    examples:
      - zh: 是你错了，你应该向她道歉。
        en: You were wrong, and you should apologize to her.
  - hanzi: 原谅
    pinyin: yuánliàng
    pos: [verb]
    glosses: [to forgive]
    examples:
      - zh: 请原谅我这一次吧。
        en: Please forgive me this once.
  - hanzi: 误会
    pinyin: wùhuì
    pos: [verb, noun]
    glosses: [to misunderstand, misunderstanding]
    measureWord: 个
    examples:
      - zh: 你误会了，我不是这个意思。
        en: You've misunderstood. That's not what I meant.
  - hanzi: 解释
    pinyin: jiěshì
    pos: [verb]
    glosses: [to explain, explanation]
    examples:
      - zh: 你先别走，听我解释。
        en: Don't go yet. Let me explain.
  - hanzi: 故意
    pinyin: gùyì
    pos: [adverb]
    glosses: [on purpose, deliberately]
    examples:
      - zh: 对不起，我不是故意的。
        en: Sorry, I didn't do it on purpose.
  - hanzi: 打扰
    pinyin: dǎrǎo
    pos: [verb]
    glosses: [to disturb, to bother, to interrupt]
    examples:
      - zh: 这么晚打扰你，真不好意思。
        en: I'm so sorry to bother you this late.
  - hanzi: 麻烦
    pinyin: máfan
    pos: [adjective, verb, noun]
    glosses: [troublesome, to trouble, trouble, to bother]
    examples:
      - zh: 麻烦你帮我开一下门。
        en: Could I trouble you to open the door for me?
      - zh: 办签证有点儿麻烦。
        en: Getting a visa is a bit of a hassle.
  - hanzi: 感谢
    pinyin: gǎnxiè
    pos: [verb]
    glosses: [to thank, to be grateful, thanks]
    examples:
      - zh: 非常感谢你这几天的照顾。
        en: Thank you so much for looking after me these past few days.
  - hanzi: 答应
    pinyin: dāying
    pos: [verb]
    glosses: [to promise, to agree, to respond]
    examples:
      - zh: 你答应过{guo}我不再迟到的。
        en: You promised me you wouldn't be late again.
  - hanzi: 保证
    pinyin: bǎozhèng
    pos: [verb, noun]
    glosses: [to guarantee, to promise, assurance]
    examples:
      - zh: 我保证以后不会这样了。
        en: I promise it won't happen again.
  - hanzi: 拒绝
    pinyin: jùjué
    pos: [verb]
    glosses: [to refuse, to turn down, to reject]
    examples:
      - zh: 他请我帮忙，我不好意思拒绝。
        en: He asked for my help, and I felt awkward refusing.
  - hanzi: 接受
    pinyin: jiēshòu
    pos: [verb]
    glosses: [to accept, to receive (education or treatment)]
    examples:
      - zh: 她最后接受了我的道歉。
        en: In the end she accepted my apology.
  - hanzi: 批评
    pinyin: pīpíng
    pos: [verb]
    glosses: [to criticize, criticism]
    examples:
      - zh: 别在别人面前批评孩子。
        en: Don't criticize a child in front of others.
  - hanzi: 不满
    pinyin: bùmǎn
    pos: [adjective]
    glosses: [dissatisfied, resentful]
    examples:
      - zh: 你对我有什么不满就直接说。
        en: If you're unhappy with me about something, just say so.
  - hanzi: 态度
    pinyin: tàidù
    pos: [noun]
    glosses: [attitude]
    examples:
      - zh: 他道歉的态度很认真。
        en: He apologized with a sincere attitude.
  - hanzi: 错误
    pinyin: cuòwù
    pos: [adjective, noun]
    glosses: [mistake, wrong, error]
    measureWord: 个
    examples:
      - zh: 发现错误就要马上改。
        en: When you find a mistake, correct it right away.
      - zh: 这是一个错误的决定。
        en: This was a wrong decision.
  - hanzi: 改
    pinyin: gǎi
    pos: [verb]
    glosses: [to change, to correct, to switch to]
    examples:
      - zh: 这个坏习惯我一定改。
        en: I'll definitely break this bad habit.
  - hanzi: 谈
    pinyin: tán
    pos: [verb]
    glosses: [to talk, to discuss, to have (a romance)]
    examples:
      - zh: 我们找个时间好好谈谈吧。
        en: Let's find a time to have a proper talk.
  - hanzi: 好好
    pinyin: hǎohǎo
    pos: [adjective, adverb]
    glosses: [properly, thoroughly, perfectly fine]
    examples:
      - zh: 有话好好|说，别生气。
        en: If you have something to say, say it nicely. Don't get angry.
      - zh: 刚才还好好的，怎么哭了？
        en: You were fine a moment ago. Why are you crying?
  - hanzi: 不必
    pinyin: búbì
    pos: [adverb]
    glosses: [need not, there's no need to]
    examples:
      - zh: 这不是你的错，你不必道歉。
        en: It's not your fault. You needn't apologize.
  - hanzi: 不便
    pinyin: búbiàn
    pos: [adjective, verb]
    glosses: [inconvenient, to be not in a position to, inconvenience]
    examples:
      - zh: 给您带来不便，我们非常抱歉。
        en: We're very sorry for the inconvenience caused.
  - hanzi: 点头
    pinyin: diǎntóu
    pos: [verb]
    glosses: [to nod]
    examples:
      - zh: 她想了想，终于点头了。
        en: She thought for a moment and finally nodded.
