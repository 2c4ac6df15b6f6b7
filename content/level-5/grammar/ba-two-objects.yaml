pattern: 把 + object 1 + verb + object 2
title: 把 with a second object
unit: money-matters
syllabusRows: [52]
words: [把]
explanation: The verb of a 把 sentence can have an object of its own. The second object may be the person who receives the first, with verbs such as 告诉, 送 and 还. It may also be what the first is spent on or turned into.
examples:
  - zh: 他把这个月的工资都交了房租。
    en: He spent all of this month's pay on rent.
  - zh: 我已经把这个消息告诉会计了。
    en: I have already told the accountant the news.
mistake:
  wrong: 我把他还了钱。
  right: 我把钱还{huán}他了。
  note: The thing follows 把, and the receiver follows the verb.
practice:
  - text: 她把存的钱都____。
    translation: She put all her savings into a house.
    answer: 买了房子
    distractors: [房子买了, 买]
    explanation: What the money bought follows the verb, which cannot stand bare.
  - text: 千万别把____。
    translation: Never tell anyone your password.
    answer: 密码告诉别人
    distractors: [别人告诉密码, 告诉别人密码]
    explanation: The information follows 把 and the person follows 告诉.
