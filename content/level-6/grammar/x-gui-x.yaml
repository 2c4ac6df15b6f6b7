pattern: X 归 X，Y 归 Y
title: 'One thing is one thing: 归'
unit: state-and-citizens
syllabusRows: [38]
words: [归]
explanation: Repeating each of two words around 归 says that they are separate matters and must not affect each other. A single X 归 X admits a fact and then says that it changes nothing, like "for all that". The second clause then often has 还是 or 但.
examples:
  - zh: 朋友归朋友，原则归原则，这件事我不能答应。
    en: Friendship is one thing and principle another. I can't agree to this.
  - zh: 抱怨归抱怨，规定还是要遵守的。
    en: Complain all you like, the rules still have to be followed.
mistake:
  wrong: 工作归感情，感情归工作，不能混在一起。
  right: 工作归工作，感情归感情，不能混在一起。
  note: Each half repeats its own word.
practice:
  - text: 玩笑____玩笑，工作还是要认真做。
    translation: Joking aside, the work still has to be done properly.
    answer: 归
    distractors: [回, '还{huán}']
    explanation: Only 归 forms this pattern, although all three can mean "return".
  - text: 他们吵归____，感情还是很好。
    translation: They may quarrel, but they are still close.
    answer: 吵
    distractors: [不吵, 吵了]
    explanation: The same bare word stands on both sides of 归.
