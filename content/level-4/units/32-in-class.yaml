title: In class
emblem: 堂
words:
  - hanzi: 课程
    pinyin: kèchéng
    pos: [noun]
    glosses: [course, curriculum]
    measureWord: 门
    examples:
      - zh: 这个学期的课程比较多。
        en: There are quite a lot of courses this semester.
  - hanzi: 课堂
    pinyin: kètáng
    pos: [noun]
    glosses: [class (while in session), classroom]
    examples:
      - zh: 课堂上请说汉语。
        en: Please speak Chinese in class.
  - hanzi: 教师
    pinyin: jiàoshī
    pos: [noun]
    glosses: [teacher (as a profession)]
    measureWord: 名
    examples:
      - zh: 我母亲是一名小学教师。
        en: My mother is an elementary school teacher.
  - hanzi: 点名
    pinyin: diǎnmíng
    pos: [verb]
    glosses: [to take attendance, to call by name]
    examples:
      - zh: 老师每节课都点名。
        en: The teacher takes attendance in every class.
  - hanzi: 预习
    pinyin: yùxí
    pos: [verb]
    glosses: [to prepare a lesson, to preview]
    examples:
      - zh: 上课前最好先预习一下课文。
        en: It's best to preview the text before class.
  - hanzi: 功课
    pinyin: gōngkè
    pos: [noun]
    glosses: [schoolwork, homework]
    examples:
      - zh: 孩子做完功课才能出去玩。
        en: The child can go out to play only after finishing his schoolwork.
  - hanzi: 自习
    pinyin: zìxí
    pos: [verb]
    glosses: [to study on one's own (at school)]
    examples:
      - zh: 我晚上一般在图书馆自习。
        en: I usually study in the library in the evening.
  - hanzi: 知识
    pinyin: zhīshi
    pos: [noun]
    glosses: [knowledge]
    examples:
      - zh: 很多知识是课本上|学不到的。
        en: There's a lot of knowledge you can't learn from textbooks.
  - hanzi: 作文
    pinyin: zuòwén
    pos: [verb, noun]
    glosses: [composition, to write an essay]
    measureWord: 篇
    examples:
      - zh: 今天的作业是写一篇作文。
        en: Today's homework is to write a composition.
  - hanzi: 讨论
    pinyin: tǎolùn
    pos: [verb]
    glosses: [to discuss, discussion]
    examples:
      - zh: 请大家先讨论五分钟。
        en: Please discuss it for five minutes first.
  - hanzi: 小组
    pinyin: xiǎozǔ
    pos: [noun]
    glosses: [small group]
    measureWord: 个
    examples:
      - zh: 每个小组选一个人来回答。
        en: Each group, choose one person to answer.
  - hanzi: 组
    pinyin: zǔ
    pos: [noun, verb, measure word]
    glosses: [group, set, to form (a group)]
    examples:
      - zh: 我和大卫在一个组。
        en: David and I are in the same group.
  - hanzi: 分为
    pinyin: fēnwéi
    pos: [verb]
    glosses: [to divide into]
    examples:
      - zh: 老师把全班分为四个小组。
        en: The teacher divided the class into four groups.
  - hanzi: 举
    pinyin: jǔ
    pos: [verb]
    glosses: [to raise, to lift, to cite]
    examples:
      - zh: 有问题的同学请举一下手。
        en: If you have a question, please raise your hand.
  - hanzi: 表扬
    pinyin: biǎoyáng
    pos: [verb]
    glosses: [to praise]
    examples:
      - zh: 老师今天表扬了我的作文。
        en: The teacher praised my composition today.
  - hanzi: 鼓励
    pinyin: gǔlì
    pos: [verb]
    glosses: [to encourage]
    examples:
      - zh: 老师总是鼓励我们多问问题。
        en: The teacher always encourages us to ask more questions.
  - hanzi: 指出
    pinyin: zhǐchū
    pos: [verb]
    glosses: [to point out]
    examples:
      - zh: 谢谢你指出我的错误。
        en: Thank you for pointing out my mistake.
  - hanzi: 教育
    pinyin: jiàoyù
    pos: [noun, verb]
    glosses: [education, to educate]
    examples:
      - zh: 每个孩子都应该有受教育的机会。
        en: Every child should have the chance to get an education.
      - zh: 父母从小就教育我要诚实。
        en: My parents taught me from an early age to be honest.
  - hanzi: 教学
    pinyin: jiàoxué
    pos: [noun]
    glosses: [teaching, instruction]
    examples:
      - zh: 李老师有二十年的教学经验。
        en: Ms. Li has twenty years of teaching experience.
  - hanzi: 师生
    pinyin: shīshēng
    pos: [noun]
    glosses: [teachers and students]
    examples:
      - zh: 学校的师生都参加了运动会。
        en: The school's teachers and students all took part in the sports meet.
  - hanzi: 继续
    pinyin: jìxù
    pos: [verb]
    glosses: [to continue, to go on]
    examples:
      - zh: 休息十分钟，然后我们继续上课。
        en: Take a ten-minute break, and then we'll continue the class.
  - hanzi: 接着
    pinyin: jiēzhe
    pos: [verb, adverb]
    glosses: [next, to carry on, to catch]
    examples:
      - zh: 她读完以后，你接着读。
        en: When she finishes reading, you carry on.
      - zh: 我把书扔给你，接着！
        en: I'll toss you the book. Catch!
