pattern: subject + 把 + object + verb + 在 / 到 + place
title: Putting things somewhere with 把
unit: keeping-house
syllabusRows: [27, 67]
words: [把, 放]
explanation: "把 brings a known object in front of the verb, so that the sentence can end with what happens to it. You need it when you move something to a place: the verb is followed by 在 or 到 and the place. 不, 没, 别 and words such as 想 go before 把."
examples:
  - zh: 请把脏衣服放在洗衣机里。
    en: Please put the dirty clothes in the washing machine.
  - zh: 我们把桌子搬到外面吧。
    en: Let's move the table outside.
mistake:
  wrong: 我把书没放在桌子上。
  right: 我没把书放在桌子上。
  note: 没 goes before 把.
practice:
  - text: 别____鞋放在沙发上。
    translation: Don't put your shoes on the sofa.
    answer: 把
    distractors: [向, 比]
    explanation: 把 introduces the thing that is put somewhere.
  - text: 他把牛奶____冰箱里了。
    translation: He put the milk in the refrigerator.
    answer: 放到
    distractors: [到放, 在放]
    explanation: The verb comes first, then 到 and the place.
