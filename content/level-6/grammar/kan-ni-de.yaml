pattern: 看 / 瞧 + 把 + person + X + 得{de}；看 / 瞧 + person + X + 的
title: Just look at you
unit: hands-and-feet
syllabusRows: [34, 39]
words: [瞧]
explanation: Both exclamations draw attention to how someone is behaving. With 把, X is a state such as 累 or 高兴, and the sentence breaks off at 得{de} because the result is plain to see. 看你说的 and 瞧他急的 gently scold or tease, and 看你说的 is also a modest reply to thanks or praise.
examples:
  - zh: 不就是得{dé}了个奖吗？瞧把他高兴得{de}！
    en: It's only a prize. Look how pleased he is!
  - zh: 看你说的，咱们之间还客气什么？
    en: What a thing to say! No need to be polite with me.
mistake:
  wrong: 看把你很累得，快坐下吧。
  right: 看把你累得{de}，快坐下吧。
  note: The adjective in this frame takes no 很.
practice:
  - text: 一只{zhī}小虫子而已{éryǐ}，看____你吓得{de}！
    translation: It's only a little bug. Look how scared you are!
    answer: 把
    distractors: [被, 对]
    explanation: 把 introduces the person affected.
  - text: 瞧你说____，我哪有那么厉害！
    translation: Oh, come on, I'm not that good!
    answer: 的
    distractors: [着, '过{guo}']
    explanation: 瞧你说的 is the fixed modest reply.
