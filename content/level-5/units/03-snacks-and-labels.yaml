title: Snacks and labels
emblem: 甜
words:
  - hanzi: 点心
    pinyin: diǎnxin
    pos: [noun]
    glosses: [pastry, light snack, dim sum, dessert]
    measureWord: 块
    examples:
      - zh: 喝杯茶，吃块点心吧。
        en: Have a cup of tea and a pastry.
  - hanzi: 甜品
    pinyin: tiánpǐn
    pos: [noun]
    glosses: [dessert]
    measureWord: 份
    examples:
      - zh: 吃得{de}再饱，我也要来一份甜品。
        en: However full I am, I'm still having dessert.
  - hanzi: 雪糕
    pinyin: xuěgāo
    pos: [noun]
    glosses: [ice cream bar, popsicle]
    measureWord: 根
    examples:
      - zh: 天太热了，买根雪糕吃吧。
        en: It's so hot. Let's buy an ice cream bar.
  - hanzi: 橙子
    pinyin: chéngzi
    pos: [noun]
    glosses: [orange (fruit)]
    measureWord: 个
    examples:
      - zh: 这些橙子又甜又便宜。
        en: These oranges are sweet and cheap.
  - hanzi: 橘子
    pinyin: júzi
    pos: [noun]
    glosses: [mandarin orange, tangerine]
    measureWord: 个
    examples:
      - zh: 这个橘子看着甜，其实很酸。
        en: This tangerine looks sweet but is actually sour.
  - hanzi: 梨
    pinyin: lí
    pos: [noun]
    glosses: [pear]
    measureWord: 个
    examples:
      - zh: 咳嗽的时候，妈妈会给我煮梨。
        en: When I have a cough, Mom stews pears for me.
  - hanzi: 桃
    pinyin: táo
    pos: [noun]
    glosses: [peach]
    measureWord: 个
    examples:
      - zh: 猴子正坐在树上吃桃。
        en: The monkey is sitting in a tree eating a peach.
  - hanzi: 吸管
    pinyin: xīguǎn
    pos: [noun]
    glosses: [drinking straw]
    measureWord: 根
    examples:
      - zh: 这杯奶茶忘了给吸管。
        en: They forgot to give me a straw for this milk tea.
  - hanzi: 营养
    pinyin: yíngyǎng
    pos: [noun]
    glosses: [nutrition, nutrients]
    examples:
      - zh: 鸡蛋很有营养。
        en: Eggs are very nutritious.
  - hanzi: 饮食
    pinyin: yǐnshí
    pos: [noun]
    glosses: [diet, food and drink]
    examples:
      - zh: 我已经适应了这里的饮食。
        en: I've gotten used to the food here.
  - hanzi: 保质期
    pinyin: bǎozhìqī
    pos: [noun]
    glosses: [shelf life]
    examples:
      - zh: 这种牛奶的保质期只有七天。
        en: This milk has a shelf life of only seven days.
  - hanzi: 过期
    pinyin: guòqī
    pos: [verb]
    glosses: [to expire, to be past the date]
    examples:
      - zh: 面包已经过期了，别吃了。
        en: The bread is past its date. Don't eat it.
  - hanzi: 热量
    pinyin: rèliàng
    pos: [noun]
    glosses: [calories, heat]
    examples:
      - zh: 巧克力的热量很高。
        en: Chocolate is high in calories.
  - hanzi: 含
    pinyin: hán
    pos: [verb]
    glosses: [to contain, to hold in the mouth, to have (tears) in the eyes]
    examples:
      - zh: 这种饮料不含糖。
        en: This drink contains no sugar.
  - hanzi: 含有
    pinyin: hányǒu
    pos: [verb]
    glosses: [to contain (a substance)]
    examples:
      - zh: 牛奶含有丰富的营养。
        en: Milk contains plenty of nutrients.
  - hanzi: 含量
    pinyin: hánliàng
    pos: [noun]
    glosses: [content (amount contained)]
    examples:
      - zh: 奶茶里糖的含量很高。
        en: Milk tea has a high sugar content.
  - hanzi: 成分
    pinyin: chéngfèn
    pos: [noun]
    glosses: [ingredient, component]
    examples:
      - zh: 这种饮料的主要成分是糖和水。
        en: The main ingredients of this drink are sugar and water.
  - hanzi: 水分
    pinyin: shuǐfèn
    pos: [noun]
    glosses: [moisture, water content]
    examples:
      - zh: 这种梨水分多，特别甜。
        en: This kind of pear is juicy and very sweet.
  - hanzi: 食用
    pinyin: shíyòng
    pos: [verb]
    glosses: [to eat (formal), edible]
    examples:
      - zh: 打开包装后请尽快食用。
        en: Please eat soon after opening.
  - hanzi: 消化
    pinyin: xiāohuà
    pos: [verb]
    glosses: [to digest]
    examples:
      - zh: 吃得{de}太快不容易消化。
        en: Eating too fast makes food hard to digest.
  - hanzi: 减肥
    pinyin: jiǎnféi
    pos: [verb]
    glosses: [to lose weight, to go on a diet]
    examples:
      - zh: 我在减肥，不吃蛋糕。
        en: I'm trying to lose weight, so no cake for me.
  - hanzi: 咬
    pinyin: yǎo
    pos: [verb]
    glosses: [to bite]
    examples:
      - zh: 别怕，这只{zhī}狗不咬人。
        en: Don't be afraid. This dog doesn't bite.
  - hanzi: 根
    pinyin: gēn
    pos: [noun, measure word]
    glosses: ["(measure word for long, thin things)", root]
    examples:
      - zh: 我早上吃了一根香蕉。
        en: I ate a banana this morning.
      - zh: 这棵树的根很深。
        en: This tree has deep roots.
