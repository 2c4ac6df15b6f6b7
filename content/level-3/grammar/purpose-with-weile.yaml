pattern: 为了 + goal，subject + action
title: Purpose and cause with 为了 and 为
unit: exam-week
syllabusRows: [26, 93]
words: [为了, 为]
explanation: 为了 introduces a goal, which usually comes first, followed by what is done to reach it. The goal can be a noun or a verb phrase. 为{wèi}, read wèi, can also give a goal, or the cause of a feeling, as in 为你高兴. For a reason that already exists, use 因为.
examples:
  - zh: 为了考个好成绩，他每天复习到很晚。
    en: To get a good grade, he reviews until late every day.
  - zh: 大家都为{wèi}你的成绩高兴。
    en: Everyone is happy about your results.
mistake:
  wrong: 为了生病，他没参加考试。
  right: 因为生病，他没参加考试。
  note: Being sick is a cause, not a goal, so it takes 因为.
practice:
  - text: ____不忘记这些词，我把它们写在了笔记本上。
    translation: So as not to forget these words, I wrote them in my notebook.
    answer: 为了
    distractors: [根据, 关于]
    explanation: 为了 introduces the goal.
  - text: 别____考试的事担心了。
    translation: Stop worrying about the exam.
    answer: 为{wèi}
    distractors: [向, 从]
    explanation: 为 introduces the cause of the worry.
