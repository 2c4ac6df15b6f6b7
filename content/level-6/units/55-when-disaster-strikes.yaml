title: When disaster strikes
emblem: 灾
words:
  - hanzi: 灾害
    pinyin: zāihài
    pos: [noun]
    glosses: [disaster (natural), calamity]
    examples:
      - zh: 台风是沿海常见的自然灾害。
        en: Typhoons are a common natural disaster along the coast.
  - hanzi: 灾难
    pinyin: zāinàn
    pos: [noun]
    glosses: [catastrophe, suffering, disaster]
    measureWord: 场
    examples:
      - zh: 战争给人民带来了巨大的灾难。
        en: The war brought enormous suffering to the people.
  - hanzi: 灾
    pinyin: zāi
    pos: [noun]
    glosses: [disaster]
    examples:
      - zh: 那年家乡受了灾，粮食不够吃。
        en: Disaster struck my hometown that year and food ran short.
  - hanzi: 台风
    pinyin: táifēng
    pos: [noun]
    glosses: [typhoon]
    measureWord: 场
    examples:
      - zh: 台风要来了，请关好门窗。
        en: A typhoon is coming; please shut doors and windows.
  - hanzi: 洪水
    pinyin: hóngshuǐ
    pos: [noun]
    glosses: [flood]
    measureWord: 场
    examples:
      - zh: 洪水淹没了大|片农田。
        en: The flood submerged vast areas of farmland.
  - hanzi: 干旱
    pinyin: gānhàn
    pos: [adjective]
    glosses: [arid, drought-stricken, drought, dry]
    examples:
      - zh: 这种植物适合在干旱地区生长。
        en: This plant is suited to arid regions.
  - hanzi: 旱灾
    pinyin: hànzāi
    pos: [noun]
    glosses: [drought (as a disaster)]
    measureWord: 场
    examples:
      - zh: 这场旱灾使粮食产量减少了一半。
        en: The drought cut the grain harvest by half.
  - hanzi: 火灾
    pinyin: huǒzāi
    pos: [noun]
    glosses: [fire (disaster)]
    measureWord: 场
    examples:
      - zh: 发生火灾时不要乘坐电梯。
        en: Do not use the elevator in a fire.
  - hanzi: 爆炸
    pinyin: bàozhà
    pos: [verb]
    glosses: [to explode, explosion]
    examples:
      - zh: 电池遇到高温可能爆炸。
        en: Batteries may explode in high heat.
  - hanzi: 炸
    pinyin: zhà
    pos: [verb]
    glosses: [to explode, to blow up]
    examples:
      - zh: 一倒{dào}进开水，玻璃杯就炸{zhà}了。
        en: The glass shattered as soon as boiling water went in.
  - hanzi: 爆
    pinyin: bào
    pos: [verb]
    glosses: [to burst, to pop]
    examples:
      - zh: 气球突然爆了，把猫吓跑了。
        en: The balloon suddenly popped and scared the cat away.
  - hanzi: 爆发
    pinyin: bàofā
    pos: [verb]
    glosses: [to break out, to erupt]
    examples:
      - zh: 战争爆发时，他才五岁。
        en: He was only five when the war broke out.
  - hanzi: 淹
    pinyin: yān
    pos: [verb]
    glosses: [to flood, to drown]
    examples:
      - zh: 大雨把地下车库淹了。
        en: The heavy rain flooded the underground garage.
  - hanzi: 淹没
    pinyin: yānmò
    pos: [verb]
    glosses: [to submerge, to drown out]
    examples:
      - zh: 他的声音被掌声淹没了。
        en: His voice was drowned out by applause.
  - hanzi: 冒
    pinyin: mào
    pos: [verb]
    glosses: [to give off, to brave]
    examples:
      - zh: 锅里正冒着热气。
        en: Steam is rising from the pot.
  - hanzi: 突发
    pinyin: tūfā
    pos: [verb]
    glosses: [to occur suddenly]
    examples:
      - zh: 遇到突发情况，首先要冷静。
        en: In an emergency, the first thing is to stay calm.
  - hanzi: 引发
    pinyin: yǐnfā
    pos: [verb]
    glosses: [to trigger, to set off, to cause]
    examples:
      - zh: 连续的暴雨引发了洪水。
        en: Continuous downpours triggered a flood.
  - hanzi: 遭受
    pinyin: zāoshòu
    pos: [verb]
    glosses: [to suffer, to sustain]
    examples:
      - zh: 农民因旱灾遭受了严重损失。
        en: Farmers suffered heavy losses from the drought.
  - hanzi: 遭遇
    pinyin: zāoyù
    pos: [verb, noun]
    glosses: [to run into (trouble), bitter experience, to encounter]
    examples:
      - zh: 我们在山上遭遇了暴雨。
        en: We were caught in a rainstorm on the mountain.
      - zh: 大家都很同情他的遭遇。
        en: Everyone sympathizes with what he has been through.
  - hanzi: 受灾
    pinyin: shòuzāi
    pos: [verb]
    glosses: [to be hit by a disaster]
    examples:
      - zh: 这次洪水中，十几个村庄受灾。
        en: More than a dozen villages were hit by the flood.
  - hanzi: 伤亡
    pinyin: shāngwáng
    pos: [verb, noun]
    glosses: [to be injured or killed, casualties]
    examples:
      - zh: 这次地震没有造成人员伤亡。
        en: The earthquake caused no casualties.
  - hanzi: 死亡
    pinyin: sǐwáng
    pos: [verb]
    glosses: [to die, death]
    examples:
      - zh: 污染导致大量鱼类死亡。
        en: Pollution caused the death of large numbers of fish.
  - hanzi: 极端
    pinyin: jíduān
    pos: [noun, adverb, adjective]
    glosses: [extreme, extremely]
    examples:
      - zh: 近年来，极端天气越来越多。
        en: Extreme weather has become more common in recent years.
      - zh: 别从一个极端走|向另一个极端。
        en: Don't go from one extreme to the other.
  - hanzi: 中断
    pinyin: zhōngduàn
    pos: [verb]
    glosses: [to break off, to interrupt]
    examples:
      - zh: 比赛因大雨中断了半小时。
        en: Heavy rain interrupted the match for half an hour.
  - hanzi: 逃
    pinyin: táo
    pos: [verb]
    glosses: [to escape, to flee, to run away]
    examples:
      - zh: 大家都安全地{de}从大火中逃了出来。
        en: Everyone escaped safely from the fire.
