- id: drill-sentence-order-01
  type: sentence-order
  pieces: [她, 是, 我的, 汉语老师。]
  alternatives: [我的汉语老师是她。]
  translation: She is my Chinese teacher.
  explanation: 是 links the two nouns, and 我的 comes before the noun that it describes.

- id: drill-sentence-order-02
  type: sentence-order
  pieces: [你, 叫, 什么, 名字？]
  alternatives: [你名字叫什么？]
  translation: What is your name?
  explanation: 什么 goes before 名字, after the verb.

- id: drill-sentence-order-03
  type: sentence-order
  pieces: [我, 不, 喜欢, 喝茶。]
  alternatives: [喝茶我不喜欢。]
  translation: I don't like drinking tea.
  explanation: 不 goes before the first verb, 喜欢.

- id: drill-sentence-order-04
  type: sentence-order
  pieces: [桌子, 上, 有, 一本书。]
  translation: There is a book on the table.
  explanation: The place comes first, then 有, then the thing. 上 follows its noun.

- id: drill-sentence-order-05
  type: sentence-order
  pieces: [他们, 都, 是, 大学生。]
  translation: They are all university students.
  explanation: 都 goes after the subject and before the verb.

- id: drill-sentence-order-06
  type: sentence-order
  pieces: [我爸爸, 在, 医院, 工作。]
  translation: My dad works at a hospital.
  explanation: 在 and the place come before the verb.

- id: drill-sentence-order-07
  type: sentence-order
  pieces: [这件, 衣服, 太, 贵了！]
  translation: This top is too expensive!
  explanation: 这件 goes before the noun, and 太……了 surrounds the adjective.

- id: drill-sentence-order-08
  type: sentence-order
  pieces: [你, 会, 说, 汉语吗？]
  translation: Can you speak Chinese?
  explanation: 会 goes before the verb, and 吗 ends the question.

- id: drill-sentence-order-09
  type: sentence-order
  pieces: [我, 明天, 去, 北京。]
  alternatives: [明天我去北京。]
  translation: I am going to Beijing tomorrow.
  explanation: A time word goes before or after the subject, never at the end.

- id: drill-sentence-order-10
  type: sentence-order
  pieces: [我家, 有, 五口, 人。]
  translation: There are five people in my family.
  explanation: The number and the measure word 口 come before 人.

- id: drill-sentence-order-11
  type: sentence-order
  pieces: [妈妈, 正在, 做, 晚饭呢。]
  translation: Mom is making dinner.
  explanation: 正在 goes before the verb, and 呢 ends the sentence.

- id: drill-sentence-order-12
  type: sentence-order
  pieces: [这个, 杯子, 多少, 钱？]
  translation: How much is this cup?
  explanation: Name the thing first, then ask 多少钱.

- id: drill-sentence-order-13
  type: sentence-order
  pieces: [我, 买了, 三个, 面包。]
  alternatives: [面包我买了三个。, 我面包买了三个。]
  translation: I bought three loaves of bread.
  explanation: 了 follows the verb, and 三个 comes before the noun.

- id: drill-sentence-order-14
  type: sentence-order
  pieces: [他, 坐, 飞机, 去上海。]
  alternatives: [他去上海坐飞机。]
  translation: He is flying to Shanghai.
  explanation: The way of traveling, 坐飞机, usually comes before 去.

- id: drill-sentence-order-15
  type: sentence-order
  pieces: [今天的, 天气, 非常, 好。]
  translation: The weather is very good today.
  explanation: 今天的 describes 天气, and 非常 comes before the adjective.

- id: drill-sentence-order-16
  type: sentence-order
  pieces: [你, 想, 吃, 什么？]
  translation: What do you want to eat?
  explanation: 什么 stays where the answer will go, after the verb.

- id: drill-sentence-order-17
  type: sentence-order
  pieces: [弟弟, 没, 吃, 早饭。]
  alternatives: [早饭弟弟没吃。, 弟弟早饭没吃。]
  translation: My little brother didn't have breakfast.
  explanation: 没 goes before the verb to say that something did not happen.

- id: drill-sentence-order-18
  type: sentence-order
  pieces: [我, 也, 很, 喜欢猫。]
  translation: I like cats a lot too.
  explanation: 也 comes before 很, and both come before the verb.

- id: drill-sentence-order-19
  type: sentence-order
  pieces: [请, 大家, 不要, 说话。]
  alternatives: [大家请不要说话。]
  translation: Please don't talk, everyone.
  explanation: 不要 goes right before the verb. 请 can stand before or after 大家.

- id: drill-sentence-order-20
  type: sentence-order
  pieces: [老师, 给了, 我一本, 书。]
  translation: The teacher gave me a book.
  explanation: After 给 comes the person, then the thing.

