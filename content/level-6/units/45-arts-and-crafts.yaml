title: Arts and crafts
emblem: 绘
words:
  - hanzi: 绘画
    pinyin: huìhuà
    pos: [verb]
    glosses: [to paint, painting, to draw]
    examples:
      - zh: 她五岁就开始学习绘画。
        en: She began studying painting at five.
  - hanzi: 书画
    pinyin: shūhuà
    pos: [noun]
    glosses: [calligraphy and painting]
    examples:
      - zh: 博物馆正在展出古代书画。
        en: The museum is showing ancient calligraphy and paintings.
  - hanzi: 描绘
    pinyin: miáohuì
    pos: [verb]
    glosses: [to depict, to portray]
    examples:
      - zh: 这幅画描绘了古代城市的生活。
        en: This painting depicts life in an ancient city.
  - hanzi: 图案
    pinyin: tú'àn
    pos: [noun]
    glosses: [pattern, design]
    examples:
      - zh: 盘子上有梅花的图案。
        en: The plate has a plum blossom design.
  - hanzi: 造型
    pinyin: zàoxíng
    pos: [verb, noun]
    glosses: [shape, styling, to model]
    examples:
      - zh: 这座桥的造型像一条龙。
        en: This bridge is shaped like a dragon.
  - hanzi: 创意
    pinyin: chuàngyì
    pos: [noun, verb]
    glosses: [creative idea, to come up with ideas, creativity]
    examples:
      - zh: 这个广告很有创意。
        en: This ad is very creative.
  - hanzi: 新颖
    pinyin: xīnyǐng
    pos: [adjective]
    glosses: [novel, original, new]
    examples:
      - zh: 这座图书馆的设计很新颖。
        en: This library has a very original design.
  - hanzi: 巧妙
    pinyin: qiǎomiào
    pos: [adjective]
    glosses: [ingenious, clever]
    examples:
      - zh: 这个小厨房设计得{de}很巧妙。
        en: This little kitchen is ingeniously designed.
  - hanzi: 精心
    pinyin: jīngxīn
    pos: [adjective]
    glosses: [meticulous, with great care, carefully]
    examples:
      - zh: 妈妈精心准备了一桌菜。
        en: Mom took great care preparing a tableful of dishes.
  - hanzi: 抽象
    pinyin: chōuxiàng
    pos: [adjective]
    glosses: [abstract]
    examples:
      - zh: 这个概念太抽象，能举个例子吗？
        en: The concept is too abstract. Could you give an example?
  - hanzi: 鲜明
    pinyin: xiānmíng
    pos: [adjective]
    glosses: [distinct, vivid]
    examples:
      - zh: 兄弟俩的性格形成了鲜明的对比。
        en: The two brothers' personalities form a sharp contrast.
  - hanzi: 元素
    pinyin: yuánsù
    pos: [noun]
    glosses: [element]
    examples:
      - zh: 这件衣服加入了京剧元素。
        en: This garment incorporates elements of Peking opera.
  - hanzi: 瓷器
    pinyin: cíqì
    pos: [noun]
    glosses: [porcelain, china]
    measureWord: 件
    examples:
      - zh: 瓷器容易碎，请轻拿轻放。
        en: Porcelain breaks easily, so handle it gently.
  - hanzi: 收藏
    pinyin: shōucáng
    pos: [verb]
    glosses: [to collect, to bookmark, collection]
    examples:
      - zh: 爷爷收藏了很多老邮票。
        en: Grandpa has collected many old stamps.
  - hanzi: 技艺
    pinyin: jìyì
    pos: [noun]
    glosses: [skill, artistry]
    examples:
      - zh: 老人的技艺让游客十分佩服。
        en: The old man's artistry filled the tourists with admiration.
  - hanzi: 高超
    pinyin: gāochāo
    pos: [adjective]
    glosses: [superb (of skill), masterly]
    examples:
      - zh: 这位厨师的技艺十分高超。
        en: This chef's skill is superb.
  - hanzi: 大师
    pinyin: dàshī
    pos: [noun]
    glosses: [master, great artist]
    measureWord: 位
    examples:
      - zh: 这幅画出自一位大师之手。
        en: This painting is the work of a master.
  - hanzi: 师父
    pinyin: shīfu
    pos: [noun]
    glosses: [master (of an apprentice), teacher]
    measureWord: 位
    examples:
      - zh: 他跟着师父学了十年武术。
        en: He studied martial arts under his master for ten years.
  - hanzi: 徒弟
    pinyin: túdì
    pos: [noun]
    glosses: [apprentice, disciple]
    examples:
      - zh: 老师傅今年又收了两个徒弟。
        en: The old master took on two more apprentices this year.
  - hanzi: 传授
    pinyin: chuánshòu
    pos: [verb]
    glosses: [to teach, to pass on (skills)]
    examples:
      - zh: 师父把技术都传授给了徒弟。
        en: The master passed all his skills on to his apprentice.
  - hanzi: 传承
    pinyin: chuánchéng
    pos: [verb]
    glosses: [to pass down, to carry on]
    examples:
      - zh: 这门技艺已经传承了五代。
        en: This craft has been handed down for five generations.
  - hanzi: 赋予
    pinyin: fùyǔ
    pos: [verb]
    glosses: [to endow, to give]
    examples:
      - zh: 设计师赋予了老房子新的生命。
        en: The designer gave the old house new life.
  - hanzi: 印
    pinyin: yìn
    pos: [noun, verb]
    glosses: [to print, mark, seal]
    examples:
      - zh: 他的名字印在书的第一页。
        en: His name is printed on the book's first page.
      - zh: 杯子在桌上留下了一个印。
        en: The cup left a mark on the table.
  - hanzi: 内涵
    pinyin: nèihán
    pos: [noun]
    glosses: [inner meaning, depth]
    examples:
      - zh: 汉字有着丰富的文化内涵。
        en: Chinese characters are rich in cultural meaning.
