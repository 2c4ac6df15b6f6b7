pattern: 既……，又 / 也……；一方面……，另一方面……
title: Both sides of a matter
unit: job-hunting
syllabusRows: [67, 68]
words: [既]
explanation: 既 with 又 or 也 says that one subject has two qualities or does two things, and the subject comes before 既. 一方面 and 另一方面 present two reasons or aspects at greater length. The two can agree or conflict, and the second often includes 也 or 又.
examples:
  - zh: 这份工作既轻松，又有意思。
    en: This job is both easy and interesting.
  - zh: 我去打工，一方面想赚钱，另一方面也想积累经验。
    en: I work part-time, partly to earn money and partly to gain experience.
mistake:
  wrong: 既她聪明，又认真。
  right: 她既聪明，又认真。
  note: The subject comes before 既.
practice:
  - text: 他____会说英语，又会说汉语。
    translation: He speaks both English and Chinese.
    answer: 既
    distractors: [既然, 即使]
    explanation: 既 pairs with 又. 既然 means "since" and 即使 means "even if".
  - text: 她一方面想换工作，____又舍不得同事。
    translation: On one hand she wants a new job. On the other, she would hate to leave her colleagues.
    answer: 另一方面
    distractors: [另一个, 别的方面]
    explanation: The fixed partner of 一方面 is 另一方面.
