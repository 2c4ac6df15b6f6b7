title: Our planet
emblem: 湖
words:
  - hanzi: 湖
    pinyin: hú
    pos: [noun]
    glosses: [lake]
    measureWord: 个
    examples:
      - zh: 我们绕着湖走了一个小时。
        en: We walked around the lake for an hour.
  - hanzi: 河流
    pinyin: héliú
    pos: [noun]
    glosses: [river]
    measureWord: 条
    examples:
      - zh: 中国的河流大多从西向东流。
        en: Most of China's rivers flow from west to east.
  - hanzi: 沙漠
    pinyin: shāmò
    pos: [noun]
    glosses: [desert]
    measureWord: 片
    examples:
      - zh: 沙漠里白天热，晚上冷。
        en: The desert is hot by day and cold at night.
  - hanzi: 沙子
    pinyin: shāzi
    pos: [noun]
    glosses: [sand]
    examples:
      - zh: 从海边回来，鞋里全是沙子。
        en: My shoes were full of sand when I got back from the beach.
  - hanzi: 石头
    pinyin: shítou
    pos: [noun]
    glosses: [stone, rock]
    measureWord: 块
    examples:
      - zh: 我们坐在一块大石头上休息。
        en: We sat down to rest on a big rock.
  - hanzi: 陆地
    pinyin: lùdì
    pos: [noun]
    glosses: [land (not sea)]
    examples:
      - zh: 大象是陆地上最大的动物。
        en: The elephant is the largest animal on land.
  - hanzi: 树木
    pinyin: shùmù
    pos: [noun]
    glosses: [trees]
    examples:
      - zh: 山上的树木到秋天都变红了。
        en: The trees on the mountain all turn red in fall.
  - hanzi: 池
    pinyin: chí
    pos: [noun]
    glosses: [pool, pond]
    examples:
      - zh: 池里养着几条红色的鱼。
        en: A few red fish live in the pond.
  - hanzi: 资源
    pinyin: zīyuán
    pos: [noun]
    glosses: [resource]
    measureWord: 种
    examples:
      - zh: 这个地区水资源很丰富。
        en: This region is rich in water resources.
  - hanzi: 生物
    pinyin: shēngwù
    pos: [noun]
    glosses: [living thing, biology]
    measureWord: 种
    examples:
      - zh: 海洋里还有很多我们不了解的生物。
        en: The ocean still holds many creatures we know little about.
  - hanzi: 生存
    pinyin: shēngcún
    pos: [verb]
    glosses: [to survive, survival]
    examples:
      - zh: 没有水，植物无法生存。
        en: Plants can't survive without water.
  - hanzi: 人类
    pinyin: rénlèi
    pos: [noun]
    glosses: [humankind, humans, humanity, mankind]
    examples:
      - zh: 地球是人类共同的家。
        en: The earth is the shared home of humankind.
  - hanzi: 分布
    pinyin: fēnbù
    pos: [verb]
    glosses: [to be distributed, to be spread over, distribution]
    examples:
      - zh: 大熊猫主要分布在中国西部。
        en: Giant pandas are found mainly in western China.
  - hanzi: 形成
    pinyin: xíngchéng
    pos: [verb]
    glosses: [to form, to take shape]
    examples:
      - zh: 你知道雾是怎么形成的吗？
        en: Do you know how fog forms?
  - hanzi: 爱护
    pinyin: àihù
    pos: [verb]
    glosses: [to take good care of, to cherish, to protect]
    examples:
      - zh: 请爱护公园里的花草。
        en: Please take care of the flowers and grass in the park.
  - hanzi: 破坏
    pinyin: pòhuài
    pos: [verb]
    glosses: [to destroy, to damage, to ruin]
    examples:
      - zh: 发展经济不能破坏环境。
        en: Economic growth must not destroy the environment.
  - hanzi: 回收
    pinyin: huíshōu
    pos: [verb]
    glosses: [to recycle, to reclaim]
    examples:
      - zh: 玻璃和纸都可以回收。
        en: Both glass and paper can be recycled.
  - hanzi: 分类
    pinyin: fēnlèi
    pos: [verb]
    glosses: [to sort, to classify]
    examples:
      - zh: 扔垃圾之前请先分类。
        en: Please sort your trash before throwing it out.
  - hanzi: 一次性
    pinyin: yícìxìng
    pos: [adjective]
    glosses: [disposable, one-time]
    examples:
      - zh: 请少用一次性筷子。
        en: Please use fewer disposable chopsticks.
  - hanzi: 危害
    pinyin: wēihài
    pos: [verb]
    glosses: [to harm, to endanger]
    examples:
      - zh: 空气污染危害人们的健康。
        en: Air pollution endangers people's health.
  - hanzi: 威胁
    pinyin: wēixié
    pos: [verb]
    glosses: [to threaten, threat]
    examples:
      - zh: 塑料垃圾威胁着海洋生物。
        en: Plastic waste threatens marine life.
  - hanzi: 燃烧
    pinyin: ránshāo
    pos: [verb]
    glosses: [to burn]
    examples:
      - zh: 森林里的大火燃烧了三天。
        en: The forest fire burned for three days.
  - hanzi: 吸收
    pinyin: xīshōu
    pos: [verb]
    glosses: [to absorb]
    examples:
      - zh: 植物通过根吸收水分。
        en: Plants absorb water through their roots.
  - hanzi: 提倡
    pinyin: tíchàng
    pos: [verb]
    glosses: [to advocate, to encourage, to promote]
    examples:
      - zh: 政府提倡大家骑车出行。
        en: The government encourages people to get around by bike.
  - hanzi: 无限
    pinyin: wúxiàn
    pos: [adjective]
    glosses: [unlimited, infinite, endless]
    examples:
      - zh: 孩子的未来有无限可能。
        en: A child's future holds unlimited possibilities.
