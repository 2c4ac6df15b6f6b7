pattern: 给 + person + verb; verb + 给 + person + thing
title: "\"To\" and \"for\" with 给"
unit: special-days
syllabusRows: [24, 67]
words: [给, 送]
explanation: Before a verb, 给 introduces the person that something is done for or directed to, as in 给你打电话. After a verb of handing over, such as 送, 卖 or 拿, it introduces the receiver, and the thing comes last. 了 then follows 给.
examples:
  - zh: 我给奶奶打了一个电话。
    en: I gave Grandma a call.
  - zh: 朋友送给我一块手表。
    en: A friend gave me a watch.
mistake:
  wrong: 他送了给我一本书。
  right: 他送给了我一本书。
  note: 送给 is one unit, so 了 follows 给.
practice:
  - text: 妈妈____我做了很多好吃的。
    translation: Mom made lots of good food for me.
    answer: 给
    distractors: [从, 往]
    explanation: 给 introduces the person that it was made for.
  - text: 我想____一些花。
    translation: I want to give her some flowers.
    answer: 送给她
    distractors: [她送给, 送她给]
    explanation: The order is verb, 给, person, thing.
