pattern: 因为……，所以……
title: Asking why and giving reasons
unit: in-the-classroom
syllabusRows: [6, 27, 29, 70]
words: [为什么, 因为, 所以]
explanation: 为什么 asks "why" and usually goes between the subject and the verb. 因为 introduces the reason and 所以 the result; unlike English, one sentence often has both. 因为 can also take just a noun, meaning "because of".
examples:
  - zh: 你为什么学汉语？
    en: Why are you learning Chinese?
  - zh: 因为明天有考试，所以我今天不出去。
    en: I have an exam tomorrow, so I'm not going out today.
  - zh: 因为这件事，他很不高兴。
    en: He is unhappy because of this.
mistake:
  wrong: 因为下雨了，但是我没去跑步。
  right: 因为下雨了，所以我没去跑步。
  note: A reason leads to its result with 所以. 但是 marks a contrast.
practice:
  - text: 因为他生病了，____没来考试。
    translation: He was sick, so he missed the exam.
    answer: 所以
    distractors: [但是, 虽然]
    explanation: 因为 pairs with 所以.
  - text: |-
      男：你____不去？
      女：因为我没时间。
    translation: |-
      Man: Why aren't you going?
      Woman: Because I have no time.
    answer: 为什么
    distractors: [怎么样, 多少]
    explanation: An answer with 因为 replies to 为什么.
