pattern: 选 / 收 + person + 当 / 做 / 为{wéi} + role
title: Choosing someone as something
unit: town-and-country
syllabusRows: [61]
words: [选, 收, 当, 做, '为{wéi}']
explanation: 'Use two verbs to say that someone is given a role. The first, such as 选 "elect" or 收 "take on", has the person as its object. The second introduces the role: 当 and 做 in speech, and 为{wéi}, read wéi, in formal language.'
examples:
  - zh: 大家都选小李当班长{zhǎng}。
    en: Everyone chose Xiao Li as class monitor.
  - zh: 那位教授愿意收我做学生。
    en: That professor is willing to take me on as a student.
mistake:
  wrong: 我们选他是班长。
  right: 我们选他当班长{zhǎng}。
  note: The role follows 当, 做 or 为{wéi}, not 是.
practice:
  - text: 同事们选她____经理。
    translation: Her colleagues chose her as manager.
    answer: 当
    distractors: [是, 在]
    explanation: 当 introduces the role. 是 and 在 cannot follow 选 and a person in this way.
  - text: 王老师决定____他为{wéi}学生。
    translation: Mr. Wang decided to take him on as a student.
    answer: 收
    distractors: [使, 被]
    explanation: 收 with 为 means "take on as". 使 and 被 do not give a role.
