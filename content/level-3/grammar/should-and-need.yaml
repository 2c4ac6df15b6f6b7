pattern: subject + 应该 / 需要 / 得 / 愿意 + verb
title: Should, need, must and be willing
unit: seeing-the-doctor
syllabusRows: [4]
words: [应该, 该, 需要, 得, 愿意]
explanation: 应该, or 该 in speech, says what is right to do, and 需要 says what is needed. 得{děi}, read děi, is a spoken "have to". 愿意 means "be willing to". Negate them with 不, except for 得{děi}, whose opposite is 不用.
examples:
  - zh: 你发烧了，应该去医院。
    en: You have a fever. You should go to the hospital.
  - zh: 医生说他需要住院，可是他不愿意。
    en: The doctor says that he needs to stay in the hospital, but he doesn't want to.
  - zh: 我得{děi}回家照顾孩子。
    en: I have to go home and look after my child.
mistake:
  wrong: 他没愿意去医院。
  right: 他不愿意去医院。
  note: 愿意 is negated with 不, even about the past.
practice:
  - text: 你感冒了，不____喝冰水。
    translation: You have a cold. You shouldn't drink ice water.
    answer: 应该
    distractors: [只要, 一共]
    explanation: 不应该 advises against something.
  - text: 没有人让她来，是她自己____来照顾奶奶的。
    translation: Nobody told her to come. She was willing to look after Grandma.
    answer: 愿意
    distractors: [满意, 注意]
    explanation: 愿意 says that she acts of her own free will.
