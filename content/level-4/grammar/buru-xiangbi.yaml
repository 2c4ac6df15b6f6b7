pattern: A + 不如 + B（+ adjective）；跟 + B + 相比，……
title: Comparing with 不如 and 相比
unit: bargain-hunting
syllabusRows: [63, 64]
words: [不如, 相比]
explanation: A 不如 B says that A is not as good as B, and an adjective after B names the quality, usually a desirable one. 跟 or 和 with 相比 sets up a standard, "compared with", and a full sentence follows. That sentence may use 更, 很 or 比较.
examples:
  - zh: 这家店的东西不如那家便宜。
    en: Things in this shop are not as cheap as in that one.
  - zh: 跟去年相比，今年的价格低多了。
    en: Compared with last year, prices are much lower this year.
mistake:
  wrong: 坐车不如骑车很方便。
  right: 坐车不如骑车方便。
  note: The adjective after 不如 does not take 很.
practice:
  - text: 我的汉语____他好。
    translation: My Chinese is not as good as his.
    answer: 不如
    distractors: [相比, 不同]
    explanation: 不如 stands between the two sides. 相比 and 不同 need 跟 and follow the second side.
  - text: 跟商店____，网上的选择更多。
    translation: Compared with stores, there is more choice online.
    answer: 相比
    distractors: [不如, 比如]
    explanation: 跟 pairs with 相比. 不如 needs no 跟, and 比如 gives an example.
