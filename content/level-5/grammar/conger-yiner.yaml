pattern: cause，因而 + result；action，从而 + outcome
title: Results with 因而 and 从而
unit: reading-the-notices
syllabusRows: [19, 62]
words: [从而, 因而]
explanation: '因而 is a written "therefore", and the result may have a new subject. 从而 means "thereby": the first clause is a measure or change, and the second is what it achieves. 从而 keeps the same subject and is followed by a verb phrase.'
examples:
  - zh: 这里交通不便，因而游客很少。
    en: Transportation here is poor, so there are few tourists.
  - zh: 公司改进了技术，从而降低了成本。
    en: The company improved its technology, thereby lowering its costs.
mistake:
  wrong: 他生病了，从而没来上课。
  right: 他生病了，因而没来上课。
  note: A plain cause takes 因而. 从而 introduces what a measure brings about.
practice:
  - text: 我们要改变方法，____提高工作效率。
    translation: We need to change our methods and thereby work more efficiently.
    answer: 从而
    distractors: [然而, 反而]
    explanation: 从而 introduces the outcome. 然而 and 反而 mark contrasts.
  - text: 由于缺少资金，____计划只能推迟。
    translation: For lack of funds, the plan has to be postponed.
    answer: 因而
    distractors: [然而, 反正]
    explanation: 由于 pairs with 因而. 然而 means "however" and 反正 means "anyway".
