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
