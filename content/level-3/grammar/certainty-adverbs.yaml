pattern: subject + 一定 / 大概 / 好像 / 几乎 + verb
title: Certainly, probably and almost
unit: staying-active
syllabusRows: [21]
words: [一定, 必须, 大概, 好像, 差不多, 几乎]
explanation: 一定 means "certainly", and 不一定 "not necessarily"; 必须 says that there is no choice. 大概 (probably) makes an estimate, and 好像 (it seems) gives an impression. 差不多 and the more formal 几乎 mean "almost", often with 都. All go before the verb.
examples:
  - zh: 明天必须八点到，我一定不迟到。
    en: We must be there at eight tomorrow, and I certainly won't be late.
  - zh: 他好像不在家，大概已经出发了。
    en: He doesn't seem to be home. He has probably set off.
  - zh: 我们几乎每个周末都见面。
    en: We meet almost every weekend.
mistake:
  wrong: 他来一定明天。
  right: 他明天一定来。
  note: 一定 goes before the verb.
practice:
  - text: 他可能来，也可能不来，现在还不____。
    translation: He may come or he may not. It isn't certain yet.
    answer: 一定
    distractors: [必须, 几乎]
    explanation: 不一定 means "not certain".
  - text: 我____在哪儿见过{guo}你，可是不记得了。
    translation: I seem to have met you somewhere, but I can't remember.
    answer: 好像
    distractors: [必须, 马上]
    explanation: 好像 gives an uncertain impression.
