title: The natural world
emblem: 林
words:
  - hanzi: 大自然
    pinyin: dàzìrán
    pos: [noun]
    glosses: [nature, the natural world]
    examples:
      - zh: 周末应该多带孩子走进大自然。
        en: You should take children out into nature more on weekends.
  - hanzi: 自然
    pinyin: zìrán
    pos: [noun, adjective, adverb]
    glosses: [nature, natural, naturally]
    examples:
      - zh: 人和自然的关系越来越受到重视。
        en: The relationship between people and nature is getting more attention.
      - zh: 她在照片里笑得{de}很自然。
        en: Her smile in the photo is very natural.
      - zh: 多听多说，你自然就会了。
        en: Listen and speak a lot, and you'll pick it up naturally.
  - hanzi: 森林
    pinyin: sēnlín
    pos: [noun]
    glosses: [forest]
    measureWord: 片
    examples:
      - zh: 这片森林里住着很多动物。
        en: Many animals live in this forest.
  - hanzi: 树林
    pinyin: shùlín
    pos: [noun]
    glosses: [woods, grove]
    measureWord: 片
    examples:
      - zh: 我家后面有一片小树林。
        en: There's a small wood behind my house.
  - hanzi: 植物
    pinyin: zhíwù
    pos: [noun]
    glosses: [plant]
    measureWord: 种
    examples:
      - zh: 这种植物不需要太多水。
        en: This plant doesn't need much water.
  - hanzi: 种
    pinyin: zhòng
    pos: [verb]
    glosses: [to plant, to grow]
    examples:
      - zh: 爷爷在院子里种{zhòng}了西红柿。
        en: Grandpa planted tomatoes in the yard.
  - hanzi: 棵
    pinyin: kē
    pos: [measure word]
    glosses: [(measure word for trees and plants)]
    examples:
      - zh: 这棵树已经有三百年了。
        en: This tree is three hundred years old.
  - hanzi: 叶子
    pinyin: yèzi
    pos: [noun]
    glosses: [leaf]
    measureWord: 片
    examples:
      - zh: 秋天，树上的叶子都变成了黄色。
        en: In fall, the leaves on the trees all turn yellow.
  - hanzi: 落
    pinyin: luò
    pos: [verb]
    glosses: [to fall, to land, to set (of the sun)]
    examples:
      - zh: 一只{zhī}鸟落{luò}在了窗户上。
        en: A bird landed on the window.
  - hanzi: 土
    pinyin: tǔ
    pos: [noun, adjective]
    glosses: [soil, earth, dust, unfashionable]
    examples:
      - zh: 这里的土太干{gān}了，种{zhòng}不了花{2}。
        en: The soil here is too dry to grow flowers.
  - hanzi: 江
    pinyin: jiāng
    pos: [noun]
    glosses: [large river]
    measureWord: 条
    examples:
      - zh: 这条江从我们的城市中间流过{guò}。
        en: This river flows through the middle of our city.
  - hanzi: 海洋
    pinyin: hǎiyáng
    pos: [noun]
    glosses: [ocean]
    examples:
      - zh: 海洋里还有很多我们不认识的动物。
        en: There are still many animals in the ocean that we don't know.
  - hanzi: 底
    pinyin: dǐ
    pos: [noun]
    glosses: [bottom, end (of a month or year)]
    examples:
      - zh: 这条河的水很干净，能看见河底。
        en: The water in this river is so clean that you can see the bottom.
  - hanzi: 星星
    pinyin: xīngxing
    pos: [noun]
    glosses: [star]
    measureWord: 颗
    examples:
      - zh: 在农村，晚上能看到很多星星。
        en: In the countryside you can see lots of stars at night.
  - hanzi: 抬头
    pinyin: táitóu
    pos: [verb]
    glosses: [to look up, to raise one's head]
    examples:
      - zh: 我一抬头，就看见了月亮。
        en: I looked up and saw the moon.
  - hanzi: 光
    pinyin: guāng
    pos: [noun, adjective, verb, adverb]
    glosses: [light, used up, only]
    examples:
      - zh: 早晨的光从窗户照了进来。
        en: The morning light shone in through the window.
      - zh: 树上的苹果被鸟吃光了。
        en: The birds ate all the apples on the tree.
      - zh: 别光看，快来帮忙。
        en: Don't just watch. Come and help.
  - hanzi: 老虎
    pinyin: lǎohǔ
    pos: [noun]
    glosses: [tiger]
    measureWord: 只
    examples:
      - zh: 老虎其实很会游泳。
        en: Tigers are actually good swimmers.
  - hanzi: 熊
    pinyin: xióng
    pos: [noun]
    glosses: [bear]
    measureWord: 只
    examples:
      - zh: 熊冬天要睡好几个月。
        en: Bears sleep for several months in winter.
  - hanzi: 活
    pinyin: huó
    pos: [verb, adjective, noun]
    glosses: [to live, alive, work]
    examples:
      - zh: 这|种{zhǒng}|树能活一千年。
        en: This kind of tree can live for a thousand years.
      - zh: 这条鱼还|是活的。
        en: This fish is still alive.
      - zh: 今天的活都干{gàn}完了。
        en: Today's work is all done.
  - hanzi: 死
    pinyin: sǐ
    pos: [verb, adjective, adverb]
    glosses: [to die, dead, extremely, rigid]
    examples:
      - zh: 我忘了给花{2}浇水，它们都死了。
        en: I forgot to water the flowers, and they all died.
      - zh: 爬了一天|山，我累死了。
        en: I'm dead tired after climbing all day.
  - hanzi: 生命
    pinyin: shēngmìng
    pos: [noun]
    glosses: [life (being alive)]
    examples:
      - zh: 没有水就没有生命。
        en: Without water there is no life.
