title: How others see you
emblem: 评
words:
  - hanzi: 称赞
    pinyin: chēngzàn
    pos: [verb]
    glosses: [to praise, to compliment]
    examples:
      - zh: 客人都称赞妈妈做的鱼。
        en: The guests all praised Mom's fish.
  - hanzi: 尊敬
    pinyin: zūnjìng
    pos: [verb, adjective]
    glosses: [to respect, respected]
    examples:
      - zh: 学生们都很尊敬这位老教授。
        en: The students all respect this old professor.
  - hanzi: 对待
    pinyin: duìdài
    pos: [verb]
    glosses: [to treat, to approach]
    examples:
      - zh: 老师应该公平地{de}对待每个学生。
        en: Teachers should treat every student fairly.
  - hanzi: 评
    pinyin: píng
    pos: [verb]
    glosses: [to judge, to rate, to comment on, review]
    examples:
      - zh: 她被评为{wéi}优秀教师。
        en: She was named an outstanding teacher.
  - hanzi: 称
    sense: 1
    pinyin: chēng
    pos: [verb]
    glosses: [to call, to name, to state]
    examples:
      - zh: 大家都称他“活地图”。
        en: Everyone calls him a walking map.
  - hanzi: 当
    pinyin: dàng
    pos: [verb]
    glosses: [to treat as, to regard as]
    examples:
      - zh: 我一直把你当{dàng}朋友。
        en: I have always regarded you as a friend.
  - hanzi: 当成
    pinyin: dàngchéng
    pos: [verb]
    glosses: [to take for, to mistake for]
    examples:
      - zh: 我把盐当成糖了。
        en: I mistook the salt for sugar.
  - hanzi: 当作
    pinyin: dàngzuò
    pos: [verb]
    glosses: [to regard as, to use as]
    examples:
      - zh: 她把学生当作自己的孩子。
        en: She regards her students as her own children.
  - hanzi: 看作
    pinyin: kànzuò
    pos: [verb]
    glosses: [to regard as, to see as]
    examples:
      - zh: 他把每次失败都看作机会。
        en: He sees every failure as an opportunity.
  - hanzi: 视为
    pinyin: shìwéi
    pos: [verb]
    glosses: [to regard as (formal)]
    examples:
      - zh: 在中国，红色被视为幸运的颜色。
        en: In China, red is regarded as a lucky color.
  - hanzi: 认
    pinyin: rèn
    pos: [verb]
    glosses: [to recognize, to admit]
    examples:
      - zh: 你瘦了这么多，我都认不出你了。
        en: You've lost so much weight that I didn't recognize you.
  - hanzi: 提起
    pinyin: tíqǐ
    pos: [verb]
    glosses: [to mention, to bring up]
    examples:
      - zh: 他常跟我提起你。
        en: He often mentions you to me.
  - hanzi: 反应
    pinyin: fǎnyìng
    pos: [verb, noun]
    glosses: [reaction, to react, response]
    examples:
      - zh: 听到这个消息，他有什么反应？
        en: What was his reaction to the news?
  - hanzi: 注重
    pinyin: zhùzhòng
    pos: [verb]
    glosses: [to pay attention to, to emphasize]
    examples:
      - zh: 这所学校注重培养学生的兴趣。
        en: This school emphasizes cultivating students' interests.
  - hanzi: 忽视
    pinyin: hūshì
    pos: [verb]
    glosses: [to neglect, to overlook, to ignore]
    examples:
      - zh: 工作再忙也不能忽视健康。
        en: However busy you are, don't neglect your health.
  - hanzi: 善于
    pinyin: shànyú
    pos: [verb]
    glosses: [to be good at]
    examples:
      - zh: 好老师善于发现学生的长处。
        en: Good teachers are good at spotting their students' strengths.
  - hanzi: 可靠
    pinyin: kěkào
    pos: [adjective]
    glosses: [reliable, dependable]
    examples:
      - zh: 这个消息可靠吗？
        en: Is this information reliable?
  - hanzi: 靠
    pinyin: kào
    pos: [verb]
    glosses: [to rely on, to lean on, to be next to]
    examples:
      - zh: 我想要靠窗的座位。
        en: I'd like a window seat.
  - hanzi: 依靠
    pinyin: yīkào
    pos: [verb, noun]
    glosses: [to depend on, someone to rely on, to rely on]
    examples:
      - zh: 我不想再依靠父母生活了。
        en: I don't want to depend on my parents anymore.
  - hanzi: 接触
    pinyin: jiēchù
    pos: [verb]
    glosses: [to come into contact with, contact, to touch]
    examples:
      - zh: 我上大学才开始接触中文。
        en: I first came into contact with Chinese in college.
  - hanzi: 请求
    pinyin: qǐngqiú
    pos: [verb, noun]
    glosses: [to request, request, to ask for]
    measureWord: 个
    examples:
      - zh: 老板答应了我的请求。
        en: The boss granted my request.
  - hanzi: 满足
    pinyin: mǎnzú
    pos: [verb]
    glosses: [to satisfy, to be content, satisfied, to meet (needs)]
    examples:
      - zh: 我们会尽量满足您的要求。
        en: We'll do our best to meet your requirements.
  - hanzi: 自身
    pinyin: zìshēn
    pos: [noun]
    glosses: [oneself, one's own]
    examples:
      - zh: 救人时也要注意自身安全。
        en: Mind your own safety when rescuing others.
  - hanzi: 随意
    pinyin: suíyì
    pos: [adjective]
    glosses: [as one pleases, casual, random]
    examples:
      - zh: 都是自己人，大家随意坐。
        en: We're all friends here, so sit wherever you like.
