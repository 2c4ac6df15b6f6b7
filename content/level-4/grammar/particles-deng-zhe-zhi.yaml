pattern: A、B + 等；verb + 者；A + 之 + B
title: The written particles 等, 者 and 之
unit: business-by-the-numbers
syllabusRows: [22]
words: [等, 者, 之]
explanation: 等 closes a list, "and so on", and a noun for the whole group may follow it. 者 turns a verb or adjective into the person concerned, as in 参加者. 之 is an old form of 的 that survives in fixed phrases such as 之一, "one of", and 之间, "between".
examples:
  - zh: 我去过{guo}北京、上海、西安等城市。
    en: I have been to cities such as Beijing, Shanghai and Xi'an.
  - zh: 他是这次比赛的参加者之一。
    en: He is one of the participants in this competition.
mistake:
  wrong: 上海是之一中国最大的城市。
  right: 上海是中国最大的城市之一。
  note: 之一 follows the whole noun phrase.
practice:
  - text: 这家店卖面包、蛋糕、饼干____食品。
    translation: This shop sells foods such as bread, cakes and cookies.
    answer: 等{2}
    distractors: [者, 之]
    explanation: 等 closes the list before the group noun. 者 and 之 do not close lists.
  - text: 成功____往往比别人更努力。
    translation: Successful people tend to work harder than others.
    answer: 者
    distractors: [之, 所]
    explanation: 成功者 is a person who succeeds. 之 and 所 do not name people.
