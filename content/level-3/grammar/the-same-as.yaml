pattern: A + 跟 + B + 一样（+ adjective）
title: "\"The same as\" with 跟……一样"
unit: describing-people
syllabusRows: [74, 75]
words: [一样, 跟]
explanation: "跟……一样 says that two things are the same. Add an adjective to say in what way: \"as tall as\". The adjective takes no 很. For a difference, say 跟……不一样; 和 can replace 跟."
examples:
  - zh: 她的头发跟我的一样长{cháng}。
    en: Her hair is as long as mine.
  - zh: 我的爱好跟哥哥的不一样。
    en: My hobbies are different from my brother's.
mistake:
  wrong: 他比我一样高。
  right: 他跟我一样高。
  note: 比 marks a difference. Sameness takes 跟.
practice:
  - text: 儿子已经____爸爸一样高了。
    translation: The son is already as tall as his father.
    answer: 跟
    distractors: [比, 离]
    explanation: 跟 pairs with 一样.
  - text: 妹妹跟姐姐____。
    translation: The younger sister is as smart as the older one.
    answer: 一样聪明
    distractors: [聪明一样, 一样很聪明]
    explanation: The plain adjective follows 一样.
