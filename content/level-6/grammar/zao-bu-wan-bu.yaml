pattern: 早（也）不 X，晚（也）不 X，偏偏……
title: Of all times
unit: whatever-the-weather
syllabusRows: [33]
words: []
explanation: This pattern complains that something happened at the worst possible moment. Repeat the verb after 早不 and 晚不, then say when it did happen, often with 偏偏. It uses 不 even though the event is past.
examples:
  - zh: 这雨早不下，晚不下，偏偏在我出门的时候下。
    en: Of all times, it had to rain just as I was going out.
  - zh: 电脑早也不坏，晚也不坏，一到要用的时候就坏了。
    en: The computer had to break down just when I needed it.
mistake:
  wrong: 他早没来，晚没来，偏偏这时候来。
  right: 他早不来，晚不来，偏偏这时候来。
  note: The pattern uses 不, even for the past.
practice:
  - text: 台风早不来，____不来，偏偏放假的时候来。
    translation: Of all times, the typhoon had to come during the vacation.
    answer: 晚
    distractors: [慢, 后]
    explanation: 早 pairs with 晚 in this pattern.
  - text: 他早不病，晚不病，____在比赛前病了。
    translation: Of all times, he had to fall ill just before the match.
    answer: 偏偏
    distractors: [渐渐, 纷纷]
    explanation: 偏偏 marks bad timing. 渐渐 is "gradually" and 纷纷 is "one after another".
