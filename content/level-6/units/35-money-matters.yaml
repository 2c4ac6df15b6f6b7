title: Money matters
emblem: 财
words:
  - hanzi: 理财
    pinyin: lǐcái
    pos: [verb]
    glosses: [to manage money, personal finance]
    examples:
      - zh: 年轻人应该早点儿学|会理财。
        en: Young people should learn early to manage money.
  - hanzi: 储蓄
    pinyin: chǔxù
    pos: [verb, noun]
    glosses: [to save money, savings]
    examples:
      - zh: 她从小就有储蓄的习惯。
        en: She has had the habit of saving since childhood.
  - hanzi: 账单
    pinyin: zhàngdān
    pos: [noun]
    glosses: [bill, statement]
    measureWord: 张
    examples:
      - zh: 这个月的信用卡账单来了。
        en: This month's credit card bill has arrived.
  - hanzi: 余额
    pinyin: yú'é
    pos: [noun]
    glosses: [account balance]
    examples:
      - zh: 您的余额不足，请及时充值。
        en: Your balance is low; please top up soon.
  - hanzi: 金额
    pinyin: jīn'é
    pos: [noun]
    glosses: [amount of money, sum]
    examples:
      - zh: 付款前请确认金额。
        en: Please confirm the amount before paying.
  - hanzi: 支出
    pinyin: zhīchū
    pos: [verb, noun]
    glosses: [to spend, expenditure, expenses]
    examples:
      - zh: 房租是我每月最大的支出。
        en: Rent is my biggest monthly expense.
  - hanzi: 贷款
    pinyin: dàikuǎn
    pos: [verb, noun]
    glosses: [to take out a loan, to lend, loan, mortgage]
    examples:
      - zh: 他们打算贷款买房。
        en: They plan to take out a loan to buy a home.
  - hanzi: 利息
    pinyin: lìxī
    pos: [noun]
    glosses: [interest (on money)]
    examples:
      - zh: 现在银行存款的利息很低。
        en: Interest on bank deposits is very low now.
  - hanzi: 汇
    pinyin: huì
    pos: [verb]
    glosses: [to remit, to converge]
    examples:
      - zh: 他每月给父母汇两千元。
        en: He sends his parents 2,000 yuan a month.
  - hanzi: 汇款
    pinyin: huìkuǎn
    pos: [verb, noun]
    glosses: [to remit money, remittance, to wire money]
    examples:
      - zh: 我要去银行给弟弟汇款。
        en: I'm going to the bank to wire money to my brother.
  - hanzi: 扣
    pinyin: kòu
    pos: [verb, noun]
    glosses: [to deduct, to button, button, to withhold]
    examples:
      - zh: 迟到一次要扣五十元。
        en: Fifty yuan is deducted each time you're late.
      - zh: 衬衫上少了一个扣。
        en: The shirt is missing a button.
  - hanzi: 收取
    pinyin: shōuqǔ
    pos: [verb]
    glosses: [to charge, to collect (a fee)]
    examples:
      - zh: 本次活动不收取任何费用。
        en: No fee of any kind is charged for this event.
  - hanzi: 金钱
    pinyin: jīnqián
    pos: [noun]
    glosses: [money]
    examples:
      - zh: 金钱买不到真正的友谊。
        en: Money can't buy true friendship.
  - hanzi: 财富
    pinyin: cáifù
    pos: [noun]
    glosses: [wealth, fortune]
    examples:
      - zh: 健康是人生最大的财富。
        en: Health is life's greatest wealth.
  - hanzi: 财产
    pinyin: cáichǎn
    pos: [noun]
    glosses: [property, assets]
    examples:
      - zh: 老人把全部财产捐给了学校。
        en: The old man gave all his property to the school.
  - hanzi: 富裕
    pinyin: fùyù
    pos: [adjective, verb]
    glosses: [well-off, to make prosperous, rich, wealthy]
    examples:
      - zh: 他家虽不富裕，却很幸福。
        en: His family isn't well-off, but it is happy.
  - hanzi: 彩票
    pinyin: cǎipiào
    pos: [noun]
    glosses: [lottery ticket]
    measureWord: 张
    examples:
      - zh: 他买了十年彩票，从未中奖。
        en: He has bought lottery tickets for ten years and never won.
  - hanzi: 中奖
    pinyin: zhòngjiǎng
    pos: [verb]
    glosses: [to win a prize (in a lottery), to win the lottery]
    examples:
      - zh: 我第一次买彩票就中奖了。
        en: I won the first time I bought a lottery ticket.
  - hanzi: 剩余
    pinyin: shèngyú
    pos: [verb]
    glosses: [to remain, left over, remaining]
    examples:
      - zh: 剩余的钱会退到您的账户里。
        en: The remaining money will be refunded to your account.
  - hanzi: 共计
    pinyin: gòngjì
    pos: [verb]
    glosses: [to total]
    examples:
      - zh: 这次旅行的费用共计八千元。
        en: The cost of the trip totals 8,000 yuan.
  - hanzi: 总计
    pinyin: zǒngjì
    pos: [verb]
    glosses: [to add up to, in total]
    examples:
      - zh: 三天的参观人数总计五万。
        en: Visitors over the three days totaled fifty thousand.
  - hanzi: 数目
    pinyin: shùmù
    pos: [noun]
    glosses: [number, amount]
    examples:
      - zh: 十万元可|不|是个小数目。
        en: A hundred thousand yuan is no small amount.
  - hanzi: 免
    pinyin: miǎn
    pos: [verb]
    glosses: [to exempt, to waive]
    examples:
      - zh: 六岁以下的儿童免门票。
        en: Admission is waived for children under six.
