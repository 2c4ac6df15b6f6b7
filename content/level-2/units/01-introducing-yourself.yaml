title: Introducing yourself
emblem: 姓
words:
  - hanzi: 介绍
    pinyin: jièshào
    pos: [verb]
    glosses: [to introduce]
    examples:
      - zh: 我来介绍一下，这是我的同学安娜。
        en: Let me introduce my classmate Anna.
  - hanzi: 姓
    pinyin: xìng
    pos: [noun, verb]
    glosses: [to have the surname, surname]
    examples:
      - zh: 我姓王，叫王芳。
        en: My surname is Wang. I'm Wang Fang.
      - zh: 很多中国人的姓是一个字。
        en: Many Chinese surnames are a single character.
  - hanzi: 姓名
    pinyin: xìngmíng
    pos: [noun]
    glosses: [full name]
    examples:
      - zh: 请在这里写上您的姓名。
        en: Please write your full name here.
  - hanzi: 自己
    pinyin: zìjǐ
    pos: [pronoun]
    glosses: [oneself, one's own]
    examples:
      - zh: 这些菜都是我自己做的。
        en: I made all these dishes myself.
  - hanzi: 位
    pinyin: wèi
    pos: [measure word]
    glosses: [(polite measure word for people), position, digit]
    examples:
      - zh: 这位是我们的新老师。
        en: This is our new teacher.
  - hanzi: 名
    pinyin: míng
    pos: [noun, measure word]
    glosses: [name, (measure word for people in a role), place (in a ranking)]
    examples:
      - zh: 我姐姐是一名医生。
        en: My older sister is a doctor.
      - zh: 他姓王，名大卫。
        en: His surname is Wang and his given name is David.
  - hanzi: 爷爷
    pinyin: yéye
    pos: [noun]
    glosses: [grandpa (father's father), grandfather]
    examples:
      - zh: 爷爷每天早上都喝茶。
        en: Grandpa drinks tea every morning.
  - hanzi: 奶奶
    pinyin: nǎinai
    pos: [noun]
    glosses: [grandma (father's mother), grandmother]
    examples:
      - zh: 我奶奶今年八十岁了。
        en: My grandma is eighty this year.
  - hanzi: 丈夫
    pinyin: zhàngfu
    pos: [noun]
    glosses: [husband]
    examples:
      - zh: 她丈夫很会做饭。
        en: Her husband is a very good cook.
  - hanzi: 妻子
    pinyin: qīzi
    pos: [noun]
    glosses: [wife]
    examples:
      - zh: 我和妻子是在大学认识的。
        en: My wife and I met in college.
  - hanzi: 男孩儿
    pinyin: nánháir
    pos: [noun]
    glosses: [boy]
    measureWord: 个
    examples:
      - zh: 那个踢足球的男孩儿是我弟弟。
        en: The boy playing soccer is my little brother.
  - hanzi: 女孩儿
    pinyin: nǚháir
    pos: [noun]
    glosses: [girl]
    measureWord: 个
    examples:
      - zh: 这个女孩儿的眼睛真大。
        en: This girl has such big eyes.
  - hanzi: 小孩儿
    pinyin: xiǎoháir
    pos: [noun]
    glosses: [child, little kid]
    measureWord: 个
    examples:
      - zh: 小孩儿不能喝咖啡。
        en: Little kids can't drink coffee.
  - hanzi: 个子
    pinyin: gèzi
    pos: [noun]
    glosses: [height (of a person), build]
    examples:
      - zh: 我哥哥个子很高。
        en: My older brother is tall.
  - hanzi: 高
    pinyin: gāo
    pos: [adjective, noun]
    glosses: [tall, high, height]
    examples:
      - zh: 这个楼真高！
        en: This building is so tall!
      - zh: 你儿子现在有多高？
        en: How tall is your son now?
  - hanzi: 比
    pinyin: bǐ
    pos: [verb, preposition]
    glosses: [than, to compare, to compete, to (in a score)]
    examples:
      - zh: 妹妹比我小三岁。
        en: My sister is three years younger than me.
      - zh: 我们比一比，看谁高。
        en: Let's compare and see who is taller.
  - hanzi: 小时候
    pinyin: xiǎoshíhou
    pos: [noun]
    glosses: [childhood, when one was little]
    examples:
      - zh: 我小时候住在奶奶家。
        en: I lived at my grandma's when I was little.
  - hanzi: 从小
    pinyin: cóngxiǎo
    pos: [adverb]
    glosses: [since childhood]
    examples:
      - zh: 他从小就喜欢狗。
        en: He has loved dogs since he was little.
