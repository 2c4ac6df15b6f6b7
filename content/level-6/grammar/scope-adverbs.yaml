pattern: 净 / 一同 / 大都 + verb
title: Nothing but, together and mostly
unit: good-company
syllabusRows: [7]
words: [净, 一同, 大都]
explanation: 净 is spoken and means "nothing but", usually as a complaint. 一同 is a written 一起, "together". 大都 means "mostly" and, like 都, follows the group that it describes.
examples:
  - zh: 一同参加聚会的大都是老同学。
    en: Those who came to the party together were mostly old classmates.
  - zh: 别净说好听的，说点儿实际的吧。
    en: Don't just say nice things. Say something practical.
mistake:
  wrong: 大都客人已经到了。
  right: 客人大都已经到了。
  note: 大都 is an adverb and follows the subject. Before a noun, use 大多数.
practice:
  - text: 这里的居民____是老人，年轻人很少。
    translation: The residents here are mostly elderly, with few young people.
    answer: 大都
    distractors: [一同, 大大]
    explanation: 大都 means "mostly". 一同 needs an action, and 大大 means "greatly".
  - text: 屋里____是烟，快打开窗户！
    translation: The room is full of smoke. Open the window!
    answer: 净
    distractors: [一同, 特]
    explanation: 净是 means "nothing but". 一同 is "together" and 特 needs an adjective.
