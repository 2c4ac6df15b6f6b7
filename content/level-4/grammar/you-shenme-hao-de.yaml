pattern: （没）有什么（好）+ X + 的
title: Nothing to fuss about
unit: ups-and-downs
syllabusRows: [41]
words: [什么]
explanation: 没有什么好 with a verb and 的 says that there is no reason to do or feel something. Without 没, it becomes a rhetorical question with the same meaning and a sharper tone. 好 here means "worth" and can be left out, especially before an adjective.
examples:
  - zh: 只是一次小考试，没有什么好担心的。
    en: It's only a small test. There is nothing to worry about.
  - zh: 这有什么好|笑的？
    en: What's so funny about that?
mistake:
  wrong: 这件事没有什么好生气了的。
  right: 这件事没有什么好生气的。
  note: The verb in this frame is bare and takes no 了.
practice:
  - text: 大家都是朋友，有____不好意思的？
    translation: We're all friends. What is there to be embarrassed about?
    answer: 什么
    distractors: [怎么, 多么]
    explanation: The frame is 有什么……的. 怎么 and 多么 cannot follow 有 here.
  - text: 小狗又不咬人，没什么____怕的。
    translation: The puppy doesn't bite, so there is nothing to fear.
    answer: 好
    distractors: [很, 太]
    explanation: 好 before a verb means "worth". 很 and 太 do not fit the frame.
