pattern: expectation，不料 + actual event
title: 'Unexpectedly: 不料'
unit: twists-of-fate
syllabusRows: [17]
words: [不料]
explanation: 不料 opens the second clause and says that events took a turn that nobody foresaw. The first clause gives the plan or assumption, often with 本来 or 以为. It only describes what has already happened, and takes no subject before it.
examples:
  - zh: 我们本来打算去爬山，不料下起了大雨。
    en: We had planned to go hiking, but it unexpectedly began to pour.
  - zh: 大家以为他会拒绝，不料他竟然答应了。
    en: Everyone thought he would refuse, but to their surprise he agreed.
mistake:
  wrong: 这个结果很不料。
  right: 这个结果很意外。
  note: 不料 links clauses and is not an adjective.
practice:
  - text: 我特地去看他，____他出差了。
    translation: I went specially to see him, only to find that he was away on business.
    answer: 不料
    distractors: [不论, 不仅]
    explanation: 不料 introduces the surprise. 不论 and 不仅 need another clause after them.
  - text: 她只是想开个玩笑，____朋友真的生气了。
    translation: She only meant it as a joke, but her friend really got angry.
    answer: 不料
    distractors: [以便, 除非]
    explanation: 不料 marks an unforeseen result. 以便 gives a purpose and 除非 a condition.
