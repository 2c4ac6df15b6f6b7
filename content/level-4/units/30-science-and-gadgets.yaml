title: Science and gadgets
emblem: 技
words:
  - hanzi: 科学
    pinyin: kēxué
    pos: [noun, adjective]
    glosses: [science, scientific]
    examples:
      - zh: 孩子对科学很感兴趣。
        en: The child is very interested in science.
      - zh: 每天不吃早饭是不科学的。
        en: Skipping breakfast every day isn't scientifically sound.
  - hanzi: 技术
    pinyin: jìshù
    pos: [noun]
    glosses: [technology, skill, technique]
    examples:
      - zh: 他开车的技术很好。
        en: He's a very skilled driver.
  - hanzi: 科技
    pinyin: kējì
    pos: [noun]
    glosses: [science and technology, technology]
    examples:
      - zh: 科技让生活越来越方便。
        en: Technology is making life more and more convenient.
  - hanzi: 研究
    pinyin: yánjiū
    pos: [verb]
    glosses: [to research, to study, research]
    examples:
      - zh: 她研究大熊猫已经二十年了。
        en: She has been researching giant pandas for twenty years.
  - hanzi: 使用
    pinyin: shǐyòng
    pos: [verb]
    glosses: [to use (formal)]
    examples:
      - zh: 飞机起飞时不能使用电脑。
        en: You can't use a computer during takeoff.
  - hanzi: 说明书
    pinyin: shuōmíngshū
    pos: [noun]
    glosses: [instruction manual]
    measureWord: 本
    examples:
      - zh: 使用前请仔细阅读说明书。
        en: Please read the manual carefully before use.
  - hanzi: 说明
    pinyin: shuōmíng
    pos: [verb, noun]
    glosses: [to explain, to show, instructions]
    examples:
      - zh: 灯亮了，说明已经开机了。
        en: The light is on, which shows that it has started up.
      - zh: 盒子上有中文说明。
        en: There are Chinese instructions on the box.
  - hanzi: 按
    pinyin: àn
    pos: [verb, preposition]
    glosses: [to press, according to]
    examples:
      - zh: 按一下这里，灯就亮了。
        en: Press here and the light comes on.
      - zh: 请按说明书上的方法做。
        en: Please do it the way the manual says.
  - hanzi: 用来
    pinyin: yònglái
    pos: [verb]
    glosses: [to be used for (doing)]
    examples:
      - zh: 这个小东西是用来量{liáng}体温的。
        en: This little thing is used for taking your temperature.
  - hanzi: 用于
    pinyin: yòngyú
    pos: [verb]
    glosses: [to be used in (formal)]
    examples:
      - zh: 这项技术主要用于医院。
        en: This technology is mainly used in hospitals.
  - hanzi: 发出
    pinyin: fāchū
    pos: [verb]
    glosses: [to give off, to send out]
    examples:
      - zh: 冰箱总是发出奇怪的声音。
        en: The fridge keeps making a strange noise.
  - hanzi: 出现
    pinyin: chūxiàn
    pos: [verb]
    glosses: [to appear]
    examples:
      - zh: 手机的出现改变了人们的习惯。
        en: The appearance of cell phones changed people's habits.
  - hanzi: 重新
    pinyin: chóngxīn
    pos: [adverb]
    glosses: [again, anew, to start over]
    examples:
      - zh: 你把电脑关了，重新打开试试。
        en: Turn off the computer and try starting it again.
  - hanzi: 快速
    pinyin: kuàisù
    pos: [adjective]
    glosses: [fast, rapid]
    examples:
      - zh: 这几年，电动车快速发展。
        en: Electric vehicles have developed rapidly in recent years.
  - hanzi: 加快
    pinyin: jiākuài
    pos: [verb]
    glosses: [to speed up]
    examples:
      - zh: 新技术加快了送货的速度。
        en: New technology has sped up deliveries.
  - hanzi: 便于
    pinyin: biànyú
    pos: [verb]
    glosses: [to make it easy to]
    examples:
      - zh: 这台电脑很轻，便于带着出门。
        en: This computer is light, which makes it easy to carry around.
  - hanzi: 获取
    pinyin: huòqǔ
    pos: [verb]
    glosses: [to obtain, to access]
    examples:
      - zh: 现在获取信息比以前容易多了。
        en: Getting information is much easier now than before.
  - hanzi: 现有
    pinyin: xiànyǒu
    pos: [verb, adjective]
    glosses: [existing, currently available]
    examples:
      - zh: 现有的技术还解决不了这个问题。
        en: Existing technology can't solve this problem yet.
  - hanzi: 能够
    pinyin: nénggòu
    pos: [verb]
    glosses: [to be able to, to be capable of]
    examples:
      - zh: 这种手机能够听懂十几种语言。
        en: This phone can understand over a dozen languages.
  - hanzi: 无法
    pinyin: wúfǎ
    pos: [verb]
    glosses: [to be unable to, cannot]
    examples:
      - zh: 没有密码就无法打开这个文件。
        en: This file cannot be opened without the password.
  - hanzi: 随着
    pinyin: suízhe
    pos: [preposition]
    glosses: [along with, as (something changes)]
    examples:
      - zh: 随着科技的发展，用现金的人越来越少。
        en: As technology develops, fewer and fewer people use cash.
  - hanzi: 证明
    pinyin: zhèngmíng
    pos: [verb, noun]
    glosses: [to prove, proof, certificate]
    examples:
      - zh: 研究证明，运动能让人睡得{de}更好。
        en: Research has proved that exercise helps people sleep better.
      - zh: 生病请假需要医院的证明。
        en: You need a note from the hospital to take sick leave.
  - hanzi: 性
    pinyin: xìng
    pos: [suffix]
    glosses: [(suffix for a quality), "-ness", nature]
    examples:
      - zh: 买车时，我最关心安全性。
        en: When buying a car, I care most about safety.
