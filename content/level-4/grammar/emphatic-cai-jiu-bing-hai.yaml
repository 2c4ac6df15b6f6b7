pattern: 才……呢 / 就 + verb / 并 + 不 / 还 + adjective
title: Pushing back with 才, 就, 并 and 还
unit: alike-and-different
syllabusRows: [13]
words: [才, 就, 并, 还]
explanation: 'These short adverbs show the speaker''s attitude. 才 with a final 呢 firmly rejects an idea, and a stressed 就 shows stubborn determination. 并 before 不 or 没 corrects an assumption: "actually not". 还, often as 还真, shows that something is more so than expected.'
examples:
  - zh: 网上的消息并不都是真的，我才不相信呢！
    en: Not everything online is actually true. There's no way I believe it!
  - zh: 这个游戏还真难，可我就要试试。
    en: This game really is hard, but I'm determined to try it.
mistake:
  wrong: 这件事不并简单。
  right: 这件事并不简单。
  note: 并 goes directly before 不 or 没.
practice:
  - text: 大家以为他生气了，其实他____没有生气。
    translation: Everyone thought he was angry, but actually he wasn't.
    answer: 并
    distractors: [很, 太]
    explanation: 并没有 corrects the assumption after 以为. 很 and 太 cannot modify 没有生气.
  - text: 那家店又贵又难吃，我____不去呢！
    translation: That place is expensive and the food is bad. No way am I going!
    answer: 才
    distractors: [很, 太]
    explanation: 才 with 呢 firmly refuses. 很 and 太 cannot modify 不去.
