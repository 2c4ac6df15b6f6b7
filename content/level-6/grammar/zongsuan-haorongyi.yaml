pattern: 好（不）容易 + 才 + verb；总算 / 恰好 + verb
title: At last, and just in time
unit: on-the-road
syllabusRows: [12, 23]
words: [总算, 恰好]
explanation: '好不容易 and 好容易 mean the same before a verb: "with great difficulty", often with 才. 总算 expresses relief that a hoped-for result has finally come. 恰好 says that the timing or the amount happened to be just right.'
examples:
  - zh: 我好不容易才赶到车站，恰好来了一辆车。
    en: It was a struggle to get to the stop, and a bus happened to come right then.
  - zh: 堵了两个小时，我们总算到家了。
    en: After two hours in traffic, we are home at last.
mistake:
  wrong: 我好不容易就找到了停车的地方，一分钟都没用。
  right: 我很容易就找到了停车的地方，一分钟都没用。
  note: 好不容易 means that it was hard. "Easily" is 很容易.
practice:
  - text: 我找了半天，好不容易____找到这条路。
    translation: I searched for ages and only found this road with great difficulty.
    answer: 才
    distractors: [再, 又要]
    explanation: 才 stresses how long it took. 再 and 又要 point to the future.
  - text: 等了整整一天，飞机____起飞了。
    translation: After a whole day's wait, the plane finally took off.
    answer: 总算
    distractors: [总共, 总之]
    explanation: 总算 expresses relief. 总共 gives a total and 总之 sums up.
