pattern: 不用 / 不必 + verb
title: "\"No need\" with 不用 and 不必"
unit: seeing-the-doctor
syllabusRows: [23]
words: [不用]
explanation: 不用 says that something is unnecessary, and 不必 is its more formal partner. They are the opposites of 必须 and 得{děi}. They leave the choice open, whereas 不要 and 别 forbid. 不用了 politely turns down an offer.
examples:
  - zh: 只是感冒，不用住院。
    en: It's only a cold. There is no need to stay in the hospital.
  - zh: 您不必担心，他很健康。
    en: You needn't worry. He is in good health.
mistake:
  wrong: 你明天不必须来。
  right: 你明天不必来。
  note: The opposite of 必须 is 不必 or 不用.
practice:
  - text: 你的腿已经好了，____再吃药了。
    translation: Your leg has healed. You needn't take any more medicine.
    answer: 不用
    distractors: [没用, 不必须]
    explanation: 不用 before a verb means "needn't".
  - text: 时间还早，你____着急。
    translation: It's still early. You needn't hurry.
    answer: 不必
    distractors: [不但, 不久]
    explanation: 不必 says that there is no need.
