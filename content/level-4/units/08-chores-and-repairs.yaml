title: Chores and repairs
emblem: 修
words:
  - hanzi: 收拾
    pinyin: shōushi
    pos: [verb]
    glosses: [to tidy up, to pack, to clean up]
    examples:
      - zh: 吃完饭，我来收拾桌子。
        en: I'll clear the table after we eat.
  - hanzi: 整理
    pinyin: zhěnglǐ
    pos: [verb]
    glosses: [to sort out, to organize]
    examples:
      - zh: 我花了一上午整理旧照片。
        en: I spent the whole morning sorting old photos.
  - hanzi: 乱
    pinyin: luàn
    pos: [adjective, adverb]
    glosses: [messy, carelessly]
    examples:
      - zh: 你的房间怎么这么乱？
        en: Why is your room such a mess?
      - zh: 别乱放东西。
        en: Don't leave things lying around.
  - hanzi: 擦
    pinyin: cā
    pos: [verb]
    glosses: [to wipe]
    examples:
      - zh: 请把桌子擦干净。
        en: Please wipe the table clean.
  - hanzi: 扔
    pinyin: rēng
    pos: [verb]
    glosses: [to throw, to throw away]
    examples:
      - zh: 这些旧报纸可以扔了。
        en: These old newspapers can be thrown out.
  - hanzi: 垃圾
    pinyin: lājī
    pos: [noun]
    glosses: [trash, garbage, rubbish]
    measureWord: 袋
    examples:
      - zh: 出门的时候把垃圾带下去。
        en: Take the trash down when you go out.
  - hanzi: 桶
    pinyin: tǒng
    pos: [noun]
    glosses: [bucket, barrel]
    measureWord: 个
    examples:
      - zh: 帮我提一桶水过来。
        en: Bring me a bucket of water.
  - hanzi: 挂
    pinyin: guà
    pos: [verb]
    glosses: [to hang, to hang up]
    examples:
      - zh: 把大衣挂在门后面吧。
        en: Hang your coat behind the door.
  - hanzi: 干
    pinyin: gān
    pos: [adjective, noun]
    glosses: [dry, in vain]
    examples:
      - zh: 昨天洗的衣服还没干{gān}。
        en: The clothes I washed yesterday aren't dry yet.
  - hanzi: 毛巾
    pinyin: máojīn
    pos: [noun]
    glosses: [towel]
    measureWord: 条
    examples:
      - zh: 快用毛巾擦擦头发。
        en: Quick, dry your hair with a towel.
  - hanzi: 牙膏
    pinyin: yágāo
    pos: [noun]
    glosses: [toothpaste]
    measureWord: 支
    examples:
      - zh: 牙膏快用完了，记得买。
        en: We're almost out of toothpaste. Remember to buy some.
  - hanzi: 修
    pinyin: xiū
    pos: [verb]
    glosses: [to fix, to repair, to build]
    examples:
      - zh: 我的自行车修好了吗？
        en: Has my bike been fixed?
  - hanzi: 修理
    pinyin: xiūlǐ
    pos: [verb]
    glosses: [to repair (a machine)]
    examples:
      - zh: 空调坏了，得{děi}找人来修理。
        en: The air conditioner is broken. We need someone to repair it.
  - hanzi: 师傅
    pinyin: shīfu
    pos: [noun]
    glosses: [skilled worker, (polite address for a driver or tradesperson), master]
    measureWord: 位
    examples:
      - zh: 师傅，这台洗衣机还能修吗？
        en: Sir, can this washing machine still be fixed?
  - hanzi: 上门
    pinyin: shàngmén
    pos: [verb]
    glosses: [to come to one's home]
    examples:
      - zh: 师傅明天上午上门修冰箱。
        en: The repairman will come tomorrow morning to fix the fridge.
  - hanzi: 台
    pinyin: tái
    pos: [measure word, noun]
    glosses: [(measure word for machines), stage, counter, platform, (measure word for operations and shows)]
    examples:
      - zh: 这台电视已经用了十年了。
        en: This TV has been in use for ten years.
  - hanzi: 弄
    pinyin: nòng
    pos: [verb]
    glosses: [to do, to make, to handle, to get]
    examples:
      - zh: 谁把我的电脑弄坏了？
        en: Who broke my computer?
  - hanzi: 抬
    pinyin: tái
    pos: [verb]
    glosses: [to lift, to carry (together)]
    examples:
      - zh: 沙发太重{zhòng}了，我们一起抬吧。
        en: The sofa is too heavy. Let's lift it together.
  - hanzi: 推
    pinyin: tuī
    pos: [verb]
    glosses: [to push, to shift (blame), to put off]
    examples:
      - zh: 这个门要往里推。
        en: You have to push this door inward.
  - hanzi: 拉
    pinyin: lā
    pos: [verb]
    glosses: [to pull, to haul, to play (a bowed instrument)]
    examples:
      - zh: 我拉了半天，门也没开。
        en: I pulled for ages, but the door wouldn't open.
  - hanzi: 底下
    pinyin: dǐxia
    pos: [noun]
    glosses: [under, beneath]
    examples:
      - zh: 床底下也要打扫。
        en: You need to clean under the bed too.
  - hanzi: 掉
    pinyin: diào
    pos: [verb]
    glosses: [to drop, to fall, (marks removal after a verb)]
    examples:
      - zh: 钥匙掉到沙发后面了。
        en: The keys fell behind the sofa.
  - hanzi: 干活儿
    pinyin: gànhuór
    pos: [verb]
    glosses: [to work, to do chores]
    examples:
      - zh: 别玩手机了，快来干活儿！
        en: Stop playing on your phone and come do some work!
  - hanzi: 力气
    pinyin: lìqi
    pos: [noun]
    glosses: [strength, physical power]
    examples:
      - zh: 你力气大，这个箱子你来搬。
        en: You're strong, so you carry this box.
