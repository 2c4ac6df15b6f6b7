title: Day and night
emblem: 夜
words:
  - hanzi: 醒
    pinyin: xǐng
    pos: [verb]
    glosses: [to wake up, awake]
    examples:
      - zh: 我今天五点就醒了。
        en: I woke up as early as five today.
  - hanzi: 困
    pinyin: kùn
    pos: [adjective, verb]
    glosses: [sleepy, to be trapped]
    examples:
      - zh: 昨天睡得{de}太晚，我现在特别困。
        en: I went to bed too late last night and I'm really sleepy now.
  - hanzi: 躺
    pinyin: tǎng
    pos: [verb]
    glosses: [to lie down]
    examples:
      - zh: 别躺着看手机，对眼睛不好。
        en: Don't look at your phone lying down. It's bad for your eyes.
  - hanzi: 着
    pinyin: zháo
    pos: [verb]
    glosses: [to fall (asleep), to catch, (marks success after a verb), to catch fire]
    examples:
      - zh: 我喝了咖啡，到现在还睡不着{zháo}。
        en: I had coffee and still can't fall asleep.
  - hanzi: 做梦
    pinyin: zuòmèng
    pos: [verb]
    glosses: [to dream (in sleep)]
    examples:
      - zh: 我昨天做梦都在说汉语。
        en: Last night I was even speaking Chinese in my dreams.
  - hanzi: 梦
    pinyin: mèng
    pos: [noun, verb]
    glosses: [dream, to dream of]
    measureWord: 个
    examples:
      - zh: 我做了一个很奇怪的梦。
        en: I had a very strange dream.
  - hanzi: 晚安
    pinyin: wǎn'ān
    pos: [verb]
    glosses: [good night]
    examples:
      - zh: 不早了，快睡吧，晚安！
        en: It's late. Go to sleep. Good night!
  - hanzi: 早晨
    pinyin: zǎochen
    pos: [noun]
    glosses: [early morning]
    examples:
      - zh: 早晨的空气特别新鲜。
        en: The early morning air is especially fresh.
  - hanzi: 夜
    pinyin: yè
    pos: [noun, measure word]
    glosses: [night]
    examples:
      - zh: 孩子发烧，妈妈一夜没睡。
        en: The child had a fever, and Mom didn't sleep all night.
  - hanzi: 夜晚
    pinyin: yèwǎn
    pos: [noun]
    glosses: [nighttime, evening]
    examples:
      - zh: 夜晚的上海比白天更美。
        en: Shanghai is more beautiful at night than by day.
  - hanzi: 响
    pinyin: xiǎng
    pos: [verb, adjective]
    glosses: [to ring, to sound, loud]
    examples:
      - zh: 手机响了三次，他都没醒。
        en: The phone rang three times and he didn't wake up.
      - zh: 电视的声音太响了。
        en: The TV is too loud.
  - hanzi: 散步
    pinyin: sànbù
    pos: [verb]
    glosses: [to take a walk, to stroll]
    examples:
      - zh: 晚饭后我们常去河边散步。
        en: We often take a walk by the river after dinner.
  - hanzi: 日常
    pinyin: rìcháng
    pos: [adjective]
    glosses: [everyday, daily]
    examples:
      - zh: 这些词在日常生活中很有用。
        en: These words are very useful in daily life.
  - hanzi: 平常
    pinyin: píngcháng
    pos: [adjective, noun]
    glosses: [ordinary, usually]
    examples:
      - zh: 我平常十一点睡觉。
        en: I usually go to bed at eleven.
      - zh: 在他们公司，加班是很平常的事。
        en: Working overtime is nothing unusual at their company.
  - hanzi: 偶尔
    pinyin: ǒu'ěr
    pos: [adverb, adjective]
    glosses: [occasionally, once in a while]
    examples:
      - zh: 我一般自己做饭，偶尔点{2}外卖。
        en: I generally cook for myself and occasionally order takeout.
  - hanzi: 老是
    pinyin: lǎoshì
    pos: [adverb]
    glosses: [always (annoyingly), keep (doing)]
    examples:
      - zh: 你怎么老是这么晚才睡？
        en: Why do you keep going to bed so late?
  - hanzi: 从来
    pinyin: cónglái
    pos: [adverb]
    glosses: [ever (usually with a negative), never (with a negative), at all times]
    examples:
      - zh: 爷爷从来不在白天睡觉。
        en: Grandpa never sleeps during the day.
  - hanzi: 养成
    pinyin: yǎngchéng
    pos: [verb]
    glosses: [to form (a habit)]
    examples:
      - zh: 孩子要从小养成好习惯。
        en: Children should form good habits from an early age.
  - hanzi: 日记
    pinyin: rìjì
    pos: [noun]
    glosses: [diary, journal]
    measureWord: 篇
    examples:
      - zh: 我每天睡觉前写日记。
        en: I write in my diary every night before bed.
  - hanzi: 待
    pinyin: dāi
    pos: [verb]
    glosses: [to stay]
    examples:
      - zh: 下雨天我只{zhǐ}想待{dāi}在家里。
        en: On rainy days I just want to stay at home.
  - hanzi: 外出
    pinyin: wàichū
    pos: [verb]
    glosses: [to go out, to be away]
    examples:
      - zh: 外出时请关好窗户。
        en: Please close the windows when you go out.
  - hanzi: 懒
    pinyin: lǎn
    pos: [adjective]
    glosses: [lazy]
    examples:
      - zh: 一到冬天，我就懒|得{de}不想起床。
        en: Once winter comes, I get too lazy to get out of bed.
