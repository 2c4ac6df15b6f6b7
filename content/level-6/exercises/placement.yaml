- id: placement-company-closed
  type: listening
  audio:
    - 这家厂连年{liánnián}亏损，眼看就要倒闭了。
  translation: This factory has lost money for years and is about to go under.
  questions:
    - text: 这家厂怎么样？
      translation: How is the factory doing?
      answer: 快经营不下去了
      distractors: [正在扩大规模, 刚换了负责人, 产品很受欢迎]
      explanation: 亏损 and 倒闭 mean losing money and closing down, the opposite of expanding.

- id: placement-stingy-friend
  type: listening
  audio:
    - 他什么都好，就是太小气了。
  translation: He is fine in every way, except that he is so stingy.
  questions:
    - text: 他有什么缺点？
      translation: What is his fault?
      answer: 舍不得花钱
      distractors: [说话声音小, 做事不认真, 胆子特别小]
      explanation: 小气 means stingy. It has nothing to do with a quiet voice.

- id: placement-rumor-confirmed
  type: listening
  audio:
    - 这一推测至今尚未得到证实。
  translation: This conjecture has not yet been confirmed.
  questions:
    - text: 关于这个说法，可以知道什么？
      translation: What do we know about the claim?
      answer: 还不能确定
      distractors: [已被证明是错的, 得到了普遍支持, 最近才被提出]
      explanation: 尚未得到证实 means not yet confirmed, which is not the same as disproved.

- id: placement-reluctant-yes
  type: listening
  audio:
    - 我再三请求，他才勉强答应。
  translation: Only after I asked again and again did he reluctantly agree.
  questions:
    - text: 他是什么态度？
      translation: What was his attitude?
      answer: 不太愿意
      distractors: [非常积极, 坚决拒绝, 毫不关心]
      explanation: 勉强答应 is agreeing reluctantly. He did agree, so he did not refuse.

- id: placement-deceived
  type: listening
  audio:
    - 那人是个骗子，你可别上当。
  translation: That man is a con artist. Don't fall for it.
  questions:
    - text: 说话人提醒对方什么？
      translation: What is the speaker's warning?
      answer: 不要相信那个人
      distractors: [不要上班迟到, 不要当面批评人, 不要走错方向]
      explanation: 骗子 is a swindler and 上当 is to be fooled; it is unrelated to 上班.

- id: placement-poor-appetite
  type: listening
  audio:
    - 我近来没什么胃口，还老是恶心。
  translation: I have had little appetite lately and keep feeling sick.
  questions:
    - text: 说话人怎么了？
      translation: What is wrong with the speaker?
      answer: 不想吃东西
      distractors: [心情很糟糕, 晚上睡不着, 心脏不舒服]
      explanation: 没胃口 means no appetite. 恶心 is nausea, not a heart problem.

- id: placement-best-seller
  type: listening
  audio:
    - 这款产品实惠耐用，一向很畅销。
  translation: This product is good value and durable, and has always sold well.
  questions:
    - text: 这款产品怎么样？
      translation: What is true of the product?
      answer: 买的人很多
      distractors: [价格比较高, 刚开始生产, 很容易损坏]
      explanation: 畅销 means selling well. 一向 (always) rules out a new product.

- id: placement-postponed-ceremony
  type: listening
  audio:
    - 因天气恶劣，典礼被迫延期。
  translation: The ceremony had to be postponed because of terrible weather.
  questions:
    - text: 典礼怎么了？
      translation: What happened to the ceremony?
      answer: 改到以后举行
      distractors: [改在室内举行, 提前结束了, 按时开始了]
      explanation: 延期 means to postpone, not to move indoors.

- id: placement-shake-off
  type: reading
  text: 他终于____了贫困，过{guò}上了富裕的生活。
  translation: He finally escaped poverty and became well-off.
  questions:
    - answer: 摆脱
      distractors: [摆放, 撤回, 拆除]
      explanation: 摆脱贫困 means to escape poverty. 摆放 means to set things out.

- id: placement-keep-promise
  type: reading
  text: 既然签了合同，就必须____自己的职责。
  translation: Having signed the contract, you must carry out your duties.
  questions:
    - answer: 履行
      distractors: [运行, 发行, 滑行]
      explanation: 履行职责 means to perform duties. 运行 is for machines and systems.

- id: placement-unless
  type: reading
  text: ____得到许可，否则不能进入仓库。
  translation: You may not enter the warehouse unless you have permission.
  questions:
    - answer: 除非
      distractors: [即便, 与其, 凡是]
      explanation: 除非 pairs with 否则. 即便 (even if) pairs with 也.

