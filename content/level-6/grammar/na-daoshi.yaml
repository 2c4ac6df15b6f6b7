pattern: 那倒（也）是，……
title: 'That''s true: 那倒是'
unit: thinking-it-through
syllabusRows: [24]
words: [倒是]
explanation: 那倒是 is a reply that accepts a point you had not considered, or had been arguing against. 那倒也是 is slightly more reluctant. A reservation with 不过 often follows.
examples:
  - zh: “坐地铁不会堵车。”“那倒是，就坐地铁吧。”
    en: '"The subway won''t get stuck in traffic." "That''s true. Let''s take it."'
  - zh: “便宜的不一定差。”“那倒{dào}也是，不过我还想再看看。”
    en: '"Cheap ones aren''t always bad." "Fair enough, but I''d like to keep looking."'
mistake:
  wrong: 那也是倒，我怎么没想到？
  right: 那倒{dào}也是，我怎么没想到？
  note: The order is 那, 倒, 也, 是.
practice:
  - text: “自己做饭更健康。”“____，你说得{de}对。”
    translation: '"Cooking for yourself is healthier." "That''s true. You''re right."'
    answer: 那倒是
    distractors: ['那倒{dào}不是', '那可不行{xíng}']
    explanation: 你说得对 shows agreement. The other two replies disagree.
  - text: “晚去总比不去好。”“那____也是。”
    translation: '"Better late than never." "I suppose that''s true."'
    answer: 倒{dào}
    distractors: [才, 再]
    explanation: The fixed reply is 那倒也是.
