pattern: 说 + verb + 就 + verb
title: 'Just like that: 说 A 就 A'
unit: rain-or-shine
syllabusRows: [24]
words: [说]
explanation: This frame says that something happens at once, with no warning or delay. It can praise quick action, as in 说干就干, or complain of a sudden change. Nobody needs to be speaking, so the subject can be the weather.
examples:
  - zh: 山里的天气说变就变。
    en: The weather in the mountains changes just like that.
  - zh: 我想来一次说走就走的旅行。
    en: I want to take a spur-of-the-moment trip.
mistake:
  wrong: 这雨说下了就下。
  right: 这雨说下就下。
  note: The first verb is bare, without 了.
practice:
  - text: 刚才还是晴天，这雨怎么说下____下？
    translation: It was sunny a moment ago. How can it rain just like that?
    answer: 就
    distractors: [才, 再]
    explanation: 就 shows that there is no delay. 才 and 再 suggest a later time.
  - text: 她答应过{guo}要来的，怎么说不来就____了？
    translation: She promised to come. How can she back out just like that?
    answer: 不来
    distractors: [来, 没来]
    explanation: The same words, 不来, follow 说 and 就.
