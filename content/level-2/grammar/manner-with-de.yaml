pattern: adjective + 地 + verb
title: Saying in what manner with 地
unit: special-days
syllabusRows: [30]
words: [地]
explanation: "地, read de, turns a description into the manner of an action, much like \"-ly\". It goes before the verb, after a two-syllable or doubled adjective. Compare the three words read de: 的 comes before a noun, 地 before a verb, and 得{de} after a verb."
examples:
  - zh: 她高兴地{de}笑了。
    en: She smiled happily.
  - zh: 爷爷慢慢地{de}走过来了。
    en: Grandpa slowly walked over.
mistake:
  wrong: 他高兴得告诉我这件事。
  right: 他高兴地{de}告诉我这件事。
  note: A manner before the verb takes 地.
practice:
  - text: 孩子们快乐____唱着歌。
    translation: The children are singing happily.
    answer: 地{de}
    distractors: [了, "过{guo}"]
    explanation: 地 joins the manner 快乐 to the verb.
  - text: 她____说：“生日快乐！”
    translation: She said happily, "Happy birthday!"
    answer: 高兴地{de}
    distractors: ["地{de}高兴", "得{de}高兴"]
    explanation: The adjective comes first, then 地, then the verb.
