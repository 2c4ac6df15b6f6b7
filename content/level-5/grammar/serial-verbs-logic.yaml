pattern: subject + verb phrase 1 + verb phrase 2
title: Verb phrases linked by logic
unit: orders-and-deliveries
syllabusRows: [53]
words: []
explanation: Two verb phrases can share a subject with no linking word, leaving the logic to the listener. The first may be the cause, as in 生病住院, or the condition, as in 有事找我. The two can also contrast, as in 借钱不还{huán}. The cause or condition always comes first.
examples:
  - zh: 快递员生病请假了。
    en: The courier is off sick.
  - zh: 他买了东西不付钱。
    en: He bought things but didn't pay.
  - zh: 有问题可以联系客服。
    en: If there is a problem, you can contact customer service.
mistake:
  wrong: 他住院受伤了一个月。
  right: 他受伤住了一个月院。
  note: The cause comes first, and the length of time goes with the result.
practice:
  - text: 她昨天____。
    translation: She had a cold yesterday and didn't go to work.
    answer: 感冒没去上班
    distractors: [没去感冒上班, 上班没去感冒]
    explanation: The cause 感冒 comes first, then the result.
  - text: 你怎么借了东西____呢？
    translation: How can you borrow things and not return them?
    answer: 不还{huán}
    distractors: ['还{huán}不', '别还{huán}']
    explanation: 不还 contrasts with 借了. The negative comes first, and 别 is for commands.
