title: Closing the deal
emblem: 签
words:
  - hanzi: 客户
    pinyin: kèhù
    pos: [noun]
    glosses: [client, customer]
    measureWord: 位
    examples:
      - zh: 我下午要去见一位客户。
        en: I'm meeting a client this afternoon.
  - hanzi: 合同
    pinyin: hétóng
    pos: [noun]
    glosses: [contract]
    measureWord: 份
    examples:
      - zh: 签合同之前要仔细看。
        en: Read a contract carefully before you sign it.
  - hanzi: 合作
    pinyin: hézuò
    pos: [verb]
    glosses: [to cooperate, to work together, cooperation, to collaborate]
    examples:
      - zh: 希望我们合作愉快。
        en: I look forward to working together.
  - hanzi: 名片
    pinyin: míngpiàn
    pos: [noun]
    glosses: [business card]
    measureWord: 张
    examples:
      - zh: 这是我的名片，请多联系。
        en: Here's my card. Please keep in touch.
  - hanzi: 握手
    pinyin: wòshǒu
    pos: [verb]
    glosses: [to shake hands]
    examples:
      - zh: 比赛结束后，双方队员互相握手。
        en: After the match, the players shook hands.
  - hanzi: 接待
    pinyin: jiēdài
    pos: [verb]
    glosses: [to receive (visitors), reception, to host]
    examples:
      - zh: 博物馆每天接待上万名游客。
        en: The museum receives over ten thousand visitors a day.
  - hanzi: 签
    sense: 1
    pinyin: qiān
    pos: [verb]
    glosses: [to sign]
    examples:
      - zh: 请在这里签上您的名字。
        en: Please sign your name here.
  - hanzi: 签字
    pinyin: qiānzì
    pos: [verb, noun]
    glosses: [to sign (a document), signature]
    examples:
      - zh: 手术前需要家人签字。
        en: A family member must sign before the operation.
  - hanzi: 签订
    pinyin: qiāndìng
    pos: [verb]
    glosses: [to sign (a contract or agreement)]
    examples:
      - zh: 两家公司签订了合作协议。
        en: The two companies signed a cooperation agreement.
  - hanzi: 协议
    pinyin: xiéyì
    pos: [verb, noun]
    glosses: [agreement, to agree on]
    measureWord: 份
    examples:
      - zh: 这份协议明年到期。
        en: This agreement expires next year.
  - hanzi: 达成
    pinyin: dáchéng
    pos: [verb]
    glosses: [to reach (an agreement)]
    examples:
      - zh: 双方终于达成了协议。
        en: The two sides finally reached an agreement.
  - hanzi: 双方
    pinyin: shuāngfāng
    pos: [noun]
    glosses: [both sides]
    examples:
      - zh: 这个结果双方都能接受。
        en: Both sides can accept this result.
  - hanzi: 甲
    pinyin: jiǎ
    pos: [noun]
    glosses: [first (in a series), A, shell, armor]
    examples:
      - zh: 甲队赢了乙队两分。
        en: Team A beat Team B by two points.
  - hanzi: 乙
    pinyin: yǐ
    pos: [noun]
    glosses: [second (in a series), B]
    examples:
      - zh: 甲方案太贵，我们选了乙方案。
        en: Plan A was too expensive, so we chose Plan B.
  - hanzi: 商务
    pinyin: shāngwù
    pos: [noun]
    glosses: [business affairs]
    examples:
      - zh: 为了工作，他在学商务汉语。
        en: He is studying business Chinese for work.
  - hanzi: 交易
    pinyin: jiāoyì
    pos: [verb, noun]
    glosses: [transaction, deal, to trade]
    measureWord: 笔
    examples:
      - zh: 这笔交易在网上就能完成。
        en: This transaction can be completed online.
  - hanzi: 咨询
    pinyin: zīxún
    pos: [verb]
    glosses: [to consult, to seek advice]
    examples:
      - zh: 签合同前，最好咨询一下律师。
        en: It's best to consult a lawyer before signing a contract.
  - hanzi: 谈话
    pinyin: tánhuà
    pos: [verb]
    glosses: [to have a talk, conversation, to talk]
    examples:
      - zh: 经理正在找他谈话。
        en: The manager is having a talk with him.
  - hanzi: 利益
    pinyin: lìyì
    pos: [noun]
    glosses: [interest, benefit]
    examples:
      - zh: 不能只{zhǐ}考虑个人利益。
        en: You can't consider only your own interests.
  - hanzi: 信用
    pinyin: xìnyòng
    pos: [noun]
    glosses: [trustworthiness, credit]
    examples:
      - zh: 做生意最重要的是讲信用。
        en: The most important thing in business is keeping your word.
  - hanzi: 到期
    pinyin: dàoqī
    pos: [verb]
    glosses: [to expire, to come due]
    examples:
      - zh: 我的签证下个月到期。
        en: My visa expires next month.
  - hanzi: 无效
    pinyin: wúxiào
    pos: [verb]
    glosses: [to be invalid, to be ineffective]
    examples:
      - zh: 没有签字的合同是无效的。
        en: An unsigned contract is invalid.
  - hanzi: 亲自
    pinyin: qīnzì
    pos: [adverb]
    glosses: [in person, personally]
    examples:
      - zh: 校长亲自到机场接我们。
        en: The principal came to the airport in person to meet us.
  - hanzi: 本人
    pinyin: běnrén
    pos: [pronoun]
    glosses: [oneself, in person, I (formal), myself]
    examples:
      - zh: 这份合同必须由本人签字。
        en: You must sign this contract in person.
