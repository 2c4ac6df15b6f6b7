pattern: condition + result；不……也……
title: Two clauses in one breath
unit: at-the-airport
syllabusRows: [91, 92]
words: [也]
explanation: 'Spoken Chinese often squeezes two clauses together with no pause and no word for "if". The condition comes first and the result second, as in 有事叫我, "call me if you need anything". With 不 and 也, the meaning is "even if not": 不说也知道 is "I know without being told".'
examples:
  - zh: 你到了给我打电话。
    en: Call me when you get there.
  - zh: 这条路我很熟悉，不看地图也能找到。
    en: I know this road well and can find the way without a map.
mistake:
  wrong: 你不说我知道也。
  right: 你不说我也知道。
  note: 也 goes before the second verb.
practice:
  - text: 这个箱子不大，不托运____可以。
    translation: This suitcase is small, so it's fine not to check it.
    answer: 也
    distractors: [很, 太]
    explanation: 不 with 也 means "even if not". 很 and 太 cannot link two clauses.
  - text: 别客气，____。
    translation: Don't be shy. Come to me if you have any questions.
    answer: 有问题找我
    distractors: [找有问题我, 我找问题有]
    explanation: The condition 有问题 comes first and the result 找我 follows.
