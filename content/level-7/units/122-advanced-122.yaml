title: Advanced words 3026–3050
emblem: 处
words:
  - hanzi: 处方
    pinyin: chǔfāng
    pos: [verb, noun]
    glosses: [prescription, to prescribe]
  - hanzi: 放宽
    pinyin: fàngkuān
    pos: [verb]
    glosses: [to relax (restrictions)]
  - hanzi: 关照
    pinyin: guānzhào
    pos: [verb]
    glosses: [to look after]
  - hanzi: 连任
    pinyin: liánrèn
    pos: [verb]
    glosses: [to serve another term]
  - hanzi: 破解
    pinyin: pòjiě
    pos: [verb]
    glosses: [to crack, to solve]
  - hanzi: 忍心
    pinyin: rěnxīn
    pos: [verb]
    glosses: [to have the heart to]
  - hanzi: 搜寻
    pinyin: sōuxún
    pos: [verb]
    glosses: [to search for]
  - hanzi: 富强
    pinyin: fùqiáng
    pos: [adjective]
    glosses: [prosperous and strong]
  - hanzi: 蓝图
    pinyin: lántú
    pos: [noun]
    glosses: [blueprint]
  - hanzi: 潜心
    pinyin: qiánxīn
    pos: [verb]
    glosses: [to devote oneself to]
  - hanzi: 预示
    pinyin: yùshì
    pos: [verb]
    glosses: [to foreshadow]
  - hanzi: 哀求
    pinyin: āiqiú
    pos: [verb]
    glosses: [to implore]
  - hanzi: 卷入
    pinyin: juǎnrù
    pos: [verb]
    glosses: [to be drawn into]
  - hanzi: 聚焦
    pinyin: jùjiāo
    pos: [verb]
    glosses: [to focus]
  - hanzi: 屡次
    pinyin: lǚcì
    pos: [adverb]
    glosses: [time and again]
  - hanzi: 冒充
    pinyin: màochōng
    pos: [verb]
    glosses: [to pass off as]
  - hanzi: 情调
    pinyin: qíngdiào
    pos: [noun]
    glosses: [ambience]
  - hanzi: 体贴
    pinyin: tǐtiē
    pos: [verb]
    glosses: [to be considerate]
  - hanzi: 网点
    pinyin: wǎngdiǎn
    pos: [noun]
    glosses: [service outlet]
  - hanzi: 伪造
    pinyin: wěizào
    pos: [verb]
    glosses: [to forge]
  - hanzi: 殷勤
    pinyin: yīnqín
    pos: [adjective]
    glosses: [eagerly attentive]
  - hanzi: 直观
    pinyin: zhíguān
    pos: [adjective]
    glosses: [directly perceived, intuitive]
  - hanzi: 蜂蜜
    pinyin: fēngmì
    pos: [noun]
    glosses: [honey]
  - hanzi: 复原
    pinyin: fùyuán
    pos: [verb]
    glosses: [to restore, to recover]
  - hanzi: 后台
    pinyin: hòutái
    pos: [noun]
    glosses: [backstage, behind-the-scenes backer]
