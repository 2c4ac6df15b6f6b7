title: Language practice
emblem: 语
words:
  - hanzi: 练习
    pinyin: liànxí
    pos: [verb, noun]
    glosses: [to practice, exercise]
    examples:
      - zh: 我每天跟中国朋友练习说汉语。
        en: I practice speaking Chinese with Chinese friends every day.
      - zh: 这一课的练习不太难。
        en: The exercises in this lesson aren't very hard.
  - hanzi: 明白
    pinyin: míngbai
    pos: [adjective, verb]
    glosses: [to understand, clear]
    examples:
      - zh: 你这么一说，我就明白了。
        en: Now that you put it that way, I understand.
  - hanzi: 清楚
    pinyin: qīngchu
    pos: [adjective, verb]
    glosses: [clear, to know clearly, clearly]
    examples:
      - zh: 我没听清楚，请再说一次。
        en: I didn't hear clearly. Please say it again.
      - zh: 这件事我也不清楚。
        en: I'm not clear about this either.
  - hanzi: 遍
    pinyin: biàn
    pos: [measure word]
    glosses: [time (from start to finish), all over]
    examples:
      - zh: 请再读一遍。
        en: Please read it through once more.
  - hanzi: 讲
    pinyin: jiǎng
    pos: [verb]
    glosses: [to explain, to tell, to speak, to be about, to value]
    examples:
      - zh: 老师，这个题您能再讲一下吗？
        en: Could you explain this question again, teacher?
  - hanzi: 回答
    pinyin: huídá
    pos: [verb]
    glosses: [to answer, to reply, answer]
    examples:
      - zh: 谁能回答这个问题？
        en: Who can answer this question?
  - hanzi: 句子
    pinyin: jùzi
    pos: [noun]
    glosses: [sentence]
    measureWord: 个
    examples:
      - zh: 请用这个词写一个句子。
        en: Please write a sentence using this word.
  - hanzi: 句
    pinyin: jù
    pos: [measure word]
    glosses: [(measure word for sentences)]
    examples:
      - zh: 我只{zhǐ}会说几句汉语。
        en: I can only say a few sentences in Chinese.
  - hanzi: 段
    pinyin: duàn
    pos: [measure word]
    glosses: [paragraph, section, period (of time)]
    examples:
      - zh: 请把第二段读一下。
        en: Please read the second paragraph aloud.
  - hanzi: 课文
    pinyin: kèwén
    pos: [noun]
    glosses: [text (of a lesson)]
    measureWord: 篇
    examples:
      - zh: 这一课的课文有点儿长{cháng}。
        en: The text for this lesson is a bit long.
  - hanzi: 对话
    pinyin: duìhuà
    pos: [verb]
    glosses: [dialogue, to converse, conversation]
    examples:
      - zh: 我已经能用汉语跟人对话了。
        en: I can already converse with people in Chinese.
  - hanzi: 查
    pinyin: chá
    pos: [verb]
    glosses: [to look up, to check]
    examples:
      - zh: 不认识的词可以上网查。
        en: You can look up words you don't know online.
  - hanzi: 词典
    pinyin: cídiǎn
    pos: [noun]
    glosses: [dictionary (of words)]
    measureWord: 本
    examples:
      - zh: 这本词典里有五万多个词。
        en: This dictionary has over fifty thousand words.
  - hanzi: 字典
    pinyin: zìdiǎn
    pos: [noun]
    glosses: [dictionary (of characters)]
    measureWord: 本
    examples:
      - zh: 这个字我不会读，得{děi}查字典。
        en: I can't read this character. I'll have to look it up.
  - hanzi: 常用
    pinyin: cháng yòng
    pos: [phrase]
    glosses: [commonly used]
    examples:
      - zh: 这些都是生活中常用的词。
        en: These are all words commonly used in daily life.
  - hanzi: 语言
    pinyin: yǔyán
    pos: [noun]
    glosses: [language]
    measureWord: 种
    examples:
      - zh: 她会说三种语言。
        en: She speaks three languages.
  - hanzi: 外语
    pinyin: wàiyǔ
    pos: [noun]
    glosses: [foreign language]
    measureWord: 门
    examples:
      - zh: 学外语不能怕说错。
        en: When learning a foreign language, you can't be afraid of mistakes.
  - hanzi: 水平
    pinyin: shuǐpíng
    pos: [noun]
    glosses: [level, standard]
    examples:
      - zh: 你的汉语水平比我高。
        en: Your Chinese level is higher than mine.
  - hanzi: 提高
    pinyin: tígāo
    pos: [verb]
    glosses: [to improve, to raise, to increase]
    examples:
      - zh: 看电影能提高汉语水平吗？
        en: Can watching movies improve your Chinese?
  - hanzi: 方法
    pinyin: fāngfǎ
    pos: [noun]
    glosses: [method, way]
    measureWord: 种
    examples:
      - zh: 这是一个记汉字的好方法。
        en: This is a good method for remembering characters.
  - hanzi: 比如
    pinyin: bǐrú
    pos: [verb]
    glosses: [for example, such as]
    examples:
      - zh: 有些字很像，比如“大”和“太”。
        en: Some characters look alike, such as those for "big" and "too."
