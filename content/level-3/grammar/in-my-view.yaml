pattern: 在 + person + 看来，……
title: "\"In my view\" with 在……看来"
unit: at-the-office
syllabusRows: [38]
words: []
explanation: 在……看来 introduces someone's opinion. It usually opens the sentence, with the opinion after a comma. It is more formal than 觉得, and replaces it. Compare 对……来说, which says who is affected.
examples:
  - zh: 在我看来，这是一个很好的机会。
    en: In my view, this is a good opportunity.
  - zh: 在同事们看来，他工作特别认真。
    en: In his colleagues' eyes, he is very conscientious.
mistake:
  wrong: 在我来看看，这个办法不行。
  right: 在我看来，这个办法不行。
  note: The fixed frame is 在……看来.
practice:
  - text: ____经理看来，这个会议很重要。
    translation: In the manager's view, this meeting is important.
    answer: 在
    distractors: [把, 向]
    explanation: 在 pairs with 看来.
  - text: 在她____，健康比工作更重要。
    translation: In her view, health matters more than work.
    answer: 看来
    distractors: [看见, 看起来]
    explanation: The frame for an opinion is 在……看来.
