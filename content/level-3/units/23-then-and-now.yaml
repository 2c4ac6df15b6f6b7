title: Then and now
emblem: 变
words:
  - hanzi: 以前
    pinyin: yǐqián
    pos: [noun]
    glosses: [before, in the past, ago]
    examples:
      - zh: 我以前不喜欢喝茶。
        en: I didn't use to like tea.
  - hanzi: 以后
    pinyin: yǐhòu
    pos: [noun]
    glosses: [after, in the future, later]
    examples:
      - zh: 你以后想做什么工作？
        en: What job do you want to do in the future?
  - hanzi: 最近
    pinyin: zuìjìn
    pos: [noun]
    glosses: [recently, lately]
    examples:
      - zh: 你最近在忙什么？
        en: What have you been busy with lately?
  - hanzi: 后来
    pinyin: hòulái
    pos: [noun]
    glosses: [later on, afterward]
    examples:
      - zh: 他先在北京工作，后来去了上海。
        en: He worked in Beijing first and later went to Shanghai.
  - hanzi: 过去
    sense: 2
    pinyin: guòqù
    pos: [noun]
    glosses: [the past]
    examples:
      - zh: 过去这里是一条河，现在是马路。
        en: In the past this was a river, and now it's a road.
  - hanzi: 不久
    pinyin: bùjiǔ
    pos: [adjective]
    glosses: [soon, not long]
    examples:
      - zh: 他来中国不久就找到了工作。
        en: He found a job soon after coming to China.
  - hanzi: 前年
    pinyin: qiánnián
    pos: [noun]
    glosses: [the year before last]
    examples:
      - zh: 我们是前年搬到这儿的。
        en: We moved here the year before last.
  - hanzi: 后年
    pinyin: hòunián
    pos: [noun]
    glosses: [the year after next]
    examples:
      - zh: 我女儿后年就要上大学了。
        en: My daughter will start college the year after next.
  - hanzi: 出生
    pinyin: chūshēng
    pos: [verb]
    glosses: [to be born]
    examples:
      - zh: 我是在广州出生的。
        en: I was born in Guangzhou.
  - hanzi: 生活
    pinyin: shēnghuó
    pos: [noun, verb]
    glosses: [life, to live]
    examples:
      - zh: 我很喜欢现在的生活。
        en: I really like my life now.
      - zh: 她在法国生活了十年。
        en: She lived in France for ten years.
  - hanzi: 变化
    pinyin: biànhuà
    pos: [verb, noun]
    glosses: [change, to change]
    examples:
      - zh: 这几年，上海的变化真大。
        en: Shanghai has changed a lot in the last few years.
  - hanzi: 发展
    pinyin: fāzhǎn
    pos: [verb]
    glosses: [to develop, development]
    examples:
      - zh: 这个城市发展得{de}很快。
        en: This city is developing fast.
  - hanzi: 选择
    pinyin: xuǎnzé
    pos: [verb]
    glosses: [to choose, choice]
    examples:
      - zh: 他最后选择了回国工作。
        en: In the end he chose to go back and work in his own country.
  - hanzi: 留学
    pinyin: liúxué
    pos: [verb]
    glosses: [to study abroad]
    examples:
      - zh: 我哥哥在英国留学。
        en: My older brother is studying in the UK.
  - hanzi: 留学生
    pinyin: liúxuéshēng
    pos: [noun]
    glosses: [international student]
    measureWord: 名
    examples:
      - zh: 我们学校有五百多名留学生。
        en: Our school has over five hundred international students.
  - hanzi: 中
    pinyin: zhōng
    pos: [noun]
    glosses: [in, middle, among, during]
    examples:
      - zh: 在这些城市中，我最喜欢杭州。
        en: Among these cities, I like Hangzhou best.
