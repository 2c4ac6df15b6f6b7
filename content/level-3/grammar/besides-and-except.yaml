pattern: 除了……（以外），……还 / 也 / 都……
title: "\"Besides\" and \"except\" with 除了"
unit: festivals-and-shows
syllabusRows: [44]
words: [除了, 以外]
explanation: The second clause decides what 除了 means. With 还 or 也 it means "besides", and the first item is included. With 都 it means "except", and the first item is left out. 以外 is optional.
examples:
  - zh: 晚会上除了唱歌以外，还有跳舞表演。
    en: Besides singing, there was dancing at the party.
  - zh: 除了小王，大家都带了礼物。
    en: Everyone brought a gift except Xiao Wang.
mistake:
  wrong: 除了音乐，我喜欢还画画。
  right: 除了音乐，我还喜欢画画。
  note: 还 goes before the verb 喜欢.
practice:
  - text: 除了李明没来，其他人____来了。
    translation: Everyone came except Li Ming.
    answer: 都
    distractors: [再, 更]
    explanation: 都 makes 除了 mean "except".
  - text: ____新年以外，你还喜欢什么节日？
    translation: Besides New Year, what other holidays do you like?
    answer: 除了
    distractors: [为了, 关于]
    explanation: 除了 pairs with 以外.
