pattern: number + 棵 / 台 / 幅 / 袋 / 打 + noun
title: Measure words 棵, 台, 幅, 袋 and 打
unit: books-and-the-press
syllabusRows: [3]
words: [棵, 台, 幅]
explanation: Use 棵 for trees and other plants, 台 for machines such as computers, and 幅 for paintings and maps. 袋 counts bags of something. 打, read dá here, is a dozen, as in a dozen eggs or pencils.
examples:
  - zh: 这幅画上有两棵大树。
    en: There are two big trees in this painting.
  - zh: 他买了一台冰箱，还买了两袋水果和一打{dá}鸡蛋。
    en: He bought a refrigerator, plus two bags of fruit and a dozen eggs.
mistake:
  wrong: 门口有一条树。
  right: 门口有一棵树。
  note: A tree is long, but plants take 棵, not 条.
practice:
  - text: 办公室里有三____打印机。
    translation: There are three printers in the office.
    answer: 台
    distractors: [棵, 幅]
    explanation: Machines take 台. 棵 is for plants and 幅 for pictures.
  - text: 客厅里挂着一____中国地图。
    translation: A map of China hangs in the living room.
    answer: 幅
    distractors: [棵, 台]
    explanation: Maps and paintings take 幅. 棵 is for plants and 台 for machines.
