pattern: 朝 + direction + verb；沿（着）+ route + verb
title: Toward and along
unit: finding-your-way
syllabusRows: [13]
words: [朝, 沿]
explanation: 朝 gives the direction that someone faces or moves in, and can take a person with gestures such as waving or smiling. 沿 or 沿着 gives the line that a movement follows, such as a road or a river. Both phrases go before the verb.
examples:
  - zh: 沿着这条路一直朝南走，就到了。
    en: Keep going south along this road and you'll be there.
  - zh: 她朝我笑了笑。
    en: She gave me a smile.
mistake:
  wrong: 我们散步沿着河边。
  right: 我们沿着河边散步。
  note: The 沿着 phrase goes before the verb.
practice:
  - text: 他____我点了点头。
    translation: He nodded at me.
    answer: 朝
    distractors: [沿, 从]
    explanation: 朝 directs a gesture at a person. 沿 needs a route and 从 a starting point.
  - text: 火车____海边开了两个小时。
    translation: The train ran along the coast for two hours.
    answer: 沿着
    distractors: [随着, 凭着]
    explanation: 沿着 follows a line. 随着 introduces a change and 凭着 a means.
