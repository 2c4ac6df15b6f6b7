title: Chores and cleaning
emblem: 洁
words:
  - hanzi: 清理
    pinyin: qīnglǐ
    pos: [verb]
    glosses: [to clear out, to tidy up, to clean up]
    examples:
      - zh: 我花了一下午清理冰箱。
        en: I spent the afternoon clearing out the fridge.
  - hanzi: 清洗
    pinyin: qīngxǐ
    pos: [verb]
    glosses: [to wash, to clean]
    examples:
      - zh: 空调需要定期清洗。
        en: Air conditioners need regular cleaning.
  - hanzi: 清扫
    pinyin: qīngsǎo
    pos: [verb]
    glosses: [to sweep up]
    examples:
      - zh: 工人天一亮就开始清扫街道。
        en: Workers start sweeping the streets at daybreak.
  - hanzi: 清洁
    pinyin: qīngjié
    pos: [adjective]
    glosses: [clean, to clean]
    examples:
      - zh: 请保持车厢清洁。
        en: Please keep the train car clean.
  - hanzi: 灰尘
    pinyin: huīchén
    pos: [noun]
    glosses: [dust]
    examples:
      - zh: 书架上落{luò}满了灰尘。
        en: The bookshelf is covered in dust.
  - hanzi: 洗漱
    pinyin: xǐshù
    pos: [verb]
    glosses: [to wash up and brush one's teeth]
    examples:
      - zh: 我早上洗漱只{zhǐ}|要五分钟。
        en: It takes me just five minutes to wash up in the morning.
  - hanzi: 晾
    pinyin: liàng
    pos: [verb]
    glosses: [to hang out to dry, to air]
    examples:
      - zh: 把洗好的衣服晾在阳台上吧。
        en: Hang the laundry out on the balcony.
  - hanzi: 拖
    pinyin: tuō
    pos: [verb]
    glosses: [to drag, to mop, to put off]
    examples:
      - zh: 她拖着行李箱走出了车站。
        en: She walked out of the station dragging her suitcase.
  - hanzi: 铺
    pinyin: pū
    pos: [verb]
    glosses: [to spread, to lay, to pave]
    examples:
      - zh: 她在草地上铺了一块布。
        en: She spread a cloth on the grass.
  - hanzi: 摆
    pinyin: bǎi
    pos: [verb]
    glosses: [to set out, to arrange, to sway, to wave]
    examples:
      - zh: 桌子上摆满了好吃的菜。
        en: The table is laid with delicious dishes.
  - hanzi: 摆放
    pinyin: bǎifàng
    pos: [verb]
    glosses: [to place, to lay out]
    examples:
      - zh: 请把鞋摆放整齐。
        en: Please line the shoes up neatly.
  - hanzi: 布置
    pinyin: bùzhì
    pos: [verb]
    glosses: [to decorate, to assign, to arrange]
    examples:
      - zh: 同学们正在布置教室。
        en: The students are decorating the classroom.
  - hanzi: 通风
    pinyin: tōngfēng
    pos: [verb]
    glosses: [to ventilate, to air]
    examples:
      - zh: 房间要经常开窗通风。
        en: Open the windows often to air the room.
  - hanzi: 泡
    pinyin: pào
    pos: [noun, verb]
    glosses: [to soak, to steep, bubble, blister]
    examples:
      - zh: 我给您泡杯茶吧。
        en: Let me make you a cup of tea.
      - zh: 走了一天，脚上起了个泡。
        en: I got a blister from walking all day.
  - hanzi: 喷
    pinyin: pēn
    pos: [verb]
    glosses: [to spray, to spurt]
    examples:
      - zh: 她出门前喷了点儿香水。
        en: She sprayed on a little perfume before going out.
  - hanzi: 泼
    pinyin: pō
    pos: [verb]
    glosses: [to splash, to throw (liquid)]
    examples:
      - zh: 他不小心把咖啡泼到了键盘上。
        en: He accidentally splashed coffee on the keyboard.
  - hanzi: 拾
    pinyin: shí
    pos: [verb]
    glosses: [to pick up]
    examples:
      - zh: 她弯腰拾起了路边的垃圾。
        en: She bent down and picked up the litter by the road.
  - hanzi: 塞
    pinyin: sāi
    pos: [verb, noun]
    glosses: [to stuff, to squeeze in, stopper]
    examples:
      - zh: 奶奶往我包里塞了两个苹果。
        en: Grandma stuffed two apples into my bag.
      - zh: 这个瓶|塞太紧了。
        en: This bottle's stopper is too tight.
  - hanzi: 净
    pinyin: jìng
    pos: [adjective, adverb]
    glosses: [clean, net, nothing but]
    examples:
      - zh: 吃饭前要把手洗净。
        en: Wash your hands clean before eating.
      - zh: 别净说好听的，快干活儿吧。
        en: Enough of the sweet talk. Get to work.
  - hanzi: 杂
    pinyin: zá
    pos: [adjective]
    glosses: [mixed, miscellaneous]
    examples:
      - zh: 他看的书很杂，什么类型都有。
        en: His reading is very mixed, with books of every kind.
  - hanzi: 多余
    pinyin: duōyú
    pos: [verb, adjective]
    glosses: [unnecessary, to be surplus, extra, spare]
    examples:
      - zh: 看来我的担心是多余的。
        en: It seems my worries were unnecessary.
      - zh: 你有多余的笔吗？
        en: Do you have a spare pen?
  - hanzi: 气味
    pinyin: qìwèi
    pos: [noun]
    glosses: [smell, odor, scent]
    examples:
      - zh: 狗能记住主人的气味。
        en: Dogs can remember their owner's smell.
  - hanzi: 散发
    pinyin: sànfā
    pos: [verb]
    glosses: [to give off, to hand out]
    examples:
      - zh: 刚烤好的面包散发着香味。
        en: The freshly baked bread gives off a lovely smell.
  - hanzi: 轮流
    pinyin: lúnliú
    pos: [verb]
    glosses: [to take turns]
    examples:
      - zh: 路太远，我们俩轮流开车。
        en: It's a long way, so we take turns driving.
