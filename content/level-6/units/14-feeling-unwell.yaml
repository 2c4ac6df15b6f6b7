title: Feeling unwell
emblem: 痒
words:
  - hanzi: 症状
    pinyin: zhèngzhuàng
    pos: [noun]
    glosses: [symptom]
    examples:
      - zh: 除了发烧，还有别的症状吗？
        en: Do you have any symptoms besides fever?
  - hanzi: 不适
    pinyin: búshì
    pos: [adjective]
    glosses: [unwell, uncomfortable, discomfort]
    examples:
      - zh: 如果感到不适，请立即停止运动。
        en: Stop exercising at once if you feel unwell.
  - hanzi: 恶心
    pinyin: ěxin
    pos: [adjective, verb]
    traditional: 噁心
    glosses: [nauseous, disgusting, to disgust, nausea, gross]
    examples:
      - zh: 我一坐船就觉得恶心。
        en: I feel sick as soon as I get on a boat.
      - zh: 别|说了，你是故意恶心我吧？
        en: Stop it. Are you trying to gross me out?
  - hanzi: 晕
    pinyin: yūn
    pos: [adjective, verb]
    glosses: [dizzy, to faint]
    examples:
      - zh: 我突然觉得头有点儿晕{yūn}。
        en: I suddenly felt a little dizzy.
      - zh: 天太热，有人晕{yūn}过去了。
        en: It was so hot that someone fainted.
  - hanzi: 吐
    pinyin: tù
    pos: [verb]
    glosses: [to vomit, to throw up]
    examples:
      - zh: 他晕车，一|下车就吐{tù}了。
        en: He got carsick and threw up as soon as he got out.
  - hanzi: 吐
    pinyin: tǔ
    pos: [verb]
    glosses: [to spit out]
    examples:
      - zh: 吃鱼时要把刺吐{tǔ}出来。
        en: Spit out the bones when you eat fish.
  - hanzi: 痒
    pinyin: yǎng
    pos: [adjective]
    glosses: [itchy, to itch]
    examples:
      - zh: 被虫子咬过{guo}的地方特别痒。
        en: The insect bite is really itchy.
  - hanzi: 肿
    pinyin: zhǒng
    pos: [verb]
    glosses: [to swell, swollen]
    examples:
      - zh: 她哭得{de}眼睛都肿了。
        en: She cried until her eyes were swollen.
  - hanzi: 发炎
    pinyin: fāyán
    pos: [verb]
    glosses: [to become inflamed]
    examples:
      - zh: 我嗓子发炎，说不出话。
        en: My throat is inflamed and I can't speak.
  - hanzi: 炎症
    pinyin: yánzhèng
    pos: [noun]
    glosses: [inflammation]
    examples:
      - zh: 检查发现他的肺部有炎症。
        en: The exam found inflammation in his lungs.
  - hanzi: 伤口
    pinyin: shāngkǒu
    pos: [noun]
    glosses: [wound, cut]
    examples:
      - zh: 伤口三天内不能碰水。
        en: Keep the wound dry for three days.
  - hanzi: 中暑
    pinyin: zhòngshǔ
    pos: [noun, verb]
    glosses: [to get heatstroke, heatstroke]
    examples:
      - zh: 天太热了，多喝水，小心中暑。
        en: It's so hot. Drink lots of water and watch out for heatstroke.
  - hanzi: 中毒
    pinyin: zhòngdú
    pos: [verb]
    glosses: [to be poisoned, poisoning]
    examples:
      - zh: 吃了变质的食物可能会中毒。
        en: Eating spoiled food can give you food poisoning.
  - hanzi: 疲劳
    pinyin: píláo
    pos: [adjective]
    glosses: [fatigued, tired, fatigue]
    examples:
      - zh: 疲劳驾驶非常危险。
        en: Driving while tired is very dangerous.
  - hanzi: 发病
    pinyin: fābìng
    pos: [verb]
    glosses: [to fall ill, (of a disease) to come on]
    examples:
      - zh: 他半夜突然发病，被送进了医院。
        en: He fell ill in the night and was taken to the hospital.
  - hanzi: 加重
    pinyin: jiāzhòng
    pos: [verb]
    glosses: [to worsen, to make heavier]
    examples:
      - zh: 不好好休息，病情会加重的。
        en: Your illness will get worse if you don't rest properly.
  - hanzi: 忍受
    pinyin: rěnshòu
    pos: [verb]
    glosses: [to endure, to put up with, to bear, to tolerate]
    examples:
      - zh: 我再也无法忍受隔壁的噪声了。
        en: I can't stand the noise from next door any longer.
  - hanzi: 剧烈
    pinyin: jùliè
    pos: [adjective]
    glosses: [violent, strenuous, acute, intense, severe]
    examples:
      - zh: 饭后不宜做剧烈运动。
        en: Strenuous exercise is not advisable after meals.
  - hanzi: 异常
    pinyin: yìcháng
    pos: [adjective, adverb]
    glosses: [abnormal, exceptionally, unusual]
    examples:
      - zh: 检查结果没有发现异常情况。
        en: The tests found nothing abnormal.
      - zh: 今年的竞争异常激烈。
        en: Competition is exceptionally fierce this year.
  - hanzi: 困扰
    pinyin: kùnrǎo
    pos: [verb]
    glosses: [to trouble, to bother]
    examples:
      - zh: 失眠困扰了她很多年。
        en: Insomnia has troubled her for years.
  - hanzi: 吞
    pinyin: tūn
    pos: [verb]
    glosses: [to swallow]
    examples:
      - zh: 蛇能把鸡蛋整个吞下去。
        en: A snake can swallow an egg whole.
  - hanzi: 不宜
    pinyin: bùyí
    pos: [verb]
    glosses: [to be inadvisable]
    examples:
      - zh: 睡前不宜喝浓茶。
        en: Strong tea is not advisable before bed.
