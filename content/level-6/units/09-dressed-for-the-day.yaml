title: Dressed for the day
emblem: 棉
words:
  - hanzi: 款式
    pinyin: kuǎnshì
    pos: [noun]
    glosses: [style, design]
    examples:
      - zh: 我喜欢这个款式，有别的颜色吗？
        en: I like this style. Do you have it in other colors?
  - hanzi: 时尚
    pinyin: shíshàng
    pos: [noun, adjective]
    glosses: [fashion, fashionable, stylish]
    examples:
      - zh: 她穿得{de}既时尚又大方。
        en: She dresses with both style and taste.
  - hanzi: 搭配
    pinyin: dāpèi
    pos: [verb, adjective]
    glosses: [to pair, to match, well matched]
    examples:
      - zh: 白衬衫很容易搭配裤子。
        en: A white shirt is easy to pair with pants.
  - hanzi: 羽绒服
    pinyin: yǔróngfú
    pos: [noun]
    glosses: [down jacket]
    measureWord: 件
    examples:
      - zh: 去东北一定要带羽绒服。
        en: Be sure to take a down jacket to the northeast.
  - hanzi: 背心
    pinyin: bèixīn
    pos: [noun]
    glosses: [vest, tank top]
    measureWord: 件
    examples:
      - zh: 爷爷夏天总穿一件白背心。
        en: Grandpa always wears a white tank top in summer.
  - hanzi: 内衣
    pinyin: nèiyī
    pos: [noun]
    glosses: [underwear]
    measureWord: 件
    examples:
      - zh: 内衣最好每天换洗。
        en: It's best to change and wash underwear daily.
  - hanzi: 袖子
    pinyin: xiùzi
    pos: [noun]
    glosses: [sleeve]
    measureWord: 只
    examples:
      - zh: 这件衬衫的袖子有点儿短。
        en: This shirt's sleeves are a bit short.
  - hanzi: 保暖
    pinyin: bǎonuǎn
    pos: [verb]
    glosses: [to keep warm]
    examples:
      - zh: 明天降温，出门注意保暖。
        en: It's turning cold tomorrow, so dress warmly.
  - hanzi: 棉
    pinyin: mián
    pos: [noun]
    glosses: [cotton]
    examples:
      - zh: 婴儿的衣服最好是纯棉的。
        en: Baby clothes are best made of pure cotton.
  - hanzi: 纯
    pinyin: chún
    pos: [adjective, adverb]
    glosses: [pure, purely]
    examples:
      - zh: 这件衬衫是纯棉的。
        en: This shirt is pure cotton.
  - hanzi: 材质
    pinyin: cáizhì
    pos: [noun]
    glosses: [material, texture]
    examples:
      - zh: 这件大衣是什么材质的？
        en: What material is this coat made of?
  - hanzi: 柔软
    pinyin: róuruǎn
    pos: [adjective]
    glosses: [soft]
    examples:
      - zh: 兔子的毛摸起来很柔软。
        en: The rabbit's fur feels very soft.
  - hanzi: 弹性
    pinyin: tánxìng
    pos: [noun]
    glosses: [elasticity, flexibility]
    examples:
      - zh: 这条裤子很有弹性，适合运动。
        en: These pants are stretchy and good for sports.
  - hanzi: 尺寸
    pinyin: chǐcùn
    pos: [noun]
    glosses: [size, dimensions]
    examples:
      - zh: 买家具前先量{liáng}好尺寸。
        en: Take the measurements before buying furniture.
  - hanzi: 定制
    pinyin: dìngzhì
    pos: [verb]
    glosses: [to have custom-made, to customize]
    examples:
      - zh: 他定制了一套西装。
        en: He had a suit custom-made.
  - hanzi: 披
    pinyin: pī
    pos: [verb]
    glosses: [to drape over the shoulders]
    examples:
      - zh: 外面冷，披件外套再出去。
        en: It's cold out, so throw a coat over your shoulders first.
  - hanzi: 鲜艳
    pinyin: xiānyàn
    pos: [adjective]
    glosses: [brightly colored, colorful, vivid]
    examples:
      - zh: 孩子们都喜欢鲜艳的颜色。
        en: Children all like bright colors.
  - hanzi: 棕色
    pinyin: zōngsè
    pos: [noun]
    glosses: [brown]
    examples:
      - zh: 她有一双棕色的大眼睛。
        en: She has big brown eyes.
  - hanzi: 朴素
    pinyin: pǔsù
    pos: [adjective]
    glosses: [plain, simple]
    examples:
      - zh: 这位教授穿得{de}很朴素。
        en: This professor dresses very plainly.
  - hanzi: 过时
    pinyin: guòshí
    pos: [verb, adjective]
    glosses: [outdated, to be past the set time, out of date, old-fashioned]
    examples:
      - zh: 这种款式早就过时了。
        en: This style went out of fashion long ago.
      - zh: 八点准时出发，过时不等。
        en: We leave at eight sharp and won't wait past that.
  - hanzi: 潮流
    pinyin: cháoliú
    pos: [noun]
    glosses: [trend, tide]
    examples:
      - zh: 低碳生活已经成为一种潮流。
        en: Low-carbon living has become a trend.
  - hanzi: 新款
    pinyin: xīnkuǎn
    pos: [noun]
    glosses: [new model, new style]
    examples:
      - zh: 这件大衣是今年的新款。
        en: This coat is this year's new style.
  - hanzi: 显
    pinyin: xiǎn
    pos: [adjective, verb]
    glosses: [to make one look, to show, noticeable]
    examples:
      - zh: 穿黑色的衣服显瘦。
        en: Black clothes make you look slim.
      - zh: 药刚吃了一天，效果还不显。
        en: After just one day on the medicine, the effect isn't noticeable yet.
  - hanzi: 场合
    pinyin: chǎnghé
    pos: [noun]
    glosses: [occasion]
    examples:
      - zh: 正式场合最好穿西装。
        en: It's best to wear a suit on formal occasions.
