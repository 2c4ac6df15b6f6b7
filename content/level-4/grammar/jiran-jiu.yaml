pattern: 既然 + known fact，就 + conclusion
title: 'Since that is so: 既然……就'
unit: aches-and-pains
syllabusRows: [20, 86]
words: [既然]
explanation: 既然 picks up a fact that both speakers already know, and 就 introduces the conclusion or advice that follows from it. The second clause can also be a rhetorical question. To give a reason that is news to the listener, use 因为.
examples:
  - zh: 既然你发烧了，就别去上班了。
    en: Since you have a fever, don't go to work.
  - zh: 你既然知道自己感冒了，为什么还去游泳？
    en: Since you knew you had a cold, why did you still go swimming?
mistake:
  wrong: 既然你累了，就你休息吧。
  right: 既然你累了，你就休息吧。
  note: 就 follows the subject.
practice:
  - text: ____已经来了，就多坐一会儿吧。
    translation: Since you're already here, stay a while longer.
    answer: 既然
    distractors: [即使, 不管]
    explanation: 既然 pairs with 就. 即使 pairs with 也, and 不管 with 都.
  - text: 既然医生让你休息，你____好好休息吧。
    translation: Since the doctor told you to rest, have a good rest.
    answer: 就
    distractors: [才, 却]
    explanation: 就 introduces the conclusion. 才 and 却 do not fit advice with 吧.
