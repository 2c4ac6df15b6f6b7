pattern: thing / event + 把 + object + verb + result
title: 把 for causes and effects
unit: mountains-and-plains
syllabusRows: [41, 42]
words: [把]
explanation: 'The subject of a 把 sentence need not be a person: wind, noise or a piece of news can bring about the result. The noun after 把 can even be the one who does or feels the verb. In 这段路把我走累了, I did the walking and the road is the cause. A result must still follow the verb.'
examples:
  - zh: 大风把路边的树吹倒{dǎo}了。
    en: The gale blew down the trees by the road.
  - zh: 这段山路把大家走得{de}腿都软了。
    en: This mountain trail left everyone weak in the legs.
mistake:
  wrong: 这座山把我爬。
  right: 这座山把我爬累了。
  note: The verb needs a result that shows the effect.
practice:
  - text: 一场大雪____山路封住了。
    translation: Heavy snow has blocked the mountain road.
    answer: 把
    distractors: [被, 从]
    explanation: The snow causes the result, so use 把. 被 would reverse the roles.
  - text: 连续爬了五个小时，可把我____。
    translation: Five hours of climbing really wore me out.
    answer: 累坏了
    distractors: [很累, 累]
    explanation: 把 needs a result such as 坏了. A plain adjective is not enough.
