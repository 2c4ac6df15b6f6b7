pattern: 算了 / 得了，……；suggestion + 算了 / 得了
title: 'Forget it: 算了 and 得了'
unit: falling-out-making-up
syllabusRows: [25, 26]
words: [算了, 得了]
explanation: 'At the start of a sentence, 算了 gives up on something or lets it go. 得了, read déle, cuts a discussion short, and 得了吧 shows disbelief: "come off it". At the end of a sentence, either word settles for the easiest option.'
examples:
  - zh: 算了，他也不是故意的，别吵了。
    en: Forget it. He didn't mean to, so stop arguing.
  - zh: 得了{déle}吧，你根本没生气，回去跟她道个歉得了{déle}。
    en: Come off it, you aren't angry at all. Just go back and apologize to her.
mistake:
  wrong: 我算了这件事，不想再提了。
  right: 这件事就|算了，我不想再提了。
  note: In this sense 算了 takes no object, so the matter comes first.
practice:
  - text: 你不想说就____，我不问了。
    translation: If you don't want to say, forget it. I won't ask.
    answer: 算了
    distractors: [算上, 算出]
    explanation: 就算了 lets the matter go. 算上 and 算出 are about counting.
  - text: ____吧，你的话谁信啊！
    translation: Come off it! Who would believe you?
    answer: 得了{déle}
    distractors: [得到, 懂得]
    explanation: 得了吧 shows disbelief. 得到 is "obtain" and 懂得 is "understand".
