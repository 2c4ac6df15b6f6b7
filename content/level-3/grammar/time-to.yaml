pattern: 该 + verb / person + 了
title: "\"It's time to\" with 该……了"
unit: seeing-the-doctor
syllabusRows: [52]
words: [该]
explanation: 该……了 says that the time has come to do something. With a person in the middle, it means that it is that person's turn. The final 了 marks the new situation, not the past.
examples:
  - zh: 八点了，你该吃药了。
    en: It's eight. Time for your medicine.
  - zh: 下一个该你了，请进。
    en: You're next. Please come in.
mistake:
  wrong: 太晚了，我该了走。
  right: 太晚了，我该走了。
  note: 了 closes the sentence.
practice:
  - text: 已经十一点了，____睡觉了。
    translation: It's already eleven. Time for bed.
    answer: 该
    distractors: [被, 把]
    explanation: 该……了 says that it is time.
  - text: 我检查完了，现在该你____。
    translation: My checkup is done. Now it's your turn.
    answer: 了
    distractors: [着, "过{guo}"]
    explanation: 该 with a person and 了 gives the turn.
