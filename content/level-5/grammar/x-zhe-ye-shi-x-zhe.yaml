pattern: X 着也是 X 着，（不如）……
title: 'Might as well: X 着也是 X 着'
unit: hobbies-and-exercise
syllabusRows: [34]
words: [闲]
explanation: This spoken pattern says that a person or thing is sitting idle to no purpose. X is a word for a state, such as 闲, 放 or 空{kōng}. A suggestion for better use follows, often with 不如.
examples:
  - zh: 我闲着也是闲着，不如跟你去爬山。
    en: I have nothing to do anyway, so I might as well go hiking with you.
  - zh: 这辆自行车放着也是放着，你拿去骑吧。
    en: This bike is just sitting there. Take it and ride it.
mistake:
  wrong: 闲了也是闲了，我们去打球吧。
  right: 闲着也是闲着，我们去打球吧。
  note: The idle state is ongoing, so it takes 着.
practice:
  - text: 房间空{kōng}着____空{kōng}着，你就住下吧。
    translation: The room is empty anyway, so do stay.
    answer: 也是
    distractors: [还有, 才是]
    explanation: 也是 joins the repeated state.
  - text: 等着也是____，咱们去喝杯咖啡吧。
    translation: We're only waiting anyway, so let's get a coffee.
    answer: 等着
    distractors: [等了, '等过{guo}']
    explanation: The verb keeps 着 in both halves.
