title: Getting it done
emblem: 策
words:
  - hanzi: 策划
    pinyin: cèhuà
    pos: [verb]
    glosses: [to plan, to organize]
    examples:
      - zh: 这场婚礼是朋友帮忙策划的。
        en: Friends helped plan this wedding.
  - hanzi: 规划
    pinyin: guīhuà
    pos: [noun, verb]
    glosses: [long-term plan, to plan, planning]
    examples:
      - zh: 你对未来有什么规划？
        en: What are your plans for the future?
  - hanzi: 筹备
    pinyin: chóubèi
    pos: [verb]
    glosses: [to prepare, to make arrangements for]
    examples:
      - zh: 他们正忙着筹备婚礼。
        en: They are busy preparing for the wedding.
  - hanzi: 步骤
    pinyin: bùzhòu
    pos: [noun]
    glosses: [step, procedure]
    examples:
      - zh: 请按照说明书上的步骤安装。
        en: Follow the steps in the manual to install it.
  - hanzi: 流程
    pinyin: liúchéng
    pos: [noun]
    glosses: [process, workflow]
    examples:
      - zh: 新员工要先熟悉工作流程。
        en: New staff must first learn the workflow.
  - hanzi: 进度
    pinyin: jìndù
    pos: [noun]
    glosses: [rate of progress, pace, schedule]
    examples:
      - zh: 大雨影响了工程的进度。
        en: Heavy rain slowed progress on the project.
  - hanzi: 进展
    pinyin: jìnzhǎn
    pos: [verb]
    glosses: [to make progress, progress]
    examples:
      - zh: 谈判进展得{de}很顺利。
        en: The talks are progressing smoothly.
  - hanzi: 启动
    pinyin: qǐdòng
    pos: [verb]
    glosses: [to start up, to launch]
    examples:
      - zh: 电脑启动得{de}越来越慢了。
        en: The computer is getting slower and slower to start.
  - hanzi: 初步
    pinyin: chūbù
    pos: [adjective]
    glosses: [preliminary, initial]
    examples:
      - zh: 我们已经有了初步的计划。
        en: We already have a preliminary plan.
  - hanzi: 前期
    pinyin: qiánqī
    pos: [noun]
    glosses: [early stage]
    examples:
      - zh: 项目的前期准备已经完成。
        en: The early preparations for the project are complete.
  - hanzi: 后期
    pinyin: hòuqī
    pos: [noun]
    glosses: [later stage, post-production]
    examples:
      - zh: 电影已经进入后期制作。
        en: The film has entered post-production.
  - hanzi: 可行
    pinyin: kěxíng
    pos: [adjective]
    glosses: [feasible, workable]
    examples:
      - zh: 这个方案听起来可行。
        en: This plan sounds feasible.
  - hanzi: 期限
    pinyin: qīxiàn
    pos: [noun]
    glosses: [time limit, deadline]
    examples:
      - zh: 请在规定的期限内完成任务。
        en: Please finish the task within the set time limit.
  - hanzi: 截止
    pinyin: jiézhǐ
    pos: [verb]
    glosses: [to close (at a deadline), to end, deadline]
    examples:
      - zh: 报名到本{2}周五截止。
        en: Registration closes this Friday.
  - hanzi: 延期
    pinyin: yánqī
    pos: [verb]
    glosses: [to postpone, to extend, to delay]
    examples:
      - zh: 运动会因雨延期一周。
        en: The sports meet was postponed a week because of rain.
  - hanzi: 拖延
    pinyin: tuōyán
    pos: [verb]
    glosses: [to delay, to procrastinate, to put off]
    examples:
      - zh: 别再拖延了，明天就要交稿子。
        en: Stop procrastinating; the draft is due tomorrow.
  - hanzi: 耽误
    pinyin: dānwu
    pos: [verb]
    glosses: [to delay, to hold up]
    examples:
      - zh: 不好意思，耽误您几分钟。
        en: Sorry to take up a few minutes of your time.
  - hanzi: 预定
    pinyin: yùdìng
    pos: [verb]
    glosses: [to schedule, to fix in advance]
    examples:
      - zh: 飞机在预定的时间起飞了。
        en: The plane took off at the scheduled time.
  - hanzi: 优先
    pinyin: yōuxiān
    pos: [verb]
    glosses: [to have priority, priority]
    examples:
      - zh: 老人和儿童可以优先登机。
        en: Seniors and children may board first.
  - hanzi: 首要
    pinyin: shǒuyào
    pos: [adjective]
    glosses: [of first importance, primary]
    examples:
      - zh: 现在的首要任务是救人。
        en: The top priority now is saving lives.
  - hanzi: 简化
    pinyin: jiǎnhuà
    pos: [verb]
    glosses: [to simplify]
    examples:
      - zh: 办理签证的手续简化了。
        en: The visa procedure has been simplified.
  - hanzi: 优化
    pinyin: yōuhuà
    pos: [verb]
    glosses: [to optimize]
    examples:
      - zh: 我们优化了流程，节省了不少时间。
        en: We optimized the process and saved a lot of time.
  - hanzi: 成效
    pinyin: chéngxiào
    pos: [noun]
    glosses: [results, effect]
    examples:
      - zh: 河流治理取得了明显成效。
        en: The river cleanup has produced clear results.
  - hanzi: 圆满
    pinyin: yuánmǎn
    pos: [adjective]
    glosses: [wholly successful, satisfactory]
    examples:
      - zh: 祝大会圆满成功！
        en: We wish the conference every success!
