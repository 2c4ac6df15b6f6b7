pattern: noun（+ 的）+ 左边 / 右边 / 前面 / 后面
title: Left, right and the suffix 面
unit: finding-your-way
syllabusRows: [1, 2]
words: [左, 右, 左边, 右边, 面, 前面, 后面]
explanation: "左 (left) and 右 (right) stand alone mainly after 往; to name a place, use 左边 and 右边. The suffix 面 builds place words in the same way: 前面, 后面, 上面, 下面, 里面 and 外面. The landmark comes first and the place word second."
examples:
  - zh: 药店在超市的左边。
    en: The pharmacy is to the left of the supermarket.
  - zh: 往右走，车站就在学校后面。
    en: Go right. The bus stop is just behind the school.
mistake:
  wrong: 我家在后面学校。
  right: 我家在学校后面。
  note: For "behind the school", the landmark 学校 comes first.
practice:
  - text: 洗手间在教室后____。
    translation: The restroom is behind the classroom.
    answer: 面
    distractors: [路, 间]
    explanation: 面 turns 后 into the place word 后面.
  - text: 安娜坐在我的____。
    translation: Anna sits on my right.
    answer: 右边
    distractors: [往右, 边右]
    explanation: To name the place, use 右边.
