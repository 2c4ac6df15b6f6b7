title: Marking time
emblem: 时
words:
  - hanzi: 日历
    pinyin: rìlì
    pos: [noun]
    glosses: [calendar]
    measureWord: 本
    examples:
      - zh: 我把考试的日期写在日历上了。
        en: I wrote the exam date on the calendar.
  - hanzi: 如今
    pinyin: rújīn
    pos: [noun]
    glosses: [nowadays, today, now]
    examples:
      - zh: 如今，出门几乎不用带现金。
        en: Nowadays you hardly need to carry cash.
  - hanzi: 未来
    pinyin: wèilái
    pos: [adjective, noun]
    glosses: [future, coming]
    examples:
      - zh: 你对未来有什么打算？
        en: What are your plans for the future?
  - hanzi: 曾经
    pinyin: céngjīng
    pos: [adverb]
    glosses: [once, at one time, used to]
    examples:
      - zh: 这里曾经是一片森林。
        en: This used to be a forest.
  - hanzi: 当年
    pinyin: dāngnián
    pos: [noun]
    glosses: [in those days, back then]
    examples:
      - zh: 当年，村里还没有电话。
        en: Back then the village had no telephones.
  - hanzi: 最初
    pinyin: zuìchū
    pos: [noun]
    glosses: [at first, the very beginning, initially, originally]
    examples:
      - zh: 最初我连一个汉字也不认识。
        en: At first I didn't know a single Chinese character.
  - hanzi: 初
    pinyin: chū
    pos: [noun, adverb, prefix]
    glosses: [beginning, for the first time, (prefix for the first days of a lunar month)]
    examples:
      - zh: 我们下个月初搬家。
        en: We're moving at the beginning of next month.
      - zh: 初到北京，我谁也不认识。
        en: When I first arrived in Beijing I knew no one.
  - hanzi: 年初
    pinyin: niánchū
    pos: [noun]
    glosses: [beginning of the year]
    examples:
      - zh: 年初定的计划，我只{zhǐ}完成了一半。
        en: I've done only half of what I planned at the start of the year.
  - hanzi: 期间
    pinyin: qījiān
    pos: [noun]
    glosses: [period, during]
    examples:
      - zh: 考试期间不能使用手机。
        en: Phones may not be used during the exam.
  - hanzi: 自从
    pinyin: zìcóng
    pos: [preposition]
    glosses: [ever since]
    examples:
      - zh: 自从养了狗，我每天都早起。
        en: Ever since I got a dog, I've been getting up early every day.
  - hanzi: 以来
    pinyin: yǐlái
    pos: [noun]
    glosses: [since]
    examples:
      - zh: 今年以来，我一次也没迟到过{guo}。
        en: I haven't been late once since the start of the year.
  - hanzi: 至今
    pinyin: zhìjīn
    pos: [adverb]
    glosses: [to this day, so far, until now]
    examples:
      - zh: 那天的事，我至今还记得。
        en: I remember what happened that day even now.
  - hanzi: 近年来
    pinyin: jìnnián lái
    pos: [phrase]
    glosses: [in recent years]
    examples:
      - zh: 近年来，养宠物的人越来越多。
        en: In recent years more and more people keep pets.
  - hanzi: 近期
    pinyin: jìnqī
    pos: [noun]
    glosses: [the near future, recently, soon]
    examples:
      - zh: 我近期没有出差的计划。
        en: I have no business trips planned for the near future.
  - hanzi: 近日
    pinyin: jìnrì
    pos: [noun]
    glosses: [in recent days, recently]
    examples:
      - zh: 近日，北方多地{dì}出现大雪。
        en: Heavy snow has hit many parts of the north in recent days.
  - hanzi: 今日
    pinyin: jīnrì
    pos: [noun]
    glosses: [today (formal)]
    examples:
      - zh: 本{2}店今日全部商品打折。
        en: Everything in the store is on sale today.
  - hanzi: 当前
    pinyin: dāngqián
    pos: [verb, noun]
    glosses: [the present, current, to be before one, currently]
    examples:
      - zh: 当前最重要的任务是救人。
        en: The most important task right now is saving lives.
  - hanzi: 长期
    pinyin: chángqī
    pos: [noun, adjective]
    glosses: [long-term, a long period]
    examples:
      - zh: 长期熬夜对身体有害。
        en: Staying up late over a long period harms your health.
  - hanzi: 短期
    pinyin: duǎnqī
    pos: [noun, adjective]
    glosses: [short-term, a short period]
    examples:
      - zh: 暑假我参加了一个短期培训。
        en: I took a short training course over the summer.
  - hanzi: 通常
    pinyin: tōngcháng
    pos: [adjective, adverb]
    glosses: [usually, usual, normally, generally]
    examples:
      - zh: 我通常七点起床。
        en: I usually get up at seven.
  - hanzi: 时常
    pinyin: shícháng
    pos: [adverb]
    glosses: [often, from time to time, frequently]
    examples:
      - zh: 我时常想起留学的日子。
        en: I often think of my days studying abroad.
  - hanzi: 早晚
    pinyin: zǎowǎn
    pos: [noun, adverb]
    glosses: [sooner or later, morning and evening]
    examples:
      - zh: 他早晚|会知道这件事的。
        en: He'll find out about this sooner or later.
      - zh: 秋天早晚比较凉。
        en: In fall it's fairly cool in the mornings and evenings.
  - hanzi: 临时
    pinyin: línshí
    pos: [adverb, adjective]
    glosses: [temporary, at the last minute]
    examples:
      - zh: 这|只是{zhǐshì}一份临时工作。
        en: This is only a temporary job.
      - zh: 他临时有事，来不了{liǎo}了。
        en: Something came up at the last minute and he can't come.
  - hanzi: 至
    pinyin: zhì
    pos: [verb]
    glosses: [to, until (formal)]
    examples:
      - zh: 营业时间是上午九点至晚上八点。
        en: Business hours are from 9 a.m. to 8 p.m.
