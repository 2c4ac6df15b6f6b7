title: What people are like
emblem: 善
words:
  - hanzi: 个性
    pinyin: gèxìng
    pos: [noun]
    glosses: [personality, individuality, character]
    examples:
      - zh: 这个姑娘穿衣服很有个性。
        en: This young woman dresses with real individuality.
  - hanzi: 善良
    pinyin: shànliáng
    pos: [adjective]
    glosses: [kindhearted, kind]
    examples:
      - zh: 她很善良，总是照顾没有家的小猫。
        en: She is kindhearted and always looks after stray cats.
  - hanzi: 乐观
    pinyin: lèguān
    pos: [adjective]
    glosses: [optimistic]
    examples:
      - zh: 虽然生病了，她仍然很乐观。
        en: She is still optimistic despite her illness.
  - hanzi: 勤奋
    pinyin: qínfèn
    pos: [adjective]
    glosses: [diligent, hardworking]
    examples:
      - zh: 他不是最聪明的，却是最勤奋的。
        en: He's not the smartest, but he's the hardest working.
  - hanzi: 坚强
    pinyin: jiānqiáng
    pos: [adjective]
    glosses: [strong (in spirit), tough]
    examples:
      - zh: 她很坚强，再苦也没哭过{guo}。
        en: She is strong and never cried, however hard things got.
  - hanzi: 独立
    pinyin: dúlì
    pos: [verb, adjective]
    glosses: [independent, to stand alone, independence]
    examples:
      - zh: 她从小就很独立。
        en: She has been independent since childhood.
  - hanzi: 能干
    pinyin: nénggàn
    pos: [adjective]
    glosses: [capable, competent]
    examples:
      - zh: 新来的秘书非常能干。
        en: The new secretary is very capable.
  - hanzi: 调皮
    pinyin: tiáopí
    pos: [adjective]
    glosses: [naughty, mischievous]
    examples:
      - zh: 调皮的小猫又把花盆碰倒{dǎo}了。
        en: The naughty kitten knocked over the flowerpot again.
  - hanzi: 好奇
    pinyin: hàoqí
    pos: [adjective]
    glosses: [curious, curiosity]
    examples:
      - zh: 孩子对什么都很好奇。
        en: Children are curious about everything.
  - hanzi: 严肃
    pinyin: yánsù
    pos: [adjective, verb]
    glosses: [serious, stern, to enforce strictly]
    examples:
      - zh: 爸爸的表情突然严肃起来。
        en: Dad's expression suddenly turned serious.
  - hanzi: 大胆
    pinyin: dàdǎn
    pos: [adjective]
    glosses: [bold, daring, brave]
    examples:
      - zh: 别怕说错，大胆地{de}说吧。
        en: Don't be afraid of mistakes. Speak up boldly.
  - hanzi: 谨慎
    pinyin: jǐnshèn
    pos: [adjective]
    glosses: [cautious, prudent, careful]
    examples:
      - zh: 他做事谨慎，很少出错。
        en: He is cautious and rarely makes mistakes.
  - hanzi: 虚心
    pinyin: xūxīn
    pos: [adjective]
    glosses: [modest, open to advice, humble]
    examples:
      - zh: 他虚心接受了大家的批评。
        en: He accepted everyone's criticism with an open mind.
  - hanzi: 主动
    pinyin: zhǔdòng
    pos: [adjective]
    glosses: [on one's own initiative, proactive, active]
    examples:
      - zh: 儿子今天主动帮我洗碗。
        en: My son offered to do the dishes for me today.
  - hanzi: 自觉
    pinyin: zìjué
    pos: [verb, adjective]
    glosses: [self-disciplined, of one's own accord, to be aware]
    examples:
      - zh: 乘客们都自觉地{de}排队上车。
        en: The passengers all lined up to board without being told.
  - hanzi: 敏感
    pinyin: mǐngǎn
    pos: [adjective]
    glosses: [sensitive]
    examples:
      - zh: 狗对声音特别敏感。
        en: Dogs are very sensitive to sound.
  - hanzi: 消极
    pinyin: xiāojí
    pos: [adjective]
    glosses: [negative, passive, pessimistic]
    examples:
      - zh: 别这么消极，办法总会有的。
        en: Don't be so negative. There's always a way.
  - hanzi: 傻
    pinyin: shǎ
    pos: [adjective]
    glosses: [silly, foolish, stupid]
    examples:
      - zh: 别傻了，他在跟你开玩笑。
        en: Don't be silly. He's joking with you.
  - hanzi: 长处
    pinyin: chángchù
    pos: [noun]
    glosses: [strong point, strength]
    examples:
      - zh: 我们要多学习别人的长处。
        en: We should learn more from other people's strengths.
  - hanzi: 短处
    pinyin: duǎnchù
    pos: [noun]
    glosses: [weak point, shortcoming, weakness]
    examples:
      - zh: 不要笑话别人的短处。
        en: Don't make fun of other people's weaknesses.
  - hanzi: 品质
    pinyin: pǐnzhì
    pos: [noun]
    glosses: [quality, moral character]
    examples:
      - zh: 诚实是一种宝贵的品质。
        en: Honesty is a precious quality.
  - hanzi: 才
    sense: 2
    pinyin: cái
    pos: [noun]
    glosses: [talent, ability]
    examples:
      - zh: 他会写诗又会画画儿，真有才。
        en: He writes poetry and paints. He's really talented.
  - hanzi: 好
    pinyin: hào
    pos: [verb]
    glosses: [to be fond of, to be prone to]
    examples:
      - zh: 我爷爷就好{hào}喝茶。
        en: My grandpa really loves his tea.
  - hanzi: 从不
    pinyin: cóng bù
    pos: [phrase]
    glosses: [never (as a habit)]
    examples:
      - zh: 她上班从不迟到。
        en: She is never late for work.
