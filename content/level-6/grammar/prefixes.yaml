pattern: 超 / 多 / 反 / 无 / 亚 / 准 + word
title: Building words with prefixes
unit: life-online
syllabusRows: [1]
words: [超, 反, 无]
explanation: These elements attach to the front of a word, much like English prefixes. 超 is "super-", 多 is "multi-", 反 is "anti-" or "counter-", and 无 is "-less" or "-free". 亚 is "sub-", as in 亚健康, a state short of full health. 准 is "quasi-" or "-to-be", as in 准妈妈, an expectant mother.
examples:
  - zh: 这款多功能手机超薄，还支持无线充电。
    en: This multifunctional phone is ultra-thin and supports wireless charging.
  - zh: 长期熬夜让很多人处于亚|健康状态。
    en: Long-term lack of sleep leaves many people in less than full health.
mistake:
  wrong: 我想买不糖饮料。
  right: 我想买无糖饮料。
  note: '"-free" before a noun is 无, not 不.'
practice:
  - text: 她下个月就要生孩子了，是一位____妈妈。
    translation: She is due next month, so she is a mother-to-be.
    answer: 准
    distractors: [亚, 反]
    explanation: 准 means "-to-be". 亚 is "sub-" and 反 is "anti-".
  - text: 批评太多不但没有帮助，还会起____作用。
    translation: Too much criticism doesn't help and can even backfire.
    answer: 反
    distractors: [超, 无]
    explanation: 反作用 is the opposite effect. 超 and 无 do not fit after 起.