- id: drill-sentence-order-21
  type: sentence-order
  pieces: [你的, 猫, 在, '椅子下边{bian}。']
  alternatives: ['猫在你的椅子下边{bian}。']
  translation: Your cat is under the chair.
  explanation: The thing comes first, then 在, then the place.

- id: drill-sentence-order-22
  type: sentence-order
  pieces: [你, 是, 哪国, 人？]
  translation: Which country are you from?
  explanation: 哪国 goes before 人, in the place of the country's name.

- id: drill-sentence-order-23
  type: sentence-order
  pieces: [我们, 八点, 半, 上课。]
  alternatives: [八点半我们上课。]
  translation: Our class starts at half past eight.
  explanation: 半 follows 八点, and the time comes before the verb.

- id: drill-sentence-order-24
  type: sentence-order
  pieces: [她, 唱的, 歌, 真好听。]
  translation: The songs she sings are lovely.
  explanation: 她唱的 describes 歌, so it comes before it.

- id: drill-sentence-order-25
  type: sentence-order
  pieces: [我, 可以, 问一个, 问题吗？]
  translation: May I ask a question?
  explanation: 可以 goes before the verb 问, and 吗 comes last.

- id: drill-sentence-order-26
  type: sentence-order
  pieces: [你女儿, 今年, 几, 岁了？]
  alternatives: [今年你女儿几岁了？]
  translation: How old is your daughter this year?
  explanation: 几 goes right before 岁. 今年 can stand before or after the subject.

- id: drill-sentence-order-27
  type: sentence-order
  pieces: [我想, 去, 超市, 买水果。]
  translation: I want to go to the supermarket to buy fruit.
  explanation: Say where you go first, then what you do there.

- id: drill-sentence-order-28
  type: sentence-order
  pieces: [你, 什么, 时候, 回家？]
  translation: When are you going home?
  explanation: 什么时候 is a time phrase, so it comes before the verb.

- id: drill-sentence-order-29
  type: sentence-order
  pieces: [哥哥, 有, 两个, 孩子。]
  alternatives: [孩子有两个哥哥。]
  translation: My older brother has two children.
  explanation: 两个 goes before the noun that it counts.

- id: drill-sentence-order-30
  type: sentence-order
  pieces: [这个, 汉字, 怎么, 读？]
  alternatives: [怎么读这个汉字？]
  translation: How do you read this character?
  explanation: 怎么 goes right before the verb to ask how.

- id: drill-sentence-order-31
  type: sentence-order
  pieces: [我, 想, 休息, 一下。]
  translation: I'd like to rest for a moment.
  explanation: 一下 follows the verb and makes the action brief.

- id: drill-sentence-order-32
  type: sentence-order
  pieces: [他, 不, 是, 我男朋友。]
  alternatives: [我男朋友不是他。]
  translation: He is not my boyfriend.
  explanation: 不 goes right before 是.

- id: drill-sentence-order-33
  type: sentence-order
  pieces: [学校, '前边{bian}', 有一家, 书店。]
  alternatives: ['书店前边{bian}有一家学校。']
  translation: There is a bookstore in front of the school.
  explanation: 前边 follows 学校 to make the place, and 有 introduces what is there.

- id: drill-sentence-order-34
  type: sentence-order
  pieces: [我, 有点儿, 想, 家了。]
  translation: I feel a little homesick.
  explanation: 有点儿 comes before the feeling, here 想家.

- id: drill-sentence-order-35
  type: sentence-order
  pieces: [你, 认识, 不认识, 那个人？]
  alternatives: [那个人你认识不认识？, 那个人认识不认识你？, 你认识那个人不认识？]
  translation: Do you know that person?
  explanation: The verb followed by its negative makes a question without 吗.

- id: drill-sentence-order-36
  type: sentence-order
  pieces: [今天, 是, 九月, 十号。]
  alternatives: [九月十号是今天。]
  translation: Today is September 10.
  explanation: "A date goes from large to small: the month, then the day."

- id: drill-sentence-order-37
  type: sentence-order
  pieces: [我, 学了, 二十个, 汉字。]
  alternatives: [汉字我学了二十个。, 我汉字学了二十个。]
  translation: I learned twenty characters.
  explanation: The number and measure word come between 学了 and the noun.

- id: drill-sentence-order-38
  type: sentence-order
  pieces: [这家, 饭店的, 饺子, 很好吃。]
  translation: This restaurant's dumplings are delicious.
  explanation: 这家 counts 饭店, and 的 links the restaurant to its dumplings.

- id: drill-sentence-order-39
  type: sentence-order
  pieces: [我们, 喝, 一点儿, 水吧。]
  translation: Let's drink a little water.
  explanation: 一点儿 goes before the noun, and 吧 ends the suggestion.

- id: drill-sentence-order-40
  type: sentence-order
  pieces: [你, 在, 找, 什么呢？]
  translation: What are you looking for?
  explanation: 在 goes before the verb to show an action in progress.
