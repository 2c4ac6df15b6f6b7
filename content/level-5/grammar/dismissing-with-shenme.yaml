pattern: X 什么 X；什么 X 不 X（的）
title: Brushing it aside with 什么
unit: friends-and-neighbors
syllabusRows: [37, 38]
words: [什么]
explanation: 'X 什么 X repeats a word to tell someone sharply to stop, or to reject what they said: 看什么看 is "what are you looking at?". It is rude outside close relationships. 什么 X 不 X 的 says that something does not matter, and is often a warm reply to thanks or an offer to pay.'
examples:
  - zh: 笑什么笑？我是认真的！
    en: What are you laughing at? I'm serious!
  - zh: 什么钱不钱的，咱们是老朋友了。
    en: Never mind the money. We're old friends.
mistake:
  wrong: 什么麻烦没麻烦的，别客气。
  right: 什么麻烦不麻烦的，别客气。
  note: The frame uses 不, not 没.
practice:
  - text: 吵____吵？别人都睡觉了！
    translation: Cut out the noise! People are asleep!
    answer: 什么
    distractors: [怎么, 这么]
    explanation: 什么 stands between the repeated verbs.
  - text: 什么谢____谢的，这是我应该做的。
    translation: No need for thanks. It's the least I could do.
    answer: 不
    distractors: [没, 别]
    explanation: The frame is 什么 X 不 X 的.
