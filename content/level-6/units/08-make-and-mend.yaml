title: Make and mend
emblem: 补
words:
  - hanzi: 补
    pinyin: bǔ
    pos: [verb]
    glosses: [to mend, to make up for, to patch]
    examples:
      - zh: 裤子破了，妈妈帮我补好了。
        en: My pants tore and Mom mended them.
  - hanzi: 针
    pinyin: zhēn
    pos: [noun]
    glosses: [needle, injection, hand (of a clock)]
    measureWord: 根
    examples:
      - zh: 屋里安静得{de}连针掉了都能听见。
        en: The room was so quiet you could hear a pin drop.
  - hanzi: 线
    pinyin: xiàn
    pos: [noun, measure word]
    glosses: [thread, line, (measure word for a glimmer of hope), wire, route]
    examples:
      - zh: 奶奶找来针和线，帮我补衣服。
        en: Grandma got a needle and thread to mend my clothes.
      - zh: 只要有一线希望，就不能放弃。
        en: As long as there's a glimmer of hope, we can't give up.
  - hanzi: 布
    pinyin: bù
    pos: [noun]
    glosses: [cloth, to spread over]
    measureWord: 块
    examples:
      - zh: 这块布够做一条裙子。
        en: This piece of cloth is enough for a skirt.
  - hanzi: 胶带
    pinyin: jiāodài
    pos: [noun]
    glosses: [adhesive tape, tape]
    measureWord: 卷
    examples:
      - zh: 请用胶带把箱子粘好。
        en: Please tape the box shut.
  - hanzi: 胶水
    pinyin: jiāoshuǐ
    pos: [noun]
    glosses: [glue]
    measureWord: 瓶
    examples:
      - zh: 我用胶水把照片粘在了表格上。
        en: I glued the photo onto the form.
  - hanzi: 粘
    pinyin: zhān
    pos: [verb]
    glosses: [to stick, to glue]
    examples:
      - zh: 这种糖果有点儿粘牙。
        en: This candy sticks to your teeth a bit.
  - hanzi: 折
    pinyin: zhé
    pos: [verb]
    glosses: [to fold, to snap, to discount, tenths of the full price (after a number)]
    examples:
      - zh: 她用纸折{zhé}了一只{zhī}小船。
        en: She folded a little boat out of paper.
  - hanzi: 卷
    pinyin: juǎn
    pos: [verb, noun, measure word]
    traditional: 捲
    glosses: [to roll up, roll]
    examples:
      - zh: 他卷{juǎn}起袖子就开始干活儿。
        en: He rolled up his sleeves and got to work.
      - zh: 帮我买两卷{juǎn}胶带。
        en: Buy me two rolls of tape.
  - hanzi: 编
    pinyin: biān
    pos: [verb]
    glosses: [to weave, to make up, to compile]
    examples:
      - zh: 奶奶用竹子编了一把椅子。
        en: Grandma wove a chair out of bamboo.
  - hanzi: 解
    pinyin: jiě
    pos: [verb]
    glosses: [to untie, to solve]
    examples:
      - zh: 这道题我解了半天也没解出来。
        en: I spent ages on this problem and still couldn't solve it.
  - hanzi: 割
    pinyin: gē
    pos: [verb]
    glosses: [to cut, to mow]
    examples:
      - zh: 我的手被玻璃割破了。
        en: I cut my hand on the glass.
  - hanzi: 扎
    pinyin: zhā
    pos: [verb]
    glosses: [to prick, to stick into]
    examples:
      - zh: 小心，别让玻璃扎了脚。
        en: Careful, don't get glass in your foot.
  - hanzi: 刺
    pinyin: cì
    pos: [verb, noun]
    glosses: [to prick, thorn, fish bone]
    examples:
      - zh: 我的手被针刺了一下。
        en: I pricked my hand on a needle.
      - zh: 这种鱼刺多，慢点儿吃。
        en: This fish is bony, so eat slowly.
  - hanzi: 吊
    pinyin: diào
    pos: [verb]
    glosses: [to hang, to hoist]
    examples:
      - zh: 客厅中央吊着一个大灯。
        en: A big lamp hangs in the middle of the living room.
  - hanzi: 搭
    pinyin: dā
    pos: [verb]
    glosses: [to put up, to build, to take (a ride), to drape]
    examples:
      - zh: 孩子们在树上搭了个小屋。
        en: The children built a little hut in the tree.
  - hanzi: 松
    pinyin: sōng
    pos: [adjective, verb]
    glosses: [loose, to loosen, to let go]
    examples:
      - zh: 瘦了以后，裤子有点儿松。
        en: My pants are a bit loose since I lost weight.
      - zh: 抓紧我，千万别松手。
        en: Hold on tight and don't let go.
  - hanzi: 牢
    pinyin: láo
    pos: [noun, adjective]
    glosses: [firm, secure, prison]
    examples:
      - zh: 多复习几遍才|能记|得{de}|牢。
        en: You need to review several times for it to stick.
      - zh: 他因为偷东西坐了两年牢。
        en: He spent two years in prison for theft.
  - hanzi: 结实
    pinyin: jiēshi
    pos: [adjective]
    glosses: [sturdy, strong, solid]
    examples:
      - zh: 这把椅子很结实，放心坐吧。
        en: This chair is sturdy, so go ahead and sit.
  - hanzi: 歪
    pinyin: wāi
    pos: [adjective]
    glosses: [crooked, askew]
    examples:
      - zh: 墙上的画挂歪了。
        en: The picture on the wall is hanging crooked.
  - hanzi: 损坏
    pinyin: sǔnhuài
    pos: [verb]
    glosses: [to damage (an object), to break]
    examples:
      - zh: 货物在运输中损坏了。
        en: The goods were damaged in transit.
  - hanzi: 备用
    pinyin: bèiyòng
    pos: [verb]
    glosses: [to keep in reserve, spare, backup]
    examples:
      - zh: 我把备用钥匙放在邻居家。
        en: I keep the spare key at my neighbor's.
  - hanzi: 用处
    pinyin: yòngchù
    pos: [noun]
    glosses: [use, usefulness]
    examples:
      - zh: 别扔，这个盒子还有用处。
        en: Don't throw it out; this box still has its uses.
  - hanzi: 散
    pinyin: sǎn
    pos: [verb]
    glosses: [to come loose, to fall apart]
    examples:
      - zh: 包裹没包好，在路上散{sǎn}了。
        en: The parcel was badly wrapped and came apart on the way.
