title: Files and software
emblem: 档
words:
  - hanzi: 文档
    pinyin: wéndàng
    pos: [noun]
    glosses: [document (computer file), file]
    measureWord: 份
    examples:
      - zh: 关机前别忘了保存文档。
        en: Don't forget to save the document before shutting down.
  - hanzi: 附件
    pinyin: fùjiàn
    pos: [noun]
    glosses: [attachment, accessory]
    examples:
      - zh: 我的简历在邮件的附件里。
        en: My résumé is attached to the email.
  - hanzi: 版本
    pinyin: bǎnběn
    pos: [noun]
    glosses: [version, edition]
    examples:
      - zh: 请把软件更新到最新版本。
        en: Please update the software to the latest version.
  - hanzi: 粘贴
    pinyin: zhāntiē
    pos: [verb]
    glosses: [to paste]
    examples:
      - zh: 把地址复制下来，粘贴到这里。
        en: Copy the address and paste it here.
  - hanzi: 扫描
    pinyin: sǎomiáo
    pos: [verb]
    glosses: [to scan]
    examples:
      - zh: 请把合同扫描后发给我。
        en: Please scan the contract and send it to me.
  - hanzi: 压缩
    pinyin: yāsuō
    pos: [verb]
    glosses: [to compress, to cut down, to zip]
    examples:
      - zh: 文件太大，压缩一下再发吧。
        en: The file is too big, so compress it before sending.
  - hanzi: 存储
    pinyin: cúnchǔ
    pos: [verb]
    glosses: [to store (data), storage]
    examples:
      - zh: 手机的存储空间不够了。
        en: My phone is out of storage space.
  - hanzi: 容量
    pinyin: róngliàng
    pos: [noun]
    glosses: [capacity]
    examples:
      - zh: 这台冰箱的容量是三百升{2}。
        en: This fridge has a capacity of 300 liters.
  - hanzi: 传输
    pinyin: chuánshū
    pos: [verb]
    glosses: [to transmit]
    examples:
      - zh: 网络太慢，文件传输失败了。
        en: The network was too slow and the file transfer failed.
  - hanzi: 转换
    pinyin: zhuǎnhuàn
    pos: [verb]
    glosses: [to convert, to switch, to change]
    examples:
      - zh: 这个软件能把声音转换成文字。
        en: This app can convert speech into text.
  - hanzi: 放大
    pinyin: fàngdà
    pos: [verb]
    glosses: [to enlarge, to magnify, to zoom in]
    examples:
      - zh: 字太小了，能放大一点儿吗？
        en: The text is too small. Can you enlarge it a little?
  - hanzi: 图像
    pinyin: túxiàng
    pos: [noun]
    glosses: [image, picture]
    examples:
      - zh: 电视有声音，却没有图像。
        en: The TV has sound but no picture.
  - hanzi: 栏
    pinyin: lán
    pos: [noun]
    glosses: [column, field (of a form), railing]
    examples:
      - zh: 请在这一栏填写电话号码。
        en: Please put your phone number in this field.
  - hanzi: 运行
    pinyin: yùnxíng
    pos: [verb]
    glosses: [to run, to be in motion]
    examples:
      - zh: 这个程序在旧手机上也能运行。
        en: This program runs on old phones too.
  - hanzi: 开启
    pinyin: kāiqǐ
    pos: [verb]
    glosses: [to turn on, to open, to begin]
    examples:
      - zh: 起飞前请开启飞行模式。
        en: Please turn on airplane mode before takeoff.
  - hanzi: 漏洞
    pinyin: lòudòng
    pos: [noun]
    glosses: [loophole, flaw, leak]
    examples:
      - zh: 工程师修复了软件的安全漏洞。
        en: The engineers fixed a security flaw in the software.
  - hanzi: 生成
    pinyin: shēngchéng
    pos: [verb]
    glosses: [to generate, to produce]
    examples:
      - zh: 系统会自动生成一个密码。
        en: The system will generate a password automatically.
  - hanzi: 识别
    pinyin: shíbié
    pos: [verb]
    glosses: [to identify, to recognize, recognition]
    examples:
      - zh: 这个软件能识别上千种植物。
        en: This app can identify over a thousand plants.
  - hanzi: 输出
    pinyin: shūchū
    pos: [verb]
    glosses: [to output, to export]
    examples:
      - zh: 学语言既要输入，也要输出。
        en: Learning a language takes both input and output.
  - hanzi: 数字化
    pinyin: shùzìhuà
    pos: [verb]
    glosses: [to digitize]
    examples:
      - zh: 图书馆正在把古代文献数字化。
        en: The library is digitizing ancient documents.
  - hanzi: 多媒体
    pinyin: duōméitǐ
    pos: [noun]
    glosses: [multimedia]
    examples:
      - zh: 每间教室都有多媒体设备。
        en: Every classroom has multimedia equipment.
  - hanzi: 人工智能
    pinyin: réngōng zhìnéng
    pos: [phrase]
    glosses: [artificial intelligence, AI]
    examples:
      - zh: 人工智能正在改变我们的工作方式。
        en: Artificial intelligence is changing the way we work.
  - hanzi: 实时
    pinyin: shíshí
    pos: [adverb]
    glosses: [in real time]
    examples:
      - zh: 地图能实时显示路况。
        en: The map shows traffic in real time.
  - hanzi: 取代
    pinyin: qǔdài
    pos: [verb]
    glosses: [to replace, to supplant, to take the place of]
    examples:
      - zh: 机器会完全取代人工吗？
        en: Will machines completely replace human labor?
  - hanzi: 辅助
    pinyin: fǔzhù
    pos: [verb, adjective]
    glosses: [to assist, auxiliary]
    examples:
      - zh: 机器人可以辅助医生做手术。
        en: Robots can assist doctors in surgery.
