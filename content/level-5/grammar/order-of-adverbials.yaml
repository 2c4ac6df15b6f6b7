pattern: time + adverb + place + manner + partner + verb
title: Ordering phrases before the verb
unit: calling-a-meeting
syllabusRows: [42]
words: []
explanation: When several phrases come before a verb, the usual order is time, then adverbs such as 也 and 都, then place, manner and the person involved. A time word or a purpose phrase can also open the sentence. Manner is the most flexible and can sit right next to the verb.
examples:
  - zh: 我们昨天都在会议室认真地{de}跟客户讨论了方案。
    en: Yesterday we all discussed the plan carefully with the client in the meeting room.
  - zh: 为了这个项目，她最近常常在公司加班。
    en: She has often worked late at the office recently for this project.
mistake:
  wrong: 我在办公室明天跟他见面。
  right: 我明天在办公室跟他见面。
  note: Time comes before place.
practice:
  - text: 他____打过{guo}电话了。
    translation: He already called me this morning.
    answer: 上午已经给我
    distractors: [已经给我上午, 给我已经上午]
    explanation: The order is time, adverb, person.
  - text: 我们____开会。
    translation: We are meeting here next week too.
    answer: 下周也在这里
    distractors: [在这里也下周, 也在这里下周]
    explanation: Time comes first, then 也, then the place.
