pattern: verb + direction + 来 / 去
title: Two-part directions
unit: coming-and-going
syllabusRows: [51]
words: [出来, 出去, 过来, 过去, 回来, 回去, 进来, 进去, 起来, 上来, 上去, 下来, 下去]
explanation: A verb can take a direction and 来 or 去 together. Toward the speaker, use 上来, 下来, 进来, 出来, 回来 or 过来; away, use 上去, 下去, 进去, 出去, 回去 or 过去. 起来 means "up" from where something rests. A place goes just before 来 or 去.
examples:
  - zh: 一只{zhī}小狗从门口跑过来了。
    en: A puppy came running over from the doorway.
  - zh: 请帮我拿上去。
    en: Please take it up for me.
  - zh: 她走进教室去了。
    en: She walked into the classroom.
mistake:
  wrong: 他跑上去楼了。
  right: 他跑上楼去了。
  note: The place 楼 goes between 上 and 去.
practice:
  - text: 我在楼上，你帮我拿____吧。
    translation: I'm upstairs. Bring it up for me, please.
    answer: 上来
    distractors: [来上, 起去]
    explanation: The direction 上 comes first, and 来 shows movement toward the speaker.
  - text: 鸟飞____了。
    translation: The bird flew into the room.
    answer: 进房间来
    distractors: [来进房间, 房间进来]
    explanation: The place goes between 进 and 来.
