title: Paying and saving
emblem: 付
words:
  - hanzi: 付
    pinyin: fù
    pos: [verb]
    glosses: [to pay]
    examples:
      - zh: 你先付，我回去把钱给你。
        en: You pay for now, and I'll give you the money when we get back.
  - hanzi: 现金
    pinyin: xiànjīn
    pos: [noun]
    glosses: [cash]
    examples:
      - zh: 我已经很久没用现金了。
        en: I haven't used cash in a long time.
  - hanzi: 扫码
    pinyin: sǎomǎ
    pos: [verb]
    glosses: [to scan a QR code]
    examples:
      - zh: 这家餐厅可以扫码点{2}菜。
        en: At this restaurant you can order by scanning a QR code.
  - hanzi: 支付
    pinyin: zhīfù
    pos: [verb]
    glosses: [to pay (formal), payment]
    examples:
      - zh: 我可以用手机支付吗？
        en: Can I pay with my phone?
  - hanzi: 密码
    pinyin: mìmǎ
    pos: [noun]
    glosses: [password, PIN]
    measureWord: 个
    examples:
      - zh: 我又把银行卡的密码忘了。
        en: I've forgotten my bank card PIN again.
  - hanzi: 零钱
    pinyin: língqián
    pos: [noun]
    glosses: [small change]
    examples:
      - zh: 不好意思，我没有零钱。
        en: Sorry, I don't have any change.
  - hanzi: 存
    pinyin: cún
    pos: [verb]
    glosses: [to save (money), to deposit, to store]
    examples:
      - zh: 我每个月存一千块钱。
        en: I save a thousand yuan every month.
  - hanzi: 取
    pinyin: qǔ
    pos: [verb]
    glosses: [to withdraw, to pick up, to take, to fetch]
    examples:
      - zh: 我去银行取点儿钱。
        en: I'm going to the bank to withdraw some money.
  - hanzi: 赚
    pinyin: zhuàn
    pos: [verb]
    glosses: [to earn, to make a profit]
    examples:
      - zh: 他这个暑假赚了三千块。
        en: He earned three thousand yuan this summer vacation.
  - hanzi: 收入
    pinyin: shōurù
    pos: [verb, noun]
    glosses: [income, to take in (money)]
    examples:
      - zh: 他的收入不高，但是生活很快乐。
        en: His income isn't high, but he lives happily.
  - hanzi: 费用
    pinyin: fèiyong
    pos: [noun]
    glosses: [cost, expenses]
    examples:
      - zh: 这次旅行的费用一共是五千元。
        en: The cost of this trip is five thousand yuan in total.
  - hanzi: 费
    pinyin: fèi
    pos: [noun, verb]
    glosses: [fee, to use up]
    examples:
      - zh: 这个月的电话费你交了吗？
        en: Have you paid this month's phone bill?
      - zh: 做这个菜很费时间。
        en: This dish takes a lot of time to make.
  - hanzi: 收费
    pinyin: shōufèi
    pos: [verb]
    glosses: [to charge a fee, fee]
    examples:
      - zh: 这里停车怎么收费？
        en: How much do they charge for parking here?
  - hanzi: 交
    pinyin: jiāo
    pos: [verb, noun]
    glosses: [to hand in, to pay, to make (friends), to hand over]
    examples:
      - zh: 房租每三个月交一次。
        en: The rent is paid every three months.
  - hanzi: 算
    pinyin: suàn
    pos: [verb, adverb]
    glosses: [to calculate, to count as, at last]
    examples:
      - zh: 请帮我算一下一共多少钱。
        en: Please work out the total for me.
      - zh: 这个价格不|算贵。
        en: This price isn't that expensive.
  - hanzi: 节约
    pinyin: jiéyuē
    pos: [verb]
    glosses: [to save, to economize, thrifty]
    examples:
      - zh: 自己做饭能节约不少钱。
        en: Cooking for yourself saves quite a bit of money.
  - hanzi: 浪费
    pinyin: làngfèi
    pos: [verb]
    glosses: [to waste]
    examples:
      - zh: 买了不穿就是浪费钱。
        en: Buying clothes and not wearing them is a waste of money.
  - hanzi: 不够
    pinyin: búgòu
    pos: [verb, adverb]
    glosses: [to be not enough, insufficiently]
    examples:
      - zh: 我卡里的钱不够了。
        en: There isn't enough money on my card.
      - zh: 这个箱子还不够大。
        en: This suitcase still isn't big enough.
  - hanzi: 零花钱
    pinyin: línghuāqián
    pos: [noun]
    glosses: [pocket money, allowance]
    examples:
      - zh: 妈妈每周给我二十块零花钱。
        en: Mom gives me twenty yuan of pocket money a week.
  - hanzi: 至少
    pinyin: zhìshǎo
    pos: [adverb]
    glosses: [at least]
    examples:
      - zh: 买这辆车至少要十万。
        en: This car will cost at least a hundred thousand.
  - hanzi: 加上
    pinyin: jiāshàng
    pos: [conjunction]
    glosses: [plus, on top of that, to add]
    examples:
      - zh: 东西好，加上价格不高，所以卖得{de}很快。
        en: It's good, and on top of that it's not pricey, so it sells fast.
  - hanzi: 缺
    pinyin: quē
    pos: [verb]
    glosses: [to lack, to be short of]
    examples:
      - zh: 我现在不缺钱，就是缺时间。
        en: I'm not short of money now, just short of time.
