title: Going for gold
emblem: 牌
words:
  - hanzi: 赛事
    pinyin: sàishì
    pos: [noun]
    glosses: [sporting event]
    measureWord: 项
    examples:
      - zh: 这座城市举办过{guo}多项国际赛事。
        en: This city has hosted many international sporting events.
  - hanzi: 竞赛
    pinyin: jìngsài
    pos: [verb]
    glosses: [to compete, contest, competition]
    examples:
      - zh: 他在数学竞赛中获得了第一名。
        en: He won first place in the math contest.
  - hanzi: 金牌
    pinyin: jīnpái
    pos: [noun]
    glosses: [gold medal]
    measureWord: 块
    examples:
      - zh: 她十五岁就拿到了跳水金牌。
        en: She won a diving gold medal at just fifteen.
  - hanzi: 银牌
    pinyin: yínpái
    pos: [noun]
    glosses: [silver medal]
    measureWord: 块
    examples:
      - zh: 她只{zhǐ}慢了一秒，获得了银牌。
        en: She was just one second slower and took silver.
  - hanzi: 铜牌
    pinyin: tóngpái
    pos: [noun]
    glosses: [bronze medal]
    measureWord: 块
    examples:
      - zh: 他第一次参赛就拿到了铜牌。
        en: He won bronze in his first competition.
  - hanzi: 奖牌
    pinyin: jiǎngpái
    pos: [noun]
    glosses: [medal]
    measureWord: 块
    examples:
      - zh: 中国队一共获得了十块奖牌。
        en: The Chinese team won ten medals in all.
  - hanzi: 亚军
    pinyin: yàjūn
    pos: [noun]
    glosses: [runner-up, second place]
    examples:
      - zh: 她输了决赛，获得了亚军。
        en: She lost the final and finished runner-up.
  - hanzi: 季军
    pinyin: jìjūn
    pos: [noun]
    glosses: [third-place winner, third place]
    examples:
      - zh: 我们队排名第三，获得了季军。
        en: Our team ranked third and took the bronze.
  - hanzi: 排名
    pinyin: páimíng
    pos: [verb]
    glosses: [to rank, ranking]
    examples:
      - zh: 她目前在世界上排名第二。
        en: She currently ranks second in the world.
  - hanzi: 争夺
    pinyin: zhēngduó
    pos: [verb]
    glosses: [to fight for, to compete for]
    examples:
      - zh: 两支球队今晚将争夺冠军。
        en: The two teams will compete for the title tonight.
  - hanzi: 夺取
    pinyin: duóqǔ
    pos: [verb]
    glosses: [to seize, to capture]
    examples:
      - zh: 全队的目标是夺取金牌。
        en: The whole team aims to take the gold medal.
  - hanzi: 击败
    pinyin: jībài
    pos: [verb]
    glosses: [to defeat, to beat]
    examples:
      - zh: 她在决赛中击败了世界冠军。
        en: She beat the world champion in the final.
  - hanzi: 战胜
    pinyin: zhànshèng
    pos: [verb]
    glosses: [to defeat, to overcome]
    examples:
      - zh: 她终于战胜了内心的恐惧。
        en: She finally overcame her inner fear.
  - hanzi: 败
    pinyin: bài
    pos: [verb]
    glosses: [to lose, to be defeated]
    examples:
      - zh: 我们以一分的差距败给了对手。
        en: We lost to our opponents by one point.
  - hanzi: 淘汰
    pinyin: táotài
    pos: [verb]
    glosses: [to eliminate, to phase out, to knock out]
    examples:
      - zh: 我们队第一轮就被淘汰了。
        en: Our team was knocked out in the first round.
  - hanzi: 轮
    pinyin: lún
    pos: [noun, verb, measure word]
    glosses: [round, wheel, to take turns]
    examples:
      - zh: 她顺利进入了第二轮面试。
        en: She made it to the second round of interviews.
      - zh: 今天轮到你洗碗了。
        en: It's your turn to do the dishes today.
      - zh: 这辆车的后轮没气了。
        en: This bike's back tire is flat.
  - hanzi: 落后
    pinyin: luòhòu
    pos: [verb, adjective]
    glosses: [to fall behind, backward]
    examples:
      - zh: 我们队暂时落后两分。
        en: Our team is two points behind for now.
      - zh: 这家工厂的设备太落后了。
        en: This factory's equipment is badly outdated.
  - hanzi: 起点
    pinyin: qǐdiǎn
    pos: [noun]
    glosses: [starting point]
    examples:
      - zh: 毕业是人生的新起点。
        en: Graduation is a new starting point in life.
  - hanzi: 终点
    pinyin: zhōngdiǎn
    pos: [noun]
    glosses: [finish line, destination, end]
    examples:
      - zh: 离终点只有一百米了，加油！
        en: Only a hundred meters to the finish. Come on!
  - hanzi: 率先
    pinyin: shuàixiān
    pos: [adverb]
    glosses: [to be the first to]
    examples:
      - zh: 她率先到达了终点。
        en: She was first to reach the finish line.
  - hanzi: 选拔
    pinyin: xuǎnbá
    pos: [verb]
    glosses: [to select (the best candidates)]
    examples:
      - zh: 教练正在选拔新队员。
        en: The coach is selecting new players.
  - hanzi: 入选
    pinyin: rùxuǎn
    pos: [verb]
    glosses: [to be selected]
    examples:
      - zh: 他十七岁就入选了国家队。
        en: He was picked for the national team at seventeen.
  - hanzi: 解说
    pinyin: jiěshuō
    pos: [verb]
    glosses: [to commentate, to narrate]
    examples:
      - zh: 今晚的比赛由他来解说。
        en: He is commentating on tonight's match.
  - hanzi: 主办
    pinyin: zhǔbàn
    pos: [verb]
    glosses: [to host, to sponsor]
    examples:
      - zh: 这次展览由博物馆主办。
        en: This exhibition is hosted by the museum.
  - hanzi: 承办
    pinyin: chéngbàn
    pos: [verb]
    glosses: [to host, to undertake]
    examples:
      - zh: 本届比赛由我们学校承办。
        en: Our school is hosting this year's competition.
