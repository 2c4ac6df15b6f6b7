pattern: 尽管……，但是 / 可是……
title: 'Even though: 尽管'
unit: chasing-a-dream
syllabusRows: [77]
words: [尽管]
explanation: 尽管 admits a fact, a little more strongly than 虽然. The second clause goes against it with 但是, 可是, 却 or 还是. Do not confuse it with 不管, which needs a question form and covers all possibilities.
examples:
  - zh: 尽管很辛苦，但是她从来没想过{guo}放弃。
    en: Even though it was hard, she never thought of giving up.
  - zh: 尽管父母反对，可是他还是去了。
    en: Even though his parents objected, he went anyway.
mistake:
  wrong: 尽管天气好不好，我们都要去。
  right: 尽管天气不好，我们还是要去。
  note: 尽管 takes a fact. A choice such as 好不好 needs 不管.
practice:
  - text: ____他已经七十岁了，但是还在学习。
    translation: Even though he is seventy, he is still studying.
    answer: 尽管
    distractors: [不管, 无论]
    explanation: His age is a fact, so use 尽管. 不管 and 无论 need a question form.
  - text: 尽管输了比赛，____大家都很开心。
    translation: Even though we lost the game, everyone was happy.
    answer: 可是
    distractors: [所以, 而且]
    explanation: 尽管 pairs with a "but" word, not with 所以 or 而且.
