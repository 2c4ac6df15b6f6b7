pattern: 不但不 / 不但没有……，反而……
title: 'The opposite happens: 反而'
unit: falling-out-making-up
syllabusRows: [11, 65]
words: [反而]
explanation: The first clause says that the expected result did not come, and 反而 says that the opposite happened instead. 不但 must be followed by 不 or 没有 here. 反而 can also be used without 不但, and it follows the subject.
examples:
  - zh: 他不但不道歉，反而怪我。
    en: Far from apologizing, he blamed me.
  - zh: 我解释以后，她不但没有原谅我，反而更生气了。
    en: After I explained, she didn't forgive me but got even angrier.
mistake:
  wrong: 她不但很聪明，反而很努力。
  right: 她不但很聪明，而且很努力。
  note: 反而 needs a reversed expectation. A simple addition takes 而且.
practice:
  - text: 换了新电脑，速度不但没变快，____更慢了。
    translation: With the new computer, things got slower instead of faster.
    answer: 反而
    distractors: [反正, 从而]
    explanation: 反而 marks the opposite result. 反正 means "anyway" and 从而 "thereby".
  - text: 雨不但____停，反而越下越大。
    translation: Far from stopping, the rain got heavier.
    answer: 没有
    distractors: [已经, 终于]
    explanation: The clause before 反而 must be negative.
