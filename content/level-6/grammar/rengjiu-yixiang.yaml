pattern: 仍旧 / 依旧 / 一向 + predicate
title: Still and always
unit: then-and-now
syllabusRows: [8]
words: [仍旧, 依旧, 一向]
explanation: 仍旧 and the more literary 依旧 say that something is unchanged despite time or events. 依旧 can also end a clause, as in 风景依旧. 一向 describes a habit or trait that has held from the past until now, so it cannot refer to the future.
examples:
  - zh: 二十年过去了，家乡依旧那么美。
    en: Twenty years have passed, and my hometown is as beautiful as ever.
  - zh: 他一向节约，有钱以后仍旧骑自行车上班。
    en: He has always been thrifty, and still biked to work after he got rich.
mistake:
  wrong: 我以后会一向支持你。
  right: 我以后会一直支持你。
  note: 一向 looks back. For the future, use 一直.
practice:
  - text: 医生劝了他好多次，他却____每天熬夜。
    translation: The doctor has warned him many times, yet he still stays up late every night.
    answer: 仍旧
    distractors: [一时, 一同]
    explanation: 仍旧 shows that nothing changed. 一时 is momentary and 一同 means "together".
  - text: 她____很准时，今天怎么迟到了？
    translation: She is always punctual. Why is she late today?
    answer: 一向
    distractors: [一旦, 一同]
    explanation: 一向 describes her usual way. 一旦 means "once" and 一同 "together".
