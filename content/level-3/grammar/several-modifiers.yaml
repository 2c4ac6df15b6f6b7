pattern: owner + 这 / number + measure word + adjective + noun
title: Ordering several descriptions
unit: finding-an-apartment
syllabusRows: [56]
words: [的]
explanation: When a noun has several descriptions, they follow a usual order. The owner comes first, then 这 or 那 with any number and measure word, then longer descriptions with 的. A short adjective or a noun that gives the type stays next to the main noun, without 的.
examples:
  - zh: 我家那两个旧沙发都卖了。
    en: Those two old sofas of ours have both been sold.
  - zh: 她有一个很漂亮的小花园。
    en: She has a lovely little garden.
mistake:
  wrong: 这是新我的一个邻居。
  right: 这是我的一个新邻居。
  note: The owner comes first, and the short adjective stays next to the noun.
practice:
  - text: ____是在哪儿买的？
    translation: Where did you buy that new refrigerator of yours?
    answer: 你那个新冰箱
    distractors: [新你那个冰箱, 你新那个冰箱]
    explanation: The order is owner, 那个, adjective, noun.
  - text: 我想找____。
    translation: I'm looking for a quiet little room.
    answer: 一个安静的小房间
    distractors: [小一个安静的房间, 一安静的个小房间]
    explanation: The number and measure word stay together, and 小 stays next to the noun.
