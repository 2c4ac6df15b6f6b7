title: Setting a date
emblem: 期
words:
  - hanzi: 计划
    pinyin: jìhuà
    pos: [noun, verb]
    glosses: [plan, to plan]
    measureWord: 个
    examples:
      - zh: 我们计划下个月搬家。
        en: We plan to move next month.
      - zh: 你的旅行计划做好了吗？
        en: Have you finished your travel plan?
  - hanzi: 日期
    pinyin: rìqī
    pos: [noun]
    glosses: [date]
    examples:
      - zh: 考试的日期还没定。
        en: The date of the exam hasn't been set yet.
  - hanzi: 定
    pinyin: dìng
    pos: [verb]
    glosses: [to set, to fix, to decide]
    examples:
      - zh: 时间就定在星期六上午吧。
        en: Let's set the time for Saturday morning.
  - hanzi: 推迟
    pinyin: tuīchí
    pos: [verb]
    glosses: [to postpone, to delay, to put off]
    examples:
      - zh: 会议推迟到下周一了。
        en: The meeting has been postponed to next Monday.
  - hanzi: 迟
    pinyin: chí
    pos: [adjective]
    glosses: [late]
    examples:
      - zh: 对不起，我来迟了。
        en: Sorry I'm late.
  - hanzi: 月份
    pinyin: yuèfèn
    pos: [noun]
    glosses: [month (of the year)]
    examples:
      - zh: 这里七月份雨最多。
        en: July is the rainiest month here.
  - hanzi: 年底
    pinyin: niándǐ
    pos: [noun]
    glosses: [end of the year]
    examples:
      - zh: 这座桥年底就能修好。
        en: This bridge will be finished by the end of the year.
  - hanzi: 末
    pinyin: mò
    pos: [noun]
    glosses: [end (of a period)]
    examples:
      - zh: 这家工厂是上个世纪末搬来的。
        en: This factory moved here at the end of the last century.
  - hanzi: 世纪
    pinyin: shìjì
    pos: [noun]
    glosses: [century]
    measureWord: 个
    examples:
      - zh: 这座桥已经有一个世纪的历史了。
        en: This bridge is already a century old.
  - hanzi: 之前
    pinyin: zhīqián
    pos: [noun]
    glosses: [before, prior to]
    examples:
      - zh: 请在星期五之前回复我。
        en: Please reply to me before Friday.
  - hanzi: 之后
    pinyin: zhīhòu
    pos: [noun]
    glosses: [after, afterward]
    examples:
      - zh: 吃完饭之后，我们再商量。
        en: We'll talk it over after we've eaten.
  - hanzi: 前后
    pinyin: qiánhòu
    pos: [noun]
    glosses: [around (a time), front and back, altogether]
    examples:
      - zh: 新年前后，机票特别贵。
        en: Plane tickets are especially expensive around New Year.
  - hanzi: 以内
    pinyin: yǐnèi
    pos: [noun]
    glosses: [within]
    examples:
      - zh: 我保证三天以内完成。
        en: I promise to finish within three days.
  - hanzi: 内
    pinyin: nèi
    pos: [noun]
    glosses: [inside, within]
    examples:
      - zh: 请在一周内把书还{huán}回来。
        en: Please return the book within a week.
  - hanzi: 目前
    pinyin: mùqián
    pos: [noun]
    glosses: [at present, so far, currently]
    examples:
      - zh: 目前还没有新的消息。
        en: There's no new information at present.
  - hanzi: 暂时
    pinyin: zànshí
    pos: [adjective]
    glosses: [temporary, for now, temporarily]
    examples:
      - zh: 我暂时住在朋友家。
        en: I'm staying at a friend's for the time being.
  - hanzi: 将要
    pinyin: jiāngyào
    pos: [adverb]
    glosses: [to be about to, will]
    examples:
      - zh: 他们将要在五月结婚。
        en: They are going to get married in May.
  - hanzi: 将
    pinyin: jiāng
    pos: [preposition, adverb]
    glosses: [will (written), (marks the object being acted on)]
    examples:
      - zh: 比赛将在明天下午举行。
        en: The match will be held tomorrow afternoon.
      - zh: 请将表格交给老师。
        en: Please hand the form to the teacher.
  - hanzi: 已
    pinyin: yǐ
    pos: [adverb]
    glosses: [already (written)]
    examples:
      - zh: 会议时间已改到下午。
        en: The meeting has been moved to the afternoon.
  - hanzi: 等到
    pinyin: děngdào
    pos: [preposition]
    glosses: [by the time, wait until]
    examples:
      - zh: 等到放假，我们就去旅行。
        en: When the holidays come, we'll go traveling.
  - hanzi: 同时
    pinyin: tóngshí
    pos: [noun, conjunction]
    glosses: [at the same time, meanwhile]
    examples:
      - zh: 我不能同时参加两个会议。
        en: I can't attend two meetings at the same time.
  - hanzi: 整
    pinyin: zhěng
    pos: [adjective]
    glosses: [whole, exactly (of time)]
    examples:
      - zh: 我们八点整出发。
        en: We leave at eight o'clock sharp.
  - hanzi: 自
    pinyin: zì
    pos: [preposition]
    glosses: [from, since (written), self]
    examples:
      - zh: 图书馆自三月一日起九点开门。
        en: From March 1, the library opens at nine.
  - hanzi: 本来
    pinyin: běnlái
    pos: [adjective, adverb]
    glosses: [originally, original, at first]
    examples:
      - zh: 我本来想今天去，可是下雨了。
        en: I originally meant to go today, but it rained.
