- id: drill-w2-01
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [woman-biking deciduous-tree]
  requiredWords: [骑]
  modelAnswer: 她每天骑自行车去公园。
  translation: She cycles to the park every day.
  explanation: 骑 takes 自行车 as its object, and the way of traveling comes before 去.

- id: drill-w2-02
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [face-with-thermometer pill]
  requiredWords: [发烧]
  modelAnswer: 弟弟发烧了，需要吃药。
  translation: My little brother has a fever and needs medicine.
  explanation: 发烧 takes no object. Add 了 to show the new state.

- id: drill-w2-03
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [man broom]
  requiredWords: [打扫]
  modelAnswer: 他把房间打扫得{de}很干净。
  translation: He cleaned the room thoroughly.
  explanation: 把 puts 房间 before the verb, and 得 adds the result. 他正在打扫房间 is also fine.

- id: drill-w2-04
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [girl wrapped-gift]
  requiredWords: [礼物]
  modelAnswer: 妹妹收到了一个生日礼物。
  translation: My little sister received a birthday present.
  explanation: 礼物 goes with 收到, to receive, or 送, to give.

- id: drill-w2-05
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [watermelon face-savoring-food]
  requiredWords: [甜]
  modelAnswer: 这个西瓜又大又甜。
  translation: This watermelon is big and sweet.
  explanation: 甜 is an adjective, so it needs no 是. 又……又 joins two qualities.

- id: drill-w2-06
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [man headphone musical-notes]
  requiredWords: [音乐]
  modelAnswer: 他喜欢用耳机听音乐。
  translation: He likes listening to music on headphones.
  explanation: The verb for 音乐 is 听, and 用耳机 comes before it.

- id: drill-w2-07
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [cloud-with-rain umbrella]
  requiredWords: [带]
  modelAnswer: 外面下雨了，别忘了带伞。
  translation: It's raining. Don't forget to take an umbrella.
  explanation: 带 is followed by the thing that you take along.

- id: drill-w2-08
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [panda]
  requiredWords: [可爱]
  modelAnswer: 这只{zhī}大熊猫可爱极了。
  translation: This panda is adorable.
  explanation: 可爱 can follow 很 or come before 极了, but not both.

- id: drill-w2-09
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [woman camera mountain]
  requiredWords: [照片]
  modelAnswer: 她在山上拍了很多照片。
  translation: She took a lot of photos on the mountain.
  explanation: 照片 goes with the verb 拍, and the place comes before the verb.

- id: drill-w2-10
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [running-shoe*2]
  requiredWords: [双]
  modelAnswer: 我想买一双新的运动鞋。
  translation: I want to buy a new pair of sneakers.
  explanation: 双 counts pairs and stands between the number and the noun.

- id: sentence-fresh-bananas
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [banana*2 shopping-cart]
  requiredWords: [新鲜]
  modelAnswer: 这家超市的香蕉很新鲜。
  translation: The bananas at this supermarket are very fresh.
  explanation: 新鲜 is an adjective, so use 很 before it, not 是.

- id: sentence-afraid-of-dog
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [fearful-face dog]
  requiredWords: [害怕]
  modelAnswer: 妹妹看见大狗就很害怕。
  translation: My little sister is scared whenever she sees a big dog.
  explanation: 害怕 can follow 很 or take an object, as in 害怕狗. Do not put 是 before it.

- id: sentence-write-letter
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [writing-hand envelope]
  requiredWords: [信]
  modelAnswer: 我给奶奶写了一封信。
  translation: I wrote Grandma a letter.
  explanation: The measure word for 信 is 封, not 个, and 给 plus the person goes before 写.

- id: sentence-getting-married
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [man-in-tuxedo ring woman-with-veil]
  requiredWords: [结婚]
  modelAnswer: 我哥哥和他的女朋友结婚了。
  translation: My brother and his girlfriend got married.
  explanation: '结婚 takes no object: say A 和 B 结婚, not A 结婚 B.'

- id: sentence-take-bath
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [person-taking-bath]
  requiredWords: [洗澡]
  modelAnswer: 他每天睡觉以前都要洗澡。
  translation: He takes a bath every day before bed.
  explanation: The time phrase 睡觉以前 goes before 洗澡, not at the end as in English.

- id: sentence-round-moon
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [full-moon night-with-stars]
  requiredWords: [月亮]
  modelAnswer: 今天晚上的月亮又大又漂亮。
  translation: The moon is big and beautiful tonight.
  explanation: 又……又…… joins two adjectives. 和 cannot do that here.

- id: sentence-lifting-weights
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [man-lifting-weights]
  requiredWords: [锻炼]
  modelAnswer: 他经常去体育馆锻炼身体。
  translation: He often works out at the gym.
  explanation: 'Say where he goes first, then the purpose: 去体育馆锻炼, not 锻炼在体育馆.'

- id: sentence-win-race
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [woman-running trophy]
  requiredWords: [比赛]
  modelAnswer: 她在跑步比赛中得{dé}了第一名。
  translation: She came first in the race.
  explanation: 在……比赛中 goes before the verb, not after 第一名.

- id: sentence-winter-snowman
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [snowflake snowman]
  requiredWords: [冬天]
  modelAnswer: 北方的冬天经常下雪。
  translation: It often snows in the north in winter.
  explanation: 冬天 is a time word, so it goes before 下雪, not at the end.

- id: sentence-hungry-noodles
  type: W2
  task: Write one sentence about the picture, using the word.
  pictures: [drooling-face steaming-bowl]
  requiredWords: [饿]
  modelAnswer: 我太饿了，想吃一碗面条儿。
  translation: I'm so hungry. I want a bowl of noodles.
  explanation: '饿 is an adjective: say 很饿 or 太饿了, not 是饿.'
