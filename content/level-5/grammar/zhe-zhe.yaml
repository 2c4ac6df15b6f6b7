pattern: verb + 着 + verb + 着，（就）+ new event
title: 'In the middle of it: A 着 A 着'
unit: every-move-you-make
syllabusRows: [22]
words: [着]
explanation: Repeat a verb of one syllable with 着 to show that an action was going on when something else happened without warning. The new event must follow, often with 就 and 了. The repeated verb takes no object.
examples:
  - zh: 她说着说着，就哭了起来。
    en: As she talked, she began to cry.
  - zh: 我们走着走着，天就黑了。
    en: As we walked on, it got dark.
mistake:
  wrong: 他看看着着就睡着了。
  right: 他看着看着就睡着{zháo}了。
  note: The verb and 着 are repeated together as a unit.
practice:
  - text: 孩子听着____就睡着{zháo}了。
    translation: The child fell asleep while listening.
    answer: 听着
    distractors: [听了, '听过{guo}']
    explanation: Both halves use 着.
  - text: 他____，突然摔倒{dǎo}了。
    translation: He was running along when he suddenly fell.
    answer: 跑着跑着
    distractors: [跑跑着着, 跑着了跑]
    explanation: The verb and 着 are repeated as a unit.
