pattern: verb / adjective + 得{de} + verb phrase / clause / set phrase
title: 'So much that: phrases after 得'
unit: on-stage
syllabusRows: [46, 47, 48]
words: []
explanation: What follows 得 can be much more than an adjective. A verb phrase shows what the subject was driven to do, and a full clause shows the effect on a body part or on someone else. A four-character phrase can also describe the result. The word before 得 takes neither 很 nor 了.
examples:
  - zh: 她激动得{de}跳了起来。
    en: She was so excited that she jumped up.
  - zh: 观众笑得{de}肚子都疼了。
    en: The audience laughed until their stomachs hurt.
  - zh: 后台被他们弄得{de}乱七八糟。
    en: They made a complete mess backstage.
mistake:
  wrong: 他很紧张得说不出话来。
  right: 他紧张得{de}说不出话来。
  note: The complement gives the degree, so leave out 很.
practice:
  - text: 他演____大家都哭了。
    translation: He acted so well that everyone cried.
    answer: 得{de}
    distractors: ['地{de}', 的]
    explanation: 得 introduces the effect. 地 comes before a verb and 的 before a noun.
  - text: 演出以前，我紧张得{de}____。
    translation: Before the show I was so nervous that my hands were sweating.
    answer: 手都出汗了
    distractors: [都手出汗了, 出汗了都手]
    explanation: 'The clause after 得 keeps normal order: subject, adverb, verb.'
