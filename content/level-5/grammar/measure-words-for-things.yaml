pattern: number + 朵 / 颗 / 根 / 支 / 匹 / 架 / 册 + noun
title: Measure words for single things
unit: life-on-the-farm
syllabusRows: [3]
words: [朵, 颗, 匹, 架, 支, 根]
explanation: 'Shape decides several of these: 颗 is for small round things, stars and hearts, and 朵 is for flowers and clouds. 根 is for long thin things such as hairs and bananas, while 支 is for pens and also for teams and songs. 匹 counts horses, 架 counts planes and pianos, and 册 counts volumes of books.'
examples:
  - zh: 草地上有两匹马，天上飘着几朵白云。
    en: There are two horses on the grass and a few white clouds drifting in the sky.
  - zh: 他的包里有一支笔、一根香蕉和几颗糖。
    en: In his bag are a pen, a banana and a few candies.
mistake:
  wrong: 院子里有一颗大树。
  right: 院子里有一棵大树。
  note: 颗 and 棵 sound the same, but trees take 棵.
practice:
  - text: 一____飞机从我们头上飞过{guò}。
    translation: A plane flew over our heads.
    answer: 架
    distractors: [匹, 册]
    explanation: Planes take 架. 匹 is for horses and 册 for books.
  - text: 汤里怎么有一____头发？
    translation: Why is there a hair in the soup?
    answer: 根
    distractors: [朵, 架]
    explanation: A hair is long and thin, so it takes 根. 朵 is for flowers and 架 for planes.
