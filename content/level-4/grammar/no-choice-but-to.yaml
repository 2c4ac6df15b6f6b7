pattern: X 也得{děi} X，不 X 也得{děi} X；说什么也得{děi} X
title: Like it or not
unit: a-busy-workday
syllabusRows: [43, 48]
words: []
explanation: Both patterns use 得, read děi, to say that something must be done. Stating the verb and then its negative tells someone that there is no choice, and it sounds forceful. 说什么也得, 怎么也得 and 怎么着也得 mean "whatever happens, I have to" and show determination.
examples:
  - zh: 这是公司的决定，你去也得{děi}去，不去也得{děi}去。
    en: It's the company's decision. You're going whether you like it or not.
  - zh: 今天说什么也得{děi}把工作做完。
    en: I have to finish this work today no matter what.
mistake:
  wrong: 你的生日会，我说什么得也参加。
  right: 你的生日会{2}，我说什么也得{děi}参加。
  note: 也 comes before 得.
practice:
  - text: 这药你吃也得{děi}吃，____吃也得{děi}吃。
    translation: You are taking this medicine whether you want to or not.
    answer: 不
    distractors: [没, 别]
    explanation: 不 expresses unwillingness. 没 is for the past and 别 for commands.
  - text: 你来一趟不容易，____也得{děi}吃了饭再走。
    translation: You came all this way, so you simply must eat before you go.
    answer: 怎么
    distractors: [多么, 这么]
    explanation: 怎么也得 means "in any case must". 多么 and 这么 need an adjective.
