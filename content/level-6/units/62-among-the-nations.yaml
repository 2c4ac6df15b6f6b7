title: Among the nations
emblem: 旗
words:
  - hanzi: 祖国
    pinyin: zǔguó
    pos: [noun]
    glosses: [motherland, one's own country, homeland]
    examples:
      - zh: 留学十年后，他回到了祖国。
        en: After ten years of study abroad, he returned to his homeland.
  - hanzi: 国旗
    pinyin: guóqí
    pos: [noun]
    glosses: [national flag]
    measureWord: 面
    examples:
      - zh: 我们早上五点去广场看升国旗。
        en: We went to the square at five in the morning to watch the flag raising.
  - hanzi: 国歌
    pinyin: guógē
    pos: [noun]
    glosses: [national anthem]
    measureWord: 首
    examples:
      - zh: 比赛前，全体队员唱起了国歌。
        en: Before the match, the whole team sang the national anthem.
  - hanzi: 国情
    pinyin: guóqíng
    pos: [noun]
    glosses: [national conditions]
    examples:
      - zh: 各国国情不同，政策也不同。
        en: Conditions differ between countries, and so do policies.
  - hanzi: 外交
    pinyin: wàijiāo
    pos: [noun]
    glosses: [diplomacy, diplomatic, foreign affairs]
    examples:
      - zh: 两国建立外交关系已经五十年了。
        en: The two countries have had diplomatic relations for fifty years.
  - hanzi: 大使
    pinyin: dàshǐ
    pos: [noun]
    glosses: [ambassador]
    measureWord: 位
    examples:
      - zh: 法国大使出席了开幕式。
        en: The French ambassador attended the opening ceremony.
  - hanzi: 联合国
    pinyin: Liánhéguó
    pos: [noun]
    glosses: [the United Nations]
    examples:
      - zh: 汉语是联合国的工作语言之一。
        en: Chinese is one of the UN's working languages.
  - hanzi: 会见
    pinyin: huìjiàn
    pos: [verb]
    glosses: [to meet with (formally)]
    examples:
      - zh: 总理会见了外国客人。
        en: The premier met with the foreign guests.
  - hanzi: 和平
    pinyin: hépíng
    pos: [noun]
    glosses: [peace]
    examples:
      - zh: 经历过{guo}战争的人更珍惜和平。
        en: Those who have lived through war value peace more.
  - hanzi: 和谐
    pinyin: héxié
    pos: [adjective]
    glosses: [harmonious, harmony]
    examples:
      - zh: 人与自然应该和谐相处。
        en: People and nature should live in harmony.
  - hanzi: 海内外
    pinyin: hǎi nèiwài
    pos: [phrase]
    glosses: [at home and abroad]
    examples:
      - zh: 比赛吸引了海内外的众多选手。
        en: The contest drew many competitors from home and abroad.
  - hanzi: 天下
    pinyin: tiānxià
    pos: [noun]
    glosses: [the world, all under heaven]
    examples:
      - zh: 天下没有免费的午餐。
        en: There's no such thing as a free lunch.
  - hanzi: 多元
    pinyin: duōyuán
    pos: [adjective]
    glosses: [diverse, pluralistic, multicultural]
    examples:
      - zh: 这座城市的文化十分多元。
        en: This city's culture is very diverse.
  - hanzi: 差异
    pinyin: chāyì
    pos: [noun]
    glosses: [difference]
    examples:
      - zh: 南方和北方的饮食差异很大。
        en: Northern and southern food differ greatly.
  - hanzi: 立场
    pinyin: lìchǎng
    pos: [noun]
    glosses: [position, standpoint]
    examples:
      - zh: 请你站在我的立场想一想。
        en: Please think about it from my position.
  - hanzi: 主张
    pinyin: zhǔzhāng
    pos: [verb, noun]
    glosses: [to advocate, view, position]
    examples:
      - zh: 他主张让孩子自己做决定。
        en: He advocates letting children make their own decisions.
      - zh: 大家都支持她的主张。
        en: Everyone supports her position.
  - hanzi: 对立
    pinyin: duìlì
    pos: [verb]
    glosses: [to be opposed, to set against]
    examples:
      - zh: 不要把工作和生活对立起来。
        en: Don't set work and life against each other.
  - hanzi: 对抗
    pinyin: duìkàng
    pos: [verb]
    glosses: [to confront, to fight against]
    examples:
      - zh: 合作总比对抗好。
        en: Cooperation is always better than confrontation.
  - hanzi: 局面
    pinyin: júmiàn
    pos: [noun]
    glosses: [situation, state of affairs]
    examples:
      - zh: 他用一个笑话打破了尴尬的局面。
        en: He broke the awkwardness with a joke.
  - hanzi: 势力
    pinyin: shìlì
    pos: [noun]
    glosses: [power, influence]
    examples:
      - zh: 这个集团在当地很有势力。
        en: This group is very powerful locally.
  - hanzi: 主导
    pinyin: zhǔdǎo
    pos: [verb, noun]
    glosses: [to lead, to dominate, leading role]
    examples:
      - zh: 这项研究由一位年轻教授主导。
        en: This study is led by a young professor.
  - hanzi: 借鉴
    pinyin: jièjiàn
    pos: [verb]
    glosses: [to learn from, to draw on, to use for reference]
    examples:
      - zh: 他们的经验值得我们借鉴。
        en: Their experience is worth learning from.
  - hanzi: 寻求
    pinyin: xúnqiú
    pos: [verb]
    glosses: [to seek]
    examples:
      - zh: 压力太大时，要主动寻求帮助。
        en: When stress is too much, take the initiative to seek help.
  - hanzi: 内外
    pinyin: nèiwài
    pos: [noun]
    glosses: [inside and outside]
    examples:
      - zh: 体育馆内外挤满了球迷。
        en: Fans packed the arena inside and out.
