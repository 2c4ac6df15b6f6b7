pattern: receiver + 被 + verb + result
title: 被 without a doer
unit: when-things-go-wrong
syllabusRows: [71]
words: [被]
explanation: When the doer is unknown or unimportant, 被 can go straight before the verb. The verb still needs a result or 了. Use it to stress that something was done to the subject; a neutral report such as 饭做好了 needs no 被.
examples:
  - zh: 我的行李被拿错了。
    en: My luggage was taken by mistake.
  - zh: 他被送到医院去了。
    en: He was taken to the hospital.
mistake:
  wrong: 问题是被发现。
  right: 问题被发现了。
  note: Do not translate "was" with 是. The verb needs 了.
practice:
  - text: 我要的那本书已经____借走了。
    translation: The book that I want has already been borrowed.
    answer: 被
    distractors: [把, 从]
    explanation: 被 can go straight before the verb. 把 needs an object.
  - text: 门口的车____了。
    translation: The car at the entrance has been driven away.
    answer: 被开走
    distractors: [开被走, 开走被]
    explanation: 被 comes before the verb and its result.
