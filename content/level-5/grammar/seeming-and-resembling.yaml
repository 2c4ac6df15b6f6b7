pattern: 似乎 / 仿佛 + clause；像 / 仿佛……似的
title: Seeming and as if
unit: a-lifes-journey
syllabusRows: [10, 20]
words: [似乎, 仿佛, 似的]
explanation: '似乎 gives an uncertain impression: "it seems". 仿佛 can do the same, but is literary and often introduces an imaginative comparison. 似的, read shìde, closes a comparison that opens with 像, 好像, 跟 or 仿佛, much like 一样.'
examples:
  - zh: 他似乎有什么话要说。
    en: He seems to have something to say.
  - zh: 看着这些照片，我仿佛回到了童年似的。
    en: Looking at these photos, I feel as if I were a child again.
mistake:
  wrong: 他高兴得似的孩子。
  right: 他高兴得{de}像个孩子似的。
  note: 似的 closes the comparison, and 像 opens it.
practice:
  - text: 她的脸红得{de}像苹果____。
    translation: Her face is as red as an apple.
    answer: 似的
    distractors: [似乎, 仿佛]
    explanation: 似的 ends a comparison. 似乎 and 仿佛 come before what they describe.
  - text: 这个名字我____在哪儿听过{guo}。
    translation: I seem to have heard that name somewhere.
    answer: 似乎
    distractors: [似的, 相似]
    explanation: 似乎 goes before the verb phrase. 似的 ends a phrase, and 相似 is an adjective.
