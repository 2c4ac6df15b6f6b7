pattern: 一 A 一 B / 无 A 无 B / 有 A 有 B
title: Four-character frames with 一, 无 and 有
unit: town-and-country
syllabusRows: [25, 26, 27]
words: [无]
explanation: These frames pair two related words of one syllable. 一 A 一 B shows a matched pair or alternating actions, as in 一大一小 and 一问一答. 有 A 有 B says that both are present, as in 有说有笑, and 无 A 无 B says that neither is, as in 无儿无女. The phrases are complete in themselves and do not take 很.
examples:
  - zh: 这里有山有水，孩子们一路上有说有笑。
    en: There are hills and rivers here, and the children chatted and laughed all the way.
  - zh: 那位老人无儿{ér}无女，只{zhǐ}养了一大一小两条狗。
    en: That old man has no children. He just keeps two dogs, one big and one small.
mistake:
  wrong: 大家很有说有笑。
  right: 大家有说有笑。
  note: A four-character phrase of this kind does not take 很.
practice:
  - text: 他们俩一前____后走进了教室。
    translation: The two of them walked into the classroom one behind the other.
    answer: 一
    distractors: [有, 无]
    explanation: 'The frame repeats its first word: 一前一后.'
  - text: 干净的水是无色____味的。
    translation: Clean water has no color or taste.
    answer: 无
    distractors: [没, 不]
    explanation: The frame repeats 无. 没 and 不 cannot replace it.
