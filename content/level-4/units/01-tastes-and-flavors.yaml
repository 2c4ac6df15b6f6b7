title: Tastes and flavors
emblem: 味
words:
  - hanzi: 味道
    pinyin: wèidào
    pos: [noun]
    glosses: [taste, flavor, smell]
    examples:
      - zh: 这个菜的味道跟我妈妈做的一样。
        en: This dish tastes just like my mom's.
  - hanzi: 辣
    pinyin: là
    pos: [adjective]
    glosses: [spicy, hot]
    examples:
      - zh: 成都菜很好吃，就是太辣了。
        en: Chengdu food is delicious, only it's too spicy.
  - hanzi: 咸
    pinyin: xián
    pos: [adjective]
    glosses: [salty]
    examples:
      - zh: 汤有点儿咸，再加点儿水吧。
        en: The soup is a bit salty. Add some more water.
  - hanzi: 酸
    pinyin: suān
    pos: [adjective]
    glosses: [sour, sore (of muscles)]
    examples:
      - zh: 这些葡萄还没熟，酸极了。
        en: These grapes aren't ripe yet and are terribly sour.
  - hanzi: 苦
    pinyin: kǔ
    pos: [adjective]
    glosses: [bitter, hard (of life), hardship]
    examples:
      - zh: 咖啡不加糖太苦了。
        en: Coffee without sugar is too bitter.
  - hanzi: 香
    pinyin: xiāng
    pos: [adjective]
    glosses: [fragrant, smelling delicious, sound (of sleep)]
    examples:
      - zh: 好香啊，你在做什么菜？
        en: That smells so good! What are you cooking?
  - hanzi: 鲜
    pinyin: xiān
    pos: [adjective]
    glosses: [fresh and savory]
    examples:
      - zh: 刚做好的鱼汤特别鲜。
        en: Freshly made fish soup is especially savory.
  - hanzi: 味
    pinyin: wèi
    pos: [noun]
    glosses: [taste, smell]
    examples:
      - zh: 这种饼干有牛奶味。
        en: These cookies have a milky taste.
  - hanzi: 闻
    pinyin: wén
    pos: [verb]
    glosses: [to smell, to sniff]
    examples:
      - zh: 你闻一下，这牛奶是不是坏了？
        en: Smell this. Has the milk gone bad?
  - hanzi: 厨房
    pinyin: chúfáng
    pos: [noun]
    glosses: [kitchen]
    measureWord: 间
    examples:
      - zh: 爸爸在厨房里忙了一个下午。
        en: Dad was busy in the kitchen all afternoon.
  - hanzi: 汤
    pinyin: tāng
    pos: [noun]
    glosses: [soup]
    measureWord: 碗
    examples:
      - zh: 广州人喜欢饭前喝汤。
        en: People in Guangzhou like to have soup before a meal.
  - hanzi: 盐
    pinyin: yán
    pos: [noun]
    glosses: [salt]
    examples:
      - zh: 汤里好像忘了放盐。
        en: I think I forgot to put salt in the soup.
  - hanzi: 油
    pinyin: yóu
    pos: [noun]
    glosses: [oil, gasoline, greasy]
    examples:
      - zh: 做这个菜要少放油。
        en: Use only a little oil for this dish.
  - hanzi: 烤
    pinyin: kǎo
    pos: [verb]
    glosses: [to roast, to bake]
    examples:
      - zh: 刚烤好的面包又香又甜。
        en: Freshly baked bread is fragrant and sweet.
  - hanzi: 熟
    pinyin: shú/shóu
    pos: [adjective]
    glosses: [cooked, ripe, familiar]
    examples:
      - zh: 饺子熟了，快来吃吧。
        en: The dumplings are done. Come and eat.
  - hanzi: 生
    sense: 2
    pinyin: shēng
    pos: [adjective, adverb]
    glosses: [raw, unripe, unfamiliar]
    examples:
      - zh: 这块肉里面还|是生{2}的。
        en: This meat is still raw inside.
  - hanzi: 刀
    pinyin: dāo
    pos: [noun]
    glosses: [knife]
    measureWord: 把
    examples:
      - zh: 这把刀很快，用的时候小心点儿。
        en: This knife is sharp. Be careful when you use it.
  - hanzi: 西红柿
    pinyin: xīhóngshì
    pos: [noun]
    glosses: [tomato]
    measureWord: 个
    examples:
      - zh: 我只{zhǐ}会做西红柿鸡蛋汤。
        en: The only thing I can make is tomato and egg soup.
  - hanzi: 厨师
    pinyin: chúshī
    pos: [noun]
    glosses: [chef, cook]
    measureWord: 位
    examples:
      - zh: 这家餐厅的厨师是从法国来的。
        en: The chef at this restaurant is from France.
  - hanzi: 做法
    pinyin: zuòfǎ
    pos: [noun]
    glosses: [way of doing or making, recipe]
    measureWord: 种
    examples:
      - zh: 这个菜的做法很简单。
        en: This dish is very simple to make.
  - hanzi: 稍微
    pinyin: shāowēi
    pos: [adverb]
    glosses: [slightly, a little]
    examples:
      - zh: 再稍微加一点儿盐就好了。
        en: Just add a tiny bit more salt and it'll be right.
  - hanzi: 少量
    pinyin: shǎoliàng
    pos: [adjective]
    glosses: [a small amount of]
    examples:
      - zh: 最后放入少量的糖。
        en: Finally, add a small amount of sugar.
  - hanzi: 凉
    pinyin: liáng
    pos: [adjective]
    glosses: [cool, cold]
    examples:
      - zh: 快吃吧，菜都凉了。
        en: Eat up, the food is getting cold.
