pattern: subject + verb + object
title: Basic word order
unit: eating-and-drinking
syllabusRows: [30, 31, 37, 38, 42]
words: []
explanation: A basic sentence names who acts, then the action, then the object, which can be a noun, a pronoun or a noun phrase. Verbs never change for person or time. A verb with its object (喝茶), or a subject with its verb (他来), can also be a building block in a longer sentence, as in 我喜欢喝茶 and 我知道他来.
examples:
  - zh: 妈妈喝茶，我喝牛奶。
    en: Mom drinks tea and I drink milk.
  - zh: 我知道你喜欢吃饺子。
    en: I know you like dumplings.
mistake:
  wrong: 我喜欢米饭吃。
  right: 我喜欢吃米饭。
  note: The object 米饭 follows its verb 吃.
practice:
  - text: 弟弟喜欢____。
    translation: My younger brother likes eating apples.
    answer: 吃苹果
    distractors: [苹果吃, 是苹果]
    explanation: The verb 吃 comes before its object 苹果.
  - text: 我不喝茶，____。
    translation: I don't drink tea; I drink water.
    answer: 我喝水
    distractors: [水喝我, 喝我水]
    explanation: The order is subject, verb, object.
