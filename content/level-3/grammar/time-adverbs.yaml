pattern: subject + 刚 / 马上 / 一直 + verb
title: Just now, right away and all along
unit: making-a-date
syllabusRows: [18]
words: [刚, 刚刚, 马上, 一直, 一会儿]
explanation: 刚 and 刚刚 say that something has only just happened, and the sentence normally needs no 了. 马上 is "right away", and 一会儿 before a verb is "in a moment". 一直 means "all along", without a break. 刚 must follow the subject, unlike the time noun 刚才.
examples:
  - zh: 我刚下地铁，马上就到。
    en: I've just gotten off the subway and will be right there.
  - zh: 我一直在门口等你。
    en: I've been waiting for you at the entrance all this time.
  - zh: 他刚刚出去，一会儿就回来。
    en: He has just gone out and will be back in a moment.
mistake:
  wrong: 刚我到家。
  right: 我刚到家。
  note: 刚 is an adverb, so it follows the subject.
practice:
  - text: 从早上到现在，他____在等你。
    translation: He has been waiting for you ever since this morning.
    answer: 一直
    distractors: [马上, 刚刚]
    explanation: 一直 covers the whole period without a break.
  - text: 请等一下，我____就来。
    translation: Please wait. I'll be right there.
    answer: 马上
    distractors: [刚才, 一直]
    explanation: 马上就 points to the very next moment.
