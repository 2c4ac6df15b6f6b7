pattern: thing + 叫 / 让 + doer + verb + result
title: The spoken passive with 叫 and 让
unit: chores-and-repairs
syllabusRows: [15, 59]
words: [叫, 让]
explanation: In speech, 叫 and 让 often replace 被, especially for mishaps. The doer must be named, even if only as 人. The verb needs a result or 了 after it, and 没 goes before 叫 or 让.
examples:
  - zh: 我的自行车叫弟弟骑走了。
    en: My little brother rode off on my bike.
  - zh: 刚洗的衣服让孩子弄脏了。
    en: The kids got the freshly washed clothes dirty.
mistake:
  wrong: 我的钱包叫拿走了。
  right: 我的钱包叫人拿走了。
  note: Unlike 被, passive 叫 needs a doer after it.
practice:
  - text: 桌子上的鱼____猫吃了。
    translation: The fish on the table got eaten by the cat.
    answer: 让
    distractors: [把, 对]
    explanation: 让 introduces the doer. With 把, the fish would be eating the cat.
  - text: 我的词典叫同学____，现在不在我这儿。
    translation: A classmate borrowed my dictionary, so I don't have it now.
    answer: 借走了
    distractors: [借, 借一借]
    explanation: A passive verb needs a result such as 走了. It cannot be bare or repeated.
