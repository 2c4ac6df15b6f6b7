title: Joining your ideas
emblem: 则
words:
  - hanzi: 除非
    pinyin: chúfēi
    pos: [conjunction]
    glosses: [unless, only if]
    examples:
      - zh: 除非下大雨，否则比赛不会取消。
        en: The match won't be canceled unless it pours.
  - hanzi: 与其
    pinyin: yǔqí
    pos: [conjunction]
    glosses: [rather than]
    examples:
      - zh: 与其在家等，不如出去找。
        en: Rather than wait at home, we'd better go out and look.
  - hanzi: 要么
    pinyin: yàome
    pos: [conjunction]
    glosses: [either ... or]
    examples:
      - zh: 要么今天去，要么明天去，你选吧。
        en: We go either today or tomorrow. You choose.
  - hanzi: 之所以
    pinyin: zhīsuǒyǐ
    pos: [conjunction]
    glosses: [the reason why]
    examples:
      - zh: 他之所以成功，是因为从不放弃。
        en: The reason he succeeded is that he never gave up.
  - hanzi: 以便
    pinyin: yǐbiàn
    pos: [conjunction]
    glosses: [so that, in order to]
    examples:
      - zh: 请留下电话，以便我们联系您。
        en: Please leave your number so that we can contact you.
  - hanzi: 为此
    pinyin: wèicǐ
    pos: [conjunction]
    glosses: [for this reason, to this end, therefore]
    examples:
      - zh: 他想当医生，为此努力了十年。
        en: He wanted to be a doctor and worked ten years to that end.
  - hanzi: 进而
    pinyin: jìn'ér
    pos: [conjunction]
    glosses: [and then, and in turn]
    examples:
      - zh: 压力会影响睡眠，进而损害健康。
        en: Stress affects sleep and in turn harms health.
  - hanzi: 至于
    pinyin: zhìyú
    pos: [verb, preposition]
    glosses: [as for, to go so far as]
    examples:
      - zh: 先定时间，至于地点，以后再说{zàishuō}。
        en: Let's fix the time first; as for the place, we'll see.
      - zh: 这么点儿小事，你至于生气吗？
        en: Is such a little thing really worth getting angry over?
  - hanzi: 虽
    pinyin: suī
    pos: [conjunction]
    glosses: [although, though]
    examples:
      - zh: 房间虽小，却很舒适。
        en: Though small, the room is comfortable.
  - hanzi: 则
    sense: 1
    pinyin: zé
    pos: [conjunction, particle]
    glosses: [whereas, then (formal)]
    examples:
      - zh: 北方人爱吃面条儿，南方人则爱吃米饭。
        en: Northerners love noodles, whereas southerners love rice.
  - hanzi: 因
    pinyin: yīn
    pos: [preposition, conjunction]
    glosses: [because of, because]
    examples:
      - zh: 他因病请了三天假{jià}。
        en: He took three days off because of illness.
  - hanzi: 凡（是）
    pinyin: fán(shì)
    pos: [adverb]
    glosses: [every, all that]
    examples:
      - zh: 凡是认识他的人都夸他。
        en: Everyone who knows him praises him.
  - hanzi: 为何
    pinyin: wèihé
    pos: [adverb]
    glosses: [why (formal)]
    examples:
      - zh: 没人知道他为何突然离开。
        en: No one knows why he suddenly left.
  - hanzi: 得以
    pinyin: déyǐ
    pos: [verb]
    glosses: [to be able to (as a result)]
    examples:
      - zh: 有了奖学金，她得以继续读书。
        en: The scholarship enabled her to continue her studies.
  - hanzi: 足以
    pinyin: zúyǐ
    pos: [verb]
    glosses: [to be enough to]
    examples:
      - zh: 这些证据足以证明他说的是实话。
        en: This evidence is enough to prove he is telling the truth.
  - hanzi: 借助
    pinyin: jièzhù
    pos: [verb]
    glosses: [to make use of, with the help of]
    examples:
      - zh: 借助词典，我读完了这本小说。
        en: With the help of a dictionary, I finished the novel.
  - hanzi: 关联
    pinyin: guānlián
    pos: [verb]
    glosses: [to be connected, link, connection, related]
    examples:
      - zh: 这两{1}件事看似无关，其实互相关联。
        en: The two events seem unrelated but are actually linked.
  - hanzi: 相应
    pinyin: xiāngyìng
    pos: [verb]
    glosses: [to correspond, accordingly]
    examples:
      - zh: 情况变了，计划也要相应调整。
        en: Things have changed, so the plan must be adjusted accordingly.
  - hanzi: 效应
    pinyin: xiàoyìng
    pos: [noun]
    glosses: [effect (as a phenomenon)]
    examples:
      - zh: 名人效应让这家小店火了。
        en: The celebrity effect made this little shop a hit.
  - hanzi: 途径
    pinyin: tújìng
    pos: [noun]
    glosses: [way, avenue, channel, method]
    examples:
      - zh: 阅读是获取知识的重要途径。
        en: Reading is an important way to gain knowledge.
  - hanzi: 本身
    pinyin: běnshēn
    pos: [pronoun]
    glosses: [itself, in itself]
    examples:
      - zh: 学习本身就|是一种乐趣。
        en: Learning is a pleasure in itself.
  - hanzi: 毫不
    pinyin: háo bù
    pos: [phrase]
    glosses: [not in the least]
    examples:
      - zh: 她毫不犹豫地{de}答应了。
        en: She agreed without the slightest hesitation.
  - hanzi: 毫无
    pinyin: háo wú
    pos: [phrase]
    glosses: [to have none at all]
    examples:
      - zh: 我对这次考试毫无把握。
        en: I have no confidence at all about this exam.
