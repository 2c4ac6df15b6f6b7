pattern: 请 / 不要 + verb
title: Requests and commands
unit: from-morning-to-night
syllabusRows: [50]
words: [请, 不要]
explanation: A verb on its own gives a command, and 你 is usually left out. Begin with 请 to make it a polite request or invitation. To tell someone not to do something, put 不要 before the verb, or 请不要 to be polite.
examples:
  - zh: 请喝茶。
    en: Please have some tea.
  - zh: 孩子在睡觉，不要说话。
    en: The child is asleep. Don't talk.
mistake:
  wrong: 坐请。
  right: 请坐。
  note: Unlike "please", 请 always comes before the verb.
practice:
  - text: 王先生，____坐！
    translation: Mr. Wang, please have a seat!
    answer: 请
    distractors: [很, 太]
    explanation: 请 makes the invitation polite.
  - text: 上课的时候，请____玩手机。
    translation: Please don't play on your phone in class.
    answer: 不要
    distractors: [没有, 不是]
    explanation: 不要 tells someone not to do something.
