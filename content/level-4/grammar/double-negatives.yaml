pattern: 没有……不…… / 不能不 / 不会不
title: Two negatives for emphasis
unit: seeing-the-sights
syllabusRows: [65]
words: []
explanation: 'Two negatives make a strong positive. 没有 with a later 不 means "every one, without exception". 不能不 means "really must", and 不会不 means "is sure to". 不是不 is gentler: "it''s not that I don''t".'
examples:
  - zh: 来过{guo}这里的人没有不喜欢的。
    en: Everyone who has been here loves it.
  - zh: 到了北京，不能不去长城。
    en: When in Beijing, you simply have to go to the Great Wall.
mistake:
  wrong: 这么有名的地方，没有人没知道。
  right: 这么有名的地方，没有人不知道。
  note: 知道 is negated by 不, in a double negative too.
practice:
  - text: 他答应过{guo}我，不会____来的。
    translation: He promised me, so he is sure to come.
    answer: 不
    distractors: [别, 无]
    explanation: 不会不 means "is sure to". 别 and 无 cannot follow 不会.
  - text: 她太有名了，这里____人不认识她。
    translation: She is so famous that everyone here knows her.
    answer: 没有
    distractors: [不, 别]
    explanation: 没有人不 means "everyone". 不 and 别 cannot negate a noun.
