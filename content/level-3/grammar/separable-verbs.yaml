pattern: 跟 + person + 见面 / 结婚; verb + amount + object
title: Meeting, marrying and other split verbs
unit: friends-and-relatives
syllabusRows: [5]
words: [见面, 结婚, 洗澡, 放假]
explanation: 见面, 结婚, 洗澡 and 放假 each contain their own object. 过, a count or a length of time goes between the halves. They take no second object, so the person that you meet or marry comes first, with 跟 or 和.
examples:
  - zh: 我跟他只{zhǐ}见过{guo}一次面。
    en: I have met him only once.
  - zh: 姐姐结婚的时候，公司给她放了十天假。
    en: When my sister got married, her company gave her ten days off.
  - zh: 我先洗个澡。
    en: I'll take a quick shower first.
mistake:
  wrong: 我明天要见面朋友。
  right: 我明天要跟朋友见面。
  note: 见面 cannot take an object. Use 跟 before the verb.
practice:
  - text: 她去年____了。
    translation: She married a doctor last year.
    answer: 跟一位医生结婚
    distractors: [结婚一位医生, 一位医生跟结婚]
    explanation: The partner comes before 结婚, with 跟.
  - text: 新年我们____。
    translation: We get three days off for New Year.
    answer: 放三天假{jià}
    distractors: ["三放天假{jià}", "放三假{jià}天"]
    explanation: The length of time goes between 放 and 假.
