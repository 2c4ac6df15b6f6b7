title: Town and country
emblem: 乡
words:
  - hanzi: 家乡
    pinyin: jiāxiāng
    pos: [noun]
    glosses: [hometown]
    examples:
      - zh: 我的家乡有山有水，非常美。
        en: My hometown has hills and rivers and is very beautiful.
  - hanzi: 农村
    pinyin: nóngcūn
    pos: [noun]
    glosses: [countryside, rural area]
    examples:
      - zh: 现在农村也能收到快递了。
        en: You can get deliveries in the countryside now too.
  - hanzi: 村
    pinyin: cūn
    pos: [noun]
    glosses: [village]
    measureWord: 个
    examples:
      - zh: 我们村只有三百多人。
        en: Our village has only a little over three hundred people.
  - hanzi: 城
    pinyin: chéng
    pos: [noun]
    glosses: [city, town]
    measureWord: 座
    examples:
      - zh: 爷爷每个月进一次城。
        en: Grandpa goes into town once a month.
  - hanzi: 街道
    pinyin: jiēdào
    pos: [noun]
    glosses: [street, neighborhood]
    measureWord: 条
    examples:
      - zh: 这里的街道两边都是大树。
        en: The streets here are lined with big trees.
  - hanzi: 首都
    pinyin: shǒudū
    pos: [noun]
    glosses: [capital city]
    examples:
      - zh: 北京是中国的首都。
        en: Beijing is the capital of China.
  - hanzi: 省
    sense: 1
    pinyin: shěng
    pos: [noun]
    glosses: [province]
    measureWord: 个
    examples:
      - zh: 你的老家在哪个省？
        en: Which province is your hometown in?
  - hanzi: 亚洲
    pinyin: Yàzhōu
    pos: [noun]
    glosses: [Asia]
    examples:
      - zh: 长江是亚洲最长{cháng}的河。
        en: The Yangtze is the longest river in Asia.
  - hanzi: 东部
    pinyin: dōngbù
    pos: [noun]
    glosses: [eastern part]
    examples:
      - zh: 上海在中国的东部。
        en: Shanghai is in the eastern part of China.
  - hanzi: 西部
    pinyin: xībù
    pos: [noun]
    glosses: [western part]
    examples:
      - zh: 中国西部有很多高山。
        en: There are many high mountains in western China.
  - hanzi: 南部
    pinyin: nánbù
    pos: [noun]
    glosses: [southern part]
    examples:
      - zh: 这个省的南部一年四季都很暖和。
        en: The south of this province is warm all year round.
  - hanzi: 北部
    pinyin: běibù
    pos: [noun]
    glosses: [northern part]
    examples:
      - zh: 明天北部会有大雪。
        en: There will be heavy snow in the north tomorrow.
  - hanzi: 民族
    pinyin: mínzú
    pos: [noun]
    glosses: [ethnic group, nation]
    measureWord: 个
    examples:
      - zh: 中国有五十六个民族。
        en: China has fifty-six ethnic groups.
  - hanzi: 社会
    pinyin: shèhuì
    pos: [noun]
    glosses: [society]
    examples:
      - zh: 大学毕业以后，我们就要走进社会了。
        en: After graduating from college, we'll step out into society.
  - hanzi: 特点
    pinyin: tèdiǎn
    pos: [noun]
    glosses: [characteristic, feature]
    measureWord: 个
    examples:
      - zh: 每个地方的菜都有自己的特点。
        en: Every region's food has its own characteristics.
  - hanzi: 多样
    pinyin: duōyàng
    pos: [adjective]
    glosses: [diverse, varied]
    examples:
      - zh: 中国很大，气候也十分多样。
        en: China is large, and its climate is very diverse.
  - hanzi: 各
    pinyin: gè
    pos: [pronoun, adverb]
    glosses: [each, every]
    examples:
      - zh: 南方和北方各有各的美。
        en: The south and the north each have their own beauty.
  - hanzi: 各个
    pinyin: gègè
    pos: [pronoun, adverb]
    glosses: [each and every, one by one]
    examples:
      - zh: 这趟车经过城里的各个景点。
        en: This bus passes every one of the sights in town.
  - hanzi: 整个
    pinyin: zhěnggè
    pos: [adjective]
    glosses: [whole, entire]
    examples:
      - zh: 从山上能看到整个城市。
        en: You can see the whole city from the mountain.
  - hanzi: 许多
    pinyin: xǔduō
    pos: [number]
    glosses: [many, a great deal of]
    examples:
      - zh: 许多年轻人又回到了农村。
        en: Many young people have returned to the countryside.
  - hanzi: 有着
    pinyin: yǒuzhe
    pos: [verb]
    glosses: [to have, to possess]
    examples:
      - zh: 西安有着三千多年的历史。
        en: Xi'an has a history of over three thousand years.
  - hanzi: 普遍
    pinyin: pǔbiàn
    pos: [adjective]
    glosses: [widespread, common]
    examples:
      - zh: 在南方，家里种{zhòng}花{2}很普遍。
        en: Growing flowers at home is common in the south.
  - hanzi: 为
    sense: 1
    pinyin: wéi
    pos: [verb]
    glosses: [to be, to serve as (written), as, into]
    examples:
      - zh: 这个村的人数约为{wéi}八百人。
        en: The population of this village is about eight hundred.
