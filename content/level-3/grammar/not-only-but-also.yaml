pattern: 不但……，而且……
title: "\"Not only… but also…\""
unit: finding-an-apartment
syllabusRows: [30, 87]
words: [不但, 而且]
explanation: 不但 gives the first point, and 而且 adds a further one, often with 还 or 也. With one subject, put it before 不但. With two different subjects, put each after its connector. 而且 can also be used alone, for "and what's more".
examples:
  - zh: 这个房子不但很大，而且离地铁站很近。
    en: This apartment is not only big but also close to the subway.
  - zh: 不但我喜欢这个小区，而且我爸爸妈妈也喜欢。
    en: Not only do I like this neighborhood, but my parents do too.
mistake:
  wrong: 这里不但安静，但是很方便。
  right: 这里不但安静，而且很方便。
  note: The second point adds to the first, so it takes 而且.
practice:
  - text: 我的邻居不但很热情，____很会做饭。
    translation: My neighbor is not only friendly but also a good cook.
    answer: 而且
    distractors: [或者, 所以]
    explanation: 不但 pairs with 而且.
  - text: 这个房间____有空调，而且有冰箱。
    translation: This room has not only air conditioning but also a refrigerator.
    answer: 不但
    distractors: [如果, 只要]
    explanation: 不但 sets up the 而且 clause.
