pattern: subject + 把 + thing + verb（+ 给）+ person
title: Handing things over with 把
unit: staying-in-touch
syllabusRows: [68]
words: [把, 给]
explanation: When a known thing passes to someone, put it after 把 and end with the receiver. Verbs such as 发, 送, 借 and 还{huán} are followed by 给. 告诉 and 给 itself take the person directly.
examples:
  - zh: 请把照片发给我。
    en: Please send me the photos.
  - zh: 他把新号码告诉我了。
    en: He told me his new number.
mistake:
  wrong: 我把他发给邮件了。
  right: 我把邮件发给他了。
  note: The thing follows 把, and the person follows 给.
practice:
  - text: 我已经把耳机还{huán}____他了。
    translation: I have already given the earphones back to him.
    answer: 给
    distractors: [对, 跟]
    explanation: 给 after the verb introduces the receiver.
  - text: 你能____那封邮件发给经理吗？
    translation: Can you send that email to the manager?
    answer: 把
    distractors: [被, 从]
    explanation: 把 introduces the thing that is sent.
