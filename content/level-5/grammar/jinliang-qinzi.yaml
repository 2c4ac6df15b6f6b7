pattern: 尽量 / 亲自 + verb
title: As far as possible, and in person
unit: closing-the-deal
syllabusRows: [8]
words: [尽量, 亲自]
explanation: 尽量 means doing something as far as you can, without a promise of full success, and can come before 不, 别 or 少. 亲自 means doing something yourself rather than leaving it to others. It suggests that the person or the matter is important.
examples:
  - zh: 我们会尽量满足客户的要求。
    en: We will do our best to meet the client's requirements.
  - zh: 这份合同很重要，经理要亲自去签。
    en: This contract is important, so the manager will go and sign it in person.
mistake:
  wrong: 这是我亲自的决定。
  right: 这是我自己的决定。
  note: 亲自 only modifies a verb. "My own" is 自己的.
practice:
  - text: 医生让我____少吃糖。
    translation: The doctor told me to eat as little sugar as possible.
    answer: 尽量
    distractors: [亲自, 彼此]
    explanation: 尽量少 is "as little as possible". 亲自 means "in person" and 彼此 "each other".
  - text: 没想到校长____来机场接我们了。
    translation: To our surprise, the principal came to meet us at the airport in person.
    answer: 亲自
    distractors: [尽量, 极其]
    explanation: 亲自 shows that he did not send someone else. 尽量 is about effort and 极其 about degree.