- id: placement-fertile
  type: reading
  text: 这里土壤____，庄稼年年丰收。
  translation: The soil here is fertile, and the crops are abundant every year.
  questions:
    - answer: 肥沃
      distractors: [肥胖, 浓厚, 充实]
      explanation: Soil is 肥沃 (fertile). 肥胖 describes an overweight body.

- id: placement-mend-loss
  type: reading
  text: 这个损失是多少钱都无法____的。
  translation: No amount of money can make up for this loss.
  questions:
    - answer: 弥补
      distractors: [补习, 补贴, 修订]
      explanation: 弥补损失 means to make up for a loss. 补贴 is a subsidy.

- id: placement-one-sided
  type: reading
  text: 仅凭一个案例就下结论，未免太____了。
  translation: Drawing a conclusion from just one case is rather one-sided.
  questions:
    - answer: 片面
      distractors: [片刻, 正面, 书面]
      explanation: 片面 means one-sided. 片刻 is a moment.

- id: placement-smooth-career
  type: reading
  text: 他的事业并非一帆风顺。
  translation: His career has not been all smooth sailing.
  questions:
    - text: 关于他，可以知道什么？
      translation: What do we know about him?
      answer: 遇到过{guo}困难
      distractors: [一直很成功, 喜欢坐船旅行, 已经不再工作]
      explanation: 一帆风顺 means smooth sailing, and 并非 negates it.

- id: placement-controversial-plan
  type: reading
  text: 该{2}方案存在争议，未被采纳。
  translation: The proposal was controversial and was not adopted.
  questions:
    - text: 这个方案：
      translation: "The proposal:"
      answer: 没有被接受
      distractors: [得到一致支持, 还没有写完, 正在实行中]
      explanation: 未被采纳 means not adopted, and 争议 rules out unanimous support.

- id: placement-rare-sight
  type: reading
  text: 如此庞大的化石极为罕见。
  translation: A fossil this enormous is extremely rare.
  questions:
    - text: 这块化石：
      translation: "The fossil is:"
      answer: 又大又少有
      distractors: [又小又普通, 又硬又漂亮, 又旧又便宜]
      explanation: 庞大 means enormous and 罕见 rare. Nothing is said about hardness or beauty.

- id: placement-learn-from
  type: reading
  text: 别人的经验可以____，但不能照抄。
  translation: You can draw on others' experience but must not copy it.
  questions:
    - answer: 借鉴
      distractors: [鉴定, 归还, 转让]
      explanation: 借鉴经验 means to draw on experience. 鉴定 means to authenticate.

- id: placement-rather-than
  type: sentence-order
  pieces: [与其, 盲目争论，, 不如, 加以, 验证。]
  translation: Rather than argue blindly, we should verify it.
  explanation: 与其 introduces the rejected option and 不如 the better one; 加以 precedes the verb.

- id: placement-attribute-cause
  type: sentence-order
  pieces: [这起纠纷, 源于, 双方对, 合同的, 误解。]
  alternatives: [双方对合同的误解源于这起纠纷。]
  translation: This dispute arose from both parties' misunderstanding of the contract.
  explanation: 源于 is followed by the cause, the noun phrase 双方对合同的误解.

- id: placement-enough-to-prove
  type: sentence-order
  pieces: [这些线索, 足以, 还原, 事件的, 真相。]
  alternatives: [事件的真相这些线索足以还原。, 事件的这些线索足以还原真相。]
  translation: These clues are enough to reconstruct the truth of the event.
  explanation: 足以 precedes the verb 还原, whose object is 事件的真相.

- id: placement-obstacle
  type: character-fill
  text: 噪声会[妨]碍别人休息。
  distractors: [防, 房, 访]
  translation: Noise keeps others from resting.
  explanation: 妨碍 fáng'ài means to hinder. 妨 has 女 on the left; 防 means to guard against.

- id: placement-punish
  type: character-fill
  text: 违规的人受到了严厉的[惩]罚。
  distractors: [成, 承, 征]
  translation: Those who broke the rules were severely punished.
  explanation: 惩罚 chéngfá means to punish. 惩 is 征 above 心.

- id: placement-worship
  type: character-fill
  text: 他从小就[崇]拜这位英雄。
  distractors: [虫, 重, 宗]
  translation: He has idolized this hero since childhood.
  explanation: 崇拜 chóngbài means to idolize. 崇 is 宗 under 山.
