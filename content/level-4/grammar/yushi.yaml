pattern: event，于是 + next event
title: 'And so: 于是'
unit: on-the-road
syllabusRows: [71]
words: [于是]
explanation: 于是 tells what happened next as a natural response to the first event. It belongs to stories about the past. For a logical conclusion, a plan or advice, use 所以 instead.
examples:
  - zh: 公共汽车一直不来，于是我们决定走回去。
    en: The bus never came, so we decided to walk back.
  - zh: 他发现走错了路，于是停下车来问别人。
    en: He realized he had taken a wrong turn, so he stopped to ask someone.
mistake:
  wrong: 明天会堵车，于是你早点儿出发吧。
  right: 明天会堵车，所以你早点儿出发吧。
  note: 于是 narrates what happened and cannot introduce advice.
practice:
  - text: 车快没油了，____他把车开进了加油站。
    translation: The car was low on gas, so he pulled into a gas station.
    answer: 于是
    distractors: [否则, 尽管]
    explanation: 于是 introduces what he did next. 否则 means "otherwise" and 尽管 means "although".
  - text: 大家都累了，____就找了个地方休息。
    translation: Everyone was tired, so we found a place to rest.
    answer: 于是
    distractors: [由于, 即使]
    explanation: 于是 introduces the response. 由于 gives a cause and 即使 a concession.
