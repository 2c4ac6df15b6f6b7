title: Telling a story
emblem: 忆
words:
  - hanzi: 情景
    pinyin: qíngjǐng
    pos: [noun]
    glosses: [scene, situation]
    examples:
      - zh: 我还记得第一次见面的情景。
        en: I still remember the scene when we first met.
  - hanzi: 此时
    pinyin: cǐshí
    pos: [noun]
    glosses: [at this moment]
    examples:
      - zh: 此时，所有人都安静了下来。
        en: At that moment everyone fell silent.
  - hanzi: 此前
    pinyin: cǐqián
    pos: [noun]
    glosses: [before this, previously]
    examples:
      - zh: 此前，他从来没有出过{guo}国。
        en: Before this, he had never been abroad.
  - hanzi: 此后
    pinyin: cǐhòu
    pos: [noun]
    glosses: [after that, from then on]
    examples:
      - zh: 他搬去了南方，此后再没回来。
        en: He moved south and never came back after that.
  - hanzi: 随后
    pinyin: suíhòu
    pos: [adverb]
    glosses: [soon afterward, then, later]
    examples:
      - zh: 你们先走，我随后就到。
        en: You go ahead. I'll be right behind you.
  - hanzi: 曾
    pinyin: céng
    pos: [adverb]
    glosses: [once, formerly (formal)]
    examples:
      - zh: 她曾在法国留学三年。
        en: She once studied in France for three years.
  - hanzi: 便
    pinyin: biàn
    pos: [adverb]
    glosses: [then, right away (formal)]
    examples:
      - zh: 他一毕业便回到了家乡。
        en: He returned to his hometown as soon as he graduated.
  - hanzi: 早已
    pinyin: zǎoyǐ
    pos: [adverb]
    glosses: [long ago, long since]
    examples:
      - zh: 我赶到时，火车早已开走了。
        en: By the time I got there, the train had long since left.
  - hanzi: 时刻
    pinyin: shíkè
    pos: [noun, adverb]
    glosses: [moment, at all times]
    examples:
      - zh: 这是我一生中最幸福的时刻。
        en: This is the happiest moment of my life.
      - zh: 开车要时刻注意安全。
        en: Pay attention to safety at all times when driving.
  - hanzi: 偶然
    pinyin: ǒurán
    pos: [adjective]
    glosses: [by chance, accidental, occasionally]
    examples:
      - zh: 我偶然发现了这家小书店。
        en: I came across this little bookstore by chance.
  - hanzi: 意外
    pinyin: yìwài
    pos: [adjective, noun]
    glosses: [unexpected, accident, surprise]
    examples:
      - zh: 他会来，我感到很意外。
        en: I was very surprised that he came.
      - zh: 开慢点儿，别出意外。
        en: Drive slowly so you don't have an accident.
  - hanzi: 仿佛
    pinyin: fǎngfú
    pos: [adverb]
    glosses: [as if, seemingly]
    examples:
      - zh: 听到这首歌，我仿佛回到了童年。
        en: Hearing this song, I feel as if I were a child again.
  - hanzi: 似的
    pinyin: shìde
    pos: [particle]
    glosses: ["(particle: like, as if)"]
    examples:
      - zh: 他高兴得{de}像个孩子似的。
        en: He was as happy as a child.
  - hanzi: 似乎
    pinyin: sìhū
    pos: [adverb]
    glosses: [it seems, seemingly, apparently]
    examples:
      - zh: 她今天似乎不太高兴。
        en: She doesn't seem very happy today.
  - hanzi: 目光
    pinyin: mùguāng
    pos: [noun]
    glosses: [gaze, look]
    examples:
      - zh: 大家的目光都集中在新娘身上。
        en: All eyes were on the bride.
  - hanzi: 响声
    pinyin: xiǎngshēng
    pos: [noun]
    glosses: [sound, noise]
    examples:
      - zh: 半夜，厨房里传{chuán}来奇怪的响声。
        en: A strange noise came from the kitchen in the middle of the night.
  - hanzi: 静
    pinyin: jìng
    pos: [adjective, verb]
    glosses: [quiet, still, to calm down]
    examples:
      - zh: 夜里，山上静极了。
        en: At night the mountain is utterly quiet.
      - zh: 我想一个人静一静。
        en: I want some time alone to calm down.
  - hanzi: 消失
    pinyin: xiāoshī
    pos: [verb]
    glosses: [to disappear, to vanish]
    examples:
      - zh: 太阳一出来，雾就消失了。
        en: The fog disappeared as soon as the sun came out.
  - hanzi: 四处
    pinyin: sìchù
    pos: [noun]
    glosses: [everywhere, all around]
    examples:
      - zh: 他四处打听那只{zhī}猫的消息。
        en: He asked all around for news of the cat.
  - hanzi: 寻找
    pinyin: xúnzhǎo
    pos: [verb]
    glosses: [to look for, to seek, to search for]
    examples:
      - zh: 他们还在寻找迷路的游客。
        en: They are still searching for the lost tourists.
  - hanzi: 某
    pinyin: mǒu
    pos: [pronoun]
    glosses: [a certain, some]
    examples:
      - zh: 我好像在某个地方见过{guo}他。
        en: I think I've seen him somewhere.
  - hanzi: 依然
    pinyin: yīrán
    pos: [adverb]
    glosses: [still, as before]
    examples:
      - zh: 多年不见，她依然那么爱笑。
        en: After all these years, she still loves to laugh.
  - hanzi: 始终
    pinyin: shǐzhōng
    pos: [noun, adverb]
    glosses: [all along, from beginning to end, always]
    examples:
      - zh: 我始终相信你会成功。
        en: I have believed all along that you would succeed.
  - hanzi: 模糊
    pinyin: móhu
    pos: [adjective, verb]
    glosses: [blurry, vague, to blur, unclear]
    examples:
      - zh: 这张照片拍得{de}太模糊了。
        en: This photo came out too blurry.
