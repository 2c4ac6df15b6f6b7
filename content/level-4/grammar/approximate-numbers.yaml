pattern: 大约 + amount；amount + 左右；time + 前后；number + 来 + measure word
title: 'About: 来, 大约, 左右 and 前后'
unit: setting-a-date
syllabusRows: [93, 94]
words: [大约, 左右, 前后]
explanation: 大约 goes before an amount and 左右 after it. 前后 means "around" a point in time or an event, such as 春节前后, and cannot follow a length of time. In speech, 来 after a round number and before the measure word means "or so", as in 二十来个人.
examples:
  - zh: 会议大约两个小时，有二十来个人参加。
    en: The meeting will last about two hours, with twenty or so people attending.
  - zh: 我春节前后回国，住十天左右。
    en: I'm going home around Spring Festival and staying about ten days.
mistake:
  wrong: 他左右三十岁。
  right: 他三十岁左右。
  note: 左右 follows the amount.
practice:
  - text: 从这儿到机场要一个小时____。
    translation: It takes about an hour from here to the airport.
    answer: 左右
    distractors: [前后, 大约]
    explanation: 左右 follows a length of time. 前后 needs a point in time, and 大约 goes first.
  - text: 教室里坐着十____个学生。
    translation: There are ten or so students sitting in the classroom.
    answer: 来
    distractors: [左右, 大约]
    explanation: Only 来 fits between the number and the measure word.
