title: Pets and wild animals
emblem: 宠
words:
  - hanzi: 宠物
    pinyin: chǒngwù
    pos: [noun]
    glosses: [pet]
    measureWord: 只
    examples:
      - zh: 房东不允许我们养宠物。
        en: The landlord doesn't let us keep pets.
  - hanzi: 喂
    sense: 2
    pinyin: wèi
    pos: [verb]
    traditional: 餵
    glosses: [to feed]
    examples:
      - zh: 我出差时，你能帮我喂{2}猫吗？
        en: Could you feed my cat while I'm away on business?
  - hanzi: 主人
    pinyin: zhǔrén
    pos: [noun]
    glosses: [owner, host]
    measureWord: 位
    examples:
      - zh: 这只{zhī}狗在门口等它的主人。
        en: This dog is waiting at the door for its owner.
  - hanzi: 尾巴
    pinyin: wěiba
    pos: [noun]
    glosses: [tail]
    measureWord: 条
    examples:
      - zh: 小狗一看见我就摇尾巴。
        en: The puppy wags its tail as soon as it sees me.
  - hanzi: 兔子
    pinyin: tùzi
    pos: [noun]
    glosses: [rabbit]
    measureWord: 只
    examples:
      - zh: 这只{zhī}兔子的耳朵真长{cháng}。
        en: This rabbit has really long ears.
  - hanzi: 猴子
    pinyin: hóuzi
    pos: [noun]
    glosses: [monkey]
    measureWord: 只
    examples:
      - zh: 猴子抢走了我的香蕉。
        en: A monkey snatched my banana.
  - hanzi: 大象
    pinyin: dàxiàng
    pos: [noun]
    glosses: [elephant]
    measureWord: 头
    examples:
      - zh: 大象用鼻子吸水洗澡。
        en: Elephants suck up water with their trunks to bathe.
  - hanzi: 猪
    pinyin: zhū
    pos: [noun]
    glosses: [pig]
    measureWord: 头
    examples:
      - zh: 外婆家养了两头猪。
        en: Grandma keeps two pigs.
  - hanzi: 鸭子
    pinyin: yāzi
    pos: [noun]
    glosses: [duck]
    measureWord: 只
    examples:
      - zh: 几只{zhī}鸭子在湖里游来游去。
        en: A few ducks are swimming around on the lake.
  - hanzi: 蛇
    pinyin: shé
    pos: [noun]
    glosses: [snake]
    measureWord: 条
    examples:
      - zh: 草里有一条蛇，别过去{1}！
        en: There's a snake in the grass. Don't go over there!
  - hanzi: 虫子
    pinyin: chóngzi
    pos: [noun]
    glosses: [bug, worm, insect]
    measureWord: 只
    examples:
      - zh: 这个苹果里有虫子！
        en: There's a worm in this apple!
  - hanzi: 昆虫
    pinyin: kūnchóng
    pos: [noun]
    glosses: [insect]
    measureWord: 种
    examples:
      - zh: 昆虫都有六条腿。
        en: All insects have six legs.
  - hanzi: 蝴蝶
    pinyin: húdié
    pos: [noun]
    glosses: [butterfly]
    measureWord: 只
    examples:
      - zh: 一只{zhī}蝴蝶落{luò}在了花上。
        en: A butterfly landed on the flower.
  - hanzi: 翅膀
    pinyin: chìbǎng
    pos: [noun]
    glosses: [wing]
    examples:
      - zh: 这只{zhī}小鸟的翅膀受伤了。
        en: This little bird has hurt its wing.
  - hanzi: 匹
    pinyin: pǐ
    pos: [measure word]
    glosses: [(measure word for horses)]
    examples:
      - zh: 草地上有两匹白马。
        en: There are two white horses in the meadow.
  - hanzi: 摇
    pinyin: yáo
    pos: [verb]
    glosses: [to shake, to wag]
    examples:
      - zh: 这瓶果汁喝之前要摇一摇。
        en: Shake this juice before drinking it.
  - hanzi: 追
    pinyin: zhuī
    pos: [verb]
    glosses: [to chase, to pursue]
    examples:
      - zh: 小狗追着球跑。
        en: The puppy is chasing the ball.
  - hanzi: 抓
    pinyin: zhuā
    pos: [verb]
    glosses: [to grab, to catch, to scratch, to arrest]
    examples:
      - zh: 孩子们在河里抓鱼。
        en: The children are catching fish in the river.
  - hanzi: 藏
    pinyin: cáng
    pos: [verb]
    glosses: [to hide]
    examples:
      - zh: 弟弟把糖藏在床底下。
        en: My little brother hid the candy under the bed.
  - hanzi: 胆小
    pinyin: dǎnxiǎo
    pos: [adjective]
    glosses: [timid, cowardly, shy]
    examples:
      - zh: 我家的猫很胆小，一见人就躲。
        en: Our cat is timid and hides whenever it sees anyone.
  - hanzi: 特有
    pinyin: tèyǒu
    pos: [adjective]
    glosses: [unique to, peculiar to]
    examples:
      - zh: 大熊猫是中国特有|的动物。
        en: The giant panda is unique to China.
  - hanzi: 特征
    pinyin: tèzhēng
    pos: [noun]
    glosses: [characteristic, distinguishing feature, trait]
    measureWord: 个
    examples:
      - zh: 长{cháng}鼻子是大象最明显的特征。
        en: A long trunk is the elephant's most obvious feature.
  - hanzi: 种类
    pinyin: zhǒnglèi
    pos: [noun]
    glosses: [kind, variety, type, category]
    examples:
      - zh: 这家店的茶种类很多。
        en: This shop has many kinds of tea.
