pattern: verb + 出 / 起 / 下
title: Results with 出, 起 and 下
unit: language-practice
syllabusRows: [58]
words: [出, 起, 下]
explanation: Direction words can show a result with no movement. 出 means that something is produced or recognized, as in 想出 and 听出. 起 means that something comes to mind or comes up, as in 想起 and 说起. 下 means that something is fixed or kept, as in 写下 and 记下.
examples:
  - zh: 我想出了一个学外语的好方法。
    en: I have thought of a good way to learn a language.
  - zh: 请写下你听到的句子。
    en: Please write down the sentences that you hear.
  - zh: 看到这张照片，我想起了我的老师。
    en: This photo reminded me of my teacher.
mistake:
  wrong: 我突然想了起他的名字。
  right: 我突然想起了他的名字。
  note: The verb and its result stay together, and 了 follows both.
practice:
  - text: 你能听____这是谁的声音吗？
    translation: Can you tell whose voice this is?
    answer: 出
    distractors: [起, 回]
    explanation: 听出 means to recognize by listening.
  - text: 我在本子上记____了这几个词。
    translation: I noted these words down in my notebook.
    answer: 下
    distractors: [去, 回]
    explanation: 记下 means to put on record.
