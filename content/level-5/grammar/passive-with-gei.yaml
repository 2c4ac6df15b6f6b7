pattern: thing + 被 / 叫 / 让 + doer + 给 + verb + result
title: The emphatic passive with 给
unit: behind-the-wheel
syllabusRows: [55]
words: [被, 给]
explanation: In speech, 给 can stand right before the verb of a passive sentence. It adds no meaning of "give" and only stresses that something unwelcome or unexpected happened. The sentence is still correct without it.
examples:
  - zh: 我的车被人给撞了。
    en: Someone hit my car.
  - zh: 钥匙让我给弄丢了。
    en: I went and lost the key.
mistake:
  wrong: 车窗给被孩子打破了。
  right: 车窗被孩子给打破了。
  note: 给 goes after the doer, right before the verb.
practice:
  - text: 停车的位置叫别人____占了。
    translation: Someone else has taken the parking space.
    answer: 给
    distractors: [把, 被]
    explanation: Only 给 can stand between the doer and the verb.
  - text: 他的车____警察给拦住了。
    translation: His car was stopped by the police.
    answer: 让
    distractors: [从, 对]
    explanation: 让 introduces the doer of the passive.
