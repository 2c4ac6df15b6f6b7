pattern: 凭 + means；据 + source；依据 + rule
title: 'On what basis: 凭, 据 and 依据'
unit: law-and-order
syllabusRows: [15, 16, 17]
words: [凭, 据, 依据]
explanation: 凭 names what someone relies on, such as a ticket, experience or ability; 凭什么 challenges someone's right to act. 据 names a source of information and can take a verb, as in 据报道 and 据我了解. 依据 names the law, standard or evidence behind a formal decision.
examples:
  - zh: 据了解，今晚的观众只能凭票入场。
    en: It is understood that admission tonight is by ticket only.
  - zh: 法院依据法律作出了决定。
    en: The court made its decision in accordance with the law.
mistake:
  wrong: 凭报道，明天有大雨。
  right: 据报道，明天有大雨。
  note: A source of information takes 据.
practice:
  - text: 你____什么不让我进去？
    translation: What right do you have to keep me out?
    answer: 凭
    distractors: [据, 沿]
    explanation: 凭什么 is a fixed challenge. 据 and 沿 cannot form it.
  - text: ____报道，事故中没有人受伤。
    translation: According to reports, no one was hurt in the accident.
    answer: 据
    distractors: [朝, 替]
    explanation: 据 introduces a source. 朝 introduces a direction and 替 a person.
  - text: 我们将____有关规定处理这件事。
    translation: We will handle the matter in accordance with the relevant rules.
    answer: 依据
    distractors: [据说, 自从]
    explanation: 依据 introduces a rule. 据说 reports hearsay and 自从 marks a time.
