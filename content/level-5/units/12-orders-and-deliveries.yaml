title: Orders and deliveries
emblem: 递
words:
  - hanzi: 包裹
    pinyin: bāoguǒ
    pos: [verb, noun]
    glosses: [parcel, package, to wrap up, to wrap]
    measureWord: 个
    examples:
      - zh: 妈妈从老家寄来一个包裹。
        en: Mom sent a package from our hometown.
  - hanzi: 电商
    pinyin: diànshāng
    pos: [noun]
    glosses: [e-commerce, online retailer]
    examples:
      - zh: 农民通过电商把水果卖到全国。
        en: Farmers sell their fruit nationwide through e-commerce.
  - hanzi: 商家
    pinyin: shāngjiā
    pos: [noun]
    glosses: [merchant, seller]
    examples:
      - zh: 商家答应给我换一件新的。
        en: The seller agreed to send me a new one.
  - hanzi: 客服
    pinyin: kèfú
    pos: [adjective]
    glosses: [customer service]
    examples:
      - zh: 商品有问题，请联系客服。
        en: If there is a problem with the product, contact customer service.
  - hanzi: 好评
    pinyin: hǎopíng
    pos: [noun]
    glosses: [good review, praise]
    examples:
      - zh: 这家店在网上有很多好评。
        en: This store has lots of good reviews online.
  - hanzi: 评价
    pinyin: píngjià
    pos: [verb, noun]
    glosses: [to evaluate, review, opinion, evaluation, to rate]
    examples:
      - zh: 顾客对这家店的评价很高。
        en: Customers rate this store highly.
  - hanzi: 运费
    pinyin: yùnfèi
    pos: [noun]
    glosses: [shipping fee, freight, delivery fee]
    examples:
      - zh: 书才二十块，运费却要十五。
        en: The book is only twenty yuan, but shipping is fifteen.
  - hanzi: 配送
    pinyin: pèisòng
    pos: [verb]
    glosses: [to deliver (goods), delivery]
    examples:
      - zh: 买满五十元，超市免费配送。
        en: The supermarket delivers free on orders of fifty yuan or more.
  - hanzi: 包装
    pinyin: bāozhuāng
    pos: [verb, noun]
    glosses: [packaging, to wrap]
    examples:
      - zh: 这盒茶叶的包装真漂亮。
        en: The packaging on this box of tea is lovely.
  - hanzi: 领取
    pinyin: lǐngqǔ
    pos: [verb]
    glosses: [to collect, to pick up (something issued)]
    examples:
      - zh: 请带身份证来领取证书。
        en: Please bring your ID to collect the certificate.
  - hanzi: 催
    pinyin: cuī
    pos: [verb]
    glosses: [to hurry someone, to urge, to rush]
    examples:
      - zh: 别催了，我马上就好。
        en: Stop rushing me. I'm almost ready.
  - hanzi: 邮局
    pinyin: yóujú
    pos: [noun]
    glosses: [post office]
    measureWord: 家
    examples:
      - zh: 我去邮局寄个包裹。
        en: I'm going to the post office to mail a package.
  - hanzi: 邮寄
    pinyin: yóujì
    pos: [verb]
    glosses: [to send by mail, to mail, to post]
    examples:
      - zh: 证书会邮寄到你家。
        en: The certificate will be mailed to your home.
  - hanzi: 邮票
    pinyin: yóupiào
    pos: [noun]
    glosses: [postage stamp]
    measureWord: 张
    examples:
      - zh: 这套邮票上画的是十二生肖。
        en: This set of stamps shows the twelve zodiac animals.
  - hanzi: 信封
    pinyin: xìnfēng
    pos: [noun]
    glosses: [envelope]
    measureWord: 个
    examples:
      - zh: 请在信封上写清楚地址。
        en: Please write the address clearly on the envelope.
  - hanzi: 递
    pinyin: dì
    pos: [verb]
    glosses: [to hand over, to pass]
    examples:
      - zh: 请把盐递给我。
        en: Please pass me the salt.
  - hanzi: 重量
    pinyin: zhòngliàng
    pos: [noun]
    glosses: [weight]
    examples:
      - zh: 运费是按重量计算的。
        en: Shipping is calculated by weight.
  - hanzi: 货物
    pinyin: huòwù
    pos: [noun]
    glosses: [goods, cargo]
    measureWord: 批
    examples:
      - zh: 这批货物明天运到广州。
        en: This shipment of goods reaches Guangzhou tomorrow.
  - hanzi: 运
    pinyin: yùn
    pos: [verb]
    glosses: [to transport, to carry]
    examples:
      - zh: 这些海鲜是今天早上运来的。
        en: This seafood was shipped in this morning.
  - hanzi: 运输
    pinyin: yùnshū
    pos: [verb]
    glosses: [to transport (goods), transportation, to ship]
    examples:
      - zh: 鲜花一般用飞机运输。
        en: Fresh flowers are usually transported by plane.
  - hanzi: 库
    pinyin: kù
    pos: [noun]
    glosses: [warehouse, storehouse]
    examples:
      - zh: 库里还有两百箱货。
        en: There are still two hundred cases of goods in the warehouse.
  - hanzi: 单
    pinyin: dān
    pos: [adjective, adverb, noun, measure word]
    glosses: [single, only, list, (measure word for orders)]
    examples:
      - zh: 单靠一个人是完成不了{liǎo}的。
        en: One person alone can't get it done.
      - zh: 他今天送了四十单外卖。
        en: He delivered forty takeout orders today.
  - hanzi: 确认
    pinyin: quèrèn
    pos: [verb]
    glosses: [to confirm]
    examples:
      - zh: 请确认一下您的地址和电话。
        en: Please confirm your address and phone number.
