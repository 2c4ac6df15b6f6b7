- id: write-password
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [woman laptop locked]
  requiredWords: [密码]
  modelAnswer: 她忘了密码，怎么也打不开电脑。
  translation: She has forgotten the password and simply can't get into the computer.
  explanation: 怎么也 + a negative potential complement says that every attempt fails.

- id: write-graduate
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [woman-student graduation-cap school]
  requiredWords: [毕业]
  modelAnswer: 姐姐今年夏天就要从大学毕业了。
  translation: My sister graduates from college this summer.
  explanation: '毕业 takes no object: say 从 + school + 毕业.'

- id: write-gym
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [man-lifting-weights]
  requiredWords: [力气]
  modelAnswer: 他的力气真大，这么重的东西都能举起来。
  translation: He is so strong that he can lift something this heavy.
  explanation: 力气 is 大 or 小. A second clause gives the evidence.

- id: write-mirror
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [woman mirror dress]
  requiredWords: [镜子]
  modelAnswer: 她穿上新裙子，在镜子前照了半天。
  translation: She put on the new dress and looked at herself in the mirror for ages.
  explanation: 照 is the verb for looking in a 镜子.

- id: write-fuel
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [automobile fuel-pump]
  requiredWords: [加油站]
  modelAnswer: 车快没油了，我们先去加油站吧。
  translation: The car is almost out of gas, so let's go to the gas station first.
  explanation: Give the reason with 快……了, then the suggestion with 吧.

- id: write-temperature
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [face-with-thermometer thermometer]
  requiredWords: [体温]
  modelAnswer: 他的体温有点儿高，可能是发烧了。
  translation: His temperature is a little high; he may have a fever.
  explanation: 体温 is 高, 低 or 正常, not 热.

- id: write-grapes
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [grapes basket]
  requiredWords: [酸]
  modelAnswer: 这些葡萄看起来很甜，吃起来却有点儿酸。
  translation: These grapes look sweet but taste a little sour.
  explanation: 看起来 and 吃起来, joined by 却, contrast look and taste.

- id: write-tiger
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [tiger deciduous-tree]
  requiredWords: [老虎]
  modelAnswer: 一只{zhī}老虎正在大树旁边走来走去。
  translation: A tiger is pacing up and down beside a big tree.
  explanation: The measure word for 老虎 is 只. The location goes before the verb.

- id: write-gift-flowers
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [man bouquet woman]
  requiredWords: [浪漫]
  modelAnswer: 他很浪漫，经常给妻子送鲜花。
  translation: He is very romantic and often gives his wife flowers.
  explanation: State the quality with 很, then give an example.

- id: write-pollution
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [factory fog]
  requiredWords: [污染]
  modelAnswer: 这家工厂严重污染了周围的空气。
  translation: This factory has seriously polluted the surrounding air.
  explanation: As a verb, 污染 takes what is polluted as its object.

- id: write-dream
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [person-in-bed thought-balloon airplane]
  requiredWords: [做梦]
  modelAnswer: 他昨晚做梦，梦见自己坐飞机去旅行了。
  translation: Last night he dreamed that he flew off on a trip.
  explanation: 做梦 takes no object; introduce the content with 梦见.

- id: write-bridge
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [bridge-at-night]
  requiredWords: [座]
  modelAnswer: 到了晚上，这座桥看起来特别美丽。
  translation: At night this bridge looks especially beautiful.
  explanation: 座 is the measure word for bridges and mountains, between 这 and the noun.

- id: write-trophy
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [man-running trophy]
  requiredWords: [获得]
  modelAnswer: 他在这次跑步比赛中获得了第一名。
  translation: He took first place in this race.
  explanation: Put 在……中 before 获得, and the prize after it.

- id: write-forest
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [evergreen-tree*3 / deer bird]
  requiredWords: [森林]
  modelAnswer: 这片森林里生活着许多动物。
  translation: Many animals live in this forest.
  explanation: Location + verb + 着 + noun says what is there. 片 counts forests.

- id: write-cold-spell
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [cloud-with-snow coat scarf]
  requiredWords: [降温]
  modelAnswer: 明天要下雪降温，出门记得多穿点儿。
  translation: It will snow and turn colder tomorrow, so remember to dress warmly.
  explanation: 降温 needs no subject when it describes the weather.

- id: write-shopping-bags
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [woman shopping-bags department-store]
  requiredWords: [逛]
  modelAnswer: 她逛了一下午商场，买了不少东西。
  translation: She spent the afternoon browsing the mall and bought quite a lot.
  explanation: A length of time goes between 逛了 and the location.

- id: write-hug-baby
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [woman-feeding-baby]
  requiredWords: [抱]
  modelAnswer: 妈妈抱着孩子，正在给他喝牛奶。
  translation: The mother is holding her baby and giving him milk.
  explanation: 抱着 describes the posture that accompanies another action.

- id: write-apologize
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [man-bowing woman-pouting]
  requiredWords: [道歉]
  modelAnswer: 他知道自己错了，正在向女朋友道歉。
  translation: He knows he was wrong and is apologizing to his girlfriend.
  explanation: '道歉 takes no object: use 向 + person before it.'

- id: write-brushing-habit
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [toothbrush tooth]
  requiredWords: [养成]
  modelAnswer: 我们从小就应该养成早晚刷牙的好习惯。
  translation: We should form the good habit of brushing morning and night from childhood.
  explanation: 养成 pairs with 习惯, and the habit's content goes before 的.

- id: write-police-directions
  type: W1
  task: Write one sentence about the picture, using the word.
  pictures: [police-officer world-map man]
  requiredWords: [警察]
  modelAnswer: 那位警察正在耐心地{de}给游客指路。
  translation: That police officer is patiently giving a tourist directions.
  explanation: 位 is the polite measure word. 给 + person goes before the verb.
